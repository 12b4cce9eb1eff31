from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import Admin, AnyStaff
from plantroom.auth.scope import get_scoped
from plantroom.equipment import copying, point_service, service, threshold_changes
from plantroom.equipment.models import Equipment, Point
from plantroom.equipment.schemas import (
    AppliedThresholds,
    EquipmentCreate,
    EquipmentDetail,
    EquipmentDuplicate,
    EquipmentQuery,
    EquipmentRead,
    EquipmentUpdate,
    PointCreate,
    PointDetail,
    PointQuery,
    PointUpdate,
    ThresholdChangeRead,
    ThresholdTargets,
)
from plantroom.pagination import Page, PageQuery
from plantroom.routing import PathId, RequestSession, create_router
from plantroom.workflows import deletion, equipment_changes
from plantroom.workflows.setup_events import publish_setup_update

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
    publish_setup_update(session, project_id=equipment.project_id)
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
    equipment = await service.get_equipment_detail(session, principal, equipment_id=equipment_id)
    publish_setup_update(session, project_id=equipment.project_id)
    return equipment


@router.post("/equipment/{id}/duplicate", status_code=201)
async def duplicate_equipment(
    equipment_id: PathId, body: EquipmentDuplicate, principal: Admin, session: RequestSession
) -> EquipmentDetail:
    """Copy equipment with its points and thresholds, but not its position on the floor plan."""
    equipment = await copying.duplicate_equipment(
        session, principal, equipment_id=equipment_id, values=body
    )
    publish_setup_update(session, project_id=equipment.project_id)
    return await service.get_equipment_detail(session, principal, equipment_id=equipment.id)


@router.delete("/equipment/{id}", status_code=204)
async def delete_equipment(equipment_id: PathId, principal: Admin, session: RequestSession) -> None:
    equipment = await get_scoped(session, principal, Equipment, equipment_id)
    await deletion.delete_equipment(session, principal, equipment_id=equipment_id)
    publish_setup_update(session, project_id=equipment.project_id)


@router.get("/points")
async def list_points(
    query: Annotated[PointQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[PointDetail]:
    page = await point_service.list_points(session, principal, query=query)
    return Page[PointDetail].model_validate(page)


@router.post("/points", status_code=201)
async def create_point(body: PointCreate, principal: Admin, session: RequestSession) -> PointDetail:
    point = await point_service.create_point(session, principal, values=body)
    publish_setup_update(session, project_id=point.project_id)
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
    point = await get_point(point_id, principal, session)
    publish_setup_update(session, project_id=point.project_id)
    return point


@router.delete("/points/{id}", status_code=204)
async def delete_point(point_id: PathId, principal: Admin, session: RequestSession) -> None:
    point = await get_scoped(session, principal, Point, point_id)
    await deletion.delete_point(session, principal, point_id=point_id)
    publish_setup_update(session, project_id=point.project_id)


@router.get("/points/{id}/threshold-changes")
async def list_threshold_changes(
    point_id: PathId,
    query: Annotated[PageQuery, Query()],
    principal: AnyStaff,
    session: RequestSession,
) -> Page[ThresholdChangeRead]:
    """List the edits of a point's thresholds, newest first."""
    page = await threshold_changes.list_threshold_changes(
        session, principal, point_id=point_id, query=query
    )
    return Page[ThresholdChangeRead].model_validate(page)


@router.post("/points/{id}/apply-thresholds")
async def apply_thresholds(
    point_id: PathId, body: ThresholdTargets, principal: Admin, session: RequestSession
) -> AppliedThresholds:
    """Copy this point's stored thresholds to all of `pointIds`, or to none of them.

    `GET /points?key=` lists the candidates. One of another kind or unit is `incompatible_point`.
    """
    points = await equipment_changes.apply_thresholds(
        session, principal, source_id=point_id, target_ids=body.point_ids
    )
    for project_id in {point.project_id for point in points}:
        publish_setup_update(session, project_id=project_id)
    return AppliedThresholds(updated_count=len(points))
