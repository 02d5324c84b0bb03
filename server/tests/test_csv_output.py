from decimal import Decimal

import pytest

from aislemark.csv_output import escape_cell, format_csv_rows


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r\n =1", "\uff1d1"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("value", ["004551", "Café = bar", "", -34.6, -3, Decimal("-1.50"), None])
def test_other_text_and_numbers_are_unchanged(value):
    assert escape_cell(value) is value


def test_cells_with_a_delimiter_quote_or_line_break_are_quoted():
    assert format_csv_rows([["a,b", 'c"d', "e\nf", None, 1]]) == '"a,b","c""d","e\nf",,1\r\n'
