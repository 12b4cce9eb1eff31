"""Who may assign work to whom, and the locks that an assignment takes."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.assignments.models import AssignableRecord
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.errors import ConflictError, ForbiddenError, InvalidInputError
from plantroom.staff.models import Role, Staff, StaffProject

AssignableT = TypeVar("AssignableT", bound=AssignableRecord)


def match_assignable_staff(project_id: UUID) -> ColumnElement[bool]:
    is_member = Staff.memberships.any(StaffProject.project_id == project_id)
    return Staff.active & (is_member | (Staff.role == Role.ADMIN))


async def lock_assignee(
    session: AsyncSession, principal: Principal, *, assignee_id: UUID | None, project_id: UUID
) -> None:
    """Check that `principal` may assign work in `project_id` to `assignee_id`.

    The shared lock delays a concurrent deactivation until it can see the new assignment. A
    deactivation locks the person and then their records, so call this before locking the record.
    """
    if assignee_id is None:
        return
    if not principal.can_manage and assignee_id != principal.user_id:
        raise ForbiddenError("forbidden", "assigneeId must be a technician's own userId")
    statement = select(Staff.user_id).where(Staff.user_id == assignee_id)
    await session.execute(statement.with_for_update(read=True))
    # A second statement, whose snapshot includes the memberships committed during the lock wait.
    if await session.scalar(statement.where(match_assignable_staff(project_id))) is None:
        raise InvalidInputError(
            "invalid_assignee",
            f"Staff {assignee_id} is not active in project {project_id}",
            field="assigneeId",
        )


async def lock_for_assignment(
    session: AsyncSession,
    principal: Principal,
    model: type[AssignableT],
    record_id: UUID,
    *,
    assignee_id: UUID | None,
) -> AssignableT:
    record = await get_scoped(session, principal, model, record_id)
    await lock_assignee(session, principal, assignee_id=assignee_id, project_id=record.project_id)
    return await get_scoped(session, principal, model, record_id, lock=True)


def authorize_assignee_change(
    principal: Principal, record: AssignableRecord, *, assignee_id: UUID | None, conflict_code: str
) -> None:
    """A manager makes any change. A technician only claims a record that has no assignee."""
    if principal.can_manage:
        return
    if assignee_id is None:
        raise ForbiddenError("forbidden", "role must be manager or admin to clear assigneeId")
    if record.assignee_id is not None:
        raise ConflictError(conflict_code, f"assigneeId is already {record.assignee_id}")


async def lock_records(
    session: AsyncSession, model: type[AssignableT], *conditions: ColumnElement[bool]
) -> Sequence[AssignableT]:
    """Lock the rows that match `conditions`, in id order, and return their current state."""
    records = await session.scalars(
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(of=model, key_share=True)
        .execution_options(populate_existing=True)
    )
    return records.all()
