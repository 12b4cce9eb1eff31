"""The dates of a plan. Each is counted from the first, so a short month shifts no later date."""

from datetime import date
from enum import StrEnum
from typing import NamedTuple

from dateutil.relativedelta import relativedelta


class IntervalUnit(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class Recurrence(NamedTuple):
    first_date: date
    interval_count: int
    interval_unit: IntervalUnit


UNIT_STEPS = {
    IntervalUnit.DAY: relativedelta(days=1),
    IntervalUnit.WEEK: relativedelta(weeks=1),
    IntervalUnit.MONTH: relativedelta(months=1),
}
MAX_UNIT_DAYS = {IntervalUnit.DAY: 1, IntervalUnit.WEEK: 7, IntervalUnit.MONTH: 31}


def get_occurrence(recurrence: Recurrence, index: int) -> date:
    step = UNIT_STEPS[recurrence.interval_unit]
    occurrence: date = recurrence.first_date + step * (index * recurrence.interval_count)
    return occurrence


def find_next_occurrence(recurrence: Recurrence, *, earliest_date: date) -> date:
    """Return the first occurrence on or after `earliest_date`."""
    max_interval_days = MAX_UNIT_DAYS[recurrence.interval_unit] * recurrence.interval_count
    index = max(0, (earliest_date - recurrence.first_date).days // max_interval_days)
    while get_occurrence(recurrence, index) < earliest_date:
        index += 1
    return get_occurrence(recurrence, index)
