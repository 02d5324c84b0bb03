"""Checks and resizes JPEG files. These functions block, so callers run them in a thread."""

from io import BytesIO
from pathlib import Path

from PIL import ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from aislemark.errors import InvalidInputError, NotFoundError

MAXIMUM_EDGE_PX = 4096
THUMBNAIL_EDGE_PX = 400
THUMBNAIL_QUALITY = 75
START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"


def create_incomplete_error() -> InvalidInputError:
    return InvalidInputError("photo_incomplete", "The photo arrived incomplete. Send it again.")


def check_jpeg(content: bytes) -> None:
    """Refuses content unless it is a complete JPEG within MAXIMUM_EDGE_PX. Decodes no pixels."""
    if not content.startswith(START_OF_IMAGE):
        raise InvalidInputError("photo_not_jpeg", "The photo isn't a JPEG image.")
    stream = BytesIO(content)
    try:
        width, height = JpegImageFile(stream).size
    except (SyntaxError, OSError) as error:
        raise create_incomplete_error() from error
    if max(width, height) > MAXIMUM_EDGE_PX:
        raise InvalidInputError(
            "photo_too_large",
            f"The photo is {width} by {height} pixels. The limit is {MAXIMUM_EDGE_PX} a side.",
        )
    # The stream now points past the headers, whose EXIF thumbnail has an end marker of its own.
    # Compressed data escapes the byte 0xFF, so it cannot contain the marker.
    if content.rfind(END_OF_IMAGE, stream.tell()) == -1:
        raise create_incomplete_error()


def render_thumbnail(original_path: Path) -> bytes:
    output = BytesIO()
    with JpegImageFile(original_path) as image:
        try:
            image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
            # The image caches its parsed EXIF data. Without the raw metadata, Pillow does not
            # serialize it again, which raises arbitrary errors for a malformed tag.
            image.getexif()
            image.info.clear()
            ImageOps.exif_transpose(image, in_place=True)
            image.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
        # IndexError comes from an orientation tag without a value.
        except (OSError, IndexError) as error:
            raise NotFoundError("photo_damaged", "This photo is damaged.") from error
    return output.getvalue()
