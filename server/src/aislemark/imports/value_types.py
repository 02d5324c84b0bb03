"""The types that a field can have: how a cell is read, and the limits of its value."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from typing import Any

from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from aislemark.imports.cells import Cell
from aislemark.imports.dates import list_date_formats, parse_date
from aislemark.imports.numbers import SEPARATOR_LOCALES
from aislemark.imports.schemas import QuestionType

LIMIT_MESSAGES = {
    "string_too_long": "is longer than {max_length} characters",
    "too_long": "is longer than {max_length} characters",
    "greater_than": "must be above {gt}",
    "greater_than_equal": "must be at least {ge:,.0f}",
    "less_than_equal": "must be at most {le:,.0f}",
    "int_parsing_size": "is too large",
    "int_from_float": "must be a whole number",
    "decimal_max_places": "has more than {decimal_places} decimals",
    "decimal_max_digits": "has too many digits",
    "decimal_whole_digits": "is too large",
}


@dataclass(frozen=True)
class ValueType:
    # Reads a non-blank cell in one of the column's possible formats, or raises CellError.
    read: Callable[[Cell, str], Any]
    # Validates a whole column, because a call for each cell costs more than the validation.
    limits: TypeAdapter[list[Any]]
    format_question: QuestionType | None = None
    list_formats: Callable[[list[Cell]], list[str]] = lambda _cells: [""]

    def validate(self, values: dict[Cell, Any]) -> tuple[dict[Cell, Any], dict[Cell, str]]:
        """Returns the values within the limits, and an error for each other cell."""
        try:
            valid_values = self.limits.validate_python(values.values())
        except ValidationError as error:
            cells = list(values)
            errors = {
                cells[int(details["loc"][0])]: describe_violation(details)
                for details in error.errors(include_url=False)
            }
            others = {cell: value for cell, value in values.items() if cell not in errors}
            return self.validate(others)[0], errors
        return dict(zip(values, valid_values, strict=True)), {}


def describe_violation(details: ErrorDetails) -> str:
    return LIMIT_MESSAGES.get(details["type"], "is not valid").format(**details.get("ctx", {}))


def define_plain_type(parse: Callable[[Cell], Any], annotation: Any) -> ValueType:
    return ValueType(lambda cell, _format: parse(cell), TypeAdapter(list[annotation]))


def define_number_type(read: Callable[[Cell, str], Decimal], annotation: Any) -> ValueType:
    return ValueType(
        read,
        TypeAdapter(list[annotation]),
        QuestionType.DECIMAL_SEPARATOR,
        lambda _cells: list(SEPARATOR_LOCALES),
    )


def define_date_type(*, accepts_month: bool) -> ValueType:
    read = partial(parse_date, accepts_month=accepts_month)
    return ValueType(read, TypeAdapter(list[Any]), QuestionType.DATE_FORMAT, list_date_formats)
