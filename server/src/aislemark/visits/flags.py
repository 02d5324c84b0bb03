"""The reliability flags that follow from a visit's document."""

import datetime as dt
from collections.abc import Iterable

from aislemark.visits.document import VisitDocument
from aislemark.visits.models import VisitFlag

MINIMUM_VISIT_DURATION = dt.timedelta(seconds=180)
MAXIMUM_CLOCK_SKEW = dt.timedelta(minutes=5)


def has_clock_skew(document: VisitDocument, sent_at: dt.datetime, now: dt.datetime) -> bool:
    check_in_at = document.check_in.at
    last_activity_at = document.check_out_at or check_in_at
    return (
        abs(sent_at - now) > MAXIMUM_CLOCK_SKEW
        or last_activity_at < check_in_at
        or last_activity_at - now > MAXIMUM_CLOCK_SKEW
    )


def derive_flags(document: VisitDocument, sent_at: dt.datetime, now: dt.datetime) -> set[VisitFlag]:
    """sent_at is the phone's clock at the request, and now is the server's."""
    check_in, check_out_at = document.check_in, document.check_out_at
    conditions = {
        VisitFlag.OUTSIDE_GEOFENCE: (
            check_in.distance_m is not None
            and check_in.distance_m > document.config_snapshot.geofence_m
        ),
        VisitFlag.SHORT_VISIT: (
            check_out_at is not None and check_out_at - check_in.at < MINIMUM_VISIT_DURATION
        ),
        VisitFlag.LOCATION_UNVERIFIED: (
            check_in.distance_m is None
            or (check_in.accuracy_m or 0) > document.config_snapshot.geofence_m
        ),
        VisitFlag.MOCK_LOCATION: check_in.is_mocked,
        VisitFlag.CLOCK_SKEW: has_clock_skew(document, sent_at, now),
    }
    return {flag for flag, is_raised in conditions.items() if is_raised}


def add_flags(stored_flags: Iterable[str], new_flags: Iterable[VisitFlag]) -> list[str]:
    """Returns the union, in the order that VisitFlag declares. A flag is never removed."""
    flags = {*stored_flags, *new_flags}
    return [flag.value for flag in VisitFlag if flag in flags]
