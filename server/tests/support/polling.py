import asyncio

POLL_INTERVAL_SECONDS = 0.02
POLL_TIMEOUT_SECONDS = 60


async def wait_until(fetch_value):
    """Returns the first truthy result of awaiting fetch_value()."""
    async with asyncio.timeout(POLL_TIMEOUT_SECONDS):
        while True:
            if value := await fetch_value():
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
