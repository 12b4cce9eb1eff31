"""Round queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, defer, joinedload, selectinload, with_expression

from plantroom.auth.principal import Principal
from plantroom.auth.scope import select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.errors import NotFoundError
from plantroom.filters import match_any, match_values
from plantroom.inspections.models import InspectionRound, RoundState, RoundStop
from plantroom.inspections.schemas import (
    RoundDetail,
    RoundQuery,
    RoundRead,
    RoundSummary,
    RoundValue,
    WorkOrderReference,
)
from plantroom.pagination import Page, SortKey, fetch_page
from plantroom.projects.local_dates import build_today_column
from plantroom.work_orders.models import WorkOrder

RoundSelect = Select[tuple[InspectionRound]]

IS_PENDING_ROUND = InspectionRound.submitted_at.is_(None) & InspectionRound.withdrawn_at.is_(None)
NAME_ORDER = [SortKey(InspectionRound.name), SortKey(InspectionRound.id)]


def match_todays_rounds(today: ColumnElement[date]) -> ColumnElement[bool]:
    is_submitted_today = InspectionRound.submitted_date == today
    return (InspectionRound.due_date >= today) & (IS_PENDING_ROUND | is_submitted_today)


def select_rounds(principal: Principal, project_id: UUID | None = None) -> RoundSelect:
    """Select rounds with everything that `RoundRead` shows."""
    return (
        select_scoped(principal, InspectionRound, project_id)
        .join(InspectionRound.project)
        .options(
            contains_eager(InspectionRound.project),
            joinedload(InspectionRound.assignee),
            joinedload(InspectionRound.submitter),
        )
    )


async def list_rounds(
    session: AsyncSession, principal: Principal, *, query: RoundQuery
) -> Page[RoundRead]:
    statement = await filter_rounds(session, select_rounds(principal, query.project_id), query)
    order = [get_primary_sort_key(query), *NAME_ORDER]
    if query.include_results:
        rows = await fetch_page(session, statement, order=order, page=query)
        return Page[RoundRead].model_validate(rows)
    statement = statement.options(defer(InspectionRound.results, raiseload=True))
    rows = await fetch_page(session, statement, order=order, page=query)
    items = [RoundRead(**dict(RoundSummary.model_validate(row))) for row in rows.items]
    return Page[RoundRead](items=items, next_cursor=rows.next_cursor)


async def filter_rounds(
    session: AsyncSession, statement: RoundSelect, query: RoundQuery
) -> RoundSelect:
    match query.state:
        case "today":
            today = await build_today_column(session, get_current_time())
            statement = statement.where(match_todays_rounds(today))
        case "unsubmitted":
            statement = statement.where(IS_PENDING_ROUND)
        case RoundState.SUBMITTED:
            statement = statement.where(InspectionRound.submitted_at.is_not(None))
        case RoundState():
            statement = statement.where(IS_PENDING_ROUND, InspectionRound.state == query.state)
    if query.is_unassigned:
        statement = statement.where(InspectionRound.assignee_id.is_(None))
    if query.equipment_id:
        statement = (
            statement.join(InspectionRound.stops)
            .where(RoundStop.equipment_id == query.equipment_id)
            .options(with_expression(InspectionRound.stop_flag_count, RoundStop.flag_count))
        )
    filters = match_values(
        {
            InspectionRound.assignee_id: query.assignee_id,
            InspectionRound.template_id: query.template_id,
        }
    )
    return statement.where(filters)


def get_primary_sort_key(query: RoundQuery) -> SortKey:
    if query.state is RoundState.SUBMITTED:
        return SortKey(InspectionRound.submitted_at, is_descending=True)
    is_latest_first = query.state in (None, RoundState.OVERDUE)
    return SortKey(InspectionRound.due_date, is_descending=is_latest_first)


async def get_round_detail(
    session: AsyncSession, principal: Principal, *, round_id: UUID
) -> RoundDetail:
    details = await load_round_details(
        session, select_rounds(principal).where(InspectionRound.id == round_id)
    )
    if not details:
        raise NotFoundError("InspectionRound", round_id)
    return details[0]


async def load_round_details(session: AsyncSession, statement: RoundSelect) -> list[RoundDetail]:
    """Run `statement`, which extends `select_rounds`, in a fixed number of queries."""
    statement = statement.options(
        selectinload(InspectionRound.stops)
        .joinedload(RoundStop.equipment)
        .joinedload(Equipment.building),
        with_expression(InspectionRound.previous_results, select_previous_results()),
    ).execution_options(populate_existing=True)
    rounds = (await session.scalars(statement)).all()
    work_orders = await load_raised_work_orders(session, [row.id for row in rounds])
    details = []
    for inspection_round in rounds:
        detail = RoundDetail.model_validate(inspection_round)
        detail.previous_values = [
            RoundValue.model_validate(result) for result in inspection_round.previous_results or ()
        ]
        detail.work_orders = work_orders[inspection_round.id]
        details.append(detail)
    return details


def select_previous_results() -> ScalarSelect[object]:
    previous_round = aliased(InspectionRound)
    return (
        select(previous_round.results)
        .where(
            previous_round.template_id == InspectionRound.template_id,
            previous_round.submitted_at.is_not(None),
            or_(
                InspectionRound.submitted_at.is_(None),
                previous_round.submitted_at < InspectionRound.submitted_at,
            ),
        )
        .order_by(previous_round.submitted_at.desc())
        .limit(1)
        .scalar_subquery()
    )


async def load_raised_work_orders(
    session: AsyncSession, round_ids: Sequence[UUID]
) -> defaultdict[UUID | None, list[WorkOrderReference]]:
    work_orders = await session.scalars(
        select(WorkOrder)
        .where(match_any(WorkOrder.round_id, round_ids))
        .order_by(WorkOrder.sequence_number)
    )
    references = defaultdict(list)
    for work_order in work_orders:
        references[work_order.round_id].append(WorkOrderReference.model_validate(work_order))
    return references
