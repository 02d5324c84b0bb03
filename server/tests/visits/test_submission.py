import asyncio
from decimal import Decimal
from uuid import uuid4

import pytest

from aislemark.catalog.models import PlanogramItem, PopMaterial
from aislemark.visits import entry_models
from aislemark.visits.models import Visit
from tests.support.csv_files import download_rows
from tests.support.documents import (
    build_check_in,
    build_document,
    build_photo,
    build_product_document,
    build_snapshot,
)
from tests.support.inputs import build_plan_input
from tests.support.sync import build_deletion, build_item, pull_table, push_items, submit_visit
from tests.visits.history import fetch_events, fetch_statuses


async def test_submit_scores_against_the_snapshot_and_not_the_catalog(tenant, rep, visit_id):
    product_id = await tenant.create_product(suggested_price=Decimal("21.50"), min_stock=100)

    response = await submit_visit(rep, visit_id, build_product_document(product_id, price="21.50"))

    assert response.json()["scores"] == {
        "shareOfShelfPct": 25,
        "availabilityPct": 100,
        "stockCompliancePct": 100,
        "planogramCompliancePct": None,
        "priceCompliancePct": 0,
        "popCompliancePct": None,
        "overallScorePct": 56.25,
        "scorecardCompliancePct": 200 / 3,
    }


async def test_submit_writes_the_product_entries(tenant, rep, visit_id, product_id):
    placement = {
        "id": str(uuid4()),
        "type": "island",
        "productIds": [str(product_id)],
        "facings": 8,
    }
    document = build_product_document(product_id, price="21.50", placements=[placement])

    await submit_visit(rep, visit_id, document)

    [shelf] = await tenant.fetch_rows(entry_models.ShelfEntryRow)
    [total] = await tenant.fetch_rows(entry_models.ShelfTotalRow)
    [stock] = await tenant.fetch_rows(entry_models.StockEntryRow)
    [price] = await tenant.fetch_rows(entry_models.PriceEntryRow)
    [island] = await tenant.fetch_rows(entry_models.PlacementRow)
    assert (shelf.facings, total.total_facings, stock.units) == (10, 40, 9)
    assert (price.price, price.in_range) == (Decimal("21.50"), False)
    assert (island.type, island.product_ids) == ("island", [product_id])


async def test_submit_writes_the_checklist_answers(tenant, rep, visit_id):
    values = {"group_id": await tenant.create_group(), "sort_index": 0}
    item_id = str(await tenant.insert_entity(PlanogramItem, text="Eye level", **values))
    material_id = str(await tenant.insert_entity(PopMaterial, name="Poster", **values))
    document = build_document(
        configSnapshot=build_snapshot(
            planogramItems=[{"id": item_id, "text": "Eye level", "refImageKey": None}],
            popMaterials=[{"id": material_id, "name": "Poster", "refImageKey": None}],
        ),
        planogramAnswers=[{"itemId": item_id, "compliant": True}],
        popAnswers=[{"materialId": material_id, "present": False, "correct": None}],
    )

    await submit_visit(rep, visit_id, document)

    [planogram] = await tenant.fetch_rows(entry_models.PlanogramAnswerRow)
    [pop] = await tenant.fetch_rows(entry_models.PopAnswerRow)
    assert (planogram.compliant, pop.present, pop.correct) == (True, False, None)


async def test_a_revision_from_the_future_is_refused(rep, visit_id):
    response = await submit_visit(rep, visit_id, build_document(), submissionRevision=1)

    assert (response.status_code, response.json()["code"]) == (422, "unknown_revision")


async def test_fault_1_concurrent_submits_store_one_copy(tenant, rep, visit_id, product_id):
    document = build_product_document(product_id, photos=[build_photo()])

    responses = await asyncio.gather(*(submit_visit(rep, visit_id, document) for _ in range(5)))

    assert {response.json()["version"] for response in responses} == {2}
    assert await fetch_statuses(tenant) == ["submitted"]
    assert len(await tenant.fetch_rows(entry_models.ShelfEntryRow)) == 1
    assert len(await tenant.fetch_rows(entry_models.VisitPhotoRow)) == 1


async def test_fault_1_the_servers_copy_of_a_document_is_a_repeat(
    tenant, rep, visit_id, product_id
):
    check_in = build_check_in(at="2026-03-02T03:00:00.120-06:00")
    document = build_product_document(product_id, price="20.5", checkIn=check_in)
    servers_copy = (await submit_visit(rep, visit_id, document)).json()["document"]

    await submit_visit(rep, visit_id, servers_copy)
    await submit_visit(rep, visit_id, document)

    assert await fetch_statuses(tenant) == ["submitted", "synced"]


async def test_fault_11_work_on_a_reassigned_visit_is_credited_to_its_rep(
    tenant, supervisor, rep, store_id, visit_id
):
    colleague = await tenant.create_user("rep")
    await push_items(
        supervisor,
        build_deletion("visits", visit_id),
        build_item("visits", uuid4(), build_plan_input(store_id, colleague.user_id)),
    )

    await submit_visit(rep, visit_id, build_document())

    visits = await tenant.fetch_rows(Visit, Visit.deleted_at.is_(None))
    statuses = {visit.rep_id: visit.status for visit in visits}
    assert statuses == {rep.user_id: "synced", colleague.user_id: "planned"}


async def test_fault_11_work_on_a_deleted_store_and_product_is_scored(
    supervisor, rep, store_id, product_id, visit_id
):
    await push_items(
        supervisor, build_deletion("stores", store_id), build_deletion("products", product_id)
    )

    visit = (await submit_visit(rep, visit_id, build_product_document(product_id))).json()

    assert (visit["deletedAt"], visit["scores"]["shareOfShelfPct"]) == (None, 25)


@pytest.mark.parametrize("offset", ["-06:00", "+13:00"])
@pytest.mark.parametrize("time", ["00:15", "23:45"])
async def test_fault_13_a_date_never_passes_through_utc(supervisor, rep, store_id, time, offset):
    visit_id, date = uuid4(), "2026-03-05"
    local_time = f"{date}T{time}:00{offset}"
    plan_item = build_item("visits", visit_id, build_plan_input(store_id, rep.user_id, date))
    await push_items(supervisor, plan_item, sent_at=local_time)
    [planned_visit] = await pull_table(rep, "visits")
    document = build_document(checkIn=build_check_in(at=local_time), checkOutAt=local_time)

    response = await submit_visit(rep, visit_id, document, date=date, sentAt=local_time)

    [row] = await download_rows(supervisor, "/reports/export.csv", **{"from": date, "to": date})
    assert planned_visit["date"] == response.json()["date"] == row["Date"] == date


async def test_fault_25_a_second_phones_document_is_kept_once_and_unscored(
    tenant, rep, visit_id, product_id
):
    first_reply = await submit_visit(rep, visit_id, build_product_document(product_id, facings=10))
    second_document = build_product_document(product_id, facings=20)

    await submit_visit(rep, visit_id, second_document)
    second_reply = await submit_visit(rep, visit_id, second_document)

    [kept] = [event for event in await fetch_events(tenant) if event.unscored_document]
    assert second_reply.json() == first_reply.json()
    assert kept.unscored_document["shelfEntries"] == second_document["shelfEntries"]
    assert [row.facings for row in await tenant.fetch_rows(entry_models.ShelfEntryRow)] == [10]
