"""Parses one column, in the one number or date format that its cells or the user decide."""

import datetime as dt
from collections import Counter
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from aislemark.imports.cells import Cell, CellError, is_blank
from aislemark.imports.dates import find_swapped_dates
from aislemark.imports.kinds import ImportField
from aislemark.imports.schemas import ImportChoice, ImportOptions, ImportQuestion, QuestionType
from aislemark.imports.table import quote_cell
from aislemark.imports.value_types import ValueType

FORMAT_PROMPTS = {
    QuestionType.DATE_FORMAT: 'Which date is "{example}" in the column "{header}"?',
    QuestionType.DECIMAL_SEPARATOR: 'Which number is "{example}" in the column "{header}"?',
}


@dataclass
class Reading:
    """A column's distinct non-blank cells, as one format reads them."""

    values: dict[Cell, Any]
    errors: dict[Cell, str]


def read_cells(value_type: ValueType, cells: list[Cell], cell_format: str) -> Reading:
    reading = Reading({}, {})
    for cell in cells:
        try:
            reading.values[cell] = value_type.read(cell, cell_format)
        except CellError as error:
            reading.errors[cell] = str(error)
    return reading


def parse_column(
    field: ImportField, header: str, cells: list[Cell], options: ImportOptions
) -> Reading | ImportQuestion:
    value_type = field.value_type
    chosen_formats: dict[QuestionType | None, str | None] = {
        QuestionType.DATE_FORMAT: options.date_format,
        QuestionType.DECIMAL_SEPARATOR: options.decimal_separator,
    }
    chosen_format = chosen_formats.get(value_type.format_question)
    row_counts = Counter(cells)
    filled_cells = [cell for cell in row_counts if not is_blank(cell)]
    formats = [chosen_format] if chosen_format else value_type.list_formats(filled_cells)
    readings = {name: read_cells(value_type, filled_cells, name) for name in formats}
    readings = discard_contradicted_readings(readings, row_counts)
    if len(readings) > 1 and (example := find_open_cell(readings, filled_cells)) is not None:
        return create_format_question(field, header, example, readings)

    reading = next(iter(readings.values()))
    if value_type.format_question is QuestionType.DATE_FORMAT:
        reading.errors |= find_swapped_dates(filled_cells)
    values, limit_errors = value_type.validate(reading.values)
    return Reading(values, reading.errors | limit_errors)


def discard_contradicted_readings(
    readings: dict[str, Reading], row_counts: Counter[Cell]
) -> dict[str, Reading]:
    """Keeps the readings with the fewest invalid rows, and any rival that may still be right.

    A rival reads a cell that the best reading cannot, and reads another cell differently,
    as in a column of 25/03/2027, 26/03/2027, 03/27/2027 and 03/04/2027.
    """
    error_counts = {
        cell_format: sum(row_counts[cell] for cell in reading.errors)
        for cell_format, reading in readings.items()
    }
    best_format = min(error_counts, key=error_counts.__getitem__)
    best = readings[best_format]
    return {
        cell_format: reading
        for cell_format, reading in readings.items()
        if error_counts[cell_format] == error_counts[best_format]
        or (
            any(cell in reading.values for cell in best.errors)
            and any(best.values.get(cell, value) != value for cell, value in reading.values.items())
        )
    }


def find_open_cell(readings: dict[str, Reading], cells: list[Cell]) -> Cell | None:
    """Returns a cell on which readings disagree, preferring one that has two valid meanings."""
    disputed_cell = None
    for cell in cells:
        meanings = {reading.values.get(cell) for reading in readings.values()}
        if len(meanings - {None}) > 1:
            return cell
        if len(meanings) > 1 and disputed_cell is None:
            disputed_cell = cell
    return disputed_cell


def describe_meaning(value: dt.date | Decimal | None) -> str:
    if value is None:
        return "Not valid: skip such rows"
    if isinstance(value, dt.date):
        return f"{value.day} {value:%B %Y}"
    return f"{value:f} (with decimals)" if value.as_tuple().exponent else f"{value:f}"


def create_format_question(
    field: ImportField, header: str, example: Cell, readings: dict[str, Reading]
) -> ImportQuestion:
    question_type = field.value_type.format_question
    assert question_type is not None
    return ImportQuestion(
        type=question_type,
        field=field.name,
        message=FORMAT_PROMPTS[question_type].format(example=quote_cell(example), header=header),
        choices=[
            ImportChoice(value=cell_format, label=describe_meaning(reading.values.get(example)))
            for cell_format, reading in readings.items()
        ],
        example_value=quote_cell(example),
    )
