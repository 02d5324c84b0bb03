import asyncio
import datetime as dt
from itertools import permutations
from uuid import uuid4

import pytest

from aislemark.visits.models import Visit
from tests.support.documents import build_document, build_photo, build_product_document
from tests.support.images import upload_photo
from tests.support.sync import (
    build_deletion,
    build_progress_item,
    get_failure,
    pull_table,
    push_item,
    reject_visit,
    submit_visit,
)
from tests.visits.history import fetch_statuses

CHECKED_IN = build_document(checkOutAt=None)


async def push_unplanned(client, visit_id, store_id, status, document=CHECKED_IN, **fields):
    item = build_progress_item(visit_id, status, document, unplannedStoreId=str(store_id), **fields)
    return await push_item(client, item)


async def submit_unplanned(client, visit_id, store_id, document=None, **fields):
    document = document or build_document()
    return await submit_visit(client, visit_id, document, unplannedStoreId=str(store_id), **fields)


def build_steps(rep, store_id):
    """Returns the requests of one new visit, by name."""
    visit_id = uuid4()
    return {
        "check-in": lambda: push_unplanned(rep, visit_id, store_id, "in_progress"),
        "check-out": lambda: push_unplanned(rep, visit_id, store_id, "completed", build_document()),
        "submit": lambda: submit_unplanned(rep, visit_id, store_id),
    }


async def test_a_check_in_creates_the_visit_for_its_rep(tenant, supervisor, rep, store_id):
    visit_id = uuid4()

    await push_unplanned(rep, visit_id, store_id, "in_progress", repId=str(supervisor.user_id))

    [visit] = await pull_table(supervisor, "visits")
    assert (visit["id"], visit["storeId"]) == (str(visit_id), str(store_id))
    assert (visit["repId"], visit["isUnplanned"]) == (str(rep.user_id), True)
    assert await fetch_statuses(tenant) == ["in_progress"]


async def test_a_submit_alone_creates_and_scores_the_visit(rep, store_id, product_id):
    response = await submit_unplanned(rep, uuid4(), store_id, build_product_document(product_id))

    visit = response.json()
    assert (visit["status"], visit["isUnplanned"]) == ("synced", True)
    assert visit["scores"]["availabilityPct"] == 100


@pytest.mark.parametrize("names", [*permutations(["check-in", "check-out", "submit"])], ids=str)
async def test_each_order_of_repeated_requests_creates_one_visit(tenant, rep, store_id, names):
    steps = build_steps(rep, store_id)

    for name in names * 2:
        await steps[name]()

    assert [visit.status for visit in await tenant.fetch_rows(Visit)] == ["synced"]
    assert (await fetch_statuses(tenant)).count("submitted") == 1


async def test_concurrent_requests_create_one_visit(tenant, rep, store_id):
    steps = build_steps(rep, store_id)

    replies = await asyncio.gather(*(send() for send in [*steps.values()] * 2))

    assert {reply["outcome"] for reply in replies if isinstance(reply, dict)} == {"applied"}
    assert [visit.status for visit in await tenant.fetch_rows(Visit)] == ["synced"]


async def test_a_photo_that_came_too_early_is_accepted_after_the_submit(tenant, rep, store_id):
    visit_id, photo = uuid4(), build_photo()
    assert (await upload_photo(rep, visit_id, photo["id"])).status_code == 404
    await submit_unplanned(rep, visit_id, store_id, build_document(photos=[photo]))

    await upload_photo(rep, visit_id, photo["id"])

    assert (await tenant.fetch_row(Visit, visit_id)).status == "synced"


async def test_a_store_that_was_deleted_meanwhile_is_accepted(tenant, rep):
    store_id = await tenant.create_store(deleted_at=dt.datetime.now(dt.UTC))

    assert (await submit_unplanned(rep, uuid4(), store_id)).json()["status"] == "synced"


async def test_a_refused_submit_leaves_no_visit(tenant, rep, store_id):
    response = await submit_unplanned(rep, uuid4(), store_id, build_product_document(uuid4()))

    assert response.json()["code"] == "unknown_reference"
    assert await tenant.fetch_rows(Visit) == []


async def test_a_skip_before_check_in_creates_no_visit(tenant, rep, store_id):
    result = await push_unplanned(rep, uuid4(), store_id, "skipped", None)

    assert result["outcome"] == "refused"
    assert await tenant.fetch_rows(Visit) == []


async def test_a_later_revision_creates_no_visit(tenant, rep, store_id):
    result = await push_unplanned(rep, uuid4(), store_id, "in_progress", submissionRevision=1)

    assert get_failure(result) == ("refused", "visit_not_found")
    assert await tenant.fetch_rows(Visit) == []


async def test_a_planned_visit_keeps_its_plan_and_its_store(tenant, rep, store_id, visit_id):
    visit = (await submit_unplanned(rep, visit_id, await tenant.create_store())).json()

    assert (visit["isUnplanned"], visit["storeId"]) == (False, str(store_id))


async def test_a_visit_stays_unplanned_through_a_rejection(supervisor, rep, store_id):
    visit_id = uuid4()
    await submit_unplanned(rep, visit_id, store_id)
    await reject_visit(supervisor, visit_id)

    visit = (await submit_visit(rep, visit_id, build_document(), submissionRevision=1)).json()

    assert (visit["status"], visit["isUnplanned"]) == ("synced", True)


async def test_a_supervisor_cannot_delete_it(supervisor, rep, store_id):
    visit_id = uuid4()
    await push_unplanned(rep, visit_id, store_id, "in_progress")

    result = await push_item(supervisor, build_deletion("visits", visit_id))

    assert get_failure(result) == ("conflict", "visit_not_planned")
