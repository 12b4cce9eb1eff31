"""Copying settings: equipment with its points, and one point's thresholds to other points."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, select_scoped
from plantroom.equipment.models import Equipment, Point
from plantroom.equipment.point_service import unlink_deleted_parents
from plantroom.equipment.schemas import (
    EquipmentCreate,
    EquipmentDuplicate,
    PointCreate,
    PointUpdate,
    Thresholds,
)
from plantroom.equipment.service import create_equipment, invalidate_point_caches, lock_equipment
from plantroom.equipment.threshold_changes import record_threshold_change
from plantroom.errors import InvalidInputError, NotFoundError
from plantroom.filters import match_any
from plantroom.projects.models import Project
from plantroom.versioning import apply_update


async def duplicate_equipment(
    session: AsyncSession, principal: Principal, *, equipment_id: UUID, values: EquipmentDuplicate
) -> Equipment:
    await lock_owning_project(session, principal, Equipment, equipment_id)
    source = await get_scoped(session, principal, Equipment, equipment_id)
    overrides = values.model_dump() | {"plan_x": None, "plan_y": None}
    equipment = await create_equipment(
        session,
        principal,
        values=EquipmentCreate.model_validate(source).model_copy(update=overrides),
    )

    source_points = await session.scalars(
        select_scoped(principal, Point)
        .where(Point.equipment_id == equipment_id)
        .order_by(Point.series_id)
    )
    copies = {point.id: copy_point(point, equipment) for point in source_points}
    await unlink_deleted_parents(session, copies.values())
    session.add_all(copies.values())
    await session.flush()
    for point in copies.values():
        if point.parent_point_id in copies:
            point.parent_point_id = copies[point.parent_point_id].id
    return equipment


def copy_point(point: Point, equipment: Equipment) -> Point:
    values = PointCreate.model_validate(point).model_dump(exclude={"equipment_id"})
    return Point(**values, project_id=equipment.project_id, equipment_id=equipment.id)


async def copy_thresholds(
    session: AsyncSession, principal: Principal, *, source_id: UUID, target_ids: Collection[UUID]
) -> list[Point]:
    """Give each target the thresholds of the source, and return the targets that changed."""
    points = await lock_points(session, principal, {source_id, *target_ids})
    source = points[source_id]
    thresholds = Thresholds.model_validate(source)
    changed_points = []
    for point in points.values():
        if (point.kind, point.unit) != (source.kind, source.unit):
            raise InvalidInputError(
                "incompatible_point",
                f"Point {point.id} has kind {point.kind} and unit {point.unit!r}; the source has "
                f"kind {source.kind} and unit {source.unit!r}",
                field="pointIds",
            )
        old_thresholds = Thresholds.model_validate(point)
        if old_thresholds != thresholds:
            apply_update(point, PointUpdate(**thresholds.model_dump()))
            record_threshold_change(
                session, point, old_thresholds=old_thresholds, actor_id=principal.user_id
            )
            changed_points.append(point)
    await invalidate_point_caches(session, {point.equipment_id for point in changed_points})
    return changed_points


async def lock_points(
    session: AsyncSession, principal: Principal, point_ids: set[UUID]
) -> dict[UUID, Point]:
    """Return points by id, as they are once their projects and equipment are locked."""
    statement = select_scoped(principal, Point).where(match_any(Point.id, point_ids))
    await session.execute(
        select(Project.id)
        .where(Project.id.in_(statement.with_only_columns(Point.project_id)))
        .order_by(Project.id)
        .with_for_update(key_share=True)
    )
    await lock_equipment(session, Equipment.id.in_(statement.with_only_columns(Point.equipment_id)))
    points = {point.id: point for point in await session.scalars(statement)}
    if missing_ids := point_ids - points.keys():
        raise NotFoundError("Point", min(missing_ids))
    return points
