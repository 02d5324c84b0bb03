import asyncio
import datetime as dt
from decimal import Decimal

import pytest

from aislemark.catalog.models import AssortmentItem
from aislemark.imports import writers
from aislemark.missions.models import Mission, SalesRow
from aislemark.visits.document import ListedMission
from tests.support.imports import get_counts, import_file, preview_file, run_upload

HEADER = "Store,SKU,Date,Units sold,Stock"


@pytest.fixture(autouse=True)
async def cola_id(tenant):
    await tenant.create_store(code="S1")
    await tenant.create_store(code="S2")
    await tenant.create_product(sku="TEA", name="Tea")
    return await tenant.create_product(sku="COLA", suggested_price=Decimal(2), min_stock=5)


@pytest.fixture
def import_sales(supervisor):
    return lambda *lines: import_file(supervisor, "sales", "\n".join([HEADER, *lines]))


async def list_missions(tenant, *names):
    missions = await tenant.fetch_rows(Mission)
    return sorted(tuple(getattr(mission, name) for name in names) for mission in missions)


async def set_status(tenant, status):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.update(Mission).values(status=status))


async def test_one_call_returns_the_missions_and_the_skipped_rows(supervisor):
    content = b"storeCode,sku,unitsSold,stockOnHand\nS1,COLA,96,0\nS9,COLA,1,0\nS1,GUM,1,0\n"

    response = await supervisor.post(
        "/missions/import", data={"periodEnd": "2026-03-01"}, files={"file": ("s.csv", content)}
    )

    [mission] = response.json()["missions"]
    assert (mission["title"], mission["salesAtRisk"]) == ("Restock Cola 600 ml", "192.00")
    assert [row["value"] for row in response.json()["skippedRows"]] == ["S9", "GUM"]


