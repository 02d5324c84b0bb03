"""Reads the rows of a delimited text file."""

import csv
import io
import re
from collections.abc import Iterator

from bs4 import UnicodeDammit
from clevercsv.consistency import ConsistencyDetector
from clevercsv.dialect import SimpleDialect

from aislemark.imports.cells import Cell
from aislemark.imports.limits import create_unreadable_error

DELIMITERS = (",", ";", "\t", "|")
SAMPLE_LENGTH = 32_000
SAMPLE_LINE_COUNT = 50
CONTROL_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f]")
MAXIMUM_CONTROL_CHARACTER_SHARE = 0.03
OTHER_FORMAT_PREFIX = re.compile(r'\s*(%PDF|<[?!a-zA-Z]|\{\s*"|\[\s*[{\[]|\{\\rtf)')
NOT_A_TABLE = "The file is not a table. Choose a CSV file or an Excel workbook (.xlsx)."

# Stands for a line whose quotation marks are invalid. Compare it by identity.
MISQUOTED_ROW: list[Cell] = ['"']


def read_csv_rows(data: bytes) -> Iterator[list[Cell]]:
    """Returns every row, including empty ones, so that indexes match a spreadsheet's."""
    text = UnicodeDammit(data, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    sample = text[:SAMPLE_LENGTH]
    control_count = len(CONTROL_CHARACTER.findall(sample))
    is_binary = control_count > len(sample) * MAXIMUM_CONTROL_CHARACTER_SHARE
    if is_binary or OTHER_FORMAT_PREFIX.match(sample):
        raise create_unreadable_error(NOT_A_TABLE)
    # StringIO would hold four bytes for each character.
    lines = io.TextIOWrapper(io.BytesIO(text.encode()), encoding="utf-8", newline="")
    return iterate_rows(lines, detect_delimiter(sample))


def detect_delimiter(sample: str) -> str:
    # clevercsv rejects NUL characters.
    lines = [line for line in sample.replace("\x00", "").splitlines() if line.strip()]
    # Fixed dialects keep apostrophes and backslashes from being tried as quotes and escapes.
    dialects = [SimpleDialect(delimiter, '"', "") for delimiter in DELIMITERS]
    scores = ConsistencyDetector(skip=False).compute_consistency_scores(
        "\n".join(lines[:SAMPLE_LINE_COUNT]), dialects
    )
    return str(max(dialects, key=lambda dialect: scores[dialect].Q or 0).delimiter)


def iterate_rows(lines: Iterator[str], delimiter: str) -> Iterator[list[Cell]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_count = 0
    while True:
        try:
            for row in reader:
                line_count = reader.line_num
                yield row  # type: ignore[misc]
        except csv.Error:
            if reader.line_num > line_count + 1:
                raise create_unreadable_error(
                    f"A quotation mark on line {line_count + 1} is never closed."
                ) from None
            line_count = reader.line_num
            yield MISQUOTED_ROW
        else:
            return
