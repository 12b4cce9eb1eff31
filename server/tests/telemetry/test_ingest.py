from datetime import timedelta

import pytest

from plantroom.gateways.contact import MAX_REJECTION_COUNT
from tests.support.api import get_refusal
from tests.support.clock import START_TIME
from tests.support.factories import create_gateway_client
from tests.support.sockets import connect_socket

pytestmark = pytest.mark.usefixtures("clock", "point")

NOW_MS = START_TIME.timestamp() * 1000


async def list_values(client, point):
    return [item["value"] for item in await client.list_items("/readings", pointId=point["id"])]


@pytest.mark.parametrize(
    ("value", "expected_values"),
    [(7.2, [7.2]), (7, [7]), (True, [1]), (False, [0]), ("-7.5", [-7.5]), (None, [])],
)
async def test_value_is_stored_as_a_number(admin, gateway, point, value, expected_values):
    await gateway.send_value(value)
    assert await list_values(admin, point) == expected_values


@pytest.mark.parametrize(
    "entry",
    [
        {"ts": int(NOW_MS), "values": {"temperature": 1}},
        {"ts": "2026-06-10T10:00:00+08:00", "values": {"temperature": 1}},
        {"values": {"temperature": 1}},
        {"temperature": 1},
    ],
)
async def test_timestamp_forms_are_equivalent(admin, gateway, point, entry):
    await gateway.send_readings({"CH-01": [entry]})
    assert (await admin.get_json(f"/points/{point['id']}"))["lastAt"] == "2026-06-10T02:00:00Z"


@pytest.mark.parametrize(
    ("code", "ts", "values", "expected_reason"),
    [
        ("XX\x00", None, {"temperature": 1}, "unknown_equipment"),
        ("CH-01", None, {"pressure": 1}, "unknown_point"),
        ("CH-01", None, {"temperature": "NaN"}, "invalid_value"),
        ("CH-01", None, {"temperature": "warm"}, "invalid_value"),
        ("CH-01", None, {"temperature": 10**400}, "invalid_value"),
        ("CH-01", None, {"temperature": [1]}, "invalid_value"),
        ("CH-01", "2026-06-10T10:00:00", {"temperature": 1}, "invalid_timestamp"),
        ("CH-01", NOW_MS + 301_000, {"temperature": 1}, "timestamp_in_future"),
        ("CH-01", "2023-06-09T00:00:00Z", {"temperature": 1}, "timestamp_too_old"),
    ],
)
async def test_invalid_reading_is_rejected_with_a_reason(
    gateway, code, ts, values, expected_reason
):
    result = await gateway.send_readings({code: [{"ts": ts, "values": values}]})
    assert [item["reason"] for item in result["rejectedReadings"]] == [expected_reason]


async def test_invalid_reading_does_not_reject_its_neighbours(admin, gateway, point):
    await gateway.send_readings({"CH-01": [{"pressure": 1, "temperature": 2}]})
    assert await list_values(admin, point) == [2]


async def test_repeated_timestamp_changes_nothing(admin, gateway, point):
    await gateway.send_value(20)
    await gateway.send_value(40)
    assert await list_values(admin, point) == [20]
    assert await admin.list_items("/alarms") == []


async def test_batch_with_a_repeat_stores_its_new_readings_and_alarms_once(admin, gateway, point):
    entries = []
    for index, value in enumerate((20, 40, 41)):
        entries.append({"ts": NOW_MS + index, "temperature": value})
        await gateway.send_readings({"CH-01": entries})
    assert await list_values(admin, point) == [41, 40, 20]
    [alarm] = await admin.list_items("/alarms")
    assert (alarm["occurrenceCount"], alarm["value"]) == (1, 41)


async def test_batch_with_a_repeat_announces_only_the_stored_alarm(admin, gateway):
    await gateway.send_value(20, age_sec=1)
    async with connect_socket(admin) as socket:
        await gateway.send_readings({"CH-01": [{"temperature": 40}] * 2})
        event = await socket.receive_event("alarm:new")
    assert [alarm["id"] for alarm in await admin.list_items("/alarms")] == [event["id"]]


@pytest.mark.parametrize("value", [0.1 + 0.2, 5e-324, -1.5e-7, 123456789012.345])
async def test_value_is_stored_without_rounding(admin, gateway, point, value):
    await gateway.send_value(value)
    assert await list_values(admin, point) == [value]


async def test_late_reading_is_stored_without_changing_live_state(admin, gateway, point):
    await gateway.send_value(25)
    await gateway.send_value(40, age_sec=300)
    assert await list_values(admin, point) == [25, 40]
    assert (await admin.get_json(f"/points/{point['id']}"))["lastValue"] == 25
    assert await admin.list_items("/alarms") == []


async def test_backfill_of_three_years_is_stored(admin, gateway, point):
    await gateway.send_value(5, age_sec=timedelta(days=3 * 365).total_seconds())
    assert await list_values(admin, point) == [5]


async def test_last_seen_is_the_receive_time(admin, gateway, equipment):
    await gateway.send_value(20, age_sec=3600)
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))[
        "lastSeenAt"
    ] == "2026-06-10T02:00:00Z"


@pytest.mark.parametrize(("reading_count", "expected_status"), [(10_000, 200), (10_001, 413)])
async def test_request_holds_up_to_ten_thousand_readings(gateway, reading_count, expected_status):
    entries = [
        {"ts": NOW_MS - index, "values": {"temperature": 1}} for index in range(reading_count)
    ]
    assert (await gateway.post("/readings", json={"CH-01": entries})).status_code == expected_status


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b'{"CH-01": [1]}', b"[" * 500, b"\xff"])
async def test_malformed_payload_is_refused(gateway, body):
    assert get_refusal(await gateway.post("/readings", content=body)) == (422, "malformed_payload")


async def test_gateway_cannot_write_to_another_project(admin, other_project):
    other_gateway = await create_gateway_client(admin, other_project)
    assert (await other_gateway.send_value(20))["acceptedCount"] == 0


async def test_revoked_key_is_refused(admin, gateway):
    await admin.post_json(f"/gateways/{gateway.gateway_id}/revoke")
    assert get_refusal(await gateway.post("/readings", json={})) == (401, "invalid_api_key")


async def test_gateway_keeps_a_bounded_number_of_rejections(clock, admin, gateway):
    for prefix in "AB":
        await gateway.send_readings({f"{prefix}{index}": [{"key": 1}] for index in range(80)})
        clock.shift(1)
    detail = await admin.get_json(f"/gateways/{gateway.gateway_id}")
    assert len(detail["rejections"]) == MAX_REJECTION_COUNT
