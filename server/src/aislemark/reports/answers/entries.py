"""Selects the entries of done visits, and the visits that they belong to."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select

from aislemark.reports.filters import IS_DONE, ReportFilter, select_visits
from aislemark.reports.visit_list import select_named_visits
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.visits.entry_models import VisitEntry
from aislemark.visits.models import Visit


def select_entries(
    scope: OrganizationScope, report_filter: ReportFilter, model: type[VisitEntry], *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Selects columns from the rows of model that belong to a matching done visit."""
    return select_visits(scope, report_filter, *columns).where(IS_DONE).join_from(Visit, model)


async def fetch_done_visits(
    scope: OrganizationScope, visit_ids: Collection[UUID], *columns: Any
) -> dict[UUID, AnyRow]:
    """Returns the rows of select_named_visits, without a visit that is no longer done."""
    result = await scope.connection.execute(
        select_named_visits(scope, ReportFilter(), *columns).where(IS_DONE, Visit.id.in_(visit_ids))
    )
    return {visit.id: visit for visit in result}
