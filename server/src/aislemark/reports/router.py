from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import ReportCaller
from aislemark.csv_responses import CsvResponse, create_csv_response
from aislemark.dependencies import AppSettings, Engine
from aislemark.reports.breakdown import fetch_breakdown_page
from aislemark.reports.dashboard import fetch_dashboard
from aislemark.reports.export import stream_export
from aislemark.reports.filter_options import FilterOptions, FilterOptionsQuery, fetch_filter_options
from aislemark.reports.filters import (
    BreakdownQuery,
    ExportFilter,
    PeriodFilter,
    StoreListQuery,
    VisitListQuery,
    VisitQueueQuery,
)
from aislemark.reports.schemas import (
    BreakdownPage,
    Dashboard,
    StoreReport,
    StoreSummaryPage,
    VisitDetail,
    VisitPage,
    VisitQueue,
)
from aislemark.reports.snapshot import open_report_scope
from aislemark.reports.stores import fetch_store_page, fetch_store_report
from aislemark.reports.visit_detail import fetch_visit_detail
from aislemark.reports.visit_list import fetch_visit_page, fetch_visit_queue

router = APIRouter(tags=["reports"])


@router.get("/reports/dashboard")
async def get_dashboard(
    engine: Engine, caller: ReportCaller, period: Annotated[PeriodFilter, Query()]
) -> Dashboard:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_dashboard(scope, period)


@router.get("/reports/filter-options")
async def get_filter_options(
    engine: Engine, caller: ReportCaller, query: Annotated[FilterOptionsQuery, Query()]
) -> FilterOptions:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_filter_options(scope, query)


@router.get("/reports/visits")
async def list_report_visits(
    engine: Engine, caller: ReportCaller, query: Annotated[VisitListQuery, Query()]
) -> VisitPage:
    """Lists visits, by default those that were started or skipped, newest first."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_visit_page(scope, query)


@router.get("/reports/visit-queue")
async def get_visit_queue(
    engine: Engine, caller: ReportCaller, query: Annotated[VisitQueueQuery, Query()]
) -> VisitQueue:
    """Returns the ids around one visit in the order of `/reports/visits`, to step through them."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_visit_queue(scope, query)


@router.get("/reports/breakdown")
async def list_report_breakdown(
    engine: Engine, caller: ReportCaller, query: Annotated[BreakdownQuery, Query()]
) -> BreakdownPage:
    """Lists the store groups or the reps that have a matching visit."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_breakdown_page(scope, query)


@router.get("/reports/stores")
async def list_report_stores(
    engine: Engine, caller: ReportCaller, query: Annotated[StoreListQuery, Query()]
) -> StoreSummaryPage:
    """Lists the stores that have a matching visit, by default lowest overall score first."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_store_page(scope, query)


@router.get("/reports/stores/{store_id}")
async def get_store_report(
    engine: Engine,
    caller: ReportCaller,
    store_id: UUID,
    period: Annotated[PeriodFilter, Query()],
) -> StoreReport:
    """The path's store replaces the filter's `storeId`."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_store_report(scope, store_id, period)


@router.get("/reports/export.csv", response_class=CsvResponse)
async def export_visits(
    engine: Engine, caller: ReportCaller, report_filter: Annotated[ExportFilter, Query()]
) -> CsvResponse:
    """Streams every answer of the submitted and synced visits that match the filter."""
    return create_csv_response("visits", stream_export(engine, caller.org_id, report_filter))


@router.get("/visits/{visit_id}")
async def get_visit(
    engine: Engine, settings: AppSettings, caller: ReportCaller, visit_id: UUID
) -> VisitDetail:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_visit_detail(scope, settings, visit_id)
