"""Applies a batch of queued edits in order, and answers for each one."""

import datetime as dt
from collections import defaultdict
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import ARRAY, Integer, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.dependencies import check_supervisor_role
from aislemark.auth.sessions import Caller
from aislemark.database import SyncedEntity
from aislemark.errors import ApiError, ConflictError, InvalidInputError, convert_validation_error
from aislemark.rows import UUID_ARRAY, match_bound_ids, match_ids
from aislemark.scope import (
    ORG_ID,
    PREBUILT,
    ConcurrentChangeError,
    OrganizationScope,
    open_autocommit_scope,
    run_optimistically,
)
from aislemark.sync.edits import (
    VERSIONED_TABLES,
    apply_new_plans,
    apply_plan_edit,
    apply_versioned_edit,
)
from aislemark.sync.models import AppliedMutation
from aislemark.sync.records import fetch_records
from aislemark.sync.schemas import (
    PushItem,
    PushOperation,
    PushOutcome,
    PushReply,
    PushRequest,
    PushResult,
    PushTable,
)
from aislemark.users.models import Role
from aislemark.visits.delivery import give_up_photo, settle_photo_visit
from aislemark.visits.progress import apply_progress
from aislemark.visits.records import fetch_pushed_visits
from aislemark.visits.schemas import LostPhoto, VisitProgress

REP_TABLES = (PushTable.VISIT_PROGRESS, PushTable.LOST_PHOTOS)
SELECT_APPLIED = PREBUILT.select(AppliedMutation).where(
    match_bound_ids(AppliedMutation.id, "mutation_ids")
)
INSERT_APPLIED = (
    insert(AppliedMutation)
    .from_select(
        ["org_id", "id", "record_version"],
        select(
            ORG_ID,
            func.unnest(bindparam("mutation_ids", type_=UUID_ARRAY)),
            func.unnest(bindparam("record_versions", type_=ARRAY(Integer))),
        ),
    )
    .on_conflict_do_nothing()
    .returning(AppliedMutation.id)
)


async def apply_item(
    scope: OrganizationScope, caller: Caller, item: PushItem, sent_at: dt.datetime
) -> int | None:
    """Returns the version that item produced. An item that raises leaves no write behind."""
    if item.table not in REP_TABLES:
        check_supervisor_role(caller)
        async with scope.connection.begin_nested():
            if item.table is PushTable.VISITS:
                return await apply_plan_edit(scope, caller.user_id, item)
            return await apply_versioned_edit(scope, item)
    # Work on a visit needs no savepoint, because each of its refusals precedes its first write.
    if item.op is PushOperation.DELETE:
        raise InvalidInputError("invalid_operation", "Work on a visit cannot be deleted.")
    if item.table is PushTable.VISIT_PROGRESS:
        progress = VisitProgress.model_validate(item.data)
        return await apply_progress(scope, caller, item.record_id, progress, sent_at)
    await give_up_photo(scope, caller, LostPhoto.model_validate(item.data).visit_id, item.record_id)
    return None


def describe_failure(item: PushItem, error: ApiError | ValidationError) -> PushResult:
    if isinstance(error, ValidationError):
        error = convert_validation_error(error)
    outcome = PushOutcome.CONFLICT if isinstance(error, ConflictError) else PushOutcome.REFUSED
    return PushResult(
        mutation_id=item.mutation_id, outcome=outcome, code=error.code, message=error.message
    )


async def fetch_applied_versions(
    scope: OrganizationScope, items: list[PushItem]
) -> dict[UUID, int | None]:
    rows = await scope.execute(SELECT_APPLIED, mutation_ids=[item.mutation_id for item in items])
    return {row.id: row.record_version for row in rows}


async def store_applied_versions(
    scope: OrganizationScope, versions: dict[UUID, int | None]
) -> None:
    if not versions:
        return
    result = await scope.execute(
        INSERT_APPLIED, mutation_ids=[*versions], record_versions=[*versions.values()]
    )
    if len(result.all()) < len(versions):
        raise ConcurrentChangeError("A concurrent resend has applied one of the items.")


async def apply_items(
    scope: OrganizationScope, caller: Caller, request: PushRequest
) -> list[PushResult]:
    # The lock precedes a supervisor's savepoints, because rolling back to one releases the locks
    # that were taken after it. A rep's work takes it with its first write.
    if caller.role is Role.SUPERVISOR:
        await scope.lock_changes()
    applied_versions = await fetch_applied_versions(scope, request.items)
    new_items = [item for item in request.items if item.mutation_id not in applied_versions]
    new_versions = {}
    if caller.role is Role.SUPERVISOR and len(new_items) > 1:
        new_versions = await apply_new_plans(scope, caller.user_id, new_items)
        applied_versions |= new_versions
    # Edits that were queued behind each other name the same baseVersion. Each one builds on the
    # version that the previous one produced.
    successor_versions: dict[tuple[PushTable, UUID, int | None], int | None] = {}
    results = []
    for item in request.items:
        edit_key = (item.table, item.record_id, item.base_version)
        if item.mutation_id not in applied_versions:
            base_version = successor_versions.get(edit_key, item.base_version)
            rebased_item = item.model_copy(update={"base_version": base_version})
            try:
                version = await apply_item(scope, caller, rebased_item, request.sent_at)
            except (ApiError, ValidationError) as error:
                results.append(describe_failure(item, error))
                continue
            applied_versions[item.mutation_id] = new_versions[item.mutation_id] = version
        version = successor_versions[edit_key] = applied_versions[item.mutation_id]
        results.append(
            PushResult(mutation_id=item.mutation_id, outcome=PushOutcome.APPLIED, version=version)
        )
    await store_applied_versions(scope, new_versions)
    return results


async def push_changes(engine: AsyncEngine, caller: Caller, request: PushRequest) -> PushReply:
    results = await run_optimistically(
        engine, caller.org_id, lambda scope: apply_items(scope, caller, request)
    )

    record_ids: defaultdict[type[SyncedEntity], set[UUID]] = defaultdict(set)
    visit_ids: set[UUID | None] = set()
    for item, result in zip(request.items, results, strict=True):
        if item.table not in REP_TABLES and caller.role is not Role.SUPERVISOR:
            continue
        if item.table in VERSIONED_TABLES:
            record_ids[VERSIONED_TABLES[item.table].model].add(item.record_id)
        elif item.table is not PushTable.LOST_PHOTOS:
            visit_ids.add(item.record_id)
        elif result.outcome is PushOutcome.APPLIED:
            visit_ids.add(await settle_photo_visit(engine, caller.org_id, item.record_id))

    conditions = {model: match_ids(model.id, ids) for model, ids in record_ids.items()}
    async with open_autocommit_scope(engine, caller.org_id) as scope:
        visits = await fetch_pushed_visits(scope, caller, filter(None, visit_ids))
        return PushReply(results=results, records=await fetch_records(scope, conditions, visits))
