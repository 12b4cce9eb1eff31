from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from sqlalchemy.sql.base import ExecutableOption

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, select_scoped
from plantroom.equipment.models import Equipment
from plantroom.errors import ConflictError, flush_unique
from plantroom.pagination import ProjectPageQuery, RowPage, SortKey, fetch_page
from plantroom.projects.models import Building, FloorPlan, Project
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


def build_floor_plan_loader() -> ExecutableOption:
    return selectinload(Building.floor_plans).joinedload(FloorPlan.image)


async def list_buildings(
    session: AsyncSession, principal: Principal, *, query: ProjectPageQuery
) -> RowPage[Building]:
    statement = select_scoped(principal, Building, query.project_id).options(
        build_floor_plan_loader()
    )
    order = [SortKey(Building.created_at), SortKey(Building.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_building(
    session: AsyncSession, principal: Principal, *, building_id: UUID
) -> Building:
    options = [build_floor_plan_loader()]
    return await get_scoped(session, principal, Building, building_id, options=options)


async def lock_building(
    session: AsyncSession, principal: Principal, *, building_id: UUID
) -> Building:
    """Lock a building and its project before a change to the building or its floor plans."""
    await lock_owning_project(session, principal, Building, building_id)
    return await get_scoped(session, principal, Building, building_id, lock=True)


async def create_building(
    session: AsyncSession, principal: Principal, *, values: BuildingCreate
) -> Building:
    await get_scoped(session, principal, Project, values.project_id, lock=True)
    building = Building(**values.model_dump())
    session.add(building)
    await flush_building(session, building)
    return building


async def update_building(
    session: AsyncSession, principal: Principal, *, building_id: UUID, update: BuildingUpdate
) -> Building:
    building = await lock_building(session, principal, building_id=building_id)
    apply_update(building, update)
    await flush_building(session, building)
    floor_range = (-building.basement_floor_count, building.floors)
    removed_floor = await session.scalar(
        select(Equipment.floor)
        .where(
            Equipment.building_id == building.id,
            Equipment.deleted_at.is_(None),
            ~Equipment.floor.between(*floor_range),
        )
        .limit(1)
    )
    if removed_floor is not None:
        raise ConflictError(
            "floor_in_use",
            f"floor {removed_floor} has equipment and cannot be removed",
            field="floors" if removed_floor > 0 else "basementFloorCount",
        )
    await session.execute(
        delete(FloorPlan).where(
            FloorPlan.building_id == building.id, ~FloorPlan.floor.between(*floor_range)
        )
    )
    return building


async def flush_building(session: AsyncSession, building: Building) -> None:
    error = ConflictError(
        "duplicate_name", f"name {building.name!r} is in use in this project", field="name"
    )
    await flush_unique(session, index_name="uq_buildings_name", error=error)
