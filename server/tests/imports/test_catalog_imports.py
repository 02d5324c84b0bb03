import datetime as dt
from decimal import Decimal

import pytest

from aislemark.catalog.models import AssortmentItem, Product, Store, StoreGroup
from aislemark.visits.models import Visit, VisitEvent
from tests.support.imports import get_counts, import_file, list_reasons, preview_file
from tests.support.statements import record_statements
from tests.support.sync import pull_table

DELETED_AT = dt.datetime(2026, 1, 1, tzinfo=dt.UTC)
STORES = "Code,Name,Group,Lat,Lng\nS1,Harbor,North,19.4,-99.1\nS2,Hill,north,,\nS3,Lake,,,\n"


async def test_imported_stores_reach_a_phone(supervisor, rep):
    result = await import_file(supervisor, "stores", STORES)

    stores = {store["code"]: store for store in await pull_table(rep, "stores")}
    assert get_counts(result) == (3, 0, 0)
    assert [stores["S1"][name] for name in ("name", "lat", "geofenceM")] == ["Harbor", 19.4, 150]


async def test_a_group_is_created_once_whatever_its_case(tenant, supervisor):
    await import_file(supervisor, "stores", STORES)

    [group] = await tenant.fetch_rows(StoreGroup)
    members = await tenant.fetch_rows(Store, Store.group_id == group.id)
    assert (group.name, len(members)) == ("North", 2)


async def test_a_preview_writes_nothing(tenant, supervisor):
    await preview_file(supervisor, "stores", STORES)

    assert await tenant.fetch_rows(Store) == await tenant.fetch_rows(StoreGroup) == []


async def test_a_repeated_import_restamps_nothing(tenant, supervisor):
    await import_file(supervisor, "stores", STORES)
    stores = await tenant.fetch_rows(Store)

    result = await import_file(supervisor, "stores", STORES)

    assert (get_counts(result), result["unchangedCount"]) == ((0, 3, 0), 3)
    assert await tenant.fetch_rows(Store) == stores


async def test_an_update_keeps_absent_columns_and_blank_cells(tenant, supervisor):
    await tenant.create_store(code="S1", address="4 Dock Road", geofence_m=300)

    await import_file(supervisor, "stores", "Code,Name,Address\ns1,Renamed,\n")

    [store] = await tenant.fetch_rows(Store)
    assert (store.code, store.name, store.version) == ("S1", "Renamed", 2)
    assert (store.address, store.geofence_m) == ("4 Dock Road", 300)


async def test_a_deleted_record_is_restored(tenant, supervisor):
    product_id = await tenant.create_product(sku="1", name="Cola", deleted_at=DELETED_AT)

    await import_file(supervisor, "products", "SKU,Name\n1,Cola\n")

    assert [(row.id, row.deleted_at) for row in await tenant.fetch_rows(Product)] == [
        (product_id, None)
    ]


async def test_another_organizations_record_is_not_matched(other_tenant, supervisor):
    await other_tenant.create_store(code="S1", name="Theirs")

    result = await import_file(supervisor, "stores", STORES)

    assert result["createdCount"] == 3
    assert [store.name for store in await other_tenant.fetch_rows(Store)] == ["Theirs"]


async def test_a_new_product_gets_the_defaults(tenant, supervisor):
    await import_file(supervisor, "products", "SKU,Name\n1,Cola\n")

    [row] = await tenant.fetch_rows(Product)
    assert (row.is_own_brand, row.min_stock, row.price_tolerance_pct) == (True, 0, 5)
    assert (row.suggested_price, row.brand) == (None, "")


async def test_a_price_list_of_stored_products_needs_no_names(tenant, supervisor):
    await import_file(supervisor, "products", "SKU,Name\n1,Cola\n2,Tea\n")

    result = await import_file(supervisor, "products", "SKU,Price\n1,2.50\n2,2.50\n3,2.50\n")

    assert list_reasons(result) == [(4, 'SKU "3" is new, and the file has no name for it.')]
    assert {row.suggested_price for row in await tenant.fetch_rows(Product)} == {Decimal("2.50")}


@pytest.mark.parametrize(
    ("kind", "header", "value", "cause"),
    [
        ("products", "Price", "0", "must be above 0"),
        ("products", "Price", "1.2345", "has more than 2 decimals"),
        ("products", "Price", "123456789", "is too large"),
        ("products", "Minimum stock", "2.5", "must be a whole number"),
        ("products", "Minimum stock", "-1", "must be at least 0"),
        ("products", "Minimum stock", "100000", "must be at most 99,999"),
        ("products", "Minimum stock", "1e99", "must be at most 99,999"),
        ("products", "Tolerance", "101", "must be at most 100"),
        ("products", "Own brand", "maybe", "must be yes or no"),
        ("products", "Brand", "x" * 301, "is longer than 300 characters"),
        ("stores", "Radius", "5", "must be at least 10"),
    ],
)
async def test_a_value_outside_the_catalogs_limits_is_skipped(
    supervisor, kind, header, value, cause
):
    result = await import_file(supervisor, kind, f"Code,Name,{header}\n1,Bad,{value}\n2,Good,\n")

    [row] = result["skippedRows"]
    assert (row["rowNumber"], row["column"], row["value"]) == (2, header, value[:100])
    assert row["reason"].endswith(f" {cause}.")
    assert result["createdCount"] == 1


async def test_coordinates_must_be_a_valid_pair(supervisor):
    result = await import_file(supervisor, "stores", "Code,Name,Lat,Lng\n1,A,19.4,\n2,B,99.1,19\n")

    assert list_reasons(result) == [
        (2, "Give both latitude and longitude, or neither."),
        (3, 'Latitude "99.1" must be at most 90.'),
    ]


