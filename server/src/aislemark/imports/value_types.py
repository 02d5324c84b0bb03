"""The types that a field can have: how a cell is read, and the limits of its value."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from typing import Any

from pydantic import TypeAdapter, ValidationError

from aislemark.imports.cells import Cell, CellError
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
    limits: TypeAdapter[Any]
    format_question: QuestionType | None = None
    list_formats: Callable[[list[Cell]], list[str]] = lambda _cells: [""]

    def validate(self, value: Any) -> Any:
        try:
            return self.limits.validator.validate_python(value)
        except ValidationError as error:
            details = error.errors()[0]
            message = LIMIT_MESSAGES.get(details["type"], "is not valid")
            raise CellError(message.format(**details.get("ctx", {}))) from None


def define_plain_type(parse: Callable[[Cell], Any], annotation: Any) -> ValueType:
    return ValueType(lambda cell, _format: parse(cell), TypeAdapter(annotation))


def define_number_type(read: Callable[[Cell, str], Decimal], annotation: Any) -> ValueType:
    return ValueType(
        read,
        TypeAdapter(annotation),
        QuestionType.DECIMAL_SEPARATOR,
        lambda _cells: list(SEPARATOR_LOCALES),
    )


def define_date_type(*, accepts_month: bool) -> ValueType:
    read = partial(parse_date, accepts_month=accepts_month)
    return ValueType(read, TypeAdapter(Any), QuestionType.DATE_FORMAT, list_date_formats)
