"""The base class and field types of all request and reply bodies."""

import datetime as dt
import re
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAXIMUM_COUNT = 99_999
MAXIMUM_NAME_LENGTH = 200
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def remove_unstorable_characters(value: object) -> object:
    """PostgreSQL cannot store U+0000, nor the lone surrogate that a split emoji leaves."""
    # Neither is printable, and this test spares almost every text the slower search.
    if not isinstance(value, str) or value.isprintable():
        return value
    return UNSTORABLE_CHARACTER.sub("", value)


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


Storable = BeforeValidator(remove_unstorable_characters)

Code = Annotated[str, constrain_text(1, 64), Storable]
Name = Annotated[str, constrain_text(1, MAXIMUM_NAME_LENGTH), Storable]
ShortText = Annotated[str, constrain_text(0, 300), Storable]
LongText = Annotated[str, constrain_text(0, 2000), Storable]
RequiredLongText = Annotated[str, constrain_text(1, 2000), Storable]

Count = Annotated[int, Field(ge=0, le=MAXIMUM_COUNT)]
Ordinal = Annotated[int, Field(ge=0, le=2_000_000_000)]
Percentage = Annotated[float, Field(ge=0, le=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# The driver would store date.min and date.max as infinity.
CalendarDate = Annotated[dt.date, Field(ge=dt.date(1900, 1, 1), le=dt.date(2999, 12, 31))]

Money = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d{1,2})?$"}),
]
Price = Annotated[
    Money,
    Field(gt=0, max_digits=10, decimal_places=2),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,8}(\.\d{1,2})?$"}),
]


class SyncedRecord(ApiModel):
    id: UUID
    version: int
    updated_at: dt.datetime
    deleted_at: dt.datetime | None
