"""The logging configuration of `aislemark serve`."""

import logging
from copy import deepcopy
from typing import Any

from uvicorn.config import LOGGING_CONFIG


class QueryStringFilter(logging.Filter):
    """Removes query strings from logged paths, because they hold tokens and signatures."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(
                value.partition("?")[0] if isinstance(value, str) else value
                for value in record.args
            )
        return True


def build_logging_config() -> dict[str, Any]:
    config = deepcopy(LOGGING_CONFIG)
    config["filters"] = {"query_string": {"()": QueryStringFilter}}
    for handler in config["handlers"].values():
        handler["filters"] = ["query_string"]
    config["root"] = {"handlers": ["default"], "level": "WARNING"}
    return config
