"""Photo files in MEDIA_DIRECTORY."""

import asyncio
import os
from pathlib import Path
from uuid import UUID, uuid4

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
    # Windows cannot open a directory.
    if os.name == "nt":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_file(path: Path, content: bytes) -> None:
    """Writes content atomically and durably: path is either absent or complete after a crash."""
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except OSError:
        temporary_path.unlink(missing_ok=True)
        raise
    flush_directory(path.parent)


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
    await asyncio.to_thread(lambda: write_file(path, render_thumbnail(original_path)))
    return path
