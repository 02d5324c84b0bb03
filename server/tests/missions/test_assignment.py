import datetime as dt
from zoneinfo import ZoneInfo

import pytest

from tests.support.sync import pull_pages, pull_table


def get_date(day_offset, time_zone="UTC"):
    return dt.datetime.now(ZoneInfo(time_zone)).date() + dt.timedelta(days=day_offset)


async def test_a_suggested_mission_reaches_the_rep_of_the_chosen_visit(
    rep, create_mission, plan_visit, run_action
):
    mission_id, visit_id = await create_mission(), await plan_visit()
    since = (await pull_pages(rep))[-1]["since"]

    outcome = await run_action("assign", ids=[mission_id], visitId=visit_id)

    [visit] = await pull_table(rep, "visits", since)
    assert outcome == (1, {})
    assert [mission["id"] for mission in visit["missions"]] == [mission_id]


async def test_a_visit_takes_no_mission_of_another_store(
    tenant, create_mission, plan_visit, run_action
):
    await create_mission(store_id=await tenant.create_store())

    outcome = await run_action("assign", filter={}, visitId=await plan_visit())

    assert outcome == (0, {"other_store": 1})


@pytest.mark.parametrize("status", ["in_progress", "completed", "submitted", "synced", "skipped"])
async def test_only_a_planned_visit_takes_missions(supervisor, create_mission, plan_visit, status):
    body = {"ids": [await create_mission()], "visitId": await plan_visit(status=status)}

    response = await supervisor.post("/missions/assign", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_planned")
    assert "Northgate Market" in response.json()["message"]


async def test_a_deleted_visit_takes_no_missions(supervisor, create_mission, plan_visit):
    visit_id = await plan_visit(deleted_at=dt.datetime.now(dt.UTC))

    response = await supervisor.post(
        "/missions/assign", json={"ids": [await create_mission()], "visitId": visit_id}
    )

    assert response.status_code == 404


async def test_the_next_visit_is_the_first_planned_one_that_is_not_past(
    create_mission, plan_visit, run_action, read_mission
):
    await plan_visit(date=get_date(-1))
    await plan_visit(date=get_date(1), status="skipped")
    await plan_visit(date=get_date(1), deleted_at=dt.datetime.now(dt.UTC))
    await plan_visit(date=get_date(9))
    next_visit_id = await plan_visit(date=get_date(2))
    mission_id = await create_mission()

    await run_action("assign", ids=[mission_id])

    assert (await read_mission(mission_id))["visit"]["id"] == next_visit_id


@pytest.mark.parametrize(("role", "active"), [("rep", False), ("supervisor", True)])
async def test_a_visit_of_a_former_rep_is_not_the_next_visit(
    tenant, create_mission, plan_visit, run_action, read_mission, role, active
):
    former_rep = await tenant.create_user(role, active=active)
    await plan_visit(date=get_date(1), rep_id=former_rep.user_id)
    next_visit_id = await plan_visit(date=get_date(2))
    mission_id = await create_mission()

    await run_action("assign", ids=[mission_id])

    assert (await read_mission(mission_id))["visit"]["id"] == next_visit_id


async def test_a_visit_of_a_former_rep_takes_no_missions(
    tenant, supervisor, create_mission, plan_visit
):
    former_rep = await tenant.create_user("rep", active=False)
    body = {"ids": [await create_mission()], "visitId": await plan_visit(rep_id=former_rep.user_id)}

    response = await supervisor.post("/missions/assign", json=body)

    assert response.json()["code"] == "rep_not_active"


async def test_each_store_gets_its_own_next_visit_or_is_reported(
    tenant, create_mission, plan_visit, run_action, read_mission
):
    visit_ids = {}
    for store_id in (await tenant.create_store(), await tenant.create_store()):
        mission_id = await create_mission(store_id=store_id)
        visit_ids[mission_id] = await plan_visit(store_id=store_id, date=get_date(1))
    await create_mission()

    assert await run_action("assign", filter={}) == (2, {"no_planned_visit": 1})
    for mission_id, visit_id in visit_ids.items():
        assert (await read_mission(mission_id))["visit"]["id"] == visit_id


async def test_the_reply_names_each_store_without_a_visit_once(
    tenant, supervisor, create_mission, plan_visit
):
    await create_mission()
    await plan_visit(date=get_date(1))
    store_id = await tenant.create_store()
    await create_mission(store_id=store_id)
    await create_mission(store_id=store_id)

    response = await supervisor.post("/missions/assign", json={"filter": {}})

    assert response.json()["storeIdsWithoutVisit"] == [str(store_id)]


# At any moment, the date in at least one of these zones differs from the date in UTC.
@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
async def test_today_is_the_date_in_the_organizations_time_zone(
    tenant, create_mission, plan_visit, run_action, read_mission, time_zone
):
    await tenant.set_time_zone(time_zone)
    await plan_visit(date=get_date(-1, time_zone))
    todays_visit_id = await plan_visit(date=get_date(0, time_zone))
    mission_id = await create_mission()

    await run_action("assign", ids=[mission_id])

    assert (await read_mission(mission_id))["visit"]["id"] == todays_visit_id


async def test_a_moved_mission_leaves_the_previous_reps_visit(
    tenant, rep, create_mission, plan_visit, run_action
):
    mission_id = await create_mission(visit_id=await plan_visit())
    new_visit_id = await plan_visit(rep_id=(await tenant.create_user("rep")).user_id)
    since = (await pull_pages(rep))[-1]["since"]

    await run_action("assign", ids=[mission_id], visitId=new_visit_id)

    [previous_visit] = await pull_table(rep, "visits", since)
    assert previous_visit["missions"] == []


async def test_assigning_to_the_same_visit_changes_nothing(create_mission, plan_visit, run_action):
    visit_id = await plan_visit()
    await create_mission(visit_id=visit_id)

    assert await run_action("assign", filter={}, visitId=visit_id) == (0, {"already_assigned": 1})


async def test_a_mission_stays_in_a_visit_that_has_started(create_mission, plan_visit, run_action):
    await create_mission(visit_id=await plan_visit(status="in_progress"))
    await plan_visit(date=get_date(1))

    assert await run_action("assign", filter={}) == (0, {"visit_started": 1})


async def test_unassign_returns_only_assigned_missions_to_accepted(
    create_mission, plan_visit, run_action, read_mission
):
    mission_id = await create_mission(visit_id=await plan_visit())
    await create_mission()

    assert await run_action("unassign", filter={}) == (1, {"not_assigned": 1})
    mission = await read_mission(mission_id)
    assert (mission["status"], mission["visit"]) == ("accepted", None)


async def test_upcoming_visits_are_the_stores_planned_ones_from_today(
    tenant, supervisor, store_id, plan_visit
):
    later_id, today_id = await plan_visit(date=dt.date(2999, 1, 1)), await plan_visit()
    await plan_visit(date=dt.date(2020, 1, 1))
    await plan_visit(status="in_progress")
    await plan_visit(store_id=await tenant.create_store())

    response = await supervisor.get(f"/missions/upcoming-visits?storeId={store_id}")

    assert [visit["id"] for visit in response.json()] == [today_id, later_id]
