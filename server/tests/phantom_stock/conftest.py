from decimal import Decimal

import pytest

from tests.support.phantom_stock import build_count_document, insert_sales_row
from tests.support.sync import submit_visit


@pytest.fixture
async def group_id(tenant):
    return await tenant.create_group("FreshCo")


@pytest.fixture
async def store_id(tenant, group_id):
    return await tenant.create_store(code="0412", group_id=group_id)


@pytest.fixture
async def product_id(tenant):
    return await tenant.create_product(sku="COLA-600", suggested_price=Decimal("1.45"))


@pytest.fixture
def report_figures(tenant, store_id, product_id):
    """Stores the retailer's figures of the period that ends on a day of March 2026."""

    async def report(day, store_id=store_id, product_id=product_id, **figures):
        await insert_sales_row(tenant, store_id, product_id, f"2026-03-{day:02}", **figures)

    return report


@pytest.fixture
def count_product(tenant, rep, store_id, product_id):
    """Submits a visit on a day of March 2026, which by default finds none, and returns its id."""

    async def count(day, store_id=store_id, product_id=product_id, rep=rep, **answers):
        visit_id = await tenant.create_visit(store_id, rep.user_id)
        document = build_count_document(product_id, **answers)
        response = await submit_visit(rep, visit_id, document, date=f"2026-03-{day:02}")
        response.raise_for_status()
        return str(visit_id)

    return count


@pytest.fixture
def fetch_page(supervisor):
    async def fetch(first_day=1, last_day=31, **parameters):
        dates = {"from": f"2026-03-{first_day:02}", "to": f"2026-03-{last_day:02}"}
        response = await supervisor.get(
            "/reports/phantom-stock",
            params=dates | {name: str(value) for name, value in parameters.items()},
        )
        return response.raise_for_status().json()

    return fetch


@pytest.fixture
def list_cases(fetch_page):
    """Returns the day of the period's end, the reported stock and the day of the visit."""

    async def fetch(*days, **parameters):
        return [
            (int(case["periodEnd"][-2:]), case["stockOnHand"], int(case["visit"]["date"][-2:]))
            for case in (await fetch_page(*days, **parameters))["items"]
        ]

    return fetch
