"""The CSV files of the products, photos and form reports."""

from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.csv_output import CsvRows, format_escaped_rows, format_header
from aislemark.csv_responses import stream_csv_batches
from aislemark.forms.schemas import FormField, FormFieldType
from aislemark.organizations.service import fetch_time_zone
from aislemark.reports.answers.entries import fetch_done_visits
from aislemark.reports.answers.form_responses import (
    fetch_fields,
    fetch_responding_visits,
    select_sorted_visit_ids,
)
from aislemark.reports.answers.photo_grid import get_owner_name, select_photos
from aislemark.reports.answers.product_schemas import ProductSummary
from aislemark.reports.answers.schemas import FormResponseFilter, PhotoFilter
from aislemark.reports.export_columns import PHOTO_OWNER_LABELS, SHARED_COLUMNS
from aislemark.reports.export_rows import build_shared_cells, format_answer, format_time
from aislemark.reports.visit_list import NEWEST_FIRST
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope, open_scope
from aislemark.visits.document import VisitPhoto
from aislemark.visits.models import Visit

PRODUCT_HEADERS = {
    "sku": "SKU",
    "name": "Product",
    "brand": "Brand",
    "category": "Category",
    "listed_count": "Visits listed",
    "unavailable_count": "Visits unavailable",
    "availability_pct": "Availability %",
    "price_count": "Prices checked",
    "out_of_range_count": "Prices out of range",
    "suggested_price": "Suggested price",
    "mean_price": "Mean price",
    "lowest_price": "Lowest price",
    "highest_price": "Highest price",
    "price_difference_pct": "Price difference %",
}
PHOTO_HEADERS = ["Photo of", "Item", "Photo ID", "Taken at", "Latitude", "Longitude"]
# The photos and what names their owners. The rest of a document grows with its products.
PHOTO_DOCUMENT = func.jsonb_build_object(
    *("photos", Visit.document["photos"]),
    *("placements", Visit.document["placements"]),
    *("configSnapshot", Visit.document["configSnapshot"].delete_path(["products"])),
    type_=JSONB,
).label("document")


def format_products(products: Sequence[ProductSummary]) -> str:
    rows = ([getattr(product, name) for name in PRODUCT_HEADERS] for product in products)
    return format_header(PRODUCT_HEADERS.values()) + format_escaped_rows(rows)


def list_visit_cells(visit: AnyRow) -> list[object]:
    cells = build_shared_cells(visit)
    return [cells[header] for header in SHARED_COLUMNS]


async def open_photo_export(
    engine: AsyncEngine, org_id: UUID, photo_filter: PhotoFilter
) -> AsyncIterator[str]:
    async with open_scope(engine, org_id) as scope:
        time_zone = await fetch_time_zone(scope)
        visit_ids = await scope.connection.scalars(
            select_photos(scope, photo_filter, Visit.id)
            .group_by(Visit.org_id, Visit.id)
            .order_by(*NEWEST_FIRST)
        )

    async def fetch_rows(scope: OrganizationScope, batch_ids: Sequence[UUID]) -> CsvRows:
        visits = await fetch_done_visits(scope, batch_ids, PHOTO_DOCUMENT)
        return (
            [
                *list_visit_cells(visit),
                PHOTO_OWNER_LABELS[photo["ownerType"]],
                get_owner_name(visit.document, photo),
                photo["id"],
                format_time(photo["takenAt"], time_zone),
                photo["lat"],
                photo["lng"],
            ]
            for visit in filter(None, map(visits.get, batch_ids))
            for photo in visit.document["photos"]
            if photo_filter.task in (None, photo["ownerType"])
        )

    headers = SHARED_COLUMNS + PHOTO_HEADERS
    return stream_csv_batches(engine, org_id, headers, visit_ids.all(), fetch_rows)


def get_answer_cell(field: FormField, visit: AnyRow, photos: list[VisitPhoto]) -> object:
    if field.type is FormFieldType.PHOTO:
        return ", ".join(str(photo.id) for photo in photos if photo.owner_key == field.id)
    answer = visit.answers.get(field.id)
    if isinstance(answer, float) and answer.is_integer():
        return int(answer)
    return format_answer(answer)


async def open_response_export(
    engine: AsyncEngine, org_id: UUID, form_filter: FormResponseFilter
) -> AsyncIterator[str]:
    async with open_scope(engine, org_id) as scope:
        fields = await fetch_fields(scope, form_filter)
        visit_ids = await scope.connection.scalars(select_sorted_visit_ids(scope, form_filter))

    async def fetch_rows(scope: OrganizationScope, batch_ids: Sequence[UUID]) -> CsvRows:
        responses = await fetch_responding_visits(scope, form_filter.form_id, batch_ids)
        return (
            [*list_visit_cells(visit), *(get_answer_cell(field, visit, photos) for field in fields)]
            for visit, photos in responses
        )

    headers = SHARED_COLUMNS + [field.label for field in fields]
    return stream_csv_batches(engine, org_id, headers, visit_ids.all(), fetch_rows)
