"""Sends a submitted visit back to its rep."""

from typing import Any
from uuid import UUID

from aislemark.errors import ConflictError
from aislemark.integrations.events import publish_visit_event
from aislemark.integrations.models import WebhookEvent
from aislemark.rows import fetch_row
from aislemark.scope import OrganizationScope
from aislemark.visits.changes import HistoryStep, update_visit
from aislemark.visits.document import VisitDocument
from aislemark.visits.missions import reopen_missions
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus
from aislemark.visits.records import create_visit_not_found_error
from aislemark.visits.review import check_reviewed_revision
from aislemark.visits.schemas import VisitRejection, VisitScores


def build_rejection_values(next_revision: int, note: str) -> dict[str, Any]:
    return {
        **dict.fromkeys(VisitScores.model_fields),
        "status": VisitStatus.IN_PROGRESS,
        "submission_revision": next_revision,
        "rejection_note": note,
        "reviewed_at": None,
        "reviewer_id": None,
    }


async def store_rejection(
    scope: OrganizationScope, supervisor_id: UUID, visit_id: UUID, rejection: VisitRejection
) -> None:
    """Repeating the rejection that the visit is waiting on changes nothing."""
    await scope.lock_changes()
    visit = await fetch_row(scope, Visit, visit_id)
    if visit is None or visit.deleted_at is not None:
        raise create_visit_not_found_error()
    next_revision = rejection.submission_revision + 1
    if (visit.submission_revision, visit.rejection_note) == (next_revision, rejection.note):
        return
    if visit.rejection_note is not None:
        raise ConflictError("visit_already_rejected", "This visit has already been rejected.")
    if visit.status not in DONE_STATUSES:
        raise ConflictError("visit_not_submitted", "Only a submitted visit can be rejected.")
    check_reviewed_revision(visit, rejection.submission_revision)

    listed_missions = VisitDocument.model_validate(visit.document).config_snapshot.missions
    await reopen_missions(scope, visit_id, (mission.id for mission in listed_missions))
    await update_visit(
        scope,
        visit,
        build_rejection_values(next_revision, rejection.note),
        HistoryStep(VisitStatus.REJECTED, visit.submission_revision, supervisor_id, rejection.note),
    )
    await publish_visit_event(scope, WebhookEvent.VISIT_REJECTED, visit_id)
