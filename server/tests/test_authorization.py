"""Every route and push table has an explicit rule for who may use it."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute

from aislemark.main import ROUTERS
from aislemark.sync.schemas import PushTable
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
SUPERVISOR_ROUTES = [
    "GET /forms/{form_id}/versions",
    "GET /imports",
    "POST /imports",
    "GET /imports/templates/{kind}.csv",
    "GET /imports/{import_id}",
    "POST /imports/{import_id}/preview",
    "POST /imports/{import_id}/run",
    "GET /imports/{import_id}/skipped-rows.csv",
    "GET /missions",
    "POST /missions/accept",
    "POST /missions/assign",
    "POST /missions/dismiss",
    "POST /missions/import",
    "POST /missions/unassign",
    "GET /missions/export.csv",
    "GET /missions/upcoming-visits",
    "GET /missions/{mission_id}",
    "PATCH /missions/{mission_id}",
    "PUT /organization",
    "GET /organization/options",
    "GET /reports/dashboard",
    "GET /reports/export.csv",
    "GET /reports/form-responses",
    "GET /reports/form-responses.csv",
    "GET /reports/form-summary",
    "GET /reports/forms",
    "GET /reports/photos",
    "GET /reports/photos.csv",
    "GET /reports/products",
    "GET /reports/products.csv",
    "GET /reports/shelf-share",
    "GET /reports/filter-options",
    "GET /reports/stores",
    "GET /reports/stores/{store_id}",
    "GET /reports/visits",
    "GET /users",
    "POST /users",
    "PATCH /users/{user_id}",
    "GET /visits/{visit_id}",
    "POST /visits/{visit_id}/reject",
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


def test_every_push_table_has_exactly_one_rule():
    assert sorted(PushTable) == sorted(REP_TABLES + SUPERVISOR_TABLES)


@pytest.mark.parametrize("table", SUPERVISOR_TABLES)
@pytest.mark.parametrize("data", [{}, None], ids=["upsert", "delete"])
async def test_a_supervisor_table_refuses_a_rep(rep, table, data):
    [result] = (await push_items(rep, build_item(table, uuid4(), data)))["results"]

    assert (result["outcome"], result["code"]) == ("refused", "supervisor_required")
