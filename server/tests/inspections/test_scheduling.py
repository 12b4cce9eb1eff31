from datetime import date

import pytest

from plantroom.inspections.models import Frequency
from plantroom.inspections.periods import MAX_CATCH_UP, get_period, list_periods
from tests.support.clock import DAY_SEC
from tests.support.sockets import connect_socket
from tests.support.work_factories import build_result, create_round, create_template, submit_round

pytestmark = pytest.mark.usefixtures("clock")


async def list_due_dates(client):
    return [item["dueDate"] for item in await client.list_items("/rounds")]


@pytest.mark.parametrize(
    ("frequency", "day", "expected_dates"),
    [
        ("daily", "2026-06-10", ["2026-06-10", "2026-06-10"]),
        ("weekly", "2026-06-14", ["2026-06-08", "2026-06-14"]),
        ("weekly", "2026-12-28", ["2026-12-28", "2027-01-03"]),
        ("monthly", "2028-02-10", ["2028-02-01", "2028-02-29"]),
    ],
)
def test_period_follows_the_calendar(frequency, day, expected_dates):
    period = get_period(Frequency(frequency), date.fromisoformat(day))
    assert [str(boundary) for boundary in period] == expected_dates


def test_catch_up_is_bounded():
    periods = list_periods(Frequency.DAILY, first_date=date(2020, 1, 1), today=date(2026, 6, 10))
    assert len(periods) == MAX_CATCH_UP.days + 1


@pytest.mark.parametrize(
    ("now", "expected_dates"),
    [
        ("2026-06-10T15:59:59+00:00", ["2026-06-10"]),
        ("2026-06-10T16:00:00+00:00", ["2026-06-11", "2026-06-10"]),
    ],
)
async def test_round_is_generated_once_at_local_midnight(
    admin, equipment, clock, run_job, now, expected_dates
):
    await create_template(admin, equipment)
    clock.move_to(now)
    await run_job("generate_due_rounds")
    await run_job("generate_due_rounds")
    assert await list_due_dates(admin) == expected_dates


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2026-11-02T04:59:00+00:00", 1), ("2026-11-02T05:00:00+00:00", 2)]
)
async def test_generation_follows_daylight_saving(
    admin, project, equipment, clock, run_job, now, expected_count
):
    await admin.patch_json(f"/projects/{project['id']}", timeZone="America/New_York")
    clock.move_to("2026-11-01T04:00:00+00:00")
    await create_template(admin, equipment)
    clock.move_to(now)
    await run_job("generate_due_rounds")
    assert len(await list_due_dates(admin)) == expected_count


async def test_periods_missed_during_downtime_are_generated_overdue(
    admin, equipment, clock, run_job
):
    await create_template(admin, equipment, frequency="weekly")
    clock.shift(14 * DAY_SEC)
    await run_job("generate_due_rounds")
    rounds = await admin.list_items("/rounds", limit=2)
    assert [(item["dueDate"], item["state"]) for item in rounds] == [
        ("2026-06-28", "scheduled"),
        ("2026-06-21", "overdue"),
    ]


@pytest.mark.parametrize(
    ("now", "expected_state"),
    [("2026-06-10T15:59:59+00:00", "scheduled"), ("2026-06-10T16:00:00+00:00", "overdue")],
)
async def test_round_is_overdue_after_its_due_date(
    admin, equipment, clock, run_job, now, expected_state
):
    await create_template(admin, equipment)
    clock.move_to(now)
    await run_job("mark_overdue_rounds")
    assert [item["state"] for item in await admin.list_items("/rounds")] == [expected_state]


async def test_submitted_round_never_becomes_overdue(admin, equipment, clock, run_job):
    await submit_round(admin, await create_round(admin, equipment), build_result(equipment))
    clock.shift(DAY_SEC)
    await run_job("mark_overdue_rounds")
    assert [item["state"] for item in await admin.list_items("/rounds")] == ["submitted"]


async def test_generation_without_projects_adds_nothing(admin, run_job):
    await run_job("generate_due_rounds")
    assert await admin.list_items("/rounds", state="today") == []


async def test_returning_to_a_frequency_repeats_no_round(admin, equipment):
    template = await create_template(admin, equipment)
    for frequency in ("monthly", "daily", "monthly"):
        await admin.patch_json(f"/templates/{template['id']}", frequency=frequency)
    assert await list_due_dates(admin) == ["2026-06-30", "2026-06-10"]


async def test_deleted_template_generates_no_round(admin, equipment, clock, run_job):
    template = await create_template(admin, equipment)
    await admin.delete(f"/templates/{template['id']}")
    clock.shift(DAY_SEC)
    await run_job("generate_due_rounds")
    assert await list_due_dates(admin) == ["2026-06-10"]


async def test_generation_emits_round_update(admin, technician, project, equipment):
    async with connect_socket(technician) as socket:
        inspection_round = await create_round(admin, equipment)
        event = await socket.receive_event("round:update")
    assert event == {"id": inspection_round["id"], "projectId": project["id"]}
