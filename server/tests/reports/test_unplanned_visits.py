import csv
import io
from uuid import uuid4

import pytest

from aislemark.report_emails.message import describe_visit_counts
from aislemark.reports.schemas import VisitSummary
from tests.support.documents import build_product_document
from tests.visits.test_unplanned import submit_unplanned

COUNT_NAMES = ("plannedCount", "doneCount", "skippedCount", "unplannedCount")


def get_counts(summary):
    return tuple(summary[name] for name in COUNT_NAMES)


@pytest.fixture
async def mixed_visits(create_visit):
    """Three planned visits, of which one is done, and four unplanned, of which two are."""
    await create_visit(overall_score_pct=90)
    await create_visit(status="skipped")
    await create_visit(status="planned")
    await create_visit(is_unplanned=True, overall_score_pct=60, flags=["short_visit"])
    await create_visit(is_unplanned=True, overall_score_pct=30, status="submitted")
    await create_visit(is_unplanned=True, status="skipped")
    await create_visit(is_unplanned=True, status="in_progress")


@pytest.mark.usefixtures("mixed_visits")
async def test_each_summary_counts_them_apart_and_includes_their_scores(fetch_report, store_id):
    dashboard = await fetch_report("dashboard")
    summaries = [
        dashboard["current"],
        dashboard["trend"][2],
        (await fetch_report(f"stores/{store_id}"))["current"],
        *(await fetch_report("stores"))["items"],
        *(await fetch_report("breakdown", by="rep"))["items"],
    ]

    assert [get_counts(summary) for summary in summaries] == [(3, 1, 1, 2)] * 5
    assert {summary["scores"]["overallScorePct"] for summary in summaries} == {60}
    assert {summary["flaggedCount"] for summary in summaries} == {1}


@pytest.mark.usefixtures("mixed_visits")
async def test_the_visit_list_filters_them(fetch_report):
    page = await fetch_report("visits", status="unplanned")

    assert [visit["isUnplanned"] for visit in page["items"]] == [True] * 4


@pytest.mark.parametrize(("sort", "expected_name"), [("doneCount", "A"), ("unplannedCount", "B")])
async def test_stores_sort_by_either_count(tenant, create_visit, fetch_report, sort, expected_name):
    first_id, second_id = [await tenant.create_store(name=name) for name in "AB"]
    await create_visit(store_id=first_id)
    await create_visit(store_id=second_id, is_unplanned=True)
    await create_visit(store_id=second_id, is_unplanned=True)

    page = await fetch_report("stores", sort=sort, descending=True)

    assert page["items"][0]["name"] == expected_name


@pytest.mark.usefixtures("mixed_visits")
async def test_the_email_names_them_beside_the_planned_visits(fetch_report):
    summary = VisitSummary.model_validate((await fetch_report("dashboard"))["current"])

    assert describe_visit_counts(summary) == "1 of 3 planned visits done · 2 unplanned visits"


async def test_the_last_column_of_the_export_marks_each_of_their_rows(
    supervisor, rep, store_id, product_id, submit_document
):
    document, unplanned_id = build_product_document(product_id), uuid4()
    planned_id = await submit_document(document)
    await submit_unplanned(rep, unplanned_id, store_id, document)

    response = await supervisor.get("/reports/export.csv")

    header, *rows = csv.reader(io.StringIO(response.text))
    marks = {(row[header.index("Visit ID")], row[-1]) for row in rows}
    assert header[-2:] == ["Scorecard compliance %", "Unplanned"]
    assert marks == {(str(planned_id), "0"), (str(unplanned_id), "1")}
