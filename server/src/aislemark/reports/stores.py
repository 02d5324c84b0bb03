"""Reports by store."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, func

from aislemark.catalog.models import Store, StoreGroup
from aislemark.catalog.schemas import StoreRecord
from aislemark.errors import NotFoundError
from aislemark.reports.aggregates import STATUS_AGGREGATES, summarize_rows
from aislemark.reports.filters import (
    IS_DONE,
    IS_FLAGGED,
    PeriodFilter,
    ReportFilter,
    StoreListQuery,
    select_visits,
)
from aislemark.reports.kpis import fetch_kpi_report
from aislemark.reports.schemas import StoreReport, StoreSummary, StoreSummaryPage
from aislemark.scope import OrganizationScope
from aislemark.text_search import match_word
from aislemark.visits.models import Visit, VisitFlag

GROUP_NAME = StoreGroup.name.label("group_name")


def select_ranked_store_ids(
    scope: OrganizationScope, report_filter: ReportFilter
) -> Select[*tuple[Any, ...]]:
    """Selects each store with a matching visit, lowest mean overall score first."""
    mean_score = func.avg(Visit.overall_score_pct).filter(IS_DONE).label("mean_score")
    means = (
        select_visits(scope, report_filter, Visit.store_id, mean_score)
        .group_by(Visit.store_id)
        .subquery()
    )
    return (
        scope.select(Store, Store.id, means.c.mean_score)
        .join(means, means.c.store_id == Store.id)
        .order_by(means.c.mean_score.nulls_last(), Store.name, Store.id)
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
    store_columns = [
        Store.id,
        Store.code,
        Store.name,
        Store.deleted_at.is_not(None).label("is_deleted"),
        GROUP_NAME,
    ]
    flag_lists = func.jsonb_agg(Visit.flags.distinct()).filter(IS_FLAGGED).label("flag_lists")
    result = await scope.connection.execute(
        select_visits(scope, report_filter, *store_columns, *STATUS_AGGREGATES, flag_lists)
        .join(Store)
        .outerjoin(StoreGroup)
        .where(Visit.store_id.in_(store_ids))
        .group_by(*store_columns, Visit.status)
    )
    rows_by_store = defaultdict(list)
    for row in result.mappings():
        rows_by_store[row["id"]].append(row)
    return [
        build_store_summary(rows_by_store[store_id])
        for store_id in store_ids
        if store_id in rows_by_store
    ]


async def fetch_lowest_scoring_stores(
    scope: OrganizationScope, report_filter: ReportFilter, limit: int
) -> list[StoreSummary]:
    ranking = select_ranked_store_ids(scope, report_filter)
    store_ids = await scope.connection.scalars(
        ranking.where(
            Store.deleted_at.is_(None), ranking.selected_columns.mean_score.is_not(None)
        ).limit(limit)
    )
    return await fetch_store_summaries(scope, report_filter, store_ids.all())


async def fetch_store_page(scope: OrganizationScope, query: StoreListQuery) -> StoreSummaryPage:
    result = await scope.connection.scalars(
        select_ranked_store_ids(scope, query).where(
            *(match_word(word, Store.name, Store.code) for word in query.search.split())
        )
    )
    # Ranking aggregates every store anyway, so one pass yields both the page and the count.
    store_ids = result.all()
    page_store_ids = store_ids[query.offset : query.offset + query.limit]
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
