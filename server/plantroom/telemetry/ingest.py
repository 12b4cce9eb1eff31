"""Stores one batch of readings and evaluates its thresholds, in one transaction."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from asyncpg import CheckViolationError
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.breaches import evaluate_samples
from plantroom.alarms.models import PointBreach
from plantroom.alarms.offline import recover_offline_equipment
from plantroom.alarms.point_configs import PointConfig
from plantroom.alarms.thresholds import Sample
from plantroom.clock import get_current_time
from plantroom.database import SessionFactory
from plantroom.database_errors import get_sqlstate
from plantroom.energy.refresh import queue_meter_readings
from plantroom.equipment.models import PointKind
from plantroom.filters import match_any
from plantroom.gateways.contact import record_contact
from plantroom.gateways.models import Gateway
from plantroom.telemetry.partitions import create_partitions
from plantroom.telemetry.payload import Entry, ReadingBatch, collect_readings
from plantroom.telemetry.point_cache import PointCache, lock_equipment_by_code
from plantroom.telemetry.retention import COMPACTION_CHECK_AGE, reject_compacted_hours
from plantroom.telemetry.rollups import LATE_READING_AGE, queue_late_readings
from plantroom.telemetry.schemas import IngestResult

MARK_SEEN_STATEMENT = text(
    """
    UPDATE equipment
    SET last_seen_at = :now,
        rollup_pending_from = least(rollup_pending_from, to_timestamp(:pending_from))
    WHERE id = ANY(:equipment_ids)
    """
)
INSERT_READINGS_STATEMENT = text(
    """
    INSERT INTO readings (series_id, ts, value)
    SELECT
        unnest(CAST(:series_ids AS bigint[])),
        to_timestamp(unnest(CAST(:timestamps AS float8[]))),
        unnest(CAST(:values AS float8[]))
    ON CONFLICT DO NOTHING
    """
)

point_cache = PointCache()


class MissingPartitionError(Exception):
    def __init__(self, timestamps: Collection[float]) -> None:
        self.timestamps = timestamps


async def ingest_readings(
    session_factory: SessionFactory, gateway: Gateway, entries: list[Entry]
) -> IngestResult:
    """Ingest `entries` from `gateway`. The readings are committed when this returns."""
    try:
        return await commit_batch(session_factory, gateway, entries)
    except MissingPartitionError as error:
        async with session_factory.begin() as session:
            # An entry without `ts` is stamped again on the retry, possibly in the next week.
            await create_partitions(session, {*error.timestamps, get_current_time().timestamp()})
        return await commit_batch(session_factory, gateway, entries)


async def commit_batch(
    session_factory: SessionFactory, gateway: Gateway, entries: list[Entry]
) -> IngestResult:
    async with session_factory.begin() as session:
        codes = {equipment_code for equipment_code, _, _ in entries}
        equipment = await lock_equipment_by_code(
            session, project_id=gateway.project_id, codes=codes
        )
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
            samples = await select_samples_to_evaluate(session, batch, equipment_ids)
            # The order matters: evaluation compares the batch with the readings stored before it,
            # and derives each status from `last_seen_at`.
            await mark_equipment_seen(
                session, equipment_ids, now, pending_from=max(oldest_timestamp, late_before)
            )
            await evaluate_samples(session, samples, now)
            await insert_readings(session, batch)
            await queue_meter_readings(session, list_meter_readings(batch))
            if oldest_timestamp < late_before:
                await queue_late_readings(session, batch, now)
            offline_ids = {item.id for item in equipment if item.is_offline}
            await recover_offline_equipment(session, offline_ids & equipment_ids, now)
        await record_contact(session, gateway, rejections=batch.rejections, now=now)
    return IngestResult(accepted_count=len(batch.points), rejected_readings=batch.rejections)


async def select_samples_to_evaluate(
    session: AsyncSession, batch: ReadingBatch, equipment_ids: Collection[UUID]
) -> dict[PointConfig, list[Sample]]:
    """Return the readings of the points that are in breach, or that `batch` puts in breach."""
    point_ids = set(
        await session.scalars(
            select(PointBreach.point_id).where(match_any(PointBreach.equipment_id, equipment_ids))
        )
    )
    point_ids.update(
        point.id
        for point, value in zip(batch.points, batch.values, strict=True)
        if not point.normal_low <= value <= point.normal_high
    )
    samples = defaultdict(list)
    for point, timestamp, value in zip(batch.points, batch.timestamps, batch.values, strict=True):
        if point.id in point_ids:
            samples[point].append(Sample(datetime.fromtimestamp(timestamp, UTC), value))
    return samples


def list_meter_readings(batch: ReadingBatch) -> list[tuple[int, float]]:
    return [
        (point.series_id, timestamp)
        for point, timestamp in zip(batch.points, batch.timestamps, strict=True)
        if point.kind is PointKind.METER
    ]


async def mark_equipment_seen(
    session: AsyncSession, equipment_ids: Collection[UUID], now: datetime, *, pending_from: float
) -> None:
    parameters = {"equipment_ids": list(equipment_ids), "now": now, "pending_from": pending_from}
    await session.execute(MARK_SEEN_STATEMENT, parameters)


async def insert_readings(session: AsyncSession, batch: ReadingBatch) -> None:
    parameters = {
        "series_ids": [point.series_id for point in batch.points],
        "timestamps": batch.timestamps,
        "values": batch.values,
    }
    try:
        await session.execute(INSERT_READINGS_STATEMENT, parameters)
    except IntegrityError as error:
        # `readings` has no CHECK constraint, so this state means that a row has no partition.
        if get_sqlstate(error) == CheckViolationError.sqlstate:
            raise MissingPartitionError(batch.timestamps) from error
        raise
