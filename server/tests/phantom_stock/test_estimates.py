"""Lost sales and their totals. The product's suggested price is 1.45."""

from decimal import Decimal

import pytest

from aislemark.catalog.models import AssortmentItem
from tests.support.imports import import_file
from tests.support.phantom_stock import insert_sales_row
from tests.support.statements import record_statements


async def fetch_estimate(fetch_page):
    [case] = (await fetch_page())["items"]
    return case["lostUnits"], case["price"], case["lostSales"]


@pytest.mark.parametrize(
    ("previous_sold", "sold", "units", "lost_sales"),
    [
        (84, 12, 84, "121.80"),
        (12, 90, 90, "130.50"),
        (None, 7, 7, "10.15"),
        (60, None, 60, "87.00"),
        (-2, -5, 0, "0.00"),
        (None, None, None, None),
    ],
)
async def test_lost_sales_are_the_price_times_the_larger_of_two_periods(
    report_figures, count_product, fetch_page, previous_sold, sold, units, lost_sales
):
    await report_figures(1, sold=previous_sold, stock=50)
    await report_figures(8, sold=sold, stock=40)
    await count_product(10)

    assert await fetch_estimate(fetch_page) == (units, "1.45", lost_sales)


@pytest.mark.parametrize(("period_end", "units"), [("2026-02-05", 60), ("2026-02-04", None)])
async def test_sales_count_up_to_31_days_before_the_stock_figure(
    tenant, store_id, product_id, report_figures, count_product, fetch_page, period_end, units
):
    await insert_sales_row(tenant, store_id, product_id, period_end, sold=60)
    await report_figures(8, stock=40)
    await count_product(10)

    assert (await fetch_estimate(fetch_page))[0] == units


async def test_the_groups_price_overrides_the_products(
    tenant, group_id, product_id, report_figures, count_product, fetch_page
):
    other_group_id = await tenant.create_group("Other chain")
    for item_group_id, price in [(group_id, "1.60"), (other_group_id, "9.00")]:
        await tenant.insert_entity(
            AssortmentItem,
            group_id=item_group_id,
            product_id=product_id,
            suggested_price=Decimal(price),
        )
    await report_figures(8, sold=30, stock=40)
    await count_product(10)

    assert await fetch_estimate(fetch_page) == (30, "1.60", "48.00")


async def test_separate_files_after_the_visit_give_the_estimate_of_an_out_of_stock_mission(
    tenant, supervisor, count_product, fetch_page
):
    await tenant.create_store(code="0500")
    await count_product(10)
    stock = "0412,COLA-600,2026-03-08,40\n0500,COLA-600,2026-03-08,0\n"
    sales = "".join(
        f"{code},COLA-600,2026-03-01,84\n{code},COLA-600,2026-03-08,70\n"
        for code in ("0412", "0500")
    )

    await import_file(supervisor, "sales", f"storeCode,sku,periodEnd,unitsSold\n{sales}")
    await import_file(supervisor, "sales", f"storeCode,sku,periodEnd,stockOnHand\n{stock}")

    [mission] = (await supervisor.get("/missions", params={"rule": "oos"})).json()["items"]
    assert (await fetch_estimate(fetch_page))[2] == mission["salesAtRisk"] == "121.80"


@pytest.mark.parametrize(("day", "may_have_sold_out"), [(8, False), (11, False), (12, True)])
async def test_stock_of_40_at_10_a_day_may_have_sold_out_after_4_days(
    report_figures, count_product, fetch_page, day, may_have_sold_out
):
    await report_figures(1, sold=5)
    await report_figures(8, sold=70, stock=40)
    await count_product(day)

    assert (await fetch_page())["items"][0]["mayHaveSoldOut"] is may_have_sold_out


@pytest.fixture
async def four_cases(tenant, report_figures, count_product):
    """FreshCo has 29.00 and a case without a price, MaxMart 145.00 and no group 4.35."""
    other_store_id = await tenant.create_store(group_id=await tenant.create_group("MaxMart"))
    for subject, sold in [
        ({}, 20),
        ({"product_id": await tenant.create_product()}, 500),
        ({"store_id": other_store_id}, 100),
        ({"store_id": await tenant.create_store()}, 3),
    ]:
        await report_figures(8, sold=sold, stock=40, **subject)
        await count_product(10, **subject)


async def test_cases_are_paged_largest_first(four_cases, fetch_page):
    pages = [await fetch_page(limit=3), await fetch_page(limit=3, offset=3)]

    assert [[case["lostSales"] for case in page["items"]] for page in pages] == [
        ["145.00", "29.00", "4.35"],
        [None],
    ]
    assert [page["nextOffset"] for page in pages] == [3, None]


async def test_totals_cover_all_pages_and_count_the_cases_without_an_estimate(
    four_cases, fetch_page
):
    assert (await fetch_page(limit=1))["totals"] == {
        "caseCount": 4,
        "storeCount": 3,
        "lostSales": "178.35",
        "unestimatedCount": 1,
    }


async def test_each_group_has_its_totals(four_cases, fetch_page):
    groups = (await fetch_page())["groups"]

    assert [(group["name"], group["caseCount"], group["lostSales"]) for group in groups] == [
        ("MaxMart", 1, "145.00"),
        ("FreshCo", 2, "29.00"),
        (None, 1, "4.35"),
    ]


async def test_the_total_is_null_without_any_estimate(report_figures, count_product, fetch_page):
    await report_figures(8, stock=40)
    await count_product(10)

    assert (await fetch_page())["totals"]["lostSales"] is None


async def test_the_statement_count_does_not_grow_with_cases(app, four_cases, store_id, fetch_page):
    with record_statements(app) as store_statements:
        await fetch_page(storeId=store_id)
    with record_statements(app) as all_statements:
        await fetch_page()

    assert len(all_statements) == len(store_statements)
