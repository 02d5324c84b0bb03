import datetime as dt

import pytest

from aislemark.visits.document import VisitDocument
from aislemark.visits.flags import derive_flags
from tests.support.documents import CHECK_IN_AT, CHECK_OUT_AT, build_check_in, build_document


def derive_document_flags(sent_at=CHECK_OUT_AT, now=CHECK_OUT_AT, **fields):
    return derive_flags(VisitDocument.model_validate(build_document(**fields)), sent_at, now)


@pytest.mark.parametrize(
    ("check_in", "expected"),
    [
        ({"distanceM": 0}, set()),
        ({"distanceM": 150}, set()),
        ({"distanceM": 151}, {"outside_geofence"}),
        ({"distanceM": None}, {"location_unverified"}),
        ({"accuracyM": 150}, set()),
        ({"accuracyM": 151}, {"location_unverified"}),
        ({"isMocked": True}, {"mock_location"}),
    ],
)
def test_location_flags(check_in, expected):
    assert derive_document_flags(checkIn=build_check_in(**check_in)) == expected


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [(180, set()), (179.9, {"short_visit"}), (-1, {"short_visit", "clock_skew"})],
)
def test_duration_flags(seconds, expected):
    check_out_at = CHECK_IN_AT + dt.timedelta(seconds=seconds)

    assert derive_document_flags(checkOutAt=check_out_at) == expected


def test_a_visit_without_a_check_out_is_not_short():
    assert derive_document_flags(checkOutAt=None) == set()


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [(300, set()), (-300, set()), (301, {"clock_skew"}), (-301, {"clock_skew"})],
)
def test_the_phones_clock_at_the_request(seconds, expected):
    assert derive_document_flags(sent_at=CHECK_OUT_AT + dt.timedelta(seconds=seconds)) == expected


@pytest.mark.parametrize("check_out_at", [CHECK_OUT_AT, None])
def test_a_time_in_the_future_is_clock_skew(check_out_at):
    now = (check_out_at or CHECK_IN_AT) - dt.timedelta(seconds=301)

    assert derive_document_flags(now, now, checkOutAt=check_out_at) == {"clock_skew"}


def test_a_visit_that_arrives_days_later_has_no_flag():
    now = CHECK_OUT_AT + dt.timedelta(days=3)

    assert derive_document_flags(now, now) == set()
