"""Reports on the answers of the submitted and synced visits that match the filter."""

from typing import Annotated

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import Engine
from aislemark.reports.answers.product_schemas import (
    ProductListQuery,
    ProductSummaryPage,
    ShelfShareReport,
)
from aislemark.reports.answers.products import fetch_product_page
from aislemark.reports.answers.shelf_share import fetch_shelf_share
from aislemark.reports.filters import ReportFilter
from aislemark.scope import open_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/products")
async def list_report_products(
    engine: Engine, caller: SupervisorCaller, query: Annotated[ProductListQuery, Query()]
) -> ProductSummaryPage:
    """Lists the products that a matching visit listed, by default most often unavailable first."""
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_product_page(scope, query)


@router.get("/shelf-share")
async def get_shelf_share(
    engine: Engine, caller: SupervisorCaller, report_filter: Annotated[ReportFilter, Query()]
) -> ShelfShareReport:
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_shelf_share(scope, report_filter)
