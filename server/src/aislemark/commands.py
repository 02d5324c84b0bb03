"""What the `aislemark` commands share: settings, the database, and one-line failures."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

import aislemark.models  # noqa: F401  (a foreign key resolves only once its table is imported)
from aislemark.database import CONNECT_TIMEOUT_SECONDS, create_engine
from aislemark.errors import ApiError
from aislemark.settings import DatabaseSettings

# The id of the newest migration.
SCHEMA_REVISION = "0004"

Result = TypeVar("Result")
SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(" ".join(message.split()), err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        first_error = error.errors()[0]
        field_name = str(first_error["loc"][0])
        state = "not set" if first_error["type"] == "missing" else "invalid"
        description = settings_type.model_fields[field_name].description
        exit_with_error(f"{field_name.upper()} is {state}. Set it to {description}.")


async def check_database(database_url: str) -> None:
    """Exits unless database_url names a reachable database with the current schema."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except ValueError:
        # The parser's message can quote a part of the password.
        exit_with_error("DATABASE_URL is invalid. Check its port, options and percent-encoding.")
    except asyncpg.InvalidCatalogNameError as error:
        exit_with_error(
            f"PostgreSQL reports: {error}. Create it with `createdb`, or correct DATABASE_URL."
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        exit_with_error(
            f"Cannot connect to PostgreSQL: {str(error) or 'timeout'}. "
            "Start it, or correct DATABASE_URL."
        )

    try:
        revision = await connection.fetchval("SELECT version_num FROM alembic_version")
    except asyncpg.UndefinedTableError:
        revision = None
    finally:
        await connection.close()
    if revision != SCHEMA_REVISION:
        exit_with_error(
            f"The database's schema revision is {revision or 'missing'}, not {SCHEMA_REVISION}. "
            "Run `alembic upgrade head` in server/."
        )


def run_with_database(operation: Callable[[AsyncEngine], Awaitable[Result]]) -> Result:
    """Returns the result of operation on DATABASE_URL.

    An unusable database, or an ApiError from operation, exits with status 1 and one line.
    """
    database_url = load_settings(DatabaseSettings).database_url

    async def run_operation() -> Result:
        await check_database(database_url)
        engine = create_engine(database_url)
        try:
            return await operation(engine)
        except ApiError as error:
            exit_with_error(error.message)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
