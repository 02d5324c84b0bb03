"""A rep's check-in, check-out and skip. The rep's work wins, so there is no version check."""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case

from aislemark.auth.sessions import Caller
from aislemark.errors import InvalidInputError
from aislemark.rows import AnyRow
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.visits.changes import HistoryStep, update_visit
from aislemark.visits.document import CheckIn, VisitDocument
from aislemark.visits.flags import add_flags, derive_flags
from aislemark.visits.missions import settle_missions
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus
from aislemark.visits.records import COLUMNS_WITHOUT_DOCUMENT, create_visit_not_found_error
from aislemark.visits.schemas import VisitProgress, VisitWork
from aislemark.visits.unplanned import create_unplanned_visit

SELECT_OWN_VISIT = PREBUILT.select(
    Visit,
    *COLUMNS_WITHOUT_DOCUMENT,
    # Only a rejected visit needs it, and reading it decompresses the whole document.
    case((Visit.submission_revision > 0, Visit.document["checkIn"])).label("check_in"),
).where(Visit.id == bindparam("visit_id"), Visit.rep_id == bindparam("rep_id"))


async def fetch_own_visit(scope: OrganizationScope, caller: Caller, visit_id: UUID) -> AnyRow:
    """Returns caller's visit, deleted or not, without its document."""
    result = await scope.execute(SELECT_OWN_VISIT, visit_id=visit_id, rep_id=caller.user_id)
    visit = result.one_or_none()
    if visit is None:
        raise create_visit_not_found_error()
    return visit


async def fetch_or_create_visit(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, work: VisitWork
) -> AnyRow:
    """Returns caller's visit, which has work's revision or a later one."""
    if work.unplanned_store_id and work.submission_revision == 0:
        await create_unplanned_visit(scope, caller, visit_id, work.unplanned_store_id, work.date)
    visit = await fetch_own_visit(scope, caller, visit_id)
    if work.submission_revision > visit.submission_revision:
        raise InvalidInputError(
            "unknown_revision",
            "This visit does not match the server's copy. Sync, then try again.",
        )
    return visit


def accepts_work(visit: AnyRow, submission_revision: int) -> bool:
    """False once a submit or a rejection has overtaken submission_revision, and from then on."""
    return submission_revision == visit.submission_revision and visit.status not in DONE_STATUSES


def was_rejected(visit: AnyRow) -> bool:
    return bool(visit.submission_revision > 0)


def keep_original_attendance(visit: AnyRow, document: VisitDocument) -> VisitDocument:
    """After a rejection, replaces document's check-in and check-out with the stored ones."""
    if not was_rejected(visit):
        return document
    return document.model_copy(
        update={
            "check_in": CheckIn.model_validate(visit.check_in),
            "check_out_at": visit.check_out_at,
        }
    )


def build_work_values(
    visit: AnyRow, date: dt.date, document: VisitDocument | None, sent_at: dt.datetime
) -> dict[str, Any]:
    """Returns the column values that any work of the rep sets. It restores a deleted visit."""
    # Daily report totals rely on a submitted visit keeping its date.
    was_submitted = visit.status in DONE_STATUSES or was_rejected(visit)
    values: dict[str, Any] = {
        "date": visit.date if was_submitted else date,
        "deleted_at": None,
        "skip_reason": None,
        "skip_note": None,
    }
    if document is None:
        return values
    check_in = document.check_in
    return values | {
        "document": document,
        "check_in_at": check_in.at,
        "check_in_lat": check_in.lat,
        "check_in_lng": check_in.lng,
        "check_in_accuracy_m": check_in.accuracy_m,
        "check_in_distance_m": check_in.distance_m,
        "check_out_at": document.check_out_at,
        "flags": add_flags(visit.flags, derive_flags(document, sent_at, dt.datetime.now(dt.UTC))),
    }


async def apply_progress(
    scope: OrganizationScope,
    caller: Caller,
    visit_id: UUID,
    progress: VisitProgress,
    sent_at: dt.datetime,
) -> int:
    """Returns the visit's version. Progress that a submit or rejection overtook is ignored."""
    visit = await fetch_or_create_visit(scope, caller, visit_id, progress)
    if not accepts_work(visit, progress.submission_revision):
        return int(visit.version)

    status = VisitStatus(progress.status)
    document = progress.document and keep_original_attendance(visit, progress.document)
    values = build_work_values(visit, progress.date, document, sent_at) | {"status": status}
    if status is VisitStatus.SKIPPED:
        values |= {"skip_reason": progress.skip_reason, "skip_note": progress.skip_note or None}
        await settle_missions(scope, visit, document.mission_answers if document else [])
    step = HistoryStep(status, visit.submission_revision, caller.user_id, values["skip_note"])
    return await update_visit(scope, visit, values, None if status is visit.status else step)
