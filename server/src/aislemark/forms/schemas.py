import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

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


def check_field_settings(field: FormField) -> None:
    if field.type is FormFieldType.SINGLE_CHOICE and not field.options:
        raise ValueError(f"Add a choice to “{field.label}”.")
    if len(set(field.options)) < len(field.options):
        raise ValueError(f"“{field.label}” has the same choice twice.")
    if field.minimum is not None and field.maximum is not None and field.minimum > field.maximum:
        raise ValueError(f"The minimum of “{field.label}” is above its maximum.")


def check_field_condition(field: FormField, earlier_fields: dict[str, FormField]) -> None:
    if field.show_if is None:
        return
    source = earlier_fields.get(field.show_if.field_id)
    if source is None or source.type not in (FormFieldType.YES_NO, FormFieldType.SINGLE_CHOICE):
        raise ValueError(f"“{field.label}” can only depend on an earlier yes/no or choice field.")
    possible_values = (True, False) if source.type is FormFieldType.YES_NO else source.options
    if field.show_if.value not in possible_values:
        raise ValueError(
            f"“{field.label}” depends on an answer that “{source.label}” does not have."
        )


class FormInput(FormContent):
    """A published form with no group and no store goes to every store."""

    published: bool
    group_ids: list[UUID]
    store_ids: list[UUID]

    @model_validator(mode="after")
    def check_fields(self) -> Self:
        earlier_fields: dict[str, FormField] = {}
        for field in self.fields:
            if field.id in earlier_fields:
                raise ValueError(f"“{field.label}” has the same id as an earlier field.")
            # Reports and exports name a field by its label alone.
            if any(other.label.lower() == field.label.lower() for other in earlier_fields.values()):
                raise ValueError(f"Two fields have the label “{field.label}”.")
            check_field_settings(field)
            check_field_condition(field, earlier_fields)
            earlier_fields[field.id] = field
        return self


class FormRecord(FormInput, SyncedRecord):
    form_version: int


class FormVersionRecord(FormContent):
    form_version: int
    created_at: dt.datetime
