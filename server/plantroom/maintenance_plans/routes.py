from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import AnyStaff, Manager
from plantroom.maintenance_plans import service
from plantroom.maintenance_plans.schemas import (
    MaintenancePlanCreate,
    MaintenancePlanQuery,
    MaintenancePlanRead,
    MaintenancePlanUpdate,
)
from plantroom.pagination import Page
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("maintenance_plans")


@router.get("/maintenance-plans")
async def list_maintenance_plans(
    query: Annotated[MaintenancePlanQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[MaintenancePlanRead]:
    """List plans by their next date."""
    page = await service.list_plans(session, principal, query=query)
    return Page[MaintenancePlanRead].model_validate(page)


@router.post("/maintenance-plans", status_code=201)
async def create_maintenance_plan(
    body: MaintenancePlanCreate, principal: Manager, session: RequestSession
) -> MaintenancePlanRead:
    """Create a plan. If today is one of its dates, its order is raised at once."""
    plan = await service.create_plan(session, principal, values=body)
    return await get_maintenance_plan(plan.id, principal, session)


@router.get("/maintenance-plans/{id}")
async def get_maintenance_plan(
    plan_id: PathId, principal: AnyStaff, session: RequestSession
) -> MaintenancePlanRead:
    plan = await service.get_plan(session, principal, plan_id=plan_id)
    return MaintenancePlanRead.model_validate(plan)


@router.patch("/maintenance-plans/{id}")
async def update_maintenance_plan(
    plan_id: PathId, body: MaintenancePlanUpdate, principal: Manager, session: RequestSession
) -> MaintenancePlanRead:
    """Orders that the plan has already raised do not change."""
    await service.update_plan(session, principal, plan_id=plan_id, update=body)
    return await get_maintenance_plan(plan_id, principal, session)


@router.delete("/maintenance-plans/{id}", status_code=204)
async def delete_maintenance_plan(
    plan_id: PathId, principal: Manager, session: RequestSession
) -> None:
    """End a plan. Orders that it has already raised remain."""
    await service.delete_plan(session, principal, plan_id=plan_id)
