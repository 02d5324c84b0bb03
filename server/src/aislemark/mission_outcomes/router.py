from typing import Annotated

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import ReportCaller
from aislemark.dependencies import Engine
from aislemark.mission_outcomes.report import fetch_outcomes
from aislemark.mission_outcomes.schemas import MissionOutcomes, OutcomeFilter
from aislemark.reports.snapshot import open_report_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/mission-outcomes")
async def get_mission_outcomes(
    engine: Engine, caller: ReportCaller, outcome_filter: Annotated[OutcomeFilter, Query()]
) -> MissionOutcomes:
    """Compares, for each rule, the change in sales of done missions with that of the others."""
    async with open_report_scope(engine, caller.org_id) as scope:
        return await fetch_outcomes(scope, outcome_filter)
