from uuid import uuid4

from tests.support.documents import VISIT_DATE, build_product_document
from tests.support.sync import build_item, build_progress_item, pull_table, push_item, submit_visit


async def test_a_visit_goes_from_the_plan_to_the_supervisors_scores(tenant, supervisor, rep):
    store_id, product_id = await tenant.create_store(), await tenant.create_product()
    plan = {"storeId": str(store_id), "repId": str(rep.user_id), "date": VISIT_DATE}
    await push_item(supervisor, build_item("visits", uuid4(), plan))
    since = (await supervisor.get("/sync")).json()["since"]
    [visit] = await pull_table(rep, "visits")
    document = build_product_document(product_id)

    result = await push_item(rep, build_progress_item(visit["id"], "completed", document))
    await submit_visit(rep, visit["id"], document)

    [visit] = await pull_table(supervisor, "visits", since)
    assert result["outcome"] == "applied"
    assert (visit["status"], visit["scores"]["shareOfShelfPct"]) == ("synced", 25)
