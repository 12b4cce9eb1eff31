"""Offline detection."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.equipment_status import build_timeout_cutoff, refresh_equipment_status
from plantroom.alarms.heartbeat import record_heartbeat
from plantroom.alarms.models import IS_FAULTY, Alarm
from plantroom.alarms.recording import record_transitions
from plantroom.alarms.transitions import AlarmCode, AlarmSource, Breach, Recovery, Severity
from plantroom.equipment.models import Equipment, EquipmentStatus
from plantroom.filters import match_any

BATCH_SIZE = 500


async def detect_offline_equipment(session: AsyncSession, now: datetime) -> bool:
    """Raise offline alarms for one batch of silent equipment. Return whether more may remain."""
    server_resumed_at = await record_heartbeat(session, now)
    silent_since = func.greatest(
        Equipment.last_seen_at, Equipment.offline_timer_reset_at, server_resumed_at
    )
    has_offline_alarm = exists().where(
        Alarm.equipment_id == Equipment.id, Alarm.point_id.is_(None), IS_FAULTY
    )
    # Equipment that is locked is most likely receiving a reading; the next run checks it again.
    result = await session.scalars(
        select(Equipment)
        .where(
            Equipment.is_monitored,
            Equipment.deleted_at.is_(None),
            silent_since <= build_timeout_cutoff(literal(now)),
            ~has_offline_alarm,
        )
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    silent_equipment = result.all()
    transitions_by_source = {
        AlarmSource(equipment.project_id, equipment.id): [
            Breach(
                Severity.OFFLINE, AlarmCode.OFFLINE, equipment.last_seen_at or equipment.created_at
            )
        ]
        for equipment in silent_equipment
    }
    await record_transitions(session, transitions_by_source, now)
    await refresh_equipment_status(session, [equipment.id for equipment in silent_equipment], now)
    return len(silent_equipment) == BATCH_SIZE


async def recover_offline_equipment(
    session: AsyncSession, equipment_ids: Collection[UUID], now: datetime
) -> None:
    """End the offline state of those of `equipment_ids` that no longer count as silent."""
    if not equipment_ids:
        return
    await refresh_equipment_status(session, equipment_ids, now)
    online_rows = await session.execute(
        select(Equipment.project_id, Equipment.id).where(
            match_any(Equipment.id, equipment_ids), Equipment.status != EquipmentStatus.OFFLINE
        )
    )
    await record_transitions(
        session, {AlarmSource(row.project_id, row.id): [Recovery(now)] for row in online_rows}, now
    )
