import secrets
from uuid import uuid4

import pytest

from aislemark.reports.export import BATCH_DOCUMENT_BYTES, BATCH_SIZE
from tests.support.csv_files import download_rows
from tests.support.documents import (
    VISIT_DATE,
    build_check_in,
    build_document,
    build_form_field,
    build_listed_product,
    build_mission_document,
    build_photo,
    build_product_document,
    build_snapshot,
)
from tests.support.statements import record_statements
from tests.support.sync import submit_visit


@pytest.fixture
def export_rows(supervisor):
    async def export(row_type, **parameters):
        rows = await download_rows(supervisor, "/reports/export.csv", **parameters)
        return [row for row in rows if row["Row type"] == row_type]

    return export


def pick_cells(rows, *columns):
    return [tuple(row[column] for column in columns) for row in rows]


def build_form_document(fields, answers, **document_fields):
    form = {"id": str(uuid4()), "formVersion": 1, "title": "Survey", "fields": fields}
    return build_document(
        configSnapshot=build_snapshot(forms=[form]),
        formResponses=[{"formId": form["id"], "formVersion": 1, "answers": answers}],
        **document_fields,
    )


async def test_an_empty_export_is_a_byte_order_mark_and_a_header(supervisor):
    response = await supervisor.get("/reports/export.csv")

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(b"\xef\xbb\xbfDate,Store code,")
    assert response.content.count(b"\r\n") == 1


async def test_only_done_visits_that_match_the_filter_are_exported(create_visit, export_rows):
    visit_id = await create_visit("2026-03-10", document=build_document())
    await create_visit("2026-03-11", document=build_document())
    await create_visit("2026-03-10", document=build_document(), status="in_progress")

    rows = await export_rows("Visit", to="2026-03-10")

    assert pick_cells(rows, "Visit ID") == [(str(visit_id),)]


async def test_each_visit_occurs_once_across_batches(create_visit, export_rows):
    dates = ["2026-03-11"] + ["2026-03-10"] * (BATCH_SIZE + 1)
    visits = [(date, str(await create_visit(date, document=build_document()))) for date in dates]

    assert pick_cells(await export_rows("Visit"), "Date", "Visit ID") == sorted(visits)


async def test_a_batch_costs_one_statement(app, create_visit, export_rows):
    for _ in range(BATCH_SIZE + 1):
        await create_visit(document=build_document())

    with record_statements(app) as statements:
        await export_rows("Visit")

    # The session, the organization and its COMMIT, two batches, and the empty one at the end.
    assert len(statements) == 6


async def test_a_batch_of_large_documents_has_fewer_visits(app, create_visit, export_rows):
    # Random text, which PostgreSQL cannot compress to half of its length.
    document = build_document() | {"padding": secrets.token_urlsafe(BATCH_DOCUMENT_BYTES * 2)}
    visit_ids = [str(await create_visit(document=document)) for _ in range(3)]

    with record_statements(app) as statements:
        rows = await export_rows("Visit")

    assert [row["Visit ID"] for row in rows] == sorted(visit_ids)
    # One batch for each visit, and the empty one at the end.
    assert sum("document_json" in statement for statement in statements) == 4


async def test_a_percent_sign_in_a_store_name_is_exported(tenant, create_visit, export_rows):
    store_id = await tenant.create_store(name="100% Fresh %s")
    await create_visit(document=build_document(), store_id=store_id)

    assert pick_cells(await export_rows("Visit"), "Store") == [("100% Fresh %s",)]


async def test_a_visit_row_has_scores_flags_and_position(create_visit, export_rows):
    await create_visit(
        document=build_document(), overall_score_pct=79.25, flags=["outside_geofence"]
    )

    [row] = await export_rows("Visit")

    assert (row["Overall score %"], row["POP compliance %"]) == ("79.25", "")
    assert (row["Flags"], row["Longitude"]) == ("Outside store area", "-99.13")


async def test_times_are_local_and_the_date_is_the_visits(tenant, create_visit, export_rows):
    await tenant.set_time_zone("America/Mexico_City")
    document = build_document(
        checkIn=build_check_in(at="2026-03-11T05:45:00Z"),
        photos=[build_photo(takenAt="2026-03-11T06:15:00.123000Z")],
    )
    await create_visit("2026-03-10", document=document)

    [visit], [photo] = await export_rows("Visit"), await export_rows("Photo")

    assert (visit["Date"], visit["Check-in"]) == ("2026-03-10", "2026-03-10 23:45:00")
    assert photo["Taken at"] == "2026-03-11 00:15:00"


@pytest.mark.parametrize(("price", "expected_in_range"), [("21.00", "1"), ("21.50", "0")])
async def test_a_product_row_has_its_answers_beside_the_snapshots_thresholds(
    tenant, rep, create_visit, export_rows, price, expected_in_range
):
    product_id = await tenant.create_product(name="Renamed", suggested_price=99, min_stock=50)
    visit_id = await create_visit(VISIT_DATE, status="planned")
    await submit_visit(rep, visit_id, build_product_document(product_id, price=price))

    rows = await export_rows("Product")

    assert pick_cells(rows, "Item", "Facings", "Available") == [("Cola 600 ml", "10", "1")]
    assert pick_cells(rows, "Units", "Minimum stock", "Meets minimum stock") == [("9", "6", "1")]
    assert pick_cells(rows, "Price", "Suggested price", "Price in range") == [
        (price, "20.00", expected_in_range)
    ]


