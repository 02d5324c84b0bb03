from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from aislemark.schemas import (
    ApiModel,
    Code,
    Count,
    Latitude,
    Longitude,
    Name,
    Ordinal,
    Percentage,
    Price,
    ShortText,
    SyncedRecord,
)

GeofenceRadius = Annotated[int, Field(ge=10, le=10_000)]


class StoreGroupInput(ApiModel):
    name: Name


class StoreInput(ApiModel):
    code: Code
    name: Name
    address: ShortText | None
    contact_name: ShortText | None
    contact_phone: ShortText | None
    lat: Latitude | None
    lng: Longitude | None
    geofence_m: GeofenceRadius
    group_id: UUID | None

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Enter both latitude and longitude, or neither.")
        return self


class ProductInput(ApiModel):
    sku: Code
    name: Name
    brand: ShortText
    category: ShortText
    is_own_brand: bool
    suggested_price: Price | None
    price_tolerance_pct: Percentage
    min_stock: Count


class AssortmentItemInput(ApiModel):
    group_id: UUID
    product_id: UUID
    suggested_price: Price | None
    min_stock: Count | None


class PlanogramItemInput(ApiModel):
    group_id: UUID
    text: Name
    ref_image_key: UUID | None
    sort_index: Ordinal


class PopMaterialInput(ApiModel):
    group_id: UUID
    name: Name
    ref_image_key: UUID | None
    sort_index: Ordinal


class StoreGroupRecord(StoreGroupInput, SyncedRecord):
    pass


class StoreRecord(StoreInput, SyncedRecord):
    pass


class ProductRecord(ProductInput, SyncedRecord):
    pass


class AssortmentItemRecord(AssortmentItemInput, SyncedRecord):
    pass


class PlanogramItemRecord(PlanogramItemInput, SyncedRecord):
    pass


class PopMaterialRecord(PopMaterialInput, SyncedRecord):
    pass
