import datetime as dt
import email
import email.policy
import math
import re
from uuid import uuid4

import pytest
from bs4 import BeautifulSoup
from pydantic.alias_generators import to_camel
from sqlalchemy import update

from aislemark.organizations.models import Organization
from aislemark.report_emails.formatting import format_percent, format_point_change
from aislemark.report_emails.message import SCORE_LABELS, build_report_message
from aislemark.report_emails.models import ReportFrequency
from aislemark.report_emails.subscriptions import DueReport
from aislemark.reports.filters import PeriodFilter
from tests.support.documents import build_product_document
from tests.support.missions import create_mission

PERIOD = PeriodFilter(start_date=dt.date(2026, 3, 8), end_date=dt.date(2026, 3, 14))
PORTAL_URL = "http://localhost:8000/portal"
RANGE_QUERY = "from=2026-03-08&to=2026-03-14"


@pytest.fixture
def build_email(tenant, settings):
    async def build():
        report = DueReport(tenant.org_id, uuid4(), "a@example.com", ReportFrequency.WEEKLY, PERIOD)
        async with tenant.open_scope() as scope:
            return await build_report_message(scope, settings, report)

    return build


def get_text(message):
    return message.get_body(["plain"]).get_content()


def parse_html(message):
    return BeautifulSoup(message.get_body(["html"]).get_content(), "html.parser")


def list_section_lines(message, title):
    return re.search(rf"^{title}\n(.*?)\n\n", get_text(message), re.M | re.S)[1].splitlines()


async def test_the_figures_equal_the_dashboard(create_visit, fetch_report, build_email):
    for index, date in enumerate(["2026-03-01", "2026-03-07", "2026-03-08", "2026-03-14"]):
        scores = {name: 100 / (index + 1.1 + offset) for offset, name in enumerate(SCORE_LABELS)}
        await create_visit(date, **scores)
    await create_visit("2026-03-15", overall_score_pct=1)
    await create_visit(status="planned")

    message, dashboard = await build_email(), await fetch_report("dashboard")

    current, previous = dashboard["current"], dashboard["previous"]
    html_text = parse_html(message).get_text(" ", strip=True)
    assert f"{current['doneCount']} of {current['plannedCount']} planned visits" in html_text
    for name, label in SCORE_LABELS.items():
        score = current["scores"][to_camel(name)]
        change = format_point_change(score - previous["scores"][to_camel(name)])
        assert f"- {label}: {format_percent(score)} ({change})" in get_text(message)
        assert f"{format_percent(score)} {change}" in html_text


async def test_a_score_is_compared_with_its_target(create_visit, build_email):
    await create_visit("2026-03-03", availability_pct=96)
    await create_visit(availability_pct=87.25, stock_compliance_pct=90)

    text = get_text(await build_email())

    assert "- Availability: 87.3% (\u22128.8 points), below the target of 95%\n" in text
    assert "- Stock: 90% (n/a), target 90%\n" in text


async def test_a_mean_that_equals_its_target_meets_it(create_visit, build_email):
    await create_visit(stock_compliance_pct=math.nextafter(90, 0))

    assert "- Stock: 90% (n/a), target 90%\n" in get_text(await build_email())


async def test_only_stores_that_fell_are_listed_largest_fall_first(
    tenant, create_visit, build_email
):
    for name, previous_score, score in [
        ("A", 90, 85),
        ("B", 80, 60),
        ("C", 50, 70),
        ("D", None, 9),
    ]:
        store_id = await tenant.create_store(name=name)
        await create_visit("2026-03-03", store_id=store_id, overall_score_pct=previous_score)
        await create_visit(store_id=store_id, overall_score_pct=score)

    assert list_section_lines(await build_email(), "STORES THAT FELL MOST") == [
        "- B: \u221220 points (Overall 60%, down from 80% the week before)",
        "- A: \u22125 points (Overall 85%, down from 90% the week before)",
        f"All stores: {PORTAL_URL}/stores?{RANGE_QUERY}",
    ]


