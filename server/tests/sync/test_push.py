import asyncio
from uuid import uuid4

import pytest

from aislemark.catalog.models import Store
from aislemark.visits.models import Visit
from tests.support.inputs import build_plan_input, build_store_input
from tests.support.sync import (
    build_deletion,
    build_item,
    format_now,
    get_failure,
    push_item,
    push_items,
)


def build_rename(store_id, name, base_version):
    return build_item("stores", store_id, build_store_input(name=name), base_version)


def get_outcomes(reply):
    return [result["outcome"] for result in reply["results"]]


async def test_an_applied_item_returns_its_version_and_record(supervisor, store_id):
    reply = await push_items(supervisor, build_rename(store_id, "Southgate", 1))

    [result], [store] = reply["results"], reply["records"]["stores"]
    assert (result["outcome"], result["version"]) == ("applied", 2)
    assert (store["name"], store["version"]) == ("Southgate", 2)


@pytest.mark.parametrize("base_version", [None, 1, 3])
async def test_another_base_version_conflicts_and_the_server_wins(
    supervisor, store_id, base_version
):
    await push_item(supervisor, build_rename(store_id, "Southgate", 1))

    reply = await push_items(supervisor, build_rename(store_id, "Westgate", base_version))

    [result], [store] = reply["results"], reply["records"]["stores"]
    assert get_failure(result) == ("conflict", "version_conflict")
    assert "“Southgate”" in result["message"]
    assert store["name"] == "Southgate"


async def test_deleting_a_record_that_changed_conflicts(supervisor, store_id):
    await push_item(supervisor, build_rename(store_id, "Southgate", 1))

    result = await push_item(supervisor, build_deletion("stores", store_id))

    assert get_failure(result) == ("conflict", "version_conflict")


async def test_editing_a_record_that_was_deleted_elsewhere_conflicts(supervisor, store_id):
    await push_item(supervisor, build_deletion("stores", store_id))

    result = await push_item(supervisor, build_rename(store_id, "Southgate", 1))

    assert get_failure(result) == ("conflict", "record_deleted")


async def test_an_edit_on_the_deleted_version_restores_the_record(tenant, supervisor, store_id):
    deletion = await push_item(supervisor, build_deletion("stores", store_id))

    await push_item(supervisor, build_rename(store_id, "Southgate", deletion["version"]))

    assert (await tenant.fetch_row(Store, store_id)).deleted_at is None


async def test_deleting_a_record_twice_is_applied(supervisor, store_id):
    await push_item(supervisor, build_deletion("stores", store_id))

    result = await push_item(supervisor, build_deletion("stores", store_id))

    assert (result["outcome"], result["version"]) == ("applied", 2)


@pytest.mark.parametrize("table", ["stores", "visits"])
async def test_deleting_a_record_that_never_left_the_phone_is_applied(supervisor, table):
    result = await push_item(supervisor, build_deletion(table, uuid4(), base_version=None))

    assert (result["outcome"], result["version"]) == ("applied", None)


async def test_invalid_data_refuses_only_its_own_item(tenant, supervisor):
    reply = await push_items(
        supervisor,
        build_item("stores", uuid4(), build_store_input(code="1")),
        build_item("stores", uuid4(), build_store_input(code="2", geofenceM=-5)),
        build_item("stores", uuid4(), None) | {"op": "upsert"},
        build_item("stores", uuid4(), build_store_input(code="3")),
    )

    assert get_outcomes(reply) == ["applied", "refused", "refused", "applied"]
    assert reply["results"][1]["message"].startswith("geofenceM:")
    assert {store.code for store in await tenant.fetch_rows(Store)} == {"1", "3"}


async def test_a_refused_item_can_be_sent_again(tenant, supervisor, rep):
    store_id = uuid4()
    plan_item = build_item("visits", uuid4(), build_plan_input(store_id, rep.user_id))
    first_result = await push_item(supervisor, plan_item)
    await tenant.create_store(id=store_id)

    second_result = await push_item(supervisor, plan_item)

    assert (first_result["outcome"], second_result["outcome"]) == ("refused", "applied")


async def test_a_batch_above_the_limit_is_refused(supervisor):
    items = [build_deletion("stores", uuid4()) for _ in range(201)]

    response = await supervisor.post("/sync/push", json={"sentAt": format_now(), "items": items})

    assert response.status_code == 422


async def test_fault_1_concurrent_resends_apply_once(tenant, supervisor):
    item = build_item("stores", uuid4(), build_store_input())

    results = await asyncio.gather(*(push_item(supervisor, item) for _ in range(5)))

    assert {(result["outcome"], result["version"]) for result in results} == {("applied", 1)}
    assert [store.version for store in await tenant.fetch_rows(Store)] == [1]


async def test_fault_1_a_resend_returns_the_version_that_it_produced(tenant, supervisor, store_id):
    first_edit = build_rename(store_id, "Southgate", 1)
    await push_item(supervisor, first_edit)
    await push_item(supervisor, build_rename(store_id, "Westgate", 2))

    result = await push_item(supervisor, first_edit)

    assert (result["outcome"], result["version"]) == ("applied", 2)
    assert (await tenant.fetch_row(Store, store_id)).name == "Westgate"


async def test_fault_22_an_edit_follows_a_resent_edit_in_the_next_batch(
    tenant, supervisor, store_id
):
    first_edit = build_rename(store_id, "Southgate", 1)
    await push_item(supervisor, first_edit)
    resend = await push_item(supervisor, first_edit)

    await push_item(supervisor, build_rename(store_id, "Westgate", resend["version"]))

    assert (await tenant.fetch_row(Store, store_id)).name == "Westgate"


async def test_fault_22_an_edit_follows_a_resent_edit_in_the_same_batch(supervisor, store_id):
    first_edit = build_rename(store_id, "Southgate", 1)
    await push_item(supervisor, first_edit)

    reply = await push_items(supervisor, first_edit, build_rename(store_id, "Westgate", 1))

    assert get_outcomes(reply) == ["applied", "applied"]
    assert reply["records"]["stores"][0]["name"] == "Westgate"


async def test_fault_22_a_queued_edit_still_conflicts_with_another_supervisors(
    supervisor, store_id
):
    first_edit = build_rename(store_id, "Southgate", 1)
    await push_item(supervisor, first_edit)
    await push_item(supervisor, build_rename(store_id, "Eastgate", 2))

    reply = await push_items(supervisor, first_edit, build_rename(store_id, "Westgate", 1))

    assert get_outcomes(reply) == ["applied", "conflict"]


async def test_fault_26_a_new_store_its_visit_and_its_rename_all_apply(tenant, supervisor, rep):
    store_id = uuid4()

    reply = await push_items(
        supervisor,
        build_rename(store_id, "Northgate", None),
        build_item("visits", uuid4(), build_plan_input(store_id, rep.user_id)),
        build_rename(store_id, "Southgate", None),
    )

    assert get_outcomes(reply) == ["applied"] * 3
    assert (await tenant.fetch_row(Store, store_id)).name == "Southgate"
    assert [visit.store_id for visit in await tenant.fetch_rows(Visit)] == [store_id]
