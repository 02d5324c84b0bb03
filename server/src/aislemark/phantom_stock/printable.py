"""The page for a chain's buyer: one HTML file with its photos, which needs no server to open."""

import base64
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

import aiofiles
from babel.dates import format_date, format_datetime
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.catalog.models import StoreGroup
from aislemark.errors import NotFoundError
from aislemark.organizations.service import fetch_organization
from aislemark.phantom_stock.cases import compute_totals, fetch_cases, sum_estimates
from aislemark.phantom_stock.discrepancies import WINDOW_DAYS
from aislemark.phantom_stock.listing import fetch_case_details
from aislemark.phantom_stock.schemas import GroupPeriodFilter, PhantomStockCase
from aislemark.photos.storage import prepare_photo_file
from aislemark.photos.urls import PhotoVariant
from aislemark.rendering import render_template
from aislemark.report_emails.formatting import LOCALE, format_count, format_date_range, format_money
from aislemark.reports.export_columns import FLAG_LABELS
from aislemark.reports.schemas import PhotoState, ReportPhoto
from aislemark.reports.snapshot import open_report_scope
from aislemark.rows import fetch_row
from aislemark.settings import Settings

# With thumbnails of about 40 KB, these keep the file within the usual limit of an attachment.
MAXIMUM_CASE_COUNT = 100
MAXIMUM_CASE_PHOTO_COUNT = 2


@dataclass(frozen=True)
class EmbeddedPhoto:
    photo: ReportPhoto
    # Null when the file is missing or damaged.
    base64_jpeg: str | None


@dataclass(frozen=True)
class CaseRow:
    case: PhantomStockCase
    photos: Sequence[EmbeddedPhoto]


@dataclass(frozen=True)
class StoreSection:
    name: str
    code: str
    # Null unless a row has an estimate.
    lost_sales: Decimal | None
    rows: Sequence[CaseRow]


async def embed_photo(settings: Settings, org_id: UUID, photo: ReportPhoto) -> EmbeddedPhoto:
    try:
        path = await prepare_photo_file(settings, org_id, photo.id, PhotoVariant.THUMBNAIL)
    except NotFoundError:
        return EmbeddedPhoto(photo, None)
    async with aiofiles.open(path, "rb") as file:
        return EmbeddedPhoto(photo, base64.b64encode(await file.read()).decode())


async def build_case_row(settings: Settings, org_id: UUID, case: PhantomStockCase) -> CaseRow:
    uploaded_photos = [photo for photo in case.photos if photo.state is PhotoState.UPLOADED]
    photos = uploaded_photos[:MAXIMUM_CASE_PHOTO_COUNT]
    return CaseRow(case, [await embed_photo(settings, org_id, photo) for photo in photos])


async def build_sections(
    settings: Settings, org_id: UUID, cases: Sequence[PhantomStockCase]
) -> list[StoreSection]:
    """Groups cases by store, the store with the largest lost sales first."""
    rows_by_store = defaultdict(list)
    for case in cases:
        rows_by_store[case.visit.store_id].append(await build_case_row(settings, org_id, case))
    sections = []
    for rows in rows_by_store.values():
        visit = rows[0].case.visit
        lost_sales = sum_estimates(row.case.lost_sales for row in rows)
        sections.append(StoreSection(visit.store_name, visit.store_code, lost_sales, rows))
    return sorted(sections, key=lambda section: section.lost_sales or 0, reverse=True)


async def render_printable_page(
    engine: AsyncEngine, settings: Settings, org_id: UUID, period: GroupPeriodFilter
) -> str:
    async with open_report_scope(engine, org_id) as scope:
        group = await fetch_row(scope, StoreGroup, period.group_id)
        if group is None or group.deleted_at is not None:
            raise NotFoundError("group_not_found", "This store group no longer exists.")
        organization = await fetch_organization(scope)
        cases = await fetch_cases(scope, period)
        details = await fetch_case_details(scope, settings, cases[:MAXIMUM_CASE_COUNT])
    time_zone = ZoneInfo(organization.time_zone)
    return render_template(
        "phantom_stock_page.html",
        group_name=group.name,
        organization_name=organization.name,
        date_range=format_date_range(period.start_date, period.end_date),
        is_partial=period.store_id is not None or period.rep_id is not None,
        totals=compute_totals(cases),
        listed_count=len(details),
        sections=await build_sections(settings, org_id, details),
        window_days=WINDOW_DAYS,
        flag_labels=FLAG_LABELS,
        format_count=format_count,
        format_money=partial(format_money, currency=organization.currency),
        format_date=partial(format_date, locale=LOCALE),
        format_time=partial(
            format_datetime, format="MMM d, y, h:mm a", tzinfo=time_zone, locale=LOCALE
        ),
    )
