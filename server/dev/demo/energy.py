"""Seeds the meters' history, and the prices and emission factors."""

from datetime import datetime
from decimal import Decimal

import numpy as np
from sqlalchemy import func, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.counters import (
    HISTORY_MONTH_COUNT,
    compute_counter,
    get_counter_start,
    get_month_start,
    load_creation_time,
)
from dev.demo.durations import HOUR_SEC
from dev.demo.readings import get_first_reading_time
from dev.demo.signals import Series
from dev.demo.sites import SITES, list_meters
from plantroom.energy.consumption import INTERVAL_SPAN
from plantroom.energy.models import EnergyRate, MeterInterval, MeterState, RateKind
from plantroom.equipment.models import EnergyType, Point
from plantroom.filters import match_any

# The energy type, the kind, how many months before the demo's creation it starts, and the value.
RATES = [
    (EnergyType.ELECTRICITY, RateKind.PRICE, HISTORY_MONTH_COUNT, "0.82"),
    (EnergyType.ELECTRICITY, RateKind.PRICE, 6, "0.86"),
    (EnergyType.ELECTRICITY, RateKind.EMISSION_FACTOR, HISTORY_MONTH_COUNT, "0.57"),
    (EnergyType.ELECTRICITY, RateKind.EMISSION_FACTOR, 12, "0.54"),
    (EnergyType.WATER, RateKind.PRICE, HISTORY_MONTH_COUNT, "5.99"),
    (EnergyType.GAS, RateKind.PRICE, HISTORY_MONTH_COUNT, "4.35"),
    (EnergyType.GAS, RateKind.EMISSION_FACTOR, HISTORY_MONTH_COUNT, "2.16"),
]

# Stores what ingest and compaction leave of hourly readings, in a fraction of their time.
INSERT_INTERVALS_STATEMENT = text(
    """
    INSERT INTO meter_intervals (
        series_id, starts_at, previous_at, first_at, last_at, last_value, increase, has_reset
    )
    SELECT :series_id, ts - interval '15 minutes', previous_ts, ts, ts, value,
        CASE WHEN step < 0 THEN value ELSE step END, step < 0
    FROM (
        SELECT ts, value, lag(ts) OVER () AS previous_ts, value - lag(value) OVER () AS step
        FROM (
            SELECT to_timestamp(unnest(CAST(:timestamps AS float8[]))) AS ts,
                unnest(CAST(:hundredths AS bigint[])) * 0.01 AS value
        ) AS readings
    ) AS steps
    WHERE step IS NOT NULL
    """
)


async def seed_energy(session: AsyncSession, now: datetime) -> None:
    """Continue each meter from its last stored reading to where the seeded readings begin."""
    created_at = await load_creation_time(session)
    meters = {
        meter.derive_point_id(meter.kind.points[0].key): meter
        for site in SITES
        for meter in list_meters(site)
    }
    last_time = (
        select(func.greatest(MeterInterval.last_at, MeterInterval.filtered_at))
        .where(MeterInterval.series_id == Point.series_id)
        .order_by(MeterInterval.starts_at.desc())
        .limit(1)
    )
    result = await session.execute(
        select(Point.id, Point.series_id, last_time.label("last_at"))
        .where(match_any(Point.id, meters))
        .order_by(Point.series_id)
    )
    rows = result.all()
    if not any(row.last_at for row in rows):
        session.add_all(build_rates(created_at))

    for point_id, series_id, last_at in rows:
        start = last_at.timestamp() if last_at else get_counter_start(created_at)
        hours = (
            np.arange(start // HOUR_SEC + 1, get_first_reading_time(now) / HOUR_SEC + 1) * HOUR_SEC
        )
        # An hour that ends in the same interval as `start` has a row already.
        hours = hours[hours - start >= INTERVAL_SPAN.total_seconds()]
        if hours.size:
            timestamps = np.append(start, hours)
            values = compute_counter(meters[point_id], timestamps, created_at=created_at)
            await insert_intervals(session, series_id, timestamps, values)


async def insert_intervals(
    session: AsyncSession, series_id: int, timestamps: Series, values: Series
) -> None:
    parameters = {
        "series_id": series_id,
        "timestamps": timestamps.tolist(),
        "hundredths": np.rint(values * 100).astype(int).tolist(),
    }
    await session.execute(INSERT_INTERVALS_STATEMENT, parameters)
    # The energy job rebuilds the totals of a meter that has no time zone.
    await session.execute(update(MeterState).filter_by(series_id=series_id).values(time_zone=None))


def build_rates(created_at: datetime) -> list[EnergyRate]:
    return [
        EnergyRate(
            project_id=site.id,
            type=energy_type,
            kind=kind,
            starts_on=get_month_start(created_at, months_ago=months_ago).date(),
            value=Decimal(value),
            currency="CNY" if kind is RateKind.PRICE else None,
        )
        for site in SITES
        for energy_type, kind, months_ago, value in RATES
    ]
