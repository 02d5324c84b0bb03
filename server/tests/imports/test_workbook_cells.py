import datetime as dt

import pytest

from tests.support.imports import build_workbook, list_reasons, list_values, preview_file


@pytest.fixture
async def preview_dates(tenant, supervisor):
    await tenant.create_store(code="S1")
    await tenant.create_product(sku="P1")

    def preview(*dates):
        rows = [["Store", "SKU", "Date", "Stock"], *(["S1", "P1", date, 5] for date in dates)]
        return preview_file(supervisor, "sales", build_workbook(rows))

    return preview


async def test_a_cell_merged_over_rows_applies_to_each(supervisor):
    rows = [
        [None, "Stores"],
        [None, "Group", "Code", "Name"],
        *([None, "North", 1, "A"], [None, None, 2, "B"], [None, None, 3, "C"]),
    ]
    workbook = build_workbook(rows, merged_ranges=["B1:D1", "B3:B4"])

    preview = await preview_file(supervisor, "stores", workbook)

    assert list_values(preview, "group") == ["North", "North", None]


async def test_a_formula_without_a_saved_result_is_not_a_blank_cell(supervisor):
    rows = [["SKU", "Name", "Brand", "Price"], [1, "Cola", None, "=1+2"], [2, "Tea", "=B3", 3]]

    preview = await preview_file(supervisor, "products", build_workbook(rows))

    assert [row["column"] for row in preview["result"]["skippedRows"]] == ["Price", "Brand"]


@pytest.mark.parametrize("format_code", ["0.00", '"$"#,##0.00', "#,##0.00\\ [$€-C0A];-#,##0.00"])
async def test_a_price_displayed_in_cents_is_read_as_displayed(supervisor, format_code):
    workbook = build_workbook([["SKU", "Name", "Price"], [1, "Cola", 15.125]], {"C2": format_code})

    preview = await preview_file(supervisor, "products", workbook)

    assert list_values(preview, "suggestedPrice") == ["15.13"]


async def test_a_coordinate_keeps_the_decimals_that_are_not_displayed(supervisor):
    rows = [["Code", "Name", "Lat", "Lng"], [1, "North", 19.4326, -99.1332]]

    preview = await preview_file(supervisor, "stores", build_workbook(rows, {"C2": "0.00"}))

    assert list_values(preview, "lat") == [19.4326]


@pytest.mark.parametrize(
    ("number", "format_code", "expected"),
    [(7, '"P0"000', "P0007"), (4551, "000\\-000", "004-551"), (12345, "00-00", "123-45")],
)
async def test_a_code_includes_the_text_of_its_format(supervisor, number, format_code, expected):
    workbook = build_workbook([["SKU", "Name"], [number, "Cola"]], {"A2": format_code})

    assert list_values(await preview_file(supervisor, "products", workbook), "sku") == [expected]


async def test_a_date_that_the_spreadsheet_may_have_swapped_is_skipped(preview_dates):
    preview = await preview_dates(dt.date(2026, 4, 3), "25/03/2026", dt.date(2026, 3, 3))

    assert list_values(preview, "periodEnd") == ["2026-03-25", "2026-03-03"]
    assert "day and month swapped" in list_reasons(preview["result"])[0][1]


async def test_a_day_above_12_shows_that_dates_were_not_swapped(preview_dates):
    preview = await preview_dates(dt.date(2026, 4, 3), "25/03/2026", dt.date(2026, 4, 13))

    assert list_values(preview, "periodEnd") == ["2026-04-03", "2026-03-25", "2026-04-13"]


async def test_a_serial_number_may_have_a_time_of_day(preview_dates):
    assert list_values(await preview_dates(46085.75), "periodEnd") == ["2026-03-04"]
