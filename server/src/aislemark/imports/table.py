"""Finds the header row of a file, and reads the columns below it."""

import hashlib
from collections import deque
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, islice
from statistics import median_low
from typing import NamedTuple

from aislemark.imports import limits
from aislemark.imports.cells import Cell, format_cell, is_blank
from aislemark.imports.csv_input import MISQUOTED_ROW, NOT_A_TABLE, read_csv_rows
from aislemark.imports.headers import count_known_headers, normalize_header
from aislemark.imports.schemas import FileColumn
from aislemark.imports.summary_rows import count_footer_rows
from aislemark.imports.workbook import is_workbook, read_sheets

HEADER_SEARCH_ROW_COUNT = 100
MINIMUM_COLUMN_COUNT = 2
SAMPLE_VALUE_COUNT = 3
MAXIMUM_QUOTED_LENGTH = 100
MAXIMUM_FOOTER_ROW_COUNT = 20
MISQUOTED_REASON = "The row has a misplaced quotation mark."
EXTRA_CELLS_REASON = "The row has more cells than the header, so its values may have shifted."
FOOTER_REASON = "The row is a total or a note below the table."

Row = list[Cell]


class RowProblem(NamedTuple):
    """Why a row is skipped. It is a plain tuple, because a file can have millions of them."""

    row_number: int
    column: str | None
    value: str | None
    reason: str


@dataclass
class Table:
    headers: list[str]
    header_row_number: int
    # The number of distinct headers that name a field.
    match_count: int
    first_rows: list[Row]
    remaining_rows: Iterator[Row]

    def compute_header_digest(self) -> str:
        headers = sorted(normalize_header(header) for header in self.headers)
        return hashlib.sha256("\n".join(headers).encode()).hexdigest()

    def describe_columns(self) -> list[FileColumn]:
        columns = []
        for index, header in enumerate(self.headers):
            values = (quote_cell(row[index]) for row in self.first_rows if index < len(row))
            samples = list(dict.fromkeys(filter(None, values)))[:SAMPLE_VALUE_COUNT]
            columns.append(FileColumn(header=header, sample_values=samples))
        return columns


@dataclass
class TableBody:
    row_numbers: list[int]
    # Each list is parallel to row_numbers.
    cells_by_header: dict[str, list[Cell]]
    problems: list[RowProblem]


def quote_cell(cell: Cell) -> str:
    return format_cell(cell)[:MAXIMUM_QUOTED_LENGTH]


def list_filled_cells(row: Row) -> list[str]:
    return [text for cell in row if (text := quote_cell(cell))]


def open_table(data: bytes, known_headers: frozenset[str]) -> Table:
    """Returns the table whose header row has the most of the normalized known_headers."""
    limits.check_file_size(len(data))
    if not data.strip():
        raise limits.create_unreadable_error("The file is empty.")
    sheets = read_sheets(data) if is_workbook(data) else {"": read_csv_rows(data, known_headers)}
    tables = {
        name: table for name, rows in sheets.items() if (table := find_table(rows, known_headers))
    }
    if not tables:
        raise limits.create_unreadable_error(NOT_A_TABLE)
    best_rank = max(map(rank_table, tables.values()))
    best_names = [name for name, table in tables.items() if rank_table(table) == best_rank]
    if len(best_names) > 1:
        raise limits.create_unreadable_error(
            f"The workbook has several sheets that fit: {', '.join(best_names)}. "
            "Save the one to import as its own file."
        )
    return tables[best_names[0]]


def rank_table(table: Table) -> tuple[bool, int]:
    return any(map(list_filled_cells, table.first_rows)), table.match_count


