import pytest


@pytest.fixture
async def visit_id(tenant, rep):
    return await tenant.create_visit(await tenant.create_store(), rep.user_id)


@pytest.fixture
def list_media_files(settings, tenant):
    directory = settings.media_directory / str(tenant.org_id)
    return lambda: [path for path in directory.rglob("*") if path.is_file()]
