from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.clock import START_TIME

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def roll_up_hours(point, run_job, execute_sql):
    async def run_job_and_list_rollups():
        await run_job("roll_up_readings")
        return await execute_sql("SELECT * FROM hourly_rollups ORDER BY starts_at")

    return run_job_and_list_rollups


async def test_finished_hour_is_rolled_up(gateway, roll_up_hours):
    for age_sec, value in {60: 12, 3600: 2, 1800: 16}.items():
        await gateway.send_value(value, age_sec=age_sec)
    [rollup] = await roll_up_hours()
    assert rollup._asdict() == {
        "series_id": ANY,
        "starts_at": START_TIME - timedelta(hours=1),
        "average": 10,
        "minimum": 2,
        "maximum": 16,
        "last_value": 12,
        "last_at": START_TIME - timedelta(minutes=1),
        "reading_count": 3,
    }


async def test_unfinished_hour_is_rolled_up_once_it_ends(clock, gateway, roll_up_hours):
    await gateway.send_value(1, age_sec=60)
    await gateway.send_value(2)
    assert [hour.average for hour in await roll_up_hours()] == [1]
    clock.shift(3600)
    assert [hour.average for hour in await roll_up_hours()] == [1, 2]


async def test_reading_stamped_in_the_next_hour_is_rolled_up(clock, gateway, roll_up_hours):
    clock.shift(3500)
    await gateway.send_value(1)
    await gateway.send_value(2, age_sec=-200)
    clock.shift(200)
    await roll_up_hours()
    clock.shift(3600)
    assert [hour.average for hour in await roll_up_hours()] == [1, 2]


@pytest.mark.parametrize("age_hours", [1, 3, 4, 24 * 80, 24 * 1000])
async def test_late_reading_updates_its_hour(gateway, roll_up_hours, age_hours):
    await gateway.send_value(10, age_sec=age_hours * 3600 - 60)
    await roll_up_hours()
    await gateway.send_value(20, age_sec=age_hours * 3600)
    [hour] = await roll_up_hours()
    assert (hour.average, hour.last_value) == (15, 10)


async def test_backlog_larger_than_a_batch_is_rolled_up(gateway, roll_up_hours, monkeypatch):
    monkeypatch.setattr("plantroom.telemetry.rollups.QUEUE_BATCH_SIZE", 2)
    for week_count in range(1, 6):
        await gateway.send_value(week_count, age_sec=week_count * 7 * 86_400)
    assert [hour.average for hour in await roll_up_hours()] == [5, 4, 3, 2, 1]


@pytest.mark.usefixtures("point")
async def test_recent_reading_queues_no_row(gateway, execute_sql):
    await gateway.send_value(1, age_sec=60)
    assert await execute_sql("SELECT * FROM pending_rollups") == []
