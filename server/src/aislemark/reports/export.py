"""Streams the CSV export in batches of visits, so that its memory use is constant."""

import asyncio
import csv
from collections.abc import AsyncIterator, Sequence
from functools import cache
from itertools import chain
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, Executable, Text, Uuid, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.catalog.models import Store
from aislemark.csv_output import format_escaped_rows, format_header
from aislemark.organizations.service import fetch_time_zone
from aislemark.reports.export_columns import (
    DETAIL_COLUMNS,
    SHARED_COLUMNS,
    TRAILING_COLUMNS,
    RowType,
)
from aislemark.reports.export_rows import build_row_groups, build_shared_cells
from aislemark.reports.filters import (
    IS_DONE,
    ExportFilter,
    ReportFilter,
    match_store_search,
    select_visits,
)
from aislemark.reports.visit_list import build_list_condition, select_named_visits
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope, open_autocommit_scope, open_scope
from aislemark.visits.entry_models import PriceEntryRow
from aislemark.visits.models import Visit

BATCH_SIZE = 50
# A batch ends early at this compressed size of its documents, which bounds the memory use.
BATCH_DOCUMENT_BYTES = 400_000
MAXIMUM_CACHED_CELL_COUNT = 20_000
SORT_KEY = (Visit.date, Visit.id)
LINE_END = csv.excel.lineterminator

# As text, so that only one parsed document is in memory at a time.
DOCUMENT_JSON = Visit.document.cast(Text).label("document_json")
DOCUMENT_BYTES = func.pg_column_size(Visit.document).label("document_bytes")
OUT_OF_RANGE_PRODUCT_IDS = (
    select(func.array_agg(PriceEntryRow.product_id.cast(Text)))
    .where(PriceEntryRow.org_id == Visit.org_id, PriceEntryRow.visit_id == Visit.id)
    .where(~PriceEntryRow.in_range)
    .label("out_of_range_product_ids")
)
IS_AFTER_LAST_VISIT = tuple_(*SORT_KEY) > tuple_(
    bindparam("last_date", type_=Date), bindparam("last_id", type_=Uuid)
)


def select_batch(
    scope: OrganizationScope, report_filter: ExportFilter, *conditions: ColumnElement[bool]
) -> Executable:
    """Selects the first batch of done visits, in SORT_KEY order, that meet conditions."""
    visits = select_visits(scope, report_filter, *SORT_KEY, DOCUMENT_BYTES).where(
        IS_DONE, *conditions
    )
    if report_filter.search:
        visits = visits.join(Store).where(*match_store_search(report_filter.search))
    candidates = visits.order_by(*SORT_KEY).limit(BATCH_SIZE).subquery().c
    preceding_bytes = func.sum(candidates.document_bytes).over(
        order_by=(candidates.date, candidates.id), rows=(None, -1)
    )
    offsets = select(candidates.id, func.coalesce(preceding_bytes, 0).label("bytes")).subquery().c
    return (
        select_named_visits(scope, ReportFilter(), DOCUMENT_JSON, OUT_OF_RANGE_PRODUCT_IDS)
        .where(Visit.id.in_(select(offsets.id).where(offsets.bytes < BATCH_DOCUMENT_BYTES)))
        .order_by(*SORT_KEY)
    )


async def fetch_batch(
    engine: AsyncEngine, org_id: UUID, statement: Executable, **parameters: object
) -> Sequence[AnyRow]:
    """Returns its connection to the pool, so that a slow download holds none."""
    async with open_autocommit_scope(engine, org_id) as scope:
        return (await scope.execute(statement, **parameters)).all()


def format_cell(value: object) -> str:
    if value is None or value == "":
        return ""
    if isinstance(value, bool):
        return str(int(value))
    if isinstance(value, int | float):
        return str(value).removesuffix(".0")
    return format_escaped_rows([[value]]).removesuffix(LINE_END)


class CellCache(dict[object, str]):
    """format_cell() by value. A lookup is faster than one through functools.cache."""

    def __missing__(self, value: object) -> str:
        if len(self) == MAXIMUM_CACHED_CELL_COUNT:
            self.clear()
        self[value] = cell = format_cell(value)
        return cell


@cache
def compile_line_format(row_type: RowType) -> str:
    """Returns the cells of DETAIL_COLUMNS as a format with a %s for each of row_type.columns."""
    assert sorted(row_type.columns, key=DETAIL_COLUMNS.index) == list(row_type.columns)
    cells = {"Row type": row_type.label, **dict.fromkeys(row_type.columns, "%s")}
    return ",".join(cells.get(column, "") for column in DETAIL_COLUMNS)


def format_visits(visits: Sequence[AnyRow], time_zone: ZoneInfo, cell_cache: CellCache) -> str:
    """Formats all of a visit's rows of one type in one call."""
    format_cached_cell = cell_cache.__getitem__
    lines = []
    for visit in visits:
        shared_cells = build_shared_cells(visit)
        prefix = "".join(f"{format_cached_cell(shared_cells[name])}," for name in SHARED_COLUMNS)
        prefix_format = prefix.replace("%", "%%")
        suffix = "".join(f",{format_cached_cell(shared_cells[name])}" for name in TRAILING_COLUMNS)
        suffix_format = suffix.replace("%", "%%") + LINE_END
        for row_type, rows in build_row_groups(visit, time_zone):
            cells = tuple(map(format_cached_cell, chain.from_iterable(rows)))
            row_count = len(cells) // len(row_type.columns)
            line_format = prefix_format + compile_line_format(row_type) + suffix_format
            lines.append(line_format * row_count % cells)
    return "".join(lines)


async def stream_export(
    engine: AsyncEngine, org_id: UUID, report_filter: ExportFilter
) -> AsyncIterator[str]:
    async with open_scope(engine, org_id) as scope:
        time_zone = await fetch_time_zone(scope)
        is_listed = await build_list_condition(scope, report_filter)
        first_batch = select_batch(scope, report_filter, is_listed)
        next_batch = select_batch(scope, report_filter, is_listed, IS_AFTER_LAST_VISIT)
    yield format_header(SHARED_COLUMNS + DETAIL_COLUMNS + TRAILING_COLUMNS)
    cell_cache = CellCache()

    def start_step(visits: Sequence[AnyRow]) -> asyncio.Future[tuple[Sequence[AnyRow], str]]:
        """Starts to fetch the batch after visits, and to format visits."""
        # The query goes out before the thread takes the GIL, so PostgreSQL works meanwhile.
        return asyncio.gather(
            fetch_batch(
                engine, org_id, next_batch, last_date=visits[-1].date, last_id=visits[-1].id
            ),
            asyncio.to_thread(format_visits, visits, time_zone, cell_cache),
        )

    visits = await fetch_batch(engine, org_id, first_batch)
    step = start_step(visits) if visits else None
    while step:
        visits, lines = await step
        # The next step runs while lines are compressed and sent.
        step = start_step(visits) if visits else None
        yield lines
