"""Turns transitions into alarm rows and events. The caller holds the equipment locks."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms import lifecycle
from plantroom.alarms.models import Alarm
from plantroom.alarms.schemas import AlarmChange
from plantroom.alarms.transitions import AlarmSource, Breach, Transition
from plantroom.filters import match_any
from plantroom.realtime.events import publish_project_event


async def record_transitions(
    session: AsyncSession, transitions_by_source: Mapping[AlarmSource, Sequence[Transition]]
) -> None:
    if not transitions_by_source:
        return
    equipment_ids = {source.equipment_id for source in transitions_by_source}
    unresolved_alarms = await session.scalars(
        select(Alarm).where(
            match_any(Alarm.equipment_id, equipment_ids), Alarm.resolved_at.is_(None)
        )
    )
    alarms_by_source = {alarm.source: alarm for alarm in unresolved_alarms}
    for source, transitions in transitions_by_source.items():
        record_source_transitions(session, source, alarms_by_source.get(source), transitions)


def record_source_transitions(
    session: AsyncSession,
    source: AlarmSource,
    alarm: Alarm | None,
    transitions: Sequence[Transition],
) -> None:
    event_name = "alarm:update" if alarm else "alarm:new"
    timeline_events = []
    for transition in transitions:
        if alarm is None and isinstance(transition, Breach):
            alarm, first_event = lifecycle.raise_alarm(source, transition)
            timeline_events.append(first_event)
        elif alarm and (event := lifecycle.apply_transition(alarm, transition)):
            timeline_events.append(event)
    if alarm and timeline_events:
        session.add_all([alarm, *timeline_events])
        publish_alarm_change(session, alarm, event_name=event_name)


def publish_alarm_change(
    session: AsyncSession, alarm: Alarm, *, event_name: str = "alarm:update"
) -> None:
    data = AlarmChange.model_validate(alarm)
    publish_project_event(session, project_id=alarm.project_id, name=event_name, data=data)
