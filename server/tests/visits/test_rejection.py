import pytest

from aislemark.visits.entry_models import ShelfEntryRow
from tests.support.documents import build_check_in, build_photo, build_product_document
from tests.support.sync import build_progress_item, push_items, reject_visit, submit_visit
from tests.visits.history import fetch_events, fetch_statuses


@pytest.fixture
def document(product_id):
    check_in = build_check_in(distanceM=400)
    return build_product_document(product_id, checkIn=check_in, photos=[build_photo()])


@pytest.fixture
async def submitted_visit(rep, visit_id, document):
    return (await submit_visit(rep, visit_id, document)).json()


@pytest.fixture
async def rejected_visit(supervisor, visit_id, submitted_visit):
    return (await reject_visit(supervisor, visit_id, "Count again.")).json()


async def test_a_rejection_reopens_the_visit_without_scores(rejected_visit):
    expected = {
        "status": "in_progress",
        "submissionRevision": 1,
        "rejectionNote": "Count again.",
        "scores": None,
        "flags": ["outside_geofence"],
    }

    assert expected.items() <= rejected_visit.items()


async def test_the_history_has_the_rejection_and_its_note(tenant, supervisor, rejected_visit):
    event = (await fetch_events(tenant))[-1]

    assert (event.status, event.submission_revision) == ("rejected", 0)
    assert (event.note, event.user_id) == ("Count again.", supervisor.user_id)


async def test_a_repeated_rejection_changes_nothing(supervisor, visit_id, rejected_visit):
    assert (await reject_visit(supervisor, visit_id, "Count again.")).json() == rejected_visit


async def test_a_second_supervisors_rejection_conflicts(supervisor, visit_id, rejected_visit):
    response = await reject_visit(supervisor, visit_id, "Retake the photo.")

    assert (response.status_code, response.json()["code"]) == (409, "visit_already_rejected")


async def test_a_planned_visit_cannot_be_rejected(supervisor, visit_id):
    response = await reject_visit(supervisor, visit_id)

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_submitted")


async def test_a_rejection_needs_a_note(supervisor, visit_id, submitted_visit):
    assert (await reject_visit(supervisor, visit_id, "  ")).status_code == 422


async def test_a_revision_that_was_replaced_cannot_be_rejected(
    supervisor, rep, visit_id, document, rejected_visit
):
    await submit_visit(rep, visit_id, document, submissionRevision=1)

    response = await reject_visit(supervisor, visit_id, "Count again.", revision=0)

    assert (response.status_code, response.json()["code"]) == (409, "visit_resubmitted")


async def test_a_correction_keeps_the_original_date_check_in_check_out_and_flags(
    rep, visit_id, product_id, submitted_visit, rejected_visit
):
    correction = build_product_document(product_id, checkOutAt=None)
    fields = {"submissionRevision": 1, "date": "2026-03-09"}

    await push_items(rep, build_progress_item(visit_id, "in_progress", correction, **fields))
    visit = (await submit_visit(rep, visit_id, correction, **fields)).json()

    assert (visit["date"], visit["flags"]) == (submitted_visit["date"], ["outside_geofence"])
    for key in ("checkIn", "checkOutAt"):
        assert visit["document"][key] == submitted_visit["document"][key]


async def test_fault_3_old_requests_after_a_rejection_change_nothing(
    tenant, rep, visit_id, document, rejected_visit
):
    reply = await push_items(rep, build_progress_item(visit_id, "completed", document))
    response = await submit_visit(rep, visit_id, document)

    assert reply["results"][0]["outcome"] == "applied"
    assert response.json()["version"] == rejected_visit["version"]
    assert await fetch_statuses(tenant) == ["submitted", "rejected"]


async def test_fault_3_the_corrected_submit_replaces_the_answers(
    tenant, rep, visit_id, product_id, document, rejected_visit
):
    await submit_visit(rep, visit_id, document)
    correction = build_product_document(product_id, facings=20)

    visit = (await submit_visit(rep, visit_id, correction, submissionRevision=1)).json()

    assert (visit["status"], visit["rejectionNote"]) == ("synced", None)
    assert visit["scores"]["shareOfShelfPct"] == 50
    assert [entry.facings for entry in await tenant.fetch_rows(ShelfEntryRow)] == [20]


async def test_fault_23_the_retry_of_a_rejected_submit_returns_the_note_and_the_answers(
    rep, visit_id, document, submitted_visit, rejected_visit
):
    visit = (await submit_visit(rep, visit_id, document)).json()

    assert visit == rejected_visit | {
        "document": submitted_visit["document"],
        "receipt": visit["receipt"],
    }
