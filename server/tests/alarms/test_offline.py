import asyncio

import pytest

from tests.support.factories import create_equipment, create_point

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def list_alarms_after(clock, admin, run_job, execute_sql):
    """Advance the clock with the server running, run the sweep and list the alarms."""

    async def shift_and_list_alarms(seconds):
        clock.shift(seconds)
        await execute_sql(
            "UPDATE server_heartbeat SET recorded_at = recorded_at + make_interval(secs => :secs)",
            secs=seconds,
        )
        await run_job("detect_offline_equipment")
        return await admin.list_items("/alarms")

    return shift_and_list_alarms


async def get_status(client, equipment):
    return (await client.get_json(f"/equipment/{equipment['id']}"))["status"]


@pytest.mark.usefixtures("point")
async def test_ten_minutes_of_silence_raise_an_offline_alarm(gateway, list_alarms_after):
    await gateway.send_value(20)
    assert await list_alarms_after(599) == []
    assert [alarm["severity"] for alarm in await list_alarms_after(1)] == ["offline"]


@pytest.mark.usefixtures("point")
async def test_onset_is_the_last_contact(clock, gateway, list_alarms_after):
    clock.shift(30)
    await gateway.send_value(20)
    [alarm] = await list_alarms_after(660)
    assert alarm["startedAt"] == "2026-06-10T02:00:30Z"


@pytest.mark.usefixtures("alarm")
async def test_silent_equipment_is_offline_whatever_its_points_said(
    admin, equipment, list_alarms_after
):
    await list_alarms_after(660)
    assert await get_status(admin, equipment) == "offline"


@pytest.mark.usefixtures("equipment")
async def test_equipment_never_seen_alarms_one_timeout_after_creation(list_alarms_after):
    assert [len(await list_alarms_after(seconds)) for seconds in (599, 1, 600)] == [0, 1, 1]


async def test_unmonitored_equipment_raises_no_alarm(admin, building, list_alarms_after):
    await create_equipment(admin, building, isMonitored=False)
    assert await list_alarms_after(660) == []


async def test_turning_monitoring_off_ends_the_offline_state(admin, equipment, list_alarms_after):
    await list_alarms_after(660)
    await admin.patch_json(f"/equipment/{equipment['id']}", isMonitored=False)
    [alarm] = await list_alarms_after(660)
    assert alarm["recoveredAt"] == "2026-06-10T02:11:00Z"


@pytest.mark.usefixtures("point")
async def test_one_reporting_point_keeps_the_equipment_online(
    admin, gateway, equipment, list_alarms_after
):
    await create_point(admin, equipment, key="silent")
    await gateway.send_value(1, key="silent")
    for _ in range(3):
        await list_alarms_after(300)
        await gateway.send_value(20)
    assert await list_alarms_after(0) == []


@pytest.mark.usefixtures("point")
async def test_reading_marks_the_offline_alarm_as_recovered(gateway, list_alarms_after):
    await list_alarms_after(660)
    await gateway.send_value(20)
    [alarm] = await list_alarms_after(0)
    assert alarm["recoveredAt"] == "2026-06-10T02:11:00Z"


@pytest.mark.usefixtures("equipment")
async def test_resolved_offline_alarm_returns_after_a_new_timeout(admin, list_alarms_after):
    [alarm] = await list_alarms_after(660)
    await admin.post_json(f"/alarms/{alarm['id']}/resolve", note="Checked")
    assert [len(await list_alarms_after(seconds)) for seconds in (599, 1)] == [0, 1]


@pytest.mark.usefixtures("point")
async def test_detection_pauses_for_one_timeout_after_downtime(clock, gateway, list_alarms_after):
    await gateway.send_value(20)
    await list_alarms_after(0)
    clock.shift(900)
    assert [len(await list_alarms_after(seconds)) for seconds in (0, 599, 1)] == [0, 0, 1]


@pytest.mark.usefixtures("equipment")
async def test_quick_restart_delays_nothing(clock, list_alarms_after):
    await list_alarms_after(580)
    clock.shift(30)
    assert len(await list_alarms_after(0)) == 1


@pytest.mark.usefixtures("point")
async def test_reading_during_the_sweep_leaves_the_equipment_online(
    clock, admin, gateway, equipment, run_job
):
    clock.shift(660)
    await asyncio.gather(run_job("detect_offline_equipment"), gateway.send_value(20))
    assert await get_status(admin, equipment) == "normal"


async def test_fifty_silent_devices_form_one_group(admin, building, list_alarms_after):
    for _ in range(50):
        await create_equipment(admin, building)
    await list_alarms_after(660)
    [group] = (await admin.get_json("/alarms", limit=5))["groups"]
    assert len(group["alarms"]) == 50
