"""Floor plans. Equipment keeps its position when the plan of its floor is replaced or deleted."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.errors import InvalidInputError
from plantroom.files.service import validate_image_ids
from plantroom.projects.floors import has_floor
from plantroom.projects.models import Building, FloorPlan


async def set_floor_plan(
    session: AsyncSession, building: Building, *, floor: int, image_id: UUID
) -> None:
    """Add or replace a plan of `building`, whose row the caller has locked."""
    if not has_floor(building, floor):
        raise InvalidInputError(
            "invalid_floor", f"Building {building.id} has no floor {floor}", field="floor"
        )
    await validate_image_ids(session, [image_id], project_id=building.project_id, field="imageId")
    await session.merge(FloorPlan(building_id=building.id, floor=floor, image_id=image_id))


async def delete_floor_plan(session: AsyncSession, building: Building, *, floor: int) -> None:
    await session.execute(
        delete(FloorPlan).where(FloorPlan.building_id == building.id, FloorPlan.floor == floor)
    )
