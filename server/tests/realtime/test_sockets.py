import json
from uuid import uuid4

import pytest

from plantroom.realtime.events import Event, pack_events
from tests.support.api import ApiClient
from tests.support.factories import (
    create_building,
    create_equipment,
    create_gateway_client,
    create_point,
)
from tests.support.sockets import connect_socket


@pytest.fixture
async def other_point(admin, other_project):
    equipment = await create_equipment(
        admin, await create_building(admin, other_project), code="CH-01"
    )
    return await create_point(admin, equipment, alarmHigh=30, delaySec=0)


@pytest.fixture
async def other_gateway(admin, other_project):
    return await create_gateway_client(admin, other_project)


async def test_handshake_with_an_invalid_token_is_refused(app):
    async with connect_socket(ApiClient(app, "invalid")) as socket:
        assert socket.handshake_reply == '44{"message":"invalid_token"}'


async def test_breach_emits_alarm_new(technician, gateway, point):
    async with connect_socket(technician) as socket:
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


@pytest.mark.usefixtures("point")
async def test_breach_emits_equipment_status(technician, gateway):
    async with connect_socket(technician) as socket:
        await gateway.send_value(32)
        assert (await socket.receive_event("equipment:status"))["status"] == "alarm"


async def test_acknowledgement_emits_alarm_update(technician, manager, alarm):
    async with connect_socket(technician) as socket:
        await manager.post_json(f"/alarms/{alarm['id']}/acknowledge")
        assert (await socket.receive_event("alarm:update"))["state"] == "acknowledged"


async def test_watched_equipment_emits_point_update(technician, gateway, point):
    async with connect_socket(technician) as socket:
        await socket.emit_event("equipment:watch", {"equipmentIds": [point["equipmentId"]]})
        await gateway.send_value(21.5)
        update = await socket.receive_event("point:update")
    assert (update["pointId"], update["value"]) == (point["id"], 21.5)


async def test_alarms_of_other_projects_are_not_sent(
    technician, gateway, point, other_gateway, other_point
):
    async with connect_socket(technician) as socket:
        await other_gateway.send_value(32)
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


async def test_values_of_other_projects_are_not_sent(
    technician, gateway, point, other_gateway, other_point
):
    await other_gateway.send_value(1)
    await gateway.send_value(2)
    async with connect_socket(technician) as socket:
        equipment_ids = [other_point["equipmentId"], point["equipmentId"]]
        await socket.emit_event("equipment:watch", {"equipmentIds": equipment_ids})
        first_update = await socket.receive_event("point:update")
        await gateway.send_value(3)
        second_update = await socket.receive_event("point:update")
    assert (first_update["value"], second_update["value"]) == (2, 3)


async def test_scope_change_reaches_an_open_socket(admin, technician, other_gateway, other_point):
    async with connect_socket(technician) as socket:
        await admin.patch_json(
            f"/staff/{technician.user_id}", projectIds=[other_point["projectId"]]
        )
        await other_gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == other_point["id"]


async def test_deactivation_closes_an_open_socket(admin, technician):
    async with connect_socket(technician) as socket:
        await admin.patch_json(f"/staff/{technician.user_id}", active=False)
        assert await socket.wait_until_closed()


def test_events_are_packed_within_the_notify_limit():
    events = [Event(name="e", data={"index": index}, project_id=uuid4()) for index in range(500)]
    payloads = list(pack_events(events))
    assert max(len(payload.encode()) for payload in payloads) < 8000
    assert sum(len(json.loads(payload)) for payload in payloads) == 500
