"""The difference between the sales changes of two groups of missions, with its uncertainty."""

import math
from collections import defaultdict
from collections.abc import Hashable, Sequence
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
    weight: float = 1


class RatioTerms(NamedTuple):
    """A group's change is the ratio of two sums, so one mission's 0 is never a divisor."""

    numerators: list[float]
    denominators: list[float]

    def compute_ratio(self) -> float:
        return math.fsum(self.numerators) / math.fsum(self.denominators)


def list_terms(observations: Sequence[Observation], unit: ChangeUnit) -> RatioTerms:
    is_percent = unit is ChangeUnit.PERCENT
    return RatioTerms(
        [weight * (after - before) for _, before, after, weight in observations],
        [weight * before / 100 if is_percent else weight for _, before, _, weight in observations],
    )


def sum_by_store(observations: Sequence[Observation], values: list[float]) -> dict[Hashable, float]:
    sums: defaultdict[Hashable, float] = defaultdict(float)
    for observation, value in zip(observations, values, strict=True):
        sums[observation.store_id] += value
    return sums


def compute_deviations(terms: RatioTerms) -> list[float]:
    """Returns how far the ratio moves when each term is left out.

    The result is empty if one term holds the whole denominator.
    """
    if len(terms.denominators) - terms.denominators.count(0) < 2:
        return []
    numerator_sum, denominator_sum = map(math.fsum, terms)
    ratio = terms.compute_ratio()
    return [
        (numerator_sum - numerator) / (denominator_sum - denominator) - ratio
        for numerator, denominator in zip(*terms, strict=True)
    ]


def compute_store_deviations(
    observations: Sequence[Observation], terms: RatioTerms
) -> dict[Hashable, float]:
    numerators, denominators = (sum_by_store(observations, values) for values in terms)
    deviations = compute_deviations(RatioTerms([*numerators.values()], [*denominators.values()]))
    return dict(zip(numerators, deviations, strict=False))


def compute_margin(deviations: list[float], degrees_of_freedom: int) -> float:
    """Returns the jackknife's 95% margin of error from the difference's deviations by cluster."""
    if degrees_of_freedom < 1:
        return 0
    quantile = min(value for least, value in T_QUANTILES.items() if least <= degrees_of_freedom)
    return quantile * math.hypot(*deviations) * math.sqrt(1 - 1 / len(deviations))


def estimate_margin(
    done: Sequence[Observation], not_done: Sequence[Observation], unit: ChangeUnit
) -> float:
    """Takes the wider of the margins by mission and by store.

    A store's missions share its good and bad weeks, and may repeat a product in both groups.
    """
    done_terms, not_done_terms = list_terms(done, unit), list_terms(not_done, unit)
    mission_margin = compute_margin(
        compute_deviations(done_terms) + compute_deviations(not_done_terms),
        min(len(done), len(not_done)) - 1,
    )
    done_stores = compute_store_deviations(done, done_terms)
    not_done_stores = compute_store_deviations(not_done, not_done_terms)
    store_margin = compute_margin(
        [
            done_stores.get(store_id, 0) - not_done_stores.get(store_id, 0)
            for store_id in done_stores.keys() | not_done_stores.keys()
        ],
        min(len(done_stores), len(not_done_stores)) - 1,
    )
    return max(mission_margin, store_margin)


def choose_unit(*groups: Sequence[Observation]) -> ChangeUnit:
    selling_count = min(sum(item.before > 0 for item in group) for group in groups)
    return ChangeUnit.PERCENT if selling_count >= MINIMUM_SELLING_COUNT else ChangeUnit.WEEKLY_UNITS


def compute_change(observations: Sequence[Observation], unit: ChangeUnit) -> SalesChange:
    weights = [item.weight for item in observations]
    units_before = fmean([item.before for item in observations], weights)
    units_after = fmean([item.after for item in observations], weights)
    return SalesChange(
        weekly_units_before=round(units_before, DECIMAL_COUNT),
        weekly_units_after=round(units_after, DECIMAL_COUNT),
        change=round(list_terms(observations, unit).compute_ratio(), DECIMAL_COUNT),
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
