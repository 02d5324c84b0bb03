"""Upgrades the first release's data to the newest revision, whichever that is."""

import asyncio
import json
from pathlib import Path
from uuid import UUID

import asyncpg
import pytest

from aislemark.auth.sessions import create_session
from tests.support.apps import open_app
from tests.support.csv_files import download_rows
from tests.support.databases import create_temporary_database, migrate_database
from tests.support.images import upload_photo
from tests.support.sync import pull_page, reject_visit, submit_visit
from tests.support.tenant import Tenant, UserClient

DATA_PATH = Path(__file__).with_name("revision_0001.sql")
SELECT_TABLE_NAMES = """SELECT tablename FROM pg_tables
    WHERE schemaname = current_schema() AND tablename <> 'alembic_version'"""


async def fetch_tables(database_url):
    """Returns each table's rows as JSON objects, by table name."""
    connection = await asyncpg.connect(database_url)
    try:
        return {
            name: [
                json.loads(text)
                for (text,) in await connection.fetch(f'SELECT to_jsonb(t) FROM "{name}" AS t')
            ]
            for (name,) in await connection.fetch(SELECT_TABLE_NAMES)
        }
    finally:
        await connection.close()


@pytest.fixture(scope="module")
async def upgrade():
    """The URL of the upgraded database, and its tables before and after the upgrade."""
    async with create_temporary_database("0001") as url:
        connection = await asyncpg.connect(url)
        await connection.execute(DATA_PATH.read_text())
        await connection.close()
        old_tables = await fetch_tables(url)
        await asyncio.to_thread(migrate_database, url)
        yield url, old_tables, await fetch_tables(url)


@pytest.fixture
def old_visit(upgrade):
    _, old_tables, _ = upgrade
    return next(visit for visit in old_tables["visit"] if visit["status"] == "submitted")


@pytest.fixture
async def clients(settings, upgrade):
    """A signed-in client for each stored user, by role."""
    url, old_tables, _ = upgrade
    async with open_app(settings, url) as app:
        clients = {}
        for user in old_tables["user_account"]:
            async with Tenant(app, UUID(user["org_id"])).open_scope() as scope:
                token = await create_session(scope, settings, UUID(user["id"]))
            clients[user["role"]] = UserClient(app, user["id"], user["email"], token)
        yield clients


def test_the_data_has_rows_in_every_table(upgrade):
    _, old_tables, _ = upgrade

    assert [name for name, rows in old_tables.items() if not rows] == []


def test_every_remaining_column_keeps_its_values(upgrade):
    _, old_tables, new_tables = upgrade

    for name in old_tables.keys() & new_tables.keys():
        old_rows, new_rows = old_tables[name], new_tables[name]
        columns = sorted(old_rows[0].keys() & new_rows[0].keys())
        old_values, new_values = (
            sorted(json.dumps([row[column] for column in columns]) for row in rows)
            for rows in (old_rows, new_rows)
        )
        assert new_values == old_values, name


@pytest.mark.parametrize(
    ("table", "old_name"),
    [
        ("storeGroups", "store_group"),
        ("stores", "store"),
        ("products", "product"),
        ("assortmentItems", "assortment_item"),
        ("planogramItems", "planogram_item"),
        ("popMaterials", "pop_material"),
        ("forms", "form_definition"),
        ("users", "user_account"),
    ],
)
async def test_a_supervisor_pulls_the_stored_records(upgrade, clients, table, old_name):
    _, old_tables, _ = upgrade

    records = (await pull_page(clients["supervisor"]))["records"][table]

    assert {record["id"] for record in records} == {row["id"] for row in old_tables[old_name]}


async def test_the_export_has_every_kind_of_answer(clients):
    rows = await download_rows(clients["supervisor"], "/reports/export.csv")

    assert {row["Row type"] for row in rows} >= {
        *("Visit", "Product", "Shelf total", "Planogram", "POP"),
        *("Placement", "Mission", "Form", "Photo"),
    }


async def test_a_stored_visit_is_rejected_and_scored_again_from_its_document(clients, old_visit):
    rep, visit_id = clients["rep"], old_visit["id"]
    await reject_visit(clients["supervisor"], visit_id)
    visits = (await pull_page(rep))["records"]["visits"]
    document = next(visit["document"] for visit in visits if visit["id"] == visit_id)
    for photo in document["photos"]:
        await upload_photo(rep, visit_id, photo["id"])

    visit = (await submit_visit(rep, visit_id, document, submissionRevision=1)).json()

    assert visit["status"] == "synced"
    assert visit["scores"]["overallScorePct"] == old_visit["overall_score_pct"]
