"""The figures of each store group or rep."""

from collections import defaultdict
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Select, select

from aislemark.catalog.models import Store, StoreGroup
from aislemark.reports.aggregates import STATUS_AGGREGATES, summarize_rows
from aislemark.reports.filters import (
    COUNT_SORT_CONDITIONS,
    BreakdownKey,
    BreakdownQuery,
    SummarySort,
    select_visits,
)
from aislemark.reports.schemas import BreakdownPage, BreakdownRow
from aislemark.scope import OrganizationScope
from aislemark.users.models import User
from aislemark.visits.models import Visit


def get_sort_figure(row: BreakdownRow, sort: SummarySort) -> float | None:
    figure: float | None = getattr(
        row if sort in COUNT_SORT_CONDITIONS else row.scores, to_snake(sort)
    )
    return figure


def sort_rows(rows: list[BreakdownRow], query: BreakdownQuery) -> list[BreakdownRow]:
    """Expects rows in name order, which breaks ties. Rows without the figure come last."""
    if query.sort is SummarySort.NAME:
        return rows[::-1] if query.descending else rows

    def get_sort_key(row: BreakdownRow) -> tuple[bool, float]:
        figure = get_sort_figure(row, query.sort)
        return figure is None, (figure or 0) * (-1 if query.descending else 1)

    return sorted(rows, key=get_sort_key)


def select_status_rows(scope: OrganizationScope, query: BreakdownQuery) -> Select[*tuple[Any, ...]]:
    """Selects `id`, `name` and STATUS_AGGREGATES. Grouping by name too would be slower."""
    visits = select_visits(scope, query, *STATUS_AGGREGATES)
    key_column: Any
    if query.by is BreakdownKey.GROUP:
        visits, key_column = visits.join(Store), Store.group_id
        names = scope.select(StoreGroup, StoreGroup.id, StoreGroup.name).subquery()
    else:
        key_column = Visit.rep_id
        names = scope.select(User, User.id, User.display_name.label("name")).subquery()
    sums = visits.add_columns(key_column.label("id")).group_by(key_column, Visit.status).subquery()
    return (
        select(sums, names.c.name)
        .outerjoin_from(sums, names, names.c.id == sums.c.id)
        .order_by(names.c.name, sums.c.id)
    )


async def fetch_breakdown_page(scope: OrganizationScope, query: BreakdownQuery) -> BreakdownPage:
    result = await scope.connection.execute(select_status_rows(scope, query))
    status_rows = defaultdict(list)
    for row in result.mappings():
        status_rows[row["id"], row["name"]].append(row)
    rows = [
        BreakdownRow(id=key_id, name=name, **dict(summarize_rows(key_rows)))
        for (key_id, name), key_rows in status_rows.items()
    ]
    return BreakdownPage(
        items=query.slice_items(sort_rows(rows, query)),
        total_count=len(rows),
        next_offset=query.get_next_offset(len(rows)),
    )
