"""The three rules. Each takes windows of hourly values, and returns one result per window.

A window is a row of `WINDOW_HOURS` values, newest first, so a column's index is its age in hours.
An hour without readings is NaN. A rule sees nothing else, so it cannot look ahead.
"""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float64]
Integers = NDArray[np.int64]
Booleans = NDArray[np.bool_]

DAY_HOURS = 24
WEEK_DAYS = 7
WEEK_HOURS = WEEK_DAYS * DAY_HOURS
WEEKEND_START_HOUR = 5 * DAY_HOURS

BASELINE_DAYS = 21
MIN_DURATION_HOURS = 6
WINDOW_HOURS = BASELINE_DAYS * DAY_HOURS + MIN_DURATION_HOURS + 1

# The adjacent hours absorb a change to or from daylight saving time.
ADJACENT_HOUR_OFFSETS = np.array([0, -1, 1])
TAIL_SHARE = 0.1
RANGE_MARGIN_SHARE = 0.75
SPREAD_MARGIN_SHARE = 0.25
MIN_RELATIVE_MARGIN = 0.01

DRIFT_DAYS = 6
SHORT_DRIFT_DAYS = 3
MIN_HOURS_PER_DAY = 20
MIN_STEP_SHARE = 0.4
PEAK_HOURS = 3 * DAY_HOURS
HORIZON_HOURS = WEEK_HOURS

FROZEN_DURATION_FACTOR = 2


class RangeResult(NamedTuple):
    is_above: Booleans
    is_below: Booleans
    usual_low: Floats
    usual_high: Floats


class DriftResult(NamedTuple):
    is_drifting: Booleans
    change_per_day: Floats
    limit: Floats
    hours_to_limit: Floats


class FrozenResult(NamedTuple):
    is_frozen: Booleans
    duration_hours: Integers


def check_usual_range(windows: Floats, week_hours: Integers) -> RangeResult:
    """`week_hours` holds the local time of each window's newest hour, in hours since Monday."""
    low, high = compute_usual_range(windows, week_hours)
    overall_low, overall_high = compute_quantiles(
        windows[:, DAY_HOURS:], TAIL_SHARE, 1 - TAIL_SHARE
    )
    spread = (overall_high - overall_low)[:, None]
    margin = np.maximum(
        RANGE_MARGIN_SHARE * (high - low) + SPREAD_MARGIN_SHARE * spread,
        MIN_RELATIVE_MARGIN * np.maximum(abs(low), abs(high)),
    )
    recent = windows[:, :MIN_DURATION_HOURS]
    return RangeResult(
        is_above=np.all(recent > high + margin, axis=1),
        is_below=np.all(recent < low - margin, axis=1),
        usual_low=low[:, 0],
        usual_high=high[:, 0],
    )


def compute_usual_range(windows: Floats, week_hours: Integers) -> tuple[Floats, Floats]:
    """Return the bounds of each recent hour; NaN if no earlier week has that hour."""
    recent_ages = np.arange(MIN_DURATION_HOURS)[:, None]
    baseline_ages = recent_ages + DAY_HOURS * np.arange(1, BASELINE_DAYS + 1)
    # The axes are window, recent hour, earlier day and adjacent hour.
    samples = windows[:, baseline_ages[..., None] + ADJACENT_HOUR_OFFSETS]
    [weekly_median] = compute_quantiles(samples[:, :, WEEK_DAYS - 1 :: WEEK_DAYS, 0], 0.5)

    def is_weekend(ages: Integers) -> Booleans:
        return (week_hours[:, None, None] - ages) % WEEK_HOURS >= WEEKEND_START_HOUR

    # A weekday keeps its weekend samples, or every point would warn on each public holiday.
    samples[is_weekend(recent_ages) & ~is_weekend(baseline_ages)] = np.nan
    low, high = compute_quantiles(
        samples.reshape(len(windows), MIN_DURATION_HOURS, -1), TAIL_SHARE, 1 - TAIL_SHARE
    )
    return np.minimum(low, weekly_median), np.maximum(high, weekly_median)


