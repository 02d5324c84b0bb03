"""Forms with their response counts, and the responses to one version of a form."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from aislemark.catalog.models import Store
from aislemark.errors import NotFoundError
from aislemark.forms.models import FormDefinition, FormVersion
from aislemark.forms.schemas import FormField
from aislemark.reports.answers.entries import fetch_done_visits, select_entries
from aislemark.reports.answers.schemas import (
    AnswerVisit,
    FormResponseFilter,
    FormResponsePage,
    FormResponseQuery,
    FormResponseSort,
    FormVersionCount,
    FormVersionFilter,
    ReportForm,
    ReportFormResponse,
)
from aislemark.reports.filters import ReportFilter
from aislemark.reports.photos import fetch_report_photos
from aislemark.reports.visit_list import NEWEST_FIRST
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.users.models import User
from aislemark.visits.document import VisitPhoto
from aislemark.visits.entry_models import FormResponseRow
from aislemark.visits.models import Visit

SORT_COLUMNS = {
    FormResponseSort.DATE: Visit.date,
    FormResponseSort.STORE_NAME: Store.name,
    FormResponseSort.REP_NAME: User.display_name,
}


async def fetch_report_forms(
    scope: OrganizationScope, report_filter: ReportFilter
) -> list[ReportForm]:
    version_key = (FormResponseRow.form_id, FormResponseRow.form_version)
    count_rows = await scope.connection.execute(
        select_entries(scope, report_filter, FormResponseRow, *version_key, func.count()).group_by(
            *version_key
        )
    )
    counts: dict[UUID, dict[int, int]] = defaultdict(dict)
    for form_id, form_version, response_count in count_rows:
        counts[form_id][form_version] = response_count
    forms = await scope.connection.execute(
        scope.select(FormDefinition)
        .where(FormDefinition.deleted_at.is_(None) | FormDefinition.id.in_(counts))
        .order_by(FormDefinition.title, FormDefinition.id)
    )
    return [build_report_form(form, counts[form.id]) for form in forms]


def build_report_form(form: AnyRow, counts_by_version: dict[int, int]) -> ReportForm:
    counts = {form.form_version: 0} | counts_by_version
    return ReportForm(
        id=form.id,
        title=form.title,
        is_deleted=form.deleted_at is not None,
        response_count=sum(counts.values()),
        versions=[
            FormVersionCount(form_version=form_version, response_count=counts[form_version])
            for form_version in sorted(counts, reverse=True)
        ],
    )


async def fetch_fields(scope: OrganizationScope, form_filter: FormVersionFilter) -> list[FormField]:
    fields = await scope.connection.scalar(
        scope.select(FormVersion, FormVersion.fields).where(
            FormVersion.form_id == form_filter.form_id,
            FormVersion.form_version == form_filter.form_version,
        )
    )
    if fields is None:
        raise NotFoundError("form_not_found", "This version of the form does not exist.")
    return [FormField.model_validate(field) for field in fields]


def select_responses(
    scope: OrganizationScope, form_filter: FormVersionFilter, *columns: Any
) -> Select[*tuple[Any, ...]]:
    return select_entries(scope, form_filter, FormResponseRow, *columns).where(
        FormResponseRow.form_id == form_filter.form_id,
        FormResponseRow.form_version == form_filter.form_version,
    )


async def count_responses(scope: OrganizationScope, form_filter: FormVersionFilter) -> int:
    result = await scope.connection.execute(select_responses(scope, form_filter, func.count()))
    return int(result.scalar_one())


def select_sorted_visit_ids(
    scope: OrganizationScope, form_filter: FormResponseFilter
) -> Select[*tuple[Any, ...]]:
    sort_column = SORT_COLUMNS[form_filter.sort]
    return (
        select_responses(scope, form_filter, Visit.id)
        .join_from(Visit, Store)
        .join_from(Visit, User)
        .order_by(sort_column.desc() if form_filter.descending else sort_column, *NEWEST_FIRST)
    )


async def fetch_responding_visits(
    scope: OrganizationScope, form_id: UUID, visit_ids: Sequence[UUID]
) -> list[tuple[AnyRow, list[VisitPhoto]]]:
    """Returns each of visit_ids, in order, as a row with `answers` and the form's photos."""
    answers = select(FormResponseRow.answers).where(
        FormResponseRow.org_id == Visit.org_id,
        FormResponseRow.visit_id == Visit.id,
        FormResponseRow.form_id == form_id,
    )
    visits = await fetch_done_visits(
        scope, visit_ids, answers.label("answers"), Visit.document["photos"].label("photos")
    )
    responses = []
    for visit in map(visits.get, visit_ids):
        if visit is not None and visit.answers is not None:
            photos = map(VisitPhoto.model_validate, visit.photos)
            responses.append((visit, [photo for photo in photos if photo.owner_id == form_id]))
    return responses


async def fetch_response_page(
    scope: OrganizationScope, settings: Settings, query: FormResponseQuery
) -> FormResponsePage:
    fields = await fetch_fields(scope, query)
    total_count = await count_responses(scope, query)
    visit_ids = await scope.connection.scalars(
        query.slice_rows(select_sorted_visit_ids(scope, query))
    )
    responses = await fetch_responding_visits(scope, query.form_id, visit_ids.all())
    all_photos = [(visit.id, photo) for visit, photos in responses for photo in photos]
    report_photos = iter(await fetch_report_photos(scope, settings, all_photos))
    return FormResponsePage(
        fields=fields,
        items=[
            ReportFormResponse(
                visit=AnswerVisit.model_validate(visit),
                answers=visit.answers,
                photos=list(islice(report_photos, len(photos))),
            )
            for visit, photos in responses
        ],
        total_count=total_count,
        next_offset=query.get_next_offset(total_count),
    )
