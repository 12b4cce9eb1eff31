"""Counts of unfinished work, in total and per person."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.assignments.service import match_assignable_staff
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, match_scope
from plantroom.clock import get_current_time
from plantroom.filters import match_any
from plantroom.inspections.models import InspectionRound, RoundState
from plantroom.inspections.round_queries import IS_PENDING_ROUND, match_todays_rounds
from plantroom.pagination import Page, PageQuery, ProjectPageQuery, SortKey, fetch_page
from plantroom.projects.local_dates import build_today_column
from plantroom.projects.models import Project
from plantroom.staff.models import Role, Staff, StaffProject
from plantroom.work_orders.models import WorkOrder, WorkOrderState
from plantroom.work_orders.queries import IS_UNFINISHED_ORDER, match_overdue_orders
from plantroom.work_orders.schemas import (
    RoundTotals,
    StaffWorkload,
    WorkOrderCounts,
    WorkOrderTotals,
    WorkSummary,
)

# Technicians, then managers, then admins.
STAFF_ORDER = [SortKey(Staff.role, is_descending=True), SortKey(Staff.name), SortKey(Staff.user_id)]


def select_order_counts(principal: Principal, project_id: UUID | None) -> Select[Any]:
    """Select the fields of `WorkOrderTotals`."""
    count = func.count()
    return select(
        count.label("open_count"),
        count.filter(WorkOrder.state == WorkOrderState.IN_PROGRESS).label("in_progress_count"),
        count.filter(match_overdue_orders(get_current_time())).label("overdue_count"),
        count.filter(WorkOrder.assignee_id.is_(None)).label("unassigned_count"),
    ).where(match_scope(principal, WorkOrder, project_id), IS_UNFINISHED_ORDER)


async def get_work_summary(
    session: AsyncSession, principal: Principal, *, project_id: UUID | None
) -> WorkSummary:
    order_counts = await session.execute(select_order_counts(principal, project_id))
    return WorkSummary(
        work_orders=WorkOrderTotals.model_validate(order_counts.one()),
        rounds=await count_rounds(session, match_scope(principal, InspectionRound, project_id)),
    )


async def count_rounds(session: AsyncSession, is_in_scope: ColumnElement[bool]) -> RoundTotals:
    today = await build_today_column(session, get_current_time())
    today_counts = await session.execute(
        select(
            func.count().label("today_count"),
            func.count(InspectionRound.submitted_at).label("today_submitted_count"),
        )
        .join_from(InspectionRound, Project)
        .where(is_in_scope, match_todays_rounds(today))
    )
    pending_counts = await session.execute(
        select(
            func.count().filter(InspectionRound.state == RoundState.OVERDUE).label("overdue_count"),
            func.count().filter(InspectionRound.assignee_id.is_(None)).label("unassigned_count"),
        ).where(is_in_scope, IS_PENDING_ROUND)
    )
    return RoundTotals(**today_counts.one()._asdict(), **pending_counts.one()._asdict())


async def list_assignees(
    session: AsyncSession, principal: Principal, *, project_id: UUID, query: PageQuery
) -> Page[StaffWorkload]:
    await get_scoped(session, principal, Project, project_id)
    order_counts = select_order_counts(principal, project_id=None)
    return await fetch_workloads(session, match_assignable_staff(project_id), order_counts, query)


async def list_technician_workloads(
    session: AsyncSession, principal: Principal, *, query: ProjectPageQuery
) -> Page[StaffWorkload]:
    project_ids = select(Project.id).where(match_scope(principal, Project, query.project_id))
    is_member = Staff.memberships.any(StaffProject.project_id.in_(project_ids))
    is_listed = Staff.active & (Staff.role == Role.TECHNICIAN) & is_member
    order_counts = select_order_counts(principal, query.project_id)
    return await fetch_workloads(session, is_listed, order_counts, query)


async def fetch_workloads(
    session: AsyncSession,
    is_listed: ColumnElement[bool],
    order_counts: Select[Any],
    query: PageQuery,
) -> Page[StaffWorkload]:
    staff = await fetch_page(session, select(Staff).where(is_listed), order=STAFF_ORDER, page=query)
    page = Page[StaffWorkload].model_validate(staff)
    workloads = {workload.user_id: workload for workload in page.items}
    rows = await session.execute(
        order_counts.add_columns(WorkOrder.assignee_id)
        .where(match_any(WorkOrder.assignee_id, workloads))
        .group_by(WorkOrder.assignee_id)
    )
    for row in rows:
        workloads[row.assignee_id].work_orders = WorkOrderCounts.model_validate(row)
    return page
