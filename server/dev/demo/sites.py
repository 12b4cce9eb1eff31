"""The six demo projects, and the equipment of their buildings."""

from collections import Counter
from dataclasses import dataclass
from functools import cache
from uuid import NAMESPACE_URL, UUID, uuid5
from zoneinfo import ZoneInfo

from dev.demo import catalog
from dev.demo.catalog import EquipmentKind
from dev.demo.language import choose_text

BASEMENT_FLOOR_COUNT = 2
ZONE = ZoneInfo("Asia/Shanghai")


def derive_id(*parts: str) -> UUID:
    """Return a stable id, so that the seed steps and the simulator agree without a query."""
    return uuid5(NAMESPACE_URL, "/".join(("plantroom-demo", *parts)))


@dataclass(frozen=True)
class BuildingSpec:
    key: str
    name: str
    floors: int


@dataclass(frozen=True)
class Site:
    key: str
    name: str
    city: str
    lat: float
    lng: float
    floor_area: int
    buildings: tuple[BuildingSpec, ...]

    @property
    def id(self) -> UUID:
        return derive_id(self.key)

    @property
    def api_key(self) -> str:
        return f"demo-gateway-{self.key}"


@dataclass(frozen=True)
class EquipmentSpec:
    site: Site
    building: BuildingSpec
    kind: EquipmentKind
    code: str
    name: str
    floor: int
    upstream_code: str | None

    @property
    def id(self) -> UUID:
        return derive_id(self.site.key, self.code)

    def derive_point_id(self, key: str) -> UUID:
        return derive_id(self.site.key, self.code, key)


def define_buildings(*floor_counts: int) -> tuple[BuildingSpec, ...]:
    names = {
        "a": choose_text("Tower A", "A座"),
        "b": choose_text("Tower B", "B座"),
        "podium": choose_text("Podium", "裙楼"),
    }
    return tuple(
        BuildingSpec(key, name, floors)
        for (key, name), floors in zip(names.items(), floor_counts, strict=False)
    )


RIVERSIDE = Site(
    "riverside",
    choose_text("Riverside Tower", "滨江大厦"),
    choose_text("Shanghai", "上海"),
    31.236,
    121.502,
    86_000,
    define_buildings(32, 20, 4),
)
BAY = Site(
    "bay",
    choose_text("Bay Tech Park", "湾区科技园"),
    choose_text("Shenzhen", "深圳"),
    22.531,
    113.943,
    64_000,
    define_buildings(24, 16),
)
JINJIANG = Site(
    "jinjiang",
    choose_text("Jinjiang Plaza", "锦江广场"),
    choose_text("Chengdu", "成都"),
    30.654,
    104.081,
    58_000,
    define_buildings(20, 12),
)
NORTH_GATE = Site(
    "north-gate",
    choose_text("North Gate Centre", "北门中心"),
    choose_text("Beijing", "北京"),
    39.951,
    116.407,
    72_000,
    define_buildings(28, 12),
)
EAST_LAKE = Site(
    "east-lake",
    choose_text("East Lake Offices", "东湖商务楼"),
    choose_text("Wuhan", "武汉"),
    30.551,
    114.362,
    41_000,
    define_buildings(20),
)
CITY_WALL = Site(
    "city-wall",
    choose_text("City Wall Square", "城墙广场"),
    choose_text("Xi'an", "西安"),
    34.251,
    108.947,
    35_000,
    define_buildings(16),
)
SITES = (RIVERSIDE, BAY, JINJIANG, NORTH_GATE, EAST_LAKE, CITY_WALL)

# What supplies each kind: the last equipment of the given kind in the same building.
UPSTREAM_PREFIXES = {"CHP": "TR", "CH": "CHP", "AHU": "CH", "WT": "BP", "L": "TR", "LP": "TR"}


@cache
def list_equipment(site: Site) -> list[EquipmentSpec]:
    equipment = []
    counts: Counter[str] = Counter()
    last_codes: dict[str | None, str] = {}
    for building in site.buildings:
        for kind, floors in list_floors_by_kind(building):
            for floor in floors:
                counts[kind.code_prefix] += 1
                number = counts[kind.code_prefix]
                code = last_codes[kind.code_prefix] = f"{kind.code_prefix}-{number:02d}"
                upstream_code = last_codes.get(UPSTREAM_PREFIXES.get(kind.code_prefix))
                name = kind.name.format(number)
                equipment.append(
                    EquipmentSpec(site, building, kind, code, name, floor, upstream_code)
                )
    return equipment + list_meters(site)


def list_meters(site: Site) -> list[EquipmentSpec]:
    """Return a main meter for each building, then the other meters of the first building."""
    placements = [
        *((catalog.MAIN_METER, index) for index in range(len(site.buildings))),
        *((kind, 0) for kind in (catalog.CHILLER_METER, catalog.WATER_METER, catalog.GAS_METER)),
    ]
    return [
        EquipmentSpec(
            site,
            site.buildings[index],
            kind,
            code=f"{kind.code_prefix}-{index + 1:02d}",
            name=kind.name.format(site.buildings[index].name),
            floor=-BASEMENT_FLOOR_COUNT,
            upstream_code=None,
        )
        for kind, index in placements
    ]


def list_floors_by_kind(building: BuildingSpec) -> list[tuple[EquipmentKind, list[int]]]:
    """Return the floor of each unit of each kind, suppliers first."""
    service_floors = list(range(4, building.floors + 1, 4))
    return [
        (catalog.TRANSFORMER, [-2, -2]),
        (catalog.CHILLED_WATER_PUMP, [-2, -2]),
        (catalog.CHILLER, [-2, -2]),
        (catalog.COOLING_TOWER, [building.floors] * 2),
        (catalog.AIR_HANDLER, service_floors),
        (catalog.BOOSTER_PUMP, [-2]),
        (catalog.WATER_TANK, [building.floors]),
        (catalog.LIFT, [1] * (2 + building.floors // 8)),
        (catalog.FIRE_PUMP, [-1, -1]),
        (catalog.EXTINGUISHER, [1, 1]),
        (catalog.LIGHTING_PANEL, service_floors),
        (catalog.ACCESS_CONTROLLER, [1, 1]),
        (catalog.NETWORK_CABINET, [2]),
    ]
