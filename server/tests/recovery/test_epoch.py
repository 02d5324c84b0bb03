from uuid import uuid4

import pytest
from sqlalchemy import text

from aislemark.visits.models import Visit
from tests.support.documents import build_document
from tests.support.sync import build_progress_item, build_submission, format_now, pull_page


async def pull_epoch(client):
    return (await pull_page(client))["syncEpoch"]


async def test_the_epoch_stays_across_writes_and_connections(tenant, rep):
    epoch = await pull_epoch(rep)

    await tenant.create_store()
    await tenant.app.state.engine.dispose()

    assert await pull_epoch(rep) == epoch


async def test_fault_27_a_copy_of_the_database_has_another_epoch(rep, create_backup):
    restore_backup = await create_backup()
    epoch = await pull_epoch(rep)

    await restore_backup()

    assert await pull_epoch(rep) != epoch


async def test_fault_27_recreating_the_tables_as_pg_restore_does_changes_the_epoch(
    tenant, rep, create_backup
):
    await (await create_backup())()
    epoch = await pull_epoch(rep)

    async with tenant.open_scope() as scope:
        for statement in (
            "ALTER TABLE user_session RENAME TO previous_session",
            "CREATE TABLE user_session AS TABLE previous_session",
        ):
            await scope.connection.execute(text(statement))

    assert await pull_epoch(rep) != epoch


@pytest.mark.parametrize("route", ["pull", "push", "submit"])
async def test_fault_27_a_request_of_another_epoch_applies_nothing(tenant, rep, visit_id, route):
    items = [build_progress_item(visit_id, "skipped", None)]
    method, path, body = {
        "pull": ("GET", "/sync", None),
        "push": ("POST", "/sync/push", {"sentAt": format_now(), "items": items}),
        "submit": ("POST", f"/visits/{visit_id}/submit", build_submission(build_document())),
    }[route]

    response = await rep.request(method, path, params={"syncEpoch": uuid4().hex}, json=body)

    assert (response.status_code, response.json()["code"]) == (409, "sync_epoch_changed")
    assert (await tenant.fetch_row(Visit, visit_id)).status == "planned"
