"""Applies the parsed rows of each kind to the database, or only counts their effect."""

import datetime as dt
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from operator import itemgetter
from typing import Any
from uuid import UUID, uuid4

from aislemark.bulk_writes import copy_owned_rows
from aislemark.catalog.models import AssortmentItem, Product, Store, StoreGroup
from aislemark.imports import kinds
from aislemark.imports.merging import MergePlan, apply_merge, plan_merge
from aislemark.imports.models import ImportKind
from aislemark.imports.parsing import RowValues
from aislemark.imports.references import References
from aislemark.imports.runs import RunContext
from aislemark.imports.schemas import ImportCounts
from aislemark.integrations.events import publish_new_missions
from aislemark.missions.generation import NewMission, apply_mission_changes, start_mission_planning
from aislemark.missions.sales_rows import count_stored_rows, stage_rows, store_staged_rows
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit, VisitEvent, VisitStatus

SALES_BATCH_SIZE = 50_000
EVALUATED_PROGRESS_PCT = 35
STORED_PROGRESS_PCT = 90


@dataclass(frozen=True)
class WriteRequest:
    scope: OrganizationScope
    rows: list[RowValues]
    references: References
    # None in a preview, which writes nothing and takes no lock.
    run: RunContext | None

    def map_ids(self, reference_field: kinds.ImportField) -> dict[str, UUID]:
        return {record.key: record.id for record in self.references[reference_field].values()}

    async def lock_changes(self) -> None:
        """Keeps the stored records from changing between planning and applying a merge."""
        if self.run:
            await self.scope.lock_changes()


@dataclass(frozen=True)
class WriteOutcome:
    counts: ImportCounts
    new_missions: list[NewMission] = field(default_factory=list)


def count_merge(plan: MergePlan, first_visit_date: dt.date | None = None) -> WriteOutcome:
    counts = ImportCounts(
        created_count=len(plan.new_rows),
        updated_count=len(plan.changed_rows) + plan.unchanged_count,
        unchanged_count=plan.unchanged_count,
        mission_counts=None,
        first_visit_date=first_visit_date,
    )
    return WriteOutcome(counts)


async def apply_catalog_merge(request: WriteRequest, plan: MergePlan) -> WriteOutcome:
    if request.run and (plan.new_rows or plan.changed_rows):
        await apply_merge(request.scope, plan)
        request.scope.notify_all_reps()
    return count_merge(plan)


def list_attributes(kind: ImportKind) -> list[str]:
    return [kind_field.attribute for kind_field in kinds.KINDS[kind].fields]


def get_text_key(row: Sequence[Any]) -> str:
    """Returns the code, SKU or name that row starts with, in lower case."""
    text: str = row[0]
    return text.lower()


async def write_stores(request: WriteRequest) -> WriteOutcome:
    scope = request.scope
    column_names = list_attributes(ImportKind.STORES)
    group_index = column_names.index(kinds.GROUP.attribute)
    column_names[group_index] = "group_id"
    names = filter(None, map(itemgetter(group_index), reversed(request.rows)))
    group_rows = {name.lower(): (name,) for name in names}.values()
    await request.lock_changes()
    groups = await plan_merge(
        scope, StoreGroup, ["name"], group_rows, get_text_key, kept_columns=["name"]
    )
    await apply_catalog_merge(request, groups)

    def link_group(row: RowValues) -> RowValues:
        values = list(row)
        if name := row[group_index]:
            values[group_index] = groups.ids[name.lower()]
        return tuple(values)

    rows = map(link_group, request.rows)
    stores = await plan_merge(scope, Store, column_names, rows, get_text_key, kept_columns=["code"])
    return await apply_catalog_merge(request, stores)


async def write_products(request: WriteRequest) -> WriteOutcome:
    column_names = list_attributes(ImportKind.PRODUCTS)
    await request.lock_changes()
    products = await plan_merge(
        request.scope, Product, column_names, request.rows, get_text_key, kept_columns=["sku"]
    )
    return await apply_catalog_merge(request, products)


