"""Reads parts of days from the intervals. A corrected day keeps the profile that was measured."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Date,
    Grouping,
    Numeric,
    Select,
    case,
    extract,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import TIMESTAMP, unnest_rows
from plantroom.energy.arithmetic import allocate_total
from plantroom.energy.flags import FLAG_BITS, EnergyFlag
from plantroom.energy.meters import Meter
from plantroom.energy.models import MeterDay, MeterInterval
from plantroom.energy.periods import DayCutoff, Period, list_hour_starts
from plantroom.energy.queries import Portion
from plantroom.energy.totals import build_interval_flags, match_intervals
from plantroom.filters import match_any
from plantroom.local_time import DAY, get_day_start, get_local_day


async def load_hourly_portions(
    session: AsyncSession, meters: Collection[Meter], period: Period, zone: ZoneInfo
) -> list[Portion]:
    corrections = await load_corrected_days(session, meters, period)
    corrected_ids = {series_id for series_id, _ in corrections}
    rows = await session.execute(select_hourly_portions(meters, period, zone, corrected_ids))
    portions = []
    replaced_portions = defaultdict(list)
    for portion in map(Portion._make, rows):
        key = (portion.series_id, get_local_day(portion.starts_at, zone))
        if key in corrections:
            replaced_portions[key].append(portion)
        else:
            portions.append(portion)
    for (series_id, day), consumption in corrections.items():
        hour_starts = list_hour_starts(Period(day, day), zone)
        portions += spread_correction(
            series_id, consumption, hour_starts, replaced_portions[series_id, day]
        )
    return portions


async def load_corrected_days(
    session: AsyncSession, meters: Collection[Meter], period: Period
) -> dict[tuple[int, date], Decimal]:
    first_days = {meter.series_id: meter.counted_from for meter in meters if meter.counted_from}
    rows = await session.execute(
        select(MeterDay.series_id, MeterDay.starts_on, MeterDay.corrected_consumption).where(
            match_any(MeterDay.series_id, first_days),
            MeterDay.starts_on.between(period.first_day, period.last_day),
            MeterDay.corrected_consumption.is_not(None),
        )
    )
    return {
        (series_id, day): value for series_id, day, value in rows if day >= first_days[series_id]
    }


def select_hourly_portions(
    meters: Collection[Meter], period: Period, zone: ZoneInfo, separate_ids: Collection[int]
) -> Select[Any]:
    """Select the fields of `Portion`. The series of `separate_ids` get rows of their own."""
    ends_at = get_day_start(period.last_day + DAY, zone)
    bounds = unnest_rows(
        [
            (
                meter.series_id,
                meter.multiplier,
                get_day_start(max(meter.counted_from, period.first_day), zone),
                ends_at,
            )
            for meter in meters
            if meter.counted_from
        ],
        series_id=BigInteger(),
        multiplier=Numeric(),
        starts_at=TIMESTAMP,
        ends_at=TIMESTAMP,
    )
    days = Period(period.first_day - DAY, period.last_day).list_days()
    hour_start = find_boundary(list_hour_starts(period, zone))
    previous_day_start = find_boundary([get_day_start(day, zone) for day in days], offset=-1)
    hours = (
        select(
            hour_start.label("hour_start"),
            func.sum(MeterInterval.increase).label("increase"),
            func.bit_or(build_interval_flags(previous_day_start)).label("flag_bits"),
        )
        .where(match_intervals(bounds))
        .group_by("hour_start")
        .lateral()
    )
    is_separate = (hours.c.flag_bits != 0) | bounds.c.series_id.in_(separate_ids)
    series_id = case((is_separate, bounds.c.series_id)).label("separate_id")
    consumption = func.sum(hours.c.increase * bounds.c.multiplier)
    return (
        select(hours.c.hour_start, consumption, hours.c.flag_bits, series_id)
        .join_from(bounds, hours, true())
        .group_by(hours.c.hour_start, hours.c.flag_bits, "separate_id")
    )


def find_boundary(boundaries: list[datetime], *, offset: int = 0) -> ColumnElement[datetime]:
    """Return the last of `boundaries` at or before a `MeterInterval`, moved by `offset` items."""
    array = Grouping(literal(boundaries, ARRAY(TIMESTAMP)))
    return array[func.width_bucket(MeterInterval.starts_at, array) + offset]


def spread_correction(
    series_id: int,
    consumption: Decimal,
    hour_starts: Sequence[datetime],
    measured: Sequence[Portion],
) -> list[Portion]:
    """Spread `consumption` in proportion to `measured`, or evenly if nothing was measured."""
    weights = {
        portion.starts_at: portion.consumption
        for portion in measured
        if portion.consumption is not None
    }
    if not any(weights.values()):
        weights = dict.fromkeys(hour_starts, Decimal(1))
    shares = dict(zip(weights, allocate_total(consumption, list(weights.values())), strict=True))
    flag_bits = {portion.starts_at: portion.flag_bits for portion in measured}
    corrected_bit = FLAG_BITS[EnergyFlag.CORRECTED]
    return [
        Portion(start, shares.get(start), flag_bits.get(start, 0) | corrected_bit, series_id)
        for start in shares.keys() | flag_bits.keys()
    ]


async def load_partial_days(
    session: AsyncSession, meters: Collection[Meter], cutoffs: Mapping[UUID, DayCutoff]
) -> dict[int, Decimal | None]:
    """Return each series' consumption from midnight to the cutoff of its project."""
    meters = [
        meter
        for meter in meters
        if meter.counted_from and meter.counted_from <= cutoffs[meter.project_id].day
    ]
    rows = await session.execute(select_partial_days(meters, cutoffs))
    meters_by_series = {meter.series_id: meter for meter in meters}
    consumption = {}
    for row in rows:
        meter = meters_by_series[row.series_id]
        if row.corrected_consumption is None:
            consumption[row.series_id] = row.part and row.part * meter.multiplier
        elif row.whole:
            consumption[row.series_id] = row.corrected_consumption * (row.part or 0) / row.whole
        else:
            _, starts_at, cutoff_at, ends_at = cutoffs[meter.project_id]
            elapsed_share = (cutoff_at - starts_at) / (ends_at - starts_at)
            consumption[row.series_id] = row.corrected_consumption * Decimal(str(elapsed_share))
    return consumption


