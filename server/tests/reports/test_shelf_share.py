import pytest

from tests.support.documents import build_document, build_listed_product, build_snapshot


@pytest.fixture
def submit_shelf(tenant, submit_document):
    """Each row is (brand, is_own_brand, category, facings). The catalog has other values."""

    async def submit(rows, totals):
        products, entries = [], []
        for brand, is_own_brand, category, facings in rows:
            product_id = await tenant.create_product(brand="Renamed", category="Renamed")
            fields = {"brand": brand, "isOwnBrand": is_own_brand, "category": category}
            products.append(build_listed_product(product_id, **fields))
            entries.append({"productId": str(product_id), "facings": facings, "available": True})
        document = build_document(
            configSnapshot=build_snapshot(products=products),
            shelfEntries=entries,
            shelfTotals=[{"category": name, "totalFacings": count} for name, count in totals],
        )
        await submit_document(document)

    return submit


@pytest.fixture
async def two_visits(submit_shelf):
    await submit_shelf(
        [("Fizz", True, "Soda", 10), ("Rival", False, "Soda", 20), ("Brook", True, "Water", 5)],
        [("Soda", 40), ("Water", 10)],
    )
    await submit_shelf([("Fizz", True, "Soda", 15)], [("Soda", 20)])


def list_brand_shares(share):
    return [(brand["brand"], pytest.approx(brand["sharePct"])) for brand in share["brands"]]


async def test_a_brand_share_is_the_mean_of_its_shares_of_the_visits(two_visits, fetch_report):
    report = await fetch_report("shelf-share")

    assert list_brand_shares(report) == [("Fizz", 47.5), ("Rival", 20), ("Brook", 5)]


async def test_own_brands_add_up_to_the_dashboard_share(two_visits, fetch_report):
    report, dashboard = await fetch_report("shelf-share"), await fetch_report("dashboard")

    assert report["ownSharePct"] == pytest.approx(dashboard["current"]["scores"]["shareOfShelfPct"])


async def test_a_category_counts_only_the_visits_that_measured_it(two_visits, fetch_report):
    soda, water = (await fetch_report("shelf-share"))["categories"]

    assert (soda["category"], soda["visitCount"], soda["ownSharePct"]) == ("Soda", 2, 50)
    assert list_brand_shares(soda) == [("Fizz", 50), ("Rival", 25)]
    assert (water["category"], water["visitCount"], water["ownSharePct"]) == ("Water", 1, 50)


@pytest.mark.parametrize("totals", [[], [("Soda", 0)]], ids=["blank", "zero"])
async def test_a_visit_without_a_total_has_no_share(submit_shelf, fetch_report, totals):
    await submit_shelf([("Fizz", True, "Soda", 0)], totals)

    report = await fetch_report("shelf-share")

    assert report == {"visitCount": 0, "ownSharePct": None, "brands": [], "categories": []}
