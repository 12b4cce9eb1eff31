"""The kinds of equipment in the demo, with their points and typical values."""

from dataclasses import dataclass, field

from dev.demo.language import choose_text
from plantroom.equipment.models import EnergyType, PointKind, SystemType
from plantroom.equipment.schemas import Thresholds


@dataclass(frozen=True)
class PointSpec:
    key: str
    name: str
    unit: str
    night_value: float
    peak_value: float
    noise: float
    thresholds: Thresholds = field(default_factory=Thresholds)
    kind: PointKind = PointKind.ANALOG
    energy_type: EnergyType | None = None


@dataclass(frozen=True)
class EquipmentKind:
    code_prefix: str
    name: str
    system_type: SystemType
    room: str
    points: tuple[PointSpec, ...]


def define_high_limits(warning: float, alarm: float, hysteresis: float = 0) -> Thresholds:
    return Thresholds(warn_high=warning, alarm_high=alarm, hysteresis=hysteresis)


def define_low_limits(warning: float, alarm: float, hysteresis: float = 0) -> Thresholds:
    return Thresholds(warn_low=warning, alarm_low=alarm, hysteresis=hysteresis)


def define_limits(
    alarm_low: float, warn_low: float, warn_high: float, alarm_high: float
) -> Thresholds:
    return Thresholds(
        alarm_low=alarm_low, warn_low=warn_low, warn_high=warn_high, alarm_high=alarm_high
    )


POINT_NAMES = {
    "leaving_temp": choose_text("Leaving water temperature", "出水温度"),
    "current": choose_text("Motor current", "电机电流"),
    "oil_pressure": choose_text("Oil pressure", "油压"),
    "flow": choose_text("Water flow", "水流量"),
    "vibration": choose_text("Vibration", "振动"),
    "supply_temp": choose_text("Supply air temperature", "送风温度"),
    "filter_pressure": choose_text("Filter pressure", "滤网压差"),
    "co2": choose_text("Return air CO₂", "回风二氧化碳"),
    "winding_temp": choose_text("Winding temperature", "绕组温度"),
    "load": choose_text("Load", "负载率"),
    "voltage": choose_text("Voltage", "电压"),
    "level": choose_text("Tank level", "水箱液位"),
    "pressure": choose_text("Outlet pressure", "出口压力"),
    "room_temp": choose_text("Room temperature", "机房温度"),
    "fault": choose_text("Fault signal", "故障信号"),
}


def define_point(
    key: str, unit: str, values: tuple[float, float, float], thresholds: Thresholds
) -> PointSpec:
    """`values` holds the value at night, the value at peak occupancy and the noise amplitude."""
    return PointSpec(key, POINT_NAMES[key], unit, *values, thresholds)


FAULT = PointSpec(
    "fault",
    POINT_NAMES["fault"],
    "",
    0,
    0,
    0,
    Thresholds(alarm_high=0, delay_sec=0),
    PointKind.BINARY,
)
ROOM_TEMPERATURE = define_point("room_temp", "°C", (21, 25, 0.3), define_high_limits(32, 38, 1))
VOLTAGE = define_point("voltage", "V", (404, 395, 1.5), define_limits(360, 375, 420, 435))
PUMP_ROOM = choose_text("Pump room", "水泵房")
ROOF = choose_text("Roof", "屋面")

