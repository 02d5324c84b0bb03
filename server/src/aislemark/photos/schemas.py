from uuid import UUID

from aislemark.schemas import ApiModel


class PhotoUploadReply(ApiModel):
    remote_key: UUID


class PhotoUrls(ApiModel):
    """Short-lived signed paths, relative to the server's address."""

    url: str
    thumbnail_url: str
