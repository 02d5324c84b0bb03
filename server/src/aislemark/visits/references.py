"""Checks a snapshot against the organization's records. Deleted records count as existing."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, tuple_

from aislemark.catalog.models import PlanogramItem, PopMaterial, Product
from aislemark.database import OrganizationOwned
from aislemark.errors import InvalidInputError
from aislemark.forms.models import FormVersion
from aislemark.missions.models import Mission
from aislemark.rows import match_ids
from aislemark.scope import OrganizationScope
from aislemark.visits.document import ConfigSnapshot


async def check_references(
    scope: OrganizationScope, snapshot: ConfigSnapshot, store_id: UUID
) -> None:
    """Expects the ids in each of the snapshot's lists to be unique."""

    async def check_count(
        description: str,
        expected_count: int,
        model: type[OrganizationOwned],
        *conditions: ColumnElement[bool],
    ) -> None:
        if not expected_count:
            return
        row_count = await scope.connection.scalar(
            scope.select(model, func.count()).where(*conditions)
        )
        if row_count != expected_count:
            raise InvalidInputError(
                "unknown_reference",
                f"This visit lists {description}. Ask your supervisor for help.",
            )

    for noun, model, listed_records in (
        ("product", Product, snapshot.products),
        ("planogram item", PlanogramItem, snapshot.planogram_items),
        ("POP material", PopMaterial, snapshot.pop_materials),
    ):
        await check_count(
            f"a {noun} that your organization does not have",
            len(listed_records),
            model,
            match_ids(model.id, (record.id for record in listed_records)),
        )
    await check_count(
        "a mission that does not belong to this store",
        len(snapshot.missions),
        Mission,
        match_ids(Mission.id, (mission.id for mission in snapshot.missions)),
        Mission.store_id == store_id,
    )
    await check_count(
        "a version of a form that your organization does not have",
        len(snapshot.forms),
        FormVersion,
        tuple_(FormVersion.form_id, FormVersion.form_version).in_(
            [(form.id, form.form_version) for form in snapshot.forms]
        ),
    )
