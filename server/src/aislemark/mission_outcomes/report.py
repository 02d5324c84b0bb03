"""Builds the report of mission outcomes."""

import asyncio
from collections.abc import Sequence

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


def count_missions(rows: Sequence[AnyRow]) -> OutcomeCounts:
    counts = {row.status: row.mission_count for row in rows}
    return OutcomeCounts(
        compared_count=counts.get(ObservationStatus.COMPARED, 0),
        waiting_count=counts.get(ObservationStatus.WAITING, 0),
        excluded_count=counts.get(ObservationStatus.EXCLUDED, 0),
    )


def list_observations(rows: Sequence[AnyRow]) -> list[Observation]:
    return [
        Observation(*values)
        for row in rows
        if row.status == ObservationStatus.COMPARED
        for values in zip(row.store_id_values, row.before_values, row.after_values, strict=True)
    ]


def build_rule_outcome(rule: MissionRule, rows: Sequence[AnyRow]) -> RuleOutcome:
    done_rows = [row for row in rows if row.rule is rule and row.is_done]
    not_done_rows = [row for row in rows if row.rule is rule and not row.is_done]
    return RuleOutcome(
        rule=rule,
        done=count_missions(done_rows),
        not_done=count_missions(not_done_rows),
        late_count=sum(
            row.late_count for row in not_done_rows if row.status == ObservationStatus.COMPARED
        ),
        estimate=estimate_difference(
            list_observations(done_rows), list_observations(not_done_rows)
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
