import asyncio
import datetime as dt

from aislemark.auth.links import MAXIMUM_PENDING_TOKEN_COUNT
from aislemark.auth.models import SignInToken


def request_link(client, email):
    return client.post("/auth/link", json={"email": email})


async def test_the_html_part_holds_the_same_link_and_code(request_mail, mail_server, rep, settings):
    mail = await request_mail()

    html = mail_server.get_messages(rep.email)[0].get_body(["html"]).get_content()
    assert mail.link.startswith(f"{settings.public_url}/sign-in?token=")
    assert f'href="{mail.link}"' in html
    assert f">{mail.code}<" in html


async def test_the_email_address_is_matched_ignoring_case(anonymous, mail_server, rep):
    await request_link(anonymous, rep.email.upper())

    assert len(mail_server.get_messages(rep.email)) == 1


async def test_an_unknown_email_is_told_to_ask_for_an_invitation(anonymous):
    response = await request_link(anonymous, "nobody@example.com")

    assert response.status_code == 404
    assert response.json() == {
        "code": "unknown_email",
        "message": "Ask your supervisor for an invitation.",
    }


async def test_a_deactivated_user_counts_as_unknown(anonymous, tenant):
    user = await tenant.create_user("rep", active=False)

    response = await request_link(anonymous, user.email)

    assert response.json()["code"] == "unknown_email"


async def test_only_hashes_are_stored(request_mail, tenant):
    mail = await request_mail()

    [row] = await tenant.fetch_rows(SignInToken)
    assert mail.token not in row.token_hash
    assert row.code_hash != mail.code


async def test_a_token_lasts_15_minutes(request_mail, tenant):
    await request_mail()

    [row] = await tenant.fetch_rows(SignInToken)
    assert round((row.expires_at - row.created_at) / dt.timedelta(minutes=1)) == 15


async def test_concurrent_requests_cannot_exceed_the_rate_limit(anonymous, mail_server, rep):
    responses = await asyncio.gather(
        *(request_link(anonymous, rep.email) for _ in range(MAXIMUM_PENDING_TOKEN_COUNT + 3))
    )

    assert [response.status_code for response in responses].count(429) == 3
    assert len(mail_server.get_messages(rep.email)) == MAXIMUM_PENDING_TOKEN_COUNT


async def test_used_links_do_not_count_toward_the_rate_limit(request_mail, verify, anonymous, rep):
    for _ in range(MAXIMUM_PENDING_TOKEN_COUNT):
        await verify(token=(await request_mail()).token)

    assert (await request_link(anonymous, rep.email)).status_code == 204


async def test_a_failed_delivery_is_reported_and_leaves_no_token(
    anonymous, mail_server, tenant, rep
):
    mail_server.refused_recipients.add(rep.email)

    response = await request_link(anonymous, rep.email)

    assert (response.status_code, response.json()["code"]) == (503, "mail_failed")
    assert await tenant.fetch_rows(SignInToken) == []
