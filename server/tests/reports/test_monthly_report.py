"""The clock starts at 10:00 on 10 June 2026 in Shanghai."""

import pytest

from tests.energy.support import create_meter, send_counter
from tests.support.api import get_refusal, parse_success
from tests.support.clock import DAY_SEC
from tests.support.factories import create_equipment, create_point
from tests.support.work_factories import (
    apply_action,
    build_result,
    create_round,
    create_work_order,
    submit_round,
)

NO_WORK = {
    "onTimeCount": 0,
    "lateCount": 0,
    "overdueCount": 0,
    "upcomingCount": 0,
    "onTimePercent": None,
}
ONE_OF_EACH = dict.fromkeys(NO_WORK, 1) | {"onTimePercent": 33.3}


@pytest.fixture
def raise_alarm(admin, building, gateway):
    async def raise_on_new_equipment(code, **fields):
        equipment = await create_equipment(admin, building, code=code, **fields)
        await create_point(admin, equipment, alarmHigh=30, delaySec=0)
        await gateway.send_value(32, code=code)
        [alarm] = await admin.list_items("/alarms", equipmentId=equipment["id"])
        return alarm

    return raise_on_new_equipment


async def repeat_alarm(gateway, code="CH-01"):
    await gateway.send_value(20, age_sec=1, code=code)
    await gateway.send_value(32, code=code)


async def test_empty_month_has_no_medians_or_shares(get_report):
    report = await get_report()
    assert report["alarms"] == {
        "alarmCount": 0,
        "unresolvedCount": 0,
        "medianAcknowledgeSec": None,
        "medianResolveSec": None,
        "systems": [],
        "topEquipment": [],
    }
    assert report["workOrders"] == report["rounds"] == NO_WORK
    assert report["technicians"] == report["energy"] == []


async def test_alarms_are_counted_by_system(get_report, raise_alarm):
    for code, system_type in [("A", "hvac"), ("B", "lift"), ("C", "lift")]:
        await raise_alarm(code, systemType=system_type)
    assert (await get_report())["alarms"]["systems"] == [
        {"systemType": "lift", "alarm": 2, "offline": 0, "warning": 0, "total": 2},
        {"systemType": "hvac", "alarm": 1, "offline": 0, "warning": 0, "total": 1},
    ]


async def test_alarm_at_local_midnight_belongs_to_the_new_month(get_report, raise_alarm, clock):
    clock.move_to("2026-06-30T16:00:00+00:00", tick=False)
    await raise_alarm("A")
    reports = [await get_report(month) for month in ("2026-06", "2026-07")]
    assert [report["alarms"]["alarmCount"] for report in reports] == [0, 1]


async def test_month_is_finished_at_local_midnight(get_report, clock):
    clock.move_to("2026-06-30T16:00:00+00:00", tick=False)
    reports = [await get_report(month) for month in ("2026-06", "2026-07")]
    assert [report["isUnfinished"] for report in reports] == [False, True]


@pytest.mark.parametrize(
    ("action", "field"), [("acknowledge", "medianAcknowledgeSec"), ("resolve", "medianResolveSec")]
)
async def test_median_leaves_out_unanswered_alarms(
    get_report, raise_alarm, manager, clock, action, field
):
    alarms = [await raise_alarm(code) for code in "ABCD"]
    for alarm, delay_sec in zip(alarms, [60, 60, 3000], strict=False):
        clock.shift(delay_sec)
        await manager.post_json(f"/alarms/{alarm['id']}/{action}", note="Fixed")
    assert (await get_report())["alarms"][field] == 120


async def test_acknowledgement_belongs_to_the_latest_breach(
    get_report, alarm, gateway, manager, clock
):
    clock.shift(30 * DAY_SEC)
    await repeat_alarm(gateway)
    clock.shift(90)
    await manager.post_json(f"/alarms/{alarm['id']}/acknowledge")
    reports = [await get_report(month) for month in ("2026-06", "2026-07")]
    assert [report["alarms"]["medianAcknowledgeSec"] for report in reports] == [None, 90]


async def test_repeats_count_towards_the_top_equipment(get_report, raise_alarm, gateway, clock):
    await raise_alarm("A")
    await raise_alarm("B")
    clock.shift(60)
    await repeat_alarm(gateway, "B")
    items = (await get_report())["alarms"]["topEquipment"]
    assert [(item["code"], item["occurrenceCount"]) for item in items] == [("B", 2), ("A", 1)]


