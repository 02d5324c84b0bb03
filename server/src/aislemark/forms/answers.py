"""Decides whether a value is a possible answer to a form field."""

import datetime as dt

from aislemark.forms.schemas import FormField, FormFieldType

# The app accepts 15 digits. The limit also keeps a report's sum finite.
NUMBER_LIMIT = 1e15


def is_calendar_date(value: object) -> bool:
    try:
        return dt.date.fromisoformat(str(value)).isoformat() == value
    except ValueError:
        return False


def is_possible_answer(field: FormField, value: object) -> bool:
    """Checks the type and the choice. The phone checks field.minimum and field.maximum."""
    match field.type:
        case FormFieldType.TEXT:
            return isinstance(value, str)
        case FormFieldType.NUMBER:
            return (
                isinstance(value, int | float)
                and not isinstance(value, bool)
                and abs(value) < NUMBER_LIMIT
            )
        case FormFieldType.YES_NO:
            return isinstance(value, bool)
        case FormFieldType.SINGLE_CHOICE:
            return value in field.options
        case FormFieldType.DATE:
            return is_calendar_date(value)
        case FormFieldType.PHOTO:
            return False
