"""Formats figures as src/domain/formatting.js does in US English."""

import datetime as dt
from decimal import ROUND_HALF_UP, Decimal

from babel.dates import format_date, format_interval
from babel.numbers import format_currency

LOCALE = "en_US"
NOT_APPLICABLE = "n/a"
MINUS_SIGN = "\u2212"


def format_magnitude(value: float) -> str:
    """Rounds to one decimal, halves up, ignoring binary floating-point error."""
    rounded = Decimal(f"{abs(value):.12g}").quantize(Decimal("0.1"), ROUND_HALF_UP)
    return f"{rounded:,}".removesuffix(".0")


def format_percent(value: float | None) -> str:
    return NOT_APPLICABLE if value is None else f"{format_magnitude(value)}%"


def format_point_change(change: float | None) -> str:
    if change is None:
        return NOT_APPLICABLE
    magnitude = format_magnitude(change)
    if magnitude == "0":
        return "No change"
    sign = "+" if change > 0 else MINUS_SIGN
    return f"{sign}{magnitude} {'point' if magnitude == '1' else 'points'}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_money(amount: Decimal | None, currency: str) -> str:
    """A fractional amount keeps its decimals even in a currency without minor units."""
    if amount is None:
        return NOT_APPLICABLE
    return format_currency(amount, currency, locale=LOCALE, currency_digits=amount % 1 == 0)


def format_estimate(amount: Decimal | None, currency: str) -> str:
    """Rounds to whole units, halves up, as the lists of missions do."""
    if amount is None:
        return NOT_APPLICABLE
    rounded = amount.quantize(Decimal(1), ROUND_HALF_UP)
    return format_currency(rounded, currency, "¤#,##0", locale=LOCALE, currency_digits=False)


def format_short_date(date: dt.date) -> str:
    return format_date(date, "MMM d", locale=LOCALE)


def format_date_range(start_date: dt.date, end_date: dt.date) -> str:
    return format_interval(start_date, end_date, "yMMMd", locale=LOCALE)
