import datetime as dt
import os
from uuid import UUID

import pytest
from sqlalchemy import func, select

from aislemark.catalog.models import Store, StoreGroup
from aislemark.cleanup_jobs import delete_stale_imports
from aislemark.imports import importer
from aislemark.imports.models import ImportRun
from aislemark.imports.uploads import get_upload_path
from aislemark.missions.models import Mission, SalesRow
from aislemark.rows import soft_delete_rows
from tests.support.imports import import_file, post_file, preview_file, run_upload
from tests.support.locks import wait_for_blocked_backend
from tests.support.polling import wait_until

STORES = "Code,Name,Group\nS1,Harbor,North\nS2,,North\n"
TWO_DAYS_AGO = dt.datetime.now(dt.UTC) - dt.timedelta(days=2)


async def update_runs(tenant, **values):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.update(ImportRun).values(**values))


@pytest.fixture
def after_parsing(monkeypatch):
    """Runs a coroutine function between an import's parsing and its transaction."""
    read_file = importer.read_file

    def register(action):
        async def read_file_then_act(*arguments):
            report = await read_file(*arguments)
            await action()
            return report

        monkeypatch.setattr(importer, "read_file", read_file_then_act)

    return register


async def test_a_percent_encoded_file_name_is_decoded(supervisor):
    upload = await post_file(supervisor, "stores", STORES, "tiendas%20a%C3%B1o%00.csv")
    await run_upload(supervisor, upload.json()["id"])

    [record] = (await supervisor.get("/imports")).json()

    assert record["fileName"] == "tiendas año.csv"


async def test_the_history_says_who_imported_what(supervisor):
    upload = await post_file(supervisor, "stores", STORES, "tiendas año.csv")
    await run_upload(supervisor, upload.json()["id"])
    await preview_file(supervisor, "stores", STORES)

    [record] = (await supervisor.get("/imports")).json()

    assert (record["userName"], record["fileName"]) == ("Test supervisor", "tiendas año.csv")
    assert (record["result"]["createdCount"], record["result"]["skippedCount"]) == (1, 1)


async def test_the_history_is_filtered_by_kind(supervisor):
    await import_file(supervisor, "stores", STORES)
    await import_file(supervisor, "products", "SKU,Name\n1,Cola\n")

    records = (await supervisor.get("/imports", params={"kind": "stores"})).json()

    assert [record["kind"] for record in records] == ["stores"]


async def test_a_repeated_run_request_changes_nothing(supervisor):
    preview = await preview_file(supervisor, "stores", STORES)
    record = await run_upload(supervisor, preview["id"])

    assert await run_upload(supervisor, preview["id"]) == record


async def test_a_run_with_open_questions_fails_and_can_be_repeated(supervisor):
    preview = await preview_file(supervisor, "stores", "Kode,Name\n1,Harbor\n")

    failed = await run_upload(supervisor, preview["id"])
    repeated = await run_upload(supervisor, preview["id"], columns={"code": "Kode"})

    assert failed["errorMessage"] == 'No column was found for "Store code".'
    assert (failed["status"], repeated["status"]) == ("failed", "succeeded")


async def test_progress_is_visible_during_a_run(supervisor, after_parsing):
    preview = await preview_file(supervisor, "stores", STORES)
    percentages = []

    async def fetch_progress():
        return (await supervisor.get(f"/imports/{preview['id']}")).json()["progressPct"]

    async def record_progress():
        percentages.append(await wait_until(fetch_progress))

    after_parsing(record_progress)
    record = await run_upload(supervisor, preview["id"])

    assert 0 < percentages[0] < record["progressPct"] == 100


async def test_an_import_survives_a_heartbeat_that_loses_its_connection(
    tenant, supervisor, after_parsing
):
    preview = await preview_file(supervisor, "stores", STORES)

    async def terminate_two_heartbeats():
        for _ in range(2):
            async with tenant.open_scope() as scope:
                await scope.connection.execute(scope.select(ImportRun).with_for_update())
                backend_pid = await wait_for_blocked_backend(scope.connection)
                await scope.connection.execute(select(func.pg_terminate_backend(backend_pid, 9000)))

    after_parsing(terminate_two_heartbeats)

    assert (await run_upload(supervisor, preview["id"]))["status"] == "succeeded"


