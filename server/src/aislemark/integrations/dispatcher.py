"""Sends due deliveries. Each webhook has its own task, so a slow receiver delays only itself."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.integrations.attempts import fetch_due_webhooks, lease_deliveries, record_attempt
from aislemark.integrations.sender import WebhookSender, create_transport, resolve_host
from aislemark.rows import AnyRow
from aislemark.scope import open_scope
from aislemark.settings import Settings

POLL_INTERVAL_SECONDS = 1
# Several times the webhooks of one organization, which therefore cannot occupy every slot.
MAXIMUM_CONCURRENT_BATCH_COUNT = 32
# The remainder of the connection pool stays free for requests.
MAXIMUM_CONNECTION_COUNT = 2

logger = logging.getLogger(__name__)


class Dispatcher:
    def __init__(self, engine: AsyncEngine, sender: WebhookSender) -> None:
        self._engine = engine
        self._sender = sender
        self._active_webhook_ids: set[UUID] = set()
        self._batch_slots = asyncio.Semaphore(MAXIMUM_CONCURRENT_BATCH_COUNT)
        self._connection_slots = asyncio.Semaphore(MAXIMUM_CONNECTION_COUNT)

    async def poll_queue(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            while True:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                try:
                    webhooks = await fetch_due_webhooks(self._engine)
                except Exception as error:
                    logger.warning("Reading the webhook queue failed: %r", error)
                    continue
                for webhook in webhooks:
                    if webhook.id not in self._active_webhook_ids:
                        self._active_webhook_ids.add(webhook.id)
                        tasks.create_task(self.drain_webhook(webhook))

    async def drain_webhook(self, webhook: AnyRow) -> None:
        """Stops at a batch without a success, so a failing receiver gets one batch a poll."""
        try:
            while await self.send_batch(webhook):
                pass
        except Exception:
            logger.exception("Sending the deliveries of webhook %s failed", webhook.id)
        finally:
            self._active_webhook_ids.remove(webhook.id)

    async def send_batch(self, webhook: AnyRow) -> bool:
        """Returns whether any attempt succeeded."""
        async with self._batch_slots:
            async with self._connection_slots, open_scope(self._engine, webhook.org_id) as scope:
                deliveries = await lease_deliveries(scope, webhook.id)
            async with asyncio.TaskGroup() as tasks:
                attempts = [
                    tasks.create_task(self.send_delivery(webhook, delivery))
                    for delivery in deliveries
                ]
        return any(attempt.result() for attempt in attempts)

    async def send_delivery(self, webhook: AnyRow, delivery: AnyRow) -> bool:
        result = await self._sender.send_message(
            webhook.url, webhook.secret, str(delivery.id), delivery.body
        )
        async with self._connection_slots, open_scope(self._engine, webhook.org_id) as scope:
            await record_attempt(scope, delivery, result)
        return result.error_message is None


@asynccontextmanager
async def run_dispatcher(engine: AsyncEngine, settings: Settings) -> AsyncIterator[None]:
    async with create_transport() as transport:
        sender = WebhookSender(transport, resolve_host, settings.webhook_allowed_hosts)
        task = asyncio.create_task(Dispatcher(engine, sender).poll_queue())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
