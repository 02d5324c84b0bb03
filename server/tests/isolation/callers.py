"""Every kind of caller, as seen from the organization that owns the data."""

from dataclasses import dataclass

import httpx

from tests.support.api_keys import create_api_key, create_key_client
from tests.support.tenant import Tenant

ROLES = ["rep", "supervisor", "imports_key", "reports_key"]
# Each kind is a role, after the caller's relation to the owner.
INVALID_CALLERS = [
    "anonymous",
    "deactivated rep",
    "deactivated supervisor",
    "signed-out supervisor",
    "revoked imports_key",
    "revoked reports_key",
]
FOREIGN_CALLERS = [f"foreign {role}" for role in ROLES]


@dataclass
class Caller:
    client: httpx.AsyncClient
    role: str


async def create_key_caller(tenant, supervisor, relation, role):
    key = await create_api_key(supervisor, role.removesuffix("_key"))
    if relation == "revoked":
        (await supervisor.delete(f"/api-keys/{key['id']}")).raise_for_status()
    return Caller(create_key_client(tenant.app, key), role)


async def create_caller(owner, kind):
    """The relation "another" is a new, valid user or key of owner's organization."""
    tenant, supervisor = owner.tenant, owner.clients["supervisor"]
    if kind == "anonymous":
        transport = httpx.ASGITransport(tenant.app)
        return Caller(httpx.AsyncClient(transport=transport, base_url="http://localhost"), kind)
    relation, role = kind.split()
    if relation == "foreign":
        tenant = await Tenant.create(tenant.app)
        supervisor = await tenant.create_user("supervisor")
    if role.endswith("_key"):
        return await create_key_caller(tenant, supervisor, relation, role)

    client = await tenant.create_user(role)
    if role == "supervisor":
        # The scheduled job would otherwise add a row for this supervisor.
        await client.put("/report-email", json={"frequency": "none"})
    if relation == "deactivated":
        changes = {"active": False}
        (await supervisor.patch(f"/users/{client.user_id}", json=changes)).raise_for_status()
    if relation == "signed-out":
        (await client.post("/auth/sign-out")).raise_for_status()
    return Caller(client, role)
