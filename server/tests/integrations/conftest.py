import pytest

from aislemark.integrations.models import Webhook, WebhookEvent
from tests.support.receivers import run_receiver


@pytest.fixture
async def receiver():
    async with run_receiver() as receiver:
        yield receiver


@pytest.fixture
async def create_webhook(tenant, supervisor, receiver):
    """Deletes the webhooks before the receiver stops, so that no retry outlives it."""

    async def create(url=receiver.url, events=tuple(WebhookEvent)):
        response = await supervisor.post("/webhooks", json={"url": url, "events": events})
        return response.raise_for_status().json()

    yield create
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.delete(Webhook))


@pytest.fixture
def fetch_deliveries(supervisor):
    async def fetch(**parameters):
        response = await supervisor.get("/webhook-deliveries", params=parameters)
        return response.raise_for_status().json()["items"]

    return fetch
