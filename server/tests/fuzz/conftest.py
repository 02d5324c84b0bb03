import pytest

from tests.support.records import create_records


@pytest.fixture
async def records(tenant, supervisor, rep):
    return await create_records(tenant, supervisor, rep)
