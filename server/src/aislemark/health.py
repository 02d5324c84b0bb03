"""The readiness check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from aislemark.dependencies import Engine
from aislemark.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthReply(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(engine: Engine) -> HealthReply:
    async with engine.connect() as connection:
        await connection.execute(select(1))
    return HealthReply(status="ok")
