"""FastAPI dependencies that identify the caller and check the role or key scope."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aislemark.auth.sessions import Caller, authenticate_session, create_signed_out_error
from aislemark.dependencies import AppSettings, Engine
from aislemark.errors import ForbiddenError
from aislemark.integrations.api_keys import authenticate_api_key, create_scope_error, is_api_key
from aislemark.integrations.models import ApiKeyScope
from aislemark.users.models import Role

bearer_scheme = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_caller(
    engine: Engine, settings: AppSettings, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise create_signed_out_error()
    if is_api_key(credentials.credentials):
        raise create_scope_error()
    return await authenticate_session(engine, settings, credentials.credentials)


SignedInCaller = Annotated[Caller, Depends(get_caller)]


def check_supervisor_role(caller: Caller) -> None:
    if caller.role is not Role.SUPERVISOR:
        raise ForbiddenError("supervisor_required", "Only a supervisor can do this.")


async def get_supervisor(caller: SignedInCaller) -> Caller:
    check_supervisor_role(caller)
    return caller


SupervisorCaller = Annotated[Caller, Depends(get_supervisor)]


@dataclass(frozen=True)
class Principal:
    """A supervisor or an API key."""

    org_id: UUID
    user_id: UUID | None = None
    api_key_id: UUID | None = None


@dataclass(frozen=True)
class SupervisorOrKey:
    """A dependency that admits a supervisor, or an API key with key_scope."""

    key_scope: ApiKeyScope

    async def __call__(
        self, engine: Engine, settings: AppSettings, credentials: BearerCredentials
    ) -> Principal:
        if credentials and is_api_key(credentials.credentials):
            key = await authenticate_api_key(engine, credentials.credentials, self.key_scope)
            return Principal(key.org_id, api_key_id=key.id)
        caller = await get_caller(engine, settings, credentials)
        check_supervisor_role(caller)
        return Principal(caller.org_id, user_id=caller.user_id)


get_import_caller = SupervisorOrKey(ApiKeyScope.IMPORTS)

ImportCaller = Annotated[Principal, Depends(get_import_caller)]
ReportCaller = Annotated[Principal, Depends(SupervisorOrKey(ApiKeyScope.REPORTS))]
