"""Deletion. Buildings, equipment and points are only marked, so that history stays readable."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.actions import resolve_alarms
from plantroom.alarms.equipment_status import refresh_equipment_status
from plantroom.alarms.models import Alarm, PointBreach
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment, Point
from plantroom.equipment.point_service import lock_point
from plantroom.equipment.service import lock_equipment
from plantroom.errors import ConflictError, InvalidInputError
from plantroom.files.models import PendingFileRemoval
from plantroom.filters import match_any
from plantroom.inspections.template_service import remove_from_routes
from plantroom.maintenance_plans.service import delete_equipment_plans
from plantroom.projects.models import Building, Project
from plantroom.work_orders.models import WorkOrder
from plantroom.work_orders.queries import IS_UNFINISHED_ORDER

SYSTEM_NOTE = "Resolved automatically because its equipment or point was deleted"


async def delete_project(
    session: AsyncSession, principal: Principal, *, project_id: UUID, name: str
) -> None:
    project = await get_scoped(session, principal, Project, project_id, lock=True)
    if name != project.name:
        raise InvalidInputError(
            "name_mismatch", f"name {name!r} is not the name of the project", field="name"
        )
    await lock_equipment(session, Equipment.project_id == project_id)
    await session.delete(project)
    session.add(PendingFileRemoval(project_id=project_id))


async def delete_building(
    session: AsyncSession, principal: Principal, *, building_id: UUID
) -> None:
    await lock_owning_project(session, principal, Building, building_id)
    building = await get_scoped(session, principal, Building, building_id)
    await delete_matching_equipment(session, Equipment.building_id == building_id)
    building.deleted_at = get_current_time()


async def delete_equipment(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID
) -> None:
    await lock_owning_project(session, principal, Equipment, equipment_id)
    await delete_matching_equipment(session, Equipment.id == equipment_id)


async def delete_point(session: AsyncSession, principal: Principal, *, point_id: UUID) -> None:
    point = await lock_point(session, principal, point_id=point_id)
    await delete_matching_points(session, Point.id == point_id)
    await resolve_matching_alarms(session, Alarm.point_id == point_id)
    await refresh_equipment_status(session, [point.equipment_id], get_current_time())


async def delete_matching_equipment(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """The caller holds the project lock, so the matching equipment cannot change."""
    equipment_ids = (
        await session.scalars(select(Equipment.id).where(condition, Equipment.deleted_at.is_(None)))
    ).all()
    is_deleted = match_any(Equipment.id, equipment_ids)
    is_downstream = match_any(Equipment.upstream_equipment_id, equipment_ids)
    await lock_equipment(session, is_deleted | is_downstream)
    await require_no_unfinished_orders(session, equipment_ids)

    await remove_from_routes(session, equipment_ids)
    await delete_equipment_plans(session, equipment_ids)
    await delete_matching_points(session, match_any(Point.equipment_id, equipment_ids))
    await resolve_matching_alarms(session, match_any(Alarm.equipment_id, equipment_ids))
    await session.execute(
        update(Equipment)
        .where(is_downstream)
        .values(upstream_equipment_id=None, version=Equipment.version + 1)
    )
    await session.execute(update(Equipment).where(is_deleted).values(deleted_at=get_current_time()))


async def require_no_unfinished_orders(
    session: AsyncSession, equipment_ids: Sequence[UUID]
) -> None:
    order_count = await session.scalar(
        select(func.count()).where(
            match_any(WorkOrder.equipment_id, equipment_ids), IS_UNFINISHED_ORDER
        )
    )
    if order_count:
        raise ConflictError(
            "equipment_has_open_work_orders",
            f"Equipment cannot be deleted; unfinished work orders: {order_count}",
        )


async def delete_matching_points(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    point_ids = await session.scalars(
        update(Point)
        .where(condition, Point.deleted_at.is_(None))
        .values(deleted_at=get_current_time())
        .returning(Point.id)
    )
    await session.execute(
        delete(PointBreach).where(match_any(PointBreach.point_id, point_ids.all()))
    )


async def resolve_matching_alarms(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    alarms = await session.scalars(select(Alarm).where(condition, Alarm.resolved_at.is_(None)))
    await resolve_alarms(session, alarms.all(), note=SYSTEM_NOTE, actor_id=None)
