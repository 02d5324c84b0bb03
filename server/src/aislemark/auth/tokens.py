"""The hashes and validity rules of sign-in tokens."""

import datetime as dt
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.models import SignInToken
from aislemark.errors import ApiError
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.signing import compute_signature
from aislemark.users.models import User
from aislemark.users.schemas import UserRecord

MAXIMUM_FAILURES_PER_TOKEN = 5
# Each new token allows five more guesses, so the total of a user has a limit too.
MAXIMUM_FAILURES_PER_WINDOW = 50
FAILURE_WINDOW = dt.timedelta(days=1)

IS_PENDING = and_(SignInToken.used_at.is_(None), SignInToken.expires_at > func.now())
IS_VALID = and_(IS_PENDING, SignInToken.failed_attempt_count < MAXIMUM_FAILURES_PER_TOKEN)
HAS_RECENT_FAILURES = and_(
    SignInToken.failed_attempt_count > 0, SignInToken.created_at > func.now() - FAILURE_WINDOW
)


def hash_token(settings: Settings, token: str) -> str:
    return compute_signature(settings, "sign-in-token", token)


def hash_code(settings: Settings, user_id: UUID, code: str) -> str:
    return compute_signature(settings, "sign-in-code", f"{user_id}:{code}")


@asynccontextmanager
async def lock_active_user(
    engine: AsyncEngine, condition: ColumnElement[bool], missing_user_error: ApiError
) -> AsyncIterator[tuple[OrganizationScope, UserRecord]]:
    """Opens a transaction in the organization of the active user that matches condition.

    The row lock serializes that user's link requests, verifications and deactivation.
    """
    async with engine.begin() as connection:
        result = await connection.execute(
            select(User).where(condition, User.active).with_for_update(key_share=True, of=User)
        )
        user = result.one_or_none()
        if user is None:
            raise missing_user_error
        yield OrganizationScope(connection, user.org_id), UserRecord.model_validate(user)
