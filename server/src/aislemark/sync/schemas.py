from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field

from aislemark.catalog.schemas import (
    AssortmentItemInput,
    AssortmentItemRecord,
    PlanogramItemInput,
    PlanogramItemRecord,
    PopMaterialInput,
    PopMaterialRecord,
    ProductInput,
    ProductRecord,
    StoreGroupInput,
    StoreGroupRecord,
    StoreInput,
    StoreRecord,
)
from aislemark.forms.schemas import FormInput, FormRecord
from aislemark.organizations.schemas import OrganizationRecord
from aislemark.schemas import ApiModel, Ordinal
from aislemark.users.schemas import UserRecord
from aislemark.visits.schemas import LostPhoto, VisitPlan, VisitProgress, VisitRecord

MAXIMUM_BATCH_SIZE = 200


class SyncRecords(ApiModel):
    """Records by table, deleted ones included."""

    store_groups: list[StoreGroupRecord] = Field(default_factory=list)
    stores: list[StoreRecord] = Field(default_factory=list)
    products: list[ProductRecord] = Field(default_factory=list)
    assortment_items: list[AssortmentItemRecord] = Field(default_factory=list)
    planogram_items: list[PlanogramItemRecord] = Field(default_factory=list)
    pop_materials: list[PopMaterialRecord] = Field(default_factory=list)
    forms: list[FormRecord] = Field(default_factory=list)
    users: list[UserRecord] = Field(default_factory=list)
    visits: list[VisitRecord] = Field(default_factory=list)


class PullReply(ApiModel):
    records: SyncRecords
    since: str = Field(description="An opaque cursor for the next request.")
    has_more: bool
    sync_epoch: str = Field(description="Changes when the database may have been restored.")
    receipt: str | None = Field(
        default=None,
        description="After a restore, lets the caller recover an unplanned visit that has no "
        "record yet.",
    )
    user: UserRecord
    organization: OrganizationRecord


class PushTable(StrEnum):
    """Each table's `data` is its Input schema, except where a comment names another."""

    STORE_GROUPS = "storeGroups"
    STORES = "stores"
    PRODUCTS = "products"
    ASSORTMENT_ITEMS = "assortmentItems"
    PLANOGRAM_ITEMS = "planogramItems"
    POP_MATERIALS = "popMaterials"
    FORMS = "forms"
    VISITS = "visits"  # VisitPlan
    VISIT_PROGRESS = "visitProgress"  # VisitProgress; recordId is the visit's id
    LOST_PHOTOS = "lostPhotos"  # LostPhoto; recordId is the photo's id


PushData = (
    StoreGroupInput
    | StoreInput
    | ProductInput
    | AssortmentItemInput
    | PlanogramItemInput
    | PopMaterialInput
    | FormInput
    | VisitPlan
    | VisitProgress
    | LostPhoto
)


class PushOperation(StrEnum):
    UPSERT = "upsert"
    DELETE = "delete"


class PushItem(ApiModel):
    mutation_id: UUID
    table: PushTable
    record_id: UUID
    op: PushOperation
    base_version: Ordinal | None = Field(
        default=None, description="The version that the edit was made on. Null for a new record."
    )
    # Any object passes here, so that invalid data refuses its own item and not the batch.
    # The other members only publish each table's schema.
    data: dict[str, Any] | PushData | None = Field(default=None, union_mode="left_to_right")


class PushRequest(ApiModel):
    sent_at: AwareDatetime = Field(description="The phone's clock when it sent the request.")
    items: Annotated[list[PushItem], Field(max_length=MAXIMUM_BATCH_SIZE)]


class PushOutcome(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REFUSED = "refused"


class PushResult(ApiModel):
    mutation_id: UUID
    outcome: PushOutcome
    version: int | None = Field(
        default=None, description="The version that an applied item produced, also on a resend."
    )
    code: str | None = None
    message: str | None = None


class PushReply(ApiModel):
    results: list[PushResult]
    records: SyncRecords = Field(
        description="The current record of each item, where it exists and the caller may read it. "
        "A visit that is in progress or completed comes without its document."
    )
