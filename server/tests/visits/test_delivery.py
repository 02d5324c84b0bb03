import asyncio
from uuid import UUID

import pytest

from aislemark.visits.models import Visit
from tests.support.documents import build_document, build_photo
from tests.support.images import upload_photo
from tests.support.sync import build_item, push_items, submit_visit
from tests.visits.history import fetch_statuses

CONCURRENT_TRIAL_COUNT = 15


@pytest.fixture
def photos():
    return [build_photo(), build_photo()]


@pytest.fixture
async def submitted_visit(rep, visit_id, photos):
    return (await submit_visit(rep, visit_id, build_document(photos=photos))).json()


async def give_up_photo(rep, visit_id, photo):
    """Returns the visit's record."""
    reply = await push_items(rep, build_item("lostPhotos", photo["id"], {"visitId": str(visit_id)}))
    return reply["records"]["visits"][0]


async def test_a_visit_is_synced_by_its_last_photo(tenant, rep, visit_id, photos, submitted_visit):
    statuses = [submitted_visit["status"]]
    for photo in photos:
        await upload_photo(rep, visit_id, photo["id"])
        statuses.append((await tenant.fetch_row(Visit, visit_id)).status)

    assert statuses == ["submitted", "submitted", "synced"]


async def test_photos_that_arrive_first_wait_for_the_submit(tenant, rep, visit_id, photos):
    for photo in photos:
        await upload_photo(rep, visit_id, photo["id"])
    assert (await tenant.fetch_row(Visit, visit_id)).status == "planned"

    response = await submit_visit(rep, visit_id, build_document(photos=photos))

    assert response.json()["status"] == "synced"


async def test_another_visits_photo_does_not_count(tenant, rep, store_id, visit_id, photos):
    await upload_photo(rep, await tenant.create_visit(store_id, rep.user_id), photos[0]["id"])

    response = await submit_visit(rep, visit_id, build_document(photos=photos[:1]))

    assert response.json()["status"] == "submitted"


async def test_a_lost_photo_flags_the_visit_at_once(rep, visit_id, photos, submitted_visit):
    visit = await give_up_photo(rep, visit_id, photos[0])

    assert (visit["status"], visit["flags"]) == ("submitted", ["photo_missing"])


async def test_a_photo_lost_after_the_review_clears_it(
    tenant, supervisor, rep, visit_id, photos, submitted_visit
):
    review = {"submissionRevision": 0, "isReviewed": True}
    (await supervisor.post(f"/visits/{visit_id}/review", json=review)).raise_for_status()

    await give_up_photo(rep, visit_id, photos[0])

    visit = await tenant.fetch_row(Visit, visit_id)
    assert (visit.reviewed_at, visit.reviewer_id) == (None, None)


async def test_giving_up_the_last_photo_syncs_the_visit(rep, visit_id, photos, submitted_visit):
    await upload_photo(rep, visit_id, photos[0]["id"])

    visit = await give_up_photo(rep, visit_id, photos[1])

    assert (visit["status"], visit["flags"]) == ("synced", ["photo_missing"])


@pytest.mark.parametrize(("late_count", "expected_flags"), [(1, ["photo_missing"]), (2, [])])
async def test_the_flag_ends_once_every_lost_photo_has_arrived(
    tenant, rep, visit_id, photos, submitted_visit, late_count, expected_flags
):
    for photo in photos:
        await give_up_photo(rep, visit_id, photo)

    for photo in photos[:late_count]:
        await upload_photo(rep, visit_id, photo["id"])

    assert (await tenant.fetch_row(Visit, visit_id)).flags == expected_flags
    assert await fetch_statuses(tenant) == ["submitted", "synced"]


async def test_an_uploaded_photo_is_not_lost(rep, visit_id, photos, submitted_visit):
    await upload_photo(rep, visit_id, photos[0]["id"])

    assert (await give_up_photo(rep, visit_id, photos[0]))["flags"] == []


@pytest.mark.parametrize(("photo_count", "expected_flags"), [(1, ["photo_missing"]), (0, [])])
async def test_a_photo_lost_before_the_submit_flags_only_a_document_that_has_it(
    rep, visit_id, photos, photo_count, expected_flags
):
    await give_up_photo(rep, visit_id, photos[0])

    visit = (await submit_visit(rep, visit_id, build_document(photos=photos[:photo_count]))).json()

    assert (visit["status"], visit["flags"]) == ("synced", expected_flags)


@pytest.mark.parametrize("is_submit_concurrent", [False, True])
async def test_fault_24_the_last_requests_arrive_together(
    tenant, rep, store_id, is_submit_concurrent
):
    for _ in range(CONCURRENT_TRIAL_COUNT):
        visit_id = await tenant.create_visit(store_id, rep.user_id)
        photos = [build_photo(), build_photo()]
        submit = submit_visit(rep, visit_id, build_document(photos=photos))
        uploads = [upload_photo(rep, visit_id, photo["id"]) for photo in photos]
        first, *last = [*uploads, submit] if is_submit_concurrent else [submit, *uploads]
        await first
        await asyncio.gather(*last)

    assert await fetch_statuses(tenant) == ["submitted", "synced"] * CONCURRENT_TRIAL_COUNT


@pytest.mark.parametrize("data", [{}, {"visitId": str(UUID(int=1))}])
async def test_a_resend_with_other_data_is_answered_like_the_first(rep, visit_id, photos, data):
    item = build_item("lostPhotos", photos[0]["id"], {"visitId": str(visit_id)})
    first_reply = await push_items(rep, item)

    assert await push_items(rep, item | {"data": data}) == first_reply
