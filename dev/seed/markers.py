"""Draws a visit's shelf photos from its counts, with a marker on each bottle."""

from itertools import cycle, islice
from uuid import UUID

from dev.seed.drawing import BOTTLE_COLORS, FACINGS_PER_BLOCK, locate_bottles
from dev.seed.photos import Scene

from aislemark.visits.document import FacingMarker, VisitDocument
from aislemark.visits.entry_models import PhotoOwnerType

PRODUCT_COLORS = [*BOTTLE_COLORS[:5], "#C98A3D", "#1B9AA6", "#D4558C"]
OTHER_BRAND_COLORS = ["#EDE8DC", "#6B4A36", "#7C8794", "#A8B56A"]
OTHER_BRAND_BLOCK_SIZE = 2 * FACINGS_PER_BLOCK

# A bottle's color and its product, which is None for other brands.
Bottle = tuple[str, UUID | None]


def list_bottles(document: VisitDocument, category: str, total_facings: int) -> list[Bottle]:
    """Puts the listed products in the middle of the shelf, with other brands above and below."""
    facings = {entry.product_id: entry.facings or 0 for entry in document.shelf_entries}
    products = [item for item in document.config_snapshot.products if item.category == category]
    listed: list[Bottle] = [
        (color, product.id)
        for product, color in zip(products, cycle(PRODUCT_COLORS))
        for _ in range(facings[product.id])
    ]
    blocks = [(color, None) for color in OTHER_BRAND_COLORS for _ in range(OTHER_BRAND_BLOCK_SIZE)]
    others: list[Bottle] = list(islice(cycle(blocks), total_facings - len(listed)))
    middle = len(others) // 2
    return others[:middle] + listed + others[middle:]


def mark_shelf_photos(document: VisitDocument, scenes: dict[UUID, Scene]) -> None:
    """Adds the markers to document, and replaces the shelf photos in scenes."""
    totals = {total.category: total.total_facings for total in document.shelf_totals}
    for photo in document.photos:
        if photo.owner_type is PhotoOwnerType.SHELF:
            bottles = list_bottles(document, photo.owner_key, totals[photo.owner_key])
            scenes[photo.id] = Scene(bottle_colors=tuple(color for color, _ in bottles))
            document.facing_markers += [
                FacingMarker(photo_id=photo.id, product_id=product_id, x=x, y=y)
                for (_, product_id), (x, y) in zip(
                    bottles, locate_bottles(len(bottles)), strict=True
                )
            ]


def raise_one_count(document: VisitDocument) -> None:
    """Adds two facings by hand to the first marked own product."""
    products = document.config_snapshot.products_by_id
    for entry in document.shelf_entries:
        if entry.facings and products[entry.product_id].is_own_brand:
            entry.facings += 2
            return
