"""Project scope. Every query made for a user takes its condition from `match_scope`."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.base import ExecutableOption

from plantroom.auth.principal import Principal
from plantroom.database import ProjectRecord, SoftDeleted
from plantroom.errors import NotFoundError
from plantroom.projects.models import Project

ScopedT = TypeVar("ScopedT", bound=ProjectRecord | Project)


def match_scope(
    principal: Principal, model: type[ScopedT], project_id: UUID | None = None
) -> ColumnElement[bool]:
    """Return the condition of the undeleted rows of `model` that `principal` may see.

    `project_id` narrows the condition to one project, and is a 404 when it is out of scope.
    """
    project_column = model.project_id if issubclass(model, ProjectRecord) else model.id
    conditions: list[ColumnElement[bool]] = []
    if project_id is not None:
        if not principal.can_access_project(project_id):
            raise NotFoundError("Project", project_id)
        conditions.append(project_column == project_id)
    elif not principal.is_admin:
        conditions.append(project_column.in_(principal.project_ids))
    if issubclass(model, SoftDeleted):
        conditions.append(model.deleted_at.is_(None))
    return and_(true(), *conditions)


def select_scoped(
    principal: Principal, model: type[ScopedT], project_id: UUID | None = None
) -> Select[tuple[ScopedT]]:
    return select(model).where(match_scope(principal, model, project_id))


async def get_scoped(
    session: AsyncSession,
    principal: Principal,
    model: type[ScopedT],
    record_id: UUID,
    *,
    options: Sequence[ExecutableOption] = (),
    lock: bool = False,
) -> ScopedT:
    """Return the current state of a record, or raise `NotFoundError` if it is out of scope."""
    statement = (
        select_scoped(principal, model)
        .where(model.id == record_id)
        .options(*options)
        .execution_options(populate_existing=True)
    )
    if lock:
        # FOR NO KEY UPDATE, which does not block inserts of rows that reference this one.
        statement = statement.with_for_update(of=model, key_share=True)
    record = await session.scalar(statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


async def lock_owning_project(
    session: AsyncSession, principal: Principal, model: type[ProjectRecord], record_id: UUID
) -> Project:
    """Lock and return the project of a record. Read the record after this, as it can change."""
    record = await get_scoped(session, principal, model, record_id)
    return await get_scoped(session, principal, Project, record.project_id, lock=True)
