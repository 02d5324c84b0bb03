import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity, JsonObject, create_foreign_key


class ImportKind(StrEnum):
    STORES = "stores"
    PRODUCTS = "products"
    ASSORTMENTS = "assortments"
    VISITS = "visits"
    SALES = "sales"


class ImportStatus(StrEnum):
    UPLOADED = "uploaded"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportRun(Entity):
    __tablename__ = "import_run"
    __table_args__ = (
        create_foreign_key("user_id", "user_account"),
        create_foreign_key("api_key_id", "api_key"),
        Index(None, "org_id", "created_at"),
    )

    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    # One of these two is set, or neither for an import from the command line.
    user_id: Mapped[UUID | None]
    api_key_id: Mapped[UUID | None]
    status: Mapped[ImportStatus]
    progress_pct: Mapped[int] = mapped_column(server_default="0")
    error_message: Mapped[str | None]
    # An ImportResult in camelCase JSON, set on success.
    result: Mapped[JsonObject | None]
    # Every skipped row of the last preview or run, as a gzip-compressed CSV file.
    skipped_rows_csv: Mapped[bytes | None]
    # A later file with the same header_digest starts from this map of field name to header.
    header_digest: Mapped[str | None]
    column_mapping: Mapped[JsonObject | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    # The process that runs the import advances this, so an old value reveals an interruption.
    heartbeat_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
