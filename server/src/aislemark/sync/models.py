import datetime as dt

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.database import Entity


class AppliedMutation(Entity):
    """The mutationId of an applied push item, which makes resending it harmless."""

    __tablename__ = "applied_mutation"

    record_version: Mapped[int | None]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
