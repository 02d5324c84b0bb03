import asyncio
import datetime as dt

import pytest

from aislemark.auth.models import SignInToken, UserSession
from aislemark.auth.tokens import MAXIMUM_FAILURES_PER_WINDOW


def get_wrong_code(mail):
    return f"{(int(mail.code) + 1) % 1_000_000:06}"


async def update_tokens(tenant, **values):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(scope.update(SignInToken).values(values))


async def test_a_link_returns_the_user_and_the_organization(request_mail, verify, tenant, rep):
    response = await verify(token=(await request_mail()).token)

    reply = response.json()
    assert (reply["user"]["id"], reply["user"]["role"]) == (str(rep.user_id), "rep")
    assert reply["organization"]["id"] == str(tenant.org_id)


async def test_a_code_returns_a_working_session(request_mail, verify, anonymous, rep):
    reply = (await verify(email=rep.email.upper(), code=(await request_mail()).code)).json()

    response = await anonymous.post(
        "/auth/sign-out", headers={"Authorization": f"Bearer {reply['sessionToken']}"}
    )

    assert response.status_code == 204


async def test_concurrent_uses_of_a_link_and_its_code_sign_in_once(
    request_mail, verify, tenant, rep
):
    mail = await request_mail()
    bodies = [{"token": mail.token}, {"email": rep.email, "code": mail.code}] * 4

    responses = await asyncio.gather(*(verify(**body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [200] + [410] * 7
    assert len(await tenant.fetch_rows(UserSession)) == 2  # The rep fixture holds the other one.


async def test_an_expired_link_and_its_code_are_gone(request_mail, verify, tenant, rep):
    mail = await request_mail()
    await update_tokens(tenant, expires_at=dt.datetime.now(dt.UTC) - dt.timedelta(seconds=1))

    assert (await verify(token=mail.token)).status_code == 410
    assert (await verify(email=rep.email, code=mail.code)).status_code == 410


@pytest.mark.parametrize(
    "body", [{"token": "unknown"}, {"token": "\x00"}, {"email": "a@example.com", "code": "123456"}]
)
async def test_an_unknown_token_is_gone(verify, body):
    assert (await verify(**body)).status_code == 410


async def test_the_code_of_an_earlier_email_still_works(request_mail, verify, rep):
    first_mail = await request_mail()
    await request_mail()

    assert (await verify(email=rep.email, code=first_mail.code)).status_code == 200


async def test_a_code_does_not_sign_in_another_user(request_mail, verify, supervisor):
    mail = await request_mail()

    assert (await verify(email=supervisor.email, code=mail.code)).status_code == 410


async def test_the_code_works_after_four_wrong_ones(request_mail, verify, rep):
    mail = await request_mail()
    for _ in range(4):
        response = await verify(email=rep.email, code=get_wrong_code(mail))
        assert (response.status_code, response.json()["code"]) == (422, "wrong_code")

    assert (await verify(email=rep.email, code=mail.code)).status_code == 200


async def test_five_concurrent_wrong_codes_void_the_code_and_the_link(request_mail, verify, rep):
    mail = await request_mail()

    responses = await asyncio.gather(
        *(verify(email=rep.email, code=get_wrong_code(mail)) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [410] + [422] * 4
    assert (await verify(email=rep.email, code=mail.code)).status_code == 410
    assert (await verify(token=mail.token)).status_code == 410


async def test_too_many_wrong_codes_in_a_day_block_codes_but_not_links(
    request_mail, verify, tenant, rep
):
    await request_mail()
    await update_tokens(tenant, failed_attempt_count=MAXIMUM_FAILURES_PER_WINDOW)
    mail = await request_mail()

    assert (await verify(email=rep.email, code=mail.code)).status_code == 429
    assert (await verify(token=mail.token)).status_code == 200


async def test_a_link_stays_void_after_deactivation_and_reactivation(
    request_mail, verify, supervisor, rep
):
    mail = await request_mail()
    await supervisor.patch(f"/users/{rep.user_id}", json={"active": False})
    await supervisor.patch(f"/users/{rep.user_id}", json={"active": True})

    assert (await verify(token=mail.token)).status_code == 410
