"""Saves forms and their immutable versions."""

from uuid import UUID

from sqlalchemy import and_, func, or_

from aislemark.catalog.models import Store, StoreGroup
from aislemark.catalog.references import check_record_exists, create_unknown_reference_error
from aislemark.errors import NotFoundError
from aislemark.forms.models import FormDefinition, FormVersion
from aislemark.forms.schemas import FormContent, FormInput, FormVersionRecord
from aislemark.rows import fetch_row, match_ids, upsert_synced_row
from aislemark.scope import OrganizationScope


async def check_targets(scope: OrganizationScope, form: FormInput) -> None:
    """A deleted store may stay a target, because an import can restore it."""
    for group_id in set(form.group_ids):
        await check_record_exists(scope, StoreGroup, group_id, "group")
    store_count = await scope.connection.scalar(
        scope.select(Store, func.count()).where(match_ids(Store.id, form.store_ids))
    )
    if store_count != len(set(form.store_ids)):
        raise create_unknown_reference_error("store")


async def save_form(scope: OrganizationScope, form_id: UUID, form: FormInput) -> int:
    """Returns the record's new version. Only a new title or new fields advance form_version."""
    await check_targets(scope, form)
    stored_form = await fetch_row(scope, FormDefinition, form_id)
    content = FormContent(title=form.title, fields=form.fields)
    has_new_content = stored_form is None or FormContent.model_validate(stored_form) != content
    form_version = stored_form.form_version if stored_form else 0
    if has_new_content:
        # A version that a phone recovered after a restore can be above the form's own.
        highest_version = await scope.connection.scalar(
            scope.select(FormVersion, func.max(FormVersion.form_version)).where(
                FormVersion.form_id == form_id
            )
        )
        form_version = (highest_version or 0) + 1

    content_values = {
        **content.model_dump(mode="json", by_alias=True),
        "form_version": form_version,
    }
    version = await upsert_synced_row(
        scope, FormDefinition, form_id, form.model_dump() | content_values
    )
    if has_new_content:
        await scope.insert_rows(FormVersion, [{"form_id": form_id, **content_values}])
    return version


async def remove_group_from_forms(scope: OrganizationScope, group_id: UUID) -> None:
    """Unpublishes a form that loses its last target, which would otherwise go to every store."""
    remaining_group_ids = func.array_remove(FormDefinition.group_ids, group_id)
    has_target = or_(
        func.cardinality(remaining_group_ids) > 0, func.cardinality(FormDefinition.store_ids) > 0
    )
    statement = await scope.build_synced_update(FormDefinition)
    await scope.connection.execute(
        statement.where(FormDefinition.group_ids.contains([group_id])).values(
            group_ids=remaining_group_ids, published=and_(FormDefinition.published, has_target)
        )
    )


async def fetch_form_versions(scope: OrganizationScope, form_id: UUID) -> list[FormVersionRecord]:
    result = await scope.connection.execute(
        scope.select(FormVersion)
        .where(FormVersion.form_id == form_id)
        .order_by(FormVersion.form_version.desc())
    )
    versions = [FormVersionRecord.model_validate(row) for row in result]
    if not versions:
        raise NotFoundError("form_not_found", "This form hasn't reached the server yet.")
    return versions
