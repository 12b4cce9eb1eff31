"""Seeds the projects, buildings, equipment, points and gateways."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.catalog import CHILLER_METER, PointSpec
from dev.demo.language import choose_text
from dev.demo.sites import (
    BASEMENT_FLOOR_COUNT,
    SITES,
    ZONE,
    EquipmentSpec,
    Site,
    derive_id,
    list_equipment,
)
from plantroom.equipment.models import Equipment, EquipmentStatus, Point
from plantroom.gateways.models import Gateway
from plantroom.gateways.service import compute_key_digest
from plantroom.projects.models import Building, Project


async def seed_structure(session: AsyncSession) -> None:
    for site in SITES:
        session.add(build_project(site))
        await session.flush()
        session.add(
            Gateway(
                project_id=site.id,
                name=choose_text("Main gateway", "主网关"),
                api_key_digest=compute_key_digest(site.api_key),
            )
        )
        session.add_all(
            Building(
                id=derive_id(site.key, building.key),
                project_id=site.id,
                name=building.name,
                floors=building.floors,
                basement_floor_count=BASEMENT_FLOOR_COUNT,
            )
            for building in site.buildings
        )
        for equipment in list_equipment(site):
            session.add(build_equipment(equipment))
            session.add_all(build_point(equipment, point) for point in equipment.kind.points)


def build_project(site: Site) -> Project:
    return Project(
        id=site.id,
        name=site.name,
        city=site.city,
        lat=site.lat,
        lng=site.lng,
        floor_area=site.floor_area,
        time_zone=ZONE.key,
    )


def build_equipment(spec: EquipmentSpec) -> Equipment:
    return Equipment(
        id=spec.id,
        project_id=spec.site.id,
        building_id=derive_id(spec.site.key, spec.building.key),
        code=spec.code,
        name=spec.name,
        system_type=spec.kind.system_type,
        floor=spec.floor,
        room=spec.kind.room,
        upstream_equipment_id=spec.upstream_code and derive_id(spec.site.key, spec.upstream_code),
        is_monitored=bool(spec.kind.points),
        offline_timeout_sec=600,
        status=EquipmentStatus.NORMAL,
    )


def build_point(equipment: EquipmentSpec, spec: PointSpec) -> Point:
    main_meter_id = derive_id(equipment.site.key, "EM-01", spec.key)
    return Point(
        id=equipment.derive_point_id(spec.key),
        project_id=equipment.site.id,
        equipment_id=equipment.id,
        key=spec.key,
        name=spec.name,
        unit=spec.unit,
        kind=spec.kind,
        energy_type=spec.energy_type,
        multiplier=1,
        parent_point_id=main_meter_id if equipment.kind is CHILLER_METER else None,
        **spec.thresholds.model_dump(),
    )
