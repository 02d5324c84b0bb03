from uuid import uuid4

import pytest

from tests.support.sync import pull_pages, pull_table


async def test_accept_changes_suggestions_and_reports_the_rest(
    create_mission, plan_visit, run_action, read_mission
):
    statuses = ("suggested", "accepted", "done", "dismissed")
    mission_ids = [await create_mission(status=status) for status in statuses]
    mission_ids.append(await create_mission(visit_id=await plan_visit()))

    changed_count, unchanged = await run_action("accept", ids=[*mission_ids, str(uuid4())])

    assert changed_count == 1
    assert unchanged == {
        "already_accepted": 1,
        "already_assigned": 1,
        "already_done": 1,
        "already_dismissed": 1,
        "not_found": 1,
    }
    new_statuses = [(await read_mission(mission_id))["status"] for mission_id in mission_ids]
    assert new_statuses == ["accepted", "accepted", "done", "dismissed", "assigned"]


async def test_unchanged_missions_are_described_in_sentences(supervisor, create_mission):
    for status in ("done", "dismissed", "dismissed"):
        await create_mission(status=status)

    response = await supervisor.post("/missions/accept", json={"filter": {}})

    assert [item["message"] for item in response.json()["unchanged"]] == [
        "2 missions were already deleted.",
        "1 mission is already done.",
    ]


async def test_a_filter_leaves_out_excluded_missions(create_mission, run_action, read_mission):
    await create_mission()
    excluded_ids = [await create_mission(), await create_mission()]

    outcome = await run_action("dismiss", filter={}, excludedIds=excluded_ids)

    assert outcome == (1, {})
    for mission_id in excluded_ids:
        assert (await read_mission(mission_id))["status"] == "suggested"


async def test_a_filter_selects_only_matching_missions(create_mission, run_action, read_mission):
    await create_mission(title="Check Orange")
    other_id = await create_mission()

    outcome = await run_action("dismiss", filter={"status": "suggested", "search": "orange"})

    assert outcome == (1, {})
    assert (await read_mission(other_id))["status"] == "suggested"


async def test_an_empty_id_list_selects_nothing(create_mission, run_action):
    await create_mission()

    assert await run_action("dismiss", ids=[]) == (0, {})


async def test_a_repeated_id_counts_once(create_mission, run_action):
    assert await run_action("accept", ids=[await create_mission()] * 2) == (1, {})


@pytest.mark.parametrize("body", [{}, {"ids": [], "filter": {}}, {"filter": {"stauts": "done"}}])
async def test_an_ambiguous_selection_is_refused(supervisor, body):
    assert (await supervisor.post("/missions/dismiss", json=body)).status_code == 422


async def test_another_organizations_missions_are_not_changed(
    other_tenant, create_mission, read_mission
):
    mission_id = await create_mission()
    other_supervisor = await other_tenant.create_user("supervisor")

    await other_supervisor.post("/missions/dismiss", json={"ids": [mission_id]})
    await other_supervisor.patch(f"/missions/{mission_id}", json={"title": "Changed"})

    mission = await read_mission(mission_id)
    assert (mission["status"], mission["title"]) == ("suggested", "Restock")


async def test_a_dismissed_mission_leaves_the_reps_visit(
    rep, create_mission, plan_visit, run_action
):
    mission_id = await create_mission(visit_id=await plan_visit())
    since = (await pull_pages(rep))[-1]["since"]

    await run_action("dismiss", ids=[mission_id])

    [visit] = await pull_table(rep, "visits", since)
    assert visit["missions"] == []


async def test_an_edit_changes_only_the_given_fields(supervisor, create_mission, read_mission):
    mission_id = await create_mission()

    response = await supervisor.patch(
        f"/missions/{mission_id}", json={"title": " Build a display ", "requiresPhoto": False}
    )

    mission = await read_mission(mission_id)
    assert response.json() == mission
    assert (mission["title"], mission["requiresPhoto"]) == ("Build a display", False)
    assert mission["requiredAction"] == "Refill the shelf."


async def test_an_edit_reaches_the_reps_visit(supervisor, rep, create_mission, plan_visit):
    mission_id = await create_mission(visit_id=await plan_visit())
    since = (await pull_pages(rep))[-1]["since"]

    await supervisor.patch(f"/missions/{mission_id}", json={"requiredAction": "Ask for Sam."})

    [visit] = await pull_table(rep, "visits", since)
    assert visit["missions"][0]["requiredAction"] == "Ask for Sam."


async def test_a_blank_title_is_refused(supervisor, create_mission):
    response = await supervisor.patch(f"/missions/{await create_mission()}", json={"title": " "})

    assert response.status_code == 422


async def test_a_done_mission_cannot_be_edited(supervisor, create_mission):
    mission_id = await create_mission(status="done")

    response = await supervisor.patch(f"/missions/{mission_id}", json={"title": "Changed"})

    assert response.status_code == 409
    assert response.json()["message"] == "“Restock” is already done and can't be edited."
