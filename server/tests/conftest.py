import asyncio
import secrets
import ssl
import subprocess
from functools import partial

import httpx
import pytest
from typer.testing import CliRunner

from aislemark.cli import app as cli
from aislemark.main import create_app
from aislemark.settings import Settings
from tests.support.databases import create_temporary_database
from tests.support.live import open_subscription, run_live_server
from tests.support.mail import run_mail_server
from tests.support.tenant import Tenant


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def mail_server():
    async with run_mail_server() as server:
        yield server


@pytest.fixture(scope="session")
def settings(database_url, mail_server, tmp_path_factory):
    return Settings(
        database_url=database_url,
        smtp_url=f"smtp://127.0.0.1:{mail_server.port}",
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path_factory.mktemp("media"),
        webhook_allowed_hosts="127.0.0.1",
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def anonymous(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")


@pytest.fixture(scope="module")
async def live_url(app):
    async with run_live_server(app) as url:
        yield url


@pytest.fixture
def subscribe(live_url):
    return partial(open_subscription, live_url)


@pytest.fixture
async def tenant(app):
    return await Tenant.create(app)


@pytest.fixture
async def other_tenant(app):
    return await Tenant.create(app)


@pytest.fixture
async def supervisor(tenant):
    return await tenant.create_user("supervisor")


@pytest.fixture
async def rep(tenant):
    return await tenant.create_user("rep")


@pytest.fixture
async def store_id(tenant):
    return await tenant.create_store()


@pytest.fixture
async def product_id(tenant):
    return await tenant.create_product()


@pytest.fixture
async def visit_id(tenant, store_id, rep):
    """A visit that is planned for rep today."""
    return await tenant.create_visit(store_id, rep.user_id)


@pytest.fixture(scope="session")
def environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_URL": settings.smtp_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@pytest.fixture
def run_command(environment):
    # The commands start their own event loop.
    return lambda *arguments, **overrides: asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env=environment | overrides
    )


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -days 1"
    names = "subjectAltName=IP:127.0.0.1,DNS:receiver.test"
    options = ["-addext", names, "-keyout", path, "-out", path]
    subprocess.run([*command.split(), *options], check=True, capture_output=True)
    return path


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """A server context whose certificate the client trusts."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context
