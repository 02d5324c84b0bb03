"""Selects the products that a visit did not find while the retailer reported stock.

Sales rows are read in correlated subqueries, which use an index even while the table's
statistics are stale, as they are after an organization's first import.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, FromClause, Select, and_, any_, func, or_, true
from sqlalchemy.orm import InstrumentedAttribute, aliased

from aislemark.catalog.models import AssortmentItem, Product, Store
from aislemark.missions.models import SalesRow
from aislemark.reports.answers.entries import select_entries
from aislemark.reports.filters import ReportFilter
from aislemark.scope import OrganizationScope
from aislemark.visits.entry_models import PlacementRow, ShelfEntryRow, StockEntryRow
from aislemark.visits.models import DONE_STATUSES, Visit

# A visit is compared with a stock figure from its period's last day to this many days later.
WINDOW_DAYS = 7
# Sales of a period that ended longer before the stock figure are too old for an estimate.
SALES_LOOKBACK_DAYS = 31

WINDOW_VISIT, WINDOW_SHELF_ENTRY = aliased(Visit), aliased(ShelfEntryRow)
IS_SAME_ITEM = and_(
    SalesRow.store_id == Visit.store_id, SalesRow.product_id == ShelfEntryRow.product_id
)


def select_stock_report(scope: OrganizationScope) -> FromClause:
    """Selects the newest stock figure in the window, so that a later 0 supersedes earlier stock."""
    return (
        scope.select(SalesRow, SalesRow.period_end, SalesRow.stock_on_hand, SalesRow.units_sold)
        .where(
            IS_SAME_ITEM,
            SalesRow.period_end.between(Visit.date - WINDOW_DAYS, Visit.date),
            SalesRow.stock_on_hand.is_not(None),
        )
        .order_by(SalesRow.period_end.desc())
        .limit(1)
        .correlate_except(SalesRow)
        .lateral("stock_report")
    )


def select_previous_period(scope: OrganizationScope, period_end: ColumnElement[Any]) -> FromClause:
    """Selects the store's nearest earlier period with sales figures, as the mission rules do."""
    return (
        scope.select(SalesRow, SalesRow.period_end)
        .where(
            SalesRow.store_id == Visit.store_id,
            SalesRow.period_end.between(period_end - SALES_LOOKBACK_DAYS, period_end - 1),
            SalesRow.units_sold.is_not(None),
        )
        .order_by(SalesRow.period_end.desc())
        .limit(1)
        .correlate_except(SalesRow)
        .lateral("previous_period")
    )


def select_counted_units(
    scope: OrganizationScope, visit_id: InstrumentedAttribute[UUID]
) -> ColumnElement[Any]:
    return (
        scope.select(StockEntryRow, StockEntryRow.units)
        .where(
            StockEntryRow.visit_id == visit_id,
            StockEntryRow.product_id == ShelfEntryRow.product_id,
        )
        .correlate_except(StockEntryRow)
        .scalar_subquery()
    )


def match_sighting(scope: OrganizationScope, period_end: ColumnElement[Any]) -> Exists:
    """Matches when any visit from period_end to this visit's date saw the product in the store."""
    visit, shelf = WINDOW_VISIT, WINDOW_SHELF_ENTRY
    is_on_shelf = (
        scope.select(shelf, shelf.available | (shelf.facings > 0))
        .where(shelf.visit_id == visit.id, shelf.product_id == ShelfEntryRow.product_id)
        .correlate_except(shelf)
        .scalar_subquery()
    )
    is_placed = (
        scope.select(PlacementRow, func.count() > 0)
        .where(
            PlacementRow.visit_id == visit.id,
            ShelfEntryRow.product_id == any_(PlacementRow.product_ids),
        )
        .correlate_except(PlacementRow)
        .scalar_subquery()
    )
    return (
        scope.select(visit, visit.id)
        .where(
            visit.store_id == Visit.store_id,
            visit.date.between(period_end, Visit.date),
            visit.status.in_(DONE_STATUSES),
            visit.deleted_at.is_(None),
            # The outer statement has already read this visit's shelf entry.
            or_(
                and_(visit.id != Visit.id, is_on_shelf),
                select_counted_units(scope, visit.id) > 0,
                is_placed,
            ),
        )
        .correlate_except(visit)
        .exists()
    )


def select_discrepancies(
    scope: OrganizationScope, report_filter: ReportFilter
) -> Select[*tuple[Any, ...]]:
    """Selects one row for each matching done visit and product. Several can form one case."""
    stock = select_stock_report(scope)
    previous = select_previous_period(scope, stock.c.period_end)
    previous_units_sold = (
        scope.select(SalesRow, SalesRow.units_sold)
        .where(IS_SAME_ITEM, SalesRow.period_end == previous.c.period_end)
        .correlate_except(SalesRow)
        .scalar_subquery()
    )
    counted_units = select_counted_units(scope, ShelfEntryRow.visit_id)
    is_group_price = and_(
        scope.match_rows(AssortmentItem),
        AssortmentItem.group_id == Store.group_id,
        AssortmentItem.product_id == Product.id,
        AssortmentItem.deleted_at.is_(None),
    )
    return (
        select_entries(
            scope,
            report_filter,
            ShelfEntryRow,
            Visit.id.label("visit_id"),
            Visit.date,
            Visit.check_in_at,
            Visit.store_id,
            Store.group_id,
            ShelfEntryRow.product_id,
            ShelfEntryRow.category,
            ShelfEntryRow.facings,
            counted_units.label("counted_units"),
            stock.c.period_end,
            stock.c.stock_on_hand,
            stock.c.units_sold,
            previous.c.period_end.label("previous_period_end"),
            previous_units_sold.label("previous_units_sold"),
            func.coalesce(AssortmentItem.suggested_price, Product.suggested_price).label("price"),
        )
        .join(stock, stock.c.stock_on_hand > 0)
        .join_from(Visit, Store)
        .join_from(ShelfEntryRow, Product)
        .outerjoin(AssortmentItem, is_group_price)
        .outerjoin(previous, true())
        .where(
            ~ShelfEntryRow.available,
            # An unanswered product is also stored as unavailable, but with null facings.
            or_(
                ShelfEntryRow.facings == 0,
                and_(ShelfEntryRow.facings.is_(None), counted_units == 0),
            ),
            ~match_sighting(scope, stock.c.period_end),
            Store.deleted_at.is_(None),
            Product.deleted_at.is_(None),
        )
    )
