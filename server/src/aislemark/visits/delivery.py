"""Tracks the photos of a submitted visit, until the visit is synced."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.integrations.events import publish_visit_event
from aislemark.integrations.models import WebhookEvent
from aislemark.photos.models import PhotoFile
from aislemark.rows import AnyRow
from aislemark.scope import PREBUILT, OrganizationScope, open_autocommit_scope, open_scope
from aislemark.visits.changes import HistoryStep, update_visit
from aislemark.visits.entry_models import VisitPhotoRow
from aislemark.visits.flags import add_flags
from aislemark.visits.models import Visit, VisitFlag, VisitStatus
from aislemark.visits.progress import lock_own_visit

IS_FILE_OF_PHOTO = and_(
    PREBUILT.match_rows(PhotoFile), PhotoFile.id == VisitPhotoRow.id, PhotoFile.visit_id == Visit.id
)
SELECT_DELIVERY = (
    PREBUILT.select(
        Visit,
        Visit.id,
        Visit.rep_id,
        Visit.submission_revision,
        Visit.flags,
        (func.count(VisitPhotoRow.id) == func.count(PhotoFile.id)).label("is_complete"),
        func.bool_or(PhotoFile.is_lost).label("has_lost_photo"),
    )
    .outerjoin(VisitPhotoRow)
    .outerjoin(PhotoFile, IS_FILE_OF_PHOTO)
    .where(Visit.id == bindparam("visit_id"), Visit.status == VisitStatus.SUBMITTED)
    .group_by(Visit.org_id, Visit.id)
)


async def give_up_photo(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, photo_id: UUID
) -> None:
    """Stops waiting for a photo whose file is gone, unless it has been uploaded already."""
    await lock_own_visit(scope, caller, visit_id)
    await scope.connection.execute(
        insert(PhotoFile)
        .values(org_id=scope.org_id, id=photo_id, visit_id=visit_id, is_lost=True)
        .on_conflict_do_nothing()
    )


async def fetch_delivery(scope: OrganizationScope, visit_id: UUID) -> AnyRow | None:
    """Returns the state of a submitted visit's photos, or None for any other status."""
    return (await scope.execute(SELECT_DELIVERY, visit_id=visit_id)).one_or_none()


def build_delivery_values(delivery: AnyRow) -> dict[str, Any]:
    values: dict[str, Any] = {}
    if delivery.has_lost_photo and VisitFlag.PHOTO_MISSING not in delivery.flags:
        values["flags"] = add_flags(delivery.flags, [VisitFlag.PHOTO_MISSING])
        # The reviewer has not seen this flag.
        values |= {"reviewed_at": None, "reviewer_id": None}
    if delivery.is_complete:
        values["status"] = VisitStatus.SYNCED
    return values


async def mark_synced_if_complete(engine: AsyncEngine, org_id: UUID, visit_id: UUID) -> None:
    """Sets a submitted visit to synced once each of its photos is uploaded or given up.

    Call it after the commit of a submit, an upload or a lost photo. Inside their transactions,
    two concurrent requests would each miss the other's write.
    """
    # Most calls have nothing to write, so the first read does not take the change lock.
    async with open_autocommit_scope(engine, org_id) as scope:
        delivery = await fetch_delivery(scope, visit_id)
    if not (delivery and build_delivery_values(delivery)):
        return
    async with open_scope(engine, org_id) as scope:
        await scope.lock_changes_for_rep(delivery.rep_id)
        delivery = await fetch_delivery(scope, visit_id)
        if not (delivery and (values := build_delivery_values(delivery))):
            return
        step = HistoryStep(VisitStatus.SYNCED, delivery.submission_revision, user_id=None)
        await update_visit(scope, delivery, values, step if delivery.is_complete else None)
        if delivery.is_complete:
            await publish_visit_event(scope, WebhookEvent.VISIT_SYNCED, visit_id)
