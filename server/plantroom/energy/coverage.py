"""When a project's metering began. A period that starts earlier is no basis for a comparison."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.energy.meters import Meter
from plantroom.energy.models import EnergyCorrection, MeterInterval
from plantroom.equipment.models import Point
from plantroom.filters import match_any
from plantroom.local_time import DAY, get_day_start, get_local_day
from plantroom.projects.models import Project


async def load_first_metered_days(
    session: AsyncSession, projects: Collection[Project], meters: Collection[Meter]
) -> dict[UUID, date]:
    """Return each project's first day that a meter covers from midnight, or `date.max`.

    A correction covers the whole of its day.
    """
    zones = {project.id: project.zone for project in projects}
    counted_from = {meter.point_id: meter.counted_from for meter in meters if meter.counted_from}
    first_interval_start = select(func.min(MeterInterval.starts_at)).where(
        MeterInterval.series_id == Point.series_id
    )
    first_corrected_day = select(func.min(EnergyCorrection.day)).where(
        EnergyCorrection.point_id == Point.id, EnergyCorrection.reverted_at.is_(None)
    )
    rows = await session.execute(
        select(
            Point.id,
            Point.project_id,
            first_interval_start.scalar_subquery(),
            first_corrected_day.scalar_subquery(),
        ).where(match_any(Point.id, counted_from))
    )
    first_days = dict.fromkeys(zones, date.max)
    for point_id, project_id, starts_at, corrected_day in rows:
        measured_day = get_first_whole_day(starts_at, zones[project_id]) if starts_at else date.max
        first_day = max(min(measured_day, corrected_day or date.max), counted_from[point_id])
        first_days[project_id] = min(first_days[project_id], first_day)
    return first_days


def get_first_whole_day(starts_at: datetime, zone: ZoneInfo) -> date:
    day = get_local_day(starts_at, zone)
    return day if starts_at == get_day_start(day, zone) else day + DAY
