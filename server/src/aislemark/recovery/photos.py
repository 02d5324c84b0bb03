"""Finds the photos whose row or file a restore removed."""

import asyncio
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.photos.models import PhotoFile
from aislemark.photos.storage import get_photo_path
from aislemark.photos.urls import PhotoVariant
from aislemark.rows import match_ids
from aislemark.scope import open_scope
from aislemark.settings import Settings
from aislemark.visits.models import Visit


async def fetch_missing_photo_ids(
    engine: AsyncEngine, settings: Settings, caller: Caller, photo_ids: list[UUID]
) -> list[UUID]:
    """A photo that was given up is not missing. One of another user's visit always is."""
    async with open_scope(engine, caller.org_id) as scope:
        result = await scope.connection.execute(
            scope.select(PhotoFile, PhotoFile.id, PhotoFile.is_lost)
            .outerjoin(Visit)
            .where(
                match_ids(PhotoFile.id, photo_ids),
                or_(PhotoFile.visit_id.is_(None), Visit.rep_id == caller.user_id),
            )
        )
        photos = result.all()

    def list_settled_ids() -> set[UUID]:
        return {
            photo.id
            for photo in photos
            if photo.is_lost
            or get_photo_path(settings, caller.org_id, photo.id, PhotoVariant.ORIGINAL).exists()
        }

    settled_ids = await asyncio.to_thread(list_settled_ids)
    return [photo_id for photo_id in photo_ids if photo_id not in settled_ids]
