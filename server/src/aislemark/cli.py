"""The `aislemark` command."""

import asyncio
import json
import sys
import tempfile
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from aislemark.commands import check_database, exit_with_error, load_settings, run_with_database
from aislemark.errors import convert_validation_error
from aislemark.imports.command import import_file
from aislemark.logs import build_logging_config
from aislemark.organizations.schemas import DEFAULT_SCORE_TARGETS, OrganizationInput
from aislemark.organizations.service import create_organization_with_supervisor
from aislemark.settings import Settings
from aislemark.users.models import Role
from aislemark.users.schemas import Invitation

MAXIMUM_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 30
# On a busy machine, uvicorn's default of 5 s kills each worker before it has imported the app.
WORKER_TIMEOUT_SECONDS = 60

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("import")(import_file)


@app.callback()
def describe_command() -> None:
    """Runs and administers the Aislemark server."""


def prepare_media_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=media_directory).close()
    except OSError as error:
        exit_with_error(
            f"Cannot write to {media_directory}: {error.strerror}. "
            "Set MEDIA_DIRECTORY to a writable directory."
        )


def raise_open_file_limit() -> None:
    """A phone holds two sockets, and Linux's usual soft limit is 1,024 descriptors."""
    if sys.platform == "linux":
        import resource

        _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
        resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))


@app.command()
def serve(
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
    host: Annotated[str, typer.Option(help="0.0.0.0 accepts other machines.")] = "127.0.0.1",
) -> None:
    """Run the HTTP server."""
    settings = load_settings(Settings)
    asyncio.run(check_database(settings.database_url))
    prepare_media_directory(settings.media_directory)
    raise_open_file_limit()
    uvicorn.run(
        "aislemark.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=build_logging_config(),
        ws_max_size=MAXIMUM_WEBSOCKET_MESSAGE_BYTES,
        # Messages have about 20 bytes, and a compressor holds tens of KB for each connection.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_TIMEOUT_SECONDS,
        server_header=False,
    )


@app.command()
def create_organization(
    name: Annotated[str, typer.Option()],
    supervisor_email: Annotated[str, typer.Option(help="The first supervisor signs in with it.")],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as America/Chicago.")] = "UTC",
    currency: Annotated[str, typer.Option(help="An ISO 4217 code.")] = "USD",
) -> None:
    """Create an organization and its first supervisor, and print the organization's id."""
    try:
        organization = OrganizationInput(
            name=name,
            time_zone=time_zone,
            currency=currency.upper(),
            score_targets=DEFAULT_SCORE_TARGETS,
        )
        supervisor = Invitation(
            email=supervisor_email,
            display_name=supervisor_email.partition("@")[0],
            role=Role.SUPERVISOR,
        )
    except ValidationError as error:
        exit_with_error(convert_validation_error(error).message)
    org_id = run_with_database(
        lambda engine: create_organization_with_supervisor(engine, organization, supervisor)
    )
    typer.echo(json.dumps({"organizationId": str(org_id)}))


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI description of the HTTP API."""
    # Building the routes would add a third to the start-up of every other command.
    from aislemark.main import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2))
