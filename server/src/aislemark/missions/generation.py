"""Decides which missions the staged sales rows create, refresh and dismiss, and applies that."""

import asyncio
import datetime as dt
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, func, or_, select

from aislemark.bulk_writes import copy_owned_rows, execute_in_batches
from aislemark.catalog.models import AssortmentItem, Product, Store
from aislemark.database import JsonObject
from aislemark.missions.generation_query import STALE_AGE_DAYS, select_evaluated_rows
from aislemark.missions.generation_rules import (
    REQUIRED_ACTIONS,
    Figures,
    Finding,
    ProductTerms,
    evaluate_figures,
)
from aislemark.missions.models import OPEN_STATUSES, Mission, MissionRule, MissionStatus
from aislemark.missions.sales_rows import staged_rows
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import OrganizationScope

FETCH_BATCH_SIZE = 2_000

# Returns the store_id, product_id and period_end of the staged row at a position.
KeyLookup = Callable[[int], tuple[UUID, UUID, dt.date]]


class NewMission(NamedTuple):
    id: UUID
    store_id: UUID
    product_id: UUID
    period_end: dt.date
    rule: MissionRule
    title: str
    reason: str
    sales_at_risk: Decimal | None
    required_action: str
    requires_photo: bool = True
    status: MissionStatus = MissionStatus.SUGGESTED


@dataclass
class MissionChanges:
    new_missions: list[NewMission] = field(default_factory=list)
    refreshed_missions: list[JsonObject] = field(default_factory=list)
    dismissed_ids: list[UUID] = field(default_factory=list)
    # Those of dismissed_ids that new figures for their own raising period contradict.
    retracted_ids: list[UUID] = field(default_factory=list)

    def count_new_missions(self) -> dict[MissionRule, int]:
        counts = dict.fromkeys(MissionRule, 0)
        for mission in self.new_missions:
            counts[mission.rule] += 1
        return counts


