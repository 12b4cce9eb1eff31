"""Loads and stores threshold state. Ingest waits for both, so neither builds ORM objects."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import Row, delete, insert, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import PointBreach
from plantroom.alarms.point_configs import PointConfig
from plantroom.alarms.thresholds import (
    IDLE_STATE,
    BandTimer,
    Sample,
    ThresholdEvaluator,
    ThresholdState,
)
from plantroom.equipment.latest_readings import LATEST_READING
from plantroom.equipment.models import Point
from plantroom.filters import match_any_parameter

LOAD_STATEMENT = (
    select(Point.id, *PointBreach.__table__.columns, LATEST_READING)
    .outerjoin_from(Point, PointBreach)
    .outerjoin(LATEST_READING, true())
    .where(match_any_parameter(Point.id, "point_ids"))
)
DELETE_STATEMENT = delete(PointBreach).where(match_any_parameter(PointBreach.point_id, "point_ids"))
INSERT_STATEMENT = insert(PointBreach)


class StoredState(NamedTuple):
    state: ThresholdState
    next_alarm_at: datetime | None


@dataclass
class PointEvaluation:
    point: PointConfig
    stored: StoredState
    evaluator: ThresholdEvaluator
    next_alarm_at: datetime | None

    @property
    def has_changed(self) -> bool:
        return StoredState(self.evaluator.state, self.next_alarm_at) != self.stored


async def load_evaluations(
    session: AsyncSession, points: Collection[PointConfig]
) -> list[PointEvaluation]:
    if not points:
        return []
    points_by_id = {point.id: point for point in points}
    connection = await session.connection()
    rows = await connection.execute(LOAD_STATEMENT, {"point_ids": list(points_by_id)})
    return [build_evaluation(points_by_id[row.id], row) for row in rows]


def build_evaluation(point: PointConfig, row: Row[Any]) -> PointEvaluation:
    state = IDLE_STATE
    if row.point_id:
        state = ThresholdState(
            BandTimer(row.warning_started_at, row.warning_due_at, row.warning_has_expired),
            BandTimer(row.alarm_started_at, row.alarm_due_at, row.alarm_has_expired),
        )
    latest_sample = Sample(row.ts, row.value) if row.ts else None
    evaluator = ThresholdEvaluator(point.thresholds, state, latest_sample, transitions=[])
    stored = StoredState(state, row.next_alarm_at)
    return PointEvaluation(point, stored, evaluator, row.next_alarm_at)


async def store_evaluations(session: AsyncSession, evaluations: Sequence[PointEvaluation]) -> None:
    """Replace the row of each changed point. An idle point has no row."""
    changed = [item for item in evaluations if item.has_changed]
    point_ids = [item.point.id for item in changed if item.stored.state != IDLE_STATE]
    rows = [build_row(item) for item in changed if item.evaluator.state != IDLE_STATE]
    connection = await session.connection()
    if point_ids:
        await connection.execute(DELETE_STATEMENT, {"point_ids": point_ids})
    if rows:
        await connection.execute(INSERT_STATEMENT, rows)


def build_row(evaluation: PointEvaluation) -> dict[str, object]:
    point, state = evaluation.point, evaluation.evaluator.state
    return {
        "point_id": point.id,
        "equipment_id": point.equipment_id,
        "warning_started_at": state.warning.started_at,
        "warning_due_at": state.warning.due_at,
        "warning_has_expired": state.warning.has_expired,
        "alarm_started_at": state.alarm.started_at,
        "alarm_due_at": state.alarm.due_at,
        "alarm_has_expired": state.alarm.has_expired,
        "next_alarm_at": evaluation.next_alarm_at,
    }
