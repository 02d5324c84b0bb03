"""Share of shelf by brand and category, as means of the visits' shares, like the KPI."""

import math
from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from sqlalchemy import Select, func, select

from aislemark.reports.answers.product_schemas import (
    BrandShare,
    CategoryShare,
    ShelfShare,
    ShelfShareReport,
)
from aislemark.reports.answers.rollups import (
    BRAND_ROLLUP,
    CATEGORY_ROLLUP,
    SHELF_ROLLUP,
    select_partial_totals,
    sum_counts,
)
from aislemark.reports.filters import ReportFilter
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope


async def select_share_sums(
    scope: OrganizationScope, report_filter: ReportFilter
) -> Select[*tuple[Any, ...]]:
    """Sums each brand's shares in each category, and counts the visits that measured them."""
    brands, categories, shelves = await select_partial_totals(
        scope, report_filter, BRAND_ROLLUP, CATEGORY_ROLLUP, SHELF_ROLLUP
    )
    brand_columns = (brands.c.category, brands.c.brand, brands.c.is_own_brand)
    sums = (
        select(
            *brand_columns,
            func.sum(brands.c.category_share_sum).label("category_share_sum"),
            func.sum(brands.c.visit_share_sum).label("visit_share_sum"),
        )
        .group_by(*brand_columns)
        .subquery()
    )
    counts = (
        select(
            categories.c.category,
            sum_counts(categories.c.visit_count).label("category_visit_count"),
        )
        .group_by(categories.c.category)
        .subquery()
    )
    visit_count = select(sum_counts(shelves.c.visit_count)).label("visit_count")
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
    rows = (await scope.connection.execute(await select_share_sums(scope, report_filter))).all()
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
