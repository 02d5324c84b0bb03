"""A server loses its database in each test."""

from uuid import uuid4

import pytest

from aislemark import deadlines
from tests.operation.support import (
    create_client,
    hold_push,
    open_websocket,
    push_group,
    wait_for_close_code,
)
from tests.support.apps import open_app
from tests.support.database_proxy import run_database_proxy
from tests.support.databases import execute_admin_statement
from tests.support.polling import wait_until
from tests.support.servers import run_server_process
from tests.support.tenant import Tenant

UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture(scope="module")
async def database_proxy(database_url):
    async with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture(scope="module")
async def server(environment, database_proxy):
    async with run_server_process(environment | {"DATABASE_URL": database_proxy.url}) as server:
        yield server


@pytest.fixture
async def client(server, supervisor, database_proxy):
    async with create_client(server, supervisor) as client:
        await wait_for_health(client)
        yield client
        await database_proxy.start()


async def wait_for_health(client):
    async def is_healthy():
        return (await client.get("/health")).status_code == 200

    await wait_until(is_healthy)


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("fault", ["stop", "freeze"])
async def test_health_reports_a_lost_database_until_it_returns(client, database_proxy, fault):
    getattr(database_proxy, fault)()
    response = await client.get("/health")
    await database_proxy.start()

    assert get_error(response) == UNAVAILABLE
    assert (await client.get("/health")).json() == {"status": "ok"}


# An import is authenticated in a middleware, outside FastAPI's exception handlers.
@pytest.mark.parametrize("route", ["GET /sync", "POST /imports"])
async def test_a_request_gets_a_retryable_error(client, database_proxy, route):
    database_proxy.stop()

    assert get_error(await client.request(*route.split())) == UNAVAILABLE


async def test_a_request_to_a_hung_database_ends_at_its_deadline(
    settings, database_url, monkeypatch
):
    async with run_database_proxy(database_url) as proxy, open_app(settings, proxy.url) as app:
        rep = await (await Tenant.create(app)).create_user("rep")
        monkeypatch.setattr(deadlines, "REQUEST_TIMEOUT_SECONDS", 0.2)
        proxy.freeze()

        assert get_error(await rep.get("/sync")) == UNAVAILABLE


async def test_a_push_that_loses_its_connection_can_be_repeated(client, database_proxy, tenant):
    group_id = uuid4()
    async with hold_push(tenant, client, group_id) as (push, _):
        database_proxy.stop()
        assert get_error(await push) == UNAVAILABLE
    await database_proxy.start()

    assert (await push_group(client, group_id)).json()["results"][0]["outcome"] == "applied"


async def test_a_push_whose_backend_shuts_down_gets_a_retryable_error(client, tenant):
    async with hold_push(tenant, client, uuid4()) as (push, backend_pid):
        await execute_admin_statement(f"SELECT pg_terminate_backend({backend_pid})")

        assert get_error(await push) == UNAVAILABLE


@pytest.mark.usefixtures("client")
async def test_a_websocket_is_told_to_try_again_later(server, database_proxy, rep):
    database_proxy.stop()

    async with open_websocket(server, rep) as websocket:
        assert await wait_for_close_code(websocket) == 1013
