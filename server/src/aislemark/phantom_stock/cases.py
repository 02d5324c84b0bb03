"""Reduces discrepancies to cases, and estimates their lost sales."""

import datetime as dt
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import or_

from aislemark.missions.generation_rules import Figures, estimate_sales
from aislemark.phantom_stock.discrepancies import select_discrepancies
from aislemark.phantom_stock.schemas import PhantomStockTotals
from aislemark.reports.filters import PeriodFilter, ReportFilter
from aislemark.rows import match_ids
from aislemark.scope import OrganizationScope
from aislemark.visits.models import Visit


class Discrepancy(NamedTuple):
    """A row of select_discrepancies."""

    visit_id: UUID
    date: dt.date
    check_in_at: dt.datetime
    store_id: UUID
    group_id: UUID | None
    product_id: UUID
    category: str
    facings: int | None
    counted_units: int | None
    period_end: dt.date
    stock_on_hand: int
    units_sold: int | None
    previous_period_end: dt.date | None
    previous_units_sold: int | None
    price: Decimal | None

    @property
    def case_period_end(self) -> dt.date:
        """A stock figure without sales belongs to the period whose sales give its estimate."""
        if self.previous_period_end and self.units_sold is None:
            return self.period_end if self.previous_units_sold is None else self.previous_period_end
        return self.period_end

    @property
    def may_have_sold_out(self) -> bool:
        """Whether the period's daily sales would have used up the stock before the visit."""
        if self.units_sold is None or self.previous_period_end is None:
            return False
        period_day_count = (self.period_end - self.previous_period_end).days
        elapsed_day_count = (self.date - self.period_end).days
        return self.units_sold * elapsed_day_count >= self.stock_on_hand * period_day_count


class Case(NamedTuple):
    """The first discrepancy of a store, product and period."""

    discrepancy: Discrepancy
    lost_units: int | None
    lost_sales: Decimal | None


def build_case(discrepancy: Discrepancy) -> Case:
    figures = Figures(discrepancy.units_sold, 0, discrepancy.previous_units_sold)
    lost_units = figures.compute_out_of_stock_units()
    return Case(discrepancy, lost_units, estimate_sales(discrepancy.price, lost_units))


def get_rank(case: Case) -> tuple[bool, Decimal | None, dt.date, UUID, UUID]:
    """Descending, it puts the largest first and the cases without an estimate last."""
    item = case.discrepancy
    return case.lost_sales is not None, case.lost_sales, item.date, item.visit_id, item.product_id


async def fetch_excluded_discrepancies(
    scope: OrganizationScope, period: PeriodFilter, matches: Sequence[Discrepancy]
) -> list[Discrepancy]:
    """Returns the discrepancies that period excludes and that can share a case with matches."""
    is_excluded = Visit.date < period.start_date
    if period.rep_id:
        is_excluded = or_(is_excluded, Visit.rep_id != period.rep_id)
    else:
        # No visit of a case precedes its case_period_end.
        matches = [item for item in matches if item.case_period_end < period.start_date]
    if not matches:
        return []
    start_date = min(item.case_period_end for item in matches)
    result = await scope.connection.execute(
        select_discrepancies(
            scope, ReportFilter(start_date=start_date, end_date=period.end_date)
        ).where(is_excluded, match_ids(Visit.store_id, {item.store_id for item in matches}))
    )
    return list(map(Discrepancy._make, result.all()))


async def fetch_cases(scope: OrganizationScope, period: PeriodFilter) -> list[Case]:
    """Returns the cases whose first visit matches period, largest first.

    The first visit does not depend on the filter, so adjacent periods never share a case.
    """
    result = await scope.connection.execute(select_discrepancies(scope, period))
    matches = list(map(Discrepancy._make, result.all()))
    discrepancies = matches + await fetch_excluded_discrepancies(scope, period, matches)
    discrepancies.sort(key=lambda item: (item.date, item.check_in_at, item.visit_id))
    first_discrepancies: dict[tuple[UUID, UUID, dt.date], Discrepancy] = {}
    for item in discrepancies:
        first_discrepancies.setdefault((item.store_id, item.product_id, item.case_period_end), item)
    visit_ids = {item.visit_id for item in matches}
    cases = [
        build_case(item) for item in first_discrepancies.values() if item.visit_id in visit_ids
    ]
    return sorted(cases, key=get_rank, reverse=True)


def sum_estimates(estimates: Iterable[Decimal | None]) -> Decimal | None:
    """Returns None, not 0, when every estimate is None."""
    amounts = [estimate for estimate in estimates if estimate is not None]
    return sum(amounts, Decimal()) if amounts else None


def compute_totals(cases: Sequence[Case]) -> PhantomStockTotals:
    return PhantomStockTotals(
        case_count=len(cases),
        store_count=len({case.discrepancy.store_id for case in cases}),
        lost_sales=sum_estimates(case.lost_sales for case in cases),
        unestimated_count=sum(case.lost_sales is None for case in cases),
    )
