"""Builds the API's visit records from rows."""

from collections.abc import Iterable
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Executable,
    Select,
    bindparam,
    case,
    func,
    literal_column,
    or_,
)
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from aislemark.auth.sessions import Caller
from aislemark.catalog.models import Product
from aislemark.errors import NotFoundError
from aislemark.missions.models import ATTACHED_STATUSES, HIGHEST_RISK_FIRST, Mission
from aislemark.rows import AnyRow, match_bound_ids
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.users.models import Role
from aislemark.visits.document import ListedMission
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus
from aislemark.visits.schemas import VisitRecord, VisitScores

COLUMNS_WITHOUT_DOCUMENT = [column for column in Visit.__table__.c if column.name != "document"]

IS_OWN_VISIT = Visit.rep_id == bindparam("user_id")
IS_UNDERWAY = Visit.status.in_([VisitStatus.IN_PROGRESS, VisitStatus.COMPLETED])
IS_LISTED_VISIT = match_bound_ids(Visit.id, "visit_ids")

MISSION_COLUMNS = {**dict(Mission.__table__.c.items()), "product_name": Product.name}
MISSION_ROW = func.jsonb_build_object(
    *chain.from_iterable(
        (literal_column(f"'{name}'"), MISSION_COLUMNS[name]) for name in ListedMission.model_fields
    )
)
# The missions that are assigned to or done in the enclosing statement's visit, or null.
LISTED_MISSIONS = (
    PREBUILT.select(
        Mission, func.jsonb_agg(aggregate_order_by(MISSION_ROW, *HIGHEST_RISK_FIRST), type_=JSONB)
    )
    .outerjoin(Product)
    .where(Mission.visit_id == Visit.id, Mission.status.in_(ATTACHED_STATUSES))
    .label("listed_missions")
)


def select_readable_visits(has_document: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    document = case((has_document, Visit.document)).label("document")
    return PREBUILT.select(Visit, *COLUMNS_WITHOUT_DOCUMENT, document, LISTED_MISSIONS).where(
        or_(bindparam("is_supervisor", type_=Boolean), IS_OWN_VISIT)
    )


SELECT_READABLE_VISITS = select_readable_visits(IS_OWN_VISIT)
SELECT_VISITS_BY_ID = SELECT_READABLE_VISITS.where(IS_LISTED_VISIT)
SELECT_PUSHED_VISITS = select_readable_visits(IS_OWN_VISIT & ~IS_UNDERWAY).where(IS_LISTED_VISIT)


def create_visit_not_found_error() -> NotFoundError:
    return NotFoundError("visit_not_found", "This visit was not found.")


def build_scores(visit: AnyRow) -> VisitScores | None:
    """Expects the status column and the score columns."""
    return VisitScores.model_validate(visit) if visit.status in DONE_STATUSES else None


async def fetch_visit_records(
    scope: OrganizationScope, caller: Caller, statement: Executable, **parameters: Any
) -> list[VisitRecord]:
    """Runs a statement that extends SELECT_READABLE_VISITS. Only own visits have a document."""
    result = await scope.execute(
        statement,
        user_id=caller.user_id,
        is_supervisor=caller.role is Role.SUPERVISOR,
        **parameters,
    )
    return [
        VisitRecord(
            **visit._mapping, scores=build_scores(visit), missions=visit.listed_missions or []
        )
        for visit in result
    ]


async def fetch_visits_by_id(
    scope: OrganizationScope, caller: Caller, visit_ids: Iterable[UUID]
) -> list[VisitRecord]:
    """Omits a visit that does not exist or that caller may not read."""
    return await fetch_visit_records(scope, caller, SELECT_VISITS_BY_ID, visit_ids=list(visit_ids))


async def fetch_pushed_visits(
    scope: OrganizationScope, caller: Caller, visit_ids: Iterable[UUID]
) -> list[VisitRecord]:
    """Omits the document of a visit that is underway, for which the phone keeps its own draft."""
    return await fetch_visit_records(scope, caller, SELECT_PUSHED_VISITS, visit_ids=list(visit_ids))
