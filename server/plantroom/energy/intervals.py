"""Recomputes `meter_intervals` around pending readings. The caller holds the meters' locks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.energy.consumption import (
    LOOKAHEAD,
    CounterReading,
    Interval,
    compute_intervals,
    get_interval_end,
    get_interval_start,
)
from plantroom.energy.models import MeterInterval, MeterState

# The pending rows that one pass takes, shared between its meters.
PASS_ROW_COUNT = 10_000

WINDOW_ENDS_STATEMENT = text(
    """
    SELECT series_id, pending_from, least(
        pending_until,
        (SELECT ts FROM readings
         WHERE series_id = state.series_id AND ts BETWEEN pending_from AND pending_until
         ORDER BY ts OFFSET :row_count LIMIT 1),
        (SELECT starts_at FROM meter_intervals
         WHERE series_id = state.series_id AND starts_at BETWEEN pending_from AND pending_until
         ORDER BY starts_at OFFSET :row_count LIMIT 1)
    ) AS last_at
    FROM meter_states AS state
    WHERE series_id = ANY(:series_ids)
    """
)
WINDOWS_SQL = """
    unnest(
        CAST(:series_ids AS bigint[]), CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS bounds (series_id, starts_at, ends_at)
"""
NEIGHBOURS_STATEMENT = text(
    f"""
    SELECT series_id, earlier.*, later.*
    FROM {WINDOWS_SQL}
    LEFT JOIN LATERAL (
        SELECT last_at, last_value FROM meter_intervals
        WHERE series_id = bounds.series_id AND starts_at < bounds.starts_at AND last_at IS NOT NULL
        ORDER BY starts_at DESC LIMIT 1
    ) AS earlier ON true
    LEFT JOIN LATERAL (
        SELECT least(first_at, filtered_at) AS next_at, previous_at FROM meter_intervals
        WHERE series_id = bounds.series_id AND starts_at >= bounds.ends_at
        ORDER BY starts_at LIMIT 1
    ) AS later ON true
    """
)
# The cast keeps 15 significant digits, which turns 24031.917999999998 back into 24031.918.
READINGS_STATEMENT = text(
    f"""
    SELECT series_id, ts, trim_scale(round(CAST(value AS numeric), 9))
    FROM {WINDOWS_SQL}, LATERAL (
        SELECT ts, value FROM readings
        WHERE series_id = bounds.series_id
            AND ts > bounds.starts_at AND ts <= bounds.ends_at + :lookahead
        ORDER BY ts
    ) AS reading
    """
)
INTERVALS_STATEMENT = text(
    f"""
    SELECT stored.*
    FROM {WINDOWS_SQL}, LATERAL (
        SELECT series_id, last_at, last_value, filtered_at, retained_times, retained_values
        FROM meter_intervals
        WHERE series_id = bounds.series_id
            AND starts_at >= bounds.starts_at AND starts_at < bounds.ends_at + :lookahead
        ORDER BY starts_at
    ) AS stored
    """
)


@dataclass
class Window:
    """The whole intervals of one meter that a pass recomputes, and their inputs."""

    starts_at: datetime
    ends_at: datetime
    previous_reading: CounterReading | None = None
    # The time of the first reading after the window, and of the one that it was measured from.
    next_at: datetime | None = None
    next_previous_at: datetime | None = None
    values: dict[datetime, Decimal] = field(default_factory=dict)
    filtered_times: list[datetime] = field(default_factory=list)


async def recompute_intervals(
    session: AsyncSession, states: Sequence[MeterState]
) -> dict[int, Window]:
    """Recompute the oldest pending part of each of `states`, and advance its pending range."""
    windows = await load_windows(session, [state.series_id for state in states])
    rows = []
    for state in states:
        window = windows[state.series_id]
        intervals = compute_window(window)
        rows += [build_interval_row(state.series_id, interval) for interval in intervals]
        advance_pending_range(state, window, intervals)
    if rows:
        statement = insert(MeterInterval).execution_options(render_nulls=True)
        new_values = {
            column.name: column for column in statement.excluded if not column.primary_key
        }
        await session.execute(
            statement.on_conflict_do_update(constraint="pk_meter_intervals", set_=new_values), rows
        )
    return windows


async def load_windows(session: AsyncSession, series_ids: list[int]) -> dict[int, Window]:
    rows = await session.execute(
        WINDOW_ENDS_STATEMENT,
        {"series_ids": series_ids, "row_count": PASS_ROW_COUNT // len(series_ids)},
    )
    # A new reading can reveal a defect in the hour before it.
    windows = {
        series_id: Window(get_interval_start(pending_from - LOOKAHEAD), get_interval_end(last_at))
        for series_id, pending_from, last_at in rows
    }
    parameters = {
        "series_ids": list(windows),
        "starts": [window.starts_at for window in windows.values()],
        "ends": [window.ends_at for window in windows.values()],
        "lookahead": LOOKAHEAD,
    }
    for row in await session.execute(NEIGHBOURS_STATEMENT, parameters):
        window = windows[row.series_id]
        window.previous_reading = row.last_at and CounterReading(row.last_at, row.last_value)
        window.next_at, window.next_previous_at = row.next_at, row.previous_at
    for series_id, ts, value in await session.execute(READINGS_STATEMENT, parameters):
        windows[series_id].values[ts] = value
    # The readings that intervals retain stand in for those that retention has dropped.
    for row in await session.execute(INTERVALS_STATEMENT, parameters):
        window = windows[row.series_id]
        if row.last_at:
            window.values[row.last_at] = row.last_value
        if row.retained_times:
            window.values.update(zip(row.retained_times, row.retained_values, strict=True))
        if row.filtered_at:
            window.filtered_times.append(row.filtered_at)
    return windows


def compute_window(window: Window) -> list[Interval]:
    readings = [
        CounterReading(*item)
        for item in sorted(window.values.items())
        if item[0] > window.starts_at
    ]
    intervals = {
        interval.starts_at: interval
        for interval in compute_intervals(readings, window.previous_reading)
    }
    # A filtered reading that retention has dropped cannot be judged again, so its flag stays.
    for ts in window.filtered_times:
        if ts not in window.values:
            starts_at = get_interval_start(ts)
            intervals.setdefault(starts_at, Interval(starts_at, None)).filtered_at = ts
    return [interval for interval in intervals.values() if interval.starts_at < window.ends_at]


def advance_pending_range(
    state: MeterState, window: Window, intervals: Collection[Interval]
) -> None:
    accepted_readings = [
        window.previous_reading,
        *(interval.last_reading for interval in intervals),
    ]
    accepted_at = max((reading.ts for reading in accepted_readings if reading), default=None)
    if state.pending_until and state.pending_until > window.ends_at:
        state.pending_from = window.ends_at + timedelta.resolution
    elif window.next_at and window.next_previous_at != accepted_at:
        # The change affects later intervals. Doubling the span reaches its end in a few passes.
        state.pending_from = window.next_at
        state.pending_until = window.next_at + 2 * (window.ends_at - window.starts_at)
    else:
        state.pending_from = state.pending_until = None


def build_interval_row(series_id: int, interval: Interval) -> dict[str, object]:
    last_at, last_value = interval.last_reading or (None, None)
    return {
        "series_id": series_id,
        "starts_at": interval.starts_at,
        "previous_at": interval.previous_at,
        "first_at": interval.first_at,
        "last_at": last_at,
        "last_value": last_value,
        "filtered_at": interval.filtered_at,
        "increase": interval.increase,
        "has_reset": interval.has_reset,
        "retained_times": [reading.ts for reading in interval.retained_readings] or None,
        "retained_values": [reading.value for reading in interval.retained_readings] or None,
    }
