from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from aislemark.catalog.schemas import StoreInput
from aislemark.schemas import ApiModel, CalendarDate, Ordinal, RequiredLongText, ShortText
from aislemark.visits.document import VisitDocument

MAXIMUM_PHOTO_ID_COUNT = 1000


class VisitRecovery(ApiModel):
    """A phone's copy of a visit's record, of its store, and of its newest document."""

    sent_at: AwareDatetime = Field(description="The phone's clock when it sent the request.")
    receipt: ShortText
    store_id: UUID
    store: StoreInput
    date: CalendarDate
    is_unplanned: bool = False
    submission_revision: Ordinal
    rejection_note: RequiredLongText | None
    document: VisitDocument | None

    @model_validator(mode="after")
    def check_unplanned_document(self) -> Self:
        if self.is_unplanned and self.document is None:
            raise ValueError("An unplanned visit cannot be recovered without its check-in.")
        return self


class PhotoIds(ApiModel):
    photo_ids: Annotated[list[UUID], Field(max_length=MAXIMUM_PHOTO_ID_COUNT)]
