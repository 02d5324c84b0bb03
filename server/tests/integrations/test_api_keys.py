from aislemark.integrations.models import ApiKey
from tests.support.api_keys import create_api_key, create_key_client
from tests.support.imports import import_file


async def test_only_the_creation_reply_holds_the_key(tenant, supervisor):
    key = await create_api_key(supervisor, "reports")

    token = key.pop("token")

    assert (await supervisor.get("/api-keys")).json() == [key]
    assert token.endswith(key["tokenSuffix"])
    assert token not in str(await tenant.fetch_rows(ApiKey))


async def test_a_request_records_the_last_use(app, supervisor):
    key = await create_api_key(supervisor, "reports")

    await create_key_client(app, key).get("/reports/visits")

    [listed_key] = (await supervisor.get("/api-keys")).json()
    assert key["lastUsedAt"] is None
    assert listed_key["lastUsedAt"] > key["createdAt"]


async def test_a_revoked_key_is_refused_and_unlisted(app, supervisor):
    key = await create_api_key(supervisor, "reports")

    await supervisor.delete(f"/api-keys/{key['id']}")

    response = await create_key_client(app, key).get("/reports/visits")
    assert (response.status_code, response.json()["code"]) == (401, "api_key_invalid")
    assert (await supervisor.get("/api-keys")).json() == []


async def test_a_key_reads_only_its_own_organization(app, supervisor, other_tenant, visit_id):
    own_key = await create_api_key(supervisor, "reports")
    foreign_key = await create_api_key(await other_tenant.create_user("supervisor"), "reports")
    path = f"/visits/{visit_id}"

    assert (await create_key_client(app, own_key).get(path)).status_code == 200
    assert (await create_key_client(app, foreign_key).get(path)).status_code == 404


async def test_another_organization_cannot_list_or_revoke_a_key(supervisor, other_tenant):
    key = await create_api_key(supervisor, "reports")
    stranger = await other_tenant.create_user("supervisor")

    assert (await stranger.get("/api-keys")).json() == []
    assert (await stranger.delete(f"/api-keys/{key['id']}")).status_code == 404


async def test_the_import_history_names_the_key_after_its_revocation(app, supervisor):
    key = await create_api_key(supervisor, "imports", name="Store feed")
    await import_file(create_key_client(app, key), "stores", "code,name\n001,Northgate\n")

    await supervisor.delete(f"/api-keys/{key['id']}")

    [record] = (await supervisor.get("/imports")).json()
    assert record["userName"] == "Store feed (API key)"