async def test_unavailable_products_and_price_outliers_are_listed(
    tenant, submit_document, build_email
):
    product_id = await tenant.create_product(sku="COLA")
    unavailable = [{"productId": str(product_id), "facings": 0, "available": False}]
    await submit_document(build_product_document(product_id, price="25.00"))
    await submit_document(
        build_product_document(product_id, shelfEntries=unavailable, priceEntries=[])
    )
    await submit_document(build_product_document(await tenant.create_product(name="Water")))

    message = await build_email()

    assert list_section_lines(message, "MOST OFTEN UNAVAILABLE")[:-1] == [
        "- Cola 600 ml: 1 of 2 visits (SKU COLA · available 50%)"
    ]
    assert list_section_lines(message, "PRICE OUTLIERS")[:-1] == [
        "- Cola 600 ml: 1 of 1 out of range (Seen at $25.00, suggested $20.00)"
    ]


async def test_missed_and_flagged_visits_are_listed(create_visit, build_email):
    await create_visit("2026-03-09", status="planned")
    await create_visit(status="skipped")
    await create_visit(flags=["short_visit", "mock_location"])

    message = await build_email()

    assert list_section_lines(message, "MISSED VISITS")[:-1] == [
        "1 planned visit never started.",
        "- Northgate Market: Missed (Test rep · Mar 9)",
    ]
    assert list_section_lines(message, "FLAGGED VISITS")[:-1] == [
        "1 submitted visit raised a flag.",
        "- Northgate Market: Short visit, Mock location (Test rep · Mar 10)",
    ]


async def test_sales_at_risk_add_up_the_open_missions(tenant, store_id, build_email):
    for status, amount in [("suggested", 1200), ("accepted", 34.5), ("done", 7), ("dismissed", 7)]:
        await create_mission(tenant, store_id, status=status, sales_at_risk=amount)

    assert list_section_lines(await build_email(), "OPEN SALES AT RISK")[:2] == [
        "An estimated $1,235 in 2 open missions.",
        "- Restock Cola 600 ml: $1,200 (Northgate Market · Stock 0)",
    ]


async def test_a_period_without_visits_has_no_score_table(build_email):
    message = await build_email()

    assert "No visits were planned" in get_text(message)
    assert "n/a" not in get_text(message) + parse_html(message).get_text()


async def test_a_period_without_a_submitted_visit_has_no_empty_section(create_visit, build_email):
    await create_visit("2026-03-09", status="planned")

    headings = parse_html(await build_email()).find_all("h2")

    assert [heading.get_text() for heading in headings] == ["Missed visits"]


async def rename_organization(tenant, name):
    async with tenant.open_scope() as scope:
        await scope.connection.execute(
            update(Organization).where(Organization.id == tenant.org_id).values(name=name)
        )


async def test_names_stay_text(tenant, create_visit, build_email):
    name = '<img src="x"> & Co\r\nBcc: a@example.com'
    await rename_organization(tenant, name)
    await create_visit(store_id=await tenant.create_store(name=name), flags=["short_visit"])

    message = await build_email()

    html = parse_html(message)
    assert (html.find("img"), message["Bcc"]) == (None, None)
    assert html.get_text().count('<img src="x"> & Co') == 2
    assert all(link["href"].startswith(PORTAL_URL) for link in html.find_all("a"))


@pytest.mark.parametrize(
    "name", ["=?utf-8?q?A=0D=0AReply-To:_a@example.com?=", "=?utf-8?q?Caf=C3=A9?= Ñandú"]
)
async def test_an_encoded_word_in_a_name_is_not_decoded(tenant, build_email, name):
    await rename_organization(tenant, name)

    content = (await build_email()).as_bytes(policy=email.policy.SMTP)

    message = email.message_from_bytes(content, policy=email.policy.default)
    assert message["Reply-To"] is None
    assert name.removeprefix("=") in message["Subject"]
