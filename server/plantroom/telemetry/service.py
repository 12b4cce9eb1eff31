"""Queries of stored readings."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from statistics import median_low
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Numeric, Select, Subquery, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Point
from plantroom.local_time import get_day_start, get_local_day
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.models import Project
from plantroom.telemetry.hourly_series import HOUR, select_hourly_series
from plantroom.telemetry.models import Reading
from plantroom.telemetry.schemas import ReadingQuery, Trend, TrendBucket, TrendRange

# The span of each range, and that of its buckets.
TREND_SPANS = {
    TrendRange.DAY: (timedelta(hours=24), timedelta(minutes=5)),
    TrendRange.WEEK: (timedelta(days=7), timedelta(hours=1)),
    TrendRange.QUARTER: (timedelta(days=90), timedelta(hours=6)),
    TrendRange.YEAR: (timedelta(days=365), timedelta(days=1)),
}
# Fewer buckets do not show how often a point reports.
MIN_BUCKET_COUNT_FOR_INTERVAL = 6


async def list_readings(
    session: AsyncSession, principal: Principal, *, query: ReadingQuery
) -> RowPage[Reading]:
    point = await get_scoped(session, principal, Point, query.point_id)
    statement = select(Reading).where(Reading.series_id == point.series_id)
    order = [SortKey(Reading.ts, is_descending=True)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_trend(
    session: AsyncSession, principal: Principal, *, point_id: UUID, trend_range: TrendRange
) -> Trend:
    point = await get_scoped(
        session, principal, Point, point_id, options=[joinedload(Point.equipment)]
    )
    project = await get_scoped(session, principal, Project, point.project_id)
    now = get_current_time()
    trend_span, bucket_span = TREND_SPANS[trend_range]
    starts_at = now - trend_span
    source = (
        select_readings(point, starts_at=starts_at)
        if bucket_span < HOUR
        else select_hourly_series(point, starts_at=starts_at)
    )
    origin = get_bucket_origin(now, project.zone)
    rows = await session.execute(select_buckets(source, bucket_span, origin))
    buckets = [TrendBucket.model_validate(row) for row in rows]
    bucket_sec = int(bucket_span.total_seconds())
    interval_sec = estimate_interval_sec(buckets) or bucket_sec
    return Trend(
        starts_at=starts_at,
        ends_at=now,
        bucket_sec=bucket_sec,
        max_gap_sec=interval_sec + point.equipment.offline_timeout_sec,
        buckets=buckets,
    )


def estimate_interval_sec(buckets: Sequence[TrendBucket]) -> int | None:
    """Return the median distance of `buckets`, or None if there are too few."""
    if len(buckets) < MIN_BUCKET_COUNT_FOR_INTERVAL:
        return None
    return median_low(
        int((later.starts_at - earlier.starts_at).total_seconds())
        for earlier, later in pairwise(buckets)
    )


def get_bucket_origin(now: datetime, zone: ZoneInfo) -> datetime:
    """Return the first whole UTC hour of the local day, so that daily buckets match local dates."""
    midnight = get_day_start(get_local_day(now, zone), zone)
    return midnight + timedelta(minutes=-midnight.minute % 60)


def select_readings(point: Point, *, starts_at: datetime) -> Subquery:
    """Select each reading in the shape of a rollup."""
    return (
        select(
            Reading.ts.label("starts_at"),
            *(Reading.value.label(name) for name in ("average", "minimum", "maximum")),
            literal(1).label("reading_count"),
        )
        .where(Reading.series_id == point.series_id, Reading.ts >= starts_at)
        .subquery()
    )


def select_buckets(source: Subquery, bucket_span: timedelta, origin: datetime) -> Select[Any]:
    bucket_start = func.date_bin(bucket_span, source.c.starts_at, origin)
    # PostgreSQL raises an error when a floating-point division underflows.
    value_sum = cast(func.sum(source.c.average * source.c.reading_count), Numeric)
    return (
        select(
            bucket_start.label("starts_at"),
            (value_sum / func.sum(source.c.reading_count)).label("average"),
            func.min(source.c.minimum).label("minimum"),
            func.max(source.c.maximum).label("maximum"),
        )
        .group_by(bucket_start)
        .order_by(bucket_start)
    )
