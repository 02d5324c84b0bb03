"""An organization with a record of every kind, and the checks that it stays private."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import text

from aislemark.integrations.models import Webhook, WebhookDelivery
from aislemark.models import metadata
from aislemark.reports.answers.rollup_models import RollupWatermark
from aislemark.reports.answers.rollups import ROLLUPS
from tests.isolation.records import DOCUMENT, RECORDS, fill_template
from tests.support.api_keys import create_api_key, create_key_client
from tests.support.documents import VISIT_DATE
from tests.support.images import upload_photo
from tests.support.imports import preview_file, run_upload
from tests.support.inputs import build_plan_input
from tests.support.missions import create_mission
from tests.support.phantom_stock import create_case
from tests.support.sync import build_item, push_items, submit_visit
from tests.support.tenant import Tenant

# Every rep of the organization pulls these.
CATALOG_ID_NAMES = [
    *(name for table, (name, _) in RECORDS.items() if table != "visits"),
    "reference_image_id",
    "missing_product_id",
]
# Ids that two organizations can share. The server chooses those of imports and API keys.
ID_NAMES = [
    *CATALOG_ID_NAMES,
    *("supervisor_id", "rep_id", "visit_id", "planned_visit_id", "placement_id"),
    *("mission_id", "suggested_mission_id", "done_mission_id", "webhook_id", "delivery_id"),
    *("photo_id", "mission_photo_id", "pending_photo_id", "phantom_stock_visit_id"),
]
# Values of path and query parameters that identify nothing.
PARAMETERS = {
    "by": "rep",
    "file_name": "index.js",
    "form_version": "1",
    "from": VISIT_DATE,
    "kind": "stores",
    "page_path": "visits",
    "to": VISIT_DATE,
    "variant": "original",
}

# Any request may advance these columns and add to these tables, or end the caller's own session.
ACTIVITY_COLUMNS = "{changed_at, last_sync_at, last_used_at}"
ACTIVITY_TABLES = {"applied_mutation"}
# A scheduled job writes these at any time.
ROLLUP_TABLES = {RollupWatermark.__tablename__, *(item.model.__tablename__ for item in ROLLUPS)}
OWNER_CONDITIONS = {
    "organization": "id = :org_id",
    "user_session": "org_id = :org_id AND user_id IN (:supervisor_id, :rep_id)",
}
SELECT_ROWS = text(
    " UNION ALL ".join(
        f"SELECT '{name}' || (to_jsonb(record) - '{ACTIVITY_COLUMNS}'::text[])::text"
        f' FROM "{name}" AS record WHERE {OWNER_CONDITIONS.get(name, "org_id = :org_id")}'
        for name in metadata.tables.keys() - ACTIVITY_TABLES - ROLLUP_TABLES
    )
)


@dataclass
class Dataset:
    tenant: Tenant
    values: dict[str, str]
    # By role.
    clients: dict

    def fill(self, template):
        return fill_template(template, self.values)

    def get_ids(self):
        return {name: self.values[name] for name in ID_NAMES}

    async def fetch_state(self):
        """Returns the organization's rows, and the content of its files."""
        state = self.tenant.app.state
        ids = {name: UUID(self.values[name]) for name in ("org_id", "supervisor_id", "rep_id")}
        async with state.engine.connect() as connection:
            rows = set(await connection.scalars(SELECT_ROWS, ids))
        media_directory, org_id = state.settings.media_directory, self.tenant.org_id
        paths = [
            *media_directory.glob(f"{org_id}/original/*/*"),
            *media_directory.glob(f"imports/{org_id}*"),
        ]
        return rows | {(path, path.read_bytes()) for path in paths}

    def list_leaks(self, response, known_text=""):
        """Returns the names of the private values that response has and known_text lacks."""
        return [
            name
            for name, value in self.values.items()
            if name.endswith(("_id", "_text", "_email"))
            and value in response.text
            and value not in known_text
        ]

    def describe_catalog(self):
        """Returns what every rep of the organization may know."""
        return " ".join(self.values[name] for name in (*CATALOG_ID_NAMES, "catalog_text", "org_id"))


