"""An HTTP server on loopback that keeps the requests it receives."""

import asyncio
import email
from contextlib import asynccontextmanager, closing
from dataclasses import dataclass

from tests.support.polling import wait_until


@dataclass
class ReceivedRequest:
    target: str
    headers: dict[str, str]
    body: bytes


def build_reply(status_code, header="Content-Length: 0"):
    return f"HTTP/1.1 {status_code} Reply\r\n{header}\r\n\r\n".encode()


class Receiver:
    def __init__(self):
        self.port = None
        self.requests = []
        self.reply = build_reply(200)
        self.may_reply = asyncio.Event()
        self.may_reply.set()

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}/events"

    async def handle_connection(self, reader, writer):
        with closing(writer):
            request_line = await reader.readline()
            headers = email.message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
            body = await reader.readexactly(int(headers["content-length"]))
            self.requests.append(
                ReceivedRequest(request_line.split()[1].decode(), dict(headers), body)
            )
            await self.may_reply.wait()
            writer.write(self.reply)

    async def wait_for_requests(self, count):
        async def get_requests():
            return self.requests if len(self.requests) >= count else None

        return await wait_until(get_requests)


@asynccontextmanager
async def run_receiver(ssl_context=None):
    receiver = Receiver()
    server = await asyncio.start_server(receiver.handle_connection, "127.0.0.1", 0, ssl=ssl_context)
    receiver.port = server.sockets[0].getsockname()[1]
    try:
        yield receiver
    finally:
        receiver.may_reply.set()
        server.close()
