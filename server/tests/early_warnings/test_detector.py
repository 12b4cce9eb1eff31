from datetime import timedelta
from zoneinfo import ZoneInfo

import numpy as np
import pytest

from plantroom.early_warnings.detector import LOOKBACK, PointHistory, detect_episodes
from plantroom.early_warnings.rules import WINDOW_HOURS
from plantroom.equipment.schemas import Thresholds
from tests.early_warnings.series import (
    DAY,
    FAULT_HOUR,
    START,
    WEEK,
    add_drift,
    build_office_load,
    build_temperature,
    get_time,
)

SATURDAY_HOUR = 3 * WEEK + 5 * DAY + 8


def run_detector(values, *, hourly_spread=0, **limits):
    averages = np.concatenate([np.full(WINDOW_HOURS - 1, np.nan), values])
    rows = np.stack([averages, averages - hourly_spread, averages + hourly_spread])
    return detect_episodes(
        PointHistory(START - LOOKBACK, rows, Thresholds(**limits), ZoneInfo("Asia/Shanghai"))
    )


def list_kinds(values, **options):
    return [episode.latest_finding.kind for episode in run_detector(values, **options)]


@pytest.mark.parametrize("seed", range(3))
def test_daily_and_weekly_cycles_raise_no_warning(seed):
    assert run_detector(build_office_load(13 * WEEK, seed=seed), warn_low=20, warn_high=110) == []


@pytest.mark.parametrize(("offset", "expected_kind"), [(4, "high"), (-4, "low")])
def test_warning_starts_after_six_unusual_hours(offset, expected_kind):
    values = build_temperature()
    values[FAULT_HOUR : FAULT_HOUR + 10] += offset
    [episode] = run_detector(values)
    assert episode.latest_finding.kind == expected_kind
    assert episode.onset_at == get_time(FAULT_HOUR)
    assert episode.started_at == get_time(FAULT_HOUR + 6)
    assert episode.ends_at == get_time(FAULT_HOUR + 13)


def test_five_unusual_hours_raise_no_warning():
    values = build_temperature()
    values[FAULT_HOUR : FAULT_HOUR + 5] += 50
    assert run_detector(values, warn_high=26) == []


def test_working_load_on_a_weekend_is_unusual():
    values = build_office_load()
    values[SATURDAY_HOUR : SATURDAY_HOUR + 10] += 70
    [episode] = run_detector(values)
    assert episode.latest_finding.usual_high == pytest.approx(32, abs=2)


def test_working_load_at_night_is_unusual():
    values = build_office_load()
    values[FAULT_HOUR + 10 : FAULT_HOUR + DAY] += 70
    assert list_kinds(values) == ["high"]


def test_public_holiday_raises_no_warning():
    values = build_office_load()
    values[FAULT_HOUR : FAULT_HOUR + 10] -= 70
    assert run_detector(values) == []


def test_weekly_event_raises_no_warning():
    values = build_temperature()
    values[np.arange(len(values)) % WEEK < 8] += 10
    assert run_detector(values) == []


def test_schedule_shifted_by_an_hour_raises_no_warning():
    assert run_detector(np.delete(build_office_load(), SATURDAY_HOUR)) == []


def test_first_week_has_no_usual_range():
    values = build_temperature(WEEK)
    values[-DAY:] += 10
    assert run_detector(values) == []


def test_new_level_becomes_usual_within_a_week():
    values = build_temperature()
    values[FAULT_HOUR:] += 5
    episode = run_detector(values)[0]
    assert get_time(FAULT_HOUR + 2 * DAY) <= episode.ends_at <= get_time(FAULT_HOUR + WEEK)


@pytest.mark.parametrize(("gap_hours", "expected_count"), [(DAY, 1), (2 * DAY, 2)])
def test_fault_that_returns_within_a_day_is_one_episode(gap_hours, expected_count):
    values = build_temperature()
    for hour in (FAULT_HOUR, FAULT_HOUR + gap_hours):
        values[hour : hour + 6] += 5
    assert len(run_detector(values)) == expected_count


