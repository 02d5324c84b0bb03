import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from aislemark.catalog.schemas import StoreRecord
from aislemark.organizations.schemas import ScoreTargets
from aislemark.paging import Page
from aislemark.photos.schemas import PhotoUrls
from aislemark.schemas import ApiModel
from aislemark.visits.document import VisitDocument, VisitPhoto
from aislemark.visits.models import SkipReason, VisitFlag, VisitStatus
from aislemark.visits.schemas import VisitScores


class VisitSummary(ApiModel):
    """The figures of a set of visits."""

    scores: VisitScores = Field(description="The mean of each non-null score of the done visits.")
    planned_count: int = Field(description="Planned visits that are not deleted, in any status.")
    done_count: int = Field(description="Planned visits that are submitted or synced.")
    skipped_count: int = Field(description="Planned visits that were skipped.")
    unplanned_count: int = Field(description="Unplanned visits that are submitted or synced.")
    flagged_count: int = Field(description="Done visits, planned or not, with at least one flag.")

    @property
    def has_done_visits(self) -> bool:
        return self.done_count + self.unplanned_count > 0


class PeriodSummary(VisitSummary):
    start_date: dt.date
    end_date: dt.date


class TrendInterval(StrEnum):
    DAY = "day"
    WEEK = "week"


class KpiReport(ApiModel):
    current: PeriodSummary
    previous: PeriodSummary = Field(description="The period of equal length before `current`.")
    targets: ScoreTargets
    trend_interval: TrendInterval
    trend: list[PeriodSummary] = Field(
        description="Every day or week of the period, oldest first, also those without visits. "
        "Weeks start on Monday, and the first and last are cut to the period."
    )


class StoreSummary(VisitSummary):
    id: UUID
    code: str
    name: str
    group_name: str | None
    is_deleted: bool
    flags: list[VisitFlag] = Field(description="Each flag that one of the done visits has.")


class StoreSummaryPage(Page):
    items: list[StoreSummary]


class BreakdownRow(VisitSummary):
    id: UUID | None = Field(description="Null, like `name`, for the stores without a group.")
    name: str | None


class BreakdownPage(Page):
    items: list[BreakdownRow]


class StoreReport(KpiReport):
    store: StoreRecord
    group_name: str | None


class VisitListItem(ApiModel):
    id: UUID
    date: dt.date
    status: VisitStatus
    is_unplanned: bool = Field(description="Its rep started it without a plan.")
    submission_revision: int
    store_id: UUID
    store_code: str
    store_name: str
    group_name: str | None
    rep_id: UUID
    rep_name: str
    check_in_at: dt.datetime | None
    check_out_at: dt.datetime | None
    submitted_at: dt.datetime | None
    scores: VisitScores | None = Field(description="Set while the visit is submitted or synced.")
    flags: list[VisitFlag]
    rejection_note: str | None = Field(description="Set from a rejection until the next submit.")
    reviewed_at: dt.datetime | None
    skip_reason: SkipReason | None
    skip_note: str | None
    photo_count: int


class VisitPage(Page):
    items: list[VisitListItem]


class VisitQueue(ApiModel):
    visit_ids: list[UUID] = Field(description="The visit and up to 1000 on each side of it.")
    offset: int = Field(description="The index of the first of `visitIds` in the whole list.")
    total_count: int


class Dashboard(KpiReport):
    attention_stores: list[StoreSummary] = Field(description="Lowest overall score first.")
    flagged_visits: list[VisitListItem] = Field(
        description="The newest ones. `current.flaggedCount` counts them all."
    )
    has_submitted_visits: bool = Field(description="In the organization, whatever the filter.")


class PhotoState(StrEnum):
    UPLOADED = "uploaded"
    PENDING = "pending"
    LOST = "lost"


class ReportPhoto(VisitPhoto):
    state: PhotoState = Field(description="`lost` is a photo that the rep gave up.")
    urls: PhotoUrls | None = Field(description="Set once the photo is uploaded.")


class VisitHistoryEntry(ApiModel):
    id: UUID
    status: VisitStatus
    submission_revision: int
    user_name: str | None
    note: str | None
    created_at: dt.datetime
    unscored_document: VisitDocument | None = Field(
        description="Set on a second, different submit of one revision."
    )
    unscored_photos: list[ReportPhoto]


class VisitDetail(VisitListItem):
    reviewer_name: str | None
    document: VisitDocument | None
    photos: list[ReportPhoto]
    history: list[VisitHistoryEntry] = Field(description="Oldest first.")
