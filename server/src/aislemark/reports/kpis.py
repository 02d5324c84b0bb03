"""The KPIs of a period, of the period before it, and their trend."""

import datetime as dt
from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import groupby

from sqlalchemy import RowMapping

from aislemark.organizations.service import fetch_organization
from aislemark.reports.aggregates import STATUS_AGGREGATES, summarize_rows
from aislemark.reports.filters import ONE_DAY, PeriodFilter, select_visits
from aislemark.reports.schemas import KpiReport, PeriodSummary, TrendInterval
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit

MAXIMUM_DAILY_POINT_COUNT = 62


def list_dates(start_date: dt.date, day_count: int) -> list[dt.date]:
    return [start_date + ONE_DAY * index for index in range(day_count)]


def split_dates(dates: Sequence[dt.date], interval: TrendInterval) -> list[list[dt.date]]:
    if interval is TrendInterval.DAY:
        return [[date] for date in dates]
    return [list(week) for _, week in groupby(dates, lambda date: date.isocalendar().week)]


def summarize_period(
    rows_by_date: Mapping[dt.date, list[RowMapping]], dates: Sequence[dt.date]
) -> PeriodSummary:
    summary = summarize_rows([row for date in dates for row in rows_by_date.get(date, [])])
    return PeriodSummary(start_date=dates[0], end_date=dates[-1], **dict(summary))


async def fetch_kpi_report(scope: OrganizationScope, period: PeriodFilter) -> KpiReport:
    dates = list_dates(period.start_date, period.day_count)
    previous_dates = list_dates(period.start_date - ONE_DAY * period.day_count, period.day_count)
    both_periods = period.model_copy(update={"start_date": previous_dates[0]})
    result = await scope.connection.execute(
        select_visits(scope, both_periods, Visit.date, *STATUS_AGGREGATES).group_by(
            Visit.date, Visit.status
        )
    )
    rows_by_date = defaultdict(list)
    for row in result.mappings():
        rows_by_date[row["date"]].append(row)
    organization = await fetch_organization(scope)

    is_daily = period.day_count <= MAXIMUM_DAILY_POINT_COUNT
    interval = TrendInterval.DAY if is_daily else TrendInterval.WEEK
    return KpiReport(
        current=summarize_period(rows_by_date, dates),
        previous=summarize_period(rows_by_date, previous_dates),
        targets=organization.score_targets,
        trend_interval=interval,
        trend=[summarize_period(rows_by_date, part) for part in split_dates(dates, interval)],
    )
