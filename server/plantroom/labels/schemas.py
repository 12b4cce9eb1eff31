from uuid import UUID

from pydantic import Field

from plantroom.projects.schemas import Floor
from plantroom.schemas import Schema

# Bounds the time to render, which has to stay within the app's request timeout.
MAX_LABEL_COUNT = 400


class LabelSelection(Schema):
    """All equipment of a project, unless `buildingId`, `floor` or `equipmentIds` narrows it."""

    project_id: UUID
    building_id: UUID | None = None
    floor: Floor | None = None
    equipment_ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_LABEL_COUNT)


class LabelMailRead(Schema):
    email: str
    label_count: int
