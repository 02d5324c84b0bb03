from typing import Annotated
from uuid import UUID

from pydantic import Field

from aislemark.schemas import ApiModel, Name, Percentage


class ScoreTargets(ApiModel):
    """The target of each score. Null means that the score has no target."""

    share_of_shelf_pct: Percentage | None
    availability_pct: Percentage | None
    stock_compliance_pct: Percentage | None
    planogram_compliance_pct: Percentage | None
    price_compliance_pct: Percentage | None
    pop_compliance_pct: Percentage | None


DEFAULT_SCORE_TARGETS = ScoreTargets(
    share_of_shelf_pct=None,
    availability_pct=95,
    stock_compliance_pct=90,
    planogram_compliance_pct=90,
    price_compliance_pct=90,
    pop_compliance_pct=90,
)


class OrganizationInput(ApiModel):
    name: Name
    time_zone: Name
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
    score_targets: ScoreTargets


class OrganizationRecord(OrganizationInput):
    id: UUID


class SettingOption(ApiModel):
    value: str
    label: str
    description: str


class OrganizationOptions(ApiModel):
    time_zones: list[SettingOption]
    currencies: list[SettingOption]
