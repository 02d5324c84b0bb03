from uuid import uuid4

import pytest

from aislemark.catalog.models import AssortmentItem, PlanogramItem, PopMaterial, Store
from aislemark.visits.models import Visit
from tests.support.documents import build_product_input
from tests.support.inputs import build_assortment_input, build_checklist_input, build_store_input
from tests.support.missions import create_mission, fetch_mission_state
from tests.support.sync import (
    build_deletion,
    build_item,
    get_failure,
    pull_cursor,
    pull_table,
    push_item,
    push_items,
)

CODED_TABLES = pytest.mark.parametrize(
    ("table", "build_input", "key"),
    [("stores", build_store_input, "code"), ("products", build_product_input, "sku")],
)


@CODED_TABLES
async def test_a_duplicate_code_names_the_record_that_has_it(supervisor, table, build_input, key):
    await push_item(
        supervisor, build_item(table, uuid4(), build_input(name="First", **{key: "A1"}))
    )

    result = await push_item(supervisor, build_item(table, uuid4(), build_input(**{key: " a1 "})))

    assert get_failure(result) == ("refused", f"duplicate_{key}")
    assert "“First”" in result["message"]


@CODED_TABLES
async def test_a_new_record_may_take_a_deleted_records_code(supervisor, table, build_input, key):
    deleted_id = uuid4()

    reply = await push_items(
        supervisor,
        build_item(table, deleted_id, build_input()),
        build_deletion(table, deleted_id),
        build_item(table, uuid4(), build_input()),
    )

    assert [record[key] for record in reply["records"][table]] == [build_input()[key]] * 2


async def test_leading_zeros_make_a_different_code(tenant, supervisor):
    await tenant.create_store(code="7")

    result = await push_item(
        supervisor, build_item("stores", uuid4(), build_store_input(code="007"))
    )

    assert result["outcome"] == "applied"


async def test_a_store_cannot_join_a_deleted_group(tenant, supervisor):
    group_id = await tenant.create_group("Kiosks")
    await push_item(supervisor, build_deletion("storeGroups", group_id))
    store = build_store_input(groupId=str(group_id))

    result = await push_item(supervisor, build_item("stores", uuid4(), store))

    assert get_failure(result) == ("refused", "deleted_reference")
    assert "“Kiosks”" in result["message"]


async def test_an_assortment_lists_a_product_once(tenant, supervisor, product_id):
    item = build_assortment_input(await tenant.create_group(), product_id)
    await push_item(supervisor, build_item("assortmentItems", uuid4(), item))

    result = await push_item(supervisor, build_item("assortmentItems", uuid4(), item))

    assert get_failure(result) == ("refused", "duplicate_assortment_item")


async def test_an_assortment_conflict_names_the_product(tenant, supervisor, product_id):
    item_id, item = uuid4(), build_assortment_input(await tenant.create_group(), product_id)
    await push_item(supervisor, build_item("assortmentItems", item_id, item))

    result = await push_item(supervisor, build_item("assortmentItems", item_id, item, 5))

    assert "“Cola 600 ml”" in result["message"]


async def test_a_reference_image_may_be_uploaded_later(tenant, supervisor):
    material = build_checklist_input(
        await tenant.create_group(), name="Poster", refImageKey=str(uuid4())
    )

    result = await push_item(supervisor, build_item("popMaterials", uuid4(), material))

    assert result["outcome"] == "applied"


async def test_deleting_a_group_detaches_its_stores(tenant, supervisor, rep):
    group_id = await tenant.create_group()
    store_id = await tenant.create_store(group_id=group_id)
    await tenant.create_store(group_id=await tenant.create_group("Kiosks"))
    since = await pull_cursor(rep)

    await push_item(supervisor, build_deletion("storeGroups", group_id))

    [store] = await pull_table(rep, "stores", since)
    assert (store["id"], store["groupId"], store["deletedAt"]) == (str(store_id), None, None)


async def test_deleting_a_group_deletes_its_assortment_and_checklists(
    tenant, supervisor, product_id
):
    group_id = await tenant.create_group()
    children = {
        AssortmentItem: {"product_id": product_id},
        PlanogramItem: {"text": "Eye level", "sort_index": 0},
        PopMaterial: {"name": "Poster", "sort_index": 0},
    }
    for model, values in children.items():
        await tenant.insert_entity(model, group_id=group_id, **values)

    await push_item(supervisor, build_deletion("storeGroups", group_id))

    for model in children:
        assert await tenant.fetch_rows(model, model.deleted_at.is_(None)) == []


async def test_deleting_a_store_deletes_only_its_planned_visits(
    tenant, supervisor, rep, store_id, visit_id
):
    await tenant.create_visit(store_id, rep.user_id, status="in_progress")
    await tenant.create_visit(await tenant.create_store(), rep.user_id)

    await push_item(supervisor, build_deletion("stores", store_id))

    deleted_visits = await tenant.fetch_rows(Visit, Visit.deleted_at.is_not(None))
    assert [visit.id for visit in deleted_visits] == [visit_id]
    assert (await tenant.fetch_row(Store, store_id)).deleted_at is not None


async def test_deleting_a_store_dismisses_only_its_open_missions(
    tenant, supervisor, store_id, visit_id
):
    assigned_id = await create_mission(tenant, store_id, visit_id)
    done_id = await create_mission(tenant, store_id, status="done")

    await push_item(supervisor, build_deletion("stores", store_id))

    assert await fetch_mission_state(tenant, assigned_id) == ("dismissed", None)
    assert await fetch_mission_state(tenant, done_id) == ("done", None)


async def test_deleting_a_product_removes_its_mission_from_the_reps_visit(
    tenant, supervisor, rep, store_id, product_id, visit_id
):
    mission_id = await create_mission(tenant, store_id, visit_id, product_id=product_id)
    since = await pull_cursor(rep)

    await push_item(supervisor, build_deletion("products", product_id))

    [visit] = await pull_table(rep, "visits", since)
    assert visit["missions"] == []
    assert await fetch_mission_state(tenant, mission_id) == ("dismissed", None)
