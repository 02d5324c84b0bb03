"""Availability and observed prices by product."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Numeric,
    Select,
    Subquery,
    func,
    select,
)

from aislemark.catalog.models import Product
from aislemark.reports.answers.product_schemas import (
    ProductFilter,
    ProductListQuery,
    ProductSummary,
    ProductSummaryPage,
)
from aislemark.reports.answers.rollups import PRODUCT_ROLLUP, select_partial_totals, sum_counts
from aislemark.scope import OrganizationScope
from aislemark.text_search import match_word


def build_mean(sums: ColumnElement[Decimal], counts: ColumnElement[int]) -> ColumnElement[Any]:
    """The mean is null without a value, because its sum is."""
    return func.sum(sums, type_=Numeric) / func.sum(counts)


def select_product_summaries(
    scope: OrganizationScope, totals: Subquery
) -> Select[*tuple[Any, ...]]:
    shelf = (
        select(
            totals.c.product_id,
            sum_counts(totals.c.listed_count),
            sum_counts(totals.c.unavailable_count),
            sum_counts(totals.c.price_count),
            sum_counts(totals.c.out_of_range_count),
            build_mean(totals.c.price_sum, totals.c.price_count).label("mean_price"),
            func.min(totals.c.lowest_price).label("lowest_price"),
            func.max(totals.c.highest_price).label("highest_price"),
            build_mean(totals.c.suggested_price_sum, totals.c.suggested_price_count).label(
                "suggested_price"
            ),
        )
        .group_by(totals.c.product_id)
        .subquery()
    )
    available_count = shelf.c.listed_count - shelf.c.unavailable_count
    price_difference = (shelf.c.mean_price - shelf.c.suggested_price) / shelf.c.suggested_price
    return scope.select(
        Product,
        Product.id,
        Product.sku,
        Product.name,
        Product.brand,
        Product.category,
        Product.deleted_at.is_not(None).label("is_deleted"),
        shelf.c.listed_count,
        shelf.c.unavailable_count,
        (100 * available_count / shelf.c.listed_count).cast(Double).label("availability_pct"),
        shelf.c.price_count,
        shelf.c.out_of_range_count,
        func.round(shelf.c.mean_price, 2).label("mean_price"),
        shelf.c.lowest_price,
        shelf.c.highest_price,
        func.round(shelf.c.suggested_price, 2).label("suggested_price"),
        (100 * price_difference).cast(Double).label("price_difference_pct"),
    ).join(shelf, shelf.c.product_id == Product.id)


async def select_sorted_products(
    scope: OrganizationScope, product_filter: ProductFilter
) -> Select[*tuple[Any, ...]]:
    searched_columns = (Product.name, Product.sku, Product.brand, Product.category)
    [totals] = await select_partial_totals(scope, product_filter, PRODUCT_ROLLUP)
    statement = select_product_summaries(scope, totals).where(
        *(match_word(word, *searched_columns) for word in product_filter.search.split())
    )
    sort_column = statement.selected_columns[product_filter.sort.name.lower()]
    order = sort_column.desc() if product_filter.descending else sort_column.asc()
    return statement.order_by(order.nulls_last(), Product.name, Product.id)


async def fetch_product_summaries(
    scope: OrganizationScope, product_filter: ProductFilter
) -> list[ProductSummary]:
    """Returns every product that a matching done visit listed, in the filter's order."""
    result = await scope.connection.execute(await select_sorted_products(scope, product_filter))
    return [ProductSummary(**row) for row in result.mappings()]


async def fetch_product_page(
    scope: OrganizationScope, query: ProductListQuery
) -> ProductSummaryPage:
    # Sorting aggregates every product anyway, so one pass yields both the page and the count.
    rows = (await scope.connection.execute(await select_sorted_products(scope, query))).all()
    page_rows = query.slice_items(rows)
    return ProductSummaryPage(
        items=[ProductSummary(**row._mapping) for row in page_rows],
        total_count=len(rows),
        next_offset=query.get_next_offset(len(rows)),
    )
