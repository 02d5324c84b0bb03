"""The supervisor assigns the missions at the top of the list, which is sorted by sales at risk.

Without the weights by risk band, low stock reads as lower and sales drops as higher.
"""

import datetime as dt
from decimal import Decimal
from itertools import product
from random import Random

from aislemark.missions.models import HIGHEST_RISK_FIRST, Mission
from aislemark.rows import match_ids
from tests.mission_outcomes.simulation import FIRST_PERIOD_END

STORE_COUNT, PRODUCT_COUNT, DONE_COUNT = 40, 100, 30


async def complete_top_missions(tenant, store_id, rep, date):
    visit_id = await tenant.create_visit(store_id, rep.user_id, date=date, status="synced")
    async with tenant.open_scope() as scope:
        missions = scope.select(Mission, Mission.id).where(Mission.store_id == store_id)
        top_ids = await scope.connection.scalars(
            missions.order_by(*HIGHEST_RISK_FIRST).limit(DONE_COUNT)
        )
        await scope.connection.execute(
            scope.update(Mission)
            .where(match_ids(Mission.id, top_ids.all()))
            .values(status="done", visit_id=visit_id)
        )


async def test_doing_the_highest_risks_first_shows_no_difference(tenant, supervisor, rep):
    random = Random(1)
    store_ids = [await tenant.create_store(code=f"S{index}") for index in range(STORE_COUNT)]
    for index in range(PRODUCT_COUNT):
        price = Decimal(random.randint(1, 5))
        await tenant.create_product(sku=f"P{index}", min_stock=6, suggested_price=price)
    items = list(product(range(STORE_COUNT), range(PRODUCT_COUNT)))
    usual_sales = {item: random.lognormvariate(4, 0.4) for item in items}
    period_ends = [FIRST_PERIOD_END + dt.timedelta(weeks=week) for week in range(4)]

    async def import_periods(*dates):
        """Sales vary only by chance. Every other product is always low on stock."""
        lines = ["Store,SKU,Date,Units sold,Stock"] + [
            f"S{item[0]},P{item[1]},{date},"
            f"{round(usual_sales[item] * random.uniform(0.4, 1.6))},{80 if item[1] % 2 else 3}"
            for item, date in product(items, dates)
        ]
        files = {"file": ("sales.csv", "\n".join(lines).encode())}
        (await supervisor.post("/missions/import", files=files)).raise_for_status()

    await import_periods(*period_ends[:2])
    for store_id in store_ids:
        await complete_top_missions(tenant, store_id, rep, period_ends[2])
    await import_periods(*period_ends[2:])
    report = (await supervisor.get("/reports/mission-outcomes")).raise_for_status().json()

    estimates = {outcome["rule"]: outcome["estimate"] for outcome in report["rules"]}
    assert estimates["low_stock"]["verdict"] == estimates["sales_drop"]["verdict"] == "unclear"
