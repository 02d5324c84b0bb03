"""FastAPI dependencies that identify the caller and check the role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aislemark.auth.sessions import Caller, authenticate_session, create_signed_out_error
from aislemark.dependencies import AppSettings, Engine
from aislemark.errors import ForbiddenError
from aislemark.users.models import Role

bearer_scheme = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_caller(
    engine: Engine, settings: AppSettings, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise create_signed_out_error()
    return await authenticate_session(engine, settings, credentials.credentials)


SignedInCaller = Annotated[Caller, Depends(get_caller)]


def check_supervisor_role(caller: Caller) -> None:
    if caller.role is not Role.SUPERVISOR:
        raise ForbiddenError("supervisor_required", "Only a supervisor can do this.")


async def get_supervisor(caller: SignedInCaller) -> Caller:
    check_supervisor_role(caller)
    return caller


SupervisorCaller = Annotated[Caller, Depends(get_supervisor)]
