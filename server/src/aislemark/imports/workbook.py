"""Reads the rows of an xlsx workbook."""

import datetime as dt
import io
import math
import zlib
from collections.abc import Iterator, Sequence
from operator import add
from xml.etree.ElementTree import ParseError
from xml.parsers.expat import ExpatError
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from aislemark.imports import limits
from aislemark.imports.cells import UNCALCULATED_FORMULA, Cell, CentsNumber
from aislemark.imports.workbook_layout import (
    Display,
    NumberFormat,
    SheetLayout,
    read_sheet_layout,
    read_sheet_paths,
    read_style_formats,
)

ZIP_SIGNATURE = b"PK\x03\x04"
# Both .xls files and password-protected workbooks are OLE containers.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# zipfile raises RuntimeError for encryption and for unknown compression methods.
DAMAGED_FILE_ERRORS = (
    *(BadZipFile, zlib.error, EOFError, RuntimeError),
    *(ParseError, ExpatError, KeyError, ValueError, CalamineError),
)


def is_workbook(data: bytes) -> bool:
    return data.startswith((ZIP_SIGNATURE, OLE_SIGNATURE))


def read_sheets(data: bytes) -> dict[str, Iterator[list[Cell]]]:
    """Returns the rows of each visible sheet, from row 1, by sheet name."""
    if data.startswith(OLE_SIGNATURE):
        raise limits.create_unreadable_error(
            "The workbook is in the old .xls format or has a password. "
            "Save it as .xlsx or CSV without a password."
        )
    try:
        with ZipFile(io.BytesIO(data)) as archive:
            return load_sheets(data, archive)
    except DAMAGED_FILE_ERRORS as error:
        raise limits.create_unreadable_error(
            "The file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV."
        ) from error


def load_sheets(data: bytes, archive: ZipFile) -> dict[str, Iterator[list[Cell]]]:
    limits.check_limit(
        sum(entry.file_size for entry in archive.infolist()),
        limits.MAXIMUM_UNPACKED_SIZE,
        f"The workbook unpacks to more than {limits.MAXIMUM_UNPACKED_MB} MB.",
    )
    sheet_paths = read_sheet_paths(archive)
    style_formats = read_style_formats(archive)
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(data))
    sheets = {}
    cell_count = 0
    for metadata in workbook.sheets_metadata:
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        layout = read_sheet_layout(archive, sheet_paths[metadata.name], style_formats)
        # calamine allocates the whole rectangle, so one distant cell could exhaust memory.
        cell_count += layout.row_count * layout.column_count
        limits.check_limit(
            cell_count,
            limits.MAXIMUM_SHEET_CELL_COUNT,
            f"The workbook spans more than {limits.MAXIMUM_SHEET_CELL_COUNT:,} cells.",
        )
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=True)
        sheets[metadata.name] = iterate_rows(sheet, layout)
    return sheets


def iterate_rows(sheet: CalamineSheet, layout: SheetLayout) -> Iterator[list[Cell]]:
    if sheet.start is None:
        return
    # iter_rows() yields leading empty rows, but omits leading empty columns.
    first_column_index = sheet.start[1]
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    merged_ranges = dict(sheet.merged_cell_ranges)
    # Column index to the value of the latest merged cell, and the index of its last row.
    merged_cells: dict[int, tuple[Cell, int]] = {}
    for row_index, values in enumerate(rows):
        number_formats = layout.number_formats.get(row_index, {})
        row = []
        for column_index, value in enumerate(values, first_column_index):
            position = row_index, column_index
            cell = convert_value(value, number_formats.get(column_index))
            if cell == "" and position in layout.formula_cells:
                cell = UNCALCULATED_FORMULA
            if position in merged_ranges:
                merged_cells[column_index] = cell, merged_ranges[position][0]
            elif column_index in merged_cells and row_index <= merged_cells[column_index][1]:
                cell = merged_cells[column_index][0]
            row.append(cell)
        yield row


def format_code(number: int, texts: tuple[str, ...]) -> str:
    """Writes the digits of number between texts. The first digit position takes any excess."""
    prefix, *suffixes = texts
    digits = f"{number:0{len(suffixes)}d}"
    excess_count = len(digits) - len(suffixes)
    return prefix + digits[:excess_count] + "".join(map(add, digits[excess_count:], suffixes))


def convert_value(value: object, number_format: NumberFormat | None) -> Cell:
    """Returns the cell that the user sees: 4551 in the format 000000 is the text 004551."""
    if isinstance(value, str):
        return value
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, dt.date):
        date = value.date() if isinstance(value, dt.datetime) else value
        return f"{date:%Y-%m}" if number_format is Display.MONTH else date
    if isinstance(value, bool) or not isinstance(value, int | float) or not math.isfinite(value):
        return str(value)
    if number_format is Display.PERCENTAGE:
        return value * 100.0
    if isinstance(number_format, tuple) and value == int(value):
        return format_code(int(value), number_format)
    return CentsNumber(value) if number_format is Display.CENTS else float(value)
