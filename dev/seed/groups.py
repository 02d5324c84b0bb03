"""The demo store groups, with their assortments, planograms and POP materials."""

from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from dev.seed.drawing import Bounds
from dev.seed.ids import derive_id
from dev.seed.products import PRODUCTS

from aislemark.visits.document import ListedPlanogramItem, ListedPopMaterial, ListedProduct

# The area of the reference image that each item highlights.
PLANOGRAM_AREAS: dict[str, Bounds] = {
    "Brand block at eye level": (0, 305, 1199, 608),
    "Cola first in the shopper's direction": (0, 305, 405, 608),
    "Large bottles on the bottom shelf": (0, 605, 1199, 899),
    "Price tag under every product": (0, 550, 1199, 610),
    "Water on the top shelf": (0, 0, 1199, 308),
}
# The slogan and the position of each material.
POP_DESIGNS: dict[str, tuple[str, Bounds]] = {
    "Header card": ("Solvera. Taste the sun.", (150, 20, 1050, 200)),
    "Shelf strip": ("Solvera  ·  Ice cold  ·  Solvera  ·  Ice cold", (0, 545, 1200, 625)),
    "Price wobbler": ("2 for $3", (760, 440, 1100, 700)),
    "Cooler door sticker": ("Grab it cold", (350, 300, 850, 560)),
}


def derive_image_id(name: str) -> UUID:
    return derive_id("reference image", name)


@dataclass
class DemoGroup:
    name: str
    skus: list[str]
    planogram_texts: list[str]
    material_names: list[str]
    visits_per_week: int
    price_overrides: dict[str, Decimal] = field(default_factory=dict)
    min_stock_overrides: dict[str, int] = field(default_factory=dict)

    @cached_property
    def id(self) -> UUID:
        return derive_id("group", self.name)

    @cached_property
    def products(self) -> list[ListedProduct]:
        return [
            PRODUCTS[sku].model_copy(
                update={
                    "suggested_price": self.price_overrides.get(sku, PRODUCTS[sku].suggested_price),
                    "min_stock": self.min_stock_overrides.get(sku, PRODUCTS[sku].min_stock),
                }
            )
            for sku in self.skus
        ]

    @cached_property
    def planogram_items(self) -> list[ListedPlanogramItem]:
        return [
            ListedPlanogramItem(
                id=derive_id(self.id, text), text=text, ref_image_key=derive_image_id(text)
            )
            for text in self.planogram_texts
        ]

    @cached_property
    def pop_materials(self) -> list[ListedPopMaterial]:
        return [
            ListedPopMaterial(
                id=derive_id(self.id, name), name=name, ref_image_key=derive_image_id(name)
            )
            for name in self.material_names
        ]


SUPERMARKET = DemoGroup(
    name="Supermarket",
    skus=["10010", "10020", "10030", "10040", "90010", "20010", "20020", "90030", "30010", "30020"],
    planogram_texts=list(PLANOGRAM_AREAS)[:4],
    material_names=["Header card", "Shelf strip", "Price wobbler"],
    visits_per_week=2,
    price_overrides={"10040": Decimal("3.29")},
)
CONVENIENCE = DemoGroup(
    name="Convenience",
    skus=["10010", "10030", "10050", "90020", "20030", "20040", "90040", "40010", "40020", "90070"],
    planogram_texts=["Brand block at eye level", "Price tag under every product"],
    material_names=["Cooler door sticker", "Price wobbler"],
    visits_per_week=1,
    price_overrides={"10010": Decimal("2.29"), "10030": Decimal("2.29"), "10050": Decimal("2.29")},
    min_stock_overrides={"10010": 12, "10050": 6, "20030": 12},
)
HYPERMARKET = DemoGroup(
    name="Hypermarket",
    skus=list(PRODUCTS),
    planogram_texts=list(PLANOGRAM_AREAS),
    material_names=["Header card", "Shelf strip", "Price wobbler"],
    visits_per_week=1,
    price_overrides={"10040": Decimal("2.99"), "20010": Decimal("0.99")},
    min_stock_overrides={"10010": 48, "10040": 36, "20010": 48},
)
GROUPS = [SUPERMARKET, CONVENIENCE, HYPERMARKET]
