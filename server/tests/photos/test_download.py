import time
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from aislemark.photos.models import PhotoFile
from aislemark.photos.urls import URL_INTERVAL_SECONDS, sign_photo_urls
from tests.support.images import create_jpeg, upload_photo


@pytest.fixture
def store_photo(rep, visit_id):
    """Uploads content to the rep's visit, and returns the photo's id and URLs."""

    async def store(content=None):
        photo_id = uuid4()
        await upload_photo(rep, visit_id, photo_id, content)
        return photo_id, (await rep.get(f"/photos/{photo_id}")).json()

    return store


async def test_a_signed_url_needs_no_session(store_photo, anonymous):
    content = create_jpeg()
    _, urls = await store_photo(content)

    response = await anonymous.get(urls["url"])

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", content)


async def test_a_thumbnail_is_rendered_on_its_first_request(
    store_photo, anonymous, list_media_files
):
    _, urls = await store_photo(create_jpeg((1600, 1200)))
    assert len(list_media_files()) == 1

    response = await anonymous.get(urls["thumbnailUrl"])

    assert Image.open(BytesIO(response.content)).size == (400, 300)
    assert len(list_media_files()) == 2


async def test_a_thumbnail_is_upright(store_photo, anonymous):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    _, urls = await store_photo(create_jpeg((800, 600), exif=exif))

    response = await anonymous.get(urls["thumbnailUrl"])

    assert Image.open(BytesIO(response.content)).size == (300, 400)


async def test_a_signature_opens_no_other_photo(store_photo, anonymous):
    photo_id, urls = await store_photo()
    other_photo_id, _ = await store_photo()

    response = await anonymous.get(urls["url"].replace(str(photo_id), str(other_photo_id)))

    assert response.status_code == 403


@pytest.mark.parametrize("query", ["", "?expires=99999999999&signature=é"])
async def test_a_url_without_a_valid_signature_is_refused(store_photo, anonymous, query):
    _, urls = await store_photo()

    assert (await anonymous.get(urls["url"].partition("?")[0] + query)).status_code == 403


async def test_a_url_expires(store_photo, anonymous, monkeypatch):
    _, urls = await store_photo()
    later_time = time.time() + 2 * URL_INTERVAL_SECONDS
    monkeypatch.setattr(time, "time", lambda: later_time)

    assert (await anonymous.get(urls["url"])).status_code == 403


def test_a_url_is_stable_within_its_interval(settings, monkeypatch):
    org_id, photo_id = uuid4(), uuid4()
    monkeypatch.setattr(time, "time", lambda: 0)
    first_urls = sign_photo_urls(settings, org_id, photo_id)
    monkeypatch.setattr(time, "time", lambda: URL_INTERVAL_SECONDS - 1)

    assert sign_photo_urls(settings, org_id, photo_id) == first_urls


async def test_the_url_of_a_photo_without_a_file_is_not_found(settings, tenant, anonymous):
    urls = sign_photo_urls(settings, tenant.org_id, uuid4())

    assert (await anonymous.get(urls.thumbnail_url)).status_code == 404


async def test_a_supervisor_reads_a_reps_photo(store_photo, supervisor):
    photo_id, _ = await store_photo()

    assert (await supervisor.get(f"/photos/{photo_id}")).status_code == 200


async def test_a_rep_cannot_read_another_reps_photo(store_photo, tenant):
    photo_id, _ = await store_photo()
    other_rep = await tenant.create_user("rep")

    assert (await other_rep.get(f"/photos/{photo_id}")).status_code == 404


async def test_another_organization_cannot_read_a_photo(store_photo, other_tenant):
    photo_id, _ = await store_photo()
    other_supervisor = await other_tenant.create_user("supervisor")

    assert (await other_supervisor.get(f"/photos/{photo_id}")).status_code == 404


async def test_a_rep_reads_a_reference_image(rep, supervisor):
    photo_id = (await upload_photo(supervisor)).json()["remoteKey"]

    assert (await rep.get(f"/photos/{photo_id}")).status_code == 200


async def test_a_lost_photo_has_no_urls(tenant, rep, visit_id):
    photo_id = await tenant.insert_entity(PhotoFile, visit_id=visit_id, is_lost=True)

    assert (await rep.get(f"/photos/{photo_id}")).status_code == 404
