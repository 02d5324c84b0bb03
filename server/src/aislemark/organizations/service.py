"""Creates an organization, and reads and changes its settings."""

import datetime as dt
from functools import cache
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo, available_timezones

from babel.numbers import is_currency
from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.errors import InvalidInputError
from aislemark.organizations.models import Organization
from aislemark.organizations.schemas import OrganizationInput, OrganizationRecord
from aislemark.scope import OrganizationScope, open_scope
from aislemark.users.schemas import Invitation
from aislemark.users.service import create_user


@cache
def get_time_zone_names() -> set[str]:
    # These two files of a system's database are not zones that a phone knows.
    return available_timezones() - {"localtime", "Factory"}


def build_column_values(organization: OrganizationInput) -> dict[str, Any]:
    """Returns the row of organization, or refuses its time zone or currency."""
    if organization.time_zone not in get_time_zone_names():
        raise InvalidInputError(
            "unknown_time_zone",
            f"“{organization.time_zone}” isn't a time zone. Use a name such as America/Chicago.",
        )
    if not is_currency(organization.currency):
        raise InvalidInputError(
            "unknown_currency",
            f"“{organization.currency}” isn't a currency. Use a code such as USD or EUR.",
        )
    score_targets = organization.score_targets.model_dump(by_alias=True)
    return organization.model_dump() | {"score_targets": score_targets}


async def insert_organization(scope: OrganizationScope, organization: OrganizationInput) -> None:
    await scope.connection.execute(
        insert(Organization).values(id=scope.org_id, **build_column_values(organization))
    )


async def create_organization_with_supervisor(
    engine: AsyncEngine, organization: OrganizationInput, supervisor: Invitation
) -> UUID:
    org_id = uuid4()
    async with open_scope(engine, org_id) as scope:
        await insert_organization(scope, organization)
        await create_user(scope, supervisor)
    return org_id


async def fetch_organization(scope: OrganizationScope) -> OrganizationRecord:
    result = await scope.connection.execute(
        select(Organization).where(Organization.id == scope.org_id)
    )
    return OrganizationRecord.model_validate(result.one())


async def fetch_time_zone(scope: OrganizationScope) -> ZoneInfo:
    return ZoneInfo((await fetch_organization(scope)).time_zone)


async def fetch_local_date(scope: OrganizationScope) -> dt.date:
    """Returns today's date in the organization's time zone."""
    return dt.datetime.now(await fetch_time_zone(scope)).date()


async def update_organization(
    scope: OrganizationScope, organization: OrganizationInput
) -> OrganizationRecord:
    column_values = build_column_values(organization)
    await scope.lock_changes()
    await scope.connection.execute(
        update(Organization).where(Organization.id == scope.org_id).values(column_values)
    )
    scope.notify_all_reps()
    return await fetch_organization(scope)
