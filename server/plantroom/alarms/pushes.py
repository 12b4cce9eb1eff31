"""Turns the push outbox into pushes. It only reads alarms, so it never waits for ingest."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from plantroom.alarms.models import NEEDS_ATTENTION, Alarm, AlarmPush
from plantroom.alarms.push_text import render_push_text
from plantroom.alarms.service import select_alarms
from plantroom.alarms.transitions import Severity
from plantroom.equipment.models import Equipment
from plantroom.filters import match_any
from plantroom.language import Language
from plantroom.notifications.schemas import PushSeverity
from plantroom.notifications.service import Push, send_pushes

REPEAT_INTERVAL = timedelta(minutes=10)
# The offline pushes of a building wait until none has been added for OFFLINE_DEBOUNCE, because
# devices that lose their connection together reach their timeouts some seconds apart.
OFFLINE_DEBOUNCE = timedelta(seconds=10)
MAX_OFFLINE_DELAY = timedelta(minutes=2)
MIN_SUMMARY_SIZE = 3
BUILDINGS_PER_BATCH = 10

IS_PENDING = AlarmPush.sent_at.is_(None)
SentPush = aliased(AlarmPush)
IS_THROTTLED = AlarmPush.is_repeat & exists().where(
    SentPush.alarm_id == AlarmPush.alarm_id, SentPush.sent_at.is_not(None)
)


async def dispatch_pushes(session: AsyncSession, now: datetime, *, has_relay: bool) -> bool:
    """Send the due pushes of one batch of buildings. Return whether more may remain."""
    await delete_obsolete_pushes(session, now)
    alarms_by_push_id = await load_due_alarms(session, now)
    if not alarms_by_push_id:
        return False
    pushes = [build_push(alarms) for alarms in partition_alarms(set(alarms_by_push_id.values()))]
    await send_pushes(session, pushes, now, has_relay=has_relay)
    await session.execute(
        update(AlarmPush).where(match_any(AlarmPush.id, alarms_by_push_id)).values(sent_at=now)
    )
    return True


async def delete_obsolete_pushes(session: AsyncSession, now: datetime) -> None:
    is_cancelled = (
        Alarm.resolved_at.is_not(None) | Alarm.is_planned | (IS_THROTTLED & ~NEEDS_ATTENTION)
    )
    await session.execute(
        delete(AlarmPush).where(IS_PENDING, AlarmPush.alarm_id == Alarm.id, is_cancelled)
    )
    await session.execute(delete(AlarmPush).where(AlarmPush.sent_at <= now - REPEAT_INTERVAL))


async def load_due_alarms(session: AsyncSession, now: datetime) -> dict[UUID, Alarm]:
    """Return the alarm of each due outbox row, by the id of that row."""
    is_sendable = IS_PENDING & ~IS_THROTTLED
    due_buildings = (
        select(Equipment.building_id, Alarm.severity)
        .join_from(AlarmPush, Alarm)
        .join(Alarm.equipment)
        .where(is_sendable)
        .group_by(Equipment.building_id, Alarm.severity)
        .having(
            (Alarm.severity != Severity.OFFLINE)
            | (func.max(AlarmPush.created_at) <= now - OFFLINE_DEBOUNCE)
            | (func.min(AlarmPush.created_at) <= now - MAX_OFFLINE_DELAY)
        )
        .order_by(func.min(AlarmPush.created_at))
        .limit(BUILDINGS_PER_BATCH)
    )
    due_keys = (await session.execute(due_buildings)).all()
    if not due_keys:
        return {}
    rows = await session.execute(
        select_alarms()
        .add_columns(AlarmPush.id)
        .join(AlarmPush, AlarmPush.alarm_id == Alarm.id)
        .where(is_sendable, tuple_(Equipment.building_id, Alarm.severity).in_(due_keys))
        .options(joinedload(Alarm.project))
    )
    return {push_id: alarm for alarm, push_id in rows}


def partition_alarms(alarms: Collection[Alarm]) -> Iterator[list[Alarm]]:
    """Yield the alarms of each push, earliest first: one alarm, or those of a summary."""
    alarms_by_key = defaultdict(list)
    for alarm in sorted(alarms, key=lambda alarm: (alarm.last_breach_started_at, alarm.id)):
        alarms_by_key[alarm.equipment.building_id, alarm.severity].append(alarm)
    for related_alarms in alarms_by_key.values():
        if len(related_alarms) >= MIN_SUMMARY_SIZE:
            yield related_alarms
        else:
            yield from ([alarm] for alarm in related_alarms)


def build_push(alarms: Sequence[Alarm]) -> Push:
    return Push(
        project_id=alarms[0].project_id,
        alarm_id=alarms[0].id,
        alarm_count=len(alarms),
        severity=PushSeverity(alarms[0].severity),
        texts={language: render_push_text(alarms, language) for language in Language},
    )
