"""Emails a sign-in link with its code."""

import datetime as dt
import secrets
from uuid import uuid4

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.models import SignInToken
from aislemark.auth.tokens import IS_PENDING, hash_code, hash_token, lock_active_user
from aislemark.errors import NotFoundError, RateLimitError, UnavailableError
from aislemark.mail import build_message, send_message
from aislemark.scope import open_scope
from aislemark.settings import Settings
from aislemark.users.models import match_email

TOKEN_LIFETIME_MINUTES = 15
MAXIMUM_PENDING_TOKEN_COUNT = 10


async def send_sign_in_link(engine: AsyncEngine, settings: Settings, email: str) -> None:
    """Stores and emails a new token. Earlier ones stay valid, as mail can arrive out of order."""
    token_id = uuid4()
    token = secrets.token_urlsafe(32)
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = dt.datetime.now(dt.UTC) + dt.timedelta(minutes=TOKEN_LIFETIME_MINUTES)

    unknown_email_error = NotFoundError("unknown_email", "Ask your supervisor for an invitation.")
    async with lock_active_user(engine, match_email(email), unknown_email_error) as (scope, user):
        result = await scope.connection.execute(
            scope.select(SignInToken, func.count()).where(
                SignInToken.user_id == user.id, IS_PENDING
            )
        )
        if result.scalar_one() >= MAXIMUM_PENDING_TOKEN_COUNT:
            raise RateLimitError(
                "too_many_links",
                "We've already sent you several emails. Use the newest one, "
                f"or try again in {TOKEN_LIFETIME_MINUTES} minutes.",
            )
        row = {
            "id": token_id,
            "user_id": user.id,
            "token_hash": hash_token(settings, token),
            "code_hash": hash_code(settings, user.id, code),
            "expires_at": expires_at,
        }
        await scope.insert_rows(SignInToken, [row])

    message = build_message(
        settings,
        user.email,
        "Sign in to Aislemark",
        "sign_in_email",
        link=f"{settings.public_url}/sign-in?token={token}",
        code=code,
        lifetime_minutes=TOKEN_LIFETIME_MINUTES,
    )
    try:
        await send_message(settings, message)
    except UnavailableError:
        # An unsent token must not count toward the rate limit.
        async with open_scope(engine, scope.org_id) as scope:
            await scope.connection.execute(
                scope.delete(SignInToken).where(
                    SignInToken.id == token_id, SignInToken.failed_attempt_count == 0
                )
            )
        raise
