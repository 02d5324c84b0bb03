"""Builders for visit documents, in the camelCase JSON that phones send."""

import datetime as dt
from uuid import uuid4

from aislemark.organizations.schemas import DEFAULT_SCORE_TARGETS

CHECK_IN_AT = dt.datetime(2026, 3, 2, 9, 0, tzinfo=dt.UTC)
CHECK_OUT_AT = CHECK_IN_AT + dt.timedelta(minutes=20)
VISIT_DATE = CHECK_IN_AT.date().isoformat()


def build_product_input(**fields):
    return {
        "sku": "COLA-600",
        "name": "Cola 600 ml",
        "brand": "Fizzwell",
        "category": "Soft drinks",
        "isOwnBrand": True,
        "suggestedPrice": "20.00",
        "priceTolerancePct": 5,
        "minStock": 6,
        **fields,
    }


def build_listed_product(product_id, **fields):
    return build_product_input(id=str(product_id), **fields)


def build_listed_mission(mission_id):
    return {
        "id": str(mission_id),
        "title": "Restock Cola 600 ml",
        "reason": "Stock 0",
        "requiredAction": "Refill the shelf.",
        "rule": "oos",
        "productId": None,
        "productName": None,
        "requiresPhoto": False,
    }


def build_form_field(field_id, field_type="text", **fields):
    return {
        "id": field_id,
        "type": field_type,
        "label": field_id.capitalize(),
        "required": False,
        "options": [],
        "minimum": None,
        "maximum": None,
        "showIf": None,
        **fields,
    }


def build_photo(**fields):
    return {
        "id": str(uuid4()),
        "ownerType": "planogram",
        "ownerId": None,
        "ownerKey": None,
        "takenAt": CHECK_IN_AT.isoformat(),
        "lat": 19.43,
        "lng": -99.13,
        **fields,
    }


def build_marker(photo_id, product_id=None, **fields):
    return {"photoId": photo_id, "productId": product_id, "x": 0.25, "y": 0.5, **fields}


def build_check_in(**fields):
    return {
        "at": CHECK_IN_AT.isoformat(),
        "lat": 19.43,
        "lng": -99.13,
        "accuracyM": 8,
        "distanceM": 20,
        "isMocked": False,
        **fields,
    }


def build_snapshot(**fields):
    return {
        "geofenceM": 150,
        "scoreTargets": DEFAULT_SCORE_TARGETS.model_dump(by_alias=True),
        "products": [],
        "planogramItems": [],
        "popMaterials": [],
        "forms": [],
        "missions": [],
        **fields,
    }


def build_document(**fields):
    """Returns a checked-out document that raises no flag and has nothing to answer."""
    return {
        "configSnapshot": build_snapshot(),
        "checkIn": build_check_in(),
        "checkOutAt": CHECK_OUT_AT.isoformat(),
        "shelfEntries": [],
        "shelfTotals": [],
        "stockEntries": [],
        "priceEntries": [],
        "planogramAnswers": [],
        "popAnswers": [],
        "placements": [],
        "formResponses": [],
        "missionAnswers": [],
        "photos": [],
        **fields,
    }


def build_product_document(product_id, *, facings=10, price="20.00", **fields):
    """Returns a document that audits one product in a category of 40 facings."""
    entry = {"productId": str(product_id)}
    defaults = {
        "configSnapshot": build_snapshot(products=[build_listed_product(product_id)]),
        "shelfEntries": [{**entry, "facings": facings, "available": True}],
        "shelfTotals": [{"category": "Soft drinks", "totalFacings": 40}],
        "stockEntries": [{**entry, "units": 9}],
        "priceEntries": [{**entry, "price": price}],
    }
    return build_document(**defaults | fields)


def build_mission_document(mission_id, *, done, note=""):
    return build_document(
        configSnapshot=build_snapshot(missions=[build_listed_mission(mission_id)]),
        missionAnswers=[{"missionId": str(mission_id), "done": done, "note": note}],
    )
