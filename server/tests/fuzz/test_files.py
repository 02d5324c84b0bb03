"""A corrupt photo or import file is read or refused, and causes no server error."""

import csv
import io
import random
import zipfile

import pytest
from PIL import ExifTags, Image

from aislemark.errors import ApiError
from aislemark.photos.images import check_jpeg, render_thumbnail
from tests.support.images import create_jpeg
from tests.support.imports import build_workbook, post_file, run_upload

JPEG_TRIAL_COUNT = 500
JPEG_HEADER_LENGTH = 400
WORKBOOK_TRIAL_COUNT = 60
EXTREME_CELLS = [
    *["", "\x00", "😀" * 64, "İ" * 64, "x" * 301, "ﷺ" * 200, "=1+1", '"', "²", "٣"],
    *["-1", "0.001", "2147483648", "9" * 5000, "1e999999", "1e-999999", "NaN", "Infinity"],
    *["0001-01-01", "9999-12-31", "2026-02-30", "2026-W99"],
]
VALID_ROWS = {
    "stores": {
        "Code": "S-{index}",
        "Name": "Northgate",
        "Group": "Supermarkets",
        "Latitude": "19.4",
        "Longitude": "-99.1",
        "Geofence": "150",
    },
    "products": {
        "SKU": "P-{index}",
        "Name": "Cola",
        "Category": "Soft drinks",
        "Price": "20.00",
        "Tolerance": "5",
        "Min stock": "6",
    },
    "assortments": {"Group": "Supermarkets", "SKU": "COLA-600", "Price": "20.00"},
    "visits": {"Rep email": "{rep_email}", "Store code": "S-001", "Date": "2099-03-01"},
    "sales": {
        "Store code": "S-001",
        "SKU": "COLA-600",
        "Period end": "2026-03-01",
        "Units sold": "4",
        "Stock on hand": "0",
    },
}


def corrupt_bytes(content, length, generator):
    """Replaces three of the first length bytes."""
    corrupted = bytearray(content)
    for index in generator.sample(range(length), 3):
        corrupted[index] = generator.choice([0, 1, 2, 255, *b"019AZ", generator.randrange(256)])
    return bytes(corrupted)


def corrupt_workbook(content, generator):
    """Corrupts the sheet inside an archive that stays valid."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        for name in source.namelist():
            part = source.read(name)
            is_sheet = name.endswith("sheet1.xml")
            target.writestr(name, corrupt_bytes(part, len(part), generator) if is_sheet else part)
    return output.getvalue()


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_a_corrupt_jpeg_gets_a_thumbnail_or_a_refusal(tmp_path):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Maker"})
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (1.0, 2.0, 3.0)
    original = create_jpeg((16, 16), exif=exif)
    generator, path, outcomes = random.Random(1), tmp_path / "photo.jpg", set()

    for _ in range(JPEG_TRIAL_COUNT):
        path.write_bytes(corrupt_bytes(original, JPEG_HEADER_LENGTH, generator))
        try:
            check_jpeg(path.read_bytes())
            render_thumbnail(path)
            outcomes.add("rendered")
        except ApiError as error:
            outcomes.add(error.code)

    assert outcomes >= {"rendered", "photo_incomplete", "photo_damaged"}


async def test_a_corrupt_workbook_is_read_or_refused(supervisor):
    original = build_workbook([["SKU", "Name", "Price"], [4551, "Cola", 2.5]], {"A2": "000000"})
    generator = random.Random(1)

    for _ in range(WORKBOOK_TRIAL_COUNT):
        response = await post_file(supervisor, "products", corrupt_workbook(original, generator))

        assert response.status_code in (201, 413, 422)


@pytest.mark.parametrize("kind", VALID_ROWS)
async def test_rows_with_extreme_cells_are_imported_or_skipped(records, kind):
    valid_row = VALID_ROWS[kind]
    rows = [valid_row | {header: cell} for header in valid_row for cell in EXTREME_CELLS]
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(valid_row)
    for index, row in enumerate([valid_row, *rows]):
        writer.writerow(
            cell.format(index=index, rep_email=records.rep.email) for cell in row.values()
        )

    preview = (await post_file(records.supervisor, kind, output.getvalue())).raise_for_status()
    record = await run_upload(records.supervisor, preview.json()["id"], decimalSeparator=".")

    assert record["status"] == "succeeded", record["errorMessage"]
    assert record["result"]["skippedCount"] > 0
