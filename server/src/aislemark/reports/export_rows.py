"""Converts one visit to the rows of the CSV export.

Names and thresholds come from the visit's snapshot. The document is read as stored JSON: it was
validated at submit, and validating it again would dominate the export's time.
"""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Iterator
from zoneinfo import ZoneInfo

from pydantic_core import from_json

from aislemark.database import JsonObject
from aislemark.reports import export_columns as columns
from aislemark.reports.export_columns import (
    FLAG_LABELS,
    PHOTO_OWNER_LABELS,
    PLACEMENT_LABELS,
    SCORE_HEADERS,
    Cells,
    RowType,
)
from aislemark.rows import AnyRow
from aislemark.visits.entry_models import PhotoOwnerType

EMPTY_ENTRY: JsonObject = {}

# One value for each of RowType.columns.
Row = tuple[object, ...]
RowGroups = Iterator[tuple[RowType, Iterable[Row]]]
ItemNames = dict[str | None, str]
ProductsById = dict[str, JsonObject]


def index_by(records: list[JsonObject], key: str) -> dict[str, JsonObject]:
    return {record[key]: record for record in records}


def format_time(timestamp: str | None, time_zone: ZoneInfo) -> str | None:
    if timestamp is None:
        return None
    local_time = dt.datetime.fromisoformat(timestamp).astimezone(time_zone)
    return f"{local_time.date()} {local_time.time().isoformat('seconds')}"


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
        "Unplanned": visit.is_unplanned,
    }


def build_visit_row(visit: AnyRow, document: JsonObject, time_zone: ZoneInfo) -> Row:
    check_in = document["checkIn"]
    return (
        check_in["lat"],
        check_in["lng"],
        format_time(check_in["at"], time_zone),
        format_time(document["checkOutAt"], time_zone),
        check_in["distanceM"],
        check_in["accuracyM"],
        *(getattr(visit, name) for name in SCORE_HEADERS),
    )


def build_product_rows(document: JsonObject, out_of_range_ids: set[str]) -> Iterator[Row]:
    shelf_entries = index_by(document["shelfEntries"], "productId")
    units_by_id = {entry["productId"]: entry["units"] for entry in document["stockEntries"]}
    prices_by_id = {entry["productId"]: entry["price"] for entry in document["priceEntries"]}
    for product in document["configSnapshot"]["products"]:
        product_id, min_stock = product["id"], product["minStock"]
        shelf_entry = shelf_entries.get(product_id, EMPTY_ENTRY)
        units, price = units_by_id.get(product_id), prices_by_id.get(product_id)
        meets_min_stock = (units or 0) >= min_stock if min_stock else None
        is_price_in_range = product_id not in out_of_range_ids if price else None
        yield (
            product["name"],
            product["category"],
            product["sku"],
            product["brand"],
            product["isOwnBrand"],
            shelf_entry.get("facings"),
            shelf_entry.get("available", False),
            units,
            min_stock,
            meets_min_stock,
            price,
            product["suggestedPrice"],
            product["priceTolerancePct"],
            is_price_in_range,
        )


def build_shelf_total_rows(document: JsonObject, products: ProductsById) -> Iterator[Row]:
    own_facings: defaultdict[str, int] = defaultdict(int)
    for entry in document["shelfEntries"]:
        product = products[entry["productId"]]
        if product["isOwnBrand"]:
            own_facings[product["category"]] += entry["facings"] or 0
    for total in document["shelfTotals"]:
        yield total["category"], own_facings[total["category"]], total["totalFacings"]


def collect_item_names(document: JsonObject) -> ItemNames:
    """Returns the name of everything that a task's answer or a photo can belong to, by id."""
    snapshot = document["configSnapshot"]
    return {
        **{item["id"]: item["text"] for item in snapshot["planogramItems"]},
        **{material["id"]: material["name"] for material in snapshot["popMaterials"]},
        **{mission["id"]: mission["title"] for mission in snapshot["missions"]},
        **{item["id"]: PLACEMENT_LABELS.get(item["type"], "") for item in document["placements"]},
    }


def build_task_rows(document: JsonObject, names: ItemNames, products: ProductsById) -> RowGroups:
    answers = document["planogramAnswers"]
    yield columns.PLANOGRAM_ROW, [(names[item["itemId"]], item["compliant"]) for item in answers]
    pop_rows = [
        (names[item["materialId"]], item["present"], bool(item["present"] and item["correct"]))
        for item in document["popAnswers"]
    ]
    yield columns.POP_ROW, pop_rows
    placement_rows = []
    for item in document["placements"]:
        product_names = ", ".join(products[key]["name"] for key in item["productIds"])
        placement_rows.append((names[item["id"]], product_names, item["facings"]))
    yield columns.PLACEMENT_ROW, placement_rows
    mission_rows = [
        (names[item["missionId"]], item["done"], item["note"])
        for item in document["missionAnswers"]
    ]
    yield columns.MISSION_ROW, mission_rows


def build_form_rows(document: JsonObject) -> Iterator[Row]:
    forms = index_by(document["configSnapshot"]["forms"], "id")
    for response in document["formResponses"]:
        form = forms[response["formId"]]
        for field in form["fields"]:
            if field["id"] in response["answers"]:
                answer = format_answer(response["answers"][field["id"]])
                yield field["label"], form["title"], form["formVersion"], answer


def describe_photo_owner(document: JsonObject, names: ItemNames, photo: JsonObject) -> Row:
    """Returns the item, the category, the form and the form's version."""
    if photo["ownerType"] == PhotoOwnerType.SHELF:
        return None, photo["ownerKey"], None, None
    for form in document["configSnapshot"]["forms"]:
        for field in form["fields"]:
            if (form["id"], field["id"]) == (photo["ownerId"], photo["ownerKey"]):
                return field["label"], None, form["title"], form["formVersion"]
    return names.get(photo["ownerId"]), None, None, None


def build_photo_rows(document: JsonObject, names: ItemNames, time_zone: ZoneInfo) -> Iterator[Row]:
    for photo in document["photos"]:
        yield (
            *describe_photo_owner(document, names, photo),
            PHOTO_OWNER_LABELS[photo["ownerType"]],
            photo["id"],
            format_time(photo["takenAt"], time_zone),
            photo["lat"],
            photo["lng"],
        )


def build_row_groups(visit: AnyRow, time_zone: ZoneInfo) -> RowGroups:
    document = from_json(visit.document_json, cache_strings="keys")
    names = collect_item_names(document)
    products = index_by(document["configSnapshot"]["products"], "id")
    out_of_range_ids = set(visit.out_of_range_product_ids or [])
    yield columns.VISIT_ROW, [build_visit_row(visit, document, time_zone)]
    yield columns.PRODUCT_ROW, build_product_rows(document, out_of_range_ids)
    yield columns.SHELF_TOTAL_ROW, build_shelf_total_rows(document, products)
    yield from build_task_rows(document, names, products)
    yield columns.FORM_ROW, build_form_rows(document)
    yield columns.PHOTO_ROW, build_photo_rows(document, names, time_zone)
