import datetime as dt

import pytest

from tests.support.sync import submit_visit


@pytest.fixture
def create_visit(tenant, rep, store_id):
    """Inserts a synced visit on 10 March 2026, unless values say otherwise."""

    async def create(date="2026-03-10", **values):
        defaults = {"store_id": store_id, "rep_id": rep.user_id, "status": "synced"}
        return await tenant.create_visit(date=dt.date.fromisoformat(date), **defaults | values)

    return create


@pytest.fixture
def fetch_report(supervisor):
    """Returns a report's JSON for 8 to 14 March 2026, unless parameters say otherwise."""

    async def fetch(path, start="2026-03-08", end="2026-03-14", **parameters):
        parameters = {name: str(value) for name, value in parameters.items()}
        response = await supervisor.get(
            f"/reports/{path}", params={"from": start, "to": end, **parameters}
        )
        return response.raise_for_status().json()

    return fetch


@pytest.fixture
def submit_document(tenant, rep, store_id):
    """Submits a document in a new visit on 10 March 2026, and returns the visit's id."""

    async def submit(document, date="2026-03-10", store_id=store_id):
        visit_id = await tenant.create_visit(store_id, rep.user_id)
        (await submit_visit(rep, visit_id, document, date=date)).raise_for_status()
        return visit_id

    return submit
