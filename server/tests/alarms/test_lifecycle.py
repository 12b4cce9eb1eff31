import asyncio
import time

import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_equipment, create_point


async def test_acknowledgement_records_the_user(technician, alarm):
    acknowledged = await technician.post_json(f"/alarms/{alarm['id']}/acknowledge")
    assert (acknowledged["state"], acknowledged["ackBy"]) == ("acknowledged", technician.user_id)


@pytest.mark.parametrize("body", [{}, {"note": ""}, {"note": " \u3000\n"}])
async def test_resolution_requires_a_note(technician, alarm, body):
    assert (await technician.post(f"/alarms/{alarm['id']}/resolve", json=body)).status_code == 422


async def test_resolved_alarm_moves_to_the_history(technician, alarm):
    await technician.post_json(f"/alarms/{alarm['id']}/resolve", note="Repaired")
    assert await technician.list_items("/alarms") == []
    [resolved] = await technician.list_items("/alarms", state="resolved")
    assert resolved["resolveNote"] == "Repaired"


async def test_resolved_alarm_is_final(technician, alarm):
    await technician.post_json(f"/alarms/{alarm['id']}/resolve", note="Repaired")
    response = await technician.post(f"/alarms/{alarm['id']}/acknowledge")
    assert get_refusal(response) == (409, "alarm_already_resolved")


async def test_equipment_stays_in_alarm_when_resolved_during_the_breach(admin, equipment, alarm):
    await admin.post_json(f"/alarms/{alarm['id']}/resolve", note="Checked")
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))["status"] == "alarm"


async def test_new_alarm_shows_the_last_value_of_its_batch(admin, gateway, point):
    entries = [{"ts": time.time() * 1000 - 1000, "temperature": 32}, {"temperature": 35}]
    await gateway.send_readings({"CH-01": entries})
    assert [alarm["value"] for alarm in await admin.list_items("/alarms")] == [35]


async def test_further_breaching_reading_updates_the_alarm(admin, gateway, alarm):
    await gateway.send_value(35)
    [updated] = await admin.list_items("/alarms")
    assert (updated["id"], updated["value"]) == (alarm["id"], 35)


@pytest.mark.usefixtures("point")
async def test_concurrent_breaches_raise_one_alarm(admin, gateway):
    await asyncio.gather(*(gateway.send_value(31 + index) for index in range(8)))
    assert len(await admin.list_items("/alarms")) == 1


@pytest.mark.usefixtures("alarm")
async def test_recovery_returns_the_equipment_to_normal(admin, gateway, equipment):
    await gateway.send_value(20)
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))["status"] == "normal"


@pytest.mark.usefixtures("alarm")
async def test_recovered_alarm_stays_unresolved(clock, admin, gateway):
    clock.shift(60)
    await gateway.send_value(20)
    [recovered] = await admin.list_items("/alarms")
    assert (recovered["state"], recovered["recoveredAt"]) == ("active", "2026-06-10T02:01:00Z")


async def test_breach_after_recovery_reactivates_the_alarm(admin, gateway, alarm):
    await admin.post_json(f"/alarms/{alarm['id']}/acknowledge")
    await gateway.send_value(20)
    await gateway.send_value(32)
    [repeated] = await admin.list_items("/alarms")
    assert (repeated["state"], repeated["occurrenceCount"]) == ("active", 2)
    assert repeated["lastBreachStartedAt"] > repeated["startedAt"]


async def test_alarm_keeps_its_peak_severity(admin, gateway, equipment):
    await create_point(admin, equipment, warnHigh=26, alarmHigh=30, delaySec=0)
    for value in (27, 32, 20, 27):
        await gateway.send_value(value)
    assert [alarm["severity"] for alarm in await admin.list_items("/alarms")] == ["alarm"]


async def test_timeline_lists_events_newest_first(technician, gateway, alarm):
    await technician.post_json(f"/alarms/{alarm['id']}/acknowledge")
    await gateway.send_value(20)
    detail = await technician.post_json(f"/alarms/{alarm['id']}/resolve", note="Repaired")
    kinds = [event["kind"] for event in detail["events"]]
    assert kinds == ["resolved", "recovered", "acknowledged", "raised"]


async def test_list_sorts_by_severity_then_newest(
    clock, admin, gateway, building, equipment, run_job
):
    await create_equipment(admin, building, offlineTimeoutSec=2)
    for key, limit in {"older": "alarmHigh", "newer": "alarmHigh", "warned": "warnHigh"}.items():
        await create_point(admin, equipment, key=key, delaySec=0, **{limit: 30})
        await gateway.send_value(32, key=key)
        clock.shift(1)
    await run_job("detect_offline_equipment")
    messages = [alarm["message"] for alarm in await admin.list_items("/alarms")]
    assert messages == ["newer high", "older high", "No data", "warned high"]


async def test_selection_skips_alarms_that_are_already_in_the_state(technician, alarm):
    results = [
        await technician.post_json("/alarms/acknowledge", alarmIds=[alarm["id"]]) for _ in range(2)
    ]
    assert results == [{"changedCount": 1}, {"changedCount": 0}]


async def test_selection_is_resolved_with_one_note(technician, alarm):
    await technician.post_json("/alarms/resolve", alarmIds=[alarm["id"]], note="Power restored")
    assert (await technician.get_json(f"/alarms/{alarm['id']}"))["resolveNote"] == "Power restored"


@pytest.mark.usefixtures("alarm")
async def test_counts_cover_only_the_callers_projects(manager, other_manager):
    counts = [
        (await client.get_json("/alarms/counts"))["total"] for client in (manager, other_manager)
    ]
    assert counts == [1, 0]


async def test_jump_past_the_opposite_limit_changes_the_message(admin, gateway, equipment):
    await create_point(admin, equipment, alarmLow=5, alarmHigh=30, delaySec=0)
    for value in (32, -40):
        await gateway.send_value(value)
    [alarm] = await admin.list_items("/alarms")
    assert (alarm["message"], alarm["limit"], alarm["value"]) == ("temperature low", 5, -40)


@pytest.mark.usefixtures("clock")
async def test_onset_is_the_first_breaching_reading_of_either_band(admin, gateway, equipment):
    await create_point(admin, equipment, warnHigh=26, alarmHigh=30, delaySec=60)
    for value, age_sec in ((27, 120), (32, 100), (32, 0)):
        await gateway.send_value(value, age_sec=age_sec)
    [alarm] = await admin.list_items("/alarms")
    assert alarm["startedAt"] == "2026-06-10T01:58:00Z"
