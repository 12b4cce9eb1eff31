"""A project's undeleted buildings, equipment and points, as plain rows for a worker thread."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.equipment.models import Equipment, Point
from plantroom.equipment.schemas import EquipmentCreate, PointCreate
from plantroom.projects.models import Building
from plantroom.projects.schemas import BuildingCreate
from plantroom.schemas import Schema

# The `id`, the `version` and the fields of the record's create schema.
StoredRecord = Row[Any]


@dataclass(frozen=True)
class Snapshot:
    buildings: dict[UUID, StoredRecord]
    equipment: dict[UUID, StoredRecord]
    points: dict[UUID, StoredRecord]


async def load_snapshot(session: AsyncSession, project_id: UUID) -> Snapshot:
    """The caller holds the project lock, so the three queries agree."""
    return Snapshot(
        await load_records(session, project_id, Building, BuildingCreate, order=Building.name),
        await load_records(session, project_id, Equipment, EquipmentCreate, order=Equipment.code),
        await load_records(session, project_id, Point, PointCreate, order=Point.series_id),
    )


async def load_records(
    session: AsyncSession,
    project_id: UUID,
    model: type[Building | Equipment | Point],
    schema: type[Schema],
    *,
    order: SQLColumnExpression[Any],
) -> dict[UUID, StoredRecord]:
    rows = await session.execute(
        select(model.id, model.version, *(getattr(model, name) for name in schema.model_fields))
        .where(model.project_id == project_id, model.deleted_at.is_(None))
        .order_by(order)
    )
    return {row.id: row for row in rows.all()}
