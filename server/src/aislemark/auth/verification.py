"""Exchanges a sign-in link or code for a session."""

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.models import SignInToken
from aislemark.auth.schemas import SessionReply
from aislemark.auth.sessions import create_session
from aislemark.auth.tokens import (
    HAS_RECENT_FAILURES,
    IS_VALID,
    MAXIMUM_FAILURES_PER_WINDOW,
    hash_code,
    hash_token,
    lock_active_user,
)
from aislemark.errors import ApiError, GoneError, InvalidInputError, RateLimitError
from aislemark.organizations.service import fetch_organization
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.users.models import User, match_email
from aislemark.users.schemas import UserRecord


def create_expired_error() -> GoneError:
    return GoneError(
        "sign_in_expired", "This link or code has expired or was already used. Ask for a new one."
    )


async def redeem_token(
    scope: OrganizationScope, settings: Settings, user: UserRecord, condition: ColumnElement[bool]
) -> SessionReply | None:
    """Consumes the valid token that matches condition and starts a session. None without one."""
    result = await scope.connection.execute(
        scope.update(SignInToken)
        .where(SignInToken.user_id == user.id, IS_VALID, condition)
        .values(used_at=func.now())
    )
    if result.rowcount == 0:
        return None
    return SessionReply(
        session_token=await create_session(scope, settings, user.id),
        user=user,
        organization=await fetch_organization(scope),
    )


async def verify_link(engine: AsyncEngine, settings: Settings, token: str) -> SessionReply:
    matches_token = SignInToken.token_hash == hash_token(settings, token)
    owns_token = and_(
        matches_token, SignInToken.org_id == User.org_id, SignInToken.user_id == User.id
    )
    async with lock_active_user(engine, owns_token, create_expired_error()) as (scope, user):
        reply = await redeem_token(scope, settings, user, matches_token)
    if reply is None:
        raise create_expired_error()
    return reply


async def check_failure_limit(scope: OrganizationScope, user: UserRecord) -> None:
    failure_count = await scope.connection.scalar(
        scope.select(SignInToken, func.sum(SignInToken.failed_attempt_count)).where(
            SignInToken.user_id == user.id, HAS_RECENT_FAILURES
        )
    )
    if (failure_count or 0) >= MAXIMUM_FAILURES_PER_WINDOW:
        raise RateLimitError(
            "too_many_codes", "Too many wrong codes today. Open the link in the email instead."
        )


async def record_failure(scope: OrganizationScope, user: UserRecord) -> ApiError:
    """Counts a wrong code against each valid token of user, and returns the refusal."""
    result = await scope.connection.scalars(
        scope.update(SignInToken)
        .where(SignInToken.user_id == user.id, IS_VALID)
        .values(failed_attempt_count=SignInToken.failed_attempt_count + 1)
        .returning(IS_VALID)
    )
    validity_flags = result.all()
    if not validity_flags:
        return create_expired_error()
    if not any(validity_flags):
        return GoneError("sign_in_voided", "Too many wrong codes. Ask for a new one.")
    return InvalidInputError("wrong_code", "That code isn't right. Check the email and try again.")


async def verify_code(
    engine: AsyncEngine, settings: Settings, email: str, code: str
) -> SessionReply:
    has_email = match_email(email)
    async with lock_active_user(engine, has_email, create_expired_error()) as (scope, user):
        await check_failure_limit(scope, user)
        matches_code = SignInToken.code_hash == hash_code(settings, user.id, code)
        if reply := await redeem_token(scope, settings, user, matches_code):
            return reply
        error = await record_failure(scope, user)
    # Raising inside the transaction would roll the failure count back.
    raise error
