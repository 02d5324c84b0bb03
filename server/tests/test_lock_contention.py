"""A long transaction, such as an import, holds the change lock while phones send their work."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from aislemark import deadlines
from aislemark.bulk_writes import upsert_synced_rows
from aislemark.catalog.models import Product
from aislemark.database import POOL_SIZE
from tests.support.documents import build_document, build_product_document
from tests.support.locks import wait_for_blocked_backend
from tests.support.sync import submit_visit

WAITING_REQUEST_COUNT = 2 * POOL_SIZE


@pytest.fixture
async def hold_submits(tenant, rep, store_id):
    """Yields the tasks of submits that wait for the change lock, and awaits them afterwards."""
    visit_ids = [
        await tenant.create_visit(store_id, rep.user_id) for _ in range(WAITING_REQUEST_COUNT)
    ]

    @asynccontextmanager
    async def hold_submits():
        async with asyncio.TaskGroup() as group, tenant.open_scope() as scope:
            await scope.lock_changes()
            tasks = [
                group.create_task(submit_visit(rep, visit_id, build_document()))
                for visit_id in visit_ids
            ]
            await wait_for_blocked_backend(scope.connection)
            yield tasks

    return hold_submits


async def test_an_import_updates_a_product_that_a_waiting_submit_refers_to(
    tenant, rep, visit_id, product_id
):
    async with tenant.open_scope() as scope:
        await scope.lock_changes()
        submit = asyncio.create_task(
            submit_visit(rep, visit_id, build_product_document(product_id))
        )
        await wait_for_blocked_backend(scope.connection)
        await upsert_synced_rows(scope, Product, ["id", "sku", "name"], [(product_id, "1", "Cola")])

    assert (await submit).status_code == 200


async def test_waiting_writes_leave_connections_for_another_organization(
    other_tenant, hold_submits
):
    async with hold_submits():
        other_rep = await other_tenant.create_user("rep")
        visit_id = await other_tenant.create_visit(
            await other_tenant.create_store(), other_rep.user_id
        )

        assert (await submit_visit(other_rep, visit_id, build_document())).status_code == 200


async def test_waiting_writes_succeed_once_the_lock_is_free(hold_submits):
    async with hold_submits() as submits:
        assert not any(submit.done() for submit in submits)

    assert {submit.result().status_code for submit in submits} == {200}


async def test_a_write_that_waits_past_the_deadline_gets_a_retryable_error(
    tenant, rep, visit_id, monkeypatch
):
    monkeypatch.setattr(deadlines, "REQUEST_TIMEOUT_SECONDS", 0.2)
    async with tenant.open_scope() as scope:
        await scope.lock_changes()

        response = await submit_visit(rep, visit_id, build_document())

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
