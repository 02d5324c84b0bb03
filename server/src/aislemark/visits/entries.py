"""Copies a submitted document's answers into the entry tables."""

from itertools import starmap
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import CTE, Text, Uuid, bindparam, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSONB

from aislemark.database import JsonObject
from aislemark.scope import ORG_ID, OrganizationScope
from aislemark.visits import entry_models
from aislemark.visits.document import VisitDocument
from aislemark.visits.scoring import compute_percentage, is_price_in_range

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


def build_entry_insert(field_name: str, model: type[entry_models.VisitEntry]) -> CTE:
    """Inserts the rows in the JSON parameter field_name."""
    entry_columns = [
        column(name, table_column.type)
        for name, table_column in model.__table__.c.items()
        if name not in ("org_id", "visit_id")
    ]
    entries = (
        func.jsonb_to_recordset(bindparam(field_name, type_=Text).cast(JSONB))
        .table_valued(*entry_columns)
        .render_derived(with_types=True)
    )
    rows = select(ORG_ID, bindparam("entry_visit_id", type_=Uuid), entries)
    return insert(model).from_select(["org_id", "visit_id", *entries.c.keys()], rows).cte()


# One statement for all tables, because each round trip prolongs the organization's change lock.
INSERT_ENTRIES = select(1).add_cte(*starmap(build_entry_insert, ENTRY_MODELS.items()))


async def delete_entries(scope: OrganizationScope, visit_id: UUID) -> None:
    for model in ENTRY_MODELS.values():
        await scope.connection.execute(scope.delete(model).where(model.visit_id == visit_id))


def build_shelf_rows(document: VisitDocument, price_rows: list[JsonObject]) -> list[JsonObject]:
    """A listed product without an entry is unavailable, as it is in the visit's score."""
    entries = {entry.product_id: entry for entry in document.shelf_entries}
    prices = {row["product_id"]: row for row in price_rows}
    totals = {total.category: total.total_facings for total in document.shelf_totals}
    visit_total = sum(totals.values())
    rows = []
    for product in document.config_snapshot.products:
        entry = entries.get(product.id)
        facings = entry.facings if entry else None
        category_total = totals.get(product.category, 0)
        rows.append(
            {
                **prices.get(product.id, {}),
                "suggested_price": product.suggested_price if product.id in prices else None,
                "product_id": product.id,
                "facings": facings,
                "available": entry.available if entry else False,
                "brand": product.brand,
                "category": product.category,
                "is_own_brand": product.is_own_brand,
                "category_share_pct": compute_percentage(facings or 0, category_total),
                "visit_share_pct": compute_percentage(facings or 0, visit_total)
                if category_total
                else None,
            }
        )
    return rows


def build_entries(document: VisitDocument) -> dict[str, str]:
    """Returns the rows of each of ENTRY_MODELS as JSON text."""
    entries = document.model_dump(include=ENTRY_MODELS.keys() - {"shelf_entries"})
    products = document.config_snapshot.products_by_id
    for entry in entries["price_entries"]:
        entry["in_range"] = is_price_in_range(entry["price"], products[entry["product_id"]])
    entries["shelf_entries"] = build_shelf_rows(document, entries["price_entries"])
    return {name: to_json(rows).decode() for name, rows in entries.items()}


async def insert_entries(scope: OrganizationScope, visit_id: UUID, entries: dict[str, str]) -> None:
    await scope.execute(INSERT_ENTRIES, entry_visit_id=visit_id, **entries)
