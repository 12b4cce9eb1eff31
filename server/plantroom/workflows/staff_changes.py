"""Changes to a person's role, scope or active flag, with their effects on other domains."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.realtime.events import publish_access_change
from plantroom.staff import service as staff_service
from plantroom.staff.models import Staff
from plantroom.staff.schemas import StaffUpdate


async def update_staff(session: AsyncSession, *, user_id: UUID, update: StaffUpdate) -> Staff:
    staff = await staff_service.update_staff(session, user_id=user_id, update=update)
    publish_access_change(session, user_id=user_id)
    return staff
