"""A calendar month in a project's time zone."""

from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, SQLColumnExpression

from plantroom.local_time import DAY, get_day_start


@dataclass(frozen=True)
class LocalMonth:
    first_day: date
    last_day: date
    starts_at: datetime
    ends_at: datetime

    def match_time(self, column: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
        return (column >= self.starts_at) & (column < self.ends_at)

    def match_date(self, column: SQLColumnExpression[date | None]) -> ColumnElement[bool]:
        return column.between(self.first_day, self.last_day)


def parse_first_day(month: str) -> date:
    """`month` has the form YYYY-MM."""
    return date.fromisoformat(f"{month}-01")


def parse_month(month: str, zone: ZoneInfo) -> LocalMonth:
    first_day = parse_first_day(month)
    next_first_day = first_day + relativedelta(months=1)
    return LocalMonth(
        first_day=first_day,
        last_day=next_first_day - DAY,
        starts_at=get_day_start(first_day, zone),
        ends_at=get_day_start(next_first_day, zone),
    )
