import json

import pytest
from websockets.asyncio.client import connect

from tests.isolation.callers import INVALID_CALLERS, create_caller
from tests.support.documents import build_document
from tests.support.live import receive_close_code, receive_type
from tests.support.sync import build_progress_item, push_item, submit_visit


@pytest.mark.parametrize("kind", [*INVALID_CALLERS, "another imports_key", "another reports_key"])
async def test_only_a_valid_session_subscribes(live_url, owner, kind):
    caller = await create_caller(owner, kind)
    token = caller.client.headers.get("Authorization", "").removeprefix("Bearer ")

    async with connect(live_url, proxy=None) as websocket:
        await websocket.send(json.dumps({"sessionToken": token}))

        assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(("relation", "role"), [("own", "rep"), ("other", "supervisor")])
async def test_a_visit_is_announced_to_no_other_rep_or_organization(
    subscribe, tenant, other_tenant, rep, visit_id, relation, role
):
    listening_tenant = {"own": tenant, "other": other_tenant}[relation]
    supervisor = await listening_tenant.create_user("supervisor")
    user = await listening_tenant.create_user(role)

    async with subscribe(rep) as rep_websocket:
        # Notifications arrive in order, so those of the set-up precede this one.
        await push_item(rep, build_progress_item(visit_id, "skipped", None))
        await receive_type(rep_websocket)

    async with subscribe(rep) as rep_websocket, subscribe(user) as websocket:
        await submit_visit(rep, visit_id, build_document())
        assert await receive_type(rep_websocket) == "changed"
        await supervisor.patch(f"/users/{user.user_id}", json={"active": False})

        # This fails if a message precedes the close.
        assert await receive_close_code(websocket) == 4401


async def test_deactivation_closes_with_4401(subscribe, supervisor, rep):
    async with subscribe(rep) as websocket:
        await supervisor.patch(f"/users/{rep.user_id}", json={"active": False})

        assert await receive_close_code(websocket) == 4401


async def test_a_signed_out_session_hears_no_more_changes(subscribe, tenant, supervisor):
    async with subscribe(supervisor) as websocket:
        await supervisor.post("/auth/sign-out")
        await tenant.create_store()

        assert await receive_close_code(websocket) == 4401
