"""Photo files in MEDIA_DIRECTORY."""

import asyncio
import os
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from aislemark.errors import NotFoundError
from aislemark.photos.images import render_thumbnail
from aislemark.photos.urls import PhotoVariant
from aislemark.settings import Settings


def create_photo_not_found_error() -> NotFoundError:
    return NotFoundError("photo_not_found", "This photo hasn't been uploaded.")


def get_photo_path(settings: Settings, org_id: UUID, photo_id: UUID, variant: PhotoVariant) -> Path:
    # The id's first two digits spread the files over 256 directories.
    return settings.media_directory.joinpath(
        str(org_id), variant, photo_id.hex[:2], f"{photo_id}.jpg"
    )


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def commit_file(temporary_path: Path, path: Path) -> None:
    with temporary_path.open("rb+", buffering=0) as file:
        os.fsync(file.fileno())
    temporary_path.replace(path)
    # Windows cannot open a directory.
    if os.name == "posix":
        flush_directory(path.parent)


async def write_file(path: Path, content: bytes) -> None:
    """Writes content atomically and durably: path is either absent or complete after a crash."""
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await asyncio.to_thread(commit_file, temporary_path, path)
    except BaseException:
        temporary_path.unlink(missing_ok=True)
        raise


async def prepare_photo_file(
    settings: Settings, org_id: UUID, photo_id: UUID, variant: PhotoVariant
) -> Path:
    """Returns the path of variant, and renders a thumbnail on its first request."""
    path = get_photo_path(settings, org_id, photo_id, variant)
    if await aiofiles.os.path.exists(path):
        return path
    if variant is PhotoVariant.ORIGINAL:
        raise create_photo_not_found_error()
    original_path = await prepare_photo_file(settings, org_id, photo_id, PhotoVariant.ORIGINAL)
    await write_file(path, await asyncio.to_thread(render_thumbnail, original_path))
    return path
