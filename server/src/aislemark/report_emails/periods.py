"""The period that a report covers."""

import datetime as dt
from zoneinfo import ZoneInfo

from aislemark.report_emails.models import ReportFrequency
from aislemark.reports.filters import ONE_DAY, PeriodFilter

SEND_TIME = dt.time(6)


def get_due_period(frequency: ReportFrequency, now: dt.datetime, zone: ZoneInfo) -> PeriodFilter:
    """Returns the newest day, or week from Monday, whose SEND_TIME on the next day has passed."""
    local_now = now.astimezone(zone)
    send_date = local_now.date() if local_now.time() >= SEND_TIME else local_now.date() - ONE_DAY
    day_count = 1
    if frequency is ReportFrequency.WEEKLY:
        send_date -= ONE_DAY * send_date.weekday()
        day_count = 7
    return PeriodFilter(start_date=send_date - ONE_DAY * day_count, end_date=send_date - ONE_DAY)
