"""Selects the staged sales rows that the mission rules evaluate.

It reads the staged rows over the stored ones, so a preview gives a run's result without
writing. Stored rows are read in correlated subqueries, which use an index even while the
table's statistics are stale, as they are after an organization's first import.
"""

from typing import Any

from sqlalchemy import CTE, Select, and_, func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from aislemark.missions.models import SalesRow
from aislemark.missions.sales_rows import staged_rows
from aislemark.scope import OrganizationScope

# A row this many days older than the file's newest period is history.
STALE_AGE_DAYS = 28


def select_newest_rows() -> CTE:
    staged = staged_rows.c
    newest_period_end = select(func.max(staged_rows.alias().c.period_end)).scalar_subquery()
    return (
        select(staged_rows)
        .where(staged.period_end > newest_period_end - STALE_AGE_DAYS)
        .ext(distinct_on(staged.store_id, staged.product_id))
        .order_by(staged.store_id, staged.product_id, staged.period_end.desc())
        .cte("newest_row")
    )


def select_previous_periods(scope: OrganizationScope) -> CTE:
    """Gives each staged store and period the store's nearest earlier period with sales figures."""
    staged = staged_rows.c
    periods = (
        select(
            staged.store_id, staged.period_end, func.count(staged.units_sold).label("sold_count")
        )
        .group_by(staged.store_id, staged.period_end)
        .subquery()
        .c
    )
    staged_period_end = (
        func.max(periods.period_end)
        .filter(periods.sold_count > 0)
        .over(partition_by=periods.store_id, order_by=periods.period_end, rows=(None, -1))
    )
    stored_period_end = (
        scope.select(SalesRow, func.max(SalesRow.period_end))
        .where(
            SalesRow.store_id == periods.store_id,
            SalesRow.period_end < periods.period_end,
            SalesRow.units_sold.is_not(None),
        )
        .scalar_subquery()
    )
    previous_end = func.greatest(staged_period_end, stored_period_end).label("previous_end")
    return (
        select(periods.store_id, periods.period_end, previous_end)
        .cte("period")
        .prefix_with("MATERIALIZED")
    )


def select_evaluated_rows(scope: OrganizationScope) -> Select[*tuple[Any, ...]]:
    """Selects the staged row's position, units sold, stock and the previous units sold."""
    newest = select_newest_rows()
    period = select_previous_periods(scope)
    staged_previous = staged_rows.alias("staged_previous")
    is_same_item = and_(
        SalesRow.store_id == newest.c.store_id, SalesRow.product_id == newest.c.product_id
    )
    stored = (
        scope.select(SalesRow, SalesRow.period_end, SalesRow.units_sold, SalesRow.stock_on_hand)
        .where(is_same_item, SalesRow.period_end >= newest.c.period_end)
        .order_by(SalesRow.period_end.desc())
        .limit(1)
        .lateral("stored")
    )
    stored_previous_units = (
        scope.select(SalesRow, SalesRow.units_sold)
        .where(is_same_item, SalesRow.period_end == period.c.previous_end)
        .scalar_subquery()
    )
    return (
        select(
            newest.c.position,
            func.coalesce(newest.c.units_sold, stored.c.units_sold),
            func.coalesce(newest.c.stock_on_hand, stored.c.stock_on_hand),
            func.coalesce(staged_previous.c.units_sold, stored_previous_units),
        )
        .select_from(newest)
        .join(
            period,
            and_(
                period.c.store_id == newest.c.store_id, period.c.period_end == newest.c.period_end
            ),
        )
        .outerjoin(
            staged_previous,
            and_(
                staged_previous.c.store_id == newest.c.store_id,
                staged_previous.c.product_id == newest.c.product_id,
                staged_previous.c.period_end == period.c.previous_end,
            ),
        )
        .outerjoin(stored, true())
        .where(or_(stored.c.period_end.is_(None), stored.c.period_end == newest.c.period_end))
    )
