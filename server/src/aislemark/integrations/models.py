import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, create_foreign_key


class ApiKeyScope(StrEnum):
    REPORTS = "reports"
    IMPORTS = "imports"


class WebhookEvent(StrEnum):
    VISIT_SYNCED = "visit.synced"
    VISIT_REJECTED = "visit.rejected"
    MISSION_CREATED = "mission.created"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ApiKey(Entity):
    """A revoked key keeps its row, because the import history names it."""

    __tablename__ = "api_key"
    __table_args__ = (create_foreign_key("creator_id", "user_account"),)

    name: Mapped[str]
    scope: Mapped[ApiKeyScope]
    token_hash: Mapped[str] = mapped_column(unique=True)
    token_suffix: Mapped[str]
    creator_id: Mapped[UUID]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    last_used_at: Mapped[dt.datetime | None]
    revoked_at: Mapped[dt.datetime | None]


class Webhook(Entity):
    __tablename__ = "webhook"

    url: Mapped[str]
    events: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Signing needs the secret itself, so it cannot be stored as a hash.
    secret: Mapped[str]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class WebhookDelivery(Entity):
    """One event for one webhook, with the result of its last attempt."""

    __tablename__ = "webhook_delivery"
    __table_args__ = (
        ForeignKeyConstraint(
            ["org_id", "webhook_id"], ["webhook.org_id", "webhook.id"], ondelete="CASCADE"
        ),
        Index(None, "org_id", "created_at"),
        Index(
            "ix_webhook_delivery_due",
            "org_id",
            "webhook_id",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    webhook_id: Mapped[UUID]
    event_type: Mapped[str]
    # The JSON text that every attempt signs and sends.
    body: Mapped[str]
    status: Mapped[DeliveryStatus] = mapped_column(server_default=DeliveryStatus.PENDING.value)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null unless the status is pending. During an attempt, it is the end of that attempt's lease.
    next_attempt_at: Mapped[dt.datetime | None] = mapped_column(server_default=func.now())
    last_attempt_at: Mapped[dt.datetime | None]
    response_status: Mapped[int | None]
    error_message: Mapped[str | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
