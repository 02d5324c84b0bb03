"""Serves the portal's build."""

from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse, PlainTextResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles

from aislemark.dependencies import AppSettings

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
NOT_BUILT_MESSAGE = (
    "The portal is not built. Run `npm run build:portal`, "
    "and set PORTAL_DIRECTORY to the directory that it writes (build/portal)."
)

router = APIRouter(include_in_schema=False)


@router.get("/")
async def redirect_to_portal() -> RedirectResponse:
    return RedirectResponse("/portal")


@router.get("/portal/assets/{file_name}")
async def get_portal_asset(settings: AppSettings, request: Request, file_name: str) -> Response:
    assets = StaticFiles(directory=settings.portal_directory / "assets", check_dir=False)
    response = await assets.get_response(file_name, request.scope)
    # An asset's name holds a hash of its content.
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    response.headers.update(SECURITY_HEADERS)
    return response


@router.get("/portal")
@router.get("/portal/{page_path:path}")
def get_portal_page(settings: AppSettings) -> Response:
    """Answers every page's path with index.html, whose script does the routing."""
    index_path = settings.portal_directory / "index.html"
    if not index_path.is_file():
        return PlainTextResponse(NOT_BUILT_MESSAGE, HTTPStatus.SERVICE_UNAVAILABLE)
    return FileResponse(index_path, headers={"Cache-Control": "no-cache", **SECURITY_HEADERS})
