"""The demo's inspection templates."""

from dataclasses import dataclass

from dev.demo.language import choose_text
from dev.demo.sites import BAY, JINJIANG, RIVERSIDE, SITES, Site
from dev.demo.staff import ELECTRICIAN, PLUMBER, TECHNICIAN, StaffSpec
from plantroom.inspections.models import Frequency
from plantroom.inspections.schemas import CheckItem, CheckItemType


@dataclass(frozen=True)
class TemplateSpec:
    name: str
    frequency: Frequency
    route_codes: tuple[str, ...]
    items: tuple[CheckItem, ...]
    sites: tuple[Site, ...]
    performer: StaffSpec
    has_default_assignee: bool = True
    # How many of the latest rounds are not submitted. More than one leaves overdue rounds.
    pending_count: int = 1


def define_check(key: str, label: str) -> CheckItem:
    return CheckItem(id=key, label=label, type=CheckItemType.BOOL, expected_answer=True)


def define_number(key: str, label: str, unit: str, low: float, high: float) -> CheckItem:
    return CheckItem(id=key, label=label, type=CheckItemType.NUMBER, unit=unit, min=low, max=high)


NOISE = define_check("noise", choose_text("Running without unusual noise?", "运行声音是否正常？"))
LEAKS = define_check("leaks", choose_text("Pipes and seals dry?", "管路及密封是否完好？"))
AUTO_MODE = define_check("auto", choose_text("Selector switch on Auto?", "转换开关是否在自动位？"))
FANS = define_check("fans", choose_text("Cooling fans working?", "冷却风机是否正常？"))
GAUGE = define_check("gauge", choose_text("Needle in the green zone?", "压力表指针是否在绿区？"))
SEAL = define_check("seal", choose_text("Pin and seal intact?", "保险销和铅封是否完好？"))
VIBRATION = define_number("vibration", choose_text("Vibration", "振动"), "mm/s", 0, 10)
PRESSURE_LABEL = choose_text("Outlet pressure", "出口压力")
WATER_PRESSURE = define_number("pressure", PRESSURE_LABEL, "kPa", 480, 720)
FIRE_PRESSURE = define_number("pressure", PRESSURE_LABEL, "kPa", 750, 1050)
WINDING = define_number("winding", choose_text("Winding temperature", "绕组温度"), "°C", 30, 95)
PANEL_PHOTO = CheckItem(
    id="panel",
    label=choose_text("Photo of the control panel", "控制面板照片"),
    type=CheckItemType.PHOTO,
    required=False,
)
REMARKS = CheckItem(
    id="remarks", label=choose_text("Remarks", "备注"), type=CheckItemType.TEXT, required=False
)
REMARK_TEXTS = (
    choose_text("Floor around the base cleaned.", "已清理基座周边地面。"),
    choose_text("Nameplate is getting hard to read.", "铭牌字迹开始模糊。"),
    choose_text("One ceiling light is out.", "顶部一盏照明灯不亮。"),
)

TEMPLATES = (
    TemplateSpec(
        choose_text("Chiller room daily", "制冷机房日检"),
        Frequency.DAILY,
        ("CHP-01", "CHP-02", "CH-01", "CH-02", "CT-01", "CT-02"),
        (NOISE, VIBRATION, PANEL_PHOTO),
        (RIVERSIDE,),
        TECHNICIAN,
    ),
    TemplateSpec(
        choose_text("Fire pump weekly", "消防泵周检"),
        Frequency.WEEKLY,
        ("FP-01", "FP-02", "FP-03", "FP-04"),
        (AUTO_MODE, FIRE_PRESSURE, LEAKS, REMARKS),
        (RIVERSIDE,),
        TECHNICIAN,
        pending_count=2,
    ),
    TemplateSpec(
        choose_text("Switch room daily", "配电室日检"),
        Frequency.DAILY,
        ("TR-01", "TR-02", "TR-03"),
        (WINDING, FANS, NOISE),
        (RIVERSIDE, BAY),
        ELECTRICIAN,
        pending_count=0,
    ),
    TemplateSpec(
        choose_text("Water supply daily", "给水系统日检"),
        Frequency.DAILY,
        ("BP-01", "BP-02"),
        (WATER_PRESSURE, LEAKS, REMARKS),
        (RIVERSIDE, JINJIANG),
        PLUMBER,
        pending_count=0,
    ),
    TemplateSpec(
        choose_text("Extinguishers monthly", "灭火器月检"),
        Frequency.MONTHLY,
        ("FE-01", "FE-02"),
        (GAUGE, SEAL, REMARKS),
        SITES,
        PLUMBER,
        has_default_assignee=False,
    ),
)
