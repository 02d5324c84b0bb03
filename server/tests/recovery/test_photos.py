from uuid import UUID, uuid4

import pytest

from aislemark.photos.storage import get_photo_path
from aislemark.photos.urls import PhotoVariant
from tests.support.images import create_jpeg, upload_photo
from tests.support.sync import build_item, push_item


async def fetch_missing_ids(client, *photo_ids):
    response = await client.post("/sync/missing-photos", json={"photoIds": photo_ids})
    return response.raise_for_status().json()["photoIds"]


@pytest.fixture
async def photo_id(rep, visit_id):
    return (await upload_photo(rep, visit_id)).json()["remoteKey"]


@pytest.fixture
def photo_path(settings, tenant, photo_id):
    return get_photo_path(settings, tenant.org_id, UUID(photo_id), PhotoVariant.ORIGINAL)


async def test_fault_27_a_photo_that_only_the_media_backup_has_is_missing(
    rep, visit_id, photo_id, create_backup
):
    restore_backup = await create_backup()
    later_id = (await upload_photo(rep, visit_id)).json()["remoteKey"]
    await restore_backup()

    assert await fetch_missing_ids(rep, photo_id, later_id) == [later_id]


async def test_fault_27_a_photo_that_only_the_database_backup_has_is_missing(
    rep, photo_id, photo_path
):
    photo_path.unlink()

    assert await fetch_missing_ids(rep, photo_id) == [photo_id]


async def test_fault_27_a_repeated_upload_replaces_a_missing_file(
    rep, visit_id, photo_id, photo_path
):
    photo_path.unlink()
    content = create_jpeg()

    await upload_photo(rep, visit_id, photo_id, content)

    assert photo_path.read_bytes() == content


async def test_a_photo_that_was_given_up_is_not_missing(rep, visit_id):
    photo_id = str(uuid4())
    await push_item(rep, build_item("lostPhotos", photo_id, {"visitId": str(visit_id)}))

    assert await fetch_missing_ids(rep, photo_id) == []


async def test_a_colleagues_photo_is_answered_like_an_unknown_one(tenant, photo_id):
    assert await fetch_missing_ids(await tenant.create_user("rep"), photo_id) == [photo_id]
