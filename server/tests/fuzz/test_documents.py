"""Each mutation of a valid push item or visit is stored or refused, and breaks no later read."""

import json
from uuid import uuid4

import pytest

from aislemark.sync.schemas import PushTable
from tests.fuzz.mutations import generate_mutations
from tests.support.documents import VISIT_DATE, build_document
from tests.support.records import build_catalog_items, build_full_document
from tests.support.sync import (
    build_item,
    build_progress_item,
    build_submission,
    format_now,
    pull_pages,
)


async def post_json(client, path, body):
    """Unlike httpx's encoder, json.dumps writes NaN and lone surrogates."""
    headers = {"Content-Type": "application/json"}
    return await client.post(path, content=json.dumps(body), headers=headers)


async def check_all_reads(app, records):
    """Requests each report and export, and both users' pulls."""
    query = {"from": VISIT_DATE, "to": VISIT_DATE, "formId": records.ids["formId"]}
    query |= {"formVersion": 1, "by": "rep", "visitId": records.ids["visitId"]}
    for path in app.openapi()["paths"]:
        if path.startswith("/reports/"):
            url = path.format(store_id=records.ids["storeId"])
            # Only this page requires a group, which would narrow the other reports.
            group = {"groupId": records.ids["groupId"]} if url.endswith("stock.html") else {}
            response = await records.supervisor.get(url, params=query | group)
            assert response.status_code == 200, (path, response.text)
    await pull_pages(records.supervisor)
    await pull_pages(records.rep)


async def build_valid_item(records, table):
    """Returns the client that may push to table, and a valid item."""
    if table is PushTable.LOST_PHOTOS:
        return records.rep, build_item(table, uuid4(), {"visitId": records.ids["visitId"]})
    if table is PushTable.VISIT_PROGRESS:
        fields = {"unplannedStoreId": records.ids["storeId"]}
        return records.rep, build_progress_item(uuid4(), "skipped", build_document(), **fields)
    ids = records.ids | {"visitId": await records.create_visit()}
    [item] = [item for item in build_catalog_items(ids) if item["table"] == table]
    return records.supervisor, item | {"baseVersion": 1}


@pytest.mark.parametrize("table", PushTable)
async def test_a_mutated_push_item_gets_its_own_result(app, records, table):
    client, item = await build_valid_item(records, table)
    outcomes = set()

    for description, data in [*generate_mutations(item["data"]), ("valid", item["data"])]:
        print(description)
        items = [item | {"mutationId": str(uuid4()), "data": data}]
        response = await post_json(client, "/sync/push", {"sentAt": format_now(), "items": items})
        assert response.status_code == 200
        [result] = response.json()["results"]
        outcomes.add(result["outcome"])
        item["baseVersion"] = result["version"] or item["baseVersion"]

    assert outcomes == {"applied", "refused"}
    await check_all_reads(app, records)


async def test_a_mutated_push_request_causes_no_server_error(records):
    client, item = await build_valid_item(records, PushTable.VISIT_PROGRESS)
    data = item.pop("data")

    for description, request in generate_mutations({"sentAt": format_now(), "item": item}):
        print(description)
        body = request or {}
        items = [(body.get("item") or {}) | {"mutationId": str(uuid4()), "data": data}]
        response = await post_json(client, "/sync/push", body | {"items": items})
        assert response.status_code in (200, 422)


async def test_a_mutated_submission_is_stored_or_refused(app, records):
    submission = build_submission(build_full_document(records.ids))
    visit_id = await records.create_visit()

    for description, mutation in generate_mutations(submission):
        print(description)
        response = await post_json(records.rep, f"/visits/{visit_id}/submit", mutation)
        assert response.status_code in (200, 422)
        if response.is_success:
            assert (await records.supervisor.get(f"/visits/{visit_id}")).status_code == 200
            visit_id = await records.create_visit()

    await check_all_reads(app, records)


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"sentAt": ' + b"9" * 5000 + b"}", b'{"a": "\xff"}', b""],
    ids=["deep nesting", "long integer", "invalid UTF-8", "empty"],
)
async def test_unreadable_json_is_refused(rep, content):
    headers = {"Content-Type": "application/json"}

    response = await rep.post("/sync/push", content=content, headers=headers)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "message"}
