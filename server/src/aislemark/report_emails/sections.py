"""The lists of a report email. Their figures come from the portal's report functions."""

from dataclasses import dataclass, replace
from urllib.parse import urlencode

from aislemark.missions.risk import fetch_open_risk
from aislemark.organizations.schemas import OrganizationRecord
from aislemark.phantom_stock.cases import compute_totals, fetch_cases
from aislemark.phantom_stock.listing import fetch_case_details
from aislemark.phantom_stock.schemas import PhantomStockCase, PhantomStockTotals
from aislemark.report_emails.formatting import (
    format_count,
    format_estimate,
    format_money,
    format_percent,
    format_point_change,
    format_short_date,
)
from aislemark.reports.answers.product_schemas import ProductFilter, ProductSummary
from aislemark.reports.answers.products import fetch_product_summaries
from aislemark.reports.declines import fetch_store_declines
from aislemark.reports.export_columns import FLAG_LABELS
from aislemark.reports.filters import ONE_DAY, PeriodFilter, VisitListQuery
from aislemark.reports.schemas import Dashboard, VisitListItem
from aislemark.reports.visit_list import fetch_visit_page
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings

ROW_LIMIT = 5


def format_price_range(product: ProductSummary, currency: str) -> str:
    prices = dict.fromkeys([product.lowest_price, product.highest_price])
    return " to ".join(format_money(price, currency) for price in prices)


def describe_phantom_stock(case: PhantomStockCase) -> str:
    notes = [
        f"{case.stock_on_hand:,} reported on {format_short_date(case.period_end)}, "
        f"none found on {format_short_date(case.visit.date)}",
        *(["May have sold out"] if case.may_have_sold_out else []),
        *(FLAG_LABELS[flag] for flag in case.visit.flags),
    ]
    return " · ".join(notes)


def describe_phantom_stock_totals(totals: PhantomStockTotals, currency: str) -> str:
    summary = f"{format_count(totals.case_count, 'case')} in the last 7 days"
    if totals.lost_sales is None:
        return f"{summary}."
    summary += f", with an estimated {format_estimate(totals.lost_sales, currency)} in lost sales"
    if totals.unestimated_count:
        summary += f", not counting {totals.unestimated_count:,} without an estimate"
    return f"{summary}."


@dataclass(frozen=True)
class SectionRow:
    title: str
    detail: str
    value: str
    url: str


@dataclass(frozen=True)
class Section:
    title: str
    rows: list[SectionRow]
    empty_text: str
    link_text: str
    url: str
    summary: str = ""


