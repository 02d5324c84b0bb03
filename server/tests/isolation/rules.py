"""Who may use each route and synced table. A new one fails the tests until it has a line here.

"{name}" in a path or a body stands for Dataset.values[name], and so does a query parameter.
"""

from dataclasses import dataclass, field

from tests.isolation.records import RECORDS
from tests.organizations.test_settings import ORGANIZATION
from tests.support.documents import build_document
from tests.support.images import create_jpeg
from tests.support.inputs import build_store_input
from tests.support.sync import build_item, build_submission, format_now

# The first role is the one that requests the route in its own organization.
PUBLIC = ("anonymous", "rep", "supervisor", "imports_key", "reports_key")
USERS = ("rep", "supervisor")
SUPERVISORS = ("supervisor",)
IMPORTS = ("imports_key", "supervisor")
REPORTS = ("reports_key", "supervisor")


@dataclass
class Rule:
    """The admitted roles, and what makes a valid request. aliases rename its path parameters."""

    roles: tuple[str, ...]
    json: dict | None = None
    data: dict | None = None
    files: dict | None = None
    aliases: dict = field(default_factory=dict)


SALES_FILE = {"file": ("sales.csv", b"Store,SKU,Period end,Units sold,Stock\nS1,P1,2026-03-01,4,0")}
PHOTO_FILE = {"file": ("photo.jpg", create_jpeg())}
PLANNED_VISIT = {"visit_id": "planned_visit_id"}
MISSIONS = {"ids": ["{mission_id}", "{done_mission_id}"]}
REVISION = {"submissionRevision": 0}
PUSH = {
    "sentAt": format_now(),
    "items": [build_item("lostPhotos", "{pending_photo_id}", {"visitId": "{visit_id}"})],
}
RECOVERY = build_submission(
    build_document(),
    receipt="{receipt_text}",
    storeId="{store_id}",
    store=build_store_input(),
    rejectionNote=None,
)

