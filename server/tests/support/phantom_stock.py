"""Stock figures, and the visits that contradict them."""

import datetime as dt
from uuid import uuid4

from aislemark.missions.models import SalesRow
from tests.support.documents import VISIT_DATE, build_product_document
from tests.support.sync import submit_visit


def build_count_document(product_id, *, facings=0, available=False, units=0, **fields):
    """facings=None leaves the shelf unanswered unless it is available, and units=None the count."""
    entry = {"productId": str(product_id)}
    is_answered = facings is not None or available
    return build_product_document(
        product_id,
        shelfEntries=[{**entry, "facings": facings, "available": available}] if is_answered else [],
        stockEntries=[] if units is None else [{**entry, "units": units}],
        priceEntries=[],
        **fields,
    )


async def insert_sales_row(tenant, store_id, product_id, period_end, *, sold=None, stock=None):
    row = {
        "store_id": store_id,
        "product_id": product_id,
        "period_end": dt.date.fromisoformat(period_end),
        "units_sold": sold,
        "stock_on_hand": stock,
        "import_id": uuid4(),
    }
    async with tenant.open_scope() as scope:
        await scope.insert_rows(SalesRow, [row])


async def create_case(tenant, rep, visit_id, store_id, product_id):
    """Submits visit_id on VISIT_DATE, without the product that the retailer reports."""
    await insert_sales_row(tenant, store_id, product_id, VISIT_DATE, sold=10, stock=40)
    (await submit_visit(rep, visit_id, build_count_document(product_id))).raise_for_status()
