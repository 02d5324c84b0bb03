"""Reads numbers as people and spreadsheets write them."""

import decimal
import re
import unicodedata
from decimal import Decimal

from babel import Locale
from babel.numbers import NumberFormatError, list_currencies, parse_decimal

from aislemark.imports.cells import WORKBOOK_PRECISION, Cell, CellError, CentsNumber, format_cell

SEPARATOR_LOCALES = {".": Locale("en", "US"), ",": Locale("de", "DE")}
# Rounds away binary floating-point noise such as 15.990000000000002.
ROUNDING_CONTEXT = decimal.Context(prec=WORKBOOK_PRECISION)

CURRENCY_SYMBOLS = "$€£¥₡₲₹₩₱₺₽₪₫₴"
CURRENCY_CODES = "|".join(sorted(list_currencies()))
CURRENCY_UNIT = re.compile(
    rf"({CURRENCY_CODES}|[a-z]{{1,2}})? ?[{CURRENCY_SYMBOLS}]([a-z]{{2}})?|{CURRENCY_CODES}"
    r"|(kr|bs|gs|s/|q|r|zł|fr)\.?|euros?|pesos?",
    re.IGNORECASE,
)
COUNT_UNIT = re.compile(r"(u|un|uds?|units?|unidad(es)?|pcs?|pzas?|pz|ea)\.?", re.IGNORECASE)
METER_UNIT = re.compile(r"m|mts?\.?|meters?|metres?|metros?", re.IGNORECASE)
PERCENT_UNIT = re.compile("%")
DEGREE_UNIT = re.compile("°")

NUMBER = re.compile(
    r"(?P<prefix>(?:\D*[^\d.,]|\D*[^\W\d]\.)?)"
    r"(?P<digits>[.,]?[0-9](?:[0-9.,' ]{0,40}[0-9])?(?:[Ee][+-]?[0-9]{1,2})?)"
    r"(?P<suffix>\D*)"
)
PLAIN_COORDINATE = re.compile(r"-?[0-9]{1,3}\.[0-9]{1,20}")
PLAIN_DIGITS = re.compile(r"[0-9]{1,15}(?:[.,][0-9]{1,15})?")
# Its separator cannot group thousands.
SHORT_FRACTION = re.compile(r"[0-9]+[.,][0-9]{1,2}")
SPACED_GROUPS = re.compile(r"[0-9]{1,3}([' ][0-9]{3})+([.,][0-9]+)?")
MAXIMUM_NUMBER_LENGTH = 60
SIGN_CHARACTERS = "+-()"
SIGN_FACTORS = {"": 1, "+": 1, "-": -1, "()": -1}
TYPOGRAPHIC_CHARACTERS = str.maketrans({"\u2212": "-", "\u2013": "-", "\u2019": "'"})
NOT_A_NUMBER = "is not a number"


def split_number(text: str, unit: re.Pattern[str]) -> tuple[int, str]:
    """Returns the sign factor and the digits with their separators. Only unit may be beside."""
    if PLAIN_DIGITS.fullmatch(text):
        return 1, text
    text = unicodedata.normalize("NFKC", text).translate(TYPOGRAPHIC_CHARACTERS)
    match = NUMBER.fullmatch(text) if len(text) <= MAXIMUM_NUMBER_LENGTH else None
    if match is None:
        raise CellError(NOT_A_NUMBER)
    prefix, digits, suffix = match.groups()
    sign = "".join(character for character in prefix + suffix if character in SIGN_CHARACTERS)
    units = [affix.strip(f"{SIGN_CHARACTERS} ") for affix in (prefix, suffix)]
    if sign not in SIGN_FACTORS or not all(map(unit.fullmatch, filter(None, units))):
        raise CellError(NOT_A_NUMBER)
    if SPACED_GROUPS.fullmatch(digits):
        digits = digits.replace(" ", "").replace("'", "")
    return SIGN_FACTORS[sign], digits


def parse_digits(digits: str, decimal_separator: str) -> Decimal | None:
    """Returns None for invalid digits. Only the rarer forms reach Babel, which is slow."""
    if digits.replace(decimal_separator, "", 1).isdigit():
        return Decimal(digits.replace(decimal_separator, "."))
    if SHORT_FRACTION.fullmatch(digits):
        return None
    try:
        return parse_decimal(digits, SEPARATOR_LOCALES[decimal_separator], strict=True)
    except (NumberFormatError, decimal.InvalidOperation):
        return None


def parse_number(cell: Cell, decimal_separator: str, unit: re.Pattern[str]) -> Decimal:
    if isinstance(cell, float):
        return Decimal(format_cell(cell))
    factor, digits = split_number(format_cell(cell), unit)
    number = parse_digits(digits, decimal_separator)
    if number is None:
        raise CellError(f'{NOT_A_NUMBER} with "{decimal_separator}" as the decimal separator')
    return ROUNDING_CONTEXT.multiply(number, factor)


def parse_price(cell: Cell, decimal_separator: str) -> Decimal:
    """A formula such as cost * 1.21 leaves decimals that the workbook does not display."""
    price = parse_number(cell, decimal_separator, CURRENCY_UNIT)
    if isinstance(cell, CentsNumber):
        return (price * 100).to_integral_value(decimal.ROUND_HALF_UP).scaleb(-2)
    return price


def parse_coordinate(cell: Cell) -> float:
    """A coordinate has no thousands, so either character is its decimal separator."""
    if isinstance(cell, str) and PLAIN_COORDINATE.fullmatch(cell):
        return float(cell)
    has_comma = isinstance(cell, str) and "," in cell
    return float(parse_number(cell, "," if has_comma else ".", DEGREE_UNIT))
