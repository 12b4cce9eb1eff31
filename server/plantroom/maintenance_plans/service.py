"""Plans. Writes lock the project first, so that a plan's equipment is not deleted meanwhile."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.sql.base import ExecutableOption

from plantroom.assignments.service import lock_assignee, lock_for_assignment, lock_records
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.filters import match_any, match_values
from plantroom.local_time import get_local_day
from plantroom.maintenance_plans.models import MaintenancePlan
from plantroom.maintenance_plans.recurrence import find_next_occurrence
from plantroom.maintenance_plans.scheduling import raise_planned_orders
from plantroom.maintenance_plans.schemas import (
    MaintenancePlanCreate,
    MaintenancePlanQuery,
    MaintenancePlanUpdate,
)
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.versioning import apply_update


def build_read_options() -> list[ExecutableOption]:
    return [
        joinedload(MaintenancePlan.project),
        joinedload(MaintenancePlan.assignee),
        joinedload(MaintenancePlan.equipment).joinedload(Equipment.building),
        joinedload(MaintenancePlan.unfinished_work_order),
    ]


async def list_plans(
    session: AsyncSession, principal: Principal, *, query: MaintenancePlanQuery
) -> RowPage[MaintenancePlan]:
    statement = (
        select_scoped(principal, MaintenancePlan, query.project_id)
        .where(match_values({MaintenancePlan.equipment_id: query.equipment_id}))
        .options(*build_read_options())
    )
    order = [SortKey(MaintenancePlan.next_date), SortKey(MaintenancePlan.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_plan(
    session: AsyncSession, principal: Principal, *, plan_id: UUID
) -> MaintenancePlan:
    return await get_scoped(
        session, principal, MaintenancePlan, plan_id, options=build_read_options()
    )


async def create_plan(
    session: AsyncSession, principal: Principal, *, values: MaintenancePlanCreate
) -> MaintenancePlan:
    project = await lock_owning_project(session, principal, Equipment, values.equipment_id)
    await get_scoped(session, principal, Equipment, values.equipment_id, lock=True)
    await lock_assignee(session, principal, assignee_id=values.assignee_id, project_id=project.id)
    plan = MaintenancePlan(id=uuid4(), project_id=project.id, **values.model_dump())
    session.add(plan)
    await schedule_plan(session, plan, zone=project.zone)
    return plan


async def update_plan(
    session: AsyncSession, principal: Principal, *, plan_id: UUID, update: MaintenancePlanUpdate
) -> None:
    project = await lock_owning_project(session, principal, MaintenancePlan, plan_id)
    plan = await lock_for_assignment(
        session, principal, MaintenancePlan, plan_id, assignee_id=update.assignee_id
    )
    previous_recurrence = plan.recurrence
    apply_update(plan, update)
    if plan.recurrence != previous_recurrence:
        await schedule_plan(session, plan, zone=project.zone)


async def schedule_plan(session: AsyncSession, plan: MaintenancePlan, *, zone: ZoneInfo) -> None:
    """Set the next date of `plan`, and raise its order at once if that date is today."""
    now = get_current_time()
    today = get_local_day(now, zone)
    earliest_date = today + timedelta(days=1) if plan.last_raised_date == today else today
    plan.next_date = find_next_occurrence(plan.recurrence, earliest_date=earliest_date)
    if plan.next_date == today:
        await raise_planned_orders(session, [plan], zone=zone, now=now)


async def delete_plan(session: AsyncSession, principal: Principal, *, plan_id: UUID) -> None:
    plan = await get_scoped(session, principal, MaintenancePlan, plan_id, lock=True)
    plan.deleted_at = get_current_time()


async def delete_equipment_plans(session: AsyncSession, equipment_ids: Sequence[UUID]) -> None:
    plans = await lock_records(
        session,
        MaintenancePlan,
        match_any(MaintenancePlan.equipment_id, equipment_ids),
        MaintenancePlan.deleted_at.is_(None),
    )
    for plan in plans:
        plan.deleted_at = get_current_time()
