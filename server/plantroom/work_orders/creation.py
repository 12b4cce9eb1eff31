"""Creates work orders: by hand, from an alarm, or from an answer in a round."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from plantroom.alarms.actions import lock_alarms
from plantroom.alarms.models import Alarm
from plantroom.alarms.recording import publish_alarm_change
from plantroom.assignments.device_time import clamp_device_time
from plantroom.assignments.service import lock_assignee, lock_records
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.errors import ConflictError, InvalidInputError, flush_unique
from plantroom.inspections.answers import parse_answer
from plantroom.inspections.models import InspectionRound
from plantroom.inspections.round_actions import publish_round_change
from plantroom.inspections.schemas import RoundResult
from plantroom.inspections.submission import get_item, parse_items, validate_stop_ids
from plantroom.work_orders.actions import (
    attach_photos,
    publish_work_order_change,
    record_transition,
)
from plantroom.work_orders.lifecycle import Transition, open_work_order
from plantroom.work_orders.models import WorkOrder, WorkOrderEventKind, WorkOrderSource
from plantroom.work_orders.queries import IS_UNFINISHED_ORDER
from plantroom.work_orders.schemas import MAX_PHOTO_COUNT, WorkOrderCreate


async def create_work_order(
    session: AsyncSession, principal: Principal, *, values: WorkOrderCreate
) -> WorkOrder:
    """Return a new order, or the unfinished order that `values.alarm_id` already has."""
    alarm = await lock_source_alarm(session, principal, values)
    # The lock makes a concurrent deletion of the equipment wait, and then find this order.
    equipment = await get_scoped(session, principal, Equipment, values.equipment_id, lock=True)
    await lock_assignee(
        session, principal, assignee_id=values.assignee_id, project_id=equipment.project_id
    )
    if alarm and (existing_order := await lock_alarm_order(session, alarm)):
        await merge_request(session, principal, existing_order, values)
        return existing_order

    work_order = build_work_order(
        values, project_id=equipment.project_id, actor_id=principal.user_id, now=get_current_time()
    )
    await attach_photos(session, work_order, values.photos)
    if values.round_id:
        options = [selectinload(InspectionRound.stops)]
        inspection_round = await get_scoped(
            session, principal, InspectionRound, values.round_id, options=options
        )
        link_round(work_order, inspection_round, values)
        publish_round_change(session, inspection_round)
    add_work_order(session, work_order)
    error = ConflictError("duplicate_id", f"Work order {work_order.id} already exists", field="id")
    await flush_unique(session, index_name="pk_work_orders", error=error)
    if alarm:
        link_alarm(alarm, work_order)
        publish_alarm_change(session, alarm)
    return work_order


def build_work_order(
    values: WorkOrderCreate, *, project_id: UUID, actor_id: UUID, now: datetime
) -> WorkOrder:
    return WorkOrder(
        id=values.id or uuid4(),
        project_id=project_id,
        equipment_id=values.equipment_id,
        title=values.title,
        description=values.description,
        priority=values.priority,
        due_at=values.due_at,
        assignee_id=values.assignee_id,
        photos=[],
        source=WorkOrderSource.ALARM if values.alarm_id else WorkOrderSource.MANUAL,
        alarm_id=values.alarm_id,
        created_by=actor_id,
        created_at=clamp_device_time(values.performed_at, now=now),
    )


def add_work_order(session: AsyncSession, work_order: WorkOrder) -> None:
    session.add_all([work_order, *open_work_order(work_order)])
    publish_work_order_change(session, work_order)


async def lock_source_alarm(
    session: AsyncSession, principal: Principal, values: WorkOrderCreate
) -> Alarm | None:
    if values.alarm_id is None:
        return None
    [alarm] = await lock_alarms(session, principal, alarm_ids=[values.alarm_id])
    if alarm.equipment_id != values.equipment_id:
        raise InvalidInputError(
            "invalid_alarm",
            f"Alarm {alarm.id} does not belong to equipment {values.equipment_id}",
            field="alarmId",
        )
    return alarm


async def lock_alarm_order(session: AsyncSession, alarm: Alarm) -> WorkOrder | None:
    work_orders = await lock_records(
        session, WorkOrder, WorkOrder.alarm_id == alarm.id, IS_UNFINISHED_ORDER
    )
    return next(iter(work_orders), None)


async def merge_request(
    session: AsyncSession, principal: Principal, work_order: WorkOrder, values: WorkOrderCreate
) -> None:
    """Keep the photos of a repeated request, and its assignee if the order has none.

    The actions that an offline device queued behind the request can then apply to `work_order`.
    """
    await attach_photos(session, work_order, values.photos)
    if values.assignee_id and work_order.assignee_id is None:
        transition = Transition(
            WorkOrderEventKind.ASSIGNED,
            principal.user_id,
            values.performed_at,
            assignee_id=values.assignee_id,
        )
        record_transition(session, work_order, transition)
    elif values.photos:
        publish_work_order_change(session, work_order)


def link_alarm(alarm: Alarm, work_order: WorkOrder) -> None:
    alarm.work_order_id, alarm.work_order_number = work_order.id, work_order.number


def link_round(
    work_order: WorkOrder, inspection_round: InspectionRound, values: WorkOrderCreate
) -> None:
    """Give `work_order` the item, the answer and the stop's submitted photos."""
    equipment_id = values.equipment_id
    validate_stop_ids(inspection_round, [equipment_id], field="equipmentId")
    results = [RoundResult.model_validate(result) for result in inspection_round.results]
    stop_results = [result for result in results if result.equipment_id == equipment_id]
    work_order.source, work_order.round_id = WorkOrderSource.INSPECTION, inspection_round.id

    if values.item_id:
        item = get_item(parse_items(inspection_round), values.item_id, field="itemId")
        submitted_answers = {result.item_id: result.value for result in stop_results}
        answer = parse_answer(item, values.answer, field="answer")
        work_order.item = item.model_dump()
        work_order.answer = submitted_answers.get(item.id) if answer is None else answer
    else:
        [stop] = [stop for stop in inspection_round.stops if stop.equipment_id == equipment_id]
        work_order.answer = values.answer or stop.unreachable_reason

    stop_photos = [image_id for result in stop_results for image_id in result.photos]
    work_order.photos = list(dict.fromkeys([*work_order.photos, *stop_photos]))[:MAX_PHOTO_COUNT]
