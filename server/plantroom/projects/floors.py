"""Floor numbers, which are negative below ground."""

from plantroom.projects.models import Building
from plantroom.projects.schemas import BuildingCreate


def has_floor(building: Building, floor: int) -> bool:
    return -building.basement_floor_count <= floor <= building.floors


def extend_floor_range(building: Building | BuildingCreate, floor: int) -> None:
    building.floors = max(building.floors, floor)
    building.basement_floor_count = max(building.basement_floor_count, -floor)


def format_floor(floor: int) -> str:
    return f"B{-floor}" if floor < 0 else f"{floor}F"
