from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from aislemark.auth.dependencies import ReportCaller
from aislemark.csv_responses import CsvResponse, create_csv_response
from aislemark.dependencies import AppSettings, Engine
from aislemark.phantom_stock.export import open_case_export
from aislemark.phantom_stock.listing import fetch_case_page
from aislemark.phantom_stock.printable import render_printable_page
from aislemark.phantom_stock.schemas import GroupPeriodFilter, PhantomStockPage, PhantomStockQuery
from aislemark.reports.filters import PeriodFilter
from aislemark.reports.snapshot import open_report_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/phantom-stock")
async def list_phantom_stock(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    query: Annotated[PhantomStockQuery, Query()],
) -> PhantomStockPage:
    """Lists the products that a rep did not find while the retailer reported stock."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_case_page(scope, settings, query)


@router.get("/phantom-stock.csv", response_class=CsvResponse)
async def export_phantom_stock(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    period: Annotated[PeriodFilter, Query()],
) -> CsvResponse:
    chunks = await open_case_export(engine, settings, caller.org_id, period)
    return create_csv_response("phantom-stock", chunks)


@router.get("/phantom-stock.html", response_class=HTMLResponse)
async def export_phantom_stock_page(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    period: Annotated[GroupPeriodFilter, Query()],
) -> HTMLResponse:
    """Returns one store group's cases as a printable page with embedded photos."""
    return HTMLResponse(
        await render_printable_page(engine, settings, caller.org_id, period),
        headers={"Content-Disposition": 'attachment; filename="aislemark-phantom-stock.html"'},
    )
