import logging
from uuid import uuid4

import pytest
from pydantic import TypeAdapter, ValidationError

from aislemark.logs import RedactingFormatter


def format_error(error):
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (type(error), error, None)})
    return RedactingFormatter().format(record)


def test_an_invalid_value_is_omitted_even_as_the_cause_in_a_group():
    token = uuid4().hex
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python(token)
    error = RuntimeError("The batch failed")
    error.__cause__ = raised.value

    text = format_error(ExceptionGroup("Tasks failed", [error]))

    assert "RuntimeError: The batch failed" in text
    assert "int_parsing" in text
    assert token not in text
