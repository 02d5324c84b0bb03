"""The readiness check."""

import asyncio
import logging
from http import HTTPStatus
from typing import Literal

import asyncpg
from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.dependencies import Engine
from aislemark.errors import ErrorReply, create_database_error
from aislemark.logs import describe_error
from aislemark.schemas import ApiModel

PROBE_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class HealthReply(ApiModel):
    status: Literal["ok"]


async def probe_database(engine: AsyncEngine) -> None:
    async with asyncio.timeout(PROBE_TIMEOUT_SECONDS), engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
        assert isinstance(driver_connection, asyncpg.Connection)
        try:
            await driver_connection.execute("SELECT 1")
        except asyncio.CancelledError:
            # SQLAlchemy would close the connection gracefully, which waits for the database.
            driver_connection.terminate()
            raise


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": ErrorReply}})
async def get_health(engine: Engine) -> HealthReply:
    try:
        await probe_database(engine)
    except Exception as error:
        logger.warning("The health check failed: %s", describe_error(error))
        raise create_database_error() from error
    return HealthReply(status="ok")
