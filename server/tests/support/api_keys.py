import httpx


async def create_api_key(supervisor, key_scope, name="Warehouse feed"):
    response = await supervisor.post("/api-keys", json={"name": name, "scope": key_scope})
    return response.raise_for_status().json()


def create_key_client(app, key):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://localhost",
        headers={"Authorization": f"Bearer {key['token']}"},
    )
