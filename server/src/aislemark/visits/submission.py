"""Validates, scores and stores a submitted visit."""

from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.changes import record_event, update_visit
from aislemark.visits.document import VisitDocument
from aislemark.visits.entries import delete_entries, insert_entries
from aislemark.visits.missions import settle_missions
from aislemark.visits.models import DONE_STATUSES, Visit, VisitEvent, VisitStatus
from aislemark.visits.progress import (
    build_work_values,
    check_revision_exists,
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
        await record_event(
            scope,
            visit.id,
            VisitStatus.SUBMITTED,
            visit.submission_revision,
            user_id=visit.rep_id,
            unscored_document=document.model_dump(mode="json", by_alias=True),
        )


async def store_submission(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, submission: VisitSubmission
) -> None:
    """The first submit of the current revision wins. An older revision changes nothing."""
    visit = await lock_own_visit(scope, caller, visit_id)
    check_revision_exists(visit, submission.submission_revision)
    if submission.submission_revision < visit.submission_revision:
        return
    document = keep_original_attendance(visit, submission.document)
    if visit.status in DONE_STATUSES:
        await keep_if_different(scope, visit, document)
        return

    check_document(document)
    await check_references(scope, document.config_snapshot, visit.store_id)
    if was_rejected(visit):
        await delete_entries(scope, visit_id)
    await insert_entries(scope, visit_id, document)
    await settle_missions(scope, visit, document.mission_answers)
    await update_visit(
        scope,
        visit,
        {
            **build_work_values(visit, submission.date, document, submission.sent_at),
            **score_document(document).model_dump(),
            "status": VisitStatus.SUBMITTED,
            "submitted_at": await scope.lock_changes(),
            "rejection_note": None,
        },
    )
    await record_event(
        scope, visit_id, VisitStatus.SUBMITTED, visit.submission_revision, user_id=caller.user_id
    )
