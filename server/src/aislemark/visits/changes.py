"""Writes to visit rows. Each one advances the version and notifies the visit's rep."""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Update, bindparam, func, insert

from aislemark.database import JsonObject
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import (
    LOCKING_TIMESTAMP,
    ORG_ID,
    PREBUILT,
    ConcurrentChangeError,
    OrganizationScope,
)
from aislemark.visits.models import Visit, VisitEvent, VisitStatus


class HistoryStep(NamedTuple):
    """The values of a VisitEvent. user_id is None for a step that the server takes."""

    status: VisitStatus
    submission_revision: int
    user_id: UUID | None
    note: str | None = None
    unscored_document: JsonObject | None = None

    def build_parameters(self) -> dict[str, Any]:
        """The prefix keeps them apart from the visit's columns in build_visit_update()."""
        return {f"event_{name}": value for name, value in self._asdict().items()}


INSERT_EVENT = insert(VisitEvent).values(
    org_id=ORG_ID,
    id=func.gen_random_uuid(),
    visit_id=bindparam("changed_visit_id"),
    **{name: bindparam(f"event_{name}") for name in HistoryStep._fields},
)


@cache
def build_visit_update(has_event: bool, has_change_lock: bool) -> Update:
    statement = (
        PREBUILT.update(Visit)
        .where(
            Visit.id == bindparam("changed_visit_id"), Visit.version == bindparam("read_version")
        )
        .values(version=Visit.version + 1)
        .returning(Visit.version, Visit.updated_at)
    )
    if not has_change_lock:
        statement = statement.values(updated_at=LOCKING_TIMESTAMP)
    return statement.add_cte(INSERT_EVENT.cte()) if has_event else statement


async def stamp_visits(scope: OrganizationScope, visit_ids: Iterable[UUID | None]) -> None:
    """Makes phones pull these visits again, as a change to their missions requires.

    Ignores None, which is the visit_id of an unassigned mission.
    """
    distinct_ids = {visit_id for visit_id in visit_ids if visit_id is not None}
    if distinct_ids:
        statement = await scope.build_synced_update(Visit)
        rep_ids = await scope.connection.scalars(
            statement.where(match_ids(Visit.id, distinct_ids)).returning(Visit.rep_id)
        )
        scope.notify_reps(rep_ids)


async def update_visit(
    scope: OrganizationScope,
    visit: AnyRow,
    values: Mapping[str, Any],
    step: HistoryStep | None = None,
) -> int:
    """Sets the columns in values, appends step to the history, and returns the new version.

    A caller that read visit without the change lock runs in run_optimistically().
    """
    scope.notify_reps([visit.rep_id])
    statement = build_visit_update(step is not None, scope.has_change_lock)
    parameters = {
        "changed_visit_id": visit.id,
        "read_version": visit.version,
        **values,
        **(step.build_parameters() if step else {}),
    }
    if scope.has_change_lock:
        changed_at = await scope.lock_changes()
        row = (await scope.execute(statement, updated_at=changed_at, **parameters)).one_or_none()
    else:
        row = await scope.lock_changes_with(statement, **parameters)
    if row is None:
        raise ConcurrentChangeError(f"Visit {visit.id} is no longer at version {visit.version}.")
    return int(row.version)


async def record_event(scope: OrganizationScope, visit_id: UUID, step: HistoryStep) -> None:
    """Appends step to the history, and leaves the visit's row as it is."""
    await scope.execute(INSERT_EVENT, changed_visit_id=visit_id, **step.build_parameters())
