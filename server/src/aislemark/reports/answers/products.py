"""Availability and observed prices by product."""

from typing import Any

from sqlalchemy import Double, Select, func

from aislemark.catalog.models import Product
from aislemark.reports.answers.entries import select_entries
from aislemark.reports.answers.product_schemas import (
    ProductFilter,
    ProductListQuery,
    ProductSummary,
    ProductSummaryPage,
)
from aislemark.reports.filters import ReportFilter
from aislemark.scope import OrganizationScope
from aislemark.text_search import match_word
from aislemark.visits.entry_models import ShelfEntryRow

PRODUCT_AGGREGATES = (
    ShelfEntryRow.product_id,
    func.count().label("listed_count"),
    func.count().filter(~ShelfEntryRow.available).label("unavailable_count"),
    func.count(ShelfEntryRow.price).label("price_count"),
    func.count().filter(~ShelfEntryRow.in_range).label("out_of_range_count"),
    func.avg(ShelfEntryRow.price).label("mean_price"),
    func.min(ShelfEntryRow.price).label("lowest_price"),
    func.max(ShelfEntryRow.price).label("highest_price"),
    func.avg(ShelfEntryRow.suggested_price).label("suggested_price"),
)


def select_product_summaries(
    scope: OrganizationScope, report_filter: ReportFilter
) -> Select[*tuple[Any, ...]]:
    shelf = (
        select_entries(scope, report_filter, ShelfEntryRow, *PRODUCT_AGGREGATES)
        .group_by(ShelfEntryRow.product_id)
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


def select_sorted_products(
    scope: OrganizationScope, product_filter: ProductFilter
) -> Select[*tuple[Any, ...]]:
    searched_columns = (Product.name, Product.sku, Product.brand, Product.category)
    statement = select_product_summaries(scope, product_filter).where(
        *(match_word(word, *searched_columns) for word in product_filter.search.split())
    )
    sort_column = statement.selected_columns[product_filter.sort.name.lower()]
    order = sort_column.desc() if product_filter.descending else sort_column.asc()
    return statement.order_by(order.nulls_last(), Product.name, Product.id)


async def fetch_product_summaries(
    scope: OrganizationScope, product_filter: ProductFilter
) -> list[ProductSummary]:
    """Returns every product that a matching done visit listed, in the filter's order."""
    result = await scope.connection.execute(select_sorted_products(scope, product_filter))
    return [ProductSummary(**row) for row in result.mappings()]


async def fetch_product_page(
    scope: OrganizationScope, query: ProductListQuery
) -> ProductSummaryPage:
    # Sorting aggregates every product anyway, so one pass yields both the page and the count.
    rows = (await scope.connection.execute(select_sorted_products(scope, query))).all()
    page_rows = query.slice_items(rows)
    return ProductSummaryPage(
        items=[ProductSummary(**row._mapping) for row in page_rows],
        total_count=len(rows),
        next_offset=query.get_next_offset(len(rows)),
    )
