"""Alarm queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from plantroom.alarms.groups import load_groups
from plantroom.alarms.models import Alarm, AlarmEvent, AlarmState
from plantroom.alarms.schemas import AlarmCounts, AlarmDetail, AlarmEventRead, AlarmPage, AlarmQuery
from plantroom.alarms.transitions import Severity
from plantroom.auth.principal import Principal
from plantroom.auth.scope import match_scope
from plantroom.equipment.models import Equipment, Point
from plantroom.errors import NotFoundError
from plantroom.filters import match_values
from plantroom.pagination import SortKey, fetch_page

MAX_TIMELINE_LENGTH = 50
UNRESOLVED_ORDER = [
    SortKey(Alarm.severity),
    SortKey(Alarm.last_breach_started_at, is_descending=True),
    SortKey(Alarm.id),
]
RESOLVED_ORDER = [SortKey(Alarm.resolved_at, is_descending=True), SortKey(Alarm.id)]


def select_alarms() -> Select[tuple[Alarm]]:
    """Select alarms with everything that `AlarmRead` shows. The caller adds the scope."""
    return (
        select(Alarm)
        .join(Alarm.equipment)
        .options(
            contains_eager(Alarm.equipment).joinedload(Equipment.building),
            joinedload(Alarm.point).load_only(Point.name, Point.unit, raiseload=True),
        )
    )


async def list_alarms(
    session: AsyncSession, principal: Principal, *, query: AlarmQuery
) -> AlarmPage:
    is_history = query.state is AlarmState.RESOLVED
    filters = match_values(
        {
            Alarm.state: query.state,
            Alarm.severity: query.severity,
            Alarm.equipment_id: query.equipment_id,
            Equipment.building_id: query.building_id,
            Equipment.floor: query.floor,
        }
    )
    statement = select_alarms().where(
        match_scope(principal, Alarm, query.project_id),
        Alarm.resolved_at.is_not(None) if is_history else Alarm.resolved_at.is_(None),
        filters,
    )
    order = RESOLVED_ORDER if is_history else UNRESOLVED_ORDER
    rows = await fetch_page(session, statement, order=order, page=query)
    page = AlarmPage.model_validate(rows)
    page.groups = await load_groups(session, rows.items)
    return page


async def list_latest_alarms(
    session: AsyncSession, principal: Principal, *, project_id: UUID, limit: int
) -> Sequence[Alarm]:
    alarms = await session.scalars(
        select_alarms()
        .where(match_scope(principal, Alarm, project_id), Alarm.resolved_at.is_(None))
        .order_by(Alarm.last_breach_started_at.desc(), Alarm.id)
        .limit(limit)
    )
    return alarms.all()


async def get_alarm_detail(
    session: AsyncSession, principal: Principal, *, alarm_id: UUID
) -> AlarmDetail:
    alarm = await session.scalar(
        select_alarms().where(match_scope(principal, Alarm), Alarm.id == alarm_id)
    )
    if alarm is None:
        raise NotFoundError("Alarm", alarm_id)
    events = await session.scalars(
        select(AlarmEvent)
        .where(AlarmEvent.alarm_id == alarm_id)
        .options(joinedload(AlarmEvent.actor))
        .order_by(AlarmEvent.id.desc())
        .limit(MAX_TIMELINE_LENGTH)
    )
    detail = AlarmDetail.model_validate(alarm)
    detail.events = [AlarmEventRead.model_validate(event) for event in events]
    detail.group = next(iter(await load_groups(session, [alarm])), None)
    return detail


def select_alarm_counts(principal: Principal, project_id: UUID | None = None) -> Select[Any]:
    """Select the fields of `AlarmCounts`."""
    return select(
        *(func.count().filter(Alarm.severity == severity).label(severity) for severity in Severity),
        func.count().filter(Alarm.state == AlarmState.ACTIVE).label("unacknowledged"),
        func.count().label("total"),
    ).where(match_scope(principal, Alarm, project_id), Alarm.resolved_at.is_(None))


async def count_alarms(
    session: AsyncSession, principal: Principal, *, project_id: UUID | None
) -> AlarmCounts:
    result = await session.execute(select_alarm_counts(principal, project_id))
    return AlarmCounts.model_validate(result.one())
