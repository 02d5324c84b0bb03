import datetime as dt
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from aislemark.imports.models import ImportKind, ImportStatus
from aislemark.missions.models import MissionRule
from aislemark.schemas import ApiModel, Money, ShortText

DecimalSeparator = Literal[".", ","]


class DateFormat(StrEnum):
    """The order of a numeric date's parts, whatever separates them."""

    DAY_FIRST = "DD/MM/YYYY"
    MONTH_FIRST = "MM/DD/YYYY"
    YEAR_FIRST = "YY/MM/DD"


class ImportOptions(ApiModel):
    """The answers to an import's questions. Send all of them with each preview and run."""

    columns: dict[ShortText, ShortText | None] = Field(
        default_factory=dict,
        description="Field name to header. Null leaves the field out; an absent field is matched.",
    )
    period_end: dt.date | None = Field(
        default=None, description="The period end of sales rows that have none."
    )
    date_format: DateFormat | None = None
    decimal_separator: DecimalSeparator | None = None


class QuestionType(StrEnum):
    MISSING_COLUMN = "missing_column"
    AMBIGUOUS_COLUMN = "ambiguous_column"
    PERIOD_END = "period_end"
    DATE_FORMAT = "date_format"
    DECIMAL_SEPARATOR = "decimal_separator"


class ImportChoice(ApiModel):
    value: str = Field(description="The header, date format or separator to send as the answer.")
    label: str = Field(description="The header, or the example value as this choice reads it.")


class ImportQuestion(ApiModel):
    type: QuestionType
    field: str
    message: str
    choices: list[ImportChoice]
    example_value: str | None = None


class FileColumn(ApiModel):
    header: str
    sample_values: list[str]


class MappedField(ApiModel):
    field: str
    label: str
    is_required: bool
    header: str | None


class SkippedRow(ApiModel):
    row_number: int = Field(description="As a spreadsheet shows it, counting from 1.")
    column: str | None
    value: str | None
    reason: str


class ImportCounts(ApiModel):
    created_count: int
    updated_count: int = Field(description="Rows that matched a stored record.")
    unchanged_count: int = Field(description="The part of updatedCount that changed no value.")
    mission_counts: dict[MissionRule, int] | None = Field(
        description="New missions per rule. Null unless the kind is sales."
    )
    first_visit_date: dt.date | None = Field(
        description="The earliest date of the valid rows. Null unless the kind is visits."
    )


class ImportResult(ImportCounts):
    skipped_count: int
    skipped_rows: list[SkippedRow] = Field(description="The first ones. The download has all.")


class ParsedStoreRow(ApiModel):
    code: str
    name: str | None
    group: str | None
    address: str | None
    contact_name: str | None
    contact_phone: str | None
    lat: float | None
    lng: float | None
    geofence_m: int | None


class ParsedProductRow(ApiModel):
    sku: str
    name: str | None
    brand: str | None
    category: str | None
    is_own_brand: bool | None
    suggested_price: Money | None
    price_tolerance_pct: float | None
    min_stock: int | None


class ParsedAssortmentRow(ApiModel):
    group: str
    sku: str
    suggested_price: Money | None
    min_stock: int | None


class ParsedVisitRow(ApiModel):
    rep_email: str
    store_code: str
    date: dt.date


class ParsedSalesRow(ApiModel):
    store_code: str
    sku: str
    period_end: dt.date
    units_sold: int | None
    stock_on_hand: int | None


ParsedRow = (
    ParsedStoreRow | ParsedProductRow | ParsedAssortmentRow | ParsedVisitRow | ParsedSalesRow
)


class ImportPreview(ApiModel):
    id: UUID
    kind: ImportKind
    file_name: str
    columns: list[FileColumn]
    fields: list[MappedField]
    is_mapping_remembered: bool
    questions: list[ImportQuestion]
    result: ImportResult | None = Field(description="What a run would do. Null with questions.")
    parsed_rows: list[ParsedRow] = Field(description="The first valid rows. Null is not given.")


class ImportRecord(ApiModel):
    id: UUID
    kind: ImportKind
    file_name: str
    user_name: str | None = Field(
        description="The supervisor or API key. Null for an import from the command line."
    )
    created_at: dt.datetime
    status: ImportStatus
    progress_pct: int
    error_message: str | None = Field(description="Set when the status is failed.")
    result: ImportResult | None = Field(description="Set when the status is succeeded.")


class GeneratedMission(ApiModel):
    id: UUID
    store_id: UUID
    product_id: UUID
    rule: MissionRule
    title: str
    reason: str
    required_action: str
    period_end: dt.date
    sales_at_risk: Money | None


class MissionImportReply(ImportCounts):
    import_id: UUID
    missions: list[GeneratedMission]
    skipped_rows: list[SkippedRow]
