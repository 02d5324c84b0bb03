from uuid import uuid4

import pytest

from aislemark.visits.models import Visit
from tests.recovery.test_visits import pull_visit, recover_visit, resend_visit
from tests.support.documents import VISIT_DATE, build_document, build_product_document
from tests.support.sync import pull_page, reject_visit
from tests.visits.history import fetch_statuses
from tests.visits.test_unplanned import submit_unplanned


@pytest.fixture
async def unsent_visit(tenant, rep, create_backup):
    """A visit that never left the phone, to a store that was created after the restored backup."""
    restore_backup = await create_backup()
    visit = {
        "id": str(uuid4()),
        "storeId": str(await tenant.create_store()),
        "date": VISIT_DATE,
        "isUnplanned": True,
        "submissionRevision": 0,
        "rejectionNote": None,
        "document": build_product_document(await tenant.create_product()),
        "receipt": (await pull_page(rep))["receipt"],
    }
    await restore_backup()
    return visit


@pytest.fixture
async def lost_visit(supervisor, rep, store_id, create_backup):
    """The record of a visit that was submitted and rejected after the restored backup."""
    restore_backup = await create_backup()
    visit_id = uuid4()
    await submit_unplanned(rep, visit_id, store_id)
    await reject_visit(supervisor, visit_id)
    record = await pull_visit(rep)
    await restore_backup()
    return record


async def test_a_lost_visit_returns_as_unplanned(tenant, rep, lost_visit):
    visit = await resend_visit(rep, lost_visit, build_document())

    assert (visit["isUnplanned"], visit["submissionRevision"]) == (True, 1)
    assert await fetch_statuses(tenant) == ["in_progress", "rejected", "submitted", "synced"]


async def test_a_lost_visit_cannot_return_as_planned(rep, lost_visit):
    assert (await recover_visit(rep, lost_visit, isUnplanned=False)).status_code == 404


async def test_an_unsent_visit_to_a_lost_store_is_credited(rep, unsent_visit):
    visit = await resend_visit(rep, unsent_visit, unsent_visit["document"])

    assert (visit["isUnplanned"], visit["scores"]["availabilityPct"]) == (True, 100)


@pytest.mark.parametrize(
    "fields", [{"isUnplanned": False}, {"submissionRevision": 1}, {"document": None}], ids=str
)
async def test_the_receipt_of_a_pull_recovers_only_a_check_in(tenant, rep, unsent_visit, fields):
    response = await recover_visit(rep, unsent_visit, **fields)

    assert response.is_client_error
    assert await tenant.fetch_rows(Visit) == []
