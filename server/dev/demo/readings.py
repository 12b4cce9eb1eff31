"""Seeds the last day of readings through ingest, which also raises the staged alarms."""

from datetime import UTC, datetime

import numpy as np
from sqlalchemy import delete, update

from dev.demo.faults import DAY_SEC, MINUTE_SEC, SILENCES
from dev.demo.signals import Series, compute_values, get_last_reading_time
from dev.demo.sites import SITES, EquipmentSpec, derive_id, list_equipment
from plantroom.alarms.models import ServerHeartbeat
from plantroom.alarms.offline import detect_offline_equipment
from plantroom.database import SessionFactory
from plantroom.equipment.models import Equipment
from plantroom.gateways.service import authenticate_gateway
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
            np.arange(recent_start - DAY_SEC, recent_start, HISTORY_STEP_SEC),
            np.arange(recent_start, started_at, RECENT_STEP_SEC),
        ]
    )
    for site in SITES:
        async with session_factory() as session:
            gateway = await authenticate_gateway(session, api_key=site.api_key)
        entries = [
            entry
            for equipment in list_equipment(site)
            for entry in build_entries(equipment, timestamps, started_at=started_at)
        ]
        await ingest_readings(session_factory, gateway, entries)
    await stage_silences(session_factory, now)


def build_entries(
    equipment: EquipmentSpec, timestamps: Series, *, started_at: float
) -> list[Entry]:
    timestamps = timestamps[timestamps <= get_last_reading_time(equipment, started_at=started_at)]
    series = {
        point.key: compute_values(equipment, point, timestamps, started_at=started_at).tolist()
        for point in equipment.kind.points
    }
    return [
        (equipment.code, round(timestamp * 1000), {key: series[key][index] for key in series})
        for index, timestamp in enumerate(timestamps.tolist())
        if series
    ]


async def stage_silences(session_factory: SessionFactory, now: datetime) -> None:
    """Backdate the last contact of the silent equipment, which ingest has just set to `now`."""
    async with session_factory.begin() as session:
        for (site, code), offset_sec in SILENCES.items():
            last_seen_at = datetime.fromtimestamp(now.timestamp() + offset_sec, UTC)
            await session.execute(
                update(Equipment)
                .where(Equipment.id == derive_id(site.key, code))
                .values(last_seen_at=last_seen_at, offline_timer_reset_at=last_seen_at)
            )
        # The time since the previous demo run is not downtime that should pause detection.
        await session.execute(delete(ServerHeartbeat))
        await detect_offline_equipment(session, now)
