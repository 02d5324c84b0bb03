"""Plans the weekly schedule and the demo rep's route."""

import datetime as dt

from dev.seed.ids import derive_visit_id
from dev.seed.stores import DEMO_REP_EMAIL, STORES, DemoStore

from aislemark.catalog.models import Store
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.users.models import User
from aislemark.visits.models import Visit, VisitStatus

HISTORY_DAY_COUNT = 56
FUTURE_DAY_COUNT = 21


def is_scheduled(store: DemoStore, date: dt.date, today: dt.date) -> bool:
    is_on_route = store.rep_email == DEMO_REP_EMAIL and date == today
    return is_on_route or date.weekday() in store.visit_weekdays


async def plan_visits(scope: OrganizationScope, today: dt.date) -> None:
    """Adds the scheduled visits that have never existed, so a deleted one stays deleted."""
    changed_at = await scope.lock_changes()
    connection = scope.connection
    visit_ids = set(await connection.scalars(scope.select(Visit, Visit.id)))
    store_ids = set(
        await connection.scalars(scope.select(Store, Store.id).where(Store.deleted_at.is_(None)))
    )
    user_ids = {user.email: user.id for user in await connection.execute(scope.select(User))}
    dates = [today + dt.timedelta(days) for days in range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT)]
    rows = [
        {
            "id": derive_visit_id(store.id, date),
            "store_id": store.id,
            "rep_id": user_ids[store.rep_email],
            "date": date,
            "status": VisitStatus.PLANNED,
            "updated_at": changed_at,
        }
        for date in dates
        for store in STORES.values()
        if store.id in store_ids and is_scheduled(store, date, today)
    ]
    await scope.insert_rows(Visit, [row for row in rows if row["id"] not in visit_ids])


async def fetch_planned_visits(
    scope: OrganizationScope, first_date: dt.date, last_date: dt.date
) -> list[AnyRow]:
    """Returns the seeded visits that are still planned. It omits those that a user planned."""
    visits = await scope.connection.execute(
        scope.select(Visit, Visit.id, Visit.store_id, Visit.rep_id, Visit.date)
        .where(
            Visit.status == VisitStatus.PLANNED,
            Visit.deleted_at.is_(None),
            Visit.date.between(first_date, last_date),
        )
        .order_by(Visit.date, Visit.id)
    )
    return [visit for visit in visits if visit.id == derive_visit_id(visit.store_id, visit.date)]
