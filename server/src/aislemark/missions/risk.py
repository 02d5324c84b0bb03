"""The sales at risk of the open missions."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import func

from aislemark.catalog.models import Store
from aislemark.missions.models import HIGHEST_RISK_FIRST, OPEN_STATUSES, Mission
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope


@dataclass(frozen=True)
class OpenRisk:
    mission_count: int
    # None unless an open mission has an estimate.
    sales_at_risk: Decimal | None
    top_missions: Sequence[AnyRow]


async def fetch_open_risk(scope: OrganizationScope, limit: int) -> OpenRisk:
    missions = scope.select(Mission).where(Mission.status.in_(OPEN_STATUSES))
    totals = await scope.connection.execute(
        missions.with_only_columns(func.count(), func.sum(Mission.sales_at_risk))
    )
    mission_count, sales_at_risk = totals.one()
    top_missions = await scope.connection.execute(
        missions.add_columns(Store.name.label("store_name"))
        .join(Store)
        .order_by(*HIGHEST_RISK_FIRST)
        .limit(limit)
    )
    return OpenRisk(mission_count, sales_at_risk, top_missions.all())
