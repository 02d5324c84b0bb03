import json
import socket
from uuid import UUID, uuid4

import pytest
from alembic.script import ScriptDirectory

from aislemark.commands import SCHEMA_REVISION
from tests.support.databases import SERVER_DIRECTORY, get_database_url


@pytest.fixture
def create_organization(run_command):
    return lambda email, *options, **overrides: run_command(
        "create-organization",
        "--name",
        "Solvera",
        "--supervisor-email",
        email,
        *options,
        **overrides,
    )


def get_error_line(result):
    assert (result.exit_code, result.stdout) == (1, "")
    [line] = result.stderr.splitlines()
    return line


def test_schema_revision_is_the_newest_migration():
    assert ScriptDirectory(SERVER_DIRECTORY / "migrations").get_current_head() == SCHEMA_REVISION


async def test_the_supervisor_of_a_new_organization_can_sign_in(
    create_organization, anonymous, mail_server
):
    email = f"{uuid4().hex}@example.com"

    result = await create_organization(email, "--time-zone", "Europe/Oslo", "--currency", "nok")
    await anonymous.post("/auth/link", json={"email": email})
    token = mail_server.read_sign_in_mail(email).token
    reply = (await anonymous.post("/auth/verify", json={"token": token})).json()

    organization = reply["organization"]
    assert UUID(json.loads(result.stdout)["organizationId"]) == UUID(organization["id"])
    assert (organization["timeZone"], organization["currency"]) == ("Europe/Oslo", "NOK")
    assert reply["user"]["role"] == "supervisor"


async def test_a_taken_email_is_refused(create_organization, rep):
    line = get_error_line(await create_organization(rep.email))

    assert line == f"{rep.email} already has an Aislemark account."


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [(["not-an-email"], "not a valid email"), (["a@example.com", "--time-zone", "Oz"], "Oz")],
)
async def test_an_invalid_option_is_refused(create_organization, arguments, expected_text):
    assert expected_text in get_error_line(await create_organization(*arguments))


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("DATABASE_URL", None, "DATABASE_URL is not set. Set it to a URL"),
        ("DATABASE_URL", "mysql://root:hunter2@localhost", "DATABASE_URL is invalid."),
        ("DATABASE_URL", "postgresql://root:hunter2/x@localhost", "DATABASE_URL is invalid."),
        ("SECRET_KEY", None, "SECRET_KEY is not set."),
        ("SECRET_KEY", "hunter2", "SECRET_KEY is invalid. Set it to 32 or more"),
        ("SECRET_KEY", "hunter2" * 9, "SECRET_KEY is invalid. Set it to 32 or more random"),
        ("SMTP_URL", "smtp://root:hunter2@localhost:port", "SMTP_URL is invalid."),
        ("PUBLIC_URL", "audit.example.com", "PUBLIC_URL is invalid."),
        ("MAIL_SENDER", "Audits", "MAIL_SENDER is invalid."),
        ("MEDIA_DIRECTORY", f"{__file__}/media", "Set MEDIA_DIRECTORY to a writable directory."),
    ],
)
async def test_a_bad_setting_is_named_without_its_secret(run_command, name, value, expected_text):
    line = get_error_line(await run_command("serve", "--port", "0", **{name: value}))

    assert expected_text in line
    assert "hunter2" not in line


async def test_an_unreachable_database_is_reported(create_organization):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://127.0.0.1:{unlistening_socket.getsockname()[1]}/aislemark"

        result = await create_organization("a@example.com", DATABASE_URL=url)

    assert get_error_line(result).endswith("Start it, or correct DATABASE_URL.")


@pytest.mark.parametrize(
    ("database_name", "expected_text"),
    [(f"missing_{uuid4().hex}", "createdb"), ("template1", "alembic upgrade head")],
    ids=["missing", "unmigrated"],
)
async def test_an_unprepared_database_is_reported(run_command, database_name, expected_text):
    result = await run_command("serve", "--port", "0", DATABASE_URL=get_database_url(database_name))

    assert expected_text in get_error_line(result)
