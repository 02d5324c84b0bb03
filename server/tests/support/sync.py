"""The requests that a phone sends to sync."""

import datetime as dt
from uuid import uuid4

from tests.support.documents import VISIT_DATE


def format_now():
    return dt.datetime.now(dt.UTC).isoformat()


def build_item(table, record_id, data, base_version=None):
    """Returns an upsert, or a deletion when data is None."""
    return {
        "mutationId": str(uuid4()),
        "table": table,
        "recordId": str(record_id),
        "op": "delete" if data is None else "upsert",
        "baseVersion": base_version,
        "data": data,
    }


def build_deletion(table, record_id, base_version=1):
    return build_item(table, record_id, None, base_version)


def build_progress_item(visit_id, status, document, **fields):
    progress = {
        "status": status,
        "submissionRevision": 0,
        "date": VISIT_DATE,
        "document": document,
        "skipReason": "closed" if status == "skipped" else None,
        "skipNote": None,
        **fields,
    }
    return build_item("visitProgress", visit_id, progress)


def build_submission(document, **fields):
    return {
        "sentAt": format_now(),
        "submissionRevision": 0,
        "date": VISIT_DATE,
        "document": document,
        **fields,
    }


async def push_items(client, *items, sent_at=None):
    response = await client.post(
        "/sync/push", json={"sentAt": sent_at or format_now(), "items": items}
    )
    return response.raise_for_status().json()


async def push_item(client, item):
    """Returns the item's result."""
    return (await push_items(client, item))["results"][0]


def get_failure(result):
    return result["outcome"], result["code"]


async def pull_page(client, since=None):
    response = await client.get("/sync", params={"since": since} if since else {})
    return response.raise_for_status().json()


async def pull_pages(client, since=None):
    pages = [await pull_page(client, since)]
    while pages[-1]["hasMore"]:
        pages.append(await pull_page(client, pages[-1]["since"]))
    return pages


async def pull_cursor(client):
    """Pulls everything, and returns the cursor for later changes."""
    return (await pull_pages(client))[-1]["since"]


async def pull_table(client, table, since=None):
    """Returns one table's records from all pages."""
    return [record for page in await pull_pages(client, since) for record in page["records"][table]]


async def submit_visit(client, visit_id, document, **fields):
    return await client.post(
        f"/visits/{visit_id}/submit", json=build_submission(document, **fields)
    )


async def reject_visit(client, visit_id, note="The shelf photo is blurred.", revision=0):
    return await client.post(
        f"/visits/{visit_id}/reject", json={"submissionRevision": revision, "note": note}
    )
