from uuid import UUID

from fastapi import APIRouter

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import Engine
from aislemark.forms.schemas import FormVersionRecord
from aislemark.forms.service import fetch_form_versions
from aislemark.scope import open_scope

router = APIRouter(prefix="/forms", tags=["forms"])


@router.get("/{form_id}/versions")
async def list_form_versions(
    engine: Engine, caller: SupervisorCaller, form_id: UUID
) -> list[FormVersionRecord]:
    """Lists a form's versions, newest first."""
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_form_versions(scope, form_id)
