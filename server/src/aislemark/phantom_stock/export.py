"""The CSV file of the cases."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.csv_output import format_escaped_rows, format_header
from aislemark.phantom_stock.cases import fetch_cases
from aislemark.phantom_stock.listing import fetch_case_details
from aislemark.phantom_stock.schemas import PhantomStockCase
from aislemark.reports.export_columns import FLAG_LABELS
from aislemark.reports.filters import PeriodFilter
from aislemark.reports.snapshot import open_report_scope
from aislemark.settings import Settings

BATCH_SIZE = 500
HEADERS = [
    *("Date", "Store code", "Store", "Store group", "Flags"),
    *("SKU", "Product", "Period end", "Reported stock", "Facings", "Units counted"),
    *("May have sold out", "Estimated lost units", "Suggested price", "Estimated lost sales"),
    "Photos",
]


def build_row(case: PhantomStockCase) -> list[object]:
    """Names no rep, because the file is sent to the retailer."""
    return [
        case.visit.date,
        case.visit.store_code,
        case.visit.store_name,
        case.visit.group_name,
        ", ".join(FLAG_LABELS[flag] for flag in case.visit.flags),
        case.product_sku,
        case.product_name,
        case.period_end,
        case.stock_on_hand,
        case.facings,
        case.counted_units,
        int(case.may_have_sold_out),
        case.lost_units,
        case.price,
        case.lost_sales,
        len(case.photos),
    ]


async def open_case_export(
    engine: AsyncEngine, settings: Settings, org_id: UUID, period: PeriodFilter
) -> AsyncIterator[str]:
    async with open_report_scope(engine, org_id) as scope:
        cases = await fetch_cases(scope, period)

    async def stream_rows() -> AsyncIterator[str]:
        yield format_header(HEADERS)
        for offset in range(0, len(cases), BATCH_SIZE):
            async with open_report_scope(engine, org_id) as scope:
                batch = cases[offset : offset + BATCH_SIZE]
                details = await fetch_case_details(scope, settings, batch)
            yield format_escaped_rows(map(build_row, details))

    return stream_rows()
