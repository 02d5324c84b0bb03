from tests.mission_outcomes.simulation import Simulation

LIFT = 1.4


async def test_recovery_and_regression_to_the_mean_show_no_difference(tenant, supervisor, rep):
    estimates = await Simulation(tenant, supervisor, rep, seed=1, lifts={}).estimate_outcomes()

    assert [estimate["verdict"] for estimate in estimates.values()] == ["unclear"] * 3
    assert estimates["oos"]["done"]["change"] > 100
    assert estimates["sales_drop"]["done"]["change"] > 25


async def test_a_planted_effect_is_recovered_for_its_rule_only(tenant, supervisor, rep):
    simulation = Simulation(tenant, supervisor, rep, seed=1, lifts={"oos": LIFT})

    estimates = await simulation.estimate_outcomes()

    estimate = estimates["oos"]
    planted_points = (100 + estimate["done"]["change"]) * (1 - 1 / LIFT)
    assert [estimate["verdict"] for estimate in estimates.values()] == ["higher", *["unclear"] * 2]
    assert estimate["lowerBound"] < planted_points < estimate["upperBound"]
