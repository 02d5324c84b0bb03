"""Creates or drops the database that DATABASE_URL names: python -m dev.database create|drop."""

import asyncio
import os
import sys
from urllib.parse import unquote, urlsplit

import asyncpg

CONNECT_TIMEOUT_SECONDS = 10


async def apply_action(action: str, database_url: str) -> None:
    database_name = unquote(urlsplit(database_url).path.lstrip("/"))
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        identifier = await connection.fetchval("SELECT quote_ident($1)", database_name)
        exists = await connection.fetchval(
            "SELECT true FROM pg_database WHERE datname = $1", database_name
        )
        if action == "create" and not exists:
            await connection.execute(f"CREATE DATABASE {identifier}")
        elif action == "drop" and exists:
            await connection.execute(f"DROP DATABASE {identifier} WITH (FORCE)")
    finally:
        await connection.close()


def run_command() -> None:
    if sys.argv[1:] not in (["create"], ["drop"]) or "DATABASE_URL" not in os.environ:
        sys.exit(__doc__)
    database_url = os.environ["DATABASE_URL"]
    address = urlsplit(database_url).netloc.rpartition("@")[2]
    example = "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/aislemark_dev"
    try:
        asyncio.run(apply_action(sys.argv[1], database_url))
    except OSError:
        sys.exit(f"PostgreSQL is unreachable at {address}: start it, or set {example}.")
    except (asyncpg.PostgresError, asyncpg.InterfaceError, ValueError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(
            f"Cannot use PostgreSQL at {address} ({cause}): "
            f"set {example} for a role that may create databases."
        )


if __name__ == "__main__":
    run_command()
