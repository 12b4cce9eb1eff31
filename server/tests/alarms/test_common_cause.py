from datetime import UTC, datetime, timedelta

import pytest

from plantroom.alarms.common_cause import GroupMember, find_likely_source, group_alarms
from tests.support.factories import create_equipment, create_point

START = datetime(2026, 6, 10, tzinfo=UTC)


def build_member(name, minute, building="A"):
    started_at = START + timedelta(minutes=minute)
    return GroupMember(name, started_at, "alarm", "active", None, name, name, building, "P")


@pytest.mark.parametrize(
    ("minutes", "expected_groups"),
    [
        ([0, 10], [[0, 10]]),
        ([0, 11], []),
        ([16, 0, 8], [[0, 8]]),
        ([0, 8, 16, 24], [[0, 8], [16, 24]]),
    ],
)
def test_group_is_anchored_on_its_earliest_alarm(minutes, expected_groups):
    groups = group_alarms(build_member(minute, minute) for minute in minutes)
    assert [[member.alarm_id for member in group] for group in groups] == expected_groups


def test_alarms_of_different_buildings_are_not_grouped():
    assert group_alarms([build_member("a", 0, "A"), build_member("b", 1, "B")]) == []


@pytest.mark.parametrize(
    ("upstream_ids", "expected_source"),
    [({}, "ahu"), ({"ahu": "chiller", "chiller": "pump"}, "pump"), ({"chiller": "pump"}, "ahu")],
)
def test_source_is_upstream_of_most_or_else_earliest(upstream_ids, expected_source):
    names = ["ahu", "chiller", "pump", "lift"]
    source, _ = find_likely_source(
        [build_member(name, index) for index, name in enumerate(names)], upstream_ids
    )
    assert source.alarm_id == expected_source


async def test_alarm_detail_names_the_source_and_what_it_supplies(
    admin, gateway, building, equipment, alarm
):
    pump = await create_equipment(admin, building, code="P-1", name="Pump")
    await admin.patch_json(f"/equipment/{equipment['id']}", upstreamEquipmentId=pump["id"])
    await create_point(admin, pump, alarmHigh=30, delaySec=0)
    await gateway.send_value(32, code="P-1")
    group = (await admin.get_json(f"/alarms/{alarm['id']}"))["group"]
    assert (group["sourceEquipmentName"], group["suppliedEquipmentNames"]) == (
        "Pump",
        ["Chiller 1"],
    )


def test_supplying_half_of_the_others_is_not_most():
    group = [build_member(name, index) for index, name in enumerate(["lift", "chiller", "pump"])]
    source, _ = find_likely_source(group, {"chiller": "pump"})
    assert source.alarm_id == "lift"


async def test_group_describes_its_alarms_beyond_the_page(
    clock, admin, equipment, alarm, send_values
):
    await create_point(admin, equipment, key="pressure", warnHigh=5, delaySec=0)
    await send_values(6, 4, key="pressure")
    await admin.post_json(f"/alarms/{alarm['id']}/acknowledge")
    [group] = (await admin.get_json("/alarms", limit=1))["groups"]
    assert [(item["severity"], item["state"], item["recoveredAt"]) for item in group["alarms"]] == [
        ("alarm", "acknowledged", None),
        ("warning", "active", "2026-06-10T02:00:02Z"),
    ]
