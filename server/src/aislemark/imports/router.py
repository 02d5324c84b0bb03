import asyncio
import datetime as dt
import gzip
import logging
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Any
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Query, Response, UploadFile
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import ImportCaller
from aislemark.dependencies import AppSettings, Engine
from aislemark.errors import ApiError, NotFoundError
from aislemark.imports.downloads import build_template, compress_skipped_rows
from aislemark.imports.importer import ImportReport, ImportRequest, preview_import, run_import
from aislemark.imports.models import ImportKind, ImportRun, ImportStatus
from aislemark.imports.runs import (
    RunContext,
    create_run,
    fetch_import_record,
    fetch_import_records,
    start_run,
)
from aislemark.imports.schemas import (
    DateFormat,
    DecimalSeparator,
    GeneratedMission,
    ImportOptions,
    ImportPreview,
    ImportRecord,
    MappedField,
    MissionImportReply,
)
from aislemark.imports.uploads import get_upload_path, read_upload, write_upload
from aislemark.scope import open_scope

PREVIEW_ROW_COUNT = 20
UNNAMED_FILE = "Unnamed file"
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}

logger = logging.getLogger(__name__)
router = APIRouter(tags=["imports"])


def create_csv_response(content: bytes, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type="text/csv", headers=headers)


async def save_preview(
    engine: AsyncEngine, org_id: UUID, import_id: UUID, report: ImportReport
) -> ImportPreview:
    """Keeps the preview's skipped rows for download, and returns the reply."""
    parsed, mapping = report.parsed, report.mapping
    skipped_rows_csv = await asyncio.to_thread(compress_skipped_rows, parsed.problems)
    async with open_scope(engine, org_id) as scope:
        await scope.connection.execute(
            scope.update(ImportRun)
            .where(ImportRun.id == import_id, ImportRun.status != ImportStatus.SUCCEEDED)
            .values(skipped_rows_csv=skipped_rows_csv)
        )
        record = await fetch_import_record(scope, import_id)
    return ImportPreview(
        id=import_id,
        kind=record.kind,
        file_name=record.file_name,
        columns=report.table.describe_columns(),
        fields=[
            MappedField(
                field=field.name,
                label=field.label,
                is_required=mapping.kind.is_required(field),
                header=mapping.headers.get(field),
            )
            for field in mapping.kind.fields
        ],
        is_mapping_remembered=report.is_mapping_remembered,
        questions=parsed.questions,
        result=None if parsed.questions else report.build_result(),
        parsed_rows=report.list_parsed_rows(PREVIEW_ROW_COUNT),
    )


async def run_in_background(
    engine: AsyncEngine, request: ImportRequest, run: RunContext, upload_path: Path
) -> None:
    try:
        await run_import(engine, request, run)
    except ApiError as error:
        # run_import has stored the message, which the client reads by polling.
        logger.info("Import %s was refused with %s", run.id, error.code)
    else:
        await asyncio.to_thread(upload_path.unlink, missing_ok=True)


@router.post("/imports", status_code=HTTPStatus.CREATED)
async def upload_import(
    caller: ImportCaller,
    engine: Engine,
    settings: AppSettings,
    kind: Annotated[ImportKind, Form()],
    file: UploadFile,
) -> ImportPreview:
    """Keeps the file for a day, and returns its first preview."""
    request = ImportRequest(caller.org_id, kind, await file.read(), ImportOptions())
    report = await preview_import(engine, request)
    async with open_scope(engine, caller.org_id) as scope:
        # React Native's FormData percent-encodes the name.
        file_name = unquote(file.filename or UNNAMED_FILE)
        run = await create_run(scope, kind, file_name, caller, ImportStatus.UPLOADED)
        upload_path = get_upload_path(settings, caller.org_id, run.id)
        await asyncio.to_thread(write_upload, upload_path, request.data)
    return await save_preview(engine, caller.org_id, run.id, report)


