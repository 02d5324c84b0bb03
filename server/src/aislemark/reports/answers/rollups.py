"""Totals of entries over a period: stored ones for unchanged days, and entries for the others.

A submit writes no total. A visit keeps its date from its first submit on, and whatever changes
its entries or its status advances its updated_at, which marks that date as stale.
"""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Label,
    Select,
    Subquery,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.organizations.models import Organization
from aislemark.reports.answers.entries import select_entries
from aislemark.reports.answers.rollup_models import (
    DailyBrandTotal,
    DailyCategoryTotal,
    DailyProductTotal,
    DailyShelfTotal,
    DailyTotal,
    RollupWatermark,
)
from aislemark.reports.filters import ReportFilter, match_period
from aislemark.scope import OrganizationScope, open_scope
from aislemark.visits.entry_models import ShelfEntryRow, ShelfTotalRow, VisitEntry
from aislemark.visits.models import Visit

# Each statement of a refresh covers this many days, which keeps it within the command timeout.
REFRESH_BATCH_SIZE = 7


@dataclass(frozen=True)
class Rollup:
    """The keys and aggregates of entry_model have the names of model's columns."""

    model: type[DailyTotal]
    entry_model: type[VisitEntry]
    keys: Sequence[InstrumentedAttribute[Any]]
    aggregates: Sequence[Label[Any]]
    conditions: Sequence[ColumnElement[bool]] = ()

    def select_entry_totals(
        self, scope: OrganizationScope, report_filter: ReportFilter
    ) -> Select[*tuple[Any, ...]]:
        return (
            select_entries(scope, report_filter, self.entry_model, *self.keys, *self.aggregates)
            .where(*self.conditions)
            .group_by(*self.keys)
        )


IS_MEASURED = ShelfTotalRow.total_facings > 0

PRODUCT_ROLLUP = Rollup(
    DailyProductTotal,
    ShelfEntryRow,
    [ShelfEntryRow.product_id],
    [
        func.count().label("listed_count"),
        func.count().filter(~ShelfEntryRow.available).label("unavailable_count"),
        func.count().filter(~ShelfEntryRow.in_range).label("out_of_range_count"),
        func.count(ShelfEntryRow.price).label("price_count"),
        func.count(ShelfEntryRow.suggested_price).label("suggested_price_count"),
        func.sum(ShelfEntryRow.price).label("price_sum"),
        func.sum(ShelfEntryRow.suggested_price).label("suggested_price_sum"),
        func.min(ShelfEntryRow.price).label("lowest_price"),
        func.max(ShelfEntryRow.price).label("highest_price"),
    ],
)
BRAND_ROLLUP = Rollup(
    DailyBrandTotal,
    ShelfEntryRow,
    [ShelfEntryRow.category, ShelfEntryRow.brand, ShelfEntryRow.is_own_brand],
    [
        func.sum(ShelfEntryRow.category_share_pct).label("category_share_sum"),
        func.sum(ShelfEntryRow.visit_share_pct).label("visit_share_sum"),
    ],
    [ShelfEntryRow.category_share_pct.is_not(None)],
)
CATEGORY_ROLLUP = Rollup(
    DailyCategoryTotal,
    ShelfTotalRow,
    [ShelfTotalRow.category],
    [func.count().label("visit_count")],
    [IS_MEASURED],
)
SHELF_ROLLUP = Rollup(
    DailyShelfTotal,
    ShelfTotalRow,
    [],
    [func.count(ShelfTotalRow.visit_id.distinct()).label("visit_count")],
    [IS_MEASURED],
)
ROLLUPS = (PRODUCT_ROLLUP, BRAND_ROLLUP, CATEGORY_ROLLUP, SHELF_ROLLUP)


def match_dates(
    column: InstrumentedAttribute[dt.date], dates: Sequence[dt.date]
) -> ColumnElement[bool]:
    return column == any_(literal(dates, ARRAY(Date)))


async def fetch_stale_dates(scope: OrganizationScope) -> Sequence[dt.date]:
    """Before the organization's first refresh, these are the dates of all its visits."""
    statement = scope.select(Visit, Visit.date).distinct().order_by(Visit.date)
    watermark = await scope.connection.scalar(
        scope.select(RollupWatermark, RollupWatermark.changed_at)
    )
    if watermark:
        statement = statement.where(Visit.updated_at > watermark)
    return (await scope.connection.scalars(statement)).all()


async def select_partial_totals(
    scope: OrganizationScope, report_filter: ReportFilter, *rollups: Rollup
) -> list[Subquery]:
    """Returns a subquery for each of rollups. It can have several rows for a key, to be added."""
    if report_filter.store_id or report_filter.group_id or report_filter.rep_id:
        return [rollup.select_entry_totals(scope, report_filter).subquery() for rollup in rollups]
    stale_dates = await fetch_stale_dates(scope)
    subqueries = []
    for rollup in rollups:
        model, entry_totals = rollup.model, rollup.select_entry_totals(scope, report_filter)
        columns = (getattr(model, column.name) for column in entry_totals.selected_columns)
        stored_totals = scope.select(model, *columns).where(
            *match_period(model.date, report_filter), ~match_dates(model.date, stale_dates)
        )
        stale_totals = entry_totals.where(match_dates(Visit.date, stale_dates))
        subqueries.append(stored_totals.union_all(stale_totals).subquery())
    return subqueries


def sum_counts(counts: ColumnElement[int]) -> Label[int]:
    return func.sum(counts).cast(BigInteger).label(counts.name)


async def replace_totals(
    scope: OrganizationScope, rollup: Rollup, dates: Sequence[dt.date]
) -> None:
    model = rollup.model
    totals = (
        rollup.select_entry_totals(scope, ReportFilter())
        .add_columns(Visit.org_id, Visit.date)
        .where(match_dates(Visit.date, dates))
        .group_by(Visit.org_id, Visit.date)
    )
    await scope.connection.execute(scope.delete(model).where(match_dates(model.date, dates)))
    await scope.connection.execute(
        insert(model).from_select(totals.selected_columns.keys(), totals)
    )


async def refresh_rollups(scope: OrganizationScope) -> None:
    """Takes no change lock: a visit that changes meanwhile is newer than the new watermark."""
    lock_key = func.hashtextextended(f"rollups {scope.org_id}", 0)
    if not await scope.connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    changed_at = await scope.connection.scalar(
        select(Organization.changed_at).where(Organization.id == scope.org_id)
    )
    dates = await fetch_stale_dates(scope)
    for start in range(0, len(dates), REFRESH_BATCH_SIZE):
        for rollup in ROLLUPS:
            await replace_totals(scope, rollup, dates[start : start + REFRESH_BATCH_SIZE])
    await scope.connection.execute(
        insert(RollupWatermark)
        .values(org_id=scope.org_id, changed_at=changed_at)
        .on_conflict_do_update(
            index_elements=[RollupWatermark.org_id], set_={"changed_at": changed_at}
        )
    )


async def refresh_stale_rollups(engine: AsyncEngine) -> None:
    async with engine.connect() as connection:
        org_ids = await connection.scalars(
            select(Organization.id)
            .outerjoin(RollupWatermark, RollupWatermark.org_id == Organization.id)
            .where(RollupWatermark.changed_at.is_distinct_from(Organization.changed_at))
        )
    for org_id in org_ids:
        async with open_scope(engine, org_id) as scope:
            await refresh_rollups(scope)
