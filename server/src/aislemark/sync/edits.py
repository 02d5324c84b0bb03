"""Applies a supervisor's push item. Each function returns the version that the item produced."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from aislemark.catalog import models, schemas, service
from aislemark.database import SyncedEntity
from aislemark.errors import ConflictError, InvalidInputError, NotFoundError
from aislemark.forms.models import FormDefinition
from aislemark.forms.schemas import FormInput
from aislemark.forms.service import save_form
from aislemark.rows import AnyRow, fetch_row, fetch_rows_by_id, soft_delete_rows
from aislemark.schemas import ApiModel
from aislemark.scope import OrganizationScope
from aislemark.sync.schemas import PushItem, PushOperation, PushTable
from aislemark.visits import planning
from aislemark.visits.models import Visit
from aislemark.visits.schemas import VisitPlan


@dataclass(frozen=True)
class VersionedTable:
    """A table in which an edit must name the current version."""

    model: type[SyncedEntity]
    input_schema: type[ApiModel]
    save: Callable[[OrganizationScope, UUID, Any], Awaitable[int]]
    # Names a record in a message. Formatted with the record's columns.
    description: str
    cascade_deletion: Callable[[OrganizationScope, UUID], Awaitable[None]] | None = None


VERSIONED_TABLES = {
    PushTable.STORE_GROUPS: VersionedTable(
        models.StoreGroup,
        schemas.StoreGroupInput,
        service.save_group,
        "The group “{name}”",
        service.cascade_group_deletion,
    ),
    PushTable.STORES: VersionedTable(
        models.Store,
        schemas.StoreInput,
        service.save_store,
        "The store “{name}”",
        service.cascade_store_deletion,
    ),
    PushTable.PRODUCTS: VersionedTable(
        models.Product,
        schemas.ProductInput,
        service.save_product,
        "The product “{name}”",
        service.cascade_product_deletion,
    ),
    PushTable.ASSORTMENT_ITEMS: VersionedTable(
        models.AssortmentItem,
        schemas.AssortmentItemInput,
        service.save_assortment_item,
        "The assortment item “{product_name}”",
    ),
    PushTable.PLANOGRAM_ITEMS: VersionedTable(
        models.PlanogramItem,
        schemas.PlanogramItemInput,
        service.save_planogram_item,
        "The planogram item “{text}”",
    ),
    PushTable.POP_MATERIALS: VersionedTable(
        models.PopMaterial,
        schemas.PopMaterialInput,
        service.save_pop_material,
        "The POP material “{name}”",
    ),
    PushTable.FORMS: VersionedTable(FormDefinition, FormInput, save_form, "The form “{title}”"),
}


async def fetch_edited_record(
    scope: OrganizationScope, model: type[SyncedEntity], item: PushItem
) -> AnyRow | None:
    """Returns None for a record that the phone created and the server has not seen."""
    record = await fetch_row(scope, model, item.record_id)
    if record is None and item.base_version is not None:
        raise NotFoundError("record_not_found", "This record is not in your organization.")
    return record


async def create_conflict_error(
    scope: OrganizationScope, table: VersionedTable, record: AnyRow
) -> ConflictError:
    columns = record._asdict()
    if table.model is models.AssortmentItem:
        columns["product_name"] = await scope.connection.scalar(
            scope.select(models.Product, models.Product.name).where(
                models.Product.id == record.product_id
            )
        )
    description = table.description.format_map(columns)
    if record.deleted_at is not None:
        return ConflictError("record_deleted", f"{description} was deleted.")
    return ConflictError(
        "version_conflict", f"{description} was changed elsewhere, so your change was not saved."
    )


async def apply_versioned_edit(scope: OrganizationScope, item: PushItem) -> int | None:
    table = VERSIONED_TABLES[item.table]
    record = await fetch_edited_record(scope, table.model, item)
    is_deletion = item.op is PushOperation.DELETE
    if is_deletion and (record is None or record.deleted_at is not None):
        return record.version if record else None
    if record is not None and record.version != item.base_version:
        raise await create_conflict_error(scope, table, record)

    if is_deletion:
        [deleted] = await soft_delete_rows(scope, table.model, table.model.id == item.record_id)
        if table.cascade_deletion:
            await table.cascade_deletion(scope, item.record_id)
        version: int = deleted.version
    else:
        data = table.input_schema.model_validate(item.data)
        version = await table.save(scope, item.record_id, data)
    scope.notify_all_reps()
    return version


async def apply_plan_edit(
    scope: OrganizationScope, supervisor_id: UUID, item: PushItem
) -> int | None:
    visit = await fetch_edited_record(scope, Visit, item)
    if item.op is PushOperation.UPSERT:
        plan = VisitPlan.model_validate(item.data)
        if visit is None:
            await planning.create_visits(scope, supervisor_id, {item.record_id: plan})
            return planning.FIRST_VERSION
        return await planning.move_visit(scope, visit, plan)
    if visit is None or visit.deleted_at is not None:
        return visit.version if visit else None
    await planning.check_still_planned(scope, visit)
    await planning.delete_planned_visits(scope, Visit.id == visit.id)
    return int(visit.version) + 1


def is_plan_creation(item: PushItem) -> bool:
    return (item.table, item.op, item.base_version) == (
        PushTable.VISITS,
        PushOperation.UPSERT,
        None,
    )


async def apply_new_plans(
    scope: OrganizationScope, supervisor_id: UUID, items: list[PushItem]
) -> dict[UUID, int | None]:
    """Applies items at once if each one creates a visit, and returns the versions by mutation id.

    Otherwise, or if one is refused, it writes nothing, so that each item gets its own answer.
    """
    visit_ids = {item.record_id for item in items}
    if (
        len({item.mutation_id for item in items}) < len(items)
        or len(visit_ids) < len(items)
        or not all(map(is_plan_creation, items))
        or await fetch_rows_by_id(scope, Visit, visit_ids)
    ):
        return {}
    try:
        plans = {item.record_id: VisitPlan.model_validate(item.data) for item in items}
        await planning.create_visits(scope, supervisor_id, plans)
    except (InvalidInputError, ValidationError):
        return {}
    return {item.mutation_id: planning.FIRST_VERSION for item in items}
