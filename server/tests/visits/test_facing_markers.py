from uuid import uuid4

import pytest

from aislemark.visits.document import MAXIMUM_MARKER_COUNT
from tests.support.documents import build_marker, build_photo, build_product_document
from tests.support.sync import submit_visit
from tests.visits.history import fetch_statuses

SHELF_PHOTO = build_photo(ownerType="shelf", ownerKey="Soft drinks")
WATER_PHOTO = build_photo(ownerType="shelf", ownerKey="Water")
PLANOGRAM_PHOTO = build_photo()


@pytest.fixture
def submit_markers(rep, visit_id, product_id):
    async def submit_document(markers):
        photos = [SHELF_PHOTO, WATER_PHOTO, PLANOGRAM_PHOTO]
        document = build_product_document(product_id, photos=photos, facingMarkers=markers)
        return await submit_visit(rep, visit_id, document)

    return submit_document


async def test_a_supervisor_reads_the_markers_in_their_order(
    submit_markers, supervisor, visit_id, product_id
):
    markers = [
        build_marker(SHELF_PHOTO["id"], str(product_id), x=1, y=0),
        build_marker(SHELF_PHOTO["id"], x=0.1234),
    ]

    await submit_markers(markers)

    report = (await supervisor.get(f"/visits/{visit_id}")).json()
    assert report["document"]["facingMarkers"] == markers


async def test_the_counts_are_scored_where_they_differ_from_the_markers(submit_markers, product_id):
    response = await submit_markers([build_marker(SHELF_PHOTO["id"], str(product_id))])

    assert response.json()["scores"]["shareOfShelfPct"] == 25


@pytest.mark.parametrize("photo_id", [str(uuid4()), PLANOGRAM_PHOTO["id"]], ids=["none", "other"])
async def test_a_marker_needs_a_shelf_photo(submit_markers, photo_id):
    response = await submit_markers([build_marker(photo_id)])

    assert response.json()["code"] == "unlisted_entry"


async def test_a_marker_needs_a_listed_product(submit_markers):
    response = await submit_markers([build_marker(SHELF_PHOTO["id"], str(uuid4()))])

    assert response.json()["code"] == "unlisted_entry"


async def test_a_marked_product_is_in_the_photos_category(submit_markers, product_id):
    response = await submit_markers([build_marker(WATER_PHOTO["id"], str(product_id))])

    assert response.json()["code"] == "unlisted_entry"


@pytest.mark.parametrize("position", [{"x": -0.01}, {"y": 1.01}])
async def test_a_marker_lies_on_the_photo(submit_markers, position):
    response = await submit_markers([build_marker(SHELF_PHOTO["id"], **position)])

    assert response.status_code == 422


@pytest.mark.parametrize(("excess_count", "expected_status"), [(0, 200), (1, 422)])
async def test_a_visit_holds_a_limited_number_of_markers(
    submit_markers, excess_count, expected_status
):
    markers = [build_marker(SHELF_PHOTO["id"])] * (MAXIMUM_MARKER_COUNT + excess_count)

    assert (await submit_markers(markers)).status_code == expected_status


async def test_a_document_without_markers_has_no_such_field(submit_markers):
    response = await submit_markers([])

    assert "facingMarkers" not in response.json()["document"]


async def test_a_submit_without_the_field_repeats_one_without_markers(
    tenant, rep, visit_id, product_id
):
    document = build_product_document(product_id)
    await submit_visit(rep, visit_id, document | {"facingMarkers": []})

    await submit_visit(rep, visit_id, document)

    assert await fetch_statuses(tenant) == ["submitted", "synced"]