async def test_alarm_of_deleted_equipment_counts_without_a_resolve_time(get_report, alarm, admin):
    parse_success(await admin.delete(f"/equipment/{alarm['equipmentId']}"))
    alarms = (await get_report())["alarms"]
    assert (alarms["alarmCount"], alarms["medianResolveSec"]) == (1, None)
    assert alarms["topEquipment"][0]["isDeleted"]


async def test_work_orders_are_judged_by_their_due_time(get_report, manager, equipment, clock):
    on_time, late, cancelled, _overdue = [
        await create_work_order(manager, equipment, dueAt="2026-06-10T11:00:00+08:00")
        for _ in range(4)
    ]
    for due_at in ("2026-06-30T23:59:00+08:00", "2026-07-01T00:00:00+08:00", None):
        await create_work_order(manager, equipment, dueAt=due_at)
    await apply_action(manager, cancelled, "cancel")
    clock.shift(3600)
    await apply_action(manager, on_time, "complete")
    clock.shift(1)
    await apply_action(manager, late, "complete")
    assert (await get_report())["workOrders"] == ONE_OF_EACH


async def test_rounds_are_judged_by_their_due_date(get_report, admin, equipment, clock):
    on_time, late, withdrawn, _overdue = [await create_round(admin, equipment) for _ in range(4)]
    parse_success(await admin.delete(f"/templates/{withdrawn['templateId']}"))
    await submit_round(admin, on_time, build_result(equipment))
    clock.shift(DAY_SEC)
    await submit_round(admin, late, build_result(equipment))
    await create_round(admin, equipment)
    assert (await get_report())["rounds"] == ONE_OF_EACH


async def test_work_is_credited_to_whoever_finished_it(
    get_report, admin, technician, equipment, clock
):
    assignment = {"assigneeId": technician.user_id}
    inspection_round = await create_round(admin, equipment, **assignment)
    await submit_round(technician, inspection_round, build_result(equipment))
    order = await create_work_order(admin, equipment, dueAt="2026-06-10T02:10:00Z", **assignment)
    await apply_action(technician, order, "start")
    clock.shift(1800)
    await apply_action(technician, order, "complete")
    assert (await get_report())["technicians"] == [
        {
            "userId": technician.user_id,
            "name": "Technician",
            "workOrderCount": 1,
            "workedSec": 1800,
            "roundCount": 1,
            "lateCount": 1,
        }
    ]


async def test_unfinished_month_compares_energy_over_the_same_span(
    get_report, admin, equipment, gateway
):
    await create_meter(admin, equipment)
    await send_counter(
        gateway, {"2026-05-01": 1000, "2026-05-03": 1100, "2026-05-20": 1500, "2026-06-03": 1620}
    )
    [energy] = (await get_report())["energy"]
    assert (energy["consumption"], energy["comparison"]["changePercent"]) == (120, 20)


@pytest.mark.usefixtures("clock", "alarm")
async def test_other_projects_are_left_out(admin, other_project, equipment):
    order = await create_work_order(admin, equipment, dueAt="2026-06-11T00:00:00Z")
    await apply_action(admin, order, "complete")
    await submit_round(admin, await create_round(admin, equipment), build_result(equipment))
    report = await admin.get_json(
        "/reports/monthly", projectId=other_project["id"], month="2026-06"
    )
    assert (report["alarms"]["alarmCount"], report["technicians"]) == (0, [])
    assert report["workOrders"] == report["rounds"] == NO_WORK


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize(
    ("month", "expected_code"),
    [
        ("2026-07", "month_not_started"),
        ("2026-13", "validation_failed"),
        ("0000-01", "validation_failed"),
        ("20２６-01", "validation_failed"),
    ],
)
async def test_invalid_month_is_refused(manager, project, month, expected_code):
    params = {"projectId": project["id"], "month": month}
    assert get_refusal(await manager.get("/reports/monthly", params=params)) == (422, expected_code)


async def test_only_managers_of_the_project_have_access(technician, other_manager, project):
    selection = {"projectId": project["id"], "month": "2026-01"}
    for client, expected_status in [(technician, 403), (other_manager, 404)]:
        responses = [
            await client.get("/reports/monthly", params=selection),
            await client.post("/reports/monthly/email", json=selection),
        ]
        assert [response.status_code for response in responses] == [expected_status] * 2
