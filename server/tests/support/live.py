"""Runs the application under uvicorn on loopback, and reads its WebSocket."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from aislemark.live.listener import APPLICATION_NAME
from tests.support.polling import POLL_TIMEOUT_SECONDS, wait_until

SELECT_LISTENER = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database()"
    " AND application_name = :name AND state = 'idle' AND query <> ''"
).bindparams(name=APPLICATION_NAME)


async def wait_for_listener(app):
    async def fetch_listener_pid():
        async with app.state.engine.connect() as connection:
            return await connection.scalar(SELECT_LISTENER)

    return await wait_until(fetch_listener_pid)


@asynccontextmanager
async def run_live_server(app):
    """Yields the URL of the WebSocket."""
    await wait_for_listener(app)
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        task = asyncio.create_task(server.serve([server_socket]))
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/live"
        server.should_exit = True
        await task


async def receive_type(websocket):
    async with asyncio.timeout(POLL_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())["type"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_type(websocket)
    return websocket.close_code


@asynccontextmanager
async def open_subscription(live_url, user):
    async with connect(live_url, proxy=None) as websocket:
        await websocket.send(json.dumps({"sessionToken": user.session_token}))
        assert await receive_type(websocket) == "ready"
        yield websocket
