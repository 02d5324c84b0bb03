"""Streamed CSV downloads."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Sequence
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.csv_output import BYTE_ORDER_MARK, escape_cell, format_csv_rows
from aislemark.scope import OrganizationScope, open_scope

BATCH_SIZE = 100

CsvRows = Iterable[Iterable[object]]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(name: str, chunks: Iterable[str] | AsyncIterator[str]) -> CsvResponse:
    disposition = f'attachment; filename="aislemark-{name}.csv"'
    return CsvResponse(chunks, headers={"Content-Disposition": disposition})


def format_escaped_rows(rows: CsvRows) -> str:
    return format_csv_rows(map(escape_cell, row) for row in rows)


def format_header(headers: Iterable[str]) -> str:
    return BYTE_ORDER_MARK + format_escaped_rows([headers])


async def stream_csv_batches(
    engine: AsyncEngine,
    org_id: UUID,
    headers: Iterable[str],
    record_ids: Sequence[UUID],
    fetch_rows: Callable[[OrganizationScope, Sequence[UUID]], Awaitable[CsvRows]],
) -> AsyncIterator[str]:
    """Each batch of record_ids has its own transaction, so a slow download holds no connection."""
    yield format_header(headers)
    for offset in range(0, len(record_ids), BATCH_SIZE):
        async with open_scope(engine, org_id) as scope:
            rows = await fetch_rows(scope, record_ids[offset : offset + BATCH_SIZE])
        yield format_escaped_rows(rows)
