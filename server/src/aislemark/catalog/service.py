"""Saves catalog records, and updates what depends on a deleted one.

Each save function returns the record's new version.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, func

from aislemark.catalog.models import (
    AssortmentItem,
    PlanogramItem,
    PopMaterial,
    Product,
    Store,
    StoreGroup,
)
from aislemark.catalog.references import check_record_exists
from aislemark.catalog.schemas import (
    AssortmentItemInput,
    PlanogramItemInput,
    PopMaterialInput,
    ProductInput,
    StoreGroupInput,
    StoreInput,
)
from aislemark.database import SyncedEntity
from aislemark.errors import InvalidInputError
from aislemark.forms.service import remove_group_from_forms
from aislemark.missions.models import Mission
from aislemark.rows import AnyRow, soft_delete_rows, upsert_synced_row
from aislemark.schemas import MAXIMUM_NAME_LENGTH
from aislemark.scope import OrganizationScope
from aislemark.visits.missions import dismiss_open_missions
from aislemark.visits.models import Visit
from aislemark.visits.planning import delete_planned_visits


async def find_duplicate(
    scope: OrganizationScope,
    model: type[SyncedEntity],
    record_id: UUID,
    *conditions: ColumnElement[bool],
) -> AnyRow | None:
    """Returns another record that meets conditions. A deleted record gives up its unique key."""
    result = await scope.connection.execute(
        scope.select(model).where(model.id != record_id, model.deleted_at.is_(None), *conditions)
    )
    return result.one_or_none()


def build_unique_name(name: str, lowercase_names: set[str]) -> str:
    """Returns name, or the first of "name (2)", "name (3)", ... that lowercase_names lacks."""
    unique_name, number = name, 1
    while unique_name.lower() in lowercase_names:
        number += 1
        suffix = f" ({number})"
        unique_name = name[: MAXIMUM_NAME_LENGTH - len(suffix)] + suffix
    return unique_name


async def save_group(scope: OrganizationScope, group_id: UUID, group: StoreGroupInput) -> int:
    """Numbers a name that another group has, because imports find a group by its name.

    A refusal would block the stores and checklists that a phone queued behind the group.
    """
    other_names = await scope.connection.scalars(
        scope.select(StoreGroup, StoreGroup.name).where(
            StoreGroup.id != group_id, StoreGroup.deleted_at.is_(None)
        )
    )
    name = build_unique_name(group.name, {name.lower() for name in other_names})
    return await upsert_synced_row(scope, StoreGroup, group_id, {"name": name})


async def save_store(scope: OrganizationScope, store_id: UUID, store: StoreInput) -> int:
    has_same_code = func.lower(Store.code) == func.lower(store.code)
    if duplicate := await find_duplicate(scope, Store, store_id, has_same_code):
        raise InvalidInputError(
            "duplicate_code", f"The store “{duplicate.name}” already has the code {duplicate.code}."
        )
    if store.group_id is not None:
        await check_record_exists(scope, StoreGroup, store.group_id, "group")
    return await upsert_synced_row(scope, Store, store_id, store.model_dump())


async def save_product(scope: OrganizationScope, product_id: UUID, product: ProductInput) -> int:
    has_same_sku = func.lower(Product.sku) == func.lower(product.sku)
    if duplicate := await find_duplicate(scope, Product, product_id, has_same_sku):
        raise InvalidInputError(
            "duplicate_sku", f"The product “{duplicate.name}” already has the SKU {duplicate.sku}."
        )
    return await upsert_synced_row(scope, Product, product_id, product.model_dump())


async def save_assortment_item(
    scope: OrganizationScope, item_id: UUID, item: AssortmentItemInput
) -> int:
    group = await check_record_exists(scope, StoreGroup, item.group_id, "group")
    product = await check_record_exists(scope, Product, item.product_id, "product")
    if await find_duplicate(
        scope,
        AssortmentItem,
        item_id,
        AssortmentItem.group_id == item.group_id,
        AssortmentItem.product_id == item.product_id,
    ):
        raise InvalidInputError(
            "duplicate_assortment_item",
            f"“{product.name}” is already in the assortment of “{group.name}”.",
        )
    return await upsert_synced_row(scope, AssortmentItem, item_id, item.model_dump())


async def save_planogram_item(
    scope: OrganizationScope, item_id: UUID, item: PlanogramItemInput
) -> int:
    await check_record_exists(scope, StoreGroup, item.group_id, "group")
    return await upsert_synced_row(scope, PlanogramItem, item_id, item.model_dump())


async def save_pop_material(
    scope: OrganizationScope, material_id: UUID, material: PopMaterialInput
) -> int:
    await check_record_exists(scope, StoreGroup, material.group_id, "group")
    return await upsert_synced_row(scope, PopMaterial, material_id, material.model_dump())


async def cascade_group_deletion(scope: OrganizationScope, group_id: UUID) -> None:
    store_update = await scope.build_synced_update(Store)
    await scope.connection.execute(
        store_update.where(Store.group_id == group_id).values(group_id=None)
    )
    for model in (AssortmentItem, PlanogramItem, PopMaterial):
        await soft_delete_rows(scope, model, model.group_id == group_id)
    await remove_group_from_forms(scope, group_id)


async def cascade_store_deletion(scope: OrganizationScope, store_id: UUID) -> None:
    await delete_planned_visits(scope, Visit.store_id == store_id)
    await dismiss_open_missions(scope, Mission.store_id == store_id)


async def cascade_product_deletion(scope: OrganizationScope, product_id: UUID) -> None:
    await dismiss_open_missions(scope, Mission.product_id == product_id)
