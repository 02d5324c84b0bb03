"""Builds the API's visit records from rows."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case

from aislemark.auth.sessions import Caller
from aislemark.catalog.models import Product
from aislemark.errors import NotFoundError
from aislemark.missions.models import Mission
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role
from aislemark.visits.document import ListedMission
from aislemark.visits.missions import ATTACHED_STATUSES
from aislemark.visits.models import DONE_STATUSES, Visit
from aislemark.visits.schemas import VisitRecord, VisitScores

COLUMNS_WITHOUT_DOCUMENT = [column for column in Visit.__table__.c if column.name != "document"]


def create_visit_not_found_error() -> NotFoundError:
    return NotFoundError("visit_not_found", "This visit was not found.")


def match_readable_visits(caller: Caller) -> list[ColumnElement[bool]]:
    return [] if caller.role is Role.SUPERVISOR else [Visit.rep_id == caller.user_id]


def build_scores(visit: AnyRow) -> VisitScores | None:
    """Expects the status column and the score columns."""
    return VisitScores.model_validate(visit) if visit.status in DONE_STATUSES else None


async def fetch_listed_missions(
    scope: OrganizationScope, visit_ids: Iterable[UUID]
) -> defaultdict[UUID, list[ListedMission]]:
    """Returns the missions that are assigned to or done in each visit."""
    rows = await scope.connection.execute(
        scope.select(Mission, Mission, Product.name.label("product_name"))
        .outerjoin(Product, and_(scope.match_rows(Product), Product.id == Mission.product_id))
        .where(match_ids(Mission.visit_id, visit_ids), Mission.status.in_(ATTACHED_STATUSES))
        .order_by(Mission.sales_at_risk.desc().nulls_last(), Mission.id)
    )
    missions = defaultdict(list)
    for row in rows:
        missions[row.visit_id].append(ListedMission.model_validate(row))
    return missions


async def fetch_visit_records(
    scope: OrganizationScope, caller: Caller, *conditions: ColumnElement[bool]
) -> list[VisitRecord]:
    """Returns the matching visits that caller may read, with the documents of caller's own."""
    own_document = case((Visit.rep_id == caller.user_id, Visit.document)).label("document")
    result = await scope.connection.execute(
        scope.select(Visit, *COLUMNS_WITHOUT_DOCUMENT, own_document).where(
            *match_readable_visits(caller), *conditions
        )
    )
    visits = result.all()
    missions = await fetch_listed_missions(scope, (visit.id for visit in visits))
    return [
        VisitRecord(**visit._mapping, scores=build_scores(visit), missions=missions[visit.id])
        for visit in visits
    ]


async def fetch_visit_record(
    scope: OrganizationScope, caller: Caller, visit_id: UUID
) -> VisitRecord:
    records = await fetch_visit_records(scope, caller, Visit.id == visit_id)
    if not records:
        raise create_visit_not_found_error()
    return records[0]
