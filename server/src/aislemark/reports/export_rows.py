"""Converts one visit to the rows of the CSV export.

Names and thresholds come from the visit's snapshot. The document is read as stored JSON: it was
validated at submit, and validating it again would dominate the export's time.
"""

import datetime as dt
from collections import Counter
from collections.abc import Iterator
from zoneinfo import ZoneInfo

from pydantic_core import from_json

from aislemark.database import JsonObject
from aislemark.reports.export_columns import (
    FLAG_LABELS,
    PHOTO_OWNER_LABELS,
    PLACEMENT_LABELS,
    SCORE_HEADERS,
    Cells,
)
from aislemark.rows import AnyRow
from aislemark.visits.entry_models import PhotoOwnerType

EMPTY_ENTRY: JsonObject = {}


def index_by(records: list[JsonObject], key: str) -> dict[str, JsonObject]:
    return {record[key]: record for record in records}


def format_time(timestamp: str | None, time_zone: ZoneInfo) -> str | None:
    if timestamp is None:
        return None
    return f"{dt.datetime.fromisoformat(timestamp).astimezone(time_zone):%Y-%m-%d %H:%M:%S}"


def format_answer(answer: object) -> object:
    if isinstance(answer, bool):
        return "Yes" if answer else "No"
    return answer


def build_shared_cells(visit: AnyRow) -> Cells:
    return {
        "Date": visit.date.isoformat(),
        "Store code": visit.store_code,
        "Store": visit.store_name,
        "Store group": visit.group_name,
        "Rep": visit.rep_name,
        "Flags": ", ".join(FLAG_LABELS[flag] for flag in visit.flags),
        "Visit ID": str(visit.id),
    }


def build_visit_row(visit: AnyRow, document: JsonObject, time_zone: ZoneInfo) -> Cells:
    check_in = document["checkIn"]
    return {
        "Row type": "Visit",
        "Check-in": format_time(check_in["at"], time_zone),
        "Check-out": format_time(document["checkOutAt"], time_zone),
        "Latitude": check_in["lat"],
        "Longitude": check_in["lng"],
        "Distance from store (m)": check_in["distanceM"],
        "Position accuracy (m)": check_in["accuracyM"],
        **{header: getattr(visit, name) for name, header in SCORE_HEADERS.items()},
    }


def build_product_rows(document: JsonObject, out_of_range_ids: set[str]) -> Iterator[Cells]:
    shelf_entries = index_by(document["shelfEntries"], "productId")
    stock_entries = index_by(document["stockEntries"], "productId")
    price_entries = index_by(document["priceEntries"], "productId")
    for product in document["configSnapshot"]["products"]:
        product_id = product["id"]
        shelf_entry = shelf_entries.get(product_id, EMPTY_ENTRY)
        units = stock_entries.get(product_id, EMPTY_ENTRY).get("units")
        price = price_entries.get(product_id, EMPTY_ENTRY).get("price")
        min_stock = product["minStock"]
        yield {
            "Row type": "Product",
            "Item": product["name"],
            "Category": product["category"],
            "SKU": product["sku"],
            "Brand": product["brand"],
            "Own brand": int(product["isOwnBrand"]),
            "Facings": shelf_entry.get("facings"),
            "Available": int(shelf_entry.get("available", False)),
            "Units": units,
            "Minimum stock": min_stock,
            "Meets minimum stock": int((units or 0) >= min_stock) if min_stock else None,
            "Price": price,
            "Suggested price": product["suggestedPrice"],
            "Price tolerance %": product["priceTolerancePct"],
            "Price in range": int(product_id not in out_of_range_ids) if price else None,
        }


def build_shelf_total_rows(document: JsonObject) -> Iterator[Cells]:
    products = index_by(document["configSnapshot"]["products"], "id")
    own_facings: Counter[str] = Counter()
    for entry in document["shelfEntries"]:
        product = products[entry["productId"]]
        if product["isOwnBrand"]:
            own_facings[product["category"]] += entry["facings"] or 0
    for total in document["shelfTotals"]:
        yield {
            "Row type": "Shelf total",
            "Category": total["category"],
            "Own facings": own_facings[total["category"]],
            "Total facings": total["totalFacings"],
        }


def collect_item_names(document: JsonObject) -> dict[str | None, str]:
    """Returns the name of everything that an answer or a photo can refer to, by id."""
    snapshot = document["configSnapshot"]
    return {
        **{product["id"]: product["name"] for product in snapshot["products"]},
        **{item["id"]: item["text"] for item in snapshot["planogramItems"]},
        **{material["id"]: material["name"] for material in snapshot["popMaterials"]},
        **{mission["id"]: mission["title"] for mission in snapshot["missions"]},
        **{item["id"]: PLACEMENT_LABELS.get(item["type"], "") for item in document["placements"]},
    }


def build_task_rows(document: JsonObject, names: dict[str | None, str]) -> Iterator[Cells]:
    for answer in document["planogramAnswers"]:
        yield {
            "Row type": "Planogram",
            "Item": names[answer["itemId"]],
            "Compliant": int(answer["compliant"]),
        }
    for answer in document["popAnswers"]:
        yield {
            "Row type": "POP",
            "Item": names[answer["materialId"]],
            "Present": int(answer["present"]),
            "Correctly placed": int(bool(answer["present"] and answer["correct"])),
        }
    for placement in document["placements"]:
        yield {
            "Row type": "Placement",
            "Item": names[placement["id"]],
            "Placement products": ", ".join(names[key] for key in placement["productIds"]),
            "Placement facings": placement["facings"],
        }
    for answer in document["missionAnswers"]:
        yield {
            "Row type": "Mission",
            "Item": names[answer["missionId"]],
            "Done": int(answer["done"]),
            "Note": answer["note"],
        }


def describe_form_field(form: JsonObject, field: JsonObject) -> Cells:
    return {"Form": form["title"], "Form version": form["formVersion"], "Item": field["label"]}


def build_form_rows(document: JsonObject) -> Iterator[Cells]:
    forms = index_by(document["configSnapshot"]["forms"], "id")
    for response in document["formResponses"]:
        form = forms[response["formId"]]
        for field in form["fields"]:
            if field["id"] in response["answers"]:
                yield {
                    "Row type": "Form",
                    **describe_form_field(form, field),
                    "Answer": format_answer(response["answers"][field["id"]]),
                }


def describe_photo_owner(
    document: JsonObject, names: dict[str | None, str], photo: JsonObject
) -> Cells:
    if photo["ownerType"] == PhotoOwnerType.SHELF:
        return {"Category": photo["ownerKey"]}
    for form in document["configSnapshot"]["forms"]:
        for field in form["fields"]:
            if (form["id"], field["id"]) == (photo["ownerId"], photo["ownerKey"]):
                return describe_form_field(form, field)
    return {"Item": names.get(photo["ownerId"])}


def build_rows(visit: AnyRow, time_zone: ZoneInfo) -> Iterator[Cells]:
    document = from_json(visit.document_json)
    names = collect_item_names(document)
    yield build_visit_row(visit, document, time_zone)
    yield from build_product_rows(document, set(visit.out_of_range_product_ids or []))
    yield from build_shelf_total_rows(document)
    yield from build_task_rows(document, names)
    yield from build_form_rows(document)
    for photo in document["photos"]:
        yield {
            "Row type": "Photo",
            **describe_photo_owner(document, names, photo),
            "Photo of": PHOTO_OWNER_LABELS[photo["ownerType"]],
            "Photo ID": photo["id"],
            "Taken at": format_time(photo["takenAt"], time_zone),
            "Latitude": photo["lat"],
            "Longitude": photo["lng"],
        }
