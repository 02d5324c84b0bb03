"""The steps that all bulk actions share: read the selection, then write and report changes."""

from collections import Counter
from collections.abc import Callable, Mapping
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, literal

from aislemark.missions.listing import select_missions
from aislemark.missions.models import Mission, MissionStatus
from aislemark.missions.schemas import (
    MissionBulkReply,
    MissionFilter,
    MissionSelection,
    UnchangedMissions,
    UnchangedReason,
)
from aislemark.rows import UUID_ARRAY, match_ids
from aislemark.scope import OrganizationScope
from aislemark.visits.changes import stamp_visits
from aislemark.visits.models import Visit, VisitStatus

CLOSED_STATUS_REASONS = {
    MissionStatus.DONE: UnchangedReason.ALREADY_DONE,
    MissionStatus.DISMISSED: UnchangedReason.ALREADY_DISMISSED,
}

# Each pair completes "1 mission ..." and "2 missions ...".
REASON_PHRASES = {
    UnchangedReason.NOT_FOUND: ("no longer exists", "no longer exist"),
    UnchangedReason.ALREADY_ACCEPTED: ("was already accepted", "were already accepted"),
    UnchangedReason.ALREADY_ASSIGNED: ("was already assigned", "were already assigned"),
    UnchangedReason.ALREADY_DONE: ("is already done", "are already done"),
    UnchangedReason.ALREADY_DISMISSED: ("was already deleted", "were already deleted"),
    UnchangedReason.NOT_ASSIGNED: ("was not assigned", "were not assigned"),
    UnchangedReason.VISIT_STARTED: (
        "is in a visit that has started",
        "are in visits that have started",
    ),
    UnchangedReason.OTHER_STORE: ("is for another store", "are for other stores"),
    UnchangedReason.NO_PLANNED_VISIT: (
        "is for a store with no upcoming visit",
        "are for stores with no upcoming visit",
    ),
}


class SelectedMission(NamedTuple):
    id: UUID
    status: MissionStatus
    store_id: UUID
    visit_id: UUID | None
    visit_status: VisitStatus | None


# The visit that a changed mission gets, which may be None, or the reason to leave it.
Decision = UUID | None | UnchangedReason


def select_selection(
    scope: OrganizationScope, selection: MissionSelection, *columns: Any
) -> Select[*tuple[Any, ...]]:
    statement = select_missions(scope, selection.filter or MissionFilter(), *columns)
    if selection.ids is not None:
        statement = statement.where(match_ids(Mission.id, selection.ids))
    if selection.excluded_ids:
        statement = statement.where(~match_ids(Mission.id, selection.excluded_ids))
    return statement


async def lock_missions(
    scope: OrganizationScope, selection: MissionSelection
) -> list[SelectedMission]:
    await scope.lock_changes()
    columns = (Mission.id, Mission.status, Mission.store_id, Mission.visit_id, Visit.status)
    result = await scope.connection.execute(
        select_selection(scope, selection, *columns).outerjoin_from(Mission, Visit)
    )
    return [SelectedMission(*row) for row in result]


async def write_changes(
    scope: OrganizationScope, status: MissionStatus, changes: Mapping[SelectedMission, UUID | None]
) -> None:
    """Gives each mission in changes status and its new visit, and stamps the affected visits."""
    mission_ids = [mission.id for mission in changes]
    new_visit_ids = list(changes.values())
    new_values = (
        func.unnest(literal(mission_ids, UUID_ARRAY), literal(new_visit_ids, UUID_ARRAY))
        .table_valued("id", "visit_id")
        .render_derived()
    )
    await scope.connection.execute(
        scope.update(Mission)
        .where(Mission.id == new_values.c.id)
        .values(status=status, visit_id=new_values.c.visit_id)
    )
    await stamp_visits(scope, [*new_visit_ids, *(mission.visit_id for mission in changes)])


def describe_unchanged(reason: UnchangedReason, count: int) -> UnchangedMissions:
    singular, plural = REASON_PHRASES[reason]
    message = f"1 mission {singular}." if count == 1 else f"{count:,} missions {plural}."
    return UnchangedMissions(reason=reason, count=count, message=message)


async def change_missions(
    scope: OrganizationScope,
    selection: MissionSelection,
    status: MissionStatus,
    decide: Callable[[SelectedMission], Decision],
) -> MissionBulkReply:
    """Sets status on the selected open missions for which decide returns no UnchangedReason."""
    missions = await lock_missions(scope, selection)
    reason_counts: Counter[UnchangedReason] = Counter()
    if selection.ids is not None:
        reason_counts[UnchangedReason.NOT_FOUND] = len(set(selection.ids)) - len(missions)
    changes: dict[SelectedMission, UUID | None] = {}
    store_ids_without_visit: set[UUID] = set()
    for mission in missions:
        decision = CLOSED_STATUS_REASONS.get(mission.status) or decide(mission)
        if isinstance(decision, UnchangedReason):
            reason_counts[decision] += 1
        else:
            changes[mission] = decision
        if decision is UnchangedReason.NO_PLANNED_VISIT:
            store_ids_without_visit.add(mission.store_id)
    await write_changes(scope, status, changes)
    return MissionBulkReply(
        changed_count=len(changes),
        unchanged=[describe_unchanged(*item) for item in reason_counts.most_common() if item[1]],
        store_ids_without_visit=sorted(store_ids_without_visit),
    )
