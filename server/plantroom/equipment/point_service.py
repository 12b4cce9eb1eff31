from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, select_scoped
from plantroom.equipment.hierarchy import load_ancestor_path
from plantroom.equipment.latest_readings import add_latest_reading
from plantroom.equipment.models import Equipment, Point, PointKind
from plantroom.equipment.point_rules import validate_energy_type, validate_thresholds
from plantroom.equipment.schemas import PointCreate, PointQuery, PointUpdate, Thresholds
from plantroom.equipment.service import lock_for_setup
from plantroom.equipment.threshold_changes import record_threshold_change
from plantroom.errors import ConflictError, InvalidInputError, NotFoundError, flush_unique
from plantroom.filters import match_any, match_values
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.versioning import apply_update


def select_points(principal: Principal, project_id: UUID | None = None) -> Select[tuple[Point]]:
    return add_latest_reading(select_scoped(principal, Point, project_id)).options(
        joinedload(Point.equipment).joinedload(Equipment.building)
    )


async def list_points(
    session: AsyncSession, principal: Principal, *, query: PointQuery
) -> RowPage[Point]:
    filters = match_values(
        {Point.equipment_id: query.equipment_id, Point.key: query.key, Point.kind: query.kind}
    )
    statement = select_points(principal, query.project_id).where(filters)
    return await fetch_page(session, statement, order=[SortKey(Point.series_id)], page=query)


async def get_point(session: AsyncSession, principal: Principal, *, point_id: UUID) -> Point:
    point = await session.scalar(select_points(principal).where(Point.id == point_id))
    if point is None:
        raise NotFoundError("Point", point_id)
    return point


async def lock_point(session: AsyncSession, principal: Principal, *, point_id: UUID) -> Point:
    """Return a point as it is once its equipment is locked for a change."""
    point = await get_scoped(session, principal, Point, point_id)
    await lock_for_setup(session, principal, equipment_id=point.equipment_id)
    return await get_scoped(session, principal, Point, point_id)


async def create_point(
    session: AsyncSession, principal: Principal, *, values: PointCreate
) -> Point:
    equipment = await lock_for_setup(session, principal, equipment_id=values.equipment_id)
    point = Point(**values.model_dump(), project_id=equipment.project_id)
    point.name = values.name or values.key
    session.add(point)
    await save_point(session, principal, point)
    return point


async def update_point(
    session: AsyncSession, principal: Principal, *, point_id: UUID, update: PointUpdate
) -> Point:
    point = await lock_point(session, principal, point_id=point_id)
    old_thresholds = Thresholds.model_validate(point)
    old_parent_id = point.parent_point_id
    apply_update(point, update)
    if old_parent_id and point.parent_point_id == old_parent_id:
        with session.no_autoflush:
            await unlink_deleted_parents(session, [point])
    await save_point(session, principal, point)
    record_threshold_change(
        session, point, old_thresholds=old_thresholds, actor_id=principal.user_id
    )
    return point


async def unlink_deleted_parents(session: AsyncSession, points: Collection[Point]) -> None:
    """A sub-meter keeps the link to a deleted parent until it is next saved or copied."""
    is_parent = match_any(Point.id, {point.parent_point_id for point in points})
    deleted_ids = set(
        await session.scalars(select(Point.id).where(is_parent, Point.deleted_at.is_not(None)))
    )
    for point in points:
        if point.parent_point_id in deleted_ids:
            point.parent_point_id = None


async def save_point(session: AsyncSession, principal: Principal, point: Point) -> None:
    validate_thresholds(Thresholds.model_validate(point), kind=point.kind)
    validate_energy_type(point.energy_type, kind=point.kind)
    with session.no_autoflush:
        await validate_parent_meter(session, principal, point)
    error = ConflictError(
        "duplicate_key", f"key {point.key!r} is in use on this equipment", field="key"
    )
    await flush_unique(session, index_name="uq_points_key", error=error)


async def validate_parent_meter(session: AsyncSession, principal: Principal, point: Point) -> None:
    """A meter and its sub-meters share a project and an energy type, and form no cycle."""
    meters = select_scoped(principal, Point, point.project_id).where(Point.kind == PointKind.METER)
    if point.id and await session.scalar(
        meters.where(Point.parent_point_id == point.id, Point.energy_type != point.energy_type)
    ):
        raise InvalidInputError(
            "sub_meter_type_mismatch",
            f"energyType {point.energy_type} differs from that of the point's sub-meters",
            field="energyType",
        )

    parent_id = point.parent_point_id
    if parent_id is None:
        return
    if not await session.scalar(
        meters.where(Point.id == parent_id, Point.energy_type == point.energy_type)
    ):
        raise InvalidInputError(
            "invalid_parent_meter",
            f"Point {parent_id} is not a meter of energyType {point.energy_type} in this project",
            field="parentPointId",
        )
    if point.id in await load_ancestor_path(session, Point.parent_point_id, parent_id):
        raise InvalidInputError(
            "meter_cycle",
            f"parentPointId {parent_id} would make the meter its own sub-meter",
            field="parentPointId",
        )
