"""The visit document: everything that a rep records in one visit."""

import datetime as dt
from functools import cached_property
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from aislemark.catalog.schemas import GeofenceRadius, ProductInput
from aislemark.forms.schemas import FormContent
from aislemark.missions.models import MissionRule
from aislemark.organizations.schemas import ScoreTargets
from aislemark.schemas import (
    ApiModel,
    Code,
    Count,
    Latitude,
    Longitude,
    LongText,
    Name,
    Ordinal,
    Price,
    ShortText,
)
from aislemark.visits.entry_models import PhotoOwnerType, PlacementType

MAXIMUM_MARKER_COUNT = 2000

Fraction = Annotated[float, Field(ge=0, le=1)]
# A phone's clock can be far off, but a conversion to UTC must not overflow.
PhoneTime = Annotated[
    AwareDatetime,
    Field(ge=dt.datetime(1900, 1, 1, tzinfo=dt.UTC), le=dt.datetime(9000, 1, 1, tzinfo=dt.UTC)),
    # PostgreSQL parses no offset of 16 hours or more.
    AfterValidator(lambda time: time.astimezone(dt.UTC)),
]


class ListedProduct(ProductInput):
    """A product with the overrides of the store's assortment applied."""

    id: UUID


class ListedPlanogramItem(ApiModel):
    id: UUID
    text: Name
    ref_image_key: UUID | None


class ListedPopMaterial(ApiModel):
    id: UUID
    name: Name
    ref_image_key: UUID | None


class ListedForm(FormContent):
    id: UUID
    form_version: Ordinal


class ListedMission(ApiModel):
    id: UUID
    title: ShortText
    reason: ShortText
    required_action: LongText
    rule: MissionRule
    product_id: UUID | None
    product_name: Name | None
    requires_photo: bool


class ConfigSnapshot(ApiModel):
    """The lists and thresholds at check-in. Later edits to the catalog do not change them."""

    geofence_m: GeofenceRadius
    score_targets: ScoreTargets
    products: list[ListedProduct]
    planogram_items: list[ListedPlanogramItem]
    pop_materials: list[ListedPopMaterial]
    forms: list[ListedForm]
    missions: list[ListedMission]

    @cached_property
    def products_by_id(self) -> dict[UUID, ListedProduct]:
        return {product.id: product for product in self.products}


class CheckIn(ApiModel):
    at: PhoneTime
    lat: Latitude | None
    lng: Longitude | None
    accuracy_m: Annotated[float, Field(ge=0)] | None
    distance_m: Ordinal | None = Field(
        description="Null without a position, or for a store without coordinates."
    )
    is_mocked: bool


class ShelfEntry(ApiModel):
    product_id: UUID
    facings: Count | None
    available: bool


class ShelfTotal(ApiModel):
    category: ShortText
    total_facings: Count


class StockEntry(ApiModel):
    product_id: UUID
    units: Count


class PriceEntry(ApiModel):
    product_id: UUID
    price: Price


class PlanogramAnswer(ApiModel):
    item_id: UUID
    compliant: bool


class PopAnswer(ApiModel):
    material_id: UUID
    present: bool
    correct: bool | None


class Placement(ApiModel):
    id: UUID
    type: PlacementType | None
    product_ids: list[UUID]
    facings: Count | None


class FormResponse(ApiModel):
    form_id: UUID
    form_version: Ordinal
    answers: dict[Code, bool | float | LongText] = Field(
        description="By field id. Dates are YYYY-MM-DD. A photo field's answer is in `photos`."
    )


class MissionAnswer(ApiModel):
    mission_id: UUID
    done: bool
    note: LongText


class VisitPhoto(ApiModel):
    id: UUID
    owner_type: PhotoOwnerType
    owner_id: UUID | None = Field(description="The POP material, placement, mission or form.")
    owner_key: ShortText | None = Field(description="The shelf category, or the form field's id.")
    taken_at: PhoneTime
    lat: Latitude | None
    lng: Longitude | None


class FacingMarker(ApiModel):
    """One facing on a shelf photo. It counts in that photo's category."""

    photo_id: UUID
    product_id: UUID | None = Field(description="Null for a brand that is not listed.")
    x: Fraction = Field(description="From the photo's left edge, as a fraction of its width.")
    y: Fraction = Field(description="From the photo's top edge, as a fraction of its height.")


class VisitDocument(ApiModel):
    config_snapshot: ConfigSnapshot
    check_in: CheckIn
    check_out_at: PhoneTime | None
    shelf_entries: list[ShelfEntry]
    shelf_totals: list[ShelfTotal]
    stock_entries: list[StockEntry]
    price_entries: list[PriceEntry]
    planogram_answers: list[PlanogramAnswer]
    pop_answers: list[PopAnswer]
    placements: list[Placement]
    form_responses: list[FormResponse]
    mission_answers: list[MissionAnswer]
    photos: list[VisitPhoto]
    # A phone compares documents as text, so a document without markers has only one form.
    facing_markers: list[FacingMarker] = Field(
        default_factory=list,
        max_length=MAXIMUM_MARKER_COUNT,
        exclude_if=lambda markers: not markers,
        description="In the order in which they were placed. Omitted when there are none.",
    )
