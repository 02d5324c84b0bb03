import datetime as dt
from uuid import uuid4

import pytest

from aislemark.missions.models import SalesRow
from tests.support.missions import create_mission
from tests.support.statements import record_statements

RAISED = dt.date(2026, 3, 1)
# Units sold, by the days from the end of the raising period to the end of theirs.
WEEKLY_SALES = {-7: 50, 0: 10, 7: 99, 14: 30}
NO_MISSIONS = {"comparedCount": 0, "waitingCount": 0, "excludedCount": 0, "unmatchedCount": 0}


def get_date(day):
    return RAISED + dt.timedelta(day)


@pytest.fixture
def add_missions(tenant, rep, store_id):
    """Adds count missions for one new product, which are done on visit_day if it is given."""

    async def add(count=1, sales=WEEKLY_SALES, visit_day=None, visit_status="synced", **values):
        values = {"store_id": store_id, "raised_period_end": RAISED, **values}
        product_id = await tenant.create_product()
        key = {"store_id": values["store_id"], "product_id": product_id, "import_id": uuid4()}
        rows = [
            {**key, "period_end": get_date(day), "units_sold": units, "stock_on_hand": 0}
            for day, units in sales.items()
        ]
        async with tenant.open_scope() as scope:
            await scope.insert_rows(SalesRow, rows)
        if visit_day is not None:
            visit_id = await tenant.create_visit(
                values["store_id"], rep.user_id, date=get_date(visit_day), status=visit_status
            )
            values = {"visit_id": visit_id, "status": "done", **values}
        for _ in range(count):
            await create_mission(tenant, product_id=product_id, **values)

    return add


@pytest.fixture
def read_report(supervisor):
    async def read(**params):
        response = await supervisor.get("/reports/mission-outcomes", params=params)
        return response.raise_for_status().json()

    return read


@pytest.fixture
def read_outcome(read_report):
    async def read(**params):
        rules = (await read_report(**params))["rules"]
        return next(outcome for outcome in rules if outcome["rule"] == "oos")

    return read


def get_weekly_units(outcome, group):
    change = outcome["estimate"][group]
    return change["weeklyUnitsBefore"], change["weeklyUnitsAfter"]


async def test_an_organization_without_missions_gets_each_rule_with_no_estimate(read_report):
    empty = {"done": NO_MISSIONS, "notDone": NO_MISSIONS, "lateCount": 0, "estimate": None}

    assert await read_report() == {
        "firstPeriodEnd": None,
        "lastPeriodEnd": None,
        "minimumMissionCount": 20,
        "rules": [{"rule": rule, **empty} for rule in ("oos", "low_stock", "sales_drop")],
    }


async def test_both_groups_skip_the_period_of_the_visits(add_missions, read_outcome):
    await add_missions(20, {-7: 50, 0: 10, 7: 99, 14: 30}, visit_day=3)
    await add_missions(20, {-7: 50, 0: 20, 7: 1, 14: 25}, status="dismissed")

    assert (await read_outcome())["estimate"] == {
        "unit": "percent",
        "done": {"weeklyUnitsBefore": 10, "weeklyUnitsAfter": 30, "change": 200},
        "notDone": {"weeklyUnitsBefore": 20, "weeklyUnitsAfter": 25, "change": 25},
        **{"difference": 175, "lowerBound": 175, "upperBound": 175, "verdict": "higher"},
    }


@pytest.mark.parametrize("rule", ["oos", "low_stock", "sales_drop"])
async def test_a_different_mix_of_risks_is_no_difference(add_missions, read_report, rule):
    # Unweighted, 1,550 to 3,060 units (+97%) would stand beside 650 to 1,180 units (+82%).
    high_risk, low_risk = {-7: 200, 0: 100, 7: 1, 14: 200}, {-7: 20, 0: 10, 7: 1, 14: 12}
    await add_missions(15, high_risk, visit_day=3, rule=rule)
    await add_missions(5, low_risk, visit_day=3, rule=rule)
    await add_missions(5, high_risk, rule=rule)
    await add_missions(15, low_risk, rule=rule)

    estimates = {outcome["rule"]: outcome["estimate"] for outcome in (await read_report())["rules"]}

    change = {"weeklyUnitsBefore": 55, "weeklyUnitsAfter": 106, "change": 92.727273}
    assert estimates[rule]["done"] == estimates[rule]["notDone"] == change


@pytest.mark.parametrize(("similar_count", "has_estimate"), [(20, True), (19, False)])
async def test_a_mission_without_a_similar_one_on_the_other_side_is_counted_apart(
    add_missions, read_outcome, similar_count, has_estimate
):
    await add_missions(similar_count, {0: 29, 7: 1, 14: 30}, visit_day=3)
    await add_missions(2, {0: 36, 7: 1, 14: 30}, visit_day=3)
    await add_missions(20, {0: 35, 7: 1, 14: 30})

    outcome = await read_outcome()

    assert outcome["done"] == NO_MISSIONS | {"comparedCount": similar_count, "unmatchedCount": 2}
    assert (outcome["estimate"] is not None) == has_estimate


