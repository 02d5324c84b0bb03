"""Runs programs, such as `aislemark serve`, as child processes."""

import asyncio
import os
import re
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from tests.support.polling import POLL_TIMEOUT_SECONDS


async def read_until(stream, pattern):
    """Returns the first match of pattern in a line of stream."""
    async with asyncio.timeout(POLL_TIMEOUT_SECONDS):
        async for line in stream:
            if match := re.search(pattern, line.decode()):
                return match
    raise EOFError(f"The output ended without a match of {pattern}")


@dataclass
class ServerProcess:
    output: asyncio.StreamReader
    url: str
    process: asyncio.subprocess.Process


@asynccontextmanager
async def run_listener(command, environment):
    """Yields once command has printed its loopback URL, and terminates it afterwards."""
    process = await asyncio.create_subprocess_exec(
        *command,
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        match = await read_until(process.stdout, r"http://127\.0\.0\.1:\d+")
        yield ServerProcess(process.stdout, match[0], process)
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


def run_server_process(environment, *options):
    program = Path(sys.executable).with_name("aislemark")
    return run_listener([program, "serve", "--port", "0", *options], environment)
