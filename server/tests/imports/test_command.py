import json
from uuid import uuid4

import pytest

from aislemark.catalog.models import Product
from aislemark.missions.models import SalesRow


@pytest.fixture
def run_import(run_command, tenant, tmp_path):
    def run(kind, content, *options, org_id=tenant.org_id):
        path = tmp_path / "feed.csv"
        if content is not None:
            path.write_text(content)
        return run_command("import", kind, str(path), "--organization-id", str(org_id), *options)

    return run


@pytest.fixture
async def catalog(tenant):
    await tenant.create_store(code="S1")
    await tenant.create_product(sku="P1")


@pytest.mark.usefixtures("catalog")
async def test_a_sales_import_prints_its_counts(run_import):
    content = "Store,SKU,Stock\nS1,P1,0\nS9,P1,0\n"

    result = await run_import("sales", content, "--period-end", "2026-03-01")

    assert json.loads(result.stdout) == {
        "createdCount": 1,
        "updatedCount": 0,
        "unchangedCount": 0,
        "missionCounts": {"oos": 1, "low_stock": 0, "sales_drop": 0},
        "skippedRows": [
            {
                "rowNumber": 3,
                "column": "Store",
                "value": "S9",
                "reason": 'Store code "S9" is unknown. Import or add the store first.',
            }
        ],
    }


async def test_a_dry_run_prints_the_rows_and_stores_nothing(run_import, tenant, supervisor):
    columns = ["--column", "sku=Nr", "--column", "suggestedPrice=Pris"]

    result = await run_import("products", "Nr;Name;Pris\n01;Cola;2,5\n", *columns, "--dry-run")

    [row] = json.loads(result.stdout)["parsedRows"]
    assert (row["sku"], row["suggestedPrice"]) == ("01", "2.50")
    assert await tenant.fetch_rows(Product) == (await supervisor.get("/imports")).json() == []


async def test_an_import_appears_in_the_history_without_a_user(run_import, supervisor):
    await run_import("products", "SKU,Name\n1,Cola\n")

    [record] = (await supervisor.get("/imports")).json()

    assert [record[key] for key in ("status", "fileName", "userName")] == [
        "succeeded",
        "feed.csv",
        None,
    ]


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize(("date_format", "month"), [("%d/%m/%Y", 4), ("MM/DD/YYYY", 3)])
async def test_the_date_format_has_several_spellings(run_import, tenant, date_format, month):
    content = "Store,SKU,Date,Stock\nS1,P1,03/04/2026,5\n"

    await run_import("sales", content, "--date-format", date_format)

    assert [row.period_end.month for row in await tenant.fetch_rows(SalesRow)] == [month]


@pytest.mark.parametrize(
    ("content", "options", "expected_text"),
    [
        ("Store,SKU,Stock\nS1,P1,5\n", [], "--period-end YYYY-MM-DD"),
        ("Store,SKU,Stock\nS1,P1,5\n", ["--period-end", "2206-03-01"], "must be in the years"),
        ("Butikk,SKU,Date,Stock\nS1,P1,2026-03,5\n", [], "--column storeCode=HEADER"),
        ("Store,SKU,Date,Stock\nS1,P1,03/04/2026,5\n", [], '--date-format "DD/MM/YYYY"'),
        ("Store;SKU;Date;Stock\nS1;P1;2026-03;1,234\n", [], '--decimal-separator "."'),
        ("", [], "The file is empty."),
        (None, [], "Cannot read"),
        ("", ["--column", "sku"], "FIELD=HEADER"),
        ("", ["--date-format", "iso"], "--date-format must be"),
        ("", ["--decimal-separator", ";"], "--decimal-separator must be"),
    ],
)
async def test_a_refusal_exits_1_and_names_the_fix(run_import, content, options, expected_text):
    result = await run_import("sales", content, *options)

    assert (result.exit_code, result.stdout) == (1, "")
    assert expected_text in result.stderr


async def test_an_unknown_organization_is_refused(run_import):
    result = await run_import("stores", "Code,Name\n1,Harbor\n", org_id=uuid4())

    assert result.exit_code == 1
    assert "No organization has id" in result.stderr