@dataclass(frozen=True)
class SectionBuilder:
    scope: OrganizationScope
    organization: OrganizationRecord
    period: PeriodFilter
    settings: Settings

    @property
    def portal_url(self) -> str:
        return f"{self.settings.public_url}/portal"

    def build_url(self, path: str, **parameters: str) -> str:
        """Returns the URL of a portal page, filtered to the period."""
        query = {"from": self.period.start_date, "to": self.period.end_date, **parameters}
        return f"{self.portal_url}{path}?{urlencode(query)}"

    async def build_sections(self, dashboard: Dashboard) -> list[Section]:
        products = await fetch_product_summaries(self.scope, ProductFilter(**dict(self.period)))
        sections = [
            await self.build_store_section(),
            self.build_availability_section(products),
            self.build_price_section(products),
            await self.build_missed_section(),
            self.build_flagged_section(dashboard),
            await self.build_phantom_stock_section(),
            await self.build_risk_section(),
        ]
        if dashboard.current.has_done_visits:
            return sections
        # "No product was found unavailable" would read as good news when nobody checked.
        return [section for section in sections if section.rows]

    async def build_store_section(self) -> Section:
        rows = [
            SectionRow(
                store.name,
                f"Overall {format_percent(store.score)}, "
                f"down from {format_percent(store.previous_score)} the week before",
                format_point_change(store.score - store.previous_score),
                self.build_url(f"/stores/{store.id}"),
            )
            for store in await fetch_store_declines(self.scope, self.period, ROW_LIMIT)
        ]
        empty_text = "No store scored lower than the week before."
        url = self.build_url("/stores")
        return Section("Stores that fell most", rows, empty_text, "All stores", url)

    def build_availability_section(self, products: list[ProductSummary]) -> Section:
        """products is in the default order of ProductFilter: most often unavailable first."""
        rows = [
            SectionRow(
                product.name,
                f"SKU {product.sku} · available {format_percent(product.availability_pct)}",
                f"{product.unavailable_count:,} of {format_count(product.listed_count, 'visit')}",
                self.build_url("/products", search=product.sku),
            )
            for product in products[:ROW_LIMIT]
            if product.unavailable_count
        ]
        empty_text = "No product was found unavailable."
        url = self.build_url("/products")
        return Section("Most often unavailable", rows, empty_text, "All products", url)

    def build_price_section(self, products: list[ProductSummary]) -> Section:
        currency = self.organization.currency
        ranked_products = sorted(products, key=lambda item: (-item.out_of_range_count, item.name))
        rows = [
            SectionRow(
                product.name,
                f"Seen at {format_price_range(product, currency)}, "
                f"suggested {format_money(product.suggested_price, currency)}",
                f"{product.out_of_range_count:,} of {product.price_count:,} out of range",
                self.build_url("/products", search=product.sku),
            )
            for product in ranked_products[:ROW_LIMIT]
            if product.out_of_range_count
        ]
        url = self.build_url("/products", sort="outOfRangeCount", descending="true")
        return Section("Price outliers", rows, "No price was out of range.", "All prices", url)

    def build_visit_row(self, visit: VisitListItem, value: str, path: str) -> SectionRow:
        detail = f"{visit.rep_name} · {format_short_date(visit.date)}"
        return SectionRow(visit.store_name, detail, value, self.build_url(path))

    async def build_missed_section(self) -> Section:
        query = VisitListQuery(**dict(self.period), status="missed", limit=ROW_LIMIT)
        page = await fetch_visit_page(self.scope, query)
        return Section(
            "Missed visits",
            [
                self.build_visit_row(item, "Missed", f"/stores/{item.store_id}")
                for item in page.items
            ],
            "No visit was missed.",
            "All missed visits",
            self.build_url("/visits", status="missed"),
            f"{format_count(page.total_count, 'planned visit')} never started.",
        )

    def build_flagged_section(self, dashboard: Dashboard) -> Section:
        rows = [
            self.build_visit_row(
                visit, ", ".join(FLAG_LABELS[flag] for flag in visit.flags), f"/visits/{visit.id}"
            )
            for visit in dashboard.flagged_visits
        ]
        return Section(
            "Flagged visits",
            rows,
            "No visit was flagged.",
            "All flagged visits",
            self.build_url("/visits", flagged="true"),
            f"{format_count(dashboard.current.flagged_count, 'submitted visit')} raised a flag.",
        )

    async def build_phantom_stock_section(self) -> Section:
        """Covers a week in a daily report too, because a file can arrive days after the visit."""
        currency, end_date = self.organization.currency, self.period.end_date
        week = PeriodFilter(start_date=end_date - 6 * ONE_DAY, end_date=end_date)
        builder = replace(self, period=week)
        cases = await fetch_cases(self.scope, week)
        rows = [
            SectionRow(
                f"{case.product_name} at {case.visit.store_name}",
                describe_phantom_stock(case),
                format_estimate(case.lost_sales, currency),
                builder.build_url("/phantom-stock", storeId=str(case.visit.store_id)),
            )
            for case in await fetch_case_details(self.scope, self.settings, cases[:ROW_LIMIT])
        ]
        return Section(
            "Phantom stock",
            rows,
            "No case was found in the last 7 days.",
            "All phantom stock",
            builder.build_url("/phantom-stock"),
            describe_phantom_stock_totals(compute_totals(cases), currency),
        )

    async def build_risk_section(self) -> Section:
        currency, url = self.organization.currency, f"{self.portal_url}/missions"
        risk = await fetch_open_risk(self.scope, ROW_LIMIT)
        rows = [
            SectionRow(
                mission.title,
                f"{mission.store_name} · {mission.reason}",
                format_estimate(mission.sales_at_risk, currency),
                f"{url}?{urlencode({'status': mission.status, 'storeId': mission.store_id})}",
            )
            for mission in risk.top_missions
        ]
        summary = format_count(risk.mission_count, "open mission")
        if risk.sales_at_risk is not None:
            summary = f"An estimated {format_estimate(risk.sales_at_risk, currency)} in {summary}"
        empty_text = "No mission is open."
        return Section("Open sales at risk", rows, empty_text, "All missions", url, f"{summary}.")
