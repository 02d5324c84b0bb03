import datetime as dt
from uuid import UUID

from aislemark.photos.models import PhotoFile
from tests.support.documents import VISIT_DATE, build_document, build_photo, build_product_document
from tests.support.sync import reject_visit, submit_visit


async def fetch_visit(supervisor, visit_id):
    return (await supervisor.get(f"/visits/{visit_id}")).raise_for_status().json()


async def test_visits_are_paged_newest_first(create_visit, fetch_report):
    morning, evening = (dt.datetime(2026, 3, 10, hour, tzinfo=dt.UTC) for hour in (8, 18))
    second_id = await create_visit("2026-03-10", check_in_at=evening)
    third_id = await create_visit("2026-03-10", check_in_at=morning)
    first_id = await create_visit("2026-03-11")

    first_page = await fetch_report("visits", limit=2)
    last_page = await fetch_report("visits", limit=2, offset=first_page["nextOffset"])

    visit_ids = [UUID(visit["id"]) for visit in first_page["items"] + last_page["items"]]
    assert visit_ids == [first_id, second_id, third_id]
    assert (last_page["totalCount"], last_page["nextOffset"]) == (3, None)


async def test_a_visit_that_is_only_planned_is_not_listed(create_visit, fetch_report):
    await create_visit(status="planned")

    assert (await fetch_report("visits"))["totalCount"] == 0


async def test_without_dates_the_list_covers_all_time(supervisor, create_visit):
    await create_visit("2001-01-01")

    assert (await supervisor.get("/reports/visits")).json()["totalCount"] == 1


async def test_a_listed_visit_has_names_scores_and_its_photo_count(create_visit, fetch_report):
    document = build_document(photos=[build_photo(), build_photo()])
    await create_visit(document=document, overall_score_pct=79.25)

    [visit] = (await fetch_report("visits"))["items"]

    assert (visit["storeName"], visit["repName"]) == ("Northgate Market", "Test rep")
    assert (visit["scores"]["overallScorePct"], visit["photoCount"]) == (79.25, 2)


async def test_a_skipped_visit_has_its_reason_and_no_scores(create_visit, fetch_report):
    await create_visit(status="skipped", skip_reason="closed", skip_note="Holiday")

    [visit] = (await fetch_report("visits"))["items"]

    assert (visit["skipReason"], visit["skipNote"], visit["scores"]) == ("closed", "Holiday", None)


async def test_flagged_only_lists_the_visits_that_the_dashboard_counts(create_visit, fetch_report):
    await create_visit()
    await create_visit(status="in_progress", flags=["short_visit"])
    flagged_id = await create_visit(flags=["short_visit"])

    page = await fetch_report("visits", flaggedOnly=True)

    assert [UUID(visit["id"]) for visit in page["items"]] == [flagged_id]
    assert page["totalCount"] == (await fetch_report("dashboard"))["current"]["flaggedCount"]


async def test_a_submitted_visit_has_its_document_and_scores(tenant, supervisor, rep, create_visit):
    visit_id = await create_visit(VISIT_DATE, status="planned")
    document = build_product_document(await tenant.create_product())
    await submit_visit(rep, visit_id, document)

    visit = await fetch_visit(supervisor, visit_id)

    assert visit["document"]["priceEntries"] == document["priceEntries"]
    assert visit["scores"]["shareOfShelfPct"] == 25


async def test_a_rejection_is_in_the_history_with_its_author(supervisor, rep, create_visit):
    visit_id = await create_visit(VISIT_DATE, status="planned")
    await submit_visit(rep, visit_id, build_document(photos=[build_photo()]))
    await reject_visit(supervisor, visit_id, "Blurred")

    visit = await fetch_visit(supervisor, visit_id)

    assert (visit["rejectionNote"], visit["scores"]) == ("Blurred", None)
    assert [(step["status"], step["userName"], step["note"]) for step in visit["history"]] == [
        ("submitted", "Test rep", None),
        ("rejected", "Test supervisor", "Blurred"),
    ]


async def test_a_second_submit_is_in_the_history_with_its_photos(supervisor, rep, create_visit):
    visit_id = await create_visit(VISIT_DATE, status="planned")
    photo = build_photo()
    await submit_visit(rep, visit_id, build_document())
    await submit_visit(rep, visit_id, build_document(photos=[photo]))

    visit = await fetch_visit(supervisor, visit_id)

    assert visit["photos"] == []
    assert visit["history"][-1]["unscoredDocument"]["photos"][0]["id"] == photo["id"]
    assert visit["history"][-1]["unscoredPhotos"][0]["id"] == photo["id"]


async def test_only_an_uploaded_photo_has_urls(tenant, supervisor, create_visit):
    photos = [build_photo(), build_photo(), build_photo()]
    visit_id = await create_visit(document=build_document(photos=photos))
    await tenant.insert_entity(PhotoFile, id=photos[0]["id"], visit_id=visit_id)
    await tenant.insert_entity(PhotoFile, id=photos[1]["id"], visit_id=visit_id, is_lost=True)

    uploaded, lost, pending = (await fetch_visit(supervisor, visit_id))["photos"]

    assert (uploaded["state"], uploaded["lng"]) == ("uploaded", -99.13)
    assert photos[0]["id"] in uploaded["urls"]["thumbnailUrl"]
    assert (lost["state"], lost["urls"]) == ("lost", None)
    assert (pending["state"], pending["urls"]) == ("pending", None)


async def test_a_planned_visit_has_no_document(supervisor, create_visit):
    visit = await fetch_visit(supervisor, await create_visit(status="planned"))

    assert (visit["document"], visit["photos"], visit["photoCount"]) == (None, [], 0)


async def test_another_organization_cannot_read_a_visit(other_tenant, create_visit):
    other_supervisor = await other_tenant.create_user("supervisor")

    response = await other_supervisor.get(f"/visits/{await create_visit()}")

    assert (response.status_code, response.json()["code"]) == (404, "visit_not_found")
