import asyncio
import datetime as dt
from zoneinfo import ZoneInfo

import pytest

from aislemark.report_emails.delivery import send_due_reports
from aislemark.report_emails.models import ReportFrequency, ReportSubscription
from aislemark.report_emails.periods import get_due_period
from aislemark.users.models import User
from tests.support.polling import wait_until
from tests.support.servers import run_server_process

CREATED_AT = dt.datetime(2026, 1, 1, tzinfo=dt.UTC)
MONDAY = dt.datetime(2026, 3, 16, 6, tzinfo=dt.UTC)
DAY = dt.timedelta(days=1)


@pytest.fixture
async def create_recipient(app, tenant):
    """Keeps the app's own scheduler, which uses the real time, away from the backdated users."""
    app.state.scheduler.pause()
    yield lambda role="supervisor", **values: tenant.create_user(
        role, **{"created_at": CREATED_AT} | values
    )
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.update(User).values(active=False))
    app.state.scheduler.resume()


@pytest.fixture
def run_job(app):
    return lambda now: send_due_reports(app.state.engine, app.state.settings, lambda: now)


@pytest.fixture
def list_subjects(mail_server):
    def list_for(user):
        subjects = [message["Subject"] for message in mail_server.get_messages(user.email)]
        return [subject.replace("\u2013", "-") for subject in subjects]

    return list_for


@pytest.mark.parametrize(
    ("frequency", "zone_name", "now", "expected_dates"),
    [
        ("weekly", "UTC", "2026-03-16T06:00Z", "2026-03-09 2026-03-15"),
        ("weekly", "UTC", "2026-03-16T05:59Z", "2026-03-02 2026-03-08"),
        ("weekly", "Asia/Tokyo", "2026-03-15T21:00Z", "2026-03-09 2026-03-15"),
        # Daylight saving time starts on this morning.
        ("daily", "America/Chicago", "2026-03-08T10:59Z", "2026-03-06 2026-03-06"),
        ("daily", "America/Chicago", "2026-03-08T11:00Z", "2026-03-07 2026-03-07"),
    ],
)
def test_a_period_is_due_at_six_local_time(frequency, zone_name, now, expected_dates):
    period = get_due_period(
        ReportFrequency(frequency), dt.datetime.fromisoformat(now), ZoneInfo(zone_name)
    )

    assert f"{period.start_date} {period.end_date}" == expected_dates


async def test_a_supervisor_gets_one_report_a_week(create_recipient, run_job, list_subjects):
    user = await create_recipient()

    for day_count in (0, 0, 1, 6, 7):
        await run_job(MONDAY + day_count * DAY)

    assert (await user.get("/report-email")).json() == {"frequency": "weekly"}
    assert list_subjects(user) == [
        "Weekly report for Test organization: Mar 9 - 15, 2026",
        "Weekly report for Test organization: Mar 16 - 22, 2026",
    ]


async def test_downtime_is_followed_by_the_latest_period_only(
    create_recipient, run_job, list_subjects
):
    user = await create_recipient()
    await user.put("/report-email", json={"frequency": "daily"})

    await run_job(MONDAY)
    await run_job(MONDAY + 10.5 * DAY)

    assert list_subjects(user) == [
        "Daily report for Test organization: Mar 15, 2026",
        "Daily report for Test organization: Mar 25, 2026",
    ]


async def test_the_organization_time_zone_applies(tenant, create_recipient, run_job, list_subjects):
    await tenant.set_time_zone("America/Chicago")
    user = await create_recipient()

    await run_job(MONDAY)

    assert list_subjects(user) == ["Weekly report for Test organization: Mar 2 - 8, 2026"]


async def test_only_active_subscribed_supervisors_get_it(create_recipient, run_job, list_subjects):
    unsubscribed = await create_recipient()
    await unsubscribed.put("/report-email", json={"frequency": "none"})
    users = [unsubscribed, await create_recipient("rep"), await create_recipient(active=False)]

    await run_job(MONDAY)

    assert [list_subjects(user) for user in users] == [[], [], []]


async def test_a_period_before_the_account_is_not_sent(create_recipient, run_job, list_subjects):
    user = await create_recipient(created_at=MONDAY - dt.timedelta(hours=3))

    await run_job(MONDAY)

    assert list_subjects(user) == []


async def test_a_refused_recipient_is_retried_later_and_blocks_no_other(
    create_recipient, run_job, list_subjects, mail_server
):
    users = [await create_recipient() for _ in range(2)]
    mail_server.refused_recipients.add(users[0].email)
    counts = []

    for minute_count in (0, 1, 5, 60):
        await run_job(MONDAY + dt.timedelta(minutes=minute_count))
        mail_server.refused_recipients.discard(users[0].email)
        counts.append([len(list_subjects(user)) for user in users])

    assert counts == [[0, 1], [0, 1], [1, 1], [1, 1]]


async def test_concurrent_runs_send_one_report(create_recipient, run_job, list_subjects):
    user = await create_recipient()

    await asyncio.gather(*(run_job(MONDAY) for _ in range(5)))

    assert len(list_subjects(user)) == 1


async def test_two_server_processes_send_each_report_once(
    tenant, create_recipient, environment, list_subjects
):
    users = [await create_recipient() for _ in range(12)]

    async def is_everything_sent():
        is_sent = ReportSubscription.sent_end_date.is_not(None)
        return len(await tenant.fetch_rows(ReportSubscription, is_sent)) == len(users)

    async def run_server(barrier):
        async with run_server_process(environment):
            await wait_until(is_everything_sent)
            await barrier.wait()

    barrier = asyncio.Barrier(2)
    async with asyncio.TaskGroup() as tasks:
        for _ in range(barrier.parties):
            tasks.create_task(run_server(barrier))

    assert [len(list_subjects(user)) for user in users] == [1] * len(users)
