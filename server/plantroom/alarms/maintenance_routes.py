from typing import Annotated

from fastapi import Query

from plantroom.alarms import maintenance
from plantroom.alarms.maintenance_schemas import (
    MaintenanceWindowCreate,
    MaintenanceWindowQuery,
    MaintenanceWindowRead,
)
from plantroom.auth.dependencies import AnyStaff, Manager
from plantroom.pagination import Page
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("maintenance-windows")


@router.get("/maintenance-windows")
async def list_maintenance_windows(
    query: Annotated[MaintenanceWindowQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[MaintenanceWindowRead]:
    """List windows, newest first."""
    windows = await maintenance.list_windows(session, principal, query=query)
    return Page[MaintenanceWindowRead].model_validate(windows)


@router.post("/maintenance-windows", status_code=201)
async def create_maintenance_window(
    body: MaintenanceWindowCreate, principal: Manager, session: RequestSession
) -> MaintenanceWindowRead:
    await maintenance.create_window(session, principal, values=body)
    window = await maintenance.get_window(session, principal, window_id=body.id)
    return MaintenanceWindowRead.model_validate(window)


@router.post("/maintenance-windows/{id}/end")
async def end_maintenance_window(
    window_id: PathId, principal: Manager, session: RequestSession
) -> MaintenanceWindowRead:
    """End a window early. Alarms that are still faulty, and in no other window, are pushed."""
    await maintenance.end_window(session, principal, window_id=window_id)
    window = await maintenance.get_window(session, principal, window_id=window_id)
    return MaintenanceWindowRead.model_validate(window)
