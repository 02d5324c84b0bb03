"""Creates, lists and deletes webhooks, and lists and repeats their deliveries."""

import base64
import secrets
from uuid import UUID, uuid4

from sqlalchemy import func, insert

from aislemark.errors import ConflictError, NotFoundError
from aislemark.integrations.destinations import normalize_url
from aislemark.integrations.events import store_deliveries
from aislemark.integrations.models import DeliveryStatus, Webhook, WebhookDelivery, WebhookEvent
from aislemark.integrations.schemas import (
    CreatedWebhook,
    DeliveryListQuery,
    DeliveryPage,
    DeliveryRecord,
    WebhookInput,
    WebhookRecord,
)
from aislemark.schemas import ApiModel
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings

MAXIMUM_WEBHOOK_COUNT = 10
SECRET_BYTE_COUNT = 32
TEST_EVENT_TYPE = "webhook.test"


def create_not_found_error() -> NotFoundError:
    return NotFoundError("webhook_not_found", "This webhook no longer exists.")


async def fetch_webhooks(scope: OrganizationScope) -> list[WebhookRecord]:
    result = await scope.connection.execute(
        scope.select(Webhook).order_by(Webhook.created_at.desc())
    )
    return [WebhookRecord.model_validate(row) for row in result]


async def store_webhook(
    scope: OrganizationScope, settings: Settings, webhook_input: WebhookInput
) -> CreatedWebhook:
    url = normalize_url(webhook_input.url, settings.webhook_allowed_hosts)
    # The change lock serializes concurrent requests, which could otherwise exceed the limit.
    await scope.lock_changes()
    if len(await fetch_webhooks(scope)) >= MAXIMUM_WEBHOOK_COUNT:
        raise ConflictError(
            "too_many_webhooks",
            f"You can have {MAXIMUM_WEBHOOK_COUNT} webhooks. Delete one to add another.",
        )
    result = await scope.connection.execute(
        insert(Webhook)
        .values(
            org_id=scope.org_id,
            id=uuid4(),
            url=url,
            events=[event for event in WebhookEvent if event in webhook_input.events],
            secret="whsec_" + base64.b64encode(secrets.token_bytes(SECRET_BYTE_COUNT)).decode(),
        )
        .returning(Webhook)
    )
    return CreatedWebhook.model_validate(result.one())


async def remove_webhook(scope: OrganizationScope, webhook_id: UUID) -> None:
    result = await scope.connection.execute(scope.delete(Webhook).where(Webhook.id == webhook_id))
    if result.rowcount == 0:
        raise create_not_found_error()


async def store_test_delivery(scope: OrganizationScope, webhook_id: UUID) -> None:
    locked_id = await scope.connection.scalar(
        scope.select(Webhook, Webhook.id)
        .where(Webhook.id == webhook_id)
        .with_for_update(read=True, key_share=True)
    )
    if locked_id is None:
        raise create_not_found_error()
    await store_deliveries(scope, [webhook_id], TEST_EVENT_TYPE, [ApiModel()])


async def fetch_delivery_page(scope: OrganizationScope, query: DeliveryListQuery) -> DeliveryPage:
    deliveries = scope.select(WebhookDelivery)
    if query.status:
        deliveries = deliveries.where(WebhookDelivery.status == query.status)
    count_result = await scope.connection.execute(deliveries.with_only_columns(func.count()))
    total_count = count_result.scalar_one()
    result = await scope.connection.execute(
        query.slice_rows(
            deliveries.add_columns(Webhook.url)
            .join(Webhook)
            .order_by(WebhookDelivery.created_at.desc(), WebhookDelivery.id)
        )
    )
    return DeliveryPage(
        items=[DeliveryRecord.model_validate(row) for row in result],
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
    )


async def schedule_attempt(scope: OrganizationScope, delivery_id: UUID) -> None:
    result = await scope.connection.execute(
        scope.update(WebhookDelivery)
        .where(WebhookDelivery.id == delivery_id)
        .values(status=DeliveryStatus.PENDING, next_attempt_at=func.now())
    )
    if result.rowcount == 0:
        raise NotFoundError("delivery_not_found", "This delivery is no longer kept.")
