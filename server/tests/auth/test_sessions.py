import datetime as dt

import jwt
import pytest

from aislemark.auth.models import UserSession
from aislemark.auth.sessions import create_session


async def set_remaining_lifetime(tenant, lifetime):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(
            scope.update(UserSession).values(expires_at=dt.datetime.now(dt.UTC) + lifetime)
        )


def list_users(client, session_token):
    return client.get("/users", headers={"Authorization": f"Bearer {session_token}"})


async def test_sign_out_revokes_only_its_own_session(tenant, settings, supervisor, anonymous):
    async with tenant.open_scope() as scope:
        other_token = await create_session(scope, settings, supervisor.user_id)

    await supervisor.post("/auth/sign-out")

    assert (await supervisor.get("/users")).status_code == 401
    assert (await list_users(anonymous, other_token)).status_code == 200


async def test_an_expired_session_is_refused(tenant, supervisor):
    await set_remaining_lifetime(tenant, dt.timedelta(seconds=-1))

    assert (await supervisor.get("/users")).status_code == 401


async def test_use_renews_a_session_to_30_days(tenant, supervisor):
    await set_remaining_lifetime(tenant, dt.timedelta(days=1))

    await supervisor.get("/users")

    [session] = await tenant.fetch_rows(UserSession)
    assert round((session.expires_at - dt.datetime.now(dt.UTC)) / dt.timedelta(days=1)) == 30


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_a_missing_or_malformed_token_is_refused(anonymous, headers):
    response = await anonymous.get("/users", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "session_invalid")


async def test_a_token_signed_with_another_key_is_refused(anonymous, supervisor):
    claims = jwt.decode(supervisor.session_token, options={"verify_signature": False})
    key = jwt.Key.from_secret("another-secret-key-of-32-characters")
    session_token = jwt.encode(claims, key, "HS256")

    assert (await list_users(anonymous, session_token)).status_code == 401
