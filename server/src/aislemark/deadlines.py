"""Bounds the time that a request can wait for a lock, or for a database that hangs."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Depends

REQUEST_TIMEOUT_SECONDS = 60


async def enforce_deadline() -> AsyncIterator[None]:
    async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
        yield


# It starts once the body has arrived and ends before the reply, so it cuts no slow transfer short.
REQUEST_DEADLINE = Depends(enforce_deadline, scope="function")
