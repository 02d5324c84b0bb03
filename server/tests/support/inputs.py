"""Builders for the data of a supervisor's push items."""

from tests.support.documents import VISIT_DATE, build_form_field


def build_store_input(**fields):
    return {
        "code": "S-001",
        "name": "Northgate Market",
        "address": None,
        "contactName": None,
        "contactPhone": None,
        "lat": None,
        "lng": None,
        "geofenceM": 150,
        "groupId": None,
        **fields,
    }


def build_assortment_input(group_id, product_id):
    return {
        "groupId": str(group_id),
        "productId": str(product_id),
        "suggestedPrice": "18.50",
        "minStock": None,
    }


def build_checklist_input(group_id, **fields):
    """Returns a planogram item when fields has text, and a POP material when it has name."""
    return {"groupId": str(group_id), "refImageKey": None, "sortIndex": 0, **fields}


def build_form_input(**fields):
    return {
        "title": "Cooler check",
        "fields": [build_form_field("comment")],
        "published": True,
        "groupIds": [],
        "storeIds": [],
        **fields,
    }


def build_plan_input(store_id, rep_id, date=VISIT_DATE):
    return {"storeId": str(store_id), "repId": str(rep_id), "date": date}
