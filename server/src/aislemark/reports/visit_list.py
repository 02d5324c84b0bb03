"""Lists of visits."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, Select, and_, func, or_, select

from aislemark.catalog.models import Store, StoreGroup
from aislemark.organizations.service import fetch_local_date
from aislemark.reports.aggregates import SCORE_COLUMNS
from aislemark.reports.filters import (
    IS_DONE,
    IS_FLAGGED,
    ReportFilter,
    VisitFilter,
    VisitListQuery,
    VisitListStatus,
    VisitQueueQuery,
    VisitSelection,
    VisitSort,
    select_visits,
)
from aislemark.reports.schemas import VisitListItem, VisitPage, VisitQueue
from aislemark.reports.stores import GROUP_NAME
from aislemark.rows import UUID_ARRAY, AnyRow
from aislemark.scope import OrganizationScope
from aislemark.users.models import User
from aislemark.visits.models import Visit, VisitStatus
from aislemark.visits.records import build_scores

QUEUE_NEIGHBOR_COUNT = 1000

NEWEST_FIRST = (Visit.date.desc(), Visit.check_in_at.desc().nulls_last(), Visit.id)
OLDEST_FIRST = (Visit.date, Visit.check_in_at, Visit.id)
SORT_COLUMNS: dict[VisitSort, Any] = {
    VisitSort.FLAGS: IS_FLAGGED,
    VisitSort.STORE: Store.name,
    VisitSort.REP: User.display_name,
    VisitSort.OVERALL_SCORE: Visit.overall_score_pct,
}

PHOTO_COUNT = func.coalesce(func.jsonb_array_length(Visit.document["photos"]), 0).label(
    "photo_count"
)


def select_named_visits(
    scope: OrganizationScope, report_filter: ReportFilter, *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Selects the matching visits with their scores and names, and columns."""
    return (
        select_visits(
            scope,
            report_filter,
            Visit.id,
            Visit.date,
            Visit.status,
            Visit.is_unplanned,
            Visit.submission_revision,
            Visit.store_id,
            Store.code.label("store_code"),
            Store.name.label("store_name"),
            GROUP_NAME,
            Visit.rep_id,
            User.display_name.label("rep_name"),
            Visit.check_in_at,
            Visit.check_out_at,
            Visit.submitted_at,
            Visit.flags,
            Visit.rejection_note,
            Visit.reviewed_at,
            Visit.skip_reason,
            Visit.skip_note,
            *SCORE_COLUMNS,
            *columns,
        )
        .join(Store)
        .outerjoin(StoreGroup)
        .join_from(Visit, User)
    )


def build_list_item(row: AnyRow) -> VisitListItem:
    return VisitListItem(**row._mapping, scores=build_scores(row))


async def fetch_visit_items(
    scope: OrganizationScope,
    visit_ids: Select[*tuple[Any, ...]],
    order: tuple[Any, ...] = NEWEST_FIRST,
) -> list[VisitListItem]:
    """Reads documents and names only for the few visits that visit_ids selects."""
    result = await scope.connection.execute(
        select_named_visits(scope, ReportFilter(), PHOTO_COUNT)
        .where(Visit.id.in_(visit_ids.correlate(None)))
        .order_by(*order)
    )
    return [build_list_item(row) for row in result]


async def fetch_flagged_visits(
    scope: OrganizationScope, report_filter: ReportFilter, limit: int
) -> list[VisitListItem]:
    visit_ids = select_visits(scope, report_filter, Visit.id).where(IS_FLAGGED)
    return await fetch_visit_items(scope, visit_ids.order_by(*NEWEST_FIRST).limit(limit))


def get_order(selection: VisitSelection) -> tuple[Any, ...]:
    if selection.sort is VisitSort.DATE:
        return NEWEST_FIRST if selection.descending else OLDEST_FIRST
    column = SORT_COLUMNS[selection.sort]
    return ((column.desc() if selection.descending else column.asc()).nulls_last(), *NEWEST_FIRST)


def select_sorted_ids(
    scope: OrganizationScope, selection: VisitSelection
) -> Select[*tuple[Any, ...]]:
    visit_ids = select_visits(scope, selection, Visit.id).order_by(*get_order(selection))
    if selection.sort is VisitSort.STORE:
        return visit_ids.join(Store)
    return visit_ids.join(User) if selection.sort is VisitSort.REP else visit_ids


async def build_list_condition(
    scope: OrganizationScope, selection: VisitFilter
) -> ColumnElement[bool]:
    match selection.status:
        case VisitListStatus.UNREVIEWED:
            condition = and_(IS_DONE, Visit.reviewed_at.is_(None))
        case VisitListStatus.MISSED:
            today = await fetch_local_date(scope)
            condition = and_(Visit.status == VisitStatus.PLANNED, Visit.date < today)
        case VisitListStatus.SKIPPED:
            condition = Visit.status == VisitStatus.SKIPPED
        case VisitListStatus.UNPLANNED:
            condition = Visit.is_unplanned.is_(True)
        case None:
            condition = Visit.status != VisitStatus.PLANNED
    return and_(condition, IS_FLAGGED) if selection.flagged_only else condition


async def fetch_visit_page(scope: OrganizationScope, query: VisitListQuery) -> VisitPage:
    is_listed = await build_list_condition(scope, query)
    result = await scope.connection.execute(
        select_visits(scope, query, func.count()).where(is_listed)
    )
    total_count = result.scalar_one()
    visit_ids = query.slice_rows(select_sorted_ids(scope, query).where(is_listed))
    return VisitPage(
        items=await fetch_visit_items(scope, visit_ids, get_order(query)),
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
    )


async def fetch_visit_queue(scope: OrganizationScope, query: VisitQueueQuery) -> VisitQueue:
    """Includes query.visit_id whatever its status, so that a reviewed visit keeps its neighbors."""
    is_queued = or_(await build_list_condition(scope, query), Visit.id == query.visit_id)
    sorted_ids = select_sorted_ids(scope, query).where(is_queued).scalar_subquery()
    # Only the neighbors leave the database, because a year can have a million ids.
    queue = select(func.array(sorted_ids, type_=UUID_ARRAY).label("ids")).cte()
    ids = queue.prefix_with("MATERIALIZED").c.ids
    position = func.array_position(ids, query.visit_id, type_=Integer)
    first_position = func.greatest(position - QUEUE_NEIGHBOR_COUNT, 1, type_=Integer)
    result = await scope.connection.execute(
        select(
            ids[first_position : position + QUEUE_NEIGHBOR_COUNT].label("visit_ids"),
            (first_position - 1).label("offset"),
            func.cardinality(ids).label("total_count"),
        ).where(position.is_not(None))
    )
    row = result.one_or_none()
    if row is None:
        return VisitQueue(visit_ids=[], offset=0, total_count=0)
    return VisitQueue.model_validate(row)
