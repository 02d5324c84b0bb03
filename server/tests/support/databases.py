"""Creates and drops temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/postgres"
SERVER_DIRECTORY = Path(__file__).parents[2]


def get_database_url(database_name):
    base_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    return urlsplit(base_url)._replace(path=f"/{database_name}").geturl()


async def execute_admin_statement(statement):
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def migrate_database(database_url, revision="head", command="upgrade"):
    subprocess.run(
        [sys.executable, "-m", "alembic", command, revision],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@asynccontextmanager
async def create_database(template_name="DEFAULT"):
    """Yields the URL of a new database, and drops it afterwards."""
    database_name = f"aislemark_test_{uuid4().hex}"
    await execute_admin_statement(f"CREATE DATABASE {database_name} TEMPLATE {template_name}")
    try:
        yield get_database_url(database_name)
    finally:
        await execute_admin_statement(f"DROP DATABASE {database_name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database(revision="head"):
    """Yields the URL of a new database that is migrated to revision, and drops it afterwards."""
    async with create_database() as database_url:
        await asyncio.to_thread(migrate_database, database_url, revision)
        yield database_url


@asynccontextmanager
async def copy_database(database_url):
    """Yields the URL of a copy of a database that has no connection, and drops it afterwards."""
    async with create_database(template_name=urlsplit(database_url).path[1:]) as copy_url:
        yield copy_url
