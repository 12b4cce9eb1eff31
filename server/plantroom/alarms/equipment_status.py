"""Equipment status: offline while silent, otherwise the worst state of its points."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, cast, exists, literal, update
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import PointBreach
from plantroom.bulk import TIMESTAMP
from plantroom.equipment.models import Equipment, EquipmentStatus
from plantroom.filters import match_any_parameter
from plantroom.realtime.events import publish_project_event
from plantroom.schemas import Schema


class EquipmentStatusChange(Schema):
    equipment_id: UUID
    project_id: UUID
    status: EquipmentStatus


def build_timeout_cutoff(now: ColumnElement[datetime]) -> ColumnElement[datetime]:
    """Return the time that lies one offline timeout of the equipment before `now`."""
    return now - Equipment.offline_timeout_sec * literal(timedelta(seconds=1))


def build_status_expression(now: ColumnElement[datetime]) -> ColumnElement[EquipmentStatus]:
    is_silent = Equipment.last_seen_at.is_(None) | (
        Equipment.last_seen_at <= build_timeout_cutoff(now)
    )
    has_breach = exists().where(PointBreach.equipment_id == Equipment.id)
    status = case(
        (Equipment.is_monitored & is_silent, EquipmentStatus.OFFLINE.value),
        (has_breach.where(PointBreach.alarm_has_expired), EquipmentStatus.ALARM.value),
        (has_breach.where(PointBreach.warning_has_expired), EquipmentStatus.WARNING.value),
        else_=EquipmentStatus.NORMAL.value,
    )
    return cast(status, Equipment.status.type)


CURRENT_STATUS = build_status_expression(bindparam("now", type_=TIMESTAMP))
REFRESH_STATUS_STATEMENT = (
    update(Equipment)
    .where(match_any_parameter(Equipment.id, "equipment_ids"), Equipment.status != CURRENT_STATUS)
    .values(status=CURRENT_STATUS)
    .returning(Equipment.id.label("equipment_id"), Equipment.project_id, Equipment.status)
    .execution_options(synchronize_session=False)
)


async def refresh_equipment_status(
    session: AsyncSession, equipment_ids: Collection[UUID], now: datetime
) -> None:
    """Recompute the status of equipment that the caller has locked, and publish each change."""
    if not equipment_ids:
        return
    changed_rows = await session.execute(
        REFRESH_STATUS_STATEMENT, {"equipment_ids": list(equipment_ids), "now": now}
    )
    for row in changed_rows:
        data = EquipmentStatusChange.model_validate(row)
        publish_project_event(
            session, project_id=row.project_id, name="equipment:status", data=data
        )
