"""Reports by store."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, RowMapping, Select, and_, func, or_

from aislemark.catalog.models import Store, StoreGroup
from aislemark.catalog.schemas import StoreRecord
from aislemark.errors import NotFoundError
from aislemark.reports.aggregates import STATUS_AGGREGATES, summarize_rows
from aislemark.reports.filters import (
    COUNT_SORT_CONDITIONS,
    IS_DONE,
    IS_FLAGGED,
    PeriodFilter,
    ReportFilter,
    StoreListQuery,
    SummarySort,
    match_store_search,
    select_visits,
)
from aislemark.reports.kpis import fetch_kpi_report
from aislemark.reports.schemas import StoreReport, StoreSummary, StoreSummaryPage
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit, VisitFlag

GROUP_NAME = StoreGroup.name.label("group_name")
STORE_COLUMNS = [
    Store.id,
    Store.code,
    Store.name,
    Store.deleted_at.is_not(None).label("is_deleted"),
    GROUP_NAME,
]


def build_sort_aggregate(sort: SummarySort) -> Any:
    if sort is SummarySort.NAME:
        return func.count()
    if sort in COUNT_SORT_CONDITIONS:
        return func.count().filter(COUNT_SORT_CONDITIONS[sort])
    return func.avg(getattr(Visit, to_snake(sort)))


def select_ranked_store_ids(
    scope: OrganizationScope, report_filter: ReportFilter, sort: SummarySort, *, descending: bool
) -> Select[*tuple[Any, ...]]:
    """Selects every store in order, with `figure` and, if it has a matching visit, `store_id`."""
    aggregate = build_sort_aggregate(sort)
    figures = (
        select_visits(
            scope, report_filter, Visit.store_id, aggregate.filter(IS_DONE).label("figure")
        )
        .group_by(Visit.store_id)
        .subquery()
    )
    column = Store.name if sort is SummarySort.NAME else figures.c.figure
    return (
        scope.select(Store, Store.id, figures.c.figure, figures.c.store_id)
        .outerjoin(figures, figures.c.store_id == Store.id)
        .order_by(
            (column.desc() if descending else column.asc()).nulls_last(), Store.name, Store.id
        )
    )


def build_store_summary(rows: Sequence[RowMapping]) -> StoreSummary:
    """Combines one store's rows, of which there is one for each status."""
    used_flags = {flag for row in rows for flags in row["flag_lists"] or [] for flag in flags}
    ordered_flags = [flag for flag in VisitFlag if flag in used_flags]
    return StoreSummary.model_validate(
        {**rows[0], **dict(summarize_rows(rows)), "flags": ordered_flags}
    )


async def fetch_store_summaries(
    scope: OrganizationScope, report_filter: ReportFilter, store_ids: Sequence[UUID]
) -> list[StoreSummary]:
    """Returns the summaries in the order of store_ids."""
    flag_lists = func.jsonb_agg(Visit.flags.distinct()).filter(IS_FLAGGED).label("flag_lists")
    result = await scope.connection.execute(
        select_visits(scope, report_filter, *STORE_COLUMNS, *STATUS_AGGREGATES, flag_lists)
        .join(Store)
        .outerjoin(StoreGroup)
        .where(Visit.store_id.in_(store_ids))
        .group_by(*STORE_COLUMNS, Visit.status)
    )
    rows_by_store = defaultdict(list)
    for row in result.mappings():
        rows_by_store[row["id"]].append(row)
    summaries = {store_id: build_store_summary(rows) for store_id, rows in rows_by_store.items()}
    if unvisited_ids := set(store_ids) - summaries.keys():
        result = await scope.connection.execute(
            scope.select(Store, *STORE_COLUMNS)
            .outerjoin(StoreGroup)
            .where(Store.id.in_(unvisited_ids))
        )
        for row in result.mappings():
            summaries[row["id"]] = StoreSummary(**row, **dict(summarize_rows([])), flags=[])
    return [summaries[store_id] for store_id in store_ids]


def match_listed_stores(
    query: StoreListQuery, has_visit: ColumnElement[bool]
) -> ColumnElement[bool]:
    if not query.include_unvisited or query.rep_id:
        return has_visit
    conditions: list[ColumnElement[bool]] = [Store.deleted_at.is_(None)]
    if query.store_id:
        conditions.append(Store.id == query.store_id)
    if query.group_id:
        conditions.append(Store.group_id == query.group_id)
    return or_(has_visit, and_(*conditions))


async def fetch_lowest_scoring_stores(
    scope: OrganizationScope, report_filter: ReportFilter, limit: int
) -> list[StoreSummary]:
    ranking = select_ranked_store_ids(
        scope, report_filter, SummarySort.OVERALL_SCORE, descending=False
    )
    store_ids = await scope.connection.scalars(
        ranking.where(
            Store.deleted_at.is_(None), ranking.selected_columns.figure.is_not(None)
        ).limit(limit)
    )
    return await fetch_store_summaries(scope, report_filter, store_ids.all())


async def fetch_store_page(scope: OrganizationScope, query: StoreListQuery) -> StoreSummaryPage:
    ranking = select_ranked_store_ids(scope, query, query.sort, descending=query.descending)
    result = await scope.connection.scalars(
        ranking.where(
            match_listed_stores(query, ranking.selected_columns.store_id.is_not(None)),
            *match_store_search(query.search),
        )
    )
    # Ranking aggregates every store anyway, so one pass yields both the page and the count.
    store_ids = result.all()
    page_store_ids = query.slice_items(store_ids)
    return StoreSummaryPage(
        items=await fetch_store_summaries(scope, query, page_store_ids),
        total_count=len(store_ids),
        next_offset=query.get_next_offset(len(store_ids)),
    )


async def fetch_store_report(
    scope: OrganizationScope, store_id: UUID, period: PeriodFilter
) -> StoreReport:
    result = await scope.connection.execute(
        scope.select(Store, Store, GROUP_NAME).outerjoin(StoreGroup).where(Store.id == store_id)
    )
    store = result.one_or_none()
    if store is None:
        raise NotFoundError("store_not_found", "This store does not exist.")
    kpi_report = await fetch_kpi_report(scope, period.model_copy(update={"store_id": store_id}))
    return StoreReport(
        store=StoreRecord.model_validate(store), group_name=store.group_name, **dict(kpi_report)
    )
