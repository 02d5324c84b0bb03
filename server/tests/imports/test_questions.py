import pytest

from aislemark.imports.kinds import KINDS
from aislemark.imports.mapping import ColumnMapping
from aislemark.imports.models import ImportKind
from aislemark.imports.schemas import ImportOptions
from tests.support.imports import import_file, list_reasons, list_values, preview_file


def map_headers(kind, headers):
    return ColumnMapping(KINDS[kind], headers.split(","), ImportOptions(), {})


def list_choices(question):
    return [(choice["value"], choice["label"]) for choice in question["choices"]]


@pytest.fixture
async def preview_dates(tenant, supervisor):
    await tenant.create_store(code="S1")
    await tenant.create_product(sku="P1")

    def preview(*dates, **options):
        lines = "".join(f"S1,P1,{date},5\n" for date in dates)
        return preview_file(supervisor, "sales", f"Store,SKU,Date,Stock\n{lines}", **options)

    return preview


@pytest.mark.parametrize(
    ("kind", "headers", "expected_fields"),
    [
        ("stores", "Store_ID,STORE NAME,Store_City", "code,name,"),
        ("stores", "idSucursal,sucursalTipo,sucursalNombre", "code,,name"),
        ("stores", "ID,Sucursal,Dirección,Latitud,Longitud", "code,name,address,lat,lng"),
        ("stores", "Tienda,Nombre,Cadena,Radio (m)", "code,name,group,geofenceM"),
        ("stores", "id,Código de tienda,Nombre de la tienda", ",code,name"),
        ("products", "Product_ID,Product_Name,Product_Cost", "sku,name,"),
        ("products", "Código,Descripción,Costo,Precio (MXN)", "sku,name,,suggestedPrice"),
        ("products", "SKU,EAN,Name,Price,Suggested price", "sku,,name,,suggestedPrice"),
        ("sales", "year_month,month_start,store_id,sku,Sold", "periodEnd,,storeCode,sku,unitsSold"),
        (
            "sales",
            "Tienda,SKU,Fecha,Unidades,Existencias",
            "storeCode,sku,periodEnd,unitsSold,stockOnHand",
        ),
        ("visits", "Correo del promotor,Tienda,Fecha de visita", "repEmail,storeCode,date"),
    ],
)
def test_usual_headers_match_without_a_question(kind, headers, expected_fields):
    mapping = map_headers(kind, headers)

    fields = {header: field.name for field, header in mapping.headers.items()}
    assert ",".join(fields.get(header, "") for header in headers.split(",")) == expected_fields
    assert mapping.list_questions() == []


@pytest.mark.parametrize(
    ("kind", "headers", "expected"),
    [
        ("stores", "Kode,Name", [("missing_column", "code")]),
        ("stores", "Store ID,Store code,Name", [("ambiguous_column", "code")]),
        ("stores", "Code,Name,Lat,Y", [("missing_column", "lng")]),
        ("products", "SKU,Name,List price,Shelf price", [("ambiguous_column", "suggestedPrice")]),
        ("sales", "Store,SKU,Stock", [("period_end", "periodEnd")]),
        ("sales", "Store,SKU,Date,Revenue", [("missing_column", "unitsSold")]),
        ("sales", "Store,SKU,Date,Ventas,Stock", [("ambiguous_column", "unitsSold")]),
        ("sales", "Store,SKU,Date,Sold (USD),Stock $,Stock %", [("missing_column", "unitsSold")]),
        ("sales", "Store,SKU,Date,Quantity", [("missing_column", "unitsSold")]),
    ],
)
def test_open_headers_raise_a_question(kind, headers, expected):
    questions = map_headers(kind, headers).list_questions()

    assert [(question.type, question.field) for question in questions] == expected


@pytest.mark.parametrize("kind", ImportKind)
@pytest.mark.parametrize("attribute", ["name", "label"])
def test_field_names_and_template_labels_match_their_fields(kind, attribute):
    expected = {field: getattr(field, attribute) for field in KINDS[kind].fields}

    assert map_headers(kind, ",".join(expected.values())).headers == expected


