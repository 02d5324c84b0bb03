"""Writes many rows inside a scope's transaction."""

from collections.abc import Iterable, Sequence
from itertools import islice
from typing import Any

from sqlalchemy import Executable

from aislemark.database import JsonObject, OrganizationOwned
from aislemark.scope import OrganizationScope

# Encoding a batch occupies the event loop, so batches are small.
BATCH_SIZE = 5_000


async def execute_in_batches(
    scope: OrganizationScope, statement: Executable, parameters: Sequence[JsonObject]
) -> None:
    for start in range(0, len(parameters), BATCH_SIZE):
        await scope.connection.execute(statement, parameters[start : start + BATCH_SIZE])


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
    iterator = iter(rows)
    while batch := list(islice(iterator, BATCH_SIZE)):
        await connection.copy_records_to_table(table_name, columns=column_names, records=batch)


async def copy_owned_rows(
    scope: OrganizationScope,
    model: type[OrganizationOwned],
    column_names: Sequence[str],
    rows: Iterable[Sequence[Any]],
) -> None:
    owned_rows = ((scope.org_id, *row) for row in rows)
    await copy_into_table(scope, model.__tablename__, ["org_id", *column_names], owned_rows)
