import datetime as dt

import pytest

from aislemark.cleanup_jobs import prune_deliveries
from aislemark.integrations.attempts import BATCH_SIZE, RETRY_DELAYS
from aislemark.integrations.dispatcher import run_dispatcher
from aislemark.integrations.events import store_deliveries
from aislemark.integrations.models import WebhookDelivery
from aislemark.integrations.webhooks import MAXIMUM_WEBHOOK_COUNT
from aislemark.schemas import ApiModel
from tests.support.polling import wait_until
from tests.support.receivers import build_reply, run_receiver


@pytest.fixture
def insert_delivery(tenant):
    return lambda webhook, **values: tenant.insert_entity(
        WebhookDelivery, webhook_id=webhook["id"], event_type="webhook.test", body="{}", **values
    )


async def queue_deliveries(tenant, webhook, count):
    async with tenant.open_scope() as scope:
        await scope.lock_changes()
        await store_deliveries(scope, [webhook["id"]], "webhook.test", [ApiModel()] * count)


async def test_only_the_creation_reply_holds_the_secret(create_webhook, supervisor):
    webhook = await create_webhook()

    assert webhook.pop("secret").startswith("whsec_")
    assert (await supervisor.get("/webhooks")).json() == [webhook]


async def test_a_url_without_https_is_refused(supervisor):
    response = await supervisor.post(
        "/webhooks", json={"url": "http://receiver.test/", "events": ["visit.synced"]}
    )

    assert response.status_code == 422
    assert response.json()["message"] == "The address must start with https://."


async def test_the_number_of_webhooks_is_limited(create_webhook, supervisor, receiver):
    for _ in range(MAXIMUM_WEBHOOK_COUNT):
        await create_webhook()

    response = await supervisor.post(
        "/webhooks", json={"url": receiver.url, "events": ["visit.synced"]}
    )

    assert response.json()["code"] == "too_many_webhooks"


async def test_another_organization_cannot_reach_a_webhook(
    create_webhook, insert_delivery, other_tenant
):
    webhook = await create_webhook()
    delivery_id = await insert_delivery(webhook)
    stranger = await other_tenant.create_user("supervisor")

    assert (await stranger.get("/webhooks")).json() == []
    assert (await stranger.get("/webhook-deliveries")).json()["items"] == []
    assert (await stranger.post(f"/webhooks/{webhook['id']}/test")).status_code == 404
    assert (await stranger.post(f"/webhook-deliveries/{delivery_id}/resend")).status_code == 404
    assert (await stranger.delete(f"/webhooks/{webhook['id']}")).status_code == 404


async def test_deleting_a_webhook_deletes_its_deliveries(
    create_webhook, insert_delivery, tenant, supervisor
):
    webhook = await create_webhook()
    await insert_delivery(webhook)

    await supervisor.delete(f"/webhooks/{webhook['id']}")

    assert await tenant.fetch_rows(WebhookDelivery) == []


async def test_a_failed_attempt_waits_for_its_backoff_delay(
    create_webhook, insert_delivery, receiver, tenant
):
    receiver.reply = build_reply(503)

    await insert_delivery(await create_webhook(), attempt_count=3)

    [delivery] = await wait_until(
        lambda: tenant.fetch_rows(WebhookDelivery, WebhookDelivery.attempt_count == 4)
    )
    assert (delivery.status, delivery.response_status) == ("pending", 503)
    assert delivery.next_attempt_at - delivery.last_attempt_at == dt.timedelta(minutes=30)


async def test_a_delivery_fails_after_its_last_retry_and_can_be_resent(
    create_webhook, insert_delivery, fetch_deliveries, receiver, supervisor
):
    receiver.reply = build_reply(500)
    delivery_id = await insert_delivery(await create_webhook(), attempt_count=len(RETRY_DELAYS))
    [failed_delivery] = await wait_until(lambda: fetch_deliveries(status="failed"))
    receiver.reply = build_reply(204)

    await supervisor.post(f"/webhook-deliveries/{delivery_id}/resend")

    [delivery] = await wait_until(lambda: fetch_deliveries(status="succeeded"))
    assert failed_delivery["nextAttemptAt"] is None
    assert (delivery["responseStatus"], delivery["errorMessage"]) == (204, None)
    assert [request.headers["webhook-id"] for request in receiver.requests] == [delivery["id"]] * 2


async def test_a_silent_receiver_gets_one_batch_and_delays_no_other(
    create_webhook, fetch_deliveries, receiver, tenant, supervisor
):
    receiver.may_reply.clear()
    await queue_deliveries(tenant, await create_webhook(), 100)
    await receiver.wait_for_requests(BATCH_SIZE)

    async with run_receiver() as other_receiver:
        other_webhook = await create_webhook(other_receiver.url)
        await supervisor.post(f"/webhooks/{other_webhook['id']}/test")
        await wait_until(lambda: fetch_deliveries(status="succeeded"))

    assert len(receiver.requests) == BATCH_SIZE
    assert len(await tenant.fetch_rows(WebhookDelivery, WebhookDelivery.attempt_count > 0)) == 1


async def test_two_dispatchers_send_each_delivery_once(app, create_webhook, receiver, tenant):
    async def has_ended():
        return not await tenant.fetch_rows(WebhookDelivery, WebhookDelivery.status == "pending")

    async with run_dispatcher(app.state.engine, app.state.settings):
        await queue_deliveries(tenant, await create_webhook(), 300)
        await wait_until(has_ended)

    message_ids = [request.headers["webhook-id"] for request in receiver.requests]
    assert len(message_ids) == len(set(message_ids)) == 300


async def test_pruning_keeps_recent_and_pending_deliveries(
    app, create_webhook, insert_delivery, tenant
):
    webhook = await create_webhook()
    now = dt.datetime.now(dt.UTC)
    old_time = now - dt.timedelta(days=31)
    await insert_delivery(webhook, status="failed", next_attempt_at=None, created_at=old_time)
    kept_ids = {
        await insert_delivery(webhook, status="succeeded", next_attempt_at=None),
        await insert_delivery(webhook, next_attempt_at=now + RETRY_DELAYS[-1], created_at=old_time),
    }

    await prune_deliveries(app.state.engine)

    assert {row.id for row in await tenant.fetch_rows(WebhookDelivery)} == kept_ids
