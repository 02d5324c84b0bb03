"""The outermost middleware: request ids, default reply headers, and replies to failures."""

import logging
import re
import secrets
from contextlib import suppress

from starlette.datastructures import Headers
from starlette.status import WS_1013_TRY_AGAIN_LATER
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aislemark.database import is_database_unavailable
from aislemark.errors import InternalError, build_error_response, create_database_error
from aislemark.logs import current_request_id, describe_error

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")
INTERNAL_ERROR_MESSAGE = "Something went wrong on the server. Try again in a moment."

logger = logging.getLogger(__name__)


def select_request_id(scope: Scope) -> str:
    """Keeps the proxy's X-Request-ID, so that its log and ours share the id."""
    received_id = Headers(scope=scope).get("x-request-id", "")
    return received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else secrets.token_hex(8)


def add_default_headers(message: Message, request_id: str) -> None:
    headers = [*message.get("headers", ()), (b"x-request-id", request_id.encode())]
    if all(name != b"cache-control" for name, _ in headers):
        headers.append((b"cache-control", b"no-store"))
    message["headers"] = headers


def log_unavailable_database(error: Exception) -> None:
    logger.warning("The database is unavailable: %s", describe_error(error))


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        # The id is never reset: uvicorn logs an exception in this task after the call has ended.
        current_request_id.set(select_request_id(scope))
        serve = self.serve_http if scope["type"] == "http" else self.serve_websocket
        await serve(scope, receive, send)

    async def serve_http(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_reply_started = False

        async def send_with_headers(message: Message) -> None:
            nonlocal is_reply_started
            if message["type"] == "http.response.start":
                is_reply_started = True
                add_default_headers(message, current_request_id.get())
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            # Raising makes uvicorn log the error and abort a partial reply.
            if is_reply_started:
                raise
            if not is_database_unavailable(error):
                failure = InternalError("internal_error", INTERNAL_ERROR_MESSAGE)
                await build_error_response(failure)(scope, receive, send_with_headers)
                raise
            log_unavailable_database(error)
            await build_error_response(create_database_error())(scope, receive, send_with_headers)

    async def serve_websocket(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            if not is_database_unavailable(error):
                raise
            log_unavailable_database(error)
            # uvicorn raises an OSError when the client has disconnected meanwhile.
            with suppress(OSError):
                await send({"type": "websocket.close", "code": WS_1013_TRY_AGAIN_LATER})
