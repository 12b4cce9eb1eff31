import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_equipment, create_point

METER = {"kind": "meter", "energyType": "electricity"}


async def duplicate_equipment(admin, equipment):
    path = f"/equipment/{equipment['id']}/duplicate"
    return await admin.post_json(path, code="CH-02", name="Chiller 2")


async def test_copy_has_the_settings_but_not_the_position(admin, building):
    source = await create_equipment(admin, building, offlineTimeoutSec=900, planX=0.1, planY=0.2)
    copy = await duplicate_equipment(admin, source)
    expected = {"code": "CH-02", "name": "Chiller 2", "planX": None, "planY": None}
    assert copy == source | expected | {"id": copy["id"]}


@pytest.mark.usefixtures("alarm")
async def test_copy_has_the_points_without_their_readings(admin, equipment):
    [point] = (await duplicate_equipment(admin, equipment))["points"]
    assert (point["key"], point["alarmHigh"], point["lastValue"]) == ("temperature", 30, None)


async def test_deleted_point_is_not_copied(admin, equipment, point):
    await admin.delete(f"/points/{point['id']}")
    assert (await duplicate_equipment(admin, equipment))["points"] == []


async def test_parent_meter_is_remapped_only_within_the_equipment(admin, building, equipment):
    main_meter = await create_point(admin, await create_equipment(admin, building), **METER)
    total = await create_point(
        admin, equipment, key="total", parentPointId=main_meter["id"], **METER
    )
    await create_point(admin, equipment, key="motor", parentPointId=total["id"], **METER)
    points = (await duplicate_equipment(admin, equipment))["points"]
    assert [point["parentPointId"] for point in points] == [main_meter["id"], points[0]["id"]]


async def test_code_in_use_is_refused(admin, equipment):
    body = {"code": equipment["code"], "name": "Chiller 2"}
    response = await admin.post(f"/equipment/{equipment['id']}/duplicate", json=body)
    assert get_refusal(response) == (409, "duplicate_code")


async def test_link_to_a_deleted_meter_is_not_copied(admin, equipment):
    total = await create_point(admin, equipment, key="total", **METER)
    await create_point(admin, equipment, parentPointId=total["id"], **METER)
    await admin.delete(f"/points/{total['id']}")
    [point] = (await duplicate_equipment(admin, equipment))["points"]
    assert point["parentPointId"] is None
