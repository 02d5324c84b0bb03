"""Cells, and their conversion to text, codes and booleans."""

import datetime as dt
import re
import unicodedata

# A CSV file has only strings. A workbook also has numbers and dates.
Cell = str | float | dt.date

WORKBOOK_PRECISION = 15
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u2060\ufeff]")
UNCALCULATED_FORMULA = "#UNCALCULATED"
SPREADSHEET_ERROR = re.compile(
    rf"#(N/A|N/D|¡?(REF|VALUE|VALOR|DIV/0|NUM|NULL)!|¿?(NAME|NOMBRE)\?)|{UNCALCULATED_FORMULA}"
)
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?[Ee]\+\d\d")
# Exports write ="004551" to make Excel keep leading zeros.
TEXT_FORMULA = re.compile(r'="(.*)"')
DATABASE_NULLS = {"NULL", "null", "\\N"}
TRUE_WORDS = {"yes", "y", "true", "t", "1", "1.0", "x", "si", "s", "verdadero", "v"}
FALSE_WORDS = {"no", "n", "false", "f", "0", "0.0", "falso"}


class CentsNumber(float):
    """A workbook number that is displayed with two decimals."""


class CellError(ValueError):
    """An invalid cell. The message completes a sentence that starts with the field's label."""


def format_cell(cell: Cell) -> str:
    """Returns cell as one line of text, without invisible characters or padding."""
    if isinstance(cell, float):
        return f"{cell:.{WORKBOOK_PRECISION}g}"
    text = str(cell)
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    text = " ".join(text.split())
    if text.startswith("=") and (formula := TEXT_FORMULA.fullmatch(text)):
        return formula[1].strip()
    return "" if text in DATABASE_NULLS else text


def is_blank(cell: Cell) -> bool:
    # The first test spares almost every cell the slower second one.
    return not ((str(cell)[-1:].isalnum() and cell not in DATABASE_NULLS) or format_cell(cell))


def fold_text(text: str) -> str:
    """Returns text in lower case and without accents."""
    characters = unicodedata.normalize("NFKD", text.lower())
    return "".join(character for character in characters if not unicodedata.combining(character))


def parse_text(cell: Cell) -> str:
    text = format_cell(cell)
    if text.startswith("#") and SPREADSHEET_ERROR.fullmatch(text):
        raise CellError("is a spreadsheet error")
    return text


def parse_code(cell: Cell) -> str:
    if isinstance(cell, dt.date):
        raise CellError("was turned into a date by the spreadsheet. Format the column as text")
    code = parse_text(cell)
    if SCIENTIFIC_NOTATION.fullmatch(code):
        raise CellError("was rounded by the spreadsheet. Format the column as text")
    # Exports also keep leading zeros with an apostrophe, as in '004551.
    return code[1:] if code[1:].isdigit() and code[0] == "'" else code


def parse_boolean(cell: Cell) -> bool:
    word = fold_text(format_cell(cell))
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise CellError("must be yes or no")
    return word in TRUE_WORDS
