"""Seeded properties, checked through the API."""

import random
from collections import Counter
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest

from tests.energy.support import create_metered_project, fetch_report, send_counter

pytestmark = pytest.mark.usefixtures("clock")

# The number of characters of `startsAt` that identify a bucket of each interval.
PREFIX_LENGTHS = {"day": 10, "month": 7, "year": 4}
# Each counter starts shortly before a daylight-saving change or a new year.
CALENDAR_CASES = [
    ("Europe/London", "2026-03-27"),
    ("America/New_York", "2025-10-30"),
    ("America/Havana", "2025-10-30"),
    ("America/Santiago", "2025-09-05"),
    ("Australia/Lord_Howe", "2026-04-03"),
    ("Asia/Kolkata", "2025-12-29"),
    ("Asia/Kathmandu", "2025-12-29"),
]


def generate_counter(generator, first_day, *, defect_rate=0.2, count=150):
    instant = datetime.fromisoformat(f"{first_day}T00:00Z")
    value = 5000
    readings = {}
    for _ in range(count):
        instant += timedelta(minutes=generator.choice([1, 4, 5, 15, 15, 20, 60, 75, 600]))
        value = round(value + generator.uniform(0, 9), 2)
        readings[instant] = value
        if generator.random() < defect_rate:
            readings[instant] = generator.choice([0, 3, 999999, round(value * 0.995, 2)])
        elif generator.random() < defect_rate / 8:
            value = readings[instant] = round(value / 3, 2)
    return readings


def get_surrounding_days(readings):
    return min(readings).date() - timedelta(days=1), max(readings).date() + timedelta(days=1)


def sum_buckets(report, interval):
    totals = Counter()
    for bucket in report["buckets"]:
        if bucket["consumption"] is not None:
            totals[bucket["startsAt"][: PREFIX_LENGTHS[interval]]] += Decimal(
                str(bucket["consumption"])
            )
    return totals


async def fetch_figures(admin, project, days):
    return [
        (bucket["startsAt"], bucket["consumption"], bucket["flags"])
        for interval in ("hour", "day", "month")
        for bucket in (await fetch_report(admin, project, *days, interval=interval))["buckets"]
    ]


@pytest.mark.parametrize("seed", range(3))
async def test_arrival_order_and_repetition_do_not_change_figures(
    admin, run_job, monkeypatch, seed
):
    generator = random.Random(seed)
    readings = generate_counter(generator, "2026-05-28", count=80)
    days = get_surrounding_days(readings)
    ordered_project, ordered_gateway = await create_metered_project(admin)
    await send_counter(ordered_gateway, readings)
    expected_figures = await fetch_figures(admin, ordered_project, days)

    monkeypatch.setattr("plantroom.energy.intervals.PASS_ROW_COUNT", 7)
    project, gateway = await create_metered_project(admin)
    items = list(readings.items())
    batches = [items[start : start + 4] for start in range(0, len(items), 4)]
    batches += [[item] for item in generator.sample(items, 6)]
    generator.shuffle(batches)
    for batch in batches:
        await send_counter(gateway, dict(generator.sample(batch, len(batch))))
        if generator.random() < 0.85:
            await run_job("refresh_meters")
    await run_job("refresh_meters")
    assert await fetch_figures(admin, project, days) == expected_figures


@pytest.mark.parametrize(("time_zone", "first_day"), CALENDAR_CASES)
async def test_hours_days_months_and_years_add_up(admin, time_zone, first_day):
    readings = generate_counter(random.Random(time_zone), first_day)
    days = get_surrounding_days(readings)
    project, gateway = await create_metered_project(admin, timeZone=time_zone)
    await send_counter(gateway, readings)
    [meter] = await admin.list_items("/points")
    corrected_day = str(days[0] + timedelta(days=3))
    await admin.post_json(
        "/energy/corrections",
        pointId=meter["id"],
        day=corrected_day,
        consumption=100,
        reason="Bill",
    )
    hourly_report = await fetch_report(admin, project, *days, interval="hour")
    for interval in PREFIX_LENGTHS:
        report = await fetch_report(admin, project, "2025-01-01", "2026-12-31", interval=interval)
        assert sum_buckets(report, interval) == sum_buckets(hourly_report, interval)
        assert report["totalConsumption"] == float(sum_buckets(report, interval).total())


@pytest.mark.parametrize(("time_zone", "first_day"), CALENDAR_CASES)
async def test_each_step_is_booked_to_the_local_day_of_its_end(admin, time_zone, first_day):
    readings = generate_counter(random.Random(time_zone), first_day, defect_rate=0)
    project, gateway = await create_metered_project(admin, timeZone=time_zone)
    await send_counter(gateway, readings)
    expected_totals = Counter()
    for (_, previous_value), (instant, value) in pairwise(readings.items()):
        day = (instant - timedelta.resolution).astimezone(ZoneInfo(time_zone)).date()
        expected_totals[str(day)] += Decimal(str(value)) - Decimal(str(previous_value))
    report = await fetch_report(admin, project, *get_surrounding_days(readings))
    assert sum_buckets(report, "day") == expected_totals


@pytest.mark.parametrize("seed", range(2))
async def test_recomputing_compacted_history_does_not_change_figures(
    admin, compact_history, execute_sql, seed
):
    readings = generate_counter(random.Random(seed), "2026-01-01")
    days = get_surrounding_days(readings)
    project, gateway = await create_metered_project(admin)
    await send_counter(gateway, readings)
    expected_figures = await fetch_figures(admin, project, days)
    await compact_history()
    assert await execute_sql("SELECT * FROM readings") == []
    await execute_sql(
        "UPDATE meter_states SET pending_from = :first, pending_until = :last",
        first=min(readings),
        last=max(readings),
    )
    assert await fetch_figures(admin, project, days) == expected_figures
