import datetime as dt
from uuid import UUID

from pydantic import Field

from aislemark.paging import Page, PageQuery
from aislemark.reports.filters import PeriodFilter
from aislemark.reports.schemas import ReportPhoto
from aislemark.schemas import ApiModel, Money
from aislemark.visits.models import VisitFlag


class PhantomStockQuery(PageQuery, PeriodFilter):
    pass


class GroupPeriodFilter(PeriodFilter):
    """A group is required, so that a page for one chain's buyer cannot show another chain."""

    group_id: UUID


class PhantomStockVisit(ApiModel):
    id: UUID
    date: dt.date
    store_id: UUID
    store_code: str
    store_name: str
    group_name: str | None
    rep_name: str
    flags: list[VisitFlag]


class PhantomStockCase(ApiModel):
    id: str = Field(description="The ids of the visit and the product.")
    visit: PhantomStockVisit = Field(description="The first visit that found none.")
    product_id: UUID
    product_sku: str
    product_name: str
    period_end: dt.date
    stock_on_hand: int = Field(description="The retailer's figure at `periodEnd`.")
    facings: int | None = Field(description="0, or null if the rep counted only the units.")
    counted_units: int | None = Field(description="0, or null if the rep checked only the shelf.")
    may_have_sold_out: bool = Field(
        description="The period's daily sales would have used up the stock before the visit."
    )
    lost_units: int | None = Field(
        description="The larger of this and the previous period's sales."
    )
    price: Money | None = Field(description="The suggested price in the store's group.")
    lost_sales: Money | None = Field(description="`lostUnits` times `price`, for one period.")
    photos: list[ReportPhoto] = Field(description="The shelf photos of the product's category.")


class PhantomStockTotals(ApiModel):
    case_count: int
    store_count: int
    lost_sales: Money | None = Field(description="Null unless a case has an estimate.")
    unestimated_count: int = Field(description="The cases that `lostSales` leaves out.")


class PhantomStockGroup(PhantomStockTotals):
    id: UUID | None = Field(description="Null, like `name`, for the stores without a group.")
    name: str | None


class PhantomStockPage(Page):
    items: list[PhantomStockCase] = Field(description="Largest lost sales first.")
    totals: PhantomStockTotals = Field(description="Of all pages.")
    groups: list[PhantomStockGroup] = Field(description="Of all pages, largest lost sales first.")
