"""A visit's scores. contracts/scoring-cases.json holds these and the app's to the same results."""

from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from statistics import fmean

from aislemark.organizations.schemas import ScoreTargets
from aislemark.visits.document import ListedProduct, VisitDocument
from aislemark.visits.schemas import VisitScores


def compute_percentage(numerator: int, denominator: int) -> float | None:
    return 100 * numerator / denominator if denominator else None


def compute_pass_rate(outcomes: Iterable[bool]) -> float | None:
    counts = Counter(outcomes)
    return compute_percentage(counts[True], counts.total())


def is_price_in_range(price: Decimal, product: ListedProduct) -> bool:
    """Compares exactly, with the tolerance as its decimal text: 7.3 is 73/10, not a float."""
    if product.suggested_price is None:
        raise ValueError(f"Product {product.id} has no suggested_price.")
    tolerance_pct = Decimal(str(product.price_tolerance_pct))
    return 100 * abs(price - product.suggested_price) <= tolerance_pct * product.suggested_price


def count_own_facings(document: VisitDocument) -> Counter[str]:
    """Returns the facings of own-brand products by category."""
    products = document.config_snapshot.products_by_id
    own_facings: Counter[str] = Counter()
    for entry in document.shelf_entries:
        product = products[entry.product_id]
        if product.is_own_brand:
            own_facings[product.category] += entry.facings or 0
    return own_facings


def compute_share_of_shelf(document: VisitDocument) -> float | None:
    own_facings = count_own_facings(document)
    return compute_percentage(
        sum(own_facings[total.category] for total in document.shelf_totals),
        sum(total.total_facings for total in document.shelf_totals),
    )


def compute_stock_compliance(document: VisitDocument) -> float | None:
    units = {entry.product_id: entry.units for entry in document.stock_entries}
    return compute_pass_rate(
        units.get(product.id, 0) >= product.min_stock
        for product in document.config_snapshot.products
        if product.min_stock > 0
    )


def compute_scorecard_compliance(
    module_scores: dict[str, float | None], targets: ScoreTargets
) -> float | None:
    return compute_pass_rate(
        score >= target
        for name, target in targets
        if target is not None and (score := module_scores[name]) is not None
    )


def score_document(document: VisitDocument) -> VisitScores:
    """Scores a document that check_document() accepts."""
    snapshot = document.config_snapshot
    module_scores = {
        "share_of_shelf_pct": compute_share_of_shelf(document),
        "availability_pct": compute_percentage(
            sum(entry.available for entry in document.shelf_entries), len(snapshot.products)
        ),
        "stock_compliance_pct": compute_stock_compliance(document),
        "planogram_compliance_pct": compute_pass_rate(
            answer.compliant for answer in document.planogram_answers
        ),
        "price_compliance_pct": compute_pass_rate(
            is_price_in_range(entry.price, snapshot.products_by_id[entry.product_id])
            for entry in document.price_entries
        ),
        "pop_compliance_pct": compute_percentage(
            sum(answer.present and bool(answer.correct) for answer in document.pop_answers),
            len(snapshot.pop_materials),
        ),
    }
    applicable_scores = [score for score in module_scores.values() if score is not None]
    return VisitScores(
        **module_scores,
        overall_score_pct=fmean(applicable_scores) if applicable_scores else None,
        scorecard_compliance_pct=compute_scorecard_compliance(
            module_scores, snapshot.score_targets
        ),
    )
