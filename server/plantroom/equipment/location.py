"""Where equipment is: its building, floor and room, and its position on the floor plan."""

from uuid import UUID

from plantroom.equipment.models import Equipment
from plantroom.equipment.schemas import EquipmentCreate
from plantroom.projects.floors import format_floor
from plantroom.schemas import Schema


class PlanPosition(Schema):
    building_id: UUID
    floor: int
    plan_x: float | None
    plan_y: float | None


def clear_stale_position(equipment: Equipment | EquipmentCreate, previous: PlanPosition) -> None:
    """Clear the coordinates of `equipment` if it kept them in a move to another floor's plan."""
    has_moved = (equipment.building_id, equipment.floor) != (previous.building_id, previous.floor)
    if has_moved and (equipment.plan_x, equipment.plan_y) == (previous.plan_x, previous.plan_y):
        equipment.plan_x = equipment.plan_y = None


def format_location(equipment: Equipment) -> str:
    parts = (equipment.building.name, format_floor(equipment.floor), equipment.room)
    return " · ".join(part for part in parts if part)
