"""Text search that ignores case and accents."""

from typing import Annotated, Any

from sqlalchemy import ColumnElement, func, select

from aislemark.schemas import Storable, constrain_text

SearchText = Annotated[str, constrain_text(0, 200), Storable]


def fold_text(text: Any) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))


def match_word(word: str, *columns: Any) -> ColumnElement[bool]:
    """Matches the rows in which word occurs in one of columns."""
    # As a subquery, the word is folded once instead of for each row.
    folded_word = select(fold_text(word)).scalar_subquery()
    return func.strpos(fold_text(func.concat_ws(" ", *columns)), folded_word) > 0
