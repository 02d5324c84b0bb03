"""Runs dev/seed, which calls the server's services and breaks when their signatures change."""

import asyncio
import datetime as dt
import json
import os
import secrets
import sys
from contextlib import asynccontextmanager
from zoneinfo import ZoneInfo

import asyncpg
import pytest

from aislemark.database import create_engine
from aislemark.mission_outcomes.report import fetch_outcomes
from aislemark.mission_outcomes.schemas import OutcomeFilter
from aislemark.phantom_stock.cases import fetch_cases
from aislemark.reports.filters import PeriodFilter
from aislemark.scope import open_scope
from tests.support.databases import SERVER_DIRECTORY, create_temporary_database

ROOT_DIRECTORY = SERVER_DIRECTORY.parent
# 26 hours apart, so the second zone always has a later date.
FIRST_ZONE, LATER_ZONE = "Etc/GMT+12", "Pacific/Kiritimati"
SELECT_ROUTE = """
    SELECT store.name, count(mission.id) FROM visit
    JOIN store ON store.id = visit.store_id
    JOIN user_account ON user_account.id = visit.rep_id
    LEFT JOIN mission ON mission.visit_id = visit.id
    WHERE email = 'rep@demo.example.com' AND date = $1 AND visit.status = 'planned'
    GROUP BY store.name
"""
SELECT_VISIT_VERSIONS = "SELECT id, version FROM visit ORDER BY id"


class SeededDatabase:
    def __init__(self, connection, environment):
        self.connection = connection
        self.environment = environment

    async def run_seed(self, time_zone):
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "dev.seed"],
            cwd=ROOT_DIRECTORY,
            env=os.environ | self.environment | {"TZ": time_zone},
        )
        assert await process.wait() == 0

    async def fetch_seeded_date(self):
        return await self.connection.fetchval("SELECT max(period_end) + 1 FROM sales_row")

    @asynccontextmanager
    async def open_demo_scope(self):
        org_id = await self.connection.fetchval("SELECT org_id FROM sales_row")
        engine = create_engine(self.environment["DATABASE_URL"], command_timeout_seconds=60)
        async with open_scope(engine, org_id) as scope:
            yield scope
        await engine.dispose()


@pytest.fixture(scope="module")
async def database(tmp_path_factory):
    async with create_temporary_database() as url:
        environment = {
            "DATABASE_URL": url,
            "SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("seed-media")),
        }
        database = SeededDatabase(await asyncpg.connect(url), environment)
        await database.run_seed(FIRST_ZONE)
        yield database
        await database.connection.close()


async def test_each_test_login_exists(database):
    logins = json.loads((ROOT_DIRECTORY / "dev/seed/logins.json").read_text())

    emails = await database.connection.fetchval("SELECT array_agg(email) FROM user_account")

    assert {login["email"] for login in logins} <= set(emails)


async def test_the_history_has_each_kind_of_visit_and_mission(database):
    fetch_value = database.connection.fetchval

    visit_statuses = await fetch_value("SELECT array_agg(DISTINCT status) FROM visit")
    mission_statuses = await fetch_value("SELECT array_agg(DISTINCT status) FROM mission")

    assert {"synced", "planned", "in_progress"} <= set(visit_statuses)
    assert {"suggested", "assigned", "done"} <= set(mission_statuses)


async def test_each_store_group_has_phantom_stock(database):
    end_date = await database.connection.fetchval("SELECT max(period_end) FROM sales_row")
    period = PeriodFilter(start_date=end_date - dt.timedelta(28), end_date=end_date)

    async with database.open_demo_scope() as scope:
        cases = await fetch_cases(scope, period)

    assert len({case.discrepancy.group_id for case in cases if case.lost_sales} - {None}) == 3


async def test_at_least_two_mission_rules_have_an_estimate(database):
    async with database.open_demo_scope() as scope:
        outcomes = await fetch_outcomes(scope, OutcomeFilter())

    assert sum(outcome.estimate is not None for outcome in outcomes.rules) >= 2


async def test_the_last_week_has_unplanned_visits(database):
    count = await database.connection.fetchval(
        "SELECT count(*) FROM visit WHERE is_unplanned AND status = 'synced' AND date >= $1",
        await database.fetch_seeded_date() - dt.timedelta(7),
    )

    assert count == 3


async def test_a_later_day_gets_a_route_with_missions_on_the_local_date(database):
    start_date = dt.datetime.now(ZoneInfo(LATER_ZONE)).date()

    await database.run_seed(LATER_ZONE)

    seeded_date = await database.fetch_seeded_date()
    mission_counts = dict(await database.connection.fetch(SELECT_ROUTE, seeded_date))
    assert start_date <= seeded_date <= dt.datetime.now(ZoneInfo(LATER_ZONE)).date()
    assert len(mission_counts) == 5
    assert mission_counts["Northgate Market"] >= 1


async def test_a_repeated_run_changes_no_visit(database):
    await database.run_seed(LATER_ZONE)
    visit_versions = await database.connection.fetch(SELECT_VISIT_VERSIONS)

    await database.run_seed(LATER_ZONE)

    assert await database.connection.fetch(SELECT_VISIT_VERSIONS) == visit_versions
