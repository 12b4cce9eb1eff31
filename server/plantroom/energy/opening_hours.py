"""Projects' opening hours."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.energy.models import OpeningHours
from plantroom.energy.schemas import OpeningHoursUpdate
from plantroom.errors import InvalidInputError
from plantroom.projects.models import Project
from plantroom.versioning import apply_update

DEFAULT_VERSION = 0


def build_default_opening_hours(project_id: UUID) -> OpeningHours:
    return OpeningHours(
        project_id=project_id,
        opens_at_minute=8 * 60,
        closes_at_minute=18 * 60,
        weekdays=[1, 2, 3, 4, 5],
        version=DEFAULT_VERSION,
    )


async def get_opening_hours(
    session: AsyncSession, principal: Principal, *, project_id: UUID, lock: bool = False
) -> OpeningHours:
    await get_scoped(session, principal, Project, project_id, lock=lock)
    return await session.get(OpeningHours, project_id) or build_default_opening_hours(project_id)


async def set_opening_hours(
    session: AsyncSession, principal: Principal, *, project_id: UUID, update: OpeningHoursUpdate
) -> OpeningHours:
    opening_hours = await get_opening_hours(session, principal, project_id=project_id, lock=True)
    if update.closes_at_minute <= update.opens_at_minute:
        raise InvalidInputError(
            "invalid_opening_hours",
            f"closesAtMinute {update.closes_at_minute} must exceed opensAtMinute "
            f"{update.opens_at_minute}",
            field="closesAtMinute",
        )
    apply_update(opening_hours, update, exclude={"weekdays"})
    opening_hours.weekdays = sorted(set(update.weekdays))
    session.add(opening_hours)
    return opening_hours
