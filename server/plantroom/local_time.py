"""Conversions between instants, which are returned in UTC, and the dates of a time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY = timedelta(days=1)


def get_local_day(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return get_time_of_day(day, 0, zone)


def get_day_end(day: date, zone: ZoneInfo) -> datetime:
    """Return the last second of `day`."""
    return get_day_start(day + DAY, zone) - timedelta(seconds=1)


def get_time_of_day(day: date, minute: int, zone: ZoneInfo) -> datetime:
    """Return the time at which local clocks show `minute` minutes past the midnight of `day`."""
    return (datetime.combine(day, time(), zone) + timedelta(minutes=minute)).astimezone(UTC)
