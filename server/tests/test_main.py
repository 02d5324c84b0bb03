async def test_a_large_json_reply_is_compressed(anonymous):
    response = await anonymous.get("/openapi.json")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.json()["info"]["title"] == "Aislemark"
