from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import Admin, AnyStaff
from plantroom.equipment import point_service, service
from plantroom.equipment.schemas import (
    EquipmentCreate,
    EquipmentDetail,
    EquipmentQuery,
    EquipmentRead,
    EquipmentUpdate,
    PointCreate,
    PointDetail,
    PointQuery,
    PointUpdate,
)
from plantroom.pagination import Page
from plantroom.routing import PathId, RequestSession, create_router
from plantroom.workflows import deletion, equipment_changes

router = create_router("equipment")


@router.get("/equipment")
async def list_equipment(
    query: Annotated[EquipmentQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[EquipmentRead]:
    """List equipment by status, most severe first, then by code."""
    page = await service.list_equipment(session, principal, query=query)
    return Page[EquipmentRead].model_validate(page)


@router.post("/equipment", status_code=201)
async def create_equipment(
    body: EquipmentCreate, principal: Admin, session: RequestSession
) -> EquipmentDetail:
    equipment = await service.create_equipment(session, principal, values=body)
    return await service.get_equipment_detail(session, principal, equipment_id=equipment.id)


@router.get("/equipment/{id}")
async def get_equipment(
    equipment_id: PathId, principal: AnyStaff, session: RequestSession
) -> EquipmentDetail:
    return await service.get_equipment_detail(session, principal, equipment_id=equipment_id)


@router.patch("/equipment/{id}")
async def update_equipment(
    equipment_id: PathId, body: EquipmentUpdate, principal: Admin, session: RequestSession
) -> EquipmentDetail:
    await equipment_changes.update_equipment(
        session, principal, equipment_id=equipment_id, update=body
    )
    return await service.get_equipment_detail(session, principal, equipment_id=equipment_id)


@router.delete("/equipment/{id}", status_code=204)
async def delete_equipment(equipment_id: PathId, principal: Admin, session: RequestSession) -> None:
    await deletion.delete_equipment(session, principal, equipment_id=equipment_id)


@router.get("/points")
async def list_points(
    query: Annotated[PointQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[PointDetail]:
    page = await point_service.list_points(session, principal, query=query)
    return Page[PointDetail].model_validate(page)


@router.post("/points", status_code=201)
async def create_point(body: PointCreate, principal: Admin, session: RequestSession) -> PointDetail:
    point = await point_service.create_point(session, principal, values=body)
    return await get_point(point.id, principal, session)


@router.get("/points/{id}")
async def get_point(point_id: PathId, principal: AnyStaff, session: RequestSession) -> PointDetail:
    point = await point_service.get_point(session, principal, point_id=point_id)
    return PointDetail.model_validate(point)


@router.patch("/points/{id}")
async def update_point(
    point_id: PathId, body: PointUpdate, principal: Admin, session: RequestSession
) -> PointDetail:
    await equipment_changes.update_point(session, principal, point_id=point_id, update=body)
    return await get_point(point_id, principal, session)


@router.delete("/points/{id}", status_code=204)
async def delete_point(point_id: PathId, principal: Admin, session: RequestSession) -> None:
    await deletion.delete_point(session, principal, point_id=point_id)
