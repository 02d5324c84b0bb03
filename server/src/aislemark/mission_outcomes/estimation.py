"""The difference between the sales changes of two groups of missions, with its uncertainty."""

import math
from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from statistics import fmean
from typing import NamedTuple

from aislemark.mission_outcomes.schemas import (
    ChangeUnit,
    OutcomeEstimate,
    OutcomeVerdict,
    SalesChange,
)

MINIMUM_MISSION_COUNT = 20
# A percentage of fewer missions' sales in the raising period has no usable interval.
MINIMUM_SELLING_COUNT = 10
# Discards floating-point error, which must not decide a verdict.
DECIMAL_COUNT = 6
# The two-sided 95% quantiles of Student's t, by the least degrees of freedom that they apply to.
T_QUANTILES = {
    **{1: 12.706, 2: 4.303, 3: 3.182, 4: 2.776, 5: 2.571, 6: 2.447, 7: 2.365, 8: 2.306},
    **{10: 2.228, 12: 2.179, 15: 2.131, 19: 2.093, 30: 2.042, 60: 2.0, 120: 1.98},
}


class Observation(NamedTuple):
    """One mission's weekly units in the raising period and in the later one."""

    store_id: Hashable
    before: float
    after: float


@dataclass(slots=True)
class Ratio:
    """A group's change is the ratio of two sums, so one mission's 0 is never a divisor."""

    numerator: float = 0
    denominator: float = 0

    def add_observation(self, observation: Observation, unit: ChangeUnit) -> None:
        self.numerator += observation.after - observation.before
        self.denominator += observation.before / 100 if unit is ChangeUnit.PERCENT else 1


def sum_observations(observations: Iterable[Observation], unit: ChangeUnit) -> Ratio:
    total = Ratio()
    for observation in observations:
        total.add_observation(observation, unit)
    return total


def compute_deviations(
    observations: Sequence[Observation], cluster_keys: Iterable[Hashable], unit: ChangeUnit
) -> dict[Hashable, float]:
    """Returns how far the group's change moves when each cluster is left out.

    The result is empty if one cluster holds the whole denominator.
    """
    clusters: defaultdict[Hashable, Ratio] = defaultdict(Ratio)
    for key, observation in zip(cluster_keys, observations, strict=True):
        clusters[key].add_observation(observation, unit)
    if sum(cluster.denominator > 0 for cluster in clusters.values()) < 2:
        return {}
    total = sum_observations(observations, unit)
    change = total.numerator / total.denominator
    return {
        key: (total.numerator - part.numerator) / (total.denominator - part.denominator) - change
        for key, part in clusters.items()
    }


def compute_margin(done: dict[Hashable, float], not_done: dict[Hashable, float]) -> float:
    """Returns the jackknife's 95% margin of error from both groups' deviations by cluster."""
    degrees_of_freedom = min(len(done), len(not_done)) - 1
    if degrees_of_freedom < 1:
        return 0
    keys = done.keys() | not_done.keys()
    square_sum = math.fsum((done.get(key, 0) - not_done.get(key, 0)) ** 2 for key in keys)
    quantile = min(value for least, value in T_QUANTILES.items() if least <= degrees_of_freedom)
    return quantile * math.sqrt(square_sum * (len(keys) - 1) / len(keys))


def estimate_margin(
    done: Sequence[Observation], not_done: Sequence[Observation], unit: ChangeUnit
) -> float:
    """Takes the wider of the margins by mission and by store.

    A store's missions share its good and bad weeks, and may repeat a product in both groups.
    """
    mission_indexes = range(len(done) + len(not_done))
    mission_margin = compute_margin(
        compute_deviations(done, mission_indexes[: len(done)], unit),
        compute_deviations(not_done, mission_indexes[len(done) :], unit),
    )
    store_margin = compute_margin(
        compute_deviations(done, (item.store_id for item in done), unit),
        compute_deviations(not_done, (item.store_id for item in not_done), unit),
    )
    return max(mission_margin, store_margin)


def choose_unit(*groups: Sequence[Observation]) -> ChangeUnit:
    selling_count = min(sum(item.before > 0 for item in group) for group in groups)
    return ChangeUnit.PERCENT if selling_count >= MINIMUM_SELLING_COUNT else ChangeUnit.WEEKLY_UNITS


def compute_change(observations: Sequence[Observation], unit: ChangeUnit) -> SalesChange:
    total = sum_observations(observations, unit)
    return SalesChange(
        weekly_units_before=round(fmean(item.before for item in observations), DECIMAL_COUNT),
        weekly_units_after=round(fmean(item.after for item in observations), DECIMAL_COUNT),
        change=round(total.numerator / total.denominator, DECIMAL_COUNT),
    )


def decide_verdict(lower_bound: float, upper_bound: float) -> OutcomeVerdict:
    if lower_bound > 0:
        return OutcomeVerdict.HIGHER
    return OutcomeVerdict.LOWER if upper_bound < 0 else OutcomeVerdict.UNCLEAR


def estimate_difference(
    done: Sequence[Observation], not_done: Sequence[Observation]
) -> OutcomeEstimate | None:
    """Returns None when either group has fewer than MINIMUM_MISSION_COUNT observations."""
    if min(len(done), len(not_done)) < MINIMUM_MISSION_COUNT:
        return None
    unit = choose_unit(done, not_done)
    done_change, not_done_change = compute_change(done, unit), compute_change(not_done, unit)
    difference = round(done_change.change - not_done_change.change, DECIMAL_COUNT)
    margin = estimate_margin(done, not_done, unit)
    lower_bound = round(difference - margin, DECIMAL_COUNT)
    upper_bound = round(difference + margin, DECIMAL_COUNT)
    return OutcomeEstimate(
        unit=unit,
        done=done_change,
        not_done=not_done_change,
        difference=difference,
        lower_bound=lower_bound,
        upper_bound=upper_bound,
        verdict=decide_verdict(lower_bound, upper_bound),
    )
