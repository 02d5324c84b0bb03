"""Stores an event's deliveries in the transaction that causes the event."""

import asyncio
import datetime as dt
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import any_, bindparam

from aislemark.bulk_writes import copy_owned_rows
from aislemark.catalog.models import Product, Store
from aislemark.imports.schemas import GeneratedMission
from aislemark.integrations.models import Webhook, WebhookDelivery, WebhookEvent
from aislemark.missions.generation import NewMission
from aislemark.reports.visit_list import fetch_visit_items
from aislemark.schemas import ApiModel
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.visits.models import Visit

# The lock makes a webhook's deletion wait, which would otherwise fail the event's transaction.
SELECT_SUBSCRIBER_IDS = (
    PREBUILT.select(Webhook, Webhook.id)
    .where(bindparam("event_type") == any_(Webhook.events))
    .with_for_update(read=True, key_share=True)
)


class MissionEventData(GeneratedMission):
    store_code: str
    product_sku: str


async def lock_subscriber_ids(scope: OrganizationScope, event: WebhookEvent) -> Sequence[UUID]:
    return (await scope.execute(SELECT_SUBSCRIBER_IDS, event_type=event.value)).scalars().all()


async def store_deliveries(
    scope: OrganizationScope,
    webhook_ids: Sequence[UUID],
    event_type: str,
    records: Iterable[ApiModel],
) -> None:
    """Stores one delivery of each of records for each of webhook_ids."""
    envelope = {"type": event_type, "timestamp": dt.datetime.now(dt.UTC)}

    def build_rows() -> list[tuple[UUID, UUID, str, str]]:
        bodies = [to_json({**envelope, "data": data}, by_alias=True).decode() for data in records]
        return [
            (uuid4(), webhook_id, event_type, body) for webhook_id in webhook_ids for body in bodies
        ]

    column_names = ["id", "webhook_id", "event_type", "body"]
    await copy_owned_rows(scope, WebhookDelivery, column_names, await asyncio.to_thread(build_rows))


async def publish_visit_event(
    scope: OrganizationScope, event: WebhookEvent, visit_id: UUID
) -> None:
    """Call it after the visit's update. Without a subscriber, it costs one index probe."""
    if webhook_ids := await lock_subscriber_ids(scope, event):
        visit_ids = scope.select(Visit, Visit.id).where(Visit.id == visit_id)
        await store_deliveries(scope, webhook_ids, event, await fetch_visit_items(scope, visit_ids))


async def publish_new_missions(scope: OrganizationScope, missions: Sequence[NewMission]) -> None:
    event = WebhookEvent.MISSION_CREATED
    if not (webhook_ids := await lock_subscriber_ids(scope, event)):
        return
    stores = await scope.connection.execute(scope.select(Store, Store.id, Store.code))
    products = await scope.connection.execute(scope.select(Product, Product.id, Product.sku))
    store_codes = {store.id: store.code for store in stores}
    skus = {product.id: product.sku for product in products}
    records = (
        MissionEventData(
            **mission._asdict(),
            store_code=store_codes[mission.store_id],
            product_sku=skus[mission.product_id],
        )
        for mission in missions
    )
    await store_deliveries(scope, webhook_ids, event, records)
