import pytest

from tests.early_warnings.series import FAULT_HOUR, build_temperature, get_time, send_hours
from tests.support import factories
from tests.support.api import get_refusal
from tests.support.sockets import connect_socket

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def advance_hours(clock, gateway, point, run_job):
    """Send the next hours of the daily cycle, raised by `offset`, and run the jobs."""
    values = build_temperature()
    next_hour = 0

    async def send_and_check(hour_count, *, offset=0):
        nonlocal next_hour
        first_hour, next_hour = next_hour, next_hour + hour_count
        clock.move_to(get_time(next_hour))
        await send_hours(gateway, values[first_hour:next_hour] + offset, first_hour)
        await run_job("roll_up_readings")
        await run_job("check_early_warnings")

    return send_and_check


@pytest.fixture
async def warning(technician, advance_hours):
    await advance_hours(FAULT_HOUR)
    await advance_hours(6, offset=5)
    [warning] = await technician.list_items("/early-warnings")
    return warning


async def test_job_and_history_route_agree(technician, point, warning, advance_hours):
    await advance_hours(1, offset=5)
    [period] = await technician.list_items(f"/points/{point['id']}/early-warnings")
    assert await technician.list_items("/early-warnings") == [warning | period]


async def test_warning_is_not_an_alarm(technician, equipment, warning):
    assert await technician.list_items("/alarms") == []
    assert (await technician.get_json(f"/equipment/{equipment['id']}"))["status"] == "normal"


async def test_warning_ends_after_three_usual_hours(technician, warning, advance_hours):
    await advance_hours(2)
    assert await technician.list_items("/early-warnings") == [warning]
    await advance_hours(1)
    assert await technician.list_items("/early-warnings") == []


async def test_warning_of_a_silent_point_ends(clock, technician, warning, run_job):
    clock.shift(5 * 3600)
    await run_job("check_early_warnings")
    ended_warning = await technician.get_json(f"/early-warnings/{warning['id']}")
    assert ended_warning["endedAt"] == "2026-05-26T09:00:00Z"


async def test_fault_that_returns_within_a_day_reopens_its_warning(
    technician, warning, advance_hours
):
    await advance_hours(10)
    await advance_hours(6, offset=5)
    assert [item["id"] for item in await technician.list_items("/early-warnings")] == [
        warning["id"]
    ]


@pytest.mark.parametrize(("usual_hour_count", "expected_count"), [(1, 0), (18, 0), (19, 1)])
async def test_dismissal_lasts_for_the_episode(
    technician, warning, advance_hours, usual_hour_count, expected_count
):
    await technician.post_json(f"/early-warnings/{warning['id']}/dismiss")
    await advance_hours(usual_hour_count)
    await advance_hours(6, offset=5)
    assert len(await technician.list_items("/early-warnings")) == expected_count


async def test_repeated_dismissal_changes_nothing(clock, technician, warning):
    path = f"/early-warnings/{warning['id']}/dismiss"
    dismissed_warning = await technician.post_json(path)
    clock.shift(60)
    assert await technician.post_json(path) == dismissed_warning


async def test_update_dismissal_and_end_are_published(technician, project, warning, advance_hours):
    async with connect_socket(technician) as socket:
        await advance_hours(1, offset=5)
        await technician.post_json(f"/early-warnings/{warning['id']}/dismiss")
        await advance_hours(3)
        events = [await socket.receive_event("earlyWarning:update") for _ in range(3)]
    assert events == [{"projectId": project["id"]}] * 3


async def test_point_in_alarm_gets_no_new_warning(technician, advance_hours):
    await advance_hours(FAULT_HOUR)
    await advance_hours(6, offset=20)
    assert await technician.list_items("/early-warnings") == []


async def test_point_without_limits_is_not_checked(admin, point, advance_hours):
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=None)
    await advance_hours(FAULT_HOUR)
    await advance_hours(6, offset=5)
    assert await admin.list_items("/early-warnings") == []


async def test_job_continues_past_a_full_batch(
    monkeypatch, admin, equipment, gateway, run_job, execute_sql
):
    monkeypatch.setattr("plantroom.early_warnings.checks.POINT_BATCH_SIZE", 2)
    for key in "abcde":
        await factories.create_point(admin, equipment, key=key, warnHigh=30)
        await gateway.send_value(20, key=key, age_sec=60)
    await run_job("roll_up_readings")
    await run_job("check_early_warnings")
    assert await execute_sql("SELECT count(*) FROM early_warning_checks") == [(5,)]


async def test_list_is_filtered_by_equipment(admin, building, equipment, warning):
    other_equipment = await factories.create_equipment(admin, building)
    assert await admin.list_items("/early-warnings", equipmentId=equipment["id"]) == [warning]
    assert await admin.list_items("/early-warnings", equipmentId=other_equipment["id"]) == []


async def test_warning_of_deleted_equipment_is_not_listed(admin, equipment, warning):
    await admin.delete(f"/equipment/{equipment['id']}")
    assert await admin.list_items("/early-warnings") == []


async def test_warning_is_hidden_from_other_projects(other_manager, warning):
    path = f"/early-warnings/{warning['id']}"
    assert await other_manager.list_items("/early-warnings") == []
    assert get_refusal(await other_manager.get(path)) == (404, "not_found")


async def test_warning_cannot_be_dismissed_from_another_project(other_manager, warning):
    response = await other_manager.post(f"/early-warnings/{warning['id']}/dismiss")
    assert get_refusal(response) == (404, "not_found")
