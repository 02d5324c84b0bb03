"""Clients of a real `aislemark serve` process."""

import asyncio
import json
from contextlib import asynccontextmanager

import httpx
from websockets.asyncio.client import connect

from tests.support.locks import wait_for_blocked_backend
from tests.support.polling import POLL_TIMEOUT_SECONDS
from tests.support.sync import build_item, format_now


def create_client(server, user):
    return httpx.AsyncClient(
        base_url=server.url,
        headers={"Authorization": user.headers["Authorization"]},
        timeout=POLL_TIMEOUT_SECONDS,
        trust_env=False,
    )


@asynccontextmanager
async def open_websocket(server, user):
    url = f"{server.url.replace('http', 'ws')}/live"
    async with connect(url, proxy=None, open_timeout=POLL_TIMEOUT_SECONDS) as websocket:
        await websocket.send(json.dumps({"sessionToken": user.session_token}))
        yield websocket


async def wait_for_close_code(websocket):
    """Ignores the messages before the close."""
    await asyncio.wait_for(websocket.wait_closed(), POLL_TIMEOUT_SECONDS)
    return websocket.close_code


async def push_group(client, group_id):
    item = build_item("storeGroups", group_id, {"name": "Kiosks"})
    return await client.post("/sync/push", json={"sentAt": format_now(), "items": [item]})


@asynccontextmanager
async def hold_push(tenant, client, group_id):
    """Yields the task and backend pid of a push that waits for the change lock meanwhile."""
    async with tenant.open_scope() as scope:
        await scope.lock_changes()
        task = asyncio.create_task(push_group(client, group_id))
        yield task, await wait_for_blocked_backend(scope.connection)


async def read_remaining_output(server):
    """Waits for the process to exit."""
    return (await asyncio.wait_for(server.output.read(), POLL_TIMEOUT_SECONDS)).decode()
