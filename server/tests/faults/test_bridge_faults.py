import asyncio

import pytest

from dev.processes import start_mosquitto, stop_process
from tests.faults.deployment import wait_until
from tests.mqtt.broker import Broker, requires_mosquitto
from tests.mqtt.payloads import build_payloads

pytestmark = requires_mosquitto

FIRST_VALUE = 20
BREACHING_VALUES = list(range(100, 300))


@pytest.fixture
async def broker(deployment, gateway, point, tmp_path):
    await gateway.send_value(FIRST_VALUE, age_sec=1)
    broker = Broker(tmp_path / "mosquitto", gateway.gateway_id)
    broker.process = await deployment.exit_stack.enter_async_context(
        start_mosquitto(broker.directory)
    )
    deployment.environment["MQTT_URL"] = broker.url
    return broker


async def assert_stored_with_one_alarm(deployment, admin):
    async def is_complete():
        return len(await deployment.fetch_values()) > len(BREACHING_VALUES)

    await wait_until(is_complete)
    assert await deployment.fetch_values() == [FIRST_VALUE, *BREACHING_VALUES]
    assert [alarm["occurrenceCount"] for alarm in await admin.list_items("/alarms")] == [1]


async def test_bridge_killed_during_ingest_loses_nothing(deployment, admin, gateway, broker):
    bridge = await deployment.start_bridge()
    async with deployment.block_ingest() as wait_until_blocked:
        await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
        await wait_until_blocked()
        bridge.kill()
        await bridge.wait()
    await deployment.start_bridge()
    await assert_stored_with_one_alarm(deployment, admin)


async def test_remaining_bridge_takes_over_from_a_killed_one(deployment, admin, gateway, broker):
    bridge, _ = await asyncio.gather(deployment.start_bridge(), deployment.start_bridge())
    payloads = build_payloads(BREACHING_VALUES)
    async with deployment.block_ingest():
        await broker.publish_payloads(gateway.gateway_id, *payloads[:100])
        bridge.kill()
        await bridge.wait()
    await deployment.wait_for_log("mqtt_session_drained")
    await broker.publish_payloads(gateway.gateway_id, *payloads[100:])
    await assert_stored_with_one_alarm(deployment, admin)


async def test_bridge_loses_nothing_in_a_database_outage(deployment, admin, gateway, broker):
    await deployment.start_bridge()
    async with deployment.disconnect_database():
        await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
        await deployment.wait_for_log("mqtt_bridge_interrupted")
    await assert_stored_with_one_alarm(deployment, admin)


async def test_bridge_resumes_after_a_broker_restart(deployment, admin, gateway, broker):
    await deployment.start_bridge()
    async with deployment.block_ingest() as wait_until_blocked:
        await broker.publish_payloads(gateway.gateway_id, *build_payloads(BREACHING_VALUES))
        await wait_until_blocked()
        await stop_process(broker.process)
        await deployment.wait_for_log("mqtt_bridge_interrupted")
    async with start_mosquitto(broker.directory):
        await assert_stored_with_one_alarm(deployment, admin)
