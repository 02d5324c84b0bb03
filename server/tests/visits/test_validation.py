from uuid import uuid4

import pytest

from aislemark.visits.models import Visit
from tests.support.documents import (
    build_document,
    build_form_field,
    build_listed_mission,
    build_listed_product,
    build_mission_document,
    build_photo,
    build_product_document,
    build_snapshot,
)
from tests.support.missions import create_mission
from tests.support.sync import submit_visit

UNKNOWN_ID = str(uuid4())
LISTED_FORM = {
    "id": UNKNOWN_ID,
    "formVersion": 1,
    "title": "Cooler check",
    "fields": [build_form_field("comment")],
}


@pytest.fixture
def submit_invalid(tenant, rep, visit_id):
    async def submit_document(document):
        """Returns the error, after checking that the visit is unchanged."""
        response = await submit_visit(rep, visit_id, document)
        assert response.status_code == 422
        assert (await tenant.fetch_row(Visit, visit_id)).version == 1
        return response.json()

    return submit_document


async def test_a_submit_needs_a_check_out(submit_invalid):
    error = await submit_invalid(build_document(checkOutAt=None))

    assert error["code"] == "check_out_required"


@pytest.mark.parametrize(
    ("list_name", "entry"),
    [
        ("shelfEntries", {"productId": UNKNOWN_ID, "facings": 1, "available": True}),
        ("shelfTotals", {"category": "Snacks", "totalFacings": 5}),
        ("stockEntries", {"productId": UNKNOWN_ID, "units": 1}),
        ("priceEntries", {"productId": UNKNOWN_ID, "price": "1.00"}),
        ("planogramAnswers", {"itemId": UNKNOWN_ID, "compliant": True}),
        ("popAnswers", {"materialId": UNKNOWN_ID, "present": True, "correct": True}),
        ("placements", {"id": UNKNOWN_ID, "type": None, "productIds": [UNKNOWN_ID], "facings": 1}),
        ("formResponses", {"formId": UNKNOWN_ID, "formVersion": 1, "answers": {}}),
        ("missionAnswers", {"missionId": UNKNOWN_ID, "done": True, "note": ""}),
    ],
)
async def test_an_entry_must_refer_to_the_snapshot(submit_invalid, list_name, entry):
    error = await submit_invalid(build_document(**{list_name: [entry]}))

    assert error["code"] == "unlisted_entry"


async def test_an_answer_must_refer_to_a_field_of_its_form(submit_invalid):
    response = {"formId": UNKNOWN_ID, "formVersion": 1, "answers": {"other": "text"}}
    snapshot = build_snapshot(forms=[LISTED_FORM])

    error = await submit_invalid(build_document(configSnapshot=snapshot, formResponses=[response]))

    assert error["message"].startswith("Cooler check has an answer")


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        ("text", 1),
        ("number", "12"),
        ("number", True),
        ("number", 1e15),
        ("yes_no", 1),
        ("single_choice", "Medium"),
        ("date", "2026-02-30"),
        ("date", "20260215"),
        ("photo", True),
    ],
)
async def test_an_answer_must_fit_its_field(submit_invalid, field_type, value):
    field = build_form_field("size", field_type, options=["Small", "Large"])
    response = {"formId": UNKNOWN_ID, "formVersion": 1, "answers": {"size": value}}
    snapshot = build_snapshot(forms=[LISTED_FORM | {"fields": [field]}])

    error = await submit_invalid(build_document(configSnapshot=snapshot, formResponses=[response]))

    assert error["message"].startswith("The answer to “Size” in Cooler check does not fit")


@pytest.mark.parametrize("owner_type", ["pop", "placement", "mission", "form"])
async def test_a_photos_owner_must_be_part_of_the_visit(submit_invalid, owner_type):
    photo = build_photo(ownerType=owner_type, ownerId=UNKNOWN_ID)

    assert (await submit_invalid(build_document(photos=[photo])))["code"] == "unlisted_entry"


@pytest.mark.parametrize(
    "list_name", ["shelfEntries", "shelfTotals", "stockEntries", "priceEntries", "photos"]
)
async def test_entries_must_be_unique(submit_invalid, product_id, list_name):
    document = build_product_document(product_id, photos=[build_photo()])
    document[list_name] *= 2

    assert (await submit_invalid(document))["code"] == "duplicate_entry"


async def test_own_facings_above_the_total_name_the_category(submit_invalid, product_id):
    error = await submit_invalid(build_product_document(product_id, facings=41))

    assert error["message"].startswith("Soft drinks has 41 own facings but a total of 40.")


async def test_a_price_above_10_times_the_suggested_one_names_the_product(
    submit_invalid, product_id
):
    error = await submit_invalid(build_product_document(product_id, price="200.01"))

    assert error["message"].startswith("200.01 for Cola 600 ml is more than 10 times")


async def test_facings_and_a_price_at_their_limits_are_accepted(rep, visit_id, product_id):
    document = build_product_document(product_id, facings=40, price="200.00")

    assert (await submit_visit(rep, visit_id, document)).status_code == 200


async def test_a_price_needs_a_suggested_price(submit_invalid, product_id):
    snapshot = build_snapshot(products=[build_listed_product(product_id, suggestedPrice=None)])

    error = await submit_invalid(build_product_document(product_id, configSnapshot=snapshot))

    assert error["message"].startswith("Cola 600 ml is not on this visit's price list.")


@pytest.mark.parametrize(
    ("list_name", "record"),
    [
        ("products", build_listed_product(UNKNOWN_ID)),
        ("planogramItems", {"id": UNKNOWN_ID, "text": "Eye level", "refImageKey": None}),
        ("popMaterials", {"id": UNKNOWN_ID, "name": "Poster", "refImageKey": None}),
        ("forms", LISTED_FORM),
        ("missions", build_listed_mission(UNKNOWN_ID)),
    ],
)
async def test_the_snapshots_records_must_exist(submit_invalid, list_name, record):
    snapshot = build_snapshot(**{list_name: [record]})

    error = await submit_invalid(build_document(configSnapshot=snapshot))

    assert error["code"] == "unknown_reference"


async def test_another_organizations_product_is_unknown(submit_invalid, other_tenant):
    error = await submit_invalid(build_product_document(await other_tenant.create_product()))

    assert error["code"] == "unknown_reference"


async def test_a_mission_must_belong_to_the_store(submit_invalid, tenant):
    mission_id = await create_mission(tenant, await tenant.create_store())

    error = await submit_invalid(build_mission_document(mission_id, done=True))

    assert error["code"] == "unknown_reference"
