"""Copies a submitted document's answers into the entry tables."""

from uuid import UUID

from aislemark.scope import OrganizationScope
from aislemark.visits import entry_models
from aislemark.visits.document import VisitDocument
from aislemark.visits.scoring import is_price_in_range

# By the document's field name. An entry's field names are its table's column names.
ENTRY_MODELS: dict[str, type[entry_models.VisitEntry]] = {
    "shelf_entries": entry_models.ShelfEntryRow,
    "shelf_totals": entry_models.ShelfTotalRow,
    "stock_entries": entry_models.StockEntryRow,
    "price_entries": entry_models.PriceEntryRow,
    "planogram_answers": entry_models.PlanogramAnswerRow,
    "pop_answers": entry_models.PopAnswerRow,
    "placements": entry_models.PlacementRow,
    "form_responses": entry_models.FormResponseRow,
    "mission_answers": entry_models.MissionAnswerRow,
    "photos": entry_models.VisitPhotoRow,
}


async def delete_entries(scope: OrganizationScope, visit_id: UUID) -> None:
    for model in ENTRY_MODELS.values():
        await scope.connection.execute(scope.delete(model).where(model.visit_id == visit_id))


async def insert_entries(scope: OrganizationScope, visit_id: UUID, document: VisitDocument) -> None:
    entries = document.model_dump(include=set(ENTRY_MODELS))
    products = document.config_snapshot.products_by_id
    for entry in entries["price_entries"]:
        entry["in_range"] = is_price_in_range(entry["price"], products[entry["product_id"]])
    for field_name, model in ENTRY_MODELS.items():
        await scope.insert_rows(
            model, [{**entry, "visit_id": visit_id} for entry in entries[field_name]]
        )
