"""Raises the work orders of plans whose date has come."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.assignments.service import lock_records
from plantroom.filters import match_any
from plantroom.local_time import get_day_end, get_local_day
from plantroom.maintenance_plans.models import MaintenancePlan
from plantroom.maintenance_plans.recurrence import find_next_occurrence
from plantroom.projects.local_dates import lock_next_due_project
from plantroom.work_orders.creation import add_work_order
from plantroom.work_orders.models import WorkOrder, WorkOrderSource
from plantroom.work_orders.queries import IS_UNFINISHED_ORDER


def build_planned_order(plan: MaintenancePlan, *, zone: ZoneInfo, now: datetime) -> WorkOrder:
    due_date = get_local_day(now, zone) + timedelta(days=plan.due_after_days)
    return WorkOrder(
        id=uuid4(),
        project_id=plan.project_id,
        equipment_id=plan.equipment_id,
        source=WorkOrderSource.PLAN,
        plan_id=plan.id,
        title=plan.title,
        description=plan.description,
        priority=plan.priority,
        assignee_id=plan.assignee_id,
        due_at=get_day_end(due_date, zone),
        created_at=now,
    )


async def raise_planned_orders(
    session: AsyncSession, plans: Sequence[MaintenancePlan], *, zone: ZoneInfo, now: datetime
) -> None:
    """Raise at most one order for each of the due `plans`, whose locks the caller holds.

    A plan with an unfinished order skips its date. Postponing the date instead would raise the
    same job again as soon as it is done.
    """
    today = get_local_day(now, zone)
    is_planned = match_any(WorkOrder.plan_id, [plan.id for plan in plans])
    skipped_plan_ids = set(
        await session.scalars(select(WorkOrder.plan_id).where(is_planned, IS_UNFINISHED_ORDER))
    )
    for plan in plans:
        if plan.id not in skipped_plan_ids:
            add_work_order(session, build_planned_order(plan, zone=zone, now=now))
            plan.last_raised_date = today
        plan.next_date = find_next_occurrence(
            plan.recurrence, earliest_date=today + timedelta(days=1)
        )


async def raise_due_planned_orders(session: AsyncSession, now: datetime) -> bool:
    """Raise the planned orders of one project, and return whether there was such a project."""
    project = await lock_next_due_project(session, MaintenancePlan.next_date, now)
    if project is None:
        return False
    plans = await lock_records(
        session,
        MaintenancePlan,
        MaintenancePlan.project_id == project.id,
        MaintenancePlan.deleted_at.is_(None),
        MaintenancePlan.next_date <= get_local_day(now, project.zone),
    )
    await raise_planned_orders(session, plans, zone=project.zone, now=now)
    return True
