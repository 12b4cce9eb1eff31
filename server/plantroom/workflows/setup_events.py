"""The event that makes clients refetch a project's buildings, equipment and points."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.realtime.events import publish_project_event
from plantroom.schemas import Schema


class SetupUpdate(Schema):
    project_id: UUID


def publish_setup_update(session: AsyncSession, *, project_id: UUID) -> None:
    data = SetupUpdate(project_id=project_id)
    publish_project_event(session, project_id=project_id, name="setup:update", data=data)
