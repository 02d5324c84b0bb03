"""An unplanned visit is the one record that a rep creates."""

from uuid import uuid4

from tests.isolation.callers import create_caller
from tests.support.sync import get_failure
from tests.visits.test_unplanned import push_unplanned, submit_unplanned


async def test_a_rep_cannot_take_over_the_id_of_a_visit(owner):
    caller = await create_caller(owner, "another rep")
    ids = (owner.values["planned_visit_id"], owner.values["store_id"])
    state = await owner.fetch_state()

    result = await push_unplanned(caller.client, *ids, "in_progress")
    response = await submit_unplanned(caller.client, *ids)

    assert get_failure(result) == ("refused", "visit_not_found")
    assert response.json()["code"] == "visit_not_found"
    assert await owner.fetch_state() == state


async def test_a_rep_cannot_start_a_visit_at_a_foreign_store(owner, outsider):
    rep, ids = outsider.clients["rep"], (uuid4(), owner.values["store_id"])
    states = [await owner.fetch_state(), await outsider.fetch_state()]

    result = await push_unplanned(rep, *ids, "in_progress")
    response = await submit_unplanned(rep, *ids)

    assert get_failure(result) == ("refused", "unknown_reference")
    assert response.json()["code"] == "unknown_reference"
    assert [await owner.fetch_state(), await outsider.fetch_state()] == states


async def test_a_foreign_visit_id_makes_a_separate_visit(owner, outsider):
    state = await owner.fetch_state()

    response = await submit_unplanned(
        outsider.clients["rep"], owner.values["visit_id"], outsider.values["store_id"]
    )

    assert response.json()["isUnplanned"] is True
    assert await owner.fetch_state() == state
