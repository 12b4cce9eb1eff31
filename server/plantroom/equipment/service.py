"""Equipment. Set-up writes lock the project first, so that concurrent edits cannot form a cycle."""

from collections.abc import Collection, Sequence
from uuid import UUID

import sqlalchemy
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.hierarchy import load_ancestor_path
from plantroom.equipment.latest_readings import add_latest_reading
from plantroom.equipment.location import PlanPosition, clear_stale_position
from plantroom.equipment.models import Equipment, EquipmentStatus, Point
from plantroom.equipment.schemas import (
    EquipmentCreate,
    EquipmentDetail,
    EquipmentQuery,
    EquipmentUpdate,
    PointRead,
)
from plantroom.errors import ConflictError, InvalidInputError, flush_unique
from plantroom.filters import match_any, match_search, match_values
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.floors import extend_floor_range, has_floor
from plantroom.projects.models import Building
from plantroom.versioning import apply_update


async def list_equipment(
    session: AsyncSession, principal: Principal, *, query: EquipmentQuery
) -> RowPage[Equipment]:
    filters = match_values(
        {
            Equipment.building_id: query.building_id,
            Equipment.code: query.code,
            Equipment.system_type: query.system_type,
            Equipment.floor: query.floor,
            Equipment.status: query.status,
        }
    )
    statement = (
        select_scoped(principal, Equipment, query.project_id)
        .where(filters, match_search(query.search, Equipment.name, Equipment.code, Equipment.room))
        .options(joinedload(Equipment.building))
    )
    order = [SortKey(Equipment.status), SortKey(Equipment.code), SortKey(Equipment.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_equipment_detail(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID
) -> EquipmentDetail:
    options = [
        joinedload(Equipment.building),
        joinedload(Equipment.upstream_equipment).joinedload(Equipment.building),
    ]
    equipment = await get_scoped(session, principal, Equipment, equipment_id, options=options)
    points = await session.scalars(
        add_latest_reading(select_scoped(principal, Point))
        .where(Point.equipment_id == equipment_id)
        .order_by(Point.series_id)
    )
    detail = EquipmentDetail.model_validate(equipment)
    detail.points = [PointRead.model_validate(point) for point in points]
    return detail


async def lock_equipment(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the undeleted equipment that matches `condition`, in id order, and return its ids."""
    equipment_ids = await session.scalars(
        select(Equipment.id)
        .where(condition, Equipment.deleted_at.is_(None))
        .order_by(Equipment.id)
        .with_for_update(key_share=True)
    )
    return equipment_ids.all()


async def lock_for_setup(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID
) -> Equipment:
    """Lock equipment and its project before a change to the equipment or its points."""
    await lock_owning_project(session, principal, Equipment, equipment_id)
    equipment = await get_scoped(session, principal, Equipment, equipment_id, lock=True)
    equipment.points_version += 1
    return equipment


async def invalidate_point_caches(session: AsyncSession, equipment_ids: Collection[UUID]) -> None:
    """Make ingest reload the points of `equipment_ids`, which the caller has locked."""
    await session.execute(
        sqlalchemy.update(Equipment)
        .where(match_any(Equipment.id, equipment_ids))
        .values(points_version=Equipment.points_version + 1)
    )


def get_initial_status(*, is_monitored: bool) -> EquipmentStatus:
    return EquipmentStatus.OFFLINE if is_monitored else EquipmentStatus.NORMAL


async def create_equipment(
    session: AsyncSession, principal: Principal, *, values: EquipmentCreate
) -> Equipment:
    project = await lock_owning_project(session, principal, Building, values.building_id)
    equipment = Equipment(
        **values.model_dump(),
        project_id=project.id,
        status=get_initial_status(is_monitored=values.is_monitored),
    )
    session.add(equipment)
    await save_equipment(session, principal, equipment)
    return equipment


async def update_equipment(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID, update: EquipmentUpdate
) -> None:
    equipment = await lock_for_setup(session, principal, equipment_id=equipment_id)
    previous_position = PlanPosition.model_validate(equipment)
    if update.is_monitored and not equipment.is_monitored:
        equipment.offline_timer_reset_at = get_current_time()
    apply_update(equipment, update)

    clear_stale_position(equipment, previous_position)
    await save_equipment(session, principal, equipment)


async def save_equipment(session: AsyncSession, principal: Principal, equipment: Equipment) -> None:
    """Flush `equipment` and validate it against the records that it refers to."""
    if (equipment.plan_x is None) != (equipment.plan_y is None):
        raise InvalidInputError("invalid_position", "planX and planY go together", field="planX")
    error = ConflictError(
        "duplicate_code", f"code {equipment.code!r} is in use in this project", field="code"
    )
    # The foreign keys are checked before the flush, which would otherwise fail on them.
    with session.no_autoflush:
        await attach_to_building(session, principal, equipment)
        await validate_upstream(session, principal, equipment)
    await flush_unique(session, index_name="uq_equipment_code", error=error)


async def attach_to_building(
    session: AsyncSession, principal: Principal, equipment: Equipment
) -> None:
    building = await get_scoped(session, principal, Building, equipment.building_id, lock=True)
    if building.project_id != equipment.project_id:
        raise InvalidInputError(
            "invalid_building", f"Building {building.id} is in another project", field="buildingId"
        )
    if not has_floor(building, equipment.floor):
        extend_floor_range(building, equipment.floor)
        building.version += 1


async def validate_upstream(
    session: AsyncSession, principal: Principal, equipment: Equipment
) -> None:
    upstream_id = equipment.upstream_equipment_id
    if upstream_id is None:
        return
    upstream = await session.scalar(
        select_scoped(principal, Equipment, equipment.project_id).where(Equipment.id == upstream_id)
    )
    if upstream is None:
        raise InvalidInputError(
            "invalid_upstream",
            f"Equipment {upstream_id} is not in this project",
            field="upstreamEquipmentId",
        )
    if equipment.id in await load_ancestor_path(
        session, Equipment.upstream_equipment_id, upstream_id
    ):
        raise InvalidInputError(
            "supply_cycle",
            f"upstreamEquipmentId {upstream_id} would make the equipment supply itself",
            field="upstreamEquipmentId",
        )
