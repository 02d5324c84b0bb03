import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, model_validator

from aislemark.database import JsonObject
from aislemark.schemas import (
    ApiModel,
    CalendarDate,
    LongText,
    Ordinal,
    RequiredLongText,
    SyncedRecord,
)
from aislemark.visits.document import ListedMission, VisitDocument
from aislemark.visits.models import SkipReason, VisitFlag, VisitStatus

# A VisitDocument as the database holds it. It was validated on its way in.
# A PlainValidator would make Pydantic serialize it twice.
StoredDocument = Annotated[JsonObject, BeforeValidator(dict, json_schema_input_type=VisitDocument)]


class VisitScores(ApiModel):
    """Unrounded percentages. Null means that the score does not apply."""

    share_of_shelf_pct: float | None
    availability_pct: float | None
    stock_compliance_pct: float | None
    planogram_compliance_pct: float | None
    price_compliance_pct: float | None
    pop_compliance_pct: float | None
    overall_score_pct: float | None
    scorecard_compliance_pct: float | None


class VisitPlan(ApiModel):
    store_id: UUID
    rep_id: UUID
    date: CalendarDate


class VisitWork(ApiModel):
    submission_revision: Ordinal
    date: CalendarDate
    unplanned_store_id: UUID | None = Field(
        default=None,
        description="The store of an unplanned visit, which its first work creates. "
        "It has no effect on a visit that exists.",
    )


class VisitProgress(VisitWork):
    """A rep's check-in, check-out or skip. Only the skip of a planned visit may lack a document."""

    status: Literal["in_progress", "completed", "skipped"]
    document: VisitDocument | None
    skip_reason: SkipReason | None
    skip_note: LongText | None

    @model_validator(mode="after")
    def check_status_details(self) -> Self:
        if self.status == "skipped" and self.skip_reason is None:
            raise ValueError("Choose why you could not visit this store.")
        if self.document is None and (self.status != "skipped" or self.unplanned_store_id):
            raise ValueError("Check in before you start this visit.")
        return self


class LostPhoto(ApiModel):
    visit_id: UUID


class VisitSubmission(VisitWork):
    sent_at: AwareDatetime = Field(description="The phone's clock when it sent the request.")
    document: VisitDocument


class VisitReview(ApiModel):
    submission_revision: Ordinal = Field(description="The revision that the supervisor reviewed.")
    is_reviewed: bool = Field(description="False undoes a review.")


class VisitRejection(ApiModel):
    submission_revision: Ordinal = Field(description="The revision that the supervisor reviewed.")
    note: RequiredLongText


class VisitRecord(VisitPlan, SyncedRecord):
    date: dt.date
    status: VisitStatus
    is_unplanned: bool
    submission_revision: int
    rejection_note: str | None = Field(description="Set from a rejection until the next submit.")
    skip_reason: SkipReason | None
    skip_note: str | None
    flags: list[VisitFlag]
    scores: VisitScores | None = Field(description="Set while the visit is submitted or synced.")
    missions: list[ListedMission] = Field(description="The missions assigned to or done in it.")
    document: StoredDocument | None = Field(description="Only the visit's own rep receives it.")
    receipt: str | None = Field(
        default=None, description="Lets the visit's own rep recover it after a restore."
    )
