"""Accepting, dismissing and editing missions."""

from uuid import UUID

from aislemark.errors import ConflictError
from aislemark.missions.bulk import (
    CLOSED_STATUS_REASONS,
    Decision,
    SelectedMission,
    change_missions,
)
from aislemark.missions.listing import fetch_mission
from aislemark.missions.models import Mission, MissionStatus
from aislemark.missions.schemas import (
    MissionBulkReply,
    MissionEdit,
    MissionRecord,
    MissionSelection,
    UnchangedReason,
)
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.changes import stamp_visits


async def accept_selection(
    scope: OrganizationScope, selection: MissionSelection
) -> MissionBulkReply:
    def decide(mission: SelectedMission) -> Decision:
        if mission.status is MissionStatus.ACCEPTED:
            return UnchangedReason.ALREADY_ACCEPTED
        if mission.status is MissionStatus.ASSIGNED:
            return UnchangedReason.ALREADY_ASSIGNED
        return None

    return await change_missions(scope, selection, MissionStatus.ACCEPTED, decide)


async def dismiss_selection(
    scope: OrganizationScope, selection: MissionSelection
) -> MissionBulkReply:
    return await change_missions(scope, selection, MissionStatus.DISMISSED, lambda _mission: None)


async def edit_mission(
    scope: OrganizationScope, settings: Settings, mission_id: UUID, edit: MissionEdit
) -> MissionRecord:
    await scope.lock_changes()
    mission = await fetch_mission(scope, settings, mission_id)
    if mission.status in CLOSED_STATUS_REASONS:
        cause = "is already done" if mission.status is MissionStatus.DONE else "was deleted"
        raise ConflictError("mission_closed", f"“{mission.title}” {cause} and can't be edited.")
    values = edit.model_dump(exclude_none=True)
    if values:
        await scope.connection.execute(
            scope.update(Mission).where(Mission.id == mission_id).values(values)
        )
        if mission.visit:
            await stamp_visits(scope, [mission.visit.id])
    return mission.model_copy(update=values)