async def test_only_a_repeat_with_other_values_is_reported(tenant, supervisor):
    result = await import_file(supervisor, "stores", "Code,Name\nS1,Harbor\nS1,Harbor\ns1,Hill\n")

    assert list_reasons(result) == [
        (4, 'Duplicate of row 2 (Store code) with a different "Name". The first row is used.')
    ]
    assert [store.name for store in await tenant.fetch_rows(Store)] == ["Harbor"]


async def test_an_assortment_is_created_and_then_updated(tenant, supervisor):
    group_id = await tenant.create_group("North")
    product_id = await tenant.create_product(sku="P1")
    await import_file(supervisor, "assortments", "Group,SKU,Price\nnorth,p1,2.50\n")

    result = await import_file(
        supervisor, "assortments", "Group,SKU,Min stock\nNorth,P1,6\nSouth,P1,6\nNorth,P2,6\n"
    )

    [item] = await tenant.fetch_rows(AssortmentItem)
    assert get_counts(result) == (0, 1, 2)
    assert (item.group_id, item.product_id) == (group_id, product_id)
    assert (item.suggested_price, item.min_stock) == (Decimal("2.50"), 6)


async def test_a_planned_visit_has_its_date_and_its_history(tenant, supervisor, rep):
    store_id = await tenant.create_store(code="S1")

    await import_file(supervisor, "visits", f"Email,Store,Date\n{rep.email.upper()},S1,2026-03-04")

    [visit], [event] = await tenant.fetch_rows(Visit), await tenant.fetch_rows(VisitEvent)
    assert (visit.rep_id, visit.store_id) == (rep.user_id, store_id)
    assert (visit.date, visit.status) == (dt.date(2026, 3, 4), "planned")
    assert (event.status, event.user_id) == ("planned", supervisor.user_id)


async def test_the_result_of_a_plan_has_its_first_imported_date(tenant, supervisor, rep):
    await tenant.create_store(code="S1")
    rows = [("S1", "2026-03-09"), ("S1", "2026-03-04"), ("UNKNOWN", "2026-03-01")]
    lines = "".join(f"{rep.email},{code},{date}\n" for code, date in rows)

    result = await import_file(supervisor, "visits", f"Email,Store,Date\n{lines}")

    assert result["firstVisitDate"] == "2026-03-04"


async def test_a_plan_leaves_a_started_visit_as_it_is(tenant, supervisor, rep):
    store_id = await tenant.create_store(code="S1")
    await tenant.create_visit(store_id, rep.user_id, date=dt.date(2026, 3, 4), status="in_progress")

    await import_file(supervisor, "visits", f"Email,Store,Date\n{rep.email},S1,2026-03-04")

    assert [(row.status, row.version) for row in await tenant.fetch_rows(Visit)] == [
        ("in_progress", 1)
    ]


async def test_only_an_active_rep_gets_visits(tenant, supervisor):
    await tenant.create_store(code="S1")
    former_rep = await tenant.create_user("rep", active=False)
    lines = "".join(f"{user.email},S1,2026-03-04\n" for user in (former_rep, supervisor))

    result = await import_file(supervisor, "visits", f"Email,Store,Date\n{lines}")

    assert get_counts(result) == (0, 0, 2)


async def test_updating_more_stores_takes_no_more_statements(app, supervisor):
    async def count_statements(store_count):
        lines = "".join(f"S{store_count}-{index},Harbor\n" for index in range(store_count))
        await import_file(supervisor, "stores", f"Code,Name\n{lines}")
        with record_statements(app) as statements:
            await import_file(supervisor, "stores", f"Code,Name\n{lines.replace('Harbor', 'Hill')}")
        return sum(statement.startswith("INSERT INTO store ") for statement in statements)

    assert [await count_statements(2), await count_statements(300)] == [1, 1]


async def test_a_preview_reads_the_stores_once_for_codes_and_once_for_values(app, supervisor):
    with record_statements(app) as statements:
        await preview_file(supervisor, "stores", STORES)

    assert sum(statement.startswith("SELECT store.") for statement in statements) == 2


@pytest.mark.parametrize(
    ("stored_code", "imported_code"), [("1", "1.0"), ("1", "1,00"), ("1.0", "1")]
)
async def test_a_code_that_was_rewritten_as_a_decimal_updates_its_record(
    tenant, supervisor, stored_code, imported_code
):
    await tenant.create_store(code=stored_code)

    await import_file(supervisor, "stores", f'Code,Name\n"{imported_code}",Renamed\n')

    [store] = await tenant.fetch_rows(Store)
    assert (store.code, store.name) == (stored_code, "Renamed")


async def test_a_code_with_a_zero_decimal_prefers_its_exact_record(tenant, supervisor):
    await tenant.create_store(code="1")
    store_id = await tenant.create_store(code="1.0")

    await import_file(supervisor, "stores", "Code,Name\n1.0,Renamed\n")

    assert [store.id for store in await tenant.fetch_rows(Store, Store.name == "Renamed")] == [
        store_id
    ]


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        ("products", "SKU,Price\n1.0,2.50\n"),
        ("sales", "Store,SKU,Date,Stock\n7.0,1.0,2026-03-01,4\n"),
    ],
)
async def test_a_code_with_a_zero_decimal_is_not_unknown(tenant, supervisor, kind, content):
    await tenant.create_store(code="7")
    await tenant.create_product(sku="1")

    assert (await import_file(supervisor, kind, content))["skippedRows"] == []
