"""Builds a report email."""

from dataclasses import dataclass
from email.message import EmailMessage

from aislemark.mail import build_message, get_sender
from aislemark.organizations.service import fetch_organization
from aislemark.report_emails.formatting import (
    format_count,
    format_date_range,
    format_percent,
    format_point_change,
)
from aislemark.report_emails.sections import SectionBuilder
from aislemark.report_emails.subscriptions import DueReport
from aislemark.reports.dashboard import fetch_dashboard
from aislemark.reports.schemas import Dashboard, VisitSummary
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings

# Absorbs the floating-point error of a mean that equals its target, as src/domain/reports.js does.
MEAN_TOLERANCE = 1e-9
SCORE_LABELS = {
    "share_of_shelf_pct": "Share of shelf",
    "availability_pct": "Availability",
    "stock_compliance_pct": "Stock",
    "planogram_compliance_pct": "Planogram",
    "price_compliance_pct": "Price",
    "pop_compliance_pct": "POP",
    "overall_score_pct": "Overall",
}


@dataclass(frozen=True)
class KpiRow:
    label: str
    score: str
    target: str | None
    is_below_target: bool
    change: str


def is_below_target(score: float | None, target: float | None) -> bool:
    return score is not None and target is not None and score < target - MEAN_TOLERANCE


def build_kpi_row(dashboard: Dashboard, score_name: str) -> KpiRow:
    score = getattr(dashboard.current.scores, score_name)
    previous_score = getattr(dashboard.previous.scores, score_name)
    target = dict(dashboard.targets).get(score_name)
    change = None if score is None or previous_score is None else score - previous_score
    return KpiRow(
        label=SCORE_LABELS[score_name],
        score=format_percent(score),
        target=None if target is None else format_percent(target),
        is_below_target=is_below_target(score, target),
        change=format_point_change(change),
    )


def describe_visit_counts(summary: VisitSummary) -> str:
    text = (
        f"{summary.done_count:,} of {format_count(summary.planned_count, 'planned visit')} done"
        if summary.planned_count
        else "No visits were planned"
    )
    if summary.unplanned_count:
        return f"{text} · {format_count(summary.unplanned_count, 'unplanned visit')}"
    return text


async def build_report_message(
    scope: OrganizationScope, settings: Settings, report: DueReport
) -> EmailMessage:
    organization = await fetch_organization(scope)
    dashboard = await fetch_dashboard(scope, report.period)
    builder = SectionBuilder(scope, organization, report.period, settings)
    title = f"{report.frequency.capitalize()} report"
    date_range = format_date_range(report.period.start_date, report.period.end_date)
    score_names = list(SCORE_LABELS) if dashboard.current.has_done_visits else []
    message = build_message(
        settings,
        report.email,
        f"{title} for {organization.name}: {date_range}",
        "report_email",
        title=title,
        organization_name=organization.name,
        date_range=date_range,
        visit_summary=describe_visit_counts(dashboard.current),
        previous_period_name="previous day" if report.period.day_count == 1 else "previous week",
        kpis=[build_kpi_row(dashboard, score_name) for score_name in score_names],
        sections=await builder.build_sections(dashboard),
        dashboard_url=builder.build_url(""),
        settings_url=f"{builder.portal_url}/settings",
    )
    # Mailboxes that recognize this id drop the repeat that follows a crash after SMTP's reply.
    message_id = f"report.{report.user_id}.{report.frequency}.{report.period.end_date}"
    message.replace_header("Message-ID", f"<{message_id}@{get_sender(settings).domain}>")
    return message
