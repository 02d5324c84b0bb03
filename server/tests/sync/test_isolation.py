"""Each table is confined to its organization, and only supervisors edit it."""

from uuid import uuid4

import pytest

from aislemark.photos.models import PhotoFile
from aislemark.sync.push import REP_TABLES
from aislemark.sync.schemas import PushTable
from tests.support.documents import build_document, build_product_input
from tests.support.inputs import (
    build_assortment_input,
    build_checklist_input,
    build_form_input,
    build_plan_input,
    build_store_input,
)
from tests.support.sync import (
    build_deletion,
    build_item,
    build_progress_item,
    get_failure,
    pull_page,
    pull_table,
    push_item,
    push_items,
    reject_visit,
    submit_visit,
)

SUPERVISOR_TABLES = [table.value for table in PushTable if table not in REP_TABLES]


@pytest.fixture
async def items(supervisor, rep):
    """The applied push item of one record in each table."""
    group_id, store_id, product_id = uuid4(), uuid4(), uuid4()
    items = [
        build_item("storeGroups", group_id, {"name": "Supermarkets"}),
        build_item("stores", store_id, build_store_input(groupId=str(group_id))),
        build_item("products", product_id, build_product_input()),
        build_item("assortmentItems", uuid4(), build_assortment_input(group_id, product_id)),
        build_item("planogramItems", uuid4(), build_checklist_input(group_id, text="Eye level")),
        build_item("popMaterials", uuid4(), build_checklist_input(group_id, name="Poster")),
        build_item("forms", uuid4(), build_form_input(storeIds=[str(store_id)])),
        build_item("visits", uuid4(), build_plan_input(store_id, rep.user_id)),
    ]
    await push_items(supervisor, *items)
    return {item["table"]: item for item in items}


@pytest.fixture
async def outsider(other_tenant):
    return await other_tenant.create_user("supervisor")


async def push_edit_and_deletion(client, item):
    return await push_items(
        client,
        build_item(item["table"], item["recordId"], item["data"], base_version=1),
        build_deletion(item["table"], item["recordId"]),
    )


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_a_rep_pulls_a_record_as_it_was_pushed(items, rep, table):
    [record] = await pull_table(rep, table)

    assert items[table]["data"].items() <= record.items()


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_a_supervisor_edits_and_deletes_a_record(items, supervisor, table):
    reply = await push_edit_and_deletion(supervisor, items[table])

    [record] = reply["records"][table]
    assert [result["version"] for result in reply["results"]] == [2, 3]
    assert (record["version"], record["deletedAt"]) == (3, record["updatedAt"])


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_a_rep_cannot_edit_or_delete_a_record(items, rep, table):
    reply = await push_edit_and_deletion(rep, items[table])

    assert set(map(get_failure, reply["results"])) == {("refused", "supervisor_required")}
    assert not any(reply["records"].values())
    assert (await pull_table(rep, table))[0]["version"] == 1


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
async def test_another_organization_cannot_edit_or_delete_a_record(items, rep, outsider, table):
    reply = await push_edit_and_deletion(outsider, items[table])

    assert set(map(get_failure, reply["results"])) == {("refused", "record_not_found")}
    assert not any(reply["records"].values())
    assert (await pull_table(rep, table))[0]["version"] == 1


@pytest.mark.parametrize("table", sorted(set(SUPERVISOR_TABLES) - {"storeGroups", "products"}))
async def test_a_record_cannot_refer_to_another_organization(items, outsider, table):
    result = await push_item(outsider, build_item(table, uuid4(), items[table]["data"]))

    assert get_failure(result) == ("refused", "unknown_reference")


async def test_organizations_may_use_the_same_record_and_mutation_ids(items, rep, outsider):
    await push_item(outsider, items["storeGroups"] | {"data": {"name": "Kiosks"}})

    assert (await pull_table(outsider, "storeGroups"))[0]["name"] == "Kiosks"
    assert (await pull_table(rep, "storeGroups"))[0]["name"] == "Supermarkets"


@pytest.mark.usefixtures("items")
async def test_a_pull_has_nothing_of_another_organization(outsider):
    records = (await pull_page(outsider))["records"]

    assert [user["id"] for user in records.pop("users")] == [str(outsider.user_id)]
    assert not any(records.values())


@pytest.mark.parametrize("tenant_name", ["own", "other"])
@pytest.mark.parametrize("role", ["rep", "supervisor"])
async def test_only_its_own_rep_works_on_a_visit(
    tenant, other_tenant, rep, visit_id, tenant_name, role
):
    client = await {"own": tenant, "other": other_tenant}[tenant_name].create_user(role)

    reply = await push_items(
        client,
        build_progress_item(visit_id, "in_progress", build_document()),
        build_item("lostPhotos", uuid4(), {"visitId": str(visit_id)}),
    )
    response = await submit_visit(client, visit_id, build_document())

    assert set(map(get_failure, reply["results"])) == {("refused", "visit_not_found")}
    assert response.status_code == 404
    assert (await pull_table(rep, "visits"))[0]["status"] == "planned"
    assert await tenant.fetch_rows(PhotoFile) == []


async def test_a_refusal_does_not_return_a_colleagues_visit(tenant, visit_id):
    colleague = await tenant.create_user("rep")

    reply = await push_items(colleague, build_progress_item(visit_id, "skipped", None))

    assert reply["records"]["visits"] == []


async def test_only_the_organizations_supervisor_rejects_a_visit(rep, outsider, visit_id):
    await submit_visit(rep, visit_id, build_document())

    assert (await reject_visit(rep, visit_id)).status_code == 403
    assert (await reject_visit(outsider, visit_id)).status_code == 404
