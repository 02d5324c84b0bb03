import socket

import pytest
from aiosmtpd.smtp import AuthResult

from aislemark import mail
from aislemark.errors import UnavailableError
from aislemark.settings import Settings
from tests.support.mail import run_mail_server

ENCODED_CREDENTIALS = "audit%40example.com:p%2Fss%40word"


@pytest.fixture
def treat_loopback_as_remote(monkeypatch):
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", set())


class Authenticator:
    def __init__(self):
        self.logins = []

    def __call__(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def send_mail(settings):
    async def send(smtp_url, **overrides):
        mail_settings = Settings(**settings.model_dump() | {"smtp_url": smtp_url} | overrides)
        values = {"link": "http://localhost/", "code": "123456", "lifetime_minutes": 15}
        message = mail.build_message(
            mail_settings, "rep@example.com", "Subject", "sign_in_email", **values
        )
        await mail.send_message(mail_settings, message)

    return send


@pytest.mark.parametrize(
    ("overrides", "expected_sender"),
    [
        ({"public_url": "https://audit.example.com/"}, "Aislemark <no-reply@audit.example.com>"),
        ({"mail_sender": "Audits <audits@example.com>"}, "Audits <audits@example.com>"),
    ],
)
async def test_the_sender_follows_the_settings(send_mail, overrides, expected_sender):
    async with run_mail_server() as server:
        await send_mail(f"smtp://127.0.0.1:{server.port}", **overrides)

    assert [message["From"] for message in server.messages] == [expected_sender]


async def test_smtps_uses_tls_from_the_start(send_mail, tls_context):
    async with run_mail_server(tls_context) as server:
        await send_mail(f"smtps://127.0.0.1:{server.port}")

    assert len(server.messages) == 1


async def test_an_untrusted_certificate_is_refused(send_mail, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with run_mail_server(tls_context) as server:
        with pytest.raises(UnavailableError):
            await send_mail(f"smtps://127.0.0.1:{server.port}")


@pytest.mark.usefixtures("treat_loopback_as_remote")
async def test_decoded_credentials_are_sent_after_starttls(send_mail, tls_context):
    authenticator = Authenticator()

    async with run_mail_server(
        tls_context=tls_context, require_starttls=True, authenticator=authenticator
    ) as server:
        await send_mail(f"smtp://{ENCODED_CREDENTIALS}@127.0.0.1:{server.port}")

    assert authenticator.logins == [(b"audit@example.com", b"p/ss@word")]
    assert len(server.messages) == 1


@pytest.mark.usefixtures("treat_loopback_as_remote")
async def test_credentials_are_never_sent_to_another_machine_without_tls(send_mail):
    authenticator = Authenticator()

    async with run_mail_server(auth_require_tls=False, authenticator=authenticator) as server:
        with pytest.raises(UnavailableError):
            await send_mail(f"smtp://{ENCODED_CREDENTIALS}@127.0.0.1:{server.port}")

    assert authenticator.logins == []


async def test_a_server_that_never_answers_times_out(send_mail, monkeypatch):
    monkeypatch.setattr(mail, "DELIVERY_TIMEOUT_SECONDS", 0.01)

    with socket.create_server(("127.0.0.1", 0)) as silent_socket, pytest.raises(UnavailableError):
        await send_mail(f"smtp://127.0.0.1:{silent_socket.getsockname()[1]}")
