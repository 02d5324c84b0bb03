"""Recreates the records that a visit refers to and that a restore removed.

They come from a rep's phone, so they are stored as deleted: reports can name them, and no other
visit lists them. An existing record is never changed.
"""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from aislemark.catalog.models import PlanogramItem, PopMaterial, Product, Store, StoreGroup
from aislemark.catalog.schemas import StoreInput
from aislemark.database import JsonObject, OrganizationOwned, SyncedEntity
from aislemark.errors import InvalidInputError
from aislemark.forms.models import FormDefinition, FormVersion
from aislemark.missions.models import Mission, MissionStatus
from aislemark.rows import AnyRow, match_ids
from aislemark.scope import OrganizationScope
from aislemark.visits.document import ConfigSnapshot, ListedForm, ListedMission
from aislemark.visits.models import DONE_STATUSES

PLACEHOLDER_GROUP_NAME = "Recovered checklists"
# Later edits count up from a recovered version, and must stay within the range of Ordinal.
MAXIMUM_RECOVERED_FORM_VERSION = 1_000_000


async def insert_absent_rows(
    scope: OrganizationScope, model: type[OrganizationOwned], rows: Sequence[JsonObject]
) -> None:
    if rows:
        await scope.connection.execute(
            insert(model).on_conflict_do_nothing(),
            [{**row, "org_id": scope.org_id} for row in rows],
        )


async def insert_as_deleted(
    scope: OrganizationScope, model: type[SyncedEntity], rows: Sequence[JsonObject]
) -> None:
    changed_at = await scope.lock_changes()
    timestamps: dict[str, dt.datetime] = {"updated_at": changed_at, "deleted_at": changed_at}
    await insert_absent_rows(scope, model, [row | timestamps for row in rows])


async def recover_store(scope: OrganizationScope, store_id: UUID, store: StoreInput) -> None:
    await insert_as_deleted(scope, Store, [store.model_dump() | {"id": store_id, "group_id": None}])


async def recover_checklists(scope: OrganizationScope, snapshot: ConfigSnapshot) -> None:
    """A snapshot does not name the group of its items, so they share a deleted placeholder."""
    group_id = uuid5(scope.org_id, PLACEHOLDER_GROUP_NAME)
    if snapshot.planogram_items or snapshot.pop_materials:
        await insert_as_deleted(
            scope, StoreGroup, [{"id": group_id, "name": PLACEHOLDER_GROUP_NAME}]
        )
    for model, items in (
        (PlanogramItem, snapshot.planogram_items),
        (PopMaterial, snapshot.pop_materials),
    ):
        rows = [
            item.model_dump() | {"group_id": group_id, "sort_index": index}
            for index, item in enumerate(items)
        ]
        await insert_as_deleted(scope, model, rows)


async def recover_form(scope: OrganizationScope, form: ListedForm) -> None:
    if form.form_version > MAXIMUM_RECOVERED_FORM_VERSION:
        raise InvalidInputError(
            "invalid_form_version", f"formVersion is above {MAXIMUM_RECOVERED_FORM_VERSION:,}."
        )
    content = {
        **form.model_dump(mode="json", by_alias=True, include={"title", "fields"}),
        "form_version": form.form_version,
    }
    definition = {"id": form.id, "published": False, "group_ids": [], "store_ids": [], **content}
    await insert_as_deleted(scope, FormDefinition, [definition])
    await insert_absent_rows(scope, FormVersion, [{"form_id": form.id, **content}])


async def recover_missions(
    scope: OrganizationScope, visit: AnyRow, missions: list[ListedMission]
) -> None:
    """Assigns them to visit, whose submit settles them. A finished visit can settle none."""
    product_ids = {mission.product_id for mission in missions if mission.product_id}
    known_product_ids = set(
        await scope.connection.scalars(
            scope.select(Product, Product.id).where(match_ids(Product.id, product_ids))
        )
    )
    is_open = visit.status not in DONE_STATUSES
    rows = [
        {
            **mission.model_dump(exclude={"product_name"}),
            "product_id": mission.product_id if mission.product_id in known_product_ids else None,
            "store_id": visit.store_id,
            "period_end": visit.date,
            "status": MissionStatus.ASSIGNED if is_open else MissionStatus.DISMISSED,
            "visit_id": visit.id if is_open else None,
        }
        for mission in missions
    ]
    await insert_absent_rows(scope, Mission, rows)


async def recover_snapshot(
    scope: OrganizationScope, visit: AnyRow, snapshot: ConfigSnapshot
) -> None:
    await insert_as_deleted(scope, Product, [product.model_dump() for product in snapshot.products])
    await recover_checklists(scope, snapshot)
    for form in snapshot.forms:
        await recover_form(scope, form)
    await recover_missions(scope, visit, snapshot.missions)
