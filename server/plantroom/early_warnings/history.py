"""Loads hourly history as arrays.

PostgreSQL packs the hours of a point into one binary value. A run reads 511 hours of every point,
and a Python object for each would occupy the event loop.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np
from sqlalchemy import BigInteger, ColumnElement, FromClause, LargeBinary, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import TIMESTAMP, unnest_rows
from plantroom.early_warnings.detector import PointHistory
from plantroom.equipment.models import Point
from plantroom.equipment.schemas import Thresholds
from plantroom.telemetry.hourly_series import (
    HOUR,
    HOUR_SEC,
    floor_to_hour,
    select_hourly_aggregates,
)
from plantroom.telemetry.models import HourlyRollup, PendingRollup, Reading

VALUE_NAMES = ("average", "minimum", "maximum")
PACKED_HOUR = np.dtype([("timestamp", ">f8"), ("values", ">f8", len(VALUE_NAMES))])


def pack_hours(hours: FromClause) -> ColumnElement[bytes]:
    """Aggregate the rows of `hours` into an array of `PACKED_HOUR`."""
    packed_hour: ColumnElement[bytes] = func.float8send(func.date_part("epoch", hours.c.starts_at))
    for name in VALUE_NAMES:
        packed_hour = packed_hour.op("||")(func.float8send(hours.c[name]))
    return func.coalesce(func.string_agg(packed_hour, b"", type_=LargeBinary), b"")


async def load_rolled_up_hours(
    session: AsyncSession, hour_ranges: Collection[tuple[int, datetime, datetime]]
) -> dict[int, bytes]:
    """Return the packed rollups of each (series_id, starts_at, ends_at), by series."""
    ranges = unnest_rows(
        hour_ranges, series_id=BigInteger(), starts_at=TIMESTAMP, ends_at=TIMESTAMP
    )
    packed_hours = select(pack_hours(HourlyRollup.__table__)).where(
        HourlyRollup.series_id == ranges.c.series_id,
        HourlyRollup.starts_at >= ranges.c.starts_at,
        HourlyRollup.starts_at < ranges.c.ends_at,
    )
    rows = await session.execute(select(ranges.c.series_id, packed_hours.scalar_subquery()))
    return dict(rows.tuples().all())


async def load_pending_hours(session: AsyncSession, point: Point, now: datetime) -> bytes:
    """Return the packed hours of `point`, loaded with its equipment, that await their rollup."""
    late_ranges = await session.execute(
        select(PendingRollup.starts_at, PendingRollup.ends_at).where(
            PendingRollup.series_id == point.series_id
        )
    )
    pending_ranges = list(late_ranges.tuples())
    if pending_from := point.equipment.rollup_pending_from:
        pending_ranges.append((floor_to_hour(pending_from), floor_to_hour(now)))
    ranges = unnest_rows(pending_ranges, starts_at=TIMESTAMP, ends_at=TIMESTAMP)
    hours = (
        select_hourly_aggregates()
        .where(
            Reading.series_id == point.series_id,
            Reading.ts >= ranges.c.starts_at,
            Reading.ts < ranges.c.ends_at,
        )
        .lateral()
    )
    result = await session.execute(select(pack_hours(hours)).join_from(ranges, hours, true()))
    return result.scalar_one()


def build_history(
    point: Point,
    time_zone: str,
    packed_arrays: Sequence[bytes],
    *,
    starts_at: datetime,
    ends_at: datetime,
) -> PointHistory:
    """An hour that is in several of `packed_arrays` takes its values from the last."""
    hour_count = (ends_at - starts_at) // HOUR
    values = np.full((len(VALUE_NAMES), hour_count), np.nan)
    for packed_array in packed_arrays:
        hours = np.frombuffer(packed_array, PACKED_HOUR)
        indices = ((hours["timestamp"] - starts_at.timestamp()) // HOUR_SEC).astype(int)
        is_in_range = (indices >= 0) & (indices < hour_count)
        values[:, indices[is_in_range]] = hours["values"][is_in_range].T
    return PointHistory(starts_at, values, Thresholds.model_validate(point), ZoneInfo(time_zone))
