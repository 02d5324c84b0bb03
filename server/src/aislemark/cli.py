"""The `aislemark` command."""

import json

import typer

from aislemark.main import create_app

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_command() -> None:
    """Runs and administers the Aislemark server."""


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI description of the HTTP API."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
