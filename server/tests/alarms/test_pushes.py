from unittest.mock import ANY

import pytest

from tests.support.factories import create_building, create_equipment, create_point

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def point(admin, equipment):
    return await create_point(admin, equipment, warnHigh=26, alarmHigh=30, delaySec=0)


@pytest.fixture
def sweep_after(clock, run_job, receive_pushes):
    async def shift_and_receive_pushes(seconds):
        clock.shift(seconds)
        await run_job("detect_offline_equipment")
        return await receive_pushes()

    return shift_and_receive_pushes


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_body"),
    [
        ("en", "Alarm: Chiller 1", "temperature high · 32 °C\nRiverside · Tower A · 1F"),
        ("zh", "告警：Chiller 1", "temperature过高 · 32 °C\nRiverside · Tower A · 1F"),
    ],
)
async def test_push_is_in_the_recipients_language(
    technician, alarm, receive_pushes, language, expected_title, expected_body
):
    await technician.patch_json("/me", language=language)
    [push] = await receive_pushes()
    assert push == {
        "id": ANY,
        "title": expected_title,
        "body": f"{expected_body} · Chiller room",
        "alarmId": alarm["id"],
        "projectId": alarm["projectId"],
        "severity": "alarm",
        "alarmCount": 1,
    }


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(
    ("recipient", "expected_count"), [("manager", 1), ("admin", 0), ("other_manager", 0)]
)
async def test_only_managers_and_technicians_of_the_project_are_pushed(
    admin, manager, other_manager, project, receive_pushes, recipient, expected_count
):
    await admin.patch_json(f"/staff/{admin.user_id}", projectIds=[project["id"]])
    clients = {"admin": admin, "manager": manager, "other_manager": other_manager}
    assert len(await receive_pushes(clients[recipient])) == expected_count


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(
    ("preference", "expected_severity"),
    [("isAlarmPushEnabled", "offline"), ("isOfflinePushEnabled", "alarm")],
)
async def test_preference_turns_one_severity_off(
    technician, sweep_after, preference, expected_severity
):
    await technician.patch_json("/me", **{preference: False})
    pushes = await sweep_after(600) + await sweep_after(10)
    assert [push["severity"] for push in pushes] == [expected_severity]


@pytest.mark.usefixtures("point")
async def test_warning_pushes_once_when_it_rises_to_alarm(send_values, receive_pushes):
    push_counts = []
    for value in (27, 32, 35):
        await send_values(value)
        push_counts.append(len(await receive_pushes()))
    assert push_counts == [0, 1, 0]


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(
    ("elapsed_sec", "values", "expected_count"),
    [
        (597, [20, 32], 0),
        (598, [20, 32], 1),
        (600, [20, 27], 0),
        (600, [20, 27, 32], 1),
        (60, [20, 27, 32], 0),
        (600, [27, 32], 0),
    ],
)
async def test_repeat_at_alarm_level_pushes_once_in_ten_minutes(
    clock, send_values, receive_pushes, elapsed_sec, values, expected_count
):
    await receive_pushes()
    clock.shift(elapsed_sec)
    await send_values(*values)
    assert len(await receive_pushes()) == expected_count


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(("final_value", "expected_count"), [(33, 1), (20, 0)])
async def test_throttled_repeat_pushes_later_only_if_it_persists(
    clock, send_values, receive_pushes, final_value, expected_count
):
    await receive_pushes()
    await send_values(20, 32, 20, 32, final_value)
    await receive_pushes()
    clock.shift(600)
    assert len(await receive_pushes()) == expected_count


@pytest.mark.usefixtures("alarm")
async def test_push_says_when_the_value_has_already_recovered(send_values, receive_pushes):
    await send_values(20)
    [push] = await receive_pushes()
    assert "32 °C · Back to normal" in push["body"]


async def test_resolved_alarm_is_not_pushed(admin, alarm, receive_pushes):
    await admin.post_json(f"/alarms/{alarm['id']}/resolve", note="Checked")
    assert await receive_pushes() == []


async def test_fifty_silent_devices_give_one_summary(admin, building, sweep_after, monkeypatch):
    monkeypatch.setattr("plantroom.alarms.offline.BATCH_SIZE", 4)
    for index in range(50):
        await create_equipment(admin, building, offlineTimeoutSec=600 + index % 20)
    pushes = [push for seconds in (600, *[6] * 8) for push in await sweep_after(seconds)]
    assert [push["title"] for push in pushes] == ["50 devices offline in Tower A"]


async def test_each_building_gets_its_own_summary(admin, project, building, sweep_after):
    for target in [building, await create_building(admin, project, name="Tower B")] * 3:
        await create_equipment(admin, target)
    await sweep_after(600)
    assert [push["alarmCount"] for push in await sweep_after(10)] == [3, 3]


async def test_continuing_failures_delay_a_summary_by_two_minutes_at_most(
    admin, building, sweep_after
):
    for index in range(17):
        await create_equipment(admin, building, offlineTimeoutSec=600 + 8 * index)
    pushes = [push for seconds in (600, *[8] * 15) for push in await sweep_after(seconds)]
    assert [push["alarmCount"] for push in pushes] == [16]


@pytest.mark.usefixtures("point")
async def test_pending_offline_summary_delays_no_threshold_push(
    admin, building, sweep_after, send_values, receive_pushes
):
    await create_equipment(admin, building, offlineTimeoutSec=60)
    await sweep_after(60)
    await send_values(32)
    assert [push["severity"] for push in await receive_pushes()] == ["alarm"]


async def test_batch_writes_its_pushes_in_one_statement(admin, gateway, equipment, statements):
    for key in "abc":
        await create_point(admin, equipment, key=key, alarmHigh=30, delaySec=0)
    statements.clear()
    await gateway.send_readings({"CH-01": [dict.fromkeys("abc", 32)]})
    assert sum("push_outbox" in statement for statement in statements) == 1
