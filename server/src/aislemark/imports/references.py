"""The stored records that a file's codes, names and email addresses refer to."""

import re
from collections.abc import Iterable, Mapping, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from aislemark.catalog.models import Product, Store, StoreGroup
from aislemark.errors import ConflictError
from aislemark.imports import kinds
from aislemark.imports.kinds import ImportField, KindDefinition
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role, User


class Reference(NamedTuple):
    id: UUID
    key: str


# Field to lower-case key to record.
References = dict[ImportField, dict[str, Reference]]

WHOLE_NUMBER = re.compile(r"([0-9]+)(?:[.,]0+)?")
UNKNOWN_REFERENCE_MESSAGES = {
    kinds.STORE_REFERENCE: "is unknown. Import or add the store first",
    kinds.PRODUCT_REFERENCE: "is unknown. Import or add the product first",
    kinds.GROUP_REFERENCE: "is unknown. Import its stores or add the group first",
    kinds.REP_REFERENCE: "does not belong to an active rep",
}


def find_reference(references: Mapping[str, Reference], key: str) -> Reference | None:
    """Ignores case. Without an exact match, "1" and "1.0" match, as spreadsheets confuse them."""
    reference = references.get(key.lower())
    if reference is None and (number := WHOLE_NUMBER.fullmatch(key)):
        return references.get(number[1]) or references.get(f"{number[1]}.0")
    return reference


async def fetch_references(scope: OrganizationScope, fields: Iterable[ImportField]) -> References:
    stores = scope.select(Store, Store.id, Store.code)
    products = scope.select(Product, Product.id, Product.sku)
    groups = scope.select(StoreGroup, StoreGroup.id, StoreGroup.name)
    users = scope.select(User, User.id, User.email)
    statements = {
        kinds.CODE: stores,
        kinds.SKU: products,
        kinds.STORE_REFERENCE: stores.where(Store.deleted_at.is_(None)),
        kinds.PRODUCT_REFERENCE: products.where(Product.deleted_at.is_(None)),
        kinds.GROUP_REFERENCE: groups.where(StoreGroup.deleted_at.is_(None)),
        kinds.REP_REFERENCE: users.where(User.active, User.role == Role.REP),
    }
    return {
        field: {
            key.lower(): Reference(record_id, key)
            for record_id, key in await scope.connection.execute(statements[field])
        }
        for field in fields
        if field in statements
    }


async def check_references_remain(
    scope: OrganizationScope,
    kind: KindDefinition,
    references: References,
    rows: Sequence[Sequence[Any]],
) -> None:
    """Refuses rows that refer to a record that was removed since references were fetched."""
    if references.keys().isdisjoint(UNKNOWN_REFERENCE_MESSAGES):
        return
    for field, current in (await fetch_references(scope, references)).items():
        current_ids = {record.id for record in current.values()}
        removed_keys = {r.key for r in references[field].values() if r.id not in current_ids}
        index = kind.fields.index(field)
        if removed_keys and (key := next((r[index] for r in rows if r[index] in removed_keys), "")):
            raise ConflictError(
                "reference_removed",
                f'{field.label} "{key}" was removed during the import, so nothing was imported. '
                "Try again.",
            )
