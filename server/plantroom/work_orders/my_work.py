"""Everything that a user's device needs to work offline."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.inspections.models import InspectionRound
from plantroom.inspections.round_queries import IS_PENDING_ROUND, load_round_details, select_rounds
from plantroom.inspections.schemas import RoundDetail
from plantroom.work_orders.models import WorkOrder, WorkOrderState
from plantroom.work_orders.queries import (
    IS_UNFINISHED_ORDER,
    URGENCY_ORDER,
    load_work_order_details,
    select_work_orders,
)
from plantroom.work_orders.schemas import MyWork, WorkOrderDetail

MAX_OWN_ORDER_COUNT = 200
MAX_OWN_ROUND_COUNT = 50
MAX_CLAIMABLE_ORDER_COUNT = 50
MAX_CLAIMABLE_ROUND_COUNT = 20


async def get_my_work(session: AsyncSession, principal: Principal) -> MyWork:
    # One row past each limit shows whether any were left out.
    work_orders = await load_unfinished_orders(
        session, principal, assignee_id=principal.user_id, limit=MAX_OWN_ORDER_COUNT + 1
    )
    rounds = await load_pending_rounds(
        session, principal, assignee_id=principal.user_id, limit=MAX_OWN_ROUND_COUNT + 1
    )
    claimable_work_orders = await load_unfinished_orders(
        session, principal, assignee_id=None, limit=MAX_CLAIMABLE_ORDER_COUNT
    )
    claimable_rounds = await load_pending_rounds(
        session, principal, assignee_id=None, limit=MAX_CLAIMABLE_ROUND_COUNT
    )
    return MyWork(
        work_orders=work_orders[:MAX_OWN_ORDER_COUNT],
        rounds=sort_by_due_date(rounds[:MAX_OWN_ROUND_COUNT]),
        claimable_work_orders=claimable_work_orders,
        claimable_rounds=sort_by_due_date(claimable_rounds),
        is_truncated=len(work_orders) > MAX_OWN_ORDER_COUNT or len(rounds) > MAX_OWN_ROUND_COUNT,
    )


async def load_unfinished_orders(
    session: AsyncSession, principal: Principal, *, assignee_id: UUID | None, limit: int
) -> list[WorkOrderDetail]:
    is_in_progress = WorkOrder.state == WorkOrderState.IN_PROGRESS
    statement = (
        select_work_orders(principal)
        .where(IS_UNFINISHED_ORDER, WorkOrder.assignee_id == assignee_id)
        .order_by(is_in_progress.desc(), *(key.column for key in URGENCY_ORDER))
        .limit(limit)
    )
    return await load_work_order_details(session, statement)


async def load_pending_rounds(
    session: AsyncSession, principal: Principal, *, assignee_id: UUID | None, limit: int
) -> list[RoundDetail]:
    """Prefer started and current rounds, so that a backlog of overdue ones cannot displace them."""
    statement = (
        select_rounds(principal)
        .where(IS_PENDING_ROUND, InspectionRound.assignee_id == assignee_id)
        .order_by(
            InspectionRound.started_at.is_(None),
            InspectionRound.due_date.desc(),
            InspectionRound.id,
        )
        .limit(limit)
    )
    return await load_round_details(session, statement)


def sort_by_due_date(rounds: list[RoundDetail]) -> list[RoundDetail]:
    return sorted(rounds, key=lambda detail: (detail.due_date, detail.name))
