"""Brings a restored server to the state in which it accepts a phone's work on one visit."""

from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.recovery.catalog import recover_snapshot, recover_store
from aislemark.recovery.receipts import get_receipt_epoch, is_valid_receipt
from aislemark.recovery.schemas import VisitRecovery
from aislemark.rows import AnyRow, fetch_row, upsert_synced_row
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.changes import HistoryStep, record_event, update_visit
from aislemark.visits.document import VisitDocument
from aislemark.visits.missions import reopen_missions
from aislemark.visits.models import Visit, VisitStatus
from aislemark.visits.progress import apply_progress, build_work_values, fetch_own_visit
from aislemark.visits.records import create_visit_not_found_error
from aislemark.visits.rejection import build_rejection_values
from aislemark.visits.schemas import VisitProgress

LOST_REJECTION_NOTE = "The note of this rejection was lost when the server was restored."


async def recover_plan(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, recovery: VisitRecovery
) -> None:
    await recover_store(scope, recovery.store_id, recovery.store)
    plan = {"store_id": recovery.store_id, "rep_id": caller.user_id, "date": recovery.date}
    await upsert_synced_row(scope, Visit, visit_id, {**plan, "status": VisitStatus.PLANNED})
    await record_event(scope, visit_id, HistoryStep(VisitStatus.PLANNED, 0, user_id=None))


async def recover_unplanned_visit(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, recovery: VisitRecovery
) -> None:
    """An unplanned visit exists only from its check-in, so it returns in progress."""
    check_in = VisitProgress(
        status="in_progress",
        submission_revision=0,
        date=recovery.date,
        unplanned_store_id=recovery.store_id,
        document=recovery.document,
        skip_reason=None,
        skip_note=None,
    )
    await recover_store(scope, recovery.store_id, recovery.store)
    await apply_progress(scope, caller, visit_id, check_in, recovery.sent_at)


async def recover_rejection(
    scope: OrganizationScope, visit: AnyRow, recovery: VisitRecovery, document: VisitDocument
) -> None:
    """Reopens visit at the phone's revision, with the phone's document."""
    note = recovery.rejection_note or LOST_REJECTION_NOTE
    revision = recovery.submission_revision
    await reopen_missions(
        scope, visit.id, (mission.id for mission in document.config_snapshot.missions)
    )
    await update_visit(
        scope,
        visit,
        build_work_values(visit, recovery.date, document, recovery.sent_at)
        | build_rejection_values(revision, note),
        HistoryStep(VisitStatus.REJECTED, revision - 1, user_id=None, note=note),
    )


async def store_recovery(
    scope: OrganizationScope,
    settings: Settings,
    caller: Caller,
    visit_id: UUID,
    recovery: VisitRecovery,
) -> None:
    """Changes nothing unless the server lacks something. Repeating it is harmless."""
    if not is_valid_receipt(settings, caller, visit_id, recovery):
        raise create_visit_not_found_error()
    if get_receipt_epoch(recovery.receipt) == caller.sync_epoch:
        return

    await scope.lock_changes()
    scope.notify_reps([caller.user_id])
    if await fetch_row(scope, Visit, visit_id) is None:
        recover_visit = recover_unplanned_visit if recovery.is_unplanned else recover_plan
        await recover_visit(scope, caller, visit_id, recovery)
    if recovery.document is None:
        return
    visit = await fetch_own_visit(scope, caller, visit_id)
    await recover_snapshot(scope, visit, recovery.document.config_snapshot)
    if recovery.submission_revision > visit.submission_revision:
        await recover_rejection(scope, visit, recovery, recovery.document)
