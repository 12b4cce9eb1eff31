from datetime import date

import pytest

from plantroom.maintenance_plans.recurrence import IntervalUnit, Recurrence, find_next_occurrence
from tests.support.api import get_refusal
from tests.support.clock import DAY_SEC
from tests.support.factories import create_equipment
from tests.support.work_factories import apply_action, build_plan_fields, create_plan

pytestmark = pytest.mark.usefixtures("clock")

JOB_NAME = "raise_due_planned_orders"


@pytest.mark.parametrize(
    ("count", "unit", "earliest_date", "expected_date"),
    [
        (1, "month", "2025-01-01", "2026-01-31"),
        (1, "month", "2026-02-01", "2026-02-28"),
        (1, "month", "2026-03-01", "2026-03-31"),
        (1, "month", "2048-02-01", "2048-02-29"),
        (3, "month", "2026-02-01", "2026-04-30"),
        (2, "week", "2026-02-14", "2026-02-14"),
        (10, "day", "2026-02-11", "2026-02-20"),
    ],
)
def test_dates_are_anchored_on_the_first(count, unit, earliest_date, expected_date):
    recurrence = Recurrence(date(2026, 1, 31), count, IntervalUnit(unit))
    next_date = find_next_occurrence(recurrence, earliest_date=date.fromisoformat(earliest_date))
    assert str(next_date) == expected_date


async def test_plan_that_starts_today_raises_its_order(manager, technician, equipment):
    plan = await create_plan(manager, equipment, assigneeId=technician.user_id, dueAfterDays=2)
    order = await manager.get_json(f"/work-orders/{plan['unfinishedWorkOrder']['id']}")
    assert (order["source"], order["assigneeId"]) == ("plan", technician.user_id)
    assert (order["dueAt"], plan["nextDate"]) == ("2026-06-12T15:59:59Z", "2026-06-17")


async def test_past_dates_raise_no_order(manager, equipment):
    plan = await create_plan(manager, equipment, firstDate="2026-01-31", intervalUnit="month")
    assert (plan["unfinishedWorkOrder"], plan["nextDate"]) == (None, "2026-06-30")


async def test_monthly_plan_returns_to_its_day_after_february(manager, equipment, clock, run_job):
    plan = await create_plan(manager, equipment, firstDate="2027-01-31", intervalUnit="month")
    raised_dates = []
    for _ in range(3):
        clock.move_to(f"{plan['nextDate']}T00:00:00+08:00")
        await run_job(JOB_NAME)
        plan = await manager.get_json(f"/maintenance-plans/{plan['id']}")
        await apply_action(manager, plan["unfinishedWorkOrder"], "complete")
        raised_dates.append(plan["lastRaisedDate"])
    assert raised_dates == ["2027-01-31", "2027-02-28", "2027-03-31"]


async def test_date_is_skipped_while_an_order_is_unfinished(manager, equipment, clock, run_job):
    plan = await create_plan(manager, equipment)
    clock.shift(7 * DAY_SEC)
    await run_job(JOB_NAME)
    await apply_action(manager, plan["unfinishedWorkOrder"], "complete")
    await run_job(JOB_NAME)
    assert len(await manager.list_items("/work-orders", planId=plan["id"])) == 1


async def test_downtime_raises_one_order(manager, equipment, clock, run_job):
    await create_plan(manager, equipment, firstDate="2026-06-11", intervalUnit="day")
    clock.shift(20 * DAY_SEC)
    await run_job(JOB_NAME)
    assert len(await manager.list_items("/work-orders")) == 1


async def test_new_interval_does_not_repeat_todays_order(manager, equipment):
    plan = await create_plan(manager, equipment)
    await apply_action(manager, plan["unfinishedWorkOrder"], "complete")
    plan = await manager.patch_json(f"/maintenance-plans/{plan['id']}", intervalCount=2)
    assert (plan["unfinishedWorkOrder"], plan["nextDate"]) == (None, "2026-06-24")


async def test_deleted_plan_raises_no_order(manager, equipment, clock, run_job):
    plan = await create_plan(manager, equipment, firstDate="2026-06-11")
    await manager.delete(f"/maintenance-plans/{plan['id']}")
    clock.shift(DAY_SEC)
    await run_job(JOB_NAME)
    assert await manager.list_items("/work-orders") == []


async def test_list_filters_by_equipment(admin, technician, building, equipment):
    plan = await create_plan(admin, equipment)
    await create_plan(admin, await create_equipment(admin, building))
    assert await technician.list_items("/maintenance-plans", equipmentId=equipment["id"]) == [plan]


@pytest.mark.parametrize(
    "fields", [{"intervalCount": 0}, {"intervalCount": 10**9}, {"firstDate": "9999-12-31"}]
)
async def test_schedule_out_of_range_is_refused(manager, equipment, fields):
    response = await manager.post("/maintenance-plans", json=build_plan_fields(equipment, **fields))
    assert get_refusal(response) == (422, "validation_failed")
