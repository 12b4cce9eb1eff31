"""Sums intervals and corrections into local days and months. The caller holds the meters' locks.

Day boundaries are computed here and not in SQL, so that one time zone database decides them.
"""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    case,
    delete,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import TIMESTAMP, unnest_rows
from plantroom.energy.flags import FLAG_BITS, EnergyFlag
from plantroom.energy.models import (
    EnergyCorrection,
    MeterDay,
    MeterInterval,
    MeterMonth,
    MeterTotal,
    OpeningHours,
)
from plantroom.energy.opening_hours import build_default_opening_hours
from plantroom.energy.periods import get_local_period
from plantroom.equipment.models import Point
from plantroom.filters import match_any
from plantroom.local_time import DAY, get_day_start, get_time_of_day
from plantroom.projects.models import Project


@dataclass(frozen=True)
class Calendar:
    zone: ZoneInfo
    opening_hours: OpeningHours

    def list_boundaries(self, day: date) -> list[datetime]:
        """Return the starts of the day before, `day` and the next, then opening and closing."""
        hours = self.opening_hours
        is_open = day.isoweekday() in hours.weekdays
        minutes = (hours.opens_at_minute, hours.closes_at_minute) if is_open else (0, 0)
        return [
            *(get_day_start(day + offset * DAY, self.zone) for offset in (-1, 0, 1)),
            *(get_time_of_day(day, minute, self.zone) for minute in minutes),
        ]


async def load_calendars(session: AsyncSession, series_ids: Collection[int]) -> dict[int, Calendar]:
    rows = await session.execute(
        select(Point.series_id, Project.id, Project.time_zone, OpeningHours)
        .join_from(Point, Project)
        .outerjoin(OpeningHours)
        .where(match_any(Point.series_id, series_ids))
    )
    return {
        series_id: Calendar(ZoneInfo(time_zone), hours or build_default_opening_hours(project_id))
        for series_id, project_id, time_zone, hours in rows
    }


async def clear_totals(
    session: AsyncSession, calendars: Mapping[int, Calendar]
) -> set[tuple[int, date]]:
    """Delete the totals of the series in `calendars`, and return the days to compute again."""
    for model in (MeterDay, MeterMonth):
        await session.execute(delete(model).where(match_any(model.series_id, calendars)))
    corrected_days = await session.execute(
        select(Point.series_id, EnergyCorrection.day)
        .join_from(Point, EnergyCorrection)
        .where(match_any(Point.series_id, calendars))
    )
    series_days = set(corrected_days.tuples())
    extremes = [
        select(aggregate).where(MeterInterval.series_id == Point.series_id).scalar_subquery()
        for aggregate in (func.min(MeterInterval.starts_at), func.max(MeterInterval.starts_at))
    ]
    rows = await session.execute(
        select(Point.series_id, *extremes).where(match_any(Point.series_id, calendars))
    )
    for series_id, first_start, last_start in rows:
        if first_start:
            period = get_local_period(first_start, last_start, calendars[series_id].zone)
            series_days.update((series_id, day) for day in period.list_days())
    return series_days


async def store_totals(
    session: AsyncSession,
    series_days: Collection[tuple[int, date]],
    calendars: Mapping[int, Calendar],
) -> None:
    days = unnest_rows(
        [
            (series_id, day, *calendars[series_id].list_boundaries(day))
            for series_id, day in sorted(series_days)
        ],
        series_id=BigInteger(),
        starts_on=Date(),
        previous_day_starts_at=TIMESTAMP,
        starts_at=TIMESTAMP,
        ends_at=TIMESTAMP,
        opens_at=TIMESTAMP,
        closes_at=TIMESTAMP,
    )
    months = unnest_rows(
        sorted({(series_id, day.replace(day=1)) for series_id, day in series_days}),
        series_id=BigInteger(),
        starts_on=Date(),
    )
    await upsert_totals(session, MeterDay, select_day_totals(days))
    await upsert_totals(session, MeterMonth, select_month_totals(months))


async def upsert_totals(
    session: AsyncSession, model: type[MeterTotal], totals: Select[Any]
) -> None:
    statement = insert(model).from_select(totals.selected_columns.keys(), totals)
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    await session.execute(
        statement.on_conflict_do_update(index_elements=["series_id", "starts_on"], set_=new_values)
    )


def match_intervals(bounds: TableValuedAlias) -> ColumnElement[bool]:
    """`bounds` has the columns `series_id`, `starts_at` and `ends_at`."""
    return (
        (MeterInterval.series_id == bounds.c.series_id)
        & (MeterInterval.starts_at >= bounds.c.starts_at)
        & (MeterInterval.starts_at < bounds.c.ends_at)
    )


def build_interval_flags(
    previous_day_starts_at: SQLColumnExpression[datetime],
) -> ColumnElement[int]:
    """Return the flag bits of a `MeterInterval`."""
    # A reading at exactly midnight belongs to the day that ends then.
    is_after_gap = MeterInterval.previous_at <= previous_day_starts_at
    return (
        encode_flag(EnergyFlag.RESET, MeterInterval.has_reset.is_(True))
        + encode_flag(EnergyFlag.FILTERED, MeterInterval.filtered_at.is_not(None))
        + encode_flag(EnergyFlag.GAP, is_after_gap & MeterInterval.increase.is_not(None))
    )


def encode_flag(flag: EnergyFlag, condition: ColumnElement[bool]) -> ColumnElement[int]:
    return case((condition, FLAG_BITS[flag]), else_=0)


def select_day_totals(days: TableValuedAlias) -> Select[Any]:
    is_closed = (MeterInterval.starts_at < days.c.opens_at) | (
        MeterInterval.starts_at >= days.c.closes_at
    )
    measured = (
        select(
            func.sum(MeterInterval.increase).label("increase"),
            func.sum(MeterInterval.increase).filter(is_closed).label("closed_increase"),
            func.bit_or(build_interval_flags(days.c.previous_day_starts_at)).label("flag_bits"),
        )
        .where(match_intervals(days))
        .lateral()
    )
    is_correction_of_day = (
        (EnergyCorrection.point_id == Point.id)
        & (EnergyCorrection.day == days.c.starts_on)
        & EnergyCorrection.reverted_at.is_(None)
    )
    is_corrected = EnergyCorrection.id.is_not(None)
    flag_bits = func.coalesce(measured.c.flag_bits, 0) + encode_flag(
        EnergyFlag.CORRECTED, is_corrected
    )
    return (
        select(
            days.c.series_id,
            days.c.starts_on,
            case((~is_corrected, measured.c.increase)).label("increase"),
            case((~is_corrected, measured.c.closed_increase)).label("outside_hours_increase"),
            EnergyCorrection.consumption.label("corrected_consumption"),
            flag_bits.label("flag_bits"),
        )
        .join_from(days, measured, true())
        .join(Point, Point.series_id == days.c.series_id)
        .outerjoin(EnergyCorrection, is_correction_of_day)
    )


def select_month_totals(months: TableValuedAlias) -> Select[Any]:
    totals = (
        select(
            func.sum(MeterDay.increase).label("increase"),
            func.sum(MeterDay.outside_hours_increase).label("outside_hours_increase"),
            func.sum(MeterDay.corrected_consumption).label("corrected_consumption"),
            func.bit_or(MeterDay.flag_bits).label("flag_bits"),
        )
        .where(
            MeterDay.series_id == months.c.series_id,
            MeterDay.starts_on >= months.c.starts_on,
            MeterDay.starts_on < months.c.starts_on + literal_column("interval '1 month'"),
        )
        .lateral()
    )
    return select(months, totals).join_from(months, totals, true())
