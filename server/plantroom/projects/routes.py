from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import Admin, AnyStaff
from plantroom.auth.scope import get_scoped
from plantroom.pagination import Page, ProjectPageQuery
from plantroom.projects import service
from plantroom.projects.models import Building, Project
from plantroom.projects.schemas import (
    BuildingCreate,
    BuildingRead,
    BuildingUpdate,
    ProjectCreate,
    ProjectRead,
    ProjectUpdate,
)
from plantroom.routing import PathId, RequestSession, create_router
from plantroom.schemas import Name
from plantroom.workflows import deletion

router = create_router("projects")


@router.post("/projects", status_code=201)
async def create_project(
    body: ProjectCreate, _principal: Admin, session: RequestSession
) -> ProjectRead:
    return ProjectRead.model_validate(await service.create_project(session, values=body))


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
    return ProjectRead.model_validate(project)


@router.delete("/projects/{id}", status_code=204)
async def delete_project(
    project_id: PathId, name: Name, principal: Admin, session: RequestSession
) -> None:
    """Delete a project and all of its data. `name` must repeat the project's name."""
    await deletion.delete_project(session, principal, project_id=project_id, name=name)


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
    return BuildingRead.model_validate(building)


@router.get("/buildings/{id}")
async def get_building(
    building_id: PathId, principal: AnyStaff, session: RequestSession
) -> BuildingRead:
    return BuildingRead.model_validate(await get_scoped(session, principal, Building, building_id))


@router.patch("/buildings/{id}")
async def update_building(
    building_id: PathId, body: BuildingUpdate, principal: Admin, session: RequestSession
) -> BuildingRead:
    building = await service.update_building(
        session, principal, building_id=building_id, update=body
    )
    return BuildingRead.model_validate(building)


@router.delete("/buildings/{id}", status_code=204)
async def delete_building(building_id: PathId, principal: Admin, session: RequestSession) -> None:
    """Delete a building and its equipment."""
    await deletion.delete_building(session, principal, building_id=building_id)
