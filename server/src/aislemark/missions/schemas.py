import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from aislemark.missions.models import MissionRule, MissionStatus
from aislemark.paging import Page, PageQuery
from aislemark.reports.schemas import ReportPhoto
from aislemark.schemas import ApiModel, LongText, Money, Storable, constrain_text
from aislemark.text_search import SearchText
from aislemark.visits.models import VisitStatus

MAXIMUM_SELECTED_ID_COUNT = 20_000

SelectedIds = Annotated[list[UUID], Field(max_length=MAXIMUM_SELECTED_ID_COUNT)]


class MissionFilter(ApiModel):
    # In a bulk action, a misspelled key would otherwise select every mission.
    model_config = ConfigDict(extra="forbid")

    status: MissionStatus | None = None
    rule: MissionRule | None = None
    store_id: UUID | None = None
    group_id: UUID | None = None
    visit_id: UUID | None = None
    search: SearchText = Field(
        default="", description="Words of the title, the store's name or code, or the product's."
    )


class MissionListQuery(PageQuery, MissionFilter):
    pass


class MissionVisit(ApiModel):
    id: UUID
    date: dt.date
    status: VisitStatus
    rep_id: UUID
    rep_name: str


class MissionResult(ApiModel):
    """A rep's submitted answer. When `done` is false, `note` says why not."""

    visit: MissionVisit
    done: bool
    note: str
    photos: list[ReportPhoto]


class MissionRecord(ApiModel):
    id: UUID
    title: str
    reason: str
    required_action: str
    requires_photo: bool
    rule: MissionRule
    status: MissionStatus
    period_end: dt.date
    sales_at_risk: Money | None
    store_id: UUID
    store_code: str
    store_name: str
    product_id: UUID | None
    product_sku: str | None
    product_name: str | None
    visit: MissionVisit | None = Field(description="The visit that it is assigned to or done in.")
    result: MissionResult | None = Field(
        description="The newest answer. A mission that came back undone keeps it."
    )


class MissionStatusCounts(ApiModel):
    suggested: int
    accepted: int
    assigned: int
    done: int
    dismissed: int


class MissionPage(Page):
    items: list[MissionRecord]
    status_counts: MissionStatusCounts = Field(description="Under every filter but `status`.")


class MissionEdit(ApiModel):
    """An absent or null field keeps its value."""

    title: Annotated[str, constrain_text(1, 300), Storable] | None = None
    required_action: LongText | None = None
    requires_photo: bool | None = None


class MissionSelection(ApiModel):
    """Either the missions with these ids, or every mission that matches the filter."""

    ids: SelectedIds | None = None
    filter: MissionFilter | None = None
    excluded_ids: SelectedIds = Field(
        default_factory=list, description="Missions to leave out of the filter's matches."
    )

    @model_validator(mode="after")
    def check_single_selector(self) -> Self:
        if (self.ids is None) == (self.filter is None):
            raise ValueError("Exactly one of ids and filter is required.")
        if self.ids is not None and self.excluded_ids:
            raise ValueError("excludedIds requires filter.")
        return self


class MissionAssignment(MissionSelection):
    visit_id: UUID | None = Field(
        default=None, description="A planned visit. Null means each store's next planned visit."
    )


class UnchangedReason(StrEnum):
    NOT_FOUND = "not_found"
    ALREADY_ACCEPTED = "already_accepted"
    ALREADY_ASSIGNED = "already_assigned"
    ALREADY_DONE = "already_done"
    ALREADY_DISMISSED = "already_dismissed"
    NOT_ASSIGNED = "not_assigned"
    VISIT_STARTED = "visit_started"
    OTHER_STORE = "other_store"
    NO_PLANNED_VISIT = "no_planned_visit"


class UnchangedMissions(ApiModel):
    reason: UnchangedReason
    count: int
    message: str = Field(description="The count and the reason, as a sentence for the user.")


class MissionBulkReply(ApiModel):
    changed_count: int
    unchanged: list[UnchangedMissions] = Field(description="Largest count first.")
    store_ids_without_visit: list[UUID] = Field(
        description="The stores of the missions that are unchanged with no_planned_visit."
    )
