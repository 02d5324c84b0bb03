"""Stages a file's sales rows in a temporary table, compares them and stores them."""

import datetime as dt
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    ColumnCollection,
    ColumnElement,
    Date,
    Integer,
    MetaData,
    Table,
    Uuid,
    and_,
    func,
    literal,
    or_,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.schema import CreateTable

from aislemark.bulk_writes import copy_into_table
from aislemark.missions.models import SalesRow
from aislemark.scope import OrganizationScope

FIGURE_NAMES = ("units_sold", "stock_on_hand")
COLUMN_NAMES = ("store_id", "product_id", "period_end", *FIGURE_NAMES)
# The row's index in the file's valid rows, and its COLUMN_NAMES.
StagedRow = tuple[int, UUID, UUID, dt.date, int | None, int | None]

staged_rows = Table(
    "staged_sales_row",
    MetaData(),
    Column("position", Integer),
    Column("store_id", Uuid),
    Column("product_id", Uuid),
    Column("period_end", Date),
    Column("units_sold", Integer),
    Column("stock_on_hand", Integer),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)


async def stage_rows(scope: OrganizationScope, rows: Iterable[StagedRow]) -> None:
    """Fills staged_rows for this transaction. rows must have distinct keys."""
    await scope.connection.execute(text("SET LOCAL work_mem = '64MB'"))
    await scope.connection.execute(CreateTable(staged_rows))
    await copy_into_table(scope, staged_rows.name, staged_rows.c.keys(), rows)
    await scope.connection.execute(text(f"ANALYZE {staged_rows.name}"))


def has_new_figure(new_row: ColumnCollection[str, Any]) -> ColumnElement[bool]:
    """A null figure keeps the stored one, so it is no change."""
    return or_(
        *(
            and_(
                new_row[name].is_not(None), new_row[name].is_distinct_from(getattr(SalesRow, name))
            )
            for name in FIGURE_NAMES
        )
    )


async def count_stored_rows(scope: OrganizationScope) -> tuple[int, int]:
    """Returns how many staged rows are already stored, and how many of those are unchanged."""
    # A correlated subquery uses the primary key even while the table's statistics are stale.
    is_changed = (
        scope.select(SalesRow, has_new_figure(staged_rows.c))
        .where(
            SalesRow.store_id == staged_rows.c.store_id,
            SalesRow.product_id == staged_rows.c.product_id,
            SalesRow.period_end == staged_rows.c.period_end,
        )
        .scalar_subquery()
        .label("is_changed")
    )
    result = await scope.connection.execute(
        select(is_changed, func.count()).select_from(staged_rows).group_by(text("1"))
    )
    row_counts = dict(result.all())
    unchanged_count = row_counts.get(False, 0)
    return row_counts.get(True, 0) + unchanged_count, unchanged_count


async def store_staged_rows(
    scope: OrganizationScope, import_id: UUID, indexes: range, *, are_all_new: bool
) -> None:
    """Upserts the staged rows at indexes. With are_all_new, none may be stored already."""
    batch = select(
        literal(scope.org_id), literal(import_id), *(staged_rows.c[name] for name in COLUMN_NAMES)
    ).where(staged_rows.c.position.between(indexes.start, indexes.stop - 1))
    statement = insert(SalesRow).from_select(["org_id", "import_id", *COLUMN_NAMES], batch)
    if are_all_new:
        # The usual case, a new period. A plain insert is a quarter faster than an upsert.
        await scope.connection.execute(statement)
        return
    figures = {
        name: func.coalesce(statement.excluded[name], getattr(SalesRow, name))
        for name in FIGURE_NAMES
    }
    await scope.connection.execute(
        statement.on_conflict_do_update(
            constraint="pk_sales_row",
            set_={**figures, "import_id": import_id},
            where=has_new_figure(statement.excluded),
        )
    )
