import pytest

from tests.support.api import create_signed_in_client
from tests.support.clock import DAY_SEC
from tests.support.factories import create_building, create_equipment
from tests.support.work_factories import (
    apply_action,
    build_result,
    create_round,
    create_work_order,
    get_ids,
    submit_round,
)

pytestmark = pytest.mark.usefixtures("clock")

PAST_TIME = "2026-06-09T00:00:00Z"


@pytest.fixture
async def orders(admin, technician, building, equipment, clock):
    """Five orders by title, created one second apart."""
    pump = await create_equipment(admin, building, name="Booster pump")
    assignee = {"assigneeId": technician.user_id}
    definitions = [
        ("undated", pump, {}, None),
        ("late", equipment, assignee | {"dueAt": PAST_TIME}, "start"),
        ("urgent", equipment, assignee | {"priority": "urgent"}, None),
        ("done", equipment, assignee | {"dueAt": PAST_TIME}, "complete"),
        ("cancelled", pump, assignee, "cancel"),
    ]
    orders = {}
    for title, target, fields, action in definitions:
        clock.shift(1)
        orders[title] = await create_work_order(admin, target, title=title, **fields)
        if action:
            await apply_action(admin, orders[title], action)
    return orders


def get_titles(orders):
    return [order["title"] for order in orders]


@pytest.mark.usefixtures("orders")
@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["cancelled", "done", "urgent", "late", "undated"]),
        ({"state": "finished"}, ["cancelled", "done"]),
        ({"state": "in_progress"}, ["late"]),
        ({"state": "done"}, ["done"]),
        ({"isOverdue": True}, ["late"]),
        ({"isUnassigned": True}, ["undated"]),
        ({"search": "booster UND"}, ["undated"]),
    ],
)
async def test_list_filters_and_sorts(manager, params, expected_titles):
    assert get_titles(await manager.list_items("/work-orders", **params)) == expected_titles


@pytest.mark.usefixtures("orders")
async def test_unfinished_orders_are_paged_by_urgency(manager, equipment):
    await create_work_order(manager, equipment, title="newest")
    titles, cursor = [], ""
    while cursor is not None:
        page = await manager.get_json("/work-orders", state="unfinished", limit=1, cursor=cursor)
        titles += get_titles(page["items"])
        cursor = page["nextCursor"]
    assert titles == ["urgent", "late", "undated", "newest"]


async def test_search_matches_the_number(manager, orders):
    items = await manager.list_items("/work-orders", search=orders["late"]["number"].lower())
    assert get_titles(items) == ["late"]


async def test_list_filters_by_equipment_and_assignee(manager, technician, orders):
    items = await manager.list_items(
        "/work-orders", equipmentId=orders["undated"]["equipmentId"], assigneeId=technician.user_id
    )
    assert get_titles(items) == ["cancelled"]


@pytest.mark.usefixtures("orders")
async def test_my_work_lists_the_running_order_first(technician):
    work = await technician.get_json("/me/work")
    assert get_titles(work["workOrders"]) == ["late", "urgent"]


@pytest.mark.usefixtures("orders")
async def test_my_work_offers_unassigned_orders(technician):
    work = await technician.get_json("/me/work")
    assert get_titles(work["claimableWorkOrders"]) == ["undated"]


async def test_my_work_holds_full_details(admin, technician, equipment, work_order):
    own_round = await create_round(admin, equipment, assigneeId=technician.user_id)
    claimable_round = await create_round(admin, equipment)
    await create_round(admin, equipment, assigneeId=admin.user_id)
    assert await technician.get_json("/me/work") == {
        "workOrders": [work_order],
        "rounds": [await technician.get_json(f"/rounds/{own_round['id']}")],
        "claimableWorkOrders": [],
        "claimableRounds": [await technician.get_json(f"/rounds/{claimable_round['id']}")],
        "isTruncated": False,
    }


async def test_overdue_backlog_does_not_displace_todays_round(
    admin, technician, equipment, clock, run_job
):
    await create_round(admin, equipment, assigneeId=technician.user_id)
    clock.shift(60 * DAY_SEC)
    await run_job("generate_due_rounds")
    work = await technician.get_json("/me/work")
    assert (work["isTruncated"], work["rounds"][-1]["dueDate"]) == (True, "2026-08-09")


async def test_my_work_makes_no_query_per_row(admin, technician, building, statements):
    statement_counts = []
    for _ in range(2):
        equipment = await create_equipment(admin, building)
        await create_round(admin, equipment, assigneeId=technician.user_id)
        await create_work_order(admin, equipment, assigneeId=technician.user_id)
        statements.clear()
        await technician.get_json("/me/work")
        statement_counts.append(len(statements))
    assert statement_counts[0] == statement_counts[1] > 0


@pytest.mark.usefixtures("orders")
async def test_summary_counts_unfinished_orders(manager, project):
    summary = await manager.get_json("/work-summary", projectId=project["id"])
    assert summary["workOrders"] == {
        "openCount": 3,
        "inProgressCount": 1,
        "overdueCount": 1,
        "unassignedCount": 1,
    }


async def test_summary_counts_rounds(admin, equipment, clock, run_job):
    await create_round(admin, equipment)
    clock.shift(DAY_SEC)
    await run_job("generate_due_rounds")
    await run_job("mark_overdue_rounds")
    await submit_round(admin, await create_round(admin, equipment), build_result(equipment))
    summary = await admin.get_json("/work-summary")
    assert summary["rounds"] == {
        "todayCount": 2,
        "todaySubmittedCount": 1,
        "overdueCount": 1,
        "unassignedCount": 2,
    }


@pytest.mark.usefixtures("orders", "other_manager")
async def test_assignees_are_listed_with_their_open_orders(admin, manager, colleague, project):
    await admin.patch_json(f"/staff/{colleague.user_id}", active=False)
    assignees = await manager.list_items(f"/projects/{project['id']}/assignees")
    counts = [(item["role"], item["workOrders"]["openCount"]) for item in assignees]
    assert counts == [("technician", 2), ("manager", 0), ("admin", 0)]


@pytest.mark.usefixtures("orders")
async def test_workload_covers_only_the_managers_scope(
    app, admin, manager, technician, project, other_project
):
    await create_signed_in_client(app, "technician", other_project)
    await admin.patch_json(
        f"/staff/{technician.user_id}", projectIds=get_ids([project, other_project])
    )
    other_equipment = await create_equipment(admin, await create_building(admin, other_project))
    await create_work_order(admin, other_equipment, assigneeId=technician.user_id)
    [workload] = await manager.list_items("/workloads")
    assert workload["workOrders"] == {"openCount": 2, "inProgressCount": 1, "overdueCount": 1}
