async def test_health_answers_without_a_session(anonymous):
    response = await anonymous.get("/health")

    assert response.json() == {"status": "ok"}
