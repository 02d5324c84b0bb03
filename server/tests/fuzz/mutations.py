"""Replaces each part of a valid JSON value with values that schema-based generation misses."""

import json
import math
import re
from uuid import uuid4

DEEP_LIST = json.loads("[" * 300 + "]" * 300)
EXTREME_NUMBERS = [0, -1, 2**31, 10**400, 1.7e308, 5e-324, math.nan, math.inf, "1", True]
EXTREME_TEXTS = ["", "\x00", "a\x00b\ud83d", "😀" * 64, "x" * 2001, "=1+1\r\n<b>%_\\", 1.7e308]
# By the pattern of the valid text.
EXTREME_FORMATTED_TEXTS = {
    r"\d{4}-\d\d-\d\d": ["0001-01-01", "9999-12-31", "2026-02-30", "soon", "\ud83d", 1e18],
    r"\d{4}-\d\d-\d\dT.*": [
        "0001-01-01T00:00:00+23:59",
        "1900-01-01T00:00:00-23:59",
        "8999-12-30T00:00:00Z",
        "9999-12-31T23:59:59-23:59",
        "2026-03-02T09:00:00",
    ],
    r"\d+\.\d\d": ["0.01", "99999999.99", "1e999999", "1e-999999", "NaN", "sNaN", "\ud83d"],
    r"[0-9a-f-]{36}": [str(uuid4()), "\ud83d"],
}


def list_replacements(value):
    if isinstance(value, dict):
        return [None, {}, value | {"\x00\ud83d": DEEP_LIST}]
    if isinstance(value, list):
        return [[], value * 2, DEEP_LIST]
    if isinstance(value, bool):
        return [not value, "\ud83d"]
    if isinstance(value, int | float):
        return [None, *EXTREME_NUMBERS]
    for pattern, texts in EXTREME_FORMATTED_TEXTS.items():
        if value and re.fullmatch(pattern, value):
            return [None, *texts]
    return [None, *EXTREME_TEXTS]


def generate_mutations(value, path=""):
    """Yields (description, mutation) pairs. Each mutation differs from value in one part."""
    for replacement in list_replacements(value):
        yield f"{path} = {ascii(replacement)[:80]}", replacement
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            for description, child in generate_mutations(value[key], f"{path}/{key}"):
                mutation = value.copy()
                mutation[key] = child
                yield description, mutation
