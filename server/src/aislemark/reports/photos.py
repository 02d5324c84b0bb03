"""Adds the upload state and signed URLs to the photo records of visits."""

from collections.abc import Sequence
from uuid import UUID

from aislemark.photos.models import PhotoFile
from aislemark.photos.urls import sign_photo_urls
from aislemark.reports.schemas import PhotoState, ReportPhoto
from aislemark.rows import match_ids
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.document import VisitPhoto


async def fetch_report_photos(
    scope: OrganizationScope, settings: Settings, photos: Sequence[tuple[UUID, VisitPhoto]]
) -> list[ReportPhoto]:
    """Returns one ReportPhoto for each (visit_id, photo) in photos, in the same order.

    A document can list any id, so only a file that was uploaded to that visit counts.
    """
    if not photos:
        return []
    files = await scope.connection.execute(
        scope.select(PhotoFile, PhotoFile.visit_id, PhotoFile.id, PhotoFile.is_lost).where(
            match_ids(PhotoFile.id, [photo.id for _, photo in photos])
        )
    )
    states = {
        (file.visit_id, file.id): PhotoState.LOST if file.is_lost else PhotoState.UPLOADED
        for file in files
    }

    def build_report_photo(visit_id: UUID, photo: VisitPhoto) -> ReportPhoto:
        state = states.get((visit_id, photo.id), PhotoState.PENDING)
        is_uploaded = state is PhotoState.UPLOADED
        urls = sign_photo_urls(settings, scope.org_id, photo.id) if is_uploaded else None
        return ReportPhoto(state=state, urls=urls, **dict(photo))

    return [build_report_photo(visit_id, photo) for visit_id, photo in photos]
