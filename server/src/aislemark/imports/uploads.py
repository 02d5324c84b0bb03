"""Uploaded files, which wait in the media directory between the preview and the run."""

import asyncio
import contextlib
import datetime as dt
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncConnection

from aislemark.errors import GoneError
from aislemark.imports.models import ImportRun, ImportStatus
from aislemark.imports.runs import INTERRUPTED_VALUES, IS_INTERRUPTED
from aislemark.settings import Settings

UPLOAD_LIFETIME = dt.timedelta(days=1)


def get_upload_directory(settings: Settings) -> Path:
    return settings.media_directory / "imports"


def get_upload_path(settings: Settings, org_id: UUID, import_id: UUID) -> Path:
    return get_upload_directory(settings) / f"{org_id}_{import_id}"


def write_upload(path: Path, data: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(data)


def read_upload(path: Path) -> bytes:
    try:
        return path.read_bytes()
    except FileNotFoundError:
        raise GoneError(
            "upload_expired", "The uploaded file is no longer kept. Choose it again."
        ) from None


def delete_stale_files(directory: Path) -> None:
    oldest_time = (dt.datetime.now(dt.UTC) - UPLOAD_LIFETIME).timestamp()
    for path in directory.glob("*"):
        # A run that succeeds deletes its own file, possibly at this moment.
        with contextlib.suppress(FileNotFoundError):
            if path.stat().st_mtime < oldest_time:
                path.unlink()


async def clean_up_imports(connection: AsyncConnection, settings: Settings) -> None:
    """Ends the interrupted imports of all organizations, and deletes uploads that nobody ran."""
    await connection.execute(update(ImportRun).where(IS_INTERRUPTED).values(INTERRUPTED_VALUES))
    await connection.execute(
        delete(ImportRun).where(
            ImportRun.status == ImportStatus.UPLOADED,
            ImportRun.created_at < func.now() - UPLOAD_LIFETIME,
        )
    )
    await asyncio.to_thread(delete_stale_files, get_upload_directory(settings))
