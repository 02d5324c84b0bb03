"""Reads missions with their names, visits and results."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func

from aislemark.catalog.models import Product, Store
from aislemark.errors import NotFoundError
from aislemark.missions.models import HIGHEST_RISK_FIRST, Mission, MissionStatus
from aislemark.missions.results import fetch_results, fetch_visits
from aislemark.missions.schemas import (
    MissionFilter,
    MissionListQuery,
    MissionPage,
    MissionRecord,
    MissionStatusCounts,
)
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.text_search import match_word


def select_missions(
    scope: OrganizationScope, mission_filter: MissionFilter, *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Selects columns from the missions that match mission_filter."""
    statement = scope.select(Mission, *columns)
    for column, value in (
        (Mission.status, mission_filter.status),
        (Mission.rule, mission_filter.rule),
        (Mission.store_id, mission_filter.store_id),
        (Mission.visit_id, mission_filter.visit_id),
    ):
        if value is not None:
            statement = statement.where(column == value)
    store_ids, product_ids = scope.select(Store, Store.id), scope.select(Product, Product.id)
    if mission_filter.group_id:
        statement = statement.where(
            Mission.store_id.in_(store_ids.where(Store.group_id == mission_filter.group_id))
        )
    for word in mission_filter.search.split():
        statement = statement.where(
            Mission.store_id.in_(store_ids.where(match_word(word, Store.name, Store.code)))
            | Mission.product_id.in_(product_ids.where(match_word(word, Product.name, Product.sku)))
            | match_word(word, Mission.title)
        )
    return statement


async def fetch_mission_records(
    scope: OrganizationScope, settings: Settings, mission_ids: Sequence[UUID]
) -> list[MissionRecord]:
    result = await scope.connection.execute(
        scope.select(
            Mission,
            Mission,
            Store.code.label("store_code"),
            Store.name.label("store_name"),
            Product.sku.label("product_sku"),
            Product.name.label("product_name"),
        )
        .join_from(Mission, Store)
        .outerjoin_from(Mission, Product)
        .where(Mission.id.in_(mission_ids))
        .order_by(*HIGHEST_RISK_FIRST)
    )
    rows = result.all()
    visits = await fetch_visits(scope, {row.visit_id for row in rows if row.visit_id})
    results = await fetch_results(scope, settings, rows)
    return [
        MissionRecord.model_validate(
            {**row._mapping, "visit": visits.get(row.visit_id), "result": results.get(row.id)}
        )
        for row in rows
    ]


async def fetch_mission(
    scope: OrganizationScope, settings: Settings, mission_id: UUID
) -> MissionRecord:
    records = await fetch_mission_records(scope, settings, [mission_id])
    if not records:
        raise NotFoundError("mission_not_found", "This mission does not exist.")
    return records[0]


async def fetch_mission_page(
    scope: OrganizationScope, settings: Settings, query: MissionListQuery
) -> MissionPage:
    any_status = query.model_copy(update={"status": None})
    count_rows = await scope.connection.execute(
        select_missions(scope, any_status, Mission.status, func.count()).group_by(Mission.status)
    )
    counts = dict.fromkeys(MissionStatus, 0) | {status: count for status, count in count_rows}
    total_count = counts[query.status] if query.status else sum(counts.values())
    mission_ids = await scope.connection.scalars(
        query.slice_rows(select_missions(scope, query, Mission.id).order_by(*HIGHEST_RISK_FIRST))
    )
    return MissionPage(
        items=await fetch_mission_records(scope, settings, mission_ids.all()),
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
        status_counts=MissionStatusCounts.model_validate(counts),
    )
