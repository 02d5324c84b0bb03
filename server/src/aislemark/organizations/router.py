from fastapi import APIRouter

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import Engine
from aislemark.organizations.options import get_organization_options
from aislemark.organizations.schemas import (
    OrganizationInput,
    OrganizationOptions,
    OrganizationRecord,
)
from aislemark.organizations.service import update_organization
from aislemark.scope import open_scope

router = APIRouter(tags=["organization"])


@router.put("/organization")
async def save_organization(
    engine: Engine, caller: SupervisorCaller, organization: OrganizationInput
) -> OrganizationRecord:
    async with open_scope(engine, caller.org_id) as scope:
        return await update_organization(scope, organization)


@router.get("/organization/options")
def list_organization_options(_caller: SupervisorCaller) -> OrganizationOptions:
    return get_organization_options()
