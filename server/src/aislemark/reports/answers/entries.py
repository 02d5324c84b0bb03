from typing import Any

from sqlalchemy import Select

from aislemark.reports.filters import IS_DONE, ReportFilter, select_visits
from aislemark.scope import OrganizationScope
from aislemark.visits.entry_models import VisitEntry


def select_entries(
    scope: OrganizationScope, report_filter: ReportFilter, model: type[VisitEntry], *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Selects columns from the rows of model that belong to a matching done visit."""
    return select_visits(scope, report_filter, *columns).where(IS_DONE).join(model)
