"""The answers of a visit's newest submission, one table per kind, for reports."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Numeric, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import JsonObject, OrganizationOwned, create_foreign_key


class PlacementType(StrEnum):
    END_CAP = "end_cap"
    ISLAND = "island"
    COOLER = "cooler"
    OTHER = "other"


class PhotoOwnerType(StrEnum):
    SHELF = "shelf"
    PLANOGRAM = "planogram"
    POP = "pop"
    PLACEMENT = "placement"
    MISSION = "mission"
    FORM = "form"


class VisitEntry(OrganizationOwned):
    __abstract__ = True

    visit_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


def create_entry_keys(column_name: str, table_name: str) -> tuple[ForeignKeyConstraint, ...]:
    """Returns the foreign keys to the visit and to the record that the entry is about."""
    return create_foreign_key("visit_id", "visit"), create_foreign_key(column_name, table_name)


class ShelfEntryRow(VisitEntry):
    """One row for each listed product, answered or not, described as in the visit's snapshot."""

    __tablename__ = "shelf_entry"
    __table_args__ = create_entry_keys("product_id", "product")

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    facings: Mapped[int | None]
    available: Mapped[bool]
    brand: Mapped[str]
    category: Mapped[str]
    is_own_brand: Mapped[bool]
    # The facings' share of the category's total, and of the sum of the visit's totals. Both are
    # null unless the category has a total above 0.
    category_share_pct: Mapped[float | None]
    visit_share_pct: Mapped[float | None]
    # Null without a price entry. Repeating it here lets the products report read one table.
    price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    suggested_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    in_range: Mapped[bool | None]


class ShelfTotalRow(VisitEntry):
    __tablename__ = "shelf_total"
    __table_args__ = (create_foreign_key("visit_id", "visit"),)

    category: Mapped[str] = mapped_column(primary_key=True)
    total_facings: Mapped[int]


class StockEntryRow(VisitEntry):
    __tablename__ = "stock_entry"
    __table_args__ = create_entry_keys("product_id", "product")

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    units: Mapped[int]


class PriceEntryRow(VisitEntry):
    __tablename__ = "price_entry"
    __table_args__ = create_entry_keys("product_id", "product")

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    price: Mapped[Decimal] = mapped_column(Numeric(10, 2))
    in_range: Mapped[bool]


class PlanogramAnswerRow(VisitEntry):
    __tablename__ = "planogram_answer"
    __table_args__ = create_entry_keys("item_id", "planogram_item")

    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    compliant: Mapped[bool]


class PopAnswerRow(VisitEntry):
    __tablename__ = "pop_answer"
    __table_args__ = create_entry_keys("material_id", "pop_material")

    material_id: Mapped[UUID] = mapped_column(primary_key=True)
    present: Mapped[bool]
    correct: Mapped[bool | None]


class PlacementRow(VisitEntry):
    __tablename__ = "placement"
    __table_args__ = (create_foreign_key("visit_id", "visit"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[PlacementType | None]
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    facings: Mapped[int | None]


class FormResponseRow(VisitEntry):
    __tablename__ = "form_response"
    __table_args__ = create_entry_keys("form_id", "form_definition")

    form_id: Mapped[UUID] = mapped_column(primary_key=True)
    form_version: Mapped[int]
    answers: Mapped[JsonObject]


class MissionAnswerRow(VisitEntry):
    __tablename__ = "mission_answer"
    __table_args__ = (
        *create_entry_keys("mission_id", "mission"),
        Index(None, "org_id", "mission_id"),
    )

    mission_id: Mapped[UUID] = mapped_column(primary_key=True)
    done: Mapped[bool]
    note: Mapped[str]


class VisitPhotoRow(VisitEntry):
    """A photo's stamp and owner. The PhotoFile with the same id exists once it is uploaded."""

    __tablename__ = "visit_photo"
    __table_args__ = (create_foreign_key("visit_id", "visit"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_type: Mapped[PhotoOwnerType]
    owner_id: Mapped[UUID | None]
    owner_key: Mapped[str | None]
    taken_at: Mapped[dt.datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
