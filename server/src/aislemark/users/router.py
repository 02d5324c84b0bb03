from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.scope import open_scope
from aislemark.users.invitations import send_invitation
from aislemark.users.schemas import Invitation, TeamMember, UserChanges
from aislemark.users.service import fetch_team, update_user

router = APIRouter(prefix="/users", tags=["users"])


@router.get("")
async def list_users(engine: Engine, caller: SupervisorCaller) -> list[TeamMember]:
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_team(scope)


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_user(
    engine: Engine, settings: AppSettings, caller: SupervisorCaller, invitation: Invitation
) -> TeamMember:
    return await send_invitation(engine, settings, caller, invitation)


@router.patch("/{user_id}")
async def change_user(
    engine: Engine, caller: SupervisorCaller, user_id: UUID, changes: UserChanges
) -> TeamMember:
    async with open_scope(engine, caller.org_id) as scope:
        return await update_user(scope, user_id, changes)
