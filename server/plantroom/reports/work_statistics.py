"""The work figures of a report. The caller has checked that the project is in scope."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, SQLColumnExpression, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.inspections.models import InspectionRound
from plantroom.reports.months import LocalMonth
from plantroom.reports.schemas import Punctuality, TechnicianWork
from plantroom.staff.models import Staff
from plantroom.work_orders.models import WorkOrder, WorkOrderState


async def load_work_order_punctuality(
    session: AsyncSession, project_id: UUID, month: LocalMonth, now: datetime
) -> Punctuality:
    result = await session.execute(
        select_punctuality(WorkOrder.done_at, WorkOrder.due_at, now).where(
            WorkOrder.project_id == project_id,
            WorkOrder.state != WorkOrderState.CANCELLED,
            month.match_time(WorkOrder.due_at),
        )
    )
    return Punctuality.model_validate(result.one())


async def load_round_punctuality(
    session: AsyncSession, project_id: UUID, month: LocalMonth, today: date
) -> Punctuality:
    result = await session.execute(
        select_punctuality(InspectionRound.submitted_date, InspectionRound.due_date, today).where(
            InspectionRound.project_id == project_id,
            InspectionRound.withdrawn_at.is_(None),
            month.match_date(InspectionRound.due_date),
        )
    )
    return Punctuality.model_validate(result.one())


def select_punctuality(
    completion: SQLColumnExpression[Any], deadline: SQLColumnExpression[Any], now: date
) -> Select[Any]:
    """The three arguments are either all times or all local dates."""
    on_time_count = func.count().filter(completion <= deadline)
    upcoming_count = func.count().filter(completion.is_(None), deadline >= now)
    # Rounded down, so that only all of the work shows as 100%.
    percent = func.trunc(
        100 * on_time_count / func.nullif(func.count() - upcoming_count, 0, type_=Integer), 1
    )
    return select(
        percent.label("on_time_percent"),
        on_time_count.label("on_time_count"),
        func.count().filter(completion > deadline).label("late_count"),
        func.count().filter(completion.is_(None), deadline < now).label("overdue_count"),
        upcoming_count.label("upcoming_count"),
    )


async def list_technician_work(
    session: AsyncSession, project_id: UUID, month: LocalMonth
) -> list[TechnicianWork]:
    work_orders = select(
        WorkOrder.completed_by.label("user_id"),
        literal(False).label("is_round"),
        WorkOrder.worked_sec,
        (WorkOrder.done_at > WorkOrder.due_at).label("is_late"),
    ).where(WorkOrder.project_id == project_id, month.match_time(WorkOrder.done_at))
    rounds = select(
        InspectionRound.submitted_by,
        literal(True),
        literal(0),
        InspectionRound.submitted_date > InspectionRound.due_date,
    ).where(
        InspectionRound.project_id == project_id,
        InspectionRound.withdrawn_at.is_(None),
        month.match_date(InspectionRound.submitted_date),
    )
    work = union_all(work_orders, rounds).subquery()
    rows = await session.execute(
        select(
            Staff.user_id,
            Staff.name,
            func.count().filter(~work.c.is_round).label("work_order_count"),
            func.sum(work.c.worked_sec).label("worked_sec"),
            func.count().filter(work.c.is_round).label("round_count"),
            func.count().filter(work.c.is_late).label("late_count"),
        )
        .join_from(Staff, work, work.c.user_id == Staff.user_id)
        .group_by(Staff.user_id)
        .order_by(func.count().desc(), Staff.name, Staff.user_id)
    )
    return [TechnicianWork.model_validate(row) for row in rows]
