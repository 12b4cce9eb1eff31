"""Dated prices and emission factors."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, select_scoped
from plantroom.energy.arithmetic import sum_known
from plantroom.energy.models import EnergyRate, RateKind
from plantroom.energy.queries import Portion
from plantroom.energy.schemas import EnergyRateCreate, EnergyRateQuery, RatedTotal
from plantroom.equipment.models import EnergyType
from plantroom.errors import ConflictError, InvalidInputError, flush_unique
from plantroom.filters import match_values
from plantroom.local_time import get_day_start
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.models import Project


async def list_rates(
    session: AsyncSession, principal: Principal, *, query: EnergyRateQuery
) -> RowPage[EnergyRate]:
    statement = select_scoped(principal, EnergyRate, query.project_id).where(
        match_values({EnergyRate.type: query.type})
    )
    order = [SortKey(EnergyRate.starts_on, is_descending=True), SortKey(EnergyRate.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def load_rates(
    session: AsyncSession, project_id: UUID, energy_type: EnergyType
) -> dict[RateKind, list[EnergyRate]]:
    """Return the rates of each kind, oldest first."""
    rates: dict[RateKind, list[EnergyRate]] = {kind: [] for kind in RateKind}
    for rate in await session.scalars(
        select(EnergyRate)
        .where(EnergyRate.project_id == project_id, EnergyRate.type == energy_type)
        .order_by(EnergyRate.starts_on)
    ):
        rates[rate.kind].append(rate)
    return rates


async def create_rate(
    session: AsyncSession, principal: Principal, *, values: EnergyRateCreate
) -> EnergyRate:
    await get_scoped(session, principal, Project, values.project_id, lock=True)
    rates = await load_rates(session, values.project_id, values.type)
    validate_currency(values, rates[values.kind])
    rate = EnergyRate(**values.model_dump())
    session.add(rate)
    error = ConflictError(
        "duplicate_rate",
        f"a rate of kind {values.kind} starts on {values.starts_on}",
        field="startsOn",
    )
    await flush_unique(session, index_name="uq_energy_rates_start", error=error)
    return rate


def validate_currency(values: EnergyRateCreate, other_rates: Sequence[EnergyRate]) -> None:
    if (values.kind is RateKind.PRICE) != (values.currency is not None):
        raise InvalidInputError(
            "invalid_currency",
            f"currency is required for kind price and not allowed otherwise; got kind {values.kind}"
            f" and currency {values.currency}",
            field="currency",
        )
    if other_rates and other_rates[0].currency != values.currency:
        raise InvalidInputError(
            "currency_mismatch",
            f"currency is {values.currency}, but the other prices are in {other_rates[0].currency}",
            field="currency",
        )


async def delete_rate(session: AsyncSession, principal: Principal, *, rate_id: UUID) -> None:
    await session.delete(await get_scoped(session, principal, EnergyRate, rate_id, lock=True))


def apply_rates(
    rates: Sequence[EnergyRate], portions: Iterable[Portion], zone: ZoneInfo
) -> RatedTotal | None:
    """`rates` are oldest first, and none of them starts within a portion."""
    rate_starts = [get_day_start(rate.starts_on, zone) for rate in rates]
    amounts = []
    is_partial = False
    for portion in portions:
        started_count = bisect_right(rate_starts, portion.starts_at)
        if started_count and portion.consumption is not None:
            amounts.append(portion.consumption * rates[started_count - 1].value)
        elif portion.consumption:
            is_partial = True
    amount = sum_known(amounts)
    if amount is None:
        return None
    return RatedTotal(amount=amount, currency=rates[0].currency, is_partial=is_partial)
