import asyncio
from uuid import uuid4

import pytest

from aislemark.users.models import User


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def invite(client, email, display_name="Maya Torres"):
    return client.post("/users", json={"email": email, "displayName": display_name, "role": "rep"})


async def test_an_invited_user_can_sign_in(supervisor, anonymous, mail_server, email):
    response = await invite(supervisor, email)
    await anonymous.post("/auth/link", json={"email": email})

    token = mail_server.read_sign_in_mail(email).token
    reply = (await anonymous.post("/auth/verify", json={"token": token})).json()

    assert response.status_code == 201
    assert response.json() == {**reply["user"], "lastSyncAt": None}


async def test_the_email_names_the_inviter_and_the_organization(supervisor, mail_server, email):
    await invite(supervisor, email)

    [message] = mail_server.get_messages(email)
    text = message.get_body(["plain"]).get_content()
    assert "Test supervisor added you to Test organization on Aislemark as a rep." in text


async def test_markup_in_a_name_stays_text(supervisor, mail_server, email):
    await invite(supervisor, email, "<b>Maya</b>")

    [message] = mail_server.get_messages(email)
    assert "&lt;b&gt;Maya&lt;/b&gt;" in message.get_body(["html"]).get_content()


async def test_a_teammates_email_is_refused_ignoring_case(supervisor, rep, mail_server):
    response = await invite(supervisor, rep.email.upper())

    assert response.status_code == 409
    assert response.json()["message"] == f"Test rep ({rep.email}) is already on your team."


async def test_a_deactivated_users_email_points_to_reactivation(tenant, supervisor):
    user = await tenant.create_user("rep", active=False)

    assert "Reactivate" in (await invite(supervisor, user.email)).json()["message"]


async def test_the_refusal_hides_the_name_of_another_organizations_user(supervisor, other_tenant):
    user = await other_tenant.create_user("rep")

    response = await invite(supervisor, user.email)

    assert response.json()["message"] == f"{user.email} already has an Aislemark account."


async def test_concurrent_invitations_create_one_user(supervisor, other_tenant, email):
    other_supervisor = await other_tenant.create_user("supervisor")

    responses = await asyncio.gather(
        invite(supervisor, email), invite(other_supervisor, email.upper())
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_a_failed_delivery_creates_no_user(tenant, supervisor, mail_server, email):
    mail_server.refused_recipients.add(email)

    response = await invite(supervisor, email)

    assert response.status_code == 503
    assert await tenant.fetch_rows(User, User.email == email) == []


async def test_a_rep_cannot_invite(rep, email):
    assert (await invite(rep, email)).status_code == 403


async def test_an_address_with_an_encoded_word_is_refused(supervisor):
    assert (await invite(supervisor, "=?utf-8?q?other?=@example.com")).status_code == 422
