"""Tracks the photos of a submitted visit, until the visit is synced."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.photos.models import PhotoFile
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope, open_scope
from aislemark.visits.changes import record_event, update_visit
from aislemark.visits.entry_models import VisitPhotoRow
from aislemark.visits.flags import add_flags
from aislemark.visits.models import Visit, VisitFlag, VisitStatus
from aislemark.visits.progress import lock_own_visit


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
    is_file_of_photo = and_(
        scope.match_rows(PhotoFile),
        PhotoFile.id == VisitPhotoRow.id,
        PhotoFile.visit_id == visit_id,
    )
    result = await scope.connection.execute(
        scope.select(
            Visit,
            Visit.id,
            Visit.rep_id,
            Visit.submission_revision,
            Visit.flags,
            (func.count(VisitPhotoRow.id) == func.count(PhotoFile.id)).label("is_complete"),
            func.bool_or(PhotoFile.is_lost).label("has_lost_photo"),
        )
        .outerjoin(VisitPhotoRow)
        .outerjoin(PhotoFile, is_file_of_photo)
        .where(Visit.id == visit_id, Visit.status == VisitStatus.SUBMITTED)
        .group_by(Visit.org_id, Visit.id)
    )
    return result.one_or_none()


def build_delivery_values(delivery: AnyRow) -> dict[str, Any]:
    values: dict[str, Any] = {}
    if delivery.has_lost_photo and VisitFlag.PHOTO_MISSING not in delivery.flags:
        values["flags"] = add_flags(delivery.flags, [VisitFlag.PHOTO_MISSING])
    if delivery.is_complete:
        values["status"] = VisitStatus.SYNCED
    return values


async def mark_synced_if_complete(engine: AsyncEngine, org_id: UUID, visit_id: UUID) -> None:
    """Sets a submitted visit to synced once each of its photos is uploaded or given up.

    Call it after the commit of a submit, an upload or a lost photo. Inside their transactions,
    two concurrent requests would each miss the other's write.
    """
    async with open_scope(engine, org_id) as scope:
        # Most calls have nothing to write, so the first read does not take the change lock.
        delivery = await fetch_delivery(scope, visit_id)
        if not (delivery and build_delivery_values(delivery)):
            return
        await scope.lock_changes()
        delivery = await fetch_delivery(scope, visit_id)
        if not (delivery and (values := build_delivery_values(delivery))):
            return
        await update_visit(scope, delivery, values)
        if delivery.is_complete:
            await record_event(
                scope, visit_id, VisitStatus.SYNCED, delivery.submission_revision, user_id=None
            )
