from decimal import Decimal

import pytest

from aislemark.missions.generation_rules import Figures, ProductTerms, evaluate_figures

COLA = ProductTerms("Cola 600 ml", Decimal("2.00"), min_stock=12)


@pytest.mark.parametrize(
    ("units_sold", "stock", "previous", "rule", "reason", "sales_at_risk"),
    [
        (None, 0, None, "oos", "Stock 0", None),
        (None, -3, 40, "oos", "Stock -3", 80),
        (96, 0, None, "oos", "Sold 96, stock 0", 192),
        (96, 0, 90, "oos", "Sold 96, stock 0", 192),
        (10, 0, 58, "oos", "Sales dropped, stock 0", 116),
        (None, 3, None, "low_stock", "Stock 3, min. 12", None),
        (20, 3, None, "low_stock", "Stock 3, min. 12", 34),
        (2, 11, 58, "low_stock", "Sales dropped, stock 11, min. 12", 0),
        (22, 12, 58, "sales_drop", "Sold 22, was 58", 72),
        (69, None, 100, "sales_drop", "Sold 69, was 100", 62),
    ],
)
def test_the_first_matching_rule_gives_the_finding(
    units_sold, stock, previous, rule, reason, sales_at_risk
):
    finding = evaluate_figures(Figures(units_sold, stock, previous), COLA)

    assert (finding.rule, finding.reason, finding.sales_at_risk) == (rule, reason, sales_at_risk)


@pytest.mark.parametrize(
    "figures", [(70, 12, 100), (7, None, 10), (0, 12, 0), (-2, 12, 0), (5, 12, None), (None, 12, 9)]
)
def test_healthy_figures_give_no_finding(figures):
    assert evaluate_figures(Figures(*figures), COLA) is None


@pytest.mark.parametrize(("stock", "verb"), [(0, "Restock"), (3, "Refill"), (50, "Check")])
def test_the_title_names_the_action_and_the_product(stock, verb):
    assert evaluate_figures(Figures(1, stock, 9), COLA).title == f"{verb} Cola 600 ml"


def test_a_product_without_a_price_has_no_sales_at_risk():
    finding = evaluate_figures(Figures(96, 0, 90), COLA._replace(suggested_price=None))

    assert finding.sales_at_risk is None
