"""Periods of local dates, their buckets, and what they are compared with. Times are in UTC."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from itertools import groupby
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from plantroom.local_time import DAY, get_day_start, get_local_day


class BucketInterval(StrEnum):
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


@dataclass(frozen=True)
class Period:
    """Both days are included."""

    first_day: date
    last_day: date

    def __contains__(self, day: date) -> bool:
        return self.first_day <= day <= self.last_day

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + index * DAY for index in range(self.day_count)]

    def list_months(self) -> list["Period"]:
        """Return the calendar months that overlap the period."""
        months = []
        month_start = self.first_day.replace(day=1)
        while month_start <= self.last_day:
            next_start = month_start + relativedelta(months=1)
            months.append(Period(month_start, next_start - DAY))
            month_start = next_start
        return months


class DayCutoff(NamedTuple):
    """A time, with the local day that it is in."""

    day: date
    starts_at: datetime
    cutoff_at: datetime
    ends_at: datetime


def get_local_period(first_instant: datetime, last_instant: datetime, zone: ZoneInfo) -> Period:
    return Period(get_local_day(first_instant, zone), get_local_day(last_instant, zone))


def list_hour_starts(period: Period, zone: ZoneInfo) -> list[datetime]:
    starts = []
    instant = get_day_start(period.first_day, zone)
    ends_at = get_day_start(period.last_day + DAY, zone)
    while instant < ends_at:
        starts.append(instant)
        # A daylight-saving change of 30 minutes leaves a short hour.
        instant += timedelta(minutes=60 - instant.astimezone(zone).minute)
    return starts


def list_bucket_starts(period: Period, interval: BucketInterval, zone: ZoneInfo) -> list[datetime]:
    match interval:
        case BucketInterval.HOUR:
            return list_hour_starts(period, zone)
        case BucketInterval.DAY:
            days = period.list_days()
        case BucketInterval.MONTH:
            days = [month.first_day for month in period.list_months()]
        case BucketInterval.YEAR:
            years = range(period.first_day.year, period.last_day.year + 1)
            days = [date(year, 1, 1) for year in years]
    return [get_day_start(day, zone) for day in days]


@dataclass(frozen=True)
class Span(Period):
    """A part of a period that is read from the monthly totals, or else from the daily ones."""

    is_monthly: bool


def split_period(period: Period, cut_days: Iterable[date]) -> list[Span]:
    """A month is read by day if `period` has only a part of it, or one of `cut_days` divides it."""
    boundaries = (*cut_days, period.first_day, period.last_day + DAY)
    cut_months = {day.replace(day=1) for day in boundaries if day.day != 1}
    spans = []
    for is_cut, group in groupby(period.list_months(), lambda month: month.first_day in cut_months):
        months = list(group)
        first_day = max(months[0].first_day, period.first_day)
        last_day = min(months[-1].last_day, period.last_day)
        spans.append(Span(first_day, last_day, is_monthly=not is_cut))
    return spans


def get_period_length(period: Period) -> relativedelta:
    if period.first_day.day == (period.last_day + DAY).day == 1:
        return relativedelta(months=len(period.list_months()))
    return relativedelta(days=period.day_count)


def get_previous_period(period: Period) -> Period:
    return Period(period.first_day - get_period_length(period), period.first_day - DAY)


def get_comparison_cutoff(period: Period, zone: ZoneInfo, now: datetime) -> DayCutoff:
    """Return the time in the previous period that matches `now`, which is in `period`."""
    local_now = now.astimezone(zone)
    length = get_period_length(period)
    instant: datetime = local_now - length
    if instant + length != local_now:  # The earlier month is too short to have today's date.
        instant = datetime.combine(instant.date() + DAY, time(), zone)
    day = instant.date()
    return DayCutoff(
        day, get_day_start(day, zone), instant.astimezone(UTC), get_day_start(day + DAY, zone)
    )
