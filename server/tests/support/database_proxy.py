"""A TCP proxy on loopback through which a test takes the database away from a server."""

import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit


class DatabaseProxy:
    def __init__(self, database_url):
        self._target = urlsplit(database_url)
        self._port = 0
        self._writers = set()
        self._is_forwarding = asyncio.Event()
        self._server = None

    @property
    def url(self):
        credentials, separator, _ = self._target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self._port}"
        return self._target._replace(netloc=netloc).geturl()

    async def start(self):
        """Starts, or resumes after stop() or freeze()."""
        self._is_forwarding.set()
        if self._server is None:
            self._server = await asyncio.start_server(self._serve_client, "127.0.0.1", self._port)
            self._port = self._server.sockets[0].getsockname()[1]

    def freeze(self):
        """Keeps connections open, and forwards nothing."""
        self._is_forwarding.clear()

    def stop(self):
        """Drops every connection, and refuses new ones."""
        if self._server is not None:
            self._server.close()
            self._server = None
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()
        self._is_forwarding.set()

    async def _forward(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                await self._is_forwarding.wait()
                writer.write(data)
        writer.close()

    async def _serve_client(self, client_reader, client_writer):
        self._writers.add(client_writer)
        reader, writer = await asyncio.open_connection(
            self._target.hostname, self._target.port or 5432
        )
        self._writers.add(writer)
        await asyncio.gather(
            self._forward(client_reader, writer), self._forward(reader, client_writer)
        )


@asynccontextmanager
async def run_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    try:
        yield proxy
    finally:
        proxy.stop()
