"""Points' history by UTC hour."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import Select, Subquery, func, literal_column, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.equipment.models import Point
from plantroom.filters import match_any
from plantroom.telemetry.models import HourlyRollup, Reading

HOUR = timedelta(hours=1)
HOUR_SEC = 3600


class HourlyValue(NamedTuple):
    starts_at: datetime
    average: float
    minimum: float
    maximum: float
    last_value: float
    last_at: datetime
    reading_count: int


ROLLUP_COLUMNS = [HourlyRollup.__table__.c[name] for name in HourlyValue._fields]


def floor_to_hour(instant: datetime) -> datetime:
    return instant.replace(minute=0, second=0, microsecond=0)


def select_hourly_aggregates() -> Select[Any]:
    """Select the fields of `HourlyValue` from `readings`. The caller narrows it to one series."""
    hour = func.date_bin(literal_column("'1 hour'"), Reading.ts, literal_column("'epoch'"))
    return select(
        hour.label("starts_at"),
        func.avg(Reading.value).label("average"),
        func.min(Reading.value).label("minimum"),
        func.max(Reading.value).label("maximum"),
        func.array_agg(aggregate_order_by(Reading.value, Reading.ts.desc()))[1].label("last_value"),
        func.max(Reading.ts).label("last_at"),
        func.count().label("reading_count"),
    ).group_by(hour)


def select_hourly_series(point: Point, *, starts_at: datetime) -> Subquery:
    """Select the hours of `point`, loaded with its equipment, including the unfinished one."""
    rollups = select(*ROLLUP_COLUMNS).where(
        HourlyRollup.series_id == point.series_id, HourlyRollup.starts_at >= starts_at
    )
    if point.equipment.rollup_pending_from is None:
        return rollups.subquery()
    pending_from = floor_to_hour(point.equipment.rollup_pending_from)
    pending_hours = select_hourly_aggregates().where(
        Reading.series_id == point.series_id, Reading.ts >= max(pending_from, starts_at)
    )
    return union_all(rollups.where(HourlyRollup.starts_at < pending_from), pending_hours).subquery()


async def load_hourly_series(
    session: AsyncSession, series_ids: Collection[int], *, starts_at: datetime, ends_at: datetime
) -> dict[int, list[HourlyValue]]:
    """Return each series' rolled-up hours that start in [`starts_at`, `ends_at`), oldest first."""
    rows = await session.execute(
        select(HourlyRollup.series_id, *ROLLUP_COLUMNS)
        .where(
            match_any(HourlyRollup.series_id, series_ids),
            HourlyRollup.starts_at >= starts_at,
            HourlyRollup.starts_at < ends_at,
        )
        .order_by(HourlyRollup.series_id, HourlyRollup.starts_at)
    )
    series: dict[int, list[HourlyValue]] = {series_id: [] for series_id in series_ids}
    for row in rows:
        series[row[0]].append(HourlyValue._make(row[1:]))
    return series
