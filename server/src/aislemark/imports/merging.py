"""Creates, updates and restores synced records by their natural key."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass, field
from itertools import compress, repeat
from operator import is_not
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement

from aislemark.bulk_writes import copy_owned_rows, upsert_synced_rows
from aislemark.database import SyncedEntity
from aislemark.imports.parsing import RowValues
from aislemark.scope import OrganizationScope


@dataclass
class MergePlan:
    model: type[SyncedEntity]
    column_names: Sequence[str]
    new_rows: dict[Hashable, RowValues] = field(default_factory=dict)
    changed_rows: dict[Hashable, RowValues] = field(default_factory=dict)
    unchanged_count: int = 0
    # A new row's id is created on first use, which a preview does not reach.
    ids: defaultdict[Hashable, UUID] = field(default_factory=lambda: defaultdict(uuid4))


async def plan_merge(
    scope: OrganizationScope,
    model: type[SyncedEntity],
    column_names: Sequence[str],
    rows: Iterable[RowValues],
    get_key: Callable[[Sequence[Any]], Hashable],
    kept_columns: Sequence[str] = (),
    conditions: Sequence[ColumnElement[bool]] = (),
) -> MergePlan:
    """Compares rows with the stored rows that match conditions. It writes nothing.

    A None in a row, and any value in kept_columns, leaves a stored value as it is.
    """
    columns = [getattr(model, name) for name in (*column_names, "id", "deleted_at")]
    # Where several stored rows share a key, the last wins: the live or most recently deleted one.
    result = await scope.connection.execute(
        scope.select(model, *columns).where(*conditions).order_by(model.deleted_at.nulls_last())
    )
    kept_flags = [name in kept_columns for name in column_names]

    def compare_rows() -> MergePlan:
        stored_rows = {get_key(row): row for row in result}
        plan = MergePlan(model, column_names)
        for row in rows:
            key = get_key(row)
            if key not in stored_rows:
                plan.new_rows[key] = row
                continue
            *stored_values, plan.ids[key], deleted_at = stored_rows[key]
            merged_values = [
                stored if is_kept or value is None else value
                for value, stored, is_kept in zip(row, stored_values, kept_flags, strict=True)
            ]
            if deleted_at or merged_values != stored_values:
                plan.changed_rows[key] = tuple(merged_values)
            else:
                plan.unchanged_count += 1
        return plan

    return await asyncio.to_thread(compare_rows)


def group_new_keys(plan: MergePlan) -> dict[tuple[bool, ...], list[Hashable]]:
    """Groups the keys of the new rows by which of their columns have a value."""
    keys_by_mask = defaultdict(list)
    for key, row in plan.new_rows.items():
        keys_by_mask[tuple(map(is_not, row, repeat(None)))].append(key)
    return keys_by_mask


async def apply_merge(scope: OrganizationScope, plan: MergePlan) -> None:
    changed_at = await scope.lock_changes()
    # COPY leaves out the columns without a value, so that they get the table's defaults.
    for mask, keys in (await asyncio.to_thread(group_new_keys, plan)).items():
        await copy_owned_rows(
            scope,
            plan.model,
            ["id", "updated_at", *compress(plan.column_names, mask)],
            ((plan.ids[key], changed_at, *compress(plan.new_rows[key], mask)) for key in keys),
        )
    await upsert_synced_rows(
        scope,
        plan.model,
        ["id", *plan.column_names],
        ((plan.ids[key], *row) for key, row in plan.changed_rows.items()),
    )
