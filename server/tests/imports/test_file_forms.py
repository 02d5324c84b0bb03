import datetime as dt
import io
import random
import zipfile

import pytest

from aislemark.imports import limits
from tests.support.imports import (
    build_workbook,
    list_reasons,
    list_values,
    post_file,
    preview_file,
)

CLEAN = 'SKU,Name,Price\n004551,"Café, molido",15.99\n10-1-1,Piña €,1215.50\n'
SEMICOLONS = "SKU;Name;Price\n004551;Café, molido;15,99\n10-1-1;Piña €;1.215,50\n"
EXPECTED_ROWS = [("004551", "Café, molido", "15.99"), ("10-1-1", "Piña €", "1215.50")]
WORKBOOK_ROWS = [
    ["SKU", "Name", "Price"],
    ["004551", "Café, molido", 15.99],
    ["10-1-1", "Piña €", 1215.5],
]

FORMS = {
    "clean": CLEAN,
    "semicolons": SEMICOLONS,
    "tabs": SEMICOLONS.replace(";", "\t"),
    "utf-8 with BOM": CLEAN.encode("utf-8-sig"),
    "utf-16": CLEAN.encode("utf-16"),
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "CR": CLEAN.replace("\n", "\r"),
    "title": f"Price list, March\n\nPrepared by,Ana\n{CLEAN}",
    "separator hint": f"sep=;\n{SEMICOLONS}",
    "empty rows": CLEAN.replace("\n", "\n\n,,\n  \n"),
    "trailing separators": CLEAN.replace("\n", ",\n"),
    "padding": CLEAN.replace("10-1-1,", " 10-1-1\u00a0, ").replace("€", "€\x00"),
    "decomposed accents": CLEAN.replace("é", "e\u0301"),
    "currency symbols": CLEAN.replace("15.99", "$15.99 ").replace("1215.50", '"$1,215.50"'),
    "text formula": CLEAN.replace("004551", '="004551"'),
    "workbook": build_workbook(WORKBOOK_ROWS),
    "workbook with a cover sheet": build_workbook(WORKBOOK_ROWS, Cover=[["By", "Ana"], [1, 2]]),
    "workbook with padded codes": build_workbook(
        [WORKBOOK_ROWS[0], [4551, "Café, molido", 15.99], WORKBOOK_ROWS[2]], {"A2": "000000"}
    ),
}


