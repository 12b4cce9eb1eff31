"""The columns of the equipment spreadsheet, and the accepted spellings of headers and choices."""

from collections.abc import Mapping
from enum import StrEnum
from typing import TypeVar

from plantroom.equipment.models import EnergyType, PointKind, SystemType
from plantroom.imports.text import normalize_keyword

ChoiceT = TypeVar("ChoiceT")


class Column(StrEnum):
    """Declared in the order of an export."""

    BUILDING = "building"
    EQUIPMENT_CODE = "equipment_code"
    EQUIPMENT_NAME = "equipment_name"
    SYSTEM = "system"
    FLOOR = "floor"
    ROOM = "room"
    UPSTREAM_EQUIPMENT_CODE = "upstream_equipment_code"
    OFFLINE_TIMEOUT_SEC = "offline_timeout_sec"
    POINT_KEY = "point_key"
    POINT_NAME = "point_name"
    UNIT = "unit"
    KIND = "kind"
    ENERGY_TYPE = "energy_type"
    MULTIPLIER = "multiplier"
    PARENT_METER = "parent_meter"
    WARN_LOW = "warn_low"
    WARN_HIGH = "warn_high"
    ALARM_LOW = "alarm_low"
    ALARM_HIGH = "alarm_high"
    DELAY_SEC = "delay_sec"
    HYSTERESIS = "hysteresis"
    MONITORED = "monitored"


REQUIRED_COLUMNS = (
    Column.BUILDING,
    Column.EQUIPMENT_CODE,
    Column.EQUIPMENT_NAME,
    Column.SYSTEM,
    Column.FLOOR,
)

# The field of `EquipmentCreate` or `PointCreate` that each column sets.
EQUIPMENT_FIELDS = {
    Column.BUILDING: "building_id",
    Column.EQUIPMENT_CODE: "code",
    Column.EQUIPMENT_NAME: "name",
    Column.SYSTEM: "system_type",
    Column.FLOOR: "floor",
    Column.ROOM: "room",
    Column.UPSTREAM_EQUIPMENT_CODE: "upstream_equipment_id",
    Column.OFFLINE_TIMEOUT_SEC: "offline_timeout_sec",
    Column.MONITORED: "is_monitored",
}
POINT_FIELDS = {
    Column.POINT_KEY: "key",
    Column.POINT_NAME: "name",
    Column.UNIT: "unit",
    Column.KIND: "kind",
    Column.ENERGY_TYPE: "energy_type",
    Column.MULTIPLIER: "multiplier",
    Column.PARENT_METER: "parent_point_id",
    Column.WARN_LOW: "warn_low",
    Column.WARN_HIGH: "warn_high",
    Column.ALARM_LOW: "alarm_low",
    Column.ALARM_HIGH: "alarm_high",
    Column.DELAY_SEC: "delay_sec",
    Column.HYSTERESIS: "hysteresis",
}


def index_spellings(aliases: Mapping[ChoiceT, str]) -> dict[str, ChoiceT]:
    """Index each choice by its own name and by each of its space-separated aliases."""
    return {
        normalize_keyword(spelling): choice
        for choice, spellings in aliases.items()
        for spelling in (str(choice), *spellings.split())
    }


COLUMNS = index_spellings(
    {
        Column.BUILDING: "building_name 楼栋 楼宇 建筑 楼栋名称 建筑名称",
        Column.EQUIPMENT_CODE: "设备编码 设备编号 设备代码",
        Column.EQUIPMENT_NAME: "设备名称 设备名",
        Column.SYSTEM: "system_type 系统 系统类型 所属系统",
        Column.FLOOR: "楼层 所在楼层",
        Column.ROOM: "房间 房间号 机房",
        Column.UPSTREAM_EQUIPMENT_CODE: "upstream 上游设备编码 上游设备编号 上游设备",
        Column.OFFLINE_TIMEOUT_SEC: "offline_timeout offline_timeout_s 离线超时 离线超时秒",
        Column.POINT_KEY: "点位标识 点位编码 点位键 测点标识 测点编码",
        Column.POINT_NAME: "点位名称 测点名称",
        Column.UNIT: "units 单位",
        Column.KIND: "point_kind 点位类型 测点类型 类型",
        Column.ENERGY_TYPE: "能源类型 能耗类型",
        Column.MULTIPLIER: "倍率",
        Column.PARENT_METER: "上级表计 上级仪表 上级表",
        Column.WARN_LOW: "warning_low 预警下限 警告下限",
        Column.WARN_HIGH: "warning_high 预警上限 警告上限",
        Column.ALARM_LOW: "报警下限 告警下限",
        Column.ALARM_HIGH: "报警上限 告警上限",
        Column.DELAY_SEC: "delay delay_s delay_seconds 延时 延时秒 延迟 延迟秒",
        Column.HYSTERESIS: "deadband 回差 滞回 死区",
        Column.MONITORED: "is_monitored 是否监测 是否监控",
    }
)
SYSTEM_TYPES = index_spellings(
    {
        SystemType.HVAC: "暖通 空调 暖通空调",
        SystemType.POWER: "electrical 供配电 配电 供电 电力 电气 强电",
        SystemType.WATER: "plumbing 给排水 给水 供水 排水",
        SystemType.LIFT: "lifts elevator 电梯",
        SystemType.FIRE: "消防",
        SystemType.LIGHTING: "照明",
        SystemType.SECURITY: "安防 安保",
        SystemType.OTHER: "其他 其它",
    }
)
POINT_KINDS = index_spellings(
    {
        PointKind.ANALOG: "analogue 模拟量 模拟",
        PointKind.BINARY: "digital 开关量 数字量 开关",
        PointKind.METER: "表计 计量 计量表 累计量",
    }
)
ENERGY_TYPES = index_spellings(
    {
        EnergyType.ELECTRICITY: "电 电力 用电",
        EnergyType.WATER: "水 用水",
        EnergyType.GAS: "燃气 天然气 气",
    }
)
BOOLEANS = index_spellings({True: "yes y 1 是", False: "no n 0 否"})
