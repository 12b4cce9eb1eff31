"""Seeds the history before the last day. A rerun continues each series from its last hour."""

import asyncio
from datetime import datetime

import numpy as np
from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import catalog
from dev.demo.counters import load_creation_time
from dev.demo.durations import DAY_SEC, HOUR_SEC
from dev.demo.energy import seed_energy
from dev.demo.readings import compute_point_values, get_first_reading_time, run_history_jobs
from dev.demo.signals import Series
from dev.demo.sites import RIVERSIDE, SITES, EquipmentSpec, list_equipment
from plantroom.database import SessionFactory
from plantroom.equipment.models import Point
from plantroom.filters import match_any
from plantroom.telemetry.models import HourlyRollup

MAIN_PLANT_KINDS = (
    catalog.CHILLER,
    catalog.CHILLED_WATER_PUMP,
    catalog.COOLING_TOWER,
    catalog.TRANSFORMER,
)
SAMPLE_OFFSETS_SEC = np.array([600, 1800, 3000])

INSERT_ROLLUPS_STATEMENT = text(
    """
    INSERT INTO hourly_rollups (
        series_id, starts_at, last_at, reading_count, average, minimum, maximum, last_value
    )
    SELECT :series_id, to_timestamp(hour), to_timestamp(hour + :last_offset_sec), :reading_count,
        average, minimum, maximum, last_value
    FROM (
        SELECT unnest(CAST(:hours AS float8[])) AS hour,
            unnest(CAST(:averages AS float8[])) AS average,
            unnest(CAST(:minima AS float8[])) AS minimum,
            unnest(CAST(:maxima AS float8[])) AS maximum,
            unnest(CAST(:last_values AS float8[])) AS last_value
    ) AS hours
    """
)


async def seed_history(session_factory: SessionFactory, now: datetime) -> None:
    await run_history_jobs(session_factory)  # The previous run may have left readings pending.
    async with session_factory.begin() as energy_session, session_factory.begin() as rollup_session:
        await asyncio.gather(seed_energy(energy_session, now), seed_rollups(rollup_session, now))


def get_history_day_count(equipment: EquipmentSpec) -> int:
    if equipment.site is not RIVERSIDE:
        return 7
    is_main_plant = (
        equipment.building is RIVERSIDE.buildings[0] and equipment.kind in MAIN_PLANT_KINDS
    )
    return 365 if is_main_plant else 28


async def seed_rollups(session: AsyncSession, now: datetime) -> None:
    created_at = await load_creation_time(session)
    specs = {
        equipment.derive_point_id(point.key): (equipment, point)
        for site in SITES
        for equipment in list_equipment(site)
        for point in equipment.kind.points
    }
    last_start = select(func.max(HourlyRollup.starts_at)).where(
        HourlyRollup.series_id == Point.series_id
    )
    rows = await session.execute(
        select(Point.id, Point.series_id, last_start.scalar_subquery())
        .where(match_any(Point.id, specs))
        .order_by(Point.series_id)
    )
    end = get_first_reading_time(now)
    for point_id, series_id, last_hour in rows:
        equipment, point = specs[point_id]
        start = (
            last_hour.timestamp() + HOUR_SEC
            if last_hour
            else end - get_history_day_count(equipment) * DAY_SEC
        )
        if start < end:
            hours = np.arange(start, end, HOUR_SEC)
            sample_times = hours[:, np.newaxis] + SAMPLE_OFFSETS_SEC
            samples = compute_point_values(
                equipment, point, sample_times, started_at=now.timestamp(), created_at=created_at
            )
            await insert_rollups(session, series_id, hours, samples)


async def insert_rollups(
    session: AsyncSession, series_id: int, hours: Series, samples: Series
) -> None:
    """`samples` has a row for each of `hours`, and a column for each of `SAMPLE_OFFSETS_SEC`."""
    parameters = {
        "series_id": series_id,
        "last_offset_sec": float(SAMPLE_OFFSETS_SEC[-1]),
        "reading_count": len(SAMPLE_OFFSETS_SEC),
        "hours": hours.tolist(),
        "averages": samples.mean(axis=1).tolist(),
        "minima": samples.min(axis=1).tolist(),
        "maxima": samples.max(axis=1).tolist(),
        "last_values": samples[:, -1].tolist(),
    }
    await session.execute(INSERT_ROLLUPS_STATEMENT, parameters)
