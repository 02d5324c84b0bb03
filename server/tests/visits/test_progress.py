import datetime as dt

import pytest

from tests.support.documents import VISIT_DATE, build_check_in, build_document
from tests.support.sync import (
    build_deletion,
    build_progress_item,
    get_failure,
    push_item,
    push_items,
    submit_visit,
)
from tests.visits.history import fetch_statuses

CHECKED_IN = build_document(checkOutAt=None)


async def push_progress(client, visit_id, status, document, **fields):
    """Returns the visit's record after an applied item."""
    reply = await push_items(client, build_progress_item(visit_id, status, document, **fields))
    assert reply["results"][0]["outcome"] == "applied"
    return reply["records"]["visits"][0]


async def test_check_in_starts_the_visit_and_moves_it_to_that_day(rep, visit_id):
    visit = await push_progress(rep, visit_id, "in_progress", CHECKED_IN)

    assert (visit["status"], visit["date"], visit["scores"]) == ("in_progress", VISIT_DATE, None)


async def test_the_history_has_each_change_of_status_once(tenant, rep, visit_id):
    await push_progress(rep, visit_id, "in_progress", CHECKED_IN)
    await push_progress(rep, visit_id, "completed", build_document())
    await push_progress(rep, visit_id, "completed", build_document())
    await submit_visit(rep, visit_id, build_document())

    assert await fetch_statuses(tenant) == ["in_progress", "completed", "submitted", "synced"]


async def test_a_flag_stays_when_a_later_document_does_not_raise_it(rep, visit_id):
    far_check_in = build_document(checkIn=build_check_in(distanceM=400))
    await push_progress(rep, visit_id, "in_progress", far_check_in)

    visit = await push_progress(rep, visit_id, "completed", build_document())

    assert visit["flags"] == ["outside_geofence"]


async def test_fault_12_a_phone_clock_that_is_a_day_off_flags_the_visit(rep, visit_id):
    sent_at = dt.datetime.now(dt.UTC) - dt.timedelta(days=1)
    item = build_progress_item(visit_id, "in_progress", CHECKED_IN)

    reply = await push_items(rep, item, sent_at=sent_at.isoformat())

    assert reply["records"]["visits"][0]["flags"] == ["clock_skew"]


async def test_a_promoted_rep_finishes_their_visit(tenant, supervisor, store_id):
    visit_id = await tenant.create_visit(store_id, supervisor.user_id)

    visit = await push_progress(supervisor, visit_id, "completed", build_document())

    assert visit["status"] == "completed"


async def test_a_skip_needs_no_document(rep, visit_id):
    visit = await push_progress(rep, visit_id, "skipped", None, skipNote="Closed for repairs")

    assert (visit["status"], visit["skipReason"]) == ("skipped", "closed")
    assert (visit["skipNote"], visit["flags"]) == ("Closed for repairs", [])


async def test_a_skip_after_a_check_in_keeps_the_document(rep, visit_id):
    await push_progress(rep, visit_id, "in_progress", CHECKED_IN)

    visit = await push_progress(rep, visit_id, "skipped", None)

    assert visit["document"] is not None


async def test_a_skipped_visit_is_checked_in_again(rep, visit_id):
    await push_progress(rep, visit_id, "skipped", None, skipNote="Closed for lunch")

    visit = await push_progress(rep, visit_id, "in_progress", CHECKED_IN)

    assert (visit["status"], visit["skipReason"], visit["skipNote"]) == ("in_progress", None, None)


async def test_progress_after_the_submit_changes_nothing(rep, visit_id):
    submitted_visit = (await submit_visit(rep, visit_id, build_document())).json()

    assert await push_progress(rep, visit_id, "skipped", None) == submitted_visit


@pytest.mark.parametrize(
    ("status", "document", "fields", "expected_code"),
    [
        ("in_progress", None, {}, "invalid_input"),
        ("skipped", None, {"skipReason": None}, "invalid_input"),
        ("synced", CHECKED_IN, {}, "invalid_input"),
        ("completed", build_document(checkOutAt="0001-01-01T00:00:00+14:00"), {}, "invalid_input"),
        ("in_progress", CHECKED_IN, {"submissionRevision": 1}, "unknown_revision"),
    ],
)
async def test_invalid_progress_is_refused(rep, visit_id, status, document, fields, expected_code):
    result = await push_item(rep, build_progress_item(visit_id, status, document, **fields))

    assert get_failure(result) == ("refused", expected_code)


async def test_progress_cannot_be_deleted(rep, visit_id):
    result = await push_item(rep, build_deletion("visitProgress", visit_id))

    assert get_failure(result) == ("refused", "invalid_operation")


async def test_fault_11_a_check_in_restores_a_deleted_visit(supervisor, rep, visit_id):
    await push_item(supervisor, build_deletion("visits", visit_id))

    visit = await push_progress(rep, visit_id, "in_progress", CHECKED_IN)

    assert (visit["status"], visit["deletedAt"]) == ("in_progress", None)


async def test_a_check_in_is_answered_without_its_document(rep, visit_id):
    check_in = build_progress_item(visit_id, "in_progress", build_document(checkOutAt=None))

    [visit] = (await push_items(rep, check_in))["records"]["visits"]

    assert (visit["status"], visit["document"]) == ("in_progress", None)


async def test_a_check_in_after_the_submit_is_answered_with_the_document(rep, visit_id):
    submitted_visit = (await submit_visit(rep, visit_id, build_document())).json()
    check_in = build_progress_item(visit_id, "in_progress", build_document(checkOutAt=None))

    [visit] = (await push_items(rep, check_in))["records"]["visits"]

    assert visit["document"] == submitted_visit["document"]


async def test_fault_12_a_clock_that_jumps_back_during_a_visit_flags_it(rep, visit_id):
    document = build_document(checkOutAt="2026-03-01T09:20:00Z")

    visit = (await submit_visit(rep, visit_id, document)).json()

    assert visit["status"] == "synced"
    assert "clock_skew" in visit["flags"]
