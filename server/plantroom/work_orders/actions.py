"""Changes to an existing work order.

A finished order is refused before the caller's rights are checked, so that a technician who was
offline learns that the order is finished, even if it was also reassigned.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.actions import lock_alarms, resolve_alarms
from plantroom.assignments.device_time import DeviceAction
from plantroom.assignments.schemas import WorkChange
from plantroom.assignments.service import authorize_assignee_change, lock_for_assignment
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.errors import ForbiddenError, InvalidInputError
from plantroom.files.models import Image
from plantroom.files.service import validate_image_ids
from plantroom.realtime.events import publish_project_event
from plantroom.versioning import apply_update
from plantroom.work_orders.lifecycle import Transition, apply_transition, require_unfinished
from plantroom.work_orders.models import WorkOrder, WorkOrderState
from plantroom.work_orders.models import WorkOrderEventKind as EventKind
from plantroom.work_orders.schemas import (
    MAX_PHOTO_COUNT,
    WorkOrderAssignment,
    WorkOrderCancellation,
    WorkOrderCompletion,
    WorkOrderPause,
    WorkOrderUpdate,
)


def publish_work_order_change(session: AsyncSession, work_order: WorkOrder) -> None:
    data = WorkChange.model_validate(work_order)
    publish_project_event(session, project_id=data.project_id, name="workOrder:update", data=data)


def record_transition(session: AsyncSession, work_order: WorkOrder, transition: Transition) -> None:
    session.add(apply_transition(work_order, transition, now=get_current_time()))
    publish_work_order_change(session, work_order)


async def lock_unfinished_order(
    session: AsyncSession, principal: Principal, work_order_id: UUID
) -> WorkOrder:
    work_order = await get_scoped(session, principal, WorkOrder, work_order_id, lock=True)
    require_unfinished(work_order)
    return work_order


def authorize_change(
    principal: Principal, work_order: WorkOrder, *, author_id: UUID | None = None
) -> None:
    """Admit a manager, the assignee, and `author_id`, who made what is being changed."""
    if not principal.can_manage and principal.user_id not in (work_order.assignee_id, author_id):
        raise ForbiddenError(
            "not_assignee", f"Work order {work_order.id} is not assigned to {principal.user_id}"
        )


async def update_work_order(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, update: WorkOrderUpdate
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    authorize_change(principal, work_order, author_id=work_order.created_by)
    apply_update(work_order, update)
    publish_work_order_change(session, work_order)


async def assign_work_order(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, values: WorkOrderAssignment
) -> None:
    assignee_id = values.assignee_id
    work_order = await lock_for_assignment(
        session, principal, WorkOrder, work_order_id, assignee_id=assignee_id
    )
    require_unfinished(work_order)
    if assignee_id == work_order.assignee_id:
        return
    authorize_assignee_change(
        principal, work_order, assignee_id=assignee_id, conflict_code="work_order_already_assigned"
    )
    kind = EventKind.ASSIGNED if assignee_id else EventKind.UNASSIGNED
    transition = Transition(kind, principal.user_id, values.performed_at, assignee_id=assignee_id)
    record_transition(session, work_order, transition)


async def start_work_order(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, values: DeviceAction
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    # Nobody can start an order without an assignee, which the transition reports as a conflict.
    if work_order.assignee_id:
        authorize_change(principal, work_order)
    kind = EventKind.RESUMED if work_order.state is WorkOrderState.PAUSED else EventKind.STARTED
    record_transition(session, work_order, Transition(kind, principal.user_id, values.performed_at))


async def pause_work_order(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, values: WorkOrderPause
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    authorize_change(principal, work_order)
    transition = Transition(EventKind.PAUSED, principal.user_id, values.performed_at, values.reason)
    record_transition(session, work_order, transition)


async def complete_work_order(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, values: WorkOrderCompletion
) -> None:
    alarm_id = (await get_scoped(session, principal, WorkOrder, work_order_id)).alarm_id
    unresolved_alarms = []
    if values.resolve_alarm and alarm_id:
        # This locks the equipment, which precedes the work order in the lock order.
        alarms = await lock_alarms(session, principal, alarm_ids=[alarm_id])
        unresolved_alarms = [alarm for alarm in alarms if alarm.resolved_at is None]

    work_order = await lock_unfinished_order(session, principal, work_order_id)
    authorize_change(principal, work_order)
    await attach_photos(session, work_order, values.photos)
    transition = Transition(
        EventKind.COMPLETED, principal.user_id, values.performed_at, values.note
    )
    record_transition(session, work_order, transition)
    if unresolved_alarms:
        await resolve_alarms(
            session, unresolved_alarms, note=values.note, actor_id=principal.user_id
        )


async def cancel_work_order(
    session: AsyncSession,
    principal: Principal,
    *,
    work_order_id: UUID,
    values: WorkOrderCancellation,
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    transition = Transition(
        EventKind.CANCELLED, principal.user_id, values.performed_at, values.reason or None
    )
    record_transition(session, work_order, transition)


async def attach_photos(
    session: AsyncSession, work_order: WorkOrder, image_ids: Sequence[UUID]
) -> None:
    if not image_ids:
        return
    photos = list(dict.fromkeys([*work_order.photos, *image_ids]))
    if len(photos) > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            "too_many_photos",
            f"the order would have {len(photos)} photos; the limit is {MAX_PHOTO_COUNT}",
            field="photos",
        )
    await validate_image_ids(session, image_ids, project_id=work_order.project_id, field="photos")
    work_order.photos = photos


async def add_photos(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, image_ids: Sequence[UUID]
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    await attach_photos(session, work_order, image_ids)
    publish_work_order_change(session, work_order)


async def remove_photo(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID, image_id: UUID
) -> None:
    work_order = await lock_unfinished_order(session, principal, work_order_id)
    image = await get_scoped(session, principal, Image, image_id)
    authorize_change(principal, work_order, author_id=image.uploaded_by)
    work_order.photos = [photo_id for photo_id in work_order.photos if photo_id != image_id]
    publish_work_order_change(session, work_order)
