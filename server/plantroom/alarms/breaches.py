"""Runs the threshold state machine on stored state. The caller holds the equipment locks."""

from collections.abc import AsyncIterator, Collection, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.equipment_status import refresh_equipment_status
from plantroom.alarms.models import PointBreach
from plantroom.alarms.point_configs import PointConfig, load_point_configs
from plantroom.alarms.point_states import PointEvaluation, load_evaluations, store_evaluations
from plantroom.alarms.recording import record_transitions
from plantroom.alarms.thresholds import IDLE_STATE, Sample
from plantroom.equipment.models import Equipment, EquipmentStatus, Point
from plantroom.equipment.service import lock_equipment
from plantroom.filters import match_any

# The redundant ANY keeps a plan that was cached with few alarms fast when there are many.
UPDATE_ALARM_VALUES_STATEMENT = text(
    """
    UPDATE alarms SET value = latest.value
    FROM unnest(CAST(:point_ids AS uuid[]), CAST(:values AS float8[])) AS latest (id, value)
    WHERE point_id = latest.id AND point_id = ANY(:point_ids) AND resolved_at IS NULL
    """
)


async def evaluate_samples(
    session: AsyncSession, samples: Mapping[PointConfig, Sequence[Sample]], now: datetime
) -> None:
    """Evaluate readings received at `now`. Call it before they are stored."""
    breach_values = {}
    async with open_evaluations(session, samples, now) as evaluations:
        for evaluation in evaluations:
            evaluator = evaluation.evaluator
            previous_sample = evaluator.latest_sample
            evaluator.apply_samples(samples[evaluation.point], received_at=now)
            sample = evaluator.latest_sample
            if sample and sample is not previous_sample and evaluator.has_unreported_value:
                breach_values[evaluation.point.id] = sample.value
    if breach_values:
        await update_alarm_values(session, breach_values)


async def update_alarm_values(session: AsyncSession, values_by_point: Mapping[UUID, float]) -> None:
    """Set the values without loading the alarms, because most breaches merely continue."""
    await session.flush()
    parameters = {"point_ids": list(values_by_point), "values": list(values_by_point.values())}
    await session.execute(UPDATE_ALARM_VALUES_STATEMENT, parameters)


async def reevaluate_points(
    session: AsyncSession, point_ids: Collection[UUID], now: datetime
) -> None:
    """Apply edited thresholds to the live values of `point_ids`."""
    points = await load_point_configs(session, match_any(Point.id, point_ids))
    async with open_evaluations(session, points, now) as evaluations:
        for evaluation in evaluations:
            evaluator = evaluation.evaluator
            sample = evaluator.latest_sample
            is_value_held = sample and now - sample.ts < evaluator.settings.offline_timeout
            # A value that no longer holds can end a breach, but not start one.
            if is_value_held or evaluator.state != IDLE_STATE:
                evaluator.evaluate_latest_sample(received_at=now)


async def expire_delays(session: AsyncSession, now: datetime) -> None:
    """Raise the alarms whose delay has passed without another reading."""
    is_timer_due = func.least(PointBreach.warning_due_at, PointBreach.alarm_due_at) <= now
    is_next_alarm_due = (PointBreach.next_alarm_at <= now) & (
        Equipment.status != EquipmentStatus.OFFLINE
    )
    due_breaches = select(PointBreach.point_id).where(
        PointBreach.equipment_id == Equipment.id, is_timer_due | is_next_alarm_due
    )
    equipment_ids = await lock_equipment(session, due_breaches.exists())
    if not equipment_ids:
        return

    points = await load_point_configs(
        session, match_any(Equipment.id, equipment_ids) & Point.id.in_(due_breaches)
    )
    async with open_evaluations(session, points, now) as evaluations:
        for evaluation in evaluations:
            evaluator, next_alarm_at = evaluation.evaluator, evaluation.next_alarm_at
            evaluator.expire_timers(now)
            if next_alarm_at and next_alarm_at <= now:
                evaluator.report_breach(started_at=next_alarm_at - evaluator.settings.delay)
                evaluation.next_alarm_at = None


@asynccontextmanager
async def open_evaluations(
    session: AsyncSession, points: Collection[PointConfig], now: datetime
) -> AsyncIterator[list[PointEvaluation]]:
    """Load the state of `points`; on exit, store it with the alarms and statuses that follow."""
    evaluations = await load_evaluations(session, points)
    yield evaluations

    await store_evaluations(session, evaluations)
    changed_equipment_ids = {
        evaluation.point.equipment_id
        for evaluation in evaluations
        if evaluation.evaluator.state.severity is not evaluation.stored.state.severity
    }
    transitions_by_source = {
        evaluation.point.alarm_source: evaluation.evaluator.transitions
        for evaluation in evaluations
        if evaluation.evaluator.transitions
    }
    await record_transitions(session, transitions_by_source, now)
    await refresh_equipment_status(session, changed_equipment_ids, now)
