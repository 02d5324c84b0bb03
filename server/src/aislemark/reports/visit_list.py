"""Lists of visits, newest first."""

from typing import Any

from sqlalchemy import Select, func

from aislemark.catalog.models import Store, StoreGroup
from aislemark.reports.aggregates import SCORE_COLUMNS
from aislemark.reports.filters import IS_FLAGGED, ReportFilter, VisitListQuery, select_visits
from aislemark.reports.schemas import VisitListItem, VisitPage
from aislemark.reports.stores import GROUP_NAME
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.users.models import User
from aislemark.visits.models import Visit, VisitStatus
from aislemark.visits.records import build_scores

NEWEST_FIRST = (Visit.date.desc(), Visit.check_in_at.desc().nulls_last(), Visit.id)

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
    scope: OrganizationScope, visit_ids: Select[*tuple[Any, ...]]
) -> list[VisitListItem]:
    """Reads documents and names only for the few visits that visit_ids selects."""
    result = await scope.connection.execute(
        select_named_visits(scope, ReportFilter(), PHOTO_COUNT)
        .where(Visit.id.in_(visit_ids.correlate(None)))
        .order_by(*NEWEST_FIRST)
    )
    return [build_list_item(row) for row in result]


async def fetch_flagged_visits(
    scope: OrganizationScope, report_filter: ReportFilter, limit: int
) -> list[VisitListItem]:
    visit_ids = select_visits(scope, report_filter, Visit.id).where(IS_FLAGGED)
    return await fetch_visit_items(scope, visit_ids.order_by(*NEWEST_FIRST).limit(limit))


async def fetch_visit_page(scope: OrganizationScope, query: VisitListQuery) -> VisitPage:
    is_listed = IS_FLAGGED if query.flagged_only else Visit.status != VisitStatus.PLANNED
    visit_ids = select_visits(scope, query, Visit.id).where(is_listed)
    result = await scope.connection.execute(visit_ids.with_only_columns(func.count()))
    total_count = result.scalar_one()
    return VisitPage(
        items=await fetch_visit_items(scope, query.slice_rows(visit_ids.order_by(*NEWEST_FIRST))),
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
    )
