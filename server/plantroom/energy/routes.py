from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import AnyStaff, Manager
from plantroom.energy import corrections, opening_hours, portfolio, rates, service
from plantroom.energy.schemas import (
    EnergyCorrectionCreate,
    EnergyCorrectionQuery,
    EnergyCorrectionRead,
    EnergyQuery,
    EnergyRateCreate,
    EnergyRateQuery,
    EnergyRateRead,
    EnergyReport,
    EnergyToday,
    IntensityRanking,
    OpeningHoursRead,
    OpeningHoursUpdate,
    PeriodQuery,
)
from plantroom.pagination import Page
from plantroom.routing import PathId, ProjectFilter, RequestSession, create_router

router = create_router("energy")


@router.get("/energy")
async def get_energy(
    query: Annotated[EnergyQuery, Query()], principal: AnyStaff, session: RequestSession
) -> EnergyReport:
    """Return the consumption of a project or one meter between two local dates."""
    return await service.get_energy_report(session, principal, query=query)


@router.get("/energy/today")
async def get_energy_today(
    principal: AnyStaff, session: RequestSession, project_id: ProjectFilter = None
) -> EnergyToday:
    """Return today's electricity in kWh, each project in its own time zone."""
    return await portfolio.get_energy_today(session, principal, project_id=project_id)


@router.get("/energy/ranking")
async def get_intensity_ranking(
    query: Annotated[PeriodQuery, Query()], principal: AnyStaff, session: RequestSession
) -> IntensityRanking:
    """Rank the caller's projects by kWh of electricity per m²."""
    return await portfolio.get_intensity_ranking(
        session, principal, period=service.parse_period(query)
    )


@router.get("/energy/corrections")
async def list_energy_corrections(
    query: Annotated[EnergyCorrectionQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[EnergyCorrectionRead]:
    """List corrections, including reverted ones, latest day first."""
    page = await corrections.list_corrections(session, principal, query=query)
    return Page[EnergyCorrectionRead].model_validate(page)


@router.post("/energy/corrections", status_code=201)
async def create_energy_correction(
    body: EnergyCorrectionCreate, principal: Manager, session: RequestSession
) -> EnergyCorrectionRead:
    correction = await corrections.create_correction(session, principal, values=body)
    return EnergyCorrectionRead.model_validate(correction)


@router.post("/energy/corrections/{id}/revert")
async def revert_energy_correction(
    correction_id: PathId, principal: Manager, session: RequestSession
) -> EnergyCorrectionRead:
    correction = await corrections.revert_correction(
        session, principal, correction_id=correction_id
    )
    return EnergyCorrectionRead.model_validate(correction)


@router.get("/energy/rates")
async def list_energy_rates(
    query: Annotated[EnergyRateQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[EnergyRateRead]:
    """List prices and emission factors, latest start first."""
    return Page[EnergyRateRead].model_validate(
        await rates.list_rates(session, principal, query=query)
    )


@router.post("/energy/rates", status_code=201)
async def create_energy_rate(
    body: EnergyRateCreate, principal: Manager, session: RequestSession
) -> EnergyRateRead:
    return EnergyRateRead.model_validate(await rates.create_rate(session, principal, values=body))


@router.delete("/energy/rates/{id}", status_code=204)
async def delete_energy_rate(rate_id: PathId, principal: Manager, session: RequestSession) -> None:
    await rates.delete_rate(session, principal, rate_id=rate_id)


@router.get("/projects/{id}/opening-hours")
async def get_opening_hours(
    project_id: PathId, principal: AnyStaff, session: RequestSession
) -> OpeningHoursRead:
    hours = await opening_hours.get_opening_hours(session, principal, project_id=project_id)
    return OpeningHoursRead.model_validate(hours)


@router.put("/projects/{id}/opening-hours")
async def set_opening_hours(
    project_id: PathId, body: OpeningHoursUpdate, principal: Manager, session: RequestSession
) -> OpeningHoursRead:
    hours = await opening_hours.set_opening_hours(
        session, principal, project_id=project_id, update=body
    )
    return OpeningHoursRead.model_validate(hours)
