"""Each write announces itself to the reps whose pull it changes."""

import asyncio
from uuid import uuid4

import asyncpg
import pytest

from aislemark.scope import CHANGE_CHANNEL, ChangeNotification
from tests.support.documents import build_document, build_photo
from tests.support.images import upload_photo
from tests.support.inputs import build_plan_input, build_store_input
from tests.support.sync import (
    build_deletion,
    build_item,
    build_progress_item,
    push_item,
    reject_visit,
    submit_visit,
)

NOTIFICATION_TIMEOUT_SECONDS = 30


@pytest.fixture
async def receive_audience(database_url, supervisor, visit_id):
    """Listens after the other fixtures' writes. Returns "all" or the ids of the notified reps."""
    payloads = asyncio.Queue()

    async def receive():
        payload = await asyncio.wait_for(payloads.get(), NOTIFICATION_TIMEOUT_SECONDS)
        notification = ChangeNotification.model_validate_json(payload)
        return "all" if notification.is_for_all_reps else notification.rep_ids

    connection = await asyncpg.connect(database_url)
    await connection.add_listener(CHANGE_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))
    yield receive
    await connection.close()


async def test_a_catalog_edit_notifies_every_rep(supervisor, receive_audience):
    await push_item(supervisor, build_item("stores", uuid4(), build_store_input()))

    assert await receive_audience() == "all"


async def test_a_new_and_a_deleted_plan_notify_their_rep(
    supervisor, rep, store_id, visit_id, receive_audience
):
    plan = build_plan_input(store_id, rep.user_id)

    await push_item(supervisor, build_item("visits", uuid4(), plan))
    await push_item(supervisor, build_deletion("visits", visit_id))

    assert [await receive_audience() for _ in range(2)] == [{rep.user_id}] * 2


async def test_a_submit_and_a_rejection_notify_the_rep(supervisor, rep, visit_id, receive_audience):
    await submit_visit(rep, visit_id, build_document(photos=[build_photo()]))
    await reject_visit(supervisor, visit_id)

    assert [await receive_audience() for _ in range(2)] == [{rep.user_id}] * 2


async def test_a_whole_visit_notifies_only_its_rep_once_for_each_status(
    tenant, rep, visit_id, receive_audience
):
    document = build_document(photos=[build_photo(), build_photo()])

    for status in ("in_progress", "completed"):
        await push_item(rep, build_progress_item(visit_id, status, document))
    await submit_visit(rep, visit_id, document)
    for photo in document["photos"]:
        await upload_photo(rep, visit_id, photo["id"])
    # A write that concerns no rep ends the sequence.
    await tenant.create_store()

    assert [await receive_audience() for _ in range(5)] == [{rep.user_id}] * 4 + [set()]
