from uuid import uuid4

from tests.support.inputs import build_plan_input
from tests.support.statements import record_statements
from tests.support.sync import build_item, push_items
from tests.visits.history import fetch_events


def build_plans(count, store_id, rep):
    plan = build_plan_input(store_id, rep.user_id, "2026-04-01")
    return [build_item("visits", uuid4(), plan) for _ in range(count)]


def list_outcomes(reply):
    return [(result["outcome"], result["version"]) for result in reply["results"]]


async def test_the_statement_count_does_not_grow_with_new_plans(tenant, supervisor, rep, store_id):
    await push_items(supervisor, *build_plans(2, store_id, rep))
    statement_counts = []
    for plan_count in (2, 200):
        with record_statements(tenant.app) as statements:
            await push_items(supervisor, *build_plans(plan_count, store_id, rep))
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_resent_plans_are_created_once(tenant, supervisor, rep, store_id):
    items = build_plans(4, store_id, rep)
    await push_items(supervisor, *items[:2])

    reply = await push_items(supervisor, *items)

    assert list_outcomes(reply) == [("applied", 1)] * 4
    assert [visit["version"] for visit in reply["records"]["visits"]] == [1] * 4
    assert len(await fetch_events(tenant)) == 4


async def test_a_refused_plan_leaves_the_others_applied(tenant, supervisor, rep, store_id):
    items = [*build_plans(2, store_id, rep), *build_plans(1, uuid4(), rep)]

    reply = await push_items(supervisor, *items)

    assert list_outcomes(reply) == [("applied", 1), ("applied", 1), ("refused", None)]
    assert len(await fetch_events(tenant)) == 2


async def test_two_plans_of_one_visit_apply_in_order(supervisor, rep, store_id):
    [creation] = build_plans(1, store_id, rep)
    move = build_item("visits", creation["recordId"], {**creation["data"], "date": "2026-04-02"})

    reply = await push_items(supervisor, creation, move)

    assert [visit["date"] for visit in reply["records"]["visits"]] == ["2026-04-02"]
