"""Reads the synced tables as API records."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement

from aislemark.auth.sessions import Caller
from aislemark.catalog import models
from aislemark.database import SyncedEntity
from aislemark.forms.models import FormDefinition
from aislemark.scope import OrganizationScope
from aislemark.sync.schemas import SyncRecords
from aislemark.users.models import User
from aislemark.visits.models import Visit
from aislemark.visits.records import fetch_visit_records

# Each table's field in SyncRecords.
TABLE_NAMES: dict[type[SyncedEntity], str] = {
    models.StoreGroup: "store_groups",
    models.Store: "stores",
    models.Product: "products",
    models.AssortmentItem: "assortment_items",
    models.PlanogramItem: "planogram_items",
    models.PopMaterial: "pop_materials",
    FormDefinition: "forms",
    User: "users",
    Visit: "visits",
}


async def fetch_records(
    scope: OrganizationScope,
    caller: Caller,
    conditions: Mapping[type[SyncedEntity], ColumnElement[bool]],
) -> SyncRecords:
    """Returns the records that meet the condition of each table in conditions."""
    records: dict[str, object] = {}
    for model, condition in conditions.items():
        if model is Visit:
            records["visits"] = await fetch_visit_records(scope, caller, condition)
        else:
            result = await scope.connection.execute(scope.select(model).where(condition))
            records[TABLE_NAMES[model]] = result.all()
    return SyncRecords.model_validate(records)
