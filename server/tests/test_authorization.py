"""Every route and push table has an explicit rule for who may use it."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute

from aislemark.integrations.models import ApiKeyScope
from aislemark.main import ROUTERS
from aislemark.sync.schemas import PushTable
from tests.support.api_keys import create_api_key, create_key_client
from tests.support.sync import build_item, push_items

PUBLIC_ROUTES = [
    "GET /health",
    "GET /sign-in",
    # A signature in the URL stands in for the session.
    "GET /media/{org_id}/{photo_id}/{variant}.jpg",
    "POST /auth/link",
    "POST /auth/verify",
]
# Public too, and tested in test_portal.py.
PORTAL_ROUTES = [
    "GET /",
    "GET /portal",
    "GET /portal/assets/{file_name}",
    "GET /portal/{page_path:path}",
]
USER_ROUTES = [
    "GET /auth/profile",
    "POST /auth/sign-out",
    "POST /photos",
    "GET /photos/{photo_id}",
    "GET /sync",
    "POST /sync/push",
    "POST /visits/{visit_id}/submit",
]
# These admit a supervisor, or an API key with that scope.
IMPORT_ROUTES = [
    "GET /imports",
    "POST /imports",
    "GET /imports/templates/{kind}.csv",
    "GET /imports/{import_id}",
    "POST /imports/{import_id}/preview",
    "POST /imports/{import_id}/run",
    "GET /imports/{import_id}/skipped-rows.csv",
    "POST /missions/import",
]
REPORT_ROUTES = [
    "GET /missions",
    "GET /missions/export.csv",
    "GET /missions/{mission_id}",
    "GET /reports/breakdown",
    "GET /reports/dashboard",
    "GET /reports/export.csv",
    "GET /reports/filter-options",
    "GET /reports/form-responses",
    "GET /reports/form-responses.csv",
    "GET /reports/form-summary",
    "GET /reports/forms",
    "GET /reports/photos",
    "GET /reports/photos.csv",
    "GET /reports/products",
    "GET /reports/products.csv",
    "GET /reports/shelf-share",
    "GET /reports/stores",
    "GET /reports/stores/{store_id}",
    "GET /reports/visit-queue",
    "GET /reports/visits",
    "GET /visits/{visit_id}",
]
ROUTES_BY_KEY_SCOPE = {"imports": IMPORT_ROUTES, "reports": REPORT_ROUTES}
SUPERVISOR_ROUTES = [
    *IMPORT_ROUTES,
    *REPORT_ROUTES,
    "GET /api-keys",
    "POST /api-keys",
    "DELETE /api-keys/{key_id}",
    "GET /forms/{form_id}/versions",
    "POST /missions/accept",
    "POST /missions/assign",
    "POST /missions/dismiss",
    "POST /missions/unassign",
    "GET /missions/upcoming-visits",
    "PATCH /missions/{mission_id}",
    "PUT /organization",
    "GET /organization/options",
    "GET /report-email",
    "PUT /report-email",
    "GET /users",
    "POST /users",
    "PATCH /users/{user_id}",
    "POST /visits/{visit_id}/reject",
    "POST /visits/{visit_id}/review",
    "GET /webhook-deliveries",
    "POST /webhook-deliveries/{delivery_id}/resend",
    "GET /webhooks",
    "POST /webhooks",
    "DELETE /webhooks/{webhook_id}",
    "POST /webhooks/{webhook_id}/test",
]

REP_TABLES = ["visitProgress", "lostPhotos"]
SUPERVISOR_TABLES = [
    "storeGroups",
    "stores",
    "products",
    "assortmentItems",
    "planogramItems",
    "popMaterials",
    "forms",
    "visits",
]


async def request_route(client, route):
    """Sends a request without a body, and with a random id for each path parameter."""
    method, path = route.split()
    return await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))


def test_every_route_has_exactly_one_rule(app):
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

    assert sorted(routes) == sorted(PUBLIC_ROUTES + PORTAL_ROUTES + USER_ROUTES + SUPERVISOR_ROUTES)


@pytest.mark.parametrize("route", PUBLIC_ROUTES)
async def test_a_public_route_needs_no_session(anonymous, route):
    assert (await request_route(anonymous, route)).status_code in (200, 400, 422)


@pytest.mark.parametrize("route", USER_ROUTES + SUPERVISOR_ROUTES)
async def test_any_other_route_refuses_an_anonymous_caller(anonymous, route):
    assert (await request_route(anonymous, route)).status_code == 401


@pytest.mark.parametrize("route", USER_ROUTES)
async def test_a_user_route_admits_a_rep(rep, route):
    assert (await request_route(rep, route)).status_code in (200, 204, 404, 422)


@pytest.mark.parametrize("route", SUPERVISOR_ROUTES)
async def test_a_supervisor_route_refuses_a_rep(rep, route):
    response = await request_route(rep, route)

    assert (response.status_code, response.json()["code"]) == (403, "supervisor_required")


@pytest.mark.parametrize("route", SUPERVISOR_ROUTES)
async def test_a_supervisor_route_admits_a_supervisor(supervisor, route):
    assert (await request_route(supervisor, route)).status_code in (200, 404, 422)


@pytest.mark.parametrize("key_scope", ApiKeyScope)
async def test_an_api_key_is_admitted_on_exactly_the_routes_of_its_scope(
    app, supervisor, key_scope
):
    client = create_key_client(app, await create_api_key(supervisor, key_scope))

    for route in USER_ROUTES + SUPERVISOR_ROUTES:
        response = await request_route(client, route)
        if route in ROUTES_BY_KEY_SCOPE[key_scope]:
            assert response.status_code in (200, 404, 422), route
        else:
            assert (response.status_code, response.json()["code"]) == (403, "api_key_scope"), route


@pytest.mark.parametrize("key_scope", ApiKeyScope)
async def test_a_revoked_api_key_is_refused_on_every_route(app, supervisor, key_scope):
    key = await create_api_key(supervisor, key_scope)
    await supervisor.delete(f"/api-keys/{key['id']}")
    client = create_key_client(app, key)

    for route in USER_ROUTES + SUPERVISOR_ROUTES:
        assert (await request_route(client, route)).status_code in (401, 403), route


def test_every_push_table_has_exactly_one_rule():
    assert sorted(PushTable) == sorted(REP_TABLES + SUPERVISOR_TABLES)


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
@pytest.mark.parametrize("data", [{}, None], ids=["upsert", "delete"])
async def test_a_supervisor_table_refuses_a_rep(rep, table, data):
    [result] = (await push_items(rep, build_item(table, uuid4(), data)))["results"]

    assert (result["outcome"], result["code"]) == ("refused", "supervisor_required")
