"""Edits of equipment and points, with their effects on alarms."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.breaches import reevaluate_points
from plantroom.alarms.offline import recover_offline_equipment
from plantroom.auth.principal import Principal
from plantroom.clock import get_current_time
from plantroom.equipment import point_service
from plantroom.equipment import service as equipment_service
from plantroom.equipment.copying import copy_thresholds
from plantroom.equipment.models import Point
from plantroom.equipment.schemas import EquipmentUpdate, PointUpdate, Thresholds


async def update_equipment(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID, update: EquipmentUpdate
) -> None:
    await equipment_service.update_equipment(
        session, principal, equipment_id=equipment_id, update=update
    )
    if update.model_fields_set & {"is_monitored", "offline_timeout_sec"}:
        await recover_offline_equipment(session, [equipment_id], get_current_time())


async def update_point(
    session: AsyncSession, principal: Principal, *, point_id: UUID, update: PointUpdate
) -> None:
    await point_service.update_point(session, principal, point_id=point_id, update=update)
    if update.model_fields_set & Thresholds.model_fields.keys():
        await reevaluate_points(session, [point_id], get_current_time())


async def apply_thresholds(
    session: AsyncSession, principal: Principal, *, source_id: UUID, target_ids: Collection[UUID]
) -> list[Point]:
    """Return the points that changed."""
    points = await copy_thresholds(session, principal, source_id=source_id, target_ids=target_ids)
    await reevaluate_points(session, [point.id for point in points], get_current_time())
    return points
