"""The alarm state machine. Each function changes an alarm and returns its timeline entry."""

from datetime import datetime
from uuid import UUID, uuid4

from plantroom.alarms.models import Alarm, AlarmEvent, AlarmEventKind, AlarmState
from plantroom.alarms.transitions import (
    AlarmSource,
    Breach,
    Recovery,
    Severity,
    Transition,
    ValueChange,
)
from plantroom.errors import ConflictError

NEXT_STATES: dict[AlarmState, set[AlarmState]] = {
    AlarmState.ACTIVE: {AlarmState.ACKNOWLEDGED, AlarmState.RESOLVED},
    AlarmState.ACKNOWLEDGED: {AlarmState.RESOLVED},
    AlarmState.RESOLVED: set(),
}


def raise_alarm(source: AlarmSource, breach: Breach) -> tuple[Alarm, AlarmEvent]:
    alarm = Alarm(
        id=uuid4(),
        **source._asdict(),
        severity=breach.severity,
        code=breach.code,
        limit=breach.limit,
        value=breach.value,
        state=AlarmState.ACTIVE,
        started_at=breach.started_at,
        last_breach_started_at=breach.started_at,
        occurrence_count=1,
    )
    return alarm, build_event(alarm, AlarmEventKind.RAISED, breach.started_at)


def apply_transition(alarm: Alarm, transition: Transition) -> AlarmEvent | None:
    """Update the unresolved `alarm` with what detection reported about its source."""
    match transition:
        case Breach():
            return apply_breach(alarm, transition)
        case Recovery() if alarm.recovered_at is None:
            alarm.recovered_at = transition.recovered_at
            return build_event(alarm, AlarmEventKind.RECOVERED, transition.recovered_at)
        case ValueChange():
            alarm.value = transition.value
    return None


def apply_breach(alarm: Alarm, breach: Breach) -> AlarmEvent | None:
    is_more_severe = alarm.severity is Severity.WARNING and breach.severity is Severity.ALARM
    if is_more_severe:
        alarm.severity = breach.severity
    alarm.code, alarm.limit, alarm.value = breach.code, breach.limit, breach.value

    if alarm.recovered_at is not None:
        alarm.state = AlarmState.ACTIVE
        alarm.recovered_at = alarm.ack_at = alarm.ack_by = None
        alarm.last_breach_started_at = breach.started_at
        alarm.occurrence_count += 1
        return build_event(alarm, AlarmEventKind.REPEATED, breach.started_at)
    if is_more_severe:
        return build_event(alarm, AlarmEventKind.SEVERITY_RAISED, breach.started_at)
    return None


def acknowledge_alarm(alarm: Alarm, *, actor_id: UUID, now: datetime) -> AlarmEvent:
    change_state(alarm, AlarmState.ACKNOWLEDGED)
    alarm.ack_by, alarm.ack_at = actor_id, now
    return build_event(alarm, AlarmEventKind.ACKNOWLEDGED, now, actor_id)


def resolve_alarm(alarm: Alarm, *, note: str, actor_id: UUID | None, now: datetime) -> AlarmEvent:
    change_state(alarm, AlarmState.RESOLVED)
    alarm.resolved_by, alarm.resolved_at, alarm.resolve_note = actor_id, now, note
    return build_event(alarm, AlarmEventKind.RESOLVED, now, actor_id)


def can_change_state(alarm: Alarm, state: AlarmState) -> bool:
    return state in NEXT_STATES[alarm.state]


def change_state(alarm: Alarm, state: AlarmState) -> None:
    if not can_change_state(alarm, state):
        raise ConflictError(
            f"alarm_already_{alarm.state}",
            f"Alarm {alarm.id} cannot go from {alarm.state} to {state}",
        )
    alarm.state = state


def build_event(
    alarm: Alarm, kind: AlarmEventKind, occurred_at: datetime, actor_id: UUID | None = None
) -> AlarmEvent:
    return AlarmEvent(alarm_id=alarm.id, kind=kind, occurred_at=occurred_at, actor_id=actor_id)
