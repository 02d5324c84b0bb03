"""Reads dates as people and spreadsheets write them."""

import calendar
import datetime as dt
import re

from babel.dates import get_day_names, get_month_names

from aislemark.imports.cells import Cell, CellError, fold_text, format_cell
from aislemark.imports.schemas import DateFormat

LANGUAGES = ("en", "es")
MINIMUM_YEAR = 1990
# A mistyped future year would outrank every real sales period.
MAXIMUM_YEARS_AHEAD = 2
SPREADSHEET_EPOCH = dt.date(1899, 12, 30)
NOT_A_DATE = "is not a date"

MONTH_NUMBERS = {"set": 9, "setiembre": 9} | {
    fold_text(name).rstrip("."): number
    for language in LANGUAGES
    for width in ("wide", "abbreviated")
    for number, name in get_month_names(width, locale=language).items()
}
IGNORED_WORDS = {"de", "del", "of", "st", "nd", "rd", "th"} | {
    fold_text(name).rstrip(".")
    for language in LANGUAGES
    for width in ("wide", "abbreviated")
    for name in get_day_names(width, locale=language).values()
    if fold_text(name).rstrip(".") not in MONTH_NUMBERS
}
TIME_OF_DAY = re.compile(r"[t ]\d{1,2}:\d\d[\d:.]*( ?[ap]\.? ?m\.?)?( ?(z|utc|[+-][\d:]{2,5}))?$")
# "2026.1" may be October without its zero, and "Mar 15" may be a day without its year.
INCOMPLETE_DATE = re.compile(r"\d+\.\d|[^\W\d]+\.? \d\d?")
TOKEN = re.compile(r"[0-9]+|[^\W\d]+")

# A date's shape has one character per part: M for a month name, otherwise the digit count,
# where one digit counts as two. Its strptime pattern has no %d when it is a whole month.
FIXED_PATTERNS = {
    "422": "%Y %m %d",
    "4M2": "%Y %m %d",
    "2M4": "%d %m %Y",
    "2M2": "%d %m %y",
    "M24": "%m %d %Y",
    "M22": "%m %d %y",
    "8": "%Y%m%d",
    "42": "%Y %m",
    "4M": "%Y %m",
    "24": "%m %Y",
    "M4": "%m %Y",
    "M2": "%m %y",
    "6": "%Y%m",
}
ORDERED_PATTERNS = {
    DateFormat.DAY_FIRST: {"224": "%d %m %Y", "222": "%d %m %y"},
    DateFormat.MONTH_FIRST: {"224": "%m %d %Y", "222": "%m %d %y"},
    DateFormat.YEAR_FIRST: {"222": "%y %m %d"},
}
SERIAL_NUMBER = re.compile(r"([0-9]{5})([.,][0-9]+)?")
NUMERIC_DATE = re.compile(r"(\d\d?)[/.-](\d\d?)[/.-]\d\d")
MONTH_COUNT = 12


def list_date_formats(cells: list[Cell]) -> list[str]:
    """In English and Spanish, only a date with hyphens can start with a two-digit year."""
    has_hyphens = any("-" in str(cell) for cell in cells)
    return [name for name in DateFormat if has_hyphens or name is not DateFormat.YEAR_FIRST]


def find_swapped_dates(cells: list[Cell]) -> dict[Cell, str]:
    """Returns an error for each workbook date that may have its day and month swapped.

    A spreadsheet set to the other order reads 03/04/2026 wrongly, and leaves 25/04/2026 as text.
    """
    dates = [cell for cell in cells if isinstance(cell, dt.date)]
    matches = (NUMERIC_DATE.match(format_cell(cell)) for cell in cells)
    has_unread_date = any(max(map(int, match.groups())) > MONTH_COUNT for match in matches if match)
    if not has_unread_date or any(date.day > MONTH_COUNT for date in dates):
        return {}
    error = "may have had its day and month swapped by the spreadsheet. Import the original file"
    return {date: error for date in dates if date.day != date.month}


def check_year(date: dt.date) -> dt.date:
    maximum_year = dt.datetime.now(dt.UTC).year + MAXIMUM_YEARS_AHEAD
    if not MINIMUM_YEAR <= date.year <= maximum_year:
        raise CellError(f"must be in the years {MINIMUM_YEAR} to {maximum_year}")
    return date


def split_date(text: str) -> tuple[str, str]:
    """Returns the shape of text, and its parts as numbers separated by spaces."""
    if INCOMPLETE_DATE.fullmatch(text):
        raise CellError(NOT_A_DATE)
    shape, parts = "", []
    for token in TOKEN.findall(TIME_OF_DAY.sub("", fold_text(text))):
        if token in MONTH_NUMBERS:
            shape += "M"
            parts.append(str(MONTH_NUMBERS[token]))
        elif token.isdecimal():
            shape += str(min(max(len(token), 2), 9))
            parts.append(token)
        elif token not in IGNORED_WORDS:
            raise CellError(NOT_A_DATE)
    return shape, " ".join(parts)


def parse_date(cell: Cell, date_format: str, *, accepts_month: bool) -> dt.date:
    """Reads a calendar date, ignoring any time. With accepts_month, a month is its last day."""
    text = format_cell(cell)
    if serial_number := SERIAL_NUMBER.fullmatch(text):
        return check_year(SPREADSHEET_EPOCH + dt.timedelta(days=int(serial_number[1])))
    shape, parts = split_date(text)
    pattern = FIXED_PATTERNS.get(shape) or ORDERED_PATTERNS[DateFormat(date_format)].get(shape)
    if pattern is None:
        raise CellError(NOT_A_DATE)
    try:
        date = dt.datetime.strptime(parts, pattern).replace(tzinfo=dt.UTC).date()
    except ValueError:
        is_fixed = shape in FIXED_PATTERNS
        raise CellError(NOT_A_DATE if is_fixed else f"is not a {date_format} date") from None
    if "%d" not in pattern:
        if not accepts_month:
            raise CellError("needs a day as well as a month")
        date = date.replace(day=calendar.monthrange(date.year, date.month)[1])
    return check_year(date)
