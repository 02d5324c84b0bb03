"""The stores whose overall score fell most since the week before a period."""

import datetime as dt
from collections.abc import Sequence

from sqlalchemy import func

from aislemark.catalog.models import Store
from aislemark.reports.filters import IS_DONE, PeriodFilter, select_visits
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit

# This applies to a one-day period too, because few stores are visited on consecutive days.
BASELINE_DURATION = dt.timedelta(weeks=1)
# A smaller decline is displayed as 0.
MINIMUM_DECLINE_POINTS = 0.05


async def fetch_store_declines(
    scope: OrganizationScope, period: PeriodFilter, limit: int
) -> Sequence[AnyRow]:
    """Returns id, name, score and previous_score of stores with a score in both periods."""
    previous_start_date = period.start_date - BASELINE_DURATION
    both_periods = period.model_copy(update={"start_date": previous_start_date})
    mean_score, is_current = func.avg(Visit.overall_score_pct), Visit.date >= period.start_date
    score = mean_score.filter(is_current).label("score")
    previous_score = mean_score.filter(~is_current).label("previous_score")
    result = await scope.connection.execute(
        select_visits(scope, both_periods, Store.id, Store.name, score, previous_score)
        .join(Store)
        .where(IS_DONE, Store.deleted_at.is_(None))
        .group_by(Store.id, Store.name)
        .having(previous_score - score >= MINIMUM_DECLINE_POINTS)
        .order_by(score - previous_score, Store.name, Store.id)
        .limit(limit)
    )
    return result.all()
