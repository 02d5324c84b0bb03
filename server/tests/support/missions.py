"""Missions that a test inserts directly."""

import datetime as dt

from aislemark.missions.models import Mission


async def create_mission(tenant, store_id, visit_id=None, **values):
    """Inserts a mission that is assigned to visit_id, or accepted without one."""
    defaults = {
        "title": "Restock Cola 600 ml",
        "reason": "Stock 0",
        "required_action": "Refill the shelf.",
        "rule": "oos",
        "requires_photo": False,
        "status": "assigned" if visit_id else "accepted",
        "period_end": dt.date(2026, 2, 28),
    }
    return await tenant.insert_entity(
        Mission, store_id=store_id, visit_id=visit_id, **defaults | values
    )


async def fetch_mission_state(tenant, mission_id):
    mission = await tenant.fetch_row(Mission, mission_id)
    return mission.status, mission.visit_id
