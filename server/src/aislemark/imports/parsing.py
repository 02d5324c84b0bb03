"""Turns a table into valid, distinct rows and skipped rows. It runs outside the event loop."""

from dataclasses import dataclass
from dataclasses import field as dataclass_field
from itertools import repeat
from operator import attrgetter
from typing import Any

from aislemark.errors import InvalidInputError
from aislemark.imports import kinds
from aislemark.imports.cells import CellError, format_cell
from aislemark.imports.columns import Reading, parse_column
from aislemark.imports.dates import check_year
from aislemark.imports.kinds import ImportField
from aislemark.imports.mapping import ColumnMapping
from aislemark.imports.references import UNKNOWN_REFERENCE_MESSAGES, References, find_reference
from aislemark.imports.schemas import ImportOptions, ImportQuestion, QuestionType
from aislemark.imports.summary_rows import SUMMARY_CODE
from aislemark.imports.table import RowProblem, Table, TableBody, quote_cell, read_body

# One value for each of KindDefinition.fields. None means that the file gives no value.
RowValues = tuple[Any, ...]


@dataclass
class ParsedFile:
    questions: list[ImportQuestion]
    rows: list[RowValues] = dataclass_field(default_factory=list)
    problems: list[RowProblem] = dataclass_field(default_factory=list)


def parse_table(
    table: Table, mapping: ColumnMapping, options: ImportOptions, references: References
) -> ParsedFile:
    check_period_end(options)
    code_field = mapping.kind.code_field
    code_header = mapping.headers.get(code_field) if code_field else None
    body = read_body(table, mapping.headers.values(), code_header)
    questions = mapping.list_questions()
    if is_update_without_names(body, mapping, references):
        questions = [
            question
            for question in questions
            if (question.type, question.field) != (QuestionType.MISSING_COLUMN, "name")
        ]
    readings = {}
    for field, header in mapping.headers.items():
        outcome = parse_column(field, header, body.cells_by_header[header], options)
        if isinstance(outcome, Reading):
            readings[field] = outcome
        elif all(question.type is not outcome.type for question in questions):
            questions.append(outcome)
    if questions:
        return ParsedFile(questions)

    parser = RowParser(body, mapping, references)
    for field in mapping.kind.fields:
        default = options.period_end if field is kinds.PERIOD_END else None
        parser.add_column(field, readings.get(field), default)
    parser.check_rows()
    rows = parser.collect_distinct_rows()
    problems = [*body.problems, *parser.problems.values()]
    return ParsedFile([], rows, sorted(problems, key=attrgetter("row_number")))


def check_period_end(options: ImportOptions) -> None:
    try:
        if options.period_end:
            check_year(options.period_end)
    except CellError as error:
        raise InvalidInputError("invalid_period_end", f"The period end {error}.") from None


def is_update_without_names(
    body: TableBody, mapping: ColumnMapping, references: References
) -> bool:
    """A file such as a price list needs no names when most of its keys are already stored."""
    key_field, name_field = mapping.kind.code_field, mapping.kind.name_field
    if key_field is None or name_field in mapping.headers or key_field not in mapping.headers:
        return False
    cells = body.cells_by_header[mapping.headers[key_field]]
    stored_count = sum(
        bool(find_reference(references[key_field], format_cell(cell))) for cell in cells
    )
    return len(mapping.headers) > 1 and stored_count * 2 > len(cells)


def reject_report_text(reading: Reading, header: str) -> None:
    """Keeps a repeated header, a subtotal or a ruler from becoming a record with that code."""
    header = header.lower()
    for cell, code in reading.values.items():
        if code.lower() == header:
            reading.errors[cell] = "repeats the header"
        elif SUMMARY_CODE.fullmatch(code):
            reading.errors[cell] = "marks a total or a ruler, and is not a code"


