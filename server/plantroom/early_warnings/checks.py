"""The job: checks each point when it has a new hourly rollup, and keeps its warning current."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import asdict
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import BigInteger, exists, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import IS_FAULTY, Alarm
from plantroom.bulk import TIMESTAMP, unnest_rows
from plantroom.early_warnings.detector import LOOKBACK, detect_latest_findings
from plantroom.early_warnings.episodes import HOLD_DURATION, Finding, continues_episode
from plantroom.early_warnings.history import build_history, load_rolled_up_hours
from plantroom.early_warnings.models import EarlyWarning, EarlyWarningCheck
from plantroom.early_warnings.service import publish_changes
from plantroom.equipment.models import Point, PointKind
from plantroom.filters import match_any
from plantroom.projects.models import Project
from plantroom.telemetry.hourly_series import HOUR, floor_to_hour
from plantroom.telemetry.models import HourlyRollup, PendingRollup

POINT_BATCH_SIZE = 200


class DuePoint(NamedTuple):
    point: Point
    time_zone: str
    hour: datetime


async def check_early_warnings(session: AsyncSession, now: datetime) -> bool:
    """Check one batch of points, and return whether more may be due."""
    due_points = await list_due_points(session, now)
    if due_points:
        await record_findings(session, await detect_findings(session, due_points))
        await record_checks(session, due_points)
    if len(due_points) == POINT_BATCH_SIZE:
        return True
    await end_expired_warnings(session, now)
    return False


async def list_due_points(session: AsyncSession, now: datetime) -> list[DuePoint]:
    last_hour = floor_to_hour(now) - HOUR
    # A finding in this hour or an older one would have expired already.
    checked_hour = func.greatest(EarlyWarningCheck.checked_hour, last_hour - HOLD_DURATION)
    new_rollup = (
        select(HourlyRollup.starts_at)
        .where(HourlyRollup.series_id == Point.series_id, HourlyRollup.starts_at > checked_hour)
        .order_by(HourlyRollup.starts_at.desc())
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(Point, Project.time_zone, new_rollup.c.starts_at)
        .join_from(Point, Project)
        .outerjoin(EarlyWarningCheck, EarlyWarningCheck.series_id == Point.series_id)
        .join(new_rollup, true())
        .where(
            Point.kind == PointKind.ANALOG,
            Point.deleted_at.is_(None),
            func.num_nonnulls(Point.warn_low, Point.warn_high, Point.alarm_low, Point.alarm_high)
            > 0,
            checked_hour < last_hour,
            ~exists().where(PendingRollup.series_id == Point.series_id),
        )
        .order_by(Point.series_id)
        .limit(POINT_BATCH_SIZE)
        # FOR KEY SHARE blocks only the deletion of a project, which would fail the inserts.
        .with_for_update(of=Project, read=True, key_share=True, skip_locked=True)
    )
    return [DuePoint._make(row) for row in rows]


async def detect_findings(
    session: AsyncSession, due_points: Sequence[DuePoint]
) -> dict[Point, Finding]:
    packed_hours = await load_rolled_up_hours(
        session, [(point.series_id, hour - LOOKBACK, hour + HOUR) for point, _, hour in due_points]
    )

    def run_detector() -> list[Finding | None]:
        histories = [
            build_history(
                point,
                time_zone,
                [packed_hours[point.series_id]],
                starts_at=hour - LOOKBACK,
                ends_at=hour + HOUR,
            )
            for point, time_zone, hour in due_points
        ]
        return detect_latest_findings(histories)

    findings = await asyncio.to_thread(run_detector)
    return {
        due_point.point: finding
        for due_point, finding in zip(due_points, findings, strict=True)
        if finding
    }


async def record_findings(session: AsyncSession, findings: Mapping[Point, Finding]) -> None:
    point_ids = [point.id for point in findings]
    latest_warnings = await session.scalars(
        select(EarlyWarning)
        .where(match_any(EarlyWarning.point_id, point_ids))
        .distinct(EarlyWarning.point_id)
        .order_by(EarlyWarning.point_id, EarlyWarning.detected_at.desc())
    )
    warnings = {warning.point_id: warning for warning in latest_warnings}
    breaching_point_ids = set(
        await session.scalars(
            select(Alarm.point_id).where(match_any(Alarm.point_id, point_ids), IS_FAULTY)
        )
    )
    for point, finding in findings.items():
        warning = warnings.get(point.id)
        if warning and continues_episode(finding, warning.detected_at):
            extend_warning(warning, finding)
        elif point.id not in breaching_point_ids:
            session.add(
                EarlyWarning(
                    project_id=point.project_id,
                    point_id=point.id,
                    started_at=finding.detected_at,
                    **asdict(finding),
                )
            )
    publish_changes(session, (point.project_id for point in findings))


def extend_warning(warning: EarlyWarning, finding: Finding) -> None:
    onset_at = min(warning.onset_at, finding.onset_at)
    for name, value in asdict(finding).items():
        setattr(warning, name, value)
    warning.onset_at = onset_at
    warning.ended_at = None


async def record_checks(session: AsyncSession, due_points: Sequence[DuePoint]) -> None:
    checks = unnest_rows(
        [(point.series_id, hour) for point, _, hour in due_points],
        series_id=BigInteger(),
        checked_hour=TIMESTAMP,
    )
    statement = insert(EarlyWarningCheck).from_select(checks.c.keys(), select(checks))
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_early_warning_checks",
            set_={"checked_hour": statement.excluded.checked_hour},
        )
    )


async def end_expired_warnings(session: AsyncSession, now: datetime) -> None:
    project_ids = await session.scalars(
        update(EarlyWarning)
        .where(EarlyWarning.ended_at.is_(None), EarlyWarning.detected_at <= now - HOLD_DURATION)
        .values(ended_at=EarlyWarning.detected_at + HOLD_DURATION)
        .returning(EarlyWarning.project_id)
    )
    publish_changes(session, project_ids)
