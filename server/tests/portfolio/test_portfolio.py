import pytest

from tests.support.factories import create_equipment, create_point


async def test_technician_sees_only_their_projects(technician, project):
    assert [item["id"] for item in await technician.list_items("/projects")] == [project["id"]]


@pytest.mark.usefixtures("alarm")
async def test_project_counts_equipment_and_open_alarms(admin, manager, building):
    await create_equipment(admin, building)
    [summary] = await manager.list_items("/projects")
    assert (summary["equipmentCount"], summary["onlineCount"], summary["openAlarmCount"]) == (
        2,
        1,
        1,
    )


async def test_unmonitored_equipment_is_left_out_of_the_online_share(admin, manager, building):
    await create_equipment(admin, building, isMonitored=False)
    [summary] = await manager.list_items("/projects")
    assert (summary["onlineCount"], summary["statusCounts"]["monitored"]) == (0, 0)


@pytest.mark.usefixtures("alarm")
async def test_dashboard_counts_status_by_building_and_system(admin, project, building):
    await create_equipment(admin, building, systemType="lift")
    [summary] = (await admin.get_json(f"/projects/{project['id']}/dashboard"))["buildings"]
    counts = {system["systemType"]: system["statusCounts"] for system in summary["systems"]}
    assert (counts["hvac"]["alarm"], counts["lift"]["offline"]) == (1, 1)


async def test_dashboard_of_an_empty_project_counts_zero(admin, project):
    dashboard = await admin.get_json(f"/projects/{project['id']}/dashboard")
    assert dashboard["statusCounts"]["total"] == 0


async def test_dashboard_lists_the_latest_five_alarms(clock, admin, project, equipment, gateway):
    for key in "abcdef":
        await create_point(admin, equipment, key=key, alarmHigh=30, delaySec=0)
        clock.shift(1)
        await gateway.send_value(32, key=key)
    dashboard = await admin.get_json(f"/projects/{project['id']}/dashboard")
    assert [alarm["pointName"] for alarm in dashboard["latestAlarms"]] == list("fedcb")
