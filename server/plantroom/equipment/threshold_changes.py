"""The audit trail of thresholds."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.equipment.models import Point, ThresholdChange
from plantroom.equipment.schemas import Thresholds
from plantroom.pagination import PageQuery, RowPage, SortKey, fetch_page


def record_threshold_change(
    session: AsyncSession, point: Point, *, old_thresholds: Thresholds, actor_id: UUID
) -> None:
    """Record the edit that was just applied to `point`, if it changed a threshold."""
    new_thresholds = Thresholds.model_validate(point)
    if new_thresholds != old_thresholds:
        session.add(
            ThresholdChange(
                point_id=point.id,
                point_version=point.version,
                actor_id=actor_id,
                old_thresholds=old_thresholds.model_dump(),
                new_thresholds=new_thresholds.model_dump(),
            )
        )


async def list_threshold_changes(
    session: AsyncSession, principal: Principal, *, point_id: UUID, query: PageQuery
) -> RowPage[ThresholdChange]:
    await get_scoped(session, principal, Point, point_id)
    statement = (
        select(ThresholdChange)
        .where(ThresholdChange.point_id == point_id)
        .options(joinedload(ThresholdChange.actor))
    )
    order = [SortKey(ThresholdChange.point_version, is_descending=True)]
    return await fetch_page(session, statement, order=order, page=query)
