"""Revision 0004 stores the daily totals of the visits that exist."""

import asyncio

from aislemark.reports.answers.rollups import ROLLUPS, fetch_stale_dates
from tests.support.apps import open_app
from tests.support.databases import create_temporary_database, migrate_database
from tests.support.rollups import build_shelf_document, refresh_tenant_rollups
from tests.support.sync import reject_visit, submit_visit
from tests.support.tenant import Tenant

# The first visit is rejected.
VISITS = [
    ("2026-03-09", {"facings": 30}),
    ("2026-03-09", {"price": "19.99"}),
    ("2026-03-10", {"facings": 5, "price": "35.00"}),
    ("2026-03-10", {"facings": 20, "price": "20.50"}),
    ("2026-03-10", {"shelfTotals": [], "priceEntries": []}),
]


async def submit_visits(tenant):
    rep, store_id = await tenant.create_user("rep"), await tenant.create_store()
    product_ids = [await tenant.create_product(), await tenant.create_product()]
    visit_ids = [await tenant.create_visit(store_id, rep.user_id) for _ in VISITS]
    for visit_id, (date, fields) in zip(visit_ids, VISITS, strict=True):
        document = build_shelf_document(product_ids, **fields)
        (await submit_visit(rep, visit_id, document, date=date)).raise_for_status()
    (await reject_visit(await tenant.create_user("supervisor"), visit_ids[0])).raise_for_status()


async def fetch_totals(tenant):
    return [set(await tenant.fetch_rows(rollup.model)) for rollup in ROLLUPS]


async def test_the_backfill_stores_what_a_refresh_does(settings):
    async with create_temporary_database() as url:
        async with open_app(settings, url) as app:
            tenant = await Tenant.create(app)
            await submit_visits(tenant)
            await refresh_tenant_rollups(tenant)
            expected_totals = await fetch_totals(tenant)

        await asyncio.to_thread(migrate_database, url, "0003", "downgrade")
        await asyncio.to_thread(migrate_database, url)

        async with open_app(settings, url) as app:
            tenant = Tenant(app, tenant.org_id)
            assert all(expected_totals)
            assert await fetch_totals(tenant) == expected_totals
            async with tenant.open_scope() as scope:
                assert await fetch_stale_dates(scope) == []
