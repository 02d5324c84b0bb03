"""Imports weekly sales files, and reviews their missions as a supervisor would."""

import datetime as dt
from collections import defaultdict
from random import Random
from uuid import UUID

from dev.seed.ids import DEMO_ORG_ID, derive_id
from dev.seed.plans import fetch_planned_visits
from dev.seed.products import PRODUCTS
from dev.seed.stores import DEMO_REP_EMAIL, STORES, DemoStore
from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.imports.command import execute_import
from aislemark.imports.importer import ImportRequest
from aislemark.imports.models import ImportKind
from aislemark.imports.schemas import ImportOptions
from aislemark.missions.assignment import assign_selection
from aislemark.missions.models import Mission, MissionRule, MissionStatus, SalesRow
from aislemark.missions.review import accept_selection
from aislemark.missions.schemas import MissionAssignment, MissionSelection
from aislemark.scope import OrganizationScope, open_scope
from aislemark.visits.document import ListedProduct
from aislemark.visits.models import Visit

PERIOD_COUNT = 8
WEEK = dt.timedelta(weeks=1)
DAY = dt.timedelta(days=1)
PROBLEM_RATE = 0.3
# What a done out-of-stock mission does to the sales of the first whole week after its visit.
RESTOCK_LIFT = 1.35

# The figures of a product with a problem: its sales as a share of the usual, and its stock.
OUT_OF_STOCK, SOLD_OUT_EARLY, LOW_STOCK, SALES_DROP = (1, 0), (0.4, 0), (1, 3), (0.4, 60)

# The newest file always has these problems, which become the missions of the demo route.
ROUTE_PROBLEMS = {
    (derive_id("store", store_name), PRODUCTS[sku].id): problem
    for store_name, sku, problem in [
        ("Northgate Market", "10030", SOLD_OUT_EARLY),
        ("Harbor Foods", "10010", OUT_OF_STOCK),
        ("Harbor Foods", "30010", LOW_STOCK),
        ("Harbor Foods", "20020", OUT_OF_STOCK),
        ("Corner Pantry", "10050", LOW_STOCK),
        ("Valley Grocer", "20010", OUT_OF_STOCK),
    ]
}


async def list_new_period_ends(scope: OrganizationScope, today: dt.date) -> list[dt.date]:
    """Returns the periods to import, oldest first. The newest one ends yesterday."""
    last_period_end = await scope.connection.scalar(
        scope.select(SalesRow, func.max(SalesRow.period_end)).where(SalesRow.period_end < today)
    )
    period_ends = [today - DAY - index * WEEK for index in reversed(range(PERIOD_COUNT))]
    return [date for date in period_ends if date > (last_period_end or dt.date.min)]


async def fetch_restocked_keys(
    scope: OrganizationScope, period_end: dt.date
) -> set[tuple[UUID, UUID]]:
    """Returns the store and product of each out-of-stock mission done in the previous week."""
    missions = await scope.connection.execute(
        scope.select(Mission, Mission.store_id, Mission.product_id)
        .join(Visit)
        .where(
            Mission.rule == MissionRule.OOS,
            Mission.status == MissionStatus.DONE,
            Visit.date.between(period_end - 2 * WEEK + DAY, period_end - WEEK),
        )
    )
    return {(store_id, product_id) for store_id, product_id in missions}


def build_sales_line(
    store: DemoStore,
    product: ListedProduct,
    period_end: dt.date,
    is_newest: bool,
    is_restocked: bool,
) -> str:
    random = Random(f"sales/{store.id}/{product.id}/{period_end}")
    sales_factor, stock = random.uniform(0.92, 1.08), random.randint(50, 140)
    if (store.id, product.id) in ROUTE_PROBLEMS:
        if is_newest:
            sales_factor, stock = ROUTE_PROBLEMS[store.id, product.id]
    elif is_restocked:
        sales_factor *= RESTOCK_LIFT
    elif random.random() < PROBLEM_RATE:
        sales_factor, stock = random.choice([OUT_OF_STOCK, SOLD_OUT_EARLY, LOW_STOCK, SALES_DROP])
    usual_sales = product.min_stock * Random(f"sales/{store.id}/{product.id}").uniform(3, 8)
    units_sold = round(usual_sales * sales_factor)
    return f"{store.record.code},{product.sku},{period_end},{units_sold},{stock}"


async def import_sales(engine: AsyncEngine, period_end: dt.date, is_newest: bool) -> None:
    async with open_scope(engine, DEMO_ORG_ID) as scope:
        restocked_keys = await fetch_restocked_keys(scope, period_end)
    lines = ["storeCode,sku,periodEnd,unitsSold,stockOnHand"] + [
        build_sales_line(
            store, product, period_end, is_newest, (store.id, product.id) in restocked_keys
        )
        for store in STORES.values()
        for product in store.group.products
        if product.is_own_brand
    ]
    request = ImportRequest(
        DEMO_ORG_ID, ImportKind.SALES, "\n".join(lines).encode(), ImportOptions()
    )
    await execute_import(engine, request, f"sales-{period_end}.csv", is_dry_run=False)


async def review_missions(scope: OrganizationScope, period_end: dt.date, is_newest: bool) -> None:
    """Assigns some missions to their store's next visit, accepts some, and leaves the rest."""
    visits = await fetch_planned_visits(scope, period_end + DAY, period_end + WEEK)
    next_visit_ids = {visit.store_id: visit.id for visit in reversed(visits)}
    missions = await scope.connection.execute(
        scope.select(Mission).where(
            Mission.status.in_([MissionStatus.SUGGESTED, MissionStatus.ACCEPTED]),
            Mission.store_id.in_(next_visit_ids),
        )
    )
    assigned_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    accepted_ids = []
    for mission in missions:
        key = (mission.store_id, mission.product_id)
        sample = Random(f"review/{key}/{period_end}").random()
        if is_newest and STORES[mission.store_id].rep_email == DEMO_REP_EMAIL:
            is_assigned = key in ROUTE_PROBLEMS
        else:
            is_assigned = sample < (0.2 if is_newest else 0.5)
        if is_assigned:
            assigned_ids[mission.store_id].append(mission.id)
        elif is_newest and sample > 0.88:
            accepted_ids.append(mission.id)

    await accept_selection(scope, MissionSelection(ids=accepted_ids))
    for store_id, mission_ids in assigned_ids.items():
        assignment = MissionAssignment(ids=mission_ids, visit_id=next_visit_ids[store_id])
        await assign_selection(scope, assignment)
