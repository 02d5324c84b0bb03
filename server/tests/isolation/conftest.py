from functools import partial

import pytest
from sqlalchemy import delete

from aislemark.integrations.models import Webhook
from tests.isolation import dataset
from tests.support.receivers import run_receiver


@pytest.fixture(scope="package")
async def create_dataset(app):
    """Deletes the webhooks before their receiver stops, so that no retry outlives it."""
    async with run_receiver() as receiver:
        yield partial(dataset.create_dataset, app, receiver.url)
        async with app.state.engine.begin() as connection:
            await connection.execute(delete(Webhook).where(Webhook.url.startswith(receiver.url)))


@pytest.fixture(scope="package")
async def owner(create_dataset):
    """The organization whose data no test may read or change."""
    return await create_dataset()


@pytest.fixture(scope="package")
async def outsider(create_dataset):
    """Another organization, with ids of its own."""
    return await create_dataset()
