from fastapi import APIRouter

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import Engine
from aislemark.organizations.schemas import OrganizationInput, OrganizationRecord
from aislemark.organizations.service import update_organization
from aislemark.scope import open_scope

router = APIRouter(tags=["organization"])


@router.put("/organization")
async def save_organization(
    engine: Engine, caller: SupervisorCaller, organization: OrganizationInput
) -> OrganizationRecord:
    async with open_scope(engine, caller.org_id) as scope:
        return await update_organization(scope, organization)
