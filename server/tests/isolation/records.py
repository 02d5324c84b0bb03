"""One record of each pushed table, and a visit document, with "{name}" in place of each value."""

import re
from copy import deepcopy

from tests.support import documents, inputs

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")

FORM_CONTENT = {
    "title": "{catalog_text}",
    "fields": [
        documents.build_form_field("comment"),
        documents.build_form_field("picture", "photo"),
    ],
}
IMAGE = {"refImageKey": "{reference_image_id}"}
PRODUCT = documents.build_product_input(sku="P1", name="{catalog_text}")

# By table: the name of the record's id, and its data.
RECORDS = {
    "storeGroups": ("group_id", {"name": "{catalog_text}"}),
    "stores": (
        "store_id",
        inputs.build_store_input(code="S1", name="{catalog_text}", groupId="{group_id}"),
    ),
    "products": ("product_id", PRODUCT),
    "assortmentItems": (
        "assortment_item_id",
        inputs.build_assortment_input("{group_id}", "{product_id}"),
    ),
    "planogramItems": (
        "planogram_item_id",
        inputs.build_checklist_input("{group_id}", text="{catalog_text}", **IMAGE),
    ),
    "popMaterials": (
        "pop_material_id",
        inputs.build_checklist_input("{group_id}", name="{catalog_text}", **IMAGE),
    ),
    "forms": (
        "form_id",
        inputs.build_form_input(**FORM_CONTENT, groupIds=["{group_id}"], storeIds=["{store_id}"]),
    ),
    "visits": ("planned_visit_id", inputs.build_plan_input("{store_id}", "{rep_id}", "2999-01-01")),
}

DOCUMENT = documents.build_product_document(
    "{product_id}",
    configSnapshot=documents.build_snapshot(
        products=[PRODUCT | {"id": "{product_id}"}],
        planogramItems=[{"id": "{planogram_item_id}", "text": "{catalog_text}", **IMAGE}],
        popMaterials=[{"id": "{pop_material_id}", "name": "{catalog_text}", **IMAGE}],
        forms=[{"id": "{form_id}", "formVersion": 1, **FORM_CONTENT}],
        missions=[
            documents.build_listed_mission("{done_mission_id}") | {"productId": "{product_id}"}
        ],
    ),
    checkIn=documents.build_check_in(isMocked=True),
    planogramAnswers=[{"itemId": "{planogram_item_id}", "compliant": False}],
    popAnswers=[{"materialId": "{pop_material_id}", "present": True, "correct": True}],
    placements=[
        {"id": "{placement_id}", "type": "island", "productIds": ["{product_id}"], "facings": 3}
    ],
    formResponses=[
        {"formId": "{form_id}", "formVersion": 1, "answers": {"comment": "{private_text}"}}
    ],
    missionAnswers=[{"missionId": "{done_mission_id}", "done": True, "note": "{private_text}"}],
    photos=[
        documents.build_photo(
            id="{photo_id}", ownerType="form", ownerId="{form_id}", ownerKey="picture"
        ),
        documents.build_photo(
            id="{mission_photo_id}", ownerType="mission", ownerId="{done_mission_id}"
        ),
        documents.build_photo(id="{pending_photo_id}", ownerType="shelf", ownerKey="Soft drinks"),
    ],
    facingMarkers=[documents.build_marker("{pending_photo_id}", "{product_id}")],
)


def fill_template(template, values):
    if isinstance(template, dict):
        return {key: fill_template(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_template(item, values) for item in template]
    if isinstance(template, str):
        return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)
    return template


def list_id_paths(template, path=()):
    """Returns the keys and indexes that lead to each id in template."""
    if isinstance(template, dict | list):
        items = template.items() if isinstance(template, dict) else enumerate(template)
        return [found for key, item in items for found in list_id_paths(item, (*path, key))]
    return [path] if str(template).endswith("_id}") else []


def fill_with_foreign_id(template, path, values, foreign_values):
    """Takes the id at path from foreign_values, and everything else from values."""
    parent = template = deepcopy(template)
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = fill_template(parent[path[-1]], foreign_values)
    return fill_template(template, values)


def format_path(path):
    return ".".join(map(str, path))
