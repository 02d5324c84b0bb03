"""One visit with its answers, photos and history."""

from uuid import UUID

from aislemark.reports.filters import ReportFilter
from aislemark.reports.photos import fetch_report_photos
from aislemark.reports.schemas import VisitDetail, VisitHistoryEntry
from aislemark.reports.visit_list import PHOTO_COUNT, build_list_item, select_named_visits
from aislemark.rows import fetch_row
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.users.models import User
from aislemark.visits.document import VisitDocument
from aislemark.visits.models import Visit, VisitEvent
from aislemark.visits.records import create_visit_not_found_error


async def fetch_history(
    scope: OrganizationScope, settings: Settings, visit_id: UUID
) -> list[VisitHistoryEntry]:
    result = await scope.connection.execute(
        scope.select(VisitEvent, VisitEvent, User.display_name.label("user_name"))
        .outerjoin(User)
        .where(VisitEvent.visit_id == visit_id)
        .order_by(VisitEvent.created_at)
    )
    history = [
        VisitHistoryEntry.model_validate({**row, "unscored_photos": []})
        for row in result.mappings()
    ]
    for entry in history:
        if entry.unscored_document:
            photos = [(visit_id, photo) for photo in entry.unscored_document.photos]
            entry.unscored_photos = await fetch_report_photos(scope, settings, photos)
    return history


async def fetch_visit_detail(
    scope: OrganizationScope, settings: Settings, visit_id: UUID
) -> VisitDetail:
    result = await scope.connection.execute(
        select_named_visits(
            scope, ReportFilter(), PHOTO_COUNT, Visit.document, Visit.reviewer_id
        ).where(Visit.id == visit_id)
    )
    row = result.one_or_none()
    if row is None:
        raise create_visit_not_found_error()
    document = VisitDocument.model_validate(row.document) if row.document else None
    reviewer = await fetch_row(scope, User, row.reviewer_id) if row.reviewer_id else None
    photos = [(visit_id, photo) for photo in document.photos] if document else []
    return VisitDetail(
        reviewer_name=reviewer.display_name if reviewer else None,
        document=document,
        photos=await fetch_report_photos(scope, settings, photos),
        history=await fetch_history(scope, settings, visit_id),
        **dict(build_list_item(row)),
    )
