"""The engine and the base classes of all tables."""

import datetime as dt
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import (
    AdaptedConnection,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Text,
    event,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import DBAPIError, DisconnectionError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]

CONNECT_TIMEOUT_SECONDS = 10
# For each process. Four processes fit PostgreSQL's default of 100 connections.
POOL_SIZE = 20


class DatabaseConnectError(Exception):
    """No connection could be opened. It is no ApiError, which would refuse a pushed item."""


def is_database_unavailable(error: BaseException) -> bool:
    """Returns whether error comes from a lost or overloaded database, so that a retry can work."""
    if isinstance(error, BaseExceptionGroup):
        return all(map(is_database_unavailable, error.exceptions))
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or isinstance(error, OperationalError)
    # COPY bypasses SQLAlchemy's errors.
    if isinstance(error, asyncpg.PostgresConnectionError | asyncpg.OperatorInterventionError):
        return True
    # A command timeout and a request's deadline raise TimeoutError.
    return isinstance(error, DatabaseConnectError | PoolTimeoutError | TimeoutError)


def discard_closed_connection(
    dbapi_connection: AdaptedConnection, _entry: object, _proxy: object
) -> None:
    """Replaces pool_pre_ping's three round trips: asyncpg notices a closed socket by itself."""
    if dbapi_connection.driver_connection.is_closed():
        raise DisconnectionError


def create_engine(database_url: str, command_timeout_seconds: float | None = None) -> AsyncEngine:
    async def open_connection() -> Any:
        # asyncpg parses the URL itself, because it rejects libpq options such as sslmode
        # when SQLAlchemy passes them as keyword arguments.
        try:
            connection = await asyncpg.connect(
                database_url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=command_timeout_seconds,
            )
            # Compiling a plan takes 0.1 s or more, on each run, which no statement here repays.
            await connection.execute("SET jit = off")
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseConnectError(repr(error)) from error
        return connection

    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        hide_parameters=True,
        pool_size=POOL_SIZE,
        # An overflow connection is closed after each use, so a peak would reconnect continually.
        max_overflow=0,
        # Reusing the latest connections finds their statements prepared.
        pool_use_lifo=True,
        # Shorter than the idle timeouts after which firewalls drop a connection silently.
        pool_recycle=180,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        dt.datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class OrganizationOwned(Base):
    """A table whose keys start with org_id, because clients choose record ids."""

    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)


class Entity(OrganizationOwned):
    """An organization-owned table with its own id."""

    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organization.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SyncedEntity(Entity):
    """A table that phones pull. Writes stamp updated_at with OrganizationScope.lock_changes()."""

    __abstract__ = True

    version: Mapped[int] = mapped_column(server_default="1", sort_order=1)
    updated_at: Mapped[dt.datetime] = mapped_column(sort_order=1)
    deleted_at: Mapped[dt.datetime | None] = mapped_column(sort_order=1)


def create_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Returns a foreign key from column_name to an entity of the same organization."""
    return ForeignKeyConstraint(
        ["org_id", column_name], [f"{table_name}.org_id", f"{table_name}.id"]
    )
