"""Synthetic hourly series. Each starts on a Monday at 00:00 in Shanghai."""

from datetime import UTC, datetime, timedelta

import numpy as np

START = datetime(2026, 5, 3, 16, tzinfo=UTC)
DAY = 24
WEEK = 7 * DAY
# 08:00 on the Tuesday of the fourth week.
FAULT_HOUR = 3 * WEEK + DAY + 8


def get_time(hour_index):
    return START + timedelta(hours=hour_index)


def build_noise(hour_count, deviation, seed=1):
    return np.random.default_rng(seed).normal(0, deviation, hour_count)


def build_temperature(hour_count=5 * WEEK):
    """Return a daily cycle from 18 to 22."""
    cycle = 2 * np.sin(2 * np.pi * np.arange(hour_count) / DAY)
    return 20 + cycle + build_noise(hour_count, 0.2)


def build_office_load(hour_count=5 * WEEK, *, deviation=2, seed=1):
    """Return 100 in working hours, and 30 at night and on weekends."""
    hours = np.arange(hour_count)
    is_working_hour = (hours % WEEK < 5 * DAY) & (hours % DAY >= 8) & (hours % DAY < 18)
    return np.where(is_working_hour, 100, 30) + build_noise(hour_count, deviation, seed)


def add_drift(values, *, change_per_day, day_count):
    """Return `values` with a linear drift over their last `day_count` days."""
    elapsed_hours = np.maximum(np.arange(len(values)) - len(values) + day_count * DAY, 0)
    return values + change_per_day * elapsed_hours / DAY


async def send_hours(gateway, values, first_hour=0):
    entries = [
        {"ts": get_time(hour).isoformat(), "values": {"temperature": value}}
        for hour, value in enumerate(values, first_hour)
    ]
    result = await gateway.send_readings({"CH-01": entries})
    assert result["rejectedReadings"] == []
