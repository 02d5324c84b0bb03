from uuid import uuid4

import pytest

from aislemark.forms.models import FormDefinition, FormVersion
from aislemark.visits.entry_models import FormResponseRow
from tests.support.csv_files import download_rows
from tests.support.documents import build_document, build_form_field, build_snapshot
from tests.support.inputs import build_form_input
from tests.support.sync import build_deletion, build_item, get_failure, push_item, submit_visit

IS_COLD = build_form_field("cold", "yes_no")
COOLER_SIZE = build_form_field("size", "single_choice", options=["Small", "Large"])


def build_dependent_field(field_id, value):
    return build_form_field("details", showIf={"fieldId": field_id, "value": value})


async def create_form(supervisor, **fields):
    form_id = uuid4()
    result = await push_item(supervisor, build_item("forms", form_id, build_form_input(**fields)))
    assert result["outcome"] == "applied"
    return form_id


async def edit_form(supervisor, form_id, **fields):
    return await push_item(supervisor, build_item("forms", form_id, build_form_input(**fields), 1))


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ([IS_COLD, IS_COLD], "same id"),
        ([IS_COLD, build_form_field("other", label=" cold")], "Two fields have the label “cold”"),
        ([build_form_field("size", "single_choice")], "Add a choice to “Size”"),
        ([COOLER_SIZE | {"options": ["Small", " Small"]}], "same choice twice"),
        ([build_form_field("doors", "number", minimum=2, maximum=1)], "minimum of “Doors”"),
        ([build_dependent_field("cold", True), IS_COLD], "earlier yes/no or choice field"),
        ([build_dependent_field("details", True)], "earlier yes/no or choice field"),
        ([build_form_field("brand"), build_dependent_field("brand", "x")], "earlier yes/no"),
        ([IS_COLD, build_dependent_field("cold", "Small")], "“Cold” does not have"),
        ([COOLER_SIZE, build_dependent_field("size", "Huge")], "“Size” does not have"),
        ([COOLER_SIZE, build_dependent_field("size", True)], "“Size” does not have"),
    ],
)
async def test_inconsistent_fields_are_refused(supervisor, fields, expected_text):
    form = build_form_input(fields=fields)

    result = await push_item(supervisor, build_item("forms", uuid4(), form))

    assert get_failure(result) == ("refused", "invalid_input")
    assert expected_text in result["message"]


@pytest.mark.parametrize(
    "fields",
    [
        [IS_COLD, build_dependent_field("cold", False)],
        [COOLER_SIZE, build_dependent_field("size", "Large")],
        [build_form_field("doors", "number", minimum=0, maximum=0)],
    ],
)
async def test_consistent_fields_are_stored_as_sent(tenant, supervisor, fields):
    form_id = await create_form(supervisor, fields=fields)

    assert (await tenant.fetch_row(FormDefinition, form_id)).fields == fields


@pytest.mark.parametrize("change", [{"title": "Freezer check"}, {"fields": [IS_COLD]}])
async def test_new_content_makes_a_version_and_keeps_the_old_one(tenant, supervisor, change):
    form_id = await create_form(supervisor)
    [first_version] = await tenant.fetch_rows(FormVersion)

    await edit_form(supervisor, form_id, **change)

    assert (await tenant.fetch_row(FormDefinition, form_id)).form_version == 2
    assert await tenant.fetch_rows(FormVersion, FormVersion.form_version == 1) == [first_version]
    assert len(await tenant.fetch_rows(FormVersion)) == 2


async def test_publishing_alone_makes_no_version(tenant, supervisor, store_id):
    form_id = await create_form(supervisor, published=False)

    await edit_form(supervisor, form_id, published=True, storeIds=[str(store_id)])

    form = await tenant.fetch_row(FormDefinition, form_id)
    assert (form.published, form.form_version) == (True, 1)


async def test_a_deleted_store_may_stay_a_target(supervisor, store_id):
    form_id = await create_form(supervisor, storeIds=[str(store_id)])
    await push_item(supervisor, build_deletion("stores", store_id))

    result = await edit_form(supervisor, form_id, storeIds=[str(store_id)])

    assert result["outcome"] == "applied"


async def test_deleting_a_group_unpublishes_only_the_forms_without_another_target(
    tenant, supervisor, store_id
):
    group_id, other_id = str(await tenant.create_group()), str(await tenant.create_group())
    await create_form(supervisor, title="Group only", groupIds=[group_id])
    await create_form(supervisor, title="Two groups", groupIds=[group_id, other_id])
    await create_form(supervisor, title="Store too", groupIds=[group_id], storeIds=[str(store_id)])
    await create_form(supervisor, title="Every store")

    await push_item(supervisor, build_deletion("storeGroups", group_id))

    forms = await tenant.fetch_rows(FormDefinition)
    assert [form.title for form in forms if not form.published] == ["Group only"]
    assert [str(target_id) for form in forms for target_id in form.group_ids] == [other_id]


async def test_fault_20_version_1_is_answered_after_version_2_dropped_its_field_and_choice(
    tenant, supervisor, rep, visit_id
):
    fields = [IS_COLD, COOLER_SIZE]
    form_id = await create_form(supervisor, fields=fields)
    await edit_form(supervisor, form_id, fields=[COOLER_SIZE | {"options": ["Small"]}])
    listed_form = {"id": str(form_id), "formVersion": 1, "title": "Cooler check", "fields": fields}
    answers = {"cold": False, "size": "Large"}
    document = build_document(
        configSnapshot=build_snapshot(forms=[listed_form]),
        formResponses=[{"formId": str(form_id), "formVersion": 1, "answers": answers}],
    )

    await submit_visit(rep, visit_id, document)

    [response] = await tenant.fetch_rows(FormResponseRow)
    [version] = await tenant.fetch_rows(FormVersion, FormVersion.form_version == 1)
    assert (response.form_version, response.answers, version.fields) == (1, answers, fields)
    rows = await download_rows(supervisor, "/reports/export.csv")
    assert [(row["Item"], row["Answer"]) for row in rows if row["Form version"] == "1"] == [
        (IS_COLD["label"], "No"),
        (COOLER_SIZE["label"], "Large"),
    ]


async def test_versions_are_listed_newest_first_with_their_own_content(supervisor):
    form_id = await create_form(supervisor, title="Cooler check", fields=[IS_COLD])
    await edit_form(supervisor, form_id, title="Freezer check", fields=[COOLER_SIZE])
    await create_form(supervisor, title="Another form")

    versions = (await supervisor.get(f"/forms/{form_id}/versions")).json()

    assert [(item["formVersion"], item["title"], item["fields"]) for item in versions] == [
        (2, "Freezer check", [COOLER_SIZE]),
        (1, "Cooler check", [IS_COLD]),
    ]


async def test_another_organization_cannot_list_the_versions(supervisor, other_tenant):
    form_id = await create_form(supervisor)
    other_supervisor = await other_tenant.create_user("supervisor")

    response = await other_supervisor.get(f"/forms/{form_id}/versions")

    assert (response.status_code, response.json()["code"]) == (404, "form_not_found")
