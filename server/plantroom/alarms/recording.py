"""Turns transitions into alarms, events and pushes. The caller holds the equipment locks."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms import lifecycle
from plantroom.alarms.maintenance_filters import match_equipment_under_maintenance
from plantroom.alarms.models import Alarm, AlarmPush
from plantroom.alarms.schemas import AlarmChange
from plantroom.alarms.transitions import AlarmSource, Breach, Severity, Transition
from plantroom.equipment.models import Equipment
from plantroom.filters import match_any_parameter
from plantroom.realtime.events import publish_project_event

# One statement reads both alarms and maintenance windows, because ingest waits for it.
LOAD_ALARMS_STATEMENT = (
    select(Equipment.id, match_equipment_under_maintenance(bindparam("now")), Alarm)
    .outerjoin(Alarm, (Alarm.equipment_id == Equipment.id) & Alarm.resolved_at.is_(None))
    .where(match_any_parameter(Equipment.id, "equipment_ids"))
)


async def record_transitions(
    session: AsyncSession,
    transitions_by_source: Mapping[AlarmSource, Sequence[Transition]],
    now: datetime,
) -> None:
    if not transitions_by_source:
        return
    equipment_ids = list({source.equipment_id for source in transitions_by_source})
    result = await session.execute(
        LOAD_ALARMS_STATEMENT, {"equipment_ids": equipment_ids, "now": now}
    )
    rows = result.all()
    alarms_by_source = {alarm.source: alarm for _, _, alarm in rows if alarm}
    planned_equipment_ids = {equipment_id for equipment_id, is_planned, _ in rows if is_planned}
    for source, transitions in transitions_by_source.items():
        alarm = alarms_by_source.get(source)
        is_planned = source.equipment_id in planned_equipment_ids
        record_source_transitions(session, source, alarm, transitions, now, is_planned=is_planned)


def record_source_transitions(
    session: AsyncSession,
    source: AlarmSource,
    alarm: Alarm | None,
    transitions: Sequence[Transition],
    now: datetime,
    *,
    is_planned: bool,
) -> None:
    event_name = "alarm:update" if alarm else "alarm:new"
    timeline_events = []
    breach_severities = set()
    for transition in transitions:
        event = None
        if alarm:
            event = lifecycle.apply_transition(alarm, transition, now)
        elif isinstance(transition, Breach):
            alarm, event = lifecycle.raise_alarm(source, transition, now)
        if event:
            timeline_events.append(event)
            if isinstance(transition, Breach):
                breach_severities.add(transition.severity)
    if alarm is None or not timeline_events:
        return

    if breach_severities:
        alarm.is_planned = is_planned
    session.add_all([alarm, *timeline_events])
    if breach_severities - {Severity.WARNING} and not is_planned:
        session.add(AlarmPush(alarm_id=alarm.id, is_repeat=alarm.occurrence_count > 1))
    publish_alarm_change(session, alarm, event_name=event_name)


def publish_alarm_change(
    session: AsyncSession, alarm: Alarm, *, event_name: str = "alarm:update"
) -> None:
    data = AlarmChange.model_validate(alarm)
    publish_project_event(session, project_id=alarm.project_id, name=event_name, data=data)
