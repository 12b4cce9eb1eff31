"""Delays that expire between readings, through the job and the stored timers."""

import pytest

from tests.support.factories import create_point


@pytest.fixture(autouse=True)
async def point(clock, admin, equipment):
    return await create_point(admin, equipment, alarmHigh=30, delaySec=60)


@pytest.fixture
def count_alarms_after(clock, admin, run_job):
    async def shift_and_count_alarms(seconds):
        clock.shift(seconds)
        await run_job("expire_delays")
        return len(await admin.list_items("/alarms"))

    return shift_and_count_alarms


async def test_delay_expires_without_another_reading(gateway, count_alarms_after):
    await gateway.send_value(32)
    assert [await count_alarms_after(59), await count_alarms_after(1)] == [0, 1]


async def test_slow_device_clock_does_not_shorten_the_delay(gateway, count_alarms_after):
    await gateway.send_value(32, age_sec=120)
    await count_alarms_after(30)
    await gateway.send_value(28, age_sec=120)
    assert await count_alarms_after(120) == 0


async def test_timer_continues_across_requests(clock, admin, gateway):
    await gateway.send_value(32)
    clock.shift(70)
    await gateway.send_value(32)
    assert [item["status"] for item in await admin.list_items("/equipment")] == ["alarm"]


async def test_alarm_resolved_during_a_breach_returns_after_a_new_delay(
    admin, gateway, count_alarms_after
):
    await gateway.send_value(32)
    await count_alarms_after(60)
    [alarm] = await admin.list_items("/alarms")
    await admin.post_json(f"/alarms/{alarm['id']}/resolve", note="Checked")
    await gateway.send_value(33)
    assert [await count_alarms_after(59), await count_alarms_after(1)] == [0, 1]
