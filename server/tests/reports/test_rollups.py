import datetime as dt

import pytest

from aislemark.reports.answers.rollup_models import DailyProductTotal
from aislemark.reports.answers.rollups import (
    REFRESH_BATCH_SIZE,
    fetch_stale_dates,
    refresh_rollups,
)
from aislemark.visits.entries import delete_entries
from tests.support.rollups import (
    build_shelf_document,
    check_totals_match_entries,
    fetch_reports,
    refresh_tenant_rollups,
)
from tests.support.sync import reject_visit, submit_visit


@pytest.fixture
async def product_ids(tenant, product_id):
    return [product_id, await tenant.create_product(name="Water")]


@pytest.fixture
async def visit_ids(tenant, product_ids, submit_document):
    """One visit on 9 March and two on 10 March, all in the stored totals."""
    visit_ids = [
        await submit_document(build_shelf_document(product_ids, price="19.99"), "2026-03-09"),
        await submit_document(build_shelf_document(product_ids, facings=5, price="35.00")),
        await submit_document(build_shelf_document(product_ids, shelfTotals=[], priceEntries=[])),
    ]
    await refresh_tenant_rollups(tenant)
    return visit_ids


@pytest.fixture
def check_around_refresh(tenant, supervisor, rep):
    async def check():
        await check_totals_match_entries(supervisor, rep.user_id)
        await refresh_tenant_rollups(tenant)
        await check_totals_match_entries(supervisor, rep.user_id)

    return check


async def list_stale_dates(tenant):
    async with tenant.open_scope() as scope:
        return await fetch_stale_dates(scope)


@pytest.mark.parametrize("period", [{}, {"from": "2026-03-10"}, {"to": "2026-03-09"}])
async def test_stored_totals_equal_the_entries_of_a_period(supervisor, rep, visit_ids, period):
    await check_totals_match_entries(supervisor, rep.user_id, **period)


async def test_a_report_reads_no_entry_of_an_unchanged_day(tenant, supervisor, visit_ids):
    expected_reports = await fetch_reports(supervisor)

    async with tenant.open_scope() as scope:
        await delete_entries(scope, visit_ids[0])

    assert await fetch_reports(supervisor) == expected_reports


@pytest.mark.parametrize("name", ["storeId", "groupId", "repId"])
async def test_a_filter_excludes_the_stored_totals(tenant, supervisor, visit_ids, name):
    products, share = await fetch_reports(supervisor, **{name: str(tenant.org_id)})

    assert (products["items"], share["visitCount"]) == ([], 0)


async def test_a_late_visit_counts_at_once(
    product_ids, visit_ids, submit_document, check_around_refresh
):
    await submit_document(build_shelf_document(product_ids, facings=20, price="1.00"))

    await check_around_refresh()


@pytest.mark.parametrize("index", [0, 1], ids=["only visit of its day", "one of two"])
async def test_a_rejected_visit_leaves_at_once(supervisor, visit_ids, check_around_refresh, index):
    (await reject_visit(supervisor, visit_ids[index])).raise_for_status()

    await check_around_refresh()


async def test_a_resubmission_replaces_its_totals(
    supervisor, rep, product_ids, visit_ids, check_around_refresh
):
    await reject_visit(supervisor, visit_ids[0])
    document = build_shelf_document(product_ids, facings=30, price="2.00")

    response = await submit_visit(
        rep, visit_ids[0], document, submissionRevision=1, date="2026-03-12"
    )

    response.raise_for_status()
    await check_around_refresh()


async def test_a_visit_that_arrives_during_a_refresh_leaves_its_date_stale(
    tenant, product_ids, visit_ids, submit_document
):
    async with tenant.open_scope() as scope:
        await refresh_rollups(scope)
        await submit_document(build_shelf_document(product_ids), "2026-03-09")

    assert dt.date(2026, 3, 9) in await list_stale_dates(tenant)


async def test_a_refresh_does_nothing_while_another_runs(tenant, product_ids, submit_document):
    await submit_document(build_shelf_document(product_ids))

    async with tenant.open_scope() as scope:
        await refresh_rollups(scope)
        await refresh_tenant_rollups(tenant)

        assert await tenant.fetch_rows(DailyProductTotal) == []


async def test_a_refresh_covers_more_dates_than_one_batch(
    product_ids, submit_document, check_around_refresh
):
    for day in range(1, REFRESH_BATCH_SIZE + 2):
        await submit_document(build_shelf_document(product_ids), f"2026-03-{day:02}")

    await check_around_refresh()
