"""Adds the visits that reps started on their own, three a week."""

import datetime as dt
from random import Random
from uuid import UUID, uuid4

from dev.seed.answers import AuditSimulator
from dev.seed.history import backdate_visits, get_fault_rate
from dev.seed.ids import derive_id
from dev.seed.photos import PhotoWriter
from dev.seed.plans import HISTORY_DAY_COUNT
from dev.seed.stores import STORES, DemoStore

from aislemark.auth.sessions import Caller
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User
from aislemark.visits.models import Visit
from aislemark.visits.schemas import VisitSubmission
from aislemark.visits.submission import store_submission
from aislemark.visits.unplanned import create_unplanned_visit

# Monday is 0.
WEEKDAYS = {1, 3, 4}
START_TIME = dt.time(15, 40)


def choose_store(date: dt.date) -> DemoStore:
    stores = [store for store in STORES.values() if date.weekday() not in store.visit_weekdays]
    return Random(f"unplanned/{date}").choice(stores)


async def simulate_unplanned_visits(
    scope: OrganizationScope, photo_writer: PhotoWriter, today: dt.date
) -> None:
    """Submits those of the days before today that do not exist yet."""
    connection = scope.connection
    existing_ids = set(await connection.scalars(scope.select(Visit, Visit.id)))
    user_ids = {user.email: user.id for user in await connection.execute(scope.select(User))}
    new_ids: list[UUID] = []
    for age_in_days in range(HISTORY_DAY_COUNT, 0, -1):
        date = today - dt.timedelta(age_in_days)
        visit_id = derive_id("unplanned visit", date)
        if date.weekday() not in WEEKDAYS or visit_id in existing_ids:
            continue
        store = choose_store(date)
        rep = Caller(scope.org_id, user_ids[store.rep_email], uuid4(), Role.REP, sync_epoch="")
        delay = dt.timedelta(minutes=visit_id.int % 60)
        start = dt.datetime.combine(date, START_TIME).astimezone() + delay
        simulator = AuditSimulator(visit_id, store, start, get_fault_rate(store, age_in_days))
        document = simulator.build_document([])
        await create_unplanned_visit(scope, rep, visit_id, store.id, date)
        await photo_writer.store_photos(scope, visit_id, simulator.scenes)
        submission = VisitSubmission(
            sent_at=dt.datetime.now(dt.UTC), submission_revision=0, date=date, document=document
        )
        await store_submission(scope, rep, visit_id, submission)
        new_ids.append(visit_id)
    await backdate_visits(scope, new_ids)
