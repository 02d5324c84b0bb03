"""Feeds a ChangeHub from PostgreSQL's LISTEN, so that every process hears every change."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg

from aislemark.live.hub import ChangeHub
from aislemark.scope import CHANGE_CHANNEL, ChangeNotification

APPLICATION_NAME = "aislemark-listener"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30
DATABASE_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


async def listen_until_disconnected(database_url: str, hub: ChangeHub) -> None:
    def publish_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.publish(ChangeNotification.model_validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url,
        timeout=DATABASE_TIMEOUT_SECONDS,
        command_timeout=DATABASE_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        is_closed = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_closed.set())
        await connection.add_listener(CHANGE_CHANNEL, publish_payload)
        # PostgreSQL keeps no notification from the time without a listener.
        hub.publish_to_everyone()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
            # Raises on a closed connection, and on one that the network dropped silently.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


async def listen_with_reconnect(database_url: str, hub: ChangeHub) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
        except Exception as error:
            logger.warning("The change listener lost PostgreSQL and will reconnect: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_change_listener(database_url: str, hub: ChangeHub) -> AsyncIterator[None]:
    task = asyncio.create_task(listen_with_reconnect(database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
