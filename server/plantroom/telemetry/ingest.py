"""Stores one batch of readings and evaluates its thresholds, in one transaction."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.breaches import evaluate_samples
from plantroom.alarms.offline import recover_offline_equipment
from plantroom.alarms.point_configs import PointConfig
from plantroom.alarms.thresholds import Sample
from plantroom.clock import get_current_time
from plantroom.energy.refresh import queue_meter_readings
from plantroom.gateways.contact import record_contact
from plantroom.gateways.models import Gateway
from plantroom.realtime.events import discard_events
from plantroom.telemetry.partitions import create_partitions
from plantroom.telemetry.payload import Entry, ReadingBatch, collect_readings
from plantroom.telemetry.point_cache import PointCache, lock_equipment_by_code
from plantroom.telemetry.retention import COMPACTION_CHECK_AGE, reject_compacted_hours
from plantroom.telemetry.rollups import LATE_READING_AGE, queue_late_readings
from plantroom.telemetry.schemas import IngestResult
from plantroom.telemetry.storage import MissingPartitionError, RepeatedReadingError, insert_readings

MARK_SEEN_STATEMENT = text(
    """
    WITH seen AS (
        UPDATE equipment
        SET last_seen_at = :now,
            rollup_pending_from = least(rollup_pending_from, to_timestamp(:pending_from))
        WHERE id = ANY(:equipment_ids)
        RETURNING id
    )
    SELECT point_id FROM point_breaches JOIN seen ON equipment_id = seen.id
    """
)
# Skipping repeats takes about twice as long, so it lasts only this long after a gateway's repeat.
DEDUPLICATION_PERIOD = timedelta(hours=1)

point_cache = PointCache()
repeat_times_by_gateway: dict[UUID, datetime] = {}


async def ingest_readings(
    session: AsyncSession, gateway: Gateway, entries: list[Entry]
) -> IngestResult:
    """Ingest `entries` from `gateway`, and commit `session`, which must have no changes."""
    try:
        return await commit_skipping_repeats(session, gateway, entries)
    except MissingPartitionError as error:
        await roll_back_batch(session)
        # An entry without `ts` is stamped again on the retry, possibly in the next week.
        await create_partitions(session, {*error.timestamps, get_current_time().timestamp()})
        await session.commit()
    return await commit_skipping_repeats(session, gateway, entries)


async def commit_skipping_repeats(
    session: AsyncSession, gateway: Gateway, entries: list[Entry]
) -> IngestResult:
    repeated_at = repeat_times_by_gateway.get(gateway.id)
    deduplicate = bool(repeated_at and get_current_time() - repeated_at < DEDUPLICATION_PERIOD)
    try:
        return await commit_batch(session, gateway, entries, deduplicate=deduplicate)
    except RepeatedReadingError:
        await roll_back_batch(session)
        repeat_times_by_gateway[gateway.id] = get_current_time()
    return await commit_batch(session, gateway, entries, deduplicate=True)


async def roll_back_batch(session: AsyncSession) -> None:
    # Unlike `rollback`, `reset` leaves the gateway's attributes loaded.
    await session.reset()
    discard_events(session)


async def commit_batch(
    session: AsyncSession, gateway: Gateway, entries: list[Entry], *, deduplicate: bool
) -> IngestResult:
    codes = {equipment_code for equipment_code, _, _ in entries}
    equipment = await lock_equipment_by_code(session, project_id=gateway.project_id, codes=codes)
    points_by_code = await point_cache.get_points(session, equipment)
    # Read under the locks, so that receive times follow the order of commits.
    now = get_current_time()
    batch = collect_readings(entries, points_by_code, now)
    oldest_timestamp = min(batch.timestamps, default=now.timestamp())
    if oldest_timestamp < (now - COMPACTION_CHECK_AGE).timestamp():
        codes_by_id = {item.id: item.code for item in equipment}
        batch = await reject_compacted_hours(session, batch, codes_by_id)

    if batch.points:
        equipment_ids = {point.equipment_id for point in batch.points}
        late_before = (now - LATE_READING_AGE).timestamp()
        # The order matters: evaluation compares the batch with the readings stored before it,
        # and derives each status from `last_seen_at`.
        breaching_point_ids = await mark_equipment_seen(
            session, equipment_ids, now, pending_from=max(oldest_timestamp, late_before)
        )
        await evaluate_samples(session, collect_samples(batch, breaching_point_ids), now)
        await insert_readings(session, batch, deduplicate=deduplicate)
        await queue_meter_readings(session, list_meter_readings(batch))
        if oldest_timestamp < late_before:
            await queue_late_readings(session, batch, now)
        offline_ids = {item.id for item in equipment if item.is_offline}
        await recover_offline_equipment(session, offline_ids & equipment_ids, now)
    await record_contact(session, gateway, rejections=batch.rejections, now=now)
    await session.commit()
    return IngestResult(accepted_count=len(batch.points), rejected_readings=batch.rejections)


def collect_samples(
    batch: ReadingBatch, breaching_point_ids: set[UUID]
) -> dict[PointConfig, list[Sample]]:
    """Return the readings of the points that are in breach, or that `batch` puts in breach."""
    point_ids = breaching_point_ids | {
        point.id
        for point, value in zip(batch.points, batch.values, strict=True)
        if not point.normal_low <= value <= point.normal_high
    }
    samples = defaultdict(list)
    for point, timestamp, value in zip(batch.points, batch.timestamps, batch.values, strict=True):
        if point.id in point_ids:
            samples[point].append(Sample(datetime.fromtimestamp(timestamp, UTC), value))
    return samples


def list_meter_readings(batch: ReadingBatch) -> list[tuple[int, float]]:
    return [
        (point.series_id, timestamp)
        for point, timestamp in zip(batch.points, batch.timestamps, strict=True)
        if point.is_meter
    ]


async def mark_equipment_seen(
    session: AsyncSession, equipment_ids: Collection[UUID], now: datetime, *, pending_from: float
) -> set[UUID]:
    """Return the ids of the equipment's points that are in breach, which saves a round trip."""
    parameters = {"equipment_ids": list(equipment_ids), "now": now, "pending_from": pending_from}
    return set(await session.scalars(MARK_SEEN_STATEMENT, parameters))
