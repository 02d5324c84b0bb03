import secrets
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from aislemark.auth.dependencies import SignedInCaller
from aislemark.auth.links import send_sign_in_link
from aislemark.auth.schemas import (
    CodeVerification,
    LinkVerification,
    Profile,
    SessionReply,
    SignInLinkRequest,
)
from aislemark.auth.sessions import fetch_profile, revoke_session
from aislemark.auth.verification import verify_code, verify_link
from aislemark.dependencies import AppSettings, Engine
from aislemark.rendering import render_template
from aislemark.scope import open_scope

router = APIRouter(tags=["auth"])


@router.post("/auth/link", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_link(
    engine: Engine, settings: AppSettings, request: SignInLinkRequest
) -> None:
    await send_sign_in_link(engine, settings, request.email)


@router.post("/auth/verify")
async def verify_sign_in(
    engine: Engine, settings: AppSettings, verification: LinkVerification | CodeVerification
) -> SessionReply:
    if isinstance(verification, LinkVerification):
        return await verify_link(engine, settings, verification.token)
    return await verify_code(engine, settings, verification.email, verification.code)


@router.get("/auth/profile")
async def get_profile(engine: Engine, caller: SignedInCaller) -> Profile:
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_profile(scope, caller.user_id)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(engine: Engine, caller: SignedInCaller) -> None:
    await revoke_session(engine, caller)


@router.get("/sign-in", include_in_schema=False)
async def get_sign_in_page(token: str = "") -> HTMLResponse:
    """The target of the emailed link. It never consumes token, since mail scanners open it too."""
    nonce = secrets.token_urlsafe()
    return HTMLResponse(
        render_template("sign_in_page.html", token=token, nonce=nonce),
        HTTPStatus.OK if token else HTTPStatus.BAD_REQUEST,
        {
            "Cache-Control": "no-store",
            "Content-Security-Policy": (
                f"default-src 'none'; style-src 'nonce-{nonce}'; img-src data:; "
                "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
            ),
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
        },
    )
