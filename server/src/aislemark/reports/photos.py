"""Adds the upload state and signed URLs to the photo records of visits."""

from collections.abc import Sequence

from aislemark.photos.models import PhotoFile
from aislemark.photos.urls import sign_photo_urls
from aislemark.reports.schemas import PhotoState, ReportPhoto
from aislemark.rows import match_ids
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.document import VisitPhoto


async def fetch_report_photos(
    scope: OrganizationScope, settings: Settings, photos: Sequence[VisitPhoto]
) -> list[ReportPhoto]:
    """Returns one ReportPhoto for each of photos, in the same order."""
    if not photos:
        return []
    files = await scope.connection.execute(
        scope.select(PhotoFile, PhotoFile.id, PhotoFile.is_lost).where(
            match_ids(PhotoFile.id, [photo.id for photo in photos])
        )
    )
    states = {file.id: PhotoState.LOST if file.is_lost else PhotoState.UPLOADED for file in files}

    def build_report_photo(photo: VisitPhoto) -> ReportPhoto:
        state = states.get(photo.id, PhotoState.PENDING)
        is_uploaded = state is PhotoState.UPLOADED
        urls = sign_photo_urls(settings, scope.org_id, photo.id) if is_uploaded else None
        return ReportPhoto(state=state, urls=urls, **dict(photo))

    return [build_report_photo(photo) for photo in photos]
