"""Prints the HTML of a supervisor's latest report: python -m dev.report_email EMAIL FREQUENCY."""

import datetime as dt
import sys

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.commands import load_settings, run_with_database
from aislemark.organizations.service import fetch_time_zone
from aislemark.report_emails.message import build_report_message
from aislemark.report_emails.models import ReportFrequency
from aislemark.report_emails.periods import get_due_period
from aislemark.report_emails.subscriptions import DueReport
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.users.models import User, match_email


async def render_report(engine: AsyncEngine, email: str, frequency: ReportFrequency) -> str:
    async with engine.connect() as connection:
        user = (await connection.execute(select(User).where(match_email(email)))).one()
        scope = OrganizationScope(connection, user.org_id)
        zone = await fetch_time_zone(scope)
        period = get_due_period(frequency, dt.datetime.now(dt.UTC), zone)
        report = DueReport(user.org_id, user.id, email, frequency, period)
        message = await build_report_message(scope, load_settings(Settings), report)
    return message.get_body(["html"]).get_content()


def run_command() -> None:
    if len(sys.argv) != 3 or sys.argv[2] not in ("weekly", "daily"):
        sys.exit(__doc__)
    email, frequency = sys.argv[1], ReportFrequency(sys.argv[2])
    print(run_with_database(lambda engine: render_report(engine, email, frequency)))


if __name__ == "__main__":
    run_command()
