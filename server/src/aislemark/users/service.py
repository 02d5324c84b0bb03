"""Lists, creates and changes an organization's users."""

from uuid import UUID, uuid5

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from aislemark.auth.models import SignInToken, UserSession
from aislemark.errors import ConflictError, NotFoundError
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User, match_email
from aislemark.users.schemas import Invitation, TeamMember, UserChanges


async def fetch_team(scope: OrganizationScope) -> list[TeamMember]:
    result = await scope.connection.execute(
        scope.select(User).order_by(func.lower(User.display_name), User.email)
    )
    return [TeamMember.model_validate(row) for row in result]


def create_email_taken_error(email: str) -> ConflictError:
    return ConflictError("email_taken", f"{email} already has an Aislemark account.")


async def check_email_is_available(scope: OrganizationScope, email: str) -> None:
    """Searches all organizations, because the email alone identifies a user at sign-in."""
    user = (await scope.connection.execute(select(User).where(match_email(email)))).one_or_none()
    if user is None:
        return
    if user.org_id != scope.org_id:
        raise create_email_taken_error(email)
    state = "is already on your team" if user.active else "is deactivated. Reactivate them instead"
    raise ConflictError("email_taken", f"{user.display_name} ({user.email}) {state}.")


async def create_user(scope: OrganizationScope, invitation: Invitation) -> TeamMember:
    # Phones store work under the user's id, so a user whom a restore removed must get it again.
    user_id = uuid5(scope.org_id, invitation.email.lower())
    changed_at = await scope.lock_changes()
    result = await scope.connection.execute(
        insert(User)
        .values(org_id=scope.org_id, id=user_id, updated_at=changed_at, **invitation.model_dump())
        .on_conflict_do_nothing()
        .returning(User)
    )
    user = result.one_or_none()
    if user is None:
        raise create_email_taken_error(invitation.email)
    return TeamMember.model_validate(user)


async def update_user(scope: OrganizationScope, user_id: UUID, changes: UserChanges) -> TeamMember:
    # The change lock also serializes two supervisors who demote each other.
    statement = await scope.build_synced_update(User)
    result = await scope.connection.execute(
        statement.where(User.id == user_id)
        .values(changes.model_dump(exclude_none=True))
        .returning(User)
    )
    user = result.one_or_none()
    if user is None:
        raise NotFoundError("user_not_found", "This person isn't on your team.")

    has_active_supervisor = await scope.connection.scalar(
        select(exists(scope.select(User).where(User.role == Role.SUPERVISOR, User.active)))
    )
    if not has_active_supervisor:
        raise ConflictError(
            "last_supervisor",
            f"{user.display_name} is the last active supervisor. "
            "Make someone else a supervisor first.",
        )
    if not user.active:
        for model in (UserSession, SignInToken):
            await scope.connection.execute(scope.delete(model).where(model.user_id == user_id))
    scope.notify_reps([user_id])
    return TeamMember.model_validate(user)
