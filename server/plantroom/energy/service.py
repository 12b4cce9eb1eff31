"""The energy report of one project or meter."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.energy.arithmetic import compute_intensity, compute_percent, sum_known
from plantroom.energy.comparison import load_comparison
from plantroom.energy.flags import EnergyFlag, decode_flags
from plantroom.energy.intraday import load_hourly_portions
from plantroom.energy.meters import Meter, isolate_meter, load_meters
from plantroom.energy.models import RateKind
from plantroom.energy.periods import BucketInterval, Period, get_previous_period, list_bucket_starts
from plantroom.energy.queries import MeterSum, Portion, load_meter_sums, load_portions
from plantroom.energy.rates import apply_rates, load_rates
from plantroom.energy.refresh import refresh_meters
from plantroom.energy.schemas import (
    EnergyBucket,
    EnergyQuery,
    EnergyReport,
    FlagSource,
    MeterConsumption,
    PeriodQuery,
)
from plantroom.equipment.models import EnergyType
from plantroom.errors import InvalidInputError
from plantroom.projects.models import Project

MAX_DAY_COUNTS = {BucketInterval.HOUR: 400, BucketInterval.DAY: 4000}


async def get_energy_report(
    session: AsyncSession, principal: Principal, *, query: EnergyQuery
) -> EnergyReport:
    period = parse_period(query, max_day_count=MAX_DAY_COUNTS.get(query.interval))
    project = await get_scoped(session, principal, Project, query.project_id)
    now = get_current_time()
    await refresh_meters(session, now, project.id)

    zone = project.zone
    meters = await load_meters(session, [project], query.type)
    if query.point_id:
        meters = isolate_meter(meters, query.point_id)
    rates = await load_rates(session, project.id, query.type)
    rate_days = [rate.starts_on for kind in RateKind for rate in rates[kind]]
    previous_period = get_previous_period(period)
    portions = await load_bucket_portions(session, meters, period, query.interval, zone, rate_days)
    previous_portions = await load_bucket_portions(
        session, meters, previous_period, query.interval, zone
    )
    sums = await load_meter_sums(session, meters, period)

    total = sum_known(portion.consumption for portion in portions)
    is_electricity = query.type is EnergyType.ELECTRICITY
    return EnergyReport(
        total_consumption=total,
        intensity=compute_intensity(total, [project.floor_area]) if is_electricity else None,
        outside_hours_percent=compute_percent(
            sum_known(item.outside_hours for item in sums.values()),
            sum_known(item.measured for item in sums.values()),
        ),
        comparison=await load_comparison(
            session,
            project,
            meters,
            period,
            total=total,
            previous_portions=previous_portions,
            now=now,
        ),
        cost=apply_rates(rates[RateKind.PRICE], portions, zone),
        emissions=apply_rates(rates[RateKind.EMISSION_FACTOR], portions, zone),
        buckets=build_buckets(portions, meters, period, query.interval, zone),
        previous_buckets=build_buckets(
            previous_portions, meters, previous_period, query.interval, zone
        ),
        meters=build_meter_tree(meters, sums),
    )


def parse_period(query: PeriodQuery, *, max_day_count: int | None = None) -> Period:
    period = Period(query.first_day, query.last_day)
    if period.day_count < 1:
        raise InvalidInputError(
            "invalid_period", f"to {period.last_day} is before from {period.first_day}", field="to"
        )
    if max_day_count and period.day_count > max_day_count:
        raise InvalidInputError(
            "period_too_long",
            f"{period.day_count} days exceed the limit of {max_day_count} for this interval",
            field="to",
        )
    return period


async def load_bucket_portions(
    session: AsyncSession,
    meters: Collection[Meter],
    period: Period,
    interval: BucketInterval,
    zone: ZoneInfo,
    cut_days: Iterable[date] = (),
) -> list[Portion]:
    """Return portions that span neither the start of a bucket nor one of `cut_days`."""
    if interval is BucketInterval.HOUR:
        return await load_hourly_portions(session, meters, period, zone)
    if interval is BucketInterval.DAY:
        cut_days = period.list_days()
    return await load_portions(session, meters, period, zone, cut_days=cut_days)


def build_buckets(
    portions: Iterable[Portion],
    meters: Iterable[Meter],
    period: Period,
    interval: BucketInterval,
    zone: ZoneInfo,
) -> list[EnergyBucket]:
    starts = list_bucket_starts(period, interval, zone)
    portions_by_index = defaultdict(list)
    for portion in portions:
        portions_by_index[bisect_right(starts, portion.starts_at) - 1].append(portion)
    meters_by_series = {meter.series_id: meter for meter in meters}
    return [
        build_bucket(starts_at.astimezone(zone), portions_by_index[index], meters_by_series)
        for index, starts_at in enumerate(starts)
    ]


def build_bucket(
    starts_at: datetime, portions: Sequence[Portion], meters: Mapping[int, Meter]
) -> EnergyBucket:
    sources = {
        (portion.series_id, flag)
        for portion in portions
        if portion.series_id
        for flag in decode_flags(portion.flag_bits)
    }
    flags = {flag for _, flag in sources}
    return EnergyBucket(
        starts_at=starts_at,
        consumption=sum_known(portion.consumption for portion in portions),
        flags=[flag for flag in EnergyFlag if flag in flags],
        flag_sources=[
            FlagSource(flag=flag, point_id=meters[series_id].point_id, name=meters[series_id].name)
            for series_id, flag in sorted(sources)
        ],
    )


def build_meter_tree(
    meters: Iterable[Meter], sums: Mapping[int, MeterSum]
) -> list[MeterConsumption]:
    """List `meters` depth first and largest first, without the deleted ones that have no data."""
    children: dict[UUID | None, list[Meter]] = defaultdict(list)
    for meter in sorted(meters, key=lambda meter: -(sums[meter.series_id].consumption or 0)):
        children[meter.parent_point_id].append(meter)
    items = []
    stack = [(meter, 0) for meter in reversed(children[None])]
    while stack:
        meter, depth = stack.pop()
        consumption = sums[meter.series_id].consumption
        if consumption is not None or not meter.is_deleted:
            items.append(
                MeterConsumption(
                    point_id=meter.point_id,
                    equipment_id=meter.equipment_id,
                    name=meter.name,
                    depth=depth,
                    is_deleted=meter.is_deleted,
                    consumption=consumption,
                )
            )
            depth += 1
        stack += [(child, depth) for child in reversed(children[meter.point_id])]
    return items
