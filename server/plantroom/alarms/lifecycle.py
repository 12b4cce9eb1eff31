"""The alarm state machine. A transition changes an alarm and returns its timeline entry."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from plantroom.alarms.models import Alarm, AlarmEvent, AlarmEventKind, AlarmState, EscalationLevel
from plantroom.alarms.transitions import AlarmSource, Breach, Recovery, Severity, Transition
from plantroom.errors import ConflictError
from plantroom.staff.models import Staff

NEXT_STATES: dict[AlarmState, set[AlarmState]] = {
    AlarmState.ACTIVE: {AlarmState.ACKNOWLEDGED, AlarmState.RESOLVED},
    AlarmState.ACKNOWLEDGED: {AlarmState.RESOLVED},
    AlarmState.RESOLVED: set(),
}


def raise_alarm(source: AlarmSource, breach: Breach, now: datetime) -> tuple[Alarm, AlarmEvent]:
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
        alerted_at=get_alert_time(breach, now),
    )
    return alarm, build_event(alarm, AlarmEventKind.RAISED, breach.started_at)


def apply_transition(alarm: Alarm, transition: Transition, now: datetime) -> AlarmEvent | None:
    """Update the unresolved `alarm` with what detection reported about its source."""
    match transition:
        case Breach():
            return apply_breach(alarm, transition, now)
        case Recovery() if alarm.recovered_at is None:
            alarm.recovered_at = transition.recovered_at
            return build_event(alarm, AlarmEventKind.RECOVERED, transition.recovered_at)
    return None


def apply_breach(alarm: Alarm, breach: Breach, now: datetime) -> AlarmEvent | None:
    if breach.severity is Severity.ALARM:
        alarm.severity = breach.severity
    alarm.code, alarm.limit, alarm.value = breach.code, breach.limit, breach.value

    if alarm.recovered_at is not None:
        alarm.state = AlarmState.ACTIVE
        alarm.recovered_at = alarm.ack_at = alarm.ack_by = None
        alarm.last_breach_started_at = breach.started_at
        alarm.occurrence_count += 1
        restart_escalation(alarm, alerted_at=get_alert_time(breach, now))
        return build_event(alarm, AlarmEventKind.REPEATED, breach.started_at)
    if breach.severity is Severity.ALARM and alarm.alerted_at is None:
        restart_escalation(alarm, alerted_at=now)
        return build_event(alarm, AlarmEventKind.SEVERITY_RAISED, breach.started_at)
    return None


def get_alert_time(breach: Breach, now: datetime) -> datetime | None:
    # Not the onset, which for a backfilled or offline alarm would use up the time to react.
    return None if breach.severity is Severity.WARNING else now


def restart_escalation(alarm: Alarm, *, alerted_at: datetime | None) -> None:
    alarm.alerted_at = alerted_at
    alarm.escalation_level = alarm.escalated_at = None


def escalate_alarm(
    alarm: Alarm, *, level: EscalationLevel, recipients: Sequence[Staff], now: datetime
) -> AlarmEvent:
    alarm.escalation_level, alarm.escalated_at = level, now
    event = build_event(alarm, AlarmEventKind.ESCALATED, now)
    event.recipients = [{"user_id": str(staff.user_id), "name": staff.name} for staff in recipients]
    return event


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
