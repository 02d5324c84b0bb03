import datetime as dt
from uuid import UUID

from sqlalchemy import Index, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import JsonObject, OrganizationOwned, SyncedEntity, create_foreign_key


class FormDefinition(SyncedEntity):
    """A form's newest version, and where it is published."""

    __tablename__ = "form_definition"
    __table_args__ = (Index(None, "org_id", "updated_at"),)

    title: Mapped[str]
    fields: Mapped[list[JsonObject]]
    form_version: Mapped[int]
    published: Mapped[bool]
    group_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    store_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class FormVersion(OrganizationOwned):
    """An immutable copy of a form's title and fields."""

    __tablename__ = "form_version"
    __table_args__ = (create_foreign_key("form_id", "form_definition"),)

    form_id: Mapped[UUID] = mapped_column(primary_key=True)
    form_version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    fields: Mapped[list[JsonObject]]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
