"""Points' history by UTC hour."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, Subquery, func, literal_column, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plantroom.equipment.models import Point
from plantroom.telemetry.models import HourlyRollup, Reading

HOUR = timedelta(hours=1)
HOUR_SEC = 3600
ROLLUP_COLUMNS = [column for column in HourlyRollup.__table__.c if column.name != "series_id"]


def floor_to_hour(instant: datetime) -> datetime:
    return instant.replace(minute=0, second=0, microsecond=0)


def select_hourly_aggregates() -> Select[Any]:
    """Select `ROLLUP_COLUMNS` from `readings`. The caller narrows it to one series."""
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