CHILLER = EquipmentKind(
    "CH",
    choose_text("Chiller {}", "{}号冷水机组"),
    SystemType.HVAC,
    choose_text("Chiller room", "制冷机房"),
    (
        define_point("leaving_temp", "°C", (6.8, 7.4, 0.25), define_limits(3, 4.5, 10, 12)),
        define_point("current", "A", (120, 235, 6), define_high_limits(280, 320, 5)),
        define_point("oil_pressure", "kPa", (305, 322, 4), define_limits(200, 240, 400, 440)),
    ),
)
CHILLED_WATER_PUMP = EquipmentKind(
    "CHP",
    choose_text("Chilled water pump {}", "{}号冷冻水泵"),
    SystemType.HVAC,
    PUMP_ROOM,
    (
        define_point("flow", "m³/h", (74, 80, 1.8), define_low_limits(55, 40, 2)),
        define_point("vibration", "mm/s", (2.1, 2.8, 0.2), define_high_limits(4.5, 7.1, 0.2)),
    ),
)
COOLING_TOWER = EquipmentKind(
    "CT",
    choose_text("Cooling tower {}", "{}号冷却塔"),
    SystemType.HVAC,
    ROOF,
    (
        define_point("leaving_temp", "°C", (24, 29.5, 0.4), define_high_limits(33, 36, 0.5)),
        FAULT,
    ),
)
AIR_HANDLER = EquipmentKind(
    "AHU",
    choose_text("AHU {}", "空调机组 {}"),
    SystemType.HVAC,
    choose_text("Plant room", "空调机房"),
    (
        define_point("supply_temp", "°C", (17, 14.5, 0.3), define_high_limits(20, 23, 0.5)),
        define_point("filter_pressure", "Pa", (118, 126, 2), define_high_limits(200, 250, 5)),
        define_point("co2", "ppm", (450, 780, 18), define_high_limits(1000, 1500, 50)),
    ),
)
TRANSFORMER = EquipmentKind(
    "TR",
    choose_text("Transformer {}", "{}号变压器"),
    SystemType.POWER,
    choose_text("Switch room", "配电室"),
    (
        define_point("winding_temp", "°C", (52, 74, 1), define_high_limits(95, 120, 3)),
        define_point("load", "%", (24, 66, 2), define_high_limits(85, 100, 2)),
        VOLTAGE,
    ),
)
WATER_TANK = EquipmentKind(
    "WT",
    choose_text("Roof tank {}", "{}号屋顶水箱"),
    SystemType.WATER,
    ROOF,
    (define_point("level", "%", (84, 62, 2), define_limits(15, 35, 94, 98)),),
)
BOOSTER_PUMP = EquipmentKind(
    "BP",
    choose_text("Booster pump {}", "{}号给水泵"),
    SystemType.WATER,
    PUMP_ROOM,
    (
        define_point("pressure", "kPa", (625, 590, 7), define_limits(400, 480, 720, 800)),
        FAULT,
    ),
)
LIFT = EquipmentKind(
    "L",
    choose_text("Lift {}", "{}号电梯"),
    SystemType.LIFT,
    choose_text("Lift lobby", "电梯厅"),
    (ROOM_TEMPERATURE, FAULT),
)
FIRE_PUMP = EquipmentKind(
    "FP",
    choose_text("Fire pump {}", "{}号消防泵"),
    SystemType.FIRE,
    choose_text("Fire pump room", "消防泵房"),
    (
        define_point("pressure", "kPa", (905, 900, 5), define_low_limits(750, 600, 20)),
        FAULT,
    ),
)
EXTINGUISHER = EquipmentKind(
    "FE",
    choose_text("Extinguisher {}", "{}号灭火器"),
    SystemType.FIRE,
    choose_text("Lobby", "大堂"),
    (),
)
LIGHTING_PANEL = EquipmentKind(
    "LP",
    choose_text("Lighting panel {}", "照明配电箱 {}"),
    SystemType.LIGHTING,
    choose_text("Riser", "强电井"),
    (define_point("load", "%", (8, 58, 1.5), define_high_limits(85, 100, 2)),),
)
ACCESS_CONTROLLER = EquipmentKind(
    "AC",
    choose_text("Door controller {}", "{}号门禁控制器"),
    SystemType.SECURITY,
    choose_text("Security office", "监控室"),
    (FAULT,),
)
NETWORK_CABINET = EquipmentKind(
    "NC",
    choose_text("Network cabinet {}", "{}号网络机柜"),
    SystemType.OTHER,
    choose_text("Comms room", "弱电机房"),
    (ROOM_TEMPERATURE,),
)


def define_counter(energy_type: EnergyType) -> PointSpec:
    """A counter's values come from `counters`, and not from its night and peak values."""
    unit = "kWh" if energy_type is EnergyType.ELECTRICITY else "m³"
    name = choose_text("Meter reading", "表计读数")
    return PointSpec("total", name, unit, 0, 0, 0, kind=PointKind.METER, energy_type=energy_type)


MAIN_METER = EquipmentKind(
    "EM",
    choose_text("{} main", "{}总电表"),
    SystemType.POWER,
    TRANSFORMER.room,
    (define_counter(EnergyType.ELECTRICITY),),
)
CHILLER_METER = EquipmentKind(
    "SM",
    choose_text("Chiller plant", "制冷机房电表"),
    SystemType.POWER,
    CHILLER.room,
    (define_counter(EnergyType.ELECTRICITY),),
)
WATER_METER = EquipmentKind(
    "WM",
    choose_text("Water main", "总水表"),
    SystemType.WATER,
    PUMP_ROOM,
    (define_counter(EnergyType.WATER),),
)
GAS_METER = EquipmentKind(
    "GM",
    choose_text("Gas main", "燃气总表"),
    SystemType.OTHER,
    CHILLER.room,
    (define_counter(EnergyType.GAS),),
)
