"""Electricity across the projects that a user can see."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import select_scoped
from plantroom.clock import get_current_time
from plantroom.energy.arithmetic import compute_change_percent, compute_intensity, sum_known
from plantroom.energy.coverage import load_first_metered_days
from plantroom.energy.intraday import load_partial_days
from plantroom.energy.meters import Meter, load_meters
from plantroom.energy.periods import DayCutoff, Period, get_comparison_cutoff, get_local_period
from plantroom.energy.queries import load_meter_sums
from plantroom.energy.schemas import (
    EnergyToday,
    IntensityRanking,
    ProjectEnergyToday,
    ProjectIntensity,
    TodayConsumption,
)
from plantroom.equipment.models import EnergyType
from plantroom.projects.models import Project


async def get_intensity_ranking(
    session: AsyncSession, principal: Principal, *, period: Period
) -> IntensityRanking:
    projects = await list_projects(session, principal)
    meters = await load_meters(session, projects, EnergyType.ELECTRICITY)
    totals = await load_project_totals(session, meters, period)
    items = [
        ProjectIntensity(
            project_id=project.id,
            name=project.name,
            consumption=totals.get(project.id),
            intensity=compute_intensity(totals.get(project.id), [project.floor_area]),
        )
        for project in projects
    ]
    total = sum_known(totals.values())
    floor_areas = [project.floor_area for project in projects if project.id in totals]
    return IntensityRanking(
        total_consumption=total,
        intensity=compute_intensity(total, floor_areas),
        projects=sorted(items, key=lambda item: (item.intensity is None, -(item.intensity or 0))),
    )


async def get_energy_today(
    session: AsyncSession, principal: Principal, *, project_id: UUID | None
) -> EnergyToday:
    projects = await list_projects(session, principal, project_id)
    meters = await load_meters(session, projects, EnergyType.ELECTRICITY)
    now = get_current_time()
    periods, cutoffs = {}, {}
    for project in projects:
        zone = project.zone
        periods[project.id] = get_local_period(now, now, zone)
        cutoffs[project.id] = get_comparison_cutoff(periods[project.id], zone, now)

    totals: dict[UUID, Decimal] = {}
    for period in set(periods.values()):  # All time zones together span at most three dates.
        period_meters = [meter for meter in meters if periods[meter.project_id] == period]
        totals |= await load_project_totals(session, period_meters, period)
    previous_totals = await load_previous_totals(session, projects, meters, cutoffs)
    return EnergyToday(
        total=compare_days(periods, totals, previous_totals),
        projects=[
            ProjectEnergyToday(
                project_id=project.id,
                **compare_days([project.id], totals, previous_totals).model_dump(),
            )
            for project in projects
        ],
    )


async def load_previous_totals(
    session: AsyncSession,
    projects: Collection[Project],
    meters: Collection[Meter],
    cutoffs: Mapping[UUID, DayCutoff],
) -> dict[UUID, Decimal]:
    """Return the total up to its cutoff of each project that was metered from that midnight."""
    totals = sum_by_project(meters, await load_partial_days(session, meters, cutoffs))
    first_days = await load_first_metered_days(session, projects, meters)
    return {
        project_id: total
        for project_id, total in totals.items()
        if first_days[project_id] <= cutoffs[project_id].day
    }


def compare_days(
    project_ids: Collection[UUID],
    totals: Mapping[UUID, Decimal],
    previous_totals: Mapping[UUID, Decimal],
) -> TodayConsumption:
    comparable_ids = [key for key in project_ids if key in totals and key in previous_totals]
    return TodayConsumption(
        consumption=sum_known(map(totals.get, project_ids)),
        previous_consumption=sum_known(map(previous_totals.get, project_ids)),
        change_percent=compute_change_percent(
            sum_known(map(totals.get, comparable_ids)),
            sum_known(map(previous_totals.get, comparable_ids)),
        ),
    )


async def list_projects(
    session: AsyncSession, principal: Principal, project_id: UUID | None = None
) -> Sequence[Project]:
    statement = select_scoped(principal, Project, project_id).order_by(Project.name, Project.id)
    return (await session.scalars(statement)).all()


async def load_project_totals(
    session: AsyncSession, meters: Collection[Meter], period: Period
) -> dict[UUID, Decimal]:
    sums = await load_meter_sums(session, meters, period)
    return sum_by_project(meters, {series_id: item.counted for series_id, item in sums.items()})


def sum_by_project(
    meters: Iterable[Meter], consumption_by_series: Mapping[int, Decimal | None]
) -> dict[UUID, Decimal]:
    """Return the total of each project that has data."""
    totals: dict[UUID, Decimal] = {}
    for meter in meters:
        if (consumption := consumption_by_series.get(meter.series_id)) is not None:
            totals[meter.project_id] = totals.get(meter.project_id, 0) + consumption
    return totals
