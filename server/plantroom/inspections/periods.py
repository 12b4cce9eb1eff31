"""The calendar periods that rounds cover."""

from calendar import monthrange
from datetime import date, timedelta
from typing import NamedTuple

from plantroom.inspections.models import Frequency

MAX_CATCH_UP = timedelta(days=92)


class Period(NamedTuple):
    start_date: date
    due_date: date

    @property
    def next_start_date(self) -> date:
        return self.due_date + timedelta(days=1)


def get_period(frequency: Frequency, day: date) -> Period:
    match frequency:
        case Frequency.DAILY:
            return Period(day, day)
        case Frequency.WEEKLY:
            monday = day - timedelta(days=day.weekday())
            return Period(monday, monday + timedelta(days=6))
        case Frequency.MONTHLY:
            _, day_count = monthrange(day.year, day.month)
            return Period(day.replace(day=1), day.replace(day=day_count))


def list_periods(frequency: Frequency, *, first_date: date, today: date) -> list[Period]:
    """Return the periods that cover `first_date` to `today`, at most `MAX_CATCH_UP` back."""
    periods = []
    day = max(first_date, today - MAX_CATCH_UP)
    while day <= today:
        periods.append(get_period(frequency, day))
        day = periods[-1].next_start_date
    return periods
