"""Reads the rows of a delimited text file."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

from bs4 import UnicodeDammit
from clevercsv.detect_pattern import pattern_score
from clevercsv.dialect import SimpleDialect

from aislemark.imports.cells import Cell
from aislemark.imports.headers import count_known_headers
from aislemark.imports.limits import create_unreadable_error

# A tie goes to the first. The comma is last, because titles and values also contain it.
DELIMITERS = ("\t", ";", "|", ",")
SAMPLE_LENGTH = 32_000
SAMPLE_LINE_COUNT = 50
CONTROL_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f]")
MAXIMUM_CONTROL_CHARACTER_SHARE = 0.03
OTHER_FORMAT_PREFIX = re.compile(r'\s*(%PDF|<[?!a-zA-Z]|\{\s*"|\[\s*[{\[]|\{\\rtf)')
LINE_BREAK = re.compile(r"[\r\n]+")
FINAL_INCH_COUNT = re.compile(r"(?<!\d)\d{1,3} ?$")
NOT_A_TABLE = "The file is not a table. Choose a CSV file or an Excel workbook (.xlsx)."

# Stands for a line whose quotation marks are invalid. Compare it by identity.
MISQUOTED_ROW: list[Cell] = ['"']


def read_csv_rows(data: bytes, known_headers: frozenset[str]) -> Iterator[list[Cell]]:
    """Returns every row, including empty ones, so that indexes match a spreadsheet's."""
    text = UnicodeDammit(data, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    sample = text[:SAMPLE_LENGTH]
    control_count = len(CONTROL_CHARACTER.findall(sample))
    is_binary = control_count > len(sample) * MAXIMUM_CONTROL_CHARACTER_SHARE
    if is_binary or OTHER_FORMAT_PREFIX.match(sample):
        raise create_unreadable_error(NOT_A_TABLE)
    # StringIO would hold four bytes for each character.
    lines = io.TextIOWrapper(io.BytesIO(text.encode()), encoding="utf-8", newline="")
    return iterate_rows(lines, detect_delimiter(sample, known_headers))


def detect_delimiter(sample: str, known_headers: frozenset[str]) -> str:
    """Prefers Excel's sep= line, then the most known_headers, then the most regular rows."""
    # clevercsv rejects NUL characters.
    filled_lines = filter(str.strip, sample.replace("\x00", "").splitlines())
    lines = list(islice(filled_lines, SAMPLE_LINE_COUNT))

    def rank_delimiter(delimiter: str) -> tuple[bool, int, float]:
        rows = (row for row in csv.reader(lines, delimiter=delimiter) if len(row) > 1)
        return (
            lines[:1] == [f"sep={delimiter}"],
            max((count_known_headers(row, known_headers) for row in rows), default=0),
            # A fixed dialect keeps apostrophes and backslashes from being quotes and escapes.
            pattern_score("\n".join(lines), SimpleDialect(delimiter, '"', "")),
        )

    return max(DELIMITERS, key=rank_delimiter)


def is_merged_by_inch_mark(row: list[str], delimiter: str, previous_width: int) -> bool:
    """Returns whether a cell ends in inches, and starts and ends on lines that look like rows.

    A stray opening quotation mark makes such a cell of everything up to the next inch mark.
    """
    for index, cell in enumerate(row):
        lines = LINE_BREAK.split(cell)
        first_width = index + 1 + lines[0].count(delimiter)
        last_width = lines[-1].count(delimiter) + len(row) - index
        is_row_width = first_width >= len(row) or first_width == previous_width
        has_two_rows = len(lines) > 1 and first_width == last_width > 1 and is_row_width
        if has_two_rows and FINAL_INCH_COUNT.search(lines[-1]):
            return True
    return False


def iterate_rows(lines: Iterator[str], delimiter: str) -> Iterator[list[Cell]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_count = 0
    previous_row: list[str] = []
    while True:
        try:
            for row in reader:
                line_count += 1
                if reader.line_num != line_count:
                    if is_merged_by_inch_mark(row, delimiter, len(previous_row)):
                        raise create_unreadable_error(
                            f"A quotation mark on line {line_count} is closed by an inch mark on "
                            f"line {reader.line_num}, which makes those lines one row. Remove the "
                            "first mark or, if they are one row, the line break."
                        )
                    line_count = reader.line_num
                previous_row = row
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
