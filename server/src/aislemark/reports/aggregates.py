"""Aggregates of visits, as sums and counts, so that days add up to exact means of any period."""

import math
from collections.abc import Sequence

from sqlalchemy import RowMapping, func

from aislemark.reports.filters import IS_DONE, IS_FLAGGED, IS_SKIPPED
from aislemark.reports.schemas import VisitSummary
from aislemark.visits.models import Visit
from aislemark.visits.schemas import VisitScores

SCORE_COLUMNS = [getattr(Visit, score_name) for score_name in VisitScores.model_fields]

COUNT_AGGREGATES = [
    func.count().label("planned_count"),
    func.count().filter(IS_DONE).label("done_count"),
    func.count().filter(IS_SKIPPED).label("skipped_count"),
    func.count().filter(IS_FLAGGED).label("flagged_count"),
]
SUMMARY_AGGREGATES = [
    *COUNT_AGGREGATES,
    *(func.sum(column).filter(IS_DONE).label(f"{column.key}_sum") for column in SCORE_COLUMNS),
    *(func.count(column).filter(IS_DONE).label(f"{column.key}_count") for column in SCORE_COLUMNS),
]


def compute_mean(rows: Sequence[RowMapping], score_name: str) -> float | None:
    score_count: int = sum(row[f"{score_name}_count"] for row in rows)
    if score_count == 0:
        return None
    return math.fsum(row[f"{score_name}_sum"] or 0 for row in rows) / score_count


def summarize_rows(rows: Sequence[RowMapping]) -> VisitSummary:
    """Combines rows of SUMMARY_AGGREGATES."""
    scores = {name: compute_mean(rows, name) for name in VisitScores.model_fields}
    counts = {count.name: sum(row[count.name] for row in rows) for count in COUNT_AGGREGATES}
    return VisitSummary(scores=VisitScores(**scores), **counts)
