from uuid import uuid4

import pytest

from aislemark.catalog.models import PlanogramItem, PopMaterial
from aislemark.photos.models import PhotoFile
from tests.support.csv_files import download_rows
from tests.support.documents import build_document, build_marker, build_photo, build_snapshot
from tests.support.sync import reject_visit

SHELF_KEY, POSTER_KEY, STRIP_KEY = (str(uuid4()) for _ in range(3))


@pytest.fixture
async def photographed_visit_id(tenant, submit_document):
    """Has a shelf, a planogram and a POP photo, in that order. The catalog has no images now."""
    group = {"group_id": await tenant.create_group(), "sort_index": 0}
    items = [{"text": "Eye level", "refImageKey": key} for key in (SHELF_KEY, SHELF_KEY, None)]
    materials = [
        {"name": "Poster", "refImageKey": POSTER_KEY},
        {"name": "Strip", "refImageKey": STRIP_KEY},
    ]
    for item in items:
        item["id"] = str(await tenant.insert_entity(PlanogramItem, text="Renamed", **group))
    for material in materials:
        material["id"] = str(await tenant.insert_entity(PopMaterial, name="Renamed", **group))
    photos = [
        build_photo(ownerType="shelf", ownerKey="Water", takenAt="2026-03-10T09:01:00Z"),
        build_photo(ownerType="planogram", takenAt="2026-03-10T09:02:00Z"),
        build_photo(ownerType="pop", ownerId=materials[0]["id"], takenAt="2026-03-10T09:03:00Z"),
    ]
    snapshot = build_snapshot(planogramItems=items, popMaterials=materials)
    markers = [build_marker(photos[0]["id"], x=x) for x in (0.2, 0.4)]
    return await submit_document(
        build_document(configSnapshot=snapshot, photos=photos, facingMarkers=markers)
    )


async def test_photos_are_newest_first_with_the_names_and_references_that_the_rep_saw(
    photographed_visit_id, fetch_report
):
    photos = (await fetch_report("photos"))["items"]

    assert [(photo["ownerName"], photo["referenceImageKeys"]) for photo in photos] == [
        ("Poster", [POSTER_KEY]),
        (None, [SHELF_KEY]),
        ("Water", []),
    ]
    assert photos[0]["visit"]["storeName"] == "Northgate Market"


async def test_a_photo_counts_its_own_markers(photographed_visit_id, fetch_report):
    photos = (await fetch_report("photos"))["items"]

    assert [photo["markerCount"] for photo in photos] == [0, 0, 2]


async def test_a_page_counts_all_matching_photos(photographed_visit_id, fetch_report):
    page = await fetch_report("photos", offset=1, limit=1)

    assert [photo["ownerType"] for photo in page["items"]] == ["planogram"]
    assert (page["totalCount"], page["nextOffset"]) == (3, 2)


async def test_only_an_uploaded_photo_has_urls(tenant, photographed_visit_id, fetch_report):
    [photo] = (await fetch_report("photos", task="pop"))["items"]
    await tenant.insert_entity(PhotoFile, id=photo["id"], visit_id=photographed_visit_id)

    uploaded, pending, _ = (await fetch_report("photos"))["items"]

    assert "signature=" in uploaded["urls"]["thumbnailUrl"]
    assert (pending["state"], pending["urls"]) == ("pending", None)


@pytest.mark.parametrize("name", ["storeId", "groupId", "repId"])
async def test_another_store_group_or_rep_has_no_photo(photographed_visit_id, fetch_report, name):
    assert (await fetch_report("photos", **{name: uuid4()}))["totalCount"] == 0


async def test_a_rejected_visit_has_no_photo(supervisor, photographed_visit_id, fetch_report):
    await reject_visit(supervisor, photographed_visit_id)

    assert (await fetch_report("photos"))["totalCount"] == 0


async def test_the_export_has_the_photos_of_the_task(supervisor, photographed_visit_id):
    [row] = await download_rows(supervisor, "/reports/photos.csv", task="pop")

    assert (row["Photo of"], row["Item"], row["Taken at"]) == (
        "POP",
        "Poster",
        "2026-03-10 09:03:00",
    )
