"""Managers' corrections of a meter's day. A reverted correction is kept as a record."""

from datetime import date
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, match_scope, select_scoped
from plantroom.clock import get_current_time
from plantroom.energy.meters import convert_multiplier
from plantroom.energy.models import EnergyCorrection, MeterInterval, MeterState
from plantroom.energy.refresh import apply_pending_readings
from plantroom.energy.schemas import EnergyCorrectionCreate, EnergyCorrectionQuery
from plantroom.energy.totals import load_calendars, store_totals
from plantroom.equipment.models import Point, PointKind
from plantroom.errors import ConflictError, InvalidInputError, NotFoundError
from plantroom.filters import match_values
from plantroom.local_time import DAY, get_day_start, get_local_day
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.models import Project

LOAD_OPTIONS = (
    joinedload(EnergyCorrection.point).joinedload(Point.equipment),
    joinedload(EnergyCorrection.author),
    joinedload(EnergyCorrection.reverted_by),
)


async def list_corrections(
    session: AsyncSession, principal: Principal, *, query: EnergyCorrectionQuery
) -> RowPage[EnergyCorrection]:
    statement = (
        select_scoped(principal, EnergyCorrection, query.project_id)
        .join(EnergyCorrection.point)
        .where(
            match_values({Point.id: query.point_id, Point.energy_type: query.type}),
            EnergyCorrection.day.between(query.first_day or date.min, query.last_day or date.max),
        )
        .options(*LOAD_OPTIONS)
    )
    order = [
        SortKey(EnergyCorrection.day, is_descending=True),
        SortKey(EnergyCorrection.created_at, is_descending=True),
        SortKey(EnergyCorrection.id),
    ]
    return await fetch_page(session, statement, order=order, page=query)


async def create_correction(
    session: AsyncSession, principal: Principal, *, values: EnergyCorrectionCreate
) -> EnergyCorrection:
    """Correct a day. An earlier correction of the same day is reverted."""
    point, state = await lock_meter(session, principal, point_id=values.point_id)
    calendars = await load_calendars(session, [point.series_id])
    zone = calendars[point.series_id].zone
    now = get_current_time()
    if values.day >= get_local_day(now, zone):
        raise InvalidInputError(
            "day_not_finished", f"day {values.day} has not ended in {zone.key}", field="day"
        )
    series_days = await apply_pending_readings(session, [state], calendars)
    await session.execute(
        update(EnergyCorrection)
        .filter_by(point_id=point.id, day=values.day, reverted_at=None)
        .values(reverted_at=now, reverted_by_id=principal.user_id)
    )
    correction = EnergyCorrection(
        **values.model_dump(),
        project_id=point.project_id,
        original_consumption=await measure_day(session, point, values.day, zone),
        author_id=principal.user_id,
    )
    session.add(correction)
    await session.flush()
    await store_totals(session, series_days | {(point.series_id, values.day)}, calendars)
    return await get_scoped(
        session, principal, EnergyCorrection, correction.id, options=LOAD_OPTIONS
    )


async def revert_correction(
    session: AsyncSession, principal: Principal, *, correction_id: UUID
) -> EnergyCorrection:
    correction = await get_scoped(session, principal, EnergyCorrection, correction_id)
    point, _ = await lock_meter(session, principal, point_id=correction.point_id)
    await session.refresh(correction)
    if correction.reverted_at:
        raise ConflictError(
            "correction_reverted", f"Correction {correction_id} is already reverted"
        )
    correction.reverted_at = get_current_time()
    correction.reverted_by_id = principal.user_id
    await session.flush()
    calendars = await load_calendars(session, [point.series_id])
    await store_totals(session, [(point.series_id, correction.day)], calendars)
    return await get_scoped(
        session, principal, EnergyCorrection, correction_id, options=LOAD_OPTIONS
    )


async def lock_meter(
    session: AsyncSession, principal: Principal, *, point_id: UUID
) -> tuple[Point, MeterState]:
    """Scope is checked on the project, because the past of a deleted meter can be corrected."""
    point = await session.scalar(
        select(Point)
        .join(Project)
        .where(Point.id == point_id, Point.kind == PointKind.METER, match_scope(principal, Project))
        .with_for_update(of=Project, read=True, key_share=True)
    )
    if point is None:
        raise NotFoundError("Meter", point_id)
    await session.execute(
        insert(MeterState).values(series_id=point.series_id).on_conflict_do_nothing()
    )
    return point, await session.get_one(MeterState, point.series_id, with_for_update=True)


async def measure_day(
    session: AsyncSession, point: Point, day: date, zone: ZoneInfo
) -> Decimal | None:
    increase = await session.scalar(
        select(func.sum(MeterInterval.increase)).where(
            MeterInterval.series_id == point.series_id,
            MeterInterval.starts_at >= get_day_start(day, zone),
            MeterInterval.starts_at < get_day_start(day + DAY, zone),
        )
    )
    return increase and increase * convert_multiplier(point.multiplier)