@pytest.mark.parametrize(
    ("change_per_day", "limits", "expected_kind", "expected_limit"),
    [
        (0.5, {"warn_high": 28.5, "alarm_high": 30}, "rising", 28.5),
        (0.5, {"warn_high": 24, "alarm_high": 28.5}, "rising", 28.5),
        (-0.5, {"alarm_low": 11.5, "alarm_high": 30}, "falling", 11.5),
    ],
)
def test_drift_predicts_when_the_daily_peak_reaches_the_next_limit(
    change_per_day, limits, expected_kind, expected_limit
):
    values = add_drift(build_temperature(), change_per_day=change_per_day, day_count=10)
    finding = run_detector(values, **limits)[-1].latest_finding
    assert (finding.kind, finding.limit) == (expected_kind, expected_limit)
    assert finding.change_per_day == pytest.approx(change_per_day, rel=0.1)
    days_to_limit = (finding.reaches_limit_at - get_time(len(values))) / timedelta(days=1)
    assert days_to_limit == pytest.approx(3, abs=0.5)


@pytest.mark.parametrize("limits", [{}, {"warn_high": 100}, {"warn_low": 17}])
def test_slow_drift_without_a_limit_ahead_raises_no_warning(limits):
    values = add_drift(build_temperature(), change_per_day=0.2, day_count=10)
    assert run_detector(values, **limits) == []


def test_drift_is_found_under_a_weekly_cycle():
    values = add_drift(build_office_load(), change_per_day=2, day_count=8)
    assert list_kinds(values, warn_high=125) == ["rising"]


def test_short_drift_is_found_outside_the_usual_range():
    values = add_drift(build_temperature(), change_per_day=3, day_count=4)
    assert list_kinds(values, warn_high=40) == ["rising"]


def test_step_toward_a_limit_is_not_a_drift():
    values = build_temperature()
    values[FAULT_HOUR:] += 1.5
    assert run_detector(values, warn_high=24) == []


def test_point_that_stops_varying_is_frozen():
    values = build_temperature()
    values[FAULT_HOUR : FAULT_HOUR + WEEK] = 20
    [episode] = run_detector(values)
    assert episode.started_at == get_time(FAULT_HOUR + 6)
    assert episode.latest_finding.frozen_since == get_time(FAULT_HOUR)
    assert episode.latest_finding.detected_at == get_time(FAULT_HOUR + WEEK)


def test_point_that_varies_within_each_hour_is_not_frozen():
    values = build_temperature()
    values[FAULT_HOUR:] = 20
    assert run_detector(values, hourly_spread=1) == []


def test_point_that_is_constant_every_weekend_is_not_frozen():
    assert run_detector(build_office_load(deviation=0)) == []


@pytest.mark.parametrize("value", [0, 21.5, -1e18, np.nan])
def test_constant_or_empty_series_raises_no_warning(value):
    assert run_detector(np.full(5 * WEEK, value), warn_high=30) == []


def test_gap_raises_no_warning():
    values = build_office_load(7 * WEEK)
    values[FAULT_HOUR : FAULT_HOUR + 16 * DAY] = np.nan
    assert run_detector(values, warn_high=110) == []


@pytest.mark.parametrize("hour_count", range(FAULT_HOUR + 5, 5 * WEEK, 60))
def test_later_values_do_not_change_the_start_of_an_episode(hour_count):
    values = add_drift(build_temperature(), change_per_day=0.5, day_count=10)
    values[FAULT_HOUR : FAULT_HOUR + 8] += 5

    def list_start_times(series):
        return [episode.started_at for episode in run_detector(series, warn_high=28)]

    expected_times = [time for time in list_start_times(values) if time <= get_time(hour_count)]
    assert list_start_times(values[:hour_count]) == expected_times
