import pytest

from tests.energy.support import create_metered_project, send_counter

JUNE = {"from": "2026-06-01", "to": "2026-06-30"}


@pytest.fixture(autouse=True)
async def new_york_project(admin, gateway, meter, run_job):
    """A second project with a meter, where it is 22:00 on 9 June."""
    project, new_york_gateway = await create_metered_project(
        admin, name="Harbour", floorArea=500, timeZone="America/New_York"
    )
    await send_counter(new_york_gateway, {"2026-06-09T12:00Z": 0, "2026-06-09T13:00Z": 150})
    await send_counter(
        gateway,
        {"2026-06-09": 0, "2026-06-09 10:00": 40, "2026-06-10": 50, "2026-06-10 10:00": 100},
    )
    await run_job("refresh_meters")
    return project


async def test_today_is_each_projects_local_day(admin, project, other_project, new_york_project):
    items = (await admin.get_json("/energy/today"))["projects"]
    assert {item["projectId"]: item["consumption"] for item in items} == {
        project["id"]: 50,
        new_york_project["id"]: 150,
        other_project["id"]: None,
    }


async def test_total_compares_the_projects_that_have_both_days(admin):
    total = (await admin.get_json("/energy/today"))["total"]
    assert total == {"consumption": 200, "previousConsumption": 40, "changePercent": 25}


async def test_day_on_which_metering_began_is_not_compared(admin, run_job):
    project, gateway = await create_metered_project(admin)
    await send_counter(
        gateway, {"2026-06-09 09:00": 0, "2026-06-09 10:00": 5, "2026-06-10 10:00": 99}
    )
    await run_job("refresh_meters")
    total = (await admin.get_json("/energy/today", projectId=project["id"]))["total"]
    assert total == {"consumption": 94, "previousConsumption": None, "changePercent": None}


async def test_ranking_is_by_intensity(admin):
    items = (await admin.get_json("/energy/ranking", **JUNE))["projects"]
    assert [(item["name"], item["intensity"]) for item in items] == [
        ("Harbour", 0.3),
        ("Riverside", 0.05),
        ("Other project", None),
    ]


async def test_overall_intensity_is_total_consumption_over_total_area(admin):
    assert (await admin.get_json("/energy/ranking", **JUNE))["intensity"] == 0.1
