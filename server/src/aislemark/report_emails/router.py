from fastapi import APIRouter

from aislemark.auth.dependencies import SupervisorCaller
from aislemark.dependencies import Engine
from aislemark.report_emails.models import ReportFrequency
from aislemark.report_emails.subscriptions import fetch_frequency, store_frequency
from aislemark.schemas import ApiModel
from aislemark.scope import open_scope

router = APIRouter(prefix="/report-email", tags=["reports"])


class ReportEmailSettings(ApiModel):
    frequency: ReportFrequency


@router.get("")
async def get_report_email(engine: Engine, caller: SupervisorCaller) -> ReportEmailSettings:
    """Returns how often the caller gets the report email."""
    async with open_scope(engine, caller.org_id) as scope:
        return ReportEmailSettings(frequency=await fetch_frequency(scope, caller.user_id))


@router.put("")
async def update_report_email(
    engine: Engine, caller: SupervisorCaller, email_settings: ReportEmailSettings
) -> ReportEmailSettings:
    async with open_scope(engine, caller.org_id) as scope:
        await store_frequency(scope, caller.user_id, email_settings.frequency)
    return email_settings
