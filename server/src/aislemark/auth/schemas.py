from typing import Annotated

from pydantic import EmailStr, Field

from aislemark.organizations.schemas import OrganizationRecord
from aislemark.schemas import ApiModel
from aislemark.users.schemas import UserRecord


class SignInLinkRequest(ApiModel):
    email: EmailStr


class LinkVerification(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=200)]


class CodeVerification(ApiModel):
    email: EmailStr
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class Profile(ApiModel):
    user: UserRecord
    organization: OrganizationRecord


class SessionReply(Profile):
    session_token: str
