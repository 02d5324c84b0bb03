import pytest
from pydantic import TypeAdapter

from aislemark.schemas import LongText


@pytest.mark.parametrize("character", ["\x00", "\ud83d"], ids=["null", "lone surrogate"])
def test_text_drops_a_character_that_cannot_be_stored(character):
    assert TypeAdapter(LongText).validate_python(f"Refilled 😀{character}") == "Refilled 😀"
