"""Limits the size of request bodies, which FastAPI reads before it runs any dependency."""

from fastapi import Request
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from aislemark.auth.dependencies import bearer_scheme, get_import_caller
from aislemark.errors import ApiError, TooLargeError, handle_error
from aislemark.imports.limits import BYTES_PER_MB, MAXIMUM_FILE_MB

DEFAULT_LIMIT_MB = 16
PHOTO_LIMIT_MB = 8


def is_import(request: Request) -> bool:
    path: str = request.scope["path"]
    return request.method == "POST" and path.startswith(("/imports", "/missions/import"))


async def select_limit_mb(request: Request) -> int:
    """Returns the limit of request. It grants MAXIMUM_FILE_MB only to a caller who may import."""
    if is_import(request):
        state = request.app.state
        credentials = await bearer_scheme(request)
        await get_import_caller(state.engine, state.settings, credentials)
        return MAXIMUM_FILE_MB
    return PHOTO_LIMIT_MB if request.scope["path"] == "/photos" else DEFAULT_LIMIT_MB


def check_content_length(request: Request, limit_mb: int) -> None:
    if int(request.headers.get("content-length", 0)) > limit_mb * BYTES_PER_MB:
        raise TooLargeError("too_large", f"This upload is over the limit of {limit_mb} MB.")


class BodyLimitMiddleware:
    """Refuses a declared size with an ErrorReply. Starlette counts a body of undeclared size."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        next_app = (
            await self.select_next_app(Request(scope)) if scope["type"] == "http" else self.app
        )
        await next_app(scope, receive, send)

    async def select_next_app(self, request: Request) -> ASGIApp:
        try:
            limit_mb = await select_limit_mb(request)
            check_content_length(request, limit_mb)
        except ApiError as error:
            return await handle_error(request, error)
        return RequestBodyLimitMiddleware(self.app, limit_mb * BYTES_PER_MB)
