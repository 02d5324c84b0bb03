"""Offset paging of lists."""

from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from pydantic import Field
from sqlalchemy import Select

from aislemark.schemas import ApiModel, Ordinal

DEFAULT_PAGE_SIZE = 50
MAXIMUM_PAGE_SIZE = 200

Item = TypeVar("Item")


class PageQuery(ApiModel):
    offset: Ordinal = 0
    limit: Annotated[int, Field(ge=1, le=MAXIMUM_PAGE_SIZE)] = DEFAULT_PAGE_SIZE

    def slice_rows(self, statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        return statement.offset(self.offset).limit(self.limit)

    def slice_items(self, items: Sequence[Item]) -> list[Item]:
        return list(items[self.offset : self.offset + self.limit])

    def get_next_offset(self, total_count: int) -> int | None:
        next_offset = self.offset + self.limit
        return next_offset if next_offset < total_count else None


class Page(ApiModel):
    total_count: int
    next_offset: int | None = Field(description="Null on the last page.")
