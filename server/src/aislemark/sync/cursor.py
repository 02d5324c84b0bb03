"""The opaque `since` value of a pull."""

import datetime as dt
import re
from dataclasses import dataclass
from typing import Self

from aislemark.errors import InvalidInputError

EPOCH = dt.datetime(1970, 1, 1, tzinfo=dt.UTC)
MICROSECOND = dt.timedelta(microseconds=1)
CURSOR_PATTERN = re.compile(r"[0-9]{1,17}(-[0-9]{1,17})?")


@dataclass(frozen=True)
class Cursor:
    # The phone has every change up to this timestamp.
    since: dt.datetime
    # Between the pages of a first pull: Organization.changed_at when that pull began.
    first_pull_at: dt.datetime | None = None

    @classmethod
    def parse(cls, text: str) -> Self:
        if not CURSOR_PATTERN.fullmatch(text):
            raise InvalidInputError("invalid_cursor", "since is not a cursor from this server.")
        return cls(*(EPOCH + int(part) * MICROSECOND for part in text.split("-")))

    def serialize(self) -> str:
        timestamps = filter(None, (self.since, self.first_pull_at))
        return "-".join(str((timestamp - EPOCH) // MICROSECOND) for timestamp in timestamps)
