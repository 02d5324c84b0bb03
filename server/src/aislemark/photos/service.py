"""Stores uploaded photos, and decides who may upload and read them."""

import asyncio
from uuid import UUID

from sqlalchemy import and_, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import check_supervisor_role
from aislemark.auth.sessions import Caller
from aislemark.errors import ConflictError, NotFoundError
from aislemark.photos.images import check_jpeg
from aislemark.photos.models import PhotoFile
from aislemark.photos.storage import create_photo_not_found_error, get_photo_path, write_file
from aislemark.photos.urls import PhotoVariant
from aislemark.scope import OrganizationScope, open_scope
from aislemark.settings import Settings
from aislemark.users.models import Role
from aislemark.visits.models import Visit

NEW_PHOTO = insert(PhotoFile)
# Returns a row only for a new photo, or for one that its rep had given up.
CLAIM_PHOTO = NEW_PHOTO.on_conflict_do_update(
    index_elements=[PhotoFile.org_id, PhotoFile.id],
    set_={"is_lost": False},
    where=and_(PhotoFile.is_lost, PhotoFile.visit_id == NEW_PHOTO.excluded.visit_id),
).returning(PhotoFile.id)


async def check_visit_owner(scope: OrganizationScope, caller: Caller, visit_id: UUID) -> None:
    """Accepts a visit in any status, deleted included, because offline work is always accepted."""
    rep_id = await scope.connection.scalar(
        scope.select(Visit, Visit.rep_id).where(Visit.id == visit_id)
    )
    if rep_id != caller.user_id:
        raise NotFoundError("visit_not_found", "This photo's visit isn't one of yours.")


async def check_repeated_upload(
    scope: OrganizationScope, photo_id: UUID, visit_id: UUID | None
) -> None:
    stored_visit_id = await scope.connection.scalar(
        scope.select(PhotoFile, PhotoFile.visit_id).where(PhotoFile.id == photo_id)
    )
    if stored_visit_id != visit_id:
        raise ConflictError("photo_id_taken", "This photo already belongs somewhere else.")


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
    await asyncio.to_thread(check_jpeg, content)

    async with open_scope(engine, caller.org_id) as scope:
        if visit_id is not None:
            await check_visit_owner(scope, caller, visit_id)
        row = {"org_id": caller.org_id, "id": photo_id, "visit_id": visit_id}
        # The uncommitted row blocks concurrent uploads of photo_id until the file is on disk.
        if await scope.connection.scalar(CLAIM_PHOTO, row):
            path = get_photo_path(settings, caller.org_id, photo_id, PhotoVariant.ORIGINAL)
            await write_file(path, content)
        else:
            await check_repeated_upload(scope, photo_id, visit_id)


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
