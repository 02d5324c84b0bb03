import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import OrganizationOwned, create_foreign_key


class ReportFrequency(StrEnum):
    WEEKLY = "weekly"
    DAILY = "daily"
    NONE = "none"


DEFAULT_FREQUENCY = ReportFrequency.WEEKLY


class ReportSubscription(OrganizationOwned):
    """A supervisor's choice and delivery state. Without a row, DEFAULT_FREQUENCY applies."""

    __tablename__ = "report_subscription"
    __table_args__ = (create_foreign_key("user_id", "user_account"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    frequency: Mapped[ReportFrequency]
    # The last day of the newest period that was sent.
    sent_end_date: Mapped[dt.date | None]
    # The attempts since the last success. No process starts another before next_attempt_at.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[dt.datetime | None]
