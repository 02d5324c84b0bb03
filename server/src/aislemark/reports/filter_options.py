"""The choices of the report filter, for clients that hold no copy of the catalog."""

from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, or_

from aislemark.catalog.models import Store, StoreGroup
from aislemark.schemas import ApiModel
from aislemark.scope import OrganizationScope
from aislemark.text_search import SearchText, match_word
from aislemark.users.models import Role, User
from aislemark.visits.models import Visit

MAXIMUM_OPTION_COUNT = 50


class FilterOptionsQuery(ApiModel):
    search: SearchText = ""
    store_id: UUID | None = None
    group_id: UUID | None = None
    rep_id: UUID | None = None


class FilterOption(ApiModel):
    id: UUID
    name: str
    code: str | None = None


class FilterOptions(ApiModel):
    """Each list has the first 50 matches by name. The names are those of the query's ids."""

    stores: list[FilterOption]
    groups: list[FilterOption]
    reps: list[FilterOption] = Field(description="Reps, and other users who have a visit.")
    store_name: str | None
    group_name: str | None
    rep_name: str | None


async def fetch_filter_options(
    scope: OrganizationScope, query: FilterOptionsQuery
) -> FilterOptions:
    async def fetch_matches(statement: Select[*tuple[Any, ...]]) -> list[FilterOption]:
        id_column, *text_columns = statement.selected_columns
        result = await scope.connection.execute(
            statement.where(*(match_word(word, *text_columns) for word in query.search.split()))
            .order_by(*text_columns, id_column)
            .limit(MAXIMUM_OPTION_COUNT)
        )
        return [FilterOption.model_validate(row) for row in result]

    async def fetch_name(statement: Select[*tuple[Any, ...]], record_id: UUID | None) -> str | None:
        result = await scope.connection.execute(
            statement.where(statement.selected_columns.id == record_id)
        )
        row = result.one_or_none()
        return row.name if row else None

    stores = scope.select(Store, Store.id, Store.name, Store.code)
    groups = scope.select(StoreGroup, StoreGroup.id, StoreGroup.name)
    users = scope.select(User, User.id, User.display_name.label("name"))
    has_visit = scope.select(Visit, Visit.id).where(Visit.rep_id == User.id).exists()
    return FilterOptions(
        stores=await fetch_matches(stores.where(Store.deleted_at.is_(None))),
        groups=await fetch_matches(groups.where(StoreGroup.deleted_at.is_(None))),
        reps=await fetch_matches(users.where(or_(User.role == Role.REP, has_visit))),
        store_name=await fetch_name(stores, query.store_id),
        group_name=await fetch_name(groups, query.group_id),
        rep_name=await fetch_name(users, query.rep_id),
    )