@router.post("/imports/{import_id}/preview")
async def preview_uploaded_import(
    caller: ImportCaller,
    engine: Engine,
    settings: AppSettings,
    import_id: UUID,
    options: ImportOptions,
) -> ImportPreview:
    async with open_scope(engine, caller.org_id) as scope:
        record = await fetch_import_record(scope, import_id)
    data = await asyncio.to_thread(read_upload, get_upload_path(settings, caller.org_id, import_id))
    report = await preview_import(engine, ImportRequest(caller.org_id, record.kind, data, options))
    return await save_preview(engine, caller.org_id, import_id, report)


@router.post("/imports/{import_id}/run", status_code=HTTPStatus.ACCEPTED)
async def run_uploaded_import(
    caller: ImportCaller,
    engine: Engine,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
    import_id: UUID,
    options: ImportOptions,
) -> ImportRecord:
    """Starts the import, or restarts a failed one. A repeat only returns the current state."""
    run = RunContext(caller.org_id, import_id, caller)
    async with open_scope(engine, caller.org_id) as scope:
        has_started = await start_run(scope, run)
        record = await fetch_import_record(scope, import_id)
        if has_started:
            upload_path = get_upload_path(settings, caller.org_id, import_id)
            data = await asyncio.to_thread(read_upload, upload_path)
            request = ImportRequest(caller.org_id, record.kind, data, options)
            background_tasks.add_task(run_in_background, engine, request, run, upload_path)
    return record


@router.get("/imports")
async def list_imports(
    caller: ImportCaller,
    engine: Engine,
    kind: ImportKind | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> list[ImportRecord]:
    """The history of started imports, newest first."""
    conditions = [ImportRun.status != ImportStatus.UPLOADED]
    if kind:
        conditions.append(ImportRun.kind == kind)
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_import_records(scope, *conditions, limit=limit, offset=offset)


@router.get("/imports/templates/{kind}.csv", response_class=Response, responses=CSV_RESPONSES)
async def download_import_template(_caller: ImportCaller, kind: ImportKind) -> Response:
    return create_csv_response(build_template(kind), f"{kind}-template.csv")


@router.get("/imports/{import_id}")
async def get_import(caller: ImportCaller, engine: Engine, import_id: UUID) -> ImportRecord:
    async with open_scope(engine, caller.org_id) as scope:
        return await fetch_import_record(scope, import_id)


@router.get(
    "/imports/{import_id}/skipped-rows.csv", response_class=Response, responses=CSV_RESPONSES
)
async def download_skipped_rows(caller: ImportCaller, engine: Engine, import_id: UUID) -> Response:
    """Every skipped row of the run or, before it, of the last preview."""
    async with open_scope(engine, caller.org_id) as scope:
        compressed = await scope.connection.scalar(
            scope.select(ImportRun, ImportRun.skipped_rows_csv).where(ImportRun.id == import_id)
        )
    if compressed is None:
        raise NotFoundError("import_not_found", "This import has no list of skipped rows.")
    content = await asyncio.to_thread(gzip.decompress, compressed)
    return create_csv_response(content, "skipped-rows.csv")


@router.post("/missions/import")
async def import_missions(
    caller: ImportCaller,
    engine: Engine,
    file: UploadFile,
    period_end: Annotated[dt.date | None, Form(alias="periodEnd")] = None,
    date_format: Annotated[DateFormat | None, Form(alias="dateFormat")] = None,
    decimal_separator: Annotated[DecimalSeparator | None, Form(alias="decimalSeparator")] = None,
) -> MissionImportReply:
    """Imports a sales file in one call, with the usual or the remembered columns."""
    options = ImportOptions(
        period_end=period_end, date_format=date_format, decimal_separator=decimal_separator
    )
    request = ImportRequest(caller.org_id, ImportKind.SALES, await file.read(), options)
    async with open_scope(engine, caller.org_id) as scope:
        file_name = file.filename or UNNAMED_FILE
        run = await create_run(scope, request.kind, file_name, caller, ImportStatus.RUNNING)
    report = await run_import(engine, request, run)
    outcome = report.get_outcome()
    missions = await asyncio.to_thread(
        list, map(GeneratedMission.model_validate, outcome.new_missions)
    )
    return MissionImportReply(
        **dict(outcome.counts),
        import_id=run.id,
        missions=missions,
        skipped_rows=await asyncio.to_thread(report.list_skipped_rows),
    )
