"""Creates, updates and restores synced records by their natural key."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam

from aislemark.bulk_writes import copy_owned_rows, execute_in_batches
from aislemark.database import JsonObject, SyncedEntity
from aislemark.scope import OrganizationScope

KeyFunction = Callable[[Mapping[Any, Any]], Hashable]


@dataclass
class MergePlan:
    model: type[SyncedEntity]
    # Grouped by the columns that have a value, so that the others get the table's defaults.
    new_records: defaultdict[tuple[str, ...], dict[Hashable, JsonObject]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    changed_records: list[JsonObject] = field(default_factory=list)
    unchanged_count: int = 0
    # A new record's id is created on first use, which a preview does not reach.
    ids: defaultdict[Hashable, UUID] = field(default_factory=lambda: defaultdict(uuid4))

    def list_new_records(self) -> list[JsonObject]:
        return [
            {"id": self.ids[key], **record}
            for records in self.new_records.values()
            for key, record in records.items()
        ]


async def plan_merge(
    scope: OrganizationScope,
    model: type[SyncedEntity],
    record_source: Iterable[JsonObject],
    get_key: KeyFunction,
    kept_columns: Sequence[str] = (),
    conditions: Sequence[ColumnElement[bool]] = (),
) -> MergePlan:
    """Compares record_source with the stored rows that match conditions. It writes nothing.

    A None in a record, and any value in kept_columns, leaves a stored value as it is.
    """
    records = await asyncio.to_thread(list, record_source)
    if not records:
        return MergePlan(model)
    columns = [getattr(model, name) for name in ("id", "deleted_at", *records[0])]
    # Where several stored rows share a key, the last wins: the live or most recently deleted one.
    result = await scope.connection.execute(
        scope.select(model, *columns).where(*conditions).order_by(model.deleted_at.nulls_last())
    )

    def compare_records() -> MergePlan:
        stored_rows = {get_key(row): row for row in result.mappings()}
        plan = MergePlan(model)
        for record in records:
            key = get_key(record)
            values = {name: value for name, value in record.items() if value is not None}
            stored = stored_rows.get(key)
            if stored is None:
                plan.new_records[tuple(values)][key] = values
                continue
            plan.ids[key] = stored["id"]
            values |= {name: stored[name] for name in kept_columns}
            if stored["deleted_at"] or any(stored[name] != values[name] for name in values):
                merged = {name: values.get(name, stored[name]) for name in record}
                plan.changed_records.append({"record_id": stored["id"], **merged})
            else:
                plan.unchanged_count += 1
        return plan

    return await asyncio.to_thread(compare_records)


async def apply_merge(scope: OrganizationScope, plan: MergePlan) -> None:
    model = plan.model
    changed_at = await scope.lock_changes()
    for column_names, records in plan.new_records.items():
        rows = ((plan.ids[key], changed_at, *record.values()) for key, record in records.items())
        await copy_owned_rows(scope, model, ["id", "updated_at", *column_names], rows)
    statement = await scope.build_synced_update(model)
    statement = statement.where(model.id == bindparam("record_id")).values(deleted_at=None)
    await execute_in_batches(scope, statement, plan.changed_records)
