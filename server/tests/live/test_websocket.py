import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from aislemark.live import router
from tests.organizations.test_settings import ORGANIZATION
from tests.support.images import upload_photo
from tests.support.live import receive_close_code, receive_type, wait_for_listener


async def test_a_supervisor_hears_a_committed_change(subscribe, tenant, supervisor):
    async with subscribe(supervisor) as websocket:
        await tenant.create_store()

        assert await receive_type(websocket) == "changed"


async def test_a_rep_hears_a_change_to_the_organization(subscribe, supervisor, rep):
    async with subscribe(rep) as websocket:
        await supervisor.put("/organization", json=ORGANIZATION)

        assert await receive_type(websocket) == "changed"


async def test_a_rep_hears_the_upload_of_a_reference_image(subscribe, supervisor, rep):
    async with subscribe(rep) as websocket:
        await upload_photo(supervisor)

        assert await receive_type(websocket) == "changed"


async def test_a_promoted_rep_hears_a_supervisors_changes(subscribe, tenant, supervisor, rep):
    async with subscribe(rep) as websocket:
        await supervisor.patch(f"/users/{rep.user_id}", json={"role": "supervisor"})
        assert await receive_type(websocket) == "changed"

        await tenant.create_store()

        assert await receive_type(websocket) == "changed"


async def test_an_idle_connection_gets_heartbeats(subscribe, rep, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with subscribe(rep) as websocket:
        assert [await receive_type(websocket) for _ in range(2)] == ["heartbeat"] * 2


@pytest.mark.parametrize("message", ['{"sessionToken": "invalid"}', "{}", "hello", b"\x00"])
async def test_an_invalid_first_message_closes_with_4401(live_url, message):
    async with connect(live_url, proxy=None) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_a_silent_client_is_closed_without_signing_it_out(live_url, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    async with connect(live_url, proxy=None) as websocket:
        assert await receive_close_code(websocket) == 4408


async def test_a_reconnected_listener_tells_everyone_and_resumes(app, subscribe, supervisor, rep):
    async with subscribe(rep) as websocket:
        listener_pid = await wait_for_listener(app)
        async with app.state.engine.connect() as connection:
            await connection.execute(
                text("SELECT pg_terminate_backend(:pid)"), {"pid": listener_pid}
            )
        assert await receive_type(websocket) == "changed"

        await supervisor.put("/organization", json=ORGANIZATION)

        assert await receive_type(websocket) == "changed"
