"""An outcome is what sales did after a rule's missions. A MissionResult is a rep's answer."""

import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from aislemark.missions.models import MissionRule
from aislemark.schemas import ApiModel


class OutcomeFilter(ApiModel):
    store_id: UUID | None = None
    group_id: UUID | None = None


class OutcomeCounts(ApiModel):
    compared_count: int = Field(description="Missions that count toward the estimate.")
    waiting_count: int = Field(description="The later period or the visit has not arrived yet.")
    excluded_count: int = Field(description="A figure is missing, or the periods differ in length.")
    unmatched_count: int = Field(
        description="The other group has no mission with similar units at risk."
    )


class ChangeUnit(StrEnum):
    PERCENT = "percent"
    WEEKLY_UNITS = "weekly_units"


class OutcomeVerdict(StrEnum):
    HIGHER = "higher"
    LOWER = "lower"
    UNCLEAR = "unclear"


class SalesChange(ApiModel):
    """The mean units sold in a week for each mission, and their change in the estimate's unit.

    The means are weighted, so that both groups have the same mix of units at risk.
    """

    weekly_units_before: float
    weekly_units_after: float
    change: float


class OutcomeEstimate(ApiModel):
    """An observed difference between two groups that were not randomized. It proves no cause."""

    unit: ChangeUnit = Field(
        description="`weekly_units` when too few missions sold anything in the raising period."
    )
    done: SalesChange
    not_done: SalesChange
    difference: float = Field(description="`done.change` minus `notDone.change`.")
    lower_bound: float = Field(description="Of the difference's 95% confidence interval.")
    upper_bound: float
    verdict: OutcomeVerdict = Field(description="`unclear` when the interval includes 0.")


class RuleOutcome(ApiModel):
    rule: MissionRule
    done: OutcomeCounts
    not_done: OutcomeCounts
    late_count: int = Field(
        description="Those of `notDone.comparedCount` that were done after the later period began."
    )
    estimate: OutcomeEstimate | None = Field(
        description="Null when either `comparedCount` is below `minimumMissionCount`."
    )


class MissionOutcomes(ApiModel):
    first_period_end: dt.date | None = Field(
        description="Of the periods that raised the counted missions. Null without missions."
    )
    last_period_end: dt.date | None
    minimum_mission_count: int
    rules: list[RuleOutcome]
