"""Creates, lists, revokes and authenticates API keys."""

import datetime as dt
import hashlib
import secrets
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.errors import ForbiddenError, NotFoundError, UnauthorizedError
from aislemark.integrations.models import ApiKey, ApiKeyScope
from aislemark.integrations.schemas import ApiKeyInput, ApiKeyRecord, CreatedApiKey
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.users.models import User

TOKEN_PREFIX = "amk_"
TOKEN_BYTE_COUNT = 32
TOKEN_SUFFIX_LENGTH = 4
LAST_USE_RESOLUTION = dt.timedelta(minutes=1)

IS_ACTIVE = ApiKey.revoked_at.is_(None)


def is_api_key(token: str) -> bool:
    return token.startswith(TOKEN_PREFIX)


def hash_api_key(token: str) -> str:
    """A random token needs no salt, and an unkeyed hash outlives a change of SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()


def create_scope_error() -> ForbiddenError:
    return ForbiddenError("api_key_scope", "This API key is not allowed to do this.")


async def fetch_api_keys(
    scope: OrganizationScope, *conditions: ColumnElement[bool]
) -> list[ApiKeyRecord]:
    result = await scope.connection.execute(
        scope.select(ApiKey, ApiKey, User.display_name.label("creator_name"))
        .join(User)
        .where(IS_ACTIVE, *conditions)
        .order_by(ApiKey.created_at.desc())
    )
    return [ApiKeyRecord.model_validate(row) for row in result]


async def store_api_key(
    scope: OrganizationScope, caller: Caller, key_input: ApiKeyInput
) -> CreatedApiKey:
    key_id, token = uuid4(), TOKEN_PREFIX + secrets.token_hex(TOKEN_BYTE_COUNT)
    row = {
        "id": key_id,
        "token_hash": hash_api_key(token),
        "token_suffix": token[-TOKEN_SUFFIX_LENGTH:],
        "creator_id": caller.user_id,
        **key_input.model_dump(),
    }
    await scope.insert_rows(ApiKey, [row])
    [record] = await fetch_api_keys(scope, ApiKey.id == key_id)
    return CreatedApiKey(**dict(record), token=token)


async def mark_api_key_revoked(scope: OrganizationScope, key_id: UUID) -> None:
    result = await scope.connection.execute(
        scope.update(ApiKey)
        .where(ApiKey.id == key_id)
        .values(revoked_at=func.coalesce(ApiKey.revoked_at, func.now()))
    )
    if result.rowcount == 0:
        raise NotFoundError("api_key_not_found", "This API key does not exist.")


async def authenticate_api_key(
    engine: AsyncEngine, token: str, required_scope: ApiKeyScope
) -> AnyRow:
    """Returns the org_id and id of the key that token identifies, and records its use."""
    has_token = ApiKey.token_hash == hash_api_key(token)
    async with engine.begin() as connection:
        result = await connection.execute(
            select(ApiKey.org_id, ApiKey.id, ApiKey.scope, ApiKey.last_used_at).where(
                has_token, IS_ACTIVE
            )
        )
        key = result.one_or_none()
        if key is None:
            raise UnauthorizedError("api_key_invalid", "This API key is unknown or revoked.")
        if key.scope is not required_scope:
            raise create_scope_error()
        now = dt.datetime.now(dt.UTC)
        if key.last_used_at is None or now - key.last_used_at > LAST_USE_RESOLUTION:
            await connection.execute(update(ApiKey).where(has_token).values(last_used_at=now))
    return key
