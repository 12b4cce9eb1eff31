"""Draws a floor plan: room outlines, doors, room names and the footprints of equipment."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from dev.demo import catalog
from dev.demo.language import DEMO_LANGUAGE
from dev.demo.plan_layouts import GRID_HEIGHT, GRID_WIDTH, OUTER_WALL, Room
from dev.demo.sites import EquipmentSpec
from plantroom.language import Language

# Pillow does not anti-alias shapes, so a plan is drawn larger and then reduced by this factor.
SUPERSAMPLING_FACTOR = 2
CELL_PIXELS = 32
WALL_HALF_WIDTH = 0.14
DOOR_WIDTH = 3.5
FONT_SIZE = 1.9 * CELL_PIXELS
BACKGROUND_COLOR = "#F8FAFC"
WALL_COLOR = "#94A3B8"
FOOTPRINT_COLOR = "#DDE4EE"
TEXT_COLOR = "#5B6B82"
# The system fonts of Linux, macOS and Windows. Pillow's own font has no Chinese glyphs.
CHINESE_FONT_FILES = ("NotoSansCJK-Regular.ttc", "Hiragino Sans GB.ttc", "msyh.ttc")

# Width, height and corner radius in cells.
DEFAULT_FOOTPRINT = (5, 3, 0.4)
FOOTPRINTS = {
    catalog.CHILLER.code_prefix: (5.8, 10, 0.9),
    catalog.CHILLED_WATER_PUMP.code_prefix: (5, 5, 2.5),
    catalog.BOOSTER_PUMP.code_prefix: (4, 4, 2),
    catalog.TRANSFORMER.code_prefix: (6, 8, 0.6),
    catalog.AIR_HANDLER.code_prefix: (14, 8, 0.9),
    catalog.COOLING_TOWER.code_prefix: (10, 10, 5),
    catalog.WATER_TANK.code_prefix: (9, 12, 0.9),
    catalog.LIFT.code_prefix: (5.5, 6, 0.4),
    catalog.EXTINGUISHER.code_prefix: (2, 2, 1),
}


@dataclass(frozen=True)
class Placement:
    """The centre of equipment on the grid."""

    equipment: EquipmentSpec
    x: float
    y: float


def draw_plan(rooms: Sequence[Room], placements: Sequence[Placement]) -> bytes:
    size = (GRID_WIDTH * CELL_PIXELS, GRID_HEIGHT * CELL_PIXELS)
    image = Image.new("RGB", size, BACKGROUND_COLOR)
    canvas = ImageDraw.Draw(image)
    for room in (OUTER_WALL, *rooms):
        draw_walls(canvas, room)
    for room in rooms:
        draw_door(canvas, room)
        if font := load_font():
            x, y = convert_to_pixels(room.left + 1.4, room.top + 3.1)
            canvas.text((x, y), room.name, TEXT_COLOR, font, anchor="ls")
    for placement in placements:
        draw_footprint(canvas, placement)

    buffer = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(buffer, "JPEG", quality=100)
    return buffer.getvalue()


def draw_walls(canvas: ImageDraw.ImageDraw, room: Room) -> None:
    box = convert_to_pixels(
        room.left - WALL_HALF_WIDTH,
        room.top - WALL_HALF_WIDTH,
        room.right + WALL_HALF_WIDTH,
        room.bottom + WALL_HALF_WIDTH,
    )
    canvas.rectangle(box, outline=WALL_COLOR, width=round(2 * WALL_HALF_WIDTH * CELL_PIXELS))


def draw_door(canvas: ImageDraw.ImageDraw, room: Room) -> None:
    """Cut an opening in the wall that faces the corridor."""
    y = room.bottom if room.top == OUTER_WALL.top else room.top
    right = room.right - 1.5
    opening = convert_to_pixels(right - DOOR_WIDTH, y - 0.5, right, y + 0.5)
    canvas.rectangle(opening, BACKGROUND_COLOR)


def draw_footprint(canvas: ImageDraw.ImageDraw, placement: Placement) -> None:
    width, height, radius = FOOTPRINTS.get(placement.equipment.kind.code_prefix, DEFAULT_FOOTPRINT)
    left, top = placement.x - width / 2, placement.y - height / 2
    box = convert_to_pixels(left, top, left + width, top + height)
    canvas.rounded_rectangle(box, radius * CELL_PIXELS, FOOTPRINT_COLOR)


def convert_to_pixels(*coordinates: float) -> list[int]:
    return [round(coordinate * CELL_PIXELS) for coordinate in coordinates]


@cache
def load_font() -> ImageFont.FreeTypeFont | ImageFont.ImageFont | None:
    """Return a font for the room names, or None if the system has none for `DEMO_LANGUAGE`."""
    if DEMO_LANGUAGE is Language.EN:
        return ImageFont.load_default(FONT_SIZE)
    for file_name in CHINESE_FONT_FILES:
        with suppress(OSError):
            return ImageFont.truetype(file_name, FONT_SIZE)
    return None
