"""Weeks of sales files, mission reviews and visits, all sent through the API.

Problems end by themselves, sales are noisy, and each store has good and bad weeks. The supervisor
chooses at random among the open missions, so a problem that lasts gets more chances of a visit.
"""

import datetime as dt
from itertools import product
from random import Random

from aislemark.missions.models import OPEN_STATUSES, Mission
from tests.support.documents import build_document, build_listed_mission, build_snapshot
from tests.support.sync import submit_visit

FIRST_PERIOD_END = dt.date(2026, 1, 4)
STORE_COUNT, PRODUCT_COUNT, WEEK_COUNT = 12, 60, 6
# A period's sales as a share of the usual ones, and its stock.
HEALTHY, OUT_OF_STOCK, LOW_STOCK, SLUMP = (1, 80), (0.3, 0), (0.8, 3), (0.5, 80)
PROBLEM_RATE, PERSISTENCE_RATE, VISIT_RATE, ASSIGNMENT_RATE = 0.25, 0.5, 0.6, 0.6


class Simulation:
    """lifts maps a rule to the factor on sales in the first whole week after its done missions."""

    def __init__(self, tenant, supervisor, rep, seed, lifts):
        self.tenant, self.supervisor, self.rep, self.lifts = tenant, supervisor, rep, lifts
        self.random = Random(seed)
        self.items = list(product(range(STORE_COUNT), range(PRODUCT_COUNT)))
        self.usual_sales = {item: 10 + self.random.lognormvariate(3, 0.7) for item in self.items}
        self.states = dict.fromkeys(self.items, HEALTHY)
        self.planted_factors = {}
        self.store_ids, self.product_ids = [], []

    async def create_catalog(self):
        for index in range(STORE_COUNT):
            self.store_ids.append(await self.tenant.create_store(code=f"S{index}"))
        for index in range(PRODUCT_COUNT):
            self.product_ids.append(await self.tenant.create_product(sku=f"P{index}", min_stock=6))

    def draw_state(self, state):
        if state != HEALTHY:
            return state if self.random.random() < PERSISTENCE_RATE else HEALTHY
        has_problem = self.random.random() < PROBLEM_RATE
        return self.random.choice([OUT_OF_STOCK, LOW_STOCK, SLUMP]) if has_problem else HEALTHY

    async def import_week(self, week, period_end):
        store_factors = [self.random.uniform(0.9, 1.1) for _ in range(STORE_COUNT)]
        lines = ["Store,SKU,Date,Units sold,Stock"]
        for item in self.items:
            store_index, product_index = item
            self.states[item] = sales_share, stock = self.draw_state(self.states[item])
            factor = sales_share * store_factors[store_index] * self.random.uniform(0.75, 1.25)
            units = self.usual_sales[item] * factor * self.planted_factors.get((item, week), 1)
            lines.append(f"S{store_index},P{product_index},{period_end},{round(units)},{stock}")
        files = {"file": ("sales.csv", "\n".join(lines).encode())}
        (await self.supervisor.post("/missions/import", files=files)).raise_for_status()

    async def complete_missions(self, store_id, date, mission_ids):
        visit_id = await self.tenant.create_visit(store_id, self.rep.user_id, date=date)
        assignment = {"ids": mission_ids, "visitId": str(visit_id)}
        (await self.supervisor.post("/missions/assign", json=assignment)).raise_for_status()
        document = build_document(
            configSnapshot=build_snapshot(missions=list(map(build_listed_mission, mission_ids))),
            missionAnswers=[{"missionId": key, "done": True, "note": ""} for key in mission_ids],
        )
        (await submit_visit(self.rep, visit_id, document, date=str(date))).raise_for_status()

    async def visit_store(self, store_index, week, period_end):
        store_id = self.store_ids[store_index]
        missions = await self.tenant.fetch_rows(
            Mission, Mission.store_id == store_id, Mission.status.in_(OPEN_STATUSES)
        )
        missions_by_product = {mission.product_id: mission for mission in missions}
        mission_ids = []
        for product_index, product_id in enumerate(self.product_ids):
            mission = missions_by_product.get(product_id)
            if mission and self.random.random() < ASSIGNMENT_RATE:
                mission_ids.append(str(mission.id))
                lift = self.lifts.get(mission.rule, 1)
                self.planted_factors[(store_index, product_index), week + 2] = lift
        date = period_end + dt.timedelta(self.random.randint(1, 7))
        await self.complete_missions(store_id, date, mission_ids)

    async def estimate_outcomes(self):
        """Runs all weeks, and returns the report's estimates by rule."""
        await self.create_catalog()
        for week in range(WEEK_COUNT):
            period_end = FIRST_PERIOD_END + dt.timedelta(weeks=week)
            await self.import_week(week, period_end)
            for store_index in range(STORE_COUNT):
                if self.random.random() < VISIT_RATE:
                    await self.visit_store(store_index, week, period_end)
        report = (await self.supervisor.get("/reports/mission-outcomes")).raise_for_status().json()
        return {outcome["rule"]: outcome["estimate"] for outcome in report["rules"]}
