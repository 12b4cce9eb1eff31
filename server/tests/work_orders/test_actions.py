import asyncio
from uuid import uuid4

import pytest

from plantroom.work_orders.schemas import MAX_PHOTO_COUNT
from tests.support.api import get_refusal
from tests.support.images import upload_image
from tests.support.sockets import connect_socket
from tests.support.work_factories import apply_action, create_work_order, post_action

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize("actions", [[], ["start"], ["start", "pause"]])
async def test_assignee_completes_from_each_assigned_state(technician, work_order, actions):
    for action in [*actions, "complete"]:
        order = await apply_action(technician, work_order, action)
    assert (order["state"], order["completionNote"]) == ("done", "Replaced")
    assert order["doneAt"] == "2026-06-10T02:00:00Z"


@pytest.mark.parametrize(
    ("actions", "expected_code"),
    [
        (["pause"], "work_order_not_started"),
        (["start", "start"], "work_order_already_started"),
        (["start", "pause", "pause"], "work_order_already_paused"),
        (["complete", "start"], "work_order_already_done"),
        (["complete", "cancel"], "work_order_already_done"),
        (["cancel", "complete"], "work_order_already_cancelled"),
    ],
)
async def test_illegal_transition_has_its_own_code(manager, work_order, actions, expected_code):
    for action in actions[:-1]:
        await apply_action(manager, work_order, action)
    assert get_refusal(await post_action(manager, work_order, actions[-1])) == (409, expected_code)


async def test_order_needs_an_assignee_to_start(technician, equipment):
    response = await post_action(
        technician, await create_work_order(technician, equipment), "start"
    )
    assert get_refusal(response) == (409, "work_order_unassigned")


async def test_technician_cannot_complete_an_open_order(technician, equipment):
    order = await create_work_order(technician, equipment)
    assert get_refusal(await post_action(technician, order, "complete")) == (403, "not_assignee")


async def test_manager_completes_an_open_order(manager, equipment):
    order = await create_work_order(manager, equipment)
    assert (await apply_action(manager, order, "complete"))["state"] == "done"


@pytest.mark.parametrize("action", ["start", "pause", "complete"])
async def test_colleague_cannot_work_on_the_order(colleague, work_order, action):
    assert get_refusal(await post_action(colleague, work_order, action)) == (403, "not_assignee")


@pytest.mark.parametrize(("action", "fields"), [("cancel", {}), ("assign", {"assigneeId": None})])
async def test_assignee_cannot_cancel_or_unassign(technician, work_order, action, fields):
    assert get_refusal(await post_action(technician, work_order, action, **fields)) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize(("action", "field"), [("complete", "note"), ("pause", "reason")])
async def test_blank_note_or_reason_is_refused(technician, work_order, action, field):
    response = await post_action(technician, work_order, action, **{field: "  "})
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_first_completion_is_kept(manager, technician, colleague, work_order):
    await apply_action(manager, work_order, "assign", assigneeId=colleague.user_id)
    await apply_action(manager, work_order, "complete", note="Done by contractor")
    response = await post_action(technician, work_order, "complete")
    order = await technician.get_json(f"/work-orders/{work_order['id']}")
    assert get_refusal(response) == (409, "work_order_already_done")
    assert (order["completer"]["name"], order["completionNote"]) == (
        "Manager",
        "Done by contractor",
    )


async def test_replayed_completion_is_no_conflict(technician, work_order):
    technician.headers["Idempotency-Key"] = "completion-1"
    first_order = await apply_action(technician, work_order, "complete")
    assert await apply_action(technician, work_order, "complete") == first_order


async def test_one_of_two_concurrent_claims_succeeds(technician, colleague, equipment):
    order = await create_work_order(technician, equipment)
    responses = await asyncio.gather(
        *(
            post_action(client, order, "assign", assigneeId=client.user_id)
            for client in (technician, colleague)
        )
    )
    assert sorted(map(get_refusal, responses)) == [
        (200, None),
        (409, "work_order_already_assigned"),
    ]


async def test_worked_time_uses_device_time_and_excludes_pauses(technician, equipment):
    order = await create_work_order(
        technician, equipment, assigneeId=technician.user_id, performedAt="2026-06-10T00:00:00Z"
    )
    for action, minute in [("start", 10), ("pause", 20), ("start", 45), ("complete", 50)]:
        order = await apply_action(
            technician, order, action, performedAt=f"2026-06-10T08:{minute}:00+08:00"
        )
    kinds = [event["kind"] for event in order["timeline"]]
    assert order["workedSec"] == 15 * 60
    assert kinds == ["completed", "resumed", "paused", "started", "assigned", "created"]


@pytest.mark.parametrize(
    ("performed_at", "expected_time"),
    [
        ("2026-06-10T02:05:00Z", "2026-06-10T02:05:00Z"),
        ("2026-06-10T01:00:00Z", "2026-06-10T02:00:00Z"),
        ("0001-01-01T00:00:00+14:00", "2026-06-10T02:00:00Z"),
        ("9999-12-31T23:59:59-12:00", "2026-06-10T02:10:00Z"),
    ],
)
async def test_device_time_is_clamped(technician, work_order, clock, performed_at, expected_time):
    clock.shift(600)
    order = await apply_action(technician, work_order, "start", performedAt=performed_at)
    assert order["runningSince"] == expected_time


