import pytest

from plantroom.telemetry.retention import MIN_IDLE_TIME, SERIES_ID_COLUMNS
from tests.energy.support import (
    build_timed_values,
    create_metered_project,
    list_consumption,
    send_counter,
)


async def test_late_reading_finds_its_compacted_neighbours(gateway, get_report, compact_history):
    await send_counter(gateway, {"2026-01-05 12:00": 100, "2026-01-07 12:00": 150})
    await compact_history()
    await send_counter(gateway, {"2026-01-06 12:00": 120})
    assert list_consumption(await get_report("2026-01-06", "2026-01-07")) == [20, 30]


async def test_partition_is_kept_until_its_energy_is_computed(clock, gateway, get_report, run_job):
    await send_counter(gateway, build_timed_values("2026-01-05 12:00", [100, 150]))
    await run_job("roll_up_readings")
    clock.shift(MIN_IDLE_TIME)
    await run_job("compact_readings")
    assert list_consumption(await get_report("2026-01-05")) == [50]


async def test_time_zone_change_rebooks_compacted_history(
    admin, project, gateway, get_report, compact_history
):
    await send_counter(gateway, build_timed_values("2026-01-31T18:00Z", [0, 1, 3, 7, 15]))
    await compact_history()
    await admin.patch_json(f"/projects/{project['id']}", timeZone="Asia/Kolkata")
    report = await get_report("2026-01-01", "2026-02-28", interval="month")
    assert list_consumption(report) == [3, 12]


@pytest.mark.usefixtures("meter")
async def test_only_the_history_of_a_deleted_project_is_deleted(
    admin, gateway, run_job, execute_sql
):
    deleted_project, deleted_gateway = await create_metered_project(admin)
    for client in (gateway, deleted_gateway):
        await send_counter(client, build_timed_values("2026-06-09 12:00", [1, 2]))
    await run_job("refresh_meters")
    await run_job("roll_up_readings")
    await execute_sql("DELETE FROM projects WHERE id = :id", id=deleted_project["id"])
    await run_job("delete_orphaned_history")
    expected_ids = await execute_sql("SELECT series_id FROM points")
    for column in SERIES_ID_COLUMNS:
        assert await execute_sql(f"SELECT DISTINCT series_id FROM {column.table}") == expected_ids
