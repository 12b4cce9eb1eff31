"""Changes to a person's role, scope or active flag, with their effects on other domains."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.assignments.models import AssignableRecord
from plantroom.assignments.service import AssignableT, lock_records
from plantroom.inspections.models import InspectionRound, InspectionTemplate
from plantroom.inspections.round_actions import change_round_assignee
from plantroom.inspections.round_queries import IS_PENDING_ROUND
from plantroom.maintenance_plans.models import MaintenancePlan
from plantroom.realtime.events import publish_access_change
from plantroom.staff import service as staff_service
from plantroom.staff.models import Role, Staff
from plantroom.staff.schemas import StaffUpdate
from plantroom.work_orders.actions import record_transition
from plantroom.work_orders.lifecycle import Transition
from plantroom.work_orders.models import WorkOrder, WorkOrderEventKind
from plantroom.work_orders.queries import IS_UNFINISHED_ORDER
from plantroom.work_orders.schemas import AssignmentCounts

UNFINISHED_CONDITIONS: dict[type[AssignableRecord], ColumnElement[bool]] = {
    InspectionTemplate: InspectionTemplate.deleted_at.is_(None),
    MaintenancePlan: MaintenancePlan.deleted_at.is_(None),
    InspectionRound: IS_PENDING_ROUND,
    WorkOrder: IS_UNFINISHED_ORDER,
}


@dataclass(frozen=True)
class StaffAccess:
    user_id: UUID
    active: bool
    role: Role
    project_ids: Collection[UUID]


def get_access(staff: Staff) -> StaffAccess:
    return StaffAccess(staff.user_id, staff.active, staff.role, staff.project_ids)


def match_lost_assignments(
    model: type[AssignableRecord], access: StaffAccess
) -> ColumnElement[bool]:
    """Return the condition of a person's unfinished records that `access` does not cover."""
    is_assigned = (model.assignee_id == access.user_id) & UNFINISHED_CONDITIONS[model]
    if not access.active:
        return is_assigned
    if access.role is Role.ADMIN:
        return false()
    return is_assigned & model.project_id.not_in(access.project_ids)


async def update_staff(session: AsyncSession, *, user_id: UUID, update: StaffUpdate) -> Staff:
    staff = await staff_service.update_staff(session, user_id=user_id, update=update)
    # Defaults come first: their locks wait for a running job, whose new work is then found too.
    await clear_default_assignee(session, get_access(staff))
    await unassign_work(session, get_access(staff))
    publish_access_change(session, user_id=user_id)
    return staff


async def clear_default_assignee(session: AsyncSession, access: StaffAccess) -> None:
    records: list[InspectionTemplate | MaintenancePlan] = [
        *await lock_lost_assignments(session, InspectionTemplate, access),
        *await lock_lost_assignments(session, MaintenancePlan, access),
    ]
    for record in records:
        record.assignee_id = None
        record.version += 1


async def unassign_work(session: AsyncSession, access: StaffAccess) -> None:
    for inspection_round in await lock_lost_assignments(session, InspectionRound, access):
        change_round_assignee(session, inspection_round, None)
    transition = Transition(WorkOrderEventKind.UNASSIGNED, actor_id=None)
    for work_order in await lock_lost_assignments(session, WorkOrder, access):
        record_transition(session, work_order, transition)


async def lock_lost_assignments(
    session: AsyncSession, model: type[AssignableT], access: StaffAccess
) -> Sequence[AssignableT]:
    return await lock_records(session, model, match_lost_assignments(model, access))


async def count_lost_assignments(
    session: AsyncSession, *, user_id: UUID, update: StaffUpdate
) -> AssignmentCounts:
    """Count what `update_staff` would unassign."""
    staff = await staff_service.get_staff(session, user_id=user_id)
    changes = update.model_dump(include={"active", "role", "project_ids"}, exclude_unset=True)
    access = replace(get_access(staff), **changes)

    async def count_records(model: type[AssignableRecord]) -> int:
        statement = select(func.count(model.id)).where(match_lost_assignments(model, access))
        return (await session.execute(statement)).scalar_one()

    return AssignmentCounts(
        work_order_count=await count_records(WorkOrder),
        round_count=await count_records(InspectionRound),
        template_count=await count_records(InspectionTemplate),
        plan_count=await count_records(MaintenancePlan),
    )