def check_drift(
    windows: Floats, low_limits: Floats, high_limits: Floats, *, day_count: int
) -> DriftResult:
    """The limits have a row per window and a column per band. An absent limit is NaN."""
    steps = compute_daily_steps(windows)[:, :day_count]
    change_per_day = steps.mean(axis=1)
    # Multiplying by `direction` turns a fall into a rise.
    direction, rate = np.sign(change_per_day)[:, None], abs(change_per_day)[:, None]
    is_steady = np.all(direction * steps > MIN_STEP_SHARE * rate, axis=1)

    # The daily peak reaches a limit before the daily mean does.
    detrended = direction * windows[:, :PEAK_HOURS] + rate * np.arange(PEAK_HOURS) / DAY_HOURS
    [peak] = compute_quantiles(detrended, 1 - TAIL_SHARE)
    limits = np.where(direction > 0, high_limits, -low_limits)
    next_limit = np.where(limits > peak[:, None], limits, np.inf).min(axis=1)
    hours_to_limit = DAY_HOURS * (next_limit - peak) / np.where(is_steady, rate[:, 0], np.nan)
    return DriftResult(
        is_drifting=(hours_to_limit <= HORIZON_HOURS) & ~np.isnan(windows[:, 0]),
        change_per_day=change_per_day,
        limit=np.where(change_per_day > 0, next_limit, -next_limit),
        hours_to_limit=hours_to_limit,
    )


def compute_daily_steps(windows: Floats) -> Floats:
    """Return the last `DRIFT_DAYS` changes of the 24-hour mean, without the weekly cycle."""
    days = windows[:, : BASELINE_DAYS * DAY_HOURS].reshape(-1, BASELINE_DAYS, DAY_HOURS)
    steps = -np.diff(compute_mean(days, axis=2, min_count=MIN_HOURS_PER_DAY))
    earlier_weeks = steps[:, DRIFT_DAYS : DRIFT_DAYS + 2 * WEEK_DAYS].reshape(-1, 2, WEEK_DAYS)
    cycle = compute_mean(earlier_weeks - earlier_weeks.mean(axis=2, keepdims=True), axis=1)
    # The last steps of an earlier week fall on the same weekdays as the recent ones.
    return steps[:, :DRIFT_DAYS] - np.nan_to_num(cycle[:, -DRIFT_DAYS:])


def check_frozen(minima: Floats, maxima: Floats) -> FrozenResult:
    """`minima` and `maxima` are windows of each hour's lowest and highest reading."""
    is_constant = minima == maxima
    continues_run = np.zeros_like(is_constant)
    continues_run[:, 1:] = is_constant[:, 1:] & is_constant[:, :-1] & (np.diff(minima) == 0)
    ages = np.arange(WINDOW_HOURS)
    run_start_ages = np.maximum.accumulate(np.where(continues_run, 0, ages), axis=1)
    is_earlier = run_start_ages > 0

    duration_hours = np.sum(~is_earlier, axis=1)
    longest_earlier_hours = np.max((ages - run_start_ages + 1) * is_earlier, axis=1)
    has_baseline = np.sum(is_earlier & ~np.isnan(minima), axis=1) >= WEEK_HOURS
    min_hours = np.maximum(MIN_DURATION_HOURS, FROZEN_DURATION_FACTOR * longest_earlier_hours)
    return FrozenResult(has_baseline & (duration_hours >= min_hours), duration_hours)


def compute_mean(values: Floats, *, axis: int, min_count: int = 1) -> Floats:
    counts = np.sum(~np.isnan(values), axis=axis)
    means: Floats = np.nansum(values, axis=axis) / np.where(counts >= min_count, counts, np.nan)
    return means


def compute_quantiles(values: Floats, *shares: float) -> list[Floats]:
    """Return nearest-rank quantiles of the last axis. `np.nanquantile` loops in Python."""
    sorted_values = np.sort(values)  # NaN sorts last.
    last_indices = np.maximum(np.sum(~np.isnan(values), axis=-1, keepdims=True) - 1, 0)
    return [
        np.take_along_axis(sorted_values, np.rint(share * last_indices).astype(int), -1)[..., 0]
        for share in shares
    ]
