"""Checks a snapshot against the organization's records. Deleted records count as existing."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, Label, bindparam, func, select, tuple_

from aislemark.catalog.models import PlanogramItem, PopMaterial, Product
from aislemark.database import Entity
from aislemark.errors import InvalidInputError
from aislemark.forms.models import FormVersion
from aislemark.missions.models import Mission
from aislemark.rows import UUID_ARRAY, match_bound_ids
from aislemark.scope import PREBUILT, OrganizationScope
from aislemark.visits.document import ConfigSnapshot

# By the name of the snapshot's list. Each text completes "This visit lists ...".
UNKNOWN_RECORD_DESCRIPTIONS = {
    "products": "a product that your organization does not have",
    "planogram_items": "a planogram item that your organization does not have",
    "pop_materials": "a POP material that your organization does not have",
    "missions": "a mission that does not belong to this store",
    "forms": "a version of a form that your organization does not have",
}


def count_listed_rows(
    list_name: str, model: type[Entity], *conditions: ColumnElement[bool]
) -> Label[int]:
    """list_name names both the parameter with the ids and the resulting column."""
    is_listed = match_bound_ids(model.id, list_name)
    return PREBUILT.select(model, func.count()).where(is_listed, *conditions).label(list_name)


IS_LISTED_FORM_VERSION = tuple_(FormVersion.form_id, FormVersion.form_version).in_(
    select(
        func.unnest(bindparam("forms", type_=UUID_ARRAY)),
        func.unnest(bindparam("form_versions", type_=ARRAY(Integer))),
    )
)
COUNT_KNOWN_RECORDS = select(
    count_listed_rows("products", Product),
    count_listed_rows("planogram_items", PlanogramItem),
    count_listed_rows("pop_materials", PopMaterial),
    count_listed_rows("missions", Mission, Mission.store_id == bindparam("store_id")),
    PREBUILT.select(FormVersion, func.count()).where(IS_LISTED_FORM_VERSION).label("forms"),
)


async def check_references(
    scope: OrganizationScope, snapshot: ConfigSnapshot, store_id: UUID
) -> None:
    """Expects the ids in each of the snapshot's lists to be unique."""
    listed_ids = {
        list_name: [record.id for record in getattr(snapshot, list_name)]
        for list_name in UNKNOWN_RECORD_DESCRIPTIONS
    }
    form_versions = [form.form_version for form in snapshot.forms]
    result = await scope.execute(
        COUNT_KNOWN_RECORDS, store_id=store_id, form_versions=form_versions, **listed_ids
    )
    known_counts = result.mappings().one()
    for list_name, description in UNKNOWN_RECORD_DESCRIPTIONS.items():
        if known_counts[list_name] < len(listed_ids[list_name]):
            raise InvalidInputError(
                "unknown_reference",
                f"This visit lists {description}. Ask your supervisor for help.",
            )
