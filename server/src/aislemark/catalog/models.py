from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import SyncedEntity, create_foreign_key

DEFAULT_GEOFENCE_M = 150
DEFAULT_PRICE_TOLERANCE_PCT = 5
IS_NOT_DELETED = text("deleted_at IS NULL")


class StoreGroup(SyncedEntity):
    __tablename__ = "store_group"
    __table_args__ = (Index(None, "org_id", "updated_at"),)

    name: Mapped[str]


class Store(SyncedEntity):
    __tablename__ = "store"
    __table_args__ = (
        create_foreign_key("group_id", "store_group"),
        Index(
            "uq_store_code",
            "org_id",
            text("lower(code)"),
            unique=True,
            postgresql_where=IS_NOT_DELETED,
        ),
        Index(None, "org_id", "updated_at"),
    )

    code: Mapped[str]
    name: Mapped[str]
    address: Mapped[str | None]
    contact_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    geofence_m: Mapped[int] = mapped_column(server_default=str(DEFAULT_GEOFENCE_M))
    group_id: Mapped[UUID | None]


class Product(SyncedEntity):
    __tablename__ = "product"
    __table_args__ = (
        Index(
            "uq_product_sku",
            "org_id",
            text("lower(sku)"),
            unique=True,
            postgresql_where=IS_NOT_DELETED,
        ),
        Index(None, "org_id", "updated_at"),
    )

    sku: Mapped[str]
    name: Mapped[str]
    brand: Mapped[str] = mapped_column(server_default="")
    category: Mapped[str] = mapped_column(server_default="")
    is_own_brand: Mapped[bool] = mapped_column(server_default="true")
    suggested_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    price_tolerance_pct: Mapped[float] = mapped_column(
        server_default=str(DEFAULT_PRICE_TOLERANCE_PCT)
    )
    min_stock: Mapped[int] = mapped_column(server_default="0")


class AssortmentItem(SyncedEntity):
    """Lists a product in a group. A non-null price or minimum overrides the product's."""

    __tablename__ = "assortment_item"
    __table_args__ = (
        create_foreign_key("group_id", "store_group"),
        create_foreign_key("product_id", "product"),
        Index(
            "uq_assortment_item_product",
            "org_id",
            "group_id",
            "product_id",
            unique=True,
            postgresql_where=IS_NOT_DELETED,
        ),
        Index(None, "org_id", "updated_at"),
    )

    group_id: Mapped[UUID]
    product_id: Mapped[UUID]
    suggested_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    min_stock: Mapped[int | None]


class PlanogramItem(SyncedEntity):
    __tablename__ = "planogram_item"
    __table_args__ = (
        create_foreign_key("group_id", "store_group"),
        Index(None, "org_id", "updated_at"),
    )

    group_id: Mapped[UUID]
    text: Mapped[str]
    ref_image_key: Mapped[UUID | None]
    sort_index: Mapped[int]


class PopMaterial(SyncedEntity):
    __tablename__ = "pop_material"
    __table_args__ = (
        create_foreign_key("group_id", "store_group"),
        Index(None, "org_id", "updated_at"),
    )

    group_id: Mapped[UUID]
    name: Mapped[str]
    ref_image_key: Mapped[UUID | None]
    sort_index: Mapped[int]
