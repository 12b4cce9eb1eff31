import asyncio
from uuid import uuid4

import pytest

from plantroom.workflows.deletion import SYSTEM_NOTE
from tests.support.api import get_refusal, parse_success
from tests.support.clock import DAY_SEC
from tests.support.factories import create_equipment
from tests.support.images import upload_image
from tests.support.work_factories import (
    apply_action,
    build_result,
    create_plan,
    create_round,
    create_work_order,
    post_work_order,
    submit_round,
)

pytestmark = pytest.mark.usefixtures("clock")


async def delete_equipment(admin, equipment):
    parse_success(await admin.delete(f"/equipment/{equipment['id']}"))


async def delete_project(admin, project):
    parse_success(
        await admin.delete(f"/projects/{project['id']}", params={"name": project["name"]})
    )


async def test_open_order_blocks_deleting_its_equipment_and_building(admin, building, equipment):
    await create_work_order(admin, equipment)
    for path in (f"/equipment/{equipment['id']}", f"/buildings/{building['id']}"):
        assert get_refusal(await admin.delete(path)) == (409, "equipment_has_open_work_orders")


async def test_deletion_and_order_creation_never_both_succeed(admin, equipment):
    responses = await asyncio.gather(
        admin.delete(f"/equipment/{equipment['id']}"), post_work_order(admin, equipment)
    )
    assert [response.status_code for response in responses] in ([204, 404], [409, 201])


async def test_alarms_are_resolved_with_a_system_note(admin, equipment, alarm):
    await delete_equipment(admin, equipment)
    expected = {"state": "resolved", "resolvedBy": None, "resolveNote": SYSTEM_NOTE}
    assert expected.items() <= (await admin.get_json(f"/alarms/{alarm['id']}")).items()


async def test_finished_order_stays_readable(admin, equipment):
    await apply_action(admin, await create_work_order(admin, equipment), "complete")
    await delete_equipment(admin, equipment)
    [order] = await admin.list_items("/work-orders")
    assert order["equipment"]["name"] == "Chiller 1"


async def test_deleted_equipment_leaves_future_routes(admin, building, equipment, clock, run_job):
    await create_round(admin, equipment, await create_equipment(admin, building))
    await delete_equipment(admin, equipment)
    clock.shift(DAY_SEC)
    await run_job("generate_due_rounds")
    assert [item["stopCount"] for item in await admin.list_items("/rounds")] == [1, 2]


async def test_emptied_route_generates_no_round(admin, equipment, clock, run_job):
    await create_round(admin, equipment)
    await delete_equipment(admin, equipment)
    clock.shift(DAY_SEC)
    await run_job("generate_due_rounds")
    assert await admin.list_items("/rounds", state="today") == []


@pytest.mark.parametrize("answer_count", [0, 1])
async def test_stop_of_deleted_equipment_is_optional(admin, technician, equipment, answer_count):
    inspection_round = await create_round(admin, equipment)
    await delete_equipment(admin, equipment)
    detail = await submit_round(
        technician, inspection_round, *[build_result(equipment)] * answer_count
    )
    assert (len(detail["results"]), detail["stops"][0]["isRequired"]) == (answer_count, False)


async def test_deleting_equipment_ends_its_plans(admin, equipment):
    await create_plan(admin, equipment, firstDate="2026-06-11")
    await delete_equipment(admin, equipment)
    assert await admin.list_items("/maintenance-plans") == []


async def test_deleting_a_project_deletes_its_work(admin, project, equipment, alarm):
    inspection_round = await create_round(admin, equipment)
    await create_work_order(admin, equipment, roundId=inspection_round["id"])
    await create_work_order(admin, equipment, alarmId=alarm["id"])
    await create_plan(admin, equipment)
    await delete_project(admin, project)
    for path in ("/work-orders", "/rounds", "/templates", "/maintenance-plans"):
        assert await admin.list_items(path) == []


async def test_only_the_deleted_projects_files_are_removed(
    admin, project, other_project, settings, run_job
):
    names = (project["id"], other_project["id"], str(uuid4()))
    directories = [settings.upload_directory / name for name in names]
    await upload_image(admin, project)
    await upload_image(admin, other_project)
    directories[2].mkdir()
    await delete_project(admin, project)
    await run_job("remove_deleted_project_files")
    assert [directory.exists() for directory in directories] == [False, True, True]


async def test_refused_deletion_keeps_the_files(admin, project, run_job):
    image = await upload_image(admin, project)
    await admin.delete(f"/projects/{project['id']}", params={"name": "Another name"})
    await run_job("remove_deleted_project_files")
    assert (await admin.get(f"/images/{image['id']}")).status_code == 200


async def test_failed_removal_stays_pending_and_blocks_no_other(
    admin, project, other_project, settings, run_job, execute_sql
):
    # A regular file at the directory's path makes its removal fail.
    (settings.upload_directory / project["id"]).touch()
    await delete_project(admin, project)
    await delete_project(admin, other_project)
    await run_job("remove_deleted_project_files")
    rows = await execute_sql("SELECT project_id FROM pending_file_removals")
    assert [str(row.project_id) for row in rows] == [project["id"]]
