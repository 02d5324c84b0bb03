"""A supervisor's plans. Status decides conflicts, because assigning a mission changes a version."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement

from aislemark.catalog.models import Store
from aislemark.catalog.references import check_reference, create_unknown_reference_error
from aislemark.errors import ConflictError, InvalidInputError
from aislemark.rows import AnyRow, fetch_row, fetch_rows_by_id, soft_delete_rows
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User
from aislemark.visits.changes import update_visit
from aislemark.visits.missions import release_missions
from aislemark.visits.models import Visit, VisitEvent, VisitStatus
from aislemark.visits.schemas import VisitPlan

FIRST_VERSION = 1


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


async def create_visits(
    scope: OrganizationScope, supervisor_id: UUID, plans: Mapping[UUID, VisitPlan]
) -> None:
    """Creates a visit at FIRST_VERSION under each new id in plans. A refusal precedes any write."""
    stores = await fetch_rows_by_id(scope, Store, (plan.store_id for plan in plans.values()))
    for plan in plans.values():
        check_reference(stores.get(plan.store_id), "store")
    rep_ids = {plan.rep_id for plan in plans.values()}
    for rep_id in rep_ids:
        await check_active_rep(scope, rep_id)

    values = {
        "status": VisitStatus.PLANNED,
        "version": FIRST_VERSION,
        "updated_at": await scope.lock_changes(),
    }
    await scope.insert_rows(
        Visit, [{"id": visit_id, **plan.model_dump(), **values} for visit_id, plan in plans.items()]
    )
    event = {"status": VisitStatus.PLANNED, "submission_revision": 0, "user_id": supervisor_id}
    await scope.insert_rows(
        VisitEvent, [{"id": uuid4(), "visit_id": visit_id, **event} for visit_id in plans]
    )
    scope.notify_reps(rep_ids)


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
