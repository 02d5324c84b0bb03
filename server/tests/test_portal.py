import pytest

INDEX_HTML = "<!doctype html><title>Aislemark</title>"


@pytest.fixture
def portal_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "portal_directory", tmp_path)
    return tmp_path


@pytest.fixture
def built_portal(portal_directory):
    (portal_directory / "index.html").write_text(INDEX_HTML)
    (portal_directory / "assets").mkdir()
    (portal_directory / "assets" / "index-a1b2.js").write_text("export {};")


async def test_the_root_redirects_to_the_portal(anonymous):
    assert (await anonymous.get("/")).headers["Location"] == "/portal"


@pytest.mark.parametrize("path", ["/portal", "/portal/", "/portal/visits/42?flagged=true"])
async def test_every_page_is_the_index_and_is_revalidated(anonymous, built_portal, path):
    response = await anonymous.get(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


async def test_a_page_allows_no_inline_code_and_no_other_host(anonymous, built_portal):
    policy = (await anonymous.get("/portal")).headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert policy.startswith("default-src 'none'")
    assert sources == {"'self'", "'none'"}


async def test_an_asset_is_cached_for_good(anonymous, built_portal):
    response = await anonymous.get("/portal/assets/index-a1b2.js")

    assert response.text == "export {};"
    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize("file_name", ["index-c3d4.js", "icons-c3d4.ttf"])
async def test_an_asset_is_compressed(anonymous, built_portal, portal_directory, file_name):
    (portal_directory / "assets" / file_name).write_text("export {};" * 1000)

    response = await anonymous.get(f"/portal/assets/{file_name}")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("file_name", ["index-old.js", "%2e%2e", "%00"])
async def test_an_unknown_asset_is_not_found(anonymous, built_portal, file_name):
    assert (await anonymous.get(f"/portal/assets/{file_name}")).status_code == 404


async def test_without_a_build_the_portal_says_how_to_make_one(anonymous, portal_directory):
    response = await anonymous.get("/portal")

    assert response.status_code == 503
    assert "npm run build:portal" in response.text


async def test_the_profile_is_the_callers(supervisor, tenant):
    profile = (await supervisor.get("/auth/profile")).json()

    assert profile["user"]["email"] == supervisor.email
    assert profile["organization"]["id"] == str(tenant.org_id)
