from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from aislemark.auth.dependencies import SignedInCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.recovery.photos import fetch_missing_photo_ids
from aislemark.recovery.schemas import PhotoIds, VisitRecovery
from aislemark.recovery.visits import store_recovery
from aislemark.scope import run_optimistically

router = APIRouter(tags=["sync"])


@router.post("/visits/{visit_id}/recover", status_code=HTTPStatus.NO_CONTENT)
async def recover_visit(
    visit_id: UUID,
    recovery: VisitRecovery,
    caller: SignedInCaller,
    engine: Engine,
    settings: AppSettings,
) -> None:
    """After a restore, recreates the caller's visit, its rejections and the records that it lists.

    The phone then sends its work as usual. `receipt` must be that of the visit's record or, for an
    unplanned visit that has none, that of the last pull.
    """
    await run_optimistically(
        engine,
        caller.org_id,
        lambda scope: store_recovery(scope, settings, caller, visit_id, recovery),
    )


@router.post("/sync/missing-photos")
async def find_missing_photos(
    request: PhotoIds, caller: SignedInCaller, engine: Engine, settings: AppSettings
) -> PhotoIds:
    """Returns those of the caller's photos and reference images that must be uploaded again."""
    missing_ids = await fetch_missing_photo_ids(engine, settings, caller, request.photo_ids)
    return PhotoIds(photo_ids=missing_ids)
