from uuid import uuid4

import pytest

from tests.support.csv_files import download_rows
from tests.support.documents import build_document, build_form_field, build_photo, build_snapshot
from tests.support.sync import build_deletion, build_item, push_item

FIELDS = [
    build_form_field("note"),
    build_form_field("doors", "number"),
    build_form_field("working", "yes_no"),
    build_form_field("size", "single_choice", options=["Small", "Large"]),
    build_form_field("serviced", "date"),
    build_form_field("front", "photo"),
]
RELABELED_FIELDS = [build_form_field("doors", "number", label="=Glass doors")]


@pytest.fixture
def form_id():
    return str(uuid4())


@pytest.fixture
def save_form(supervisor, form_id):
    async def save(fields, base_version=None):
        form = {"title": "Cooler", "fields": fields, "published": True}
        item = build_item("forms", form_id, {**form, "groupIds": [], "storeIds": []}, base_version)
        assert (await push_item(supervisor, item))["outcome"] == "applied"

    return save


@pytest.fixture
def submit_response(submit_document, form_id):
    async def submit(answers, *, form_version=1, photo_count=0, fields=None, **visit):
        fields = fields or (FIELDS if form_version == 1 else RELABELED_FIELDS)
        form = {"id": form_id, "formVersion": form_version, "title": "Cooler", "fields": fields}
        owner = {"ownerType": "form", "ownerId": form_id, "ownerKey": "front"}
        document = build_document(
            configSnapshot=build_snapshot(forms=[form]),
            formResponses=[{"formId": form_id, "formVersion": form_version, "answers": answers}],
            photos=[build_photo(), *(build_photo(**owner) for _ in range(photo_count))],
        )
        await submit_document(document, **visit)

    return submit


@pytest.fixture(autouse=True)
async def responses(tenant, save_form, submit_response):
    """Three responses to version 1, on 9, 10 and 11 March, and one to version 2."""
    await save_form(FIELDS)
    await save_form(RELABELED_FIELDS, base_version=1)
    first = {"note": "Dusty", "doors": 0, "working": False, "serviced": "2026-02-01"}
    await submit_response(first, date="2026-03-09", photo_count=3)
    second = {"note": "Dusty", "doors": 4.5, "size": "Large", "serviced": "2025-12-31"}
    await submit_response(second, store_id=await tenant.create_store(name="Alder Foods"))
    await submit_response({"note": "=1+1", "doors": 0, "working": False}, date="2026-03-11")
    await submit_response({"doors": 100}, form_version=2)


@pytest.fixture
def fetch_summaries(fetch_report, form_id):
    async def fetch(form_version=1, **parameters):
        summary = await fetch_report(
            "form-summary", formId=form_id, formVersion=form_version, **parameters
        )
        return {field["id"]: field for field in summary["fields"]}

    return fetch


async def test_a_form_counts_the_responses_to_each_version(fetch_report):
    [form] = await fetch_report("forms")

    assert form["responseCount"] == 4
    assert [tuple(version.values()) for version in form["versions"]] == [(2, 1), (1, 3)]


async def test_a_deleted_form_is_listed_only_with_responses(supervisor, form_id, fetch_report):
    await push_item(supervisor, build_deletion("forms", form_id, base_version=2))

    assert [form["isDeleted"] for form in await fetch_report("forms")] == [True]
    assert await fetch_report("forms", start="2026-03-14") == []


@pytest.mark.parametrize(
    ("field_id", "expected_counts"),
    [
        ("note", [("Dusty", 2), ("=1+1", 1)]),
        ("working", [(True, 0), (False, 2)]),
        ("size", [("Small", 0), ("Large", 1)]),
    ],
)
async def test_texts_and_choices_are_counted(fetch_summaries, field_id, expected_counts):
    counts = (await fetch_summaries())[field_id]["answerCounts"]

    assert [(item["value"], item["count"]) for item in counts] == expected_counts


async def test_zero_counts_as_a_number(fetch_summaries):
    summary = (await fetch_summaries())["doors"]

    assert summary["answeredCount"] == 3
    assert summary["numbers"] == {"lowest": 0, "mean": 1.5, "highest": 4.5, "total": 4.5}


@pytest.mark.parametrize("field_id", ["doors", "working", "size", "serviced"])
async def test_an_answer_of_another_type_is_left_out(submit_response, fetch_summaries, field_id):
    expected_summary = (await fetch_summaries())[field_id]

    await submit_response({field_id: "many"}, fields=[build_form_field(field_id, "text")])

    assert (await fetch_summaries())[field_id] == expected_summary


async def test_dates_have_a_range(fetch_summaries):
    dates = (await fetch_summaries())["serviced"]["dates"]

    assert dates == {"earliest": "2025-12-31", "latest": "2026-02-01"}


async def test_a_response_with_several_photos_is_one_answer(fetch_summaries):
    summary = (await fetch_summaries())["front"]

    assert (summary["answeredCount"], len(summary["photos"])) == (1, 2)


async def test_each_version_has_its_own_labels_and_answers(fetch_summaries):
    summary = (await fetch_summaries(form_version=2))["doors"]

    assert (summary["label"], summary["numbers"]["mean"]) == ("=Glass doors", 100)


async def test_responses_are_paged_newest_first_with_their_photos(fetch_report, form_id):
    page = await fetch_report("form-responses", formId=form_id, formVersion=1, offset=1)

    rows = [(item["visit"]["date"], len(item["photos"])) for item in page["items"]]
    assert (rows, page["totalCount"]) == ([("2026-03-10", 0), ("2026-03-09", 3)], 3)


async def test_responses_sort_by_store(fetch_report, form_id):
    page = await fetch_report(
        "form-responses", formId=form_id, formVersion=1, sort="storeName", descending=False
    )

    assert page["items"][0]["visit"]["storeName"] == "Alder Foods"


async def test_the_export_has_a_column_for_each_field(supervisor, form_id):
    path = "/reports/form-responses.csv"
    first, *_ = await download_rows(supervisor, path, formId=form_id, formVersion=1)
    [relabeled] = await download_rows(supervisor, path, formId=form_id, formVersion=2)

    assert [first[label] for label in ("Note", "Doors", "Working", "Size")] == [
        "'=1+1",
        "0",
        "No",
        "",
    ]
    assert relabeled["'=Glass doors"] == "100"


@pytest.mark.parametrize("path", ["form-summary", "form-responses", "form-responses.csv"])
async def test_another_organization_cannot_read_the_form(other_tenant, form_id, path):
    supervisor = await other_tenant.create_user("supervisor")

    response = await supervisor.get(f"/reports/{path}?formId={form_id}&formVersion=1")

    assert response.status_code == 404
