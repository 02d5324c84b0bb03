from uuid import uuid4

import pytest

from aislemark.catalog.models import Product
from aislemark.missions.models import Mission
from aislemark.reports.answers.rollup_models import DailyProductTotal
from aislemark.reports.answers.rollups import refresh_stale_rollups
from aislemark.users.models import Role
from aislemark.users.schemas import Invitation
from aislemark.users.service import create_user
from aislemark.visits.models import Visit, VisitEvent
from tests.support.documents import (
    build_document,
    build_form_field,
    build_listed_mission,
    build_mission_document,
    build_product_document,
    build_snapshot,
)
from tests.support.inputs import build_form_input, build_store_input
from tests.support.missions import fetch_mission_state
from tests.support.rollups import build_shelf_document, check_totals_match_entries
from tests.support.sync import (
    build_item,
    format_now,
    pull_table,
    push_item,
    reject_visit,
    submit_visit,
)


async def pull_visit(client):
    [record] = await pull_table(client, "visits")
    return record


async def recover_visit(client, record, **fields):
    """Sends a phone's copy of a visit's record."""
    body = {**record, "sentAt": format_now(), "store": build_store_input(), **fields}
    return await client.post(f"/visits/{record['id']}/recover", json=body)


async def resend_visit(rep, record, document):
    (await recover_visit(rep, record, document=document)).raise_for_status()
    revision = record["submissionRevision"]
    response = await submit_visit(rep, record["id"], document, submissionRevision=revision)
    return response.raise_for_status().json()


@pytest.fixture
async def lost_visit(tenant, supervisor, rep, create_backup):
    """The record of a visit that was planned, for a new store, after the restored backup."""
    restore_backup = await create_backup()
    await tenant.create_visit(await tenant.create_store(), rep.user_id)
    record = await pull_visit(rep)
    await restore_backup()
    return record


@pytest.fixture
async def lost_rejection(supervisor, rep, visit_id, product_id, create_backup):
    """The record of a visit that was rejected after the restored backup."""
    await submit_visit(rep, visit_id, build_product_document(product_id, facings=10))
    restore_backup = await create_backup()
    await reject_visit(supervisor, visit_id, "Count again.")
    record = await pull_visit(rep)
    await restore_backup()
    return record


async def test_fault_27_work_on_a_lost_visit_store_and_product_is_credited(
    supervisor, rep, lost_visit
):
    await resend_visit(rep, lost_visit, build_product_document(uuid4(), facings=10))

    response = await supervisor.get(f"/visits/{lost_visit['id']}")
    report = response.raise_for_status().json()
    assert (report["repId"], report["status"]) == (str(rep.user_id), "synced")
    assert report["scores"]["shareOfShelfPct"] == 25


async def test_fault_27_answers_to_a_lost_checklist_form_and_mission_are_accepted(
    tenant, rep, lost_visit
):
    item_id, material_id, form_id, mission_id = (str(uuid4()) for _ in range(4))
    form = {"id": form_id, "title": "Cooler", "formVersion": 2, "fields": [build_form_field("a")]}
    document = build_document(
        configSnapshot=build_snapshot(
            planogramItems=[{"id": item_id, "text": "Eye level", "refImageKey": None}],
            popMaterials=[{"id": material_id, "name": "Poster", "refImageKey": None}],
            forms=[form],
            missions=[build_listed_mission(mission_id) | {"productId": str(uuid4())}],
        ),
        planogramAnswers=[{"itemId": item_id, "compliant": True}],
        popAnswers=[{"materialId": material_id, "present": True, "correct": True}],
        formResponses=[{"formId": form_id, "formVersion": 2, "answers": {"a": "Clean"}}],
        missionAnswers=[{"missionId": mission_id, "done": True, "note": ""}],
    )

    record = await resend_visit(rep, lost_visit, document)

    assert (record["status"], record["document"]["formResponses"]) == (
        "synced",
        document["formResponses"],
    )
    assert (await tenant.fetch_row(Mission, mission_id)).status == "done"


@pytest.mark.usefixtures("visit_id")
async def test_a_recovered_mission_that_was_left_undone_is_released(tenant, rep, create_backup):
    restore_backup = await create_backup()
    record, mission_id = await pull_visit(rep), uuid4()
    await restore_backup()

    await resend_visit(rep, record, build_mission_document(mission_id, done=False, note="Shut"))

    assert await fetch_mission_state(tenant, mission_id) == ("accepted", None)


async def test_recovered_records_are_deleted_so_that_no_other_visit_lists_them(rep, lost_visit):
    await recover_visit(rep, lost_visit, document=build_product_document(uuid4()))

    [store], [product] = await pull_table(rep, "stores"), await pull_table(rep, "products")
    assert None not in (store["deletedAt"], product["deletedAt"])


