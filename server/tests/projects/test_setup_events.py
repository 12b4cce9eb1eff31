import pytest

from tests.support.api import parse_success
from tests.support.factories import build_equipment_fields, build_point_fields, create_project
from tests.support.sockets import connect_socket


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/projects/{project[id]}"),
        ("DELETE", "/projects/{project[id]}?name={project[name]}"),
        ("POST", "/buildings"),
        ("PATCH", "/buildings/{building[id]}"),
        ("DELETE", "/buildings/{building[id]}"),
        ("DELETE", "/buildings/{building[id]}/floor-plans/1"),
        ("POST", "/equipment"),
        ("POST", "/equipment/{equipment[id]}/duplicate"),
        ("PATCH", "/equipment/{equipment[id]}"),
        ("DELETE", "/equipment/{equipment[id]}"),
        ("POST", "/points"),
        ("PATCH", "/points/{point[id]}"),
        ("DELETE", "/points/{point[id]}"),
    ],
)
async def test_change_reaches_the_staff_of_the_project(
    admin, technician, project, building, equipment, point, method, path
):
    url = path.format(project=project, building=building, equipment=equipment, point=point)
    # Each route ignores the fields of the others.
    body = {
        "projectId": project["id"],
        "floors": 3,
        **build_equipment_fields(building),
        **build_point_fields(equipment, key="pressure"),
    }
    async with connect_socket(technician) as socket:
        parse_success(await admin.request(method, url, json=body))
        assert await socket.receive_event("setup:update") == {"projectId": project["id"]}


async def test_new_project_reaches_admins(admin):
    async with connect_socket(admin) as socket:
        project = await create_project(admin)
        assert await socket.receive_event("setup:update") == {"projectId": project["id"]}
