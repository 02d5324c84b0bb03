"""Daily totals of the done visits' shelf entries. They are derived, and rollups.py writes them."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import OrganizationOwned


class RollupWatermark(OrganizationOwned):
    """A day's totals are current unless one of its visits has an updated_at after changed_at."""

    __tablename__ = "rollup_watermark"

    changed_at: Mapped[dt.datetime]


class DailyTotal(OrganizationOwned):
    __abstract__ = True

    date: Mapped[dt.date] = mapped_column(primary_key=True, sort_order=-1)


class DailyProductTotal(DailyTotal):
    __tablename__ = "daily_product_total"

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    listed_count: Mapped[int]
    unavailable_count: Mapped[int]
    out_of_range_count: Mapped[int]
    price_count: Mapped[int]
    suggested_price_count: Mapped[int]
    price_sum: Mapped[Decimal | None] = mapped_column(Numeric)
    suggested_price_sum: Mapped[Decimal | None] = mapped_column(Numeric)
    lowest_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    highest_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))


class DailyBrandTotal(DailyTotal):
    __tablename__ = "daily_brand_total"

    category: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str] = mapped_column(primary_key=True)
    is_own_brand: Mapped[bool] = mapped_column(primary_key=True)
    category_share_sum: Mapped[float]
    visit_share_sum: Mapped[float]


class DailyCategoryTotal(DailyTotal):
    """Counts the visits that measured the category."""

    __tablename__ = "daily_category_total"

    category: Mapped[str] = mapped_column(primary_key=True)
    visit_count: Mapped[int]


class DailyShelfTotal(DailyTotal):
    """Counts the visits that measured any category."""

    __tablename__ = "daily_shelf_total"

    visit_count: Mapped[int]
