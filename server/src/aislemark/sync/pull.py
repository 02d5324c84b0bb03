"""Returns the changes after a cursor, one page at a time."""

import datetime as dt
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, Integer, and_, bindparam, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncEngine

from aislemark.auth.sessions import Caller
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
from aislemark.visits.records import IS_OWN_VISIT, SELECT_READABLE_VISITS, fetch_visit_records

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

IS_FIRST_PULL_VISIT = or_(
    Visit.date >= bindparam("first_date"),
    and_(Visit.status.not_in(FINISHED_STATUSES), Visit.deleted_at.is_(None)),
    # An earlier page may hold this visit as it was before it finished.
    Visit.updated_at > bindparam("first_pull_at"),
)


@cache
def build_page_statements(role: Role, is_first_pull: bool) -> tuple[Executable, Executable]:
    """Returns the statement that summarizes each table's oldest changes, and that of the visits."""
    changes = {model: model.updated_at > bindparam("since") for model in TABLE_NAMES}
    if role is not Role.SUPERVISOR:
        del changes[User]
        changes[Visit] &= IS_OWN_VISIT
    if is_first_pull:
        changes[Visit] &= IS_FIRST_PULL_VISIT

    summaries = []
    for model, condition in changes.items():
        has_documents = model is Visit and role is Role.REP
        row_limit = bindparam("document_limit" if has_documents else "row_limit", type_=Integer)
        oldest = (
            PREBUILT.select(model, model.updated_at)
            .where(condition)
            .order_by(model.updated_at)
            .limit(row_limit)
            .subquery()
        )
        summaries.append(
            select(
                literal(TABLE_NAMES[model]).label("table_name"),
                (func.count() == row_limit).label("is_full"),
                func.max(oldest.c.updated_at).label("last_updated_at"),
            )
        )
    is_in_page = Visit.updated_at <= bindparam("upper_bound")
    return union_all(*summaries), SELECT_READABLE_VISITS.where(changes[Visit], is_in_page)


async def fetch_page(
    scope: OrganizationScope, caller: Caller, cursor: Cursor, account: AnyRow
) -> tuple[SyncRecords, dt.datetime]:
    """Returns the oldest changes and their upper bound, which all tables share."""
    select_summaries, select_visits = build_page_statements(
        caller.role, cursor.first_pull_at is not None
    )
    bounds = {
        "since": cursor.since,
        "first_pull_at": cursor.first_pull_at,
        "first_date": dt.datetime.now(ZoneInfo(account.time_zone)).date() - FIRST_PULL_HISTORY,
    }
    result = await scope.execute(
        select_summaries,
        user_id=caller.user_id,
        row_limit=PAGE_ROW_COUNT,
        document_limit=PAGE_DOCUMENT_COUNT,
        **bounds,
    )
    summaries = [summary for summary in result if summary.last_updated_at is not None]
    upper_bound = min(
        [account.changed_at, *(summary.last_updated_at for summary in summaries if summary.is_full)]
    )
    changed_names = {summary.table_name for summary in summaries}

    visits = []
    if TABLE_NAMES[Visit] in changed_names:
        visits = await fetch_visit_records(
            scope, caller, select_visits, upper_bound=upper_bound, **bounds
        )
    conditions = {
        model: and_(model.updated_at > cursor.since, model.updated_at <= upper_bound)
        for model, name in TABLE_NAMES.items()
        if name in changed_names and model is not Visit
    }
    return await fetch_records(scope, conditions, visits), upper_bound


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
            records, upper_bound = await fetch_page(scope, caller, cursor, account)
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
