"""Streamed CSV downloads."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Sequence
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.csv_output import CsvRows, format_escaped_rows, format_header
from aislemark.scope import OrganizationScope, open_scope

BATCH_SIZE = 100


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(name: str, chunks: Iterable[str] | AsyncIterator[str]) -> CsvResponse:
    disposition = f'attachment; filename="aislemark-{name}.csv"'
    return CsvResponse(chunks, headers={"Content-Disposition": disposition})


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
