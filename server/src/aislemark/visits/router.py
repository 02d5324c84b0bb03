from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from aislemark.auth.dependencies import SignedInCaller, SupervisorCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.recovery.receipts import add_receipts
from aislemark.scope import open_autocommit_scope, open_scope, run_optimistically
from aislemark.sync.epoch import ExpectedEpoch, check_epoch
from aislemark.visits.records import fetch_visits_by_id
from aislemark.visits.rejection import store_rejection
from aislemark.visits.review import store_review
from aislemark.visits.schemas import VisitRecord, VisitRejection, VisitReview, VisitSubmission
from aislemark.visits.submission import store_submission

router = APIRouter(prefix="/visits", tags=["visits"])


@router.post("/{visit_id}/submit")
async def submit_visit(
    visit_id: UUID,
    submission: VisitSubmission,
    caller: SignedInCaller,
    engine: Engine,
    settings: AppSettings,
    expected_epoch: ExpectedEpoch = None,
) -> VisitRecord:
    """Scores and stores the caller's visit, and returns its current record.

    A repeat, an older revision and a second phone's document also succeed, but change no answer.
    """
    check_epoch(caller.sync_epoch, expected_epoch)
    await run_optimistically(
        engine, caller.org_id, lambda scope: store_submission(scope, caller, visit_id, submission)
    )
    async with open_autocommit_scope(engine, caller.org_id) as scope:
        [record] = await fetch_visits_by_id(scope, caller, [visit_id])
    add_receipts(settings, caller, [record])
    return record


@router.post("/{visit_id}/reject")
async def reject_visit(
    visit_id: UUID, rejection: VisitRejection, caller: SupervisorCaller, engine: Engine
) -> VisitRecord:
    """Reopens a submitted or synced visit for its rep, with a note."""
    async with open_scope(engine, caller.org_id) as scope:
        await store_rejection(scope, caller.user_id, visit_id, rejection)
        [record] = await fetch_visits_by_id(scope, caller, [visit_id])
    return record


@router.post("/{visit_id}/review", status_code=HTTPStatus.NO_CONTENT)
async def review_visit(
    visit_id: UUID, review: VisitReview, caller: SupervisorCaller, engine: Engine
) -> None:
    """Marks a submitted or synced visit as reviewed. A rejection clears the mark."""
    async with open_scope(engine, caller.org_id) as scope:
        await store_review(scope, caller.user_id, visit_id, review)
