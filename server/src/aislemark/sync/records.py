"""Reads the synced tables as API records."""

from collections.abc import Iterator, Mapping
from itertools import repeat
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Result

from aislemark.catalog import models
from aislemark.database import SyncedEntity
from aislemark.forms.models import FormDefinition
from aislemark.scope import OrganizationScope
from aislemark.sync.schemas import SyncRecords
from aislemark.users.models import User
from aislemark.visits.models import Visit
from aislemark.visits.schemas import VisitRecord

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


def iterate_dicts(result: Result[*tuple[Any, ...]]) -> Iterator[dict[str, Any]]:
    """Pydantic reads a dict several times faster than a row's attributes, and aliases first.

    One dict exists at a time, which spares the garbage collector a scan of thousands.
    """
    aliases = list(map(to_camel, result.keys()))
    return map(dict, map(zip, repeat(aliases), result))


async def fetch_records(
    scope: OrganizationScope,
    conditions: Mapping[type[SyncedEntity], ColumnElement[bool]],
    visits: list[VisitRecord],
) -> SyncRecords:
    """Returns visits, and the records that meet the condition of each other table."""
    records: dict[str, object] = {"visits": visits}
    for model, condition in conditions.items():
        result = await scope.connection.execute(scope.select(model).where(condition))
        records[TABLE_NAMES[model]] = iterate_dicts(result)
    return SyncRecords.model_validate(records)
