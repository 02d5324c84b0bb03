"""The demo team and its stores, which are invented and placed around Portland, Oregon."""

from dataclasses import dataclass
from uuid import UUID

from dev.seed.groups import CONVENIENCE, HYPERMARKET, SUPERMARKET, DemoGroup
from dev.seed.ids import derive_id

from aislemark.catalog.models import DEFAULT_GEOFENCE_M
from aislemark.catalog.schemas import StoreInput

DEMO_REP_EMAIL = "rep@demo.example.com"
REP_NAMES = {
    DEMO_REP_EMAIL: "Maya Torres",
    "jonas@demo.example.com": "Jonas Berg",
    "priya@demo.example.com": "Priya Nair",
    "marcus@demo.example.com": "Marcus Hale",
}

# One list for each rep in REP_NAMES: name, group, address, contact, latitude, longitude.
TERRITORIES: list[list[tuple[str, DemoGroup, str, str, float, float]]] = [
    [
        ("Northgate Market", SUPERMARKET, "214 Alder Street", "Helen Park", 45.5352, -122.6555),
        ("Harbor Foods", SUPERMARKET, "88 Pier Avenue", "Omar Reyes", 45.5268, -122.6640),
        ("Corner Pantry", CONVENIENCE, "5 Linden Road", "June Okafor", 45.5590, -122.6205),
        ("Valley Grocer", SUPERMARKET, "1200 Mill Lane", "Peter Lund", 45.5165, -122.6400),
        ("Eastside Mart", CONVENIENCE, "731 Quarry Street", "Rosa Medina", 45.5230, -122.5985),
    ],
    [
        ("Bridgeview Market", SUPERMARKET, "40 Cable Way", "Ian Foster", 45.5890, -122.7530),
        ("Cedar Superstore", HYPERMARKET, "9100 Cedar Parkway", "Ada Wong", 45.5860, -122.6790),
        ("Maple Stop", CONVENIENCE, "62 Maple Court", "Sam Idris", 45.5770, -122.7090),
        ("Dockside Deli", CONVENIENCE, "17 Anchor Street", "Lena Vogt", 45.5620, -122.6850),
        ("Foxglove Foods", SUPERMARKET, "305 Foxglove Drive", "Tom Avery", 45.5700, -122.6580),
        ("Café Aurora Shop", CONVENIENCE, "12 Aurora Place", "Inés Duarte", 45.5495, -122.6755),
    ],
    [
        ("Hillcrest Grocery", SUPERMARKET, "450 Summit Road", "Noah Klein", 45.4790, -122.6950),
        ("Westfork Superstore", HYPERMARKET, "2 Westfork Plaza", "Bea Santos", 45.4880, -122.7900),
        ("Union Kiosk", CONVENIENCE, "1 Station Square", "Yusuf Kaya", 45.5285, -122.6775),
        ("Parkside Express", CONVENIENCE, "96 Elm Terrace", "Mia Larsen", 45.5145, -122.6845),
        ("Juniper Market", SUPERMARKET, "820 Juniper Avenue", "Leo Grant", 45.5330, -122.6990),
        ("Canyon Fuel & Food", CONVENIENCE, "3300 Canyon Road", "Tara Bell", 45.5020, -122.7500),
    ],
    [
        ("Southbank Foods", SUPERMARKET, "15 Ferry Street", "Nina Petrov", 45.4650, -122.6530),
        ("Meadow Superstore", HYPERMARKET, "7700 Meadow Loop", "Carl Osei", 45.4560, -122.5790),
        ("Orchard Corner", CONVENIENCE, "28 Orchard Street", "Ava Chen", 45.4970, -122.6370),
        ("Night Owl Mart", CONVENIENCE, "509 Lantern Avenue", "Raj Mehta", 45.5050, -122.6080),
        ("Birch Lane Grocer", SUPERMARKET, "73 Birch Lane", "Eva Novak", 45.4795, -122.6150),
        ("Gateway Superstore", HYPERMARKET, "1 Gateway Circle", "Max Dorn", 45.5320, -122.5570),
        ("Tram Stop Market", CONVENIENCE, "144 Signal Street", "Zoe Adler", 45.4910, -122.5700),
    ],
]


@dataclass
class DemoStore:
    id: UUID
    record: StoreInput
    group: DemoGroup
    rep_email: str
    # Monday is 0.
    visit_weekdays: set[int]


def build_stores() -> list[DemoStore]:
    stores: list[DemoStore] = []
    for rep_email, territory in zip(REP_NAMES, TERRITORIES, strict=True):
        for name, group, address, contact_name, lat, lng in territory:
            index = len(stores)
            record = StoreInput(
                code=f"{index + 101:04}",
                name=name,
                address=address,
                contact_name=contact_name,
                contact_phone=f"+1 503 555 {index + 101:04}",
                lat=lat,
                lng=lng,
                geofence_m=250 if group is HYPERMARKET else DEFAULT_GEOFENCE_M,
                group_id=group.id,
            )
            weekdays = {(index + 3 * repeat) % 5 for repeat in range(group.visits_per_week)}
            stores.append(DemoStore(derive_id("store", name), record, group, rep_email, weekdays))
    return stores


STORES = {store.id: store for store in build_stores()}
