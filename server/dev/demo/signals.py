"""Each demo point's value as a function of time, shared by the seed and the simulator."""

import math
import zlib

import numpy as np
from numpy.typing import NDArray

from dev.demo.catalog import PointSpec
from dev.demo.durations import DAY_SEC, HOUR_SEC
from dev.demo.faults import OUTAGE_OFFSETS_SEC, RAMPS
from dev.demo.sites import EquipmentSpec

Series = NDArray[np.float64]

UTC_OFFSET_SEC = 8 * HOUR_SEC
# Unrelated periods, whose sum looks irregular.
NOISE_PERIODS_SEC = (97, 1_730, 4_610, 12_370)


def compute_occupancy(timestamps: Series) -> Series:
    """Return the daily cycle: 0 at night, and 1 in the early afternoon."""
    local_hours = (timestamps + UTC_OFFSET_SEC) % DAY_SEC / HOUR_SEC
    return np.exp(-(((local_hours - 13.5) / 5.5) ** 4))


def compute_values(
    equipment: EquipmentSpec, point: PointSpec, timestamps: Series, *, started_at: float
) -> Series:
    """Return the values at the Unix times `timestamps`, in a demo that began at `started_at`."""
    values = point.night_value + (point.peak_value - point.night_value) * compute_occupancy(
        timestamps
    )
    if ramp := RAMPS.get((equipment.site, equipment.code, point.key)):
        elapsed_sec = timestamps - started_at - ramp.start_offset_sec
        values += (ramp.final_value - values) * np.clip(elapsed_sec / ramp.duration_sec, 0, 1)

    phase = zlib.crc32(f"{equipment.id}/{point.key}".encode())
    for period_sec in NOISE_PERIODS_SEC:
        values += 0.4 * point.noise * np.sin(math.tau * (timestamps + phase) / period_sec)
    return values.round(0 if point.noise >= 2 else 1)


def get_last_reading_time(equipment: EquipmentSpec, *, started_at: float) -> float:
    """Return the Unix time at which `equipment` stops reporting, which is infinite for most."""
    return started_at + OUTAGE_OFFSETS_SEC.get((equipment.site, equipment.code), math.inf)
