"""Signed photo URLs, which image views load without a bearer token."""

import hmac
import time
from enum import StrEnum
from uuid import UUID

from aislemark.errors import ForbiddenError
from aislemark.photos.schemas import PhotoUrls
from aislemark.settings import Settings
from aislemark.signing import compute_signature

# A URL is the same throughout one interval, so that image caches work, and expires after the next.
URL_INTERVAL_SECONDS = 3600


class PhotoVariant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


def compute_url_signature(settings: Settings, org_id: UUID, photo_id: UUID, expires: int) -> str:
    return compute_signature(settings, "photo-url", f"{org_id}:{photo_id}:{expires}")


def sign_photo_urls(settings: Settings, org_id: UUID, photo_id: UUID) -> PhotoUrls:
    expires = (int(time.time()) // URL_INTERVAL_SECONDS + 2) * URL_INTERVAL_SECONDS
    signature = compute_url_signature(settings, org_id, photo_id, expires)
    prefix = f"/media/{org_id}/{photo_id}"
    query = f"expires={expires}&signature={signature}"
    return PhotoUrls(
        url=f"{prefix}/{PhotoVariant.ORIGINAL}.jpg?{query}",
        thumbnail_url=f"{prefix}/{PhotoVariant.THUMBNAIL}.jpg?{query}",
    )


def check_url_signature(
    settings: Settings, org_id: UUID, photo_id: UUID, expires: int, signature: str
) -> None:
    expected_signature = compute_url_signature(settings, org_id, photo_id, expires)
    is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
    if not is_authentic or expires <= time.time():
        raise ForbiddenError("photo_link_invalid", "This photo link is invalid or has expired.")
