"""From the readings of a cumulative counter to its increase per quarter of an hour."""

from bisect import bisect_left, insort
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

# Every time zone's offset is a multiple of this, so no interval spans two local hours.
INTERVAL_SPAN = timedelta(minutes=15)
LOOKAHEAD = timedelta(hours=1)
# A smaller fall than to this share of the last accepted value is not a reset.
RESET_RATIO = Decimal("0.99")
EPOCH = datetime.fromtimestamp(0, UTC)


class CounterReading(NamedTuple):
    ts: datetime
    value: Decimal


@dataclass
class Interval:
    """The readings in (`starts_at`, `starts_at` + `INTERVAL_SPAN`]."""

    starts_at: datetime
    # The time of the last accepted reading before the interval, and of the first within it.
    previous_at: datetime | None
    first_at: datetime | None = None
    last_reading: CounterReading | None = None
    # The time of the first reading that was skipped as a transmission defect.
    filtered_at: datetime | None = None
    # None when no step ends in the interval.
    increase: Decimal | None = None
    has_reset: bool = False
    # A baseline, and the readings around each reset. With `last_reading` they reproduce `increase`.
    retained_readings: list[CounterReading] = field(default_factory=list)

    def accept_reading(self, reading: CounterReading, previous: CounterReading | None) -> None:
        self.first_at = self.first_at or reading.ts
        self.last_reading = reading
        if previous is None:
            self.retained_readings.append(reading)
            return
        step = reading.value - previous.value
        if step < 0:
            step = max(reading.value, Decimal(0))
            self.has_reset = True
            self.retained_readings += [previous, reading]
        self.increase = (self.increase or 0) + step


def get_interval_end(ts: datetime) -> datetime:
    return ts + (EPOCH - ts) % INTERVAL_SPAN


def get_interval_start(ts: datetime) -> datetime:
    return get_interval_end(ts) - INTERVAL_SPAN


def compute_intervals(
    readings: Sequence[CounterReading], previous: CounterReading | None
) -> list[Interval]:
    """`readings` are in `ts` order, and `previous` is the last accepted reading before them."""
    intervals: list[Interval] = []
    for reading, upcoming_values in iterate_with_lookahead(readings):
        starts_at = get_interval_start(reading.ts)
        if not intervals or intervals[-1].starts_at != starts_at:
            intervals.append(Interval(starts_at, previous.ts if previous else None))
        interval = intervals[-1]
        if previous and is_transmission_defect(reading.value, previous.value, upcoming_values):
            interval.filtered_at = interval.filtered_at or reading.ts
        else:
            interval.accept_reading(reading, previous)
            previous = reading
    return intervals


def iterate_with_lookahead(
    readings: Sequence[CounterReading],
) -> Iterator[tuple[CounterReading, Sequence[Decimal]]]:
    """Yield each reading with the sorted values of those that follow within `LOOKAHEAD`."""
    values: list[Decimal] = []
    end_index = 0
    for reading in readings:
        while end_index < len(readings) and readings[end_index].ts - reading.ts <= LOOKAHEAD:
            insort(values, readings[end_index].value)
            end_index += 1
        del values[bisect_left(values, reading.value)]
        yield reading, values


def is_transmission_defect(
    value: Decimal, accepted_value: Decimal, upcoming_values: Sequence[Decimal]
) -> bool:
    is_dropout = value <= 0 < accepted_value
    is_small_fall = accepted_value * RESET_RATIO < value < accepted_value
    # Of the upcoming values that continue the counter, the lowest is the strictest bound.
    index = bisect_left(upcoming_values, accepted_value)
    is_outlier = (
        index < len(upcoming_values) and not accepted_value <= value <= upcoming_values[index]
    )
    return is_dropout or is_small_fall or is_outlier
