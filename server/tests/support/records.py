"""An organization with one record of each kind, and a visit with an answer to each task."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support import documents, inputs
from tests.support.api_keys import create_api_key
from tests.support.images import upload_photo
from tests.support.imports import preview_file
from tests.support.missions import create_mission
from tests.support.sync import build_item, push_items, submit_visit
from tests.support.tenant import Tenant, UserClient

FORM_FIELDS = [
    documents.build_form_field("comment"),
    documents.build_form_field("temperature", "number", minimum=-30.5, maximum=None),
    documents.build_form_field("working", "yes_no"),
    documents.build_form_field("size", "single_choice", options=["Small", "Large"]),
    documents.build_form_field("serviced", "date", showIf={"fieldId": "working", "value": True}),
    documents.build_form_field("cooler", "photo"),
]
FORM_ANSWERS = {
    "comment": "Clean",
    "temperature": 4.5,
    "working": True,
    "size": "Large",
    "serviced": "2026-01-15",
}
SALES_FILE = "Store code,SKU,Period end,Units sold,Stock on hand\nS-001,COLA-600,2026-03-01,4,0\n"


@dataclass
class Records:
    tenant: Tenant
    supervisor: UserClient
    rep: UserClient
    # By the name that requests use, such as "storeId".
    ids: dict[str, str]

    async def create_visit(self):
        return await self.tenant.create_visit(self.ids["storeId"], self.rep.user_id)


def build_catalog_items(ids):
    """Returns a valid push item for each table that a supervisor edits."""
    group_id, store_id, product_id = ids["groupId"], ids["storeId"], ids["productId"]
    store = inputs.build_store_input(groupId=group_id, address="1 Main St", lat=19.4, lng=-99.1)
    form = inputs.build_form_input(fields=FORM_FIELDS, groupIds=[group_id], storeIds=[store_id])
    planogram_item = inputs.build_checklist_input(group_id, text="Eye level")
    pop_material = inputs.build_checklist_input(group_id, name="Poster")
    return [
        build_item("storeGroups", group_id, {"name": "Supermarkets"}),
        build_item("stores", store_id, store),
        build_item("products", product_id, documents.build_product_input()),
        build_item(
            "assortmentItems",
            ids["assortmentItemId"],
            inputs.build_assortment_input(group_id, product_id),
        ),
        build_item("planogramItems", ids["itemId"], planogram_item),
        build_item("popMaterials", ids["materialId"], pop_material),
        build_item("forms", ids["formId"], form),
        build_item("visits", ids["visitId"], inputs.build_plan_input(store_id, ids["repId"])),
    ]


def build_full_document(ids):
    """Returns a valid document with an entry in each list."""
    placement_id = str(uuid4())
    form = {"id": ids["formId"], "formVersion": 1, "title": "Cooler check", "fields": FORM_FIELDS}
    return documents.build_product_document(
        ids["productId"],
        configSnapshot=documents.build_snapshot(
            products=[documents.build_listed_product(ids["productId"])],
            planogramItems=[{"id": ids["itemId"], "text": "Eye level", "refImageKey": None}],
            popMaterials=[{"id": ids["materialId"], "name": "Poster", "refImageKey": None}],
            forms=[form],
            missions=[documents.build_listed_mission(ids["missionId"])],
        ),
        planogramAnswers=[{"itemId": ids["itemId"], "compliant": True}],
        popAnswers=[{"materialId": ids["materialId"], "present": True, "correct": True}],
        placements=[
            {"id": placement_id, "type": "end_cap", "productIds": [ids["productId"]], "facings": 4}
        ],
        formResponses=[{"formId": ids["formId"], "formVersion": 1, "answers": FORM_ANSWERS}],
        missionAnswers=[{"missionId": ids["missionId"], "done": False, "note": "No stock"}],
        photos=[
            documents.build_photo(
                id=ids["photoId"], ownerType="form", ownerId=ids["formId"], ownerKey="cooler"
            )
        ],
    )


async def create_records(tenant, supervisor, rep):
    names = ["group", "store", "product", "assortmentItem", "item", "material", "form"]
    ids = {f"{name}Id": str(uuid4()) for name in [*names, "visit", "photo"]}
    ids["repId"] = str(rep.user_id)
    reply = await push_items(supervisor, *build_catalog_items(ids))
    assert {result["outcome"] for result in reply["results"]} == {"applied"}, reply["results"]
    ids["missionId"] = str(await create_mission(tenant, ids["storeId"]))
    response = await submit_visit(rep, ids["visitId"], build_full_document(ids))
    assert response.status_code == 200, response.text
    (await upload_photo(rep, ids["visitId"], ids["photoId"])).raise_for_status()
    ids["importId"] = (await preview_file(supervisor, "sales", SALES_FILE))["id"]
    ids["keyId"] = (await create_api_key(supervisor, "reports"))["id"]
    ids["userId"] = str((await tenant.create_user("rep")).user_id)
    return Records(tenant, supervisor, rep, ids)
