"""Seeds the recent work orders: one in each state, and those of the staged alarms."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.language import choose_text
from dev.demo.sites import BAY, JINJIANG, RIVERSIDE, Site, derive_id
from dev.demo.staff import ELECTRICIAN, MANAGER, PLUMBER, TECHNICIAN, StaffSpec
from dev.demo.work_history import build_alarm_order
from dev.demo.work_rounds import PANEL_IMAGE_ID
from plantroom.alarms.lifecycle import acknowledge_alarm
from plantroom.alarms.models import Alarm
from plantroom.work_orders.creation import build_work_order, link_alarm
from plantroom.work_orders.lifecycle import Transition, apply_transition, open_work_order
from plantroom.work_orders.models import WorkOrder
from plantroom.work_orders.models import WorkOrderEventKind as EventKind
from plantroom.work_orders.models import WorkOrderPriority as Priority
from plantroom.work_orders.schemas import WorkOrderCreate

EVENT_INTERVAL = timedelta(minutes=40)
EVENT_NOTES = {
    EventKind.PAUSED: choose_text("Waiting for parts", "等待配件"),
    EventKind.CANCELLED: choose_text("Covered by the lift contractor", "已由电梯维保单位处理"),
}


@dataclass(frozen=True)
class OrderSpec:
    equipment_code: str
    title: str
    age_hours: int
    due_in_hours: int
    assignee: StaffSpec | None = None
    priority: Priority = Priority.NORMAL
    events: tuple[EventKind, ...] = ()
    description: str = ""
    site: Site = RIVERSIDE


ORDERS = (
    OrderSpec(
        "BP-02",
        choose_text("Replace leaking shaft seal", "更换漏水的机械密封"),
        age_hours=23,
        due_in_hours=-3,
        assignee=PLUMBER,
        priority=Priority.HIGH,
        events=(EventKind.STARTED, EventKind.PAUSED),
        description=choose_text("Drips steadily while the pump runs.", "水泵运行时持续滴水。"),
    ),
    OrderSpec(
        "L-02",
        choose_text("Adjust slow car doors", "调整轿门关门速度"),
        age_hours=22,
        due_in_hours=24,
        events=(EventKind.CANCELLED,),
    ),
    OrderSpec(
        "AC-01",
        choose_text("Repair lobby card reader", "维修大堂读卡器"),
        age_hours=21,
        due_in_hours=-1,
    ),
    OrderSpec(
        "CT-02",
        choose_text("Tension fan belt", "张紧风机皮带"),
        age_hours=20,
        due_in_hours=52,
        site=BAY,
    ),
    OrderSpec(
        "FE-02",
        choose_text("Replace wall bracket", "更换灭火器挂架"),
        age_hours=19,
        due_in_hours=120,
        priority=Priority.LOW,
    ),
    OrderSpec(
        "AHU-02",
        choose_text("Replace AHU filter", "更换空调机组滤网"),
        age_hours=18,
        due_in_hours=30,
        assignee=TECHNICIAN,
        description=choose_text(
            "Pressure has risen all week. Spare filters are in the B2 store.",
            "压差本周持续上升，备用滤网在B2仓库。",
        ),
    ),
    OrderSpec(
        "WT-01",
        choose_text("Reseal tank hatch", "更换水箱人孔密封条"),
        age_hours=6,
        due_in_hours=48,
        assignee=PLUMBER,
        site=JINJIANG,
    ),
    OrderSpec(
        "LP-03",
        choose_text("Replace tripping breaker", "更换频繁跳闸的断路器"),
        age_hours=2,
        due_in_hours=6,
        assignee=ELECTRICIAN,
        priority=Priority.HIGH,
        events=(EventKind.STARTED,),
    ),
)


async def seed_recent_orders(session: AsyncSession, now: datetime) -> None:
    session.add_all(build_manual_order(spec, now) for spec in ORDERS)
    lift_title = choose_text("Check lift gateway", "检查电梯网关")
    await add_alarm_order(session, "L-04", lift_title, created_at=now - timedelta(minutes=52))

    pump_title = choose_text("Restore water flow", "恢复冷冻水流量")
    pump_order = await add_alarm_order(
        session, "CHP-02", pump_title, created_at=now - timedelta(minutes=5)
    )
    pump_order.photos = [PANEL_IMAGE_ID]
    start = Transition(EventKind.STARTED, TECHNICIAN.id)
    session.add(apply_transition(pump_order, start, now=now - timedelta(minutes=4)))


def build_manual_order(spec: OrderSpec, now: datetime) -> WorkOrder:
    values = WorkOrderCreate(
        equipment_id=derive_id(spec.site.key, spec.equipment_code),
        title=spec.title,
        description=spec.description,
        priority=spec.priority,
        assignee_id=spec.assignee.id if spec.assignee else None,
        due_at=now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=spec.due_in_hours),
    )
    created_at = now - timedelta(hours=spec.age_hours)
    work_order = build_work_order(
        values, project_id=spec.site.id, actor_id=MANAGER.id, now=created_at
    )
    work_order.timeline = open_work_order(work_order)
    for kind in spec.events:
        transition = Transition(kind, values.assignee_id or MANAGER.id, note=EVENT_NOTES.get(kind))
        occurred_at = work_order.last_event_at + EVENT_INTERVAL
        work_order.timeline.append(apply_transition(work_order, transition, now=occurred_at))
    return work_order


async def add_alarm_order(
    session: AsyncSession, equipment_code: str, title: str, *, created_at: datetime
) -> WorkOrder:
    equipment_id = derive_id(RIVERSIDE.key, equipment_code)
    [alarm] = await session.scalars(
        select(Alarm).where(Alarm.equipment_id == equipment_id, Alarm.resolved_at.is_(None))
    )
    work_order = build_alarm_order(alarm, title, TECHNICIAN.id, created_at=created_at)
    work_order.timeline = open_work_order(work_order)
    session.add_all([work_order, acknowledge_alarm(alarm, actor_id=TECHNICIAN.id, now=created_at)])
    await session.flush()
    link_alarm(alarm, work_order)
    return work_order
