import re


async def test_each_reply_has_its_own_request_id(anonymous):
    responses = [await anonymous.get(path) for path in ("/health", "/health", "/sync", "/none")]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 4


async def test_a_request_id_that_could_forge_a_log_line_is_replaced(anonymous):
    response = await anonymous.get("/health", headers={"X-Request-ID": "a] GET /sync [b"})

    assert re.fullmatch("[0-9a-f]{16}", response.headers["X-Request-ID"])
