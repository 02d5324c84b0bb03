import pytest

from tests.support.documents import VISIT_DATE, build_mission_document, build_photo
from tests.support.sync import build_progress_item, push_item, reject_visit, submit_visit


async def list_missions(supervisor, **parameters):
    return (await supervisor.get("/missions", params=parameters)).raise_for_status().json()


async def test_missions_are_paged_by_sales_at_risk_with_unknown_last(supervisor, create_mission):
    for sales_at_risk in (None, 90, 1920, 0):
        await create_mission(sales_at_risk=sales_at_risk)

    first_page = await list_missions(supervisor, limit=3)
    last_page = await list_missions(supervisor, limit=3, offset=first_page["nextOffset"])

    amounts = [mission["salesAtRisk"] for mission in first_page["items"] + last_page["items"]]
    assert amounts == ["1920.00", "90.00", "0.00", None]
    assert (last_page["totalCount"], last_page["nextOffset"]) == (4, None)


async def test_status_counts_follow_every_filter_but_status(supervisor, create_mission):
    await create_mission()
    await create_mission(status="accepted")
    await create_mission(status="accepted")
    await create_mission(status="accepted", rule="low_stock")

    page = await list_missions(supervisor, status="suggested", rule="oos")

    assert (len(page["items"]), page["totalCount"]) == (1, 1)
    assert page["statusCounts"] == {
        "suggested": 1,
        "accepted": 2,
        "assigned": 0,
        "done": 0,
        "dismissed": 0,
    }


@pytest.mark.parametrize("parameter", ["rule", "storeId", "groupId", "visitId"])
async def test_each_filter_selects_its_missions(
    tenant, supervisor, create_mission, plan_visit, parameter
):
    group_id = await tenant.create_group()
    store_id = await tenant.create_store(group_id=group_id)
    visit_id = await plan_visit(store_id=store_id)
    mission_id = await create_mission(store_id=store_id, visit_id=visit_id, rule="sales_drop")
    await create_mission()
    values = {"rule": "sales_drop", "storeId": store_id, "groupId": group_id, "visitId": visit_id}

    page = await list_missions(supervisor, **{parameter: str(values[parameter])})

    assert [mission["id"] for mission in page["items"]] == [mission_id]


@pytest.mark.parametrize("search", ["REFILL", "epicerie", "s-77", "pina", "sku-9", "pina epicerie"])
async def test_search_covers_the_title_store_and_product(
    tenant, supervisor, create_mission, search
):
    mission_id = await create_mission(
        title="Refill",
        store_id=await tenant.create_store(name="Épicerie", code="S-77"),
        product_id=await tenant.create_product(name="Piña 1 L", sku="SKU-9"),
    )
    await create_mission()

    page = await list_missions(supervisor, search=search)

    assert [mission["id"] for mission in page["items"]] == [mission_id]


async def test_an_assigned_mission_has_its_names_and_visit(
    tenant, create_mission, plan_visit, read_mission
):
    visit_id = await plan_visit()
    mission_id = await create_mission(product_id=await tenant.create_product(), visit_id=visit_id)

    mission = await read_mission(mission_id)

    assert (mission["storeName"], mission["productName"]) == ("Northgate Market", "Cola 600 ml")
    assert (mission["visit"]["id"], mission["visit"]["repName"]) == (visit_id, "Test rep")
    assert mission["result"] is None


async def test_a_done_mission_has_its_note_and_only_its_own_photos(
    rep, create_mission, plan_visit, read_mission
):
    visit_id = await plan_visit()
    mission_id = await create_mission(visit_id=visit_id)
    photo = build_photo(ownerType="mission", ownerId=mission_id)
    document = build_mission_document(mission_id, done=True, note="Refilled")
    await submit_visit(rep, visit_id, document | {"photos": [photo, build_photo()]})

    result = (await read_mission(mission_id))["result"]

    assert (result["done"], result["note"]) == (True, "Refilled")
    assert [(item["id"], item["state"]) for item in result["photos"]] == [(photo["id"], "pending")]


async def test_a_mission_that_came_back_says_why(rep, create_mission, plan_visit, read_mission):
    visit_id = await plan_visit()
    mission_id = await create_mission(visit_id=visit_id)
    await submit_visit(rep, visit_id, build_mission_document(mission_id, done=False, note="Empty"))

    mission = await read_mission(mission_id)

    assert (mission["status"], mission["visit"]) == ("accepted", None)
    assert (mission["result"]["done"], mission["result"]["note"]) == (False, "Empty")
    assert mission["result"]["visit"]["date"] == VISIT_DATE


async def test_a_note_from_a_visit_that_was_then_skipped_is_the_result(
    rep, create_mission, plan_visit, read_mission
):
    visit_id = await plan_visit()
    mission_id = await create_mission(visit_id=visit_id)
    document = build_mission_document(mission_id, done=False, note="Asked to leave")
    await push_item(rep, build_progress_item(visit_id, "skipped", document))

    result = (await read_mission(mission_id))["result"]

    assert (result["note"], result["visit"]["status"]) == ("Asked to leave", "skipped")


async def test_a_rejected_visits_answer_is_no_result(
    supervisor, rep, create_mission, plan_visit, read_mission
):
    visit_id = await plan_visit()
    mission_id = await create_mission(visit_id=visit_id)
    await submit_visit(rep, visit_id, build_mission_document(mission_id, done=True))
    await reject_visit(supervisor, visit_id)

    mission = await read_mission(mission_id)

    assert (mission["status"], mission["result"]) == ("assigned", None)


@pytest.mark.parametrize(
    ("answers", "expected_note"),
    [
        ([(False, "First"), (False, "Second")], "Second"),
        ([(False, "First"), (True, "Second")], "Second"),
        ([(True, "First"), (False, "Second")], "First"),
    ],
)
async def test_the_result_is_the_completing_answer_or_else_the_newest(
    rep, create_mission, plan_visit, read_mission, answers, expected_note
):
    mission_id = await create_mission(status="accepted")
    for done, note in answers:
        document = build_mission_document(mission_id, done=done, note=note)
        await submit_visit(rep, await plan_visit(), document)

    assert (await read_mission(mission_id))["result"]["note"] == expected_note


async def test_another_organization_sees_no_mission(other_tenant, create_mission):
    mission_id = await create_mission()
    other_supervisor = await other_tenant.create_user("supervisor")

    assert (await list_missions(other_supervisor))["items"] == []
    assert (await other_supervisor.get(f"/missions/{mission_id}")).status_code == 404
