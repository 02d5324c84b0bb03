import csv
import io


async def download_rows(client, path, **parameters):
    """Returns the rows of a CSV route, each by column header."""
    response = await client.get(
        path, params={name: str(value) for name, value in parameters.items()}
    )
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))