async def write_assortments(request: WriteRequest) -> WriteOutcome:
    group_ids = request.map_ids(kinds.GROUP_REFERENCE)
    product_ids = request.map_ids(kinds.PRODUCT_REFERENCE)
    await request.lock_changes()
    items = await plan_merge(
        request.scope,
        AssortmentItem,
        ["group_id", "product_id", "suggested_price", "min_stock"],
        ((group_ids[group], product_ids[sku], *terms) for group, sku, *terms in request.rows),
        itemgetter(0, 1),
    )
    return await apply_catalog_merge(request, items)


async def write_visits(request: WriteRequest) -> WriteOutcome:
    scope = request.scope
    rep_ids = request.map_ids(kinds.REP_REFERENCE)
    store_ids = request.map_ids(kinds.STORE_REFERENCE)
    dates = {date for _email, _code, date in request.rows}
    await request.lock_changes()
    visits = await plan_merge(
        scope,
        Visit,
        ["rep_id", "store_id", "date", "status"],
        (
            (rep_ids[email], store_ids[code], date, VisitStatus.PLANNED)
            for email, code, date in request.rows
        ),
        itemgetter(0, 1, 2),
        kept_columns=["status"],
        conditions=[Visit.date.in_(dates)],
    )
    if request.run:
        await apply_merge(scope, visits)
        await copy_owned_rows(
            scope,
            VisitEvent,
            ["id", "visit_id", "status", "submission_revision", "user_id"],
            (
                (uuid4(), visits.ids[key], VisitStatus.PLANNED, 0, request.run.principal.user_id)
                for key in visits.new_rows
            ),
        )
        scope.notify_reps(
            rep_id for rep_id, *_ in (*visits.new_rows.values(), *visits.changed_rows.values())
        )
    return count_merge(visits, min(dates, default=None))


async def store_sales(
    scope: OrganizationScope, run: RunContext, row_count: int, *, are_all_new: bool
) -> None:
    progress_span = STORED_PROGRESS_PCT - EVALUATED_PROGRESS_PCT
    for start in range(0, row_count, SALES_BATCH_SIZE):
        run.progress_pct = EVALUATED_PROGRESS_PCT + progress_span * start // row_count
        indexes = range(start, start + SALES_BATCH_SIZE)
        await store_staged_rows(scope, run.id, indexes, are_all_new=are_all_new)
    run.progress_pct = STORED_PROGRESS_PCT


async def write_sales(request: WriteRequest) -> WriteOutcome:
    scope, run, row_count = request.scope, request.run, len(request.rows)
    store_ids = request.map_ids(kinds.STORE_REFERENCE)
    product_ids = request.map_ids(kinds.PRODUCT_REFERENCE)
    await stage_rows(
        scope,
        (
            (index, store_ids[code], product_ids[sku], period_end, units_sold, stock)
            for index, (code, sku, period_end, units_sold, stock) in enumerate(request.rows)
        ),
    )

    def get_key(position: int) -> tuple[UUID, UUID, dt.date]:
        code, sku, period_end, _units_sold, _stock = request.rows[position]
        return store_ids[code], product_ids[sku], period_end

    planning = await start_mission_planning(scope, get_key)
    stored_count, unchanged_count = await count_stored_rows(scope)
    if run:
        # run_import's lock keeps other imports from adding rows since they were counted.
        await store_sales(scope, run, row_count, are_all_new=stored_count == 0)
    changes = await planning
    if run:
        await publish_new_missions(scope, changes.new_missions)
        await apply_mission_changes(scope, changes)
    counts = ImportCounts(
        created_count=row_count - stored_count,
        updated_count=stored_count,
        unchanged_count=unchanged_count,
        mission_counts=changes.count_new_missions(),
        first_visit_date=None,
    )
    return WriteOutcome(counts, changes.new_missions)


WRITERS: dict[ImportKind, Callable[[WriteRequest], Awaitable[WriteOutcome]]] = {
    ImportKind.STORES: write_stores,
    ImportKind.PRODUCTS: write_products,
    ImportKind.ASSORTMENTS: write_assortments,
    ImportKind.VISITS: write_visits,
    ImportKind.SALES: write_sales,
}
