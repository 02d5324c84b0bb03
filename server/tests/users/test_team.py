import asyncio
import datetime as dt

import pytest

from aislemark.users.models import User


def change_user(client, user, **changes):
    return client.patch(f"/users/{user.user_id}", json=changes)


async def test_the_team_is_listed_by_name_with_the_last_sync(tenant, other_tenant, supervisor):
    last_sync_at = dt.datetime(2027, 1, 10, 8, tzinfo=dt.UTC)
    await tenant.create_user("rep", display_name="ana", last_sync_at=last_sync_at)
    await other_tenant.create_user("rep")

    team = (await supervisor.get("/users")).json()

    assert [(user["displayName"], user["lastSyncAt"]) for user in team] == [
        ("ana", "2027-01-10T08:00:00Z"),
        ("Test supervisor", None),
    ]


async def test_a_change_stamps_the_row_and_keeps_the_other_fields(tenant, supervisor, rep):
    [previous_row] = await tenant.fetch_rows(User, User.id == rep.user_id)

    user = (await change_user(supervisor, rep, displayName="Maya Torres")).json()

    assert (user["displayName"], user["role"], user["active"]) == ("Maya Torres", "rep", True)
    assert user["version"] == previous_row.version + 1
    assert dt.datetime.fromisoformat(user["updatedAt"]) > previous_row.updated_at


async def test_a_role_change_applies_to_existing_sessions(supervisor, rep):
    await change_user(supervisor, rep, role="supervisor")

    assert (await rep.get("/users")).status_code == 200


async def test_deactivation_revokes_sessions_even_after_reactivation(supervisor, rep):
    await change_user(supervisor, rep, active=False)
    assert (await rep.post("/auth/sign-out")).status_code == 401

    await change_user(supervisor, rep, active=True)
    assert (await rep.post("/auth/sign-out")).status_code == 401


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "rep"}])
async def test_the_last_active_supervisor_stays(tenant, other_tenant, supervisor, changes):
    await tenant.create_user("supervisor", active=False)
    await other_tenant.create_user("supervisor")

    response = await change_user(supervisor, supervisor, **changes)

    assert (response.status_code, response.json()["code"]) == (409, "last_supervisor")
    assert (await supervisor.get("/users")).status_code == 200


async def test_supervisors_who_step_down_together_leave_one(tenant):
    supervisors = [await tenant.create_user("supervisor") for _ in range(6)]

    await asyncio.gather(*(change_user(user, user, role="rep") for user in supervisors))

    assert len(await tenant.fetch_rows(User, User.role == "supervisor")) == 1


async def test_a_user_of_another_organization_is_not_found(supervisor, other_tenant):
    user = await other_tenant.create_user("rep")

    assert (await change_user(supervisor, user, active=False)).status_code == 404


async def test_a_rep_can_neither_list_nor_change_users(rep):
    assert (await rep.get("/users")).status_code == 403
    assert (await change_user(rep, rep, role="supervisor")).status_code == 403
