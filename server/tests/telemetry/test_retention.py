import asyncio

import pytest
from sqlalchemy import text

from plantroom.clock import get_current_time
from plantroom.telemetry import ingest
from plantroom.telemetry.retention import MIN_IDLE_TIME, compact_readings
from tests.support.factories import create_point
from tests.support.server import wait_until

pytestmark = pytest.mark.usefixtures("clock", "point")

EXPIRED_TS = "2026-01-07T10:30:00Z"


async def send_reading(gateway, ts, value, key="temperature"):
    result = await gateway.send_readings({"CH-01": [{"ts": ts, "values": {key: value}}]})
    return [item["reason"] for item in result["rejectedReadings"]]


@pytest.fixture
def list_values(admin, point):
    async def list_stored_values():
        return [item["value"] for item in await admin.list_items("/readings", pointId=point["id"])]

    return list_stored_values


@pytest.fixture
async def expired_reading(clock, gateway, point, run_job):
    """A reading of 7 in the only partition that is ready to be dropped."""
    await run_job("compact_readings")
    await send_reading(gateway, EXPIRED_TS, 7)
    await run_job("roll_up_readings")
    clock.shift(MIN_IDLE_TIME)


@pytest.fixture
async def compacted_reading(expired_reading, run_job):
    await run_job("compact_readings")


@pytest.mark.usefixtures("compacted_reading")
class TestAfterCompaction:
    async def test_readings_are_deleted(self, list_values):
        assert await list_values() == []

    async def test_trend_survives_a_rerun_of_the_jobs(self, admin, point, run_job):
        for name in ("roll_up_readings", "compact_readings", "delete_orphaned_history"):
            await run_job(name)
        trend = await admin.get_json(f"/points/{point['id']}/trend", range="1y")
        assert [bucket["average"] for bucket in trend["buckets"]] == [7]

    async def test_live_value_is_kept(self, admin, point):
        detail = await admin.get_json(f"/points/{point['id']}")
        assert (detail["lastValue"], detail["lastAt"]) == (7, EXPIRED_TS)

    async def test_older_reading_does_not_become_the_live_value(self, admin, gateway, point):
        await send_reading(gateway, "2026-01-07T08:00:00Z", 40)
        assert (await admin.get_json(f"/points/{point['id']}"))["lastValue"] == 7

    async def test_reading_for_the_same_hour_is_rejected(self, gateway):
        assert await send_reading(gateway, "2026-01-07T10:00:00Z", 1) == ["hour_compacted"]

    async def test_rest_of_the_request_is_stored(self, gateway, list_values):
        entries = [
            {"ts": "2026-01-07T10:59:59Z", "values": {"temperature": 1}},
            {"ts": "2026-01-07T11:00:00Z", "values": {"temperature": 2}},
        ]
        await gateway.send_readings({"CH-01": entries})
        assert await list_values() == [2]

    async def test_same_hour_of_another_point_is_accepted(self, admin, equipment, gateway):
        await create_point(admin, equipment, key="pressure")
        assert await send_reading(gateway, EXPIRED_TS, 1, key="pressure") == []

    async def test_late_readings_in_adjacent_hours_do_not_change_its_rollup(
        self, gateway, run_job, execute_sql
    ):
        await send_reading(gateway, "2026-01-07T09:30:00Z", 1)
        await send_reading(gateway, "2026-01-07T11:30:00Z", 2)
        await run_job("roll_up_readings")
        rows = await execute_sql("SELECT average FROM hourly_rollups ORDER BY starts_at")
        assert rows == [(1,), (7,), (2,)]


async def test_reading_is_kept_for_90_days(clock, gateway, run_job, list_values):
    await send_reading(gateway, "2026-06-07T23:59:59Z", 7)
    await run_job("roll_up_readings")
    clock.move_to("2026-09-05T23:59:59+00:00")
    await run_job("compact_readings")
    assert await list_values() == [7]


@pytest.mark.parametrize("age_sec", [0, 86_400])
async def test_partition_is_kept_until_it_is_rolled_up(
    clock, gateway, run_job, list_values, age_sec
):
    await gateway.send_value(7, age_sec=age_sec)
    clock.shift(100 * 86_400)
    await run_job("compact_readings")
    assert await list_values() == [7]


async def test_backfill_is_not_compacted_between_its_requests(clock, gateway, run_job):
    for minute in (30, 10, 50):
        assert await send_reading(gateway, f"2024-01-03T10:{minute}:00Z", minute) == []
        clock.shift(MIN_IDLE_TIME * 0.9)
        await run_job("roll_up_readings")
        await run_job("compact_readings")


@pytest.mark.usefixtures("expired_reading")
async def test_interrupted_compaction_changes_nothing(app, list_values):
    async with app.state.session_factory() as session:
        assert await compact_readings(session, get_current_time())
        await session.rollback()
    assert await list_values() == [7]


@pytest.mark.usefixtures("expired_reading")
async def test_compaction_yields_to_a_long_query(app, run_job, list_values, monkeypatch):
    monkeypatch.setattr("plantroom.telemetry.retention.LOCK_TIMEOUT", "1ms")
    async with app.state.session_factory() as session:
        await session.execute(text("SELECT count(*) FROM readings"))
        await run_job("compact_readings")
    assert await list_values() == [7]


@pytest.mark.usefixtures("expired_reading")
async def test_concurrent_late_reading_is_not_dropped(
    gateway, run_job, execute_sql, list_values, monkeypatch
):
    insert_readings = ingest.insert_readings
    waiting_locks = "SELECT 1 FROM pg_locks WHERE relation = 'readings'::regclass AND NOT granted"

    async def insert_during_compaction(session, batch, **options):
        task_group.create_task(run_job("compact_readings"))
        await wait_until(lambda: execute_sql(waiting_locks))
        await insert_readings(session, batch, **options)

    monkeypatch.setattr("plantroom.telemetry.retention.LOCK_TIMEOUT", "30s")
    monkeypatch.setattr(ingest, "insert_readings", insert_during_compaction)
    async with asyncio.TaskGroup() as task_group:
        await send_reading(gateway, "2026-01-07T10:40:00Z", 8)
    assert await list_values() == [8, 7]