def find_table(rows: Iterator[Row], known_headers: frozenset[str]) -> Table | None:
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    limits.check_column_count(max(map(len, first_rows), default=0))
    candidates = {
        index: texts
        for index, texts in enumerate(map(list_filled_cells, first_rows))
        if len(texts) >= MINIMUM_COLUMN_COUNT
    }
    if not candidates:
        return None
    match_counts = {
        index: count_known_headers(texts, known_headers) for index, texts in candidates.items()
    }
    index = max(match_counts, key=match_counts.__getitem__)
    if match_counts[index] < MINIMUM_COLUMN_COUNT:
        # Titles and export details are narrower than the table.
        usual_width = median_low(map(len, candidates.values()))
        index = next(index for index, texts in candidates.items() if len(texts) >= usual_width)
    headers = name_columns(first_rows[index])
    return Table(headers, index + 1, match_counts[index], first_rows[index + 1 :], rows)


def name_columns(header_row: Row) -> list[str]:
    """Returns a distinct name for each column, also for blank and repeated headers."""
    headers: list[str] = []
    for column_number, cell in enumerate(header_row, 1):
        header = quote_cell(cell) or f"Column {column_number}"
        headers.append(f"{header} (column {column_number})" if header in headers else header)
    return headers


def find_maximum_width(table: Table) -> int:
    """Returns the number of cells past which a row has shifted, even if the others are empty.

    Where records can end in an empty cell, one more cell may come from an unquoted delimiter.
    Elsewhere it is a trailing delimiter.
    """
    width = len(table.headers)
    rows = [row for row in table.first_rows if len(row) >= width and not all(map(is_blank, row))]
    usual_width = median_low([len(row) for row in rows] or [width])
    can_end_empty = any(len(row) == usual_width and is_blank(row[width - 1]) for row in rows)
    return usual_width if can_end_empty else limits.MAXIMUM_COLUMN_COUNT


def iterate_data_rows(table: Table, problems: list[RowProblem]) -> Iterator[tuple[int, Row]]:
    """Yields numbered non-empty rows of the header's width, and reports malformed ones."""
    width = len(table.headers)
    maximum_width = find_maximum_width(table)
    last_row_number = table.header_row_number + limits.MAXIMUM_ROW_COUNT
    rows = chain(table.first_rows, table.remaining_rows)
    for row_number, row in enumerate(rows, table.header_row_number + 1):
        if row_number > last_row_number:
            description = f"The file has more than {limits.MAXIMUM_ROW_COUNT:,} rows."
            limits.check_limit(row_number, last_row_number, description)
        if len(row) != width:
            limits.check_column_count(len(row))
            if row is MISQUOTED_ROW:
                problems.append(skip_whole_row(row_number, [], MISQUOTED_REASON))
                continue
            if list_filled_cells(row if len(row) > maximum_width else row[width:]):
                problems.append(skip_whole_row(row_number, row, EXTRA_CELLS_REASON))
                continue
            row = row + [""] * (width - len(row))
        if not all(map(is_blank, row)):
            yield row_number, row


def skip_whole_row(row_number: int, row: Row, reason: str) -> RowProblem:
    value = quote_cell(", ".join(list_filled_cells(row))) or None
    return RowProblem(row_number=row_number, column=None, value=value, reason=reason)


def read_body(table: Table, headers: Iterable[str], code_header: str | None) -> TableBody:
    """Reads the columns named in headers. code_header has the codes that the file defines."""
    body = TableBody([], {header: [] for header in headers}, [])
    # Equal cells share one object, to save memory.
    distinct_cells: dict[Cell, Cell] = {}
    columns = [(table.headers.index(name), cells) for name, cells in body.cells_by_header.items()]
    last_rows: deque[Row] = deque(maxlen=MAXIMUM_FOOTER_ROW_COUNT)
    for row_number, row in iterate_data_rows(table, body.problems):
        body.row_numbers.append(row_number)
        last_rows.append(row)
        for index, cells in columns:
            cell = row[index]
            cells.append(distinct_cells.setdefault(cell, cell))
    codes = body.cells_by_header[code_header] if code_header else []
    for _ in range(count_footer_rows(list(map(list_filled_cells, last_rows)), codes)):
        body.problems.append(skip_whole_row(body.row_numbers.pop(), last_rows.pop(), FOOTER_REASON))
        for _index, cells in columns:
            cells.pop()
    if not body.row_numbers and not body.problems:
        raise limits.create_unreadable_error("The file has no rows below its header.")
    return body
