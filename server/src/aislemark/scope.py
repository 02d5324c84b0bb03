"""Transactions that are confined to one organization."""

import asyncio
import datetime as dt
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from typing import Any, TypeVar
from uuid import UUID
from weakref import WeakValueDictionary

from pydantic import BaseModel, Field
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Delete,
    Executable,
    Result,
    Row,
    Select,
    Text,
    Update,
    Uuid,
    bindparam,
    delete,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from aislemark.database import POOL_SIZE, OrganizationOwned, SyncedEntity
from aislemark.organizations.models import Organization

CHANGE_CHANNEL = "aislemark_changes"
# PostgreSQL limits a NOTIFY payload to 8000 bytes.
MAXIMUM_NOTIFIED_REP_COUNT = 150
# For each organization. Writes that wait behind an import therefore cannot fill the pool.
MAXIMUM_CONCURRENT_WRITE_COUNT = POOL_SIZE // 4

Outcome = TypeVar("Outcome")

write_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


class ConcurrentChangeError(Exception):
    """Another transaction changed a row that this one read without the change lock."""


class ChangeNotification(BaseModel):
    """The NOTIFY payload of a committed change. It concerns every supervisor, and these reps."""

    org_id: UUID
    rep_ids: set[UUID] = Field(default_factory=set)
    is_for_all_reps: bool = False

    def build_payloads(self) -> list[str]:
        """Returns one payload for each MAXIMUM_NOTIFIED_REP_COUNT reps, and at least one."""
        rep_ids, size = sorted(self.rep_ids), MAXIMUM_NOTIFIED_REP_COUNT
        return [
            self.model_copy(update={"rep_ids": {*rep_ids[start : start + size]}}).model_dump_json()
            for start in range(0, len(rep_ids) or 1, size)
        ]


class OrganizationStatements:
    """Builds statements with the organization filter.

    Join with the foreign keys (`.join(Store)`), which include org_id, or add
    `match_rows(Model)` to the join condition.
    """

    def __init__(self, org_id: UUID | BindParameter[UUID]) -> None:
        self._org_id = org_id

    def match_rows(self, model: type[OrganizationOwned]) -> ColumnElement[bool]:
        return model.org_id == self._org_id

    def select(self, model: type[OrganizationOwned], *columns: Any) -> Select[*tuple[Any, ...]]:
        """Selects columns, or by default all columns, from this organization's rows of model."""
        return select(*(columns or [model])).select_from(model).where(self.match_rows(model))

    def update(self, model: type[OrganizationOwned]) -> Update:
        return update(model).where(self.match_rows(model))

    def delete(self, model: type[OrganizationOwned]) -> Delete:
        return delete(model).where(self.match_rows(model))


ORG_ID: BindParameter[UUID] = bindparam("scope_org_id", type_=Uuid)
# Building a statement costs more CPU time than running it. Frequent requests therefore build
# theirs once, at import, from PREBUILT, and pass them to OrganizationScope.execute().
PREBUILT = OrganizationStatements(ORG_ID)

NEXT_TIMESTAMP = Organization.changed_at + dt.timedelta(microseconds=1)
ADVANCE_CHANGED_AT = (
    update(Organization)
    .where(Organization.id == ORG_ID)
    .values(changed_at=func.greatest(func.clock_timestamp(), NEXT_TIMESTAMP))
    .returning(Organization.changed_at)
)
NOTIFY = func.pg_notify(CHANGE_CHANNEL, bindparam("payload", type_=Text))
NOTIFY_CHANGE = select(NOTIFY)
ADVANCE_AND_NOTIFY = ADVANCE_CHANGED_AT.returning(NOTIFY).cte("change_lock")
# As the updated_at of a statement, it takes the change lock ahead of the statement's row locks.
LOCKING_TIMESTAMP = select(ADVANCE_AND_NOTIFY.c.changed_at).scalar_subquery()


class OrganizationScope(OrganizationStatements):
    """Builds one organization's statements, and runs them on one connection."""

    def __init__(self, connection: AsyncConnection, org_id: UUID) -> None:
        super().__init__(org_id)
        self.connection = connection
        self.org_id = org_id
        self._changed_at: dt.datetime | None = None
        self._notification = ChangeNotification(org_id=org_id)
        self._sent_payload: str | None = None

    async def execute(self, statement: Executable, **parameters: Any) -> Result[*tuple[Any, ...]]:
        """Runs a PREBUILT statement for this organization."""
        return await self.connection.execute(statement, {**parameters, ORG_ID.key: self.org_id})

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
            self._changed_at = (await self.execute(ADVANCE_CHANGED_AT)).scalar_one()
        return self._changed_at

    @property
    def has_change_lock(self) -> bool:
        return self._changed_at is not None

    async def lock_changes_with(
        self, statement: Executable, **parameters: Any
    ) -> Row[*tuple[Any, ...]] | None:
        """Takes the change lock, writes a row and notifies in one round trip.

        statement sets updated_at to LOCKING_TIMESTAMP, and returns it. If it matches no row,
        the result is None and the transaction must roll back.
        """
        self._sent_payload = self._notification.build_payloads()[0]
        result = await self.execute(statement, payload=self._sent_payload, **parameters)
        if row := result.one_or_none():
            self._changed_at = row.updated_at
        return row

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
        for payload in self._notification.build_payloads():
            if payload != self._sent_payload:
                await self.connection.execute(NOTIFY_CHANGE, {"payload": payload})


@asynccontextmanager
async def open_scope(engine: AsyncEngine, org_id: UUID) -> AsyncIterator[OrganizationScope]:
    """Opens a transaction that commits when the block ends and rolls back when it raises."""
    async with engine.begin() as connection:
        scope = OrganizationScope(connection, org_id)
        yield scope
        await scope.send_notification()


async def run_optimistically(
    engine: AsyncEngine, org_id: UUID, write: Callable[[OrganizationScope], Awaitable[Outcome]]
) -> Outcome:
    """Runs write in a transaction, and again in a new one after a ConcurrentChangeError.

    write can therefore do its reads ahead of the change lock, which keeps the lock short.
    Every write that phones send by themselves runs here, so that it waits without a connection.
    """
    async with write_semaphores.setdefault(
        org_id, asyncio.Semaphore(MAXIMUM_CONCURRENT_WRITE_COUNT)
    ):
        while True:
            with suppress(ConcurrentChangeError):
                async with open_scope(engine, org_id) as scope:
                    return await write(scope)


@asynccontextmanager
async def open_autocommit_scope(
    engine: AsyncEngine, org_id: UUID
) -> AsyncIterator[OrganizationScope]:
    """Saves the round trips of BEGIN and COMMIT. It cannot hold the change lock."""
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        yield OrganizationScope(connection, org_id)
