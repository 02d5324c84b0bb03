"""Creates the two organizations, and the demo's team and catalog."""

from dev.seed.form import FORM, FORM_GROUPS
from dev.seed.groups import GROUPS, PLANOGRAM_AREAS, POP_DESIGNS, DemoGroup, derive_image_id
from dev.seed.ids import derive_id
from dev.seed.photos import PhotoWriter, Scene
from dev.seed.products import PRODUCTS
from dev.seed.stores import REP_NAMES, STORES
from sqlalchemy import exists, select
from tzlocal import get_localzone_name

from aislemark.catalog import service as catalog
from aislemark.catalog.schemas import (
    AssortmentItemInput,
    PlanogramItemInput,
    PopMaterialInput,
    ProductInput,
    StoreGroupInput,
)
from aislemark.forms.schemas import FormInput
from aislemark.forms.service import save_form
from aislemark.organizations.models import Organization
from aislemark.organizations.schemas import DEFAULT_SCORE_TARGETS, OrganizationInput, ScoreTargets
from aislemark.organizations.service import insert_organization
from aislemark.scope import OrganizationScope
from aislemark.users.models import Role
from aislemark.users.schemas import Invitation
from aislemark.users.service import create_user

DEMO_SUPERVISOR_EMAIL = "supervisor@demo.example.com"
DEMO_SCORE_TARGETS = DEFAULT_SCORE_TARGETS.model_copy(update={"share_of_shelf_pct": 25.0})


async def is_created(scope: OrganizationScope) -> bool:
    statement = select(exists().where(Organization.id == scope.org_id))
    return bool(await scope.connection.scalar(statement))


async def create_organization(scope: OrganizationScope, name: str, targets: ScoreTargets) -> None:
    """Uses this machine's time zone, so that the organization's today is the developer's."""
    time_zone = get_localzone_name() or "UTC"
    await insert_organization(
        scope,
        OrganizationInput(name=name, time_zone=time_zone, currency="USD", score_targets=targets),
    )


async def add_user(scope: OrganizationScope, email: str, name: str, role: Role) -> None:
    await create_user(scope, Invitation(email=email, display_name=name, role=role))


async def create_empty_organization(scope: OrganizationScope) -> None:
    await create_organization(scope, "Larkfield Snacks", DEFAULT_SCORE_TARGETS)
    await add_user(scope, "supervisor@empty.example.com", "Alex Rivera", Role.SUPERVISOR)


async def create_group(scope: OrganizationScope, group: DemoGroup) -> None:
    await catalog.save_group(scope, group.id, StoreGroupInput(name=group.name))
    for product in group.products:
        assortment_item = AssortmentItemInput(
            group_id=group.id,
            product_id=product.id,
            suggested_price=group.price_overrides.get(product.sku),
            min_stock=group.min_stock_overrides.get(product.sku),
        )
        await catalog.save_assortment_item(scope, derive_id(group.id, product.id), assortment_item)
    for index, item in enumerate(group.planogram_items):
        item_input = PlanogramItemInput(group_id=group.id, sort_index=index, **dict(item))
        await catalog.save_planogram_item(scope, item.id, item_input)
    for index, material in enumerate(group.pop_materials):
        material_input = PopMaterialInput(group_id=group.id, sort_index=index, **dict(material))
        await catalog.save_pop_material(scope, material.id, material_input)


async def create_demo_organization(scope: OrganizationScope, photo_writer: PhotoWriter) -> None:
    await create_organization(scope, "Solvera Beverages", DEMO_SCORE_TARGETS)
    await add_user(scope, DEMO_SUPERVISOR_EMAIL, "Dana Whitfield", Role.SUPERVISOR)
    for email, name in REP_NAMES.items():
        await add_user(scope, email, name, Role.REP)

    reference_scenes = {
        **{derive_image_id(text): Scene(planogram_text=text) for text in PLANOGRAM_AREAS},
        **{derive_image_id(name): Scene(material_name=name) for name in POP_DESIGNS},
    }
    await photo_writer.store_photos(scope, None, reference_scenes)
    for product in PRODUCTS.values():
        await catalog.save_product(scope, product.id, ProductInput(**dict(product)))
    for group in GROUPS:
        await create_group(scope, group)
    for store in STORES.values():
        await catalog.save_store(scope, store.id, store.record)
    group_ids = [group.id for group in FORM_GROUPS]
    await save_form(
        scope, FORM.id, FormInput(published=True, group_ids=group_ids, store_ids=[], **dict(FORM))
    )
