from uuid import uuid4

from tests.support.documents import build_product_document
from tests.support.inputs import build_plan_input
from tests.support.sync import (
    build_item,
    build_progress_item,
    pull_cursor,
    pull_table,
    push_item,
    submit_visit,
)


async def test_a_visit_goes_from_the_plan_to_the_supervisors_scores(tenant, supervisor, rep):
    store_id, product_id = await tenant.create_store(), await tenant.create_product()
    plan = build_plan_input(store_id, rep.user_id)
    await push_item(supervisor, build_item("visits", uuid4(), plan))
    since = await pull_cursor(supervisor)
    [visit] = await pull_table(rep, "visits")
    document = build_product_document(product_id)

    result = await push_item(rep, build_progress_item(visit["id"], "completed", document))
    await submit_visit(rep, visit["id"], document)

    [visit] = await pull_table(supervisor, "visits", since)
    assert result["outcome"] == "applied"
    assert (visit["status"], visit["scores"]["shareOfShelfPct"]) == ("synced", 25)