class MissionPlanner:
    def __init__(self) -> None:
        self.changes = MissionChanges()
        self.group_ids: dict[UUID, UUID | None] = {}
        self.products: dict[UUID, ProductTerms] = {}
        self.listed_products: dict[tuple[UUID | None, UUID], ProductTerms] = {}
        self.missions: defaultdict[tuple[UUID, UUID], list[AnyRow]] = defaultdict(list)

    async def load_catalog(self, scope: OrganizationScope) -> None:
        execute = scope.connection.execute
        for store_id, group_id in await execute(scope.select(Store, Store.id, Store.group_id)):
            self.group_ids[store_id] = group_id
        for row in await execute(scope.select(Product)):
            self.products[row.id] = ProductTerms(row.name, row.suggested_price, row.min_stock)
        overrides = scope.select(AssortmentItem).where(
            AssortmentItem.deleted_at.is_(None),
            or_(AssortmentItem.suggested_price.is_not(None), AssortmentItem.min_stock.is_not(None)),
            match_ids(AssortmentItem.product_id, self.products),
        )
        for row in await execute(overrides):
            name, price, min_stock = self.products[row.product_id]
            self.listed_products[row.group_id, row.product_id] = ProductTerms(
                name,
                row.suggested_price or price,
                min_stock if row.min_stock is None else row.min_stock,
            )

    async def load_missions(self, scope: OrganizationScope) -> None:
        """Loads the open missions, and the closed ones that are recent enough to block a row."""
        stale_period_end = select(func.max(staged_rows.c.period_end) - STALE_AGE_DAYS)
        statement = scope.select(
            Mission,
            *(Mission.id, Mission.store_id, Mission.product_id, Mission.rule, Mission.status),
            *(Mission.period_end, Mission.raised_period_end, Mission.reason, Mission.sales_at_risk),
        ).where(
            Mission.status.in_(OPEN_STATUSES)
            | (Mission.period_end > stale_period_end.scalar_subquery())
        )
        async with scope.connection.stream(statement) as result:
            async for missions in result.partitions(FETCH_BATCH_SIZE):
                for mission in missions:
                    self.missions[mission.store_id, mission.product_id].append(mission)

    def evaluate_rows(self, rows: Iterable[AnyRow], get_key: KeyLookup) -> MissionChanges:
        for position, units_sold, stock, previous_units_sold in rows:
            store_id, product_id, period_end = get_key(position)
            listed_product = self.listed_products.get((self.group_ids[store_id], product_id))
            product = listed_product or self.products[product_id]
            finding = evaluate_figures(Figures(units_sold, stock, previous_units_sold), product)
            is_covered = False
            for mission in self.missions.get((store_id, product_id), ()):
                is_covered |= self.reconcile_mission(mission, finding, period_end)
            if finding and not is_covered:
                action = REQUIRED_ACTIONS[finding.rule]
                self.changes.new_missions.append(
                    NewMission(uuid4(), store_id, product_id, period_end, *finding, action)
                )
        return self.changes

    def reconcile_mission(
        self, mission: AnyRow, finding: Finding | None, period_end: dt.date
    ) -> bool:
        """Brings a stored mission up to date, and returns whether it stands for finding."""
        is_suggested = mission.status is MissionStatus.SUGGESTED
        if finding is None or finding.rule is not mission.rule:
            if is_suggested:
                self.changes.dismissed_ids.append(mission.id)
                if mission.raised_period_end == period_end:
                    self.changes.retracted_ids.append(mission.id)
            return False
        if mission.status not in OPEN_STATUSES:
            return bool(mission.period_end >= period_end)
        # Advancing period_end keeps this file from recreating the mission once it is closed.
        has_new_figures = (mission.reason, mission.sales_at_risk) != finding[2:]
        if mission.period_end < period_end or (is_suggested and has_new_figures):
            self.changes.refreshed_missions.append(
                {
                    "mission_id": mission.id,
                    "new_period_end": period_end,
                    "new_reason": finding.reason,
                    "new_sales_at_risk": finding.sales_at_risk,
                }
            )
        return True


async def start_mission_planning(
    scope: OrganizationScope, get_key: KeyLookup
) -> asyncio.Task[MissionChanges]:
    """Evaluates the staged sales rows, and writes nothing.

    The returned task runs no statement, so the caller can use scope meanwhile.
    """
    planner = MissionPlanner()
    await planner.load_catalog(scope)
    await planner.load_missions(scope)
    rows = await scope.connection.execute(select_evaluated_rows(scope))
    return asyncio.create_task(asyncio.to_thread(planner.evaluate_rows, rows, get_key))


async def apply_mission_changes(scope: OrganizationScope, changes: MissionChanges) -> None:
    new_rows = ((*mission, mission.period_end) for mission in changes.new_missions)
    await copy_owned_rows(scope, Mission, [*NewMission._fields, "raised_period_end"], new_rows)
    # The lock orders these updates with reviews and submits, and notifies the supervisors.
    await scope.lock_changes()
    # A supervisor may have accepted a mission since it was loaded.
    is_suggested = Mission.status == MissionStatus.SUGGESTED
    await scope.connection.execute(
        scope.update(Mission)
        .where(match_ids(Mission.id, changes.retracted_ids), is_suggested)
        .values(raised_period_end=None)
    )
    await scope.connection.execute(
        scope.update(Mission)
        .where(match_ids(Mission.id, changes.dismissed_ids), is_suggested)
        .values(status=MissionStatus.DISMISSED)
    )
    suggested_values = {
        column: case((is_suggested, bindparam(f"new_{column.key}")), else_=column)
        for column in (Mission.reason, Mission.sales_at_risk)
    }
    refresh = (
        scope.update(Mission)
        .where(Mission.id == bindparam("mission_id"))
        .values({Mission.period_end: bindparam("new_period_end"), **suggested_values})
    )
    await execute_in_batches(scope, refresh, changes.refreshed_missions)
