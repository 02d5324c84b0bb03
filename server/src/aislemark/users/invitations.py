"""Adds a user to an organization and tells them by email."""

from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.mail import build_message, send_message
from aislemark.organizations.service import fetch_organization
from aislemark.scope import open_scope
from aislemark.settings import Settings
from aislemark.users.models import User
from aislemark.users.schemas import Invitation, TeamMember
from aislemark.users.service import check_email_is_available, create_user


async def send_invitation(
    engine: AsyncEngine, settings: Settings, caller: Caller, invitation: Invitation
) -> TeamMember:
    """Sends the email before it creates the user, so that a failed delivery can be repeated."""
    async with open_scope(engine, caller.org_id) as scope:
        await check_email_is_available(scope, invitation.email)
        organization = await fetch_organization(scope)
        inviter_name = await scope.connection.scalar(
            scope.select(User, User.display_name).where(User.id == caller.user_id)
        )

    message = build_message(
        settings,
        invitation.email,
        "You're invited to Aislemark",
        "invitation_email",
        invitation=invitation,
        inviter_name=inviter_name,
        organization_name=organization.name,
    )
    await send_message(settings, message)

    async with open_scope(engine, caller.org_id) as scope:
        return await create_user(scope, invitation)
