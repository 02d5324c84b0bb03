"""Runs the migrations against DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from aislemark.database import create_engine
from aislemark.models import metadata
from aislemark.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(DatabaseSettings().database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
