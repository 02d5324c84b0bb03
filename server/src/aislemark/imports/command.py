"""The `aislemark import` command."""

import datetime as dt
import re
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import Principal
from aislemark.commands import exit_with_error, run_with_database
from aislemark.database import JsonObject
from aislemark.errors import NotFoundError, convert_validation_error
from aislemark.imports.importer import (
    ImportRequest,
    OpenQuestionsError,
    preview_import,
    run_import,
)
from aislemark.imports.kinds import STOCK, UNITS_SOLD
from aislemark.imports.limits import MAXIMUM_FILE_SIZE
from aislemark.imports.models import ImportKind, ImportStatus
from aislemark.imports.numbers import SEPARATOR_LOCALES
from aislemark.imports.runs import create_run
from aislemark.imports.schemas import DateFormat, ImportOptions, ImportQuestion, QuestionType
from aislemark.organizations.models import Organization
from aislemark.scope import open_scope

DATE_FORMATS_BY_ORDER = {
    "dmy": DateFormat.DAY_FIRST,
    "mdy": DateFormat.MONTH_FIRST,
    "ymd": DateFormat.YEAR_FIRST,
    "my": DateFormat.MONTH_FIRST,
    "ym": DateFormat.YEAR_FIRST,
}


def parse_date_format(text: str) -> DateFormat:
    """Accepts spellings such as DD/MM/YYYY, d.m.yy and %d/%m/%Y."""
    letters = re.findall("[dmy]", text.lower().replace("%b", "m"))
    order = "".join(dict.fromkeys(letters))
    if order not in DATE_FORMATS_BY_ORDER:
        exit_with_error(f"--date-format must be one of {', '.join(DateFormat)}, not {text}.")
    return DATE_FORMATS_BY_ORDER[order]


def parse_columns(assignments: list[str]) -> dict[str, str | None]:
    columns = {}
    for assignment in assignments:
        field_name, separator, header = assignment.partition("=")
        if not separator:
            exit_with_error(f"--column must be FIELD=HEADER, not {assignment}.")
        columns[field_name] = header or None
    return columns


def describe_question(question: ImportQuestion) -> str:
    """Returns the question with the option that answers it."""
    if question.type in (QuestionType.DATE_FORMAT, QuestionType.DECIMAL_SEPARATOR):
        option = question.type.replace("_", "-")
        answers = (f'--{option} "{choice.value}" for {choice.label}' for choice in question.choices)
        return f"{question.message} Pass {' or '.join(answers)}."
    answer = f"--column {question.field}=HEADER"
    if question.type is QuestionType.PERIOD_END:
        answer = f"--period-end YYYY-MM-DD, or {answer}"
    if (question.type, question.field) == (QuestionType.MISSING_COLUMN, UNITS_SOLD.name):
        answer = f"{answer} or --column {STOCK.name}=HEADER"
    headers = ", ".join(f'"{choice.value}"' for choice in question.choices)
    return f"{question.message} Pass {answer}" + (f" with one of {headers}." if headers else ".")


async def execute_import(
    engine: AsyncEngine, request: ImportRequest, file_name: str, *, is_dry_run: bool
) -> JsonObject:
    async with open_scope(engine, request.org_id) as scope:
        organization = select(Organization.id).where(Organization.id == request.org_id)
        if await scope.connection.scalar(organization) is None:
            raise NotFoundError("unknown_organization", f"No organization has id {request.org_id}.")
        run = (
            None
            if is_dry_run
            else await create_run(
                scope, request.kind, file_name, Principal(scope.org_id), ImportStatus.RUNNING
            )
        )
    report = await (run_import(engine, request, run) if run else preview_import(engine, request))
    output = report.get_outcome().counts.model_dump(by_alias=True, exclude_none=True)
    output["skippedRows"] = report.list_skipped_rows()
    if is_dry_run:
        output["parsedRows"] = report.list_parsed_rows()
    return output


def import_file(
    kind: ImportKind,
    file: Annotated[Path, typer.Argument(help="A CSV file or an xlsx workbook.")],
    organization_id: Annotated[UUID, typer.Option()],
    column: Annotated[
        list[str] | None,
        typer.Option(metavar="FIELD=HEADER", help="Read FIELD from HEADER. FIELD= leaves it out."),
    ] = None,
    period_end: Annotated[
        dt.datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="The period end of sales rows that have none."),
    ] = None,
    date_format: Annotated[str | None, typer.Option(help="DD/MM/YYYY or MM/DD/YYYY.")] = None,
    decimal_separator: Annotated[str | None, typer.Option(help="A point or a comma.")] = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report without importing.")] = False,
) -> None:
    """Import a file, and print the counts and the skipped rows as JSON."""
    if decimal_separator not in (None, *SEPARATOR_LOCALES):
        exit_with_error(f'--decimal-separator must be "." or ",", not "{decimal_separator}".')
    try:
        options = ImportOptions(
            columns=parse_columns(column or []),
            period_end=period_end and period_end.date(),
            date_format=date_format and parse_date_format(date_format),
            decimal_separator=decimal_separator,
        )
        with file.open("rb") as opened_file:
            # One byte past the limit is enough for the importer to refuse the file.
            data = opened_file.read(MAXIMUM_FILE_SIZE + 1)
    except ValidationError as error:
        exit_with_error(convert_validation_error(error).message)
    except OSError as error:
        exit_with_error(f"Cannot read {file}: {error.strerror}.")
    request = ImportRequest(organization_id, kind, data, options)

    async def import_or_explain(engine: AsyncEngine) -> JsonObject:
        try:
            return await execute_import(engine, request, file.name, is_dry_run=dry_run)
        except OpenQuestionsError as error:
            exit_with_error(" ".join(map(describe_question, error.questions)))

    typer.echo(to_json(run_with_database(import_or_explain), by_alias=True))
