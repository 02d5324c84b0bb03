"""Sends every route, with the ids of the owner's records, as every kind of caller."""

import json
import re
from operator import itemgetter

import pytest
from fastapi.routing import APIRoute

from aislemark.main import ROUTERS
from tests.isolation.callers import FOREIGN_CALLERS, INVALID_CALLERS, create_caller
from tests.isolation.requests import build_requests, describe_request
from tests.isolation.rules import PUBLIC, ROUTE_RULES

PRIVATE_ROUTES = [route for route, rule in ROUTE_RULES.items() if rule.roles != PUBLIC]
READ_ROUTES = [route for route in PRIVATE_ROUTES if route.startswith("GET")]
WRITE_ROUTES = [route for route in PRIVATE_ROUTES if route not in READ_ROUTES]
# What changes between two reads of the same data.
VOLATILE_PATTERN = re.compile(r'expires=\d+&signature=[\w-]+|"last(Sync|Used)At":[^,}]+')


async def send_routes(client, routes, owner, known_text=""):
    """Returns (route, response) pairs. Fails if a reply leaks owner's data, or that changes."""
    state, replies = await owner.fetch_state(), []
    for route in routes:
        for request in build_requests(client, route, owner):
            allowed_text = describe_request(request) + known_text
            response = await client.send(request)
            assert owner.list_leaks(response, allowed_text) == [], route
            replies.append((route, response))
        assert await owner.fetch_state() == state, route
    return replies


async def read_routes(dataset):
    """Returns the reply to each read request, for each role that may send it."""
    replies = {}
    for route in READ_ROUTES:
        for role in ROUTE_RULES[route].roles:
            client = dataset.clients[role]
            for request in build_requests(client, route, dataset):
                replies[role, str(request.url)] = (await client.send(request)).raise_for_status()
    return replies


def get_stable_text(response):
    text = response.text
    # The order of a pull's records follows the query plan, which autovacuum can change.
    if response.url.path == "/sync":
        page = response.json()
        for records in page["records"].values():
            records.sort(key=itemgetter("id"))
        text = json.dumps(page)
    return VOLATILE_PATTERN.sub("", text)


def get_stable_texts(replies):
    return {key: get_stable_text(response) for key, response in replies.items()}


def test_every_route_has_a_rule(app):
    paths = app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    # The OpenAPI description omits the routes that serve pages and files.
    routes |= {
        f"{method} {route.path}"
        for router in ROUTERS
        for route in router.routes
        if isinstance(route, APIRoute)
        for method in route.methods
    }

    assert routes == ROUTE_RULES.keys()


async def test_a_public_route_needs_no_session_and_has_no_private_data(owner, anonymous):
    replies = await send_routes(anonymous, ROUTE_RULES.keys() - PRIVATE_ROUTES, owner)

    assert [route for route, response in replies if response.status_code == 401] == []


@pytest.mark.parametrize("kind", INVALID_CALLERS)
async def test_a_caller_without_valid_credentials_is_refused_everywhere(owner, kind):
    caller = await create_caller(owner, kind)

    for route, response in await send_routes(caller.client, PRIVATE_ROUTES, owner):
        # A route that admits no key refuses one without looking it up.
        assert response.status_code == 401 or response.json()["code"] == "api_key_scope", route


@pytest.mark.parametrize("kind", ["another rep", "another imports_key", "another reports_key"])
async def test_a_role_is_refused_wherever_the_rule_omits_it(owner, kind):
    caller = await create_caller(owner, kind)
    routes = [route for route in PRIVATE_ROUTES if caller.role not in ROUTE_RULES[route].roles]
    expected_code = "supervisor_required" if caller.role == "rep" else "api_key_scope"

    for route, response in await send_routes(caller.client, routes, owner):
        assert (response.status_code, response.json()["code"]) == (403, expected_code), route


@pytest.mark.parametrize("kind", ["another rep", *FOREIGN_CALLERS])
async def test_an_admitted_caller_does_not_find_the_records_of_others(owner, kind):
    caller = await create_caller(owner, kind)
    routes = [route for route in PRIVATE_ROUTES if caller.role in ROUTE_RULES[route].roles]
    known_text = owner.describe_catalog() if kind == "another rep" else ""

    for route, response in await send_routes(caller.client, routes, owner, known_text):
        assert response.is_success or response.status_code == 404, (route, response.text)
        if "_id}" in route:
            assert response.status_code == 404, route


async def test_colliding_ids_in_another_organization_change_no_reply(create_dataset):
    dataset = await create_dataset()
    expected_texts = get_stable_texts(await read_routes(dataset))

    await create_dataset(dataset.get_ids())

    assert get_stable_texts(await read_routes(dataset)) == expected_texts


@pytest.mark.parametrize("route", WRITE_ROUTES)
async def test_a_write_succeeds_and_spares_colliding_ids(create_dataset, owner, route):
    """The success also proves that the other tests' requests are refused for their caller."""
    twin = await create_dataset(owner.get_ids())
    client = twin.clients[ROUTE_RULES[route].roles[0]]
    state = await owner.fetch_state()

    response = await client.send(build_requests(client, route, twin)[0])

    assert response.is_success, response.text
    assert owner.list_leaks(response, str(twin.values)) == []
    assert await owner.fetch_state() == state


async def test_no_cache_may_store_a_private_reply(owner):
    replies = await read_routes(owner)

    assert {response.headers["Cache-Control"] for response in replies.values()} == {"no-store"}


async def test_missions_cannot_be_assigned_to_a_foreign_visit(owner, outsider):
    body = {"ids": [outsider.values["mission_id"]], "visitId": owner.values["planned_visit_id"]}

    response = await outsider.clients["supervisor"].post("/missions/assign", json=body)

    assert (response.status_code, response.json()["code"]) == (404, "visit_not_found")
