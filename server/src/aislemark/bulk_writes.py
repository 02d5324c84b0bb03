"""Writes many rows inside a scope's transaction."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator, Sequence
from itertools import islice
from typing import Any, TypeVar

from sqlalchemy import Executable, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from aislemark.database import JsonObject, OrganizationOwned, SyncedEntity
from aislemark.scope import OrganizationScope

# Encoding a batch occupies the event loop, so batches are small.
BATCH_SIZE = 2_000

Item = TypeVar("Item")


def iterate_batches(items: Iterable[Item]) -> Iterator[list[Item]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


async def iterate_cooperatively(items: Iterable[Item]) -> AsyncIterator[Item]:
    """Yields items, and lets other tasks run after each batch."""
    for index, item in enumerate(items, 1):
        yield item
        if index % BATCH_SIZE == 0:
            await asyncio.sleep(0)


async def execute_in_batches(
    scope: OrganizationScope, statement: Executable, parameters: Sequence[JsonObject]
) -> None:
    for batch in iterate_batches(parameters):
        await scope.connection.execute(statement, batch)


async def upsert_synced_rows(
    scope: OrganizationScope,
    model: type[SyncedEntity],
    column_names: Sequence[str],
    rows: Iterable[Sequence[Any]],
) -> None:
    """Inserts, updates or restores rows. column_names has "id" and each required column.

    Unlike an UPDATE with a join, it uses the primary key even while statistics are stale.
    """
    constants = literal(scope.org_id), literal(await scope.lock_changes(), model.updated_at.type)
    # Setting id would lock each row against foreign keys. A submit that holds such a key while it
    # waits for the change lock would then deadlock with this transaction.
    updated_names = [name for name in ("updated_at", *column_names) if name != "id"]
    for batch in iterate_batches(rows):
        columns = (
            func.unnest(literal(values, ARRAY(getattr(model, name).type)))
            for name, values in zip(column_names, zip(*batch, strict=True), strict=True)
        )
        statement = insert(model).from_select(
            ["org_id", "updated_at", *column_names], select(*constants, *columns)
        )
        values = {name: statement.excluded[name] for name in updated_names}
        await scope.connection.execute(
            statement.on_conflict_do_update(
                index_elements=[model.org_id, model.id],
                set_={**values, "deleted_at": None, "version": model.version + 1},
            )
        )


async def copy_into_table(
    scope: OrganizationScope,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[Sequence[Any]],
) -> None:
    """The scope must have run a statement, because SQLAlchemy sends BEGIN with the first one."""
    connection = (await scope.connection.get_raw_connection()).driver_connection
    assert connection is not None
    assert connection.is_in_transaction()
    # In one COPY, PostgreSQL stores the first rows while the later ones are encoded.
    records = iterate_cooperatively(rows)
    await connection.copy_records_to_table(table_name, columns=column_names, records=records)


async def copy_owned_rows(
    scope: OrganizationScope,
    model: type[OrganizationOwned],
    column_names: Sequence[str],
    rows: Iterable[Sequence[Any]],
) -> None:
    owned_rows = ((scope.org_id, *row) for row in rows)
    await copy_into_table(scope, model.__tablename__, ["org_id", *column_names], owned_rows)