async def test_an_unanswered_product_is_blank_and_fails_as_in_the_scores(create_visit, export_rows):
    snapshot = build_snapshot(products=[build_listed_product(uuid4())])
    await create_visit(document=build_document(configSnapshot=snapshot))

    rows = await export_rows("Product")

    assert pick_cells(rows, "Facings", "Units", "Price", "Price in range") == [("", "", "", "")]
    assert pick_cells(rows, "Available", "Meets minimum stock") == [("0", "0")]


async def test_a_shelf_total_leaves_out_competitors_facings(create_visit, export_rows):
    products = [build_listed_product(uuid4(), isOwnBrand=is_own) for is_own in (True, False)]
    document = build_document(
        configSnapshot=build_snapshot(products=products),
        shelfEntries=[{"productId": p["id"], "facings": 6, "available": True} for p in products],
        shelfTotals=[{"category": "Soft drinks", "totalFacings": 40}],
    )
    await create_visit(document=document)

    rows = await export_rows("Shelf total")

    assert pick_cells(rows, "Category", "Own facings", "Total facings") == [
        ("Soft drinks", "6", "40")
    ]


async def test_checklists_and_their_photos_have_the_snapshots_names(create_visit, export_rows):
    item_id, material_id = str(uuid4()), str(uuid4())
    document = build_document(
        configSnapshot=build_snapshot(
            planogramItems=[{"id": item_id, "text": "Eye level", "refImageKey": None}],
            popMaterials=[{"id": material_id, "name": "Poster", "refImageKey": None}],
        ),
        planogramAnswers=[{"itemId": item_id, "compliant": False}],
        popAnswers=[{"materialId": material_id, "present": True, "correct": False}],
        photos=[build_photo(ownerType="pop", ownerId=material_id)],
    )
    await create_visit(document=document)

    assert pick_cells(await export_rows("Planogram"), "Item", "Compliant") == [("Eye level", "0")]
    assert pick_cells(await export_rows("POP"), "Item", "Present", "Correctly placed") == [
        ("Poster", "1", "0")
    ]
    assert pick_cells(await export_rows("Photo"), "Photo of", "Item") == [("POP", "Poster")]


async def test_a_placement_is_one_row(create_visit, export_rows):
    products = [build_listed_product(uuid4(), name=name) for name in ("Cola", "Water")]
    product_ids = [product["id"] for product in products]
    placement = {"id": str(uuid4()), "type": "end_cap", "productIds": product_ids, "facings": 12}
    snapshot = build_snapshot(products=products)
    await create_visit(document=build_document(configSnapshot=snapshot, placements=[placement]))

    rows = await export_rows("Placement")

    assert pick_cells(rows, "Item", "Placement products", "Placement facings") == [
        ("End cap", "Cola, Water", "12")
    ]


async def test_a_mission_row_has_its_result_and_note(create_visit, export_rows):
    await create_visit(
        document=build_mission_document(uuid4(), done=False, note='No "stock",\nyet')
    )

    assert pick_cells(await export_rows("Mission"), "Item", "Done", "Note") == [
        ("Restock Cola 600 ml", "0", 'No "stock",\nyet')
    ]


async def test_form_answers_have_their_versions_labels_and_types(create_visit, export_rows):
    answers = {"cold": False, "degrees": -4.0, "width": 0.5, "comment": "-4"}
    fields = [build_form_field(field_id) for field_id in (*answers, "unanswered")]
    await create_visit(document=build_form_document(fields, answers))

    rows = await export_rows("Form")

    assert set(pick_cells(rows, "Form", "Form version")) == {("Survey", "1")}
    assert pick_cells(rows, "Item", "Answer") == [
        ("Cold", "No"),
        ("Degrees", "-4"),
        ("Width", "0.5"),
        ("Comment", "'-4"),
    ]


async def test_a_form_photo_has_its_fields_label(create_visit, export_rows):
    document = build_form_document([build_form_field("front", "photo")], {})
    form_id = document["formResponses"][0]["formId"]
    document["photos"] = [build_photo(ownerType="form", ownerId=form_id, ownerKey="front")]
    await create_visit(document=document)

    assert pick_cells(await export_rows("Photo"), "Form", "Item") == [("Survey", "Front")]


async def test_names_cannot_run_as_formulas_and_codes_are_unchanged(
    tenant, create_visit, export_rows
):
    store_id = await tenant.create_store(code="004551", name="=1+1")
    snapshot = build_snapshot(products=[build_listed_product(uuid4(), name="@Piña", sku="0070")])
    await create_visit(store_id=store_id, document=build_document(configSnapshot=snapshot))

    rows = await export_rows("Product")

    assert pick_cells(rows, "Store code", "Store", "SKU", "Item") == [
        ("004551", "'=1+1", "0070", "'@Piña")
    ]


async def test_another_organization_exports_nothing(other_tenant, create_visit):
    await create_visit(document=build_document())
    other_supervisor = await other_tenant.create_user("supervisor")

    response = await other_supervisor.get("/reports/export.csv")

    assert response.text.count("\r\n") == 1


async def test_fault_21_an_export_has_a_byte_order_mark_and_keeps_accents(
    tenant, supervisor, create_visit
):
    await create_visit(store_id=await tenant.create_store(name="Piña €"), document=build_document())

    response = await supervisor.get("/reports/export.csv")

    assert response.content.startswith(b"\xef\xbb\xbf")
    assert ",Piña €,".encode() in response.content
