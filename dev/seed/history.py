"""Carries out past visits through the server's own submit, so that their scores are real."""

import datetime as dt
from collections import Counter
from random import Random
from uuid import UUID, uuid4

from dev.seed.answers import AuditSimulator
from dev.seed.ids import DEMO_ORG_ID
from dev.seed.markers import mark_shelf_photos, raise_one_count
from dev.seed.organizations import DEMO_SUPERVISOR_EMAIL
from dev.seed.photos import PhotoWriter
from dev.seed.plans import HISTORY_DAY_COUNT, fetch_planned_visits
from dev.seed.stores import DEMO_REP_EMAIL, STORES, DemoStore
from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import PREBUILT, OrganizationScope, open_scope
from aislemark.users.models import Role, User
from aislemark.visits.document import ListedMission
from aislemark.visits.models import SkipReason, Visit, VisitEvent, VisitStatus
from aislemark.visits.progress import apply_progress
from aislemark.visits.records import LISTED_MISSIONS
from aislemark.visits.rejection import store_rejection
from aislemark.visits.schemas import VisitProgress, VisitRejection, VisitSubmission
from aislemark.visits.submission import store_submission

MISS_RATE, SKIP_RATE = 0.04, 0.03
# Each marked photo is drawn separately, so only one rep's last week has markers.
MARKED_DAY_COUNT = 7
SUBMIT_DELAY = dt.timedelta(minutes=2)
WEAK_STORE_NAMES = {"Corner Pantry", "Harbor Foods", "Eastside Mart", "Night Owl Mart"}
SKIP_NOTES = {
    SkipReason.CLOSED: "Closed for a stock count.",
    SkipReason.ENTRY_REFUSED: "The manager asked me to come back next week.",
}
REJECTION_NOTE = "The planogram photo doesn't show the bottom shelf. Please take it again."


def get_fault_rate(store: DemoStore, age_in_days: int) -> float:
    """Falls over the weeks, which gives the Dashboard an upward trend."""
    store_offset = 0.2 if store.record.name in WEAK_STORE_NAMES else 0
    return 0.06 + 0.14 * age_in_days / HISTORY_DAY_COUNT + store_offset


def is_missed(visit: AnyRow) -> bool:
    is_on_demo_route = STORES[visit.store_id].rep_email == DEMO_REP_EMAIL
    return not is_on_demo_route and Random(f"missed/{visit.id}").random() < MISS_RATE


async def simulate_visit(
    scope: OrganizationScope,
    photo_writer: PhotoWriter,
    visit: AnyRow,
    missions: list[ListedMission],
    start: dt.datetime,
    today: dt.date,
) -> None:
    rep = Caller(scope.org_id, visit.rep_id, uuid4(), Role.REP, sync_epoch="")
    now = dt.datetime.now(dt.UTC)
    random = Random(f"skipped/{visit.id}")
    if random.random() < SKIP_RATE:
        reason = random.choice(list(SKIP_NOTES))
        progress = VisitProgress(
            status="skipped",
            submission_revision=0,
            date=visit.date,
            document=None,
            skip_reason=reason,
            skip_note=SKIP_NOTES[reason],
        )
        await apply_progress(scope, rep, visit.id, progress, now)
        return

    store = STORES[visit.store_id]
    age_in_days = (today - visit.date).days
    fault_rate = get_fault_rate(store, age_in_days)
    simulator = AuditSimulator(visit.id, store, start, fault_rate)
    document = simulator.build_document(missions)
    if store.rep_email == DEMO_REP_EMAIL and age_in_days <= MARKED_DAY_COUNT:
        mark_shelf_photos(document, simulator.scenes)
        if store.record.name in WEAK_STORE_NAMES:
            raise_one_count(document)
    await photo_writer.store_photos(scope, visit.id, simulator.scenes)
    submission = VisitSubmission(
        sent_at=now, submission_revision=0, date=visit.date, document=document
    )
    await store_submission(scope, rep, visit.id, submission)


async def backdate_visits(scope: OrganizationScope, visit_ids: list[UUID]) -> None:
    """Moves the times that the server stamped to the day of each visit, keeping their order."""
    is_selected = match_ids(Visit.id, visit_ids)
    await scope.connection.execute(
        scope.update(Visit)
        .where(is_selected)
        .values(submitted_at=Visit.check_out_at + SUBMIT_DELAY)
    )
    end_time = func.coalesce(Visit.submitted_at, Visit.date + dt.time(12))
    await scope.connection.execute(
        scope.update(VisitEvent)
        .where(scope.match_rows(Visit), is_selected, VisitEvent.visit_id == Visit.id)
        .values(created_at=end_time + (VisitEvent.created_at - func.now()))
    )


async def simulate_visits(
    engine: AsyncEngine, photo_writer: PhotoWriter, last_date: dt.date, today: dt.date
) -> None:
    """Submits, skips or misses each seeded visit up to last_date that is still planned."""
    async with open_scope(engine, DEMO_ORG_ID) as scope:
        first_date = today - dt.timedelta(HISTORY_DAY_COUNT)
        visits = await fetch_planned_visits(scope, first_date, last_date)
        visits = [visit for visit in visits if not is_missed(visit)]
        visit_ids = [visit.id for visit in visits]
        statement = PREBUILT.select(Visit, Visit.id, LISTED_MISSIONS).where(
            match_ids(Visit.id, visit_ids)
        )
        missions = {
            visit_id: [ListedMission(**mission) for mission in listed_missions or []]
            for visit_id, listed_missions in await scope.execute(statement)
        }
        daily_counts: Counter[tuple[UUID, dt.date]] = Counter()
        for visit in visits:
            minutes = 90 * daily_counts[visit.rep_id, visit.date] + visit.id.int % 40
            daily_counts[visit.rep_id, visit.date] += 1
            morning = dt.datetime.combine(visit.date, dt.time(8, 45)).astimezone()
            start = morning + dt.timedelta(minutes=minutes)
            await simulate_visit(scope, photo_writer, visit, missions[visit.id], start, today)
        await backdate_visits(scope, visit_ids)


async def reject_latest_visit(scope: OrganizationScope) -> None:
    """Chooses a visit of another rep, so that the demo rep's route keeps its five stores."""
    supervisor_id = await scope.connection.scalar(
        scope.select(User, User.id).where(User.email == DEMO_SUPERVISOR_EMAIL)
    )
    visit_id = await scope.connection.scalar(
        scope.select(Visit, Visit.id)
        .join(User)
        .where(Visit.status == VisitStatus.SYNCED, User.email != DEMO_REP_EMAIL)
        .order_by(Visit.check_in_at.desc())
        .limit(1)
    )
    rejection = VisitRejection(submission_revision=0, note=REJECTION_NOTE)
    await store_rejection(scope, supervisor_id, visit_id, rejection)


async def record_last_syncs(scope: OrganizationScope) -> None:
    last_check_out = scope.select(Visit, func.max(Visit.check_out_at)).where(
        Visit.rep_id == User.id
    )
    await scope.connection.execute(
        scope.update(User).values(
            last_sync_at=func.greatest(User.last_sync_at, last_check_out.scalar_subquery())
        )
    )
