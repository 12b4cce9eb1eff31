"""The threshold state machine of one point. Each band has its own delay timer."""

import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from plantroom.alarms.transitions import AlarmCode, Breach, Recovery, Severity, Transition


class Sample(NamedTuple):
    ts: datetime
    value: float


@dataclass(frozen=True, slots=True)
class Band:
    """The values that do not breach, limits included."""

    low: float = -math.inf
    high: float = math.inf

    def contains_value(self, value: float) -> bool:
        return self.low <= value <= self.high

    def is_high_nearer(self, value: float) -> bool:
        return self.high - value <= value - self.low


@dataclass(frozen=True, slots=True)
class ThresholdSettings:
    warning: Band
    alarm: Band
    delay: timedelta
    hysteresis: float
    is_binary: bool
    # How long a value holds without another reading.
    offline_timeout: timedelta

    def get_band(self, severity: Severity) -> Band:
        return self.alarm if severity is Severity.ALARM else self.warning


@dataclass(frozen=True)
class BandTimer:
    # Device time of the first reading of the breach. None while the value is inside the band.
    started_at: datetime | None = None
    # Server time at which the delay expires if no further reading arrives.
    due_at: datetime | None = None
    has_expired: bool = False


IDLE_TIMER = BandTimer()


@dataclass(frozen=True)
class ThresholdState:
    warning: BandTimer = IDLE_TIMER
    alarm: BandTimer = IDLE_TIMER

    @property
    def severity(self) -> Severity | None:
        if self.alarm.has_expired:
            return Severity.ALARM
        return Severity.WARNING if self.warning.has_expired else None

    @property
    def started_at(self) -> datetime | None:
        """The onset of the breach: the earliest start of an expired timer."""
        timers = [timer for timer in (self.warning, self.alarm) if timer.has_expired]
        return min((timer.started_at for timer in timers if timer.started_at), default=None)


IDLE_STATE = ThresholdState()


@dataclass
class ThresholdEvaluator:
    """Advances `state`, and collects the `transitions` that alarms are made from."""

    settings: ThresholdSettings
    state: ThresholdState
    latest_sample: Sample | None
    transitions: list[Transition]

    @property
    def has_unreported_value(self) -> bool:
        """Whether the point is in breach with a value that the last transition does not carry."""
        match self.transitions, self.latest_sample:
            case [*_, Breach(value=reported_value)], Sample(value=value):
                return value != reported_value
        return self.state.severity is not None

    def apply_samples(self, samples: Iterable[Sample], *, received_at: datetime) -> None:
        """Evaluate the `samples` that are newer than `latest_sample`, in timestamp order."""
        for sample in sorted(samples, key=lambda sample: sample.ts):
            previous = self.latest_sample
            if previous and sample.ts <= previous.ts:
                continue
            if previous and self.state != IDLE_STATE:
                self.set_timers(
                    hold_value(self.state.warning, self.settings, previous, until=sample.ts),
                    hold_value(self.state.alarm, self.settings, previous, until=sample.ts),
                )
            severity = self.state.severity
            self.latest_sample = sample
            self.evaluate_latest_sample(received_at=received_at)
            if previous and severity and severity is self.state.severity:
                # A jump past the opposite limit continues the breach with another code.
                band = self.settings.get_band(severity)
                if band.is_high_nearer(previous.value) != band.is_high_nearer(sample.value):
                    self.report_breach()

    def evaluate_latest_sample(self, *, received_at: datetime) -> None:
        settings, sample = self.settings, self.latest_sample
        if sample:
            self.set_timers(
                apply_value(self.state.warning, settings.warning, settings, sample, received_at),
                apply_value(self.state.alarm, settings.alarm, settings, sample, received_at),
            )

    def expire_timers(self, now: datetime) -> None:
        self.set_timers(expire_timer(self.state.warning, now), expire_timer(self.state.alarm, now))

    def set_timers(self, warning: BandTimer, alarm: BandTimer) -> None:
        previous_severity = self.state.severity
        self.state = ThresholdState(warning, alarm)
        if self.latest_sample is None or self.state.severity is previous_severity:
            return
        if self.state.severity is None:
            self.transitions.append(Recovery(self.latest_sample.ts))
        elif previous_severity is None:
            self.report_breach(started_at=self.state.started_at)
        elif previous_severity is Severity.WARNING:
            self.report_breach()

    def report_breach(self, *, started_at: datetime | None = None) -> None:
        """Add the current breach, if any, to `transitions`. `started_at` overrides its onset."""
        severity, sample = self.state.severity, self.latest_sample
        if severity is None or sample is None:
            return
        band = self.settings.get_band(severity)
        timer = self.state.alarm if severity is Severity.ALARM else self.state.warning
        # The nearer limit, because hysteresis can hold a breach while the value is in the band.
        is_high = band.is_high_nearer(sample.value)
        if self.settings.is_binary:
            code = AlarmCode.ON if is_high else AlarmCode.OFF
        else:
            code = AlarmCode.HIGH if is_high else AlarmCode.LOW
        self.transitions.append(
            Breach(
                severity=severity,
                code=code,
                started_at=started_at or timer.started_at or sample.ts,
                value=sample.value,
                limit=band.high if is_high else band.low,
            )
        )


def hold_value(
    timer: BandTimer, settings: ThresholdSettings, sample: Sample, *, until: datetime
) -> BandTimer:
    """Return `timer` after the value of `sample` has held up to the device time `until`."""
    if timer.started_at is None or timer.has_expired:
        return timer
    held_until = min(until, sample.ts + settings.offline_timeout)
    if held_until - timer.started_at >= settings.delay:
        return BandTimer(timer.started_at, has_expired=True)
    return timer if held_until == until else IDLE_TIMER


def apply_value(
    timer: BandTimer, band: Band, settings: ThresholdSettings, sample: Sample, received_at: datetime
) -> BandTimer:
    if timer.has_expired:
        return IDLE_TIMER if is_breach_cleared(sample.value, band, settings) else timer
    if band.contains_value(sample.value):
        return IDLE_TIMER

    started_at = timer.started_at or sample.ts
    remaining_delay = settings.delay - (sample.ts - started_at)
    if remaining_delay <= timedelta(0):
        return BandTimer(started_at, has_expired=True)
    if remaining_delay > settings.offline_timeout:
        return BandTimer(started_at)
    # Counted from `received_at`, so that a slow device clock cannot shorten the delay.
    return BandTimer(started_at, due_at=received_at + remaining_delay)


def expire_timer(timer: BandTimer, now: datetime) -> BandTimer:
    is_due = timer.due_at is not None and timer.due_at <= now
    return replace(timer, due_at=None, has_expired=True) if is_due else timer


def is_breach_cleared(value: float, band: Band, settings: ThresholdSettings) -> bool:
    if settings.is_binary:
        return band.contains_value(value)
    # Decimal, because in binary floating point 0.8 - 0.7 exceeds a hysteresis of 0.1.
    exact_value, low, high, hysteresis = (
        Decimal(str(number)) for number in (value, band.low, band.high, settings.hysteresis)
    )
    return low + hysteresis < exact_value < high - hysteresis
