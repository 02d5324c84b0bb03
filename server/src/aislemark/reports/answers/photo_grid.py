"""The photos of done visits, newest first."""

from typing import Any

from sqlalchemy import Select, func

from aislemark.database import JsonObject
from aislemark.reports.answers.entries import fetch_done_visits, select_entries
from aislemark.reports.answers.schemas import GridPhoto, PhotoFilter, PhotoListQuery, PhotoPage
from aislemark.reports.export_rows import collect_item_names, describe_photo_owner
from aislemark.reports.photos import fetch_report_photos
from aislemark.reports.schemas import ReportPhoto
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.document import VisitPhoto
from aislemark.visits.entry_models import PhotoOwnerType, VisitPhotoRow
from aislemark.visits.models import Visit

NEWEST_PHOTO_FIRST = (
    Visit.date.desc(),
    VisitPhotoRow.taken_at.desc(),
    VisitPhotoRow.visit_id,
    VisitPhotoRow.id,
)


def select_photos(
    scope: OrganizationScope, photo_filter: PhotoFilter, *columns: Any
) -> Select[*tuple[Any, ...]]:
    statement = select_entries(scope, photo_filter, VisitPhotoRow, *columns)
    if photo_filter.task:
        statement = statement.where(VisitPhotoRow.owner_type == photo_filter.task)
    return statement


def get_owner_name(document: JsonObject, photo: JsonObject) -> object:
    item, category, *_form = describe_photo_owner(document, collect_item_names(document), photo)
    return item if category is None else category


def list_reference_image_keys(snapshot: JsonObject, photo: JsonObject) -> list[str]:
    items = []
    if photo["ownerType"] == PhotoOwnerType.PLANOGRAM:
        items = snapshot["planogramItems"]
    elif photo["ownerType"] == PhotoOwnerType.POP:
        items = [item for item in snapshot["popMaterials"] if item["id"] == photo["ownerId"]]
    return list(dict.fromkeys(item["refImageKey"] for item in items if item["refImageKey"]))


def build_grid_photo(visit: AnyRow, photo: ReportPhoto) -> GridPhoto:
    photo_json = photo.model_dump(mode="json", by_alias=True)
    snapshot = visit.document["configSnapshot"]
    markers = visit.document.get("facingMarkers", [])
    return GridPhoto.model_validate(
        {
            **dict(photo),
            "visit": visit,
            "owner_name": get_owner_name(visit.document, photo_json),
            "reference_image_keys": list_reference_image_keys(snapshot, photo_json),
            "marker_count": sum(marker["photoId"] == photo_json["id"] for marker in markers),
        }
    )


async def fetch_photo_page(
    scope: OrganizationScope, settings: Settings, query: PhotoListQuery
) -> PhotoPage:
    count_result = await scope.connection.execute(select_photos(scope, query, func.count()))
    total_count = count_result.scalar_one()
    result = await scope.connection.execute(
        query.slice_rows(select_photos(scope, query, VisitPhotoRow).order_by(*NEWEST_PHOTO_FIRST))
    )
    rows = result.all()
    visits = await fetch_done_visits(scope, {row.visit_id for row in rows}, Visit.document)
    photos = await fetch_report_photos(
        scope, settings, [(row.visit_id, VisitPhoto.model_validate(row)) for row in rows]
    )
    return PhotoPage(
        items=[
            build_grid_photo(visits[row.visit_id], photo)
            for row, photo in zip(rows, photos, strict=True)
            if row.visit_id in visits
        ],
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
    )
