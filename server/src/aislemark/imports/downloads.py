"""The CSV files that the importer offers: skipped rows and templates."""

import gzip
from collections.abc import Iterable

from aislemark.csv_output import BYTE_ORDER_MARK, escape_cell, format_csv_rows
from aislemark.imports.kinds import KINDS
from aislemark.imports.models import ImportKind
from aislemark.imports.table import RowProblem

SKIPPED_ROW_HEADERS = ("Row", "Column", "Value", "Reason")


def compress_skipped_rows(problems: Iterable[RowProblem]) -> bytes:
    rows = (map(escape_cell, problem) for problem in problems)
    text = BYTE_ORDER_MARK + format_csv_rows([SKIPPED_ROW_HEADERS]) + format_csv_rows(rows)
    return gzip.compress(text.encode(), compresslevel=1)


def build_template(kind: ImportKind) -> bytes:
    """Returns only a header row, because an example row would be imported if it were left in."""
    labels = [field.label for field in KINDS[kind].fields]
    return (BYTE_ORDER_MARK + format_csv_rows([labels])).encode()
