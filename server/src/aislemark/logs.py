"""The logging configuration of `aislemark serve`, which keeps credentials out of the log."""

import logging
import re
import traceback
from collections.abc import Iterator
from contextvars import ContextVar
from copy import deepcopy
from typing import Any

import asyncpg
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from uvicorn.config import LOGGING_CONFIG

LOG_FORMAT = "%(levelname)s: %(asctime)s [%(request_id)s] %(message)s"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S%z"
# Sign-in tokens and photo signatures travel in query strings. Some mail clients encode the "?".
QUERY_STRING_PATTERN = re.compile(r"(\?|%3F)\S+")
# The messages of these errors, and of their causes, quote SQL parameters, rows or input values.
VALUE_QUOTING_ERRORS = (
    StatementError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    ValidationError,
    ValidationException,
)

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def describe_error(error: BaseException) -> str:
    """Returns the type and message of error, or for VALUE_QUOTING_ERRORS where it occurred."""
    detail = str(error)
    if isinstance(error, StatementError):
        detail = f"SQLSTATE {getattr(error.orig, 'sqlstate', None)} in {error.statement}"
    elif isinstance(error, asyncpg.PostgresError | asyncpg.InterfaceError):
        detail = f"SQLSTATE {getattr(error, 'sqlstate', None)}"
    elif isinstance(error, ValidationError | ValidationException):
        detail = ", ".join(f"{item['type']} at {item['loc']}" for item in error.errors())
    return f"{type(error).__name__}: {detail}"


def format_error(error: BaseException, visited_ids: set[int]) -> Iterator[str]:
    """Yields the traceback of error, followed by those of its causes."""
    visited_ids.add(id(error))
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    yield f"{describe_error(error)}\n"
    if isinstance(error, VALUE_QUOTING_ERRORS):
        return
    grouped_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (*grouped_errors, error.__cause__ or error.__context__):
        if cause is not None and id(cause) not in visited_ids:
            yield "Caused by: "
            yield from format_error(cause, visited_ids)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        if record.exc_info and record.exc_info[1]:
            record.exc_text = "".join(format_error(record.exc_info[1], set())).rstrip()
        return QUERY_STRING_PATTERN.sub("", super().format(record))


def build_logging_config() -> dict[str, Any]:
    config = deepcopy(LOGGING_CONFIG)
    config["formatters"] = {
        name: {"()": RedactingFormatter, "fmt": LOG_FORMAT, "datefmt": TIME_FORMAT}
        for name in config["formatters"]
    }
    config["root"] = {"handlers": ["default"], "level": "WARNING"}
    return config
