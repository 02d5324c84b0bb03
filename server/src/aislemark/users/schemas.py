import datetime as dt

from pydantic import EmailStr, field_validator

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

    @field_validator("email")
    @classmethod
    def check_no_encoded_word(cls, email: str) -> str:
        """The To header would decode an RFC 2047 encoded word into another recipient."""
        if "=?" in email:
            raise ValueError('An email address cannot contain "=?".')
        return email


class UserChanges(ApiModel):
    """An absent or null field keeps its value."""

    display_name: Name | None = None
    role: Role | None = None
    active: bool | None = None
