import pytest

from dev.broker import Broker
from dev.processes import start_mosquitto, stop_process
from tests.faults.deployment import wait_until
from tests.mqtt.markers import requires_mosquitto
from tests.mqtt.payloads import build_payloads

pytestmark = requires_mosquitto

FIRST_VALUE = 20
BREACHING_VALUES = list(range(100, 300))


@pytest.fixture
async def broker(gateway, point, tmp_path):
    await gateway.send_value(FIRST_VALUE, age_sec=1)
    broker = Broker(tmp_path / "mosquitto", gateway.gateway_id)
    async with start_mosquitto(broker.directory) as broker.process:
        yield broker


@pytest.fixture
def assert_stored_with_one_alarm(deployment, manager, point):
    async def is_complete():
        return len(await deployment.fetch_values(point)) > len(BREACHING_VALUES)

    async def wait_and_assert_result():
        await wait_until(is_complete)
        assert await deployment.fetch_values(point) == [FIRST_VALUE, *BREACHING_VALUES]
        assert [alarm["occurrenceCount"] for alarm in await manager.list_items("/alarms")] == [1]

    return wait_and_assert_result


async def test_bridge_killed_during_ingest_loses_nothing(
    deployment, gateway, broker, assert_stored_with_one_alarm
):
    async with (
        deployment.start_bridge(broker.url) as bridge,
        deployment.block_ingest() as wait_until_blocked,
    ):
        await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
        await wait_until_blocked()
        bridge.kill()
        await bridge.wait()
    async with deployment.start_bridge(broker.url):
        await assert_stored_with_one_alarm()


async def test_remaining_bridge_takes_over_from_a_killed_one(
    deployment, gateway, broker, assert_stored_with_one_alarm
):
    async with deployment.start_bridge(broker.url) as bridge, deployment.start_bridge(broker.url):
        payloads = build_payloads(BREACHING_VALUES)
        async with deployment.expect_log_lines("mqtt_session_drained"), deployment.block_ingest():
            await broker.publish_payloads(gateway.gateway_id, *payloads[:100])
            bridge.kill()
            await bridge.wait()
        await broker.publish_payloads(gateway.gateway_id, *payloads[100:])
        await assert_stored_with_one_alarm()


async def test_bridge_loses_nothing_in_a_database_outage(
    deployment, gateway, broker, assert_stored_with_one_alarm
):
    async with deployment.start_bridge(broker.url):
        async with (
            deployment.disconnect_database(),
            deployment.expect_log_lines("mqtt_bridge_interrupted"),
        ):
            await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
        await assert_stored_with_one_alarm()


async def test_bridge_resumes_after_a_broker_restart(
    deployment, gateway, broker, assert_stored_with_one_alarm
):
    async with deployment.start_bridge(broker.url):
        async with (
            deployment.block_ingest() as wait_until_blocked,
            deployment.expect_log_lines("mqtt_bridge_interrupted"),
        ):
            await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
            await wait_until_blocked()
            await stop_process(broker.process)
        async with start_mosquitto(broker.directory):
            await assert_stored_with_one_alarm()
