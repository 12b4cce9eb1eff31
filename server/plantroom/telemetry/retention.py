"""Drops the partitions of `readings` that are past retention.

An hour of a point is compacted when it has a rollup and no readings. Ingest keeps that true by
rejecting readings for it, so compaction is one DROP TABLE and marks no rows.
"""

from collections.abc import Mapping
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

import structlog
from asyncpg import LockNotAvailableError
from sqlalchemy import BigInteger, Double, delete, exists, func, or_, select, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import unnest_rows
from plantroom.database_errors import get_sqlstate
from plantroom.energy.consumption import INTERVAL_SPAN, LOOKAHEAD
from plantroom.energy.models import MeterDay, MeterInterval, MeterMonth, MeterState
from plantroom.equipment.models import Equipment, Point
from plantroom.filters import match_any
from plantroom.gateways.models import RejectionReason
from plantroom.telemetry.hourly_series import HOUR_SEC
from plantroom.telemetry.models import HourlyRollup, PartitionWrite, PendingRollup, Reading
from plantroom.telemetry.partitions import PARTITION_SPAN, get_partition_name, list_partition_weeks
from plantroom.telemetry.payload import ReadingBatch

RETENTION = timedelta(days=90)
# The margin covers a difference between the clocks of the server's machines.
COMPACTION_CHECK_AGE = RETENTION - timedelta(days=1)
# A backfill can spread one hour over many requests, and must not be compacted between them.
MIN_IDLE_TIME = timedelta(hours=1)
# Every query of `readings` queues behind a waiting DROP TABLE.
LOCK_TIMEOUT = "500ms"
SERIES_ID_COLUMNS = (
    HourlyRollup.series_id,
    MeterState.series_id,
    MeterInterval.series_id,
    MeterDay.series_id,
    MeterMonth.series_id,
)

logger = structlog.get_logger()


async def compact_readings(session: AsyncSession, now: datetime) -> bool:
    """Drop the oldest partition that is ready, and return whether one was dropped."""
    for week_start in sorted(await list_partition_weeks(session)):
        if await can_drop_partition(session, week_start, now):
            try:
                async with session.begin_nested():
                    return await drop_partition(session, week_start, now)
            except DBAPIError as error:
                if get_sqlstate(error) != LockNotAvailableError.sqlstate:
                    raise
                logger.info("compaction_postponed", week_start=str(week_start))
                break
    return False


async def can_drop_partition(session: AsyncSession, week_start: date, now: datetime) -> bool:
    ends_at = datetime.combine(week_start + PARTITION_SPAN, time(), UTC)
    if ends_at > now - RETENTION:
        return False
    is_in_use = or_(
        exists().where(
            PartitionWrite.week_start == week_start, PartitionWrite.written_at > now - MIN_IDLE_TIME
        ),
        exists().where(PendingRollup.week_start == week_start),
        exists().where(Equipment.rollup_pending_from < ends_at),
        exists().where(
            MeterState.pending_from < ends_at + LOOKAHEAD + INTERVAL_SPAN,
            MeterState.series_id == Point.series_id,
        ),
    )
    return not await session.scalar(select(is_in_use))


async def drop_partition(session: AsyncSession, week_start: date, now: datetime) -> bool:
    await session.execute(text(f"SET LOCAL lock_timeout = '{LOCK_TIMEOUT}'"))
    await session.execute(text("LOCK TABLE ONLY readings IN ACCESS EXCLUSIVE MODE"))
    # A late reading may have been committed while the lock was awaited.
    if not await can_drop_partition(session, week_start, now):
        return False
    await session.execute(text(f"DROP TABLE {get_partition_name(week_start)}"))
    await session.execute(delete(PartitionWrite).where(PartitionWrite.week_start == week_start))
    return True


async def reject_compacted_hours(
    session: AsyncSession, batch: ReadingBatch, equipment_codes: Mapping[UUID, str]
) -> ReadingBatch:
    """Return `batch` with the readings of compacted hours moved to its rejections."""
    hours = [
        (point.series_id, timestamp - timestamp % HOUR_SEC)
        for point, timestamp in zip(batch.points, batch.timestamps, strict=True)
    ]
    compacted_hours = await find_compacted_hours(session, set(hours))
    result = ReadingBatch(rejections=batch.rejections)
    for index, point in enumerate(batch.points):
        if hours[index] in compacted_hours:
            equipment_code = equipment_codes[point.equipment_id]
            result.reject_reading(equipment_code, point.key, RejectionReason.HOUR_COMPACTED)
        else:
            result.points.append(point)
            result.timestamps.append(batch.timestamps[index])
            result.values.append(batch.values[index])
    return result


async def find_compacted_hours(
    session: AsyncSession, series_hours: set[tuple[int, float]]
) -> set[tuple[int, float]]:
    """Return the compacted ones of the (series_id, Unix time) pairs in `series_hours`.

    The query's lock on `readings` excludes `drop_partition` until the transaction ends.
    """
    hours = unnest_rows(series_hours, series_id=BigInteger(), timestamp=Double())
    last_reading = select(Reading.ts).where(
        Reading.series_id == HourlyRollup.series_id, Reading.ts == HourlyRollup.last_at
    )
    is_compacted = select(last_reading.scalar_subquery().is_(None)).where(
        HourlyRollup.series_id == hours.c.series_id,
        HourlyRollup.starts_at == func.to_timestamp(hours.c.timestamp),
    )
    rows = await session.execute(select(hours).where(is_compacted.scalar_subquery()))
    return {(row.series_id, row.timestamp) for row in rows}


async def delete_orphaned_history(session: AsyncSession, _now: datetime) -> None:
    """Delete the history of deleted projects, whose tables have no foreign key to cascade from."""
    for series_id in SERIES_ID_COLUMNS:
        issued_ids = select(func.generate_series(1, select(func.max(series_id)).scalar_subquery()))
        orphaned_ids = await session.scalars(issued_ids.except_(select(Point.series_id)))
        await session.execute(
            delete(series_id.class_)
            .where(match_any(series_id, orphaned_ids.all()))
            .execution_options(synchronize_session=False)
        )
