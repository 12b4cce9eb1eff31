import asyncio

import pytest

from tests.support.api import create_signed_in_client
from tests.support.work_factories import (
    apply_action,
    build_result,
    create_plan,
    create_round,
    create_work_order,
    post_action,
    submit_round,
)

pytestmark = pytest.mark.usefixtures("clock")

PATHS = ("/work-orders", "/rounds", "/templates", "/maintenance-plans")
CHANGES = [
    pytest.param("technician", {"active": False}, True, id="deactivation"),
    pytest.param("technician", {"projectIds": []}, True, id="rescoping"),
    pytest.param("admin", {"role": "manager"}, True, id="demotion out of scope"),
    pytest.param("technician", {"role": "manager"}, False, id="promotion in scope"),
    pytest.param("technician", {"role": "admin", "projectIds": []}, False, id="promotion to admin"),
]


@pytest.fixture
async def assignee(app, admin, project, equipment, role):
    """A person with `role` and one order, round, template and plan."""
    client = await create_signed_in_client(app, role, *([] if role == "admin" else [project]))
    await create_round(admin, equipment, assigneeId=client.user_id)
    await create_plan(admin, equipment, assigneeId=client.user_id)
    return client


async def list_assignee_ids(admin, paths):
    return [item["assigneeId"] for path in paths for item in await admin.list_items(path)]


@pytest.mark.parametrize(("role", "change", "loses_access"), CHANGES)
async def test_work_is_unassigned_when_access_is_lost(admin, assignee, change, loses_access):
    await admin.patch_json(f"/staff/{assignee.user_id}", **change)
    expected_id = None if loses_access else assignee.user_id
    assert await list_assignee_ids(admin, PATHS) == [expected_id] * 4


@pytest.mark.parametrize(("role", "change", "loses_access"), CHANGES)
async def test_preview_counts_the_work_to_unassign(admin, assignee, change, loses_access):
    counts = await admin.post_json(f"/staff/{assignee.user_id}/unassignment-preview", **change)
    names = ["workOrderCount", "roundCount", "templateCount", "planCount"]
    assert counts == dict.fromkeys(names, int(loses_access))


@pytest.mark.parametrize("role", ["technician"])
async def test_preview_unassigns_nothing(admin, assignee):
    await admin.post_json(f"/staff/{assignee.user_id}/unassignment-preview", active=False)
    assert await list_assignee_ids(admin, PATHS) == [assignee.user_id] * 4


async def test_running_order_reopens_with_its_worked_time(admin, technician, equipment, clock):
    order = await create_work_order(admin, equipment, assigneeId=technician.user_id)
    await apply_action(technician, order, "start")
    clock.shift(120)
    await admin.patch_json(f"/staff/{technician.user_id}", active=False)
    order = await admin.get_json(f"/work-orders/{order['id']}")
    assert (order["state"], order["workedSec"]) == ("open", 120)
    assert order["timeline"][0]["kind"] == "unassigned"


async def test_finished_work_keeps_its_assignee(admin, technician, equipment):
    order = await create_work_order(admin, equipment, assigneeId=technician.user_id)
    await apply_action(technician, order, "complete")
    await submit_round(technician, await create_round(admin, equipment), build_result(equipment))
    await admin.patch_json(f"/staff/{technician.user_id}", active=False)
    assert await list_assignee_ids(admin, ["/work-orders", "/rounds"]) == [technician.user_id] * 2


async def test_assignment_concurrent_with_rescoping_does_not_remain(admin, technician, equipment):
    order = await create_work_order(admin, equipment)
    await asyncio.gather(
        admin.patch_json(f"/staff/{technician.user_id}", projectIds=[]),
        post_action(admin, order, "assign", assigneeId=technician.user_id),
    )
    assert await list_assignee_ids(admin, ["/work-orders"]) == [None]
