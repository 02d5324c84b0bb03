import pytest

from aislemark.organizations.schemas import DEFAULT_SCORE_TARGETS
from aislemark.organizations.service import fetch_organization

ORGANIZATION = {
    "name": "Solvera Drinks",
    "timeZone": "America/Mexico_City",
    "currency": "MXN",
    "scoreTargets": DEFAULT_SCORE_TARGETS.model_dump(by_alias=True) | {"shareOfShelfPct": 25},
}


async def test_the_settings_are_saved(tenant, supervisor):
    response = await supervisor.put("/organization", json=ORGANIZATION)

    assert response.json() == {"id": str(tenant.org_id), **ORGANIZATION}


async def test_another_organization_keeps_its_settings(supervisor, other_tenant):
    await supervisor.put("/organization", json=ORGANIZATION)

    async with other_tenant.open_scope() as scope:
        assert (await fetch_organization(scope)).name == "Test organization"


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"timeZone": "Mars/Olympus"}, "unknown_time_zone"),
        ({"timeZone": "localtime"}, "unknown_time_zone"),
        ({"currency": "ZZZ"}, "unknown_currency"),
        ({"name": " "}, "invalid_input"),
    ],
)
async def test_an_invalid_setting_is_refused(supervisor, changes, code):
    response = await supervisor.put("/organization", json=ORGANIZATION | changes)

    assert (response.status_code, response.json()["code"]) == (422, code)


async def test_a_rep_cannot_change_the_settings(rep):
    assert (await rep.put("/organization", json=ORGANIZATION)).status_code == 403


async def test_time_zones_are_named_by_city_and_country_without_aliases(supervisor):
    options = (await supervisor.get("/organization/options")).json()

    time_zones = {option["value"]: option for option in options["timeZones"]}
    assert time_zones["America/Chicago"] == {
        "value": "America/Chicago",
        "label": "Chicago",
        "description": "United States · Central Time",
    }
    assert {"UTC", "US/Central", "Etc/GMT+6"} & time_zones.keys() == {"UTC"}


async def test_only_current_currencies_are_listed(supervisor):
    options = (await supervisor.get("/organization/options")).json()

    names = {option["value"]: option["label"] for option in options["currencies"]}
    assert names["EUR"] == "Euro"
    assert "DEM" not in names