def select_partial_days(
    meters: Collection[Meter], cutoffs: Mapping[UUID, DayCutoff]
) -> Select[Any]:
    bounds = unnest_rows(
        [(meter.series_id, *cutoffs[meter.project_id]) for meter in meters],
        series_id=BigInteger(),
        day=Date(),
        starts_at=TIMESTAMP,
        cutoff_at=TIMESTAMP,
        ends_at=TIMESTAMP,
    )
    # An interval with readings on both sides of the cutoff is divided in proportion to time.
    elapsed_sec = extract("epoch", bounds.c.cutoff_at - MeterInterval.first_at)
    span_sec = extract("epoch", MeterInterval.last_at - MeterInterval.first_at)
    part = case(
        (MeterInterval.last_at <= bounds.c.cutoff_at, MeterInterval.increase),
        (
            MeterInterval.first_at <= bounds.c.cutoff_at,
            MeterInterval.increase * elapsed_sec / span_sec,
        ),
    )
    sums = (
        select(func.sum(part).label("part"), func.sum(MeterInterval.increase).label("whole"))
        .where(match_intervals(bounds))
        .lateral()
    )
    correction = select(MeterDay.corrected_consumption).where(
        MeterDay.series_id == bounds.c.series_id, MeterDay.starts_on == bounds.c.day
    )
    return select(bounds.c.series_id, sums, correction.label("corrected_consumption")).join_from(
        bounds, sums, true()
    )
