import datetime as dt
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, create_foreign_key


class PhotoFile(Entity):
    """An uploaded JPEG, or one that the rep gave up. Its id is the photo's id and remoteKey."""

    __tablename__ = "photo_file"
    __table_args__ = (create_foreign_key("visit_id", "visit"),)

    # Null for a reference image.
    visit_id: Mapped[UUID | None]
    is_lost: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
