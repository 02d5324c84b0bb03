"""Reads from an xlsx file's XML what calamine does not report: extents and number formats."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cache
from posixpath import join, normpath
from xml.etree import ElementTree
from xml.parsers import expat
from zipfile import ZipFile

BUILT_IN_FORMAT_CODES = {"9": "0%", "10": "0.00%", "17": "mmm-yy"} | dict.fromkeys(
    ("2", "4", "7", "8", "39", "40", "43", "44"), "0.00"
)
FORMAT_LITERAL = re.compile(r'\[[^\]]*\]|"[^"]*"|\\.|;.*')
# A zero stands for a digit, unless it is quoted or escaped.
CODE_FORMAT_TOKEN = re.compile(r'"([^"]*)"|\\(.)|(-)|(0)')
STYLES_PATH = "xl/styles.xml"


class Display(Enum):
    PERCENTAGE = auto()
    MONTH = auto()
    CENTS = auto()


# A number format that changes what a cell means. A tuple pads a code with zeros, and has the
# text before, between and after its digits.
NumberFormat = Display | tuple[str, ...]


@dataclass
class SheetLayout:
    row_count: int = 0
    column_count: int = 0
    # Row index to column index to format.
    number_formats: defaultdict[int, dict[int, NumberFormat]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    # The row and column indexes of formulas whose result cannot be an empty text.
    formula_cells: set[tuple[int, int]] = field(default_factory=set)


def split_code_format(format_code: str) -> tuple[str, ...]:
    texts = [""]
    for *literals, digit in CODE_FORMAT_TOKEN.findall(re.sub(r"\[.*?\]|;.*", "", format_code)):
        if digit:
            texts.append("")
        texts[-1] += "".join(literals)
    return tuple(texts)


def classify_format_code(format_code: str) -> NumberFormat | None:
    symbols = FORMAT_LITERAL.sub("", format_code).lower()
    if re.fullmatch("0[0-]*0", symbols):
        return split_code_format(format_code)
    if "%" in symbols:
        return Display.PERCENTAGE
    if "m" in symbols and "y" in symbols and "d" not in symbols:
        return Display.MONTH
    if re.search(r"0\.00(?![0#?e])", symbols):
        return Display.CENTS
    return None


def read_style_formats(archive: ZipFile) -> dict[str, NumberFormat]:
    """Returns the number formats that change a cell's meaning, by style index."""
    if STYLES_PATH not in archive.namelist():
        return {}
    styles = ElementTree.fromstring(archive.read(STYLES_PATH))
    format_codes = BUILT_IN_FORMAT_CODES | {
        element.get("numFmtId", ""): element.get("formatCode", "")
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    return {
        str(index): number_format
        for index, style in enumerate(styles.iterfind("{*}cellXfs/{*}xf"))
        if (number_format := classify_format_code(format_codes.get(style.get("numFmtId", ""), "")))
    }


def read_sheet_paths(archive: ZipFile) -> dict[str, str]:
    """Returns each sheet's path in archive, by sheet name."""
    relationships = ElementTree.fromstring(archive.read("xl/_rels/workbook.xml.rels"))
    targets = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    workbook = ElementTree.fromstring(archive.read("xl/workbook.xml"))
    return {
        sheet.attrib["name"]: normpath(join("xl", targets[value])).lstrip("/")
        for sheet in workbook.iterfind("{*}sheets/{*}sheet")
        for attribute, value in sheet.items()
        if attribute.endswith("}id")
    }


@cache
def get_column_number(letters: str) -> int:
    number = 0
    for letter in letters.upper():
        number = number * 26 + ord(letter) - ord("A") + 1
    return number


def read_sheet_layout(
    archive: ZipFile, sheet_path: str, style_formats: dict[str, NumberFormat]
) -> SheetLayout:
    layout = SheetLayout()
    row_number = column_number = 0
    style_index = cell_type = ""

    def handle_element(tag: str, attributes: dict[str, str]) -> None:
        nonlocal row_number, column_number, style_index, cell_type
        tag = tag.rpartition(":")[2]
        if tag == "row":
            row_number, column_number = int(attributes.get("r", row_number + 1)), 0
        elif tag == "c":
            style_index, cell_type = attributes.get("s", "0"), attributes.get("t", "n")
            column_number += 1
            if reference := attributes.get("r"):
                letters = reference.rstrip("0123456789")
                row_number = int(reference[len(letters) :])
                column_number = get_column_number(letters[:4])
        elif tag == "f" and cell_type != "str":
            layout.formula_cells.add((row_number - 1, column_number - 1))
        elif tag in ("v", "is"):
            layout.row_count = max(layout.row_count, row_number)
            layout.column_count = max(layout.column_count, column_number)
            if number_format := style_formats.get(style_index):
                layout.number_formats[row_number - 1][column_number - 1] = number_format

    parser = expat.ParserCreate()
    parser.StartElementHandler = handle_element
    with archive.open(sheet_path) as sheet_file:
        parser.ParseFile(sheet_file)
    return layout
