from typing import Annotated

from fastapi import Path, Query

from plantroom.auth.dependencies import Admin, AnyStaff
from plantroom.auth.scope import get_scoped
from plantroom.pagination import Page, ProjectPageQuery
from plantroom.projects import floor_plans, service
from plantroom.projects.models import Building, Project
from plantroom.projects.schemas import (
    BuildingCreate,
    BuildingRead,
    BuildingUpdate,
    Floor,
    FloorPlanUpdate,
    ProjectCreate,
    ProjectRead,
    ProjectUpdate,
)
from plantroom.routing import PathId, RequestSession, create_router
from plantroom.schemas import Name
from plantroom.workflows import deletion
from plantroom.workflows.setup_events import publish_setup_update

PathFloor = Annotated[Floor, Path()]

router = create_router("projects")


@router.post("/projects", status_code=201)
async def create_project(
    body: ProjectCreate, _principal: Admin, session: RequestSession
) -> ProjectRead:
    project = await service.create_project(session, values=body)
    publish_setup_update(session, project_id=project.id)
    return ProjectRead.model_validate(project)


@router.get("/projects/{id}")
async def get_project(
    project_id: PathId, principal: AnyStaff, session: RequestSession
) -> ProjectRead:
    return ProjectRead.model_validate(await get_scoped(session, principal, Project, project_id))


@router.patch("/projects/{id}")
async def update_project(
    project_id: PathId, body: ProjectUpdate, principal: Admin, session: RequestSession
) -> ProjectRead:
    project = await service.update_project(session, principal, project_id=project_id, update=body)
    publish_setup_update(session, project_id=project_id)
    return ProjectRead.model_validate(project)


@router.delete("/projects/{id}", status_code=204)
async def delete_project(
    project_id: PathId, name: Name, principal: Admin, session: RequestSession
) -> None:
    """Delete a project and all of its data. `name` must repeat the project's name."""
    await deletion.delete_project(session, principal, project_id=project_id, name=name)
    publish_setup_update(session, project_id=project_id)


@router.get("/buildings")
async def list_buildings(
    query: Annotated[ProjectPageQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[BuildingRead]:
    page = await service.list_buildings(session, principal, query=query)
    return Page[BuildingRead].model_validate(page)


@router.post("/buildings", status_code=201)
async def create_building(
    body: BuildingCreate, principal: Admin, session: RequestSession
) -> BuildingRead:
    building = await service.create_building(session, principal, values=body)
    publish_setup_update(session, project_id=building.project_id)
    return await get_building(building.id, principal, session)


@router.get("/buildings/{id}")
async def get_building(
    building_id: PathId, principal: AnyStaff, session: RequestSession
) -> BuildingRead:
    building = await service.get_building(session, principal, building_id=building_id)
    return BuildingRead.model_validate(building)


@router.patch("/buildings/{id}")
async def update_building(
    building_id: PathId, body: BuildingUpdate, principal: Admin, session: RequestSession
) -> BuildingRead:
    building = await service.update_building(
        session, principal, building_id=building_id, update=body
    )
    publish_setup_update(session, project_id=building.project_id)
    return await get_building(building_id, principal, session)


@router.delete("/buildings/{id}", status_code=204)
async def delete_building(building_id: PathId, principal: Admin, session: RequestSession) -> None:
    """Delete a building and its equipment."""
    building = await get_scoped(session, principal, Building, building_id)
    await deletion.delete_building(session, principal, building_id=building_id)
    publish_setup_update(session, project_id=building.project_id)


@router.put("/buildings/{id}/floor-plans/{floor}")
async def set_floor_plan(
    building_id: PathId,
    floor: PathFloor,
    body: FloorPlanUpdate,
    principal: Admin,
    session: RequestSession,
) -> BuildingRead:
    """Add or replace the plan of a floor. Equipment keeps its position."""
    building = await service.lock_building(session, principal, building_id=building_id)
    await floor_plans.set_floor_plan(session, building, floor=floor, image_id=body.image_id)
    publish_setup_update(session, project_id=building.project_id)
    return await get_building(building_id, principal, session)


@router.delete("/buildings/{id}/floor-plans/{floor}", status_code=204)
async def delete_floor_plan(
    building_id: PathId, floor: PathFloor, principal: Admin, session: RequestSession
) -> None:
    building = await service.lock_building(session, principal, building_id=building_id)
    await floor_plans.delete_floor_plan(session, building, floor=floor)
    publish_setup_update(session, project_id=building.project_id)
