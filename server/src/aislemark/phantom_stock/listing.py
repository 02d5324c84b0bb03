"""Adds names and photos to cases, and totals them by store group."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from aislemark.catalog.models import Product, StoreGroup
from aislemark.phantom_stock.cases import Case, compute_totals, fetch_cases
from aislemark.phantom_stock.schemas import (
    PhantomStockCase,
    PhantomStockGroup,
    PhantomStockPage,
    PhantomStockQuery,
)
from aislemark.reports.filters import ReportFilter
from aislemark.reports.photos import fetch_report_photos
from aislemark.reports.schemas import ReportPhoto
from aislemark.reports.visit_list import select_named_visits
from aislemark.rows import fetch_rows_by_id, match_ids
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.document import VisitPhoto
from aislemark.visits.entry_models import PhotoOwnerType, VisitPhotoRow
from aislemark.visits.models import Visit


async def fetch_shelf_photos(
    scope: OrganizationScope, settings: Settings, visit_ids: Collection[UUID]
) -> defaultdict[tuple[UUID, str], list[ReportPhoto]]:
    """Returns the photos by visit id and category, oldest first."""
    result = await scope.connection.execute(
        scope.select(VisitPhotoRow)
        .where(
            match_ids(VisitPhotoRow.visit_id, visit_ids),
            VisitPhotoRow.owner_type == PhotoOwnerType.SHELF,
        )
        .order_by(VisitPhotoRow.taken_at, VisitPhotoRow.id)
    )
    rows = result.all()
    photos = await fetch_report_photos(
        scope, settings, [(row.visit_id, VisitPhoto.model_validate(row)) for row in rows]
    )
    photos_by_shelf = defaultdict(list)
    for row, photo in zip(rows, photos, strict=True):
        photos_by_shelf[row.visit_id, row.owner_key].append(photo)
    return photos_by_shelf


async def fetch_case_details(
    scope: OrganizationScope, settings: Settings, cases: Sequence[Case]
) -> list[PhantomStockCase]:
    visit_ids = {case.discrepancy.visit_id for case in cases}
    result = await scope.connection.execute(
        select_named_visits(scope, ReportFilter()).where(match_ids(Visit.id, visit_ids))
    )
    visits = {visit.id: visit for visit in result}
    product_ids = {case.discrepancy.product_id for case in cases}
    products = await fetch_rows_by_id(scope, Product, product_ids)
    photos = await fetch_shelf_photos(scope, settings, visit_ids)
    return [
        PhantomStockCase(
            **item._asdict(),
            id=f"{item.visit_id}:{item.product_id}",
            visit=visits[item.visit_id],
            product_sku=products[item.product_id].sku,
            product_name=products[item.product_id].name,
            may_have_sold_out=item.may_have_sold_out,
            lost_units=lost_units,
            lost_sales=lost_sales,
            photos=photos[item.visit_id, item.category],
        )
        for item, lost_units, lost_sales in cases
    ]


async def fetch_group_totals(
    scope: OrganizationScope, cases: Sequence[Case]
) -> list[PhantomStockGroup]:
    cases_by_group: defaultdict[UUID | None, list[Case]] = defaultdict(list)
    for case in cases:
        cases_by_group[case.discrepancy.group_id].append(case)
    records = await fetch_rows_by_id(scope, StoreGroup, filter(None, cases_by_group))
    groups = [
        PhantomStockGroup(
            id=group_id,
            name=records[group_id].name if group_id else None,
            **dict(compute_totals(group_cases)),
        )
        for group_id, group_cases in cases_by_group.items()
    ]
    return sorted(groups, key=lambda group: (group.id is None, -(group.lost_sales or 0)))


async def fetch_case_page(
    scope: OrganizationScope, settings: Settings, query: PhantomStockQuery
) -> PhantomStockPage:
    cases = await fetch_cases(scope, query)
    page_cases = query.slice_items(cases)
    return PhantomStockPage(
        items=await fetch_case_details(scope, settings, page_cases),
        totals=compute_totals(cases),
        groups=await fetch_group_totals(scope, cases),
        total_count=len(cases),
        next_offset=query.get_next_offset(len(cases)),
    )
