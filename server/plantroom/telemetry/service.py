"""Queries of stored readings."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Point
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.telemetry.models import Reading
from plantroom.telemetry.schemas import ReadingQuery, Trend, TrendBucket

TREND_SPAN = timedelta(hours=24)
BUCKET_SPAN = timedelta(minutes=5)
BUCKET_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


async def list_readings(
    session: AsyncSession, principal: Principal, *, query: ReadingQuery
) -> RowPage[Reading]:
    point = await get_scoped(session, principal, Point, query.point_id)
    statement = select(Reading).where(Reading.series_id == point.series_id)
    order = [SortKey(Reading.ts, is_descending=True)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_trend(session: AsyncSession, principal: Principal, *, point_id: UUID) -> Trend:
    point = await get_scoped(
        session, principal, Point, point_id, options=[joinedload(Point.equipment)]
    )
    now = get_current_time()
    bucket_start = func.date_bin(BUCKET_SPAN, Reading.ts, BUCKET_ORIGIN).label("starts_at")
    rows = await session.execute(
        select(
            bucket_start,
            func.avg(Reading.value).label("average"),
            func.min(Reading.value).label("minimum"),
            func.max(Reading.value).label("maximum"),
        )
        .where(Reading.series_id == point.series_id, Reading.ts >= now - TREND_SPAN)
        .group_by(bucket_start)
        .order_by(bucket_start)
    )
    bucket_sec = int(BUCKET_SPAN.total_seconds())
    return Trend(
        starts_at=now - TREND_SPAN,
        ends_at=now,
        bucket_sec=bucket_sec,
        max_gap_sec=bucket_sec + point.equipment.offline_timeout_sec,
        buckets=[TrendBucket.model_validate(row) for row in rows],
    )
