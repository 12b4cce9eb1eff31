"""The rooms of the demo's floors, on a grid of `GRID_WIDTH` by `GRID_HEIGHT` cells."""

from dataclasses import dataclass

from dev.demo import catalog
from dev.demo.language import choose_text
from dev.demo.sites import BuildingSpec

GRID_WIDTH = 80
GRID_HEIGHT = 40


@dataclass(frozen=True)
class Room:
    name: str
    left: int
    top: int
    right: int
    bottom: int


OUTER_WALL = Room("", 2, 2, 78, 38)
STAIRS = Room(choose_text("Stairs", "楼梯间"), 66, 29, 78, 38)
CORE = (
    Room(catalog.AIR_HANDLER.room, 44, 2, 66, 23),
    Room(catalog.LIGHTING_PANEL.room, 66, 2, 78, 23),
    Room(catalog.LIFT.room, 44, 29, 66, 38),
    STAIRS,
)
BASEMENT = (
    Room(catalog.CHILLER.room, 2, 2, 32, 23),
    Room(catalog.PUMP_ROOM, 32, 2, 57, 23),
    Room(catalog.TRANSFORMER.room, 57, 2, 78, 23),
    Room(choose_text("Workshop", "维修间"), 2, 29, 20, 38),
    Room(choose_text("Store", "库房"), 20, 29, 32, 38),
    STAIRS,
)
GROUND_FLOOR = (
    Room(catalog.EXTINGUISHER.room, 2, 2, 32, 38),
    Room(catalog.LIFT.room, 32, 2, 78, 18),
    Room(catalog.ACCESS_CONTROLLER.room, 44, 25, 66, 38),
    STAIRS,
)
OFFICE_FLOOR = (
    Room(choose_text("Open office", "办公区"), 2, 2, 44, 23),
    Room(choose_text("Meeting room", "会议室"), 2, 29, 26, 38),
    Room(choose_text("Toilets", "卫生间"), 26, 29, 44, 38),
    *CORE,
)
TOP_FLOOR = (Room(catalog.ROOF, 2, 2, 44, 29), *CORE)


def get_layout(building: BuildingSpec, floor: int) -> tuple[Room, ...]:
    if floor < 0:
        return BASEMENT
    return {1: GROUND_FLOOR, building.floors: TOP_FLOOR}.get(floor, OFFICE_FLOOR)
