from uuid import UUID

import pytest

from plantroom.clock import get_current_time
from plantroom.mqtt.storage import store_messages
from plantroom.telemetry.ingest import ingest_readings
from plantroom.telemetry.payload import MAX_READING_COUNT
from tests.mqtt.payloads import build_parsed_message, build_payloads
from tests.mqtt.rejections import fetch_rejections


@pytest.fixture
def store_batch(app, gateway, point):
    def store_payloads(*payloads):
        messages = [build_parsed_message(payload, get_current_time()) for payload in payloads]
        return store_messages(app.state.session_factory, UUID(gateway.gateway_id), messages)

    return store_payloads


@pytest.mark.parametrize(
    "payload",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"\xff\x00{", id="binary"),
        pytest.param(b"[" * 10_000, id="deep nesting"),
        pytest.param({"CH-01": 5}, id="wrong shape"),
        pytest.param({"CH-01": [{"a": 1}] * (MAX_READING_COUNT + 1)}, id="too many readings"),
    ],
)
async def test_malformed_message_is_recorded_for_its_gateway(admin, gateway, store_batch, payload):
    await store_batch(payload)
    assert await fetch_rejections(admin, gateway) == [("malformed_message", 1)]


async def test_message_that_fails_ingest_does_not_fail_its_batch(
    store_batch, execute_sql, monkeypatch
):
    async def ingest_or_fail(session, gateway, entries):
        if any(values["temperature"] == 2 for _, _, values in entries):
            raise OverflowError
        return await ingest_readings(session, gateway, entries)

    monkeypatch.setattr("plantroom.mqtt.storage.ingest_readings", ingest_or_fail)
    await store_batch(*build_payloads([0, 1, 2, 3]))
    rows = await execute_sql("SELECT value FROM readings ORDER BY ts")
    assert [row.value for row in rows] == [0, 1, 3]
