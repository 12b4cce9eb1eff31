"""Locks the equipment of a batch, and caches its points in this process."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.point_configs import PointConfig, load_point_configs
from plantroom.equipment.models import Equipment, EquipmentStatus, Point
from plantroom.filters import match_any, match_any_parameter

IS_OFFLINE = Equipment.status == EquipmentStatus.OFFLINE
LOCK_EQUIPMENT_STATEMENT = (
    select(Equipment.id, Equipment.code, Equipment.points_version, IS_OFFLINE)
    .where(
        Equipment.project_id == bindparam("project_id"),
        match_any_parameter(Equipment.code, "codes"),
        Equipment.deleted_at.is_(None),
    )
    .order_by(Equipment.id)
    .with_for_update(key_share=True)
)


class LockedEquipment(NamedTuple):
    id: UUID
    code: str
    points_version: int
    is_offline: bool


async def lock_equipment_by_code(
    session: AsyncSession, *, project_id: UUID, codes: Collection[str]
) -> list[LockedEquipment]:
    storable_codes = [code for code in codes if "\x00" not in code]
    # The session would pass every row through the ORM's loader.
    connection = await session.connection()
    rows = await connection.execute(
        LOCK_EQUIPMENT_STATEMENT, {"project_id": project_id, "codes": storable_codes}
    )
    return [LockedEquipment._make(row) for row in rows.all()]


class PointCache:
    """An entry is valid while its `points_version` equals that of the locked equipment row."""

    def __init__(self) -> None:
        self.versions: dict[UUID, int] = {}
        self.points: dict[UUID, dict[str, PointConfig]] = {}

    async def get_points(
        self, session: AsyncSession, equipment: Sequence[LockedEquipment]
    ) -> dict[str, dict[str, PointConfig]]:
        """Return the points of `equipment`, by equipment code and point key."""
        outdated_versions = {
            item.id: item.points_version
            for item in equipment
            if self.versions.get(item.id) != item.points_version
        }
        if outdated_versions:
            points = await load_point_configs(
                session, match_any(Point.equipment_id, outdated_versions)
            )
            self.points.update({equipment_id: {} for equipment_id in outdated_versions})
            for point in points:
                self.points[point.equipment_id][point.key] = point
            self.versions.update(outdated_versions)
        return {item.code: self.points[item.id] for item in equipment}
