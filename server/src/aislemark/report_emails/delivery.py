"""Sends the reports that are due. Every process may run this at the same time."""

import asyncio
import datetime as dt
import logging
from collections.abc import Callable

from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.errors import UnavailableError
from aislemark.mail import send_message
from aislemark.report_emails.message import build_report_message
from aislemark.report_emails.subscriptions import (
    DueReport,
    claim_report,
    fetch_due_reports,
    record_report_sent,
)
from aislemark.reports.snapshot import open_report_scope
from aislemark.scope import open_scope
from aislemark.settings import Settings

MAXIMUM_CONCURRENT_REPORT_COUNT = 4

logger = logging.getLogger(__name__)


def get_current_time() -> dt.datetime:
    return dt.datetime.now(dt.UTC)


async def send_report(
    engine: AsyncEngine, settings: Settings, report: DueReport, now: dt.datetime
) -> None:
    async with open_scope(engine, report.org_id) as scope:
        if not await claim_report(scope, report, now):
            return
    async with open_report_scope(engine, report.org_id) as scope:
        message = await build_report_message(scope, settings, report)
    await send_message(settings, message)
    async with open_scope(engine, report.org_id) as scope:
        await record_report_sent(scope, report)


async def send_due_reports(
    engine: AsyncEngine,
    settings: Settings,
    get_time: Callable[[], dt.datetime] = get_current_time,
) -> None:
    slots = asyncio.Semaphore(MAXIMUM_CONCURRENT_REPORT_COUNT)

    async def send_or_log(report: DueReport) -> None:
        try:
            async with slots:
                await send_report(engine, settings, report, get_time())
        except UnavailableError:
            logger.warning("The report of user %s was not sent and will be retried", report.user_id)
        except Exception:
            logger.exception("The report of user %s failed and will be retried", report.user_id)

    await asyncio.gather(*map(send_or_log, await fetch_due_reports(engine, get_time())))
