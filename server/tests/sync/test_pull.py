import asyncio
import datetime as dt
from uuid import uuid4

import pytest

from aislemark.catalog.models import Product, Store
from aislemark.sync import pull
from aislemark.users.models import User
from aislemark.visits.changes import stamp_visits
from aislemark.visits.models import Visit
from tests.support.documents import build_document
from tests.support.sync import (
    build_deletion,
    build_progress_item,
    pull_cursor,
    pull_page,
    pull_pages,
    pull_table,
    push_item,
    submit_visit,
)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 2)
    monkeypatch.setattr(pull, "PAGE_DOCUMENT_COUNT", 2)


def get_ids(records):
    return sorted(record["id"] for record in records)


def format_ids(ids):
    return sorted(map(str, ids))


def get_past_date(day_count):
    return dt.datetime.now(dt.UTC).date() - dt.timedelta(days=day_count)


async def insert_stores(scope, count):
    updated_at = await scope.lock_changes()
    rows = [
        {"id": uuid4(), "code": uuid4().hex, "name": "Market", "updated_at": updated_at}
        for _ in range(count)
    ]
    await scope.insert_rows(Store, rows)
    return [row["id"] for row in rows]


async def test_pull_needs_a_session(anonymous):
    assert (await anonymous.get("/sync")).status_code == 401


async def test_reply_names_the_caller_and_the_organization(tenant, rep):
    page = await pull_page(rep)

    assert (page["user"]["id"], page["user"]["role"]) == (str(rep.user_id), "rep")
    assert page["organization"]["id"] == str(tenant.org_id)


async def test_only_a_supervisor_pulls_users(supervisor, rep):
    assert len(await pull_table(supervisor, "users")) == 2
    assert await pull_table(rep, "users") == []


async def test_a_rep_pulls_only_their_own_visits(tenant, rep, store_id, visit_id):
    colleague = await tenant.create_user("rep")
    await tenant.create_visit(store_id, colleague.user_id)

    assert get_ids(await pull_table(rep, "visits")) == [str(visit_id)]


async def test_only_the_visits_own_rep_pulls_its_document(supervisor, rep, visit_id):
    await submit_visit(rep, visit_id, build_document(), date=str(get_past_date(0)))

    [own_visit] = await pull_table(rep, "visits")
    [supervised_visit] = await pull_table(supervisor, "visits")

    assert own_visit["document"]["checkIn"]["distanceM"] == 20
    assert supervised_visit["document"] is None


async def test_a_supervisor_pulls_the_document_of_their_own_visit(tenant, supervisor, store_id):
    visit_id = await tenant.create_visit(store_id, supervisor.user_id)
    await submit_visit(supervisor, visit_id, build_document(), date=str(get_past_date(0)))

    [visit] = await pull_table(supervisor, "visits")

    assert visit["document"] is not None


async def test_a_pull_with_no_changes_returns_its_cursor_and_no_records(rep, visit_id):
    since = await pull_cursor(rep)

    page = await pull_page(rep, since)

    assert (page["since"], page["hasMore"]) == (since, False)
    assert not any(page["records"].values())


async def test_a_deletion_arrives_as_a_deleted_record(supervisor, rep, store_id):
    since = await pull_cursor(rep)
    await push_item(supervisor, build_deletion("stores", store_id))

    [store] = await pull_table(rep, "stores", since)

    assert store["deletedAt"] is not None


@pytest.mark.parametrize("since", ["yesterday", "2026-03-02T09:00:00Z", "-1", "9" * 30, "1-2-3"])
async def test_a_malformed_cursor_is_refused(rep, since):
    response = await rep.get("/sync", params={"since": since})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_a_pull_records_the_last_sync_without_stamping_the_user(tenant, rep):
    before = await tenant.fetch_row(User, rep.user_id)

    await pull_page(rep)

    after = await tenant.fetch_row(User, rep.user_id)
    assert after.last_sync_at is not None
    assert (after.version, after.updated_at) == (before.version, before.updated_at)


async def test_a_pull_soon_after_another_keeps_the_last_sync(tenant, rep):
    await pull_page(rep)
    first_sync_at = (await tenant.fetch_row(User, rep.user_id)).last_sync_at

    await pull_page(rep)

    assert (await tenant.fetch_row(User, rep.user_id)).last_sync_at == first_sync_at


@pytest.mark.usefixtures("small_pages")
async def test_every_page_of_a_first_pull_omits_old_finished_visits(tenant, rep, store_id):
    async def create_visit(status, day_count):
        date = get_past_date(day_count)
        return await tenant.create_visit(store_id, rep.user_id, status=status, date=date)

    expected_ids = []
    for status in ("submitted", "synced", "skipped"):
        expected_ids += [await create_visit(status, 30), await create_visit("in_progress", 90)]
        await create_visit(status, 31)

    assert get_ids(await pull_table(rep, "visits")) == format_ids(expected_ids)


@pytest.mark.usefixtures("small_pages")
async def test_an_old_visit_that_finishes_between_first_pull_pages_is_updated(
    tenant, rep, store_id
):
    old_date = get_past_date(90)
    visit_ids = [await tenant.create_visit(store_id, rep.user_id, date=old_date) for _ in range(3)]
    first_page = await pull_page(rep)
    await push_item(rep, build_progress_item(visit_ids[0], "skipped", None, date=str(old_date)))

    later_visits = await pull_table(rep, "visits", first_page["since"])

    assert str(visit_ids[0]) in get_ids(later_visits)


async def test_a_later_pull_includes_an_old_visit_that_changed(tenant, rep, store_id):
    visit_id = await tenant.create_visit(
        store_id, rep.user_id, status="synced", date=get_past_date(90)
    )
    since = await pull_cursor(rep)
    async with tenant.open_scope() as scope:
        await stamp_visits(scope, [visit_id])

    assert get_ids(await pull_table(rep, "visits", since)) == [str(visit_id)]


async def test_a_first_pull_includes_the_deleted_store_of_a_visit(
    supervisor, rep, store_id, visit_id
):
    await push_item(rep, build_progress_item(visit_id, "in_progress", build_document()))
    await push_item(supervisor, build_deletion("stores", store_id))

    assert get_ids(await pull_table(rep, "stores")) == [str(store_id)]


@pytest.mark.usefixtures("small_pages")
async def test_pages_return_each_row_of_each_table_once(tenant, rep):
    for _ in range(5):
        await tenant.create_product()
        await tenant.create_visit(await tenant.create_store(), rep.user_id)

    pages = await pull_pages(rep)

    assert len(pages) > 2
    for table, model in {"stores": Store, "products": Product, "visits": Visit}.items():
        records = [record for page in pages for record in page["records"][table]]
        assert get_ids(records) == format_ids(row.id for row in await tenant.fetch_rows(model))


async def test_fault_10_a_transaction_that_commits_after_a_pull_is_in_the_next_one(tenant, rep):
    async with tenant.open_scope() as slow_scope:
        [slow_id] = await insert_stores(slow_scope, 1)
        later_write = asyncio.create_task(tenant.create_store())
        since = await pull_cursor(rep)
    later_id = await later_write

    assert get_ids(await pull_table(rep, "stores", since)) == format_ids([slow_id, later_id])


async def test_fault_10_paging_returns_10000_rows_that_share_a_timestamp(tenant, rep):
    async with tenant.open_scope() as scope:
        store_ids = await insert_stores(scope, 10_000)
    store_ids.append(await tenant.create_store())

    assert get_ids(await pull_table(rep, "stores")) == format_ids(store_ids)
