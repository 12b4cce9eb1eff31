import pytest

from tests.support.api import get_refusal
from tests.support.factories import PROJECT_FIELDS, create_building, create_equipment


async def test_time_zone_defaults_to_shanghai(project):
    assert project["timeZone"] == "Asia/Shanghai"


async def test_unknown_time_zone_is_refused(admin):
    response = await admin.post("/projects", json=PROJECT_FIELDS | {"timeZone": "Asia/Beijing"})
    assert get_refusal(response) == (422, "validation_failed")
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["timeZone"]


async def test_edit_from_a_stale_version_is_a_conflict(admin, project):
    path = f"/projects/{project['id']}"
    await admin.patch_json(path, name="First", version=project["version"])
    response = await admin.patch(path, json={"name": "Second", "version": project["version"]})
    assert get_refusal(response) == (409, "stale_version")


async def test_deletion_requires_the_project_name(admin, project):
    response = await admin.delete(f"/projects/{project['id']}", params={"name": "Another"})
    assert get_refusal(response) == (422, "name_mismatch")


@pytest.mark.usefixtures("alarm")
async def test_deletion_removes_only_that_project(admin, project, other_project):
    await admin.delete(f"/projects/{project['id']}", params={"name": project["name"]})
    assert [item["id"] for item in await admin.list_items("/projects")] == [other_project["id"]]


async def test_building_grows_to_include_the_floor_of_its_equipment(admin, building):
    await create_equipment(admin, building, floor=-2)
    assert (await admin.get_json(f"/buildings/{building['id']}"))["basementFloorCount"] == 2


async def test_floor_with_equipment_cannot_be_removed(admin, building):
    await create_equipment(admin, building, floor=10)
    response = await admin.patch(f"/buildings/{building['id']}", json={"floors": 9})
    assert get_refusal(response) == (409, "floor_in_use")


@pytest.mark.usefixtures("equipment")
async def test_deleting_a_building_deletes_its_equipment(admin, building):
    await admin.delete(f"/buildings/{building['id']}")
    assert await admin.list_items("/equipment") == []


async def test_building_name_is_unique_in_its_project(admin, project, building):
    fields = {"projectId": project["id"], "name": building["name"], "floors": 1}
    assert get_refusal(await admin.post("/buildings", json=fields)) == (409, "duplicate_name")


async def test_building_cannot_be_renamed_to_a_name_in_use(admin, project, building):
    podium = await create_building(admin, project, name="Podium")
    response = await admin.patch(f"/buildings/{podium['id']}", json={"name": building["name"]})
    assert get_refusal(response) == (409, "duplicate_name")


async def test_name_of_a_deleted_building_can_be_reused(admin, project, building):
    await admin.delete(f"/buildings/{building['id']}")
    assert (await create_building(admin, project))["name"] == building["name"]