async def test_creation_time_is_at_most_30_days_back(technician, equipment):
    order = await create_work_order(technician, equipment, performedAt="1970-01-01T00:00:00Z")
    assert order["createdAt"] == "2026-05-11T02:00:00Z"


async def test_reassignment_stops_the_timer(manager, technician, colleague, work_order, clock):
    await apply_action(technician, work_order, "start")
    clock.shift(90)
    order = await apply_action(manager, work_order, "assign", assigneeId=colleague.user_id)
    assert (order["state"], order["workedSec"], order["runningSince"]) == ("assigned", 90, None)


async def test_assigning_the_same_person_keeps_the_timer(manager, technician, work_order):
    order = await apply_action(technician, work_order, "start")
    assert await apply_action(manager, order, "assign", assigneeId=technician.user_id) == order


@pytest.mark.parametrize(
    ("fields", "expected_alarm"),
    [({}, ("active", None)), ({"resolveAlarm": True}, ("resolved", "Replaced"))],
)
async def test_completion_resolves_the_alarm_on_request(
    manager, equipment, alarm, fields, expected_alarm
):
    order = await create_work_order(manager, equipment, alarmId=alarm["id"])
    await apply_action(manager, order, "complete", **fields)
    alarm = await manager.get_json(f"/alarms/{alarm['id']}")
    assert (alarm["state"], alarm["resolveNote"]) == expected_alarm


async def test_alarm_resolved_meanwhile_does_not_block_completion(manager, equipment, alarm):
    order = await create_work_order(manager, equipment, alarmId=alarm["id"])
    await manager.post_json(f"/alarms/{alarm['id']}/resolve", note="Sensor fault")
    assert (await apply_action(manager, order, "complete", resolveAlarm=True))["state"] == "done"


async def test_transition_emits_work_order_update(manager, technician, project, work_order):
    async with connect_socket(manager) as socket:
        await apply_action(technician, work_order, "start")
        event = await socket.receive_event("workOrder:update")
    assert event == {"id": work_order["id"], "projectId": project["id"]}


async def test_transition_does_not_make_an_edit_stale(technician, work_order):
    await apply_action(technician, work_order, "start")
    order = await technician.patch_json(
        f"/work-orders/{work_order['id']}", priority="high", version=1
    )
    assert (order["priority"], order["version"]) == ("high", 2)


async def test_stale_edit_is_refused(manager, work_order):
    path = f"/work-orders/{work_order['id']}"
    await manager.patch_json(path, title="First", version=1)
    response = await manager.patch(path, json={"title": "Second", "version": 1})
    assert get_refusal(response) == (409, "stale_version")


async def test_colleague_cannot_edit(colleague, work_order):
    response = await colleague.patch(f"/work-orders/{work_order['id']}", json={"title": "Other"})
    assert get_refusal(response) == (403, "not_assignee")


async def test_completion_adds_to_the_photos(technician, project, work_order, image_id):
    image_ids = [image_id, (await upload_image(technician, project))["id"]]
    await apply_action(technician, work_order, "photos", photos=[image_id])
    order = await apply_action(technician, work_order, "complete", photos=image_ids[::-1])
    assert order["photos"] == image_ids


async def test_assignee_removes_a_photo(technician, work_order, image_id):
    await apply_action(technician, work_order, "photos", photos=[image_id])
    response = await technician.delete(f"/work-orders/{work_order['id']}/photos/{image_id}")
    assert response.json()["photos"] == []


async def test_colleague_cannot_remove_a_photo(technician, colleague, work_order, image_id):
    await apply_action(technician, work_order, "photos", photos=[image_id])
    response = await colleague.delete(f"/work-orders/{work_order['id']}/photos/{image_id}")
    assert get_refusal(response) == (403, "not_assignee")


async def test_photos_of_a_finished_order_are_final(technician, work_order, image_id):
    await apply_action(technician, work_order, "complete", photos=[image_id])
    response = await technician.delete(f"/work-orders/{work_order['id']}/photos/{image_id}")
    assert get_refusal(response) == (409, "work_order_already_done")


async def test_photo_of_another_project_is_refused(admin, other_project, work_order):
    image = await upload_image(admin, other_project)
    response = await post_action(admin, work_order, "photos", photos=[image["id"]])
    assert get_refusal(response) == (422, "unknown_image")


async def test_photo_count_is_limited(technician, work_order, image_id):
    await apply_action(technician, work_order, "photos", photos=[image_id])
    image_ids = [str(uuid4()) for _ in range(MAX_PHOTO_COUNT)]
    response = await post_action(technician, work_order, "photos", photos=image_ids)
    assert get_refusal(response) == (422, "too_many_photos")
