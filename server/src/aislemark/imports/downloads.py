"""The CSV files that the importer offers: skipped rows and templates."""

import gzip
from collections.abc import Iterable

from aislemark.csv_output import format_escaped_rows, format_header
from aislemark.imports.kinds import KINDS
from aislemark.imports.models import ImportKind
from aislemark.imports.table import RowProblem

SKIPPED_ROW_HEADERS = ("Row", "Column", "Value", "Reason")


def compress_skipped_rows(problems: Iterable[RowProblem]) -> bytes:
    text = format_header(SKIPPED_ROW_HEADERS) + format_escaped_rows(problems)
    return gzip.compress(text.encode(), compresslevel=1)


def build_template(kind: ImportKind) -> bytes:
    """Returns only a header row, because an example row would be imported if it were left in."""
    return format_header(field.label for field in KINDS[kind].fields).encode()
