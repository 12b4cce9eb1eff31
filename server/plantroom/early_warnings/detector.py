"""Applies the rules to hours of points' history. The job and the history route both call it."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple
from zoneinfo import ZoneInfo

import numpy as np

from plantroom.early_warnings import rules
from plantroom.early_warnings.episodes import EarlyWarningKind, Episode, Finding, group_findings
from plantroom.equipment.schemas import Thresholds
from plantroom.telemetry.hourly_series import HOUR

# From the oldest hour of a window to its newest.
LOOKBACK = (rules.WINDOW_HOURS - 1) * HOUR
# Bounds the memory that a long history takes.
WINDOW_BATCH_SIZE = 250


@dataclass(frozen=True)
class PointHistory:
    """`values` has the rows average, minimum and maximum, and a column per hour."""

    starts_at: datetime
    values: rules.Floats
    thresholds: Thresholds
    zone: ZoneInfo


class Window(NamedTuple):
    """The hour at `hour_index` of `history`, with the `LOOKBACK` before it."""

    history: PointHistory
    hour_index: int

    @property
    def values(self) -> rules.Floats:
        return self.history.values[:, self.hour_index :: -1][:, : rules.WINDOW_HOURS]

    @property
    def ends_at(self) -> datetime:
        return self.history.starts_at + (self.hour_index + 1) * HOUR

    @property
    def week_hour(self) -> int:
        local_time = (self.ends_at - HOUR).astimezone(self.history.zone)
        return local_time.weekday() * rules.DAY_HOURS + local_time.hour


class RuleResults(NamedTuple):
    usual_range: rules.RangeResult
    drift: rules.DriftResult
    short_drift: rules.DriftResult
    frozen: rules.FrozenResult


def detect_latest_findings(histories: Sequence[PointHistory]) -> list[Finding | None]:
    """Return the finding of the last hour of each of `histories`."""
    return check_windows([Window(history, history.values.shape[1] - 1) for history in histories])


def detect_episodes(history: PointHistory) -> list[Episode]:
    """Return the episodes of `history`, whose first `LOOKBACK` serves only as the baseline."""
    windows = [
        Window(history, hour_index)
        for hour_index in np.flatnonzero(~np.isnan(history.values[0])).tolist()
        if hour_index >= rules.WINDOW_HOURS - 1
    ]
    return group_findings(
        finding
        for start in range(0, len(windows), WINDOW_BATCH_SIZE)
        for finding in check_windows(windows[start : start + WINDOW_BATCH_SIZE])
        if finding
    )


def check_windows(windows: Sequence[Window]) -> list[Finding | None]:
    averages, minima, maxima = np.stack([window.values for window in windows], axis=1)
    thresholds = [window.history.thresholds for window in windows]
    check_drift = partial(
        rules.check_drift,
        averages,
        np.array([(limits.warn_low, limits.alarm_low) for limits in thresholds], float),
        np.array([(limits.warn_high, limits.alarm_high) for limits in thresholds], float),
    )
    week_hours = np.array([window.week_hour for window in windows])
    results = RuleResults(
        usual_range=rules.check_usual_range(averages, week_hours),
        drift=check_drift(day_count=rules.DRIFT_DAYS),
        short_drift=check_drift(day_count=rules.SHORT_DRIFT_DAYS),
        frozen=rules.check_frozen(minima, maxima),
    )
    return [choose_finding(window, results, row) for row, window in enumerate(windows)]


def choose_finding(window: Window, results: RuleResults, row: int) -> Finding | None:
    """Return the most specific finding in `row` of `results`."""
    usual_range, drift, short_drift, frozen = results
    ends_at = window.ends_at
    build_finding = partial(Finding, detected_at=ends_at, value=float(window.values[0, 0]))

    def build_drift_finding(result: rules.DriftResult, day_count: int) -> Finding:
        change_per_day = float(result.change_per_day[row])
        return build_finding(
            kind=EarlyWarningKind.RISING if change_per_day > 0 else EarlyWarningKind.FALLING,
            onset_at=ends_at - timedelta(days=day_count),
            change_per_day=change_per_day,
            limit=float(result.limit[row]),
            reaches_limit_at=ends_at + math.ceil(result.hours_to_limit[row]) * HOUR,
        )

    if frozen.is_frozen[row]:
        onset_at = ends_at - int(frozen.duration_hours[row]) * HOUR
        return build_finding(kind=EarlyWarningKind.FROZEN, onset_at=onset_at, frozen_since=onset_at)
    if drift.is_drifting[row]:
        return build_drift_finding(drift, rules.DRIFT_DAYS)
    if not (usual_range.is_above[row] or usual_range.is_below[row]):
        return None
    # Short drifts occur by chance, so one counts only outside the usual range.
    if short_drift.is_drifting[row]:
        return build_drift_finding(short_drift, rules.SHORT_DRIFT_DAYS)
    return build_finding(
        kind=EarlyWarningKind.HIGH if usual_range.is_above[row] else EarlyWarningKind.LOW,
        onset_at=ends_at - rules.MIN_DURATION_HOURS * HOUR,
        usual_low=float(usual_range.usual_low[row]),
        usual_high=float(usual_range.usual_high[row]),
    )
