from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import ReportCaller, SupervisorCaller
from aislemark.csv_responses import CsvResponse, create_csv_response
from aislemark.dependencies import AppSettings, Engine
from aislemark.missions.assignment import (
    assign_selection,
    fetch_upcoming_visits,
    unassign_selection,
)
from aislemark.missions.export import open_mission_export
from aislemark.missions.listing import fetch_mission, fetch_mission_page
from aislemark.missions.review import accept_selection, dismiss_selection, edit_mission
from aislemark.missions.schemas import (
    MissionAssignment,
    MissionBulkReply,
    MissionEdit,
    MissionFilter,
    MissionListQuery,
    MissionPage,
    MissionRecord,
    MissionSelection,
    MissionVisit,
)
from aislemark.reports.snapshot import open_report_scope
from aislemark.scope import open_scope

router = APIRouter(prefix="/missions", tags=["missions"])


@router.get("")
async def list_missions(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    query: Annotated[MissionListQuery, Query()],
) -> MissionPage:
    """Lists missions by sales at risk, highest first, and those without an estimate last."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_mission_page(scope, settings, query)


@router.get("/export.csv", response_class=CsvResponse)
async def export_missions(
    engine: Engine,
    settings: AppSettings,
    caller: ReportCaller,
    mission_filter: Annotated[MissionFilter, Query()],
) -> CsvResponse:
    chunks = await open_mission_export(engine, settings, caller.org_id, mission_filter)
    return create_csv_response("missions", chunks)


@router.get("/upcoming-visits")
async def list_upcoming_visits(
    engine: Engine, caller: SupervisorCaller, store_id: Annotated[UUID, Query(alias="storeId")]
) -> list[MissionVisit]:
    """Lists the visits that a store's missions can be assigned to, earliest first."""
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_upcoming_visits(scope, store_id)


@router.post("/accept")
async def accept_missions(
    engine: Engine, caller: SupervisorCaller, selection: MissionSelection
) -> MissionBulkReply:
    """Accepts the suggested missions of the selection."""
    async with open_scope(engine, caller.org_id) as scope:
        return await accept_selection(scope, selection)


@router.post("/dismiss")
async def dismiss_missions(
    engine: Engine, caller: SupervisorCaller, selection: MissionSelection
) -> MissionBulkReply:
    """Dismisses the open missions of the selection, and takes them out of their visits."""
    async with open_scope(engine, caller.org_id) as scope:
        return await dismiss_selection(scope, selection)


@router.post("/assign")
async def assign_missions(
    engine: Engine, caller: SupervisorCaller, assignment: MissionAssignment
) -> MissionBulkReply:
    """Assigns the open missions of the selection. One in another planned visit moves."""
    async with open_scope(engine, caller.org_id) as scope:
        return await assign_selection(scope, assignment)


@router.post("/unassign")
async def unassign_missions(
    engine: Engine, caller: SupervisorCaller, selection: MissionSelection
) -> MissionBulkReply:
    """Returns the assigned missions of the selection to `accepted`."""
    async with open_scope(engine, caller.org_id) as scope:
        return await unassign_selection(scope, selection)


@router.get("/{mission_id}")
async def get_mission(
    engine: Engine, settings: AppSettings, caller: ReportCaller, mission_id: UUID
) -> MissionRecord:
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_mission(scope, settings, mission_id)


@router.patch("/{mission_id}")
async def update_mission(
    engine: Engine,
    settings: AppSettings,
    caller: SupervisorCaller,
    mission_id: UUID,
    edit: MissionEdit,
) -> MissionRecord:
    async with open_scope(engine, caller.org_id) as scope:
        return await edit_mission(scope, settings, mission_id, edit)
