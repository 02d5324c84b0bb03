"""Returns the changes after a cursor, one page at a time."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, bindparam, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
from aislemark.database import SyncedEntity
from aislemark.organizations.models import Organization
from aislemark.organizations.schemas import OrganizationRecord
from aislemark.rows import AnyRow
from aislemark.scope import PREBUILT, OrganizationScope, open_scope
from aislemark.sync.cursor import EPOCH, Cursor
from aislemark.sync.records import TABLE_NAMES, fetch_records
from aislemark.sync.schemas import PullReply, SyncRecords
from aislemark.users.models import Role, User
from aislemark.users.schemas import UserRecord
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus
from aislemark.visits.records import SELECT_READABLE_VISITS, fetch_visit_records

# Rows per table in a page. A page is larger when more rows share its last timestamp.
PAGE_ROW_COUNT = 2000
# A rep's visits carry their documents, which list up to several hundred products.
PAGE_DOCUMENT_COUNT = 50
FIRST_PULL_HISTORY = dt.timedelta(days=30)
LAST_SYNC_RESOLUTION = dt.timedelta(minutes=1)
FINISHED_STATUSES = (*DONE_STATUSES, VisitStatus.SKIPPED)

# The caller's columns, and those of the organization except its id.
SELECT_ACCOUNT = (
    PREBUILT.select(
        User,
        User,
        Organization.name,
        Organization.time_zone,
        Organization.currency,
        Organization.score_targets,
        Organization.changed_at,
    )
    .join(Organization)
    .where(User.id == bindparam("user_id"))
)

TableConditions = dict[type[SyncedEntity], ColumnElement[bool]]


def match_first_pull_visits(first_pull_at: dt.datetime, time_zone: str) -> ColumnElement[bool]:
    today = dt.datetime.now(ZoneInfo(time_zone)).date()
    return or_(
        Visit.date >= today - FIRST_PULL_HISTORY,
        and_(Visit.status.not_in(FINISHED_STATUSES), Visit.deleted_at.is_(None)),
        # An earlier page may hold this visit as it was before it finished.
        Visit.updated_at > first_pull_at,
    )


def match_changes(caller: Caller, cursor: Cursor, time_zone: str) -> TableConditions:
    conditions = {model: model.updated_at > cursor.since for model in TABLE_NAMES}
    if caller.role is not Role.SUPERVISOR:
        del conditions[User]
        conditions[Visit] &= Visit.rep_id == caller.user_id
    if cursor.first_pull_at is not None:
        conditions[Visit] &= match_first_pull_visits(cursor.first_pull_at, time_zone)
    return conditions


def get_row_limit(caller: Caller, model: type[SyncedEntity]) -> int:
    has_documents = model is Visit and caller.role is Role.REP
    return PAGE_DOCUMENT_COUNT if has_documents else PAGE_ROW_COUNT


async def fetch_page(
    scope: OrganizationScope, caller: Caller, changes: TableConditions, changed_at: dt.datetime
) -> tuple[SyncRecords, dt.datetime]:
    """Returns the oldest changes and their upper bound, which all tables share."""
    summaries = []
    for model, condition in changes.items():
        oldest = (
            scope.select(model, model.updated_at)
            .where(condition)
            .order_by(model.updated_at)
            .limit(get_row_limit(caller, model))
            .subquery()
        )
        summaries.append(
            select(literal(TABLE_NAMES[model]), func.count(), func.max(oldest.c.updated_at))
        )
    result = await scope.connection.execute(union_all(*summaries))
    summaries_by_name = {name: (row_count, last_at) for name, row_count, last_at in result}

    upper_bound, changed_models = changed_at, []
    for model in changes:
        row_count, last_updated_at = summaries_by_name[TABLE_NAMES[model]]
        if row_count > 0:
            changed_models.append(model)
        if row_count == get_row_limit(caller, model):
            upper_bound = min(upper_bound, last_updated_at)
    page = {model: changes[model] & (model.updated_at <= upper_bound) for model in changed_models}
    visits = []
    if Visit in page:
        statement = SELECT_READABLE_VISITS.where(page.pop(Visit))
        visits = await fetch_visit_records(scope, caller, statement)
    return await fetch_records(scope, page, visits), upper_bound


async def record_last_sync(engine: AsyncEngine, caller: Caller, account: AnyRow) -> None:
    """Leaves the row unstamped, or each pull would be a change for supervisors to pull."""
    now = dt.datetime.now(dt.UTC)
    if account.last_sync_at is None or now - account.last_sync_at > LAST_SYNC_RESOLUTION:
        async with open_scope(engine, caller.org_id) as scope:
            await scope.connection.execute(
                scope.update(User).where(User.id == caller.user_id).values(last_sync_at=now)
            )


async def pull_changes(engine: AsyncEngine, caller: Caller, cursor: Cursor | None) -> PullReply:
    """Without a cursor, begins a first pull."""
    # All tables are read from one snapshot, so no row is newer than changed_at, and the last
    # page leaves the phone with the parent of every record.
    snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    async with open_scope(snapshot_engine, caller.org_id) as scope:
        account = (await scope.execute(SELECT_ACCOUNT, user_id=caller.user_id)).one()
        cursor = cursor or Cursor(EPOCH, first_pull_at=account.changed_at)
        records, upper_bound = SyncRecords(), account.changed_at
        if cursor.since < account.changed_at:
            changes = match_changes(caller, cursor, account.time_zone)
            records, upper_bound = await fetch_page(scope, caller, changes, account.changed_at)
    await record_last_sync(engine, caller, account)

    has_more = upper_bound < account.changed_at
    return PullReply(
        records=records,
        since=Cursor(upper_bound, cursor.first_pull_at if has_more else None).serialize(),
        has_more=has_more,
        sync_epoch=caller.sync_epoch,
        user=UserRecord.model_validate(account),
        organization=OrganizationRecord.model_validate({**account._mapping, "id": caller.org_id}),
    )
