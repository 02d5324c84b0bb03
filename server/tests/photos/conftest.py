import pytest


@pytest.fixture
def list_media_files(settings, tenant):
    directory = settings.media_directory / str(tenant.org_id)
    return lambda: [path for path in directory.rglob("*") if path.is_file()]
