from contextlib import suppress
from decimal import Decimal

import pytest
from babel.numbers import format_currency, format_decimal
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from aislemark.imports.cells import CellError
from aislemark.imports.numbers import COUNT_UNIT, CURRENCY_UNIT, parse_coordinate, parse_number

LOCALE_SEPARATORS = {"en_US": ".", "es_MX": ".", "de_CH": ".", "es_AR": ",", "fr_FR": ","}
amounts = st.decimals(min_value=-99_999_999, max_value=99_999_999, places=2)
locales = st.sampled_from(sorted(LOCALE_SEPARATORS))
without_deadline = settings(deadline=None, database=None, max_examples=300)


@pytest.mark.parametrize(
    ("text", "separator", "expected"),
    [
        ("$15.99 ", ".", "15.99"),
        ("399,90", ",", "399.9"),
        ("1,234.50", ".", "1234.5"),
        ("1.234,50 €", ",", "1234.5"),
        ("1\u00a0234,5", ",", "1234.5"),
        ("1'234.50", ".", "1234.5"),
        ("MXN 20", ".", "20"),
        ("R$ 4,50", ",", "4.5"),
        ("S/. 4.50", ".", "4.5"),
        ("$.99", ".", "0.99"),
        ("-$5", ".", "-5"),
        ("(5.25)", ".", "-5.25"),
        ("5-", ".", "-5"),
        ("\u22125", ".", "-5"),
        ("1.599E+01", ".", "15.99"),
        ("15.990000000000002", ".", "15.99"),
    ],
)
def test_a_price_is_read(text, separator, expected):
    assert parse_number(text, separator, CURRENCY_UNIT) == Decimal(expected)


@pytest.mark.parametrize(
    "text",
    [
        "1,5",
        "12,34.5",
        "NaN",
        "Infinity",
        "n/a",
        "-",
        "about 5",
        "5k",
        "1-2",
        "--5",
        "1 2",
        "1e999",
    ],
)
def test_other_text_is_not_a_number(text):
    with pytest.raises(CellError):
        parse_number(text, ".", CURRENCY_UNIT)


def test_an_amount_of_money_is_not_a_count():
    with pytest.raises(CellError):
        parse_number("$120", ".", COUNT_UNIT)


@pytest.mark.parametrize("text", ["-34.567", "-34,567", "-34.567°"])
def test_a_coordinate_never_has_thousands(text):
    assert parse_coordinate(text) == -34.567


@seed(1)
@without_deadline
@given(amounts, locales)
def test_a_formatted_number_is_read_back(amount, locale):
    text = format_decimal(amount, locale=locale)

    assert parse_number(text, LOCALE_SEPARATORS[locale], CURRENCY_UNIT) == amount


@seed(2)
@without_deadline
@given(amounts, locales, st.sampled_from(["USD", "EUR", "MXN", "ARS", "GBP"]))
def test_a_formatted_amount_of_money_is_read_back(amount, locale, currency):
    text = format_currency(amount, currency, locale=locale)

    assert parse_number(text, LOCALE_SEPARATORS[locale], CURRENCY_UNIT) == amount


@seed(3)
@without_deadline
@given(amounts)
def test_cents_are_refused_under_the_other_separator(amount):
    with pytest.raises(CellError):
        parse_number(f"{amount:,.2f}", ",", CURRENCY_UNIT)


@seed(4)
@without_deadline
@given(st.text() | st.text("0123456789.,' -+()eE$", max_size=12), st.sampled_from(".,"))
def test_any_text_is_a_finite_number_or_a_cell_error(text, separator):
    with suppress(CellError):
        assert parse_number(text, separator, CURRENCY_UNIT).is_finite()
