"""Seeds floor plans where the staged faults are, and places the equipment on them."""

from collections.abc import Iterator, Sequence

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.faults import OUTAGE_OFFSETS_SEC, RAMPS
from dev.demo.plan_drawing import Placement, draw_plan
from dev.demo.plan_layouts import GRID_HEIGHT, GRID_WIDTH, Room, get_layout
from dev.demo.sites import (
    BASEMENT_FLOOR_COUNT,
    RIVERSIDE,
    SITES,
    BuildingSpec,
    EquipmentSpec,
    Site,
    derive_id,
    list_equipment,
)
from dev.demo.staff import ADMIN
from plantroom.config import Settings
from plantroom.equipment.models import Equipment
from plantroom.files.service import store_image
from plantroom.projects.models import FloorPlan

ROOM_PADDING = 1


async def seed_floor_plans(session: AsyncSession, settings: Settings) -> None:
    for site in SITES:
        for building, floor in find_plan_floors(site):
            await seed_floor_plan(session, settings, site=site, building=building, floor=floor)


def find_plan_floors(site: Site) -> set[tuple[BuildingSpec, int]]:
    """Return the basement of each building with a fault, and the main tower's floors with one."""
    faulty_equipment = {key[:2] for key in RAMPS} | OUTAGE_OFFSETS_SEC.keys()
    floors = set()
    for equipment in list_equipment(site):
        if (site, equipment.code) in faulty_equipment:
            floors.add((equipment.building, -BASEMENT_FLOOR_COUNT))
            if equipment.building is RIVERSIDE.buildings[0]:
                floors.add((equipment.building, equipment.floor))
    return floors


async def seed_floor_plan(
    session: AsyncSession, settings: Settings, *, site: Site, building: BuildingSpec, floor: int
) -> None:
    rooms = get_layout(building, floor)
    equipment = [
        item for item in list_equipment(site) if (item.building, item.floor) == (building, floor)
    ]
    placements = [placement for room in rooms for placement in place_equipment(room, equipment)]
    image = await store_image(
        session,
        draw_plan(rooms, placements),
        project_id=site.id,
        uploaded_by=ADMIN.id,
        upload_directory=settings.upload_directory,
    )
    building_id = derive_id(site.key, building.key)
    session.add(FloorPlan(building_id=building_id, floor=floor, image_id=image.id))
    positions = [
        {"id": item.equipment.id, "plan_x": item.x / GRID_WIDTH, "plan_y": item.y / GRID_HEIGHT}
        for item in placements
    ]
    await session.execute(update(Equipment), positions)


def place_equipment(room: Room, floor_equipment: Sequence[EquipmentSpec]) -> Iterator[Placement]:
    """Space the equipment of `room` evenly in one row, below the room's name."""
    equipment = [item for item in floor_equipment if item.kind.room == room.name]
    row_width = room.right - room.left - 2 * ROOM_PADDING
    for index, item in enumerate(equipment):
        x = room.left + ROOM_PADDING + row_width * (index + 0.5) / len(equipment)
        yield Placement(item, x, (room.top + room.bottom) / 2 + ROOM_PADDING)
