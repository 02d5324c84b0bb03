import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Numeric, func, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, OrganizationOwned, create_foreign_key


class MissionRule(StrEnum):
    OOS = "oos"
    LOW_STOCK = "low_stock"
    SALES_DROP = "sales_drop"


class MissionStatus(StrEnum):
    SUGGESTED = "suggested"
    ACCEPTED = "accepted"
    ASSIGNED = "assigned"
    DONE = "done"
    DISMISSED = "dismissed"


OPEN_STATUSES = (MissionStatus.SUGGESTED, MissionStatus.ACCEPTED, MissionStatus.ASSIGNED)
# The statuses in which a mission belongs to the visit that its visit_id names.
ATTACHED_STATUSES = (MissionStatus.ASSIGNED, MissionStatus.DONE)


class SalesRow(OrganizationOwned):
    __tablename__ = "sales_row"
    __table_args__ = (
        create_foreign_key("store_id", "store"),
        create_foreign_key("product_id", "product"),
        Index(
            "ix_sales_row_sales_period",
            "org_id",
            "store_id",
            "period_end",
            postgresql_where=text("units_sold IS NOT NULL"),
        ),
    )

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    period_end: Mapped[dt.date] = mapped_column(primary_key=True)
    units_sold: Mapped[int | None]
    stock_on_hand: Mapped[int | None]
    import_id: Mapped[UUID]


class Mission(Entity):
    """Phones receive missions inside their visit's record, so a change must stamp that visit."""

    __tablename__ = "mission"
    __table_args__ = (
        create_foreign_key("store_id", "store"),
        create_foreign_key("product_id", "product"),
        create_foreign_key("visit_id", "visit"),
        Index(None, "org_id", "store_id", "product_id"),
        Index(None, "org_id", "visit_id"),
    )

    store_id: Mapped[UUID]
    product_id: Mapped[UUID | None]
    title: Mapped[str]
    reason: Mapped[str]
    required_action: Mapped[str]
    rule: Mapped[MissionRule]
    requires_photo: Mapped[bool]
    status: Mapped[MissionStatus]
    # The newest period that matched the rule while the mission was open.
    period_end: Mapped[dt.date]
    # The first such period. None if it is unknown, or if its corrected figures no longer match.
    raised_period_end: Mapped[dt.date | None]
    sales_at_risk: Mapped[Decimal | None] = mapped_column(Numeric(20, 2))
    visit_id: Mapped[UUID | None]
    note: Mapped[str | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


HIGHEST_RISK_FIRST = (Mission.sales_at_risk.desc().nulls_last(), Mission.id)
