from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from plantroom.alarms.thresholds import (
    IDLE_STATE,
    Band,
    Sample,
    ThresholdEvaluator,
    ThresholdSettings,
)
from plantroom.alarms.transitions import Breach

START = datetime(2026, 6, 10, tzinfo=UTC)
SETTINGS = ThresholdSettings(
    warning=Band(),
    alarm=Band(high=30),
    delay=timedelta(seconds=60),
    hysteresis=0,
    is_binary=False,
    offline_timeout=timedelta(seconds=600),
)
NO_DELAY = {"delay": timedelta(0)}
WARNING_BAND = {"warning": Band(high=26)}


def evaluate_values(values_by_second, **settings):
    evaluator = ThresholdEvaluator(replace(SETTINGS, **settings), IDLE_STATE, None, [])
    samples = [
        Sample(START + timedelta(seconds=second), value)
        for second, value in values_by_second.items()
    ]
    evaluator.apply_samples(samples, received_at=START)
    return evaluator.transitions


CASES = {
    "breach that outlasts the delay": ({}, {0: 32, 70: 32}, ["alarm"]),
    "breach shorter than the delay": ({}, {0: 32, 30: 28}, []),
    "interrupted breach": ({}, {0: 32, 40: 28, 41: 32, 81: 32}, []),
    "value held past the delay": ({}, {0: 32, 70: 28}, ["alarm", "recovery"]),
    "value held only to the offline timeout": (
        {"delay": timedelta(seconds=900)},
        {0: 32, 1000: 32},
        [],
    ),
    "one timer per band": (WARNING_BAND, {0: 27, 40: 32, 70: 32}, ["warning"]),
    "rise from warning to alarm": (WARNING_BAND | NO_DELAY, {0: 27, 1: 32}, ["warning", "alarm"]),
    "fall from alarm to warning": (WARNING_BAND | NO_DELAY, {0: 32, 1: 27}, ["alarm"]),
    "value within the hysteresis": (
        NO_DELAY | {"hysteresis": 2},
        {0: 31, 1: 29, 2: 31, 3: 28},
        ["alarm"],
    ),
    "value past the hysteresis": (
        NO_DELAY | {"hysteresis": 2},
        {0: 31, 1: 29, 2: 31, 3: 28, 4: 27.9},
        ["alarm", "recovery"],
    ),
    "exact decimal hysteresis": (
        NO_DELAY | {"alarm": Band(high=0.8), "hysteresis": 0.1},
        {0: 0.9, 1: 0.7},
        ["alarm"],
    ),
    "value at the limit does not breach": (NO_DELAY, {0: 30}, []),
    "value at the limit does not clear": (NO_DELAY, {0: 31, 1: 30}, ["alarm"]),
    "binary point clears at the limit": (
        NO_DELAY | {"alarm": Band(high=0), "is_binary": True},
        {0: 1, 1: 0},
        ["alarm", "recovery"],
    ),
    "timestamp order": (NO_DELAY, {5: 25, 0: 40}, ["alarm", "recovery"]),
}


@pytest.mark.parametrize(("settings", "values", "expected"), CASES.values(), ids=CASES.keys())
def test_readings_produce_the_expected_transitions(settings, values, expected):
    transitions = evaluate_values(values, **settings)
    assert [
        item.severity if isinstance(item, Breach) else "recovery" for item in transitions
    ] == expected


def test_onset_is_the_first_breaching_reading():
    [breach] = evaluate_values({0: 20, 10: 32, 40: 33, 70: 34})
    assert breach.started_at == START + timedelta(seconds=10)


@pytest.mark.parametrize(("value", "expected"), [(5, ("low", 10)), (35, ("high", 30))])
def test_breach_names_the_limit_that_was_crossed(value, expected):
    [breach] = evaluate_values({0: value}, alarm=Band(10, 30), **NO_DELAY)
    assert (breach.code, breach.limit) == expected
