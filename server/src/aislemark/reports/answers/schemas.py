import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from aislemark.forms.schemas import FormField
from aislemark.paging import Page, PageQuery
from aislemark.reports.filters import ReportFilter
from aislemark.reports.schemas import ReportPhoto
from aislemark.schemas import ApiModel, Ordinal
from aislemark.visits.entry_models import PhotoOwnerType
from aislemark.visits.models import VisitFlag


class AnswerVisit(ApiModel):
    """The visit in which an answer was given."""

    id: UUID
    date: dt.date
    store_id: UUID
    store_name: str
    rep_name: str
    flags: list[VisitFlag]


class PhotoFilter(ReportFilter):
    task: PhotoOwnerType | None = None


class PhotoListQuery(PageQuery, PhotoFilter):
    pass


class GridPhoto(ReportPhoto):
    visit: AnswerVisit
    owner_name: str | None = Field(
        description="The shelf category, POP material, placement type, mission or form field."
    )
    reference_image_keys: list[UUID] = Field(description="The images that the rep was shown.")
    marker_count: int = Field(description="The facings marked on it, in the visit's document.")


class PhotoPage(Page):
    items: list[GridPhoto]


class FormVersionCount(ApiModel):
    form_version: int
    response_count: int


class ReportForm(ApiModel):
    id: UUID
    title: str
    is_deleted: bool
    response_count: int
    versions: list[FormVersionCount] = Field(
        description="The newest version and those with a response, newest first."
    )


class FormResponseSort(StrEnum):
    DATE = "date"
    STORE_NAME = "storeName"
    REP_NAME = "repName"


class FormVersionFilter(ReportFilter):
    form_id: UUID
    form_version: Ordinal


class FormResponseFilter(FormVersionFilter):
    sort: FormResponseSort = FormResponseSort.DATE
    descending: bool = True


class FormResponseQuery(PageQuery, FormResponseFilter):
    pass


class ReportFormResponse(ApiModel):
    visit: AnswerVisit
    answers: dict[str, bool | float | str] = Field(description="By field id.")
    photos: list[ReportPhoto] = Field(description="`ownerKey` is the field's id.")


class FormResponsePage(Page):
    fields: list[FormField]
    items: list[ReportFormResponse]


class AnswerCount(ApiModel):
    value: bool | str
    count: int


class NumberSummary(ApiModel):
    lowest: float
    mean: float
    highest: float
    total: float


class DateSummary(ApiModel):
    earliest: str
    latest: str


class FieldSummary(FormField):
    answered_count: int
    answer_counts: list[AnswerCount] = Field(
        description="Yes and no, every choice, or the most frequent texts with the newest first."
    )
    numbers: NumberSummary | None = Field(description="Set for an answered number field.")
    dates: DateSummary | None = Field(description="Set for an answered date field.")
    photos: list[ReportPhoto] = Field(description="The newest photos of a photo field.")


class FormSummary(ApiModel):
    response_count: int
    fields: list[FieldSummary]
