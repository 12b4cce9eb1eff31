"""The comparison of a period with the one before it."""

from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.energy.arithmetic import compute_change_percent, sum_known
from plantroom.energy.coverage import load_first_metered_days
from plantroom.energy.intraday import load_partial_days
from plantroom.energy.meters import Meter
from plantroom.energy.periods import Period, get_comparison_cutoff, get_previous_period
from plantroom.energy.queries import Portion, load_portions
from plantroom.energy.schemas import EnergyComparison
from plantroom.local_time import DAY, get_day_start, get_local_day
from plantroom.projects.models import Project


async def load_comparison(
    session: AsyncSession,
    project: Project,
    meters: Collection[Meter],
    period: Period,
    *,
    total: Decimal | None,
    previous_portions: Iterable[Portion],
    now: datetime,
) -> EnergyComparison:
    previous_period = get_previous_period(period)
    is_unfinished = get_local_day(now, project.zone) in period
    measured_total = (
        await load_same_span_total(session, project, meters, period, previous_portions, now)
        if is_unfinished
        else sum_known(portion.consumption for portion in previous_portions)
    )
    first_days = await load_first_metered_days(session, [project], meters)
    is_partial = measured_total is not None and first_days[project.id] > previous_period.first_day
    previous_total = None if is_partial else measured_total
    return EnergyComparison(
        previous_from=previous_period.first_day,
        previous_to=previous_period.last_day,
        previous_consumption=previous_total,
        change_percent=compute_change_percent(total, previous_total),
        is_same_span=is_unfinished,
        is_previous_partial=is_partial,
    )


async def load_same_span_total(
    session: AsyncSession,
    project: Project,
    meters: Collection[Meter],
    period: Period,
    previous_portions: Iterable[Portion],
    now: datetime,
) -> Decimal | None:
    """Return the consumption of the period before `period`, up to the time that matches `now`."""
    zone = project.zone
    cutoff = get_comparison_cutoff(period, zone, now)
    # A portion can be a whole month, so only those before the cutoff's month are of use.
    first_day = max(get_previous_period(period).first_day, cutoff.day.replace(day=1))
    starts_at = get_day_start(first_day, zone)
    whole_days = await load_portions(
        session, meters, Period(first_day, cutoff.day - DAY), zone, cut_days=()
    )
    partial_days = await load_partial_days(session, meters, {project.id: cutoff})
    return sum_known(
        [
            *(item.consumption for item in previous_portions if item.starts_at < starts_at),
            *(item.consumption for item in whole_days),
            *partial_days.values(),
        ]
    )
