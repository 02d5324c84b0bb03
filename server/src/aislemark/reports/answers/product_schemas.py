from enum import StrEnum
from uuid import UUID

from pydantic import Field

from aislemark.paging import Page, PageQuery
from aislemark.reports.filters import ReportFilter
from aislemark.schemas import ApiModel, Money
from aislemark.text_search import SearchText


class ProductSort(StrEnum):
    """Each member is named after its field of ProductSummary."""

    NAME = "name"
    LISTED_COUNT = "listedCount"
    UNAVAILABLE_COUNT = "unavailableCount"
    AVAILABILITY_PCT = "availabilityPct"
    MEAN_PRICE = "meanPrice"
    LOWEST_PRICE = "lowestPrice"
    HIGHEST_PRICE = "highestPrice"
    SUGGESTED_PRICE = "suggestedPrice"
    PRICE_DIFFERENCE_PCT = "priceDifferencePct"
    OUT_OF_RANGE_COUNT = "outOfRangeCount"


class ProductFilter(ReportFilter):
    search: SearchText = Field(
        default="", description="Words of the product's name, SKU, brand or category."
    )
    sort: ProductSort = ProductSort.UNAVAILABLE_COUNT
    descending: bool = True


class ProductListQuery(PageQuery, ProductFilter):
    pass


class ProductSummary(ApiModel):
    """A product as the catalog names it now, with the figures of the done visits that listed it.

    The prices are null for a product whose price was never checked.
    """

    id: UUID
    sku: str
    name: str
    brand: str
    category: str
    is_deleted: bool
    listed_count: int
    unavailable_count: int
    availability_pct: float
    price_count: int
    out_of_range_count: int
    mean_price: Money | None
    lowest_price: Money | None
    highest_price: Money | None
    suggested_price: Money | None = Field(
        description="The mean of the suggested prices that the checked prices were compared with."
    )
    price_difference_pct: float | None = Field(
        description="How far the mean price is above (positive) or below the suggested price."
    )


class ProductSummaryPage(Page):
    items: list[ProductSummary]


class BrandShare(ApiModel):
    brand: str
    is_own_brand: bool
    share_pct: float


class ShelfShare(ApiModel):
    """Means of the visits' shares. A visit counts when its total is above 0."""

    visit_count: int
    own_share_pct: float | None
    brands: list[BrandShare] = Field(description="Largest share first.")


class CategoryShare(ShelfShare):
    category: str


class ShelfShareReport(ShelfShare):
    """`ownSharePct` is the share-of-shelf KPI. Brands and categories are those of the snapshots."""

    categories: list[CategoryShare] = Field(description="By name.")
