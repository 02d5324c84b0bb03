"""Creates the visit that a rep starts without a plan. The phone chooses its id."""

import datetime as dt
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from aislemark.auth.sessions import Caller
from aislemark.catalog.models import Store
from aislemark.catalog.references import create_unknown_reference_error
from aislemark.rows import fetch_row
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit, VisitStatus


async def create_unplanned_visit(
    scope: OrganizationScope, caller: Caller, visit_id: UUID, store_id: UUID, date: dt.date
) -> None:
    """Inserts caller's visit, also at a deleted store, unless visit_id exists.

    The same transaction must apply the rep's work, which replaces the planned status.
    """
    if await fetch_row(scope, Visit, visit_id):
        return
    if await fetch_row(scope, Store, store_id) is None:
        raise create_unknown_reference_error("store")
    await scope.connection.execute(
        insert(Visit)
        .values(
            org_id=scope.org_id,
            id=visit_id,
            store_id=store_id,
            rep_id=caller.user_id,
            date=date,
            status=VisitStatus.PLANNED,
            is_unplanned=True,
            updated_at=await scope.lock_changes(),
        )
        # A concurrent request can have inserted it before this one got the change lock.
        .on_conflict_do_nothing()
    )
