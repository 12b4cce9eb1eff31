from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, select_scoped
from plantroom.equipment.models import Equipment
from plantroom.errors import ConflictError
from plantroom.pagination import ProjectPageQuery, RowPage, SortKey, fetch_page
from plantroom.projects.models import Building, Project
from plantroom.projects.schemas import BuildingCreate, BuildingUpdate, ProjectCreate, ProjectUpdate
from plantroom.versioning import apply_update


async def create_project(session: AsyncSession, *, values: ProjectCreate) -> Project:
    project = Project(**values.model_dump())
    session.add(project)
    await session.flush()
    return project


async def update_project(
    session: AsyncSession, principal: Principal, *, project_id: UUID, update: ProjectUpdate
) -> Project:
    project = await get_scoped(session, principal, Project, project_id, lock=True)
    apply_update(project, update)
    return project


async def list_buildings(
    session: AsyncSession, principal: Principal, *, query: ProjectPageQuery
) -> RowPage[Building]:
    statement = select_scoped(principal, Building, query.project_id)
    order = [SortKey(Building.created_at), SortKey(Building.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def create_building(
    session: AsyncSession, principal: Principal, *, values: BuildingCreate
) -> Building:
    await get_scoped(session, principal, Project, values.project_id)
    building = Building(**values.model_dump())
    session.add(building)
    await session.flush()
    return building


async def update_building(
    session: AsyncSession, principal: Principal, *, building_id: UUID, update: BuildingUpdate
) -> Building:
    building = await get_scoped(session, principal, Building, building_id, lock=True)
    apply_update(building, update)
    removed_floor = await session.scalar(
        select(Equipment.floor)
        .where(
            Equipment.building_id == building.id,
            Equipment.deleted_at.is_(None),
            ~Equipment.floor.between(-building.basement_floor_count, building.floors),
        )
        .limit(1)
    )
    if removed_floor is not None:
        raise ConflictError(
            "floor_in_use",
            f"floor {removed_floor} has equipment and cannot be removed",
            field="floors" if removed_floor > 0 else "basementFloorCount",
        )
    return building


def extend_floor_range(building: Building, *, floor: int) -> None:
    """Make `building`, whose row the caller has locked, include `floor`."""
    if not -building.basement_floor_count <= floor <= building.floors:
        building.floors = max(building.floors, floor)
        building.basement_floor_count = max(building.basement_floor_count, -floor)
        building.version += 1
