"""A summary of each field of one version of a form."""

import math
from collections import defaultdict
from typing import Any

from sqlalchemy import column, func, true
from sqlalchemy.dialects.postgresql import JSONB

from aislemark.forms.answers import is_possible_answer
from aislemark.forms.schemas import FormField, FormFieldType
from aislemark.reports.answers.form_responses import count_responses, fetch_fields, select_responses
from aislemark.reports.answers.photo_grid import NEWEST_PHOTO_FIRST
from aislemark.reports.answers.schemas import (
    AnswerCount,
    DateSummary,
    FieldSummary,
    FormSummary,
    FormVersionFilter,
    NumberSummary,
)
from aislemark.reports.photos import fetch_report_photos
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.visits.document import VisitPhoto
from aislemark.visits.entry_models import FormResponseRow, VisitPhotoRow
from aislemark.visits.models import Visit

LISTED_TEXT_COUNT = 5
LISTED_PHOTO_COUNT = 2


async def count_answers(
    scope: OrganizationScope, form_filter: FormVersionFilter
) -> dict[str, list[tuple[Any, int]]]:
    """Returns each field's distinct answers with their counts, most frequent and newest first."""
    answers = func.jsonb_each(FormResponseRow.answers).table_valued("key", column("value", JSONB))
    result = await scope.connection.execute(
        select_responses(scope, form_filter, answers.c.key, answers.c.value, func.count())
        .join_from(FormResponseRow, answers, true())
        .group_by(answers.c.key, answers.c.value)
        .order_by(func.count().desc(), func.max(Visit.check_in_at).desc(), answers.c.value)
    )
    counts = defaultdict(list)
    for field_id, value, count in result:
        counts[field_id].append((value, count))
    return counts


def summarize_numbers(counts: dict[float, int]) -> NumberSummary:
    total = math.fsum(value * count for value, count in counts.items())
    mean = total / sum(counts.values())
    return NumberSummary(lowest=min(counts), mean=mean, highest=max(counts), total=total)


def summarize_field(field: FormField, answer_counts: list[tuple[Any, int]]) -> FieldSummary:
    # A submit checks answers against its snapshot, which can differ from the stored form.
    counts = {
        value: count
        for value, count in answer_counts
        if is_possible_answer(field, value) and value != ""
    }
    listed_values: dict[FormFieldType, list[Any]] = {
        FormFieldType.YES_NO: [True, False],
        FormFieldType.SINGLE_CHOICE: field.options,
        FormFieldType.TEXT: list(counts)[:LISTED_TEXT_COUNT],
    }
    has_numbers = counts and field.type is FormFieldType.NUMBER
    has_dates = counts and field.type is FormFieldType.DATE
    return FieldSummary(
        **dict(field),
        answered_count=sum(counts.values()),
        answer_counts=[
            AnswerCount(value=value, count=counts.get(value, 0))
            for value in listed_values.get(field.type, [])
        ],
        numbers=summarize_numbers(counts) if has_numbers else None,
        dates=DateSummary(earliest=min(counts), latest=max(counts)) if has_dates else None,
        photos=[],
    )


async def add_photos(
    scope: OrganizationScope,
    settings: Settings,
    form_filter: FormVersionFilter,
    summary: FieldSummary,
) -> None:
    """Sets answered_count and photos of the summary of a photo field."""
    photos = (
        select_responses(scope, form_filter, VisitPhotoRow)
        .join_from(Visit, VisitPhotoRow)
        .where(VisitPhotoRow.owner_id == form_filter.form_id, VisitPhotoRow.owner_key == summary.id)
    )
    count_result = await scope.connection.execute(
        photos.with_only_columns(func.count(VisitPhotoRow.visit_id.distinct()))
    )
    summary.answered_count = count_result.scalar_one()
    rows = await scope.connection.execute(
        photos.order_by(*NEWEST_PHOTO_FIRST).limit(LISTED_PHOTO_COUNT)
    )
    newest_photos = [(row.visit_id, VisitPhoto.model_validate(row)) for row in rows]
    summary.photos = await fetch_report_photos(scope, settings, newest_photos)


async def fetch_form_summary(
    scope: OrganizationScope, settings: Settings, form_filter: FormVersionFilter
) -> FormSummary:
    fields = await fetch_fields(scope, form_filter)
    counts = await count_answers(scope, form_filter)
    summaries = [summarize_field(field, counts[field.id]) for field in fields]
    for summary in summaries:
        if summary.type is FormFieldType.PHOTO:
            await add_photos(scope, settings, form_filter, summary)
    return FormSummary(response_count=await count_responses(scope, form_filter), fields=summaries)
