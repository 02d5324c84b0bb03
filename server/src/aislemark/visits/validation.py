"""Checks that a submitted document is consistent. The phone checks for missing tasks."""

from collections.abc import Collection, Hashable

from aislemark.errors import InvalidInputError
from aislemark.forms.answers import is_possible_answer
from aislemark.visits.document import VisitDocument
from aislemark.visits.entry_models import PhotoOwnerType
from aislemark.visits.scoring import count_own_facings

MAXIMUM_PRICE_FACTOR = 10


def check_unique(task_name: str, keys: Collection[Hashable]) -> None:
    if len(set(keys)) < len(keys):
        raise InvalidInputError(
            "duplicate_entry",
            f"{task_name} has the same item twice. Check your answers there and submit again.",
        )


def check_listed(
    task_name: str, keys: Collection[Hashable], listed_keys: Collection[Hashable]
) -> None:
    check_unique(task_name, keys)
    if not set(keys).issubset(listed_keys):
        raise InvalidInputError(
            "unlisted_entry",
            f"{task_name} has an answer for an item that is not part of this visit. "
            "Check your answers there and submit again.",
        )


def check_entry_keys(document: VisitDocument) -> None:
    snapshot = document.config_snapshot
    product_ids = [product.id for product in snapshot.products]
    item_ids = [item.id for item in snapshot.planogram_items]
    material_ids = [material.id for material in snapshot.pop_materials]
    mission_ids = [mission.id for mission in snapshot.missions]
    for listed_ids in (product_ids, item_ids, material_ids, mission_ids):
        check_unique("This visit", listed_ids)

    shelf_task_name = "Shelf Share & Availability"
    categories = {product.category for product in snapshot.products}
    check_listed(shelf_task_name, [total.category for total in document.shelf_totals], categories)
    for task_name, entries in (
        (shelf_task_name, document.shelf_entries),
        ("Stock", document.stock_entries),
        ("Price Check", document.price_entries),
    ):
        check_listed(task_name, [entry.product_id for entry in entries], product_ids)
    check_listed("Planogram", [answer.item_id for answer in document.planogram_answers], item_ids)
    check_listed("POP", [answer.material_id for answer in document.pop_answers], material_ids)
    check_listed(
        "A mission", [answer.mission_id for answer in document.mission_answers], mission_ids
    )
    check_unique("Activation", [placement.id for placement in document.placements])
    for placement in document.placements:
        check_listed("Activation", placement.product_ids, product_ids)
    check_unique("The list of photos", [photo.id for photo in document.photos])


def check_form_responses(document: VisitDocument) -> None:
    listed_forms = document.config_snapshot.forms
    check_unique("This visit", [form.id for form in listed_forms])
    forms = {(form.id, form.form_version): form for form in listed_forms}
    responses = document.form_responses
    check_listed("A form", [(item.form_id, item.form_version) for item in responses], forms)
    for response in responses:
        form = forms[response.form_id, response.form_version]
        check_listed(form.title, response.answers, [field.id for field in form.fields])
        for field in form.fields:
            value = response.answers.get(field.id, "")
            if value != "" and not is_possible_answer(field, value):
                raise InvalidInputError(
                    "invalid_answer",
                    f"The answer to “{field.label}” in {form.title} does not fit that field. "
                    "Answer it again and submit again.",
                )


def check_photo_owners(document: VisitDocument) -> None:
    """Shelf and planogram photos belong to their task, and refer to no record."""
    snapshot = document.config_snapshot
    owners: dict[PhotoOwnerType, Collection[Hashable]] = {
        PhotoOwnerType.POP: {(material.id, None) for material in snapshot.pop_materials},
        PhotoOwnerType.PLACEMENT: {(placement.id, None) for placement in document.placements},
        PhotoOwnerType.MISSION: {(mission.id, None) for mission in snapshot.missions},
        PhotoOwnerType.FORM: {
            (form.id, field.id) for form in snapshot.forms for field in form.fields
        },
    }
    for photo in document.photos:
        owner = (photo.owner_id, photo.owner_key)
        if photo.owner_type in owners and owner not in owners[photo.owner_type]:
            raise InvalidInputError(
                "unlisted_entry",
                "A photo belongs to an item that is not part of this visit. "
                "Check your photos and submit again.",
            )


def check_markers(document: VisitDocument) -> None:
    """The counts may differ from the markers, because a rep can change them by hand."""
    products = document.config_snapshot.products_by_id
    categories = {
        photo.id: photo.owner_key
        for photo in document.photos
        if photo.owner_type is PhotoOwnerType.SHELF
    }
    for marker in document.facing_markers:
        category = categories.get(marker.photo_id)
        product_id = marker.product_id
        is_in_category = product_id is None or (
            product_id in products and products[product_id].category == category
        )
        if category is None or not is_in_category:
            raise InvalidInputError(
                "unlisted_entry",
                "A facing is marked for a photo or product that is not part of its category. "
                "Check your shelf photos and submit again.",
            )


def check_facings(document: VisitDocument) -> None:
    own_facings = count_own_facings(document)
    for total in document.shelf_totals:
        if own_facings[total.category] > total.total_facings:
            raise InvalidInputError(
                "facings_above_total",
                f"{total.category or 'The shelf'} has {own_facings[total.category]} own facings "
                f"but a total of {total.total_facings}. Correct the facings or the total.",
            )


def check_prices(document: VisitDocument) -> None:
    for entry in document.price_entries:
        product = document.config_snapshot.products_by_id[entry.product_id]
        if product.suggested_price is None:
            raise InvalidInputError(
                "unlisted_entry",
                f"{product.name} is not on this visit's price list. Remove its price.",
            )
        if entry.price > MAXIMUM_PRICE_FACTOR * product.suggested_price:
            raise InvalidInputError(
                "price_too_high",
                f"{entry.price:.2f} for {product.name} is more than {MAXIMUM_PRICE_FACTOR} times "
                f"its suggested price of {product.suggested_price:.2f}. Check it for a typo.",
            )


def check_document(document: VisitDocument) -> None:
    """Raises InvalidInputError for the first inconsistency."""
    if document.check_out_at is None:
        raise InvalidInputError("check_out_required", "Check out before you submit this visit.")
    check_entry_keys(document)
    check_form_responses(document)
    check_photo_owners(document)
    check_markers(document)
    check_facings(document)
    check_prices(document)
