"""Reads the log of one server process, after requests that carry each kind of credential."""

import re
from dataclasses import dataclass
from urllib.parse import urlsplit
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from tests.operation.support import create_client, open_websocket, read_remaining_output
from tests.support.api_keys import create_api_key
from tests.support.database_proxy import run_database_proxy
from tests.support.images import upload_photo
from tests.support.servers import run_server_process
from tests.support.tenant import Tenant

WEBHOOK_URL = "http://127.0.0.1/hook-path-credential"
ALLOWED_HOSTS = {"WEBHOOK_ALLOWED_HOSTS": "127.0.0.1"}


@dataclass
class Run:
    output: str
    credentials: dict[str, str]
    failed_response: httpx.Response


async def cause_database_error(app, client):
    """PostgreSQL's message quotes the refused row, which holds the webhook's URL and secret."""
    async with app.state.engine.begin() as connection:
        check = f"CHECK (url <> '{WEBHOOK_URL}')"
        await connection.execute(text(f"ALTER TABLE webhook ADD CONSTRAINT fault {check}"))
    try:
        webhook = {"url": WEBHOOK_URL, "events": ["visit.synced"]}
        return await client.post("/webhooks", json=webhook, headers={"Connection": "close"})
    finally:
        async with app.state.engine.begin() as connection:
            await connection.execute(text("ALTER TABLE webhook DROP CONSTRAINT fault"))


async def send_credentials(server, client, supervisor, mail_server):
    """Returns the credentials that the requests carried, by name."""
    await supervisor.post("/auth/link", json={"email": supervisor.email})
    mail = mail_server.read_sign_in_mail(supervisor.email)
    await client.get(f"/sign-in?token={mail.token}")
    await client.get(f"/sign-in%3Ftoken={mail.token}")
    await client.post("/auth/verify", json={"email": supervisor.email, "code": mail.code})
    await client.post("/auth/verify", json={"token": mail.token})
    # The mail server offers no authentication, so this delivery fails.
    assert (await client.post("/auth/link", json={"email": supervisor.email})).status_code == 503

    key = await create_api_key(client, "reports")
    await client.get("/reports/forms", headers={"Authorization": f"Bearer {key['token']}"})
    photo_id = uuid4()
    await upload_photo(client, photo_id=photo_id)
    photo_url = httpx.URL((await client.get(f"/photos/{photo_id}")).json()["url"])
    (await client.get(photo_url)).raise_for_status()
    async with open_websocket(server, supervisor) as websocket:
        await websocket.recv()
    return {
        "sign-in token": mail.token,
        "sign-in code": mail.code,
        "session token": supervisor.session_token,
        "API key": key["token"],
        "photo signature": photo_url.params["signature"],
    }


def add_password(url):
    """A server that needs no password ignores it."""
    parts = urlsplit(url)
    if parts.password:
        return url
    netloc = f"{parts.username or 'mailer'}:{uuid4().hex}@{parts.hostname}:{parts.port}"
    return parts._replace(netloc=netloc).geturl()


@pytest.fixture(scope="module")
async def run(app, environment, mail_server):
    supervisor = await (await Tenant.create(app)).create_user("supervisor")
    async with run_database_proxy(environment["DATABASE_URL"]) as database_proxy:
        urls = {
            "DATABASE_URL": add_password(database_proxy.url),
            "SMTP_URL": add_password(environment["SMTP_URL"]),
        }
        async with (
            run_server_process(environment | urls | ALLOWED_HOSTS) as server,
            create_client(server, supervisor) as client,
        ):
            credentials = await send_credentials(server, client, supervisor, mail_server)
            failed_response = await cause_database_error(app, client)
            database_proxy.stop()
            await client.get("/sync", headers={"X-Request-ID": "id-from-the-proxy"})
            server.process.terminate()
            output = await read_remaining_output(server)
    credentials |= {name: urlsplit(url).password for name, url in urls.items()}
    credentials |= {"key": environment["SECRET_KEY"], "row": "whsec_", "parameter": WEBHOOK_URL}
    return Run(output, credentials, failed_response)


def list_levels(output, request_id):
    return re.findall(rf"^(\w+): \S+ \[{request_id}\]", output, re.MULTILINE)


def test_the_log_holds_no_credential(run):
    leaked_names = [
        name
        for name, value in run.credentials.items()
        # A code could also be a part of a request id.
        if re.search(rf"(?<![0-9a-f]){re.escape(value)}", run.output)
    ]

    assert '"GET /sign-in HTTP/1.1" 200' in run.output
    assert leaked_names == []


def test_an_unexpected_error_is_answered_with_an_error_reply(run):
    response = run.failed_response

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_the_access_line_and_the_error_carry_the_id_of_the_reply(run):
    assert list_levels(run.output, run.failed_response.headers["X-Request-ID"]) == ["INFO", "ERROR"]


def test_a_database_error_is_logged_with_its_statement(run):
    assert "SQLSTATE 23514 in INSERT INTO webhook" in run.output


def test_a_lost_database_is_a_warning_under_the_id_from_the_proxy(run):
    assert list_levels(run.output, "id-from-the-proxy") == ["WARNING", "INFO"]
