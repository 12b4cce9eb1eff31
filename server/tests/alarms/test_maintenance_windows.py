from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_building, create_equipment, create_point
from tests.support.sockets import connect_socket

pytestmark = pytest.mark.usefixtures("clock", "point")

PATH = "/maintenance-windows"


def build_window_fields(duration_sec=3600, **fields):
    return {"endsAt": (datetime.now(UTC) + timedelta(seconds=duration_sec)).isoformat(), **fields}


@pytest.fixture
def create_window(manager):
    return lambda **fields: manager.post_json(PATH, **build_window_fields(**fields))


@pytest.fixture
async def window(create_window, equipment):
    return await create_window(equipmentId=equipment["id"], note="Descaling")


@pytest.fixture
def count_pushes_after(clock, run_job, receive_pushes):
    async def shift_and_count_pushes(seconds):
        clock.shift(seconds)
        await run_job("expire_maintenance_windows")
        await run_job("refresh_planned_tags")
        return len(await receive_pushes())

    return shift_and_count_pushes


async def list_planned_tags(client):
    return [alarm["isPlanned"] for alarm in await client.list_items("/alarms")]


async def test_window_shows_its_equipment_and_creator(window):
    shown_names = (window["equipment"]["name"], window["creator"]["name"], window["note"])
    assert shown_names == ("Chiller 1", "Manager", "Descaling")


@pytest.mark.usefixtures("window")
async def test_alarm_in_a_window_is_tagged(admin, send_values):
    await send_values(32)
    assert await list_planned_tags(admin) == [True]


@pytest.mark.usefixtures("alarm", "window")
async def test_window_tags_an_existing_alarm(admin):
    assert await list_planned_tags(admin) == [True]


async def test_window_of_other_equipment_tags_nothing(admin, building, create_window, send_values):
    await create_window(equipmentId=(await create_equipment(admin, building))["id"])
    await send_values(32)
    assert await list_planned_tags(admin) == [False]


@pytest.mark.usefixtures("window")
async def test_fault_pushes_once_at_the_end(send_values, count_pushes_after):
    await send_values(32)
    assert [await count_pushes_after(seconds) for seconds in (3598, 1, 900)] == [0, 1, 0]


async def test_building_window_defers_an_offline_push(
    clock, building, create_window, run_job, count_pushes_after
):
    await create_window(buildingId=building["id"])
    clock.shift(600)
    await run_job("detect_offline_equipment")
    assert [await count_pushes_after(seconds) for seconds in (60, 2940, 10)] == [0, 0, 1]


@pytest.mark.usefixtures("window")
async def test_recovered_alarm_stays_planned_and_is_not_pushed(
    admin, send_values, count_pushes_after
):
    await send_values(32, 20)
    assert (await count_pushes_after(3600), await list_planned_tags(admin)) == (0, [True])


@pytest.mark.usefixtures("window")
async def test_warning_does_not_push_at_the_end(admin, equipment, send_values, count_pushes_after):
    await create_point(admin, equipment, key="pressure", warnHigh=5, delaySec=0)
    await send_values(6, key="pressure")
    assert (await count_pushes_after(3600), await list_planned_tags(admin)) == (0, [False])


async def test_repeat_after_the_window_pushes(manager, window, send_values, count_pushes_after):
    await send_values(32, 20)
    await manager.post_json(f"{PATH}/{window['id']}/end")
    await send_values(32)
    assert (await count_pushes_after(0), await list_planned_tags(manager)) == (1, [False])


@pytest.mark.usefixtures("window")
async def test_overlapping_windows_push_at_the_last_end(
    building, create_window, send_values, count_pushes_after
):
    await create_window(buildingId=building["id"], duration_sec=7200)
    await send_values(32)
    assert [await count_pushes_after(3600) for _ in range(2)] == [0, 1]


async def test_early_end_pushes_at_once(manager, window, send_values, receive_pushes):
    await send_values(32)
    await manager.post_json(f"{PATH}/{window['id']}/end")
    assert len(await receive_pushes()) == 1


@pytest.mark.usefixtures("window")
async def test_escalation_timeout_starts_at_the_end(
    send_values, escalate_after, count_pushes_after
):
    await send_values(32)
    assert await escalate_after(3598) == []
    await count_pushes_after(1)
    assert [len(await escalate_after(seconds)) for seconds in (899, 1)] == [0, 1]


async def test_start_and_expiry_are_published(clock, technician, building, create_window, run_job):
    async with connect_socket(technician) as socket:
        window = await create_window(buildingId=building["id"])
        clock.shift(3600)
        await run_job("expire_maintenance_windows")
        events = [await socket.receive_event("maintenanceWindow:update") for _ in range(2)]
    assert [event["id"] for event in events] == [window["id"]] * 2


@pytest.mark.usefixtures("window")
async def test_window_of_deleted_equipment_ends(admin, equipment, run_job):
    await admin.delete(f"/equipment/{equipment['id']}")
    await run_job("expire_maintenance_windows")
    assert await admin.list_items(PATH, isCurrent=True) == []


@pytest.mark.parametrize(
    ("parameter", "expected_notes"),
    [
        ("projectId", {"own", "building", "neighbour", "other building"}),
        ("buildingId", {"own", "building", "neighbour"}),
        ("equipmentId", {"own", "building"}),
        ("isCurrent", {"building", "neighbour", "other building"}),
    ],
)
async def test_list_applies_its_filter(
    clock, admin, project, building, equipment, create_window, parameter, expected_notes
):
    neighbour = await create_equipment(admin, building)
    other_building = await create_building(admin, project, name="Tower B")
    await create_window(equipmentId=equipment["id"], note="own", duration_sec=60)
    await create_window(equipmentId=neighbour["id"], note="neighbour")
    await create_window(buildingId=building["id"], note="building")
    await create_window(buildingId=other_building["id"], note="other building")
    clock.shift(60)
    values = {
        "projectId": project["id"],
        "buildingId": building["id"],
        "equipmentId": equipment["id"],
        "isCurrent": True,
    }
    windows = await admin.list_items(PATH, **{parameter: values[parameter]})
    assert {window["note"] for window in windows} == expected_notes


async def test_expired_window_cannot_be_ended(clock, manager, window):
    clock.shift(3600)
    response = await manager.post(f"{PATH}/{window['id']}/end")
    assert get_refusal(response) == (409, "window_already_ended")


async def test_duplicate_id_is_a_conflict(manager, window):
    fields = build_window_fields(id=window["id"], equipmentId=window["equipmentId"])
    assert get_refusal(await manager.post(PATH, json=fields)) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("duration_sec", "expected_code"), [(0, "window_end_in_past"), (91 * 86_400, "window_too_long")]
)
async def test_end_time_out_of_range_is_refused(manager, building, duration_sec, expected_code):
    fields = build_window_fields(duration_sec, buildingId=building["id"])
    assert get_refusal(await manager.post(PATH, json=fields)) == (422, expected_code)


async def test_window_needs_exactly_one_target(manager, building, equipment):
    for targets in ({}, {"buildingId": building["id"], "equipmentId": equipment["id"]}):
        response = await manager.post(PATH, json=build_window_fields(**targets))
        assert get_refusal(response) == (422, "invalid_window_target")
