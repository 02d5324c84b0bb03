import pytest

from aislemark.missions.models import Mission
from tests.support.documents import build_document, build_mission_document
from tests.support.missions import create_mission, fetch_mission_state
from tests.support.sync import (
    build_deletion,
    build_progress_item,
    pull_cursor,
    pull_table,
    push_item,
    reject_visit,
    submit_visit,
)


@pytest.fixture
async def mission_id(tenant, store_id, product_id, visit_id):
    return await create_mission(tenant, store_id, visit_id, product_id=product_id)


@pytest.fixture
async def colleague(tenant):
    return await tenant.create_user("rep")


@pytest.fixture
async def other_visit_id(tenant, store_id, colleague):
    return await tenant.create_visit(store_id, colleague.user_id)


@pytest.fixture
def answer_mission(rep, visit_id, mission_id):
    async def submit_answer(done, note="", revision=0):
        document = build_mission_document(mission_id, done=done, note=note)
        response = await submit_visit(rep, visit_id, document, submissionRevision=revision)
        response.raise_for_status()

    return submit_answer


async def update_mission(tenant, **values):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.update(Mission).values(**values))


async def test_a_visit_lists_its_mission_with_the_products_name(rep, mission_id):
    [visit] = await pull_table(rep, "visits")

    [mission] = visit["missions"]
    assert (mission["id"], mission["productName"]) == (str(mission_id), "Cola 600 ml")


async def test_a_done_mission_keeps_its_visit_and_note(
    tenant, visit_id, mission_id, answer_mission
):
    await answer_mission(done=True, note="Refilled")

    mission = await tenant.fetch_row(Mission, mission_id)
    assert (mission.status, mission.visit_id, mission.note) == ("done", visit_id, "Refilled")


async def test_an_undone_mission_returns_to_accepted_with_its_note(
    tenant, mission_id, answer_mission
):
    await answer_mission(done=False, note="No stock")

    mission = await tenant.fetch_row(Mission, mission_id)
    assert (mission.status, mission.visit_id, mission.note) == ("accepted", None, "No stock")


async def test_a_mission_assigned_after_the_check_in_returns_to_accepted(
    tenant, rep, visit_id, mission_id
):
    await submit_visit(rep, visit_id, build_document())

    assert await fetch_mission_state(tenant, mission_id) == ("accepted", None)


async def test_a_skip_returns_an_undone_mission_to_accepted(tenant, rep, visit_id, mission_id):
    await push_item(rep, build_progress_item(visit_id, "skipped", None))

    assert await fetch_mission_state(tenant, mission_id) == ("accepted", None)


async def test_a_skip_keeps_a_mission_that_was_done_first(tenant, rep, visit_id, mission_id):
    document = build_mission_document(mission_id, done=True)

    await push_item(rep, build_progress_item(visit_id, "skipped", document))

    assert await fetch_mission_state(tenant, mission_id) == ("done", visit_id)


async def test_a_skip_cannot_complete_another_stores_mission(tenant, rep, visit_id):
    mission_id = await create_mission(tenant, await tenant.create_store())
    document = build_mission_document(mission_id, done=True)

    await push_item(rep, build_progress_item(visit_id, "skipped", document))

    assert await fetch_mission_state(tenant, mission_id) == ("accepted", None)


async def test_fault_11_done_work_wins_over_a_dismissal(
    tenant, visit_id, mission_id, answer_mission
):
    await update_mission(tenant, status="dismissed", visit_id=None)

    await answer_mission(done=True)

    assert await fetch_mission_state(tenant, mission_id) == ("done", visit_id)


async def test_fault_11_done_work_takes_the_mission_off_another_reps_phone(
    tenant, colleague, visit_id, other_visit_id, mission_id, answer_mission
):
    await update_mission(tenant, visit_id=other_visit_id)
    since = await pull_cursor(colleague)

    await answer_mission(done=True)

    [other_visit] = await pull_table(colleague, "visits", since)
    assert other_visit["missions"] == []
    assert await fetch_mission_state(tenant, mission_id) == ("done", visit_id)


@pytest.mark.parametrize(("status", "done"), [("assigned", False), ("done", True)])
async def test_a_mission_stays_with_another_visit_that_has_the_better_claim(
    tenant, other_visit_id, mission_id, answer_mission, status, done
):
    await update_mission(tenant, status=status, visit_id=other_visit_id)

    await answer_mission(done=done)

    assert await fetch_mission_state(tenant, mission_id) == (status, other_visit_id)


@pytest.mark.parametrize("done", [True, False])
async def test_a_rejection_assigns_the_mission_to_the_visit_again(
    tenant, supervisor, visit_id, mission_id, answer_mission, done
):
    await answer_mission(done=done)

    await reject_visit(supervisor, visit_id)

    assert await fetch_mission_state(tenant, mission_id) == ("assigned", visit_id)


async def test_a_rejection_does_not_take_back_a_mission_that_was_assigned_elsewhere(
    tenant, supervisor, visit_id, other_visit_id, mission_id, answer_mission
):
    await answer_mission(done=False)
    await update_mission(tenant, status="assigned", visit_id=other_visit_id)

    await reject_visit(supervisor, visit_id)

    assert await fetch_mission_state(tenant, mission_id) == ("assigned", other_visit_id)


async def test_a_reopened_mission_of_a_deleted_product_is_dismissed_when_left_undone(
    tenant, supervisor, product_id, visit_id, mission_id, answer_mission
):
    await answer_mission(done=True)
    await push_item(supervisor, build_deletion("products", product_id))
    await reject_visit(supervisor, visit_id)

    await answer_mission(done=False, revision=1)

    assert await fetch_mission_state(tenant, mission_id) == ("dismissed", None)
