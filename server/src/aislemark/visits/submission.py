"""Validates, scores and stores a submitted visit."""

import datetime as dt
from uuid import UUID

from aislemark.auth.sessions import Caller
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.changes import HistoryStep, record_event, update_visit
from aislemark.visits.delivery import (
    build_delivery_values,
    fetch_delivery,
    lock_delivery,
    settle_delivery,
)
from aislemark.visits.document import VisitDocument
from aislemark.visits.entries import build_entries, delete_entries, insert_entries
from aislemark.visits.missions import settle_missions
from aislemark.visits.models import Visit, VisitEvent, VisitStatus
from aislemark.visits.progress import (
    accepts_work,
    build_work_values,
    fetch_or_create_visit,
    keep_original_attendance,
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


async def store_first_submission(
    scope: OrganizationScope, visit: AnyRow, submission: VisitSubmission
) -> None:
    """The change lock begins at update_visit(), after the costly steps."""
    document = keep_original_attendance(visit, submission.document)
    check_document(document)
    await check_references(scope, document.config_snapshot, visit.store_id)
    if was_rejected(visit):
        await delete_entries(scope, visit.id)
    await insert_entries(scope, visit.id, build_entries(document))
    delivery = await fetch_delivery(scope, visit.id)
    values = {
        **build_work_values(visit, submission.date, document, submission.sent_at),
        **score_document(document).model_dump(),
        "status": VisitStatus.SUBMITTED,
        "submitted_at": dt.datetime.now(dt.UTC),
        "rejection_note": None,
    }
    step = HistoryStep(VisitStatus.SUBMITTED, visit.submission_revision, visit.rep_id)
    await update_visit(scope, visit, values, step)
    await settle_missions(scope, visit, document.mission_answers)
    if build_delivery_values(delivery):
        await settle_delivery(scope, visit.id)


async def store_submission(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, submission: VisitSubmission
) -> None:
    """The first submit of the current revision wins. An older revision changes nothing."""
    revision = submission.submission_revision
    await lock_delivery(scope, visit_id)
    visit = await fetch_or_create_visit(scope, caller, visit_id, submission)
    if accepts_work(visit, revision):
        await store_first_submission(scope, visit, submission)
    elif revision == visit.submission_revision:
        await keep_if_different(scope, visit, keep_original_attendance(visit, submission.document))
        await settle_delivery(scope, visit_id)
