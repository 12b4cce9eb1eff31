"""Seeds resolved alarms, maintenance plans, and the finished work orders of both."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.sites import RIVERSIDE, SITES, ZONE, EquipmentSpec, Site, derive_id, list_equipment
from dev.demo.staff import PLUMBER
from dev.demo.work_catalog import CHECKED_NOTE, HISTORY_SPAN, PLANS, REPAIRS, PlanSpec, RepairSpec
from plantroom.alarms import lifecycle as alarm_lifecycle
from plantroom.alarms.models import Alarm
from plantroom.alarms.transitions import AlarmCode, AlarmSource, Breach, Recovery, Severity
from plantroom.local_time import get_day_start, get_local_day
from plantroom.maintenance_plans.models import MaintenancePlan
from plantroom.maintenance_plans.recurrence import find_next_occurrence
from plantroom.maintenance_plans.scheduling import build_planned_order
from plantroom.work_orders.creation import build_work_order, link_alarm
from plantroom.work_orders.lifecycle import Transition, apply_transition, open_work_order
from plantroom.work_orders.models import WorkOrder, WorkOrderEventKind, WorkOrderPriority
from plantroom.work_orders.schemas import WorkOrderCreate

RIVERSIDE_FAULT_COUNT = 60
OTHER_SITE_FAULT_COUNT = 14
REPAIR_PROBABILITY = 0.6
PRIORITY_AND_DUE_HOURS = {
    Severity.ALARM: (WorkOrderPriority.URGENT, 4),
    Severity.OFFLINE: (WorkOrderPriority.HIGH, 4),
    Severity.WARNING: (WorkOrderPriority.NORMAL, 24),
}


async def seed_finished_orders(session: AsyncSession, now: datetime) -> None:
    random = Random(1)
    work_orders = [order for spec in PLANS for order in add_plan(session, spec, random, now)]
    for site in SITES:
        fault_count = RIVERSIDE_FAULT_COUNT if site is RIVERSIDE else OTHER_SITE_FAULT_COUNT
        # At most one fault a day, so that the alarms of a point never overlap.
        for age_days in random.sample(range(1, HISTORY_SPAN.days + 1), fault_count):
            day = get_local_day(now, ZONE) - timedelta(days=age_days)
            started_at = get_day_start(day, ZONE) + timedelta(hours=random.uniform(7, 16))
            if work_order := add_fault(session, site, started_at, random):
                work_orders.append(work_order)
    await session.flush()

    # The database numbers work orders as they are inserted.
    work_orders.sort(key=lambda order: order.created_at)
    session.add_all(work_orders)
    await session.flush()
    for work_order in work_orders:
        if work_order.alarm_id:
            link_alarm(await session.get_one(Alarm, work_order.alarm_id), work_order)


def add_plan(
    session: AsyncSession, spec: PlanSpec, random: Random, now: datetime
) -> list[WorkOrder]:
    """Add a plan, and return the finished orders of its past dates."""
    today = get_local_day(now, ZONE)
    first_date = today - timedelta(days=spec.age_days)
    plan = MaintenancePlan(
        id=uuid4(),
        project_id=RIVERSIDE.id,
        equipment_id=derive_id(RIVERSIDE.key, spec.equipment_code),
        title=spec.title,
        description="",
        priority=WorkOrderPriority.NORMAL,
        assignee_id=spec.assignee.id,
        due_after_days=2,
        first_date=first_date,
        next_date=first_date,
        interval_count=spec.interval_count,
        interval_unit=spec.interval_unit,
    )
    session.add(plan)
    work_orders = []
    while plan.next_date < today:
        raised_at = get_day_start(plan.next_date, ZONE)
        work_order = build_planned_order(plan, zone=ZONE, now=raised_at)
        started_at = raised_at + timedelta(hours=random.uniform(9, 14))
        perform_order(work_order, spec.note, started_at, timedelta(minutes=random.uniform(25, 90)))
        work_orders.append(work_order)
        plan.last_raised_date = plan.next_date
        plan.next_date = find_next_occurrence(
            plan.recurrence, earliest_date=plan.next_date + timedelta(days=1)
        )
    return work_orders


def add_fault(
    session: AsyncSession, site: Site, started_at: datetime, random: Random
) -> WorkOrder | None:
    """Add a resolved alarm, and return its finished order if it needed one."""
    repair = random.choice(REPAIRS)
    equipment = random.choice([spec for spec in list_equipment(site) if spec.kind is repair.kind])
    actor_id = repair.performer.id if site in repair.performer.sites else PLUMBER.id
    alarm, raised_event = alarm_lifecycle.raise_alarm(
        *build_breach(equipment, repair, started_at), started_at
    )
    acknowledged_at = started_at + timedelta(minutes=random.uniform(2, 14))

    work_order, note = None, CHECKED_NOTE
    recovered_at = acknowledged_at + timedelta(minutes=random.uniform(10, 90))
    if random.random() < REPAIR_PROBABILITY:
        work_order = build_alarm_order(alarm, repair.title, actor_id, created_at=acknowledged_at)
        duration = timedelta(minutes=random.uniform(20, 210))
        perform_order(work_order, repair.note, recovered_at, duration)
        recovered_at, note = recovered_at + duration, repair.note

    events = [
        raised_event,
        alarm_lifecycle.acknowledge_alarm(alarm, actor_id=actor_id, now=acknowledged_at),
        alarm_lifecycle.apply_transition(alarm, Recovery(recovered_at), recovered_at),
        alarm_lifecycle.resolve_alarm(alarm, note=note, actor_id=actor_id, now=recovered_at),
    ]
    session.add_all([alarm, *events])
    return work_order


def build_breach(
    equipment: EquipmentSpec, repair: RepairSpec, started_at: datetime
) -> tuple[AlarmSource, Breach]:
    site = equipment.site
    if repair.reading is None:
        breach = Breach(Severity.OFFLINE, AlarmCode.OFFLINE, started_at)
        return AlarmSource(site.id, equipment.id), breach

    key, value = repair.reading
    [thresholds] = [point.thresholds for point in equipment.kind.points if point.key == key]
    limits = [
        (Severity.ALARM, AlarmCode.HIGH, thresholds.alarm_high),
        (Severity.ALARM, AlarmCode.LOW, thresholds.alarm_low),
        (Severity.WARNING, AlarmCode.HIGH, thresholds.warn_high),
        (Severity.WARNING, AlarmCode.LOW, thresholds.warn_low),
    ]
    breach = next(
        Breach(severity, code, started_at, value, limit)
        for severity, code, limit in limits
        if limit is not None and (value > limit if code is AlarmCode.HIGH else value < limit)
    )
    return AlarmSource(site.id, equipment.id, equipment.derive_point_id(key)), breach


def build_alarm_order(
    alarm: Alarm, title: str, assignee_id: UUID, *, created_at: datetime
) -> WorkOrder:
    priority, due_hours = PRIORITY_AND_DUE_HOURS[alarm.severity]
    values = WorkOrderCreate(
        equipment_id=alarm.equipment_id,
        alarm_id=alarm.id,
        title=title,
        priority=priority,
        assignee_id=assignee_id,
        due_at=created_at + timedelta(hours=due_hours),
    )
    work_order = build_work_order(
        values, project_id=alarm.project_id, actor_id=assignee_id, now=created_at
    )
    work_order.alarm = alarm
    return work_order


def perform_order(
    work_order: WorkOrder, note: str, started_at: datetime, duration: timedelta
) -> None:
    start = Transition(WorkOrderEventKind.STARTED, work_order.assignee_id)
    completion = Transition(WorkOrderEventKind.COMPLETED, work_order.assignee_id, note=note)
    work_order.timeline = [
        *open_work_order(work_order),
        apply_transition(work_order, start, now=started_at),
        apply_transition(work_order, completion, now=started_at + duration),
    ]
