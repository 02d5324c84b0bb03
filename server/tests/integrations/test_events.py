import json

import pytest
import standardwebhooks

from aislemark.integrations.events import publish_visit_event
from aislemark.integrations.models import WebhookDelivery, WebhookEvent
from tests.support.documents import build_document
from tests.support.imports import import_file, preview_file
from tests.support.sync import reject_visit, submit_visit

SALES_FILE = "storeCode,sku,periodEnd,unitsSold,stockOnHand\n001,COLA,2026-03-01,4,0\n"


@pytest.fixture
async def sales_catalog(tenant):
    await tenant.create_store(code="001")
    await tenant.create_product(sku="COLA", suggested_price=2)


async def test_a_synced_visit_is_sent_signed_as_the_reports_list_it(
    create_webhook, receiver, rep, supervisor, visit_id
):
    webhook = await create_webhook()

    await submit_visit(rep, visit_id, build_document())

    [request] = await receiver.wait_for_requests(1)
    message = standardwebhooks.Webhook(webhook["secret"]).verify(request.body, request.headers)
    [listed_visit] = (await supervisor.get("/reports/visits")).json()["items"]
    assert (message["type"], message["data"]) == ("visit.synced", listed_visit)
    assert listed_visit["status"] == "synced"


async def test_repeated_requests_store_each_event_once(
    create_webhook, fetch_deliveries, rep, supervisor, visit_id
):
    await create_webhook()

    for _ in range(2):
        await submit_visit(rep, visit_id, build_document())
    for _ in range(2):
        await reject_visit(supervisor, visit_id, note="Retake the photo.")

    rejection, sync = await fetch_deliveries()
    assert (sync["eventType"], rejection["eventType"]) == ("visit.synced", "visit.rejected")
    assert json.loads(rejection["body"])["data"]["rejectionNote"] == "Retake the photo."


async def test_a_webhook_gets_only_its_events(create_webhook, fetch_deliveries, rep, visit_id):
    await create_webhook(events=["visit.rejected", "mission.created"])

    await submit_visit(rep, visit_id, build_document())

    assert await fetch_deliveries() == []


async def test_a_webhook_gets_no_event_of_another_organization(
    create_webhook, fetch_deliveries, other_tenant
):
    await create_webhook()
    rep = await other_tenant.create_user("rep")
    visit_id = await other_tenant.create_visit(await other_tenant.create_store(), rep.user_id)

    (await submit_visit(rep, visit_id, build_document())).raise_for_status()

    assert await fetch_deliveries() == []
    assert await other_tenant.fetch_rows(WebhookDelivery) == []


async def test_a_rolled_back_event_leaves_no_delivery(
    create_webhook, fetch_deliveries, tenant, visit_id
):
    await create_webhook()

    async def publish_and_fail():
        async with tenant.open_scope() as scope:
            await publish_visit_event(scope, WebhookEvent.VISIT_SYNCED, visit_id)
            raise RuntimeError("injected failure")

    with pytest.raises(RuntimeError, match="injected failure"):
        await publish_and_fail()

    assert await fetch_deliveries() == []


@pytest.mark.usefixtures("sales_catalog")
async def test_a_new_mission_is_stored_once_for_each_webhook(
    create_webhook, fetch_deliveries, supervisor
):
    webhook_ids = [(await create_webhook())["id"] for _ in range(2)]

    for _ in range(2):
        await import_file(supervisor, "sales", SALES_FILE)

    deliveries = await fetch_deliveries()
    [mission] = (await supervisor.get("/missions")).json()["items"]
    data = json.loads(deliveries[0]["body"])["data"]
    assert sorted(delivery["webhookId"] for delivery in deliveries) == sorted(webhook_ids)
    assert (data["storeCode"], data["productSku"], data["salesAtRisk"]) == ("001", "COLA", "8.00")
    assert data.items() <= mission.items()


@pytest.mark.usefixtures("sales_catalog")
async def test_a_preview_stores_no_event(create_webhook, fetch_deliveries, supervisor):
    await create_webhook()

    await preview_file(supervisor, "sales", SALES_FILE)

    assert await fetch_deliveries() == []
