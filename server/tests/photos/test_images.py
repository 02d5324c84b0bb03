import pytest

from aislemark.errors import InvalidInputError
from aislemark.photos.images import MAXIMUM_EDGE_PX, check_jpeg
from tests.support.images import create_jpeg


def get_refusal_code(content):
    try:
        check_jpeg(content)
    except InvalidInputError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    "save_options",
    [{}, {"progressive": True}, {"comment": create_jpeg((8, 8))}],
    ids=["baseline", "progressive", "embedded JPEG"],
)
def test_a_jpeg_is_accepted_only_at_its_full_length(save_options):
    content = create_jpeg((24, 24), **save_options)

    codes = {get_refusal_code(content[:length]) for length in range(2, len(content))}

    assert codes == {"photo_incomplete"}
    assert get_refusal_code(content) is None


def test_data_after_the_image_is_accepted():
    assert get_refusal_code(create_jpeg() + b"camera metadata") is None


@pytest.mark.parametrize("content", [b"", b"\x89PNG\r\n\x1a\n", b"<html></html>"])
def test_another_format_is_refused(content):
    assert get_refusal_code(content) == "photo_not_jpeg"


def test_the_pixel_limit_is_inclusive():
    assert get_refusal_code(create_jpeg((MAXIMUM_EDGE_PX, 8))) is None
    assert get_refusal_code(create_jpeg((8, MAXIMUM_EDGE_PX + 1))) == "photo_too_large"
