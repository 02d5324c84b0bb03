"""Lists the time zones and currencies to choose from, which a phone's JavaScript engine cannot."""

from functools import cache

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location, get_timezone_name
from babel.numbers import get_currency_name, get_territory_currencies

from aislemark.organizations.schemas import OrganizationOptions, SettingOption
from aislemark.organizations.service import get_time_zone_names

LOCALE = Locale("en")
UNKNOWN_TERRITORY = "ZZ"
UTC_OPTION = SettingOption(value="UTC", label="UTC", description="Coordinated Universal Time")


def build_time_zone_option(name: str, territory: str) -> SettingOption:
    return SettingOption(
        value=name,
        label=get_timezone_location(name, locale=LOCALE, return_city=True),
        description=f"{LOCALE.territories[territory]} · {get_timezone_name(name, locale=LOCALE)}",
    )


def list_time_zones() -> list[SettingOption]:
    """Omits aliases and fixed offsets, which belong to no country."""
    options = [
        build_time_zone_option(name, territory)
        for name, territory in get_global("zone_territories").items()
        if name in get_time_zone_names() and territory != UNKNOWN_TERRITORY
    ]
    return sorted([UTC_OPTION, *options], key=lambda option: option.label)


def list_currencies() -> list[SettingOption]:
    """Lists the currencies that are legal tender today."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory)
    }
    options = [
        SettingOption(value=code, label=get_currency_name(code, locale=LOCALE), description=code)
        for code in codes
    ]
    return sorted(options, key=lambda option: option.label)


@cache
def get_organization_options() -> OrganizationOptions:
    return OrganizationOptions(time_zones=list_time_zones(), currencies=list_currencies())
