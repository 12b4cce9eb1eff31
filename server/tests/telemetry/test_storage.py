import asyncio
import random

import pytest
from sqlalchemy import text

from tests.support.api import get_refusal
from tests.support.clock import START_TIME
from tests.support.server import wait_until

pytestmark = pytest.mark.usefixtures("clock", "point")

TERMINATE_COPY_STATEMENT = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'COPY%'
"""


async def test_copy_and_insert_round_timestamps_alike(gateway, execute_sql):
    generator = random.Random(1)
    entries = [
        {"ts": START_TIME.timestamp() * 1000 - index - generator.random(), "temperature": 20}
        for index in range(1000)
    ]
    await gateway.send_readings({"CH-01": entries})
    await gateway.send_readings({"CH-01": entries})
    assert await execute_sql("SELECT count(*) FROM readings") == [(1000,)]


async def test_long_batch_with_a_repeat_creates_its_missing_partition(gateway, execute_sql):
    repeats = [{"ts": "2026-06-10T01:00:00Z", "temperature": 1}] * 2000
    earlier_entry = {"ts": "2026-06-02T00:00:00Z", "temperature": 2}
    await gateway.send_value(1)
    await execute_sql("DROP TABLE IF EXISTS readings_week_20260601")
    await gateway.send_readings({"CH-01": [*repeats, earlier_entry]})
    assert await execute_sql("SELECT value FROM readings ORDER BY ts") == [(2,), (1,), (1,)]


async def test_copied_readings_are_rolled_back_with_their_batch(gateway, execute_sql, monkeypatch):
    async def fail_batch(*_arguments, **_options):
        raise RuntimeError("the batch failed after its COPY")

    await gateway.send_value(20, age_sec=1)
    monkeypatch.setattr("plantroom.telemetry.ingest.record_contact", fail_batch)
    with pytest.raises(RuntimeError, match="after its COPY"):
        await gateway.send_value(21)
    assert await execute_sql("SELECT value FROM readings") == [(20,)]


async def test_connection_lost_during_copy_answers_503(app, gateway, execute_sql):
    await gateway.send_value(20, age_sec=1)
    async with app.state.session_factory() as session:
        await session.execute(text("LOCK TABLE readings IN SHARE MODE"))
        response, _ = await asyncio.gather(
            gateway.post("/readings", json={"CH-01": [{"temperature": 21}]}),
            wait_until(lambda: execute_sql(TERMINATE_COPY_STATEMENT)),
        )
    assert get_refusal(response) == (503, "database_unavailable")
