"""A report runs the same statements however many rows it covers."""

from uuid import uuid4

import pytest

from aislemark.forms.models import FormDefinition, FormVersion
from aislemark.reports.snapshot import open_report_scope
from aislemark.visits.models import Visit
from tests.support.documents import (
    build_check_in,
    build_form_field,
    build_photo,
    build_product_document,
)
from tests.support.missions import create_mission
from tests.support.statements import record_statements
from tests.support.sync import submit_visit

FORM = {"title": "Cooler", "fields": [build_form_field("note"), build_form_field("front", "photo")]}
PERIOD = "from=2026-03-01&to=2026-03-31"
URLS = [
    f"/reports/dashboard?{PERIOD}",
    "/reports/visits",
    "/reports/visit-queue?visitId={visit_id}",
    "/reports/breakdown?by=rep",
    "/reports/breakdown?by=group",
    "/reports/stores",
    "/reports/filter-options",
    "/reports/products",
    "/reports/shelf-share",
    "/reports/photos",
    "/reports/forms",
    "/reports/form-summary?formId={form_id}&formVersion=1",
    "/reports/form-responses?formId={form_id}&formVersion=1",
    "/missions",
    "/users",
]


@pytest.fixture
async def form_id(tenant):
    form_id = await tenant.insert_entity(
        FormDefinition, form_version=1, published=True, group_ids=[], store_ids=[], **FORM
    )
    async with tenant.open_scope() as scope:
        await scope.insert_rows(FormVersion, [{"form_id": form_id, "form_version": 1, **FORM}])
    return str(form_id)


async def submit_flagged_visit(tenant, form_id):
    """Submits a visit with its own rep, group, store, product, mission and photo."""
    rep = await tenant.create_user("rep")
    store_id = await tenant.create_store(group_id=await tenant.create_group(uuid4().hex))
    visit_id = await tenant.create_visit(store_id, rep.user_id)
    document = build_product_document(
        await tenant.create_product(),
        checkIn=build_check_in(isMocked=True),
        formResponses=[{"formId": form_id, "formVersion": 1, "answers": {"note": uuid4().hex}}],
        photos=[build_photo(ownerType="form", ownerId=form_id, ownerKey="front")],
    )
    document["configSnapshot"]["forms"] = [{"id": form_id, "formVersion": 1, **FORM}]
    (await submit_visit(rep, visit_id, document)).raise_for_status()
    await create_mission(tenant, store_id, visit_id)
    return visit_id


async def count_statements(app, client, **fields):
    counts = {}
    for url in URLS:
        with record_statements(app) as statements:
            (await client.get(url.format(**fields))).raise_for_status()
        counts[url] = len(statements)
    return counts


async def test_statement_counts_do_not_grow_with_rows(app, tenant, supervisor, form_id):
    fields = {"form_id": form_id, "visit_id": await submit_flagged_visit(tenant, form_id)}
    initial_counts = await count_statements(app, supervisor, **fields)

    for _ in range(3):
        await submit_flagged_visit(tenant, form_id)

    assert await count_statements(app, supervisor, **fields) == initial_counts


async def test_a_report_does_not_see_a_visit_that_arrives_while_it_runs(app, tenant, create_visit):
    async with open_report_scope(app.state.engine, tenant.org_id) as scope:
        await create_visit()
        assert (await scope.connection.execute(scope.select(Visit))).all() == []
