"""The caller of a request, with the role and scope that the database holds now."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.models import AuthSession
from plantroom.auth.tokens import InvalidTokenError
from plantroom.clock import get_current_time
from plantroom.staff.models import Role, Staff, StaffProject


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    auth_session_id: UUID
    role: Role
    project_ids: frozenset[UUID]

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def can_manage(self) -> bool:
        return self.role in (Role.ADMIN, Role.MANAGER)

    def can_access_project(self, project_id: UUID) -> bool:
        return self.is_admin or project_id in self.project_ids


async def load_principal(session: AsyncSession, *, auth_session_id: UUID) -> Principal:
    project_ids = (
        select(func.array_agg(StaffProject.project_id))
        .where(StaffProject.user_id == Staff.user_id)
        .scalar_subquery()
    )
    result = await session.execute(
        select(Staff.user_id, Staff.role, project_ids.label("project_ids"))
        .join(AuthSession, AuthSession.user_id == Staff.user_id)
        .where(
            AuthSession.id == auth_session_id,
            AuthSession.expires_at > get_current_time(),
            Staff.active,
        )
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    return Principal(row.user_id, auth_session_id, row.role, frozenset(row.project_ids or ()))
