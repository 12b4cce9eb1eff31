"""Keeps `hourly_rollups` up to date.

Ingest records what is pending. For recent readings it sets `Equipment.rollup_pending_from` in an
update that it makes anyway. Late readings are queued by point and week, so that an old reading
does not cause every hour since then to be rolled up again.
"""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, case, delete, select, text, true, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import TIMESTAMP, unnest_rows
from plantroom.equipment.models import Equipment, Point
from plantroom.filters import match_any
from plantroom.telemetry.hourly_series import (
    HOUR_SEC,
    floor_to_hour,
    select_hourly_aggregates,
)
from plantroom.telemetry.models import HourlyRollup, PendingRollup, Reading
from plantroom.telemetry.partitions import get_week_start, record_partition_writes
from plantroom.telemetry.payload import MAX_CLOCK_LEAD_SEC, ReadingBatch

LATE_READING_AGE = timedelta(hours=3)
# Ingest waits for the rows that a batch has locked, so batches are small.
EQUIPMENT_BATCH_SIZE = 100
QUEUE_BATCH_SIZE = 100
QUEUE_HOURS_STATEMENT = text(
    """
    INSERT INTO pending_rollups (series_id, week_start, starts_at, ends_at, queued_at)
    SELECT series_id, week_start, to_timestamp(min(hour)), to_timestamp(max(hour)) + '1 hour', :now
    FROM unnest(
        CAST(:series_ids AS bigint[]), CAST(:hours AS float8[]), CAST(:week_starts AS date[])
    ) AS late (series_id, hour, week_start)
    GROUP BY series_id, week_start
    ON CONFLICT (series_id, week_start) DO UPDATE
    SET starts_at = least(pending_rollups.starts_at, excluded.starts_at),
        ends_at = greatest(pending_rollups.ends_at, excluded.ends_at)
    """
)


async def queue_late_readings(session: AsyncSession, batch: ReadingBatch, now: datetime) -> None:
    late_before = (now - LATE_READING_AGE).timestamp()
    late_hours = {
        (point.series_id, timestamp - timestamp % HOUR_SEC)
        for point, timestamp in zip(batch.points, batch.timestamps, strict=True)
        if timestamp < late_before
    }
    if not late_hours:
        return
    series_ids, hours = zip(*late_hours, strict=True)
    weeks_by_hour = {hour: get_week_start(hour) for hour in set(hours)}
    week_starts = [weeks_by_hour[hour] for hour in hours]
    parameters = {"series_ids": series_ids, "hours": hours, "week_starts": week_starts, "now": now}
    await session.execute(QUEUE_HOURS_STATEMENT, parameters)
    await record_partition_writes(session, set(week_starts), now)


async def roll_up_readings(session: AsyncSession, now: datetime) -> bool:
    """Roll up one batch of finished hours, and return whether more may be pending."""
    equipment_count = await roll_up_recent_readings(session, floor_to_hour(now))
    range_count = await roll_up_late_readings(session)
    return equipment_count == EQUIPMENT_BATCH_SIZE or range_count == QUEUE_BATCH_SIZE


async def roll_up_recent_readings(session: AsyncSession, current_hour: datetime) -> int:
    rows = await session.execute(
        select(Equipment.id, Equipment.rollup_pending_from)
        .where(Equipment.rollup_pending_from < current_hour)
        .order_by(Equipment.rollup_pending_from)
        .limit(EQUIPMENT_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    first_hours = {row.id: floor_to_hour(row.rollup_pending_from) for row in rows}
    if not first_hours:
        return 0

    points = await session.execute(
        select(Point.series_id, Point.equipment_id).where(
            match_any(Point.equipment_id, first_hours)
        )
    )
    await store_rollups(
        session, [(row.series_id, first_hours[row.equipment_id], current_hour) for row in points]
    )
    clock_lead = timedelta(seconds=MAX_CLOCK_LEAD_SEC)
    may_have_newer_readings = Equipment.last_seen_at >= current_hour - clock_lead
    await session.execute(
        update(Equipment)
        .where(match_any(Equipment.id, first_hours))
        .values(rollup_pending_from=case((may_have_newer_readings, current_hour)))
    )
    return len(first_hours)


async def roll_up_late_readings(session: AsyncSession) -> int:
    key_columns = list(PendingRollup.__table__.primary_key)
    oldest_keys = (
        select(*key_columns)
        .order_by(PendingRollup.queued_at)
        .limit(QUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    result = await session.execute(
        delete(PendingRollup)
        .where(tuple_(*key_columns).in_(select(oldest_keys)))
        .returning(PendingRollup.series_id, PendingRollup.starts_at, PendingRollup.ends_at)
        .execution_options(synchronize_session=False)
    )
    if ranges := result.all():
        await store_rollups(session, ranges)
    return len(ranges)


async def store_rollups(session: AsyncSession, hour_ranges: Collection[Sequence[object]]) -> None:
    """Roll up each (series_id, starts_at, ends_at). A compacted hour keeps its rollup."""
    ranges = unnest_rows(
        hour_ranges, series_id=BigInteger(), starts_at=TIMESTAMP, ends_at=TIMESTAMP
    )
    hours = (
        select_hourly_aggregates()
        .where(
            Reading.series_id == ranges.c.series_id,
            Reading.ts >= ranges.c.starts_at,
            Reading.ts < ranges.c.ends_at,
        )
        .lateral()
    )
    statement = insert(HourlyRollup).from_select(
        ["series_id", *hours.c.keys()],
        select(ranges.c.series_id, hours).join_from(ranges, hours, true()),
    )
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_hourly_rollups",
            set_={column.name: statement.excluded[column.name] for column in hours.c},
        )
    )
