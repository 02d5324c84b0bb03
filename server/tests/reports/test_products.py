from decimal import Decimal

import pytest

from aislemark.reports.answers.product_schemas import ProductSort
from tests.support.csv_files import download_rows
from tests.support.documents import build_listed_product, build_product_document, build_snapshot
from tests.support.sync import reject_visit


def build_priced_document(product_id, price, suggested_price):
    product = build_listed_product(product_id, suggestedPrice=suggested_price)
    snapshot = build_snapshot(products=[product])
    return build_product_document(product_id, price=price, configSnapshot=snapshot)


def build_unanswered_document(product_id):
    return build_product_document(product_id, shelfEntries=[], priceEntries=[])


@pytest.fixture
def fetch_products(fetch_report):
    async def fetch(**parameters):
        return (await fetch_report("products", **parameters))["items"]

    return fetch


@pytest.fixture
async def cola_and_water(tenant, product_id, submit_document):
    """Cola is available and has a price. Water is unavailable and has none."""
    water_id = await tenant.create_product(name="Água 1 L")
    await submit_document(build_product_document(product_id))
    await submit_document(build_unanswered_document(water_id))
    return str(product_id), str(water_id)


async def test_availability_counts_the_visits_that_listed_the_product(
    product_id, submit_document, fetch_products
):
    unavailable = [{"productId": str(product_id), "facings": 0, "available": False}]
    await submit_document(build_product_document(product_id))
    await submit_document(build_product_document(product_id, shelfEntries=unavailable))
    await submit_document(build_unanswered_document(product_id))

    [product] = await fetch_products()

    assert (product["listedCount"], product["unavailableCount"]) == (3, 2)
    assert product["availabilityPct"] == pytest.approx(100 / 3)


async def test_prices_are_compared_with_the_suggested_prices_of_the_snapshots(
    tenant, submit_document, fetch_products
):
    product_id = await tenant.create_product(suggested_price=Decimal(99))
    await submit_document(build_priced_document(product_id, "10.01", "10.00"))
    await submit_document(build_priced_document(product_id, "23.00", "20.00"))

    [product] = await fetch_products()

    prices = [product[f"{name}Price"] for name in ("lowest", "mean", "highest", "suggested")]
    assert prices == ["10.01", "16.51", "23.00", "15.00"]
    assert (product["priceCount"], product["outOfRangeCount"]) == (2, 1)
    assert product["priceDifferencePct"] == pytest.approx(100 * 3.01 / 30)


async def test_a_rejected_visit_and_one_outside_the_period_do_not_count(
    supervisor, product_id, submit_document, fetch_products
):
    await submit_document(build_product_document(product_id), date="2026-03-15")
    await reject_visit(supervisor, await submit_document(build_product_document(product_id)))

    assert await fetch_products() == []


async def test_the_most_often_unavailable_product_is_first(cola_and_water, fetch_report):
    page = await fetch_report("products", limit=1)

    assert [product["id"] for product in page["items"]] == [cola_and_water[1]]
    assert (page["totalCount"], page["nextOffset"]) == (2, 1)


@pytest.mark.parametrize("descending", [True, False])
async def test_a_product_without_prices_sorts_last(cola_and_water, fetch_products, descending):
    products = await fetch_products(sort="meanPrice", descending=descending)

    assert [product["meanPrice"] for product in products] == ["20.00", None]


@pytest.mark.parametrize("sort", ProductSort)
async def test_each_sort_names_a_field(cola_and_water, fetch_products, sort):
    assert sort in (await fetch_products(sort=sort))[0]


async def test_search_ignores_case_and_accents(cola_and_water, fetch_products):
    assert [product["name"] for product in await fetch_products(search="agua")] == ["Água 1 L"]


async def test_another_organization_sees_no_product(cola_and_water, other_tenant):
    supervisor = await other_tenant.create_user("supervisor")

    assert (await supervisor.get("/reports/products")).json()["items"] == []


async def test_the_export_has_the_figures_of_the_search(supervisor, cola_and_water):
    [row] = await download_rows(supervisor, "/reports/products.csv", search="cola")

    assert (row["Product"], row["Visits listed"], row["Mean price"]) == (
        "Cola 600 ml",
        "1",
        "20.00",
    )
