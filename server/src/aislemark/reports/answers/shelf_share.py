"""Share of shelf by brand and category, as means of the visits' shares, like the KPI."""

import math
from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from sqlalchemy import Select, func, select

from aislemark.reports.answers.entries import select_entries
from aislemark.reports.answers.product_schemas import (
    BrandShare,
    CategoryShare,
    ShelfShare,
    ShelfShareReport,
)
from aislemark.reports.filters import ReportFilter
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.entry_models import ShelfEntryRow, ShelfTotalRow


def select_share_sums(
    scope: OrganizationScope, report_filter: ReportFilter
) -> Select[*tuple[Any, ...]]:
    """Sums each brand's shares in each category, and counts the visits that measured them."""
    brand_columns = (ShelfEntryRow.category, ShelfEntryRow.brand, ShelfEntryRow.is_own_brand)
    sums = (
        select_entries(
            scope,
            report_filter,
            ShelfEntryRow,
            *brand_columns,
            func.sum(ShelfEntryRow.category_share_pct).label("category_share_sum"),
            func.sum(ShelfEntryRow.visit_share_pct).label("visit_share_sum"),
        )
        .where(ShelfEntryRow.category_share_pct.is_not(None))
        .group_by(*brand_columns)
        .subquery()
    )
    totals = (
        select_entries(
            scope, report_filter, ShelfTotalRow, ShelfTotalRow.visit_id, ShelfTotalRow.category
        )
        .where(ShelfTotalRow.total_facings > 0)
        .cte()
    )
    counts = (
        select(totals.c.category, func.count().label("category_visit_count"))
        .group_by(totals.c.category)
        .subquery()
    )
    visit_count = select(func.count(totals.c.visit_id.distinct())).label("visit_count")
    return (
        select(sums, counts.c.category_visit_count, visit_count)
        .join_from(sums, counts, counts.c.category == sums.c.category)
        .order_by(sums.c.category)
    )


def compute_shelf_share(rows: Iterable[AnyRow], sum_name: str, visit_count: int) -> ShelfShare:
    """sum_name names the column of shares, which are summed over visit_count visits."""
    shares: dict[tuple[str, bool], float] = defaultdict(float)
    for row in rows:
        shares[row.brand, row.is_own_brand] += getattr(row, sum_name) / visit_count
    brands = [
        BrandShare(brand=brand, is_own_brand=is_own_brand, share_pct=share_pct)
        for (brand, is_own_brand), share_pct in shares.items()
    ]
    own_share_pct = math.fsum(brand.share_pct for brand in brands if brand.is_own_brand)
    return ShelfShare(
        visit_count=visit_count,
        own_share_pct=own_share_pct if visit_count else None,
        brands=sorted(brands, key=lambda brand: (-brand.share_pct, brand.brand)),
    )


async def fetch_shelf_share(
    scope: OrganizationScope, report_filter: ReportFilter
) -> ShelfShareReport:
    rows = (await scope.connection.execute(select_share_sums(scope, report_filter))).all()
    rows_by_category = defaultdict(list)
    for row in rows:
        rows_by_category[row.category, row.category_visit_count].append(row)
    categories = [
        CategoryShare(
            category=category,
            **dict(compute_shelf_share(category_rows, "category_share_sum", visit_count)),
        )
        for (category, visit_count), category_rows in rows_by_category.items()
    ]
    overall = compute_shelf_share(rows, "visit_share_sum", rows[0].visit_count if rows else 0)
    return ShelfShareReport(categories=categories, **dict(overall))
