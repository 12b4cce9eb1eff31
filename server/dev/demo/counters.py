"""Each demo meter's counter as a function of time, shared by the seed and the simulator."""

import math
import zlib
from datetime import datetime

import numpy as np
from dateutil.relativedelta import relativedelta
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import catalog
from dev.demo.durations import DAY_SEC, HOUR_SEC
from dev.demo.faults import RESET_DAY_OF_MONTH, RESET_METER
from dev.demo.signals import UTC_OFFSET_SEC, Series, compute_occupancy
from dev.demo.sites import (
    BAY,
    CITY_WALL,
    EAST_LAKE,
    JINJIANG,
    NORTH_GATE,
    RIVERSIDE,
    ZONE,
    EquipmentSpec,
)
from dev.demo.staff import ADMIN
from plantroom.auth.models import User

HISTORY_MONTH_COUNT = 25
INITIAL_COUNTER_VALUE = 10_000
YEAR_SEC = 365.25 * DAY_SEC
HOTTEST_TIME_SEC = 205 * DAY_SEC
# Unrelated periods, whose sum makes days and years differ.
VARIATION_PERIODS_DAYS = (2.7, 11.3, 47, 610)
# Watts per square metre at full occupancy, without cooling.
LOAD_DENSITIES = {
    RIVERSIDE: 16,
    BAY: 19.3,
    JINJIANG: 11.6,
    NORTH_GATE: 13.7,
    EAST_LAKE: 12.5,
    CITY_WALL: 10.2,
}


async def load_creation_time(session: AsyncSession) -> datetime:
    return (await session.get_one(User, ADMIN.id)).created_at


def get_month_start(instant: datetime, *, months_ago: int) -> datetime:
    local_time = instant.astimezone(ZONE)
    month_start: datetime = datetime(
        local_time.year, local_time.month, 1, tzinfo=ZONE
    ) - relativedelta(months=months_ago)
    return month_start


def get_counter_start(created_at: datetime) -> float:
    return get_month_start(created_at, months_ago=HISTORY_MONTH_COUNT).timestamp()


def compute_counter(meter: EquipmentSpec, timestamps: Series, *, created_at: datetime) -> Series:
    """Return the counter at the Unix times `timestamps`, in a demo first seeded at `created_at`."""
    hours = np.arange(get_counter_start(created_at), timestamps.max() + HOUR_SEC, HOUR_SEC)
    totals = INITIAL_COUNTER_VALUE + np.cumsum(compute_hourly_rate(meter, hours - HOUR_SEC / 2))
    values: Series = np.interp(timestamps, hours, totals)
    if (meter.site, meter.code) == RESET_METER:
        last_month = get_month_start(created_at, months_ago=1)
        reset_at = last_month.replace(day=RESET_DAY_OF_MONTH, hour=14).timestamp()
        values[timestamps > reset_at] -= np.interp(reset_at, hours, totals)
    return values.round(2)


def compute_hourly_rate(meter: EquipmentSpec, timestamps: Series) -> Series:
    """Return the consumption per hour, in kWh or m³."""
    site = meter.site
    weekdays = ((timestamps + UTC_OFFSET_SEC) // DAY_SEC + 3) % 7  # 1 January 1970 was a Thursday.
    occupancy = compute_occupancy(timestamps) * np.where(weekdays < 5, 1, 0.25)
    # 1 at the hottest time of the year, and 0 at the coldest.
    season_factor = (1 + np.cos(math.tau * (timestamps - HOTTEST_TIME_SEC) / YEAR_SEC)) / 2

    if meter.kind is catalog.WATER_METER:
        rate = site.floor_area / 4_000 * (0.08 + occupancy) * (0.8 + 0.5 * season_factor)
    elif meter.kind is catalog.GAS_METER:
        rate = site.floor_area / 800 * (0.2 + occupancy) * (0.12 + (1 - season_factor) ** 3)
    else:
        floor_share = meter.building.floors / sum(building.floors for building in site.buildings)
        full_load_kw = site.floor_area * floor_share * LOAD_DENSITIES[site] / 1000
        cooling = (0.2 + 0.8 * occupancy) * (0.2 + 0.55 * season_factor**2)
        other_load = 0 if meter.kind is catalog.CHILLER_METER else 0.32 + 0.68 * occupancy
        rate = full_load_kw * (cooling + other_load)

    phase = zlib.crc32(f"{site.key}/{meter.building.key}".encode())
    variation = sum(
        0.02 * np.sin(math.tau * (timestamps + phase) / (day_count * DAY_SEC))
        for day_count in VARIATION_PERIODS_DAYS
    )
    return np.asarray(rate * (1 + variation))
