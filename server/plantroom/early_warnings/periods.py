"""Runs the detector over the stored history of one point."""

import asyncio
from dataclasses import asdict
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.early_warnings.detector import LOOKBACK, detect_episodes
from plantroom.early_warnings.episodes import Episode
from plantroom.early_warnings.history import build_history, load_pending_hours, load_rolled_up_hours
from plantroom.early_warnings.schemas import EarlyWarningPeriod, PeriodQuery
from plantroom.equipment.models import Point, PointKind
from plantroom.errors import InvalidInputError
from plantroom.projects.models import Project
from plantroom.telemetry.hourly_series import floor_to_hour

DEFAULT_SPAN = timedelta(days=365)
# An episode that crosses a bound of the query is followed this far beyond it.
EPISODE_MARGIN = timedelta(days=21)


async def list_periods(
    session: AsyncSession, principal: Principal, *, point_id: UUID, query: PeriodQuery
) -> list[EarlyWarningPeriod]:
    point = await get_scoped(
        session, principal, Point, point_id, options=[joinedload(Point.equipment)]
    )
    project = await get_scoped(session, principal, Project, point.project_id)
    now = get_current_time()
    start, end = resolve_bounds(query, ZoneInfo(project.time_zone), now)
    if point.kind is not PointKind.ANALOG or start > now:
        return []

    starts_at = floor_to_hour(start - EPISODE_MARGIN - LOOKBACK)
    ends_at = floor_to_hour(min(end + EPISODE_MARGIN, now))
    # In this order, an hour that is rolled up between the two queries is in both results.
    pending_hours = await load_pending_hours(session, point, now)
    rolled_up_hours = await load_rolled_up_hours(session, [(point.series_id, starts_at, ends_at)])
    history = build_history(
        point,
        project.time_zone,
        [rolled_up_hours[point.series_id], pending_hours],
        starts_at=starts_at,
        ends_at=ends_at,
    )
    return [
        build_period(episode, now)
        for episode in await asyncio.to_thread(detect_episodes, history)
        if episode.started_at <= end and episode.ends_at > start
    ]


def resolve_bounds(query: PeriodQuery, zone: ZoneInfo, now: datetime) -> tuple[datetime, datetime]:
    end = convert_to_utc(query.end, time.max, zone) if query.end else now
    start = convert_to_utc(query.start, time.min, zone) if query.start else end - DEFAULT_SPAN
    if query.end and start > end:
        raise InvalidInputError(
            "invalid_time_range", f"from {query.start} is after to {query.end}", field="from"
        )
    return start, end


def convert_to_utc(bound: datetime | date, default_time: time, zone: ZoneInfo) -> datetime:
    moment = bound if isinstance(bound, datetime) else datetime.combine(bound, default_time)
    return moment.replace(tzinfo=moment.tzinfo or zone).astimezone(UTC)


def build_period(episode: Episode, now: datetime) -> EarlyWarningPeriod:
    return EarlyWarningPeriod(
        **asdict(episode.latest_finding) | {"onset_at": episode.onset_at},
        started_at=episode.started_at,
        ended_at=episode.ends_at if episode.ends_at <= now else None,
    )
