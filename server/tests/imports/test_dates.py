import datetime as dt
from contextlib import suppress

import pytest
from babel.dates import format_date
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from aislemark.imports.cells import CellError
from aislemark.imports.columns import Reading, parse_column
from aislemark.imports.dates import MINIMUM_YEAR, parse_date
from aislemark.imports.kinds import PERIOD_END
from aislemark.imports.schemas import DateFormat, ImportOptions

dates = st.dates(dt.date(2000, 1, 1), dt.date(2026, 12, 31))
without_deadline = settings(deadline=None, database=None, max_examples=300)


def parse_period(cell, date_format=DateFormat.DAY_FIRST):
    return parse_date(cell, date_format, accepts_month=True)


@pytest.mark.parametrize(
    "cell",
    [
        *("2026-03-04", "2026/3/4", "20260304", "04/03/2026", "4.3.26", "04-Mar-26"),
        *("March 4th, 2026", "Wed, 4 Mar 2026", "4 de marzo de 2026", "46085", 46085.0),
        *("2026-03-04T23:30:00-06:00", "4/3/2026 12:00 a. m.", dt.date(2026, 3, 4)),
    ],
)
def test_a_usual_spelling_is_read(cell):
    assert parse_period(cell) == dt.date(2026, 3, 4)


@pytest.mark.parametrize("text", ["2024-02", "02/2024", "202402", "Feb-24", "febrero de 2024"])
def test_a_month_means_its_last_day(text):
    assert parse_period(text) == dt.date(2024, 2, 29)


def test_a_visit_date_cannot_be_a_month():
    with pytest.raises(CellError, match="needs a day"):
        parse_date("2026-03", DateFormat.DAY_FIRST, accepts_month=False)


@pytest.mark.parametrize(
    "text", ["2026-02-30", "2026", "March", "Mar 15", "2026.1", "2026-W09", "2206-03-04", "soon"]
)
def test_other_text_is_not_a_date(text):
    with pytest.raises(CellError):
        parse_period(text)


@seed(1)
@without_deadline
@given(dates, st.sampled_from(["en", "es"]), st.sampled_from(["medium", "long", "full"]))
def test_a_date_with_a_month_name_is_read_back(date, locale, width):
    assert parse_period(format_date(date, width, locale)) == date


@seed(2)
@without_deadline
@given(
    st.lists(dates, min_size=1, max_size=5),
    st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%m/%d/%Y", "%d.%m.%y", "%m-%d-%y", "%y-%m-%d"]),
)
def test_a_column_is_read_correctly_or_asked_about(column_dates, pattern):
    expected = {date.strftime(pattern): date for date in column_dates}

    outcome = parse_column(PERIOD_END, "Date", list(expected), ImportOptions())

    if isinstance(outcome, Reading):
        assert outcome.values == expected
    else:
        assert len({choice.label for choice in outcome.choices}) > 1


@seed(3)
@without_deadline
@given(st.text() | st.text("0123456789/-. T:mar", max_size=14), st.sampled_from(DateFormat))
def test_any_text_is_a_plausible_date_or_a_cell_error(text, date_format):
    with suppress(CellError):
        assert parse_period(text, date_format).year >= MINIMUM_YEAR
