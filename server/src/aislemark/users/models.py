import datetime as dt
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import SyncedEntity


class Role(StrEnum):
    REP = "rep"
    SUPERVISOR = "supervisor"


class User(SyncedEntity):
    __tablename__ = "user_account"
    __table_args__ = (
        Index("uq_user_account_email", text("lower(email)"), unique=True),
        Index(None, "org_id", "updated_at"),
    )

    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(server_default="true")
    last_sync_at: Mapped[dt.datetime | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


def match_email(email: str) -> ColumnElement[bool]:
    return func.lower(User.email) == func.lower(email)
