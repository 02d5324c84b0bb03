from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.integrations import api_keys, webhooks
from aislemark.integrations.schemas import (
    ApiKeyInput,
    ApiKeyRecord,
    CreatedApiKey,
    CreatedWebhook,
    DeliveryListQuery,
    DeliveryPage,
    WebhookInput,
    WebhookRecord,
)
from aislemark.scope import open_scope

router = APIRouter(tags=["integrations"])


@router.get("/api-keys")
async def list_api_keys(engine: Engine, caller: SupervisorCaller) -> list[ApiKeyRecord]:
    """Lists the keys that are not revoked, newest first."""
    async with open_scope(engine, caller.org_id) as scope:
        return await api_keys.fetch_api_keys(scope)


@router.post("/api-keys", status_code=HTTPStatus.CREATED)
async def create_api_key(
    engine: Engine, caller: SupervisorCaller, key_input: ApiKeyInput
) -> CreatedApiKey:
    async with open_scope(engine, caller.org_id) as scope:
        return await api_keys.store_api_key(scope, caller, key_input)


@router.delete("/api-keys/{key_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_api_key(engine: Engine, caller: SupervisorCaller, key_id: UUID) -> None:
    async with open_scope(engine, caller.org_id) as scope:
        await api_keys.mark_api_key_revoked(scope, key_id)


@router.get("/webhooks")
async def list_webhooks(engine: Engine, caller: SupervisorCaller) -> list[WebhookRecord]:
    async with open_scope(engine, caller.org_id) as scope:
        return await webhooks.fetch_webhooks(scope)


@router.post("/webhooks", status_code=HTTPStatus.CREATED)
async def create_webhook(
    engine: Engine, settings: AppSettings, caller: SupervisorCaller, webhook_input: WebhookInput
) -> CreatedWebhook:
    async with open_scope(engine, caller.org_id) as scope:
        return await webhooks.store_webhook(scope, settings, webhook_input)


@router.delete("/webhooks/{webhook_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_webhook(engine: Engine, caller: SupervisorCaller, webhook_id: UUID) -> None:
    """Deletes the webhook and its deliveries, also the pending ones."""
    async with open_scope(engine, caller.org_id) as scope:
        await webhooks.remove_webhook(scope, webhook_id)


@router.post("/webhooks/{webhook_id}/test", status_code=HTTPStatus.NO_CONTENT)
async def send_test_event(engine: Engine, caller: SupervisorCaller, webhook_id: UUID) -> None:
    """Queues a `webhook.test` event with empty data."""
    async with open_scope(engine, caller.org_id) as scope:
        await webhooks.store_test_delivery(scope, webhook_id)


@router.get("/webhook-deliveries")
async def list_deliveries(
    engine: Engine, caller: SupervisorCaller, query: Annotated[DeliveryListQuery, Query()]
) -> DeliveryPage:
    """Lists deliveries, newest first."""
    async with open_scope(engine, caller.org_id) as scope:
        return await webhooks.fetch_delivery_page(scope, query)


@router.post("/webhook-deliveries/{delivery_id}/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_delivery(engine: Engine, caller: SupervisorCaller, delivery_id: UUID) -> None:
    """Makes the delivery due now, whatever its status."""
    async with open_scope(engine, caller.org_id) as scope:
        await webhooks.schedule_attempt(scope, delivery_id)