async def test_an_interrupted_import_is_reported_as_failed(tenant, supervisor):
    preview = await preview_file(supervisor, "stores", STORES)
    await update_runs(tenant, status="running", heartbeat_at=TWO_DAYS_AGO)

    record = (await supervisor.get(f"/imports/{preview['id']}")).json()

    assert record["status"] == "failed"
    assert "interrupted" in record["errorMessage"]


async def test_an_import_that_was_declared_failed_commits_nothing(
    tenant, supervisor, after_parsing
):
    preview = await preview_file(supervisor, "stores", STORES)
    after_parsing(lambda: update_runs(tenant, status="failed"))

    await run_upload(supervisor, preview["id"])

    assert await tenant.fetch_rows(Store) == await tenant.fetch_rows(StoreGroup) == []


async def test_a_store_deleted_during_an_import_gets_no_mission(tenant, supervisor, after_parsing):
    await tenant.create_store(code="S1")
    await tenant.create_product(sku="P1")
    preview = await preview_file(supervisor, "sales", "Store,SKU,Date,Stock\nS1,P1,2026-03-01,0\n")

    async def delete_stores():
        async with tenant.open_scope() as scope:
            await soft_delete_rows(scope, Store)

    after_parsing(delete_stores)
    record = await run_upload(supervisor, preview["id"])

    assert record["errorMessage"].startswith('Store code "S1" was removed during the import')
    assert await tenant.fetch_rows(Mission) == await tenant.fetch_rows(SalesRow) == []


async def test_the_job_deletes_only_stale_uploads(app, settings, tenant, supervisor):
    stale_id = UUID((await preview_file(supervisor, "stores", STORES))["id"])
    stale_path = get_upload_path(settings, tenant.org_id, stale_id)
    os.utime(stale_path, (TWO_DAYS_AGO.timestamp(),) * 2)
    await update_runs(tenant, created_at=TWO_DAYS_AGO)
    recent = await preview_file(supervisor, "stores", STORES)

    await delete_stale_imports(app.state.engine, settings)

    assert not stale_path.exists()
    assert (await supervisor.get(f"/imports/{stale_id}")).status_code == 404
    assert (await run_upload(supervisor, recent["id"]))["status"] == "succeeded"


async def test_a_run_without_its_file_is_refused(settings, tenant, supervisor):
    preview = await preview_file(supervisor, "stores", STORES)
    get_upload_path(settings, tenant.org_id, preview["id"]).unlink()

    response = await supervisor.post(f"/imports/{preview['id']}/run", json={})

    assert (response.status_code, response.json()["code"]) == (410, "upload_expired")
    assert (await supervisor.get("/imports")).json() == []


async def test_the_download_has_every_skipped_row_and_no_formula(supervisor):
    lines = "".join(f"{index},Café,=1+1\n" for index in range(30))
    preview = await preview_file(supervisor, "products", f"SKU,Name,Price\n{lines}")
    await run_upload(supervisor, preview["id"])

    response = await supervisor.get(f"/imports/{preview['id']}/skipped-rows.csv")

    header, *rows = response.content.decode().splitlines()
    assert (header, len(rows)) == ("\ufeffRow,Column,Value,Reason", 30)
    assert rows[0] == '2,Price,\'=1+1,"Suggested price ""=1+1"" is not a number."'


async def test_a_filled_template_imports_without_questions(supervisor):
    template = await supervisor.get("/imports/templates/products.csv")

    result = await import_file(supervisor, "products", template.content + b"1,Cola,,,yes,2.5,5,6")

    assert result["createdCount"] == 1


async def test_a_rep_cannot_import_or_read_the_history(rep):
    assert (await post_file(rep, "stores", STORES)).status_code == 403
    assert (await rep.get("/imports")).status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/skipped-rows.csv"), ("POST", "/preview"), ("POST", "/run")],
)
async def test_another_organizations_import_is_not_found(supervisor, other_tenant, method, suffix):
    preview = await preview_file(supervisor, "stores", STORES)
    outsider = await other_tenant.create_user("supervisor")

    response = await outsider.request(method, f"/imports/{preview['id']}{suffix}", json={})

    assert response.status_code == 404
