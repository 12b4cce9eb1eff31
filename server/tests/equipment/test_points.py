import pytest

from tests.support.api import get_refusal
from tests.support.factories import build_point_fields, create_point

METER = {"kind": "meter", "energyType": "electricity"}


async def test_omitted_fields_get_their_defaults(admin, equipment):
    point = await create_point(admin, equipment)
    assert (point["name"], point["delaySec"], point["hysteresis"]) == ("temperature", 60, 0)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"warnLow": 10, "warnHigh": 5}, "inverted_band"),
        ({"warnHigh": 35, "alarmHigh": 30}, "inverted_band"),
        ({"alarmLow": 10, "warnLow": 5}, "inverted_band"),
        ({"alarmLow": 10, "alarmHigh": 20, "hysteresis": 5}, "hysteresis_too_large"),
        ({"kind": "meter"}, "invalid_energy_type"),
    ],
)
async def test_inconsistent_settings_are_refused(admin, equipment, fields, expected_code):
    response = await admin.post("/points", json=build_point_fields(equipment, **fields))
    assert get_refusal(response) == (422, expected_code)


@pytest.mark.usefixtures("point")
async def test_key_is_unique_on_its_equipment(admin, equipment):
    response = await admin.post("/points", json=build_point_fields(equipment))
    assert get_refusal(response) == (409, "duplicate_key")


async def test_meter_cycle_is_refused(admin, equipment):
    main_meter = await create_point(admin, equipment, key="main", **METER)
    sub_meter = await create_point(
        admin, equipment, key="sub", parentPointId=main_meter["id"], **METER
    )
    response = await admin.patch(
        f"/points/{main_meter['id']}", json={"parentPointId": sub_meter["id"]}
    )
    assert get_refusal(response) == (422, "meter_cycle")


async def test_parent_of_another_energy_type_is_refused(admin, equipment):
    parent = await create_point(admin, equipment, key="water", kind="meter", energyType="water")
    fields = build_point_fields(equipment, parentPointId=parent["id"], **METER)
    assert get_refusal(await admin.post("/points", json=fields)) == (422, "invalid_parent_meter")


async def test_meter_keeps_the_energy_type_of_its_sub_meters(admin, equipment):
    main_meter = await create_point(admin, equipment, key="main", **METER)
    await create_point(admin, equipment, parentPointId=main_meter["id"], **METER)
    response = await admin.patch(f"/points/{main_meter['id']}", json={"energyType": "gas"})
    assert get_refusal(response) == (422, "sub_meter_type_mismatch")


@pytest.mark.usefixtures("clock")
async def test_raising_a_limit_ends_the_breach(admin, point, alarm):
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=40)
    recovered_alarm = await admin.get_json(f"/alarms/{alarm['id']}")
    assert recovered_alarm["recoveredAt"] == "2026-06-10T02:00:00Z"


async def test_lowering_a_limit_applies_to_the_live_value(admin, gateway, point):
    await gateway.send_value(25)
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=20)
    assert [alarm["value"] for alarm in await admin.list_items("/alarms")] == [25]


async def test_edited_limit_applies_to_the_next_reading(admin, gateway, point):
    await gateway.send_value(10)
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=20)
    await gateway.send_value(25)
    assert [alarm["limit"] for alarm in await admin.list_items("/alarms")] == [20]


@pytest.mark.usefixtures("alarm")
async def test_deleting_a_point_in_alarm_returns_the_equipment_to_normal(admin, equipment, point):
    await admin.delete(f"/points/{point['id']}")
    assert (await admin.get_json(f"/equipment/{equipment['id']}"))["status"] == "normal"


async def test_sub_meter_of_a_deleted_meter_can_be_edited(admin, equipment):
    main_meter = await create_point(admin, equipment, key="main", **METER)
    sub_meter = await create_point(admin, equipment, parentPointId=main_meter["id"], **METER)
    await admin.delete(f"/points/{main_meter['id']}")
    sub_meter = await admin.patch_json(f"/points/{sub_meter['id']}", name="Lighting")
    assert (sub_meter["name"], sub_meter["parentPointId"]) == ("Lighting", None)
