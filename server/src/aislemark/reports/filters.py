"""The filter that every report shares, and the conditions that define its counts."""

import datetime as dt
from collections.abc import Iterator
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, Select, and_, func
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.catalog.models import Store
from aislemark.paging import PageQuery
from aislemark.schemas import ApiModel, CalendarDate
from aislemark.scope import OrganizationScope
from aislemark.text_search import SearchText, match_word
from aislemark.visits.models import DONE_STATUSES, Visit

MAXIMUM_PERIOD_YEARS = 10
ONE_DAY = dt.timedelta(days=1)

IS_DONE = Visit.status.in_(DONE_STATUSES)
HAS_FLAG = func.cardinality(Visit.flags) > 0
IS_FLAGGED = and_(IS_DONE, HAS_FLAG)

StoreSearchText = Annotated[SearchText, Field(description="Words of the store's name or code.")]


class ReportFilter(ApiModel):
    """Both dates are inclusive. A group selects the stores that are in it now."""

    start_date: dt.date | None = Field(default=None, alias="from")
    end_date: dt.date | None = Field(default=None, alias="to")
    store_id: UUID | None = None
    group_id: UUID | None = None
    rep_id: UUID | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError("The start date is after the end date.")
        return self


class PeriodFilter(ReportFilter):
    """A filter with both dates, which a comparison with the previous period needs."""

    start_date: CalendarDate = Field(alias="from")
    end_date: CalendarDate = Field(alias="to")

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @model_validator(mode="after")
    def check_day_count(self) -> Self:
        if self.day_count > MAXIMUM_PERIOD_YEARS * 366:
            raise ValueError(f"Choose a period of at most {MAXIMUM_PERIOD_YEARS} years.")
        return self


class VisitListStatus(StrEnum):
    UNREVIEWED = "unreviewed"
    MISSED = "missed"
    SKIPPED = "skipped"
    UNPLANNED = "unplanned"


class VisitSort(StrEnum):
    DATE = "date"
    FLAGS = "flags"
    STORE = "store"
    REP = "rep"
    OVERALL_SCORE = "overallScorePct"


class VisitFilter(ReportFilter):
    flagged_only: bool = Field(default=False, description="Only submitted visits with a flag.")
    status: VisitListStatus | None = Field(
        default=None, description="By default, every visit that was started or skipped."
    )


class ExportFilter(VisitFilter):
    search: StoreSearchText = ""


class VisitSelection(VisitFilter):
    sort: VisitSort = VisitSort.DATE
    descending: bool = True


class VisitListQuery(PageQuery, VisitSelection):
    pass


class VisitQueueQuery(VisitSelection):
    visit_id: UUID


class SummarySort(StrEnum):
    NAME = "name"
    DONE_COUNT = "doneCount"
    UNPLANNED_COUNT = "unplannedCount"
    SHARE_OF_SHELF = "shareOfShelfPct"
    AVAILABILITY = "availabilityPct"
    STOCK = "stockCompliancePct"
    PLANOGRAM = "planogramCompliancePct"
    PRICE = "priceCompliancePct"
    POP = "popCompliancePct"
    OVERALL_SCORE = "overallScorePct"


# The done visits that each of these sorts counts.
COUNT_SORT_CONDITIONS: dict[SummarySort, ColumnElement[bool]] = {
    SummarySort.DONE_COUNT: ~Visit.is_unplanned,
    SummarySort.UNPLANNED_COUNT: Visit.is_unplanned.is_(True),
}


class SummaryListQuery(PageQuery, ReportFilter):
    sort: SummarySort = SummarySort.OVERALL_SCORE
    descending: bool = False


class StoreListQuery(SummaryListQuery):
    search: StoreSearchText = ""
    include_unvisited: bool = Field(
        default=False,
        description="Also the stores without a matching visit, unless `repId` is set.",
    )


class BreakdownKey(StrEnum):
    GROUP = "group"
    REP = "rep"


class BreakdownQuery(SummaryListQuery):
    by: BreakdownKey


def match_store_search(search: str) -> list[ColumnElement[bool]]:
    return [match_word(word, Store.name, Store.code) for word in search.split()]


def match_period(
    column: InstrumentedAttribute[dt.date], report_filter: ReportFilter
) -> Iterator[ColumnElement[bool]]:
    if report_filter.start_date:
        yield column >= report_filter.start_date
    if report_filter.end_date:
        yield column <= report_filter.end_date


def select_visits(
    scope: OrganizationScope, report_filter: ReportFilter, *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Selects columns from the visits that match report_filter and are not deleted."""
    statement = scope.select(Visit, *columns).where(
        Visit.deleted_at.is_(None), *match_period(Visit.date, report_filter)
    )
    if report_filter.store_id:
        statement = statement.where(Visit.store_id == report_filter.store_id)
    if report_filter.rep_id:
        statement = statement.where(Visit.rep_id == report_filter.rep_id)
    if report_filter.group_id:
        store_ids = scope.select(Store, Store.id).where(Store.group_id == report_filter.group_id)
        statement = statement.where(Visit.store_id.in_(store_ids.correlate(None)))
    return statement
