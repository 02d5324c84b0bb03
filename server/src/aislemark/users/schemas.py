import datetime as dt

from pydantic import EmailStr

from aislemark.schemas import ApiModel, Name, SyncedRecord
from aislemark.users.models import Role


class UserRecord(SyncedRecord):
    email: str
    display_name: str
    role: Role
    active: bool


class TeamMember(UserRecord):
    last_sync_at: dt.datetime | None


class Invitation(ApiModel):
    email: EmailStr
    display_name: Name
    role: Role


class UserChanges(ApiModel):
    """An absent or null field keeps its value."""

    display_name: Name | None = None
    role: Role | None = None
    active: bool | None = None
