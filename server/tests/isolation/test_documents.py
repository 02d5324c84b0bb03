"""Foreign ids inside a visit document, and a rep's attempts to change the record of a visit."""

import pytest
from pydantic.alias_generators import to_camel

from aislemark.visits.models import Visit
from aislemark.visits.schemas import VisitScores
from tests.isolation.records import (
    DOCUMENT,
    RECORDS,
    fill_template,
    fill_with_foreign_id,
    format_path,
    list_id_paths,
)
from tests.support.documents import build_check_in, build_document, build_product_document
from tests.support.sync import (
    build_progress_item,
    pull_table,
    push_item,
    reject_visit,
    submit_visit,
)

SCORES = dict.fromkeys(map(to_camel, VisitScores.model_fields), 100)
FORGED_FIELDS = {**SCORES, "scores": SCORES, "flags": [], "reviewedAt": "2026-03-02T10:00:00Z"}
SCHEMA_NAMES = {
    "storeGroups": "StoreGroupInput",
    "stores": "StoreInput",
    "products": "ProductInput",
    "assortmentItems": "AssortmentItemInput",
    "planogramItems": "PlanogramItemInput",
    "popMaterials": "PopMaterialInput",
    "forms": "FormInput",
    "visits": "VisitPlan",
}


def collect_id_fields(schemas, schema, path=()):
    if "$ref" in schema:
        return collect_id_fields(schemas, schemas[schema["$ref"].rpartition("/")[2]], path)
    children = [(path, child) for child in (*schema.get("anyOf", []), schema.get("items")) if child]
    children += [((*path, name), child) for name, child in schema.get("properties", {}).items()]
    fields = {path} if schema.get("format") == "uuid" else set()
    return fields.union(*(collect_id_fields(schemas, child, at) for at, child in children))


async def create_visit(dataset):
    return await dataset.tenant.create_visit(dataset.values["store_id"], dataset.values["rep_id"])


@pytest.mark.parametrize(
    ("schema_name", "template"),
    [("VisitDocument", DOCUMENT), *((SCHEMA_NAMES[name], RECORDS[name][1]) for name in RECORDS)],
)
def test_the_templates_have_every_id_field(app, schema_name, template):
    schemas = app.openapi()["components"]["schemas"]

    fields = {
        tuple(key for key in path if isinstance(key, str)) for path in list_id_paths(template)
    }

    assert fields == collect_id_fields(schemas, schemas[schema_name])


@pytest.mark.parametrize(
    "name", ["product_id", "planogram_item_id", "pop_material_id", "form_id", "done_mission_id"]
)
async def test_a_submit_that_lists_a_foreign_record_is_refused(owner, outsider, name):
    document = fill_template(DOCUMENT, outsider.values | {name: owner.values[name]})

    response = await submit_visit(outsider.clients["rep"], await create_visit(outsider), document)

    assert (response.status_code, response.json()["code"]) == (422, "unknown_reference")


@pytest.mark.parametrize("path", list_id_paths(DOCUMENT), ids=format_path)
async def test_a_foreign_id_in_a_document_reads_and_changes_nothing(owner, outsider, path):
    """A rep's work in progress is stored unchecked, and a skip also settles missions."""
    rep, supervisor = outsider.clients["rep"], outsider.clients["supervisor"]
    document = fill_with_foreign_id(DOCUMENT, path, outsider.values, owner.values)
    visit_id = await create_visit(outsider)
    state = await owner.fetch_state()

    await push_item(rep, build_progress_item(visit_id, "skipped", document))
    responses = [
        await supervisor.get(f"/visits/{visit_id}"),
        await submit_visit(rep, visit_id, document),
        await supervisor.get(f"/visits/{visit_id}"),
    ]

    assert [owner.list_leaks(response, str(document)) for response in responses] == [[], [], []]
    assert await owner.fetch_state() == state


async def test_a_rep_cannot_set_scores(rep, visit_id, product_id):
    document = build_product_document(product_id, facings=10) | FORGED_FIELDS

    response = await submit_visit(rep, visit_id, document, **FORGED_FIELDS)

    assert response.json()["scores"]["shareOfShelfPct"] == 25


async def test_a_rep_cannot_set_scores_or_a_review_with_progress(tenant, rep, visit_id):
    item = build_progress_item(visit_id, "completed", build_document(), **FORGED_FIELDS)

    await push_item(rep, item)

    visit = await tenant.fetch_row(Visit, visit_id)
    assert (visit.status, visit.overall_score_pct, visit.reviewed_at) == ("completed", None, None)


@pytest.mark.parametrize("status", ["planned", "submitted", "synced", "rejected"])
async def test_a_rep_cannot_push_a_status_that_the_server_sets(rep, visit_id, status):
    result = await push_item(rep, build_progress_item(visit_id, status, build_document()))

    assert result["outcome"] == "refused"


async def test_a_flag_outlives_a_skip_a_submit_and_a_rejection(rep, supervisor, visit_id):
    flagged_document = build_document(checkIn=build_check_in(isMocked=True))
    await push_item(rep, build_progress_item(visit_id, "in_progress", flagged_document))

    await push_item(rep, build_progress_item(visit_id, "skipped", None, flags=[]))
    await submit_visit(rep, visit_id, build_document(), flags=[])
    await reject_visit(supervisor, visit_id)
    response = await submit_visit(rep, visit_id, build_document(), flags=[], submissionRevision=1)

    assert (response.json()["status"], response.json()["flags"]) == ("synced", ["mock_location"])


@pytest.mark.parametrize("revision", [0, 1])
async def test_a_rep_cannot_edit_a_submitted_visit(rep, visit_id, product_id, revision):
    await submit_visit(rep, visit_id, build_product_document(product_id, facings=10))
    expected_visits = await pull_table(rep, "visits")
    document = build_product_document(product_id, facings=40)
    fields = {"submissionRevision": revision, "date": "2026-03-09"}

    for status in ("in_progress", "completed", "skipped"):
        await push_item(rep, build_progress_item(visit_id, status, document, **fields))
    await submit_visit(rep, visit_id, document, **fields)

    assert await pull_table(rep, "visits") == expected_visits
