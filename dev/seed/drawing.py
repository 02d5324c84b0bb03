"""Draws shelf photos and reference images."""

import math
from functools import cache
from random import Random

from PIL import Image, ImageDraw, ImageFont

# Left, top, right and bottom, in pixels.
Bounds = tuple[int, int, int, int]

WIDTH, HEIGHT = 1200, 900
SHELF_HEIGHT, RAIL_HEIGHT = 300, 40
BOTTLE_WIDTH, BOTTLE_HEIGHT, FACING_WIDTH = 88, 228, 100
FACINGS_PER_BLOCK = 3
# Bottles in a row for each row of a counted shelf, which makes its photo upright.
COLUMNS_PER_ROW = 2.6
BACK_PANEL_COLOR = "#3A414B"
GAP_RATE = 0.08
BOTTLE_COLORS = ["#D9452B", "#F2A71B", "#2E9150", "#1F6FC0", "#8A3A96", "#EDE8DC"]
BRAND_COLOR = "#D9452B"
HIGHLIGHT_COLOR = "#085CA7"


@cache
def draw_bottle(color: str) -> Image.Image:
    """Draws at four times the size, because Pillow does not anti-alias shapes."""
    image = Image.new("RGBA", (BOTTLE_WIDTH * 4, BOTTLE_HEIGHT * 4))
    draw = ImageDraw.Draw(image)
    draw.rectangle((116, 50, 236, 220), color)
    draw.polygon([(116, 170), (236, 170), (340, 320), (12, 320)], color)
    draw.rounded_rectangle((0, 280, 351, 911), 70, color)
    draw.rounded_rectangle((106, 0, 246, 70), 14, "#D5D9DE")
    draw.rectangle((0, 480, 351, 700), "#FAF7EE")
    draw.ellipse((116, 510, 236, 630), color, "#0000002A", 4)
    draw.rounded_rectangle((96, 652, 256, 670), 9, "#5B6472")
    shading = Image.new("RGBA", image.size)
    draw = ImageDraw.Draw(shading)
    draw.rounded_rectangle((44, 330, 80, 860), 18, "#FFFFFF55")
    draw.rounded_rectangle((280, 310, 345, 890), 32, "#00000022")
    return Image.alpha_composite(image, shading).reduce(4)


def draw_shelf_row(image: Image.Image, top: int, colors: list[str | None]) -> None:
    """Draws one bottle for each of colors, where None is a gap."""
    draw = ImageDraw.Draw(image)
    rail_top = top + SHELF_HEIGHT - RAIL_HEIGHT
    draw.rectangle((0, rail_top, image.width, top + SHELF_HEIGHT), "#C3C8CF")
    for index, color in enumerate(colors):
        left = index * FACING_WIDTH + (FACING_WIDTH - BOTTLE_WIDTH) // 2
        if color:
            bottle = draw_bottle(color)
            image.paste(bottle, (left, rail_top - BOTTLE_HEIGHT), bottle)
        if index % FACINGS_PER_BLOCK == 1:
            draw.rectangle((left, rail_top + 6, left + BOTTLE_WIDTH, rail_top + 34), "white")
            price = f"{1 + (top // SHELF_HEIGHT + index // FACINGS_PER_BLOCK) % 3}.49"
            center = (left + BOTTLE_WIDTH // 2, rail_top + 20)
            draw.text(center, price, "#14181F", ImageFont.load_default(24), "mm")


def draw_shelf(variant: int) -> Image.Image:
    random = Random(variant)
    image = Image.new("RGB", (WIDTH, HEIGHT), BACK_PANEL_COLOR)
    for top in range(0, HEIGHT, SHELF_HEIGHT):
        block_colors = random.sample(BOTTLE_COLORS, WIDTH // FACING_WIDTH // FACINGS_PER_BLOCK)
        colors = [
            None if random.random() < GAP_RATE else color
            for color in block_colors
            for _ in range(FACINGS_PER_BLOCK)
        ]
        draw_shelf_row(image, top, colors)
    return image


def measure_counted_shelf(bottle_count: int) -> tuple[int, int]:
    """Returns the column count and the row count of a shelf that holds bottle_count."""
    row_count = math.ceil(math.sqrt(bottle_count / COLUMNS_PER_ROW))
    return math.ceil(bottle_count / row_count), row_count


def locate_bottles(bottle_count: int) -> list[tuple[float, float]]:
    """Returns the shoulder of each bottle of draw_counted_shelf(), as fractions of the image."""
    column_count, row_count = measure_counted_shelf(bottle_count)
    shoulder = (SHELF_HEIGHT - RAIL_HEIGHT - 0.6 * BOTTLE_HEIGHT) / SHELF_HEIGHT
    return [
        (
            round((index % column_count + 0.5) / column_count, 4),
            round((index // column_count + shoulder) / row_count, 4),
        )
        for index in range(bottle_count)
    ]


def draw_counted_shelf(colors: tuple[str, ...]) -> Image.Image:
    """Draws exactly one bottle for each of colors, row by row."""
    column_count, row_count = measure_counted_shelf(len(colors))
    size = (column_count * FACING_WIDTH, row_count * SHELF_HEIGHT)
    image = Image.new("RGB", size, BACK_PANEL_COLOR)
    for row in range(row_count):
        row_colors = colors[row * column_count : (row + 1) * column_count]
        draw_shelf_row(image, row * SHELF_HEIGHT, list(row_colors))
    return image


def draw_reference_shelf() -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#E4E8EE")
    rows = [
        ["#1F6FC0"] * 12,
        [BRAND_COLOR] * 4 + ["#F2A71B"] * 4 + ["#2E9150"] * 4,
        [BRAND_COLOR] * 6 + ["#8A3A96"] * 6,
    ]
    for index, colors in enumerate(rows):
        draw_shelf_row(image, index * SHELF_HEIGHT, list(colors))
    return image


def draw_planogram(area: Bounds) -> Image.Image:
    """Returns the reference shelf, faded outside area."""
    shelf = draw_reference_shelf()
    image = Image.blend(shelf, Image.new("RGB", shelf.size, "white"), 0.6)
    image.paste(shelf.crop(area), area)
    ImageDraw.Draw(image).rounded_rectangle(area, 16, outline=HIGHLIGHT_COLOR, width=6)
    return image


def draw_pop_material(shelf: Image.Image, slogan: str, bounds: Bounds) -> Image.Image:
    left, top, right, bottom = bounds
    draw = ImageDraw.Draw(shelf)
    draw.rounded_rectangle(bounds, 28, "#FFD84A", BRAND_COLOR, 10)
    font = ImageFont.load_default(min(72, (bottom - top) * 0.6))
    center = ((left + right) / 2, (top + bottom) / 2)
    draw.text(center, slogan, "#A3240F", font, "mm", stroke_width=1)
    return shelf
