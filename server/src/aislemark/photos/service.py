"""Stores uploaded photos, and decides who may upload and read them."""

import asyncio
from pathlib import Path
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import check_supervisor_role
from aislemark.auth.sessions import Caller
from aislemark.errors import ConflictError, NotFoundError
from aislemark.photos.images import check_jpeg
from aislemark.photos.models import PhotoFile
from aislemark.photos.storage import create_photo_not_found_error, get_photo_path, write_file
from aislemark.photos.urls import PhotoVariant
from aislemark.scope import OrganizationScope, run_optimistically
from aislemark.settings import Settings
from aislemark.users.models import Role
from aislemark.visits.delivery import DELIVERY_LOCK, compute_delivery_lock_key, settle_delivery
from aislemark.visits.models import Visit

ORG_ID, PHOTO_ID, VISIT_ID, USER_ID = (
    bindparam(name, type_=Uuid) for name in ("org_id", "photo_id", "visit_id", "user_id")
)
# The visit's status and deletion do not matter, because offline work is always accepted.
MAY_UPLOAD = or_(
    VISIT_ID.is_(None),
    exists().where(Visit.org_id == ORG_ID, Visit.id == VISIT_ID, Visit.rep_id == USER_ID),
)
PERMITTED_PHOTO = (
    select(ORG_ID, PHOTO_ID, VISIT_ID).select_from(DELIVERY_LOCK.alias()).where(MAY_UPLOAD)
)
# Returns a row only for a permitted upload of a new photo, or of one that its rep had given up.
CLAIM_PHOTO = (
    insert(PhotoFile)
    .from_select(["org_id", "id", "visit_id"], PERMITTED_PHOTO)
    .on_conflict_do_update(
        index_elements=[PhotoFile.org_id, PhotoFile.id],
        set_={"is_lost": False},
        where=and_(PhotoFile.is_lost, PhotoFile.visit_id == VISIT_ID),
    )
    .returning(PhotoFile.id)
)


async def check_repeated_upload(scope: OrganizationScope, parameters: dict[str, object]) -> None:
    """Refuses an upload that claimed no row, unless it repeats a stored one."""
    if not await scope.connection.scalar(select(MAY_UPLOAD), parameters):
        raise NotFoundError("visit_not_found", "This photo's visit isn't one of yours.")
    stored_visit_id = await scope.connection.scalar(
        scope.select(PhotoFile, PhotoFile.visit_id).where(PhotoFile.id == parameters["photo_id"])
    )
    if stored_visit_id != parameters["visit_id"]:
        raise ConflictError("photo_id_taken", "This photo already belongs somewhere else.")


def check_and_write_jpeg(path: Path, content: bytes) -> None:
    """Both steps block, and share one call in the thread pool."""
    check_jpeg(content)
    write_file(path, content)


async def store_photo(
    engine: AsyncEngine,
    settings: Settings,
    caller: Caller,
    photo_id: UUID,
    visit_id: UUID | None,
    content: bytes,
) -> None:
    """Stores a visit's photo or, without visit_id, a reference image. The first upload wins."""
    if visit_id is None:
        check_supervisor_role(caller)
    path = get_photo_path(settings, caller.org_id, photo_id, PhotoVariant.ORIGINAL)
    parameters: dict[str, object] = {
        "org_id": caller.org_id,
        "photo_id": photo_id,
        "visit_id": visit_id,
        "user_id": caller.user_id,
        "delivery_lock_key": compute_delivery_lock_key(caller.org_id, visit_id or photo_id),
    }

    async def claim_and_write(scope: OrganizationScope) -> None:
        # The uncommitted row blocks concurrent uploads of photo_id until the file is on disk.
        if await scope.connection.scalar(CLAIM_PHOTO, parameters):
            await asyncio.to_thread(check_and_write_jpeg, path, content)
            if visit_id is None:
                # Phones usually pull the checklist item before its image arrives.
                await scope.lock_changes()
                scope.notify_all_reps()
        else:
            await check_repeated_upload(scope, parameters)
            # MEDIA_DIRECTORY can be restored to an earlier moment than the database.
            if not await asyncio.to_thread(path.exists):
                await asyncio.to_thread(check_and_write_jpeg, path, content)
        if visit_id is not None:
            await settle_delivery(scope, visit_id)

    await run_optimistically(engine, caller.org_id, claim_and_write)


async def check_photo_access(scope: OrganizationScope, caller: Caller, photo_id: UUID) -> None:
    """A supervisor reads every photo; a rep reads reference images and their own visits' photos."""
    statement = scope.select(PhotoFile, PhotoFile.id).where(
        PhotoFile.id == photo_id, ~PhotoFile.is_lost
    )
    if caller.role is not Role.SUPERVISOR:
        statement = statement.outerjoin(Visit).where(
            or_(PhotoFile.visit_id.is_(None), Visit.rep_id == caller.user_id)
        )
    if await scope.connection.scalar(statement) is None:
        raise create_photo_not_found_error()
