import pytest

from tests.early_warnings.series import FAULT_HOUR, build_temperature, get_time, send_hours
from tests.support.api import get_refusal

pytestmark = pytest.mark.usefixtures("clock")

# 14:00 to 21:00 in Shanghai.
EXPECTED_PERIOD = ("2026-05-26T06:00:00Z", "2026-05-26T13:00:00Z")


@pytest.fixture
def values():
    values = build_temperature()
    values[FAULT_HOUR : FAULT_HOUR + 10] += 5
    return values


@pytest.fixture
def path(point):
    return f"/points/{point['id']}/early-warnings"


@pytest.fixture
def list_periods(technician, path):
    async def list_times(start="2026-05-01", end="2026-06-30"):
        periods = await technician.list_items(path, **{"from": start, "to": end})
        return [(period["startedAt"], period["endedAt"]) for period in periods]

    return list_times


async def test_backfill_gives_the_same_periods_before_and_after_its_rollup(
    gateway, values, list_periods, run_job
):
    await send_hours(gateway, values)
    assert await list_periods() == [EXPECTED_PERIOD]
    await run_job("roll_up_readings")
    assert await list_periods() == [EXPECTED_PERIOD]


async def test_late_readings_replace_an_outdated_rollup(gateway, values, list_periods, run_job):
    await send_hours(gateway, values)
    await run_job("roll_up_readings")
    entries = [
        {"ts": get_time(hour + 0.5).isoformat(), "values": {"temperature": values[hour] - 10}}
        for hour in range(FAULT_HOUR, FAULT_HOUR + 10)
    ]
    await gateway.send_readings({"CH-01": entries})
    assert await list_periods() == []


async def test_period_that_lasts_has_no_end(clock, gateway, values, list_periods):
    clock.move_to(get_time(FAULT_HOUR + 6))
    await send_hours(gateway, values[: FAULT_HOUR + 6])
    assert await list_periods() == [(EXPECTED_PERIOD[0], None)]


async def test_point_without_limits_has_periods(admin, point, gateway, values, list_periods):
    await admin.patch_json(f"/points/{point['id']}", alarmHigh=None)
    await send_hours(gateway, values)
    assert await list_periods() == [EXPECTED_PERIOD]


async def test_bounds_select_the_overlapping_periods(gateway, values, list_periods):
    await send_hours(gateway, values)
    expected_periods = {
        ("2026-05-26", "2026-05-26"): [EXPECTED_PERIOD],
        ("2026-05-01", "2026-05-25"): [],
        ("2026-05-27", "2026-06-01"): [],
        ("2026-05-26T08:00:00Z", "2026-05-26T09:00:00Z"): [EXPECTED_PERIOD],
        ("2026-05-01T00:00:00Z", "2026-05-26T00:00:00Z"): [],
        ("2026-05-26T20:00:00", "2026-05-27T00:00:00+05:30"): [EXPECTED_PERIOD],
        ("1970-01-01", "2100-12-31"): [EXPECTED_PERIOD],
        ("2100-01-01", "2100-12-31"): [],
    }
    assert {bounds: await list_periods(*bounds) for bounds in expected_periods} == expected_periods


async def test_bounds_are_optional(technician, gateway, values, path):
    await send_hours(gateway, values)
    assert [period["kind"] for period in await technician.list_items(path)] == ["high"]


@pytest.mark.parametrize("start", ["yesterday", "", "0001-01-01", "2026-02-30", "2026-06-02"])
async def test_invalid_bound_is_refused(technician, path, start):
    response = await technician.get(path, params={"from": start, "to": "2026-06-01"})
    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["from"]


async def test_point_of_another_project_is_not_found(other_manager, path):
    assert get_refusal(await other_manager.get(path)) == (404, "not_found")
