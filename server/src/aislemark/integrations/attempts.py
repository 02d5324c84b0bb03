"""The queue of deliveries: leases the due ones, and stores the results of their attempts."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from aislemark.integrations.models import DeliveryStatus, Webhook, WebhookDelivery
from aislemark.integrations.sender import AttemptResult
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope

BATCH_SIZE = 8
# Another process repeats an attempt that has stored no result after this time.
LEASE_DURATION = dt.timedelta(minutes=1)
RETRY_DELAYS = [
    dt.timedelta(seconds=5),
    dt.timedelta(minutes=1),
    dt.timedelta(minutes=5),
    dt.timedelta(minutes=30),
    dt.timedelta(hours=2),
    dt.timedelta(hours=6),
    dt.timedelta(hours=12),
    dt.timedelta(hours=24),
]
RETENTION_PERIOD = dt.timedelta(days=30)

IS_DUE = WebhookDelivery.next_attempt_at <= func.now()
# The lateral join costs one index probe for each webhook, however long its queue is.
FIRST_DUE_DELIVERY = (
    select(WebhookDelivery.next_attempt_at)
    .where(
        WebhookDelivery.org_id == Webhook.org_id, WebhookDelivery.webhook_id == Webhook.id, IS_DUE
    )
    .order_by(WebhookDelivery.next_attempt_at)
    .limit(1)
    .lateral()
)
SELECT_DUE_WEBHOOKS = select(Webhook).join(FIRST_DUE_DELIVERY, true())


async def fetch_due_webhooks(engine: AsyncEngine) -> Sequence[AnyRow]:
    """Returns the webhooks of all organizations that have a due delivery."""
    async with engine.connect() as connection:
        return (await connection.execute(SELECT_DUE_WEBHOOKS)).all()


async def lease_deliveries(scope: OrganizationScope, webhook_id: UUID) -> Sequence[AnyRow]:
    """Returns a batch of due deliveries, which no other process receives during the lease."""
    due_ids = await scope.connection.scalars(
        scope.select(WebhookDelivery, WebhookDelivery.id)
        .where(WebhookDelivery.webhook_id == webhook_id, IS_DUE)
        .order_by(WebhookDelivery.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    result = await scope.connection.execute(
        scope.update(WebhookDelivery)
        .where(WebhookDelivery.id.in_(due_ids.all()))
        .values(next_attempt_at=func.now() + LEASE_DURATION)
        .returning(WebhookDelivery.id, WebhookDelivery.body, WebhookDelivery.attempt_count)
    )
    return result.all()


async def record_attempt(scope: OrganizationScope, delivery: AnyRow, result: AttemptResult) -> None:
    next_attempt_at = None
    if result.error_message is None:
        status = DeliveryStatus.SUCCEEDED
    elif delivery.attempt_count < len(RETRY_DELAYS):
        status = DeliveryStatus.PENDING
        next_attempt_at = func.now() + RETRY_DELAYS[delivery.attempt_count]
    else:
        status = DeliveryStatus.FAILED
    await scope.connection.execute(
        scope.update(WebhookDelivery)
        .where(
            WebhookDelivery.id == delivery.id,
            WebhookDelivery.attempt_count == delivery.attempt_count,
        )
        .values(
            status=status,
            attempt_count=delivery.attempt_count + 1,
            last_attempt_at=func.now(),
            next_attempt_at=next_attempt_at,
            **asdict(result),
        )
    )


async def delete_old_deliveries(connection: AsyncConnection) -> None:
    await connection.execute(
        delete(WebhookDelivery).where(
            WebhookDelivery.status != DeliveryStatus.PENDING,
            WebhookDelivery.created_at < func.now() - RETENTION_PERIOD,
        )
    )
