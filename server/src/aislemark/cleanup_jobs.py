"""The jobs that delete expired rows and files. An advisory lock gives each one runner."""

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from aislemark.auth.models import SignInToken, UserSession
from aislemark.auth.tokens import HAS_RECENT_FAILURES
from aislemark.imports.uploads import clean_up_imports
from aislemark.integrations.attempts import delete_old_deliveries
from aislemark.settings import Settings

CREDENTIAL_CLEANUP_LOCK_KEY = 0x41_49_53_4C_01
IMPORT_CLEANUP_LOCK_KEY = 0x41_49_53_4C_02
DELIVERY_CLEANUP_LOCK_KEY = 0x41_49_53_4C_03


async def try_lock(connection: AsyncConnection, lock_key: int) -> bool:
    return bool(await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


async def delete_expired_credentials(engine: AsyncEngine) -> None:
    """Keeps an expired token while its wrong codes still count toward its user's limit."""
    async with engine.begin() as connection:
        if not await try_lock(connection, CREDENTIAL_CLEANUP_LOCK_KEY):
            return
        await connection.execute(delete(UserSession).where(UserSession.expires_at <= func.now()))
        await connection.execute(
            delete(SignInToken).where(SignInToken.expires_at <= func.now(), ~HAS_RECENT_FAILURES)
        )


async def delete_stale_imports(engine: AsyncEngine, settings: Settings) -> None:
    async with engine.begin() as connection:
        if await try_lock(connection, IMPORT_CLEANUP_LOCK_KEY):
            await clean_up_imports(connection, settings)


async def prune_deliveries(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        if await try_lock(connection, DELIVERY_CLEANUP_LOCK_KEY):
            await delete_old_deliveries(connection)
