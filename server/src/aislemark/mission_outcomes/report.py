"""Builds the report of mission outcomes."""

import asyncio
from collections.abc import Iterable, Sequence
from itertools import repeat

from aislemark.mission_outcomes.estimation import (
    MINIMUM_MISSION_COUNT,
    Observation,
    estimate_difference,
)
from aislemark.mission_outcomes.observations import ObservationStatus, select_observations
from aislemark.mission_outcomes.schemas import (
    MissionOutcomes,
    OutcomeCounts,
    OutcomeFilter,
    RuleOutcome,
)
from aislemark.missions.models import MissionRule
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope

# One group's rows with ObservationStatus.COMPARED, by risk band.
BandRows = dict[int, AnyRow]


def sum_missions(rows: Iterable[AnyRow]) -> int:
    return sum(row.mission_count for row in rows)


def index_by_risk_band(rows: Sequence[AnyRow]) -> BandRows:
    return {row.risk_band: row for row in rows if row.status == ObservationStatus.COMPARED}


def match_risk_bands(done: BandRows, not_done: BandRows) -> tuple[BandRows, BandRows]:
    """Keeps the bands that both groups have, unless a group is too small for an estimate anyway."""
    if min(sum_missions(done.values()), sum_missions(not_done.values())) < MINIMUM_MISSION_COUNT:
        return done, not_done
    bands = done.keys() & not_done.keys()
    return {band: done[band] for band in bands}, {band: not_done[band] for band in bands}


def count_missions(rows: Sequence[AnyRow], matched: BandRows) -> OutcomeCounts:
    def count_status(status: ObservationStatus) -> int:
        return sum_missions(row for row in rows if row.status == status)

    compared_count = sum_missions(matched.values())
    return OutcomeCounts(
        compared_count=compared_count,
        waiting_count=count_status(ObservationStatus.WAITING),
        excluded_count=count_status(ObservationStatus.EXCLUDED),
        unmatched_count=count_status(ObservationStatus.COMPARED) - compared_count,
    )


def list_observations(group: BandRows, other_group: BandRows) -> list[Observation]:
    """Weights each mission by other_group's share of its band (overlap weights).

    A band then has the same total weight in both groups. Supervisors choose the highest risks
    first, and those regress further to the mean, so unweighted groups differ without any effect.
    """
    observations: list[Observation] = []
    for band in group.keys() & other_group.keys():
        row, other_count = group[band], other_group[band].mission_count
        weights = repeat(other_count / (row.mission_count + other_count))
        observations += map(
            Observation, row.store_id_values, row.before_values, row.after_values, weights
        )
    return observations


def build_rule_outcome(rule: MissionRule, rows: Sequence[AnyRow]) -> RuleOutcome:
    done_rows = [row for row in rows if row.rule is rule and row.is_done]
    not_done_rows = [row for row in rows if row.rule is rule and not row.is_done]
    done, not_done = match_risk_bands(
        index_by_risk_band(done_rows), index_by_risk_band(not_done_rows)
    )
    return RuleOutcome(
        rule=rule,
        done=count_missions(done_rows, done),
        not_done=count_missions(not_done_rows, not_done),
        late_count=sum(row.late_count for row in not_done.values()),
        estimate=estimate_difference(
            list_observations(done, not_done), list_observations(not_done, done)
        ),
    )


def build_outcomes(rows: Sequence[AnyRow]) -> MissionOutcomes:
    return MissionOutcomes(
        first_period_end=min((row.first_period_end for row in rows), default=None),
        last_period_end=max((row.last_period_end for row in rows), default=None),
        minimum_mission_count=MINIMUM_MISSION_COUNT,
        rules=[build_rule_outcome(rule, rows) for rule in MissionRule],
    )


async def fetch_outcomes(
    scope: OrganizationScope, outcome_filter: OutcomeFilter
) -> MissionOutcomes:
    result = await scope.connection.execute(select_observations(scope, outcome_filter))
    return await asyncio.to_thread(build_outcomes, result.all())
