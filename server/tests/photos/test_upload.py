import asyncio
import datetime as dt
import errno
import os
from uuid import uuid4

import pytest

from aislemark.photos.models import PhotoFile
from aislemark.visits.models import Visit
from tests.support.documents import build_document, build_photo
from tests.support.images import create_jpeg, upload_photo
from tests.support.sync import submit_visit


async def test_an_upload_stores_the_exact_bytes(rep, visit_id, list_media_files):
    photo_id, content = uuid4(), create_jpeg()

    response = await upload_photo(rep, visit_id, photo_id, content)

    assert response.json() == {"remoteKey": str(photo_id)}
    assert [path.read_bytes() for path in list_media_files()] == [content]


async def test_fault_1_concurrent_retries_store_one_copy(tenant, rep, visit_id, list_media_files):
    photo_id, content = uuid4(), create_jpeg()

    responses = await asyncio.gather(
        *(upload_photo(rep, visit_id, photo_id, content) for _ in range(8))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(await tenant.fetch_rows(PhotoFile)) == 1
    assert len(list_media_files()) == 1


async def test_a_repeated_id_never_replaces_the_stored_photo(rep, visit_id, list_media_files):
    photo_id, content = uuid4(), create_jpeg()
    await upload_photo(rep, visit_id, photo_id, content)

    await upload_photo(rep, visit_id, photo_id, create_jpeg((32, 32)))

    assert [path.read_bytes() for path in list_media_files()] == [content]


async def test_fault_4_a_truncated_photo_is_refused_and_can_be_retried(tenant, rep, visit_id):
    photo_id, content = uuid4(), create_jpeg()

    response = await upload_photo(rep, visit_id, photo_id, content[:-100])

    assert (response.status_code, response.json()["code"]) == (422, "photo_incomplete")
    assert await tenant.fetch_rows(PhotoFile) == []
    assert (await upload_photo(rep, visit_id, photo_id, content)).status_code == 200


async def test_a_failed_write_leaves_no_row_and_no_file(
    tenant, rep, visit_id, list_media_files, monkeypatch
):
    def fail_fsync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_fsync)

    with pytest.raises(OSError, match="No space"):
        await upload_photo(rep, visit_id)

    assert await tenant.fetch_rows(PhotoFile) == []
    assert list_media_files() == []


async def test_a_deleted_visit_accepts_its_reps_photo(tenant, rep):
    visit_id = await tenant.create_visit(
        await tenant.create_store(), rep.user_id, deleted_at=dt.datetime.now(dt.UTC)
    )

    assert (await upload_photo(rep, visit_id)).status_code == 200


@pytest.mark.parametrize("role", ["rep", "supervisor"])
async def test_only_the_visits_rep_may_upload_to_it(tenant, visit_id, role):
    response = await upload_photo(await tenant.create_user(role), visit_id)

    assert (response.status_code, response.json()["code"]) == (404, "visit_not_found")


async def test_only_a_supervisor_may_upload_a_reference_image(rep, supervisor):
    assert (await upload_photo(rep)).status_code == 403
    assert (await upload_photo(supervisor)).status_code == 200


async def test_two_visits_cannot_share_an_id(tenant, rep, visit_id, list_media_files):
    other_visit_id = await tenant.create_visit(await tenant.create_store(), rep.user_id)
    photo_id = uuid4()
    contents = {visit_id: create_jpeg(), other_visit_id: create_jpeg((32, 32))}

    responses = await asyncio.gather(
        *(upload_photo(rep, key, photo_id, content) for key, content in contents.items())
    )

    [row] = await tenant.fetch_rows(PhotoFile)
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert [path.read_bytes() for path in list_media_files()] == [contents[row.visit_id]]


async def test_a_visit_cannot_take_the_id_of_a_reference_image(rep, supervisor, visit_id):
    photo_id = uuid4()
    await upload_photo(supervisor, photo_id=photo_id)

    assert (await upload_photo(rep, visit_id, photo_id)).json()["code"] == "photo_id_taken"


async def test_a_late_upload_replaces_a_lost_photo(tenant, rep, visit_id, list_media_files):
    photo_id = await tenant.insert_entity(PhotoFile, visit_id=visit_id, is_lost=True)

    await upload_photo(rep, visit_id, photo_id)

    assert [row.is_lost for row in await tenant.fetch_rows(PhotoFile)] == [False]
    assert len(list_media_files()) == 1


async def test_the_lost_photo_of_another_visit_is_not_replaced(tenant, rep, visit_id):
    other_visit_id = await tenant.create_visit(await tenant.create_store(), rep.user_id)
    photo_id = await tenant.insert_entity(PhotoFile, visit_id=other_visit_id, is_lost=True)

    assert (await upload_photo(rep, visit_id, photo_id)).status_code == 409


async def test_fault_4_a_visit_is_synced_only_with_all_20_photos_intact(tenant, rep, visit_id):
    photos = [build_photo() for _ in range(20)]
    await submit_visit(rep, visit_id, build_document(photos=photos))
    await upload_photo(rep, visit_id, photos[0]["id"], create_jpeg()[:-100])
    for photo in photos[1:]:
        await upload_photo(rep, visit_id, photo["id"])
    assert (await tenant.fetch_row(Visit, visit_id)).status == "submitted"

    await upload_photo(rep, visit_id, photos[0]["id"])

    assert (await tenant.fetch_row(Visit, visit_id)).status == "synced"
