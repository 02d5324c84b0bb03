"""The one import pipeline, which the HTTP routes and the command line share."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.errors import InvalidInputError
from aislemark.imports.downloads import compress_skipped_rows
from aislemark.imports.kinds import KINDS
from aislemark.imports.mapping import ColumnMapping, list_known_headers
from aislemark.imports.models import ImportKind
from aislemark.imports.parsing import ParsedFile, parse_table
from aislemark.imports.references import (
    References,
    check_references_remain,
    fetch_references,
)
from aislemark.imports.runs import (
    RunContext,
    complete_run,
    fetch_remembered_headers,
    supervise_run,
)
from aislemark.imports.schemas import (
    ImportOptions,
    ImportQuestion,
    ImportResult,
    ParsedRow,
    SkippedRow,
)
from aislemark.imports.table import Table, open_table
from aislemark.imports.writers import WRITERS, WriteOutcome, WriteRequest
from aislemark.scope import open_scope

LISTED_SKIPPED_ROW_COUNT = 20
PARSING_PROGRESS_PCT = 5
PARSED_PROGRESS_PCT = 20

# Bounds the memory and the database connections that one process spends on imports.
import_slots = asyncio.Semaphore(3)


class OpenQuestionsError(InvalidInputError):
    def __init__(self, questions: list[ImportQuestion]) -> None:
        super().__init__("open_questions", " ".join(question.message for question in questions))
        self.questions = questions


@dataclass(frozen=True)
class ImportRequest:
    org_id: UUID
    kind: ImportKind
    data: bytes
    options: ImportOptions


@dataclass
class ImportReport:
    table: Table
    mapping: ColumnMapping
    is_mapping_remembered: bool
    references: References
    parsed: ParsedFile
    # None while parsed has questions.
    outcome: WriteOutcome | None = None

    def get_outcome(self) -> WriteOutcome:
        if self.outcome is None:
            raise OpenQuestionsError(self.parsed.questions)
        return self.outcome

    def build_result(self) -> ImportResult:
        return ImportResult(
            **dict(self.get_outcome().counts),
            skipped_count=len(self.parsed.problems),
            skipped_rows=self.list_skipped_rows(LISTED_SKIPPED_ROW_COUNT),
        )

    def list_skipped_rows(self, limit: int | None = None) -> list[SkippedRow]:
        return [SkippedRow.model_validate(problem) for problem in self.parsed.problems[:limit]]

    def list_parsed_rows(self, limit: int | None = None) -> list[ParsedRow]:
        kind = self.mapping.kind
        names = [field.attribute for field in kind.fields]
        return [
            kind.row_model.model_validate(dict(zip(names, row, strict=True)))
            for row in self.parsed.rows[:limit]
        ]


async def read_file(engine: AsyncEngine, request: ImportRequest) -> ImportReport:
    kind, options = KINDS[request.kind], request.options
    table = await asyncio.to_thread(open_table, request.data, list_known_headers(kind, options))
    async with open_scope(engine, request.org_id) as scope:
        digest = table.compute_header_digest()
        remembered_headers = await fetch_remembered_headers(scope, request.kind, digest)
        mapping = ColumnMapping(kind, table.headers, options, remembered_headers)
        references = await fetch_references(scope, kind.key_fields)
    parsed = await asyncio.to_thread(parse_table, table, mapping, options, references)
    return ImportReport(table, mapping, bool(remembered_headers), references, parsed)


async def preview_import(engine: AsyncEngine, request: ImportRequest) -> ImportReport:
    """Reports the open questions or, without any, what a run would do. It writes nothing."""
    async with import_slots:
        report = await read_file(engine, request)
        if not report.parsed.questions:
            async with open_scope(engine, request.org_id) as scope:
                write_request = WriteRequest(scope, report.parsed.rows, report.references, None)
                report.outcome = await WRITERS[request.kind](write_request)
    return report


async def run_import(engine: AsyncEngine, request: ImportRequest, run: RunContext) -> ImportReport:
    """Imports every valid row in one transaction, and records the outcome on run."""
    async with supervise_run(engine, run), import_slots:
        run.progress_pct = PARSING_PROGRESS_PCT
        report = await read_file(engine, request)
        parsed = report.parsed
        if parsed.questions:
            raise OpenQuestionsError(parsed.questions)
        skipped_rows_csv = await asyncio.to_thread(compress_skipped_rows, parsed.problems)
        run.progress_pct = PARSED_PROGRESS_PCT
        async with open_scope(engine, request.org_id) as scope:
            # An organization's imports write one at a time, so each sees the other's missions.
            lock_key = func.hashtextextended(f"import {request.org_id}", 0)
            await scope.connection.execute(select(func.pg_advisory_xact_lock(lock_key)))
            write_request = WriteRequest(scope, parsed.rows, report.references, run)
            report.outcome = await WRITERS[request.kind](write_request)
            # The writer holds the change lock, so nothing can be removed after this check.
            await check_references_remain(
                scope, report.mapping.kind, report.references, parsed.rows
            )
            await complete_run(
                scope,
                run,
                result=report.build_result().model_dump(mode="json", by_alias=True),
                skipped_rows_csv=skipped_rows_csv,
                header_digest=report.table.compute_header_digest(),
                column_mapping={
                    field.name: header for field, header in report.mapping.decisions.items()
                },
            )
    return report
