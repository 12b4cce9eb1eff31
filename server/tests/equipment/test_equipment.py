import pytest

from tests.support.api import get_refusal
from tests.support.factories import build_equipment_fields, create_building, create_equipment


async def test_equipment_that_was_never_seen_is_offline(equipment):
    assert equipment["status"] == "offline"


@pytest.mark.usefixtures("equipment")
async def test_code_is_unique_in_a_project(admin, building):
    response = await admin.post("/equipment", json=build_equipment_fields(building, code="CH-01"))
    assert get_refusal(response) == (409, "duplicate_code")


async def test_code_of_deleted_equipment_can_be_reused(admin, building, equipment):
    await admin.delete(f"/equipment/{equipment['id']}")
    assert (await create_equipment(admin, building, code="CH-01"))["id"] != equipment["id"]


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ({}, ["CH-01", "L-4"]),
        ({"search": "lift LOBBY"}, ["L-4"]),
        ({"search": "%"}, []),
        ({"systemType": "lift"}, ["L-4"]),
        ({"floor": -2}, ["L-4"]),
        ({"status": "alarm"}, ["CH-01"]),
    ],
)
@pytest.mark.usefixtures("alarm")
async def test_list_applies_its_filter(admin, building, query, expected_codes):
    await create_equipment(
        admin, building, code="L-4", name="Lift 4", systemType="lift", floor=-2, room="Lobby"
    )
    items = await admin.list_items("/equipment", **query)
    assert [item["code"] for item in items] == expected_codes


async def test_supply_cycle_is_refused(admin, building, equipment):
    middle = await create_equipment(admin, building, upstreamEquipmentId=equipment["id"])
    last = await create_equipment(admin, building, upstreamEquipmentId=middle["id"])
    response = await admin.patch(
        f"/equipment/{equipment['id']}", json={"upstreamEquipmentId": last["id"]}
    )
    assert get_refusal(response) == (422, "supply_cycle")


async def test_equipment_cannot_move_to_another_project(admin, equipment, other_project):
    building = await create_building(admin, other_project)
    response = await admin.patch(
        f"/equipment/{equipment['id']}", json={"buildingId": building["id"]}
    )
    assert get_refusal(response) == (422, "invalid_building")


async def test_move_to_another_floor_clears_the_plan_position(admin, building):
    equipment = await create_equipment(admin, building, planX=0.2, planY=0.4)
    moved_equipment = await admin.patch_json(f"/equipment/{equipment['id']}", floor=3)
    assert (moved_equipment["planX"], moved_equipment["planY"]) == (None, None)


async def test_code_filter_matches_the_whole_code(admin, building, equipment):
    await create_equipment(admin, building, code="CH-011")
    items = await admin.list_items("/equipment", code="CH-01")
    assert [item["id"] for item in items] == [equipment["id"]]
