"""Each stated limit is inclusive, and the largest input that a phone produces is within it."""

from uuid import uuid4

import pytest

from aislemark.body_limits import BYTES_PER_MB, PHOTO_LIMIT_MB
from aislemark.catalog.models import Product
from aislemark.forms.schemas import MAXIMUM_FIELD_COUNT, MAXIMUM_OPTION_COUNT
from aislemark.sync.schemas import MAXIMUM_BATCH_SIZE
from tests.support import documents
from tests.support.images import create_jpeg, upload_photo
from tests.support.imports import import_file
from tests.support.inputs import build_form_input, build_store_input
from tests.support.sync import build_item, build_progress_item, push_item, push_items, submit_visit

# Two UTF-16 code units, and four bytes in UTF-8.
EMOJI = "😀"
PHONE_PHOTO_EDGE_PX = 1600


def build_choice_form(field_count, option_count, text_length=3):
    texts = [str(index).ljust(text_length, EMOJI) for index in range(101)]
    fields = [
        documents.build_form_field(
            f"field-{index}", "single_choice", label=texts[index], options=texts[:option_count]
        )
        for index in range(field_count)
    ]
    return build_form_input(fields=fields)


@pytest.mark.parametrize(("name", "limit"), [("code", 64), ("name", 200), ("address", 300)])
async def test_a_text_limit_counts_code_points(supervisor, name, limit):
    stores = [build_store_input(**{name: EMOJI * length}) for length in (limit, limit + 1)]

    reply = await push_items(supervisor, *(build_item("stores", uuid4(), data) for data in stores))

    accepted, refused = reply["results"]
    assert accepted["outcome"] == "applied"
    assert refused["message"].startswith(f"{name}: ")
    assert f"at most {limit} " in refused["message"]


@pytest.mark.parametrize(("length", "expected_outcome"), [(2000, "applied"), (2001, "refused")])
async def test_a_note_has_at_most_2000_characters(rep, visit_id, length, expected_outcome):
    item = build_progress_item(visit_id, "skipped", None, skipNote=EMOJI * length)

    assert (await push_item(rep, item))["outcome"] == expected_outcome


@pytest.mark.parametrize(
    ("field_count", "option_count"), [(MAXIMUM_FIELD_COUNT + 1, 1), (1, MAXIMUM_OPTION_COUNT + 1)]
)
async def test_a_form_past_a_limit_is_refused(supervisor, field_count, option_count):
    form = build_choice_form(field_count, option_count)

    result = await push_item(supervisor, build_item("forms", uuid4(), form))

    assert result["code"] == "invalid_input"
    assert "at most 100 items" in result["message"]


async def test_the_largest_form_is_accepted(supervisor):
    form = build_choice_form(MAXIMUM_FIELD_COUNT, MAXIMUM_OPTION_COUNT, text_length=200)

    assert (await push_item(supervisor, build_item("forms", uuid4(), form)))["outcome"] == "applied"


async def test_a_full_batch_of_the_largest_stores_is_accepted(supervisor):
    texts = dict.fromkeys(["address", "contactName", "contactPhone"], EMOJI * 300)
    stores = [
        build_store_input(code=str(index).ljust(64, EMOJI), name=EMOJI * 200, **texts)
        for index in range(MAXIMUM_BATCH_SIZE)
    ]

    reply = await push_items(supervisor, *(build_item("stores", uuid4(), data) for data in stores))

    assert {result["outcome"] for result in reply["results"]} == {"applied"}


async def test_a_visit_with_10000_products_and_1000_placements_and_photos_is_accepted(
    tenant, supervisor, rep, visit_id
):
    content = "SKU,Name\n" + "".join(f"P-{index},Cola\n" for index in range(10_000))
    await import_file(supervisor, "products", content)
    product_ids = [str(product.id) for product in await tenant.fetch_rows(Product)]
    entries = [{"productId": product_id} for product_id in product_ids]
    placements = [
        {"id": str(uuid4()), "type": "island", "productIds": product_ids[:20], "facings": 4}
        for _ in range(1000)
    ]
    products = [documents.build_listed_product(key, name="x" * 200) for key in product_ids]
    document = documents.build_document(
        configSnapshot=documents.build_snapshot(products=products),
        shelfEntries=[entry | {"facings": 1, "available": True} for entry in entries],
        stockEntries=[entry | {"units": 99_999} for entry in entries],
        priceEntries=[entry | {"price": "20.00"} for entry in entries],
        placements=placements,
        photos=[
            documents.build_photo(ownerType="placement", ownerId=placement["id"])
            for placement in placements
        ],
    )

    assert (await submit_visit(rep, visit_id, document)).status_code == 200


async def test_a_phones_least_compressible_photo_is_accepted(rep, visit_id):
    content = create_jpeg((PHONE_PHOTO_EDGE_PX, PHONE_PHOTO_EDGE_PX), quality=100)

    assert (await upload_photo(rep, visit_id, content=content)).status_code == 200


@pytest.mark.parametrize(("spare_byte_count", "expected_status"), [(1024, 200), (0, 413)])
async def test_the_photo_limit_includes_the_forms_other_bytes(
    rep, visit_id, spare_byte_count, expected_status
):
    content = create_jpeg().ljust(PHOTO_LIMIT_MB * BYTES_PER_MB - spare_byte_count)

    assert (await upload_photo(rep, visit_id, content=content)).status_code == expected_status
