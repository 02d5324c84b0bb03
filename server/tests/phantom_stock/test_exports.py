"""The photos of a case, the files for a buyer, and the report email."""

import base64
import datetime as dt
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from bs4 import BeautifulSoup
from PIL import Image

from aislemark.phantom_stock import printable
from aislemark.photos.storage import get_photo_path
from aislemark.photos.urls import PhotoVariant
from aislemark.report_emails.message import build_report_message
from aislemark.report_emails.models import ReportFrequency
from aislemark.report_emails.subscriptions import DueReport
from aislemark.reports.filters import PeriodFilter
from tests.support.csv_files import download_rows
from tests.support.documents import build_check_in, build_photo
from tests.support.images import upload_photo

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}


@pytest.fixture
async def shelf_photo_id(tenant, rep, report_figures, count_product):
    """Creates a flagged case of 121.80 at FreshCo, and one of 14.50 at another chain."""
    photos = [
        build_photo(ownerType="shelf", ownerKey="Soft drinks"),
        build_photo(ownerType="shelf", ownerKey="Juice"),
        build_photo(ownerType="planogram"),
    ]
    await report_figures(8, sold=84, stock=40)
    visit_id = await count_product(10, photos=photos, checkIn=build_check_in(distanceM=400))
    for photo in photos:
        (await upload_photo(rep, visit_id, photo["id"])).raise_for_status()
    group_id = await tenant.create_group("MaxMart")
    other_store_id = await tenant.create_store(name="MaxMart Downtown", group_id=group_id)
    await report_figures(8, store_id=other_store_id, sold=10, stock=7)
    await count_product(9, store_id=other_store_id)
    return photos[0]["id"]


@pytest.fixture
def fetch_printable_page(supervisor, group_id):
    async def fetch():
        query = MARCH | {"groupId": str(group_id)}
        response = await supervisor.get("/reports/phantom-stock.html", params=query)
        return BeautifulSoup(response.raise_for_status().text, "html.parser")

    return fetch


def get_text(page):
    return page.body.get_text(" ", strip=True)


async def test_a_case_has_the_shelf_photos_of_its_category(shelf_photo_id, fetch_page):
    cases = (await fetch_page())["items"]

    assert [[photo["id"] for photo in case["photos"]] for case in cases] == [[shelf_photo_id], []]


async def test_the_csv_file_has_one_groups_cases(shelf_photo_id, supervisor, group_id):
    rows = await download_rows(supervisor, "/reports/phantom-stock.csv", groupId=group_id, **MARCH)

    assert rows == [
        {
            "Date": "2026-03-10",
            "Store code": "0412",
            "Store": "Northgate Market",
            "Store group": "FreshCo",
            "Flags": "Outside store area",
            "SKU": "COLA-600",
            "Product": "Cola 600 ml",
            "Period end": "2026-03-08",
            "Reported stock": "40",
            "Facings": "0",
            "Units counted": "0",
            "May have sold out": "0",
            "Estimated lost units": "84",
            "Suggested price": "1.45",
            "Estimated lost sales": "121.80",
            "Photos": "1",
        }
    ]


async def test_the_page_has_both_figures_and_the_flags(shelf_photo_id, fetch_printable_page):
    text = get_text(await fetch_printable_page())

    assert "Estimated lost sales $121.80 Cases 1 Stores 1" in text
    assert "40 in stock Mar 8, 2026 0 counted Mar 10, 2026 $121.80 84 \u00d7 $1.45" in text
    assert "Visit flagged: Outside store area" in text


async def test_the_page_lists_each_store_once_by_its_total(
    tenant, group_id, report_figures, count_product, fetch_printable_page
):
    for period_end_day in (8, 22):
        await report_figures(period_end_day, sold=60, stock=40)
        await count_product(period_end_day + 1)
    store_id = await tenant.create_store(name="Harbor Foods", code="0413", group_id=group_id)
    await report_figures(8, store_id=store_id, sold=100, stock=40)
    await count_product(9, store_id=store_id)

    page = await fetch_printable_page()

    assert [heading.get_text(" ", strip=True) for heading in page.select(".store")] == [
        "Northgate Market #0412 2 cases $174.00",
        "Harbor Foods #0413 1 case $145.00",
    ]


async def test_the_page_names_no_other_chain_and_no_rep(shelf_photo_id, fetch_printable_page):
    html = str(await fetch_printable_page())

    assert "MaxMart" not in html
    assert "Test rep" not in html


async def test_the_page_embeds_its_photos(shelf_photo_id, fetch_printable_page):
    [image] = (await fetch_printable_page()).find_all("img")

    content = base64.b64decode(image["src"].removeprefix("data:image/jpeg;base64,"))
    assert Image.open(BytesIO(content)).size == (64, 48)


async def test_the_page_says_when_a_photos_file_is_gone(
    tenant, settings, shelf_photo_id, fetch_printable_page
):
    get_photo_path(settings, tenant.org_id, UUID(shelf_photo_id), PhotoVariant.ORIGINAL).unlink()

    assert "The photo is unavailable" in get_text(await fetch_printable_page())


async def test_the_page_says_what_its_list_and_its_total_leave_out(
    tenant, shelf_photo_id, report_figures, count_product, fetch_printable_page, monkeypatch
):
    monkeypatch.setattr(printable, "MAXIMUM_CASE_COUNT", 2)
    for _ in range(2):
        product_id = await tenant.create_product(name="Tea")
        await report_figures(8, product_id=product_id, stock=5)
        await count_product(10, product_id=product_id)

    text = get_text(await fetch_printable_page())

    assert text.count("Tea") == 1
    assert "The 2 largest cases are listed. The totals above count all 3." in text
    assert "The total leaves out 2 cases without sales figures or a price." in text


async def test_a_name_on_the_page_stays_text(
    tenant, report_figures, count_product, fetch_printable_page
):
    product_id = await tenant.create_product(name='<img src="x">')
    await report_figures(8, product_id=product_id, stock=5)
    await count_product(10, product_id=product_id)

    assert '<img src="x">' in get_text(await fetch_printable_page())


@pytest.mark.parametrize(
    ("query", "status"), [({}, 422), ({"groupId": str(uuid4())}, 404)], ids=[422, 404]
)
async def test_the_page_needs_a_group(supervisor, query, status):
    response = await supervisor.get("/reports/phantom-stock.html", params=MARCH | query)

    assert response.status_code == status


@pytest.mark.parametrize(("frequency", "first_day"), [("weekly", 9), ("daily", 15)])
async def test_the_email_has_the_largest_cases_of_seven_days(
    tenant, settings, shelf_photo_id, frequency, first_day
):
    period = PeriodFilter(start_date=dt.date(2026, 3, first_day), end_date=dt.date(2026, 3, 15))
    report = DueReport(tenant.org_id, uuid4(), "a@example.com", ReportFrequency(frequency), period)

    async with tenant.open_scope() as scope:
        message = await build_report_message(scope, settings, report)

    assert (
        "PHANTOM STOCK\n"
        "2 cases in the last 7 days, with an estimated $136 in lost sales.\n"
        "- Cola 600 ml at Northgate Market: $122 "
        "(40 reported on Mar 8, none found on Mar 10 · Outside store area)\n"
        "- Cola 600 ml at MaxMart Downtown: $15 (7 reported on Mar 8, none found on Mar 9)\n"
        "All phantom stock: http://localhost:8000/portal/phantom-stock"
        "?from=2026-03-09&to=2026-03-15\n"
    ) in message.get_body(["plain"]).get_content()
