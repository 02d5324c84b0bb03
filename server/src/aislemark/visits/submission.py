"""Validates, scores and stores a submitted visit."""

from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.changes import HistoryStep, record_event, update_visit
from aislemark.visits.document import VisitDocument
from aislemark.visits.entries import build_entries, delete_entries, insert_entries
from aislemark.visits.missions import settle_missions
from aislemark.visits.models import Visit, VisitEvent, VisitStatus
from aislemark.visits.progress import (
    accepts_work,
    build_work_values,
    check_revision_exists,
    fetch_own_visit,
    keep_original_attendance,
    lock_own_visit,
    was_rejected,
)
from aislemark.visits.references import check_references
from aislemark.visits.schemas import VisitSubmission
from aislemark.visits.scoring import score_document
from aislemark.visits.validation import check_document


async def keep_if_different(
    scope: OrganizationScope, visit: AnyRow, document: VisitDocument
) -> None:
    """Adds a later submit of one revision to the history, unless it repeats an earlier one."""
    stored_documents = await scope.connection.scalars(
        scope.select(Visit, Visit.document)
        .where(Visit.id == visit.id)
        .union_all(
            scope.select(VisitEvent, VisitEvent.unscored_document).where(
                VisitEvent.visit_id == visit.id,
                VisitEvent.submission_revision == visit.submission_revision,
                VisitEvent.unscored_document.is_not(None),
            )
        )
    )
    if all(VisitDocument.model_validate(stored) != document for stored in stored_documents):
        step = HistoryStep(
            VisitStatus.SUBMITTED,
            visit.submission_revision,
            visit.rep_id,
            unscored_document=document.model_dump(mode="json", by_alias=True),
        )
        await record_event(scope, visit.id, step)


async def store_if_first(
    scope: OrganizationScope, caller: Caller, visit: AnyRow, submission: VisitSubmission
) -> bool:
    """Returns False if a concurrent submit came first. visit was read without the change lock."""
    document = keep_original_attendance(visit, submission.document)
    check_document(document)
    await check_references(scope, document.config_snapshot, visit.store_id)
    entries, scores = build_entries(document), score_document(document).model_dump()

    visit = await lock_own_visit(scope, caller, visit.id)
    if not accepts_work(visit, submission.submission_revision):
        return False
    if was_rejected(visit):
        await delete_entries(scope, visit.id)
    await insert_entries(scope, visit.id, entries)
    await settle_missions(scope, visit, document.mission_answers)
    values = {
        **build_work_values(visit, submission.date, document, submission.sent_at),
        **scores,
        "status": VisitStatus.SUBMITTED,
        "submitted_at": await scope.lock_changes(),
        "rejection_note": None,
    }
    step = HistoryStep(VisitStatus.SUBMITTED, visit.submission_revision, caller.user_id)
    await update_visit(scope, visit, values, step)
    return True


async def store_submission(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, submission: VisitSubmission
) -> None:
    """The first submit of the current revision wins. An older revision changes nothing."""
    revision = submission.submission_revision
    visit = await fetch_own_visit(scope, caller, visit_id)
    check_revision_exists(visit, revision)
    if accepts_work(visit, revision) and await store_if_first(scope, caller, visit, submission):
        return
    visit = await lock_own_visit(scope, caller, visit_id)
    if revision == visit.submission_revision:
        await keep_if_different(scope, visit, keep_original_attendance(visit, submission.document))
