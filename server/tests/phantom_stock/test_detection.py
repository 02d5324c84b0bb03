"""Which visits and stock figures form a case."""

import datetime as dt
from uuid import uuid4

import pytest

from aislemark.catalog.models import Product, Store
from aislemark.visits.models import Visit
from tests.support.phantom_stock import build_count_document
from tests.support.sync import reject_visit, submit_visit

FOUND = {"facings": 4, "available": True, "units": 12}


@pytest.mark.parametrize(
    ("answers", "is_case"),
    [
        ({"facings": 0, "units": 0}, True),
        ({"facings": 0, "units": None}, True),
        ({"facings": None, "units": 0}, True),
        ({"facings": None, "units": None}, False),
        ({"facings": 0, "units": 3}, False),
        ({"facings": 0, "available": True, "units": 0}, False),
        ({"facings": None, "available": True, "units": 0}, False),
        ({"facings": 2, "available": False, "units": 0}, False),
        (FOUND, False),
    ],
)
async def test_a_case_needs_a_zero_and_no_sighting(
    report_figures, count_product, list_cases, answers, is_case
):
    await report_figures(8, stock=40)
    await count_product(10, **answers)

    assert await list_cases() == ([(8, 40, 10)] if is_case else [])


async def test_a_product_in_a_secondary_placement_is_no_case(
    report_figures, count_product, list_cases, product_id
):
    placement = {"id": str(uuid4()), "type": "island", "productIds": [str(product_id)]}
    await report_figures(8, stock=40)
    await count_product(10, placements=[placement | {"facings": 6}])

    assert await list_cases() == []


@pytest.mark.parametrize(("day", "is_case"), [(7, False), (8, True), (15, True), (16, False)])
async def test_the_window_is_the_periods_last_day_and_the_seven_after_it(
    report_figures, count_product, list_cases, day, is_case
):
    await count_product(day)
    await report_figures(8, stock=40)

    assert await list_cases() == ([(8, 40, day)] if is_case else [])


@pytest.mark.parametrize(("stock", "case_count"), [(1, 1), (0, 0), (-3, 0), (None, 0)])
async def test_the_reported_stock_must_be_above_zero(
    report_figures, count_product, list_cases, stock, case_count
):
    await report_figures(8, sold=10, stock=stock)
    await count_product(10)

    assert len(await list_cases()) == case_count


@pytest.mark.parametrize(
    ("day", "figures", "expected_cases"),
    [
        (9, {"stock": 25}, [(9, 25, 10)]),
        (9, {"stock": 0}, []),
        (10, {"stock": 0}, []),
        (11, {"stock": 0}, [(8, 40, 10)]),
        (9, {"sold": 5}, [(8, 40, 10)]),
    ],
)
async def test_the_newest_stock_figure_up_to_the_visit_applies(
    report_figures, count_product, list_cases, day, figures, expected_cases
):
    await report_figures(8, stock=40)
    await report_figures(day, **figures)
    await count_product(10)

    assert await list_cases() == expected_cases


async def test_figures_of_another_store_or_product_do_not_apply(
    tenant, report_figures, count_product, list_cases
):
    await report_figures(8, store_id=await tenant.create_store(), stock=40)
    await report_figures(8, product_id=await tenant.create_product(), stock=40)
    await count_product(10)

    assert await list_cases() == []


@pytest.mark.parametrize(("day", "case_count"), [(7, 1), (8, 0), (12, 0), (13, 1)])
async def test_a_sighting_between_the_periods_end_and_the_visit_confirms_the_stock(
    report_figures, count_product, list_cases, day, case_count
):
    await report_figures(8, stock=40)
    await count_product(day, **FOUND)
    await count_product(12)

    assert len(await list_cases()) == case_count


async def test_visits_after_one_period_are_one_case(report_figures, count_product, list_cases):
    await report_figures(8, sold=10, stock=40)
    for day in (12, 9, 9):
        await count_product(day)

    assert await list_cases() == [(8, 40, 9)]


async def test_each_period_with_its_own_visit_is_a_case(report_figures, count_product, list_cases):
    for day in (8, 15):
        await report_figures(day, sold=10, stock=40)
        await count_product(day + 1)

    assert await list_cases() == [(15, 40, 16), (8, 40, 9)]


async def test_stock_figures_that_share_a_sales_period_are_one_case(
    report_figures, count_product, list_cases
):
    await report_figures(1, sold=300)
    for day in (8, 22):
        await report_figures(day, stock=40)
        await count_product(day + 1)

    assert await list_cases() == [(8, 40, 9)]
    assert await list_cases(20, 31) == []


async def test_adjacent_date_ranges_share_no_case(report_figures, count_product, list_cases):
    await report_figures(8, stock=40)
    await count_product(9)
    await count_product(10)

    assert (await list_cases(3, 9), await list_cases(10, 16)) == ([(8, 40, 9)], [])


async def test_a_case_belongs_to_the_rep_who_found_it_first(
    tenant, rep, report_figures, count_product, list_cases
):
    later_rep = await tenant.create_user("rep")
    await report_figures(8, stock=40)
    await count_product(9)
    await count_product(10, rep=later_rep)

    assert await list_cases(repId=rep.user_id) == [(8, 40, 9)]
    assert await list_cases(repId=later_rep.user_id) == []


@pytest.mark.parametrize(("answers", "case_count"), [({}, 1), (FOUND, 0)])
async def test_a_rejected_visit_counts_only_as_it_is_resubmitted(
    supervisor, rep, product_id, report_figures, count_product, list_cases, answers, case_count
):
    await report_figures(8, stock=40)
    visit_id = await count_product(10)

    (await reject_visit(supervisor, visit_id)).raise_for_status()
    assert await list_cases() == []

    document = build_count_document(product_id, **answers)
    response = await submit_visit(rep, visit_id, document, submissionRevision=1, date="2026-03-10")
    response.raise_for_status()
    assert len(await list_cases()) == case_count


async def test_a_rejected_sighting_confirms_nothing(
    supervisor, report_figures, count_product, list_cases
):
    await report_figures(8, stock=40)
    (await reject_visit(supervisor, await count_product(9, **FOUND))).raise_for_status()
    await count_product(10)

    assert await list_cases() == [(8, 40, 10)]


@pytest.mark.parametrize("model", [Store, Product, Visit])
async def test_a_deleted_record_has_no_case(
    tenant, report_figures, count_product, list_cases, model
):
    await report_figures(8, stock=40)
    await count_product(10)

    async with tenant.open_scope() as scope:
        deletion = scope.update(model).values(deleted_at=dt.datetime.now(dt.UTC))
        await scope.connection.execute(deletion)

    assert await list_cases() == []
