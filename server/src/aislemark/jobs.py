"""Scheduled jobs. Every process schedules them, and a lock in the database picks one runner."""

import datetime as dt
from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.models import SignInToken, UserSession
from aislemark.auth.tokens import HAS_RECENT_FAILURES
from aislemark.imports.uploads import clean_up_imports
from aislemark.integrations.attempts import delete_old_deliveries
from aislemark.report_emails.delivery import send_due_reports
from aislemark.settings import Settings

CLEANUP_LOCK_KEY = 0x41_49_53_4C_01
IMPORT_CLEANUP_LOCK_KEY = 0x41_49_53_4C_02
DELIVERY_CLEANUP_LOCK_KEY = 0x41_49_53_4C_03


async def delete_expired_credentials(engine: AsyncEngine) -> None:
    """Keeps an expired token while its wrong codes still count toward its user's limit."""
    async with engine.begin() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_KEY))):
            return
        await connection.execute(delete(UserSession).where(UserSession.expires_at <= func.now()))
        await connection.execute(
            delete(SignInToken).where(SignInToken.expires_at <= func.now(), ~HAS_RECENT_FAILURES)
        )


async def delete_stale_imports(engine: AsyncEngine, settings: Settings) -> None:
    async with engine.begin() as connection:
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_CLEANUP_LOCK_KEY))):
            await clean_up_imports(connection, settings)


async def prune_deliveries(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        lock = select(func.pg_try_advisory_xact_lock(DELIVERY_CLEANUP_LOCK_KEY))
        if await connection.scalar(lock):
            await delete_old_deliveries(connection)


@contextmanager
def run_scheduler(engine: AsyncEngine, settings: Settings) -> Iterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=dt.UTC)
    # APScheduler drops a late run unless misfire_grace_time is None.
    scheduler.add_job(
        delete_expired_credentials, "cron", [engine], minute="*/15", misfire_grace_time=None
    )
    scheduler.add_job(
        delete_stale_imports, "cron", [engine, settings], minute="*/15", misfire_grace_time=None
    )
    scheduler.add_job(prune_deliveries, "cron", [engine], minute=20, misfire_grace_time=None)
    # The first run, at start-up, sends what became due while the server was down.
    scheduler.add_job(
        send_due_reports,
        "interval",
        [engine, settings],
        minutes=1,
        next_run_time=dt.datetime.now(dt.UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
