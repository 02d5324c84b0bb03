"""The columns and labels of the CSV export.

The export is one table. "Row type" says which columns a row fills, and each figure occurs in
one row only, so a pivot table's sums and means need no weighting. Yes and no are 1 and 0.
"""

from typing import NamedTuple

from aislemark.visits.entry_models import PhotoOwnerType, PlacementType
from aislemark.visits.models import VisitFlag

# Values by column header.
Cells = dict[str, object]

SCORE_HEADERS = {
    "share_of_shelf_pct": "Share of shelf %",
    "availability_pct": "Availability %",
    "stock_compliance_pct": "Stock compliance %",
    "planogram_compliance_pct": "Planogram compliance %",
    "price_compliance_pct": "Price compliance %",
    "pop_compliance_pct": "POP compliance %",
    "overall_score_pct": "Overall score %",
    "scorecard_compliance_pct": "Scorecard compliance %",
}

SHARED_COLUMNS = ["Date", "Store code", "Store", "Store group", "Rep", "Flags", "Visit ID"]

DETAIL_COLUMNS = [
    # What the row is about
    *("Row type", "Item", "Category", "SKU", "Brand", "Own brand"),
    # Product
    *("Facings", "Available", "Units", "Minimum stock", "Meets minimum stock"),
    *("Price", "Suggested price", "Price tolerance %", "Price in range"),
    # Shelf total
    *("Own facings", "Total facings"),
    # Planogram, POP, placement and mission
    *("Compliant", "Present", "Correctly placed", "Placement products", "Placement facings"),
    *("Done", "Note"),
    # Form answer
    *("Form", "Form version", "Answer"),
    # Photo, and the position of a photo or check-in
    *("Photo of", "Photo ID", "Taken at", "Latitude", "Longitude"),
    # Visit
    *("Check-in", "Check-out", "Distance from store (m)", "Position accuracy (m)"),
    *SCORE_HEADERS.values(),
]


# Like SHARED_COLUMNS, but after DETAIL_COLUMNS.
TRAILING_COLUMNS = ["Unplanned"]


class RowType(NamedTuple):
    label: str
    # The columns that a row of this type fills, in the order of DETAIL_COLUMNS.
    columns: tuple[str, ...]


VISIT_ROW = RowType(
    "Visit",
    (
        *("Latitude", "Longitude", "Check-in", "Check-out"),
        *("Distance from store (m)", "Position accuracy (m)", *SCORE_HEADERS.values()),
    ),
)
PRODUCT_ROW = RowType(
    "Product",
    (
        *("Item", "Category", "SKU", "Brand", "Own brand"),
        *("Facings", "Available", "Units", "Minimum stock", "Meets minimum stock"),
        *("Price", "Suggested price", "Price tolerance %", "Price in range"),
    ),
)
SHELF_TOTAL_ROW = RowType("Shelf total", ("Category", "Own facings", "Total facings"))
PLANOGRAM_ROW = RowType("Planogram", ("Item", "Compliant"))
POP_ROW = RowType("POP", ("Item", "Present", "Correctly placed"))
PLACEMENT_ROW = RowType("Placement", ("Item", "Placement products", "Placement facings"))
MISSION_ROW = RowType("Mission", ("Item", "Done", "Note"))
FORM_ROW = RowType("Form", ("Item", "Form", "Form version", "Answer"))
PHOTO_ROW = RowType(
    "Photo",
    (
        *("Item", "Category", "Form", "Form version"),
        *("Photo of", "Photo ID", "Taken at", "Latitude", "Longitude"),
    ),
)

FLAG_LABELS = {
    VisitFlag.OUTSIDE_GEOFENCE: "Outside store area",
    VisitFlag.SHORT_VISIT: "Short visit",
    VisitFlag.LOCATION_UNVERIFIED: "Location unverified",
    VisitFlag.MOCK_LOCATION: "Mock location",
    VisitFlag.CLOCK_SKEW: "Phone clock was off",
    VisitFlag.PHOTO_MISSING: "Photo missing",
}

PLACEMENT_LABELS = {
    PlacementType.END_CAP: "End cap",
    PlacementType.ISLAND: "Island",
    PlacementType.COOLER: "Cooler",
    PlacementType.OTHER: "Other",
}

PHOTO_OWNER_LABELS = {
    PhotoOwnerType.SHELF: "Shelf",
    PhotoOwnerType.PLANOGRAM: "Planogram",
    PhotoOwnerType.POP: "POP",
    PhotoOwnerType.PLACEMENT: "Placement",
    PhotoOwnerType.MISSION: "Mission",
    PhotoOwnerType.FORM: "Form",
}
