"""Selects each mission's group, and its sales in the raising period and in a later one.

This is a landmark analysis. A store's missions of one rule and raising period share a cutoff: the
end of the sales period in which reps usually do them. The later period is the one after it, and
a mission is in the done group only if its visit was on or before it.

Both groups therefore have the same time to recover by themselves, and nothing that happens after
the cutoff moves a mission between them. That matters because imports dismiss the missions that
recover, and reps go on to do those that do not.
"""

import datetime as dt
import math
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Float,
    Select,
    Subquery,
    and_,
    case,
    cast,
    false,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import array

from aislemark.mission_outcomes.schemas import OutcomeFilter
from aislemark.missions.listing import select_missions
from aislemark.missions.models import Mission, MissionRule, MissionStatus, SalesRow
from aislemark.missions.schemas import MissionFilter
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit, VisitStatus

# Counted back from the newest raising period.
HISTORY_DAYS = 26 * 7
# The usual delay of a rule that has no done mission.
DEFAULT_DELAY_DAYS = 7
# Admits months of 28 to 31 days and retail months of 4 and 5 weeks, but not a skipped file.
MAXIMUM_LENGTH_RATIO = 1.3
DAYS_PER_WEEK = 7
# The least units at risk of each band after the first. Wider bands leave bias within them.
RISK_BAND_BOUNDS = sorted({math.ceil(1.25**exponent) for exponent in range(64)})
MISSION_COLUMN_NAMES = ("product_id", "done_date", "unsubmitted_date")
UNSUBMITTED_STATUSES = (VisitStatus.IN_PROGRESS, VisitStatus.COMPLETED)


class ObservationStatus(StrEnum):
    COMPARED = "compared"
    WAITING = "waiting"
    EXCLUDED = "excluded"


def materialize(statement: Select[*tuple[Any, ...]], name: str) -> CTE:
    """Keeps PostgreSQL from repeating a column's subquery at each use of the column."""
    return statement.cte(name).prefix_with("MATERIALIZED")


def select_raised_missions(scope: OrganizationScope, outcome_filter: OutcomeFilter) -> CTE:
    """Dismissed missions stay in, because many were dismissed for having recovered."""
    newest_period_end = scope.select(Mission, func.max(Mission.raised_period_end)).correlate(None)
    statement = select_missions(
        scope,
        MissionFilter(store_id=outcome_filter.store_id, group_id=outcome_filter.group_id),
        *(Mission.rule, Mission.store_id, Mission.product_id, Mission.raised_period_end),
        case((Mission.status == MissionStatus.DONE, Visit.date)).label("done_date"),
        case((Visit.status.in_(UNSUBMITTED_STATUSES), Visit.date)).label("unsubmitted_date"),
    )
    return materialize(
        statement.outerjoin_from(Mission, Visit).where(
            Mission.raised_period_end > newest_period_end.scalar_subquery() - HISTORY_DAYS
        ),
        "raised_mission",
    )


def select_cohorts(missions: CTE) -> Subquery:
    """Groups the missions that share their periods, with their MISSION_COLUMN_NAMES as arrays.

    Arrays spare a join back to the missions, which stale statistics could make quadratic.
    """
    mission = missions.c
    median_delay = func.percentile_disc(0.5).within_group(
        mission.done_date - mission.raised_period_end
    )
    delay_days = func.greatest(func.coalesce(median_delay, DEFAULT_DELAY_DAYS), 0)
    delays = materialize(
        select(mission.rule, delay_days.label("delay_days")).group_by(mission.rule), "delay"
    )
    keys = (mission.store_id, mission.raised_period_end, mission.rule, delays.c.delay_days)
    return (
        select(*keys, *(func.array_agg(mission[name]).label(name) for name in MISSION_COLUMN_NAMES))
        .join_from(missions, delays, delays.c.rule == mission.rule)
        .group_by(*keys)
        .subquery()
    )


def select_periods(scope: OrganizationScope, cohorts: Subquery) -> CTE:
    """Gives each cohort the bounds of the two sales periods to compare."""

    def select_period_end(
        aggregate: Any, store_id: ColumnElement[Any], condition: ColumnElement[bool]
    ) -> ColumnElement[dt.date]:
        return (
            scope.select(SalesRow, aggregate(SalesRow.period_end))
            .where(SalesRow.store_id == store_id, SalesRow.units_sold.is_not(None), condition)
            .scalar_subquery()
        )

    cohort, end = cohorts.c, SalesRow.period_end
    # A stock file may be dated between two sales periods.
    before_end = select_period_end(func.max, cohort.store_id, end <= cohort.raised_period_end)
    cutoff = select_period_end(
        func.min, cohort.store_id, end >= cohort.raised_period_end + cohort.delay_days
    )
    bounds = materialize(
        select(*cohort, before_end.label("before_end"), cutoff.label("cutoff")), "bound"
    ).c
    previous_end = select_period_end(func.max, bounds.store_id, end < bounds.before_end)
    after_end = select_period_end(func.min, bounds.store_id, end > bounds.cutoff)
    return materialize(
        select(*bounds, previous_end.label("previous_end"), after_end.label("after_end")), "period"
    )


