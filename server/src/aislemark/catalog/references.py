"""Checks the catalog records that an edit refers to."""

from uuid import UUID

from aislemark.catalog.models import Product, Store, StoreGroup
from aislemark.errors import InvalidInputError
from aislemark.rows import AnyRow, fetch_row
from aislemark.scope import OrganizationScope


def create_unknown_reference_error(noun: str) -> InvalidInputError:
    return InvalidInputError("unknown_reference", f"That {noun} is not in your organization.")


async def check_record_exists(
    scope: OrganizationScope,
    model: type[StoreGroup | Store | Product],
    record_id: UUID,
    noun: str,
) -> AnyRow:
    """Returns the record, and refuses one that is unknown or deleted."""
    return check_reference(await fetch_row(scope, model, record_id), noun)


def check_reference(record: AnyRow | None, noun: str) -> AnyRow:
    if record is None:
        raise create_unknown_reference_error(noun)
    if record.deleted_at is not None:
        raise InvalidInputError("deleted_reference", f"The {noun} “{record.name}” was deleted.")
    return record
