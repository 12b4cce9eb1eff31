"""The faults that the demo's equipment has had, their repairs, and the maintenance plans."""

from dataclasses import dataclass
from datetime import timedelta

from dev.demo import catalog
from dev.demo.catalog import EquipmentKind
from dev.demo.language import choose_text
from dev.demo.staff import ELECTRICIAN, PLUMBER, TECHNICIAN, StaffSpec
from plantroom.maintenance_plans.recurrence import IntervalUnit

# Covers all of the previous calendar month on any day.
HISTORY_SPAN = timedelta(days=62)


@dataclass(frozen=True)
class RepairSpec:
    kind: EquipmentKind
    # The point that alarms, with its value. None for equipment that goes offline.
    reading: tuple[str, float] | None
    performer: StaffSpec
    title: str
    note: str


@dataclass(frozen=True)
class PlanSpec:
    equipment_code: str
    interval_count: int
    interval_unit: IntervalUnit
    age_days: int
    assignee: StaffSpec
    title: str
    note: str


REPAIRS = (
    RepairSpec(
        catalog.CHILLER,
        ("leaving_temp", 12.9),
        TECHNICIAN,
        choose_text("Restore chiller cooling", "恢复冷水机组制冷"),
        choose_text(
            "Condenser tubes brushed. Leaving water back at 7 °C.",
            "已清洗冷凝器，出水温度恢复至7℃。",
        ),
    ),
    RepairSpec(
        catalog.CHILLED_WATER_PUMP,
        ("vibration", 7.8),
        TECHNICIAN,
        choose_text("Find the cause of pump vibration", "排查水泵振动"),
        choose_text(
            "Coupling realigned and base bolts tightened.", "已重新校正联轴器并紧固地脚螺栓。"
        ),
    ),
    RepairSpec(
        catalog.AIR_HANDLER,
        ("filter_pressure", 218),
        TECHNICIAN,
        choose_text("Replace clogged filter", "更换堵塞的滤网"),
        choose_text("Bag filters replaced.", "已更换袋式滤网。"),
    ),
    RepairSpec(
        catalog.TRANSFORMER,
        ("winding_temp", 103),
        ELECTRICIAN,
        choose_text("Check transformer cooling", "检查变压器散热"),
        choose_text(
            "Fan contactor replaced and air inlets cleaned.", "已更换风机接触器并清理进风口。"
        ),
    ),
    RepairSpec(
        catalog.LIFT,
        None,
        ELECTRICIAN,
        choose_text("Reconnect lift monitoring", "恢复电梯监测通信"),
        choose_text("Gateway power supply replaced.", "已更换网关电源。"),
    ),
    RepairSpec(
        catalog.WATER_TANK,
        ("level", 13),
        PLUMBER,
        choose_text("Tank is not refilling", "水箱无法补水"),
        choose_text("Float valve was stuck. Cleaned and tested.", "浮球阀卡滞，已清洗并测试。"),
    ),
    RepairSpec(
        catalog.BOOSTER_PUMP,
        ("pressure", 452),
        PLUMBER,
        choose_text("Restore supply pressure", "恢复供水压力"),
        choose_text(
            "Air bled from the casing and strainer cleaned.", "已排出泵体空气并清洗过滤器。"
        ),
    ),
)
CHECKED_NOTE = choose_text("Checked on site. Back to normal.", "已现场检查，恢复正常。")

PLANS = (
    PlanSpec(
        "CHP-02",
        2,
        IntervalUnit.WEEK,
        61,
        TECHNICIAN,
        choose_text("Grease pump bearings", "水泵轴承加注润滑脂"),
        choose_text("Both bearings greased.", "两端轴承已加注。"),
    ),
    PlanSpec(
        "CH-01",
        3,
        IntervalUnit.MONTH,
        50,
        TECHNICIAN,
        choose_text("Take a compressor oil sample", "压缩机润滑油取样"),
        choose_text("Sample sent to the laboratory.", "油样已送检。"),
    ),
    PlanSpec(
        "CT-01",
        1,
        IntervalUnit.MONTH,
        55,
        PLUMBER,
        choose_text("Clean cooling tower basin", "清洗冷却塔集水盘"),
        choose_text("Basin drained, cleaned and dosed.", "已排水、清洗并加药。"),
    ),
    PlanSpec(
        "TR-01",
        6,
        IntervalUnit.MONTH,
        20,
        ELECTRICIAN,
        choose_text("Thermal scan of the terminals", "接线端子红外测温"),
        choose_text("No hot spots found.", "未发现异常发热点。"),
    ),
)
