"""CSV files that are safe to open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable

# Without it, Excel reads a CSV file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"

# The last four are the full-width forms, which East Asian editions of Excel also evaluate.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

CsvRows = Iterable[Iterable[object]]


def escape_cell(value: object) -> object:
    """Prefixes text that would run as a formula with an apostrophe. Numbers are unchanged."""
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def format_csv_rows(escaped_rows: CsvRows) -> str:
    """Returns the CSV lines of rows whose cells have passed escape_cell. None is an empty cell."""
    buffer = io.StringIO()
    csv.writer(buffer).writerows(escaped_rows)
    return buffer.getvalue()


def format_escaped_rows(rows: CsvRows) -> str:
    return format_csv_rows(map(escape_cell, row) for row in rows)


def format_header(headers: Iterable[str]) -> str:
    return BYTE_ORDER_MARK + format_escaped_rows([headers])
