from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from aislemark.auth.dependencies import SignedInCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.photos.schemas import PhotoUploadReply, PhotoUrls
from aislemark.photos.service import check_photo_access, store_photo
from aislemark.photos.storage import prepare_photo_file
from aislemark.photos.urls import (
    URL_INTERVAL_SECONDS,
    PhotoVariant,
    check_url_signature,
    sign_photo_urls,
)
from aislemark.scope import open_scope

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    engine: Engine,
    settings: AppSettings,
    caller: SignedInCaller,
    file: UploadFile,
    photo_id: Annotated[UUID, Form(alias="id")],
    visit_id: Annotated[
        UUID | None, Form(alias="visitId", description="Absent for a reference image.")
    ] = None,
) -> PhotoUploadReply:
    await store_photo(engine, settings, caller, photo_id, visit_id, await file.read())
    return PhotoUploadReply(remote_key=photo_id)


@router.get("/photos/{photo_id}")
async def get_photo_urls(
    engine: Engine, settings: AppSettings, caller: SignedInCaller, photo_id: UUID
) -> PhotoUrls:
    async with open_scope(engine, caller.org_id) as scope:
        await check_photo_access(scope, caller, photo_id)
    return sign_photo_urls(settings, caller.org_id, photo_id)


@router.get("/media/{org_id}/{photo_id}/{variant}.jpg", include_in_schema=False)
async def download_photo(
    settings: AppSettings,
    org_id: UUID,
    photo_id: UUID,
    variant: PhotoVariant,
    expires: int = 0,
    signature: str = "",
) -> FileResponse:
    check_url_signature(settings, org_id, photo_id, expires, signature)
    return FileResponse(
        await prepare_photo_file(settings, org_id, photo_id, variant),
        media_type="image/jpeg",
        headers={
            "Cache-Control": f"private, max-age={URL_INTERVAL_SECONDS}, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
