"""The meters of a project, and the days on which each counts towards its total."""

from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.energy.models import MeterState
from plantroom.equipment.hierarchy import find_ancestors
from plantroom.equipment.models import EnergyType, Equipment, Point, PointKind
from plantroom.errors import NotFoundError
from plantroom.filters import match_any
from plantroom.local_time import DAY, get_local_day
from plantroom.projects.models import Project

# Bounds the ratio of two totals to what a JSON number can hold.
MULTIPLIER_DECIMAL_PLACES = 18


@dataclass(frozen=True)
class Meter:
    point_id: UUID
    series_id: int
    project_id: UUID
    equipment_id: UUID
    name: str
    multiplier: Decimal
    parent_point_id: UUID | None
    is_deleted: bool
    # The first day on which the meter counts towards a total, or None if it never does.
    counted_from: date | None


async def load_meters(
    session: AsyncSession, projects: Collection[Project], energy_type: EnergyType
) -> list[Meter]:
    """Return the meters of `projects`, including deleted ones, whose past still counts."""
    zones = {project.id: project.zone for project in projects}
    result = await session.execute(
        select(
            Point.id,
            Point.series_id,
            Point.project_id,
            Point.equipment_id,
            Point.name,
            Point.multiplier,
            Point.deleted_at,
            Point.parent_point_id,
            Equipment.name.label("equipment_name"),
            MeterState.parent_point_id.label("recorded_parent_id"),
        )
        .join_from(Point, Equipment)
        .outerjoin(MeterState, MeterState.series_id == Point.series_id)
        .where(
            match_any(Point.project_id, zones),
            Point.kind == PointKind.METER,
            Point.energy_type == energy_type,
        )
        .order_by(Point.series_id)
    )
    rows = result.all()
    deletion_days = {
        row.id: row.deleted_at and get_local_day(row.deleted_at, zones[row.project_id])
        for row in rows
    }
    parents = {
        row.id: resolve_parent(row.parent_point_id, row.recorded_parent_id, deletion_days)
        for row in rows
    }
    meter_counts = Counter(row.equipment_id for row in rows)
    return [
        Meter(
            point_id=row.id,
            series_id=row.series_id,
            project_id=row.project_id,
            equipment_id=row.equipment_id,
            name=row.equipment_name
            + (f" · {row.name}" if meter_counts[row.equipment_id] > 1 else ""),
            multiplier=convert_multiplier(row.multiplier),
            parent_point_id=parents[row.id],
            is_deleted=row.deleted_at is not None,
            counted_from=get_first_counted_day(
                [deletion_days[ancestor_id] for ancestor_id in find_ancestors(row.id, parents)]
            ),
        )
        for row in rows
    ]


def convert_multiplier(multiplier: float) -> Decimal:
    return round(Decimal(str(multiplier)), MULTIPLIER_DECIMAL_PLACES).normalize()


def resolve_parent(
    linked_id: UUID | None, recorded_id: UUID | None, deletion_days: Mapping[UUID, date | None]
) -> UUID | None:
    """A meter that was unlinked from a deleted parent is still part of that parent's past."""
    if linked_id:
        return linked_id if linked_id in deletion_days else None
    return recorded_id if recorded_id and deletion_days.get(recorded_id) else None


def get_first_counted_day(ancestor_deletion_days: Collection[date | None]) -> date | None:
    """A sub-meter counts from the day after the last meter above it was deleted."""
    if None in ancestor_deletion_days:
        return None
    return max((day + DAY for day in ancestor_deletion_days if day), default=date.min)


def isolate_meter(meters: Collection[Meter], point_id: UUID) -> list[Meter]:
    """Return `meters` such that only `point_id` counts, on every day."""
    if all(meter.point_id != point_id for meter in meters):
        raise NotFoundError("Meter", point_id)
    return [
        replace(meter, counted_from=date.min if meter.point_id == point_id else None)
        for meter in meters
    ]
