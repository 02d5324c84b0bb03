"""Assigning missions to planned visits, and taking them back."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.dialects.postgresql import distinct_on

from aislemark.catalog.models import Store
from aislemark.errors import ConflictError
from aislemark.missions.bulk import Decision, SelectedMission, change_missions, select_selection
from aislemark.missions.models import Mission, MissionStatus
from aislemark.missions.results import VISIT_COLUMNS
from aislemark.missions.schemas import (
    MissionAssignment,
    MissionBulkReply,
    MissionSelection,
    MissionVisit,
    UnchangedReason,
)
from aislemark.organizations.service import fetch_local_date
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User
from aislemark.visits.models import Visit, VisitStatus
from aislemark.visits.planning import check_active_rep
from aislemark.visits.records import create_visit_not_found_error


async def fetch_chosen_visit(scope: OrganizationScope, visit_id: UUID) -> dict[UUID, UUID]:
    """Returns visit_id keyed by its store's id. Raises unless an active rep has it planned."""
    result = await scope.connection.execute(
        scope.select(Visit, Visit.store_id, Visit.rep_id, Visit.status, Store.name)
        .join(Store)
        .where(Visit.id == visit_id, Visit.deleted_at.is_(None))
    )
    visit = result.one_or_none()
    if visit is None:
        raise create_visit_not_found_error()
    if visit.status is not VisitStatus.PLANNED:
        cause = "was skipped" if visit.status is VisitStatus.SKIPPED else "has already started"
        raise ConflictError(
            "visit_not_planned", f"The visit to {visit.name} {cause}. Choose a planned visit."
        )
    await check_active_rep(scope, visit.rep_id)
    return {visit.store_id: visit_id}


async def match_upcoming_visits(scope: OrganizationScope) -> ColumnElement[bool]:
    """Matches the planned visits of active reps from the organization's today on."""
    today = await fetch_local_date(scope)
    active_rep_ids = scope.select(User, User.id).where(User.role == Role.REP, User.active)
    return and_(
        Visit.status == VisitStatus.PLANNED,
        Visit.date >= today,
        Visit.deleted_at.is_(None),
        Visit.rep_id.in_(active_rep_ids.correlate(None)),
    )


async def fetch_upcoming_visits(scope: OrganizationScope, store_id: UUID) -> list[MissionVisit]:
    result = await scope.connection.execute(
        scope.select(Visit, *VISIT_COLUMNS)
        .join(User)
        .where(Visit.store_id == store_id, await match_upcoming_visits(scope))
        .order_by(Visit.date, Visit.id)
    )
    return [MissionVisit.model_validate(row) for row in result]


async def fetch_next_visits(
    scope: OrganizationScope, selection: MissionSelection
) -> dict[UUID, UUID]:
    """Returns the id of the first upcoming visit of each store in selection, by store id."""
    store_ids = select_selection(scope, selection, Mission.store_id)
    result = await scope.connection.execute(
        scope.select(Visit, Visit.store_id, Visit.id)
        .where(Visit.store_id.in_(store_ids), await match_upcoming_visits(scope))
        .ext(distinct_on(Visit.store_id))
        .order_by(Visit.store_id, Visit.date, Visit.id)
    )
    return {visit.store_id: visit.id for visit in result}


async def assign_selection(
    scope: OrganizationScope, assignment: MissionAssignment
) -> MissionBulkReply:
    # The lock keeps the visits planned until the missions are in them.
    await scope.lock_changes()
    if assignment.visit_id:
        visit_ids_by_store = await fetch_chosen_visit(scope, assignment.visit_id)
        no_visit_reason = UnchangedReason.OTHER_STORE
    else:
        visit_ids_by_store = await fetch_next_visits(scope, assignment)
        no_visit_reason = UnchangedReason.NO_PLANNED_VISIT

    def decide(mission: SelectedMission) -> Decision:
        visit_id = visit_ids_by_store.get(mission.store_id)
        if mission.status is MissionStatus.ASSIGNED:
            # A started visit keeps its missions in its snapshot, so a move would duplicate work.
            if mission.visit_status is not VisitStatus.PLANNED:
                return UnchangedReason.VISIT_STARTED
            if mission.visit_id == visit_id:
                return UnchangedReason.ALREADY_ASSIGNED
        return visit_id or no_visit_reason

    return await change_missions(scope, assignment, MissionStatus.ASSIGNED, decide)


async def unassign_selection(
    scope: OrganizationScope, selection: MissionSelection
) -> MissionBulkReply:
    def decide(mission: SelectedMission) -> Decision:
        return None if mission.status is MissionStatus.ASSIGNED else UnchangedReason.NOT_ASSIGNED

    return await change_missions(scope, selection, MissionStatus.ACCEPTED, decide)
