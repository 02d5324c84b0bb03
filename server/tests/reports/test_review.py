import datetime as dt
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from aislemark.reports import visit_list
from aislemark.users.models import Role
from tests.support.csv_files import download_rows
from tests.support.documents import build_document
from tests.support.sync import reject_visit, submit_visit


def review_visit(client, visit_id, revision=0, is_reviewed=True):
    body = {"submissionRevision": revision, "isReviewed": is_reviewed}
    return client.post(f"/visits/{visit_id}/review", json=body)


async def fetch_review(client, visit_id):
    visit = (await client.get(f"/visits/{visit_id}")).json()
    return visit["reviewedAt"] is not None, visit["reviewerName"]


def list_ids(page):
    return [visit["id"] for visit in page["items"]]


async def test_a_reviewed_visit_keeps_its_first_reviewer(tenant, supervisor, create_visit):
    visit_id = await create_visit()
    first_reviewer = await tenant.create_user(Role.SUPERVISOR, display_name="Ana Ruiz")

    for client in (first_reviewer, supervisor):
        (await review_visit(client, visit_id)).raise_for_status()

    assert await fetch_review(supervisor, visit_id) == (True, "Ana Ruiz")


async def test_a_review_can_be_undone(supervisor, create_visit):
    visit_id = await create_visit()
    (await review_visit(supervisor, visit_id)).raise_for_status()

    await review_visit(supervisor, visit_id, is_reviewed=False)

    assert await fetch_review(supervisor, visit_id) == (False, None)


async def test_a_rejection_clears_the_review(supervisor, submit_document):
    visit_id = await submit_document(build_document())
    (await review_visit(supervisor, visit_id)).raise_for_status()

    await reject_visit(supervisor, visit_id)

    assert await fetch_review(supervisor, visit_id) == (False, None)


async def test_a_review_of_replaced_answers_is_refused(supervisor, rep, submit_document):
    visit_id = await submit_document(build_document())
    await reject_visit(supervisor, visit_id)
    (await submit_visit(rep, visit_id, build_document(), submissionRevision=1)).raise_for_status()

    assert (await review_visit(supervisor, visit_id)).json()["code"] == "visit_resubmitted"


async def test_a_visit_that_is_not_submitted_cannot_be_reviewed(supervisor, visit_id):
    assert (await review_visit(supervisor, visit_id)).json()["code"] == "visit_not_submitted"


async def test_another_organizations_visit_cannot_be_reviewed(other_tenant, create_visit):
    other_supervisor = await other_tenant.create_user(Role.SUPERVISOR)

    assert (await review_visit(other_supervisor, await create_visit())).status_code == 404


@pytest.mark.parametrize("status", ["unreviewed", "missed", "skipped"])
async def test_a_status_lists_only_its_visits(supervisor, create_visit, fetch_report, status):
    await review_visit(supervisor, await create_visit())
    await create_visit(status="in_progress")
    visit_ids = {
        "unreviewed": await create_visit(),
        "missed": await create_visit(status="planned"),
        "skipped": await create_visit(status="skipped"),
    }

    assert list_ids(await fetch_report("visits", status=status)) == [str(visit_ids[status])]


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
async def test_a_visit_is_missed_once_its_day_ends_in_the_organizations_time_zone(
    tenant, supervisor, create_visit, time_zone
):
    await tenant.set_time_zone(time_zone)
    today = dt.datetime.now(ZoneInfo(time_zone)).date()
    missed_id = await create_visit(str(today - dt.timedelta(days=1)), status="planned")
    await create_visit(str(today), status="planned")

    page = (await supervisor.get("/reports/visits?status=missed")).json()

    assert list_ids(page) == [str(missed_id)]


async def test_flagged_visits_sort_first_then_newest(create_visit, fetch_report):
    third_id = await create_visit("2026-03-11")
    second_id = await create_visit("2026-03-12")
    first_id = await create_visit("2026-03-09", flags=["short_visit"])

    page = await fetch_report("visits", sort="flags", descending=True)

    assert list_ids(page) == [str(first_id), str(second_id), str(third_id)]


@pytest.mark.parametrize("descending", [False, True])
@pytest.mark.parametrize("sort", ["date", "flags", "store", "rep", "overallScorePct"])
async def test_the_queue_has_the_order_of_the_pages(
    tenant, create_visit, fetch_report, sort, descending
):
    other_rep = await tenant.create_user(Role.REP, display_name="Ana Ruiz")
    visit_id = await create_visit("2026-03-11", overall_score_pct=50)
    await create_visit(store_id=await tenant.create_store(name="Alder"), flags=["short_visit"])
    await create_visit("2026-03-12", rep_id=other_rep.user_id, overall_score_pct=90)
    order = {"sort": sort, "descending": descending}

    pages = [await fetch_report("visits", limit=2, offset=offset, **order) for offset in (0, 2)]
    queue = await fetch_report("visit-queue", visitId=visit_id, **order)

    assert queue["visitIds"] == list_ids(pages[0]) + list_ids(pages[1])


async def test_the_queue_keeps_a_visit_that_left_the_list(supervisor, create_visit, fetch_report):
    visit_ids = [await create_visit(f"2026-03-{day}") for day in (12, 11, 10)]
    await review_visit(supervisor, visit_ids[1])

    queue = await fetch_report("visit-queue", visitId=visit_ids[1], status="unreviewed")

    assert queue["visitIds"] == [str(visit_id) for visit_id in visit_ids]


async def test_a_long_queue_is_cut_around_the_visit(create_visit, fetch_report, monkeypatch):
    monkeypatch.setattr(visit_list, "QUEUE_NEIGHBOR_COUNT", 1)
    visit_ids = [str(await create_visit(f"2026-03-{day}")) for day in (14, 13, 12, 11, 10)]

    queue = await fetch_report("visit-queue", visitId=visit_ids[2])

    assert queue == {"visitIds": visit_ids[1:4], "offset": 1, "totalCount": 5}


async def test_the_queue_of_a_visit_outside_the_filter_is_empty(create_visit, fetch_report):
    await create_visit()

    assert (await fetch_report("visit-queue", visitId=uuid4()))["visitIds"] == []


async def test_the_export_follows_the_lists_filter(supervisor, create_visit):
    values = {"document": build_document(), "flags": ["short_visit"]}
    await create_visit("2026-03-09", **values)
    await create_visit("2026-03-10", document=build_document())
    await review_visit(supervisor, await create_visit("2026-03-11", **values))

    rows = await download_rows(
        supervisor, "/reports/export.csv", flaggedOnly=True, status="unreviewed"
    )

    assert {row["Date"] for row in rows} == {"2026-03-09"}


async def test_the_export_follows_the_store_search(tenant, supervisor, create_visit):
    for name in ("Café Harbor", "Harbor Foods"):
        await create_visit(store_id=await tenant.create_store(name=name), document=build_document())

    rows = await download_rows(supervisor, "/reports/export.csv", search="harbor cafe")

    assert {row["Store"] for row in rows} == {"Café Harbor"}
