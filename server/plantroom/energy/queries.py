"""Reads consumption from the daily and monthly totals."""

from collections.abc import Collection, Iterable
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.energy.meters import Meter
from plantroom.energy.periods import Period, split_period
from plantroom.local_time import get_day_start

# LATERAL makes each span of each meter one index range. A plain join scans the whole history.
TOTALS_SQL = """
    SELECT series_id, starts_on, flag_bits,
        starts_on >= counted_from AS is_counted,
        increase * multiplier AS measured,
        coalesce(outside_hours_increase, 0) * multiplier AS outside_hours,
        coalesce(increase * multiplier + coalesce(corrected_consumption, 0), corrected_consumption)
            AS consumption
    FROM unnest(
        CAST(:series_ids AS bigint[]), CAST(:multipliers AS numeric[]), CAST(:first_days AS date[])
    ) AS meter (series_id, multiplier, counted_from)
    CROSS JOIN unnest(
        CAST(:span_starts AS date[]), CAST(:span_ends AS date[]), CAST(:are_monthly AS boolean[])
    ) AS span (first_day, last_day, is_monthly)
    JOIN LATERAL (
        SELECT * FROM meter_months
        WHERE is_monthly
            AND series_id = meter.series_id AND starts_on BETWEEN first_day AND last_day
        UNION ALL
        SELECT * FROM meter_days
        WHERE NOT is_monthly
            AND series_id = meter.series_id AND starts_on BETWEEN first_day AND last_day
    ) AS stored USING (series_id)
"""
PORTIONS_STATEMENT = text(
    f"""
    SELECT starts_on, sum(consumption), flag_bits,
        CASE WHEN flag_bits <> 0 THEN series_id END AS flagged_series_id
    FROM ({TOTALS_SQL}) AS totals
    WHERE is_counted
    GROUP BY starts_on, flag_bits, flagged_series_id
    """
)
METER_SUMS_STATEMENT = text(
    f"""
    SELECT series_id, sum(consumption),
        sum(consumption) FILTER (WHERE is_counted),
        sum(measured) FILTER (WHERE is_counted),
        sum(outside_hours) FILTER (WHERE is_counted)
    FROM ({TOTALS_SQL}) AS totals
    GROUP BY series_id
    """
)


class Portion(NamedTuple):
    """Consumption in an hour, day or month: of one flagged meter, or of the unflagged ones."""

    starts_at: datetime
    consumption: Decimal | None
    flag_bits: int
    series_id: int | None


class MeterSum(NamedTuple):
    """All but `consumption` cover only the days on which the meter counts towards the total."""

    consumption: Decimal | None
    counted: Decimal | None
    measured: Decimal | None
    outside_hours: Decimal | None


async def load_portions(
    session: AsyncSession,
    meters: Collection[Meter],
    period: Period,
    zone: ZoneInfo,
    *,
    cut_days: Iterable[date],
) -> list[Portion]:
    """Return `period` by month, and by day in the months that `cut_days` divide."""
    counted_meters = [meter for meter in meters if meter.counted_from]
    rows = await session.execute(
        PORTIONS_STATEMENT, build_parameters(counted_meters, period, cut_days)
    )
    return [Portion(get_day_start(day, zone), *values) for day, *values in rows]


async def load_meter_sums(
    session: AsyncSession, meters: Collection[Meter], period: Period
) -> dict[int, MeterSum]:
    rows = await session.execute(METER_SUMS_STATEMENT, build_parameters(meters, period, ()))
    sums = {meter.series_id: MeterSum(None, None, None, None) for meter in meters}
    return sums | {series_id: MeterSum(*values) for series_id, *values in rows}


def build_parameters(
    meters: Collection[Meter], period: Period, cut_days: Iterable[date]
) -> dict[str, object]:
    first_days = [meter.counted_from for meter in meters]
    spans = split_period(period, {*cut_days, *filter(None, first_days)})
    return {
        "series_ids": [meter.series_id for meter in meters],
        "multipliers": [meter.multiplier for meter in meters],
        "first_days": first_days,
        "span_starts": [span.first_day for span in spans],
        "span_ends": [span.last_day for span in spans],
        "are_monthly": [span.is_monthly for span in spans],
    }