ROUTE_RULES = {
    "GET /": Rule(PUBLIC),
    "GET /health": Rule(PUBLIC),
    "GET /portal": Rule(PUBLIC),
    "GET /portal/assets/{file_name}": Rule(PUBLIC),
    "GET /portal/{page_path:path}": Rule(PUBLIC),
    "GET /sign-in": Rule(PUBLIC),
    # A signature stands in for the session. See test_photos.py.
    "GET /media/{org_id}/{photo_id}/{variant}.jpg": Rule(PUBLIC),
    "POST /auth/link": Rule(PUBLIC),
    "POST /auth/verify": Rule(PUBLIC),
    "GET /auth/profile": Rule(USERS),
    "GET /photos/{photo_id}": Rule(USERS),
    "POST /photos": Rule(
        USERS, data={"id": "{pending_photo_id}", "visitId": "{visit_id}"}, files=PHOTO_FILE
    ),
    "GET /sync": Rule(USERS),
    "POST /sync/missing-photos": Rule(USERS, {"photoIds": ["{photo_id}"]}),
    "POST /visits/{visit_id}/recover": Rule(USERS, RECOVERY),
    "POST /sync/push": Rule(USERS, PUSH),
    "POST /visits/{visit_id}/submit": Rule(
        USERS, build_submission(build_document()), aliases=PLANNED_VISIT
    ),
    "GET /imports": Rule(IMPORTS),
    "POST /imports": Rule(IMPORTS, data={"kind": "sales"}, files=SALES_FILE),
    "GET /imports/templates/{kind}.csv": Rule(IMPORTS),
    "GET /imports/{import_id}": Rule(IMPORTS),
    "POST /imports/{import_id}/preview": Rule(IMPORTS, {}, aliases={"import_id": "upload_id"}),
    "POST /imports/{import_id}/run": Rule(IMPORTS, {}, aliases={"import_id": "upload_id"}),
    "GET /imports/{import_id}/skipped-rows.csv": Rule(IMPORTS),
    "POST /missions/import": Rule(IMPORTS, files=SALES_FILE),
    "GET /missions": Rule(REPORTS),
    "GET /missions/export.csv": Rule(REPORTS),
    "GET /missions/{mission_id}": Rule(REPORTS, aliases={"mission_id": "done_mission_id"}),
    "GET /reports/breakdown": Rule(REPORTS),
    "GET /reports/dashboard": Rule(REPORTS),
    "GET /reports/export.csv": Rule(REPORTS),
    "GET /reports/filter-options": Rule(REPORTS),
    "GET /reports/form-responses": Rule(REPORTS),
    "GET /reports/form-responses.csv": Rule(REPORTS),
    "GET /reports/form-summary": Rule(REPORTS),
    "GET /reports/forms": Rule(REPORTS),
    "GET /reports/phantom-stock": Rule(REPORTS),
    "GET /reports/phantom-stock.csv": Rule(REPORTS),
    "GET /reports/phantom-stock.html": Rule(REPORTS),
    "GET /reports/mission-outcomes": Rule(REPORTS),
    "GET /reports/photos": Rule(REPORTS),
    "GET /reports/photos.csv": Rule(REPORTS),
    "GET /reports/products": Rule(REPORTS),
    "GET /reports/products.csv": Rule(REPORTS),
    "GET /reports/shelf-share": Rule(REPORTS),
    "GET /reports/stores": Rule(REPORTS),
    "GET /reports/stores/{store_id}": Rule(REPORTS),
    "GET /reports/visit-queue": Rule(REPORTS),
    "GET /reports/visits": Rule(REPORTS),
    "GET /visits/{visit_id}": Rule(REPORTS),
    "GET /api-keys": Rule(SUPERVISORS),
    "POST /api-keys": Rule(SUPERVISORS, {"name": "Feed", "scope": "reports"}),
    "DELETE /api-keys/{key_id}": Rule(SUPERVISORS),
    "GET /forms/{form_id}/versions": Rule(SUPERVISORS),
    "POST /missions/accept": Rule(SUPERVISORS, {"ids": ["{suggested_mission_id}"]}),
    "POST /missions/assign": Rule(SUPERVISORS, {"ids": ["{suggested_mission_id}"]}),
    "POST /missions/dismiss": Rule(SUPERVISORS, {"filter": {"storeId": "{store_id}"}}),
    "POST /missions/unassign": Rule(SUPERVISORS, MISSIONS),
    "GET /missions/upcoming-visits": Rule(SUPERVISORS),
    "PATCH /missions/{mission_id}": Rule(SUPERVISORS, {"title": "Renamed"}),
    "PUT /organization": Rule(SUPERVISORS, ORGANIZATION),
    "GET /organization/options": Rule(SUPERVISORS),
    "GET /report-email": Rule(SUPERVISORS),
    "PUT /report-email": Rule(SUPERVISORS, {"frequency": "daily"}),
    "GET /users": Rule(SUPERVISORS),
    "POST /users": Rule(SUPERVISORS, {"email": "{new_email}", "displayName": "A", "role": "rep"}),
    "PATCH /users/{user_id}": Rule(SUPERVISORS, {"active": False}, aliases={"user_id": "rep_id"}),
    "POST /visits/{visit_id}/reject": Rule(SUPERVISORS, REVISION | {"note": "Blurred"}),
    "POST /visits/{visit_id}/review": Rule(SUPERVISORS, REVISION | {"isReviewed": True}),
    "GET /webhook-deliveries": Rule(SUPERVISORS),
    "POST /webhook-deliveries/{delivery_id}/resend": Rule(SUPERVISORS),
    "GET /webhooks": Rule(SUPERVISORS),
    "POST /webhooks": Rule(SUPERVISORS, {"url": "{receiver_url}", "events": ["visit.rejected"]}),
    "DELETE /webhooks/{webhook_id}": Rule(SUPERVISORS),
    "POST /webhooks/{webhook_id}/test": Rule(SUPERVISORS),
    # It stays last, because it ends the caller's session.
    "POST /auth/sign-out": Rule(USERS),
}

# A supervisor pushes these, and everyone pulls them. A rep pulls only their own visits.
SUPERVISOR_TABLES = list(RECORDS)
# Only the rep of the visit pushes these.
REP_TABLES = ["visitProgress", "lostPhotos"]
# Only a supervisor pulls these, and nobody pushes them.
READ_ONLY_TABLES = ["users"]
