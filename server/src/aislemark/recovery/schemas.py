import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from aislemark.catalog.schemas import StoreInput
from aislemark.schemas import ApiModel, Ordinal, RequiredLongText, ShortText
from aislemark.visits.document import VisitDocument

MAXIMUM_PHOTO_ID_COUNT = 1000


class VisitRecovery(ApiModel):
    """A phone's copy of a visit's record, of its store, and of its newest document."""

    sent_at: AwareDatetime = Field(description="The phone's clock when it sent the request.")
    receipt: ShortText
    store_id: UUID
    store: StoreInput
    date: dt.date
    submission_revision: Ordinal
    rejection_note: RequiredLongText | None
    document: VisitDocument | None


class PhotoIds(ApiModel):
    photo_ids: Annotated[list[UUID], Field(max_length=MAXIMUM_PHOTO_ID_COUNT)]
