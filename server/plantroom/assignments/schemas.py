from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from plantroom.pagination import ProjectPageQuery
from plantroom.schemas import Schema
from plantroom.staff.schemas import StaffReference


class WorkChange(Schema):
    """The data of the `round:update` and `workOrder:update` events."""

    id: UUID
    project_id: UUID


class AssignableRead(WorkChange):
    """Load the model with its project and assignee."""

    project_name: str = Field(validation_alias=AliasPath("project", "name"))
    time_zone: str = Field(validation_alias=AliasPath("project", "time_zone"))
    assignee_id: UUID | None
    assignee: StaffReference | None
    created_at: datetime


class AssignableQuery(ProjectPageQuery):
    assignee_id: UUID | None = None
    is_unassigned: bool = False
    equipment_id: UUID | None = None


class Assignment(Schema):
    assignee_id: UUID | None = Field(
        description="Null unassigns. A technician can only claim: their own id, when unassigned."
    )
