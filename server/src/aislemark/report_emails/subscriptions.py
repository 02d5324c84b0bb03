"""Each supervisor's report frequency, and the state that makes a report go out once."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.organizations.models import Organization
from aislemark.report_emails.models import DEFAULT_FREQUENCY, ReportFrequency, ReportSubscription
from aislemark.report_emails.periods import get_due_period
from aislemark.reports.filters import PeriodFilter
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User

RETRY_DELAY_STEP = dt.timedelta(minutes=5)
MAXIMUM_RETRY_DELAY = dt.timedelta(hours=1)

FREQUENCY = func.coalesce(ReportSubscription.frequency, DEFAULT_FREQUENCY).label("frequency")
PRIMARY_KEY = [ReportSubscription.org_id, ReportSubscription.user_id]
SELECT_SUBSCRIBERS = (
    select(
        User.org_id,
        User.id,
        User.email,
        User.created_at,
        Organization.time_zone,
        ReportSubscription.sent_end_date,
        FREQUENCY,
    )
    .join_from(User, Organization)
    .outerjoin_from(User, ReportSubscription)
    .where(User.role == Role.SUPERVISOR, User.active, FREQUENCY != ReportFrequency.NONE)
)


@dataclass(frozen=True)
class DueReport:
    org_id: UUID
    user_id: UUID
    email: str
    frequency: ReportFrequency
    period: PeriodFilter


async def fetch_frequency(scope: OrganizationScope, user_id: UUID) -> ReportFrequency:
    frequency = await scope.connection.scalar(
        scope.select(ReportSubscription, ReportSubscription.frequency).where(
            ReportSubscription.user_id == user_id
        )
    )
    return frequency or DEFAULT_FREQUENCY


async def store_frequency(
    scope: OrganizationScope, user_id: UUID, frequency: ReportFrequency
) -> None:
    await scope.connection.execute(
        insert(ReportSubscription)
        .values(org_id=scope.org_id, user_id=user_id, frequency=frequency)
        .on_conflict_do_update(index_elements=PRIMARY_KEY, set_={"frequency": frequency})
    )


async def fetch_due_reports(engine: AsyncEngine, now: dt.datetime) -> list[DueReport]:
    """Returns the newest period of each supervisor, unless it was sent or predates the account."""
    async with engine.connect() as connection:
        users = await connection.execute(SELECT_SUBSCRIBERS)
    due_reports = []
    for user in users:
        zone = ZoneInfo(user.time_zone)
        period = get_due_period(user.frequency, now, zone)
        is_sent = user.sent_end_date is not None and user.sent_end_date >= period.end_date
        if not is_sent and user.created_at.astimezone(zone).date() <= period.end_date:
            due_reports.append(DueReport(user.org_id, user.id, user.email, user.frequency, period))
    return due_reports


async def claim_report(scope: OrganizationScope, report: DueReport, now: dt.datetime) -> bool:
    """Returns True to one process. Unless it records success, the claim expires into a retry."""
    await scope.connection.execute(
        insert(ReportSubscription)
        .values(org_id=scope.org_id, user_id=report.user_id, frequency=DEFAULT_FREQUENCY)
        .on_conflict_do_nothing()
    )
    is_subscriber = ReportSubscription.user_id == report.user_id
    sent_end_date, next_attempt_at = (
        ReportSubscription.sent_end_date,
        ReportSubscription.next_attempt_at,
    )
    attempt_count = await scope.connection.scalar(
        scope.select(ReportSubscription, ReportSubscription.attempt_count)
        .where(
            is_subscriber,
            ReportSubscription.frequency == report.frequency,
            or_(sent_end_date.is_(None), sent_end_date < report.period.end_date),
            or_(next_attempt_at.is_(None), next_attempt_at <= now),
        )
        .with_for_update()
    )
    if attempt_count is None:
        return False
    retry_delay = min(RETRY_DELAY_STEP * (attempt_count + 1), MAXIMUM_RETRY_DELAY)
    await scope.connection.execute(
        scope.update(ReportSubscription)
        .where(is_subscriber)
        .values(attempt_count=attempt_count + 1, next_attempt_at=now + retry_delay)
    )
    return True


async def record_report_sent(scope: OrganizationScope, report: DueReport) -> None:
    await scope.connection.execute(
        scope.update(ReportSubscription)
        .where(ReportSubscription.user_id == report.user_id)
        .values(sent_end_date=report.period.end_date, attempt_count=0, next_attempt_at=None)
    )
