"""Attempts to read, replace or reuse the owner's photos."""

import httpx
import pytest

from tests.isolation.callers import create_caller
from tests.isolation.records import DOCUMENT, fill_template
from tests.support.images import create_jpeg, upload_photo
from tests.support.sync import build_item, push_item, submit_visit

URL_FIELDS = ["url", "thumbnailUrl"]
PHOTO_ROUTES = [
    "/visits/{visit_id}",
    "/missions/{done_mission_id}",
    "/reports/photos?storeId={store_id}",
    "/reports/form-responses?formId={form_id}&formVersion=1",
    "/reports/form-summary?formId={form_id}&formVersion=1",
]


async def fetch_photo_url(dataset, field):
    response = await dataset.clients["supervisor"].get(dataset.fill("/photos/{photo_id}"))
    return httpx.URL(response.json()[field])


@pytest.mark.parametrize("field", URL_FIELDS)
async def test_a_shared_cache_may_not_store_a_photo(owner, anonymous, field):
    response = await anonymous.get(await fetch_photo_url(owner, field))

    assert response.raise_for_status().headers["Cache-Control"].startswith("private")


@pytest.mark.parametrize("field", URL_FIELDS)
async def test_the_signature_of_a_colliding_id_opens_nothing(
    create_dataset, owner, anonymous, field
):
    twin_url = await fetch_photo_url(await create_dataset(owner.get_ids()), field)

    response = await anonymous.get(
        twin_url.copy_with(path=(await fetch_photo_url(owner, field)).path)
    )

    assert response.status_code == 403


async def test_a_colliding_id_has_its_own_file_and_thumbnail(create_dataset, owner, anonymous):
    twin = await create_dataset(owner.get_ids())

    contents = {
        (await anonymous.get(await fetch_photo_url(dataset, field))).raise_for_status().content
        for dataset in (owner, twin)
        for field in URL_FIELDS
    }

    assert len(contents) == 4


@pytest.mark.parametrize("name", ["photo_id", "reference_image_id"])
async def test_another_rep_cannot_replace_a_photo_or_give_it_up(owner, name):
    client = (await create_caller(owner, "another rep")).client
    visit_id = await owner.tenant.create_visit(owner.values["store_id"], client.user_id)
    state = await owner.fetch_state()

    await push_item(
        client, build_item("lostPhotos", owner.values[name], {"visitId": str(visit_id)})
    )
    response = await upload_photo(client, visit_id, owner.values[name])

    assert (response.status_code, response.json()["code"]) == (409, "photo_id_taken")
    assert await owner.fetch_state() == state


async def test_its_rep_cannot_replace_the_photo_of_a_submitted_visit(owner):
    rep, visit_id, photo_id = (
        owner.clients["rep"],
        owner.values["visit_id"],
        owner.values["photo_id"],
    )
    state = await owner.fetch_state()

    await push_item(rep, build_item("lostPhotos", photo_id, {"visitId": visit_id}))
    await upload_photo(rep, visit_id, photo_id, create_jpeg())

    assert await owner.fetch_state() == state


async def test_a_foreign_reference_image_key_opens_nothing(owner, outsider):
    response = await outsider.clients["rep"].get(owner.fill("/photos/{reference_image_id}"))

    assert response.status_code == 404


@pytest.mark.parametrize("route", PHOTO_ROUTES)
async def test_a_visit_cannot_show_the_photos_of_another_visit(create_dataset, route):
    dataset = await create_dataset()
    rep, supervisor = dataset.clients["rep"], dataset.clients["supervisor"]
    own_photo_count = (await supervisor.get(dataset.fill(route))).text.count("original.jpg")
    values = dataset.values | {
        "visit_id": dataset.values["planned_visit_id"],
        "done_mission_id": dataset.values["mission_id"],
    }

    response = await submit_visit(rep, values["visit_id"], fill_template(DOCUMENT, values))
    response.raise_for_status()

    text = (await supervisor.get(fill_template(route, values))).raise_for_status().text
    assert own_photo_count > 0
    assert text.count("original.jpg") == (own_photo_count if "/reports/" in route else 0)
