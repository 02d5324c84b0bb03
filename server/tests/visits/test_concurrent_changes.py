"""A rep's work reads its visit ahead of the change lock, so the visit can change meanwhile."""

import asyncio

import pytest

from aislemark.visits.entry_models import ShelfEntryRow
from aislemark.visits.models import Visit
from tests.support.documents import build_document, build_photo, build_product_document
from tests.support.images import upload_photo
from tests.support.locks import wait_for_blocked_backend
from tests.support.sync import build_progress_item, push_item, submit_visit
from tests.visits.history import fetch_statuses


@pytest.fixture
def change_during(tenant):
    """Commits values to the visit while request waits for the change lock, and awaits it."""

    async def run_request(request, **values):
        async with tenant.open_scope() as scope:
            statement = await scope.build_synced_update(Visit)
            task = asyncio.create_task(request)
            await wait_for_blocked_backend(scope.connection)
            await scope.connection.execute(statement.values(**values))
        return await task

    return run_request


@pytest.fixture
def check_in(visit_id):
    return build_progress_item(visit_id, "in_progress", build_document(checkOutAt=None))


async def test_a_check_in_does_not_undo_a_concurrent_submit(
    tenant, rep, visit_id, check_in, change_during
):
    await change_during(push_item(rep, check_in), status="submitted")

    assert (await tenant.fetch_row(Visit, visit_id)).status == "submitted"
    assert await fetch_statuses(tenant) == []


async def test_a_submit_builds_on_a_concurrent_change(
    tenant, rep, visit_id, product_id, change_during
):
    request = submit_visit(rep, visit_id, build_product_document(product_id))

    response = await change_during(request, flags=["mock_location"])

    assert "mock_location" in response.json()["flags"]
    assert len(await tenant.fetch_rows(ShelfEntryRow)) == 1
    assert await fetch_statuses(tenant) == ["submitted", "synced"]


async def test_the_last_photo_does_not_undo_a_concurrent_rejection(
    tenant, rep, visit_id, change_during
):
    photo = build_photo()
    await submit_visit(rep, visit_id, build_document(photos=[photo]))

    response = await change_during(upload_photo(rep, visit_id, photo["id"]), status="in_progress")

    assert response.status_code == 200
    assert (await tenant.fetch_row(Visit, visit_id)).status == "in_progress"


async def test_concurrent_resends_of_a_check_in_apply_once(tenant, rep, visit_id, check_in):
    results = await asyncio.gather(*(push_item(rep, check_in) for _ in range(5)))

    assert {(result["outcome"], result["version"]) for result in results} == {("applied", 2)}
    assert (await tenant.fetch_row(Visit, visit_id)).version == 2
    assert await fetch_statuses(tenant) == ["in_progress"]
