"""The demo form, which has every field type and a condition."""

import datetime as dt
from random import Random
from typing import Any

from dev.seed.groups import CONVENIENCE, SUPERMARKET
from dev.seed.ids import derive_id

from aislemark.forms.schemas import FieldCondition, FormField, FormFieldType
from aislemark.visits.document import FormResponse, ListedForm

FORM_GROUPS = [SUPERMARKET, CONVENIENCE]
CONDITIONS = ["Clean and full", "Needs restocking", "Needs cleaning", "Needs repair"]
COMMENTS = [
    "The manager asked for more price tags.",
    "Brisa starts a promotion next week.",
    "Deliveries now arrive on Thursdays.",
]
HAS_COOLER = FieldCondition(field_id="has-cooler", value=True)


def build_field(field_id: str, field_type: FormFieldType, label: str, **options: Any) -> FormField:
    defaults = {"required": False, "options": [], "minimum": None, "maximum": None, "show_if": None}
    return FormField(id=field_id, type=field_type, label=label, **defaults | options)


FORM = ListedForm(
    id=derive_id("form"),
    form_version=1,
    title="Cooler check",
    fields=[
        build_field("has-cooler", FormFieldType.YES_NO, "Is our cooler in use?", required=True),
        build_field(
            "temperature",
            FormFieldType.NUMBER,
            "Temperature (°F)",
            required=True,
            minimum=20,
            maximum=80,
            show_if=HAS_COOLER,
        ),
        build_field(
            "condition",
            FormFieldType.SINGLE_CHOICE,
            "Condition",
            required=True,
            options=CONDITIONS,
            show_if=HAS_COOLER,
        ),
        build_field("photo", FormFieldType.PHOTO, "Photo of the cooler", show_if=HAS_COOLER),
        build_field("next-delivery", FormFieldType.DATE, "Next delivery"),
        build_field("comments", FormFieldType.TEXT, "Comments from the manager"),
    ],
)


def answer_form(random: Random, date: dt.date) -> FormResponse:
    answers: dict[str, bool | float | str] = {
        "has-cooler": random.random() < 0.85,
        "next-delivery": str(date + dt.timedelta(days=random.randint(1, 6))),
    }
    if answers["has-cooler"]:
        answers["temperature"] = random.randint(35, 43)
        answers["condition"] = random.choices(CONDITIONS, [12, 4, 2, 1])[0]
    if random.random() < 0.25:
        answers["comments"] = random.choice(COMMENTS)
    return FormResponse(form_id=FORM.id, form_version=FORM.form_version, answers=answers)