async def create_clients(tenant, values):
    clients = {}
    for role in ("supervisor", "rep"):
        clients[role] = await tenant.create_user(
            role, id=UUID(values[f"{role}_id"]), display_name=values["private_text"]
        )
        values[f"{role}_email"] = clients[role].email
    # The scheduled job would otherwise change the subscription's row.
    await clients["supervisor"].put("/report-email", json={"frequency": "none"})
    for key_scope in ("imports", "reports"):
        key = await create_api_key(clients["supervisor"], key_scope, values["private_text"])
        clients[f"{key_scope}_key"] = create_key_client(tenant.app, key)
        values["key_id"] = key["id"]
    return clients


async def create_records(dataset):
    values, supervisor = dataset.values, dataset.clients["supervisor"]
    reply = await push_items(
        supervisor,
        *(
            build_item(table, values[name], dataset.fill(data))
            for table, (name, data) in RECORDS.items()
        ),
        build_item(
            "visits", values["visit_id"], build_plan_input(values["store_id"], values["rep_id"])
        ),
    )
    assert {result["outcome"] for result in reply["results"]} == {"applied"}, reply["results"]
    (await upload_photo(supervisor, photo_id=values["reference_image_id"])).raise_for_status()
    for name, visit_id, status in [
        ("mission_id", values["planned_visit_id"], "assigned"),
        ("done_mission_id", values["visit_id"], "assigned"),
        ("suggested_mission_id", None, "suggested"),
    ]:
        columns = {"id": values[name], "title": values["private_text"], "status": status}
        await create_mission(dataset.tenant, values["store_id"], visit_id, **columns)


async def create_submission(dataset):
    values, rep = dataset.values, dataset.clients["rep"]
    response = await submit_visit(rep, values["visit_id"], dataset.fill(DOCUMENT))
    values["receipt_text"] = response.raise_for_status().json()["receipt"]
    for name in ("photo_id", "mission_photo_id"):
        (await upload_photo(rep, values["visit_id"], values[name])).raise_for_status()


async def create_phantom_stock(dataset):
    values, tenant = dataset.values, dataset.tenant
    store_id, product_id = values["store_id"], values["missing_product_id"]
    await tenant.create_product(id=product_id, name=values["catalog_text"])
    await tenant.create_visit(store_id, values["rep_id"], id=values["phantom_stock_visit_id"])
    await create_case(
        tenant, dataset.clients["rep"], values["phantom_stock_visit_id"], store_id, product_id
    )


async def create_imports(dataset):
    values, supervisor = dataset.values, dataset.clients["supervisor"]
    content = f"SKU,Name\nP2,{values['catalog_text']}\n,{values['private_text']}\n"
    for name in ("import_id", "upload_id"):
        values[name] = (await preview_file(supervisor, "products", content))["id"]
    await run_upload(supervisor, values["import_id"])


async def create_failed_delivery(tenant, values):
    """No delivery is due, so no attempt changes a row during a test."""
    url = f"{values['receiver_url']}/{values['private_text']}"
    await tenant.insert_entity(
        Webhook,
        id=values["webhook_id"],
        url=url,
        events=["mission.created"],
        secret=f"whsec_{uuid4().hex}",
    )
    await tenant.insert_entity(
        WebhookDelivery,
        id=values["delivery_id"],
        webhook_id=values["webhook_id"],
        event_type="visit.synced",
        body=values["private_text"],
        status="failed",
        next_attempt_at=None,
    )


async def create_dataset(app, receiver_url, ids=None):
    """With the ids of another dataset, each record's id collides with one of that organization."""
    tenant = await Tenant.create(app)
    values = {
        **PARAMETERS,
        **(ids or {name: str(uuid4()) for name in ID_NAMES}),
        "org_id": str(tenant.org_id),
        "catalog_text": f"catalog-{uuid4().hex}",
        "private_text": f"private-{uuid4().hex}",
        "receiver_url": receiver_url,
    }
    dataset = Dataset(tenant, values, await create_clients(tenant, values))
    await create_records(dataset)
    await create_submission(dataset)
    await create_phantom_stock(dataset)
    await create_imports(dataset)
    await create_failed_delivery(tenant, values)
    return dataset
