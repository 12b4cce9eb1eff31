"""The work order state machine. Its functions change an order and return the timeline entries."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from plantroom.assignments.device_time import clamp_device_time
from plantroom.errors import ConflictError
from plantroom.work_orders.models import WorkOrder, WorkOrderEvent
from plantroom.work_orders.models import WorkOrderEventKind as EventKind
from plantroom.work_orders.models import WorkOrderState as State

UNFINISHED_STATES = {State.OPEN, State.ASSIGNED, State.IN_PROGRESS, State.PAUSED}
# The states in which each event can occur, and the state that it leads to.
TRANSITIONS: dict[EventKind, tuple[set[State], State]] = {
    EventKind.CREATED: ({State.OPEN}, State.OPEN),
    EventKind.ASSIGNED: (UNFINISHED_STATES, State.ASSIGNED),
    EventKind.UNASSIGNED: (UNFINISHED_STATES - {State.OPEN}, State.OPEN),
    EventKind.STARTED: ({State.ASSIGNED}, State.IN_PROGRESS),
    EventKind.PAUSED: ({State.IN_PROGRESS}, State.PAUSED),
    EventKind.RESUMED: ({State.PAUSED}, State.IN_PROGRESS),
    EventKind.COMPLETED: (UNFINISHED_STATES, State.DONE),
    EventKind.CANCELLED: (UNFINISHED_STATES, State.CANCELLED),
}
# The error code of a change that the order's current state does not allow.
CONFLICT_CODES = {
    State.OPEN: "work_order_unassigned",
    State.ASSIGNED: "work_order_not_started",
    State.IN_PROGRESS: "work_order_already_started",
    State.PAUSED: "work_order_already_paused",
    State.DONE: "work_order_already_done",
    State.CANCELLED: "work_order_already_cancelled",
}


@dataclass(frozen=True)
class Transition:
    kind: EventKind
    actor_id: UUID | None
    performed_at: datetime | None = None
    note: str | None = None
    assignee_id: UUID | None = None


def require_state(work_order: WorkOrder, allowed_states: set[State]) -> None:
    if work_order.state not in allowed_states:
        raise ConflictError(
            CONFLICT_CODES[work_order.state],
            f"state must be {' or '.join(sorted(allowed_states))}, got {work_order.state}",
        )


def require_unfinished(work_order: WorkOrder) -> None:
    require_state(work_order, UNFINISHED_STATES)


def open_work_order(work_order: WorkOrder) -> list[WorkOrderEvent]:
    """Start the timeline of a new order, which has its id, creation time and any assignee."""
    work_order.state = State.OPEN
    work_order.worked_sec = 0
    work_order.last_event_at = work_order.created_at
    actor_id, assignee_id = work_order.created_by, work_order.assignee_id
    transitions = [Transition(EventKind.CREATED, actor_id)]
    if assignee_id:
        transitions.append(Transition(EventKind.ASSIGNED, actor_id, assignee_id=assignee_id))
    return [
        apply_transition(work_order, transition, now=work_order.created_at)
        for transition in transitions
    ]


def apply_transition(
    work_order: WorkOrder, transition: Transition, *, now: datetime
) -> WorkOrderEvent:
    allowed_states, next_state = TRANSITIONS[transition.kind]
    require_state(work_order, allowed_states)
    occurred_at = clamp_device_time(
        transition.performed_at, now=now, earliest=work_order.last_event_at
    )
    if work_order.running_since:
        work_order.worked_sec += round((occurred_at - work_order.running_since).total_seconds())
    work_order.state, work_order.last_event_at = next_state, occurred_at

    if transition.kind in (EventKind.ASSIGNED, EventKind.UNASSIGNED):
        work_order.assignee_id = transition.assignee_id
    if next_state not in UNFINISHED_STATES:
        work_order.finished_at = occurred_at
    if next_state is State.DONE:
        work_order.done_at = occurred_at
        work_order.completed_by = transition.actor_id
        work_order.completion_note = transition.note
    return WorkOrderEvent(
        work_order_id=work_order.id,
        kind=transition.kind,
        occurred_at=occurred_at,
        actor_id=transition.actor_id,
        assignee_id=transition.assignee_id,
        note=transition.note,
    )
