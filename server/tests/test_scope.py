import pytest

from aislemark.catalog.models import Store
from aislemark.visits.models import Visit


async def test_select_omits_the_rows_of_another_organization(tenant, other_tenant):
    await other_tenant.create_store()

    assert await tenant.fetch_rows(Store) == []


async def test_join_omits_a_row_of_another_organization_with_the_same_id(tenant, other_tenant, rep):
    store_id = await tenant.create_store(name="Own store")
    await other_tenant.create_store(id=store_id, name="Foreign store")
    await tenant.create_visit(store_id, rep.user_id)

    async with tenant.open_scope() as scope:
        store_names = await scope.connection.scalars(scope.select(Visit, Store.name).join(Store))

    assert store_names.all() == ["Own store"]


async def test_each_transaction_gets_a_later_change_timestamp(tenant):
    async with tenant.open_scope() as scope:
        first_timestamp = await scope.lock_changes()
    async with tenant.open_scope() as scope:
        second_timestamp = await scope.lock_changes()

    assert second_timestamp > first_timestamp


async def test_an_exception_rolls_the_transaction_back(tenant):
    await tenant.create_store()

    async def delete_stores_and_fail():
        async with tenant.open_scope() as scope:
            await scope.connection.execute(scope.delete(Store))
            raise RuntimeError("injected failure")

    with pytest.raises(RuntimeError, match="injected failure"):
        await delete_stores_and_fail()

    assert len(await tenant.fetch_rows(Store)) == 1
