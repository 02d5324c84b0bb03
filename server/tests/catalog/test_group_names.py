from uuid import uuid4

import pytest

from tests.support.sync import build_deletion, build_item, push_items


async def save_group(supervisor, name, group_id=None, base_version=None):
    """Returns the name that the server stored."""
    item = build_item("storeGroups", group_id or uuid4(), {"name": name}, base_version)
    return (await push_items(supervisor, item))["records"]["storeGroups"][0]["name"]


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Cafés", "CAFÉS (2)"), ("a" * 200, "A" * 196 + " (2)")]
)
async def test_a_name_in_use_gets_a_number(tenant, supervisor, name, expected_name):
    await tenant.create_group(name)

    assert await save_group(supervisor, name.upper()) == expected_name


async def test_a_number_in_use_is_passed_over(supervisor):
    names = [await save_group(supervisor, "Kiosks") for _ in range(3)]

    assert names == ["Kiosks", "Kiosks (2)", "Kiosks (3)"]


async def test_a_group_keeps_its_own_name(tenant, supervisor):
    group_id = await tenant.create_group("Kiosks")

    assert await save_group(supervisor, "KIOSKS", group_id, base_version=1) == "KIOSKS"


async def test_a_deleted_group_gives_up_its_name(tenant, supervisor):
    await push_items(supervisor, build_deletion("storeGroups", await tenant.create_group("Kiosks")))

    assert await save_group(supervisor, "Kiosks") == "Kiosks"
