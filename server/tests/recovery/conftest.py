"""These tests have a database of their own, because copying one requires it to be idle."""

from contextlib import AsyncExitStack

import pytest

from aislemark.database import create_engine
from tests.support.apps import open_app
from tests.support.databases import copy_database, create_temporary_database
from tests.support.tenant import Tenant


@pytest.fixture(scope="package")
async def original_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture
async def tenant(settings, original_url):
    async with open_app(settings, original_url) as app:
        yield await Tenant.create(app)


@pytest.fixture
async def create_backup(settings, original_url, tenant):
    """Copies the database, and returns a function that moves the tenant's app to that copy."""
    async with AsyncExitStack() as stack:

        async def create_backup():
            original_engine = tenant.app.state.engine
            await original_engine.dispose()
            backup_url = await stack.enter_async_context(copy_database(original_url))

            async def restore_backup():
                await original_engine.dispose()
                tenant.app.state.engine = create_engine(backup_url)
                stack.push_async_callback(tenant.app.state.engine.dispose)

            return restore_backup

        yield create_backup
