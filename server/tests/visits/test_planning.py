import datetime as dt
from uuid import uuid4

import pytest

from aislemark.visits.changes import stamp_visits
from aislemark.visits.models import Visit
from tests.support.inputs import build_plan_input
from tests.support.missions import create_mission, fetch_mission_state
from tests.support.sync import build_deletion, build_item, get_failure, push_item
from tests.visits.history import fetch_events


async def push_plan(supervisor, visit_id, store_id, rep_id, base_version=None):
    plan = build_plan_input(store_id, rep_id, "2026-04-01")
    return await push_item(supervisor, build_item("visits", visit_id, plan, base_version))


async def test_a_plan_starts_the_history(tenant, supervisor, rep, store_id):
    await push_plan(supervisor, uuid4(), store_id, rep.user_id)

    [event] = await fetch_events(tenant)
    assert (event.status, event.user_id) == ("planned", supervisor.user_id)


@pytest.mark.parametrize(("role", "active"), [("rep", False), ("supervisor", True)])
async def test_a_plan_needs_an_active_rep(tenant, supervisor, store_id, role, active):
    user = await tenant.create_user(role, active=active, display_name="Dana Ortiz")

    result = await push_plan(supervisor, uuid4(), store_id, user.user_id)

    assert get_failure(result) == ("refused", "rep_not_active")
    assert "Dana Ortiz" in result["message"]


async def test_a_plan_cannot_name_another_organizations_rep(other_tenant, supervisor, store_id):
    outsider = await other_tenant.create_user("rep")

    result = await push_plan(supervisor, uuid4(), store_id, outsider.user_id)

    assert get_failure(result) == ("refused", "unknown_reference")


async def test_a_plan_cannot_name_a_deleted_store(supervisor, rep, store_id):
    await push_item(supervisor, build_deletion("stores", store_id))

    result = await push_plan(supervisor, uuid4(), store_id, rep.user_id)

    assert get_failure(result) == ("refused", "deleted_reference")


async def test_a_visit_keeps_its_rep_and_its_store(tenant, supervisor, rep, store_id, visit_id):
    colleague, other_store_id = await tenant.create_user("rep"), await tenant.create_store()

    results = [
        await push_plan(supervisor, visit_id, store_id, colleague.user_id, 1),
        await push_plan(supervisor, visit_id, other_store_id, rep.user_id, 1),
    ]

    assert set(map(get_failure, results)) == {("refused", "visit_not_reassignable")}


async def test_a_stamped_visit_moves_and_is_deleted_without_a_conflict(
    tenant, supervisor, rep, store_id, visit_id
):
    async with tenant.open_scope() as scope:
        await stamp_visits(scope, [visit_id])

    await push_plan(supervisor, visit_id, store_id, rep.user_id, 1)
    await push_item(supervisor, build_deletion("visits", visit_id, 1))

    visit = await tenant.fetch_row(Visit, visit_id)
    assert (visit.date, visit.deleted_at is not None) == (dt.date(2026, 4, 1), True)


@pytest.mark.parametrize("status", ["in_progress", "completed", "submitted", "synced", "skipped"])
async def test_only_a_planned_visit_moves_or_is_deleted(tenant, supervisor, rep, store_id, status):
    visit_id = await tenant.create_visit(
        store_id, rep.user_id, status=status, date=dt.date(2026, 3, 2)
    )

    move = await push_plan(supervisor, visit_id, store_id, rep.user_id, 1)
    deletion = await push_item(supervisor, build_deletion("visits", visit_id))

    assert get_failure(move) == get_failure(deletion) == ("conflict", "visit_not_planned")
    assert move["message"].startswith("The visit to Northgate Market on 2 March")


async def test_a_deleted_visit_does_not_move(supervisor, rep, store_id, visit_id):
    await push_item(supervisor, build_deletion("visits", visit_id))

    result = await push_plan(supervisor, visit_id, store_id, rep.user_id, 1)

    assert get_failure(result) == ("conflict", "record_deleted")


async def test_deleting_a_visit_returns_its_missions_to_accepted(
    tenant, supervisor, store_id, visit_id
):
    mission_id = await create_mission(tenant, store_id, visit_id)

    await push_item(supervisor, build_deletion("visits", visit_id))

    assert await fetch_mission_state(tenant, mission_id) == ("accepted", None)
