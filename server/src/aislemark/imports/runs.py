"""The stored state of an import: its history entry, its progress and its interruption."""

import asyncio
import contextlib
import datetime as dt
import logging
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Update, and_, func
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import Principal
from aislemark.database import is_database_unavailable
from aislemark.errors import ApiError, ConflictError, NotFoundError
from aislemark.imports.cells import format_cell
from aislemark.imports.models import ImportKind, ImportRun, ImportStatus
from aislemark.imports.schemas import ImportRecord
from aislemark.integrations.models import ApiKey
from aislemark.logs import describe_error
from aislemark.scope import OrganizationScope, open_scope
from aislemark.users.models import User

HEARTBEAT_INTERVAL_SECONDS = 0.5
HEARTBEAT_TIMEOUT = dt.timedelta(minutes=1)
MAXIMUM_FILE_NAME_LENGTH = 200
INTERRUPTED_MESSAGE = "The import was interrupted, and nothing was imported. Try again."
FAILED_MESSAGE = "The import failed on the server, and nothing was imported. Try again."

IS_INTERRUPTED = and_(
    ImportRun.status == ImportStatus.RUNNING,
    ImportRun.heartbeat_at < func.now() - HEARTBEAT_TIMEOUT,
)
IMPORTER_NAME = func.coalesce(User.display_name, ApiKey.name + " (API key)").label("user_name")
INTERRUPTED_VALUES = {"status": ImportStatus.FAILED, "error_message": INTERRUPTED_MESSAGE}

logger = logging.getLogger(__name__)


@dataclass
class RunContext:
    org_id: UUID
    id: UUID
    principal: Principal
    progress_pct: int = 0

    def build_update(self, scope: OrganizationScope) -> Update:
        """Returns an update that matches no row once the run has ended."""
        return scope.update(ImportRun).where(
            ImportRun.id == self.id, ImportRun.status == ImportStatus.RUNNING
        )


def create_not_found_error() -> NotFoundError:
    return NotFoundError("import_not_found", "This import no longer exists. Choose the file again.")


async def create_run(
    scope: OrganizationScope,
    kind: ImportKind,
    file_name: str,
    principal: Principal,
    status: ImportStatus,
) -> RunContext:
    run = RunContext(scope.org_id, uuid4(), principal)
    # A name that is invalid in the file system's encoding holds surrogates, which UTF-8 rejects.
    file_name = format_cell(file_name.encode(errors="replace").decode())[:MAXIMUM_FILE_NAME_LENGTH]
    await scope.insert_rows(
        ImportRun,
        [
            {
                "id": run.id,
                "kind": kind,
                "file_name": file_name,
                "user_id": principal.user_id,
                "api_key_id": principal.api_key_id,
                "status": status,
            }
        ],
    )
    return run


async def start_run(scope: OrganizationScope, run: RunContext) -> bool:
    """Marks an uploaded or failed import as running. Returns False if it is neither."""
    result = await scope.connection.execute(
        scope.update(ImportRun)
        .where(
            ImportRun.id == run.id,
            ImportRun.status.in_([ImportStatus.UPLOADED, ImportStatus.FAILED]),
        )
        .values(
            status=ImportStatus.RUNNING,
            user_id=run.principal.user_id,
            api_key_id=run.principal.api_key_id,
            progress_pct=0,
            error_message=None,
            heartbeat_at=func.now(),
        )
    )
    return result.rowcount > 0


async def complete_run(scope: OrganizationScope, run: RunContext, **values: Any) -> None:
    """Records success in the transaction of the imported data, so both or neither commit."""
    result = await scope.connection.execute(
        run.build_update(scope).values(status=ImportStatus.SUCCEEDED, progress_pct=100, **values)
    )
    if result.rowcount == 0:
        raise ConflictError("import_interrupted", INTERRUPTED_MESSAGE)


async def update_run(engine: AsyncEngine, run: RunContext, **values: Any) -> None:
    async with open_scope(engine, run.org_id) as scope:
        await scope.connection.execute(run.build_update(scope).values(**values))


async def send_heartbeats(engine: AsyncEngine, run: RunContext, has_ended: asyncio.Event) -> None:
    while True:
        with contextlib.suppress(TimeoutError):
            await asyncio.wait_for(has_ended.wait(), HEARTBEAT_INTERVAL_SECONDS)
            return
        try:
            await update_run(engine, run, progress_pct=run.progress_pct, heartbeat_at=func.now())
        except Exception as error:
            if not is_database_unavailable(error):
                raise
            logger.warning("A heartbeat of import %s failed: %s", run.id, describe_error(error))


@contextlib.asynccontextmanager
async def supervise_run(engine: AsyncEngine, run: RunContext) -> AsyncIterator[None]:
    """Publishes the run's progress while the block runs, and records its failure."""
    has_ended = asyncio.Event()
    heartbeats = asyncio.create_task(send_heartbeats(engine, run, has_ended))
    try:
        yield
    except Exception as error:
        message = error.message if isinstance(error, ApiError) else FAILED_MESSAGE
        await update_run(engine, run, status=ImportStatus.FAILED, error_message=message)
        raise
    finally:
        has_ended.set()
        await heartbeats


async def fetch_import_records(
    scope: OrganizationScope, *conditions: Any, limit: int = 1, offset: int = 0
) -> list[ImportRecord]:
    """Returns imports, newest first, after ending the organization's interrupted ones."""
    await scope.connection.execute(
        scope.update(ImportRun).where(IS_INTERRUPTED).values(INTERRUPTED_VALUES)
    )
    columns = [
        getattr(ImportRun, name) for name in ImportRecord.model_fields if name != "user_name"
    ]
    result = await scope.connection.execute(
        scope.select(ImportRun, *columns, IMPORTER_NAME)
        .outerjoin_from(ImportRun, User)
        .outerjoin_from(ImportRun, ApiKey)
        .where(*conditions)
        .order_by(ImportRun.created_at.desc())
        .limit(limit)
        .offset(offset)
    )
    return [ImportRecord.model_validate(row) for row in result]


async def fetch_import_record(scope: OrganizationScope, import_id: UUID) -> ImportRecord:
    records = await fetch_import_records(scope, ImportRun.id == import_id)
    if not records:
        raise create_not_found_error()
    return records[0]


async def fetch_remembered_headers(
    scope: OrganizationScope, kind: ImportKind, header_digest: str
) -> dict[str, str | None]:
    mapping: dict[str, str | None] | None = await scope.connection.scalar(
        scope.select(ImportRun, ImportRun.column_mapping)
        .where(ImportRun.kind == kind, ImportRun.header_digest == header_digest)
        .order_by(ImportRun.created_at.desc())
        .limit(1)
    )
    return mapping or {}