async def test_a_repeated_import_adds_no_mission(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,,0")

    result = await import_sales("S1,COLA,2026-03-01,,0")

    assert (get_counts(result), result["unchangedCount"]) == ((0, 1, 0), 1)
    assert await list_missions(tenant, "rule", "status") == [("oos", "suggested")]


async def test_simultaneous_imports_create_no_duplicates(tenant, supervisor):
    contents = [f"{HEADER}\nS1,COLA,2026-03-0{day},,0" for day in range(1, 7)]
    previews = [await preview_file(supervisor, "sales", content) for content in contents]

    records = await asyncio.gather(*(run_upload(supervisor, item["id"]) for item in previews))

    assert {record["status"] for record in records} == {"succeeded"}
    assert await list_missions(tenant, "rule") == [("oos",)]


async def test_every_batch_of_rows_is_stored(tenant, import_sales, monkeypatch):
    monkeypatch.setattr(writers, "SALES_BATCH_SIZE", 2)

    await import_sales(*(f"S1,COLA,2026-03-0{day},9,9" for day in range(1, 6)))

    assert len(await tenant.fetch_rows(SalesRow)) == 5


async def test_a_file_can_mix_new_and_stored_rows(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,10,9")

    await import_sales("S2,COLA,2026-03-01,30,9", "S1,COLA,2026-03-01,20,9")

    assert sorted(row.units_sold for row in await tenant.fetch_rows(SalesRow)) == [20, 30]


async def test_separate_stock_and_sales_files_complete_each_other(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,,0")

    await import_sales("S1,COLA,2026-03-01,96,")

    [row] = await tenant.fetch_rows(SalesRow)
    assert (row.units_sold, row.stock_on_hand) == (96, 0)
    assert await list_missions(tenant, "reason", "sales_at_risk") == [("Sold 96, stock 0", 192)]


async def test_a_row_needs_units_or_stock(import_sales):
    assert get_counts(await import_sales("S1,COLA,2026-03-01,,")) == (0, 0, 1)


async def test_a_deleted_store_is_unknown(tenant, import_sales):
    await tenant.create_store(code="OLD", deleted_at=dt.datetime.now(dt.UTC))

    assert get_counts(await import_sales("OLD,COLA,2026-03-01,,0")) == (0, 0, 1)


async def test_only_the_newest_row_of_the_file_is_evaluated(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-08,,9", "S1,COLA,2026-03-01,,0")

    assert await list_missions(tenant, "rule") == []


async def test_a_row_older_than_a_stored_one_is_not_evaluated(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-08,,9")

    result = await import_sales("S1,COLA,2026-03-01,,0")

    assert result["createdCount"] == 1
    assert await list_missions(tenant, "rule") == []


async def test_a_row_28_days_behind_the_file_is_not_evaluated(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,,0", "S2,COLA,2026-03-02,,0", "S1,TEA,2026-03-29,,9")

    assert await list_missions(tenant, "period_end") == [(dt.date(2026, 3, 2),)]


@pytest.mark.parametrize("is_one_file", [True, False])
@pytest.mark.parametrize(
    ("intermediate_row", "expected"),
    [
        ("S2,COLA,2026-03-08,20,", [("Sold 22, was 58",)]),
        ("S1,COLA,2026-03-08,,9", [("Sold 22, was 58",)]),
        ("S1,COLA,2026-03-08,41,", [("Sold 22, was 41",)]),
        ("S1,TEA,2026-03-08,20,", []),
    ],
)
async def test_the_previous_period_is_the_stores_nearest_with_sales(
    tenant, import_sales, is_one_file, intermediate_row, expected
):
    earlier_rows, newest_row = (
        ["S1,COLA,2026-03-01,58,", intermediate_row],
        "S1,COLA,2026-03-15,22,",
    )

    for rows in [[*earlier_rows, newest_row]] if is_one_file else [earlier_rows, [newest_row]]:
        await import_sales(*rows)

    assert await list_missions(tenant, "reason") == expected


async def test_the_assortment_overrides_the_minimum_and_the_price(tenant, cola_id, import_sales):
    group_id = await tenant.create_group()
    await tenant.create_store(code="S3", group_id=group_id)
    await tenant.insert_entity(
        AssortmentItem, group_id=group_id, product_id=cola_id, min_stock=12, suggested_price=3
    )

    await import_sales("S1,COLA,2026-03-01,18,8", "S3,COLA,2026-03-01,18,8")

    assert await list_missions(tenant, "reason", "sales_at_risk") == [("Stock 8, min. 12", 30)]


async def test_a_suggested_mission_that_no_longer_applies_is_dismissed(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,,0")

    await import_sales("S1,COLA,2026-03-08,,3")

    assert await list_missions(tenant, "rule", "status") == [
        ("low_stock", "suggested"),
        ("oos", "dismissed"),
    ]


@pytest.mark.parametrize("stock", [-1, 50])
async def test_an_accepted_mission_is_kept_as_reviewed(tenant, import_sales, stock):
    await import_sales("S1,COLA,2026-03-01,,0")
    await set_status(tenant, "accepted")

    await import_sales(f"S1,COLA,2026-03-08,,{stock}")

    assert await list_missions(tenant, "reason", "status") == [("Stock 0", "accepted")]


@pytest.mark.parametrize("status", ["done", "dismissed"])
async def test_a_closed_mission_returns_only_with_a_newer_period(tenant, import_sales, status):
    await import_sales("S1,COLA,2026-03-01,,0")
    await import_sales("S1,COLA,2026-03-08,,0")
    await set_status(tenant, status)

    repeated = await import_sales("S1,COLA,2026-03-08,,0")
    newer = await import_sales("S1,COLA,2026-03-15,,0")

    assert (repeated["missionCounts"]["oos"], newer["missionCounts"]["oos"]) == (0, 1)


async def test_the_longest_mission_fits_a_visit_record(tenant, import_sales):
    await tenant.create_product(sku="LONG", name="x" * 200, suggested_price=Decimal("99999999.99"))

    await import_sales("S1,LONG,2026-03-01,999999999,-999999999")

    [mission] = await tenant.fetch_rows(Mission)
    listed = ListedMission(**mission._asdict(), product_name="x" * 200)
    assert listed.reason == "Sold 999,999,999, stock -999,999,999"


async def test_a_later_period_leaves_the_raising_period_as_it_is(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,9,0")

    await import_sales("S1,COLA,2026-03-08,9,0")
    await import_sales("S1,COLA,2026-03-15,9,50")

    assert await list_missions(tenant, "status", "raised_period_end", "period_end") == [
        ("dismissed", dt.date(2026, 3, 1), dt.date(2026, 3, 8))
    ]


async def test_a_correction_of_the_raising_period_retracts_the_suggestion(tenant, import_sales):
    await import_sales("S1,COLA,2026-03-01,9,0")

    await import_sales("S1,COLA,2026-03-01,9,50")

    assert await list_missions(tenant, "status", "raised_period_end") == [("dismissed", None)]
