import datetime as dt
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, create_foreign_key


class ImportRun(Entity):
    __tablename__ = "import_run"
    __table_args__ = (create_foreign_key("user_id", "user_account"),)

    kind: Mapped[str]
    file_name: Mapped[str]
    # Null for an import from the command line.
    user_id: Mapped[UUID | None]
    created_count: Mapped[int]
    updated_count: Mapped[int]
    skipped_count: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
