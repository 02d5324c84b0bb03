"""Text search that ignores case and accents."""

from typing import Annotated, Any

from sqlalchemy import ColumnElement, and_, func, true

from aislemark.schemas import Storable, constrain_text

SearchText = Annotated[str, constrain_text(0, 200), Storable]


def fold_text(text: Any) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))


def match_search(search: str, *columns: Any) -> ColumnElement[bool]:
    """Matches the rows in which every word of search occurs in one of columns."""
    searched_text = fold_text(func.concat_ws(" ", *columns))
    return and_(
        true(), *(func.strpos(searched_text, fold_text(word)) > 0 for word in search.split())
    )
