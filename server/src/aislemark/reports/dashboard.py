"""The supervisor's dashboard."""

from sqlalchemy import select

from aislemark.reports.filters import IS_DONE, PeriodFilter, ReportFilter, select_visits
from aislemark.reports.kpis import fetch_kpi_report
from aislemark.reports.schemas import Dashboard
from aislemark.reports.stores import fetch_lowest_scoring_stores
from aislemark.reports.visit_list import fetch_flagged_visits
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit

ATTENTION_STORE_COUNT = 5
FLAGGED_VISIT_COUNT = 5


async def has_submitted_visits(scope: OrganizationScope) -> bool:
    done_visits = select_visits(scope, ReportFilter(), Visit.id).where(IS_DONE)
    return (await scope.connection.execute(select(done_visits.exists()))).scalar_one()


async def fetch_dashboard(scope: OrganizationScope, period: PeriodFilter) -> Dashboard:
    kpi_report = await fetch_kpi_report(scope, period)
    return Dashboard(
        attention_stores=await fetch_lowest_scoring_stores(scope, period, ATTENTION_STORE_COUNT),
        flagged_visits=await fetch_flagged_visits(scope, period, FLAGGED_VISIT_COUNT),
        has_submitted_visits=kpi_report.current.has_done_visits
        or await has_submitted_visits(scope),
        **dict(kpi_report),
    )
