import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from aislemark.auth.models import SignInToken, UserSession
from aislemark.cleanup_jobs import CREDENTIAL_CLEANUP_LOCK_KEY, delete_expired_credentials


def get_time(**offset):
    return dt.datetime.now(dt.UTC) + dt.timedelta(**offset)


@pytest.fixture
def insert_token(tenant, rep):
    return lambda **values: tenant.insert_entity(
        SignInToken, user_id=rep.user_id, token_hash=uuid4().hex, code_hash="", **values
    )


async def fetch_token_ids(tenant):
    return [row.id for row in await tenant.fetch_rows(SignInToken)]


async def test_the_scheduled_job_deletes_only_expired_tokens(app, tenant, insert_token):
    await insert_token(expires_at=get_time(minutes=-1))
    valid_token_id = await insert_token(expires_at=get_time(minutes=10))
    [job] = [job for job in app.state.scheduler.get_jobs() if "credentials" in job.name]

    await job.func(*job.args)

    assert await fetch_token_ids(tenant) == [valid_token_id]


async def test_a_token_with_wrong_codes_is_kept_for_a_day(app, tenant, insert_token):
    values = {"expires_at": get_time(hours=-1), "failed_attempt_count": 1}
    recent_token_id = await insert_token(created_at=get_time(hours=-23), **values)
    await insert_token(created_at=get_time(hours=-25), **values)

    await delete_expired_credentials(app.state.engine)

    assert await fetch_token_ids(tenant) == [recent_token_id]


async def test_only_expired_sessions_are_deleted(app, tenant, supervisor):
    await tenant.insert_entity(
        UserSession, user_id=supervisor.user_id, expires_at=get_time(minutes=-1)
    )

    await delete_expired_credentials(app.state.engine)

    assert len(await tenant.fetch_rows(UserSession)) == 1
    assert (await supervisor.get("/users")).status_code == 200


async def test_the_job_does_nothing_while_another_process_runs_it(app, tenant, insert_token):
    async with app.state.engine.begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(CREDENTIAL_CLEANUP_LOCK_KEY)))
        token_id = await insert_token(expires_at=get_time(minutes=-1))

        await delete_expired_credentials(app.state.engine)

        assert await fetch_token_ids(tenant) == [token_id]
