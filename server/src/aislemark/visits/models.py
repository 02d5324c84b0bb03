import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, JsonObject, SyncedEntity, create_foreign_key


class VisitStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    SUBMITTED = "submitted"
    SYNCED = "synced"
    # Only in the history: a rejected visit is in_progress with a rejection_note.
    REJECTED = "rejected"
    SKIPPED = "skipped"


DONE_STATUSES = (VisitStatus.SUBMITTED, VisitStatus.SYNCED)


class VisitFlag(StrEnum):
    OUTSIDE_GEOFENCE = "outside_geofence"
    SHORT_VISIT = "short_visit"
    LOCATION_UNVERIFIED = "location_unverified"
    MOCK_LOCATION = "mock_location"
    CLOCK_SKEW = "clock_skew"
    PHOTO_MISSING = "photo_missing"


class SkipReason(StrEnum):
    CLOSED = "closed"
    ENTRY_REFUSED = "entry_refused"
    OTHER = "other"


class Visit(SyncedEntity):
    __tablename__ = "visit"
    __table_args__ = (
        create_foreign_key("store_id", "store"),
        create_foreign_key("rep_id", "user_account"),
        Index(None, "org_id", "updated_at"),
        Index(None, "org_id", "rep_id", "updated_at"),
        Index(None, "org_id", "date"),
        Index(None, "org_id", "store_id", "date"),
    )

    store_id: Mapped[UUID]
    rep_id: Mapped[UUID]
    date: Mapped[dt.date]
    status: Mapped[VisitStatus]
    # Its rep started it without a plan. It never changes.
    is_unplanned: Mapped[bool] = mapped_column(server_default="false")
    submission_revision: Mapped[int] = mapped_column(server_default="0")
    # A VisitDocument in camelCase JSON.
    document: Mapped[JsonObject | None]

    check_in_at: Mapped[dt.datetime | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]
    check_in_distance_m: Mapped[int | None]
    check_out_at: Mapped[dt.datetime | None]
    submitted_at: Mapped[dt.datetime | None]
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    rejection_note: Mapped[str | None]
    reviewed_at: Mapped[dt.datetime | None]
    # No foreign key: users are never deleted, and a second one would make .join(User) ambiguous.
    reviewer_id: Mapped[UUID | None]
    skip_reason: Mapped[SkipReason | None]
    skip_note: Mapped[str | None]

    share_of_shelf_pct: Mapped[float | None]
    availability_pct: Mapped[float | None]
    stock_compliance_pct: Mapped[float | None]
    planogram_compliance_pct: Mapped[float | None]
    price_compliance_pct: Mapped[float | None]
    pop_compliance_pct: Mapped[float | None]
    overall_score_pct: Mapped[float | None]
    scorecard_compliance_pct: Mapped[float | None]


class VisitEvent(Entity):
    """One step of a visit's status history."""

    __tablename__ = "visit_event"
    __table_args__ = (
        create_foreign_key("visit_id", "visit"),
        create_foreign_key("user_id", "user_account"),
        Index(None, "org_id", "visit_id"),
    )

    visit_id: Mapped[UUID]
    status: Mapped[VisitStatus]
    submission_revision: Mapped[int]
    user_id: Mapped[UUID | None]
    note: Mapped[str | None]
    # Set only on a second, different submit of one revision, which is kept unscored.
    unscored_document: Mapped[JsonObject | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.clock_timestamp())
