from uuid import uuid4

import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_equipment, create_point


async def list_changes(client, point):
    return await client.list_items(f"/points/{point['id']}/threshold-changes")


async def list_limit_changes(client, point):
    return [
        (change["oldThresholds"]["alarmHigh"], change["newThresholds"]["alarmHigh"])
        for change in await list_changes(client, point)
    ]


async def apply_thresholds(client, source, *targets):
    body = {"pointIds": [target["id"] for target in targets]}
    return await client.post(f"/points/{source['id']}/apply-thresholds", json=body)


@pytest.fixture
async def target(admin, building):
    equipment = await create_equipment(admin, building, code="CH-02")
    return await create_point(admin, equipment, warnHigh=40, alarmHigh=50)


async def test_changes_are_listed_newest_first(admin, point):
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=35)
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=None)
    assert await list_limit_changes(admin, point) == [(35, None), (30, 35)]


@pytest.mark.usefixtures("clock")
async def test_change_records_its_actor_and_time(admin, point):
    await admin.patch_json(f"/points/{point['id']}", delaySec=5)
    [change] = await list_changes(admin, point)
    assert change["actor"] == {"userId": admin.user_id, "name": "Admin"}
    assert change["createdAt"] == "2026-06-10T02:00:00Z"


async def test_edit_that_keeps_the_thresholds_is_not_recorded(admin, point):
    await admin.patch_json(f"/points/{point['id']}", name="Supply", alarmHigh=30)
    assert await list_changes(admin, point) == []


async def test_applying_replaces_every_threshold(admin, point, target):
    await apply_thresholds(admin, point, target)
    expected = target | {"warnHigh": None, "alarmHigh": 30, "delaySec": 0, "version": 2}
    assert await admin.get_json(f"/points/{target['id']}") == expected


async def test_applying_twice_is_recorded_once(admin, point, target):
    responses = [await apply_thresholds(admin, point, target) for _ in range(2)]
    assert [response.json()["updatedCount"] for response in responses] == [1, 0]
    assert await list_limit_changes(admin, target) == [(50, 30)]


async def test_applied_thresholds_are_evaluated_on_the_live_value(admin, gateway, point, target):
    await gateway.send_value(35, code="CH-02")
    await apply_thresholds(admin, point, target)
    assert [alarm["value"] for alarm in await admin.list_items("/alarms")] == [35]


async def test_applied_thresholds_are_evaluated_on_the_next_reading(admin, gateway, point, target):
    await gateway.send_value(10, code="CH-02")
    await apply_thresholds(admin, point, target)
    await gateway.send_value(35, code="CH-02")
    assert [alarm["limit"] for alarm in await admin.list_items("/alarms")] == [30]


@pytest.mark.parametrize("fields", [{"unit": "°F"}, {"kind": "binary"}])
async def test_incompatible_target_changes_no_point(admin, building, point, target, fields):
    incompatible = await create_point(admin, await create_equipment(admin, building), **fields)
    response = await apply_thresholds(admin, point, target, incompatible)
    assert get_refusal(response) == (422, "incompatible_point")
    assert await admin.get_json(f"/points/{target['id']}") == target


async def test_unknown_target_is_not_found(admin, point):
    response = await apply_thresholds(admin, point, {"id": str(uuid4())})
    assert get_refusal(response) == (404, "not_found")
