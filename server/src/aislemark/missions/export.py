"""The CSV file of a mission list."""

from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.csv_output import CsvRows
from aislemark.csv_responses import stream_csv_batches
from aislemark.missions.listing import fetch_mission_records, select_missions
from aislemark.missions.models import HIGHEST_RISK_FIRST, Mission, MissionRule, MissionStatus
from aislemark.missions.schemas import MissionFilter, MissionRecord
from aislemark.scope import OrganizationScope, open_scope
from aislemark.settings import Settings

HEADERS = [
    *("Mission", "Type", "Reason", "What to do", "Status", "Sales at risk", "Period end"),
    *("Store code", "Store", "SKU", "Product", "Visit date", "Rep", "Done", "Note", "Photos"),
]
RULE_LABELS = {
    MissionRule.OOS: "Out of stock",
    MissionRule.LOW_STOCK: "Low stock",
    MissionRule.SALES_DROP: "Sales drop",
}


def build_row(mission: MissionRecord) -> list[object]:
    result = mission.result
    visit = mission.visit or (result.visit if result else None)
    return [
        mission.title,
        RULE_LABELS[mission.rule],
        mission.reason,
        mission.required_action,
        "Deleted" if mission.status is MissionStatus.DISMISSED else mission.status.capitalize(),
        mission.sales_at_risk,
        mission.period_end,
        mission.store_code,
        mission.store_name,
        mission.product_sku,
        mission.product_name,
        *((visit.date, visit.rep_name) if visit else (None, None)),
        *((int(result.done), result.note, len(result.photos)) if result else (None, None, None)),
    ]


async def open_mission_export(
    engine: AsyncEngine, settings: Settings, org_id: UUID, mission_filter: MissionFilter
) -> AsyncIterator[str]:
    async with open_scope(engine, org_id) as scope:
        mission_ids = await scope.connection.scalars(
            select_missions(scope, mission_filter, Mission.id).order_by(*HIGHEST_RISK_FIRST)
        )

    async def fetch_rows(scope: OrganizationScope, batch_ids: Sequence[UUID]) -> CsvRows:
        return map(build_row, await fetch_mission_records(scope, settings, batch_ids))

    return stream_csv_batches(engine, org_id, HEADERS, mission_ids.all(), fetch_rows)
