"""Reports on the answers of the submitted and synced visits that match the filter."""

from typing import Annotated

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import ReportCaller
from aislemark.csv_responses import CsvResponse, create_csv_response
from aislemark.dependencies import AppSettings, Engine
from aislemark.reports.answers.exports import (
    format_products,
    open_photo_export,
    open_response_export,
)
from aislemark.reports.answers.form_responses import fetch_report_forms, fetch_response_page
from aislemark.reports.answers.form_summaries import fetch_form_summary
from aislemark.reports.answers.photo_grid import fetch_photo_page
from aislemark.reports.answers.product_schemas import (
    ProductFilter,
    ProductListQuery,
    ProductSummaryPage,
    ShelfShareReport,
)
from aislemark.reports.answers.products import fetch_product_page, fetch_product_summaries
from aislemark.reports.answers.schemas import (
    FormResponseFilter,
    FormResponsePage,
    FormResponseQuery,
    FormSummary,
    FormVersionFilter,
    PhotoFilter,
    PhotoListQuery,
    PhotoPage,
    ReportForm,
)
from aislemark.reports.answers.shelf_share import fetch_shelf_share
from aislemark.reports.filters import ReportFilter
from aislemark.reports.snapshot import open_report_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/products")
async def list_report_products(
    engine: Engine, caller: ReportCaller, query: Annotated[ProductListQuery, Query()]
) -> ProductSummaryPage:
    """Lists the products that a matching visit listed, by default most often unavailable first."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_product_page(scope, query)


@router.get("/shelf-share")
async def get_shelf_share(
    engine: Engine, caller: ReportCaller, report_filter: Annotated[ReportFilter, Query()]
) -> ShelfShareReport:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_shelf_share(scope, report_filter)


@router.get("/products.csv", response_class=CsvResponse)
async def export_products(
    engine: Engine, caller: ReportCaller, product_filter: Annotated[ProductFilter, Query()]
) -> CsvResponse:
    async with open_report_scope(engine, caller.org_id) as scope:
        products = await fetch_product_summaries(scope, product_filter)
    return create_csv_response("products", [format_products(products)])


@router.get("/photos")
async def list_report_photos(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    query: Annotated[PhotoListQuery, Query()],
) -> PhotoPage:
    """Lists the photos of the matching visits, newest first."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_photo_page(scope, settings, query)


@router.get("/photos.csv", response_class=CsvResponse)
async def export_photos(
    engine: Engine, caller: ReportCaller, photo_filter: Annotated[PhotoFilter, Query()]
) -> CsvResponse:
    return create_csv_response(
        "photos", await open_photo_export(engine, caller.org_id, photo_filter)
    )


@router.get("/forms")
async def list_report_forms(
    engine: Engine, caller: ReportCaller, report_filter: Annotated[ReportFilter, Query()]
) -> list[ReportForm]:
    """Lists the forms by title. A deleted form is listed when it has a matching response."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_report_forms(scope, report_filter)


@router.get("/form-summary")
async def get_form_summary(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    form_filter: Annotated[FormVersionFilter, Query()],
) -> FormSummary:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_form_summary(scope, settings, form_filter)


@router.get("/form-responses")
async def list_form_responses(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    query: Annotated[FormResponseQuery, Query()],
) -> FormResponsePage:
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_response_page(scope, settings, query)


@router.get("/form-responses.csv", response_class=CsvResponse)
async def export_form_responses(
    engine: Engine, caller: ReportCaller, form_filter: Annotated[FormResponseFilter, Query()]
) -> CsvResponse:
    """Streams one row for each response, with a column for each field of the version."""
    chunks = await open_response_export(engine, caller.org_id, form_filter)
    return create_csv_response("form-responses", chunks)
