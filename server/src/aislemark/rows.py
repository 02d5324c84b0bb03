"""Statements that every synced table shares."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, any_, bindparam, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.database import Entity, SyncedEntity
from aislemark.scope import OrganizationScope

AnyRow = Row[*tuple[Any, ...]]

UUID_ARRAY = ARRAY(Uuid)


def match_ids(column: InstrumentedAttribute[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, because a statement takes at most 32,767."""
    return column == any_(literal(list(ids), UUID_ARRAY))


def match_bound_ids(column: InstrumentedAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """match_ids() for a PREBUILT statement, which receives the list of ids when it runs."""
    return column == any_(bindparam(parameter_name, type_=UUID_ARRAY))


async def fetch_row(scope: OrganizationScope, model: type[Entity], row_id: UUID) -> AnyRow | None:
    result = await scope.connection.execute(scope.select(model).where(model.id == row_id))
    return result.one_or_none()


async def fetch_rows_by_id(
    scope: OrganizationScope, model: type[Entity], row_ids: Iterable[UUID]
) -> dict[UUID, AnyRow]:
    result = await scope.connection.execute(scope.select(model).where(match_ids(model.id, row_ids)))
    return {row.id: row for row in result}


async def upsert_synced_row(
    scope: OrganizationScope, model: type[SyncedEntity], row_id: UUID, values: Mapping[str, Any]
) -> int:
    """Inserts, updates or restores a row, and returns its new version."""
    stamped_values = {**values, "updated_at": await scope.lock_changes(), "deleted_at": None}
    result = await scope.connection.execute(
        insert(model)
        .values(org_id=scope.org_id, id=row_id, **stamped_values)
        .on_conflict_do_update(
            index_elements=[model.org_id, model.id],
            set_={**stamped_values, "version": model.version + 1},
        )
        .returning(model.version)
    )
    return result.scalar_one()


async def soft_delete_rows(
    scope: OrganizationScope, model: type[SyncedEntity], *conditions: ColumnElement[bool]
) -> list[AnyRow]:
    """Marks the matching rows as deleted, and returns them."""
    statement = await scope.build_synced_update(model)
    result = await scope.connection.execute(
        statement.where(model.deleted_at.is_(None), *conditions)
        .values(deleted_at=await scope.lock_changes())
        .returning(model)
    )
    return list(result)
