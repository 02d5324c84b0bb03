"""Writes to visit rows. Each one advances the version and notifies the visit's rep."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam

from aislemark.database import JsonObject
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.visits.models import Visit, VisitEvent, VisitStatus

UPDATE_VISIT = (
    PREBUILT.update(Visit)
    .where(Visit.id == bindparam("visit_id"))
    .values(version=Visit.version + 1)
    .returning(Visit.version)
)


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


async def update_visit(scope: OrganizationScope, visit: AnyRow, values: Mapping[str, Any]) -> int:
    """Sets the columns in values, and returns the visit's new version."""
    updated_at = await scope.lock_changes()
    result = await scope.execute(UPDATE_VISIT, visit_id=visit.id, updated_at=updated_at, **values)
    scope.notify_reps([visit.rep_id])
    return int(result.scalar_one())


async def record_event(
    scope: OrganizationScope,
    visit_id: UUID,
    status: VisitStatus,
    submission_revision: int,
    *,
    user_id: UUID | None,
    note: str | None = None,
    unscored_document: JsonObject | None = None,
) -> None:
    """Appends a step to the status history. user_id is None for a step that the server takes."""
    event = {
        "id": uuid4(),
        "visit_id": visit_id,
        "status": status,
        "submission_revision": submission_revision,
        "user_id": user_id,
        "note": note,
        "unscored_document": unscored_document,
    }
    await scope.insert_rows(VisitEvent, [event])