def build_zip(name, content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


REFUSALS = {
    "empty": (b"", "is empty"),
    "header only": ("SKU,Name\n", "no rows"),
    "one column": ("SKU\n1\n", "not a table"),
    "binary": (random.Random(1).randbytes(5000), "not a table"),
    "JSON": ('[{"sku": 1, "name": "Cola"},\n{"sku": 2, "name": "Tea"}]', "not a table"),
    "PDF": ("%PDF-1.7\n1,2\n3,4\n", "not a table"),
    "unclosed quote": ('SKU,Name\n1,"Cola\n2,Tea\n3,Water\n', "line 2 is never closed"),
    "other archive": (build_zip("notes.txt", "text"), "not an Excel workbook"),
    "truncated workbook": (build_workbook(WORKBOOK_ROWS)[:900], "damaged"),
    "xls": (b"\xd0\xcf\x11\xe0" + bytes(100), "Save it as .xlsx"),
    "two fitting sheets": (build_workbook(WORKBOOK_ROWS, April=WORKBOOK_ROWS), "April, Sheet"),
    "distant cell": (build_workbook([*WORKBOOK_ROWS, *[[]] * 30_000, {900: 1}]), "spans more"),
}


@pytest.mark.parametrize("form", FORMS)
async def test_every_form_gives_the_same_rows(supervisor, form):
    preview = await preview_file(supervisor, "products", FORMS[form])

    rows = [(row["sku"], row["name"], row["suggestedPrice"]) for row in preview["parsedRows"]]
    assert rows == EXPECTED_ROWS
    assert preview["result"]["skippedRows"] == []


@pytest.mark.parametrize("footer", ["Total,,1231.49", "4561,TOTALES,1231.49", "Printed by Ana"])
async def test_a_footer_is_reported_and_not_imported(supervisor, footer):
    preview = await preview_file(supervisor, "products", CLEAN + footer)

    assert list_values(preview, "sku") == ["004551", "10-1-1"]
    assert list_reasons(preview["result"]) == [(4, "The row is a total or a note below the table.")]


async def test_a_product_whose_name_starts_with_total_is_imported(supervisor):
    preview = await preview_file(supervisor, "products", f"{CLEAN}77,Total 0% yogurt,2.10")

    assert list_values(preview, "name")[-1] == "Total 0% yogurt"


@pytest.mark.parametrize(
    ("line", "cause"),
    [
        ("7,Cola,2,50", "more cells than the header"),
        ('7,"Big" Cola,2.50', "misplaced quotation mark"),
        ("SKU,Name,Price", "repeats the header"),
        ("7.50123E+12,Cola,2.50", "rounded by the spreadsheet"),
        ("7,#N/A,2.50", "spreadsheet error"),
    ],
)
async def test_a_malformed_row_is_skipped(supervisor, line, cause):
    preview = await preview_file(supervisor, "products", f"{CLEAN}{line}\n8,Tea,1.00\n")

    [(row_number, reason)] = list_reasons(preview["result"])
    assert (row_number, cause in reason) == (4, True)
    assert list_values(preview, "sku") == ["004551", "10-1-1", "8"]


async def test_yes_and_no_have_many_spellings(supervisor):
    words = ["Yes", "sí", "TRUE", "1", "x", "No", "falso", "0"]
    lines = "".join(f"{index},Cola,{word}\n" for index, word in enumerate(words))

    preview = await preview_file(supervisor, "products", f"SKU,Name,Own brand\n{lines}")

    assert list_values(preview, "isOwnBrand") == [True] * 5 + [False] * 3


async def test_a_count_may_have_a_zero_decimal(supervisor):
    preview = await preview_file(supervisor, "products", "SKU,Name,Min stock\n1,Cola,12.0\n")

    assert list_values(preview, "minStock") == [12]


async def test_workbook_rows_keep_their_numbers_and_formats_below_empty_space(supervisor):
    rows = [[], [], [None, "SKU", "Name"], [None, 7, "Cola"], [None, dt.date(2001, 1, 10), "Tea"]]

    preview = await preview_file(supervisor, "products", build_workbook(rows, {"B4": "000"}))

    assert list_values(preview, "sku") == ["007"]
    [(row_number, reason)] = list_reasons(preview["result"])
    assert (row_number, "turned into a date" in reason) == (5, True)


async def test_a_workbook_percentage_is_read_as_displayed(supervisor):
    workbook = build_workbook([["SKU", "Name", "Tolerance"], [1, "Cola", 0.07]], {"C2": "0%"})

    preview = await preview_file(supervisor, "products", workbook)

    assert list_values(preview, "priceTolerancePct") == [7]


async def test_a_workbook_date_displayed_as_a_month_means_its_last_day(tenant, supervisor):
    await tenant.create_store(code="1")
    await tenant.create_product(sku="1")
    rows = [["Store", "SKU", "Month", "Stock"], [1, 1, dt.date(2026, 9, 1), 5]]

    preview = await preview_file(supervisor, "sales", build_workbook(rows, {"C2": "mmm-yy"}))

    assert list_values(preview, "periodEnd") == ["2026-09-30"]


@pytest.mark.parametrize("case", REFUSALS)
async def test_an_unusable_file_is_refused_with_its_cause(supervisor, case):
    content, cause = REFUSALS[case]

    response = await post_file(supervisor, "products", content)

    assert response.is_client_error
    assert cause in response.json()["message"]


@pytest.mark.parametrize(
    ("limit_name", "form", "cause"),
    [
        ("MAXIMUM_FILE_SIZE", "clean", "larger than"),
        ("MAXIMUM_ROW_COUNT", "clean", "more than 1 rows"),
        ("MAXIMUM_COLUMN_COUNT", "clean", "more than 1 columns"),
        ("MAXIMUM_UNPACKED_SIZE", "workbook", "unpacks to more than"),
    ],
)
async def test_a_file_past_a_limit_is_refused(supervisor, monkeypatch, limit_name, form, cause):
    monkeypatch.setattr(limits, limit_name, 1)

    response = await post_file(supervisor, "products", FORMS[form])

    assert response.status_code == 413
    assert cause in response.json()["message"]


async def test_apostrophes_and_quotes_do_not_hide_the_delimiter(supervisor):
    content = 'SKU;Name;Price\n1;\'Old\' Brien\'s 1,5 L;2,50\n2;"12"" pizza";3,50\n'

    preview = await preview_file(supervisor, "products", content)

    assert list_values(preview, "name") == ["'Old' Brien's 1,5 L", '12" pizza']


@pytest.mark.parametrize("text", [CLEAN, SEMICOLONS], ids=["commas", "semicolons"])
async def test_fault_21_windows_1252_gives_the_rows_of_utf_8(supervisor, text):
    preview = await preview_file(supervisor, "products", text.encode("windows-1252"))

    columns = (list_values(preview, name) for name in ("sku", "name", "suggestedPrice"))
    assert list(zip(*columns, strict=True)) == EXPECTED_ROWS
