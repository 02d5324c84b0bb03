"""Pushes and pulls every synced table as callers who must not reach the owner's records."""

from uuid import uuid4

import pytest

from aislemark.sync.schemas import PushTable, SyncRecords
from tests.isolation.callers import create_caller
from tests.isolation.records import (
    DOCUMENT,
    RECORDS,
    fill_with_foreign_id,
    format_path,
    list_id_paths,
)
from tests.isolation.rules import READ_ONLY_TABLES, REP_TABLES, SUPERVISOR_TABLES
from tests.support.imports import get_counts, import_file
from tests.support.sync import (
    build_deletion,
    build_item,
    build_progress_item,
    get_failure,
    pull_page,
    pull_table,
    push_item,
    push_items,
)

# A reference image may arrive after its item, so its key is checked when it is read.
REFERENCES = [
    pytest.param(table, path, id=f"{table}.{format_path(path)}")
    for table, (_, data) in RECORDS.items()
    for path in list_id_paths(data)
    if path != ("refImageKey",)
]


def build_edit_and_deletion(dataset, table):
    id_name, data = RECORDS[table]
    record_id = dataset.values[id_name]
    return build_item(table, record_id, dataset.fill(data), 1), build_deletion(table, record_id)


def test_every_pushed_table_has_a_rule():
    assert sorted(PushTable) == sorted(SUPERVISOR_TABLES + REP_TABLES)


def test_every_pulled_table_has_a_rule():
    tables = SyncRecords().model_dump(by_alias=True)

    assert sorted(tables) == sorted(SUPERVISOR_TABLES + READ_ONLY_TABLES)


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_a_rep_pulls_a_record_as_it_was_pushed(owner, table):
    id_name, data = RECORDS[table]

    records = {record["id"]: record for record in await pull_table(owner.clients["rep"], table)}

    assert owner.fill(data).items() <= records[owner.values[id_name]].items()


async def test_another_rep_pulls_only_the_catalog(owner):
    caller = await create_caller(owner, "another rep")

    records = (await pull_page(caller.client))["records"]

    assert {table for table in records if not records[table]} == {"visits", *READ_ONLY_TABLES}


async def test_another_organization_pulls_only_its_own_users(owner, supervisor):
    records = (await pull_page(supervisor))["records"]

    assert [user["id"] for user in records.pop("users")] == [str(supervisor.user_id)]
    assert not any(records.values())


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
@pytest.mark.parametrize(
    ("kind", "expected_code"),
    [
        ("another rep", "supervisor_required"),
        ("foreign rep", "supervisor_required"),
        ("foreign supervisor", "record_not_found"),
    ],
)
async def test_only_its_own_supervisor_edits_a_record(owner, table, kind, expected_code):
    caller = await create_caller(owner, kind)
    state = await owner.fetch_state()

    reply = await push_items(caller.client, *build_edit_and_deletion(owner, table))

    assert set(map(get_failure, reply["results"])) == {("refused", expected_code)}
    assert not any(reply["records"].values())
    assert await owner.fetch_state() == state


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_an_edit_and_a_deletion_spare_colliding_ids(create_dataset, owner, table):
    twin = await create_dataset(owner.get_ids())
    state = await owner.fetch_state()

    reply = await push_items(twin.clients["supervisor"], *build_edit_and_deletion(twin, table))

    [record] = reply["records"][table]
    assert [result["version"] for result in reply["results"]] == [2, 3]
    assert (record["version"], record["deletedAt"]) == (3, record["updatedAt"])
    assert await owner.fetch_state() == state


async def test_organizations_may_use_the_same_mutation_id(supervisor, other_tenant):
    item = build_item("storeGroups", uuid4(), {"name": "Kiosks"})
    other_supervisor = await other_tenant.create_user("supervisor")
    await push_item(supervisor, item)

    await push_item(other_supervisor, item | {"data": {"name": "Markets"}})

    assert (await pull_table(other_supervisor, "storeGroups"))[0]["name"] == "Markets"


@pytest.mark.parametrize(("table", "path"), REFERENCES)
async def test_a_record_cannot_refer_to_another_organization(owner, outsider, table, path):
    id_name, template = RECORDS[table]
    data = fill_with_foreign_id(template, path, outsider.values, owner.values)
    # A visit's store and rep cannot be edited, so that record is a new one.
    item = (
        build_item(table, uuid4(), data)
        if table == "visits"
        else build_item(table, outsider.values[id_name], data, 1)
    )

    result = await push_item(outsider.clients["supervisor"], item)

    assert get_failure(result) == ("refused", "unknown_reference")


async def test_an_imported_plan_cannot_name_a_foreign_rep(owner, outsider):
    content = f"Email,Store,Date\n{owner.values['rep_email']},S1,2026-03-04"

    result = await import_file(outsider.clients["supervisor"], "visits", content)

    assert get_counts(result) == (0, 0, 1)


@pytest.mark.parametrize(
    "kind", ["another rep", "another supervisor", "foreign rep", "foreign supervisor"]
)
async def test_only_its_own_rep_works_on_a_visit(owner, kind):
    caller = await create_caller(owner, kind)
    visit_id = owner.values["planned_visit_id"]
    items = [
        build_progress_item(visit_id, "in_progress", owner.fill(DOCUMENT)),
        build_progress_item(visit_id, "skipped", None),
        build_item("lostPhotos", uuid4(), {"visitId": visit_id}),
    ]
    state = await owner.fetch_state()

    reply = await push_items(caller.client, *items)

    assert {item["table"] for item in items} == set(REP_TABLES)
    assert set(map(get_failure, reply["results"])) == {("refused", "visit_not_found")}
    assert bool(reply["records"]["visits"]) == (kind == "another supervisor")
    assert await owner.fetch_state() == state
