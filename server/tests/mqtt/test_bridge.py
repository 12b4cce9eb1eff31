"""The bridge runs in this process, against a real broker."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from paho.mqtt import publish
from structlog.testing import capture_logs

from dev.broker import BRIDGE_USERNAME, PASSWORD, Broker
from dev.processes import start_mosquitto
from plantroom.body_limit import MAX_BODY_BYTES
from plantroom.config import BridgeSettings
from plantroom.mqtt.bridge import Bridge
from plantroom.mqtt.connection import BrokerError
from tests.mqtt.markers import requires_mosquitto
from tests.mqtt.payloads import build_payloads
from tests.mqtt.rejections import fetch_rejections
from tests.support.factories import create_gateway_client
from tests.support.server import wait_until

pytestmark = [requires_mosquitto, pytest.mark.usefixtures("point")]

TIMEOUT_SEC = 60
UNKNOWN_GATEWAY_IDS = ["00000000-0000-4000-8000-000000000000", "not-an-id"]


@pytest.fixture
async def second_gateway(admin, project):
    return await create_gateway_client(admin, project)


@pytest.fixture
def broker(tmp_path, gateway, second_gateway):
    gateway_ids = [gateway.gateway_id, second_gateway.gateway_id, *UNKNOWN_GATEWAY_IDS]
    return Broker(tmp_path / "mosquitto", *gateway_ids)


@pytest.fixture
def run_bridge(app, settings, monkeypatch):
    monkeypatch.setattr("plantroom.mqtt.bridge.SESSION_CHECK_INTERVAL_SEC", 0.1)

    @asynccontextmanager
    async def run_until_exit(mqtt_url):
        bridge_settings = BridgeSettings(database_url=settings.database_url, mqtt_url=mqtt_url)
        bridge = Bridge(bridge_settings, app.state.session_factory)
        task = asyncio.create_task(bridge.run_forever())
        try:
            await wait_until(
                lambda: task.result() if task.done() else bridge.subscribed.is_set(), TIMEOUT_SEC
            )
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    return run_until_exit


@pytest.fixture
async def running_broker(broker, run_bridge):
    async with start_mosquitto(broker.directory), run_bridge(broker.url):
        yield broker


@pytest.fixture
def wait_for_values(execute_sql):
    async def fetch_values(min_count):
        rows = await execute_sql("SELECT value FROM readings ORDER BY ts")
        return len(rows) >= min_count and [row.value for row in rows]

    return lambda min_count: wait_until(lambda: fetch_values(min_count), TIMEOUT_SEC)


async def test_published_breach_raises_an_alarm(admin, gateway, running_broker, wait_for_values):
    await running_broker.publish_payloads(gateway.gateway_id, *build_payloads([32]))
    await wait_for_values(1)
    assert [alarm["value"] for alarm in await admin.list_items("/alarms")] == [32]


async def test_entries_without_ts_are_all_stored_in_order(gateway, running_broker, wait_for_values):
    payloads = [{"CH-01": [{"temperature": value}]} for value in range(10)]
    await running_broker.publish_payloads(gateway.gateway_id, *payloads)
    assert await wait_for_values(10) == list(range(10))


async def test_malformed_message_blocks_nothing(gateway, running_broker, wait_for_values):
    await running_broker.publish_payloads(gateway.gateway_id, b"\xff{", *build_payloads([20]))
    assert await wait_for_values(1) == [20]


async def test_broker_passes_on_a_message_over_the_limit(admin, gateway, running_broker):
    await running_broker.publish_payloads(gateway.gateway_id, b"{}" + b" " * MAX_BODY_BYTES)
    rejections = await wait_until(lambda: fetch_rejections(admin, gateway), TIMEOUT_SEC)
    assert rejections == [("malformed_message", 1)]


async def wait_for_drop_reason(broker, gateway_id):
    with capture_logs() as records:
        await broker.publish_payloads(gateway_id, *build_payloads([1]))
        [record] = await wait_until(
            lambda: [item for item in records if item.get("gateway_id") == gateway_id], TIMEOUT_SEC
        )
    return record["reason"]


@pytest.mark.parametrize("gateway_id", UNKNOWN_GATEWAY_IDS)
async def test_unknown_gateway_is_dropped(running_broker, gateway_id):
    assert await wait_for_drop_reason(running_broker, gateway_id) == "unknown_gateway"


async def test_revoked_gateway_is_dropped(admin, gateway, running_broker, execute_sql):
    await admin.post_json(f"/gateways/{gateway.gateway_id}/revoke")
    assert await wait_for_drop_reason(running_broker, gateway.gateway_id) == "revoked_gateway"
    assert await execute_sql("SELECT value FROM readings") == []


async def test_gateway_is_confined_to_its_own_topic(
    gateway, second_gateway, running_broker, wait_for_values
):
    foreign_payload, own_payload = build_payloads([1, 2])
    await running_broker.publish_payloads(
        gateway.gateway_id, foreign_payload, username=second_gateway.gateway_id
    )
    await running_broker.publish_payloads(gateway.gateway_id, own_payload)
    assert await wait_for_values(1) == [2]


@pytest.mark.parametrize("credentials", ["", f"{BRIDGE_USERNAME}:wrong@"])
async def test_refused_credentials_stop_the_bridge(broker, run_bridge, credentials):
    async with start_mosquitto(broker.directory):
        with pytest.raises(BrokerError, match="refused the connection: Not authorized"):
            async with run_bridge(f"mqtt://{credentials}127.0.0.1:{broker.port}"):
                pass


async def test_anonymous_broker_needs_no_credentials(gateway, broker, run_bridge, wait_for_values):
    (broker.directory / "mosquitto.conf").write_text(
        f"listener {broker.port} 127.0.0.1\nallow_anonymous true\n"
    )
    async with start_mosquitto(broker.directory), run_bridge(f"mqtt://127.0.0.1:{broker.port}"):
        await broker.publish_payloads(gateway.gateway_id, *build_payloads([20]))
        assert await wait_for_values(1) == [20]


async def test_backlog_larger_than_the_buffer_is_stored_after_a_restart(
    gateway, broker, run_bridge, wait_for_values, monkeypatch
):
    monkeypatch.setattr("plantroom.mqtt.connection.MAX_BUFFERED_BYTES", 200_000)
    values = [-index for index in range(1500)]  # More than Mosquitto queues by default.
    async with start_mosquitto(broker.directory):
        async with run_bridge(broker.url):
            pass
        await broker.publish_payloads(gateway.gateway_id, *build_payloads(values))
        async with run_bridge(broker.url):
            assert await wait_for_values(len(values)) == values


async def test_two_bridges_store_each_message_once(
    gateway, running_broker, run_bridge, wait_for_values
):
    payloads = [{"CH-01": [{"temperature": value}]} for value in range(10)]
    async with run_bridge(running_broker.url):
        await running_broker.publish_payloads(gateway.gateway_id, *payloads)
        assert sorted(await wait_for_values(10)) == list(range(10))


async def test_retained_message_is_not_stored_again_by_a_restarted_bridge(
    gateway, broker, run_bridge, wait_for_values
):
    async with start_mosquitto(broker.directory):
        async with run_bridge(broker.url):
            pass
        await asyncio.to_thread(
            publish.single,
            f"plantroom/{gateway.gateway_id}/telemetry",
            '{"CH-01": [{"temperature": 1}]}',
            qos=1,
            retain=True,
            hostname="127.0.0.1",
            port=broker.port,
            auth={"username": gateway.gateway_id, "password": PASSWORD},
        )
        async with run_bridge(broker.url):
            await broker.publish_payloads(gateway.gateway_id, {"CH-01": [{"temperature": 2}]})
            assert await wait_for_values(2) == [1, 2]


async def test_restarted_broker_queues_messages_for_a_stopped_bridge(
    gateway, broker, run_bridge, wait_for_values
):
    async with start_mosquitto(broker.directory), run_bridge(broker.url):
        pass
    async with start_mosquitto(broker.directory):
        await broker.publish_payloads(gateway.gateway_id, *build_payloads([1]))
        async with run_bridge(broker.url):
            assert await wait_for_values(1) == [1]


async def test_subscription_is_shared_only_while_a_second_bridge_runs(running_broker, run_bridge):
    def list_sharing_changes():
        return [record["is_shared"] for record in records if "is_shared" in record]

    with capture_logs() as records:
        async with run_bridge(running_broker.url):
            pass
        await wait_until(lambda: False in list_sharing_changes(), TIMEOUT_SEC)
    assert list_sharing_changes() == [True, True, False]
