"""Puts drawn images into MEDIA_DIRECTORY, as if phones had uploaded them."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from dev.seed.drawing import (
    draw_counted_shelf,
    draw_planogram,
    draw_pop_material,
    draw_reference_shelf,
    draw_shelf,
)
from dev.seed.groups import PLANOGRAM_AREAS, POP_DESIGNS
from PIL import Image

from aislemark.photos.models import PhotoFile
from aislemark.photos.storage import get_photo_path
from aislemark.photos.urls import PhotoVariant
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings

SHELF_VARIANT_COUNT = 12


@dataclass(frozen=True)
class Scene:
    # None is the reference shelf.
    shelf_variant: int | None = None
    material_name: str | None = None
    planogram_text: str | None = None
    bottle_colors: tuple[str, ...] = ()

    def draw_image(self) -> Image.Image:
        if self.bottle_colors:
            return draw_counted_shelf(self.bottle_colors)
        if self.planogram_text:
            return draw_planogram(PLANOGRAM_AREAS[self.planogram_text])
        variant = self.shelf_variant
        shelf = draw_reference_shelf() if variant is None else draw_shelf(variant)
        if self.material_name:
            return draw_pop_material(shelf, *POP_DESIGNS[self.material_name])
        return shelf


class PhotoWriter:
    """Draws each scene once and hard-links its other uses, which saves time and disk space."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._scene_paths: dict[Scene, Path] = {}

    def write_file(self, org_id: UUID, photo_id: UUID, scene: Scene) -> None:
        path = get_photo_path(self._settings, org_id, photo_id, PhotoVariant.ORIGINAL)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.unlink(missing_ok=True)
        if scene in self._scene_paths:
            path.hardlink_to(self._scene_paths[scene])
        else:
            scene.draw_image().save(path, "JPEG", quality=80)
            self._scene_paths[scene] = path

    async def store_photos(
        self, scope: OrganizationScope, visit_id: UUID | None, scenes: dict[UUID, Scene]
    ) -> None:
        for photo_id, scene in scenes.items():
            self.write_file(scope.org_id, photo_id, scene)
        await scope.insert_rows(
            PhotoFile, [{"id": photo_id, "visit_id": visit_id} for photo_id in scenes]
        )
