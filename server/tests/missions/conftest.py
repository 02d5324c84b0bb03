import datetime as dt

import pytest

from tests.support import missions


@pytest.fixture
def create_mission(tenant, store_id):
    """Inserts a suggested mission, or an assigned one when values has a visit_id."""

    async def create(**values):
        status = "assigned" if "visit_id" in values else "suggested"
        defaults = {
            "store_id": store_id,
            "title": "Restock",
            "requires_photo": True,
            "status": status,
            "period_end": dt.date(2026, 3, 1),
        }
        return str(await missions.create_mission(tenant, **defaults | values))

    return create


@pytest.fixture
def plan_visit(tenant, rep, store_id):
    async def plan(**values):
        defaults = {"store_id": store_id, "rep_id": rep.user_id}
        return str(await tenant.create_visit(**defaults | values))

    return plan


@pytest.fixture
def read_mission(supervisor):
    async def read(mission_id):
        return (await supervisor.get(f"/missions/{mission_id}")).raise_for_status().json()

    return read


@pytest.fixture
def run_action(supervisor):
    """Returns a bulk action's changed count, and its unchanged counts by reason."""

    async def run(action, **body):
        reply = (await supervisor.post(f"/missions/{action}", json=body)).raise_for_status().json()
        return reply["changedCount"], {item["reason"]: item["count"] for item in reply["unchanged"]}

    return run
