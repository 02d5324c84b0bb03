"""Users' text is never run as a formula or a pattern, and never becomes a header."""

import csv
import io
import json
import re

import pytest

from aislemark.catalog.models import Product, Store, StoreGroup
from aislemark.forms.models import FormVersion
from aislemark.mail import escape_subject
from aislemark.missions.models import Mission
from aislemark.users.models import User
from tests.support.documents import VISIT_DATE
from tests.support.imports import post_file
from tests.support.phantom_stock import create_case
from tests.support.records import build_full_document, create_records
from tests.support.sync import submit_visit

FORMULA = "=1+1"
EXPORT_PATHS = [
    "/missions/export.csv",
    "/reports/export.csv",
    "/reports/form-responses.csv",
    "/reports/phantom-stock.csv",
    "/reports/photos.csv",
    "/reports/products.csv",
]
# A template holds no user's text, and imports/test_runs.py covers the skipped rows.
IMPORT_DOWNLOAD_PATHS = ["/imports/templates/{kind}.csv", "/imports/{import_id}/skipped-rows.csv"]
DOCUMENT_TEXT = re.compile(r'"(name|sku|brand|category|text|title|label|note|comment)": "')


@pytest.fixture
async def formula_records(tenant, supervisor, rep):
    """Records, and a submitted visit, in which each name and text starts with FORMULA."""
    records = await create_records(tenant, supervisor, rep)
    text = DOCUMENT_TEXT.sub(rf"\g<0>{FORMULA}", json.dumps(build_full_document(records.ids)))
    document = json.loads(text)
    (await submit_visit(rep, await records.create_visit(), document)).raise_for_status()
    visit_id, product_id = await records.create_visit(), await tenant.create_product()
    await create_case(tenant, rep, visit_id, records.ids["storeId"], product_id)
    async with tenant.open_scope() as scope:
        for model, values in {
            Store: dict.fromkeys(["code", "name"], FORMULA),
            StoreGroup: {"name": FORMULA},
            Product: dict.fromkeys(["name", "brand", "category"], FORMULA)
            | {"sku": FORMULA + Product.sku},
            Mission: dict.fromkeys(["title", "required_action"], FORMULA),
            User: {"display_name": FORMULA},
            FormVersion: {"fields": document["configSnapshot"]["forms"][0]["fields"]},
        }.items():
            await scope.connection.execute(scope.update(model).values(values))
    return records


def test_every_csv_download_is_covered(app):
    paths = {path for path in app.openapi()["paths"] if path.endswith(".csv")}

    assert paths == {*EXPORT_PATHS, *IMPORT_DOWNLOAD_PATHS}


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_no_cell_or_header_of_an_export_is_a_formula(supervisor, formula_records, path):
    query = {"from": VISIT_DATE, "to": VISIT_DATE, "formId": formula_records.ids["formId"]}
    query |= {"formVersion": 1}

    response = await supervisor.get(path, params=query if path.startswith("/reports") else {})

    cells = [cell for row in csv.reader(io.StringIO(response.text)) for cell in row]
    assert any(cell.startswith(f"'{FORMULA}") for cell in cells)
    assert not any(cell.startswith("=") for cell in cells)


async def test_an_uploads_name_is_not_in_the_headers_of_its_download(supervisor):
    content = "SKU,Name\n1,Cola\n,Tea\n"
    upload = await post_file(supervisor, "products", content, 'a"; filename="b.exe\r\nX-Test: 1')

    response = await supervisor.get(f"/imports/{upload.json()['id']}/skipped-rows.csv")

    assert response.headers["Content-Disposition"] == 'attachment; filename="skipped-rows.csv"'


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\r", "\x85", "\u2028"])
def test_a_subject_has_no_line_break(line_break):
    assert escape_subject(f"Dana{line_break}Bcc: a@example.com") == "Dana Bcc: a@example.com"


@pytest.mark.parametrize("character", ["%", "_", "\\", "'"])
async def test_a_search_has_no_wildcard(tenant, supervisor, character):
    await tenant.create_store(name="Northgate Market")
    store_id = await tenant.create_store(name=f"Alder {character} Foods")
    query = {"from": VISIT_DATE, "to": VISIT_DATE, "includeUnvisited": True, "search": character}

    response = await supervisor.get("/reports/stores", params=query)

    assert [store["id"] for store in response.json()["items"]] == [str(store_id)]
