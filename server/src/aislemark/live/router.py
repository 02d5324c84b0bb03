"""The WebSocket that tells a client to pull. Its messages carry no records."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from aislemark.auth.sessions import Caller, authenticate_session, create_signed_out_error
from aislemark.dependencies import AppSettings, Engine
from aislemark.errors import UnauthorizedError
from aislemark.live.hub import ChangeHub, Subscription
from aislemark.schemas import ApiModel

HANDSHAKE_TIMEOUT_SECONDS = 20
HEARTBEAT_INTERVAL_SECONDS = 25
# Changes within this time after a message are reported by one message.
COALESCING_SECONDS = 0.5
UNAUTHORIZED_CLOSE_CODE = 4401
HANDSHAKE_TIMEOUT_CLOSE_CODE = 4408

Authenticate = Callable[[], Awaitable[Caller]]

router = APIRouter()


class Handshake(ApiModel):
    session_token: str


async def receive_text(websocket: WebSocket) -> str:
    """Returns the next message, which is empty for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_session_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            return Handshake.model_validate_json(await receive_text(websocket)).session_token
    except ValidationError as error:
        raise create_signed_out_error() from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def send_updates(
    websocket: WebSocket, subscription: Subscription, authenticate: Authenticate
) -> None:
    """Checks the session before each message, so a revoked one hears nothing more."""
    loop = asyncio.get_running_loop()
    heartbeat_time = loop.time() + HEARTBEAT_INTERVAL_SECONDS
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout_at(heartbeat_time):
                await subscription.has_changes.wait()
        subscription.caller = await authenticate()
        if loop.time() >= heartbeat_time:
            heartbeat_time = loop.time() + HEARTBEAT_INTERVAL_SECONDS
            await websocket.send_json({"type": "heartbeat"})
        if subscription.has_changes.is_set():
            subscription.has_changes.clear()
            await websocket.send_json({"type": "changed"})
            await asyncio.sleep(COALESCING_SECONDS)


async def serve_subscription(websocket: WebSocket, authenticate: Authenticate) -> None:
    hub: ChangeHub = websocket.app.state.change_hub
    with hub.subscribe(await authenticate()) as subscription:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(send_updates(websocket, subscription, authenticate)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, engine: Engine, settings: AppSettings) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_session_token(websocket)
            await serve_subscription(
                websocket, partial(authenticate_session, engine, settings, token)
            )
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except TimeoutError:
            await websocket.close(HANDSHAKE_TIMEOUT_CLOSE_CODE)
