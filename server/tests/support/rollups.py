"""Reads the reports that daily totals serve, with and without those totals."""

from aislemark.reports.answers.rollups import refresh_rollups
from tests.support.documents import build_listed_product, build_product_document, build_snapshot

REPORT_PATHS = ("/reports/products", "/reports/shelf-share")


def build_shelf_document(product_ids, *, facings=10, price="20.00", **fields):
    """Answers the first product, and lists the others under another brand and category."""
    answered_id, *other_ids = product_ids
    products = [
        build_listed_product(answered_id),
        *(build_listed_product(other, brand="Brook", category="Water") for other in other_ids),
    ]
    defaults = {
        "configSnapshot": build_snapshot(products=products),
        "shelfTotals": [
            {"category": "Soft drinks", "totalFacings": 40},
            {"category": "Water", "totalFacings": 40},
        ],
    }
    return build_product_document(answered_id, facings=facings, price=price, **defaults | fields)


async def refresh_tenant_rollups(tenant):
    async with tenant.open_scope() as scope:
        await refresh_rollups(scope)


async def fetch_reports(client, **parameters):
    responses = [await client.get(path, params=parameters) for path in REPORT_PATHS]
    return [response.raise_for_status().json() for response in responses]


async def check_totals_match_entries(client, rep_id, **period):
    """rep_id made every visit, and a report that is filtered by rep reads only entries."""
    expected_reports = await fetch_reports(client, repId=str(rep_id), **period)
    assert expected_reports[0]["items"]
    assert await fetch_reports(client, **period) == expected_reports
