import asyncio
import re
from uuid import uuid4

import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_equipment
from tests.support.sockets import connect_socket
from tests.support.work_factories import (
    NUMBER_ITEM,
    PHOTO_ITEM,
    apply_action,
    build_result,
    create_round,
    create_work_order,
    get_ids,
    post_work_order,
    submit_round,
)


async def test_manual_order_is_open_and_numbered(technician, equipment):
    order = await create_work_order(technician, equipment)
    assert (order["source"], order["state"], order["priority"]) == ("manual", "open", "normal")
    assert re.fullmatch(r"WO-\d{4}", order["number"])


async def test_client_chooses_the_id(technician, equipment):
    order_id = str(uuid4())
    assert (await create_work_order(technician, equipment, id=order_id))["id"] == order_id


async def test_id_in_use_is_refused(technician, equipment, work_order):
    response = await post_work_order(technician, equipment, id=work_order["id"])
    assert get_refusal(response) == (409, "duplicate_id")


async def test_technician_cannot_create_for_a_colleague(technician, colleague, equipment):
    response = await post_work_order(technician, equipment, assigneeId=colleague.user_id)
    assert get_refusal(response) == (403, "forbidden")


async def test_assignee_outside_the_project_is_refused(manager, other_manager, equipment):
    response = await post_work_order(manager, equipment, assigneeId=other_manager.user_id)
    assert get_refusal(response) == (422, "invalid_assignee")


async def test_alarm_shows_its_order(technician, equipment, alarm):
    order = await create_work_order(technician, equipment, alarmId=alarm["id"])
    alarm = await technician.get_json(f"/alarms/{alarm['id']}")
    assert (order["source"], order["alarm"]["state"]) == ("alarm", "active")
    assert (alarm["workOrderId"], alarm["workOrderNumber"]) == (order["id"], order["number"])


async def test_linking_emits_alarm_update(technician, equipment, alarm):
    async with connect_socket(technician) as socket:
        await create_work_order(technician, equipment, alarmId=alarm["id"])
        assert (await socket.receive_event("alarm:update"))["id"] == alarm["id"]


async def test_concurrent_requests_for_an_alarm_return_one_order(technician, equipment, alarm):
    orders = await asyncio.gather(
        *(create_work_order(technician, equipment, alarmId=alarm["id"]) for _ in range(4))
    )
    assert get_ids(orders) == get_ids(await technician.list_items("/work-orders")) * 4


async def test_repeated_request_keeps_its_photos_and_claim(
    manager, technician, equipment, alarm, image_id
):
    await create_work_order(manager, equipment, alarmId=alarm["id"])
    order = await create_work_order(
        technician, equipment, alarmId=alarm["id"], assigneeId=technician.user_id, photos=[image_id]
    )
    assert (order["assigneeId"], order["photos"]) == (technician.user_id, [image_id])


async def test_repeated_request_does_not_replace_the_assignee(
    technician, colleague, equipment, alarm
):
    for client in (colleague, technician):
        order = await create_work_order(
            client, equipment, alarmId=alarm["id"], assigneeId=client.user_id
        )
    assert order["assigneeId"] == colleague.user_id


async def test_alarm_gets_a_new_order_after_a_finished_one(manager, equipment, alarm):
    first_order = await create_work_order(manager, equipment, alarmId=alarm["id"])
    await apply_action(manager, first_order, "cancel")
    assert (await create_work_order(manager, equipment, alarmId=alarm["id"]))["state"] == "open"


async def test_alarm_of_other_equipment_is_refused(admin, building, alarm):
    pump = await create_equipment(admin, building)
    assert get_refusal(await post_work_order(admin, pump, alarmId=alarm["id"])) == (
        422,
        "invalid_alarm",
    )


async def test_order_is_raised_before_its_round_is_submitted(
    admin, technician, equipment, image_id
):
    round_id = (await create_round(admin, equipment))["id"]
    order = await create_work_order(
        technician,
        equipment,
        roundId=round_id,
        itemId="vibration",
        answer="12,5",
        photos=[image_id],
    )
    assert (order["source"], order["answer"], order["photos"]) == ("inspection", 12.5, [image_id])
    assert (order["round"]["name"], order["item"]["label"]) == ("Chiller room", "Vibration")


async def test_round_lists_the_orders_raised_from_it(admin, equipment):
    round_id = (await create_round(admin, equipment))["id"]
    order = await create_work_order(admin, equipment, roundId=round_id, itemId="vibration")
    assert get_ids((await admin.get_json(f"/rounds/{round_id}"))["workOrders"]) == [order["id"]]


async def test_submitted_round_supplies_the_answer_and_photos(admin, equipment, image_id):
    inspection_round = await create_round(admin, equipment, items=[NUMBER_ITEM, PHOTO_ITEM])
    results = [build_result(equipment, 12), build_result(equipment, image_id, PHOTO_ITEM)]
    await submit_round(admin, inspection_round, *results)
    order = await create_work_order(
        admin, equipment, roundId=inspection_round["id"], itemId="vibration"
    )
    assert (order["answer"], order["photos"]) == (12, [image_id])


async def test_order_for_an_unreachable_stop_carries_the_reason(admin, equipment):
    inspection_round = await create_round(admin, equipment)
    stops = [{"equipmentId": equipment["id"], "reason": "Door locked"}]
    await submit_round(admin, inspection_round, unreachableStops=stops)
    order = await create_work_order(admin, equipment, roundId=inspection_round["id"])
    assert order["answer"] == "Door locked"


async def test_equipment_off_the_route_is_refused(admin, building, equipment):
    inspection_round = await create_round(admin, await create_equipment(admin, building))
    response = await post_work_order(admin, equipment, roundId=inspection_round["id"])
    assert get_refusal(response) == (422, "unknown_stop")


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"itemId": "vibration"}, {"dueAt": "9999-12-31T23:59:59Z"}]
)
async def test_invalid_fields_are_refused(technician, equipment, fields):
    response = await post_work_order(technician, equipment, **fields)
    assert get_refusal(response) == (422, "validation_failed")
