from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aislemark.schemas import ApiModel, Code, Name, SyncedRecord

MAXIMUM_FIELD_COUNT = 100
MAXIMUM_OPTION_COUNT = 100


class FormFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    YES_NO = "yes_no"
    SINGLE_CHOICE = "single_choice"
    PHOTO = "photo"
    DATE = "date"


class FieldCondition(ApiModel):
    """Shows a field only while an earlier yes/no or choice field has this value."""

    field_id: Code
    value: bool | Name


class FormField(ApiModel):
    id: Code
    type: FormFieldType
    label: Name
    required: bool
    options: Annotated[list[Name], Field(max_length=MAXIMUM_OPTION_COUNT)]
    minimum: float | None
    maximum: float | None
    show_if: FieldCondition | None


class FormContent(ApiModel):
    title: Name
    fields: Annotated[list[FormField], Field(min_length=1, max_length=MAXIMUM_FIELD_COUNT)]


class FormInput(FormContent):
    """A published form with no group and no store goes to every store."""

    published: bool
    group_ids: list[UUID]
    store_ids: list[UUID]


class FormRecord(FormInput, SyncedRecord):
    form_version: int
