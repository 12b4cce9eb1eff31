from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import AnyStaff
from plantroom.pagination import Page, PageQuery
from plantroom.portfolio import service
from plantroom.portfolio.schemas import Dashboard, ProjectSummary
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("portfolio")


@router.get("/projects")
async def list_projects(
    query: Annotated[PageQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[ProjectSummary]:
    return await service.list_project_summaries(session, principal, query=query)


@router.get("/projects/{id}/dashboard")
async def get_dashboard(
    project_id: PathId, principal: AnyStaff, session: RequestSession
) -> Dashboard:
    return await service.get_dashboard(session, principal, project_id=project_id)
