"""The scheduler. Every process schedules each job, and a lock in the database picks one runner."""

import asyncio
import datetime as dt
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import wraps

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.cleanup_jobs import (
    delete_expired_credentials,
    delete_stale_imports,
    prune_deliveries,
)
from aislemark.database import is_database_unavailable
from aislemark.logs import describe_error
from aislemark.report_emails.delivery import send_due_reports
from aislemark.reports.answers.rollups import refresh_stale_rollups
from aislemark.settings import Settings

# Longer than the delivery of an email, whose interruption could repeat it.
JOB_SHUTDOWN_TIMEOUT_SECONDS = 15

Job = Callable[..., Awaitable[None]]

logger = logging.getLogger(__name__)


def track_job(job: Job, running_tasks: set[asyncio.Task[None]]) -> Job:
    """Returns job with its runs listed in running_tasks, and expected failures logged in a line."""

    @wraps(job)
    async def run_job(*arguments: object) -> None:
        task = asyncio.current_task()
        assert task is not None
        running_tasks.add(task)
        try:
            await job(*arguments)
        except asyncio.CancelledError:
            logger.warning("Shutdown interrupted %s, which will run again", job.__name__)
        except Exception as error:
            if not is_database_unavailable(error):
                raise
            logger.warning("%s failed and will run again: %s", job.__name__, describe_error(error))
        finally:
            running_tasks.remove(task)

    return run_job


@asynccontextmanager
async def run_scheduler(engine: AsyncEngine, settings: Settings) -> AsyncIterator[AsyncIOScheduler]:
    """On exit, running jobs get JOB_SHUTDOWN_TIMEOUT_SECONDS to finish."""
    # APScheduler drops a late run unless misfire_grace_time is None.
    scheduler = AsyncIOScheduler(timezone=dt.UTC, job_defaults={"misfire_grace_time": None})
    running_tasks: set[asyncio.Task[None]] = set()

    def add_job(job: Job, trigger: str, arguments: list[object], **schedule: object) -> None:
        scheduler.add_job(track_job(job, running_tasks), trigger, arguments, **schedule)

    add_job(delete_expired_credentials, "cron", [engine], minute="*/15")
    add_job(delete_stale_imports, "cron", [engine, settings], minute="*/15")
    add_job(prune_deliveries, "cron", [engine], minute=20)
    add_job(refresh_stale_rollups, "interval", [engine], minutes=15)
    # The first run, at start-up, sends what became due while the server was down.
    now = dt.datetime.now(dt.UTC)
    add_job(send_due_reports, "interval", [engine, settings], minutes=1, next_run_time=now)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.pause()
        # Lets a run that was just submitted add itself to running_tasks.
        await asyncio.sleep(0)
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
