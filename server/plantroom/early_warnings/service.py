"""The warnings that the job has stored."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from plantroom.auth.principal import Principal
from plantroom.auth.scope import select_scoped
from plantroom.clock import get_current_time
from plantroom.early_warnings.models import EarlyWarning
from plantroom.early_warnings.schemas import EarlyWarningChange, EarlyWarningQuery
from plantroom.equipment.models import Equipment, Point
from plantroom.errors import NotFoundError
from plantroom.filters import match_values
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.realtime.events import publish_project_event

LIST_ORDER = [SortKey(EarlyWarning.started_at, is_descending=True), SortKey(EarlyWarning.id)]


def select_warnings(
    principal: Principal, project_id: UUID | None = None
) -> Select[tuple[EarlyWarning]]:
    return (
        select_scoped(principal, EarlyWarning, project_id)
        .join(EarlyWarning.point)
        .where(Point.deleted_at.is_(None))
        .options(
            contains_eager(EarlyWarning.point)
            .joinedload(Point.equipment)
            .joinedload(Equipment.building)
        )
    )


async def list_open_warnings(
    session: AsyncSession, principal: Principal, *, query: EarlyWarningQuery
) -> RowPage[EarlyWarning]:
    statement = select_warnings(principal, query.project_id).where(
        EarlyWarning.ended_at.is_(None),
        EarlyWarning.dismissed_at.is_(None),
        match_values({Point.equipment_id: query.equipment_id}),
    )
    return await fetch_page(session, statement, order=LIST_ORDER, page=query)


async def get_warning(
    session: AsyncSession, principal: Principal, *, warning_id: UUID
) -> EarlyWarning:
    warning = await session.scalar(select_warnings(principal).where(EarlyWarning.id == warning_id))
    if warning is None:
        raise NotFoundError("EarlyWarning", warning_id)
    return warning


async def dismiss_warning(
    session: AsyncSession, principal: Principal, *, warning_id: UUID
) -> EarlyWarning:
    warning = await get_warning(session, principal, warning_id=warning_id)
    if warning.dismissed_at is None:
        warning.dismissed_at = get_current_time()
        publish_changes(session, [warning.project_id])
    return warning


def publish_changes(session: AsyncSession, project_ids: Iterable[UUID]) -> None:
    for project_id in set(project_ids):
        publish_project_event(
            session,
            project_id=project_id,
            name="earlyWarning:update",
            data=EarlyWarningChange(project_id=project_id),
        )
