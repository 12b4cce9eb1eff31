"""The alarm figures of a report. The caller has checked that the project is in scope."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    FunctionFilter,
    SQLColumnExpression,
    WithinGroup,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import Alarm, AlarmEvent, AlarmEventKind
from plantroom.alarms.transitions import Severity
from plantroom.equipment.models import Equipment
from plantroom.local_time import DAY
from plantroom.reports.months import LocalMonth
from plantroom.reports.schemas import AlarmStatistics, EquipmentOccurrences, SystemAlarmCounts

TOP_EQUIPMENT_COUNT = 5


async def load_alarm_statistics(
    session: AsyncSession, project_id: UUID, month: LocalMonth
) -> AlarmStatistics:
    is_new = month.match_time(Alarm.started_at)
    result = await session.execute(
        select(
            func.count().filter(is_new),
            func.count().filter(is_new, Alarm.resolved_at.is_(None)),
            # A repeat clears the acknowledgement, so `ack_at` answers the latest breach.
            build_median_duration(month, Alarm.last_breach_started_at, Alarm.ack_at),
            build_median_duration(month, Alarm.started_at, Alarm.resolved_at).filter(
                Alarm.resolved_by.is_not(None)
            ),
        ).where(match_candidates(project_id, month))
    )
    alarm_count, unresolved_count, acknowledge_sec, resolve_sec = result.one()
    return AlarmStatistics(
        alarm_count=alarm_count,
        unresolved_count=unresolved_count,
        median_acknowledge_sec=acknowledge_sec,
        median_resolve_sec=resolve_sec,
        systems=await count_by_system(session, project_id, month),
        top_equipment=await list_top_equipment(session, project_id, month),
    )


def match_candidates(project_id: UUID, month: LocalMonth) -> ColumnElement[bool]:
    """Leave out, through the index on `resolved_at`, the alarms that ended before `month`."""
    # A device clock that runs ahead can date the onset after the resolution.
    is_recent = Alarm.resolved_at.is_(None) | (Alarm.resolved_at >= month.starts_at - DAY)
    return (Alarm.project_id == project_id) & is_recent


def build_median_duration(
    month: LocalMonth,
    started_at: SQLColumnExpression[datetime],
    ended_at: SQLColumnExpression[datetime | None],
) -> FunctionFilter[float]:
    """Return the median, in seconds, of the finished durations that started in `month`."""
    duration_sec = func.greatest(func.extract("epoch", ended_at - started_at), 0, type_=Float)
    median: WithinGroup[float] = func.percentile_cont(0.5).within_group(duration_sec)
    return median.filter(month.match_time(started_at), ended_at.is_not(None))


async def count_by_system(
    session: AsyncSession, project_id: UUID, month: LocalMonth
) -> list[SystemAlarmCounts]:
    rows = await session.execute(
        select(
            Equipment.system_type,
            func.count().label("total"),
            *(func.count().filter(Alarm.severity == item).label(item.value) for item in Severity),
        )
        .join_from(Alarm, Alarm.equipment)
        .where(match_candidates(project_id, month), month.match_time(Alarm.started_at))
        .group_by(Equipment.system_type)
        .order_by(func.count().desc(), Equipment.system_type)
    )
    return [SystemAlarmCounts.model_validate(row) for row in rows]


async def list_top_equipment(
    session: AsyncSession, project_id: UUID, month: LocalMonth
) -> list[EquipmentOccurrences]:
    rows = await session.execute(
        select(
            Equipment.id.label("equipment_id"),
            Equipment.code,
            Equipment.name,
            Equipment.system_type,
            Equipment.deleted_at.is_not(None).label("is_deleted"),
            func.count().label("occurrence_count"),
        )
        .join_from(Alarm, Alarm.equipment)
        .join(Alarm.timeline)
        .where(
            match_candidates(project_id, month),
            AlarmEvent.kind.in_([AlarmEventKind.RAISED, AlarmEventKind.REPEATED]),
            month.match_time(AlarmEvent.occurred_at),
        )
        .group_by(Equipment.id)
        .order_by(func.count().desc(), Equipment.code, Equipment.id)
        .limit(TOP_EQUIPMENT_COUNT)
    )
    return [EquipmentOccurrences.model_validate(row) for row in rows]