class RowParser:
    """Works column by column, and keeps the first problem of each row."""

    def __init__(self, body: TableBody, mapping: ColumnMapping, references: References) -> None:
        self.body = body
        self.kind = mapping.kind
        self.headers = mapping.headers
        self.references = references
        self.values: dict[ImportField, list[Any]] = {}
        self.problems: dict[int, RowProblem] = {}

    def skip_row(self, index: int, field: ImportField, reason: str) -> None:
        if index not in self.problems:
            header = self.headers.get(field)
            self.problems[index] = RowProblem(
                row_number=self.body.row_numbers[index],
                column=header,
                value=quote_cell(self.body.cells_by_header[header][index]) if header else None,
                reason=reason,
            )

    def add_column(self, field: ImportField, reading: Reading | None, default: object) -> None:
        if reading is None:
            self.values[field] = [default] * len(self.body.row_numbers)
            return
        header = self.headers[field]
        cells = self.body.cells_by_header[header]
        if field in self.references:
            self.resolve_references(field, reading)
        if field is self.kind.code_field:
            reject_report_text(reading, header)
        values = self.values[field] = list(map(reading.values.get, cells, repeat(default)))
        if reasons := {
            cell: f'{field.label} "{quote_cell(cell)}" {error}.'
            for cell, error in reading.errors.items()
        }:
            for index, cell in enumerate(cells):
                if cell in reasons:
                    self.skip_row(index, field, reasons[cell])
        if self.kind.is_required(field) and None in values:
            for index in [index for index, value in enumerate(values) if value is None]:
                self.skip_row(index, field, f"{field.label} is missing.")

    def resolve_references(self, field: ImportField, reading: Reading) -> None:
        """Replaces each key with its stored spelling, and reports an unknown reference."""
        for cell, key in reading.values.items():
            if reference := find_reference(self.references[field], key):
                reading.values[cell] = reference.key
            elif field in UNKNOWN_REFERENCE_MESSAGES:
                reading.errors[cell] = UNKNOWN_REFERENCE_MESSAGES[field]

    def check_rows(self) -> None:
        """Applies the rules that concern two fields."""
        if kinds.LATITUDE in self.values:
            pairs = zip(self.values[kinds.LATITUDE], self.values[kinds.LONGITUDE], strict=True)
            for index, (latitude, longitude) in enumerate(pairs):
                if (latitude is None) != (longitude is None):
                    field = kinds.LATITUDE if latitude is None else kinds.LONGITUDE
                    self.skip_row(index, field, "Give both latitude and longitude, or neither.")
                elif latitude == longitude == 0:
                    # Systems write 0, 0 for an unknown position. It lies in the Atlantic.
                    self.values[kinds.LATITUDE][index] = self.values[kinds.LONGITUDE][index] = None
        if kinds.STOCK in self.values:
            field = kinds.UNITS_SOLD if kinds.UNITS_SOLD in self.headers else kinds.STOCK
            pairs = zip(self.values[kinds.UNITS_SOLD], self.values[kinds.STOCK], strict=True)
            for index, (units_sold, stock) in enumerate(pairs):
                if units_sold is None and stock is None:
                    self.skip_row(index, field, "The row has neither units sold nor stock.")
        if self.kind.name_field and self.kind.name_field not in self.headers:
            key_field = self.kind.key_fields[0]
            for index, key in enumerate(self.values[key_field]):
                if key and key.lower() not in self.references[key_field]:
                    reason = f'{key_field.label} "{key}" is new, and the file has no name for it.'
                    self.skip_row(index, key_field, reason)

    def collect_distinct_rows(self) -> list[RowValues]:
        """Keeps the first row of each key, and reports later ones that differ from it."""
        key_length = len(self.kind.key_fields)
        rows = list(zip(*self.values.values(), strict=True))
        # Only codes that the file defines can differ in case. References have one spelling.
        has_own_codes = self.kind.code_field is not None
        first_indexes: dict[object, int] = {}
        for index, row in enumerate(rows):
            if index in self.problems:
                continue
            key = row[0].lower() if has_own_codes else row[:key_length]
            first_index = first_indexes.setdefault(key, index)
            if first_index != index:
                self.report_difference(index, first_index)
        return [rows[index] for index in first_indexes.values()]

    def report_difference(self, index: int, first_index: int) -> None:
        for field in self.kind.value_fields:
            if self.values[field][index] != self.values[field][first_index]:
                key_labels = ", ".join(key_field.label for key_field in self.kind.key_fields)
                self.skip_row(
                    index,
                    field,
                    f"Duplicate of row {self.body.row_numbers[first_index]} ({key_labels}) with a "
                    f'different "{field.label}". The first row is used.',
                )