def select_figures(scope: OrganizationScope, periods: CTE) -> Subquery:
    """Gives each mission its units sold in each period, and the compared lengths in days."""
    columns = (
        func.unnest(column).label(name) if name in MISSION_COLUMN_NAMES else column
        for name, column in periods.c.items()
    )
    missions = select(*columns).subquery()
    mission = missions.c
    period_ends = {
        "previous_units": mission.previous_end,
        "before_units": mission.before_end,
        "after_units": mission.after_end,
    }
    units_columns = (
        func.max(SalesRow.units_sold).filter(SalesRow.period_end == period_end).label(name)
        for name, period_end in period_ends.items()
    )
    # One range scan of the primary key costs less than a lookup for each period.
    units = (
        scope.select(SalesRow, *units_columns)
        .where(
            SalesRow.store_id == mission.store_id,
            SalesRow.product_id == mission.product_id,
            SalesRow.period_end >= func.least(*period_ends.values()),
            SalesRow.period_end <= func.greatest(*period_ends.values()),
        )
        .lateral()
    )
    after_days = mission.after_end - mission.cutoff
    # Files state no start date, so the length of a store's first period is unknown.
    before_days = func.coalesce(mission.before_end - mission.previous_end, after_days)
    statement = select(
        *mission,
        *units.c,
        (mission.raised_period_end - mission.before_end).label("before_age_days"),
        before_days.label("before_days"),
        after_days.label("after_days"),
    )
    return statement.join_from(missions, units, true()).subquery()


def compute_risk_band(figures: Subquery) -> ColumnElement[int]:
    """Mission.sales_at_risk cannot serve, because later imports update it for open missions."""
    figure = figures.c
    units_at_risk = case(
        (figure.rule == MissionRule.OOS, func.greatest(figure.before_units, figure.previous_units)),
        (figure.rule == MissionRule.SALES_DROP, figure.previous_units - figure.before_units),
        else_=figure.before_units,
    )
    return func.width_bucket(func.coalesce(units_at_risk, 0), array(RISK_BAND_BOUNDS))


def compute_weekly_units(units: ColumnElement[int], days: ColumnElement[int]) -> ColumnElement[Any]:
    """Negative units are net returns, which count as no sales."""
    return cast(func.greatest(units, 0), Float) * DAYS_PER_WEEK / cast(days, Float)


def select_observations(
    scope: OrganizationScope, outcome_filter: OutcomeFilter
) -> Select[*tuple[Any, ...]]:
    """Selects one row for each rule, group, status and risk band, with its missions as arrays."""
    cohorts = select_cohorts(select_raised_missions(scope, outcome_filter))
    figures = select_figures(scope, select_periods(scope, cohorts))
    figure = figures.c
    shorter_days = func.least(figure.before_days, figure.after_days)
    longer_days = func.greatest(figure.before_days, figure.after_days)
    is_length_unequal = longer_days > cast(shorter_days, Float) * MAXIMUM_LENGTH_RATIO
    lacks_before = figure.before_units.is_(None) | (figure.before_age_days >= figure.before_days)
    is_waiting = figure.after_days.is_(None) | (figure.unsubmitted_date <= figure.cutoff)
    status = case(
        (lacks_before, ObservationStatus.EXCLUDED.value),
        (is_waiting, ObservationStatus.WAITING.value),
        (figure.after_units.is_(None) | is_length_unequal, ObservationStatus.EXCLUDED.value),
        else_=ObservationStatus.COMPARED.value,
    )
    is_late = func.coalesce(figure.done_date > figure.cutoff, false())
    observation = (
        select(
            *(figure.rule, figure.store_id, figure.raised_period_end),
            status.label("status"),
            compute_risk_band(figures).label("risk_band"),
            is_late.label("is_late"),
            and_(figure.done_date.is_not(None), ~is_late).label("is_done"),
            compute_weekly_units(figure.before_units, figure.before_days).label("before"),
            compute_weekly_units(figure.after_units, figure.after_days).label("after"),
        )
        .subquery()
        .c
    )
    keys = (observation.rule, observation.is_done, observation.status, observation.risk_band)
    is_compared = observation.status == ObservationStatus.COMPARED.value
    return select(
        *keys,
        func.count().label("mission_count"),
        func.count().filter(observation.is_late).label("late_count"),
        func.min(observation.raised_period_end).label("first_period_end"),
        func.max(observation.raised_period_end).label("last_period_end"),
        *(
            func.array_agg(column).filter(is_compared).label(f"{column.name}_values")
            for column in (observation.store_id, observation.before, observation.after)
        ),
    ).group_by(*keys)
