"""Seeds the last day of readings through ingest, which also raises the staged alarms."""

import asyncio
from datetime import UTC, datetime

import numpy as np
from sqlalchemy import delete, update

from dev.demo.catalog import PointSpec
from dev.demo.counters import compute_counter, load_creation_time
from dev.demo.durations import DAY_SEC, HOUR_SEC, MINUTE_SEC
from dev.demo.faults import OUTAGE_OFFSETS_SEC
from dev.demo.signals import Series, compute_values, get_last_reading_time
from dev.demo.sites import SITES, EquipmentSpec, Site, derive_id, list_equipment
from plantroom.alarms.models import ServerHeartbeat
from plantroom.alarms.offline import detect_offline_equipment
from plantroom.database import SessionFactory
from plantroom.equipment.models import Equipment
from plantroom.gateways.service import authenticate_gateway
from plantroom.jobs.runner import run_job
from plantroom.jobs.schedule import ENERGY_JOB, ROLLUP_JOB
from plantroom.telemetry.ingest import ingest_readings
from plantroom.telemetry.payload import Entry

HISTORY_STEP_SEC = 10 * MINUTE_SEC
RECENT_STEP_SEC = 30


async def seed_recent_readings(session_factory: SessionFactory, now: datetime) -> None:
    started_at = now.timestamp()
    # Multiples of the steps, so that a rerun repeats timestamps instead of adding to them.
    recent_start = (started_at // HISTORY_STEP_SEC - 1) * HISTORY_STEP_SEC
    timestamps = np.concatenate(
        [
            np.arange(get_first_reading_time(now), recent_start, HISTORY_STEP_SEC),
            np.arange(recent_start, started_at, RECENT_STEP_SEC),
        ]
    )
    await asyncio.gather(
        *(ingest_site(session_factory, site, timestamps, started_at=started_at) for site in SITES)
    )
    await seed_outages(session_factory, now)
    await run_history_jobs(session_factory)


def get_first_reading_time(now: datetime) -> float:
    """Return the whole hour, as Unix time, at which seeded history ends and readings begin."""
    return now.timestamp() // HOUR_SEC * HOUR_SEC - DAY_SEC


async def run_history_jobs(session_factory: SessionFactory) -> None:
    await asyncio.gather(*(run_job(job, session_factory) for job in (ENERGY_JOB, ROLLUP_JOB)))


async def ingest_site(
    session_factory: SessionFactory, site: Site, timestamps: Series, *, started_at: float
) -> None:
    async with session_factory() as session:
        gateway = await authenticate_gateway(session, api_key=site.api_key)
        created_at = await load_creation_time(session)
    entries = [
        entry
        for equipment in list_equipment(site)
        for entry in build_entries(
            equipment, timestamps, started_at=started_at, created_at=created_at
        )
    ]
    async with session_factory() as session:
        await ingest_readings(session, gateway, entries)


def build_entries(
    equipment: EquipmentSpec, timestamps: Series, *, started_at: float, created_at: datetime
) -> list[Entry]:
    timestamps = timestamps[timestamps <= get_last_reading_time(equipment, started_at=started_at)]
    series = {
        point.key: compute_point_values(
            equipment, point, timestamps, started_at=started_at, created_at=created_at
        ).tolist()
        for point in equipment.kind.points
    }
    return [
        (equipment.code, round(timestamp * 1000), {key: series[key][index] for key in series})
        for index, timestamp in enumerate(timestamps.tolist())
        if series
    ]


def compute_point_values(
    equipment: EquipmentSpec,
    point: PointSpec,
    timestamps: Series,
    *,
    started_at: float,
    created_at: datetime,
) -> Series:
    """`started_at` is when this run of the demo began, and `created_at` when the first one did."""
    if point.energy_type:
        return compute_counter(equipment, timestamps, created_at=created_at)
    return compute_values(equipment, point, timestamps, started_at=started_at)


async def seed_outages(session_factory: SessionFactory, now: datetime) -> None:
    """Backdate the last contact of the silent equipment, which ingest has just set to `now`."""
    async with session_factory.begin() as session:
        for (site, code), offset_sec in OUTAGE_OFFSETS_SEC.items():
            last_seen_at = datetime.fromtimestamp(now.timestamp() + offset_sec, UTC)
            await session.execute(
                update(Equipment)
                .where(Equipment.id == derive_id(site.key, code))
                .values(last_seen_at=last_seen_at, offline_timer_reset_at=last_seen_at)
            )
        # The time since the previous demo run is not downtime that should pause detection.
        await session.execute(delete(ServerHeartbeat))
        await detect_offline_equipment(session, now)
