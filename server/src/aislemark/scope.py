"""Transactions that are confined to one organization."""

import datetime as dt
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Delete, Select, Update, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from aislemark.database import OrganizationOwned, SyncedEntity
from aislemark.organizations.models import Organization

CHANGE_CHANNEL = "aislemark_changes"
# PostgreSQL limits a NOTIFY payload to 8000 bytes.
MAXIMUM_NOTIFIED_REP_COUNT = 150


class ChangeNotification(BaseModel):
    """The NOTIFY payload of a committed change. It concerns every supervisor, and these reps."""

    org_id: UUID
    rep_ids: set[UUID] = set()
    is_for_all_reps: bool = False


class OrganizationScope:
    """Builds statements with the organization filter, and runs them in one transaction.

    Join with the foreign keys (`.join(Store)`), which include org_id, or add
    `match_rows(Model)` to the join condition.
    """

    def __init__(self, connection: AsyncConnection, org_id: UUID) -> None:
        self.connection = connection
        self.org_id = org_id
        self._changed_at: dt.datetime | None = None
        self._notification = ChangeNotification(org_id=org_id)

    def match_rows(self, model: type[OrganizationOwned]) -> ColumnElement[bool]:
        return model.org_id == self.org_id

    def select(self, model: type[OrganizationOwned], *columns: Any) -> Select[*tuple[Any, ...]]:
        """Selects columns, or by default all columns, from this organization's rows of model."""
        return select(*(columns or [model])).select_from(model).where(self.match_rows(model))

    def update(self, model: type[OrganizationOwned]) -> Update:
        return update(model).where(self.match_rows(model))

    def delete(self, model: type[OrganizationOwned]) -> Delete:
        return delete(model).where(self.match_rows(model))

    async def insert_rows(
        self, model: type[OrganizationOwned], rows: Sequence[Mapping[str, Any]]
    ) -> None:
        if rows:
            await self.connection.execute(
                insert(model), [{**row, "org_id": self.org_id} for row in rows]
            )

    async def lock_changes(self) -> dt.datetime:
        """Serializes the organization's synced writes until commit, and returns their updated_at.

        Timestamps therefore commit in order, so a pull up to Organization.changed_at skips
        no row. Parse files and store photos before taking this lock.
        """
        if self._changed_at is None:
            next_timestamp = Organization.changed_at + dt.timedelta(microseconds=1)
            result = await self.connection.execute(
                update(Organization)
                .where(Organization.id == self.org_id)
                .values(changed_at=func.greatest(func.clock_timestamp(), next_timestamp))
                .returning(Organization.changed_at)
            )
            self._changed_at = result.scalar_one()
        return self._changed_at

    async def build_synced_update(self, model: type[SyncedEntity]) -> Update:
        """Takes the change lock and returns an update that advances version and updated_at."""
        changed_at = await self.lock_changes()
        return self.update(model).values(version=model.version + 1, updated_at=changed_at)

    def notify_reps(self, rep_ids: Iterable[UUID]) -> None:
        self._notification.rep_ids.update(rep_ids)

    def notify_all_reps(self) -> None:
        self._notification.is_for_all_reps = True

    async def send_notification(self) -> None:
        """Queues the live update of a transaction that took the change lock."""
        if self._changed_at is None:
            return
        notification = self._notification
        if len(notification.rep_ids) > MAXIMUM_NOTIFIED_REP_COUNT:
            notification = ChangeNotification(org_id=self.org_id, is_for_all_reps=True)
        await self.connection.execute(
            select(func.pg_notify(CHANGE_CHANNEL, notification.model_dump_json()))
        )


@asynccontextmanager
async def open_scope(engine: AsyncEngine, org_id: UUID) -> AsyncIterator[OrganizationScope]:
    """Opens a transaction that commits when the block ends and rolls back when it raises."""
    async with engine.begin() as connection:
        scope = OrganizationScope(connection, org_id)
        yield scope
        await scope.send_notification()
