"""Invents what a rep finds in a store."""

import datetime as dt
from decimal import Decimal
from random import Random
from uuid import UUID

from dev.seed.form import FORM, FORM_GROUPS, answer_form
from dev.seed.ids import derive_id
from dev.seed.organizations import DEMO_SCORE_TARGETS
from dev.seed.photos import SHELF_VARIANT_COUNT, Scene
from dev.seed.stores import DemoStore

from aislemark.visits.document import (
    CheckIn,
    ConfigSnapshot,
    ListedMission,
    MissionAnswer,
    Placement,
    PlanogramAnswer,
    PopAnswer,
    PriceEntry,
    ShelfEntry,
    ShelfTotal,
    StockEntry,
    VisitDocument,
    VisitPhoto,
)
from aislemark.visits.entry_models import PhotoOwnerType, PlacementType

METERS_PER_DEGREE = 111_195
SCARCE_SKUS = {"10030", "30010"}
DONE_NOTES = ["Restocked from the back room.", "The manager ordered two cases.", ""]
UNDONE_NOTE = "No stock in the back room. A delivery is due this week."


class AuditSimulator:
    """Builds one visit's document. fault_rate is about the share of checks that fail."""

    def __init__(
        self, visit_id: UUID, store: DemoStore, start: dt.datetime, fault_rate: float
    ) -> None:
        self.visit_id = visit_id
        self.store = store
        self.fault_rate = fault_rate
        self.random = Random(f"answers/{visit_id}")
        self.check_in = self.build_check_in(start)
        is_short = self.random.random() < 0.025
        self.duration = dt.timedelta(minutes=2.5 if is_short else self.random.uniform(16, 38))
        self.photos: list[VisitPhoto] = []
        self.scenes: dict[UUID, Scene] = {}

    def has_fault(self, weight: float) -> bool:
        return self.random.random() < self.fault_rate * weight

    def build_check_in(self, start: dt.datetime) -> CheckIn:
        lat, lng = self.store.record.lat, self.store.record.lng
        if lat is None or self.random.random() < 0.015:
            return CheckIn(
                at=start, lat=None, lng=None, accuracy_m=None, distance_m=None, is_mocked=False
            )
        is_outside = self.random.random() < 0.03
        distance_m = self.random.randint(300, 900) if is_outside else self.random.randint(5, 70)
        return CheckIn(
            at=start,
            lat=lat + distance_m / METERS_PER_DEGREE,
            lng=lng,
            accuracy_m=self.random.randint(5, 25),
            distance_m=distance_m,
            is_mocked=False,
        )

    def take_photo(
        self,
        owner_type: PhotoOwnerType,
        owner_id: UUID | None = None,
        owner_key: str | None = None,
        material_name: str | None = None,
    ) -> None:
        index = len(self.photos)
        photo = VisitPhoto(
            id=derive_id(self.visit_id, "photo", index),
            owner_type=owner_type,
            owner_id=owner_id,
            owner_key=owner_key,
            taken_at=self.check_in.at + self.duration * (index + 1) / (index + 5),
            lat=self.check_in.lat,
            lng=self.check_in.lng,
        )
        self.photos.append(photo)
        variant = self.random.randrange(2 if material_name else SHELF_VARIANT_COUNT)
        self.scenes[photo.id] = Scene(variant, material_name)

    def count_facings(self) -> list[ShelfEntry]:
        entries = []
        for product in self.store.group.products:
            is_available = not self.has_fault(1.8 if product.sku in SCARCE_SKUS else 0.4)
            facings = (
                self.random.randint(3, 7) if product.is_own_brand else self.random.randint(6, 12)
            )
            entries.append(
                ShelfEntry(
                    product_id=product.id,
                    facings=facings if is_available else 0,
                    available=is_available,
                )
            )
        return entries

    def count_totals(self) -> list[ShelfTotal]:
        totals: dict[str, int] = {}
        for product in self.store.group.products:
            extra_facings = round(self.random.uniform(10, 13) + 14 * self.fault_rate)
            totals[product.category] = totals.get(product.category, 0) + extra_facings
        for category in totals:
            self.take_photo(PhotoOwnerType.SHELF, owner_key=category)
        return [ShelfTotal(category=key, total_facings=total) for key, total in totals.items()]

    def count_stock(self, available_ids: set[UUID]) -> list[StockEntry]:
        entries = []
        for product in self.store.group.products:
            if product.min_stock:
                factor = self.random.uniform(*((0.2, 0.9) if self.has_fault(0.5) else (1, 2.5)))
                units = int(product.min_stock * factor) if product.id in available_ids else 0
                entries.append(StockEntry(product_id=product.id, units=units))
        return entries

    def read_prices(self, available_ids: set[UUID]) -> list[PriceEntry]:
        entries = []
        for product in self.store.group.products:
            if product.suggested_price and product.id in available_ids:
                # Prices drift while the other scores improve.
                is_off = self.random.random() < 0.22 - self.fault_rate / 3
                percentage = self.random.choice([90, 108, 115] if is_off else [98, 100, 100, 102])
                price = round(product.suggested_price * Decimal(percentage) / 100, 2)
                entries.append(PriceEntry(product_id=product.id, price=price))
        return entries

    def check_planogram(self) -> list[PlanogramAnswer]:
        self.take_photo(PhotoOwnerType.PLANOGRAM)
        return [
            PlanogramAnswer(item_id=item.id, compliant=not self.has_fault(0.9))
            for item in self.store.group.planogram_items
        ]

    def check_pop_materials(self) -> list[PopAnswer]:
        answers = []
        for material in self.store.group.pop_materials:
            is_present = not self.has_fault(0.35)
            is_correct = is_present and not self.has_fault(0.35)
            answers.append(
                PopAnswer(material_id=material.id, present=is_present, correct=is_correct)
            )
            material_name = material.name if is_present else None
            self.take_photo(PhotoOwnerType.POP, material.id, material_name=material_name)
        return answers

    def find_placements(self) -> list[Placement]:
        if self.random.random() > 0.3:
            return []
        own_ids = [product.id for product in self.store.group.products if product.is_own_brand]
        placement = Placement(
            id=derive_id(self.visit_id, "placement"),
            type=self.random.choice(list(PlacementType)),
            product_ids=self.random.sample(own_ids, 2),
            facings=self.random.randint(8, 24),
        )
        self.take_photo(PhotoOwnerType.PLACEMENT, placement.id)
        return [placement]

    def answer_mission(self, mission: ListedMission) -> MissionAnswer:
        is_done = self.random.random() < 0.9
        if is_done and mission.requires_photo:
            self.take_photo(PhotoOwnerType.MISSION, mission.id)
        note = self.random.choice(DONE_NOTES) if is_done else UNDONE_NOTE
        return MissionAnswer(mission_id=mission.id, done=is_done, note=note)

    def build_document(self, missions: list[ListedMission]) -> VisitDocument:
        group = self.store.group
        forms = [FORM] if group in FORM_GROUPS else []
        form_responses = [answer_form(self.random, self.check_in.at.date()) for _ in forms]
        shelf_entries = self.count_facings()
        available_ids = {entry.product_id for entry in shelf_entries if entry.available}
        document = VisitDocument(
            config_snapshot=ConfigSnapshot(
                geofence_m=self.store.record.geofence_m,
                score_targets=DEMO_SCORE_TARGETS,
                products=group.products,
                planogram_items=group.planogram_items,
                pop_materials=group.pop_materials,
                forms=forms,
                missions=missions,
            ),
            check_in=self.check_in,
            check_out_at=self.check_in.at + self.duration,
            shelf_entries=shelf_entries,
            shelf_totals=self.count_totals(),
            stock_entries=self.count_stock(available_ids),
            price_entries=self.read_prices(available_ids),
            planogram_answers=self.check_planogram(),
            pop_answers=self.check_pop_materials(),
            placements=self.find_placements(),
            form_responses=form_responses,
            mission_answers=[self.answer_mission(mission) for mission in missions],
            photos=[],
        )
        if any(response.answers["has-cooler"] for response in form_responses):
            self.take_photo(PhotoOwnerType.FORM, FORM.id, "photo")
        return document.model_copy(update={"photos": self.photos})
