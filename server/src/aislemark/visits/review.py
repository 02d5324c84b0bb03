"""Marks a submitted visit as reviewed by a supervisor."""

from uuid import UUID

from aislemark.errors import ConflictError
from aislemark.rows import AnyRow, fetch_row
from aislemark.scope import OrganizationScope
from aislemark.visits.models import DONE_STATUSES, Visit
from aislemark.visits.records import create_visit_not_found_error
from aislemark.visits.schemas import VisitReview


def check_reviewed_revision(visit: AnyRow, submission_revision: int) -> None:
    if visit.submission_revision != submission_revision:
        raise ConflictError(
            "visit_resubmitted",
            "This visit was submitted again after you opened it. Review the new answers first.",
        )


async def store_review(
    scope: OrganizationScope, supervisor_id: UUID, visit_id: UUID, review: VisitReview
) -> None:
    """A visit that is already reviewed keeps its first reviewer."""
    changed_at = await scope.lock_changes()
    visit = await fetch_row(scope, Visit, visit_id)
    if visit is None or visit.deleted_at is not None:
        raise create_visit_not_found_error()
    if visit.status not in DONE_STATUSES:
        raise ConflictError("visit_not_submitted", "Only a submitted visit can be reviewed.")
    check_reviewed_revision(visit, review.submission_revision)
    if review.is_reviewed == (visit.reviewed_at is not None):
        return
    # Phones do not store these columns, so the visit's version stays and no phone pulls it again.
    await scope.connection.execute(
        scope.update(Visit)
        .where(Visit.id == visit_id)
        .values(
            reviewed_at=changed_at if review.is_reviewed else None,
            reviewer_id=supervisor_id if review.is_reviewed else None,
        )
    )
