"""What happens to missions when their visit ends, reopens or is deleted."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_

from aislemark.catalog.models import Product, Store
from aislemark.missions.models import ATTACHED_STATUSES, OPEN_STATUSES, Mission, MissionStatus
from aislemark.rows import AnyRow, match_bound_ids, match_ids
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.visits.changes import stamp_visits
from aislemark.visits.document import MissionAnswer

IS_TARGET_DELETED = or_(Store.deleted_at.is_not(None), Product.deleted_at.is_not(None))
SELECT_AFFECTED_MISSIONS = (
    PREBUILT.select(Mission, Mission, IS_TARGET_DELETED.label("is_target_deleted"))
    .join(Store)
    .outerjoin_from(Mission, Product)
    .where(
        Mission.store_id == bindparam("store_id"),
        or_(Mission.visit_id == bindparam("visit_id"), match_bound_ids(Mission.id, "done_ids")),
    )
)


async def release_missions(scope: OrganizationScope, visit_ids: Iterable[UUID]) -> None:
    """Returns the missions of these deleted visits to accepted."""
    await scope.connection.execute(
        scope.update(Mission)
        .where(match_ids(Mission.visit_id, visit_ids), Mission.status == MissionStatus.ASSIGNED)
        .values(status=MissionStatus.ACCEPTED, visit_id=None)
    )


async def dismiss_open_missions(scope: OrganizationScope, condition: ColumnElement[bool]) -> None:
    conditions = (condition, Mission.status.in_(OPEN_STATUSES))
    visit_ids = await scope.connection.scalars(
        scope.select(Mission, Mission.visit_id).where(*conditions).distinct()
    )
    await stamp_visits(scope, visit_ids)
    await scope.connection.execute(
        scope.update(Mission)
        .where(*conditions)
        .values(status=MissionStatus.DISMISSED, visit_id=None)
    )


def decide_status(mission: AnyRow, visit_id: UUID, is_done: bool) -> MissionStatus | None:
    """Returns the mission's status after the visit, or None if the visit does not affect it."""
    is_attached = mission.visit_id == visit_id and mission.status in ATTACHED_STATUSES
    if is_done and (is_attached or mission.status is not MissionStatus.DONE):
        return MissionStatus.DONE
    if is_attached:
        return MissionStatus.DISMISSED if mission.is_target_deleted else MissionStatus.ACCEPTED
    return None


async def settle_missions(
    scope: OrganizationScope, visit: AnyRow, answers: Sequence[MissionAnswer]
) -> None:
    """Applies the answers of a submitted or skipped visit, and releases what it left undone.

    Done work wins over a dismissal or a reassignment, but not over earlier done work.
    """
    await scope.lock_changes()
    notes = {answer.mission_id: answer.note or None for answer in answers}
    done_ids = {answer.mission_id for answer in answers if answer.done}
    missions = await scope.execute(
        SELECT_AFFECTED_MISSIONS, store_id=visit.store_id, visit_id=visit.id, done_ids=[*done_ids]
    )
    previous_visit_ids = set()
    for mission in missions:
        status = decide_status(mission, visit.id, mission.id in done_ids)
        if status is None:
            continue
        previous_visit_ids.add(mission.visit_id)
        await scope.connection.execute(
            scope.update(Mission)
            .where(Mission.id == mission.id)
            .values(
                status=status,
                visit_id=visit.id if status is MissionStatus.DONE else None,
                note=notes.get(mission.id, mission.note),
            )
        )
    await stamp_visits(scope, previous_visit_ids - {visit.id})


async def reopen_missions(
    scope: OrganizationScope, visit_id: UUID, listed_ids: Iterable[UUID]
) -> None:
    """Assigns a rejected visit's missions to it again, except those that have moved on."""
    is_done_here = and_(Mission.visit_id == visit_id, Mission.status == MissionStatus.DONE)
    is_released = and_(match_ids(Mission.id, listed_ids), Mission.status == MissionStatus.ACCEPTED)
    await scope.connection.execute(
        scope.update(Mission)
        .where(or_(is_done_here, is_released))
        .values(status=MissionStatus.ASSIGNED, visit_id=visit_id)
    )
