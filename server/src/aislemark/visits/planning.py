"""A supervisor's plans. Status decides conflicts, because assigning a mission changes a version."""

from uuid import UUID

from sqlalchemy import ColumnElement

from aislemark.catalog.models import Store
from aislemark.catalog.references import check_record_exists, create_unknown_reference_error
from aislemark.errors import ConflictError, InvalidInputError
from aislemark.rows import AnyRow, fetch_row, soft_delete_rows, upsert_synced_row
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User
from aislemark.visits.changes import HistoryStep, record_event, update_visit
from aislemark.visits.missions import release_missions
from aislemark.visits.models import Visit, VisitStatus
from aislemark.visits.schemas import VisitPlan


async def describe_visit(scope: OrganizationScope, visit: AnyRow) -> str:
    store_name = await scope.connection.scalar(
        scope.select(Store, Store.name).where(Store.id == visit.store_id)
    )
    return f"The visit to {store_name} on {visit.date.day} {visit.date:%B}"


async def check_still_planned(scope: OrganizationScope, visit: AnyRow) -> None:
    if visit.deleted_at is not None:
        raise ConflictError("record_deleted", f"{await describe_visit(scope, visit)} was deleted.")
    if visit.status is not VisitStatus.PLANNED:
        event = "was skipped" if visit.status is VisitStatus.SKIPPED else "has been started"
        raise ConflictError(
            "visit_not_planned",
            f"{await describe_visit(scope, visit)} {event}, so it cannot be moved or deleted.",
        )


async def check_active_rep(scope: OrganizationScope, rep_id: UUID) -> None:
    user = await fetch_row(scope, User, rep_id)
    if user is None:
        raise create_unknown_reference_error("rep")
    if not user.active or user.role is not Role.REP:
        raise InvalidInputError(
            "rep_not_active", f"{user.display_name} is not an active rep. Choose another rep."
        )


async def create_visit(
    scope: OrganizationScope, supervisor_id: UUID, visit_id: UUID, plan: VisitPlan
) -> int:
    await check_record_exists(scope, Store, plan.store_id, "store")
    await check_active_rep(scope, plan.rep_id)
    version = await upsert_synced_row(
        scope, Visit, visit_id, {**plan.model_dump(), "status": VisitStatus.PLANNED}
    )
    await record_event(scope, visit_id, HistoryStep(VisitStatus.PLANNED, 0, supervisor_id))
    scope.notify_reps([plan.rep_id])
    return version


async def move_visit(scope: OrganizationScope, visit: AnyRow, plan: VisitPlan) -> int:
    if (plan.store_id, plan.rep_id) != (visit.store_id, visit.rep_id):
        raise InvalidInputError(
            "visit_not_reassignable",
            f"{await describe_visit(scope, visit)} cannot change its store or its rep. "
            "Delete it and plan another.",
        )
    await check_still_planned(scope, visit)
    await check_active_rep(scope, plan.rep_id)
    return await update_visit(scope, visit, {"date": plan.date})


async def delete_planned_visits(scope: OrganizationScope, condition: ColumnElement[bool]) -> None:
    visits = await soft_delete_rows(scope, Visit, condition, Visit.status == VisitStatus.PLANNED)
    await release_missions(scope, (visit.id for visit in visits))
    scope.notify_reps(visit.rep_id for visit in visits)
