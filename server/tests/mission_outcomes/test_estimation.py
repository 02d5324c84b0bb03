from random import Random

import pytest

from aislemark.mission_outcomes.estimation import Observation, estimate_difference

TRIAL_COUNT = 300


def build_group(*figures, store_id="S1"):
    """Each of figures is (mission count, units before, units after)."""
    return [
        Observation(store_id, before, after)
        for count, before, after in figures
        for _ in range(count)
    ]


def test_a_change_is_that_of_the_groups_total_sales():
    # 500 to 800 units, and 200 to 250 units.
    done = build_group((10, 0, 20), (10, 50, 60))
    not_done = build_group((10, 10, 10), (10, 10, 15))

    estimate = estimate_difference(done, not_done)

    assert estimate.unit == "percent"
    assert (estimate.done.weekly_units_before, estimate.done.weekly_units_after) == (25, 40)
    assert (estimate.done.change, estimate.not_done.change, estimate.difference) == (60, 25, 35)


def test_the_interval_of_equal_baselines_is_that_of_two_means():
    # Changes of 20% and 40% against 0% and 20%. Leaving one out moves a mean by 10 / 19, so the
    # margin is 2.093 * sqrt(39 / 40 * 40 * (10 / 19) ** 2) = 6.879.
    done = build_group((10, 100, 120), (10, 100, 140))
    not_done = build_group((10, 100, 100), (10, 100, 120))

    estimate = estimate_difference(done, not_done)

    assert (estimate.lower_bound, estimate.upper_bound) == pytest.approx((13.121, 26.879), abs=1e-3)


@pytest.mark.parametrize(
    ("done_count", "not_done_count", "has_estimate"),
    [(20, 20, True), (19, 20, False), (20, 19, False), (0, 500, False)],
)
def test_each_group_needs_20_missions(done_count, not_done_count, has_estimate):
    done, not_done = build_group((done_count, 10, 20)), build_group((not_done_count, 10, 10))

    assert (estimate_difference(done, not_done) is not None) == has_estimate


@pytest.mark.parametrize(
    ("selling_count", "unit", "difference"),
    [(0, "weekly_units", 12), (9, "weekly_units", 11.1), (10, "percent", 2900 - 80)],
)
def test_a_group_that_sold_almost_nothing_is_compared_in_units(selling_count, unit, difference):
    done = build_group((selling_count, 2, 30), (20 - selling_count, 0, 30))
    not_done = build_group((20, 22.5, 40.5))

    estimate = estimate_difference(done, not_done)

    assert (estimate.unit, estimate.difference) == (unit, difference)


@pytest.mark.parametrize(("after", "verdict"), [(0.5, "higher"), (0.3, "unclear"), (0.2, "lower")])
def test_the_verdict_ignores_floating_point_error(after, verdict):
    done, not_done = build_group((20, 0.1, after)), build_group((23, 0.7, 2.1))

    assert estimate_difference(done, not_done).verdict == verdict


def test_a_few_stores_with_a_good_week_are_no_clear_difference():
    def build_stores(*units_after):
        return [
            observation
            for after in units_after
            for observation in build_group((30, 100, after), store_id=after)
        ]

    estimate = estimate_difference(build_stores(160, 105, 95), build_stores(110, 100, 90))

    assert (estimate.difference, estimate.verdict) == (20, "unclear")


def draw_group(random, store_factors, mission_count, lift):
    """Products differ widely in size, and sell half as much in the raising period."""
    group = []
    for _ in range(mission_count):
        store_id, size = random.randrange(len(store_factors)), random.lognormvariate(3, 1)
        after = size * store_factors[store_id] * random.uniform(0.6, 1.4) * lift
        group.append(Observation(store_id, size * random.uniform(0, 1), after))
    return group


@pytest.mark.parametrize(("done_count", "lift"), [(20, 1), (100, 1), (100, 1.3)])
def test_the_interval_holds_the_true_difference_in_about_95_of_100_samples(done_count, lift):
    random, true_difference, hit_count = Random(1), 200 * (lift - 1), 0

    for _ in range(TRIAL_COUNT):
        store_factors = [random.uniform(0.8, 1.2) for _ in range(15)]
        estimate = estimate_difference(
            draw_group(random, store_factors, done_count, lift),
            draw_group(random, store_factors, 100, 1),
        )
        hit_count += estimate.lower_bound <= true_difference <= estimate.upper_bound

    assert 0.93 <= hit_count / TRIAL_COUNT < 1
