"""Aggregates of visits, as sums and counts, so that days add up to exact means of any period."""

import math
from collections.abc import Sequence
from operator import itemgetter

from sqlalchemy import RowMapping, func

from aislemark.reports.filters import HAS_FLAG
from aislemark.reports.schemas import VisitSummary
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus
from aislemark.visits.schemas import VisitScores

SCORE_NAMES = list(VisitScores.model_fields)
SCORE_COLUMNS = [getattr(Visit, score_name) for score_name in SCORE_NAMES]

# Grouping by status is several times faster than a status FILTER on each aggregate.
STATUS_AGGREGATES = [
    Visit.status,
    func.count().label("visit_count"),
    func.count().filter(HAS_FLAG).label("flagged_count"),
    func.count().filter(Visit.is_unplanned).label("unplanned_count"),
    *(func.sum(column).label(f"{column.key}_sum") for column in SCORE_COLUMNS),
    *(func.count(column).label(f"{column.key}_count") for column in SCORE_COLUMNS),
]


def sum_counts(rows: Sequence[RowMapping], column_name: str) -> int:
    return sum(map(itemgetter(column_name), rows))


def count_planned_visits(rows: Sequence[RowMapping]) -> int:
    return sum_counts(rows, "visit_count") - sum_counts(rows, "unplanned_count")


def compute_mean(rows: Sequence[RowMapping], score_name: str) -> float | None:
    score_count = sum_counts(rows, f"{score_name}_count")
    if score_count == 0:
        return None
    return math.fsum(filter(None, map(itemgetter(f"{score_name}_sum"), rows))) / score_count


def summarize_rows(rows: Sequence[RowMapping]) -> VisitSummary:
    """Combines rows of STATUS_AGGREGATES."""
    done_rows = [row for row in rows if row["status"] in DONE_STATUSES]
    skipped_rows = [row for row in rows if row["status"] is VisitStatus.SKIPPED]
    scores = {name: compute_mean(done_rows, name) for name in SCORE_NAMES}
    return VisitSummary(
        scores=VisitScores(**scores),
        planned_count=count_planned_visits(rows),
        done_count=count_planned_visits(done_rows),
        skipped_count=count_planned_visits(skipped_rows),
        unplanned_count=sum_counts(done_rows, "unplanned_count"),
        flagged_count=sum_counts(done_rows, "flagged_count"),
    )
