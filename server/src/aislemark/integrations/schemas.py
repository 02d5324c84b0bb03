import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aislemark.integrations.models import ApiKeyScope, DeliveryStatus, WebhookEvent
from aislemark.paging import Page, PageQuery
from aislemark.schemas import ApiModel, Name, RequiredLongText


class ApiKeyInput(ApiModel):
    name: Name
    scope: ApiKeyScope


class ApiKeyRecord(ApiKeyInput):
    id: UUID
    token_suffix: str = Field(description="The last characters of the key.")
    creator_name: str
    created_at: dt.datetime
    last_used_at: dt.datetime | None = Field(description="Accurate to a minute.")


class CreatedApiKey(ApiKeyRecord):
    token: str = Field(description="The key. No other reply holds it.")


class WebhookInput(ApiModel):
    url: RequiredLongText
    events: Annotated[list[WebhookEvent], Field(min_length=1)]


class WebhookRecord(WebhookInput):
    id: UUID
    created_at: dt.datetime


class CreatedWebhook(WebhookRecord):
    secret: str = Field(description="The signing secret. No other reply holds it.")


class DeliveryListQuery(PageQuery):
    status: DeliveryStatus | None = None


class DeliveryRecord(ApiModel):
    id: UUID = Field(description="The `webhook-id` header of every attempt.")
    webhook_id: UUID
    url: str
    event_type: str
    body: str
    status: DeliveryStatus
    attempt_count: int
    created_at: dt.datetime
    last_attempt_at: dt.datetime | None
    next_attempt_at: dt.datetime | None = Field(description="Set while the status is pending.")
    response_status: int | None = Field(description="The HTTP status of the last reply.")
    error_message: str | None = Field(description="Why the last attempt failed.")


class DeliveryPage(Page):
    items: list[DeliveryRecord]
