"""Fills DATABASE_URL and MEDIA_DIRECTORY with demo data: python -m dev.seed.

A later run keeps every edit, and adds only the visits and sales of the days since the last one.
"""

import datetime as dt

from dev.seed.history import record_last_syncs, reject_latest_visit, simulate_visits
from dev.seed.ids import DEMO_ORG_ID, EMPTY_ORG_ID
from dev.seed.organizations import create_demo_organization, create_empty_organization, is_created
from dev.seed.photos import PhotoWriter
from dev.seed.plans import plan_visits
from dev.seed.sales import DAY, import_sales, list_new_period_ends, review_missions
from dev.seed.unplanned import simulate_unplanned_visits
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.commands import load_settings, run_with_database
from aislemark.scope import open_scope
from aislemark.settings import Settings


async def seed_database(engine: AsyncEngine, settings: Settings, today: dt.date) -> None:
    photo_writer = PhotoWriter(settings)
    async with open_scope(engine, EMPTY_ORG_ID) as scope:
        if not await is_created(scope):
            await create_empty_organization(scope)
    async with open_scope(engine, DEMO_ORG_ID) as scope:
        is_first_run = not await is_created(scope)
        if is_first_run:
            await create_demo_organization(scope, photo_writer)
        await plan_visits(scope, today)
        period_ends = await list_new_period_ends(scope, today)

    for period_end in period_ends:
        is_newest = period_end == today - DAY
        await simulate_visits(engine, photo_writer, period_end, today)
        await import_sales(engine, period_end, is_newest)
        async with open_scope(engine, DEMO_ORG_ID) as scope:
            await review_missions(scope, period_end, is_newest)

    async with open_scope(engine, DEMO_ORG_ID) as scope:
        if is_first_run:
            await reject_latest_visit(scope)
        await simulate_unplanned_visits(scope, photo_writer, today)
        await record_last_syncs(scope)


def run_command() -> None:
    settings = load_settings(Settings)
    today = dt.datetime.now().astimezone().date()
    run_with_database(lambda engine: seed_database(engine, settings, today))


if __name__ == "__main__":
    run_command()
