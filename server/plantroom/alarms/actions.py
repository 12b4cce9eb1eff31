"""Acknowledging and resolving alarms."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms import lifecycle
from plantroom.alarms.models import Alarm, PointBreach
from plantroom.alarms.recording import publish_alarm_change
from plantroom.auth.principal import Principal
from plantroom.auth.scope import match_scope
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment, Point
from plantroom.equipment.service import lock_equipment
from plantroom.errors import NotFoundError
from plantroom.filters import match_any


async def lock_alarms(
    session: AsyncSession, principal: Principal, *, alarm_ids: Collection[UUID]
) -> Sequence[Alarm]:
    """Lock the equipment of `alarm_ids`, and return the alarms as they are under that lock."""
    is_selected = match_scope(principal, Alarm) & match_any(Alarm.id, alarm_ids)
    await lock_equipment(session, Equipment.id.in_(select(Alarm.equipment_id).where(is_selected)))
    alarms = (await session.scalars(select(Alarm).where(is_selected))).all()
    if missing_ids := set(alarm_ids) - {alarm.id for alarm in alarms}:
        raise NotFoundError("Alarm", min(missing_ids))
    return alarms


def acknowledge_alarms(session: AsyncSession, alarms: Sequence[Alarm], *, actor_id: UUID) -> None:
    now = get_current_time()
    for alarm in alarms:
        session.add(lifecycle.acknowledge_alarm(alarm, actor_id=actor_id, now=now))
        publish_alarm_change(session, alarm)


async def resolve_alarms(
    session: AsyncSession, alarms: Sequence[Alarm], *, note: str, actor_id: UUID | None
) -> None:
    now = get_current_time()
    for alarm in alarms:
        session.add(lifecycle.resolve_alarm(alarm, note=note, actor_id=actor_id, now=now))
        publish_alarm_change(session, alarm)
    await restart_detection(session, [alarm for alarm in alarms if not alarm.recovered_at], now)


async def restart_detection(session: AsyncSession, alarms: Sequence[Alarm], now: datetime) -> None:
    """Make the faults of `alarms`, which persist, alarm again after a new delay or timeout."""
    point_ids = [alarm.point_id for alarm in alarms if alarm.point_id]
    await session.execute(
        update(PointBreach)
        .where(PointBreach.point_id == Point.id, match_any(Point.id, point_ids))
        .values(next_alarm_at=literal(now) + Point.delay_sec * literal(timedelta(seconds=1)))
    )
    offline_equipment_ids = [alarm.equipment_id for alarm in alarms if not alarm.point_id]
    await session.execute(
        update(Equipment)
        .where(match_any(Equipment.id, offline_equipment_ids))
        .values(offline_timer_reset_at=now)
    )
