from io import BytesIO
from uuid import uuid4

from PIL import Image


def create_jpeg(size=(64, 48), **save_options):
    """Returns a JPEG of noise, so that no two are equal."""
    output = BytesIO()
    Image.effect_noise(size, 64).convert("RGB").save(output, "JPEG", **save_options)
    return output.getvalue()


async def upload_photo(client, visit_id=None, photo_id=None, content=None):
    fields = {"id": str(photo_id or uuid4())}
    if visit_id:
        fields["visitId"] = str(visit_id)
    file = ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")
    return await client.post("/photos", data=fields, files={"file": file})
