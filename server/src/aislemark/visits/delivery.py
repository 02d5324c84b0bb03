"""Tracks the photos of a submitted visit, until the visit is synced."""

from hashlib import blake2b
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, case, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import aliased

from aislemark.auth.sessions import Caller
from aislemark.integrations.events import publish_visit_event
from aislemark.integrations.models import WebhookEvent
from aislemark.photos.models import PhotoFile
from aislemark.rows import AnyRow
from aislemark.scope import PREBUILT, OrganizationScope, run_optimistically
from aislemark.visits.changes import HistoryStep, update_visit
from aislemark.visits.entry_models import VisitPhotoRow
from aislemark.visits.flags import add_flags
from aislemark.visits.models import DONE_STATUSES, Visit, VisitFlag, VisitStatus
from aislemark.visits.progress import fetch_own_visit

DELIVERY_LOCK = func.pg_advisory_xact_lock(bindparam("delivery_lock_key", type_=BigInteger))
LOCK_DELIVERY = select(DELIVERY_LOCK)
IS_FILE_OF_PHOTO = and_(
    PREBUILT.match_rows(PhotoFile), PhotoFile.id == VisitPhotoRow.id, PhotoFile.visit_id == Visit.id
)
LostFile = aliased(PhotoFile)
# A lost photo that the rep replaced after a rejection still keeps the flag.
HAS_RECOVERED_PHOTOS = case(
    (
        func.array_position(Visit.flags, VisitFlag.PHOTO_MISSING.value).is_not(None),
        ~exists().where(
            LostFile.org_id == Visit.org_id, LostFile.visit_id == Visit.id, LostFile.is_lost
        ),
    ),
    else_=False,
)
SELECT_DELIVERY = (
    PREBUILT.select(
        Visit,
        Visit.id,
        Visit.version,
        Visit.rep_id,
        Visit.status,
        Visit.submission_revision,
        Visit.flags,
        HAS_RECOVERED_PHOTOS.label("has_recovered_photos"),
        (func.count(VisitPhotoRow.id) == func.count(PhotoFile.id)).label("is_complete"),
        func.bool_or(PhotoFile.is_lost).label("has_lost_photo"),
    )
    .outerjoin(VisitPhotoRow)
    .outerjoin(PhotoFile, IS_FILE_OF_PHOTO)
    .where(Visit.id == bindparam("visit_id"))
    .group_by(Visit.org_id, Visit.id)
)


def compute_delivery_lock_key(org_id: UUID, visit_id: UUID) -> int:
    digest = blake2b(org_id.bytes + visit_id.bytes, digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


async def lock_delivery(scope: OrganizationScope, visit_id: UUID) -> None:
    """Serializes one visit's submits and uploads, so that the last one sees the others' rows.

    Take it before the change lock.
    """
    lock_key = compute_delivery_lock_key(scope.org_id, visit_id)
    await scope.execute(LOCK_DELIVERY, delivery_lock_key=lock_key)


async def give_up_photo(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, photo_id: UUID
) -> None:
    """Stops waiting for a photo whose file is gone, unless it has been uploaded already."""
    await fetch_own_visit(scope, caller, visit_id)
    await scope.connection.execute(
        insert(PhotoFile)
        .values(org_id=scope.org_id, id=photo_id, visit_id=visit_id, is_lost=True)
        .on_conflict_do_nothing()
    )


async def fetch_delivery(scope: OrganizationScope, visit_id: UUID) -> AnyRow:
    """Returns the state of the photos in a visit's newest submission."""
    return (await scope.execute(SELECT_DELIVERY, visit_id=visit_id)).one()


def build_delivery_values(delivery: AnyRow) -> dict[str, Any]:
    values: dict[str, Any] = {}
    if delivery.has_lost_photo and VisitFlag.PHOTO_MISSING not in delivery.flags:
        values["flags"] = add_flags(delivery.flags, [VisitFlag.PHOTO_MISSING])
        # The reviewer has not seen this flag.
        values |= {"reviewed_at": None, "reviewer_id": None}
    if delivery.has_recovered_photos:
        values["flags"] = [flag for flag in delivery.flags if flag != VisitFlag.PHOTO_MISSING]
    if delivery.is_complete and delivery.status is not VisitStatus.SYNCED:
        values["status"] = VisitStatus.SYNCED
    return values


async def settle_delivery(scope: OrganizationScope, visit_id: UUID) -> None:
    """Sets a submitted visit to synced once each of its photos is uploaded or given up.

    It also keeps VisitFlag.PHOTO_MISSING current: a photo that was given up can still arrive.
    The transaction holds the visit's delivery lock.
    """
    delivery = await fetch_delivery(scope, visit_id)
    values = build_delivery_values(delivery)
    if delivery.status not in DONE_STATUSES or not values:
        return
    step = HistoryStep(VisitStatus.SYNCED, delivery.submission_revision, user_id=None)
    await update_visit(scope, delivery, values, step if "status" in values else None)
    if "status" in values:
        await publish_visit_event(scope, WebhookEvent.VISIT_SYNCED, visit_id)


async def settle_photo_visit(engine: AsyncEngine, org_id: UUID, photo_id: UUID) -> UUID | None:
    """Settles a photo's visit, and returns its id. give_up_photo() holds no delivery lock."""

    async def lock_and_settle(scope: OrganizationScope) -> UUID | None:
        visit_id: UUID | None = await scope.connection.scalar(
            scope.select(PhotoFile, PhotoFile.visit_id).where(PhotoFile.id == photo_id)
        )
        if visit_id is not None:
            await lock_delivery(scope, visit_id)
            await settle_delivery(scope, visit_id)
        return visit_id

    return await run_optimistically(engine, org_id, lock_and_settle)
