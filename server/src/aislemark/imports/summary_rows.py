"""Recognizes the totals, notes and rulers that a report adds to its records."""

import re
from collections.abc import Sequence
from itertools import takewhile

from aislemark.imports.cells import Cell, fold_text, format_cell

TOTALS_LABEL = re.compile(r"(grand |gran |sub ?)?(totals?|totales|suma?)( general)?(:.*| \(.*\))?")
# "Total stores", "North Total" and "-----", but not "TOTAL-01".
SUMMARY_CODE = re.compile(r"(\D* )?(sub)?total(s|es)?( \D*|:.*)?|[-=_*]+", re.IGNORECASE)
# "Printed by Ana" and "Rows:", but not "S 100".
PROSE = re.compile(r"[^\W\d]{3,}[ :]")
MAXIMUM_NOTE_CELL_COUNT = 3


def is_summary_row(texts: list[str]) -> bool:
    """Whether texts are one cell of prose, or a totals label with only figures beside it."""
    words = [fold_text(text) for text in texts if text[0].isalpha()]
    is_totals_row = len(words) == 1 and TOTALS_LABEL.fullmatch(words[0]) is not None
    return is_totals_row or (len(texts) == 1 and " " in texts[0])


def is_note(texts: list[str], code: str) -> bool:
    is_prose = PROSE.search(code) or SUMMARY_CODE.fullmatch(code)
    return is_summary_row(texts) or (bool(is_prose) and len(texts) <= MAXIMUM_NOTE_CELL_COUNT)


def count_footer_rows(last_rows: Sequence[list[str]], codes: list[Cell]) -> int:
    """Returns how many of last_rows, given as their filled cells, are below the table.

    codes is the whole column of the codes that the file defines, or empty. Prose at its end is a
    note unless a code above is prose too.
    """
    summary_count = len(list(takewhile(is_summary_row, reversed(last_rows))))
    notes = map(is_note, reversed(last_rows), map(format_cell, reversed(codes)))
    note_count = len(list(takewhile(bool, notes)))
    if summary_count < note_count < len(codes):
        codes_above = map(format_cell, codes[:-note_count])
        return summary_count if any(map(PROSE.search, codes_above)) else note_count
    return summary_count
