"""Brings meters' stored figures up to date with their readings and their project's settings."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import case, func, or_, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from plantroom.energy.intervals import recompute_intervals
from plantroom.energy.models import MeterState, OpeningHours
from plantroom.energy.opening_hours import DEFAULT_VERSION
from plantroom.energy.periods import get_local_period
from plantroom.energy.totals import Calendar, clear_totals, load_calendars, store_totals
from plantroom.equipment.models import Point, PointKind
from plantroom.filters import match_any, match_values
from plantroom.projects.models import Project

# The limits of one call, during which the ingest of its meters waits.
MAX_METER_COUNT = 100
MAX_REBUILD_COUNT = 20
MAX_PASS_COUNT = 5
# ORDER BY gives the lock order.
QUEUE_READINGS_STATEMENT = text(
    """
    INSERT INTO meter_states (series_id, pending_from, pending_until)
    SELECT series_id, to_timestamp(min(ts)), to_timestamp(max(ts))
    FROM unnest(CAST(:series_ids AS bigint[]), CAST(:timestamps AS float8[])) AS new (series_id, ts)
    GROUP BY series_id
    ORDER BY series_id
    ON CONFLICT (series_id) DO UPDATE
    SET pending_from = least(meter_states.pending_from, excluded.pending_from),
        pending_until = greatest(meter_states.pending_until, excluded.pending_until)
    """
)


async def queue_meter_readings(
    session: AsyncSession, readings: Sequence[tuple[int, float]]
) -> None:
    """Mark the (series_id, Unix time) pairs in `readings` as pending."""
    if readings:
        series_ids, timestamps = zip(*readings, strict=True)
        parameters = {"series_ids": series_ids, "timestamps": timestamps}
        await session.execute(QUEUE_READINGS_STATEMENT, parameters)


async def refresh_meters(
    session: AsyncSession, now: datetime, project_id: UUID | None = None
) -> bool:
    """Refresh the meters that have waited longest, and return whether more work may remain."""
    parent_ids = await find_outdated_meters(session, project_id)
    if not parent_ids:
        return False
    locked_states = await session.scalars(
        select(MeterState)
        .where(match_any(MeterState.series_id, parent_ids))
        .order_by(MeterState.series_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    calendars = await load_calendars(session, parent_ids)
    # A meter has no calendar if its project was deleted in the meantime.
    states = [state for state in locked_states if state.series_id in calendars]
    for state in states:
        state.parent_point_id = parent_ids[state.series_id]
        state.refreshed_at = now

    outdated_states = [
        state for state in states if not has_calendar(state, calendars[state.series_id])
    ]
    for state in outdated_states:
        # Until it is rebuilt, the meter's totals mix two calendars and match neither.
        state.time_zone = None
    series_days = await apply_pending_readings(session, states, calendars)
    series_days |= await apply_calendars(session, outdated_states[:MAX_REBUILD_COUNT], calendars)
    await store_totals(session, series_days, calendars)
    return (
        len(states) == MAX_METER_COUNT
        or len(outdated_states) > MAX_REBUILD_COUNT
        or any(state.pending_from for state in states)
    )


async def find_outdated_meters(
    session: AsyncSession, project_id: UUID | None
) -> dict[int, UUID | None]:
    """Return the series that need a refresh, each with the parent that its state should hold."""
    recorded_parent = aliased(Point)
    parent_id = func.coalesce(
        Point.parent_point_id, case((recorded_parent.deleted_at.is_not(None), recorded_parent.id))
    )
    opening_hours_version = func.coalesce(OpeningHours.version, DEFAULT_VERSION)
    is_outdated = or_(
        MeterState.pending_from.is_not(None),
        MeterState.time_zone.is_distinct_from(Project.time_zone),
        MeterState.opening_hours_version.is_distinct_from(opening_hours_version),
        MeterState.parent_point_id.is_distinct_from(parent_id),
    )
    rows = await session.execute(
        select(MeterState.series_id, parent_id.label("parent_id"))
        .join_from(MeterState, Point, Point.series_id == MeterState.series_id)
        .join(Project, Project.id == Point.project_id)
        .outerjoin(OpeningHours, OpeningHours.project_id == Project.id)
        .outerjoin(recorded_parent, recorded_parent.id == MeterState.parent_point_id)
        .where(
            is_outdated, match_values({Point.project_id: project_id, Point.kind: PointKind.METER})
        )
        .order_by(MeterState.refreshed_at.nulls_first())
        .limit(MAX_METER_COUNT)
    )
    return {row.series_id: row.parent_id for row in rows}


def has_calendar(state: MeterState, calendar: Calendar) -> bool:
    return (
        state.time_zone == calendar.zone.key
        and state.opening_hours_version == calendar.opening_hours.version
    )


async def apply_pending_readings(
    session: AsyncSession, states: Sequence[MeterState], calendars: Mapping[int, Calendar]
) -> set[tuple[int, date]]:
    """Recompute the pending intervals of `states`, and return the days that they are in."""
    series_days: set[tuple[int, date]] = set()
    for _ in range(MAX_PASS_COUNT):
        pending_states = [state for state in states if state.pending_from]
        if not pending_states:
            break
        for series_id, window in (await recompute_intervals(session, pending_states)).items():
            period = get_local_period(window.starts_at, window.ends_at, calendars[series_id].zone)
            series_days.update((series_id, day) for day in period.list_days())
        await session.flush()
    return series_days


async def apply_calendars(
    session: AsyncSession, states: Sequence[MeterState], calendars: Mapping[int, Calendar]
) -> set[tuple[int, date]]:
    """Move `states` to their current calendars, and return all of their days."""
    if not states:
        return set()
    for state in states:
        state.time_zone = calendars[state.series_id].zone.key
        state.opening_hours_version = calendars[state.series_id].opening_hours.version
    return await clear_totals(
        session, {state.series_id: calendars[state.series_id] for state in states}
    )