async def test_a_question_comes_with_sample_values_and_no_result(supervisor):
    preview = await preview_file(supervisor, "products", "Nr,Name\n1,Cola\n2,Tea\n")

    assert preview["columns"][0] == {"header": "Nr", "sampleValues": ["1", "2"]}
    assert list_choices(preview["questions"][0]) == [("Nr", "Nr")]
    assert preview["result"] is None


async def test_a_repeated_header_is_asked_about(supervisor):
    preview = await preview_file(supervisor, "products", "SKU,Name,Price,Price\n1,Cola,2,3\n")

    assert [value for value, _label in list_choices(preview["questions"][0])] == [
        "Price",
        "Price (column 4)",
    ]


async def test_a_mapping_is_remembered_for_the_same_headers(supervisor):
    columns = {"sku": "Nr", "name": "Navn", "suggestedPrice": None}
    await import_file(supervisor, "products", "Nr,Navn,Price\n1,Cola,2\n", columns=columns)

    preview = await preview_file(supervisor, "products", "NAVN,Price,nr\nTea,3,2\n")

    assert preview["isMappingRemembered"]
    [row] = preview["parsedRows"]
    assert (row["sku"], row["name"], row["suggestedPrice"]) == ("2", "Tea", None)


@pytest.mark.parametrize(
    ("columns", "code"), [({"sku": "Nope"}, "unknown_column"), ({"cost": "SKU"}, "unknown_field")]
)
async def test_an_invalid_answer_is_refused(supervisor, columns, code):
    preview = await preview_file(supervisor, "products", "SKU,Name\n1,Cola\n")

    response = await supervisor.post(f"/imports/{preview['id']}/preview", json={"columns": columns})

    assert (response.status_code, response.json()["code"]) == (422, code)


async def test_an_open_date_order_is_asked_about(preview_dates):
    [question] = (await preview_dates("05/05/2026", "03/04/2026"))["questions"]

    assert (question["type"], question["exampleValue"]) == ("date_format", "03/04/2026")
    assert list_choices(question) == [
        ("DD/MM/YYYY", "3 April 2026"),
        ("MM/DD/YYYY", "4 March 2026"),
    ]


async def test_one_date_decides_the_order_of_its_column(preview_dates):
    preview = await preview_dates("03/04/26", "25/04/26")

    assert list_values(preview, "periodEnd") == ["2026-04-03", "2026-04-25"]


async def test_conflicting_dates_decide_nothing(preview_dates):
    preview = await preview_dates("25/03/2026", "26/03/2026", "03/27/2026", "03/04/2026")

    assert [question["type"] for question in preview["questions"]] == ["date_format"]


async def test_a_chosen_date_format_is_never_overruled(preview_dates):
    preview = await preview_dates("03/04/2026", "03/25/2026", dateFormat="DD/MM/YYYY")

    assert list_values(preview, "periodEnd") == ["2026-04-03"]
    assert list_reasons(preview["result"]) == [
        (3, 'Period end "03/25/2026" is not a DD/MM/YYYY date.')
    ]


async def test_a_given_period_end_fills_only_blank_cells(preview_dates):
    preview = await preview_dates("2026-03-01", "", periodEnd="2026-03-08")

    assert list_values(preview, "periodEnd") == ["2026-03-01", "2026-03-08"]


async def test_an_open_decimal_separator_is_asked_about(supervisor):
    content = "SKU;Name;Min stock\n1;Cola;1,234\n2;Tea;5\n"

    [question] = (await preview_file(supervisor, "products", content))["questions"]
    answered = await preview_file(supervisor, "products", content, decimalSeparator=".")

    assert list_choices(question) == [(".", "1234"), (",", "1.234 (with decimals)")]
    assert list_values(answered, "minStock") == [1234, 5]


async def test_one_number_decides_the_separator_of_its_column(supervisor):
    preview = await preview_file(supervisor, "products", "SKU;Name;Price\n1;A;1.234\n2;B;2,50\n")

    assert list_values(preview, "suggestedPrice") == ["1234.00", "2.50"]