async def test_recovery_leaves_an_existing_record_as_it_is(tenant, rep, lost_visit):
    product_id = await tenant.create_product(name="Lemonade")

    await recover_visit(rep, lost_visit, document=build_product_document(product_id))

    product = await tenant.fetch_row(Product, product_id)
    assert (product.name, product.deleted_at) == ("Lemonade", None)


async def test_the_next_version_of_a_form_follows_a_recovered_one(supervisor, rep, lost_visit):
    form_id = str(uuid4())
    await push_item(supervisor, build_item("forms", form_id, build_form_input()))
    form = build_form_input(id=form_id, title="Lost title", formVersion=2)
    document = build_document(configSnapshot=build_snapshot(forms=[form]))
    await recover_visit(rep, lost_visit, document=document)

    await push_item(supervisor, build_item("forms", form_id, build_form_input(title="New"), 1))

    versions = (await supervisor.get(f"/forms/{form_id}/versions")).json()
    assert [version["title"] for version in versions] == ["New", "Lost title", "Cooler check"]


async def test_a_recovered_form_version_cannot_exhaust_the_version_range(rep, lost_visit):
    form = build_form_input(id=str(uuid4()), formVersion=2_000_000_000)
    document = build_document(configSnapshot=build_snapshot(forms=[form]))

    response = await recover_visit(rep, lost_visit, document=document)

    assert response.json()["code"] == "invalid_form_version"


async def test_fault_27_a_lost_rejection_reopens_the_visit_with_its_note(rep, lost_rejection):
    await recover_visit(rep, lost_rejection)

    record = await pull_visit(rep)
    for name in ("status", "submissionRevision", "rejectionNote", "scores", "document"):
        assert record[name] == lost_rejection[name]


async def test_fault_27_the_correction_after_a_lost_rejection_is_scored(
    rep, product_id, lost_rejection
):
    record = await resend_visit(rep, lost_rejection, build_product_document(product_id, facings=20))

    assert (record["status"], record["scores"]["shareOfShelfPct"]) == ("synced", 50)


async def test_a_correction_after_a_restore_replaces_the_restored_totals(
    tenant, supervisor, rep, visit_id, product_id, create_backup
):
    product_ids = [product_id, await tenant.create_product()]
    await submit_visit(rep, visit_id, build_shelf_document(product_ids))
    await refresh_stale_rollups(tenant.app.state.engine)
    restore_backup = await create_backup()
    await reject_visit(supervisor, visit_id)
    record = await pull_visit(rep) | {"date": "2026-03-01"}
    await restore_backup()

    await resend_visit(rep, record, build_shelf_document(product_ids, facings=20))

    assert len(await tenant.fetch_rows(DailyProductTotal)) == len(product_ids)
    await check_totals_match_entries(supervisor, rep.user_id)


async def test_a_repeated_recovery_changes_nothing(tenant, rep, lost_rejection):
    await resend_visit(rep, lost_rejection, lost_rejection["document"])
    rows = await tenant.fetch_rows(Visit), await tenant.fetch_rows(VisitEvent)

    await recover_visit(rep, lost_rejection)

    assert (await tenant.fetch_rows(Visit), await tenant.fetch_rows(VisitEvent)) == rows


@pytest.mark.parametrize(
    "fields",
    [{"submissionRevision": 1}, {"storeId": str(uuid4())}, {"receipt": "é"}],
    ids=["revision", "store", "receipt"],
)
async def test_a_receipt_proves_only_what_the_server_said(tenant, rep, lost_visit, fields):
    response = await recover_visit(rep, lost_visit, document=build_document(), **fields)

    assert response.status_code == 404
    assert await tenant.fetch_rows(Visit) == []


async def test_a_receipt_holds_for_its_own_rep_only(tenant, lost_visit):
    response = await recover_visit(await tenant.create_user("rep"), lost_visit)

    assert response.status_code == 404


@pytest.mark.usefixtures("visit_id")
async def test_a_receipt_of_the_current_epoch_recreates_nothing(tenant, rep):
    await recover_visit(rep, await pull_visit(rep), document=build_product_document(uuid4()))

    assert await tenant.fetch_rows(Product) == []


async def test_fault_27_a_rep_who_is_invited_again_gets_the_same_id(tenant, create_backup):
    async def invite_rep(email):
        async with tenant.open_scope() as scope:
            invitation = Invitation(email=email, display_name="Ana", role=Role.REP)
            return (await create_user(scope, invitation)).id

    restore_backup = await create_backup()
    user_id = await invite_rep("ana@example.com")
    await restore_backup()

    assert await invite_rep("Ana@example.com") == user_id
