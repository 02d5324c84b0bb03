"""Sends import files through the HTTP API."""

import io

from openpyxl import Workbook


def build_workbook(rows, number_formats=None, merged_ranges=(), **other_sheets):
    """Returns an xlsx file. number_formats maps a cell such as "A2" to its format code."""
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for reference, format_code in (number_formats or {}).items():
        workbook.active[reference].number_format = format_code
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    for name, sheet_rows in other_sheets.items():
        sheet = workbook.create_sheet(name, 0)
        for row in sheet_rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def post_file(client, kind, content, file_name="file.csv"):
    data = content.encode() if isinstance(content, str) else content
    return await client.post("/imports", data={"kind": kind}, files={"file": (file_name, data)})


async def preview_file(client, kind, content, **options):
    response = await post_file(client, kind, content)
    assert response.status_code == 201, response.text
    if options:
        response = await client.post(f"/imports/{response.json()['id']}/preview", json=options)
        assert response.status_code == 200, response.text
    return response.json()


async def run_upload(client, import_id, **options):
    """Returns the ended import. The test transport waits for the background task."""
    response = await client.post(f"/imports/{import_id}/run", json=options)
    assert response.status_code == 202, response.text
    return (await client.get(f"/imports/{import_id}")).json()


async def import_file(client, kind, content, **options):
    """Returns the result of the run, which must be what the preview announced."""
    preview = await preview_file(client, kind, content, **options)
    record = await run_upload(client, preview["id"], **options)
    assert record["status"] == "succeeded", record["errorMessage"]
    assert record["result"] == preview["result"]
    return record["result"]


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["skippedCount"]


def list_values(preview, field):
    return [row[field] for row in preview["parsedRows"]]


def list_reasons(result):
    return [(row["rowNumber"], row["reason"]) for row in result["skippedRows"]]
