import datetime as dt
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, create_foreign_key


class SignInToken(Entity):
    """An emailed link and its short code. Either one signs in once."""

    __tablename__ = "sign_in_token"
    __table_args__ = (
        create_foreign_key("user_id", "user_account"),
        Index(None, "org_id", "user_id"),
    )

    user_id: Mapped[UUID]
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[dt.datetime]
    used_at: Mapped[dt.datetime | None]


class UserSession(Entity):
    __tablename__ = "user_session"
    __table_args__ = (
        create_foreign_key("user_id", "user_account"),
        Index(None, "org_id", "user_id"),
    )

    user_id: Mapped[UUID]
    expires_at: Mapped[dt.datetime]
