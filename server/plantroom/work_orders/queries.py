"""Work order queries."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from plantroom.alarms.models import Alarm
from plantroom.auth.principal import Principal
from plantroom.auth.scope import select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.errors import NotFoundError
from plantroom.filters import match_search, match_values
from plantroom.inspections.models import InspectionRound
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.work_orders.lifecycle import UNFINISHED_STATES
from plantroom.work_orders.models import NUMBER_PREFIX, WorkOrder, WorkOrderEvent, WorkOrderState
from plantroom.work_orders.schemas import WorkOrderDetail, WorkOrderQuery

WorkOrderSelect = Select[tuple[WorkOrder]]

IS_UNFINISHED_ORDER = WorkOrder.finished_at.is_(None)
# Later than any valid `due_at`, so that orders without one sort last.
NO_DUE_TIME = datetime(9000, 1, 1, tzinfo=UTC)
URGENCY_ORDER = [
    SortKey(WorkOrder.priority),
    SortKey(func.coalesce(WorkOrder.due_at, NO_DUE_TIME)),
    SortKey(WorkOrder.created_at),
    SortKey(WorkOrder.id),
]
FINISH_ORDER = [SortKey(WorkOrder.finished_at, is_descending=True), SortKey(WorkOrder.id)]
CREATION_ORDER = [SortKey(WorkOrder.created_at, is_descending=True), SortKey(WorkOrder.id)]


def match_overdue_orders(now: datetime) -> ColumnElement[bool]:
    return IS_UNFINISHED_ORDER & (WorkOrder.due_at < now)


def select_work_orders(principal: Principal, project_id: UUID | None = None) -> WorkOrderSelect:
    """Select work orders with everything that `WorkOrderRead` shows."""
    return (
        select_scoped(principal, WorkOrder, project_id)
        .join(WorkOrder.equipment)
        .options(
            contains_eager(WorkOrder.equipment).joinedload(Equipment.building),
            joinedload(WorkOrder.project),
            joinedload(WorkOrder.assignee),
            joinedload(WorkOrder.completer),
        )
    )


async def list_work_orders(
    session: AsyncSession, principal: Principal, *, query: WorkOrderQuery
) -> RowPage[WorkOrder]:
    statement = select_work_orders(principal, query.project_id).where(*build_filters(query))
    if query.state is None:
        order = URGENCY_ORDER if query.is_overdue else CREATION_ORDER
    elif query.state == "unfinished" or query.state in UNFINISHED_STATES:
        statement, order = statement.where(IS_UNFINISHED_ORDER), URGENCY_ORDER
    else:
        statement, order = statement.where(~IS_UNFINISHED_ORDER), FINISH_ORDER
    return await fetch_page(session, statement, order=order, page=query)


def build_filters(query: WorkOrderQuery) -> list[ColumnElement[bool]]:
    number = func.concat(NUMBER_PREFIX, WorkOrder.sequence_number)
    filters = [
        match_search(query.search, WorkOrder.title, number, Equipment.name, Equipment.code),
        match_values(
            {
                WorkOrder.state: query.state if isinstance(query.state, WorkOrderState) else None,
                WorkOrder.assignee_id: query.assignee_id,
                WorkOrder.equipment_id: query.equipment_id,
                WorkOrder.plan_id: query.plan_id,
            }
        ),
    ]
    if query.is_unassigned:
        filters.append(WorkOrder.assignee_id.is_(None))
    if query.is_overdue:
        filters.append(match_overdue_orders(get_current_time()))
    return filters


async def get_work_order_detail(
    session: AsyncSession, principal: Principal, *, work_order_id: UUID
) -> WorkOrderDetail:
    details = await load_work_order_details(
        session, select_work_orders(principal).where(WorkOrder.id == work_order_id)
    )
    if not details:
        raise NotFoundError("WorkOrder", work_order_id)
    return details[0]


async def load_work_order_details(
    session: AsyncSession, statement: WorkOrderSelect
) -> list[WorkOrderDetail]:
    """Run `statement`, which extends `select_work_orders`, in a fixed number of queries."""
    statement = statement.options(
        joinedload(WorkOrder.alarm).joinedload(Alarm.point),
        joinedload(WorkOrder.round).load_only(
            InspectionRound.name, InspectionRound.state, InspectionRound.due_date
        ),
        selectinload(WorkOrder.timeline).options(
            joinedload(WorkOrderEvent.actor), joinedload(WorkOrderEvent.assignee)
        ),
    ).execution_options(populate_existing=True)
    return [WorkOrderDetail.model_validate(row) for row in await session.scalars(statement)]