@pytest.mark.parametrize(("done_count", "not_done_count"), [(19, 20), (20, 19)])
async def test_19_missions_get_counts_and_no_estimate(
    add_missions, read_outcome, done_count, not_done_count
):
    await add_missions(done_count, visit_day=3)
    await add_missions(not_done_count)
    await add_missions(sales={0: 10}, visit_day=3)
    await add_missions(sales={0: 10})

    outcome = await read_outcome()

    assert outcome["estimate"] is None
    assert outcome["done"]["comparedCount"] == done_count
    assert outcome["notDone"]["comparedCount"] == not_done_count


@pytest.mark.parametrize(("visit_day", "units_after"), [(0, 20), (1, 30), (7, 30), (8, 40)])
async def test_both_groups_use_the_first_period_wholly_after_the_usual_visit(
    add_missions, read_outcome, visit_day, units_after
):
    sales = {0: 10, 7: 20, 14: 30, 21: 40}
    await add_missions(20, sales, visit_day)
    await add_missions(20, sales)

    outcome = await read_outcome()

    assert get_weekly_units(outcome, "done") == (10, units_after)
    assert get_weekly_units(outcome, "notDone") == (10, units_after)


@pytest.mark.parametrize(
    ("sales", "weekly_units"),
    [
        pytest.param({-28: 1, 0: 40, 31: 1, 66: 50}, (10, 10), id="4 and 5 weeks"),
        pytest.param({day: 10 + day for day in range(6)}, (70, 98), id="days"),
        pytest.param({-10: 1, -3: 10, 0: None, 4: 1, 11: 30}, (10, 30), id="separate stock file"),
        pytest.param({0: -4, 7: 1, 14: 0}, (0, 0), id="returns and no sales"),
    ],
)
async def test_sales_are_weekly_units(add_missions, read_outcome, sales, weekly_units):
    await add_missions(20, sales, visit_day=3)
    await add_missions(20, sales)

    assert get_weekly_units(await read_outcome(), "done") == weekly_units


async def test_a_mission_done_after_the_cutoff_stays_with_those_not_done(
    add_missions, read_outcome
):
    await add_missions(2, visit_day=3)
    await add_missions(visit_day=7)
    await add_missions(visit_day=8)

    outcome = await read_outcome()

    assert (outcome["done"]["comparedCount"], outcome["notDone"]["comparedCount"]) == (3, 1)
    assert outcome["lateCount"] == 1


@pytest.mark.parametrize(
    ("sales", "count_name"),
    [
        pytest.param({-7: 50, 0: 10}, "waitingCount", id="no later file"),
        pytest.param({-7: 50, 0: 10, 7: 20}, "waitingCount", id="only the visit's period"),
        pytest.param({0: 10, 7: 20, 14: None}, "waitingCount", id="only stock afterwards"),
        pytest.param({0: None, 7: None, 14: None}, "excludedCount", id="stock-only files"),
        pytest.param({-14: 5, -7: 5, 0: None, 7: 5, 14: 5}, "excludedCount", id="old sales"),
        pytest.param({-7: 50, 0: 10, 7: 20, 21: 30}, "excludedCount", id="a skipped file"),
    ],
)
async def test_a_mission_without_two_like_periods_is_counted_apart(
    add_missions, read_outcome, sales, count_name
):
    await add_missions(sales=sales, visit_day=3)
    await add_missions(sales=sales)

    outcome = await read_outcome()

    assert outcome["done"] == outcome["notDone"] == NO_MISSIONS | {count_name: 1}


async def test_a_missing_row_is_not_0_units(add_missions, read_outcome):
    await add_missions(sales={0: 10, 7: 20, 14: 0})
    await add_missions(sales={0: 10, 7: 20, 21: 30})

    counts = (await read_outcome())["notDone"]

    assert counts == NO_MISSIONS | {"comparedCount": 1, "excludedCount": 1}


async def test_a_mission_of_a_rejected_visit_waits_for_its_resubmission(add_missions, read_outcome):
    await add_missions(visit_day=3, visit_status="in_progress", status="assigned")

    assert (await read_outcome())["notDone"] == NO_MISSIONS | {"waitingCount": 1}


async def test_the_report_covers_26_weeks_of_raising_periods(add_missions, read_report):
    for raised_period_end in (get_date(-182), get_date(-181), RAISED, None):
        await add_missions(raised_period_end=raised_period_end)

    report = await read_report()

    assert (report["firstPeriodEnd"], report["lastPeriodEnd"]) == ("2025-09-01", "2026-03-01")
    assert sum(report["rules"][0]["notDone"].values()) == 2


async def test_a_filter_selects_a_store_or_a_group(tenant, store_id, add_missions, read_outcome):
    group_id = await tenant.create_group()
    await add_missions(1)
    await add_missions(2, store_id=await tenant.create_store(group_id=group_id))

    assert (await read_outcome(storeId=str(store_id)))["notDone"]["comparedCount"] == 1
    assert (await read_outcome(groupId=str(group_id)))["notDone"]["comparedCount"] == 2


async def test_more_missions_take_no_more_statements(app, add_missions, read_report):
    await read_report()
    with record_statements(app) as empty_statements:
        await read_report()
    await add_missions(3, visit_day=3)

    with record_statements(app) as statements:
        await read_report()

    assert len(statements) == len(empty_statements)
