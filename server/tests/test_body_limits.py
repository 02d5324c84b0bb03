import pytest

from aislemark.body_limits import BYTES_PER_MB
from tests.support.api_keys import create_api_key, create_key_client

IMPORT_PATHS = ["/imports/stores", "/missions/import"]


class CountingBody:
    """A streamed request body that counts the megabytes read from it."""

    def __init__(self, size_mb):
        self.size_mb = size_mb
        self.read_mb = 0

    async def __aiter__(self):
        while self.read_mb < self.size_mb:
            self.read_mb += 1
            yield b" " * BYTES_PER_MB


def post_declared_body(client, path, body):
    headers = {"Content-Length": str(body.size_mb * BYTES_PER_MB)}
    return client.post(path, content=body, headers=headers)


@pytest.mark.parametrize(
    ("path", "limit_mb"), [("/photos", 8), ("/users", 16), *((path, 100) for path in IMPORT_PATHS)]
)
async def test_a_declared_size_over_the_limit_is_refused_unread(supervisor, path, limit_mb):
    body = CountingBody(limit_mb + 1)

    response = await post_declared_body(supervisor, path, body)

    assert (response.status_code, body.read_mb) == (413, 0)
    assert response.json() == {
        "code": "too_large",
        "message": f"This upload is over the limit of {limit_mb} MB.",
    }


@pytest.mark.parametrize("path", IMPORT_PATHS)
async def test_an_import_with_a_reports_key_is_refused_unread(app, supervisor, path):
    client = create_key_client(app, await create_api_key(supervisor, "reports"))
    body = CountingBody(1)

    response = await post_declared_body(client, path, body)

    assert (response.status_code, body.read_mb) == (403, 0)


async def test_a_body_at_the_limit_is_read(supervisor):
    body = CountingBody(16)

    response = await post_declared_body(supervisor, "/users", body)

    assert (response.status_code, body.read_mb) == (422, 16)


async def test_an_undeclared_size_is_refused_once_it_passes_the_limit(anonymous):
    body = CountingBody(50)

    response = await anonymous.post("/auth/link", content=body)

    assert (response.status_code, response.json()["code"], body.read_mb) == (413, "http_413", 17)


@pytest.mark.parametrize("path", IMPORT_PATHS)
async def test_only_a_supervisors_import_is_read(anonymous, rep, path):
    body = CountingBody(50)

    assert (await post_declared_body(anonymous, path, body)).status_code == 401
    assert (await post_declared_body(rep, path, body)).status_code == 403
    assert body.read_mb == 0
