import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_building
from tests.support.images import upload_image


def get_plan_path(building, floor):
    return f"/buildings/{building['id']}/floor-plans/{floor}"


@pytest.fixture
async def image(admin, project):
    return await upload_image(admin, project)


@pytest.fixture
async def top_floor_plan(admin, building, image):
    await admin.put_json(get_plan_path(building, 10), imageId=image["id"])


async def test_building_lists_its_plans_by_floor(admin, technician, project, image):
    building = await create_building(admin, project, basementFloorCount=2)
    await admin.put_json(get_plan_path(building, -2), imageId=image["id"])
    [building] = await technician.list_items("/buildings")
    assert building["floorPlans"] == {"-2": {"imageId": image["id"], "width": 40, "height": 20}}


@pytest.mark.usefixtures("top_floor_plan")
async def test_second_plan_replaces_the_first(admin, project, building):
    image = await upload_image(admin, project)
    building = await admin.put_json(get_plan_path(building, 10), imageId=image["id"])
    assert building["floorPlans"]["10"]["imageId"] == image["id"]


@pytest.mark.usefixtures("top_floor_plan")
async def test_deletion_removes_only_the_plan_of_that_floor(admin, building, image):
    await admin.put_json(get_plan_path(building, 1), imageId=image["id"])
    await admin.delete(get_plan_path(building, 10))
    assert list((await admin.get_json(f"/buildings/{building['id']}"))["floorPlans"]) == ["1"]


@pytest.mark.usefixtures("top_floor_plan")
async def test_removing_a_floor_removes_its_plan(admin, building):
    building = await admin.patch_json(f"/buildings/{building['id']}", floors=9)
    assert building["floorPlans"] == {}


@pytest.mark.parametrize("floor", [-1, 11])
async def test_floor_outside_the_building_is_refused(admin, building, image, floor):
    response = await admin.put(get_plan_path(building, floor), json={"imageId": image["id"]})
    assert get_refusal(response) == (422, "invalid_floor")


async def test_floor_beyond_the_integer_range_is_not_found(admin, building):
    assert get_refusal(await admin.delete(get_plan_path(building, 2**40))) == (404, "not_found")


async def test_image_of_another_project_is_refused(admin, building, other_project):
    image = await upload_image(admin, other_project)
    response = await admin.put(get_plan_path(building, 1), json={"imageId": image["id"]})
    assert get_refusal(response) == (422, "unknown_image")
