"""Immutable copies of the point settings that ingest and threshold evaluation need."""

import math
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.thresholds import Band, ThresholdSettings
from plantroom.alarms.transitions import AlarmSource
from plantroom.equipment.models import Equipment, Point, PointKind


@dataclass(frozen=True, slots=True, eq=False)
class PointConfig:
    id: UUID
    project_id: UUID
    equipment_id: UUID
    series_id: int
    key: str
    is_meter: bool
    thresholds: ThresholdSettings
    # The limits of the values that breach neither band.
    normal_low: float
    normal_high: float

    @property
    def alarm_source(self) -> AlarmSource:
        return AlarmSource(self.project_id, self.equipment_id, self.id)


async def load_point_configs(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[PointConfig]:
    rows = await session.execute(
        select(*Point.__table__.columns, Equipment.offline_timeout_sec)
        .join_from(Point, Equipment)
        .where(condition, Point.deleted_at.is_(None))
    )
    configs = []
    for row in rows:
        thresholds = intern_thresholds(
            ThresholdSettings(
                warning=build_band(row.warn_low, row.warn_high),
                alarm=build_band(row.alarm_low, row.alarm_high),
                delay=timedelta(seconds=row.delay_sec),
                hysteresis=row.hysteresis,
                is_binary=row.kind is PointKind.BINARY,
                offline_timeout=timedelta(seconds=row.offline_timeout_sec),
            )
        )
        configs.append(
            PointConfig(
                id=row.id,
                project_id=row.project_id,
                equipment_id=row.equipment_id,
                series_id=row.series_id,
                key=row.key,
                is_meter=row.kind is PointKind.METER,
                thresholds=thresholds,
                normal_low=max(thresholds.warning.low, thresholds.alarm.low),
                normal_high=min(thresholds.warning.high, thresholds.alarm.high),
            )
        )
    return configs


def build_band(low: float | None, high: float | None) -> Band:
    return Band(-math.inf if low is None else low, math.inf if high is None else high)


@lru_cache(maxsize=4096)
def intern_thresholds(thresholds: ThresholdSettings) -> ThresholdSettings:
    """Return one shared object for equal settings. Most points repeat those of another."""
    return thresholds
