"""Session tokens: a signed reference to a row, so that deleting the row revokes the token."""

import datetime as dt
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.models import UserSession
from aislemark.auth.schemas import Profile
from aislemark.errors import UnauthorizedError
from aislemark.organizations.service import fetch_organization
from aislemark.scope import PREBUILT, OrganizationScope, open_autocommit_scope, open_scope
from aislemark.settings import Settings
from aislemark.sync.epoch import SYNC_EPOCH
from aislemark.users.models import Role, User
from aislemark.users.schemas import UserRecord

SESSION_LIFETIME = dt.timedelta(days=30)
RENEWAL_INTERVAL = dt.timedelta(hours=1)
SIGNING_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "session"

SELECT_SESSION = (
    PREBUILT.select(UserSession, UserSession.user_id, UserSession.expires_at, User.role, SYNC_EPOCH)
    .join(User)
    .where(
        UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now(), User.active
    )
)


@dataclass(frozen=True)
class Caller:
    org_id: UUID
    user_id: UUID
    session_id: UUID
    role: Role
    sync_epoch: str


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def create_signed_out_error() -> UnauthorizedError:
    return UnauthorizedError("session_invalid", "Your session has ended. Sign in again.")


async def create_session(scope: OrganizationScope, settings: Settings, user_id: UUID) -> str:
    """Stores a session for user_id and returns its token."""
    session_id = uuid4()
    expires_at = dt.datetime.now(dt.UTC) + SESSION_LIFETIME
    await scope.insert_rows(
        UserSession, [{"id": session_id, "user_id": user_id, "expires_at": expires_at}]
    )
    claims = {"aud": TOKEN_AUDIENCE, "org": str(scope.org_id), "sid": str(session_id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), SIGNING_ALGORITHM)


@lru_cache(maxsize=4096)
def decode_session_token(secret_key: SecretStr, token: str) -> tuple[UUID, UUID]:
    """Returns org_id and the session's id. Only the row expires, so the result can be cached."""
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [SIGNING_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise create_signed_out_error() from error
    return UUID(claims["org"]), UUID(claims["sid"])


async def authenticate_session(engine: AsyncEngine, settings: Settings, token: str) -> Caller:
    """Returns the caller that token identifies, and renews the session."""
    org_id, session_id = decode_session_token(settings.secret_key, token)
    async with open_autocommit_scope(engine, org_id) as scope:
        session = (await scope.execute(SELECT_SESSION, session_id=session_id)).one_or_none()
        if session is None:
            raise create_signed_out_error()
        renewed_expiry = dt.datetime.now(dt.UTC) + SESSION_LIFETIME
        if renewed_expiry - session.expires_at > RENEWAL_INTERVAL:
            await scope.connection.execute(
                scope.update(UserSession)
                .where(UserSession.id == session_id)
                .values(expires_at=renewed_expiry)
            )
    return Caller(org_id, session.user_id, session_id, session.role, session.sync_epoch)


async def fetch_profile(scope: OrganizationScope, user_id: UUID) -> Profile:
    result = await scope.connection.execute(scope.select(User).where(User.id == user_id))
    return Profile(
        user=UserRecord.model_validate(result.one()), organization=await fetch_organization(scope)
    )


async def revoke_session(engine: AsyncEngine, caller: Caller) -> None:
    async with open_scope(engine, caller.org_id) as scope:
        await scope.connection.execute(
            scope.delete(UserSession).where(UserSession.id == caller.session_id)
        )
