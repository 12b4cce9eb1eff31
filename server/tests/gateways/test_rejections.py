import pytest

from tests.support.factories import create_building, create_equipment, create_point


async def list_rejections(admin, gateway):
    detail = await admin.get_json(f"/gateways/{gateway.gateway_id}")
    return [(item["reason"], item["equipmentId"]) for item in detail["rejections"]]


async def test_unknown_code_is_not_listed_once_it_exists(admin, gateway, building):
    await gateway.send_value(1)
    await create_equipment(admin, building, code="CH-01")
    assert await list_rejections(admin, gateway) == []


async def test_code_of_another_project_stays_unknown(admin, gateway, other_project):
    await gateway.send_value(1)
    await create_equipment(admin, await create_building(admin, other_project), code="CH-01")
    assert await list_rejections(admin, gateway) == [("unknown_equipment", None)]


async def test_code_of_deleted_equipment_is_unknown(admin, gateway, equipment):
    await admin.delete(f"/equipment/{equipment['id']}")
    await gateway.send_value(1)
    assert await list_rejections(admin, gateway) == [("unknown_equipment", None)]


@pytest.mark.usefixtures("point")
async def test_unknown_key_carries_the_id_of_its_equipment(admin, gateway, equipment):
    await gateway.send_value(1, key="pressure")
    assert await list_rejections(admin, gateway) == [("unknown_point", equipment["id"])]


async def test_unknown_key_is_not_listed_once_it_exists(admin, gateway, equipment):
    await gateway.send_value(1, key="pressure")
    await create_point(admin, equipment, key="pressure")
    assert await list_rejections(admin, gateway) == []


@pytest.mark.usefixtures("point")
async def test_invalid_value_of_an_existing_point_is_listed(admin, gateway, equipment):
    await gateway.send_value("high")
    assert await list_rejections(admin, gateway) == [("invalid_value", equipment["id"])]


async def test_reading_count_exceeds_32_bits(admin, gateway, execute_sql):
    await gateway.send_value(1)
    await execute_sql("UPDATE gateway_rejections SET reading_count = :count", count=2**31 - 1)
    await gateway.send_value(1)
    [rejection] = (await admin.get_json(f"/gateways/{gateway.gateway_id}"))["rejections"]
    assert rejection["readingCount"] == 2**31
