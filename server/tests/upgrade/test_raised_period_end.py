"""Revision 0002 derives the period that raised each stored mission."""

import asyncio
import datetime as dt

from aislemark.imports.models import ImportRun
from aislemark.missions.models import Mission
from tests.support.apps import open_app
from tests.support.databases import create_temporary_database, migrate_database
from tests.support.imports import import_file
from tests.support.tenant import Tenant

DAY = dt.timedelta(days=1)
FILES = [
    ["S1,COLA,2026-02-22,9,50", "S1,COLA,2026-03-01,9,0", "S1,TEA,2026-03-01,,0"],
    ["S1,COLA,2026-03-08,9,0", "S1,TEA,2026-03-01,9,"],
]


async def advance_one_day(tenant):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(
            scope.update(Mission).values(created_at=Mission.created_at - DAY)
        )
        await scope.connection.execute(
            scope.update(ImportRun).values(
                created_at=ImportRun.created_at - DAY, heartbeat_at=ImportRun.heartbeat_at - DAY
            )
        )


async def test_a_mission_gets_the_period_of_its_import_unless_that_row_was_replaced(settings):
    async with create_temporary_database() as url:
        async with open_app(settings, url) as app:
            tenant = await Tenant.create(app)
            supervisor = await tenant.create_user("supervisor")
            await tenant.create_store(code="S1")
            cola_id, tea_id = [await tenant.create_product(sku=sku) for sku in ("COLA", "TEA")]
            for lines in FILES:
                content = "\n".join(["Store,SKU,Date,Units sold,Stock", *lines])
                await import_file(supervisor, "sales", content)
                await advance_one_day(tenant)

        await asyncio.to_thread(migrate_database, url, "0001", "downgrade")
        await asyncio.to_thread(migrate_database, url)

        async with open_app(settings, url) as app:
            missions = await Tenant(app, tenant.org_id).fetch_rows(Mission)
    assert {mission.product_id: mission.raised_period_end for mission in missions} == {
        cola_id: dt.date(2026, 3, 1),
        tea_id: None,
    }
